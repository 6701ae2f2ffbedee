import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseMachineFeature } from './machineFeature';

test('tells what a trainer measures from what can be set', () => {
  expect(parseMachineFeature(fromHex('02440000 08200000'))).toMatchObject({
    measures: ['cadence', 'heartRate', 'power'],
    targets: ['power', 'simulation'],
    supportsTargetPower: true,
  });
  expect(parseMachineFeature(fromHex('0a400000 04000000'))?.supportsTargetPower).toBe(false);
});

test('knows nothing without the second word', () => {
  expect(parseMachineFeature(fromHex('02400000'))).toBeNull();
});
