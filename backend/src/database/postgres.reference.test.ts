// Real server processes that share one PostgreSQL database.
import { randomUUID } from 'node:crypto';
import { aRide } from '@smart-trainer/core/testing/records';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../testing/client';
import { runCommand, signUpAt, startServerProcess, type ServerProcess } from '../testing/command';
import { killWhileWriting } from '../testing/crash';
import { createScratchDatabase, MIGRATIONS } from '../testing/databases';
import { findOrStartPostgres } from '../testing/postgres';
import { relayTo } from '../testing/relay';
import { startTestServer, TEST_PROFILE } from '../testing/server';
import { failure, tally, times } from '../testing/suite';
import { openPostgres } from './postgres';

const postgres = await findOrStartPostgres();
const scratch = await createScratchDatabase(postgres.url);
const env = { DATABASE_URL: scratch.url, AUTH_SECRET: randomUUID() };
let servers: ServerProcess[] = [];

beforeAll(async () => {
  servers = await times(2, () => startServerProcess(env));
});

afterAll(async () => {
  const exitCodes = await Promise.all(servers.map((server) => server.stop()));
  await scratch.drop().finally(postgres.stop);
  expect(exitCodes).toEqual([0, 0]);
});

async function riderOnBoth() {
  const email = `${randomUUID()}@example.com`;
  const { accessToken, refreshToken } = await signUpAt(servers[0].url, email);
  const on = (index: number) => apiClient(servers[index % 2].url, accessToken);
  await on(1).put('/profile', TEST_PROFILE);
  return { email, accessToken, refreshToken, on };
}

it('migrates an empty database once when several servers start together', async () => {
  const empty = await createScratchDatabase(postgres.url);
  onTestFinished(empty.drop);
  const opened = await times(5, () => openPostgres(empty.url, MIGRATIONS));
  const repeats = 'select hash from drizzle.__drizzle_migrations group by 1 having count(*) > 1';
  expect(await opened[0].query(repeats, [])).toMatchObject({ rows: [] });
  await Promise.all(opened.map((database) => database.close()));
});

it('shares credits between processes, and takes admin commands while they run', async () => {
  const { email, on } = await riderOnBoth();
  expect(await runCommand(['admin', 'grant-pro', email], env)).toMatchObject({ exitCode: 0 });
  const replies = await times(50, (index) => on(index).post('/coach/generate', { tier: 'pro' }));
  expect(tally(replies)).toEqual({ 200: 30, 402: 20 });
});

it('shares sessions and rate limits between processes', async () => {
  const { email, refreshToken, on } = await riderOnBoth();
  const [first, second] = await times(2, (at) => on(at).post('/auth/refresh', { refreshToken }));
  expect(first.body.refreshToken).toBe(second.body.refreshToken);
  await on(0).post('/auth/signout', second.body);
  expect((await on(1).get('/sync')).status).toBe(401);

  const guesses = await times(12, (at) => on(at).post('/auth/signin', { email, password: 'no' }));
  expect(tally(guesses)).toEqual({ 401: 10, 429: 2 });
});

it('loses no acknowledged ride when a process is killed', async () => {
  const { accessToken, on } = await riderOnBoth();
  const acknowledged = await killWhileWriting(await startServerProcess(env), accessToken);
  await on(0).post('/rides', aRide());
  const { body } = await on(1).get('/rides');
  expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(body.items.length).toBeGreaterThan(acknowledged.length);
});

it('answers 503 while the database is away, wherever the link breaks, and recovers', async () => {
  const relay = await relayTo(scratch.url);
  const server = await startTestServer({ openDatabase: () => openPostgres(relay.url, MIGRATIONS) });
  onTestFinished(server.close);
  const rider = await server.addRider();
  const unavailable = failure(503, 'unavailable');
  const ride = aRide(60, { devices: [{ role: 'trainer', name: 'Private name' }] });

  for (const statement of [/begin/, /insert into "rides"/, /commit/, /./]) {
    relay.cutOn(statement);
    // More failures than the pool has connections, so that a leak would show.
    for (let attempt = 0; attempt < 12; attempt++) {
      expect(await rider.post('/rides', ride)).toMatchObject(unavailable);
    }
  }
  relay.cutOn();
  expect((await rider.post('/rides', ride)).status).toBe(200);
  expect((await rider.get('/rides')).body.items).toHaveLength(1);
  expect(server.logLines.join()).not.toContain('Private name');

  relay.close();
  expect(await server.api.get('/health')).toMatchObject(unavailable);
  expect(await server.api.post('/auth/signin', rider)).toMatchObject(unavailable);
  expect(await server.api.post('/auth/refresh', rider)).toMatchObject(unavailable);
});

it('says in one line, without the password, why it cannot use the database', async () => {
  const url = Object.assign(new URL(scratch.url), { pathname: 'missing', password: 'private' });
  const { stderr, exitCode } = await runCommand([], { ...env, DATABASE_URL: url.href });
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^Cannot use the database.*\n$/)]);
  expect(stderr).not.toContain('private');
});
