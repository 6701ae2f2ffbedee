// Needs the programs xmllint and gpsbabel.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { cleanReading } from '../ride/readings';
import { rideSchema, type Ride } from '../ride/schema';
import { aRide } from '../testing/records';
import { realRides, referencePath } from '../testing/reference';
import { readWithGarmin } from './testing/decode';
import { AWKWARD_RIDES, anyRide, withSamples } from './testing/rides';
import { expectRoundTrip } from './testing/roundTrip';
import { writeRide } from './writers';

const scratch = mkdtempSync(join(tmpdir(), 'export-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function expectValidTcx(ride: Ride) {
  const schema = referencePath('tcx/tcx-with-extensions.xsd');
  const { error, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schema, '-'], {
    input: writeRide(ride, 'tcx').bytes,
    encoding: 'utf8',
  });
  expect(error ?? stderr).toBe('- validates\n');
}

function readWithGpsBabel(ride: Ride) {
  const path = join(scratch, 'ride.fit');
  writeFileSync(path, writeRide(ride, 'fit').bytes);
  const options = ['-t', '-i', 'garmin_fit,allpoints', '-f', path, '-o', 'unicsv,utc=0', '-F', '-'];
  const csv = execFileSync('gpsbabel', options, { encoding: 'utf8', maxBuffer: Infinity });
  const [columns = [], ...rows] = csv
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
}

describe.each(realRides())('$name', ({ samples, pauses, ftpWatts, expected }) => {
  const ride = rideSchema.parse({ ...aRide(0), ftpWatts: ftpWatts ?? 250, samples, pauses });

  test('comes back whole in both formats', () => expectRoundTrip(ride));

  test('has the expected figures in its FIT session', () => {
    const [session] = readWithGarmin(writeRide(ride, 'fit').bytes).sessionMesgs;
    expect(session.normalizedPower).toBe(Math.round(expected.npW));
    expect(session.totalWork / 1000).toBeCloseTo(expected.kJ, 3);
    // FIT holds tenths, and the expected figure hundredths.
    if (ftpWatts) expect(Math.abs(session.trainingStressScore - expected.tss)).toBeLessThan(0.055);
  });

  test('is valid TCX', () => expectValidTcx(ride));

  // It makes no difference between a zero and a missing reading.
  test('is read by GPSBabel', () =>
    expect(
      readWithGpsBabel(ride).map((row) =>
        [row.Power, row.Heartrate, row.Cadence].map((v) => +(v || 0)),
      ),
    ).toEqual(
      ride.samples.map((sample) =>
        (['powerW', 'hrBpm', 'cadenceRpm'] as const).map(
          (key) => cleanReading(key, sample[key]) ?? 0,
        ),
      ),
    ));
});

test.each(Object.entries(AWKWARD_RIDES))('a ride with %s suits both programs', (_, makeRide) => {
  const ride = makeRide();
  expectValidTcx(ride);
  expect(readWithGpsBabel(ride)).toHaveLength(ride.samples.length);
});

test('more calories than a TCX lap can hold leave it valid', () =>
  expectValidTcx(withSamples(aRide(22_000), ({ t }) => ({ t, powerW: 3000 }))));

test('any ride that the API accepts is valid TCX', () =>
  fc.assert(fc.property(anyRide, expectValidTcx)));
