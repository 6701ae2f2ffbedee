import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseBatteryLevel } from './batteryLevel';

test.each([
  ['00', { batteryPct: 0 }],
  ['64', { batteryPct: 100 }],
  ['65', null],
  ['', null],
])('reads "%s"', (hex, expected) => {
  expect(parseBatteryLevel(fromHex(hex))).toEqual(expected);
});
