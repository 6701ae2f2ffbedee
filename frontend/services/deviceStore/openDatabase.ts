import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createTurns } from '@/utils/turns';
import { boundsOf, type Database, type TextTransaction } from './database';
import { TABLES } from './tables';

const createTable = (table: string) =>
  `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);`;

export async function openDatabase(name: string): Promise<Database> {
  const file = `${name}.db`;
  const sqlite = await openDatabaseAsync(file);
  await sqlite.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; ${TABLES.map(createTable).join('')}`,
  );

  const column = async (sql: string, ...params: string[]) =>
    (await sqlite.getAllAsync<{ value: string }>(sql, params)).map((row) => row.value);

  const transaction: TextTransaction = {
    get: async (table, key) =>
      (await column(`SELECT json AS value FROM ${table} WHERE id = ?`, key))[0],
    values: (table, prefix) =>
      column(
        `SELECT json AS value FROM ${table} WHERE id BETWEEN ? AND ? ORDER BY id`,
        ...boundsOf(prefix),
      ),
    keys: (table) => column(`SELECT id AS value FROM ${table} ORDER BY id`),
    put: (table, key, text) =>
      sqlite.runAsync(`INSERT OR REPLACE INTO ${table} VALUES (?, ?)`, [key, text]),
    delete: (table, key) => sqlite.runAsync(`DELETE FROM ${table} WHERE id = ?`, [key]),
    clear: (table, prefix) =>
      sqlite.runAsync(`DELETE FROM ${table} WHERE id BETWEEN ? AND ?`, [...boundsOf(prefix)]),
  };

  // Whatever runs on a connection joins its open transaction, so they must take turns.
  const inTurn = createTurns();
  const close = () => inTurn(() => sqlite.closeAsync());

  return {
    transact: <Result>(_mode: string, work: (transaction: TextTransaction) => Promise<Result>) =>
      inTurn(async () => {
        let result!: Result;
        await sqlite.withTransactionAsync(async () => {
          result = await work(transaction);
        });
        return result;
      }),
    close,
    async erase() {
      await close();
      await deleteDatabaseAsync(file);
    },
  };
}
