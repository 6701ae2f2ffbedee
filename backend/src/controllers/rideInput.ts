import { timeField } from '@smart-trainer/core/fields';
import { RIDE_LIMITS } from '@smart-trainer/core/ride/limits';
import { rideSchema, type Ride } from '@smart-trainer/core/ride/schema';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import * as z from 'zod/mini';
import { parse } from '../validation';

/** The same rules as generated code, which reads samples some forty times as fast. */
const compiledRideSchema = z.compile(rideSchema);

/** Counts the items without reading them. */
const listOfAtMost = (max: number) =>
  z.optional(
    z.custom((list) => !Array.isArray(list) || list.length <= max, {
      error: `must have at most ${max} items`,
    }),
  );

/** Checked first: a body this large can hold millions of items, each of which would be an issue. */
const sizesSchema = z.object({
  samples: listOfAtMost(RIDE_LIMITS.samples),
  pauses: listOfAtMost(RIDE_LIMITS.samples),
  laps: listOfAtMost(RIDE_LIMITS.samples),
  devices: listOfAtMost(100),
  workout: z.optional(z.object({ intervals: listOfAtMost(WORKOUT_LIMITS.intervalCount.max) })),
});

const emptyWorkoutSchema = z.object({
  workout: z.object({ intervals: z.tuple([]) }),
  laps: z._default(z.array(z.looseObject({})), []),
});

/** A workout with no intervals is no workout, and no reason to refuse the ride. */
function withoutEmptyWorkout(fields: Record<string, unknown>) {
  const { data } = emptyWorkoutSchema.safeParse(fields);
  if (!data) return fields;
  return {
    ...fields,
    workout: null,
    laps: data.laps.map((lap) => ({ ...lap, intervalIndex: null })),
  };
}

function endOf({ startedAt, samples, pauses }: Ride) {
  const seconds = pauses.reduce((total, pause) => total + pause.seconds, samples.length);
  const end = new Date(Date.parse(startedAt) + seconds * 1000).toJSON();
  return timeField.safeParse(end).data ?? startedAt;
}

/** A ride from a request. What can be worked out from the rest, or from the profile, may be left out. */
export function parseRide(fields: Record<string, unknown>, profileFtpWatts?: number): Ride {
  parse(sizesSchema, fields);
  const ride = parse(compiledRideSchema, {
    mode: fields.workout || fields.workoutId ? 'structured' : 'free',
    state: 'completed',
    ftpWatts: profileFtpWatts,
    endedAt: fields.startedAt,
    ...withoutEmptyWorkout(fields),
  });
  return fields.endedAt ? ride : { ...ride, endedAt: endOf(ride) };
}
