import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseResistanceRange } from './resistanceRange';

test.each(['0200 1400 0100', '02 14 01'])('reads the form %s', (hex) => {
  expect(parseResistanceRange(fromHex(hex))).toEqual({ minRaw: 2, maxRaw: 20, stepRaw: 1 });
});

test('drops a length that is neither form', () => {
  expect(parseResistanceRange(fromHex('0200 1400'))).toBeNull();
});
