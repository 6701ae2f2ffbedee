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
  JOINT,
  namingFigureOf,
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
  const isPointed = cursor.take(
    all(
      { said: ['this', 'that', 'these', 'those'] },
      () =>
        cursor.sees(1, 'ordinal') ||
        (cursor.sees(1, all('figure', not(after('a', 'be')))) && cursor.sees(2, NAME)),
    ),
  );
  const hasArticle = !!isPointed || cursor.sees(0, after('the'));
  const isDefinite = isEach || hasArticle;
  const describesName = () => cursor.sees(1, NAME) && !cursor.peek(1)?.after.length;
  cursor.take(
    all({ said: ['this', 'that', 'these', 'those'] }, describesName, () => cursor.sees(1, 'noun')),
  );
  const isOther = !!cursor.take(all({ part: 'others' }, describesName));
  const isTotal = () => isDefinite && (describesName() || (isEach && !cursor.sees(1, 'direction')));
  const total = valueOf(cursor.take(all(SMALL_NUMBER, isTotal))) || undefined;
  const places = takeOrdinals(cursor);
  // The "hard" of "the hard 2 min efforts" says no more than the figure.
  cursor.take(
    all(
      { said: ['hard', 'steady'] },
      after('the'),
      () => cursor.sees(1, 'figure') && cursor.sees(2, NAME),
    ),
  );
  // A comparative picks only after "the": "the longer rests", but "longer rests, please".
  const isComparative = all(after('the'), describesName, ({ trait }) => !!trait);
  const trait = cursor.take(
    all('trait', () => !cursor.sees(1, 'of') || !cursor.sees(0, { trait: 'middle' })),
    isComparative,
  )?.trait;
  // "8 min blocks to 6 min" needs no "the".
  const isChanged = () => cursor.index === 0 && cursor.sees(2, 'to') && cursor.sees(3, 'figure');
  const like = figureOf(
    cursor.take(
      all({ unit: ['time', 'percent', 'watts'] }, describesName, () => hasArticle || isChanged()),
      all(
        NUMBER,
        { series: undefined },
        describesName,
        (word) => isDefinite && valueOf(word) > MOST_REPS,
      ),
    ),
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
    picks: { total, places, trait, like: like && [like], level: named?.level },
  };
}

/** "The one at 100%", and "the efforts at 98% should be…". */
function takeLikeness(cursor: Cursor, noun?: Word) {
  const power =
    is(noun, after('the')) && cursor.take('at') && cursor.take({ unit: ['percent', 'watts'] });
  const describes = noun?.part === 'ones' || cursor.sees(0, after('be', 'make'));
  const figure = power && describes ? figureOf(power) : undefined;
  return figure && [figure];
}

const hasSaid = (cursor: Cursor, ...patterns: Pattern[]) =>
  cursor.since(0).some((word) => is(word, ...patterns));

/** Intervals known by their figures alone: "the 120", "the 95s", "the 10 minutes at 65%". */
function takeFigures(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const isName = all(
    after('the'),
    { unit: ['number', 'time', 'percent', 'watts'], series: undefined },
    // "The two" are two intervals, and "to the hour" is a length.
    ({ said, unit, isPlural }) =>
      unit === 'number' ? /\d/.test(said) || !!isPlural : said !== 'hour' || !cursor.sees(-1, 'to'),
  );
  const figure = namingFigureOf(
    cursor.sees(1, NAME, 'ordinal', 'direction') && !cursor.sees(1, { isVerb: true })
      ? undefined
      : cursor.take(isName),
  );
  if (!figure) return undefined;
  // In "do the 10 min at 65%" that is the new power.
  const power = cursor.attempt(() => {
    const said = cursor.take('at') && cursor.take({ unit: ['percent', 'watts', 'number'] });
    const isOld = cursor.peek() ?? hasSaid(cursor, 'remove', 'unwanted', 'drop', 'repeat');
    return isOld && !cursor.sees(0, JOINT) ? figureOf(said) : undefined;
  });
  return {
    part: 'ones',
    like: power ? [figure, power] : [figure],
    words: quote(cursor.since(start)),
  };
}

