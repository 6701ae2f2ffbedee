import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { isWithin } from '@smart-trainer/core/range';
import { Decline } from '../../answer';
import { SHORTEST_RIDE_SEC } from '../../language/bounds';
import { say, sayDuration } from '../../messages';
import { work } from '../../outline/outline';
import { LEVELS } from '../../sessions/levels';
import {
  firstValue,
  isEasyEffort,
  isEasyPart,
  isPicked,
  isSeries,
  isSide,
  isWholeRide,
  levelIn,
  type Ask,
  type Change,
  type Figure,
  type Selection,
} from '../ask';
import { adjustPart } from './adjust';
import type { Draft } from './draft';
import { replace } from './replace';
import { EFFORTS, find, isLike, select } from './select';
import { newSeconds, secondsIn } from './values';

const LEAST_RIDE_CHANGE_SEC = 60;
const NEAR_PCT = 20;
const MOST_USUAL_REPS = 20;
const EVERYTHING: Selection = { part: 'everything', words: 'everything' };

const isLimit = ({ how }: Change) => how === 'atMost' || how === 'atLeast';

function isNearRep(seconds: number, { anatomy }: Draft) {
  const repSec = totalSeconds(anatomy.reps[0] ?? []);
  return isWithin(seconds, { min: repSec / 2, max: repSec * 2 });
}

/** Whether a time with no subject is that of the whole ride, and not of each effort. */
function isOfRide(
  { how, figure, spread }: Change,
  { subject, changes, words }: Ask<'adjust'>,
  draft: Draft,
) {
  if (isSeries(figure) || spread || changes.some(({ field }) => field === 'count')) return false;
  if (
    how === 'nudge' ||
    how === 'times' ||
    draft.isSteady ||
    subject.some(({ part }) => part !== 'it')
  )
    return true;
  const seconds = secondsIn(figure, draft.seconds);
  const leastRideSec =
    subject.length > 0 ? Math.min(SHORTEST_RIDE_SEC, draft.seconds / 2) : draft.seconds / 2.5;
  if (seconds >= (how === 'by' ? LEAST_RIDE_CHANGE_SEC : leastRideSec)) return true;
  if (how === 'to' && subject.length === 0 && isNearRep(seconds, draft)) return false;
  throw new Decline('edit.which', { words });
}

function wantLength(change: Change, draft: Draft) {
  const now = draft.first.seconds;
  const seconds = isLimit(change) ? secondsIn(change.figure, now) : newSeconds(now, change);
  if ((seconds - now) * change.sign < 0) throw new Decline('edit.wrongWay');
  draft.wantedSec = {
    min: change.how === 'atMost' ? 0 : seconds,
    max: change.how === 'atLeast' ? Infinity : seconds,
  };
}

/** "3 min instead of 5" is about whatever lasts 5 min now. */
function subjectByValue({ from, field, spread }: Change, draft: Draft) {
  if (!from || spread || field === 'count' || field === 'cadence') return undefined;
  if (field === 'time' && isLike(draft.steps, from, draft.ftpWatts)) return undefined;
  return (['reps', 'rests', 'overs', 'unders', 'warmup', 'cooldown'] as const)
    .map((part): Selection => ({ part, like: [from], words: '' }))
    .find((selection) => find(selection, draft).length > 0);
}

/** A bare number is of the kind that it replaces: "20 s is too short, make those 40", "the 65% part to 58". */
function inFieldOfOld(change: Change, [selection]: Selection[]): Change {
  const old = change.from ?? selection?.like?.at(-1);
  if (!change.isGuess || change.how !== 'to' || !old) return change;
  if (old === change.from && old.unit === 'time') return { ...change, field: 'time' };
  const isNear = Math.abs(firstValue(change.figure) - firstValue(old)) <= NEAR_PCT;
  return old.unit === 'percent' && isNear ? { ...change, field: 'power' } : change;
}

/** A bare number's field is a guess, and the rider is told. "Intervals to 5" is too near a count to guess at. */
function ownUpToGuess({ field, figure }: Change, { subject, words }: Ask<'adjust'>, draft: Draft) {
  const isOfAll = subject.every(
    (one) => !isEasyPart(one) && !isPicked(one) && !one.isEach && !isSide(one),
  );
  const couldBeCount = isOfAll && firstValue(figure) <= MOST_USUAL_REPS && !draft.isSteady;
  if (couldBeCount) throw new Decline('edit.noUnit', { words });
  draft.notes.add('edit.guessed', { value: firstValue(figure), field: say(`field.${field}`) });
}

function ownUpToSubject({ isAssumed, words }: Ask, part: string, draft: Draft) {
  if (isAssumed) draft.notes.add('edit.assumed', { words, part });
}

