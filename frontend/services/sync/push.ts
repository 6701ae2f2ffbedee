import { supersedes } from '@smart-trainer/core/account/conflict';
import type { DeviceStore, Reader } from '../deviceStore/store';
import type { OutboxEntry } from '../deviceStore/tables';
import { ApiError, FOREIGN_ANSWER, hasStatus } from '../http/ApiError';
import { outboxEntry, outboxKey } from './outbox';
import type { Remote } from './remote';
import { getRide } from './rides';

const TRY_LATER = [401, 408, 429];

/** The record itself is the trouble, so sending it again is no use. A proxy can only judge its size. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !TRY_LATER.includes(error.status) &&
  (error.code !== FOREIGN_ANSWER || error.status === 413);

async function send(store: DeviceStore, remote: Remote, { table, id }: OutboxEntry) {
  const versionIn = async (tx: Reader) => (table === 'rides' ? undefined : tx.get(table, id));
  const record = await store.read(versionIn);
  try {
    if (table === 'rides') {
      const ride = await store.read((tx) => getRide(tx, id));
      if (ride) await remote.postRide(ride);
    } else if (record) {
      await remote.put(table, id, record);
    }
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const refusal = { code: error.code, message: error.message };
    await store.write(async (tx) => {
      const held = await versionIn(tx);
      const wasEditedSince = held && record && supersedes(held, record);
      if (wasEditedSince || !(await outboxEntry(tx, table, id))) return;
      await tx.put('outbox', outboxKey(table, id), { table, id, refusal });
    });
  }
}

/** Sends each entry. One that the server fails on holds up no other: its error is returned. */
export async function pushEntries(store: DeviceStore, remote: Remote, entries: OutboxEntry[]) {
  let fault: ApiError | undefined;
  for (const entry of entries) {
    await send(store, remote, entry).catch((error: unknown) => {
      if (!hasStatus(error, 500)) throw error;
      fault = error;
    });
  }
  return fault;
}
