import * as z from 'zod/mini';
import { idField, numberWithin, textUpTo, timeField, versionFields, wholeWithin } from '../fields';
import { isWithin } from '../range';
import { toIntervals, totalSeconds } from './intervals';
import { INTERVAL_KINDS, WORKOUT_LIMITS, WORKOUT_ORIGINS } from './limits';

const { intervalCount, totalSec } = WORKOUT_LIMITS;

const stepSchema = z.object({
  kind: z.enum(INTERVAL_KINDS),
  durationSec: wholeWithin(WORKOUT_LIMITS.intervalSec),
  targetPct: numberWithin(WORKOUT_LIMITS.targetPct),
  cadenceRpm: z.nullish(wholeWithin(WORKOUT_LIMITS.cadenceRpm)),
});

/** The list's order is the workout's order: `index` is worked out from it, never trusted. */
export const intervalsSchema = z.pipe(
  z.array(stepSchema).check(
    z.minLength(intervalCount.min),
    z.maxLength(intervalCount.max),
    z.refine((steps) => isWithin(totalSeconds(steps), totalSec), {
      error: `must add up to between ${totalSec.min / 60} and ${totalSec.max / 60} minutes`,
    }),
  ),
  z.transform((steps) => toIntervals(steps)),
);

export const workoutNameSchema = textUpTo(WORKOUT_LIMITS.nameLength);

export const workoutSchema = z.pipe(
  z.object({
    id: idField,
    name: workoutNameSchema,
    origin: z.enum(WORKOUT_ORIGINS),
    saved: z.boolean(),
    prompt: z.nullish(z.string().check(z.maxLength(WORKOUT_LIMITS.promptLength))),
    intervals: intervalsSchema,
    createdAt: timeField,
    deletedAt: z.nullish(timeField),
    ...versionFields,
  }),
  z.transform((workout) => ({ ...workout, durationSec: totalSeconds(workout.intervals) })),
);
export type Workout = z.output<typeof workoutSchema>;
