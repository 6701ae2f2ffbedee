export const RIDE_LIMITS = {
  samples: 24 * 3600,
  /** A shorter ride may be discarded at its end. */
  discardUnderSec: 60,
  deviceNameLength: 100,
  utcOffsetMin: { min: -14 * 60, max: 14 * 60 },
} as const;

export const DEVICE_ROLES = ['trainer', 'power', 'cadence', 'hr'] as const;
export type DeviceRole = (typeof DEVICE_ROLES)[number];
