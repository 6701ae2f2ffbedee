import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { shareOut } from '../../outline/expand';
import { recovery } from '../../outline/outline';
import { withSurges } from '../../sessions/overlay';
import { isWholeRide, type Ask, type Selection } from '../ask';
import type { Draft } from './draft';
import { isUneven } from './power';
import { indexesOf, insertApart } from './riding';
import { EFFORTS, select, withoutKept, type Group } from './select';
import { newPct, newRpm, secondsIn } from './values';

const LONGEST_SPLIT_REST_SEC = 120;
const SURGE_SEC = 15;

/** The groups of a subject, or the efforts where it names nothing in particular. */
function groupsOf(subject: Selection[], draft: Draft) {
  const named = subject.every(isWholeRide) ? [EFFORTS] : subject;
  return named.flatMap((selection) => withoutKept(select(selection, draft), draft));
}

/** One unbroken run of steps. Intervals with other efforts between them cannot move as one. */
function runOf(selection: Selection, draft: Draft) {
  const steps = select(selection, draft).flat();
  const span = draft.spanOf(steps);
  const hasStrangers = span.some(
    (step) => !steps.includes(step) && !draft.anatomy.rests.includes(step),
  );
  if (hasStrangers || isWholeRide(selection))
    throw new Decline('edit.which', { words: selection.words });
  return span;
}

/** Puts each run in the place of its opposite number. What lies between them stays put. */
function exchange(runs: Group[], others: Group[], draft: Draft) {
  draft.rearrange(
    draft.steps.flatMap((step) => {
      const index = runs.findIndex((run) => run.includes(step));
      if (index < 0) return [step];
      return runs[index]?.[0] === step ? (others[index] ?? []) : [];
    }),
  );
}

const isSide = ({ part }: Selection) => part === 'overs' || part === 'unders';

export function swap({ subject, words }: Ask<'swap'>, draft: Draft) {
  if (subject.every(isSide)) {
    const reps = draft.anatomy.reps.filter(isUneven);
    return exchange(
      reps,
      reps.map((rep) => rep.toReversed()),
      draft,
    );
  }
  const runs = subject.map((selection) => runOf(selection, draft));
  if (new Set(runs.flat()).size < runs.flat().length) throw new Decline('edit.which', { words });
  exchange(runs, runs.toReversed(), draft);
}

export function reverse({ subject }: Ask<'reverse'>, draft: Draft) {
  const groups = groupsOf(subject, draft);
  const isOneRun = groups.length === 1 || subject.every(isWholeRide);
  const span = draft.spanOf(groups.flat());
  const reps = groups.length === 1 ? [] : groups;
  // Reversing the whole keeps each rest beside its efforts, and each over-under the right way round.
  const pieces = isOneRun
    ? span.flatMap((step) => {
        const rep = reps.find((one) => one.includes(step));
        return rep ? (rep[0] === step ? [rep] : []) : [[step]];
      })
    : groups;
  exchange(pieces, pieces.toReversed(), draft);
}

/** Makes each over-under begin with its over, or with its under. */
export function lead({ subject }: Ask<'lead'>, draft: Draft) {
  const leaders = groupsOf(subject, draft).flat();
  const reps = draft.anatomy.reps.filter(
    (rep) => isUneven(rep) && !leaders.includes(rep[0] as Step),
  );
  exchange(
    reps,
    reps.map((rep) => rep.toReversed()),
    draft,
  );
}

export function move({ subject: [selection = EFFORTS], place }: Ask<'move'>, draft: Draft) {
  const run = runOf(selection, draft);
  const [index, ...others] = indexesOf(place, draft);
  if (index === undefined || others.length > 0) throw new Decline('edit.where');
  if (index >= draft.indexOf(run) && index <= draft.indexAfter(run)) return;
  const isOfEfforts = run.some((step) => draft.anatomy.efforts.includes(step));
  const rest = isOfEfforts ? draft.restOf(run) : [];
  const isMoved = (step: Step) => run.includes(step) || rest.includes(step);
  const target = draft.steps.slice(0, index).filter((step) => !isMoved(step)).length;
  const usualRest = draft.restFor(run);
  draft.remove([...run, ...rest]);
  if (rest.length === 0) return insertApart(target, run, usualRest, draft);
  // The rest goes on the side that has none.
  const isRestFirst =
    draft.steps[target - 1]?.kind === 'work' && draft.steps[target]?.kind !== 'work';
  const isAfterEffort = draft.anatomy.efforts.includes(draft.steps[target - 1] as Step);
  draft.insert(target, isRestFirst || isAfterEffort ? [...rest, ...run] : [...run, ...rest]);
}

export function split({ subject, pieces, time, restTime, words }: Ask<'split'>, draft: Draft) {
  const groups = groupsOf(subject, draft);
  const isUnclear = subject.every(isWholeRide) && subject.length > 0 && groups.length > 1;
  if (isUnclear || groups.some((group) => isUneven(group)))
    throw new Decline('edit.which', { words });
  for (const group of groups) {
    const [step] = group as [Step];
    const lengths = shareOut(totalSeconds(group), pieces).map((seconds) =>
      time ? secondsIn(time, seconds) : seconds,
    );
    const restSec = restTime
      ? secondsIn(restTime, 60)
      : Math.min(LONGEST_SPLIT_REST_SEC, draft.restFor(group).durationSec);
    draft.rebuild(
      group,
      lengths.flatMap((durationSec) => [recovery(restSec), { ...step, durationSec }]).slice(1),
    );
  }
}

export function merge({ subject, time, words }: Ask<'merge'>, draft: Draft) {
  const steps = groupsOf(subject, draft)
    .flat()
    .filter((step) => draft.anatomy.efforts.includes(step));
  const [first] = steps;
  const hasStrangers = draft
    .spanOf(steps)
    .some((step) => draft.anatomy.efforts.includes(step) && !steps.includes(step));
  if (!first || hasStrangers || isUneven(steps)) throw new Decline('edit.which', { words });
  draft.rebuild(steps, [
    { ...first, durationSec: time ? secondsIn(time, 0) : totalSeconds(steps) },
  ]);
}

/** Rides part of each interval differently, and leaves it as long as it was. */
export function overlay({ subject, slice, changes, words }: Ask<'overlay'>, draft: Draft) {
  const { side, isHalf, everySec } = slice;
  const groups = groupsOf(subject, draft);
  const isOfOne = subject.every(isWholeRide) && !everySec;
  if (isOfOne && groups.length > 1) throw new Decline('edit.which', { words });
  for (const group of groups) {
    const seconds = isHalf ? totalSeconds(group) / 2 : (slice.seconds ?? SURGE_SEC);
    for (const step of everySec ? group : group.slice(side === 'start' ? 0 : -1).slice(0, 1)) {
      const periodSec = everySec ?? step.durationSec;
      if (periodSec < seconds + 10 || periodSec > step.durationSec)
        throw new Decline('decline.surge');
      const surge = { ...step, durationSec: seconds };
      for (const change of changes) {
        if (change.field === 'power') surge.targetPct = newPct(surge, change, draft);
        else surge.cadenceRpm = newRpm(surge, change);
      }
      draft.rebuild([step], withSurges(step, surge, periodSec, side === 'start' ? 0 : 1));
    }
  }
}
