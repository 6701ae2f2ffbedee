import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseMachineStatus } from './machineStatus';

test.each([
  ['ff', { opCode: 0xff, event: 'control-permission-lost' }],
  ['08 2c01', { opCode: 8, event: 'target-power-changed', targetW: 300 }],
  ['08 2c', { opCode: 8, event: 'target-power-changed' }],
  ['05 2c01', { opCode: 5, event: 'other' }],
  ['', null],
])('reads "%s"', (hex, expected) => {
  expect(parseMachineStatus(fromHex(hex))).toEqual(expected);
});
