/**
 * subject   = selection (("and" | ",") selection)*
 * selection = "each"? total? picks? like? level? noun? (numbers | "at" like)? beside? within? ("except" subject)?
 * picks     = trait | ordinal number? ("and" ordinal)*      the last two, first and third
 * beside    = ("before" | "after" | "between") selection     the rest after the third
 * within    = ("of" | "in") selection                        of each set
 */
import { isPicked, type Part, type Place, type Selection } from '../ask';
import type { Cursor } from './cursor';
import { takeByFigures, takeBySet, takeLikeness } from './likeness';
import { SMALL_NUMBER, takeModifiers, takeNumbers } from './modifiers';
import { after, all, is, not, NUMBER, quote, type Pattern } from './word';

const NUMBERED: Pattern = { part: ['reps', 'sets', 'blocks', 'steps'] };

/** "Number three". */
function takeByNumber(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const places = cursor.take({ said: ['number', 'numbers'] }) && cursor.take(SMALL_NUMBER)?.values;
  return places && { part: 'ones', places, words: quote(cursor.since(start)) };
}

export function takeSelection(cursor: Cursor): Selection | undefined {
  return (
    cursor.attempt(takeNamed) ??
    cursor.attempt(takeByNumber) ??
    cursor.attempt(takeByFigures) ??
    cursor.attempt(takeBySet)
  );
}

function takeNamed(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const isDefinite = cursor.sees(0, after('the'));
  const isPer = cursor.sees(0, { said: 'per' }) && cursor.sees(-1, NUMBER);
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
  const words = quote(cursor.since(start));
  // "10 per set" counts the reps of each.
  return isPer && part === 'sets'
    ? { part: 'reps', isPlural: true, within: { ...selection, words }, words }
    : { ...selection, words };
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
  const isMoved = cursor.hasSaid('move', 'put', 'add', 'repeat', 'swap');
  const end = cursor.attempt(() => cursor.take('at') && cursor.take('start', 'end'));
  const place = end ? { relation: end.tag as Place['relation'] } : takeBeside(cursor);
  const isChanged = !!cursor.peek() || cursor.hasSaid('remove', 'unwanted', 'drop', 'direction');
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
  // "Warm-up and cool-down both 10 min".
  if (others && cursor.sees(1, 'figure', 'at', 'to')) cursor.take('each');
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
