export const PROFILE_LIMITS = {
  ftpWatts: { min: 50, max: 600 },
  defaultMinutes: { min: 20, max: 180 },
  weightKg: { min: 25, max: 250 },
  maxHr: { min: 100, max: 250 },
} as const;

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

export const FOCUSES = ['endurance', 'threshold', 'vo2max', 'sprint', 'recovery'] as const;
export type Focus = (typeof FOCUSES)[number];
