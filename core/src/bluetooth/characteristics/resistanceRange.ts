import { readFields } from './layout';

/** Devices send three 16-bit numbers; newer editions of the standard define three bytes. */
export function parseResistanceRange(bytes: Uint8Array) {
  if (bytes.length !== 3 && bytes.length < 6) return null;
  const type = bytes.length === 3 ? 'u8' : 's16';
  return readFields(bytes, 0, [
    { name: 'minRaw', type },
    { name: 'maxRaw', type },
    { name: 'stepRaw', type },
  ]);
}
