import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { drawBookend, usualBookendSec, type End } from '../../outline/bookends';
import { isWithin } from '@smart-trainer/core/range';
import { LEVELS, type Level } from '../../sessions/levels';
import { work } from '../../outline/outline';
import {
  firstValue,
  isEasyEffort,
  isEasyPart,
  isPicked,
  isWholeRide,
  type Ask,
  type Change,
  type Selection,
} from '../ask';
import { changeCount } from './count';
import type { Draft } from './draft';
import { changePower, isUneven } from './power';
import { add, replace, restBetween } from './riding';
import { areUnlike, EFFORTS, find, isLike, select, withoutKept, type Group } from './select';
import { changeTime } from './time';
import { newRpm, newSeconds, secondsIn } from './values';

const SHORTEST_RIDE_SEC = 15 * 60;
const FTP_PCT = 100;
const LEAST_RIDE_CHANGE_SEC = 60;
const SUBJECTS_BY_VALUE: Selection['part'][] = [
  'reps',
  'rests',
  'overs',
  'unders',
  'warmup',
  'cooldown',
];

const isEnd = (part: Selection['part']): part is End => part === 'warmup' || part === 'cooldown';
const isLimit = ({ how }: Change) => how === 'atMost' || how === 'atLeast';
const isLevel = (effort?: string): effort is Level => !!effort && effort in LEVELS;

/** Whether a time with no subject is that of the whole ride, and not of each effort. */
function isOfRide(change: Change, { subject, changes, words }: Ask<'adjust'>, draft: Draft) {
  const { how, figure } = change;
  if (
    figure.series === 'pair' ||
    figure.series === 'list' ||
    change.spread ||
    changes.some(({ field }) => field === 'count')
  )
    return false;
  const seconds = secondsIn(figure, draft.seconds);
  const isNamed = subject.some(({ part }) => part !== 'it');
  if (how === 'nudge' || how === 'times' || isNamed || draft.isSteady) return true;
  const repSec = totalSeconds(draft.anatomy.reps[0] ?? []);
  if (how === 'by' && seconds >= LEAST_RIDE_CHANGE_SEC) return true;
  const isRideSized =
    seconds >=
    (subject.length > 0 ? Math.min(SHORTEST_RIDE_SEC, draft.seconds / 2) : draft.seconds / 2.5);
  if (how !== 'by' && isRideSized) return true;
  if (how === 'to' && figure.unit === 'time' && seconds <= 2 * repSec && seconds >= repSec / 2)
    return false;
  throw new Decline('edit.which', { words });
}

function wantLength(change: Change, draft: Draft) {
  const now = draft.wantedSec?.max ?? draft.first.seconds;
  const seconds = isLimit(change) ? secondsIn(change.figure, now) : newSeconds(now, change);
  if ((seconds - now) * change.sign < 0) throw new Decline('edit.wrongWay');
  draft.wantedSec = {
    min: change.how === 'atMost' ? 0 : seconds,
    max: change.how === 'atLeast' ? Infinity : seconds,
  };
}

/** Adds the warm-up or cool-down that the rider speaks of, where the workout has none. */
function addEnd(end: End, changes: Change[], draft: Draft) {
  const time = changes.find(({ field, how }) => field === 'time' && (how === 'to' || how === 'by'));
  const durationSec = time ? secondsIn(time.figure, 0) : usualBookendSec(end, draft.seconds);
  const peakPct = Math.max(...draft.steps.map((step) => step.targetPct));
  draft.insert(
    end === 'warmup' ? 0 : draft.steps.length,
    drawBookend(end, { durationSec }, peakPct),
  );
}

/** "3 min instead of 5" is about whatever lasts 5 min now. */
function subjectByValue({ from, field }: Change, draft: Draft) {
  if (!from || field === 'count') return undefined;
  if (field === 'time' && isLike(draft.steps, from, draft.ftpWatts)) return undefined;
  const named = SUBJECTS_BY_VALUE.map((part): Selection => ({ part, like: from, words: '' }));
  return named.find((selection) => find(selection, draft).length > 0);
}

