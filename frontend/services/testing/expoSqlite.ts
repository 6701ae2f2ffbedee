// The part of expo-sqlite that the app uses, on real SQLite. Like the original, a connection is
// shared by name, every call is asynchronous, and a transaction takes in whatever runs meanwhile.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The bytes of each closed database, by file name. */
export const files = new Map<string, Uint8Array>();
const connections = new Map<string, { db; users: number }>();

/** While `full` is set, every insert fails as it does on a full disk. */
export const disk = { full: false };

export async function openDatabaseAsync(name: string) {
  const { Database } = await initSqlJs();
  const connection = connections.get(name) ?? { db: new Database(files.get(name)), users: 0 };
  connections.set(name, connection);
  connection.users++;

  async function exec(sql: string, params?: unknown[]) {
    await Promise.resolve();
    if (connection.users === 0) throw new Error('Access to closed resource');
    if (disk.full && sql.startsWith('INSERT')) throw new Error('database or disk is full');
    return connection.db.exec(sql, params);
  }

  return {
    execAsync: async (sql: string) => void (await exec(sql)),
    runAsync: async (sql: string, params: unknown[]) => void (await exec(sql, params)),
    async getAllAsync(sql: string, params: unknown[]) {
      const [{ columns, values } = { columns: [], values: [] }] = await exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((key, at) => [key, row[at]])));
    },
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        await exec('BEGIN');
        await task();
        await exec('COMMIT');
      } catch (error) {
        await exec('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      if (--connection.users > 0) return;
      files.set(name, connection.db.export());
      connection.db.close();
      connections.delete(name);
    },
  };
}

export async function deleteDatabaseAsync(name: string) {
  if (connections.has(name))
    throw new Error(`Unable to delete the database '${name}' that is open`);
  if (!files.delete(name)) throw new Error(`Database '${name}' not found`);
}
