import { monthKeyOf, unusedCredits, type Credits } from '@smart-trainer/core/account/credits';
import { and, eq } from 'drizzle-orm';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { ownerId } from './users';

export const creditLedgers = pgTable(
  'credit_ledgers',
  {
    userId: ownerId(),
    monthKey: text().notNull(),
    createdUsed: integer().notNull(),
    editsUsed: integer().notNull(),
    freeCreatedUsed: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.monthKey] })],
);

/** Apart from `workouts`, because a hand-made workout can be edited before it is ever saved. */
export const freeEdits = pgTable(
  'free_edits',
  { userId: ownerId(), workoutId: uuid().notNull(), used: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.workoutId] })],
);

const { monthKey, createdUsed, editsUsed, freeCreatedUsed } = creditLedgers;
export const creditColumns = { monthKey, createdUsed, editsUsed, freeCreatedUsed };

export async function getCredits(db: Db, userId: string, now: Date): Promise<Credits> {
  const [credits] = await db
    .select(creditColumns)
    .from(creditLedgers)
    .where(and(eq(creditLedgers.userId, userId), eq(monthKey, monthKeyOf(now))));
  return credits ?? unusedCredits(now);
}

export const storeCredits = (tx: Db, userId: string, credits: Credits) =>
  tx
    .insert(creditLedgers)
    .values({ userId, ...credits })
    .onConflictDoUpdate({ target: [creditLedgers.userId, creditLedgers.monthKey], set: credits });

export async function getFreeEditsUsed(db: Db, userId: string, workoutId: string) {
  const [row] = await db
    .select()
    .from(freeEdits)
    .where(and(eq(freeEdits.userId, userId), eq(freeEdits.workoutId, workoutId)));
  return row?.used ?? 0;
}

export const storeFreeEditsUsed = (tx: Db, userId: string, workoutId: string, used: number) =>
  tx
    .insert(freeEdits)
    .values({ userId, workoutId, used })
    .onConflictDoUpdate({ target: [freeEdits.userId, freeEdits.workoutId], set: { used } });
