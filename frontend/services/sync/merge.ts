// How a page of the server's changes is folded into the device's records.
import { supersedes } from '@smart-trainer/core/account/conflict';
import type { Changes } from '@smart-trainer/core/account/replies';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import type { Writer } from '../deviceStore/store';
import { ONLY, type EditedTable, type Tables } from '../deviceStore/tables';
import { dequeue, enqueue, outboxEntry } from './outbox';

async function mergeRecord<Name extends EditedTable>(
  tx: Writer,
  table: Name,
  id: string,
  incoming: Tables[Name] | null,
) {
  const held = await tx.get(table, id);
  if (incoming && !(held && supersedes(held, incoming))) {
    await tx.put(table, id, incoming);
    await dequeue(tx, table, id);
  } else if (held && !(await outboxEntry(tx, table, id))) {
    // The server has gone back to an older version, or to none.
    await enqueue(tx, table, id);
  }
}

async function mergeRide(tx: Writer, ride: RideOverview) {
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

export async function mergeChanges(tx: Writer, { profile, workouts, plan, rides }: Changes) {
  await mergeRecord(tx, 'profile', ONLY, profile);
  for (const workout of workouts) await mergeRecord(tx, 'workouts', workout.id, workout);
  for (const item of plan) await mergeRecord(tx, 'plan', item.id, item);
  for (const ride of rides) await mergeRide(tx, ride);
}
