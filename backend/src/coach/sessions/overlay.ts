import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { repeat, secondsOf, type OutlineStep, type Part } from '../outline/outline';

const SHORTEST_SEC = WORKOUT_LIMITS.intervalSec.min;

/** Repeats a pattern for exactly this long, cutting the last round short where it must. */
export function fillWith(pattern: OutlineStep[], seconds: number): Part[] {
  const roundSec = Math.max(1, secondsOf(pattern));
  const rounds = Math.floor(seconds / roundSec);
  let left = seconds - rounds * roundSec;
  const partial = pattern.flatMap((step) => {
    const durationSec = Math.min(step.durationSec, left);
    left -= durationSec;
    return durationSec >= SHORTEST_SEC ? [{ ...step, durationSec }] : [];
  });
  return [repeat(rounds, pattern), ...partial];
}

/** A step with a surge at the start or end of every period, and as long as before. */
export function withSurges(
  base: OutlineStep,
  surge: OutlineStep,
  periodSec: number,
  isFirst: boolean,
): Part[] {
  const durationSec = Math.max(surge.durationSec, SHORTEST_SEC);
  const steady = { ...base, durationSec: Math.round(periodSec) - durationSec };
  const rounds = Math.floor(base.durationSec / Math.round(periodSec));
  const leftSec = base.durationSec - rounds * Math.round(periodSec);
  return [
    repeat(rounds, isFirst ? [surge, steady] : [steady, surge]),
    ...(leftSec >= SHORTEST_SEC ? [{ ...base, durationSec: leftSec }] : []),
  ];
}
