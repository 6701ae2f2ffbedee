import { randomUUID } from 'node:crypto';
import type { Workout } from '@smart-trainer/core/workout/schema';
import { format } from 'date-fns/format';
import type { Account } from './account';
import { putWorkout } from './editor';

/** Puts the workout in the library, and on today's plan. */
export async function planForToday(account: Account, workout: Workout) {
  const { id: workoutId, updatedAt } = workout;
  const date = format(new Date(), 'yyyy-MM-dd');
  await putWorkout(account, workout);
  await account.api.put(`/api/plan/${randomUUID()}`, {
    data: { workoutId, date, done: false, version: 1, updatedAt },
    failOnStatusCode: true,
  });
  return workout;
}
