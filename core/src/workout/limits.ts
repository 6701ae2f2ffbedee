export const WORKOUT_LIMITS = {
  intervalSec: { min: 10, max: 3600 },
  targetPct: { min: 30, max: 200 },
  cadenceRpm: { min: 30, max: 200 },
  intervalCount: { min: 1, max: 200 },
  totalSec: { min: 5 * 60, max: 300 * 60 },
  nameLength: 100,
  promptLength: 500,
} as const;

export const INTERVAL_KINDS = ['warmup', 'work', 'recovery', 'cooldown'] as const;
export type IntervalKind = (typeof INTERVAL_KINDS)[number];

export const WORKOUT_ORIGINS = ['free_coach', 'pro_coach', 'manual'] as const;
export type WorkoutOrigin = (typeof WORKOUT_ORIGINS)[number];
