import { randomUUID } from 'node:crypto';
import type { Ride } from '../ride/schema';
import { toIntervals, totalSeconds, type Step } from '../workout/intervals';
import type { Workout } from '../workout/schema';

export const step = (kind: Step['kind'], durationSec: number, targetPct: number): Step => ({
  kind,
  durationSec,
  targetPct,
});

/** 45 minutes: 3 x 8 min at threshold. */
export const THRESHOLD_INTERVALS = toIntervals([
  step('warmup', 600, 55),
  step('work', 480, 100),
  step('recovery', 180, 50),
  step('work', 480, 100),
  step('recovery', 180, 50),
  step('work', 480, 100),
  step('cooldown', 300, 45),
]);

export function aWorkout(changes: Partial<Workout> = {}): Workout {
  const intervals = changes.intervals ?? THRESHOLD_INTERVALS;
  return {
    id: randomUUID(),
    name: '3x8 threshold',
    origin: 'manual',
    saved: true,
    intervals,
    durationSec: totalSeconds(intervals),
    createdAt: '2027-01-06T16:00:00.000Z',
    updatedAt: '2027-01-06T16:00:00.000Z',
    version: 1,
    ...changes,
  };
}

/** A free ride with every sensor and gently varying readings. */
export function aRide(seconds = 120, changes: Partial<Ride> = {}): Ride {
  const startedAt = changes.startedAt ?? '2027-01-06T17:00:00.000Z';
  return {
    id: randomUUID(),
    mode: 'free',
    state: 'completed',
    workoutId: null,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + seconds * 1000).toISOString(),
    utcOffsetMin: 60,
    ftpWatts: 250,
    workout: null,
    pauses: [],
    laps: [{ atT: 0, intervalIndex: null }],
    devices: [{ role: 'trainer', name: 'Test trainer' }],
    simulated: false,
    samples: Array.from({ length: seconds }, (_, t) => ({
      t,
      powerW: 190 + ((t * 7) % 21),
      cadenceRpm: 88 + (t % 5),
      hrBpm: 135 + (t % 11),
      targetW: 200,
      speedKph: 30 + (t % 4) / 4,
    })),
    ...changes,
  };
}
