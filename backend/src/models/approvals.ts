import type { Provider } from '@smart-trainer/core/account/uploads';
import { and, eq, lte } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { digestOf } from '../auth/keys';
import { moment } from '../database/columns';
import type { Db } from '../database/database';
import { ownerId, users } from './users';

/** A rider who has been sent to a provider's approval page, found again by the OAuth `state`. */
export const approvals = pgTable(
  'approvals',
  {
    stateDigest: text().primaryKey(),
    userId: ownerId(),
    provider: text().$type<Provider>().notNull(),
    returnUrl: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index('approvals_by_user').on(table.userId)],
);

type Approval = Omit<typeof approvals.$inferSelect, 'stateDigest'>;

export async function addApproval(db: Db, state: string, approval: Approval, now: Date) {
  const lapsed = and(eq(approvals.userId, approval.userId), lte(approvals.expiresAt, now));
  await db.delete(approvals).where(lapsed);
  await db.insert(approvals).values({ ...approval, stateDigest: digestOf(state) });
}

const withState = (provider: Provider, state: string) =>
  and(eq(approvals.stateDigest, digestOf(state)), eq(approvals.provider, provider));

export async function emailOfAsker(db: Db, provider: Provider, state: string) {
  const [asker] = await db
    .select({ email: users.email })
    .from(approvals)
    .innerJoin(users, eq(users.id, approvals.userId))
    .where(withState(provider, state));
  return asker?.email;
}

/** Removes it in the same statement, so a state works once however many requests race. */
export async function takeApproval(db: Db, provider: Provider, state: string) {
  const [approval] = await db.delete(approvals).where(withState(provider, state)).returning();
  return approval;
}
