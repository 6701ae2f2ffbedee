import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { rideSchema, type Ride } from '../ride/schema';
import { aRide, aWorkout } from '../testing/records';
import { ExportError } from './exportError';
import { RIDE_FORMATS } from './formats';
import { rideFile } from './rideFile';
import { readTcx } from './testing/decode';
import { aStructuredRide } from './testing/rides';
import { expectRoundTrip } from './testing/roundTrip';
import { ZipWriter, writeRide, writeWorkout } from './writers';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

const nameOf = (name: string, changes: Partial<Ride> = {}) =>
  writeRide(aStructuredRide(1, changes, { name }), 'fit').name;

test.each([
  ['3x8 threshold', '3x8-threshold'],
  ["  3×8  Côte d'Été! ", '3x8-cote-dete'],
  ['Größe Øl', 'grosse-ol'],
  ['../..\\a/b:c*?"<>|', 'a-b-c'],
  ['登坂 🚴', 'workout'],
  ['ab '.repeat(33), 'ab-'.repeat(20).slice(0, -1)],
])('a ride of %j is named %s', (name, slug) =>
  expect(nameOf(name)).toBe(`2027-01-06-1800-${slug}.fit`),
);

test("a file's name has the ride's own local date", () => {
  const startedAt = '2027-01-06T20:30:00.000Z';
  expect(nameOf('a', { startedAt, utcOffsetMin: 345 })).toBe('2027-01-07-0215-a.fit');
  expect(nameOf('a', { startedAt, utcOffsetMin: -570 })).toBe('2027-01-06-1100-a.fit');
  expect(writeRide(aRide(), 'tcx').name).toBe('2027-01-06-1800-free-ride.tcx');
});

test('any name gives a file name that is safe on every system', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (name) => {
      expect(nameOf(name)).toMatch(/^2027(-[a-z0-9]+){4,}\.fit$/);
      expect(writeWorkout(aWorkout({ name })).name).toMatch(/^workout(-[a-z0-9]+)*\.fit$/);
    }),
    { examples: [['CON'], ['.'], ['\ufdfa'.repeat(100)]] },
  ));

test('files of one name are all kept in a ZIP, each under a name of its own', () => {
  const chunks: Uint8Array[] = [];
  const zip = new ZipWriter((bytes) => chunks.push(bytes));
  const names = ['a.fit', 'a.fit', 'a-2.fit', 'a.fit'];
  names.forEach((name, at) => zip.add({ name, bytes: Uint8Array.of(at) }));
  zip.end();
  expect(
    Object.entries(unzipSync(Buffer.concat(chunks))).map(([name, [at]]) => [name, at]),
  ).toEqual([
    ['a.fit', 0],
    ['a-2.fit', 1],
    ['a-2-2.fit', 2],
    ['a-3.fit', 3],
  ]);
});

test.each(RIDE_FORMATS)('%s bytes depend on neither time zone nor date', async (format) => {
  const ride = aStructuredRide(700);
  const first = await rideFile(ride, format);
  for (const zone of ['Asia/Kathmandu', 'Pacific/Marquesas']) {
    vi.stubEnv('TZ', zone);
    vi.useFakeTimers({ now: new Date('2031-07-01'), toFake: ['Date'] });
    expect(new Date().getTimezoneOffset() % 60).not.toBe(0);
    expect(await rideFile(JSON.parse(JSON.stringify(ride)), format)).toEqual(first);
  }
});

const pausedFor = (seconds: number) => aRide(9, { pauses: [{ atT: 5, seconds, auto: false }] });

test.each([
  ['no samples', aRide(0), 'no recorded seconds'],
  ['a date in the year 0', aRide(9, { startedAt: '0000-01-01T00:00:00.000Z' }), 'dated outside'],
  ['a date in 9999', aRide(9, { startedAt: '9999-12-31T23:59:59.000Z' }), 'dated outside'],
  ['an endless pause', pausedFor(Number.MAX_SAFE_INTEGER), 'dated outside'],
])('a ride with %s gets a message in place of a file', async (_, ride, message) => {
  for (const format of RIDE_FORMATS) await expect(rideFile(ride, format)).rejects.toThrow(message);
});

test.each([
  ['a clock that was never set', aRide(9, { startedAt: '1970-01-01T00:05:00.000Z' }), 'fit_date'],
  ['a date in 2200', aRide(9, { startedAt: '2200-01-01T00:00:00.000Z' }), 'fit_date'],
  ['a pause of 50 days', pausedFor(50 * 86_400), 'fit_span'],
  [
    'a lap for each second',
    aRide(4097, { laps: Array.from({ length: 4097 }, (_, atT) => ({ atT, intervalIndex: null })) }),
    'fit_laps',
  ],
])('a ride with %s is beyond FIT, and is sent to TCX', async (_, ride, problem) => {
  const refusal = { problem, message: expect.stringContaining('as TCX') };
  await expect(rideFile(ride, 'fit')).rejects.toMatchObject(refusal);
  expect(readTcx((await rideFile(ride, 'tcx')).bytes).points).toHaveLength(ride.samples.length);
});

test('any date and any pause give right files or a message', () =>
  fc.assert(
    fc.asyncProperty(
      fc.date({ min: new Date('1960-01-01'), max: new Date('2140-01-01'), noInvalidDate: true }),
      fc.oneof(fc.nat(60 * 86_400), fc.maxSafeNat()),
      fc.constantFrom(-840, 840),
      async (date, seconds, utcOffsetMin) => {
        const ride = { ...pausedFor(seconds), startedAt: date.toISOString(), utcOffsetMin };
        await expectRoundTrip(rideSchema.parse(ride)).catch((error) => {
          if (!(error instanceof ExportError)) throw error;
        });
      },
    ),
    {
      examples: [
        [new Date('1998-07-05'), 1, -840],
        [new Date('2125-11-12'), 49 * 86_400 - 9, 840],
      ],
    },
  ));
