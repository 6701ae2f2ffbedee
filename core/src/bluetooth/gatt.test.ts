import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanReading } from '../ride/readings';
import { DeviceReadings, MEASUREMENTS, METRICS } from './deviceReadings';
import { CHARACTERISTICS } from './gatt';

const packets = fc.sample(fc.uint8Array({ maxLength: 40, size: 'max' }), 100_000);

const isBroken = (value: unknown) => typeof value === 'number' && !Number.isFinite(value);

test.each(Object.entries(CHARACTERISTICS))(
  'the %s parser takes 100,000 random packets without a throw or a broken number',
  (_name, { parse }) => {
    expect(packets.find((bytes) => Object.values(parse(bytes) ?? {}).some(isBroken))).toBe(
      undefined,
    );
  },
);

test('random packets give plausible readings or none', () => {
  const readings = new DeviceReadings();
  const culprit = packets.find((bytes, index) => {
    readings.take(MEASUREMENTS[index % MEASUREMENTS.length]!, bytes, index * 250);
    return METRICS.some((metric) => {
      const value = readings.valueAt(metric, index * 250);
      return value !== cleanReading(metric, value);
    });
  });
  expect(culprit).toBe(undefined);
});
