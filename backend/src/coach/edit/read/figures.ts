import type { Level } from '../../sessions/levels';
import { firstValue, type Figure } from '../ask';
import { comesAfter, fuseAll, is, isFigure, type Cursor, type Rule, type Word } from './word';

const ZONES: Level[] = [
  'recovery',
  'endurance',
  'tempo',
  'threshold',
  'vo2max',
  'anaerobic',
  'sprint',
];

const takeNumber = (cursor: Cursor) => cursor.takeIf((word) => isFigure(word, 'number'))?.figure;
const takeMeasured = (cursor: Cursor) =>
  cursor.takeIf((word) => isFigure(word, 'number', 'time', 'percent', 'watts', 'rpm'))?.figure;
const isTight = (word?: Word) => !!word && !word.text.startsWith(' ');

/** "One" is a number, except in "the last one" and "each one". */
const one: Rule = (cursor) => {
  const before = cursor.peek(-1);
  const word = cursor.take('one');
  if (!word) return undefined;
  const isDescribed = is(before, 'ordinal', 'trait', 'each', 'level') || !!before?.trait;
  const isPronoun = (isDescribed && !word.after.length) || comesAfter(word, 'the');
  return isPronoun || isFigure(before, 'time')
    ? { tag: 'noun', part: 'ones' }
    : { tag: 'figure', figure: { unit: 'number', values: [1] } };
};

const zone: Rule = (cursor) => {
  const number = cursor.take('zone') && takeNumber(cursor);
  const level = number && ZONES[firstValue(number) - 1];
  return level && { tag: 'level', level };
};

/** "Set the rests to 3 min", "ride at 160 W" and "break it in two" begin with verbs. */
const nounAsVerb: Rule = (cursor) => {
  const [before, next] = [cursor.peek(-1), cursor.peek(1)];
  const word = cursor.take('noun');
  const opensClause = !before || is(before, 'stop', 'comma', 'and') || comesAfter(word, 'speaker');
  if (!word || !opensClause || word.isPlural || comesAfter(word, 'the', 'a')) return undefined;
  const hasObject = is(next, 'noun', 'field', 'each', 'ordinal') || comesAfter(next, 'the');
  if (word.part === 'sets' && (hasObject || is(next, 'to'))) return { tag: 'change' };
  if (word.part === 'ride' && hasObject) return { tag: 'change' };
  return word.text.endsWith('break') && hasObject ? { tag: 'split' } : undefined;
};

/** "Under 70 min" is a limit, where "1 min under" and "the under" are half of an over-under. */
const underAsLimit: Rule = (cursor) => {
  const [before, next] = [cursor.peek(-1), cursor.peek(1)];
  const word = cursor.takeIf(({ part, isPlural }) => part === 'unders' && !isPlural);
  const isLimit = word && !comesAfter(word, 'the') && !!before && !is(before, 'figure', 'comma');
  return isLimit && is(next, 'figure') ? { tag: 'atMost' } : undefined;
};

/** "On at 130%" and "off at 45%" name the efforts and the rests. */
const onOffAsNoun: Rule = (cursor) => {
  const word = isFigure(cursor.peek(-1), 'time', 'number') ? undefined : cursor.take('on', 'off');
  const isNoun = word && (is(cursor.peek(), 'at') || comesAfter(word, 'the'));
  return isNoun
    ? { tag: 'noun', part: is(word, 'on') ? 'reps' : 'rests', isPlural: true }
    : undefined;
};

const styleAsNoun: Rule = (cursor) =>
  cursor.takeIf((word) => word.style === 'overUnder' && comesAfter(word, 'the')) && {
    tag: 'noun',
    part: 'reps',
    isPlural: true,
  };

/** Members share the unit that one of them has: the 3 of "3-5 min" is minutes. */
function inSeries(members: Figure[], series: Figure['series']): Figure | undefined {
  const measured = members.findLast(({ unit }) => unit !== 'number');
  const unit = measured?.unit ?? 'number';
  if (members.some((member) => member.unit !== unit && member.unit !== 'number')) return undefined;
  const isMinutes = (value: number) =>
    measured?.unit === 'time' &&
    firstValue(measured) >= 60 &&
    value * 60 <= firstValue(measured) * 6;
  const values = members.map((member) =>
    member.unit === 'number' && isMinutes(firstValue(member))
      ? firstValue(member) * 60
      : firstValue(member),
  );
  return { unit, values, series };
}

/** 40 on 20 off */
const onOff: Rule = (cursor) => {
  const on = takeMeasured(cursor);
  if (!on || !cursor.take('on')) return undefined;
  cursor.take('comma', 'slash', 'and');
  const off = takeMeasured(cursor);
  const figure = off && cursor.take('off') && inSeries([on, off], 'pair');
  return figure && { tag: 'figure', figure };
};

/** 40/20, 88-94% and 1-2-3 min */
const tightSeries: Rule = (cursor) => {
  const isSlashed = is(cursor.peek(1), 'slash');
  const isLink = (word: Word) =>
    is(word, 'slash') || (word.text === '-' && isTight(cursor.peek(1)));
  const members = [takeMeasured(cursor)];
  while (members.at(-1) && cursor.takeIf(isLink)) members.push(takeMeasured(cursor));
  if (members.length < 2 || !members.every((member) => !!member)) return undefined;
  const figure = inSeries(members, members.length > 2 ? 'list' : isSlashed ? 'pair' : 'range');
  return figure && { tag: 'figure', figure };
};

/** 95, 98 and 101% */
const list: Rule = (cursor) => {
  const next = () => {
    const joint = cursor.take('comma', 'and') ?? cursor.takeIf(({ text }) => text.endsWith('then'));
    if (is(joint, 'comma')) cursor.take('and');
    const isOwnAsk =
      is(cursor.peek(1), 'noun', 'x', 'direction', 'level') || cursor.peek()?.after.length;
    return joint && !isOwnAsk ? takeMeasured(cursor) : undefined;
  };
  const members: Figure[] = [];
  for (let member = takeMeasured(cursor); member; member = cursor.attempt(next))
    members.push(member);
  const [first, second] = members;
  const isPairOfOneKind = first?.unit === 'number' || first?.unit === second?.unit;
  const figure =
    second && (members.length > 2 || isPairOfOneKind) ? inSeries(members, 'list') : undefined;
  return figure && { tag: 'figure', figure };
};

/** 4x, 4 times, x4, 4 by 8 */
const count: Rule = (cursor) => {
  const isTrailing = !!cursor.take('x');
  const number = takeNumber(cursor);
  const isBy = (word: Word) => is(word, 'by') && is(cursor.peek(1), 'figure');
  const isCounted = () =>
    cursor.take('x') ?? (is(cursor.peek(-2), 'noun') ? undefined : cursor.takeIf(isBy));
  if (!number || number.series || !(isTrailing || isCounted())) return undefined;
  return { tag: 'figure', figure: { ...number, unit: 'count' } };
};

/** Settles the words that have two meanings, and joins numbers that belong together. */
export const withFigures = (words: Word[]) =>
  [
    [one, zone, nounAsVerb, underAsLimit, onOffAsNoun, styleAsNoun],
    [onOff, tightSeries, list],
    [count],
  ].reduce((fused, rules) => fuseAll(fused, ...rules), words);
