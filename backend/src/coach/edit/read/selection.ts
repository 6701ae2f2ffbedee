/**
 * subject   = selection (("and" | ",") selection)*
 * selection = "each"? total? picks? like? level? noun? (numbers | "at" like)? beside? within? ("except" subject)?
 * picks     = trait | ordinal number? ("and" ordinal)*      the last two, first and third
 * beside    = ("before" | "after" | "between") selection     the rest after the third
 * within    = ("of" | "in") selection                        of each set
 */
import { isPicked, type Part, type Place, type Selection } from '../ask';
import type { Cursor } from './cursor';
import {
  after,
  all,
  figureOf,
  is,
  not,
  NUMBER,
  quote,
  valueOf,
  type Pattern,
  type Word,
} from './word';

/** No workout has more reps than this, so a larger number is a power or a time. */
export const MOST_REPS = 30;

export const NAME: Pattern = { tag: ['noun', 'level'] };
const PART_VERB: Pattern = (word) =>
  is(
    word,
    'remove',
    'unwanted',
    'not',
    'keep',
    { field: 'time' },
    { said: ['more', 'less', 'drop', 'cut'] },
  );
const NUMBERED: Pattern = { part: ['reps', 'sets', 'blocks', 'steps'] };
const SMALL_NUMBER = all(NUMBER, ({ values = [] }) =>
  values.every((value) => Number.isInteger(value) && value <= MOST_REPS),
);

const run = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);

function takeOrdinals(cursor: Cursor): number[] | undefined {
  const place = cursor.take('ordinal')?.value;
  if (place === undefined) return undefined;
  const several = Math.abs(place) === 1 && valueOf(cursor.take(SMALL_NUMBER));
  if (several) return place > 0 ? run(1, several) : run(-several, -1);
  const others = cursor.attempt(() =>
    cursor.take('and', 'comma') && !cursor.sees(0, after('make'))
      ? takeOrdinals(cursor)
      : undefined,
  );
  return [place, ...(others ?? [])];
}

/** Interval 2, rep number 3, reps 2 and 4, reps 2-4, reps 2 to 4. */
function takeNumbers(cursor: Cursor, noun: Word) {
  cursor.take({ said: 'number' });
  const number = cursor.take(all(SMALL_NUMBER, not(after('be', 'make'))));
  if (!number) return undefined;
  const [first = 0, second = 0] = number.values ?? [];
  if (number.series === 'range') return run(first, second);
  if (number.series ?? !noun.isPlural) return number.values;
  const last = cursor.take('to', { said: 'through' }) && cursor.take(SMALL_NUMBER);
  return last && run(first, valueOf(last));
}

/** What stands before the noun: "the other three longer 10 min sweet spot". */
function takeModifiers(cursor: Cursor, isEach: boolean) {
  const isDefinite = isEach || cursor.sees(0, after('the'));
  const describesName = () => cursor.sees(1, NAME) && !cursor.peek(1)?.after.length;
  cursor.take(
    all({ said: ['this', 'that', 'these', 'those'] }, describesName, () => cursor.sees(1, 'noun')),
  );
  const isOther = !!cursor.take(all({ part: 'others' }, describesName));
  const isTotal = () => isDefinite && (describesName() || (isEach && !cursor.sees(1, 'direction')));
  const total = valueOf(cursor.take(all(SMALL_NUMBER, isTotal))) || undefined;
  const places = takeOrdinals(cursor);
  // A comparative picks only after "the": "the longer rests", but "longer rests, please".
  const isComparative = all(after('the'), describesName, ({ trait }) => !!trait);
  const trait = cursor.take(
    all('trait', () => !cursor.sees(1, 'of') || !cursor.sees(0, { trait: 'middle' })),
    isComparative,
  )?.trait;
  const like = cursor.take(
    all({ unit: ['time', 'percent', 'watts'] }, describesName, () => isDefinite && !isEach),
  );
  // With nothing to mark it as a part of the workout, a level is a power: "make it tempo".
  const isPart = ({ isPlural }: Word) =>
    isDefinite ||
    !!places ||
    !!isPlural ||
    cursor.sees(-1, PART_VERB) ||
    cursor.sees(1, all('noun', not({ part: 'ride' })));
  const opensClause = () =>
    cursor.index === 0 && cursor.sees(1, 'figure', 'direction', 'degree', 'to', 'at');
  const named = cursor.take(all('level', isPart), all('level', opensClause));
  return {
    isOther,
    named,
    picks: { total, places, trait, like: figureOf(like), level: named?.level },
  };
}

/** "The one at 100%", and "the efforts at 98% should be…". */
function takeLikeness(cursor: Cursor, noun?: Word) {
  const power =
    is(noun, after('the')) && cursor.take('at') && cursor.take({ unit: ['percent', 'watts'] });
  const describes = noun?.part === 'ones' || cursor.sees(0, after('be', 'make'));
  return power && describes ? figureOf(power) : undefined;
}

