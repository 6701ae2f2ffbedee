import {
  firstValue,
  isEasyPart,
  isPicked,
  isWholeRide,
  type Change,
  type Field,
  type Figure,
  type Selection,
} from '../ask';
import { isOldValue, type Clause } from './clause';
import { comesAfter, is, isFigure, type Word } from './word';

/** Figures below these are amounts to go up or down by. Nobody asks to ride at them. */
const LEAST_TARGET: Partial<Record<Figure['unit'], number>> = {
  percent: 40,
  watts: 80,
  rpm: 40,
  number: 40,
};
const FIELDS: Partial<Record<Figure['unit'], Field>> = {
  time: 'time',
  ratio: 'time',
  percent: 'power',
  watts: 'power',
  effort: 'power',
  rpm: 'cadence',
  count: 'count',
};
const MOST_REPS = 30;

const plain = (value: number): Figure => ({ unit: 'number', values: [value] });
const signOf = (word?: Word) =>
  word?.sign ?? (is(word, 'add') ? 1 : is(word, 'off', 'remove') ? -1 : 0);
const isCountable = ({ part }: Selection) =>
  ['reps', 'sets', 'blocks', 'them', 'ones'].includes(part);

/** What a clause says about fields and directions, before its figures are matched to them. */
class Hints {
  readonly directions: Word[];
  readonly fields: Word[];

  constructor(
    readonly clause: Clause,
    readonly subject: Selection[],
  ) {
    this.directions = clause.takeAll('direction', 'drop', 'add', 'off');
    this.fields = clause.takeAll('field');
  }

  get named() {
    return this.fields[0]?.field;
  }

  get isOfEasyPart() {
    return this.subject.length > 0 && this.subject.every(isEasyPart);
  }

  /** Of "take it up" and "cut it down", the last word counts. */
  get general() {
    return this.directions.findLast((word) => !word.field);
  }

  own(field: Field) {
    return this.directions.find((word) => word.field === field);
  }
}

/** The "3" of "3 reps", "3 more", "3 of them" and "3 five-minute efforts". */
export function countsSomething(word: Word, clause: Clause) {
  const ahead = clause.phrases.slice(clause.phrases.indexOf(word) + 1);
  const describes = (one: Word) =>
    is(one, 'direction', 'add') || (isFigure(one, 'time', 'effort') && !one.lead);
  const counted = ahead.find((one) => !describes(one));
  const isNoun =
    !!counted?.subject?.every((one) => isCountable(one) && !isPicked(one) && !one.isEach) &&
    (!counted.lead || counted.lead === 'of');
  return (
    isFigure(word, 'number') &&
    !word.figure?.series &&
    word.lead !== 'at' &&
    isNoun &&
    !comesAfter(counted, 'the')
  );
}

function fieldOfNumber(word: Word, figure: Figure, hints: Hints): Field | undefined {
  const { clause, fields } = hints;
  if (countsSomething(word, clause)) return 'count';
  if (isFigure(clause.near(word, -1), 'count')) return word.lead === 'at' ? 'power' : 'time';
  const named = fields.findLast((one) => clause.isBefore(one, word)) ?? fields[0];
  if (named) return named.field;
  if (clause.has('ramp', 'alternate') && firstValue(figure) >= MOST_REPS) return 'power';
  if (figure.series === 'pair') return Math.min(...figure.values) < 70 ? 'time' : 'power';
  if (word.lead === 'at' && firstValue(figure) >= MOST_REPS) return 'power';
  const isMore =
    hints.subject.every(isWholeRide) &&
    !word.lead &&
    firstValue(figure) <= 4 &&
    is(clause.near(word, 1) ?? clause.near(word, -1), 'direction', 'add', 'drop') &&
    !hints.general?.trait &&
    hints.general?.tag !== 'off';
  return hints.directions.find((one) => one.field)?.field ?? (isMore ? 'count' : undefined);
}

/** By its size alone: "rests 3", "last one 105", "make it 45". */
function guessField(figure: Figure, { subject, isOfEasyPart }: Hints): Field {
  const value = firstValue(figure);
  if (isOfEasyPart) return value > 90 ? 'power' : 'time';
  if (subject.every(isWholeRide))
    return (value % 15 === 0 && value <= 180) || value <= 60 ? 'time' : 'power';
  return value > 60 ? 'power' : 'time';
}

