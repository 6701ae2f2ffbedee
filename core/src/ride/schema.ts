import * as z from 'zod/mini';
import { PROFILE_LIMITS } from '../account/limits';
import type { Upload } from '../account/uploads';
import { idField, timeField, wholeWithin } from '../fields';
import { WORKOUT_ORIGINS } from '../workout/limits';
import { intervalsSchema, workoutNameSchema } from '../workout/schema';
import { DEVICE_ROLES, RIDE_LIMITS } from './limits';
import type { Summary } from './summary';

const secondField = wholeWithin({ min: 0, max: RIDE_LIMITS.samples });

// A glitch must not cost the ride: any number is kept, and `cleanReading` judges it when it is used.
const readingField = z.nullish(z.number());

const sampleSchema = z.object({
  t: secondField,
  powerW: readingField,
  cadenceRpm: readingField,
  hrBpm: readingField,
  targetW: readingField,
  speedKph: readingField,
});
export type Sample = z.output<typeof sampleSchema>;

/** Comes just before sample `atT`. */
const pauseSchema = z.object({
  atT: secondField,
  seconds: z.int().check(z.gte(0)),
  auto: z._default(z.boolean(), false),
});
export type Pause = z.output<typeof pauseSchema>;

/** Where a lap began. The index is null outside the workout. */
const lapSchema = z.object({
  atT: secondField,
  intervalIndex: z._default(z.nullable(z.int().check(z.gte(0))), null),
});
export type Lap = z.output<typeof lapSchema>;

const rideDeviceSchema = z.object({
  role: z.enum(DEVICE_ROLES),
  name: z.string().check(z.maxLength(RIDE_LIMITS.deviceNameLength)),
});
export type RideDevice = z.output<typeof rideDeviceSchema>;

const riddenWorkoutSchema = z.object({
  name: workoutNameSchema,
  origin: z.enum(WORKOUT_ORIGINS),
  intervals: intervalsSchema,
});
export type RiddenWorkout = z.output<typeof riddenWorkoutSchema>;

const isInOrder = (marks: readonly { atT: number }[], sampleCount: number) =>
  marks.every(({ atT }, index) => atT <= (marks[index + 1]?.atT ?? sampleCount));

const MARK_ORDER = 'must be in order of atT, and lie within the samples';

/** A finished ride. It keeps its own FTP and workout, so later changes never alter its figures. */
export const rideSchema = z
  .object({
    id: idField,
    mode: z.enum(['structured', 'free']),
    state: z.literal('completed'),
    workoutId: z._default(z.nullable(idField), null),
    startedAt: timeField,
    endedAt: timeField,
    /** Local time minus UTC, at the start. */
    utcOffsetMin: z._default(wholeWithin(RIDE_LIMITS.utcOffsetMin), 0),
    ftpWatts: wholeWithin(PROFILE_LIMITS.ftpWatts),
    maxHr: z.nullish(wholeWithin(PROFILE_LIMITS.maxHr)),
    workout: z._default(z.nullable(riddenWorkoutSchema), null),
    pauses: z._default(z.array(pauseSchema), []),
    laps: z._default(z.array(lapSchema), []),
    devices: z._default(z.array(rideDeviceSchema), []),
    simulated: z._default(z.boolean(), false),
    samples: z.array(sampleSchema).check(
      z.maxLength(RIDE_LIMITS.samples),
      z.refine((samples) => samples.every(({ t }, index) => t === index), {
        error: 'must have t = 0, 1, 2 and so on',
      }),
    ),
  })
  .check(
    z.refine((ride) => isInOrder(ride.pauses, ride.samples.length), {
      path: ['pauses'],
      error: MARK_ORDER,
    }),
    z.refine((ride) => isInOrder(ride.laps, ride.samples.length), {
      path: ['laps'],
      error: MARK_ORDER,
    }),
    z.refine(
      ({ laps, workout }) =>
        laps.every((lap) => lap.intervalIndex === null || workout?.intervals[lap.intervalIndex]),
      { path: ['laps'], error: "must point at the ride's own intervals" },
    ),
  );
export type Ride = z.output<typeof rideSchema>;

/** What lists hold and a second device gets first: everything but the samples. */
export type RideOverview = Omit<Ride, 'samples'> & { summary: Summary; uploads: Upload[] };