/** "Make it VO2max" of 10 min efforts needs other efforts, and not only another power. */
function changeKind({ changes: [change, ...others], subject, words }: Ask<'adjust'>, draft: Draft) {
  const level = change?.how === 'to' && others.length === 0 && levelIn(change.figure);
  const isOfAll = subject.every(
    (one) => !isEasyPart(one) && !isPicked(one) && !one.level && !one.within && !isSide(one),
  );
  if (
    !level ||
    !isOfAll ||
    draft.anatomy.reps.every((rep) => isWithin(totalSeconds(rep), LEVELS[level].effortSec))
  )
    return false;
  const riding = { power: change.figure, isPlural: true, words: say(`effort.${level}`) };
  replace({ riding, subject: [], words }, draft);
  return true;
}

/** "Make it an endurance ride" leaves no intervals, where "the efforts in zone 2" does. */
function flattenIfEasy({ changes }: Ask<'adjust'>, draft: Draft) {
  const isEasy = changes.some(({ how, figure }) => how === 'to' && isEasyEffort(figure.effort));
  const main = draft.steps.slice(draft.mainStart, draft.mainEnd);
  if (isEasy && draft.anatomy.reps.length > 1) draft.rebuild(main, [work(totalSeconds(main), 100)]);
}

/** "Make it 1:20" is an hour and twenty. */
function inHours(change: Change, { notes, seconds }: Draft): Change {
  const { figure, how } = change;
  const asHours = firstValue(figure) * 60;
  if (!figure.isClock || how === 'by' || asHours < seconds / 2 || asHours > seconds * 3)
    return change;
  notes.add('edit.asHours', { time: sayDuration(asHours) });
  return { ...change, figure: { unit: 'time', values: [asHours] } };
}

/** With no part named, a time is the ride's, a limit is everything's, and the rest is about the efforts. */
function adjustRide(said: Ask<'adjust'>, draft: Draft) {
  // Of 3 min efforts, "try 2:30" is theirs.
  const namesRide = ({ sign, figure }: Change) =>
    said.subject.length > 0 || sign !== 0 || !isNearRep(firstValue(figure), draft);
  const ask = {
    ...said,
    changes: said.changes.map((change) => (namesRide(change) ? inHours(change, draft) : change)),
  };
  flattenIfEasy(ask, draft);
  const length = ask.changes.find(
    (change) => change.field === 'time' && isOfRide(change, ask, draft),
  );
  const others = ask.changes.filter((change) => change !== length);
  const isOfAll = others.some(
    (change) => change.field === 'power' && (isLimit(change) || change.how === 'times'),
  );
  const selection =
    ask.subject.find(({ part }) => part === 'everything') ?? (isOfAll ? EVERYTHING : EFFORTS);
  if (length) wantLength(length, draft);
  ownUpToSubject(ask, others.length > 0 ? selection.words : say('change.ride'), draft);
  if (others.length > 0) adjustPart(selection, others, !!ask.isFlat, draft);
}

/** Finds what an adjustment is about, where the rider's words leave that open, and makes it. */
export function adjust(said: Ask<'adjust'>, draft: Draft) {
  const ask = {
    ...said,
    changes: said.changes.map((change) => inFieldOfOld(change, said.subject)),
  };
  const { changes, isFlat = false } = ask;
  const isUnnamed = ask.subject.every(isWholeRide);
  const byValue = changes
    .map(
      (change) =>
        ask.subject.every((one) => isWholeRide(one) || one.part === 'them') &&
        subjectByValue(change, draft),
    )
    .find((found) => found);
  for (const change of changes) if (change.isGuess && !byValue) ownUpToGuess(change, ask, draft);
  if (changeKind(ask, draft)) return;
  if (isUnnamed && !byValue) return adjustRide(ask, draft);
  if (!byValue) ownUpToSubject(ask, ask.subject.map(({ words }) => words).join(', '), draft);
  for (const selection of byValue ? [byValue] : ask.subject)
    adjustPart(selection, changes, isFlat, draft);
}

/** Gives some intervals the length of others, which must all have the one length. */
export function match({ subject, model, words }: Ask<'match'>, draft: Draft) {
  const [seconds = 0, ...others] = new Set(select(model, draft).map(totalSeconds));
  if (others.length > 0) throw new Decline('edit.which', { words: model.words });
  const figure: Figure = { unit: 'time', values: [seconds] };
  adjust(
    { action: 'adjust', subject, words, changes: [{ field: 'time', how: 'to', sign: 0, figure }] },
    draft,
  );
}

/** Takes time from one part and gives it to another. */
export function transfer({ subject, from, time, words }: Ask<'transfer'>, draft: Draft) {
  for (const [part, sign] of [
    [from, -1],
    [subject, 1],
  ] as const) {
    const changes: Change[] = [{ field: 'time', how: 'by', sign, figure: time, spread: 'total' }];
    adjust({ action: 'adjust', subject: part, words, changes }, draft);
  }
}
