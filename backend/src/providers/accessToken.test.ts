import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { beforeEach, describe, expect, test } from 'vitest';
import { stravaFault } from './testing/fakeStrava';
import { TOO_MANY_TOKENS } from './testing/fakeWahoo';
import { useScene } from './testing/scene';

const scene = useScene();
const PAST_EXPIRY_SEC = 7 * 3600;
const NEEDS_RECONNECT = { status: 'failed', code: 'reconnect' };

describe.each(PROVIDERS)('%s tokens', (provider) => {
  const fake = () => scene.fakes[provider];
  const refreshes = () => fake().callsTo('token') - fake().callsTo('authorize');
  beforeEach(() => scene.rider.connect(provider).then(() => {}));

  test('are refreshed only when a call needs it, day after day', async () => {
    for (let day = 1; day <= 12; day++) {
      await scene.wait(24 * 3600);
      expect(refreshes()).toBe(day - 1);
      const rideId = await scene.rider.upload(provider);
      await scene.wait(5);
      expect((await scene.rider.uploadOf(rideId)).status).toBe('done');
    }
    expect(fake().liveGrants()).toBe(1);
  });

  test('are refreshed once when two processes need them at the same moment', async () => {
    const { rider } = scene;
    scene.setClockAhead(PAST_EXPIRY_SEC);
    const refreshing = fake().holdNext('token');
    const first = await rider.addRide();
    await rider.requestUpload(first, provider);
    const release = await refreshing;

    // The database answers all this while the refresh is open, so no transaction waits on it.
    const { context } = await scene.startServer();
    const second = await rider.addRide();
    await rider.requestUpload(second, provider);
    await context.uploadWorker.wake();
    expect(fake().received).toEqual([]);
    release();

    for (const seconds of [0, 1, 5]) await scene.wait(seconds);
    expect(refreshes()).toBe(1);
    for (const id of [first, second]) expect((await rider.uploadOf(id)).status).toBe('done');
  });

  test('that are refused early get one refresh', async () => {
    fake().answerNext('send', { status: 401 });
    const rideId = await scene.rider.upload(provider);
    expect((await scene.rider.uploadOf(rideId)).status).toBe('uploading');
    expect(refreshes()).toBe(1);
  });

  test('that are refused again after a refresh prompt a reconnect', async () => {
    fake().answerNext('send', { status: 401 }, { status: 401 });
    const rideId = await scene.rider.upload(provider);
    expect(await scene.rider.uploadOf(rideId)).toMatchObject(NEEDS_RECONNECT);
    expect(refreshes()).toBe(1);
  });

  test('revoked at the provider prompt a reconnect, after which a retry works', async () => {
    const { rider } = scene;
    const waiting = await rider.upload(provider);
    fake().revokeAll();
    const rideId = await rider.upload(provider);
    expect(await rider.connectionTo(provider)).toBe('reconnect');
    for (const id of [waiting, rideId]) {
      expect(await rider.uploadOf(id)).toMatchObject(NEEDS_RECONNECT);
    }

    await rider.upload(provider, rideId);
    expect(await rider.uploadOf(rideId)).toMatchObject(NEEDS_RECONNECT);
    expect(refreshes()).toBe(1);

    await rider.connect(provider);
    await rider.upload(provider, rideId);
    await scene.wait(5);
    expect(await rider.uploadOf(rideId)).toMatchObject({ status: 'done', code: null, error: null });
  });

  test('from a reconnect outlive a late refusal of the old ones', async () => {
    const { rider } = scene;
    fake().revokeAll();
    const refreshing = fake().holdNext('token');
    const working = rider.upload(provider);
    const release = await refreshing;
    await rider.connect(provider);
    release();
    const rideId = await working;
    for (const seconds of [1, 5]) await scene.wait(seconds);
    expect(await rider.connectionTo(provider)).toBe('connected');
    expect((await rider.uploadOf(rideId)).status).toBe('done');
  });

  test('survive an outage during a refresh', async () => {
    scene.setClockAhead(PAST_EXPIRY_SEC);
    fake().answerNext('token', { status: 503 });
    const rideId = await scene.rider.upload(provider);
    for (const seconds of [2, 5]) await scene.wait(seconds);
    expect((await scene.rider.uploadOf(rideId)).status).toBe('done');
  });

  test("survive the operator's wrong client secret", async () => {
    await scene.stopServers();
    await scene.startServer({ STRAVA_CLIENT_SECRET: 'wrong', WAHOO_CLIENT_SECRET: 'wrong' });
    scene.setClockAhead(PAST_EXPIRY_SEC);
    const rideId = await scene.rider.upload(provider);
    expect((await scene.rider.uploadOf(rideId)).code).toBe('misconfigured');
    expect(await scene.rider.connectionTo(provider)).toBe('connected');
  });

  test('sealed under an earlier AUTH_SECRET prompt a reconnect', async () => {
    await scene.stopServers();
    await scene.startServer({ AUTH_SECRET: 'quite another secret altogether' });
    const rideId = await scene.rider.upload(provider);
    expect(await scene.rider.uploadOf(rideId)).toMatchObject(NEEDS_RECONNECT);
  });
});

test('a missing Strava scope prompts a reconnect without a useless refresh', async () => {
  const { rider, fakes } = scene;
  await rider.connect('strava');
  const fault = stravaFault(401, 'AccessToken', 'activity:write_permission', 'missing');
  fakes.strava.answerNext('send', fault);
  expect(await rider.uploadOf(await rider.upload('strava'))).toMatchObject(NEEDS_RECONNECT);
  expect(fakes.strava.callsTo('token')).toBe(1);
});

test("Wahoo's cap on tokens tells the rider what to do at Wahoo", async () => {
  const { rider, fakes } = scene;
  await rider.connect('wahoo');
  scene.setClockAhead(PAST_EXPIRY_SEC);
  fakes.wahoo.answerNext('token', TOO_MANY_TOKENS);
  expect(await rider.uploadOf(await rider.upload('wahoo'))).toMatchObject({
    ...NEEDS_RECONNECT,
    error: expect.stringContaining('Remove this app in your Wahoo settings'),
  });
});