/** "Rests 50% longer" and "cut the warm-up by 30%" are about time. */
function isShareOfTime(word: Word, hints: Hints) {
  if (!isFigure(word, 'percent') || word.lead === 'at' || word.lead === 'to' || hints.own('power'))
    return false;
  const next = hints.clause.near(word, 1);
  const isTimed = hints.own('time') ?? (hints.named === 'time' ? hints.general : undefined);
  if (isTimed) return word.lead === 'by' || is(next, 'direction') || !!isTimed.isVerb;
  const isLarge = firstValue(word.figure ?? plain(0)) >= 20;
  return (
    hints.isOfEasyPart &&
    isLarge &&
    !hints.named &&
    !!hints.general &&
    hints.general.leans !== 'power' &&
    (word.lead === 'by' || is(next, 'direction'))
  );
}

/** Whether a figure is the size of a change, as against where to end up. */
function isAmount(
  word: Word,
  figure: Figure,
  field: Field,
  direction: Word | undefined,
  clause: Clause,
) {
  const next = clause.near(word, 1);
  if (word.lead === 'by') return true;
  if (!direction || figure.unit === 'effort' || figure.series) return false;
  if (next === direction && !direction.isVerb) return true;
  if (word.lead === 'to' || word.lead === 'at') return false;
  if (field === 'power' || field === 'cadence')
    return firstValue(figure) < (LEAST_TARGET[figure.unit] ?? 0);
  // In "a longer warm-up, 15 min" the time is the new length.
  return !is(direction, 'direction') || !!direction.isVerb || !clause.isBefore(direction, word);
}

function changeFor(word: Word, figure: Figure, hints: Hints, isFirst: boolean): Change | undefined {
  const isShare = isShareOfTime(word, hints);
  const known = isShare ? 'time' : (FIELDS[figure.unit] ?? fieldOfNumber(word, figure, hints));
  const leaning = word.lead === 'by' && !hints.isOfEasyPart ? hints.general?.leans : undefined;
  const field = known ?? leaning ?? guessField(figure, hints);
  const direction = hints.own(field) ?? (isFirst ? hints.general : undefined);
  const sign = signOf(direction);
  if (isShare)
    return { field, how: 'times', sign, figure: plain(1 + (sign * firstValue(figure)) / 100) };
  const how = isAmount(word, figure, field, direction, hints.clause) ? 'by' : 'to';
  const isTooSmall =
    field === 'power' &&
    how === 'to' &&
    !word.lead &&
    figure.unit !== 'effort' &&
    firstValue(figure) < 25;
  if ((how === 'by' && sign === 0) || isTooSmall) return undefined;
  return { field, how, sign, figure, isGuess: !known };
}

/** The field that "more", "lower" or "a bigger" is about, where the subject makes it plain. */
function fieldOfDirection(word: Word, { named, subject, isOfEasyPart }: Hints): Field | undefined {
  const isQuantity = !word.leans && !word.isVerb;
  const isPluralNoun =
    subject.length > 0 &&
    subject.every(
      (one) => isCountable(one) && one.isPlural && one.part !== 'them' && !isPicked(one),
    );
  if (named) return named;
  if (word.text.endsWith('high') || word.text.endsWith('low')) return 'power';
  if (isQuantity && isPluralNoun) return 'count';
  if (word.leans) return is(word, 'drop') && isOfEasyPart ? 'time' : word.leans;
  if (isOfEasyPart || subject.some(({ part, level }) => part === 'steady' || level)) return 'time';
  return word.isComplaint && subject.every(isWholeRide) ? 'power' : undefined;
}

function takeNudges(hints: Hints, covered: Field[]): Change[] | undefined {
  const degrees = hints.clause.takeAll('degree');
  const figure = plain(
    Math.min(...degrees.map(({ value = 1 }) => value), degrees.length > 0 ? 2 : 1),
  );
  const own = hints.directions.filter(({ field }) => field);
  // "Ease it down" and "add more time" say one direction twice.
  const words = own.length > 0 || covered.length > 0 || !hints.general ? own : [hints.general];
  const nudges: Change[] = [];
  for (const word of words) {
    const field =
      word.field === 'power' && hints.named === 'cadence'
        ? undefined
        : (word.field ?? fieldOfDirection(word, hints));
    if (!field) return undefined;
    if (![...covered, ...nudges.map((nudge) => nudge.field)].includes(field))
      nudges.push({ field, how: 'nudge', sign: signOf(word), figure });
  }
  return nudges;
}

