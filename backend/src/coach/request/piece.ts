import { is, middleOf, valueOf, type Tag, type Token } from '../language/token';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { EASY_PCT } from '../outline/outline';
import { isTooLongToHold, SHORTEST_BLOCK_SEC, targetFor } from '../sessions/levels';

export type Role = 'warmup' | 'cooldown' | 'rest' | 'on' | 'over' | 'under';

/** The things that a phrase can say, each at most once. */
export interface Slots {
  time?: Token;
  /** How often a surge or a change comes round. */
  every?: Token;
  /** In percent of FTP. */
  power?: Token;
  level?: Token;
  /** Easy, moderate, hard or all out. */
  feel?: Token;
  /** A named pattern, such as over-unders. */
  form?: Token;
  goal?: Token;
  cadence?: Token;
  /** A rest as a share of the effort. */
  ratio?: Token;
  /** Which rounds of a set it is about: "the last two", "odd reps". */
  pick?: Token;
}

/** A phrase of a request, such as "3 min easy". Phrases are then gathered into sets of phrases. */
export interface Piece extends Slots {
  tokens: Token[];
  /** What separates it from the phrase before. */
  lead: Tag[];
  role?: Role;
  /** Outermost first: 3 x 8 x 30 s has two. */
  counts: number[];
  /** With a time, the parts repeat until it is up. */
  parts?: Piece[];
  between?: Piece;
  /** The parts are rungs, with the rest between each and the next. */
  isLadder?: boolean;
  /** The coach chooses the number of rounds. */
  isOpen?: boolean;
  /** Ridden inside this step, in place of some of it. */
  surge?: Piece;
  /** Added to the power with each round. */
  risePct?: number;
  /** What differs in the rounds that each picks. */
  exceptions?: Piece[];
}

export const emptyPiece = (changes: Partial<Piece> = {}): Piece => ({
  tokens: [],
  lead: [],
  counts: [],
  ...changes,
});

/** A word or figure that the rider implied and did not write. */
export const implied = (tag: Tag, ...values: number[]): Token => ({ tag, values, from: 0, to: 0 });
export const ENDURANCE: Token = { ...implied('level'), level: 'endurance' };
export const timeOf = (seconds: number) => implied('time', seconds);
export const powerOf = (pct: number) => implied('percent', pct);

export const says = (piece: Piece | undefined, ...tags: Tag[]) =>
  piece?.tokens.some((token) => is(token, ...tags)) ?? false;

export const isLedBy = (piece: Piece | undefined, ...tags: Tag[]) =>
  piece?.lead.some((tag) => tags.includes(tag)) ?? false;

export const secondsIn = (piece?: Piece) => (piece?.time ? middleOf(piece.time) : 0);
/** The length of a rest that is told by way of its effort. */
export const shareOf = (ratio: Token | undefined, effortSec: number) =>
  effortSec * valueOf(ratio) + (ratio?.values[1] ?? 0);
export const firstLeaf = (piece: Piece): Piece =>
  piece.parts?.[0] ? firstLeaf(piece.parts[0]) : piece;
export const leavesOf = (piece: Piece): Piece[] => piece.parts?.flatMap(leavesOf) ?? [piece];
export const roundsOf = ({ counts }: Piece) =>
  counts.reduce((product, count) => product * count, 1);

/** Of one round, where it is a set. */
export const lengthOf = (...pieces: Piece[]): number =>
  pieces.reduce((sum, piece) => sum + (secondsIn(piece) || lengthOf(...(piece.parts ?? []))), 0);

const FEEL_PCT: Partial<Record<Tag, number>> = {
  easy: EASY_PCT,
  moderate: 80,
  hard: 110,
  allOut: 160,
};

/** Roughly how hard the rider said it is, for telling efforts from rests. Zero where they did not. */
export function statedPct({ power, level, feel }: Piece) {
  if (power) return Math.max(...power.values);
  if (level?.level) return targetFor(level.level);
  return (feel && FEEL_PCT[feel.tag]) ?? 0;
}

