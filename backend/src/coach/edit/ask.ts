import { LEVEL_ORDER, type Level } from '../sessions/levels';
import type { Style } from '../sessions/mainSets';

export type Field = 'time' | 'power' | 'cadence' | 'count';
export type Effort = Level | 'easy' | 'hard' | 'allOut';

/** Times are in seconds. A `number` has no unit, and a `ratio` is of rest to effort. */
export interface Figure {
  unit: 'time' | 'percent' | 'watts' | 'rpm' | 'count' | 'number' | 'ratio' | 'effort';
  values: number[];
  /** What several values are: 40/20, 88-94% or 90, 95 and 100%. */
  series?: 'pair' | 'range' | 'list';
  effort?: Effort;
  /** Written as 1:30, which may be hours. */
  isClock?: boolean;
}

/** The parts that a rider can name, then the pronouns, which the earlier asks settle. */
export type Part =
  | 'warmup'
  | 'cooldown'
  | 'ends'
  | 'reps'
  | 'sets'
  | 'blocks'
  | 'main'
  | 'rests'
  | 'setRests'
  | 'overs'
  | 'unders'
  | 'steps'
  | 'steady'
  | 'ride'
  | 'everything'
  | 'it'
  | 'them'
  | 'ones'
  | 'others';

export type Trait =
  | 'middle'
  | 'odd'
  | 'even'
  | 'longer'
  | 'shorter'
  | 'longest'
  | 'shortest'
  | 'peak'
  | 'hardest'
  | 'easiest';

/** Which intervals: "the last two sprints of each set". */
export interface Selection {
  part: Part;
  /** The rider's words for it. */
  words: string;
  isPlural?: boolean;
  /** Said with "all", "each" or "every". */
  isEach?: boolean;
  level?: Level;
  /** Counted from 1, or back from -1. */
  places?: number[];
  /** How many the rider says there are: "the three efforts". */
  total?: number;
  trait?: Trait;
  /** What they are now: "the 10 min efforts", "the 15 at 85". */
  like?: Figure[];
  within?: Selection;
  /** What they come before or after, or which end of the workout they are at. */
  at?: Place;
  except?: Selection[];
}

export interface Place {
  relation: 'before' | 'after' | 'between' | 'start' | 'end' | 'middle' | 'spread';
  anchor?: Selection;
}

/** What happens to one field. A `nudge` is "a bit longer", and its amount is a degree from 0 to 2. */
export interface Change {
  field: Field;
  how: 'to' | 'by' | 'times' | 'nudge' | 'atMost' | 'atLeast' | 'clear';
  figure: Figure;
  /** The way that the rider expects it to go, or 0. */
  sign: number;
  /** What the rider says it is now. */
  from?: Figure;
  /** How it is shared among several intervals, where they do not all get the same. */
  spread?: 'ramp' | 'stepwise' | 'alternate' | 'total';
  /** A bare number, whose field was guessed from its size. */
  isGuess?: boolean;
  /** It stands before the noun, so it may say which are meant: "1 min efforts at 125%". */
  isLabel?: boolean;
}

export type Rest = Pick<Riding, 'restTime' | 'restPower'>;

/** New riding: "3 x 1 min at 120% with 2 min rest". */
export interface Riding {
  sets?: number;
  count?: number;
  time?: Figure;
  power?: Figure;
  rpm?: number;
  restTime?: Figure;
  restPower?: Figure;
  style?: Style;
  /** Called an interval, so that it takes after those of the workout. */
  isRep?: boolean;
  isRest?: boolean;
  /** Called "efforts" or "sprints", so that several may be meant. */
  isPlural?: boolean;
  words: string;
}

/** The first or last part of an interval, or a part that comes round every so often. */
export interface Slice {
  side: 'start' | 'end';
  seconds?: number;
  isHalf?: boolean;
  everySec?: number;
}

