// What a coach call costs. Inside `withAccount`, nothing can come between a check and its spending.
import {
  creditsLeft,
  FREE_EDITS_PER_WORKOUT,
  MONTHLY_ALLOWANCE,
  type CreditCounter,
} from '@smart-trainer/core/account/credits';
import { hasPro } from '@smart-trainer/core/account/entitlement';
import type { Db } from '../database/database';
import { ApiFailure } from '../failures';
import { getCredits, getFreeEditsUsed, storeCredits, storeFreeEditsUsed } from '../models/credits';
import { getEntitlement } from '../models/entitlements';

/** Refuses a rider who cannot pay. Otherwise returns the step that takes the credit. */
export type Charge = (tx: Db, userId: string, now: Date) => Promise<() => Promise<unknown>>;

const ALLOWANCE_NAMES: Record<CreditCounter, string> = {
  createdUsed: 'Pro workouts',
  editsUsed: 'Pro coach edits',
  freeCreatedUsed: 'free workouts',
};

export const monthlyCredit =
  (counter: CreditCounter): Charge =>
  async (tx, userId, now) => {
    if (counter !== 'freeCreatedUsed' && !hasPro(await getEntitlement(tx, userId, now), now)) {
      throw new ApiFailure('pro_required', 'This needs an active Pro subscription.');
    }
    const credits = await getCredits(tx, userId, now);
    if (creditsLeft(credits, counter, now) <= 0) {
      const allowance = `${MONTHLY_ALLOWANCE[counter]} ${ALLOWANCE_NAMES[counter]}`;
      throw new ApiFailure(
        'no_credits',
        `You have used this month's ${allowance}. Credits reset on the 1st.`,
      );
    }
    return () => storeCredits(tx, userId, { ...credits, [counter]: credits[counter] + 1 });
  };

export const freeEdit =
  (workoutId: string): Charge =>
  async (tx, userId) => {
    const used = await getFreeEditsUsed(tx, userId, workoutId);
    if (used >= FREE_EDITS_PER_WORKOUT) {
      throw new ApiFailure(
        'no_free_edits',
        `This workout has had its ${FREE_EDITS_PER_WORKOUT} free coach edits. You can still edit it by hand.`,
      );
    }
    return () => storeFreeEditsUsed(tx, userId, workoutId, used + 1);
  };
