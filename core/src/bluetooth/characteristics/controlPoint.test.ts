import { expect, test } from 'vitest';
import { fromHex, toHex } from '../testing/hex';
import { COMMANDS, parseControlAnswer } from './controlPoint';

test('writes targets low byte first, and a downhill as signed', () => {
  expect(toHex(COMMANDS.setTargetPower({ watts: 513 }))).toBe('050102');
  expect(toHex(COMMANDS.setSimulation({ windMps: 0, gradePct: -1, crr: 0.005, cw: 0.5 }))).toBe(
    '1100009cff3232',
  );
});

test.each([
  ['800501', 'success'],
  ['800505', 'control-not-permitted'],
  ['800500', 'failed'],
  ['80057f', 'failed'],
])('reads the answer %s as %s', (hex, result) => {
  expect(parseControlAnswer(fromHex(hex))).toMatchObject({ requestOpCode: 5, result });
});

test.each(['', '8005', '050501'])('drops "%s", which is no answer', (hex) => {
  expect(parseControlAnswer(fromHex(hex))).toBeNull();
});
