import { PROVIDERS } from '@smart-trainer/core/account/uploads';
import { THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, test } from 'vitest';
import { claimUpload, uploads } from '../models/uploads';
import { anActivityFile } from './testing/clients';
import { FIRST_STRAVA_ACTIVITY_ID, stravaUpload } from './testing/fakeStrava';
import { FIRST_WAHOO_WORKOUT_ID, wahooUpload } from './testing/fakeWahoo';
import { useScene } from './testing/scene';

const scene = useScene();

const SAYS = {
  strava: {
    remoteId: FIRST_STRAVA_ACTIVITY_ID,
    badFile: stravaUpload(200, { error: '<b>Bad</b> file\u0000' }),
  },
  wahoo: {
    remoteId: String(FIRST_WAHOO_WORKOUT_ID),
    badFile: wahooUpload('error', { error: '<b>Bad</b> file\u0000' }),
  },
};

/** These riders have no Pro, and uploads must not care. */
const proRideCalled = (name: string) =>
  ({
    mode: 'structured',
    workout: { name, origin: 'pro_coach', intervals: THRESHOLD_INTERVALS },
  }) as const;

describe.each(PROVIDERS)('an upload to %s', (provider) => {
  const says = SAYS[provider];
  const fake = () => scene.fakes[provider];
  const statusOf = async (rideId: string) => (await scene.rider.uploadOf(rideId)).status;
  beforeEach(() => scene.rider.connect(provider).then(() => {}));

  test('goes pending, uploading, done, and each change reaches other devices', async () => {
    const { rider } = scene;
    const rideId = await rider.addRide(proRideCalled('Über 3×8'));
    let { cursor } = (await rider.call('GET', '/sync')).body;
    async function synced() {
      const { body } = await rider.call('GET', `/sync?since=${cursor}`);
      cursor = body.cursor;
      return body.rides[0].uploads;
    }

    const upload = { target: provider, remoteId: null, error: null, code: null };
    const { body } = await rider.requestUpload(rideId, provider);
    expect(body).toEqual({ ...upload, status: 'pending' });
    await scene.settle();
    expect(await synced()).toEqual([{ ...upload, status: 'uploading' }]);
    await scene.wait(5);
    expect(await synced()).toEqual([{ ...upload, status: 'done', remoteId: says.remoteId }]);

    const [{ bytes, records, fields }] = fake().received;
    expect(bytes).toEqual((await rider.call('GET', `/rides/${rideId}/export.fit`)).body);
    expect(records.slice(0, 3).map((record) => record.power)).toEqual([190, 197, 204]);
    expect(Object.values(fields)).toContain('Über 3×8');
    expect(await scene.database.db.select().from(uploads)).toMatchObject([{ file: null }]);
  });

  test('runs once, however often it is asked for and however many workers there are', async () => {
    const { rider } = scene;
    await scene.startServer();
    await scene.startServer();
    const rideIds = await Promise.all([1, 2, 3, 4, 5, 6].map(() => rider.addRide()));
    await Promise.all([...rideIds, ...rideIds].map((id) => rider.upload(provider, id)));
    await scene.wait(5);
    const { cursor } = (await rider.call('GET', '/sync')).body;
    for (const id of rideIds) {
      expect((await rider.requestUpload(id, provider)).body.status).toBe('done');
    }
    expect((await rider.call('GET', '/sync')).body.cursor).toBe(cursor);
    await scene.wait(3600);
    expect([fake().callsTo('send'), fake().callsTo('check')]).toEqual([6, 6]);
  });

  test('is followed on after a restart, without sending the file again', async () => {
    const rideId = await scene.rider.upload(provider);
    await scene.stopServers();
    await scene.startServer();
    await scene.wait(5);
    expect(await statusOf(rideId)).toBe('done');
    expect(fake().received).toHaveLength(1);
  });

  test('is taken over from a stalled process, whose late answer changes nothing', async () => {
    const sending = fake().holdNext('send');
    const rideId = await scene.rider.addRide();
    await scene.rider.requestUpload(rideId, provider);
    const release = await sending;
    const { context } = await scene.startServer();
    await context.uploadWorker.wake();
    expect(fake().received).toHaveLength(1);

    scene.setClockAhead(120);
    await expect.poll(() => fake().received.length, { timeout: 60_000 }).toBe(2);
    release();
    for (const seconds of [0, 5]) await scene.wait(seconds);
    expect(await statusOf(rideId)).toBe('done');
    expect(fake().callsTo('check')).toBe(1);
  });

  test('whose reply was lost is sent again, and the duplicate counts as done', async () => {
    fake().answerNext('send', 'lose reply');
    const rideId = await scene.rider.upload(provider);
    for (const seconds of [2, 5]) await scene.wait(seconds);
    const remoteId = provider === 'strava' ? says.remoteId : null;
    expect(await scene.rider.uploadOf(rideId)).toMatchObject({ status: 'done', remoteId });
  });

  test('backs off through an outage, then fails, and a retry sends the stored bytes', async () => {
    const { rider } = scene;
    fake().answerNext('send', 'hang up', ...Array(4).fill({ status: 503 }));
    const rideId = await rider.upload(provider);
    for (const [tries, seconds] of [2, 10, 60, 300].entries()) {
      await scene.wait(seconds - 1);
      expect(fake().callsTo('send')).toBe(tries + 1);
      expect(await rider.uploadOf(rideId)).toMatchObject({
        status: 'pending',
        code: 'unreachable',
      });
      await scene.wait(1);
    }
    expect(await rider.uploadOf(rideId)).toMatchObject({ status: 'failed', code: 'unreachable' });

    // As if an earlier release had written the file differently.
    const { bytes } = await anActivityFile();
    await scene.database.db.update(uploads).set({ file: bytes });
    await rider.upload(provider, rideId);
    await scene.wait(5);
    expect(await statusOf(rideId)).toBe('done');
    expect(fake().received[0].bytes.equals(bytes)).toBe(true);
  });

  test('waits out every 429 and never fails for it', async () => {
    const limited = { status: 429, headers: { 'X-RateLimit-Reset': '900' } };
    fake().answerNext('send', ...Array(7).fill(limited));
    fake().answerNext('check', limited);
    const rideId = await scene.rider.upload(provider);
    for (let refusals = 1; refusals <= 7; refusals++) {
      await scene.wait(899);
      expect(fake().callsTo('send')).toBe(refusals);
      const waiting = { status: 'pending', code: 'rate_limited' };
      expect(await scene.rider.uploadOf(rideId)).toMatchObject(waiting);
      await scene.wait(1);
    }
    await scene.wait(5);
    expect(await statusOf(rideId)).toBe('uploading');
    await scene.wait(900);
    expect(await statusOf(rideId)).toBe('done');
    expect(fake().received).toHaveLength(1);
  });

  test("that the provider rejects fails with the provider's reason, as plain text", async () => {
    fake().answerNext('check', says.badFile);
    const rideId = await scene.rider.upload(provider);
    await scene.wait(5);
    expect(await scene.rider.uploadOf(rideId)).toMatchObject({
      status: 'failed',
      code: 'rejected',
      error: expect.stringMatching(/did not accept the ride: Bad file$/),
    });
  });

  test('that is never processed is polled ever more slowly, and fails after about a day', async () => {
    fake().processing.isStalled = true;
    const rideId = await scene.rider.upload(provider);
    for (let second = 0; second < 60; second += 2) await scene.wait(2);
    expect(fake().callsTo('check')).toBeLessThanOrEqual(4);
    for (let hour = 0; hour < 20; hour++) await scene.wait(3600);
    expect(await statusOf(rideId)).toBe('uploading');
    for (let hour = 0; hour < 10; hour++) await scene.wait(3600);
    expect(await scene.rider.uploadOf(rideId)).toMatchObject({ code: 'timed_out' });
  });

  test('whose worker keeps dying fails rather than go round for ever', async () => {
    const rideId = await scene.rider.upload(provider);
    const { db, now } = scene.servers[0].context;
    await scene.stopServers();
    for (let crash = 0; crash < 5; crash++) {
      scene.setClockAhead(120);
      await claimUpload(db, [provider], now(), addMinutes(now(), 2));
    }
    await scene.startServer();
    await scene.wait(120);
    expect(await scene.rider.uploadOf(rideId)).toMatchObject({ code: 'interrupted' });
  });

  test.each([
    [{ simulated: true }, 'simulated', /demo devices/],
    [{ samples: [], laps: [] }, 'not_exportable', /no recorded seconds/],
  ])('of a ride with %j is refused with a reason', async (changes, code, message) => {
    const rideId = await scene.rider.addRide(changes);
    const { status, body } = await scene.rider.requestUpload(rideId, provider);
    expect({ status, ...body }).toEqual({
      status: 422,
      code,
      message: expect.stringMatching(message),
    });
    expect(await scene.rider.uploadOf(rideId)).toBeUndefined();
  });
});

test('a workout name that a text column would refuse still uploads', async () => {
  const { rider } = scene;
  await rider.connect('wahoo');
  const rideId = await rider.addRide(proRideCalled('a\u0000b\ud83d'));
  await rider.upload('wahoo', rideId);
  await scene.wait(5);
  expect((await rider.uploadOf(rideId)).status).toBe('done');
});
