import type { Selection } from '../ask';
import type { Cursor } from './cursor';
import { NAME } from './modifiers';
import {
  after,
  all,
  figureOf,
  is,
  JOINT,
  namingFigureOf,
  not,
  quote,
  valueOf,
  type Word,
} from './word';

/** "The one at 100%", "the efforts at 98% should be…", "anything at 55 goes down to 50". */
export function takeLikeness(cursor: Cursor, noun?: Word) {
  const isOfAny = noun?.part === 'everything' && cursor.sees(2, 'direction', 'to');
  const said = (isOfAny || is(noun, after('the'))) && cursor.take('at');
  const power = said && cursor.take(isOfAny ? 'figure' : { unit: ['percent', 'watts'] });
  const describes = isOfAny || noun?.part === 'ones' || cursor.sees(0, after('be', 'make'));
  const figure = power && describes ? figureOf(power) : undefined;
  return figure && [figure];
}

/** What may stand for "the" before a figure: "each 118", "that 10 min at 65", "the hard 30s". */
function takeMarker(cursor: Cursor) {
  const figure = cursor.peek(1);
  if (!is(figure, all('figure', not(after('a', 'be', 'make'))))) return undefined;
  const isPointed = figure?.unit === 'number' || cursor.sees(2, 'at');
  return cursor.take(
    all({ said: ['that', 'each', 'every'] }, () => isPointed),
    all({ said: ['hard', 'easy'] }, after('the')),
  );
}

/** Intervals known by their figures alone: "the 120", "the 95s", "the 10 minutes at 65%". */
export function takeByFigures(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const marker = takeMarker(cursor);
  // "The two" are two intervals, and "to the hour" is a length.
  const canName = ({ said, unit, isPlural }: Word) =>
    unit === 'number' ? /\d/.test(said) || !!isPlural : said !== 'hour' || !cursor.sees(-1, 'to');
  const describesNext = cursor.sees(1, NAME, 'ordinal', all('direction', not({ isVerb: true })));
  if (describesNext || !(marker ?? cursor.sees(0, after('the')))) return undefined;
  const figure = namingFigureOf(
    cursor.take(all({ unit: ['number', 'time', 'percent', 'watts'], series: undefined }, canName)),
  );
  if (!figure) return undefined;
  // In "do the 10 min at 65%" that is the new power.
  const power = cursor.attempt(() => {
    const said = cursor.take('at') && cursor.take({ unit: ['percent', 'watts', 'number'] });
    const isOld = cursor.peek() ?? cursor.hasSaid('remove', 'unwanted', 'drop', 'repeat');
    return isOld && !cursor.sees(0, JOINT) ? figureOf(said) : undefined;
  });
  const part = marker?.said === 'easy' ? 'rests' : marker?.said === 'hard' ? 'reps' : 'ones';
  const isEach = is(marker, 'each');
  const like = power ? [figure, power] : [figure];
  return { part, like, isEach, words: quote(cursor.since(start)) };
}

/** "The 2x12". In "change the 2x12 to 3x10" it is what the new set replaces. */
export function takeBySet(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const count = cursor.take(all({ unit: 'count' }, after('the')));
  const time = count && figureOf(cursor.take({ unit: ['number', 'time'], series: undefined }));
  if (!time || cursor.sees(1, { unit: 'count' })) return undefined;
  const words = quote(cursor.since(start));
  return { part: 'reps', isPlural: true, like: [time], total: valueOf(count), words };
}
