import { flagged, hasBit, numberAt, readFields, widthOf } from './layout';

export function parseHeartRateMeasurement(bytes: Uint8Array) {
  const flags = bytes[0];
  if (flags === undefined) return null;
  const fields = flagged(
    [
      { name: 'hrBpm', type: hasBit(flags, 0) ? 'u16' : 'u8' },
      { bit: 3, name: 'energyKj', type: 'u16' },
    ],
    flags,
  );
  return {
    flags,
    ...readFields(bytes, 1, fields),
    ...(hasBit(flags, 2) && { contact: hasBit(flags, 1) ? 'detected' : 'not-detected' }),
    ...(hasBit(flags, 4) && { rrTicks: beatIntervals(bytes, 1 + widthOf(fields)) }),
  };
}

/** As many as fill the packet, in 1/1024 s. */
function beatIntervals(bytes: Uint8Array, start: number) {
  const length = Math.max(0, Math.floor((bytes.length - start) / 2));
  return Array.from({ length }, (_, index) => numberAt(bytes, start + index * 2, 'u16'));
}
