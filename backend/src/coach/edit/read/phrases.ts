/**
 * subject   = selection (("and" | ",") selection)*
 * selection = "each"? picks? like? level? noun? numbers? qualifier* ("except" subject)?
 * picks     = trait | ordinal number? ("and" ordinal)*       the last two, first and third
 * qualifier = ("of" | "in") selection | place                of each set, after the third
 * place     = ("before" | "after" | "between") selection | ("start" | "end" | "middle") ("of" selection)?
 * slice     = ("first" | "last") time | ordinal "half"
 */
import { firstValue, isEasyPart, type Part, type Place, type Selection } from '../ask';
import {
  comesAfter,
  fuseAll,
  is,
  isFigure,
  quote,
  type Cursor,
  type Meaning,
  type Rule,
  type Tag,
  type Word,
} from './word';

/** No workout has more reps than this, so a larger number is a power or a time. */
const LAST_PLACE = 30;
const COUNTED: Part[] = ['reps', 'sets', 'blocks', 'steps'];

const run = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);
const isPlaceNumber = (word?: Word) =>
  isFigure(word, 'number') &&
  !!word?.figure?.values.every((value) => Number.isInteger(value) && value <= LAST_PLACE);

function takeOrdinals(cursor: Cursor) {
  const value = cursor.take('ordinal')?.value;
  if (value === undefined) return undefined;
  const several = Math.abs(value) === 1 ? cursor.takeIf(isPlaceNumber)?.figure : undefined;
  if (several) return value > 0 ? run(1, firstValue(several)) : run(-firstValue(several), -1);
  const others = cursor.attempt((): number[] | undefined =>
    cursor.take('and', 'comma') ? takeOrdinals(cursor) : undefined,
  );
  return [value, ...(others ?? [])];
}

/** Intervals 2 and 4, reps 2-4, reps 2 to 4, number 3. */
function takeNumbers(cursor: Cursor, noun: Word) {
  cursor.takeIf((word) => word.field === 'count' && is(word, 'field'));
  const figure = cursor.takeIf(
    (word) => isPlaceNumber(word) && !comesAfter(word, 'be', 'make'),
  )?.figure;
  if (!figure) return undefined;
  const first = firstValue(figure);
  if (figure.series)
    return figure.series === 'range' ? run(first, figure.values[1] ?? 0) : figure.values;
  if (!noun.isPlural) return [first];
  const last = cursor.take('to', 'in') && cursor.takeIf(isPlaceNumber)?.figure;
  return last && run(first, firstValue(last));
}

const isName = (word?: Word) => is(word, 'noun', 'level');

/** A comparative picks only after "the": "the longer rests", but "longer rests, please". */
const takeTrait = (cursor: Cursor) =>
  cursor.takeIf((word) => {
    if (is(word, 'trait')) return word.trait !== 'middle' || !is(cursor.peek(1), 'of');
    return !!word.trait && comesAfter(word, 'the') && isName(cursor.peek(1));
  })?.trait;

function takeSelection(cursor: Cursor): Selection | undefined {
  const start = cursor.index;
  const isEach = !!cursor.take('each');
  if (isEach) {
    cursor.take('of');
    // "All three efforts" picks no fewer than "all efforts".
    cursor.takeIf((word) => isPlaceNumber(word) && !is(cursor.peek(1), 'direction'));
  }
  const isDefinite = comesAfter(cursor.peek(), 'the');
  const isPointing = ({ part }: Word) =>
    (part === 'it' || part === 'them' || part === 'others') &&
    isName(cursor.peek(1)) &&
    !cursor.peek(1)?.after.length;
  const pointer = cursor.takeIf(
    (word) => isPointing(word) && (word.part === 'others' || is(cursor.peek(1), 'noun')),
  );
  let places = takeOrdinals(cursor);
  const trait = places ? undefined : takeTrait(cursor);
  const like = cursor.takeIf(
    (word) => isDefinite && isFigure(word, 'time', 'percent', 'watts') && isName(cursor.peek(1)),
  )?.figure;
  const isSubjectLevel = (word: Word) =>
    is(word, 'level') &&
    (isDefinite ||
      !!places ||
      !!word.isPlural ||
      isEach ||
      (is(cursor.peek(1), 'noun') && cursor.peek(1)?.part !== 'ride'));
  const named = cursor.takeIf(isSubjectLevel);
  const noun = cursor.takeIf(
    (word) =>
      is(word, 'noun') && !(cursor.index > start && !isEach && comesAfter(word, 'the', 'make')),
  );
  if (!noun && !named && !places && !trait && !isEach) return undefined;
  const isNumbered =
    noun?.part &&
    (COUNTED.includes(noun.part) || noun.part === 'rests' ? !places : false) &&
    noun.part !== 'rests';
  if (noun && isNumbered && !comesAfter(noun, 'the', 'a') && !isEach)
    places = cursor.attempt(() => takeNumbers(cursor, noun));
  if (noun?.part === 'them') cursor.take('each');

  const selection: Selection = {
    part:
      pointer?.part === 'others'
        ? 'others'
        : named && noun?.part !== 'rests'
          ? 'reps'
          : (noun?.part ?? (places || trait ? 'ones' : 'them')),
    words: '',
    isPlural: noun?.isPlural ?? named?.isPlural,
    isEach,
    level: named?.level,
    places,
    trait,
    like,
  };
  takeQualifiers(cursor, selection);
  return { ...selection, words: quote(cursor.since(start)) };
}

