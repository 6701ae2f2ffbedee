import { valueOf, type Token } from '../../language/token';
import { ENDURANCE_TOP_PCT } from '../../outline/anatomy';
import {
  emptyPiece,
  implied,
  isOverUnder,
  isPair,
  powerOf,
  says,
  timeOf,
  type Piece,
} from '../piece';

export const MOST_RUNGS = 12;

/** The rungs of "pyramid from 1 to 5 min". */
function rungsBetween([first = 0, last = 0]: number[]) {
  const [low, high] = [Math.min(first, last), Math.max(first, last)];
  const stride = low > 0 && high % low === 0 && high / low <= MOST_RUNGS ? low : 60;
  const count = Math.min(MOST_RUNGS, Math.floor((high - low) / stride));
  const rungs = Array.from({ length: count }, (_, index) => low + index * stride).concat(high);
  return first < last ? rungs : rungs.toReversed();
}

function rungsOf(piece: Piece, { values }: Token) {
  const isPyramid = piece.form?.style === 'pyramid';
  if (values.length < (isPyramid || says(piece, 'ladder', 'back') ? 2 : 3)) return undefined;
  const rungs = values.length === 2 ? rungsBetween(values) : values;
  const returns = says(piece, 'back') || (isPyramid && values.length === 2);
  return returns && rungs[0] !== rungs.at(-1) ? [...rungs, ...rungs.toReversed().slice(1)] : rungs;
}

/** Two powers are a list only in "2x20 at 90 and 95%". Elsewhere they are a range, or take turns. */
function listedPowers(piece: Piece) {
  const { values = [], link } = piece.power ?? {};
  const takeTurns = isOverUnder(piece) || says(piece, 'alternate') || !!piece.every;
  const isListOfTwo =
    piece.counts.at(-1) === 2 && !takeTurns && (link === 'and' || link === 'slash');
  return values.length > 2 || isListOfTwo ? values : undefined;
}

const stepOf = ({ time, power, level, feel, goal, cadence }: Piece, changes: Partial<Piece>) =>
  emptyPiece({ time, power, level, feel, goal, cadence, ...changes });

/** "40/20s at 120/50%" is an effort and a rest. */
function unfoldPair(piece: Piece, [on = 0, off = 0]: number[]): Piece[] {
  const { power, form } = piece;
  const [first, second] =
    power?.link === 'slash' || power?.link === 'and' ? power.values.map(powerOf) : [power];
  if (!isOverUnder(piece) && valueOf(second) <= ENDURANCE_TOP_PCT) {
    const rest = emptyPiece({ time: timeOf(off), power: second, role: 'rest' });
    return [stepOf(piece, { time: timeOf(on), power: first, form, role: 'on' }), rest];
  }
  return [
    stepOf(piece, { time: timeOf(on), power: first, role: on >= off ? 'under' : 'over' }),
    stepOf(piece, { time: timeOf(off), power: second, role: on >= off ? 'over' : 'under' }),
  ];
}

/** Writes out pairs, ladders and lists of powers or cadences as the steps that they stand for. */
export function unfold(piece: Piece): Piece {
  const { time, power, cadence, counts } = piece;
  if (!time || piece.parts) return piece;
  if (isPair(piece)) return { ...piece, time: undefined, parts: unfoldPair(piece, time.values) };

  const rungs = rungsOf(piece, time);
  const powers = listedPowers(piece);
  const cadences = cadence && cadence.values.length > 2 ? cadence.values : undefined;
  const list = rungs ?? powers ?? cadences;
  if (!list) return piece;

  // The 3 of "3 x 10 min at 90, 95 and 100%" counts the rungs.
  const countsRungs = counts.at(-1) === list.length;
  const sharesTime = !countsRungs && !says(piece, 'each') && valueOf(time) > 600;
  const parts = list.map((_, index) => {
    const pct = powers?.[index] ?? powers?.[list.length - 1 - index];
    const rpm = cadences?.[index];
    return stepOf(piece, {
      time: timeOf(rungs?.[index] ?? valueOf(time) / (sharesTime ? list.length : 1)),
      power: pct === undefined ? power : powerOf(pct),
      cadence: rpm === undefined ? cadence : implied('rpm', rpm),
    });
  });
  const isLadder = !!rungs || countsRungs;
  return {
    ...piece,
    time: undefined,
    parts,
    isLadder,
    counts: countsRungs ? counts.slice(0, -1) : counts,
  };
}
