import { firstValue, isEasyPart, isPicked, isWholeRide, type Selection } from '../ask';
import { countsSomething } from './changes';
import { isKindName, type Reader } from './clause';
import { takePlace } from './riding';
import { comesAfter, is, isFigure } from './word';

const MOST_PIECES = 30;

/** "Drop the last one", "no cool-down", "lose a rep", "keep only the first two". */
export const remove: Reader = (clause) => {
  const isOnly = clause.phrases.some((word) => comesAfter(word, 'only'));
  const verb = clause.take('remove', 'drop');
  const isKeptAlone =
    !verb &&
    isOnly &&
    (!!clause.take('keep') || clause.phrases.some((word) => comesAfter(word, 'make')));
  const isSome = clause.find((word) => is(word, 'subject') && comesAfter(word, 'a'));
  const subject = clause.takeSubject();
  const [first] = subject;
  if (!first) return undefined;
  if (isKeptAlone && subject.length === 1 && isPicked(first)) {
    const all = { ...first, places: undefined, trait: undefined, like: undefined, isEach: true };
    return { action: 'remove', subject: [{ ...all, except: subject }] };
  }
  if (!verb) return undefined;
  clause.take('off');
  const at = clause.takeIf(
    ({ place }) => (place?.relation === 'start' || place?.relation === 'end') && !place.anchor,
  )?.place;
  if (isSome && !isEasyPart(first) && !(first.isPlural && /any/.test(isSome.text))) {
    const figure = { unit: 'count' as const, values: [1] };
    const isOne = !first.isPlural && subject.length === 1 && at?.relation !== 'start';
    return isOne
      ? { action: 'adjust', subject, changes: [{ field: 'count', how: 'by', sign: -1, figure }] }
      : undefined;
  }
  return { action: 'remove', subject: at && subject.length === 1 ? [{ ...first, at }] : subject };
};

/** "Move the sprints to the start", "put the last one first", "do the tempo after the VO2 work". */
export const move: Reader = (clause) => {
  clause.takeAll('move', 'put', 'have');
  const opener = clause.find(({ place }) => !!place && !place.anchor);
  // "Start with the sprints" names the place first.
  if (opener && clause.near(opener, 1)?.lead !== 'with' && clause.phrases[0] === opener)
    return undefined;
  const place = takePlace(clause);
  const subject = clause.takeSubject();
  const isPlain =
    (place?.relation !== 'spread' && subject.length === 1 && !subject.some(isWholeRide)) ||
    subject[0]?.part === 'it';
  return place && isPlain ? { action: 'move', place, subject } : undefined;
};

/** "Start each set on the over", "overs first". */
export const lead: Reader = (clause) => {
  clause.takeAll('move', 'put');
  const isFirst = takePlace(clause)?.relation === 'start';
  const subject = clause.takeSubject();
  const isSide =
    subject.length === 1 &&
    subject.every((one) => (one.part === 'overs' || one.part === 'unders') && !isPicked(one));
  const anchor = clause.phrases.find(({ place }) => place?.anchor)?.place?.anchor;
  return isFirst && isSide && !(anchor && isPicked(anchor))
    ? { action: 'lead', subject }
    : undefined;
};

/** "Swap the first and last", "switch the sprints with the tempo block". */
export const swap: Reader = (clause) => {
  if (!clause.take('swap', 'reverse')) return undefined;
  clause.take('order');
  const subject = clause.takeSubject();
  const other = clause.takeIf(
    (word) =>
      (word.lead === 'with' || word.lead === 'for') && is(word, 'subject') && !isKindName(word),
  );
  const named = [...subject, ...(other?.subject ?? [])];
  const [only] = named;
  const both: Selection[] =
    named.length === 1 && only?.places?.length === 2
      ? only.places.map((place) => ({ ...only, places: [place] }))
      : named;
  return both.length === 2 ? { action: 'swap', subject: both } : undefined;
};

export const reverse: Reader = (clause) => {
  const isReversed = clause.take('reverse') ?? (clause.has('order') && clause.take('swap'));
  clause.takeAll('order', 'put', 'in');
  return isReversed ? { action: 'reverse', subject: clause.takeSubject() } : undefined;
};

/** "Do the whole set twice", "repeat the last interval". */
export const repeat: Reader = (clause) => {
  const verb = clause.takeAll('repeat')[0];
  const figure = clause.takeFigure('count');
  const subject = clause.takeSubject();
  clause.take('total');
  const isOfBlock =
    subject.length > 0 &&
    subject.every((one) => isPicked(one) || (!one.isPlural && one.part !== 'reps'));
  if (!verb && !(figure && isOfBlock)) return undefined;
  return { action: 'repeat', times: figure ? firstValue(figure) : 2, subject };
};

/** "Split each one into two fives with a minute between". */
export const split: Reader = (clause) => {
  const isHalved = !!clause.takeIf(({ text }) => text.endsWith('in half'));
  if (!clause.take('split')) return undefined;
  clause.takeIf(({ text }) => text.trim() === 'up');
  const restTime = clause.takeIf((word) => isFigure(word, 'time') && word.lead === 'with')?.figure;
  if (restTime) {
    clause.takeIf((word) => word.figure?.effort === 'easy');
    clause.takeIf((word) => word.subject?.[0]?.part === 'rests' || is(word, 'off'));
    clause.takeIf(({ place }) => place?.relation === 'between' || place?.relation === 'middle');
  }
  const counted = clause.takeIf((word) => isFigure(word, 'count', 'number'));
  const time = clause.takeFigure('time', 'number');
  if (counted)
    clause.takeIf(
      (word) =>
        clause.isBefore(counted, word) && (isKindName(word) || word.subject?.[0]?.part === 'steps'),
    );
  const pieces = counted?.figure && !isHalved ? firstValue(counted.figure) : 2;
  const isSound =
    Number.isInteger(pieces) && pieces >= 2 && pieces <= MOST_PIECES && (!!counted || !time);
  return isSound
    ? { action: 'split', pieces, time, restTime, subject: clause.takeSubject() }
    : undefined;
};

/** "Merge them into one 30 minute block". */
export const merge: Reader = (clause) => {
  const isMerged = clause.takeAll('merge').length > 0;
  const one = clause.takeIf(
    (word) =>
      isFigure(word, 'number') &&
      word.figure?.values[0] === 1 &&
      (word.lead === 'to' || countsSomething(word, clause)),
  );
  const isLong =
    !!one &&
    !!clause.takeIf((word) => is(word, 'flat') || (word.trait === 'longer' && !word.field));
  if (!isMerged && !isLong) return undefined;
  clause.takeAll('change');
  const time = clause.takeFigure('time');
  if (one) clause.takeIf((word) => isKindName(word) && clause.isBefore(one, word));
  return { action: 'merge', time, subject: clause.takeSubject() };
};
