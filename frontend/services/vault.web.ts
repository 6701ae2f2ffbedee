import { openDB, type IDBPDatabase } from 'idb';
import type { Vault } from './http/client';

const NAME = 'session';

// Not localStorage: it loses recent writes in a crash, and shows one tab's to the others late.
async function withVault<Result>(work: (idb: IDBPDatabase) => Promise<Result>) {
  const idb = await openDB(NAME, 1, { upgrade: (created) => created.createObjectStore(NAME) });
  return work(idb).finally(() => idb.close());
}

export const vault: Vault = {
  read: async () => (await withVault((idb) => idb.get(NAME, NAME))) ?? null,
  write: async (session) => void (await withVault((idb) => idb.put(NAME, session, NAME))),
};
