import { MONTHLY_ALLOWANCE, type CreditCounter } from '@smart-trainer/core/account/credits';
import { useCreditsLeft } from './usePro';

/** How much of one of this month's allowances the rider has used. */
export function useAllowance(counter: CreditCounter) {
  const limit = MONTHLY_ALLOWANCE[counter];
  return { used: limit - useCreditsLeft(counter), limit };
}