export function takeSelection(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const isDefinite = cursor.sees(0, after('the'));
  const isEach = !!cursor.take('each');
  if (isEach) cursor.take('of');
  const { isOther, named, picks } = takeModifiers(cursor, isEach);
  const isModified = cursor.index > start && !isEach;
  const noun = cursor.take(isModified ? all('noun', not(after('the', 'make'))) : 'noun');
  const hasPicks = !!(picks.places ?? picks.trait);
  if (!noun && !named && !hasPicks && !isEach) return undefined;
  if (noun && cursor.index === start + 1 && is(noun, all(NUMBERED, not(after('the', 'a')))))
    picks.places = cursor.attempt(() => takeNumbers(cursor, noun));
  if (noun?.part === 'them') cursor.take('each');
  if (is(noun, { said: ['other', 'remaining'] })) cursor.take(SMALL_NUMBER);

  if (!hasPicks && !picks.like) picks.like = cursor.attempt(() => takeLikeness(cursor, noun));
  // "The one" with no more said of it could be any.
  if (noun?.part === 'ones' && !isEach && !isModified && !picks.like) return undefined;

  const unnamed: Part = hasPicks ? 'ones' : 'them';
  const part = isOther ? 'others' : named ? 'reps' : (noun?.part ?? unnamed);
  const isPlural = noun?.isPlural ?? named?.isPlural;
  const plain = { part, isPlural, isEach, ...picks, words: '' };
  // "Add three sprints in the middle" says where they go, and "the sprints in the middle" which.
  const saysWhere = !isDefinite && cursor.sees(0, 'in') && cursor.sees(1, { trait: 'middle' });
  const selection = saysWhere && isPlural ? plain : qualified(cursor, plain);
  return { ...selection, words: quote(cursor.since(start)) };
}

function takeWithin(cursor: Cursor, { part }: Selection) {
  const isPer = part === 'reps' && cursor.sees(0, 'each');
  const link = isPer ? undefined : cursor.take('of', 'in', 'from', 'to', 'on', 'off');
  const whole = isPer || link ? takeSelection(cursor) : undefined;
  if (!whole || part === 'it' || part === 'ride' || whole.part === 'it') return undefined;
  // "Add 2 reps to each set" is within the sets, but "2 min to each rest" is not.
  if (is(link, 'to', 'on', 'off') || (part === 'reps' && is(link, 'from')))
    return whole.part === 'sets' || whole.part === 'blocks' ? whole : undefined;
  return whole.part !== 'rests' || part === 'ones' ? whole : undefined;
}

/** What a selection means, given the whole that it is part of. */
function within(selection: Selection, whole: Selection): Selection {
  const isRestOf = selection.part === 'rests' && !selection.isPlural;
  if (isRestOf && (whole.part === 'ride' || whole.part === 'reps'))
    return { ...selection, part: 'others' };
  if (whole.part === 'ride') return selection;
  if (whole.part === 'ones' && whole.trait === 'middle') return { ...selection, trait: 'middle' };
  // "The last of the sprints" is "the last sprint".
  const isOneOf = selection.part === 'ones' && whole.isPlural && !isPicked(whole) && !whole.within;
  return isOneOf
    ? { ...selection, part: whole.part, level: whole.level }
    : { ...selection, within: whole };
}

function qualified(cursor: Cursor, plain: Selection): Selection {
  const at = plain.part === 'rests' ? cursor.attempt(takeBeside) : undefined;
  const whole = cursor.attempt(() => takeWithin(cursor, plain));
  const isAllBut = all({ said: 'but' }, () => !!plain.isEach || plain.part === 'everything');
  const except = cursor.attempt(() => cursor.take('except', isAllBut) && takeSubject(cursor));
  const selection = { ...plain, at, except };
  return whole ? within(selection, whole) : selection;
}

export function takeSubject(cursor: Cursor): Selection[] | undefined {
  const first = takeSelection(cursor);
  const others = cursor.attempt(() => {
    const joint = first && cursor.take('and', 'comma', 'slash');
    const list =
      joint && !cursor.sees(0, after('make', 'speaker')) ? takeSubject(cursor) : undefined;
    // A comma joins only a list that "and" ends.
    return is(joint, 'comma') && list?.length === 1 ? undefined : list;
  });
  return first && [first, ...(others ?? [])];
}

export function takeBeside(cursor: Cursor): Place | undefined {
  const relation = (['before', 'after', 'between'] as const).find((tag) => cursor.take(tag));
  if (relation !== 'between')
    return relation && { relation, anchor: cursor.attempt(takeSelection) };
  const numbers = cursor.take(all(SMALL_NUMBER, { series: 'list' }));
  if (numbers)
    return { relation, anchor: { part: 'reps', places: numbers.values, words: numbers.said } };
  const anchor = cursor.attempt(takeSelection);
  // "Between the warm-up and the first interval" is after the warm-up.
  const isOfTwo =
    anchor?.part === 'warmup' && cursor.attempt(() => cursor.take('and') && takeSelection(cursor));
  return { relation: isOfTwo ? 'after' : relation, anchor };
}
