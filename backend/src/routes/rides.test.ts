import { RIDE_FORMATS } from '@smart-trainer/core/export/formats';
import { rideFile } from '@smart-trainer/core/export/rideFile';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { summarize } from '@smart-trainer/core/ride/summary';
import { aRide, THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_PROFILE, type TestRider } from '../testing/server';
import { failure, serverForSuite, tally, times } from '../testing/suite';

const server = serverForSuite();
let rider: TestRider;
beforeEach(async () => {
  rider = await server.addRider();
});

const structuredRide = (name = '3 × 8 Côte <&> 🚴') =>
  aRide(700, {
    mode: 'structured',
    workout: { name, origin: 'pro_coach', intervals: THRESHOLD_INTERVALS },
    pauses: [{ atT: 300, seconds: 60, auto: false }],
    laps: [
      { atT: 0, intervalIndex: 0 },
      { atT: 600, intervalIndex: 1 },
    ],
    devices: [{ role: 'trainer', name }],
  });

describe('posting a ride', () => {
  it('works out the summary itself, and keeps the samples out of lists', async () => {
    const { samples, ...facts } = structuredRide();
    const claimed = { summary: { tss: 999 }, uploads: [{ target: 'strava', status: 'done' }] };
    const overview = { ...facts, userId: rider.id, summary: summarize(samples, 250), uploads: [] };
    expect((await rider.post('/rides', { ...facts, samples, ...claimed })).body).toEqual(overview);
    expect((await rider.get('/rides')).body.items).toEqual([overview]);
    expect((await rider.get(`/rides/${facts.id}`)).body).toEqual({ ...overview, samples });
    expect((await rider.get('/workouts')).body.items).toEqual([]);
  });

  it('changes nothing when it is sent again, at once or later', async () => {
    const ride = aRide();
    expect(tally(await times(5, () => rider.post('/rides', ride)))).toEqual({ 200: 5 });
    const { body: before } = await rider.get('/rides');
    const again = await rider.post('/rides', aRide(30, { id: ride.id }));
    expect([again.body]).toEqual(before.items);
    expect((await rider.get('/rides')).body).toEqual(before);
  });

  it('fills in what can be worked out', async () => {
    const { id, startedAt, samples } = aRide(120);
    const sent = { id, startedAt, samples, pauses: [{ atT: 5, seconds: 60 }], laps: null };
    expect((await rider.post('/rides', sent)).body).toMatchObject({
      mode: 'free',
      state: 'completed',
      ftpWatts: TEST_PROFILE.ftpWatts,
      endedAt: '2027-01-06T17:03:00.000Z',
    });
  });

  it('keeps a ride whose workout has no intervals', async () => {
    const ride = structuredRide();
    const sent = { ...ride, workout: { ...ride.workout, intervals: [] } };
    expect((await rider.post('/rides', sent)).body).toMatchObject({
      workout: null,
      laps: [0, 600].map((atT) => ({ atT, intervalIndex: null })),
      summary: { durationSec: 700 },
    });
  });

  it('takes 24 hours, and not a second more', async () => {
    const day = aRide(86_400);
    expect((await rider.post('/rides', day)).body.summary.durationSec).toBe(86_400);
    const stored = (await rider.get(`/rides/${day.id}`)).body.samples;
    expect(JSON.stringify(stored) === JSON.stringify(day.samples)).toBe(true);
    expect(await rider.post('/rides', aRide(86_401))).toMatchObject({
      status: 422,
      body: { message: 'samples must have at most 86400 items.' },
    });
  });

  it.each<[string, Partial<Ride>]>([
    ['a NUL and half an emoji in its names', structuredRide('a\0b\ud83d')],
    ['a clock that was never set', { startedAt: '1970-01-01T00:00:00.000Z' }],
    ['the year 0', { startedAt: '0000-01-01T00:00:00.000Z' }],
    ['an end before its start', { endedAt: '2001-01-01T00:00:00.000Z' }],
    ['an endless pause', { pauses: [{ atT: 1, seconds: Number.MAX_SAFE_INTEGER, auto: true }] }],
    ['wild readings', { samples: [{ t: 0, powerW: 1e308, hrBpm: -1, targetW: 1e308 }] }],
    ['no samples', { samples: [] }],
  ])('keeps a ride with %s exactly, and exports it or says why not', async (_, changes) => {
    const ride = aRide(60, changes);
    await rider.post('/rides', ride);
    expect((await rider.get(`/rides/${ride.id}`)).body).toMatchObject(ride);
    for (const format of RIDE_FORMATS) {
      const expected = await rideFile(ride, format).then(
        ({ bytes }) => Buffer.from(bytes),
        ({ message }) => ({ code: 'not_exportable', message }),
      );
      expect((await rider.get(`/rides/${ride.id}/export.${format}`)).body).toEqual(expected);
    }
  });
});

describe.each(RIDE_FORMATS)('exporting as %s', (format) => {
  it("gives the app's bytes and name, after a new FTP and without Pro", async () => {
    const ride = structuredRide();
    await rider.post('/rides', ride);
    await rider.put('/profile', { ...TEST_PROFILE, ftpWatts: 300 });
    await server.setPro(rider.id, 'expired');

    const file = await rideFile(ride, format);
    const { body, headers } = await rider.get(`/rides/${ride.id}/export.${format}`);
    expect(body.equals(file.bytes)).toBe(true);
    expect(headers.get('Content-Type')).toBe(file.mimeType);
    expect(headers.get('Content-Disposition')).toMatch(
      new RegExp(`^attachment; filename="?${file.name}`),
    );
  });

  it('refuses a ride with no samples', async () => {
    const { body: ride } = await rider.post('/rides', aRide(0));
    expect(await rider.get(`/rides/${ride.id}/export.${format}`)).toMatchObject(
      failure(422, 'not_exportable'),
    );
  });
});

it('takes a ride as other languages write its id, times and nulls', async () => {
  const id = '11111111-1111-1111-1111-111111111111';
  const times = { startedAt: '2027-01-06T17:00Z', endedAt: '2027-01-06T18:02:00.000000+0100' };
  const { body } = await rider.post('/rides', { ...aRide(), id, ...times, laps: [{ atT: 0 }] });
  expect(body).toMatchObject({
    id,
    startedAt: '2027-01-06T17:00:00.000Z',
    endedAt: '2027-01-06T17:02:00.000Z',
    laps: [{ atT: 0, intervalIndex: null }],
  });
});
