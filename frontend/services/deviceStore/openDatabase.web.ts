import { deleteDB, openDB } from 'idb';
import { boundsOf, type Database } from './database';
import { TABLES } from './tables';

const startingWith = (prefix?: string) => IDBKeyRange.bound(...boundsOf(prefix));

export async function openDatabase(name: string): Promise<Database> {
  const connect = () =>
    openDB(name, 1, {
      upgrade: (created) => TABLES.forEach((table) => created.createObjectStore(table)),
      // Another tab is erasing it, and waits for this one to let go.
      blocking: () => idb.close(),
      // Safari drops the connections of a page that it has kept in the background.
      terminated: async () => void (idb = await connect()),
    });
  let idb = await connect();

  return {
    async transact(mode, work) {
      const tx = idb.transaction(TABLES, mode as 'readwrite', { durability: 'strict' });
      const working = work({
        get: (table, key) => tx.objectStore(table).get(key),
        values: (table, prefix) => tx.objectStore(table).getAll(startingWith(prefix)),
        keys: async (table) => (await tx.objectStore(table).getAllKeys()).map(String),
        put: (table, key, text) => tx.objectStore(table).put(text, key),
        delete: (table, key) => tx.objectStore(table).delete(key),
        clear: (table, prefix) => tx.objectStore(table).delete(startingWith(prefix)),
      }).catch((error: unknown) => {
        if (!tx.error) tx.abort();
        throw error;
      });
      const [result] = await Promise.all([working, tx.done]);
      return result;
    },
    close: async () => idb.close(),
    erase() {
      idb.close();
      return deleteDB(name);
    },
  };
}
