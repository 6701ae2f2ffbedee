// The full UTCDate builds locale formatters as it loads, which takes a tenth of the launch.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { lightFormat } from 'date-fns/lightFormat';

export const MONTHLY_ALLOWANCE = { createdUsed: 30, editsUsed: 120, freeCreatedUsed: 5 } as const;
export type CreditCounter = keyof typeof MONTHLY_ALLOWANCE;

/** Counted by the workout's id, and never reset. */
export const FREE_EDITS_PER_WORKOUT = 10;

export type Credits = Record<CreditCounter, number> & { monthKey: string };

export const monthKeyOf = (now: Date) => lightFormat(new UTCDateMini(now), 'yyyy-MM');

export const unusedCredits = (now: Date): Credits => ({
  monthKey: monthKeyOf(now),
  createdUsed: 0,
  editsUsed: 0,
  freeCreatedUsed: 0,
});

/** A ledger from an earlier month counts as unused: nothing carries over. */
const creditsUsed = (credits: Credits, counter: CreditCounter, now: Date) =>
  credits.monthKey < monthKeyOf(now) ? 0 : credits[counter];

export const creditsLeft = (credits: Credits, counter: CreditCounter, now: Date) =>
  MONTHLY_ALLOWANCE[counter] - creditsUsed(credits, counter, now);
