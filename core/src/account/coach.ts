import * as z from 'zod/mini';
import { idField, wholeWithin } from '../fields';
import { WORKOUT_LIMITS } from '../workout/limits';
import { intervalsSchema, workoutNameSchema, type Workout } from '../workout/schema';
import type { Credits } from './credits';
import { FOCUSES, PROFILE_LIMITS } from './limits';

const wordsField = z.string().check(z.maxLength(WORKOUT_LIMITS.promptLength));

export const generateRequestSchema = z.object({
  /** May be empty: focus and time alone make a session. */
  prompt: wordsField,
  focus: z.enum(FOCUSES),
  minutes: wholeWithin(PROFILE_LIMITS.defaultMinutes),
  tier: z.enum(['free', 'pro']),
  requestId: z.optional(z.string().check(z.minLength(1), z.maxLength(100))),
});
export type GenerateRequest = z.output<typeof generateRequestSchema>;

export const editRequestSchema = z.object({
  workoutId: idField,
  /** The name on the rider's screen, which the server may not have seen yet. */
  name: z.optional(workoutNameSchema),
  intervals: intervalsSchema,
  instruction: wordsField.check(z.trim(), z.minLength(1)),
  requestId: generateRequestSchema.shape.requestId,
});
export type EditRequest = z.output<typeof editRequestSchema>;

export type CoachName = 'built-in' | 'language-model';

export interface CoachReply {
  workout: Workout;
  /** What the coach adjusted to fit a limit, and what it did not understand. */
  notes: string[];
  coach: CoachName;
  /** The balances after this call. */
  credits: Credits;
  freeEditsUsed: number;
}
