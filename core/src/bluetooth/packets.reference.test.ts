import { describe, expect, test } from 'vitest';
import { readReference } from '../testing/reference';
import { COMMANDS } from './characteristics/controlPoint';
import { CHARACTERISTICS } from './gatt';
import { CRANK, POWER_WHEEL, RevolutionRate, SENSOR_WHEEL } from './revolutionRate';
import { fromHex, toHex } from './testing/hex';

const { packets, sequences, commands } = readReference('ble-packets.json');

const parserOf = (shortId: string) =>
  Object.values(CHARACTERISTICS).find(({ uuid }) => uuid.startsWith(`0000${shortId}`))!.parse;

const near = (expected: object) =>
  Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      typeof value === 'number' ? expect.closeTo(value, 2) : value,
    ]),
  );

describe('a packet decodes to its values, and no others', () => {
  const standard = packets.filter(({ characteristic }) => !/^(tacx|wahoo)/.test(characteristic));

  test.each(standard)('$id', ({ uuid, hex, status, expected }) => {
    const { hasWheel, hasCrank, ...decoded } = parserOf(uuid)(fromHex(hex)) ?? { dropped: true };
    expect(decoded).toEqual(status === 'invalid' ? { dropped: true } : near(expected));
  });
});

describe('a run of packets gives its rates', () => {
  test.each(sequences)('$id', ({ characteristic, counter, steps }) => {
    const isPower = characteristic === 'cycling_power_measurement';
    const wheel = isPower ? POWER_WHEEL : SENSOR_WHEEL;
    const rate = new RevolutionRate(counter === 'crank' ? CRANK : wheel);
    let last = null;
    steps.forEach(({ hex, expected }, index) => {
      const packet = parserOf(isPower ? '2a63' : '2a5b')(fromHex(hex));
      const revs = packet[`${counter}Revs`];
      expect(revs === undefined).toBe(expected.result === 'absent');
      if (revs === undefined) return;
      const rpm = rate.update(revs, packet[`${counter}TimeTicks`], index * 1000);
      if (expected.result === 'value') {
        expect(rpm).toBeCloseTo(expected.cadenceRpm ?? expected.wheelRpm, 2);
      } else expect(rpm).toBe(expected.result === 'no-new-event' ? last : null);
      last = rpm;
    });
  });
});

describe('a command is written as its bytes', () => {
  test.each(commands.filter(({ protocol }) => protocol === 'ftms'))(
    '$command $hex',
    ({ command, args, hex }) => expect(toHex(COMMANDS[command](args))).toBe(hex),
  );
});
