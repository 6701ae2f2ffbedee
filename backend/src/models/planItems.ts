import type { PlanItem } from '@smart-trainer/core/account/plan';
import { and, eq, not } from 'drizzle-orm';
import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { nextChange } from './changes';
import { changedIn, ownRecord, syncedColumns, syncedKeys, type ChangeSpan } from './synced';

export const planItems = pgTable(
  'plan_items',
  {
    ...syncedColumns<PlanItem>(),
    /** No foreign key: a plan item may reach the server before its workout does. */
    workoutId: uuid().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => syncedKeys('plan_items', table),
);

export async function findPlanItem(db: Db, userId: string, id: string) {
  const [row] = await db
    .select()
    .from(planItems)
    .where(ownRecord(planItems, userId, id));
  return row?.record;
}

export async function planItemsOf(db: Db, userId: string, workoutId: string) {
  const rows = await db
    .select()
    .from(planItems)
    .where(
      and(eq(planItems.userId, userId), eq(planItems.workoutId, workoutId), not(planItems.deleted)),
    );
  return rows.map((row) => row.record);
}

export async function storePlanItem(tx: Db, userId: string, record: PlanItem) {
  const change = await nextChange(tx, userId);
  const set = { record, change, workoutId: record.workoutId, deleted: Boolean(record.deletedAt) };
  await tx
    .insert(planItems)
    .values({ userId, id: record.id, ...set })
    .onConflictDoUpdate({ target: [planItems.userId, planItems.id], set });
}

export const changedPlanItems = (db: Db, span: ChangeSpan) =>
  db
    .select({ change: planItems.change, record: planItems.record })
    .from(planItems)
    .where(and(changedIn(planItems, span), span.withDeleted ? undefined : not(planItems.deleted)))
    .orderBy(planItems.change)
    .limit(span.limit);
