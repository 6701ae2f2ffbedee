import { readFields, type Field } from './layout';

interface StatusLayout {
  event:
    | 'reset'
    | 'stopped-or-paused'
    | 'started-or-resumed'
    | 'target-power-changed'
    | 'simulation-changed'
    | 'control-permission-lost'
    | 'other';
  fields?: Field<'controlInfo' | 'targetW' | 'windMps' | 'gradePct' | 'crr' | 'cw'>[];
}

/** These op codes are not the control point's. */
const LAYOUTS: Record<number, StatusLayout> = {
  0x01: { event: 'reset' },
  0x02: { event: 'stopped-or-paused', fields: [{ name: 'controlInfo', type: 'u8' }] },
  0x04: { event: 'started-or-resumed' },
  0x08: { event: 'target-power-changed', fields: [{ name: 'targetW', type: 's16' }] },
  0x12: {
    event: 'simulation-changed',
    fields: [
      { name: 'windMps', type: 's16', perUnit: 1000 },
      { name: 'gradePct', type: 's16', perUnit: 100 },
      { name: 'crr', type: 'u8', perUnit: 10_000 },
      { name: 'cw', type: 'u8', perUnit: 100 },
    ],
  },
  0xff: { event: 'control-permission-lost' },
};

export function parseMachineStatus(bytes: Uint8Array) {
  const opCode = bytes[0];
  if (opCode === undefined) return null;
  const { event, fields = [] }: StatusLayout = LAYOUTS[opCode] ?? { event: 'other' };
  return { opCode, event, ...readFields(bytes, 1, fields) };
}
