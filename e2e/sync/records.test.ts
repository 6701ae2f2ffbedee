import { randomUUID } from 'node:crypto';
import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import { expect, test } from 'vitest';
import { answerWith, holdAnswer, noAnswer } from './network';
import { eventually, launch, launchSignedIn, phone, server } from './phone';

const namesOf = (workouts) => workouts.map(({ name }) => name);

test('a change goes out by itself, and so does offline work when the network returns', async () => {
  const { app, rider } = await launchSignedIn();
  const onServer = async () => namesOf((await rider.get('/workouts')).body.items).sort();
  await app.saveWorkout(aWorkout({ name: 'A' }));
  await eventually(() => expect(app.sync()).toMatchObject({ waiting: 0, syncing: false }));
  expect(await onServer()).toEqual(['A']);

  phone.goOffline();
  await app.saveWorkout(aWorkout({ name: 'B' }));
  await app.syncNow();
  expect(app.sync()).toMatchObject({ online: false, waiting: 1 });

  phone.meddlers.clear();
  phone.onNetwork({ isConnected: true });
  await eventually(() => expect(app.sync()).toMatchObject({ online: true, waiting: 0 }));
  expect(await onServer()).toEqual(['A', 'B']);
});

test("returning to the app brings another device's changes, and a quiet sync is one call", async () => {
  const { app, rider } = await launchSignedIn();
  const workout = aWorkout();
  await rider.put(`/workouts/${workout.id}`, workout);
  phone.onAppState('active');
  await eventually(() => expect(app.records().workouts).toHaveLength(1));
  await app.syncNow();

  const before = app.records();
  phone.calls.length = 0;
  await app.syncNow();
  expect(phone.calls).toEqual(['get /sync']);
  expect(app.records()).toBe(before);
});

test('an edit made while its earlier version is on the way is kept and sent', async () => {
  const { app, rider } = await launchSignedIn();
  const slow = holdAnswer();
  phone.meddle('put /workouts', slow.meddler);
  const first = await app.saveWorkout(aWorkout({ name: 'First' }));
  await slow.answered;
  await app.saveWorkout({ ...first, name: 'Second' });
  slow.release();
  await app.syncNow();

  expect(namesOf(app.records().workouts)).toEqual(['Second']);
  expect(namesOf((await rider.get('/workouts')).body.items)).toEqual(['Second']);
});

test("a Save wins over the coach's draft, and only then is it in the library", async () => {
  const { app, rider } = await launchSignedIn();
  const request = { prompt: '45 min threshold', focus: 'threshold', minutes: 45, tier: 'free' };
  const { workout } = (await app.api.post('/coach/generate', request)).data;
  await rider.put(`/workouts/${workout.id}`, { ...workout, version: 7 });
  await app.syncNow();
  expect(app.records().workouts).toEqual([]);

  await app.saveWorkout({ ...workout, name: 'Mine' });
  await app.syncNow();
  expect(app.records().workouts).toMatchObject([{ name: 'Mine', saved: true }]);
  expect(namesOf((await rider.get('/workouts')).body.items)).toEqual(['Mine']);
});

test("a ride marks one item done on the rider's own day, and outlives its workout", async () => {
  const { app, rider } = await launchSignedIn();
  const { id } = await app.saveWorkout(aWorkout());
  for (const date of ['2027-01-06', '2027-01-07', '2027-01-07']) await app.planWorkout(id, date);
  const ride = aRide(60, { workoutId: id, startedAt: '2027-01-06T23:30:00.000Z' });
  await app.saveFinishedRide(ride);
  await app.saveFinishedRide(ride);
  expect(app.records().plan.filter(({ done }) => done)).toMatchObject([{ date: '2027-01-07' }]);
  await app.syncNow();

  phone.goOffline();
  await app.deleteWorkout(id);
  expect(app.records()).toMatchObject({ workouts: [], plan: [] });

  phone.meddlers.clear();
  await app.syncNow();
  expect((await rider.get('/plan')).body.items).toEqual([]);
  expect(await app.loadRide(ride.id)).toMatchObject(ride);
});

test('a refused record is shown, holds up nothing, and goes once it is mended', async () => {
  const { app, rider } = await launchSignedIn();
  const bad = await app.saveWorkout(aWorkout({ name: 'x'.repeat(101) }));
  await app.saveFinishedRide(aRide());
  await app.syncNow();
  expect(app.sync()).toMatchObject({
    waiting: 0,
    refused: [{ id: bad.id, refusal: { code: 'invalid', message: expect.stringMatching(/name/) } }],
  });
  expect((await rider.get('/rides')).body.items).toHaveLength(1);

  await app.saveWorkout({ ...bad, name: 'Mended' });
  await app.syncNow();
  expect(app.sync()).toMatchObject({ waiting: 0, refused: [] });
});

