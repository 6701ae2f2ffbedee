import type { WorkoutOrigin } from '../workout/limits';

export const PRO_PERIODS = ['monthly', 'annual'] as const;
export type ProPeriod = (typeof PRO_PERIODS)[number];

export const ENTITLEMENT_STATUSES = ['active', 'grace', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export interface Entitlement {
  tier: 'free' | 'pro';
  period: ProPeriod | null;
  status: EntitlementStatus;
  /** Includes any grace period. */
  expiresAt: string | null;
  source: 'play' | 'web';
}

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  period: null,
  status: 'active',
  expiresAt: null,
  source: 'web',
};

/** Grace counts as active. Reads `expiresAt` too, so an offline device lets Pro lapse on time. */
export const hasPro = ({ tier, status, expiresAt }: Entitlement, now: Date) =>
  tier === 'pro' &&
  status !== 'expired' &&
  (expiresAt === null || Date.parse(expiresAt) > now.getTime());

export const isLocked = (origin: WorkoutOrigin, entitlement: Entitlement, now: Date) =>
  origin === 'pro_coach' && !hasPro(entitlement, now);