export const hasIntensity = ({ power, level, feel }: Piece) => !!(power ?? level ?? feel);
export const isHard = (piece: Piece) => statedPct(piece) > ENDURANCE_TOP_PCT;
export const isGentle = (piece: Piece) => hasIntensity(piece) && !isHard(piece);
export const isEnd = (piece?: Piece) => piece?.role === 'warmup' || piece?.role === 'cooldown';
export const isRest = (piece?: Piece) => piece?.role === 'rest';
export const isWork = (piece: Piece) => !isEnd(piece) && !isRest(piece);
export const isCounted = (piece?: Piece) => !!piece && piece.counts.length > 0;
export const hasTrailingCount = (piece: Piece) => piece.tokens.some((token) => token.isTrailing);
export const isPair = ({ time }: Piece) => time?.link === 'slash' && time.values.length === 2;
export const isBrief = (piece: Piece) => piece.level?.level === 'sprint' || says(piece, 'surge');
export const isOverUnder = (piece: Piece) => piece.form?.style === 'overUnder';

/** Something to ride, as against a remark about something else. */
export const isRidden = (piece: Piece) =>
  !!(piece.time ?? piece.parts ?? piece.every ?? piece.ratio) || isCounted(piece);
export const isRiddenWork = (piece: Piece) => isRidden(piece) && isWork(piece);

/** One stretch of time, ridden once. */
export const isLone = (piece: Piece) => !!piece.time && !piece.parts && !isCounted(piece);

export const isCountOnly = (piece: Piece) =>
  isCounted(piece) && !(piece.time ?? piece.parts ?? piece.form ?? piece.every);

/** Whether it says what kind of riding, and not only how much. */
export const namesSession = (piece: Piece) =>
  hasIntensity(piece) || !!(piece.form ?? piece.goal ?? piece.cadence) || says(piece, 'surge');

const LONGEST_REP_SEC = 1200;

/** "30 min of intervals" is a time to fill, and so is "20 min of sprints", since nobody can hold that. */
export function isBlockOfIntervals(piece: Piece) {
  const { time, power, form, tokens } = piece;
  const seconds = secondsIn(piece);
  if (!time || seconds < SHORTEST_BLOCK_SEC || (piece.parts ?? piece.role ?? piece.surge))
    return false;
  if (form) return form.style === 'tabata';
  const level = power ? undefined : piece.level?.level;
  if (level && isTooLongToHold(level, seconds)) return true;
  const followsTime = (tag: Tag) => tokens.some((word) => is(word, tag) && word.from >= time.to);
  return (
    !says(piece, 'count') && followsTime('reps') && (followsTime('of') || seconds > LONGEST_REP_SEC)
  );
}

/** How the legs feel, or a race tomorrow, outranks what the rider trains for. */
export const isAboutToday = (goal?: Token) =>
  goal?.style === 'recovery' || goal?.style === 'openers';

const hasOrdinal = (piece: Piece, position: number) =>
  piece.tokens.some((token) => is(token, 'ordinal') && token.values.includes(position));
export const saysFirst = (piece: Piece) => says(piece, 'start') || hasOrdinal(piece, 1);
export const saysLast = (piece: Piece) => says(piece, 'end') || hasOrdinal(piece, -1);

/** A small figure that the power goes up or down by: "3% more each rep". */
export const isRise = (piece: Piece) =>
  !!piece.power &&
  valueOf(piece.power) < 30 &&
  says(
    piece,
    'each',
    'every',
    'progress',
    'raise',
    'ramp',
    'harder',
    'easier',
    'add',
    'more',
    'less',
    'lower',
    'drop',
  );

export const directionOf = (piece: Piece) =>
  says(piece, 'lower', 'drop', 'easier', 'less') ? -1 : 1;

/** Whether a pick such as "the last two" takes in this round, counted from zero. One with no places is the middle. */
export function isPicked(pick: Token, round: number, rounds: number) {
  if (is(pick, 'odd', 'even')) return is(pick, 'odd') === (round % 2 === 0);
  if (pick.values.length === 0) return Math.abs(round - (rounds - 1) / 2) < 1;
  return pick.values.includes(round + 1) || pick.values.includes(round - rounds);
}