test('a ride that a proxy finds too large stays on the phone, and goes on a retry', async () => {
  const { app, rider } = await launchSignedIn();
  const ride = aRide();
  phone.meddle('post /rides', answerWith(413, '<h1>Too large</h1>'));
  await app.saveFinishedRide(ride);
  await app.syncNow();

  phone.meddlers.clear();
  const again = await launch();
  expect(again.sync().refused).toMatchObject([{ id: ride.id }]);
  await again.retrySync();
  await again.syncNow();
  expect((await rider.get(`/rides/${ride.id}`)).status).toBe(200);
});

test('a record that the server fails on keeps waiting, and holds up no other', async () => {
  const { app, rider } = await launchSignedIn();
  phone.meddle('put /workouts', answerWith(500, { code: 'internal', message: 'Failed.' }));
  await app.saveWorkout(aWorkout());
  await app.saveFinishedRide(aRide());
  await app.syncNow();
  expect(app.sync()).toMatchObject({ waiting: 1, refused: [], problem: expect.any(String) });
  expect((await rider.get('/rides')).body.items).toHaveLength(1);
});

test('a ride whose answer was lost is not uploaded again', async () => {
  const { app } = await launchSignedIn();
  phone.calls.length = 0;
  phone.meddle('post /rides', (send) => send().then(() => Promise.reject(noAnswer())));
  await app.saveFinishedRide(aRide());
  await app.syncNow();
  await app.syncNow();
  expect(app.sync().waiting).toBe(0);
  expect(phone.calls.filter((call) => call === 'post /rides')).toHaveLength(1);
});

test('a new device lists rides first, then fetches their samples for offline use', async () => {
  const rider = await server.addRider();
  const rides = [1, 3, 2].map((day) => aRide(30, { startedAt: `2027-01-0${day}T10:00:00.000Z` }));
  for (const ride of rides) await rider.post('/rides', ride);
  const newestFirst = [rides[1], rides[2], rides[0]].map(({ id }) => id);
  const app = await launch();
  const release = app.holdSession();
  phone.calls.length = 0;
  await app.signIn({ email: rider.email, password: rider.password });
  await app.syncNow();

  const fetched = () => phone.calls.flatMap((call) => call.split('get /rides/')[1] ?? []);
  expect(app.records().rides.map(({ id }) => id)).toEqual(newestFirst);
  expect(fetched()).toEqual([]);

  release();
  await eventually(async () =>
    expect(await app.currentStore().read((tx) => tx.keys('samples'))).toHaveLength(3),
  );
  expect(fetched()).toEqual(newestFirst);
  phone.goOffline();
  expect(await app.loadRide(rides[0].id)).toMatchObject(rides[0]);
});

test('a ride that a full phone cannot store is still listed, readable and sent', async () => {
  const { app, rider } = await launchSignedIn();
  const ride = aRide();
  await app.currentStore().journal.append(ride.id, 0, 'start');
  phone.disk.full = true;
  expect(await app.saveFinishedRide(ride)).toEqual({ stored: false });
  expect(app.records().rides).toMatchObject([{ id: ride.id, summary: { durationSec: 120 } }]);
  expect(await app.loadRide(ride.id)).toMatchObject(ride);
  await app.syncNow();
  expect((await rider.get(`/rides/${ride.id}`)).status).toBe(200);

  phone.disk.full = false;
  const again = await launch();
  await again.syncNow();
  expect(again.records().rides).toHaveLength(1);
  expect(await again.currentStore().journal.rideIds()).toEqual([]);
});

test('a page that was already on its way does not undo newer credits', async () => {
  const { app } = await launchSignedIn();
  const slow = holdAnswer();
  phone.meddle('get /sync', slow.meddler);
  const syncing = app.syncNow();
  await slow.answered;
  await app.applyStanding({ credits: { ...app.records().standing.credits, freeCreatedUsed: 1 } });
  slow.release();
  await syncing;
  expect(app.records().standing.credits.freeCreatedUsed).toBe(1);
});

test('a ride whose samples the server fails on holds up no older one', async () => {
  const { app, rider } = await launchSignedIn();
  const [older, newer] = [1, 2].map((day) => aRide(5, { startedAt: `2027-01-0${day}T10:00:00Z` }));
  phone.meddle(`get /rides/${newer.id}`, answerWith(500, { code: 'internal', message: 'Failed.' }));
  for (const ride of [older, newer]) await rider.post('/rides', ride);
  await app.syncNow();
  await eventually(async () =>
    expect(await app.currentStore().read((tx) => tx.keys('samples'))).toEqual([older.id]),
  );
});

test('records made at the same instant keep their order after a restart', async () => {
  const { app } = await launchSignedIn();
  for (const digit of ['5', '9', '1']) {
    const id = `${digit.repeat(8)}-0000-4000-8000-${randomUUID().slice(-12)}`;
    await app.saveWorkout(aWorkout({ id }));
    await app.saveFinishedRide(aRide(60, { id }));
  }
  const order = ({ workouts, rides }) => [...workouts, ...rides].map(({ id }) => id[0]).join('');
  expect(order(app.records())).toBe('951951');
  const restarted = await launch();
  await eventually(() => expect(order(restarted.records())).toBe('951951'));
});
