import { beforeEach, expect, test } from 'vitest';
import { DeviceReadings, type Measurement } from './deviceReadings';
import { fromHex } from './testing/hex';

let readings: DeviceReadings;
beforeEach(() => void (readings = new DeviceReadings()));

const take = (name: Measurement, hex: string, at: number) => readings.take(name, fromHex(hex), at);

test('each figure goes stale by itself, after 3 s', () => {
  take('indoorBikeData', '4100 c800', 0);
  take('indoorBikeData', '0000 b80b', 2000);
  expect(readings.valueAt('powerW', 3000)).toBe(200);
  expect(readings.valueAt('powerW', 3001)).toBeNull();
  expect(readings.valueAt('speedKph', 3001)).toBe(30);
});

test('zero is a reading, negative power is zero, and a glitch is missing', () => {
  const powerAfter = (hex: string) => {
    take('powerMeasurement', `0000 ${hex}`, 0);
    return readings.valueAt('powerW', 0);
  };
  expect(['0000', 'fbff', 'c800', 'b90b'].map(powerAfter)).toEqual([0, 0, 200, null]);
});

test('a trainer that reports power twice is read from one place, until that place falls silent', () => {
  take('powerMeasurement', '0000 be00', 0);
  take('indoorBikeData', '4100 c800', 100);
  take('powerMeasurement', '0000 be00', 1000);
  expect(readings.valueAt('powerW', 1000)).toBe(200);
  take('powerMeasurement', '0000 be00', 4000);
  expect(readings.valueAt('powerW', 4000)).toBe(190);
});

test('an empty heart-rate relay does not wipe the rate in the bike data', () => {
  take('indoorBikeData', '0102 8c', 0);
  take('heartRateMeasurement', '04 00', 10);
  expect(readings.valueAt('hrBpm', 10)).toBe(140);
});

test('a frozen crank zeroes cadence and leaves power alone', () => {
  for (const second of [0, 1, 2, 3]) take('powerMeasurement', '2000 8c00 0500 0004', second * 1000);
  expect(readings.valueAt('cadenceRpm', 3000)).toBe(0);
  expect(readings.valueAt('powerW', 3000)).toBe(140);
});

test('a wheel count gives speed', () => {
  take('powerMeasurement', '1000 c800 00000000 0000', 0);
  take('powerMeasurement', '1000 c800 04000000 0008', 1000);
  expect(readings.valueAt('speedKph', 1000)).toBe(30.31);
});
