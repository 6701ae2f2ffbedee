import { aWorkout } from '@smart-trainer/core/testing/records';
import { getAdapter } from 'axios';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../backend/src/testing/server';
import { addDevice } from './device';
import { holdAnswer } from './network';

let server: TestServer;
let serverTime = Date.now();

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(serverTime) });
});
afterAll(() => server.close());

test('tabs that refresh at once, or one after sleeping through several, all stay signed in', async () => {
  const openTab = await addDevice(server, await server.addRider(), 'browser');
  const [one, other, sleeper] = [await openTab(), await openTab(), await openTab()];
  for (const awake of [[one, other], [other], [one], [one, other], [sleeper]]) {
    serverTime += 20 * 60_000;
    await Promise.all(awake.map(({ engine }) => engine.exchange()));
  }
  for (const { onExpired } of [one, other, sleeper]) expect(onExpired).not.toHaveBeenCalled();
});

test('a page that reaches one tab late does not undo what another has stored', async () => {
  const rider = await server.addRider();
  const workout = aWorkout();
  await rider.put(`/workouts/${workout.id}`, workout);
  const openTab = await addDevice(server, rider, 'browser');
  const slow = holdAnswer();
  const late = await openTab((request) => slow.meddler(() => getAdapter('http')(request)));
  const { engine, store } = await openTab();

  const pulling = late.engine.pullPage();
  await slow.answered;
  await rider.delete(`/workouts/${workout.id}`);
  await engine.exchange();
  const stateOf = () =>
    store.read(async (tx) => [await tx.list('cursor'), await tx.list('outbox')]);
  const before = await stateOf();
  slow.release();
  await pulling;

  expect(await stateOf()).toEqual(before);
});
