import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parsePowerMeasurement } from './powerMeasurement';

const parse = (hex: string) => parsePowerMeasurement(fromHex(hex));

test('reads power as signed', () => {
  expect(parse('0000 2c01')).toEqual({ flags: 0, powerW: 300 });
  expect(parse('0000 fdff')).toEqual({ flags: 0, powerW: -3 });
});

test('finds crank data behind balance, torque and wheel data', () => {
  expect(parse('3f00 c800 62 4000 000000f0 0008 0a00 00f0')).toEqual({
    flags: 0x3f,
    powerW: 200,
    balancePct: 49,
    balanceReference: 'left',
    accTorqueNm: 2,
    torqueSource: 'crank',
    wheelRevs: 0xf000_0000,
    wheelTimeTicks: 2048,
    crankRevs: 10,
    crankTimeTicks: 0xf000,
  });
});

test('unpacks the two angles from their three bytes', () => {
  expect(parse('0001 c800 50 40 10')).toMatchObject({ maxAngleDeg: 80, minAngleDeg: 260 });
});

test('keeps the power of a cut packet, and drops one without it', () => {
  expect(parse('2000 c800 0a')).toEqual({ flags: 0x20, powerW: 200 });
  expect(parse('2000 c8')).toBeNull();
});
