import { flagged, hasBit, numberAt, readFields, type Field } from './layout';

const LAYOUT = [
  { name: 'powerW', type: 's16' },
  { bit: 0, name: 'balancePct', type: 'u8', perUnit: 2 },
  { bit: 2, name: 'accTorqueNm', type: 'u16', perUnit: 32 },
  { bit: 4, name: 'wheelRevs', type: 'u32' },
  { bit: 4, name: 'wheelTimeTicks', type: 'u16' },
  { bit: 5, name: 'crankRevs', type: 'u16' },
  { bit: 5, name: 'crankTimeTicks', type: 'u16' },
  { bit: 6, name: 'maxForceN', type: 's16' },
  { bit: 6, name: 'minForceN', type: 's16' },
  { bit: 7, name: 'maxTorqueNm', type: 's16', perUnit: 32 },
  { bit: 7, name: 'minTorqueNm', type: 's16', perUnit: 32 },
  { bit: 8, name: 'angles', type: 'u24' },
  { bit: 9, name: 'topDeadSpotDeg', type: 'u16' },
  { bit: 10, name: 'bottomDeadSpotDeg', type: 'u16' },
  { bit: 11, name: 'accEnergyKj', type: 'u16' },
] as const satisfies Field[];

export function parsePowerMeasurement(bytes: Uint8Array) {
  if (bytes.length < 4) return null;
  const flags = numberAt(bytes, 0, 'u16');
  const { angles, ...fields } = readFields(bytes, 2, flagged(LAYOUT, flags));
  return {
    flags,
    ...fields,
    ...(angles != null && { maxAngleDeg: angles & 0xfff, minAngleDeg: angles >> 12 }),
    ...(hasBit(flags, 0) && { balanceReference: hasBit(flags, 1) ? 'left' : 'unknown' }),
    ...(hasBit(flags, 2) && { torqueSource: hasBit(flags, 3) ? 'crank' : 'wheel' }),
    ...(hasBit(flags, 12) && { offsetCompensationIndicator: true }),
  };
}