/** "Double the rests" is about time, and "double the reps" about their number. */
function takeFactor({ clause, named, subject }: Hints): Change[] {
  const word = clause.take('factor', 'half');
  if (!word) return [];
  const isOfNumber =
    word.text.endsWith('many') ||
    (!word.text.endsWith('long') &&
      /\b(reps|sets|repeats|repetitions)$/.test(subject[0]?.words ?? '') &&
      !subject.some(isPicked));
  return [
    {
      field: named ?? (isOfNumber ? 'count' : 'time'),
      how: 'times',
      sign: 0,
      figure: plain(word.value ?? 0.5),
    },
  ];
}

/** Applies what is said of the changes as a whole: "at most", "from 10", "building", "in total". */
function qualify(change: Change, old: Word | undefined, { clause, subject }: Hints): Change {
  const limit = clause.take('atMost', 'atLeast')?.tag;
  if (limit === 'atMost' || limit === 'atLeast') return { ...change, how: limit, sign: 0 };
  const spread = (['stepwise', 'ramp', 'alternate'] as const).filter((tag) => clause.take(tag))[0];
  const isTotal = change.field === 'time' && !subject.every(isWholeRide) && clause.take('total');
  if (change.figure.unit === 'percent' && change.how === 'to' && clause.take('scale'))
    return { ...change, how: 'times', figure: plain(firstValue(change.figure) / 100) };
  return { ...change, from: old?.figure, spread: isTotal ? 'total' : spread };
}

/** "From 10 to 12 min", "12 min instead of 10" and "12 min, not 10". */
function takeOldValue(clause: Clause) {
  const denial = clause.find(
    (word) =>
      is(word, 'not') && is(clause.near(word, 1), 'figure') && clause.phrases.indexOf(word) > 0,
  );
  if (denial) {
    const [joint, old] = [clause.near(denial, -1), clause.near(denial, 1)];
    clause.use(denial, old, is(joint, 'comma', 'and') ? joint : undefined);
    return old;
  }
  const isStart = (word: Word) => {
    const next = clause.near(word, 1);
    const isAlike =
      word.figure?.unit === next?.figure?.unit ||
      isFigure(word, 'number') ||
      isFigure(next, 'number');
    return next?.lead === 'to' && is(next, 'figure') && (isAlike || word.lead === 'from');
  };
  return clause.takeIf((word) => is(word, 'figure') && (isOldValue(word) || isStart(word)));
}

/** Every change of time, power, cadence and count in a clause, or nothing if one of them is unclear. */
export function takeChanges(clause: Clause, subject: Selection[]): Change[] | undefined {
  const old = takeOldValue(clause);
  const hints = new Hints(clause, subject);
  const offSubject = clause.phrases.find((word) => word.lead === 'off');
  if (offSubject && !hints.general) hints.directions.push({ ...offSubject, tag: 'off' });
  const changes: Change[] = [];
  for (const word of clause.takeAll('figure')) {
    const borrowed =
      isFigure(word, 'number') && isFigure(old, 'percent', 'watts', 'rpm')
        ? old?.figure?.unit
        : undefined;
    const figure = word.figure && { ...word.figure, unit: borrowed ?? word.figure.unit };
    const change = figure && changeFor(word, figure, hints, changes.length === 0);
    if (!change) return undefined;
    changes.push(
      isFigure(old, 'time') && change.isGuess
        ? { ...change, field: 'time', isGuess: false }
        : change,
    );
  }
  changes.push(...takeFactor(hints));
  const nudges = takeNudges(
    hints,
    changes.map(({ field }) => field),
  );
  if (!nudges) return undefined;
  changes.push(...nudges);
  if (changes.length === 0 && clause.has('ramp'))
    changes.push({ field: 'power', how: 'nudge', sign: 1, figure: plain(1) });

  const fields = changes.map(({ field }) => field);
  const isEachOnce = new Set(fields).size === fields.length;
  const areNamedChanged = hints.fields.every(({ field }) => field && fields.includes(field));
  const [first, ...others] = changes;
  return first && isEachOnce && areNamedChanged
    ? [qualify(first, old, hints), ...others]
    : undefined;
}
