import { randomUUID } from 'node:crypto';
import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import { expect, test } from 'vitest';
import { answerWith, holdAnswer, noAnswer } from './network';
import { eventually, expireAccessTokens, launch, launchSignedIn, phone, server } from './phone';

const credentialsOf = ({ email, password }) => ({ email, password });

const endSessionOnServer = () =>
  server.api.post('/auth/signout', JSON.parse(phone.keychain.items.get('session')));

test('a new rider has no profile, and a known one has theirs the moment they are in', async () => {
  const app = await launch();
  expect(app.session().status).toBe('signedOut');
  await app.signUp({ email: `${randomUUID()}@example.com`, password: 'correct horse' });
  expect([app.session().status, app.records().profile]).toEqual(['signedIn', null]);
  await app.signOut();

  await app.signIn(credentialsOf(await server.addRider()));
  expect(app.records().profile?.ftpWatts).toBe(250);
});

test('a first sign-in that cannot fetch the profile fails, and does not lead to Onboarding', async () => {
  const app = await launch();
  phone.meddle('get /sync', () => Promise.reject(noAnswer()));
  const error = await app.signIn(credentialsOf(await server.addRider())).catch((thrown) => thrown);

  expect(app.describeError(error)).toMatch(/^You're offline/);
  expect(app.session().status).toBe('signedOut');
  expect(phone.keychain.items.size).toBe(0);
});

test('a keychain that outlives a reinstall fetches the profile again', async () => {
  const { rider } = await launchSignedIn();
  const session = phone.keychain.items.get('session');
  phone.keychain.items.clear();
  await launch();
  phone.files.delete(`rider-${rider.id}.db`);
  phone.keychain.items.set('session', session);

  expect((await launch()).records().profile?.ftpWatts).toBe(250);
});

test('offline, the app opens signed in with its library and its last known entitlement', async () => {
  const { app, rider } = await launchSignedIn();
  await server.setPro(rider.id);
  await app.saveWorkout(aWorkout());
  await app.syncNow();

  phone.goOffline();
  const again = await launch();
  await again.syncNow();
  expect(again.session().status).toBe('signedIn');
  expect(again.records().workouts).toHaveLength(1);
  expect(again.records().standing.entitlement.tier).toBe('pro');
  expect(again.sync().online).toBe(false);
});

test('a keychain that cannot be read signs nobody out', async () => {
  await launchSignedIn();
  phone.keychain.readsToFail = 2;
  expect((await launch()).session().status).toBe('signedIn');

  phone.keychain.readsToFail = 3;
  const app = await launch();
  phone.onAppState('active');
  await eventually(() => expect(app.session().status).toBe('signedIn'));
});

test('calls that find the token expired share one refresh, which lasts past a restart', async () => {
  const { app } = await launchSignedIn();
  for (let round = 0; round < 3; round++) {
    expireAccessTokens();
    phone.calls.length = 0;
    await Promise.all([app.api.get('/profile'), app.api.get('/entitlement')]);
    expect(phone.calls.filter((call) => call === 'post /auth/refresh')).toHaveLength(1);
  }
  expireAccessTokens();
  expect((await (await launch()).api.get('/profile')).data.ftpWatts).toBe(250);
});

test.each([
  ['is lost on the way', () => Promise.reject(noAnswer())],
  ['loses its answer', (send) => send().then(() => Promise.reject(noAnswer()))],
  ['meets a 503', answerWith(503, { code: 'unavailable', message: 'The database is away.' })],
  ['meets a rate limit', answerWith(429, { code: 'rate_limited', message: 'Wait.' })],
  ["meets a proxy's own 401", answerWith(401, '<h1>Log in to the proxy</h1>')],
  ["meets a hotel's portal", answerWith(200, '<h1>Welcome</h1>')],
])('a refresh that %s signs nobody out', async (_name, meddler) => {
  const { app } = await launchSignedIn();
  expireAccessTokens();
  phone.meddle('post /auth/refresh', meddler);
  await expect(app.api.get('/profile')).rejects.toBeInstanceOf(app.ApiError);

  phone.meddlers.clear();
  expect((await app.api.get('/profile')).status).toBe(200);
  expect(app.session()).toMatchObject({ status: 'signedIn', expired: false });
});

test('a session that the server has ended waits for the ride, and its work waits for the rider', async () => {
  const { app, rider } = await launchSignedIn();
  const ride = aRide();
  const release = app.holdSession();
  await endSessionOnServer();
  await app.syncNow();
  phone.onAppState('active');
  await app.saveFinishedRide(ride);
  await app.syncNow();
  expect(app.session().status).toBe('signedIn');

  release();
  await eventually(() => expect(app.session().status).toBe('signedOut'));
  expect(phone.keychain.items.size).toBe(0);

  await app.signIn(credentialsOf(rider));
  await app.syncNow();
  expect((await rider.get(`/rides/${ride.id}`)).status).toBe(200);
});

test('a dead session with nothing on the device ends at Welcome after one refresh', async () => {
  const first = await launch();
  await first.signUp({ email: `${randomUUID()}@example.com`, password: 'correct horse' });
  await first.syncNow();
  await endSessionOnServer();
  phone.calls.length = 0;

  const app = await launch();
  await app.restoreSession();
  expect(app.session().status).toBe('signedOut');
  expect(phone.calls).toEqual(['get /sync', 'post /auth/refresh']);
});

test('unsent work is neither shown to the next rider nor sent as theirs', async () => {
  const { app, rider } = await launchSignedIn();
  const other = await server.addRider();
  phone.goOffline();
  await app.saveWorkout(aWorkout());
  await app.saveFinishedRide(aRide());
  await app.signOut();
  expect(app.records()).toMatchObject({ profile: null, workouts: [], rides: null });

  phone.meddlers.clear();
  await app.signIn(credentialsOf(other));
  await app.syncNow();
  expect(app.records()).toMatchObject({ workouts: [], rides: [] });
  expect((await other.get('/sync')).body).toMatchObject({ workouts: [], rides: [] });

  await app.signOut();
  await app.signIn(credentialsOf(rider));
  await app.syncNow();
  expect((await rider.get('/sync')).body).toMatchObject({ workouts: [{}], rides: [{}] });
});

test('a call that is turned away after a change of rider is not retried as the new one', async () => {
  const { app } = await launchSignedIn();
  expireAccessTokens();
  const other = await server.addRider();
  const slow = holdAnswer();
  phone.meddle('post /rides', slow.meddler);
  const posting = app.api.post('/rides', aRide());
  await slow.answered;

  await app.signOut();
  await app.signIn(credentialsOf(other));
  slow.release();

  await expect(posting).rejects.toMatchObject({ status: 401 });
  expect((await other.get('/rides')).body.items).toEqual([]);
  expect(app.session().user?.id).toBe(other.id);
});

test('signing out ends the session on the server', async () => {
  const { app } = await launchSignedIn();
  const { accessToken } = JSON.parse(phone.keychain.items.get('session'));
  await app.signOut();
  const headers = { Authorization: `Bearer ${accessToken}` };
  await eventually(async () =>
    expect((await server.api.call('GET', '/profile', undefined, headers)).status).toBe(401),
  );
});

test('deleting the account takes the right password, and then leaves nothing on the phone', async () => {
  const { app, rider } = await launchSignedIn();
  await app.saveFinishedRide(aRide());
  const error = await app.deleteAccount('a guess').catch((thrown) => thrown);
  expect(app.describeError(error)).toBe('That is not your password.');
  expect(app.records().rides).toHaveLength(1);

  await app.deleteAccount(rider.password);
  expect(app.session().status).toBe('signedOut');
  expect(phone.keychain.items.size).toBe(0);
  expect(phone.files.has(`rider-${rider.id}.db`)).toBe(false);
});
