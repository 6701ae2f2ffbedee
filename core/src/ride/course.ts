import { totalSeconds, type Interval } from '../workout/intervals';
import { targetWatts } from '../workout/watts';
import type { Position, RideSettings, RideSetup } from './journal';

/** The load for recovering: after the workout, in relief, and at the foot of a ramp. */
export const EASY_PCT = 50;

export const START: Position = { intervalIndex: 0, intervalSec: 0 };

/** Undefined in a free ride, and once the workout has run out. */
export const intervalAt = ({ workout }: RideSetup, index: number): Interval | undefined =>
  workout?.intervals[index];

export function afterSkip(setup: RideSetup, position: Position): Position {
  if (!intervalAt(setup, position.intervalIndex)) return position;
  return { intervalIndex: position.intervalIndex + 1, intervalSec: 0 };
}

export function afterSecond(setup: RideSetup, position: Position): Position {
  const { intervalIndex } = position;
  const intervalSec = position.intervalSec + 1;
  const isOver = intervalSec === intervalAt(setup, intervalIndex)?.durationSec;
  return isOver ? afterSkip(setup, position) : { intervalIndex, intervalSec };
}

/** Seconds from the start of the plan, which skipping moves ahead of the time ridden. */
export const planSecond = ({ workout }: RideSetup, { intervalIndex, intervalSec }: Position) =>
  totalSeconds(workout?.intervals.slice(0, intervalIndex) ?? []) + intervalSec;

/** The target before the trainer's range is applied. */
export function plannedWatts(setup: RideSetup, settings: RideSettings, intervalIndex: number) {
  if (!setup.workout) return settings.freeWatts;
  const { intervals } = setup.workout;
  // Riding on after a cool-down must not be harder than the cool-down was.
  const pct =
    intervals[intervalIndex]?.targetPct ??
    Math.min(EASY_PCT, intervals[intervals.length - 1]?.targetPct ?? EASY_PCT);
  return targetWatts(setup.ftpWatts, pct, settings.intensityPct);
}
