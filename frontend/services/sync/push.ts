import type { DeviceStore, Writer } from '../deviceStore/store';
import type { EditedTable, OutboxEntry } from '../deviceStore/tables';
import { ApiError, FOREIGN_ANSWER } from '../http/ApiError';
import { isDraft, isSameVersion, outrankDraft, takeRecord } from './merge';
import { dequeue, outboxKey, waitingEntries } from './outbox';
import type { Remote } from './remote';
import { getRide } from './rides';

/** Acts on the server's answer to one record. */
type Receipt = (tx: Writer) => Promise<unknown>;

const TRY_LATER = [401, 408, 429];

/** The server read the record and will not have it, so sending it again is no use. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !TRY_LATER.includes(error.status) &&
  (error.code !== FOREIGN_ANSWER || error.status === 413);

/** The server failed on this record, and may still take the others. */
const isServerFault = (error: unknown) => error instanceof ApiError && error.status === 500;

function refusalOf(entry: OutboxEntry, error: unknown): Receipt {
  if (!isRefusal(error)) throw error;
  const { code, message } = error;
  return (tx) =>
    tx.put('outbox', outboxKey(entry.table, entry.id), { ...entry, refusal: { code, message } });
}

async function sendRecord(store: DeviceStore, remote: Remote, table: EditedTable, id: string) {
  const sent = await store.read((tx) => tx.get(table, id));
  if (!sent) return (tx: Writer) => dequeue(tx, table, id);
  const receipt = await remote.put(table, id, sent).then(
    (winner): Receipt =>
      (tx) =>
        isDraft(winner) ? outrankDraft(tx, id, winner) : takeRecord(tx, table, id, winner),
    (error: unknown) => refusalOf({ table, id }, error),
  );
  return async (tx: Writer) => {
    // If the rider has edited it again since, the answer is about the past.
    const held = await tx.get(table, id);
    if (held && isSameVersion(held, sent)) await receipt(tx);
  };
}

async function sendRide(store: DeviceStore, remote: Remote, id: string): Promise<Receipt> {
  const ride = await store.read((tx) => getRide(tx, id));
  try {
    if (ride) await remote.postRide(ride);
    return (tx) => dequeue(tx, 'rides', id);
  } catch (error) {
    return refusalOf({ table: 'rides', id }, error);
  }
}

/** Sends what is waiting. `fault` is set if the server failed on some record. */
export async function pushOutbox(store: DeviceStore, remote: Remote) {
  const receipts: Receipt[] = [];
  let fault: unknown;
  for (const { table, id } of await store.read(waitingEntries)) {
    try {
      receipts.push(
        await (table === 'rides'
          ? sendRide(store, remote, id)
          : sendRecord(store, remote, table, id)),
      );
    } catch (error) {
      if (!isServerFault(error)) throw error;
      fault = error;
    }
  }
  return { receipts, fault };
}
