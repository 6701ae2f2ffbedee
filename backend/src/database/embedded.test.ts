import { randomBytes } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { expect, it, onTestFinished } from 'vitest';
import { emptySnapshot, MIGRATIONS } from '../testing/databases';
import { adoptPglite } from './embedded';

it('frees the space of deleted rows when it opens', async () => {
  const client = await PGlite.create({ loadDataDir: await emptySnapshot() });
  onTestFinished(() => client.close());
  await client.exec('create table files (content bytea)');
  await client.query('insert into files values ($1)', [randomBytes(1_000_000)]);
  await client.exec('delete from files');

  await adoptPglite(client, MIGRATIONS);
  const { rows } = await client.query("select pg_table_size('files') as bytes");
  expect(rows[0].bytes).toBeLessThan(100_000);
});
