import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseSpeedCadenceFeature } from './speedCadenceFeature';

test.each([
  ['0100', { hasWheel: true, hasCrank: false }],
  ['0200', { hasWheel: false, hasCrank: true }],
  ['', null],
])('reads "%s"', (hex, expected) => {
  expect(parseSpeedCadenceFeature(fromHex(hex))).toEqual(expected);
});
