import { valueOf, type Token } from '../language/token';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { emptyPiece, isPair, powerOf, says, timeOf, type Piece } from './piece';

const MOST_RUNGS = 12;

/** The rungs of "pyramid from 1 to 5 min". */
function rungsBetween(piece: Piece, [first = 0, last = 0]: number[]) {
  const [low, high] = [Math.min(first, last), Math.max(first, last)];
  const stride = low > 0 && high % low === 0 && high / low <= MOST_RUNGS ? low : 60;
  const count = Math.min(MOST_RUNGS, Math.floor((high - low) / stride));
  const rungs = Array.from({ length: count }, (_, index) => low + index * stride).concat(high);
  return first < last ? rungs : rungs.toReversed();
}

function rungsOf(piece: Piece, time: Token) {
  const isPyramid = piece.form?.style === 'pyramid';
  const isNamed = isPyramid || says(piece, 'ladder');
  if (time.values.length < (isNamed ? 2 : 3)) return undefined;
  const rungs = time.values.length === 2 ? rungsBetween(piece, time.values) : time.values;
  const isOneWay = rungs[0] !== rungs.at(-1);
  const returns = isOneWay && (says(piece, 'back') || (isPyramid && time.values.length === 2));
  return returns ? [...rungs, ...rungs.toReversed().slice(1)] : rungs;
}

const stepOf = (piece: Piece, changes: Partial<Piece>): Piece => ({
  ...piece,
  tokens: [],
  lead: [],
  counts: [],
  role: undefined,
  form: undefined,
  ...changes,
});

/** "40/20s at 120/50%" is an effort and a rest. */
function unfoldPair(piece: Piece, time: Token): Partial<Piece> {
  const [on = 0, off = 0] = time.values;
  const { power } = piece;
  const [first, second] =
    power?.link === 'slash' ? power.values.map((pct) => powerOf(pct, power)) : [power];
  const isOverUnder = piece.form?.style === 'overUnder' || valueOf(second) > ENDURANCE_TOP_PCT;
  const [lead, follow] = on >= off ? (['under', 'over'] as const) : (['over', 'under'] as const);
  const parts = isOverUnder
    ? [
        stepOf(piece, { time: timeOf(on), power: first, role: lead }),
        stepOf(piece, { time: timeOf(off), power: second, role: follow }),
      ]
    : [
        stepOf(piece, { time: timeOf(on), power: first, form: piece.form, role: 'on' }),
        emptyPiece({ time: timeOf(off), power: second, role: 'rest' }),
      ];
  return { time: undefined, parts };
}

/** Writes out pairs, ladders and lists of powers as the steps that they stand for. */
export function unfold(piece: Piece): Piece {
  const { time, power, counts } = piece;
  if (!time || piece.parts) return piece;
  if (isPair(piece)) return { ...piece, ...unfoldPair(piece, time) };

  const rungs = rungsOf(piece, time);
  const powers =
    power && (power.values.length > 2 || (power.link !== 'dash' && power.link !== 'to'))
      ? power.values
      : [];
  const alternates = piece.form?.style === 'overUnder' || says(piece, 'alternate') || !!piece.every;
  const isPowerList =
    powers.length > 2 || (powers.length === 2 && counts.at(-1) === 2 && !alternates);
  const { cadence } = piece;
  if (cadence && cadence.values.length > 2) {
    const parts = cadence.values.map((rpm) =>
      stepOf(piece, { cadence: { ...cadence, values: [rpm] } }),
    );
    return { ...piece, time: undefined, form: undefined, parts };
  }
  if (!rungs && !isPowerList) return piece;

  const isShared = counts.at(-1) !== powers.length && !says(piece, 'each') && valueOf(time) > 600;
  const times = rungs ?? powers.map(() => valueOf(time) / (isShared ? powers.length : 1));
  const parts = times.map((seconds, index) => {
    const pct = powers.length > 1 ? (powers[index] ?? powers[times.length - 1 - index]) : undefined;
    return stepOf(piece, {
      time: timeOf(seconds),
      power: pct === undefined ? power : powerOf(pct, power),
    });
  });
  // The 3 of "3 x 10 min at 90, 95 and 100%" counts the rungs.
  const countsRungs = counts.at(-1) === times.length;
  return {
    ...piece,
    time: undefined,
    parts,
    isLadder: !!rungs || countsRungs,
    counts: countsRungs ? counts.slice(0, -1) : counts,
  };
}
