// Which version of a workout or plan item wins. Each function runs inside `withAccount`.
import { nextVersion, supersedes, type Versioned } from '@smart-trainer/core/account/conflict';
import type { PlanItem } from '@smart-trainer/core/account/plan';
import type { Workout } from '@smart-trainer/core/workout/schema';
import type { Db } from '../database/database';
import { findPlanItem, planItemsOf, storePlanItems } from '../models/planItems';
import { findWorkout, storeWorkout } from '../models/workouts';

type Deletable = Versioned & { deletedAt?: string | null };

/** The stamp for a write that came without one: it replaces a live record, never a deleted one. */
export const impliedVersion = (held: Deletable | undefined, now: Date) =>
  nextVersion(held?.deletedAt ? null : held, now);

/** A delete is one more version. Deleting again changes nothing. */
export const asDeleted = <Stored extends Deletable>(record: Stored, now: Date): Stored =>
  record.deletedAt
    ? record
    : { ...record, ...nextVersion(record, now), deletedAt: now.toISOString() };

export async function mergeWorkout(tx: Db, userId: string, sent: Workout, now: Date) {
  const held = await findWorkout(tx, userId, sent.id);
  // The server's draft is no rival to a Save, whatever the device's clock says.
  const savesDraft = held?.isDraft && !held.record.deletedAt && sent.saved;
  if (held && !savesDraft && !supersedes(sent, held.record)) return held.record;

  const workout = { ...sent, origin: held?.record.origin ?? sent.origin };
  await storeWorkout(tx, userId, workout, !sent.saved && (held?.isDraft ?? true));
  if (workout.deletedAt) {
    const planned = await planItemsOf(tx, userId, workout.id);
    const deleted = planned.map((item) => asDeleted(item, now));
    await storePlanItems(tx, userId, deleted);
  }
  return workout;
}

export async function mergePlanItem(tx: Db, userId: string, sent: PlanItem, now: Date) {
  const held = await findPlanItem(tx, userId, sent.id);
  if (held && !supersedes(sent, held)) return held;

  // It may have been planned on a device that had not yet heard of the workout's deletion.
  const workout = await findWorkout(tx, userId, sent.workoutId);
  const item = workout?.record.deletedAt ? asDeleted(sent, now) : sent;
  await storePlanItems(tx, userId, [item]);
  return item;
}
