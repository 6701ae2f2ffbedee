import { hasBit, numberAt } from './layout';

/** Of each word's bits, those that an indoor bike can set. */
const MEASURES = [
  [0, 'avgSpeed'],
  [1, 'cadence'],
  [2, 'distance'],
  [7, 'resistance'],
  [9, 'energy'],
  [10, 'heartRate'],
  [12, 'elapsedTime'],
  [14, 'power'],
] as const;
const TARGETS = [
  [2, 'resistance'],
  [3, 'power'],
  [4, 'heartRate'],
  [13, 'simulation'],
  [14, 'wheelCircumference'],
  [15, 'spinDown'],
  [16, 'cadence'],
] as const;

const namesIn = <Name>(bits: number, names: readonly (readonly [number, Name])[]) =>
  names.filter(([bit]) => hasBit(bits, bit)).map(([, name]) => name);

export function parseMachineFeature(bytes: Uint8Array) {
  // Without the second word, nothing is known of what can be set.
  if (bytes.length <= 4) return null;
  const machineBits = numberAt(bytes, 0, 'u32');
  const targetBits = numberAt(bytes, 4, 'u32');
  const targets = namesIn(targetBits, TARGETS);
  return {
    machineBits,
    targetBits,
    measures: namesIn(machineBits, MEASURES),
    targets,
    supportsTargetPower: targets.includes('power'),
  };
}
