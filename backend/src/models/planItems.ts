import type { PlanItem } from '@smart-trainer/core/account/plan';
import { and, eq, not, or, sql } from 'drizzle-orm';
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

/** Keeps a statement well inside the limit on its number of values. */
const ROWS_PER_INSERT = 1000;

export async function storePlanItems(tx: Db, userId: string, items: PlanItem[]) {
  for (let from = 0; from < items.length; from += ROWS_PER_INSERT) {
    const batch = items.slice(from, from + ROWS_PER_INSERT);
    const first = await nextChange(tx, userId, batch.length);
    const rows = batch.map((record, place) => {
      const { id, workoutId, deletedAt } = record;
      return { userId, id, record, workoutId, change: first + place, deleted: Boolean(deletedAt) };
    });
    await tx
      .insert(planItems)
      .values(rows)
      .onConflictDoUpdate({
        target: [planItems.userId, planItems.id],
        set: {
          record: sql`excluded.record`,
          workoutId: sql`excluded.workout_id`,
          change: sql`excluded.change`,
          deleted: sql`excluded.deleted`,
        },
      });
  }
}

export const changedPlanItems = changeReader<PlanItem>(
  planItems,
  or(not(planItems.deleted), withDeleted),
);
