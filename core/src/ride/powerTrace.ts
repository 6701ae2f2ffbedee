import { totalSeconds } from '../workout/intervals';
import type { RiddenWorkout } from './schema';
import { mean } from './summary';

const MOST_POINTS = 240;
/** A free ride's chart begins this many seconds wide, and doubles whenever the ride fills it. */
const FREE_RIDE_SPAN_SEC = 2 * MOST_POINTS;

export interface Trace {
  spanSec: number;
  secondsPerPoint: number;
  /** Mean power. Null where nothing was measured, as in a skipped interval or a dropout. */
  watts: readonly (number | null)[];
}

/** The power ridden along the plan, in a bounded number of points however long the ride is. */
export class PowerTrace {
  /** Replaced only when a point is complete, so that a chart can redraw on identity. */
  current: Trace;
  private readonly canGrow: boolean;
  private open = { point: 0, joules: 0, seconds: 0 };

  constructor(workout: RiddenWorkout | null) {
    const spanSec = workout ? totalSeconds(workout.intervals) : FREE_RIDE_SPAN_SEC;
    this.canGrow = !workout;
    this.current = { spanSec, secondsPerPoint: Math.ceil(spanSec / MOST_POINTS), watts: [] };
  }

  add(planSec: number, powerW: number | null) {
    if (planSec >= this.current.spanSec) {
      if (!this.canGrow) return;
      this.doubleSpan();
    }
    const { spanSec, secondsPerPoint } = this.current;
    const point = Math.floor(planSec / secondsPerPoint);
    if (point !== this.open.point) this.open = { point, joules: 0, seconds: 0 };
    if (powerW !== null) {
      this.open.joules += powerW;
      this.open.seconds += 1;
    }
    if ((planSec + 1) % secondsPerPoint !== 0 && planSec + 1 !== spanSec) return;

    const { joules, seconds } = this.open;
    const watts = [...this.current.watts];
    while (watts.length < point) watts.push(null);
    watts.push(seconds > 0 ? joules / seconds : null);
    this.current = { spanSec, secondsPerPoint, watts };
  }

  private doubleSpan() {
    const { spanSec, secondsPerPoint, watts } = this.current;
    const merged = Array.from({ length: watts.length / 2 }, (_, point) =>
      mean(watts.slice(2 * point, 2 * point + 2).filter((value) => value !== null)),
    );
    this.current = { spanSec: 2 * spanSec, secondsPerPoint: 2 * secondsPerPoint, watts: merged };
  }
}
