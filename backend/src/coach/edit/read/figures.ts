import type { Level } from '../../sessions/levels';
import type { Figure } from '../ask';
import { fuseAll, type Cursor, type Rule } from './cursor';
import { MOST_REPS } from './modifiers';
import {
  all,
  is,
  JOINT,
  not,
  NUMBER,
  TIME,
  unitSizeOf,
  valueOf,
  type Meaning,
  type Pattern,
  type Word,
} from './word';

// prettier-ignore
const ZONES: Level[] = ['recovery', 'endurance', 'tempo', 'threshold', 'vo2max', 'anaerobic', 'sprint'];
const MEASURED: Pattern = {
  unit: ['number', 'time', 'percent', 'watts', 'rpm'],
  series: undefined,
};

const zone: Rule = (cursor) => {
  const level = cursor.take('zone') && ZONES[valueOf(cursor.take(NUMBER)) - 1];
  return level && { tag: 'level', level };
};

/** Members share the unit that one of them has: the 3 of "3-5 min" is minutes. */
function inSeries(members: Word[], series: Figure['series']): Meaning | undefined {
  const measured = members.findLast((member) => !is(member, NUMBER));
  const unit = measured?.unit ?? 'number';
  if (members.length < 2 || !members.every((one) => is(one, NUMBER, { unit }))) return undefined;
  const size = unitSizeOf(measured);
  const values = members.map((member) => valueOf(member) * (is(member, NUMBER) ? size : 1));
  return { tag: 'figure', unit, values, series };
}

/** One figure, and each further one that a link leads to. */
function takeMembers(cursor: Cursor, takeLink: () => unknown) {
  const members: Word[] = [];
  const takeNext = () => (takeLink() ? cursor.take(MEASURED) : undefined);
  for (let one = cursor.take(MEASURED); one; one = cursor.attempt(takeNext)) members.push(one);
  return members;
}

/** 40 on, 20 off */
const onOff: Rule = (cursor) => {
  const on = cursor.take(MEASURED);
  if (!on || !cursor.take('on')) return undefined;
  cursor.take('comma', 'slash', 'and');
  const off = cursor.take(MEASURED);
  return off && cursor.take('off') && inSeries([on, off], 'pair');
};

/** In "4 min at 110%, 3 min off" the time off is a rest, and is not taken off anything. */
const offAsRest: Rule = (cursor) => {
  const isListed = cursor.sees(-1, TIME) && cursor.sees(-2, 'comma', 'and', 'with', 'figure');
  const closes = !cursor.peek(1) || cursor.sees(1, JOINT, 'between');
  const followsTime = cursor.since(0).filter(all(TIME)).length > 1;
  return isListed && closes && followsTime && cursor.take('off')
    ? { tag: 'noun', part: 'rests' }
    : undefined;
};

/** 40/20, 88-94% and 1-2-3 min */
const tightSeries: Rule = (cursor) => {
  const series = cursor.sees(1, 'slash') ? 'pair' : 'range';
  const members = takeMembers(cursor, () => cursor.take('slash', ({ text }) => text === '-'));
  return inSeries(members, members.length > 2 ? 'list' : series);
};

/** At 95 to 100% */
const looseRange: Rule = (cursor) => {
  const members = cursor.sees(-1, 'at') ? takeMembers(cursor, () => cursor.take('to')) : [];
  return members.length === 2 ? inSeries(members, 'range') : undefined;
};

/** 95, 98 and 101% */
const list: Rule = (cursor) => {
  const isBareList = [0, 1, 2].every((offset) => cursor.sees(offset, NUMBER));
  const members = takeMembers(cursor, () => {
    const joint = cursor.take('comma', 'and', { said: 'then' });
    cursor.take('and');
    // "75 80 85 90" has no commas.
    if (!joint) return isBareList;
    const opensAsk =
      cursor.sees(1, 'noun', 'x', 'direction', 'level') ||
      (cursor.sees(1, 'on') && cursor.sees(2, 'figure')) ||
      cursor.peek()?.after.length;
    return !opensAsk;
  });
  const series = inSeries(members, 'list');
  const values = series?.values ?? [];
  // "Rests 3, 95%" and "at 95%, 12" are two things each.
  const arePlaces = members.every((one) => is(one, NUMBER) && valueOf(one) <= MOST_REPS);
  const isOfOneKind =
    Math.max(...values) <= 3 * Math.min(...values) || values.length > 2 || arePlaces;
  return isOfOneKind ? series : undefined;
};

/** Between 85 and 95 rpm. Smaller numbers are places: the rest between 2 and 3. */
const between: Rule = (cursor) => {
  const ends = cursor.take('between') && cursor.take({ series: 'list' });
  const isRange = ends?.values?.length === 2 && (!is(ends, NUMBER) || valueOf(ends) > MOST_REPS);
  return isRange ? { ...ends, series: 'range' } : undefined;
};

/** 0.85 FTP */
const shareOfFtp: Rule = (cursor) => {
  const share = cursor.take(all(NUMBER, (one) => valueOf(one) < 2 && one.said.includes('.')));
  if (!share || !cursor.take({ said: 'ftp' })) return undefined;
  return { ...share, unit: 'percent', values: share.values?.map((one) => Math.round(one * 100)) };
};

/** 4x, 4 times, x4, 4 by 8 */
const count: Rule = (cursor) => {
  const isPlace = cursor.sees(-1, 'ordinal', all('noun', not({ part: ['it', 'them'] })));
  const isTrailing = cursor.take('x');
  const number = cursor.take(all(NUMBER, MEASURED));
  const isBy = all('by', () => !isPlace && cursor.sees(1, 'figure'));
  if (!number || !(isTrailing ?? cursor.take('x', isBy))) return undefined;
  return { tag: 'figure', unit: 'count', values: number.values };
};

/** Joins the numbers that belong together. Each stage sees what the one before it made. */
export const withFigures = (words: Word[]) =>
  [[zone], [onOff, tightSeries, looseRange, list], [offAsRest, between, shareOfFtp, count]].reduce(
    fuseAll,
    words,
  );