/** The groups whose field is to change. Sets keep their rests, and rests keep the longer ones between sets. */
function groupsFor(selection: Selection, change: Change, draft: Draft): Group[] {
  const { efforts, setRests } = draft.anatomy;
  const { from, field, spread } = change;
  let groups = withoutKept(select(selection, draft), draft);
  if (from && !spread && field !== 'cadence')
    groups = groups.filter(
      (group) => isLike(group, from, draft.ftpWatts) || (field === 'power' && isUneven(group)),
    );
  if (groups.length === 0) throw new Decline('edit.notNow');
  const isOfInnerRests =
    field === 'time' &&
    selection.part === 'rests' &&
    !isPicked(selection) &&
    !selection.isEach &&
    (!selection.at?.anchor ||
      (selection.at.anchor.part === 'reps' && !isPicked(selection.at.anchor)));
  if (isOfInnerRests)
    return groups.filter((group) => !group.some((step) => setRests.includes(step)));
  if (field === 'time' && selection.part !== 'main') return groups;
  const hasEfforts = (group: Group) => group.some((step) => efforts.includes(step));
  if (field === 'time' && groups.flat().some((step) => !efforts.includes(step)))
    throw new Decline('edit.mainLength');
  return groups.map((group) =>
    hasEfforts(group) ? group.filter((step) => efforts.includes(step)) : group,
  );
}

/** One figure for unlike efforts, or for both halves of an over-under, would wipe out the difference. */
function refuseLevelling(
  groups: Group[],
  selection: Selection,
  change: Change,
  { isFlat }: Ask<'adjust'>,
  draft: Draft,
) {
  const isOneFigure =
    change.how === 'to' &&
    !change.spread &&
    change.figure.series !== 'list' &&
    change.figure.series !== 'pair' &&
    change.field !== 'cadence';
  if (!isOneFigure || isFlat || isEasyPart(selection)) return;
  if (selection.part === 'everything') throw new Decline('edit.which', { words: selection.words });
  if (areUnlike(groups) && !selection.isEach && !isPicked(selection))
    throw new Decline('edit.unlike');
  if (
    change.field === 'power' &&
    groups.some(isUneven) &&
    !draft.isEndurance &&
    !change.figure.effort
  )
    throw new Decline('edit.uneven');
}

/** "Make it VO2max" of 10 min efforts needs other efforts, and not only another power. */
function needsNewSession({ changes, subject }: Ask<'adjust'>, draft: Draft) {
  const effort = changes[0]?.figure.effort;
  const isOfAll = subject.every(
    (one) =>
      (isWholeRide(one) || one.part === 'reps' || one.part === 'them' || one.part === 'main') &&
      !isPicked(one) &&
      !one.level,
  );
  if (changes.length > 1 || changes[0]?.how !== 'to' || !isLevel(effort) || !isOfAll) return false;
  return draft.anatomy.reps.some((rep) => !isWithin(totalSeconds(rep), LEVELS[effort].effortSec));
}

/** "Make it an endurance ride" leaves no intervals, where "the efforts in zone 2" does. */
const needsSteadyRide = ({ changes, subject }: Ask<'adjust'>, { anatomy }: Draft) =>
  anatomy.reps.length > 1 &&
  subject.every(isWholeRide) &&
  changes.some(({ how, figure }) => how === 'to' && isEasyEffort(figure.effort));

function makeSteady(ask: Ask<'adjust'>, draft: Draft) {
  const main = draft.steps.slice(draft.mainStart, draft.mainEnd);
  draft.rebuild(main, [work(totalSeconds(main), FTP_PCT)]);
  adjust(ask, draft);
}

function applyChange(groups: Group[], change: Change, draft: Draft) {
  if (change.field === 'time') return changeTime(groups, change, draft);
  if (change.field === 'power') changePower(groups, change, draft);
  else if (change.spread || change.figure.series === 'list') throw new Decline('edit.unclear');
  else for (const step of groups.flat()) step.cadenceRpm = newRpm(step, change);
  return groups;
}

