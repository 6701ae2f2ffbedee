import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { Decline } from '../../answer';
import { refuseTooMany, shareOut } from '../../outline/expand';
import { recovery } from '../../outline/outline';
import { withSurges } from '../../sessions/overlay';
import { isWholeRide, type Ask } from '../ask';
import type { Draft } from './draft';
import { isUneven } from './groups';
import { selectAll } from './select';
import { newPct, newRpm, pctIn, secondsIn } from './values';

const LONGEST_SPLIT_REST_SEC = 120;
const SURGE_SEC = 15;

export function split(ask: Ask<'split'>, draft: Draft) {
  const { subject, time, power, restTime, restPower, words } = ask;
  const groups = selectAll(subject, draft);
  const pieces = ask.pieces ?? totalSeconds(groups[0] ?? []) / (time ? secondsIn(time) : NaN);
  refuseTooMany(pieces);
  // "Split them into 4 x 10" of 2 x 20 is four in all.
  const isInAll = !!time && pieces * secondsIn(time) === totalSeconds(groups.flat());
  const each = isInAll ? pieces / groups.length : pieces;
  const isOfRide = subject.some(isWholeRide) && groups.length > 1 && !isInAll;
  if (isOfRide || pieces < 2 || !Number.isInteger(each) || groups.some(isUneven))
    throw new Decline('edit.which', { words });
  if (power && power.values.length !== each) throw new Decline('edit.listLength', { count: each });
  // The rests that were already there are then among those of the new set.
  const isOneNewSet = isInAll && groups.length > 1;
  if (isOneNewSet && restTime)
    for (const rest of groups.slice(0, -1).flatMap((group) => draft.restOf(group)))
      rest.durationSec = secondsIn(restTime);
  for (const group of groups) {
    const [step] = group as [Step];
    const lengths = shareOut(totalSeconds(group), each).map((seconds) =>
      time ? secondsIn(time, seconds) : seconds,
    );
    const rest = draft.restFor(group);
    const usualSec = isOneNewSet
      ? rest.durationSec
      : Math.min(LONGEST_SPLIT_REST_SEC, rest.durationSec);
    const restSec = restTime ? secondsIn(restTime) : usualSec;
    // Pieces of a steady ride that differ in power need no rest to tell them apart.
    const gap =
      power && !restTime && draft.isEndurance
        ? []
        : [recovery(restSec, pctIn(restPower, rest, draft))];
    const parts = lengths.flatMap((durationSec, index) => {
      const own = power && { ...power, values: power.values.slice(index, index + 1) };
      return [...gap, { ...step, durationSec, targetPct: pctIn(own, step, draft) }];
    });
    draft.rebuild(group, parts.slice(gap.length));
  }
}

export function merge({ subject, time, words }: Ask<'merge'>, draft: Draft) {
  const steps = selectAll(subject, draft)
    .flat()
    .filter((step) => draft.isEffort([step]));
  const [first] = steps;
  if (!first || draft.hasEffortsAmong(steps) || (isUneven(steps) && time))
    throw new Decline('edit.which', { words });
  // Over-unders keep their turns.
  if (isUneven(steps))
    return draft.remove(draft.spanOf(steps).filter((step) => !steps.includes(step)));
  draft.rebuild(steps, [{ ...first, durationSec: time ? secondsIn(time) : totalSeconds(steps) }]);
}

/** Rides part of each interval differently, and leaves it as long as it was. */
export function overlay({ subject, slice, changes, words }: Ask<'overlay'>, draft: Draft) {
  const { side, isHalf, everySec } = slice;
  // "The last 8 min" of a ride that ends in an 8 min step is that step.
  const outer = draft.steps.at(side === 'start' ? 0 : -1);
  const isOuter = subject.every(isWholeRide) && !everySec && outer?.durationSec === slice.seconds;
  const groups = outer && isOuter ? [[outer]] : selectAll(subject, draft);
  if (subject.every(isWholeRide) && !everySec && groups.length > 1)
    throw new Decline('edit.which', { words });
  for (const group of groups) {
    const durationSec = isHalf ? totalSeconds(group) / 2 : (slice.seconds ?? SURGE_SEC);
    const edge = side === 'start' ? group.slice(0, 1) : group.slice(-1);
    for (const step of everySec ? group : edge) {
      const periodSec = everySec ?? step.durationSec;
      const isAll = !everySec && durationSec === periodSec;
      const fits =
        isAll ||
        (durationSec + WORKOUT_LIMITS.intervalSec.min <= periodSec &&
          periodSec <= step.durationSec);
      if (!fits) throw new Decline('decline.surge');
      const surge = { ...step, durationSec };
      for (const change of changes) {
        if (change.field === 'power') surge.targetPct = newPct(surge, change, draft);
        else surge.cadenceRpm = newRpm(surge, change);
      }
      draft.rebuild([step], withSurges(step, surge, periodSec, side === 'start' ? 0 : 1));
    }
  }
}