export type Action =
  | { action: 'adjust'; changes: Change[]; isFlat?: boolean }
  | { action: 'add'; riding: Riding; place?: Place }
  | { action: 'replace'; riding: Riding }
  | { action: 'overlay'; slice: Slice; changes: Change[] }
  | { action: 'match'; model: Selection }
  | { action: 'transfer'; time: Figure; from: Selection[] }
  | { action: 'remove' }
  | { action: 'stop' }
  | { action: 'keep'; field?: Field; isException?: boolean; givers?: Selection[] }
  | { action: 'move'; place: Place }
  | { action: 'swap' }
  | { action: 'reverse' }
  | { action: 'lead' }
  | { action: 'repeat'; times: number; rest?: Rest; place?: Place }
  | {
      action: 'split';
      /** Absent where their length says how many. */
      pieces?: number;
      time?: Figure;
      restTime?: Figure;
      restPower?: Figure;
      power?: Figure;
    }
  | { action: 'merge'; time?: Figure }
  | { action: 'ditto'; sign?: 1 | -1 }
  | { action: 'remark' };

/** One thing that an instruction asks for: an action, and the intervals that it is about. */
export type Ask<Name extends Action['action'] = Action['action']> = Extract<
  Action,
  { action: Name }
> & {
  subject: Selection[];
  words: string;
  /** Says why, and gives way to an ask that says how: "too hard", "to make it shorter". */
  isReason?: boolean;
  /** It names no intervals and follows an ask that does, so the rider is told which were taken. */
  isAssumed?: boolean;
};

export const firstValue = ({ values }: Figure) => values[0] ?? 0;

export const plainNumber = (value: number): Figure => ({ unit: 'number', values: [value] });

export const effortFigure = (effort: Effort): Figure => ({ unit: 'effort', values: [], effort });

export const levelIn = (figure?: Figure) => LEVEL_ORDER.find((level) => level === figure?.effort);

/** Several values, each for intervals of its own. A range is one value, loosely given. */
export const isSeries = ({ series }: Figure) => series === 'list' || series === 'pair';

export const changesOf = (ask?: Ask): Change[] => (ask && 'changes' in ask ? ask.changes : []);

export const fieldOf = (ask?: Ask) => changesOf(ask).at(-1)?.field;

/** It gives a direction and no figure. */
export const isVague = (ask: Ask) =>
  ask.action === 'adjust' && ask.changes.every(({ how, spread }) => how === 'nudge' && !spread);

export const isSide = ({ part }: Selection) => part === 'overs' || part === 'unders';

export const isEnd = ({ part }: Selection) => ['warmup', 'cooldown', 'ends'].includes(part);

export const isEasyPart = (selection: Selection) =>
  isEnd(selection) || selection.part === 'rests' || selection.part === 'setRests';

export const isPicked = (selection: Selection) =>
  !!(selection.places ?? selection.trait ?? selection.like ?? selection.except);

export const isWholeRide = ({ part, except, like }: Selection) =>
  (part === 'ride' || part === 'everything' || part === 'it') && !(except ?? like);

export const isEasyEffort = (effort?: Effort) =>
  effort === 'easy' || effort === 'recovery' || effort === 'endurance';

const MOST_FOR_EASY_PART: Partial<Record<Figure['unit'], number>> = {
  time: 1200,
  percent: 75,
  number: 75,
  watts: 160,
};

/** Whether a figure is one that a rest, warm-up or cool-down is likely to be given. */
export const isModest = (figure?: Figure) =>
  !!figure &&
  (isEasyEffort(figure.effort) || firstValue(figure) <= (MOST_FOR_EASY_PART[figure.unit] ?? -1));

/** "The interval", which needs a workout with only one. */
export const namesOne = (one: Selection) =>
  ['reps', 'sets', 'blocks', 'steps'].includes(one.part) &&
  !(one.isPlural || one.isEach || one.level || isPicked(one));
