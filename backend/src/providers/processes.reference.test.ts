// Real server processes that work through one upload queue on PostgreSQL.
import { randomUUID } from 'node:crypto';
import { PROVIDERS, type Provider } from '@smart-trainer/core/account/uploads';
import { aRide } from '@smart-trainer/core/testing/records';
import { addHours } from 'date-fns/addHours';
import { isNotNull } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { openPostgres } from '../database/postgres';
import { connections } from '../models/connections';
import { uploads } from '../models/uploads';
import { apiClient } from '../testing/client';
import { signUpAt, startServerProcess, type ServerProcess } from '../testing/command';
import { createScratchDatabase, MIGRATIONS } from '../testing/databases';
import { findOrStartPostgres } from '../testing/postgres';
import { tally, times } from '../testing/suite';
import { startFakeStrava } from './testing/fakeStrava';
import { startFakeWahoo } from './testing/fakeWahoo';

const postgres = await findOrStartPostgres();
afterAll(postgres.stop);

async function riderOnProcesses(provider: Provider, processCount: number, rideCount: number) {
  const scratch = await createScratchDatabase(postgres.url);
  const fake = await (provider === 'strava' ? startFakeStrava() : startFakeWahoo());
  const env = { ...fake.env, DATABASE_URL: scratch.url, AUTH_SECRET: randomUUID() };
  const { db, close } = await openPostgres(scratch.url, MIGRATIONS);
  const servers: ServerProcess[] = [];
  const addProcess = async () => servers.unshift(await startServerProcess(env));
  onTestFinished(async () => {
    await Promise.all([...servers.map((server) => server.stop()), close()]);
    await Promise.all([scratch.drop(), fake.close()]);
  });
  await times(processCount, addProcess);

  const { accessToken } = await signUpAt(servers[0].url, 'rider@example.com');
  const on = (index: number) => apiClient(servers[index].url, accessToken);
  await fetch((await on(0).post(`/connections/${provider}/start`)).body.url);
  const paths = await times(rideCount, async (index) => {
    const ride = aRide(60, { startedAt: addHours('2027-01-01T00:00Z', index).toISOString() });
    await on(0).post('/rides', ride);
    return `/rides/${ride.id}/upload/${provider}`;
  });

  async function expectAllDone() {
    const statuses = async () => (await db.select().from(uploads)).map(({ status }) => status);
    await expect.poll(statuses, { timeout: 90_000 }).toEqual(paths.map(() => 'done'));
  }
  return { db, fake, servers, addProcess, on, paths, expectAllDone };
}

it.each(PROVIDERS)(
  'sends each ride to %s once and refreshes once, when three processes are asked together',
  async (provider) => {
    const { db, fake, on, paths, expectAllDone } = await riderOnProcesses(provider, 3, 20);
    await db.update(connections).set({ expiresAt: new Date(0) });

    const replies = await Promise.all(paths.map((path) => times(3, (at) => on(at).post(path))));
    expect(tally(replies.flat())).toEqual({ 200: 60 });
    await expectAllDone();
    // One call for tokens made the connection.
    expect((['send', 'check', 'token'] as const).map(fake.callsTo)).toEqual([20, 20, 2]);
  },
);

it('takes over from a killed process when its lease ends, with the same bytes', async () => {
  const scene = await riderOnProcesses('strava', 1, 1);
  const { db, fake, servers, paths } = scene;
  const sending = fake.holdNext('send');
  await scene.on(0).post(paths[0]);
  await sending;
  await servers[0].stop('SIGKILL');

  await scene.addProcess();
  expect((await scene.on(0).post(paths[0])).body.status).toBe('uploading');
  expect(fake.callsTo('send')).toBe(1);

  await db.update(uploads).set({ dueAt: new Date() }).where(isNotNull(uploads.lease));
  await scene.expectAllDone();
  const [first, ...repeats] = fake.received.map(({ bytes }) => bytes);
  expect(repeats).toEqual([first]);
});
