import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parsePowerRange } from './powerRange';

test('reads the least, the most and the step', () => {
  expect(parsePowerRange(fromHex('1900 e803 0500'))).toEqual({ minW: 25, maxW: 1000, stepW: 5 });
});

test.each(['0000 0000 0000', 'e803 1900 0100', 'f6ff 0000 0100', '0000 e803'])(
  'drops %s, which is no range',
  (hex) => expect(parsePowerRange(fromHex(hex))).toBeNull(),
);
