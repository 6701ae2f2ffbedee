import { flagged, readFields, type Field } from './layout';

const LAYOUT = [
  { bit: 0, name: 'wheelRevs', type: 'u32' },
  { bit: 0, name: 'wheelTimeTicks', type: 'u16' },
  { bit: 1, name: 'crankRevs', type: 'u16' },
  { bit: 1, name: 'crankTimeTicks', type: 'u16' },
] as const satisfies Field[];

export function parseSpeedCadenceMeasurement(bytes: Uint8Array) {
  const flags = bytes[0];
  if (flags === undefined) return null;
  return { flags, ...readFields(bytes, 1, flagged(LAYOUT, flags)) };
}
