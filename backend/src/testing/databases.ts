import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Database } from '../database/database';
import { adoptPglite, FAST_BYTES } from '../database/embedded';
import { openPostgres } from '../database/postgres';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS = fromHere('../../migrations');

const { dependencies } = createRequire(import.meta.url)('../../package.json');
const SNAPSHOT = fromHere(
  `../../../node_modules/.cache/pglite-${dependencies['@electric-sql/pglite']}.tar`,
);

/** An empty database's files. Making them takes several times as long as loading them. */
export async function emptySnapshot(): Promise<Blob> {
  if (!existsSync(SNAPSHOT)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    const unfinished = `${SNAPSHOT}.${randomUUID()}`;
    await mkdir(dirname(SNAPSHOT), { recursive: true });
    await writeFile(unfinished, Buffer.from(await dump.arrayBuffer()));
    await rename(unfinished, SNAPSHOT);
  }
  return new Blob([await readFile(SNAPSHOT)]);
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createScratchDatabase(serverUrl: string) {
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}

/** In memory, or a scratch database on PostgreSQL when TEST_DATABASE_URL is set. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    const client = await PGlite.create({ ...FAST_BYTES, loadDataDir: await emptySnapshot() });
    return adoptPglite(client, MIGRATIONS);
  }
  const scratch = await createScratchDatabase(serverUrl);
  const database = await openPostgres(scratch.url, MIGRATIONS);
  return { ...database, close: () => database.close().then(scratch.drop) };
}
