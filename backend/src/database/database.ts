import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Settings } from '../config/settings';

/**
 * Either database, or a transaction on it. Inside a transaction use only its own handle, and call
 * no outside service: the embedded database has one connection, and would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** The driver itself, for a library that writes its own SQL. */
  query(text: string, values: unknown[]): Promise<unknown>;
  close(): Promise<void>;
}

/** Opens and migrates the database that the settings name, loading that driver alone. */
export async function openDatabase(settings: Settings, migrations: string): Promise<Database> {
  return settings.DATABASE_URL
    ? (await import('./postgres')).openPostgres(settings.DATABASE_URL, migrations)
    : (await import('./embedded')).openDataFolder(settings.DATA_DIR, migrations);
}
