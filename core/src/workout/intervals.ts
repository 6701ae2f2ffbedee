import type { IntervalKind } from './limits';

/** An interval without its place in a workout. */
export interface Step {
  kind: IntervalKind;
  durationSec: number;
  /** May be fractional, so that a target typed in watts comes back as the same watts. */
  targetPct: number;
  cadenceRpm?: number | null;
}

export interface Interval extends Step {
  index: number;
}

/** Numbers steps by their order, and leaves out a cadence that is not set. */
export const toIntervals = (steps: readonly Step[]): Interval[] =>
  steps.map(({ kind, durationSec, targetPct, cadenceRpm }, index) => ({
    index,
    kind,
    durationSec,
    targetPct,
    ...(cadenceRpm == null ? {} : { cadenceRpm }),
  }));

export const totalSeconds = (steps: readonly Step[]) =>
  steps.reduce((total, step) => total + step.durationSec, 0);

export const isSameStep = (a: Step, b: Step) =>
  a.kind === b.kind &&
  a.durationSec === b.durationSec &&
  a.targetPct === b.targetPct &&
  (a.cadenceRpm ?? null) === (b.cadenceRpm ?? null);

export const areSameSteps = (a: readonly Step[], b: readonly Step[]) =>
  a.length === b.length && a.every((step, at) => b[at] !== undefined && isSameStep(step, b[at]));
