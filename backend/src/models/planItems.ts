import type { PlanItem } from '@smart-trainer/core/account/plan';
import { and, eq, not, or } from 'drizzle-orm';
import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { nextChange } from './changes';
import { changeReader, ownRecord, syncedColumns, syncedKeys, withDeleted } from './synced';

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

export const changedPlanItems = changeReader<PlanItem>(
  planItems,
  or(not(planItems.deleted), withDeleted),
);
