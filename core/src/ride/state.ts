import type { ControlStatus } from '../bluetooth/rideEquipment';
import type { Position, RideSettings, RideSetup } from './journal';
import type { Readings } from './readings';
import type { Recording } from './recording';

/** One reading of both clocks. Only `now` moves the ride; `wallTime` may jump. */
export interface Instant {
  now: number;
  wallTime: number;
}

/** All that the ride is told of the world at one step. */
export interface Moment extends Instant {
  readingsAt(now: number): Readings;
  hasPowerSource: boolean;
  control: ControlStatus['state'];
  limitWatts(watts: number): number;
}

/** A `gap` is time in which nothing ran, as when the device slept. */
export type PauseCause = 'rider' | 'noPower' | 'gap' | 'crash';

export type Phase =
  /** `secondBeganAt` is on the monotonic clock, and moves in exact steps so that nothing drifts. */
  | { name: 'riding'; secondBeganAt: number }
  | {
      name: 'paused';
      cause: PauseCause;
      lengthMs: number;
      /** How much of the current second had been ridden. */
      partSecondMs: number;
      pedallingSince: number | null;
    }
  | { name: 'ended' };

/** How the load differs from the target, for the rider's sake. */
export type Easing =
  | { name: 'none'; strugglingSince: number | null }
  /** Ready to ramp, once the trainer is under control again. */
  | { name: 'waiting' }
  | { name: 'ramp'; watts: number; fromW: number; since: number }
  | { name: 'relief'; watts: number; intervalIndex: number };

export interface RideState {
  setup: RideSetup;
  settings: RideSettings;
  position: Position;
  /** The number of samples so far. */
  elapsedSec: number;
  phase: Phase;
  easing: Easing;
  /** The previous step. */
  last: Instant & { hadPower: boolean; wasControlling: boolean };
  /** Samples in a row with zero or missing power. */
  idleSec: number;
  /** The rider resumed by hand without power, and it has not come back since. */
  ridesWithoutPower: boolean;
  /** The system clock leapt ahead of the monotonic one: either it was set, or the device slept. */
  clockLeap: { lengthMs: number; noticedAt: number } | null;
}

export const NO_EASING: Easing = { name: 'none', strugglingSince: null };

/** Riding from `now` on, at the point that the recording has reached. */
export const ridingState = (recording: Recording, { now, wallTime }: Instant): RideState => ({
  setup: recording.start.setup,
  settings: recording.settings,
  position: recording.position,
  elapsedSec: recording.samples.length,
  phase: { name: 'riding', secondBeganAt: now },
  easing: NO_EASING,
  last: { now, wallTime, hadPower: false, wasControlling: false },
  idleSec: 0,
  ridesWithoutPower: false,
  clockLeap: null,
});
