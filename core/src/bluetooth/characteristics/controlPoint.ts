import { bytes16 } from './layout';

export const OP_CODES = {
  requestControl: 0x00,
  reset: 0x01,
  setTargetResistance: 0x04,
  setTargetPower: 0x05,
  startOrResume: 0x07,
  stopOrPause: 0x08,
  setSimulation: 0x11,
} as const;

export const ANSWER_CODE = 0x80;

/** In the order of their codes, from 1. */
export const RESULTS = [
  'success',
  'not-supported',
  'invalid-parameter',
  'failed',
  'control-not-permitted',
] as const;
export type ControlResult = (typeof RESULTS)[number];

interface Road {
  windMps: number;
  gradePct: number;
  /** The coefficients of rolling resistance and of wind resistance. */
  crr: number;
  cw: number;
}

export const COMMANDS = {
  requestControl: () => Uint8Array.of(OP_CODES.requestControl),
  reset: () => Uint8Array.of(OP_CODES.reset),
  startOrResume: () => Uint8Array.of(OP_CODES.startOrResume),
  stop: () => Uint8Array.of(OP_CODES.stopOrPause, 1),
  pause: () => Uint8Array.of(OP_CODES.stopOrPause, 2),
  setTargetPower: ({ watts }: { watts: number }) =>
    Uint8Array.of(OP_CODES.setTargetPower, ...bytes16(watts)),
  setTargetResistance: ({ level }: { level: number }) =>
    Uint8Array.of(OP_CODES.setTargetResistance, ...bytes16(Math.round(level * 10))),
  setSimulation: ({ windMps, gradePct, crr, cw }: Road) =>
    Uint8Array.of(
      OP_CODES.setSimulation,
      ...bytes16(Math.round(windMps * 1000)),
      ...bytes16(Math.round(gradePct * 100)),
      Math.round(crr * 10_000),
      Math.round(cw * 100),
    ),
};

export function parseControlAnswer([code, requestOpCode, resultCode]: Uint8Array) {
  if (code !== ANSWER_CODE || requestOpCode === undefined || resultCode === undefined) return null;
  return { requestOpCode, resultCode, result: RESULTS[resultCode - 1] ?? 'failed' };
}