export function takeSelection(cursor: Cursor): Selection | undefined {
  return cursor.attempt(takeNamed) ?? cursor.attempt(takeFigures);
}

function takeNamed(cursor: Cursor): Selection | undefined {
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
  // "Each warm-up step".
  const steps =
    is(noun, { part: ['warmup', 'cooldown'] }) && cursor.take({ said: ['step', 'steps'] });
  if (noun?.part && steps) {
    const [words, { isPlural }] = [quote(cursor.since(start)), steps];
    return { part: 'steps', isPlural, isEach, ...picks, within: { part: noun.part, words }, words };
  }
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
  const selection = saysWhere && isPlural ? plain : qualified(cursor, plain, isDefinite);
  return { ...selection, words: quote(cursor.since(start)) };
}

function takeWithin(cursor: Cursor, { part }: Selection) {
  const isPer = part === 'reps' && cursor.sees(0, 'each', all({ said: 'set' }, after('a')));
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
  if (whole.part === 'ride' || (selection.part === 'sets' && whole.part === 'them'))
    return selection;
  if (whole.part === 'ones' && whole.trait === 'middle') return { ...selection, trait: 'middle' };
  // "The last of the sprints" is "the last sprint".
  const isOneOf = selection.part === 'ones' && whole.isPlural && !isPicked(whole) && !whole.within;
  return isOneOf
    ? { ...selection, part: whole.part, level: whole.level }
    : { ...selection, within: whole };
}

/** "The steady bit after the sprints" says which, unless the words say where it is to go. */
function takeWhere(cursor: Cursor): Place | undefined {
  const isMoved = hasSaid(cursor, 'move', 'put', 'add', 'repeat', 'swap');
  const end = cursor.attempt(() => cursor.take('at') && cursor.take('start', 'end'));
  const place = end ? { relation: end.tag as Place['relation'] } : takeBeside(cursor);
  const isChanged = !!cursor.peek() || hasSaid(cursor, 'remove', 'unwanted', 'drop', 'direction');
  return isChanged && !isMoved && !cursor.sees(0, 'of') && place?.relation !== 'between'
    ? place
    : undefined;
}

function qualified(cursor: Cursor, plain: Selection, isDefinite: boolean): Selection {
  const isPlaceable = isDefinite && ['reps', 'steady', 'steps', 'blocks'].includes(plain.part);
  const at =
    plain.part === 'rests'
      ? cursor.attempt(takeBeside)
      : isPlaceable
        ? cursor.attempt(takeWhere)
        : undefined;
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
  // "The sprints and the rests between them".
  const besideFirst = (one: Selection) =>
    one.at?.anchor && ['it', 'them'].includes(one.at.anchor.part)
      ? { ...one, at: { ...one.at, anchor: first } }
      : one;
  return first && [first, ...(others ?? []).map(besideFirst)];
}

export function takeBeside(cursor: Cursor): Place | undefined {
  const relation = (['before', 'after', 'between'] as const).find((tag) => cursor.take(tag));
  if (relation !== 'between')
    return relation && { relation, anchor: cursor.attempt(takeSelection) };
  const numbers = cursor.take(all(SMALL_NUMBER, { series: 'list' }));
  if (numbers)
    return { relation, anchor: { part: 'reps', places: numbers.values, words: numbers.said } };
  const anchor = cursor.attempt(takeSelection);
  // "Between the last interval and the cool-down" is after the first of the two.
  if (!anchor) cursor.take(all({ said: ['two', '2'] }, after('the')));
  const isOne = anchor?.part === 'warmup' || (anchor?.places?.length === 1 && !anchor.within);
  const isOfTwo = isOne && cursor.attempt(() => cursor.take('and') && takeSelection(cursor));
  return { relation: isOfTwo ? 'after' : relation, anchor };
}
