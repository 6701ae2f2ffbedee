import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseIndoorBikeData } from './indoorBikeData';

const parse = (hex: string) => parseIndoorBikeData(fromHex(hex));

test('reads speed when its bit is clear, and cadence in half steps', () => {
  expect(parse('4400 b80b b500 e100')).toEqual({
    flags: 0x44,
    moreData: false,
    speedKph: 30,
    cadenceRpm: 90.5,
    powerW: 225,
  });
});

test('takes empty flags as a packet of speed alone', () => {
  expect(parse('0000 d007')).toEqual({ flags: 0, moreData: false, speedKph: 20 });
});

test('reads the first part of a split record, which has no speed', () => {
  expect(parse('4100 2c01')).toEqual({ flags: 0x41, moreData: true, powerW: 300 });
});

test('finds power behind the three bytes of distance', () => {
  expect(parse('5100 a08601 fa00')).toMatchObject({ distanceM: 100_000, powerW: 250 });
});

test('reads power as signed', () => {
  expect(parse('4100 feff')).toMatchObject({ powerW: -2 });
});

test('gives null for energy that is not available', () => {
  expect(parse('0103 0a00 ffff ff 8c')).toMatchObject({
    energyKcal: 10,
    energyPerHourKcal: null,
    energyPerMinKcal: null,
    hrBpm: 140,
  });
});

test.each(['6100 0700 c800', '6100 07 c800'])('finds power behind the resistance in %s', (hex) => {
  expect(parse(hex)).toMatchObject({ resistanceRaw: 7, powerW: 200 });
});

test('takes a 20-byte packet that is one byte short as cut, not as one-byte resistance', () => {
  const packet = parse('fe08 b80b b80b b400 b400 010000 0700 c800 c800 05');
  expect(packet).toMatchObject({ resistanceRaw: 7, powerW: 200, avgPowerW: 200 });
  expect(packet).not.toHaveProperty('elapsedS');
});

test('finds a cadence that was sent without its flag', () => {
  expect(parse('4900 b400 a000 c800')).toMatchObject({
    cadenceRpm: 90,
    avgCadenceRpm: 80,
    powerW: 200,
  });
});

test('keeps the whole fields of a cut packet, and ignores extra bytes', () => {
  expect(parse('4500 b400 c8')).toEqual({ flags: 0x45, moreData: true, cadenceRpm: 90 });
  expect(parse('4100 c800 ffff')).toEqual({ flags: 0x41, moreData: true, powerW: 200 });
});

test.each(['', '44'])('drops "%s", which is too short for flags', (hex) => {
  expect(parse(hex)).toBeNull();
});
