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
  // The editor's copy may be older than the library's, or a coach's draft that is not held here.
  const latest = held && held.version > workout.version ? held : workout;
  return putAndEnqueue(tx, 'workouts', workout.id, {
    ...workout,
    saved: true,
    deletedAt: undefined,
    ...nextVersion(latest, now),
  });
}

export async function markDeleted(tx: Writer, table: 'workouts' | 'plan', id: string, now: Date) {
  const held = await tx.get(table, id);
  if (!held || held.deletedAt) return;
  const deletedAt = now.toISOString();
  await putAndEnqueue(tx, table, id, { ...held, deletedAt, ...nextVersion(held, now) });
}

export const addPlanItem = (
  tx: Writer,
  item: { id: string; workoutId: string; date: string },
  now: Date,
) => putAndEnqueue(tx, 'plan', item.id, { ...item, done: false, ...nextVersion(null, now) });
