export const RIDE_LIMITS = {
  samples: 24 * 3600,
  /** A shorter ride may be discarded at its end. */
  discardUnderSec: 60,
  deviceNameLength: 100,
  utcOffsetMin: { min: -14 * 60, max: 14 * 60 },
} as const;

export const DEVICE_ROLES = ['trainer', 'power', 'cadence', 'hr'] as const;
export type DeviceRole = (typeof DEVICE_ROLES)[number];

/** The rider's adjustment of every target, in percent. */
export const INTENSITY = { min: 50, max: 150, step: 5 } as const;

const WATTS_STEP = 5;
const toWattsStep = (watts: number) => Math.round(watts / WATTS_STEP) * WATTS_STEP;

/** What a free ride's target can be set to, and where it stands until the rider has moved it. */
export const freeRideWatts = (ftpWatts: number) => ({
  min: 25,
  max: toWattsStep(2 * ftpWatts),
  step: WATTS_STEP,
  initial: toWattsStep(ftpWatts / 2),
});
