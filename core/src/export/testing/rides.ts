import fc from 'fast-check';
import { DEVICE_ROLES } from '../../ride/limits';
import { rideSchema, type Ride, type Sample } from '../../ride/schema';
import { THRESHOLD_INTERVALS, aRide, step } from '../../testing/records';
import { toIntervals, type Interval } from '../../workout/intervals';
import { INTERVAL_KINDS } from '../../workout/limits';

/** Follows the workout with no skips, for as long as the ride lasts. */
export function aStructuredRide(
  seconds: number,
  changes: Partial<Ride> = {},
  { name = '3x8 threshold', intervals = THRESHOLD_INTERVALS as Interval[] } = {},
) {
  let atT = 0;
  const laps = intervals.map(({ index, durationSec }) => ({
    atT: (atT += durationSec) - durationSec,
    intervalIndex: index as number | null,
  }));
  return aRide(seconds, {
    mode: 'structured',
    workout: { name, origin: 'manual', intervals },
    laps: [...laps, { atT, intervalIndex: null }].filter((lap) => lap.atT < seconds),
    ...changes,
  });
}

export const withSamples = (ride: Ride, change: (sample: Sample) => Sample): Ride => ({
  ...ride,
  samples: ride.samples.map(change),
});

const pause = (atT: number, seconds: number, auto = false) => ({ atT, seconds, auto });
const lapsAt = (...starts: number[]) =>
  starts.map((atT, intervalIndex) => ({ atT, intervalIndex }));
const named = (name: string) => aStructuredRide(40, {}, { name });

const MANY_INTERVALS = toIntervals(
  Array.from({ length: 200 }, (_, at) => step(at % 2 ? 'recovery' : 'work', 10, 30 + at * 0.85)),
);

/** Every one of them can be exported in both formats. */
export const AWKWARD_RIDES: Record<string, () => Ride> = {
  'a pause at the first second': () => aStructuredRide(700, { pauses: [pause(0, 45)] }),
  "a pause on a lap's edge": () => aStructuredRide(700, { pauses: [pause(600, 60, true)] }),
  'a pause at the end': () => aStructuredRide(700, { pauses: [pause(700, 90)] }),
  'several pauses at one second': () =>
    aRide(60, { pauses: [pause(9, 5, true), pause(9, 7), pause(20, 0), pause(30, 1)] }),
  'a pause of 48 days': () => aRide(60, { pauses: [pause(30, 48 * 86_400)] }),
  'skips at 0 s': () => aStructuredRide(100, { laps: lapsAt(0, 0, 40, 40, 40, 70, 100) }),
  'no laps': () => aStructuredRide(100, { laps: [] }),
  'laps that start late': () => aStructuredRide(100, { laps: lapsAt(30, 60) }),
  '200 intervals': () => aStructuredRide(2050, {}, { intervals: MANY_INTERVALS }),
  '1 sample': () => aRide(1),
  'no sensors': () => withSamples(aRide(40, { devices: [] }), ({ t }) => ({ t })),
  'heart rate only': () => withSamples(aStructuredRide(40), ({ t, hrBpm }) => ({ t, hrBpm })),
  glitches: () =>
    withSamples(aRide(60), (sample) =>
      sample.t % 9 === 0
        ? {
            ...sample,
            powerW: 47_140,
            cadenceRpm: 97_984,
            hrBpm: 255,
            speedKph: 252,
            targetW: 1e21,
          }
        : { ...sample, powerW: sample.t % 9 === 1 ? -5 : 199.9, hrBpm: sample.t % 2 ? 0 : 140.5 },
    ),
  'an offset of +5:45': () => aRide(40, { utcOffsetMin: 345 }),
  'an offset of -9:30': () => aRide(40, { utcOffsetMin: -570 }),
  'midnight on the way': () => aRide(90, { startedAt: '2027-12-31T23:59:30.750Z' }),
  'a name with accents and emoji': () => named('Côte été 🚴 登坂'),
  'a name with markup and slashes': () => named('</Notes><&> "a" ]]> ../..\\b'),
  'a name with control characters': () => named('a\0b\x0bc\r\nd\uffff\ud83d'),
  'a name of 300 bytes': () => named('坂'.repeat(100)),
};

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ unit: fc.constantFrom(...'<&>"/\\é🚴 \0\x0b\n', '\ud83d', '\udeb4'), maxLength: 40 }),
);

const anyStep = fc.record({
  kind: fc.constantFrom(...INTERVAL_KINDS),
  durationSec: fc.integer({ min: 10, max: 40 }),
  targetPct: fc.double({ min: 30, max: 200, noNaN: true }),
  cadenceRpm: fc.option(fc.integer({ min: 30, max: 200 })),
});

const anyReading = (usual: number) =>
  fc.oneof(
    { weight: 8, arbitrary: fc.integer({ min: 0, max: usual * 100 }).map((n) => n / 100) },
    fc.constantFrom(0, null, undefined, 255, 65_535),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );

const USUAL_TOPS = { powerW: 900, cadenceRpm: 130, hrBpm: 200, targetW: 400, speedKph: 60 };

const anySamples = fc.subarray(Object.entries(USUAL_TOPS)).chain((sensors) =>
  fc.array(fc.record(Object.fromEntries(sensors.map(([key, top]) => [key, anyReading(top)]))), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  }),
);

const marksWithin = (length: number, more: object) =>
  fc
    .array(fc.record({ atT: fc.nat(length), ...more }), { maxLength: 8 })
    .map((marks) => marks.sort((a, b) => a.atT - b.atT));

/** Whatever another program might post: each has been through `rideSchema`. */
export const anyRide = fc
  .tuple(anySamples, fc.option(fc.array(anyStep, { minLength: 1, maxLength: 6 })))
  .chain(([samples, steps]) =>
    fc.record({
      id: fc.uuid({ version: 4 }),
      startedAt: fc
        .date({ min: new Date('1999-01-01'), max: new Date('2125-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString()),
      utcOffsetMin: fc.integer({ min: -840, max: 840 }),
      ftpWatts: fc.integer({ min: 50, max: 600 }),
      workout: anyText.map(
        (name) =>
          steps && {
            name: `x${name}`,
            origin: 'manual',
            intervals: [...steps, step('cooldown', 300, 45)],
          },
      ),
      pauses: marksWithin(samples.length, { seconds: fc.nat(100_000), auto: fc.boolean() }),
      laps: marksWithin(samples.length, {
        intervalIndex: steps ? fc.option(fc.nat(steps.length)) : fc.constant(null),
      }),
      devices: fc.array(fc.record({ role: fc.constantFrom(...DEVICE_ROLES), name: anyText })),
      samples: fc.constant(samples.map((sample, t) => ({ ...sample, t }))),
    }),
  )
  .map((ride) => rideSchema.parse({ ...aRide(0), ...ride }));
