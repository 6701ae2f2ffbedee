import { creditsLeft, type CreditCounter } from '@smart-trainer/core/account/credits';
import { hasPro, isLocked } from '@smart-trainer/core/account/entitlement';
import type { Standing } from '@smart-trainer/core/account/replies';
import type { WorkoutOrigin } from '@smart-trainer/core/workout/limits';
import { useSyncExternalStore } from 'react';
import { useRecords } from '@/stores/records';

const RECHECK_MS = 10_000;

// One long timer set for the expiry would fire late on a device that has slept.
function recheckRegularly(recheck: () => void) {
  const timer = setInterval(recheck, RECHECK_MS);
  return () => clearInterval(timer);
}

/** Pro lapses and the month turns by the clock alone, with no word from the server. */
function useStandingNow<Value>(read: (standing: Standing, now: Date) => Value) {
  const standing = useRecords((records) => records.standing);
  return useSyncExternalStore(recheckRegularly, () => read(standing, new Date()));
}

export const useHasPro = () => useStandingNow(({ entitlement }, now) => hasPro(entitlement, now));

export const useIsLocked = (origin: WorkoutOrigin) =>
  useStandingNow(({ entitlement }, now) => isLocked(origin, entitlement, now));

export const useCreditsLeft = (counter: CreditCounter) =>
  useStandingNow(({ credits }, now) => creditsLeft(credits, counter, now));
