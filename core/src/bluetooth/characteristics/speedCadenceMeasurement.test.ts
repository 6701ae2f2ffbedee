import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseSpeedCadenceMeasurement } from './speedCadenceMeasurement';

test.each([
  ['01 10270100 0004', { flags: 1, wheelRevs: 75_536, wheelTimeTicks: 1024 }],
  ['02 0500 00f0', { flags: 2, crankRevs: 5, crankTimeTicks: 0xf000 }],
  [
    '03 01000000 0200 0300 0400',
    { flags: 3, wheelRevs: 1, wheelTimeTicks: 2, crankRevs: 3, crankTimeTicks: 4 },
  ],
  ['', null],
])('reads "%s"', (hex, expected) => {
  expect(parseSpeedCadenceMeasurement(fromHex(hex))).toEqual(expected);
});
