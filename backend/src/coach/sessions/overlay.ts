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

/** A step with a surge in every period, and as long as before. `place` runs from 0, the start, to 1. */
export function withSurges(
  base: OutlineStep,
  surge: OutlineStep,
  periodSec: number,
  place: number,
): Part[] {
  const durationSec = Math.max(surge.durationSec, SHORTEST_SEC);
  const steadySec = Math.round(periodSec) - durationSec;
  const leadSec = Math.round(steadySec * place);
  const steady = (seconds: number) => (seconds > 0 ? [{ ...base, durationSec: seconds }] : []);
  const rounds = Math.floor(base.durationSec / Math.round(periodSec));
  const leftSec = base.durationSec - rounds * Math.round(periodSec);
  return [
    repeat(rounds, [...steady(leadSec), surge, ...steady(steadySec - leadSec)]),
    ...(leftSec >= SHORTEST_SEC ? [{ ...base, durationSec: leftSec }] : []),
  ];
}
