// The rider's changes. Each stores its records and their outbox entries in the one transaction.
import { nextVersion } from '@smart-trainer/core/account/conflict';
import type { ProfileSettings } from '@smart-trainer/core/account/profile';
import type { Workout } from '@smart-trainer/core/workout/schema';
import type { Writer } from '../deviceStore/store';
import { ONLY } from '../deviceStore/tables';
import { putAndEnqueue } from './outbox';

export async function putProfile(tx: Writer, settings: ProfileSettings, now: Date) {
  const held = await tx.get('profile', ONLY);
  return putAndEnqueue(tx, 'profile', ONLY, { ...settings, ...nextVersion(held, now) });
}

export async function putWorkout(tx: Writer, workout: Workout, now: Date) {
  const held = await tx.get('workouts', workout.id);
  // A coach's draft is not held here, but has a version on the server that this one must pass.
  const latest = held && held.version > workout.version ? held : workout;
  return putAndEnqueue(tx, 'workouts', workout.id, {
    ...workout,
    saved: true,
    deletedAt: null,
    ...nextVersion(latest, now),
  });
}

export async function markDeleted(tx: Writer, table: 'workouts' | 'plan', id: string, now: Date) {
  const held = await tx.get(table, id);
  if (!held || held.deletedAt) return;
  const deletedAt = now.toISOString();
  await putAndEnqueue(tx, table, id, { ...held, deletedAt, ...nextVersion(held, now) });
}

/** Deletes the plan items of deleted workouts, wherever either was made. */
export async function clearOrphanedPlan(tx: Writer, now: Date) {
  for (const { id, workoutId, deletedAt } of await tx.list('plan')) {
    if (deletedAt) continue;
    if ((await tx.get('workouts', workoutId))?.deletedAt) await markDeleted(tx, 'plan', id, now);
  }
}

export async function removeWorkout(tx: Writer, id: string, now: Date) {
  await markDeleted(tx, 'workouts', id, now);
  await clearOrphanedPlan(tx, now);
}

export const addPlanItem = (
  tx: Writer,
  item: { id: string; workoutId: string; date: string },
  now: Date,
) => putAndEnqueue(tx, 'plan', item.id, { ...item, done: false, ...nextVersion(null, now) });
