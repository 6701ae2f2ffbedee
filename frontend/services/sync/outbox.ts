import type { Reader, Writer } from '../deviceStore/store';
import type { EditedTable, OutboxEntry, SyncedTable, Tables } from '../deviceStore/tables';

/** A workout goes before the plan that names it, and a long ride holds nothing small up. */
const SENDING_ORDER: readonly SyncedTable[] = ['profile', 'workouts', 'plan', 'rides'];

export const outboxKey = (table: SyncedTable, id: string) => `${table}/${id}`;

export const outboxEntry = (tx: Reader, table: SyncedTable, id: string) =>
  tx.get('outbox', outboxKey(table, id));

export const enqueue = (tx: Writer, table: SyncedTable, id: string) =>
  tx.put('outbox', outboxKey(table, id), { table, id });

export const dequeue = (tx: Writer, table: SyncedTable, id: string) =>
  tx.delete('outbox', outboxKey(table, id));

export async function putAndEnqueue<Name extends EditedTable>(
  tx: Writer,
  table: Name,
  id: string,
  record: Tables[Name],
) {
  await tx.put(table, id, record);
  await enqueue(tx, table, id);
  return record;
}

export async function waitingEntries(tx: Reader): Promise<OutboxEntry[]> {
  const entries = (await tx.list('outbox')).filter((entry) => !entry.refusal);
  return SENDING_ORDER.flatMap((table) => entries.filter((entry) => entry.table === table));
}

export async function forgetRefusals(tx: Writer) {
  for (const { table, id, refusal } of await tx.list('outbox')) {
    if (refusal) await enqueue(tx, table, id);
  }
}

/** Queues all that this device could give a server that has lost it. */
export async function enqueueEverything(tx: Writer) {
  for (const table of SENDING_ORDER) {
    for (const id of await tx.keys(table === 'rides' ? 'samples' : table)) {
      await enqueue(tx, table, id);
    }
  }
}
