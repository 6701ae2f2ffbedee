import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parsePowerFeature } from './powerFeature';

test.each([
  ['08000000', false, true],
  ['04000000', true, false],
  ['0c00', true, true],
])('reads %s as wheel: %s, crank: %s', (hex, hasWheel, hasCrank) => {
  expect(parsePowerFeature(fromHex(hex))).toMatchObject({ hasWheel, hasCrank });
});
