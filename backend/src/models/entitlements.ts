import {
  ENTITLEMENT_STATUSES,
  FREE_ENTITLEMENT,
  hasPro,
  PRO_PERIODS,
  type Entitlement,
  type EntitlementStatus,
  type ProPeriod,
} from '@smart-trainer/core/account/entitlement';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { utc } from '@date-fns/utc/utc';
import { eq } from 'drizzle-orm';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';
import type { Db } from '../database/database';
import { ownerId } from './users';

const MONTHS_IN: Record<ProPeriod, number> = { monthly: 1, annual: 12 };
const GRACE_DAYS = 7;

/** A rider who never had Pro has no row. */
export const entitlements = pgTable('entitlements', {
  userId: ownerId().primaryKey(),
  period: text({ enum: PRO_PERIODS }).notNull(),
  status: text({ enum: ENTITLEMENT_STATUSES }).notNull(),
  expiresAt: moment().notNull(),
  source: text({ enum: ['play', 'web'] }).notNull(),
});
type EntitlementRow = typeof entitlements.$inferSelect;

export function toEntitlement(row: EntitlementRow | null | undefined, now: Date): Entitlement {
  if (!row) return FREE_ENTITLEMENT;
  const { period, status, expiresAt, source } = row;
  const pro = { tier: 'pro', period, status, expiresAt: expiresAt.toISOString(), source } as const;
  return hasPro(pro, now) ? pro : { ...pro, status: 'expired' };
}

async function findRow(db: Db, userId: string) {
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return row;
}

export const getEntitlement = async (db: Db, userId: string, now: Date) =>
  toEntitlement(await findRow(db, userId), now);

async function store(db: Db, row: EntitlementRow, now: Date) {
  await db
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({ target: entitlements.userId, set: row });
  return toEntitlement(row, now);
}

const endOf = (period: ProPeriod, start: Date) => addMonths(start, MONTHS_IN[period], { in: utc });

/** Pro for one period from now. */
export const grantPro = (db: Db, userId: string, period: ProPeriod, now: Date) =>
  store(
    db,
    { userId, period, status: 'active', expiresAt: endOf(period, now), source: 'web' },
    now,
  );

/** Moves the end date only as far as it must for the status to be true. */
export async function setProStatus(db: Db, userId: string, status: EntitlementStatus, now: Date) {
  const held = await findRow(db, userId);
  const { period = 'monthly', source = 'web' } = held ?? {};
  const heldEnd = held && held.expiresAt > now ? held.expiresAt : undefined;
  const expiresAt = {
    active: heldEnd ?? endOf(period, now),
    grace: heldEnd ?? addDays(now, GRACE_DAYS, { in: utc }),
    expired: now,
  }[status];
  return store(db, { userId, period, status, expiresAt, source }, now);
}
