import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { hasCode, OperatorError } from '../failures';
import type { Database } from './database';
import { driverErrorOf, isDatabaseAway } from './errors';

const MIGRATION_LOCK = 5280;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 15_000;

const drizzleOn = <Client extends pg.Pool | pg.PoolClient | pg.Client>(client: Client) =>
  drizzle(client, { casing: 'snake_case' });

// A broken connection also fails the query that uses it, and that is where it is reported.
const ignore = () => {};

const poolOf = (max: number, options: pg.ClientConfig) =>
  new pg.Pool({
    ...options,
    max,
    query_timeout: QUERY_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
  })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));

/** One process migrates while the others wait. The lock ends with the connection. */
async function migrateAlone(options: pg.ClientConfig, migrationsFolder: string) {
  const client = new pg.Client(options).on('error', ignore);
  try {
    await client.connect();
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzleOn(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, migrations: string): Promise<Database> {
  const options = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await migrateAlone(options, migrations).catch((error: unknown) => {
    const cause = driverErrorOf(error);
    const reason = cause.message || (hasCode(cause) && cause.code);
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${reason}`);
  });

  // Transactions have a pool of their own, so that a read never queues behind a rush of writes.
  const [pool, transactionPool] = [poolOf(10, options), poolOf(4, options)];
  const db = drizzleOn(pool);
  // Taken and released here, because drizzle never gives back a connection whose BEGIN fails.
  db.transaction = async (work, config) => {
    const client = await transactionPool.connect();
    try {
      const result = await drizzleOn(client).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      // After a time-out the transaction may still be open, so the connection must not be reused.
      client.release(isDatabaseAway(error));
      throw error;
    }
  };
  return {
    db,
    query: (text, values) => pool.query(text, values),
    close: async () => void (await Promise.all([pool.end(), transactionPool.end()])),
  };
}
