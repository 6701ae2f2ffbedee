import { is, middleOf, valueOf, type Tag, type Token } from '../language/token';
import { ENDURANCE_TOP_PCT } from '../outline/anatomy';
import { EASY_PCT } from '../outline/outline';
import { targetFor } from '../sessions/levels';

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
}

export const emptyPiece = (changes: Partial<Piece> = {}): Piece => ({
  tokens: [],
  lead: [],
  counts: [],
  ...changes,
});

export const says = (piece: Piece | undefined, ...tags: Tag[]) =>
  piece?.tokens.some((token) => is(token, ...tags)) ?? false;

export const isLedBy = (piece: Piece | undefined, ...tags: Tag[]) =>
  piece?.lead.some((tag) => tags.includes(tag)) ?? false;

export const secondsIn = (piece?: Piece) => (piece?.time ? middleOf(piece.time) : 0);

const FEEL_PCT: Partial<Record<Tag, number>> = {
  easy: EASY_PCT,
  moderate: 80,
  hard: 110,
  allOut: 160,
};

/** Roughly how hard the rider said it is, for telling efforts from rests. */
export function statedPct({ power, level, feel }: Piece) {
  if (power) return Math.max(...power.values);
  if (level?.level) return targetFor(level.level);
  return feel && FEEL_PCT[feel.tag];
}

export const hasIntensity = (piece: Piece) => statedPct(piece) !== undefined;
export const isHard = (piece: Piece) => (statedPct(piece) ?? 0) > ENDURANCE_TOP_PCT;
export const isGentle = (piece: Piece) => hasIntensity(piece) && !isHard(piece);
export const isEnd = (piece?: Piece) => piece?.role === 'warmup' || piece?.role === 'cooldown';
export const isWork = (piece: Piece) => !isEnd(piece) && piece.role !== 'rest';
export const isPair = ({ time }: Piece) => time?.link === 'slash' && time.values.length === 2;

/** Something to ride, as against a remark about something else. */
export const isRidden = (piece: Piece) =>
  !!(piece.time ?? piece.parts ?? piece.every ?? piece.ratio) || piece.counts.length > 0;

export const isCountOnly = (piece: Piece) =>
  piece.counts.length > 0 && !piece.time && !piece.parts && !piece.form && !piece.every;

export const isFirstOrLast = (piece: Piece, position: 1 | -1) =>
  piece.tokens.some((token) => is(token, 'ordinal') && valueOf(token) === position);

export const timeOf = (seconds: number, like?: Token): Token => ({
  from: 0,
  to: 0,
  ...like,
  tag: 'time',
  values: [seconds],
  link: undefined,
});

export const powerOf = (pct: number, like?: Token): Token => ({
  ...timeOf(pct, like),
  tag: 'percent',
});

/** A small figure that the power goes up or down by: "3% more each rep". */
export const isRise = (piece: Piece) =>
  !!piece.power &&
  valueOf(piece.power) < 30 &&
  says(piece, 'each', 'every', 'progress', 'raise', 'ramp', 'harder', 'add', 'lower', 'drop');