function adjustPart(selection: Selection, changes: Change[], ask: Ask<'adjust'>, draft: Draft) {
  const count = changes.find(({ field }) => field === 'count');
  const added = count ? changeCount(selection, count, draft) : [];
  // Whatever else an addition says is said of the added ones: "one more rep at 110%".
  const isOfAdded = count?.how === 'by' && count.sign > 0;
  // Which groups are meant is settled first, since a change can alter what "the 10 min ones" are.
  const plans = changes
    .filter((change) => change !== count)
    .map((change) => {
      const groups = isOfAdded ? added : groupsFor(selection, change, draft);
      refuseLevelling(groups, selection, change, ask, draft);
      return { change, groups };
    });
  let timed: Group[] | undefined;
  for (const { change, groups } of plans.toSorted(
    (a, b) => Number(b.change.field === 'time') - Number(a.change.field === 'time'),
  )) {
    const isRebuilt = groups.flat().some((step) => !draft.steps.includes(step));
    timed = applyChange(isRebuilt && timed ? timed : groups, change, draft);
  }
}

/** What is asked of a part that the workout lacks is a wish to have it. */
function addIfMissing(selection: Selection, { changes, words }: Ask<'adjust'>, draft: Draft) {
  const { part, level } = selection;
  const figureOf = (field: Change['field']) =>
    changes.find((change) => change.field === field && change.how !== 'nudge')?.figure;
  const isWanted = changes.every(
    ({ sign, how }) => sign >= 0 && how !== 'clear' && how !== 'times',
  );
  if (find(selection, draft).length > 0 || isPicked(selection) || !isWanted) return false;
  const [count, time] = [figureOf('count'), figureOf('time')];
  if (isEnd(part)) addEnd(part, changes, draft);
  else if (part === 'rests' && time && changes.length === 1)
    restBetween(selection, secondsIn(time, 0), draft);
  else if (level && count && changes.length === 1) {
    const riding = {
      count: firstValue(count),
      power: { unit: 'effort' as const, values: [], effort: level },
      isPlural: true,
      words,
    };
    add({ action: 'add', riding, subject: [], words }, draft);
  } else return false;
  return true;
}

/** Changes the time, power, cadence or number of some intervals, or the length of the ride. */
export function adjust(ask: Ask<'adjust'>, draft: Draft) {
  const { subject, words } = ask;
  const [lead] = ask.changes;
  const byValue =
    lead && subject.every(isWholeRide) && !lead.spread ? subjectByValue(lead, draft) : undefined;
  if (lead?.isGuess && !byValue) checkGuess(lead, ask, draft);
  if (needsSteadyRide(ask, draft)) return makeSteady(ask, draft);
  if (needsNewSession(ask, draft))
    return replace(
      {
        action: 'replace',
        riding: { power: lead?.figure, isPlural: true, words },
        subject: [],
        words,
      },
      draft,
    );
  if (byValue) return adjustPart({ ...byValue, like: undefined }, ask.changes, ask, draft);

  if (!subject.every(isWholeRide)) {
    for (const selection of subject) {
      const isAdded = addIfMissing(selection, ask, draft);
      const left = ask.changes.filter(
        ({ field }) => !isAdded || field === 'power' || field === 'cadence',
      );
      if (left.length > 0) adjustPart(selection, left, ask, draft);
    }
    return;
  }
  const length = ask.changes.find(
    (change) => change.field === 'time' && isOfRide(change, ask, draft),
  );
  const others = ask.changes.filter((change) => change !== length);
  if (length) wantLength(length, draft);
  const [everything] = subject.filter(({ part }) => part === 'everything');
  const isOfAll = others.some(
    (change) => change.field === 'power' && (isLimit(change) || change.how === 'times'),
  );
  const selection = everything ?? (isOfAll ? { part: 'everything' as const, words } : EFFORTS);
  if (others.length > 0) adjustPart(selection, others, ask, draft);
}

/** "Make it 4" or "intervals to 5" could be a number of reps as well as minutes. */
function checkGuess(
  { field, figure, from }: Change,
  { subject, words }: Ask<'adjust'>,
  draft: Draft,
) {
  const value = firstValue(figure);
  const isOfAll = subject.every((one) => !isEasyPart(one) && !isPicked(one) && !one.isEach);
  const couldBeCount = isOfAll && !from && value <= 20 && !draft.isSteady;
  if (field === 'time' && couldBeCount) throw new Decline('edit.noUnit', { words });
}
