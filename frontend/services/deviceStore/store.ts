import type { Database, TextTransaction } from './database';
import type { Table, Tables } from './tables';

export interface Reader {
  get<Name extends Table>(table: Name, key: string): Promise<Tables[Name] | undefined>;
  list<Name extends Table>(table: Name, prefix?: string): Promise<Tables[Name][]>;
  keys(table: Table): Promise<string[]>;
}

export interface Writer extends Reader {
  put<Name extends Table>(table: Name, key: string, value: Tables[Name]): Promise<unknown>;
  delete(table: Table, key: string): Promise<unknown>;
  clearJournal(rideId: string): Promise<unknown>;
}

/** A row that was written or deleted. */
export interface Change {
  table: Table;
  key: string;
}

/** The device could not be read or written: it may be full. */
export class StoreError extends Error {}

// Padded, because keys sort as text.
const journalKey = (rideId: string, sequence: number) =>
  `${rideId}/${String(sequence).padStart(10, '0')}`;

const readerOf = (tx: TextTransaction): Reader => ({
  async get(table, key) {
    const text = await tx.get(table, key);
    return text === undefined ? undefined : JSON.parse(text);
  },
  list: async (table, prefix) => (await tx.values(table, prefix)).map((text) => JSON.parse(text)),
  keys: tx.keys,
});

const writerOf = (tx: TextTransaction, changes: Change[]): Writer => ({
  ...readerOf(tx),
  put(table, key, value) {
    changes.push({ table, key });
    return tx.put(table, key, JSON.stringify(value));
  },
  delete(table, key) {
    changes.push({ table, key });
    return tx.delete(table, key);
  },
  clearJournal: (rideId) => tx.clear('journal', `${rideId}/`),
});

/** One account's data on this device. A write resolves once `onChange` has dealt with it. */
export function createDeviceStore(
  database: Database,
  onChange?: (changes: Change[]) => Promise<void>,
) {
  const transact: Database['transact'] = (mode, work) =>
    database.transact(mode, work).catch((cause: unknown) => {
      throw new StoreError('The device store failed', { cause });
    });

  const read = <Result>(work: (reader: Reader) => Promise<Result>) =>
    transact('readonly', (tx) => work(readerOf(tx)));

  async function write<Result>(work: (writer: Writer) => Promise<Result>) {
    const changes: Change[] = [];
    const result = await transact('readwrite', (tx) => work(writerOf(tx, changes)));
    await onChange?.(changes);
    return result;
  }

  const run = async (work: (writer: Writer) => Promise<unknown>) => void (await write(work));

  return {
    read,
    write,
    close: database.close,
    erase: database.erase,

    /** What a ride in progress has recorded so far. */
    journal: {
      append: (rideId: string, sequence: number, entry: unknown) =>
        run((tx) => tx.put('journal', journalKey(rideId, sequence), entry)),
      read: <Entry = unknown>(rideId: string) =>
        read((tx) => tx.list('journal', `${rideId}/`)) as Promise<Entry[]>,
      async rideIds() {
        const keys = await read((tx) => tx.keys('journal'));
        return [...new Set(keys.map((key) => key.slice(0, key.lastIndexOf('/'))))];
      },
      clear: (rideId: string) => run((tx) => tx.clearJournal(rideId)),
    },

    /** Unsaved work in the editor. It never leaves the device. */
    drafts: {
      get: <Draft = unknown>(id: string) =>
        read((tx) => tx.get('drafts', id)) as Promise<Draft | undefined>,
      list: <Draft = unknown>() => read((tx) => tx.list('drafts')) as Promise<Draft[]>,
      put: (id: string, draft: unknown) => run((tx) => tx.put('drafts', id, draft)),
      delete: (id: string) => run((tx) => tx.delete('drafts', id)),
    },
  };
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