function takeQualifiers(cursor: Cursor, selection: Selection) {
  const isRest = selection.part === 'rests';
  if (isRest) selection.at = cursor.attempt(takeBeside);
  const whole = cursor.attempt(() => {
    const isPer = is(cursor.peek(), 'each') && selection.part === 'reps';
    const link = isPer ? undefined : cursor.take('of', 'in', 'from', 'to', 'on', 'off');
    const inner = isPer || link ? takeSelection(cursor) : undefined;
    const isLoose =
      is(link, 'to', 'on', 'off') && inner?.part !== 'sets' && inner?.part !== 'blocks';
    return inner && !isLoose && canHold(inner, selection) ? inner : undefined;
  });
  if (whole?.part === 'ride' && isRest) selection.part = 'others';
  else if (whole && selection.part === 'ones' && !isEasyPart(whole) && whole.isPlural)
    // "The last of the sprints" is "the last sprint".
    Object.assign(selection, { part: whole.part, level: whole.level });
  else if (whole && isRest && !selection.isPlural && whole.part === 'reps')
    selection.part = 'others';
  else if (whole?.part !== 'ride') selection.within = whole;
  selection.except = cursor.attempt(() => {
    const isBut = (word: Word) => !!selection.isEach && word.text.endsWith('but');
    return (cursor.take('except') ?? cursor.takeIf(isBut)) ? takeSubject(cursor) : undefined;
  });
}

const canHold = (whole: Selection, { part }: Selection) =>
  part !== 'it' &&
  part !== 'ride' &&
  whole.part !== 'it' &&
  (whole.part !== 'rests' || part === 'ones');

function takeSubject(cursor: Cursor): Selection[] | undefined {
  const first = takeSelection(cursor);
  const others = cursor.attempt(() => {
    const joint = first && cursor.take('and', 'comma', 'slash');
    const list = joint && takeSubject(cursor);
    // A comma joins only a list that "and" ends.
    return is(joint, 'comma') && list?.length === 1 ? undefined : list;
  });
  return first && [first, ...(others ?? [])];
}

function takeBeside(cursor: Cursor): Place | undefined {
  const relation = cursor.take('before', 'after', 'between')?.tag;
  if (relation !== 'before' && relation !== 'after' && relation !== 'between') return undefined;
  const numbers =
    relation === 'between'
      ? cursor.takeIf((word) => isPlaceNumber(word) && !!word.figure?.series)
      : undefined;
  const anchor = numbers
    ? { part: 'reps' as const, places: numbers.figure?.values, words: quote([numbers]) }
    : cursor.attempt(takeSelection);
  return { relation, anchor };
}

function takeSide(cursor: Cursor): Place | undefined {
  const lead = cursor.take('at', 'in', 'to', 'on', 'for');
  const word = cursor.takeIf((one) => is(one, 'start', 'end', 'spread') || one.trait === 'middle');
  if (!word || (word.trait && (isName(cursor.peek()) || (!lead && comesAfter(word, 'the')))))
    return undefined;
  const relation = word.trait
    ? 'middle'
    : is(word, 'start')
      ? 'start'
      : is(word, 'end')
        ? 'end'
        : 'spread';
  const anchor = cursor.attempt(() => {
    const isLinked = cursor.take('of', 'in') ?? (relation === 'spread' || !lead);
    return isLinked ? takeSelection(cursor) : undefined;
  });
  if (!anchor && word.trait) cursor.take('in');
  const isOfRide = anchor?.part === 'ride' || anchor?.part === 'it';
  return { relation, anchor: isOfRide ? undefined : anchor };
}

const place: Rule = (cursor) => {
  const found =
    cursor.attempt(takeSide) ??
    cursor.attempt(() => {
      cursor.take('to', 'in');
      return takeBeside(cursor);
    });
  return found && { tag: 'place', place: found };
};

const slice: Rule = (cursor) => {
  cursor.take('for', 'in', 'on');
  const value = cursor.take('ordinal')?.value;
  const side = value === 1 ? 'start' : 'end';
  if (value && value <= 2 && cursor.take('half'))
    return { tag: 'slice', slice: { side, isHalf: true } };
  const isLength = (word: Word) =>
    isFigure(word, 'time') && !word.figure?.series && !isName(cursor.peek(1));
  const time = Math.abs(value ?? 0) === 1 ? cursor.takeIf(isLength)?.figure : undefined;
  return time && { tag: 'slice', slice: { side, seconds: firstValue(time) } };
};

const LEADS: Tag[] = ['to', 'by', 'at', 'of', 'from', 'in', 'for', 'on', 'off', 'with', 'old'];

/** A phrase, with the preposition before it. */
const led =
  (take: (cursor: Cursor) => Meaning | undefined, ...more: Tag[]): Rule =>
  (cursor) => {
    const lead = cursor.take(...LEADS, ...more)?.tag;
    const meaning = take(cursor);
    return meaning && { ...meaning, lead };
  };

const period: Rule = (cursor) => {
  const every = cursor.takeIf(({ text }) => text.endsWith('every'));
  const figure = every && cursor.takeIf((word) => isFigure(word, 'time'))?.figure;
  return figure && { tag: 'figure', figure, lead: 'each' };
};

const subject = led((cursor) => {
  const found = takeSubject(cursor);
  return found && { tag: 'subject', subject: found };
});

/** A level that picks no intervals is a power: "make it tempo", "a recovery ride". */
const levelAsPower = led((cursor) => {
  const word = cursor.take('level');
  if (word) cursor.takeIf(({ part }) => part === 'ride');
  return (
    word && { ...word, tag: 'figure', figure: { unit: 'effort', values: [], effort: word.level } }
  );
});

const figure = led((cursor) => cursor.take('figure', 'style', 'field'));

/** Joins the words of one clause into subjects, places, slices and figures. */
export const toPhrases = (words: readonly Word[]) =>
  fuseAll(words, slice, period, place, subject, levelAsPower, figure);
