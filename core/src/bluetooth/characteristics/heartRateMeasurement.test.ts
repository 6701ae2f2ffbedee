import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseHeartRateMeasurement } from './heartRateMeasurement';

test.each([
  ['00 8c', { flags: 0, hrBpm: 140 }],
  ['01 8c00', { flags: 1, hrBpm: 140 }],
  ['04 50', { flags: 4, hrBpm: 80, contact: 'not-detected' }],
  ['16 78 0002', { flags: 0x16, hrBpm: 120, contact: 'detected', rrTicks: [512] }],
  ['18 78 0a00 0002 0102 03', { flags: 0x18, hrBpm: 120, energyKj: 10, rrTicks: [512, 513] }],
  ['11 8c', { flags: 0x11, rrTicks: [] }],
  ['', null],
])('reads "%s"', (hex, expected) => {
  expect(parseHeartRateMeasurement(fromHex(hex))).toEqual(expected);
});
