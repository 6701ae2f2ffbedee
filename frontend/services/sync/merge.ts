// How what the server says is folded into the device's records.
import { nextVersion, supersedes, type Versioned } from '@smart-trainer/core/account/conflict';
import type { Changes } from '@smart-trainer/core/account/replies';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import type { Writer } from '../deviceStore/store';
import { ONLY, type EditedTable, type Tables } from '../deviceStore/tables';
import { clearOrphanedPlan } from './edits';
import { dequeue, putAndEnqueue } from './outbox';

export type Edited = Tables[EditedTable];

export const isDraft = (record: Edited) => 'saved' in record && !record.saved;

export const isSameVersion = (one: Versioned, other: Versioned) =>
  !supersedes(one, other) && !supersedes(other, one);

export async function takeRecord(tx: Writer, table: EditedTable, id: string, record: Edited) {
  await tx.put(table, id, record);
  await dequeue(tx, table, id);
}

/** The coach can raise a draft's version unseen, so the rider's Save is lifted above it. */
export async function outrankDraft(tx: Writer, id: string, draft: Versioned) {
  const held = await tx.get('workouts', id);
  if (!held || held.version > draft.version) return;
  const stamp = nextVersion(draft, new Date(held.updatedAt));
  await putAndEnqueue(tx, 'workouts', id, { ...held, ...stamp });
}

async function mergeRecord(tx: Writer, table: EditedTable, id: string, incoming: Edited) {
  if (isDraft(incoming)) return outrankDraft(tx, id, incoming);
  const held = await tx.get(table, id);
  if (!held || !supersedes(held, incoming)) await takeRecord(tx, table, id, incoming);
}

export async function takeRide(tx: Writer, ride: RideOverview) {
  const { id, startedAt } = ride;
  if (await tx.get('rides', id)) {
    await dequeue(tx, 'rides', id);
  } else {
    await tx.put('wantedSamples', id, { id, startedAt });
    // Left behind if the ride went to the server from memory, because the device was full.
    await tx.clearJournal(id);
  }
  await tx.put('rides', id, ride);
}

export async function mergeChanges(tx: Writer, changes: Changes, now: Date) {
  const { profile, workouts, plan, rides } = changes;
  if (profile) await mergeRecord(tx, 'profile', ONLY, profile);
  for (const workout of workouts) await mergeRecord(tx, 'workouts', workout.id, workout);
  for (const item of plan) await mergeRecord(tx, 'plan', item.id, item);
  for (const ride of rides) await takeRide(tx, ride);
  if (plan.length > 0 || workouts.some(({ deletedAt }) => deletedAt)) {
    await clearOrphanedPlan(tx, now);
  }
}
