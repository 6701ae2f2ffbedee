import type { Workout } from '@smart-trainer/core/workout/schema';
import { and, eq, or, sql } from 'drizzle-orm';
import { pgTable, text } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { nextChange } from './changes';
import { changeReader, ownRecord, syncedColumns, syncedKeys, withDeleted } from './synced';

export const workouts = pgTable(
  'workouts',
  {
    ...syncedColumns<Workout>(),
    /** Devices never hear of a draft, but must hear when a workout leaves the library. */
    shelf: text({ enum: ['draft', 'library', 'removed'] }).notNull(),
  },
  (table) => syncedKeys('workouts', table),
);

export async function findWorkout(db: Db, userId: string, id: string) {
  const [row] = await db
    .select({ record: workouts.record, isDraft: sql<boolean>`${workouts.shelf} = 'draft'` })
    .from(workouts)
    .where(ownRecord(workouts, userId, id));
  return row;
}

export async function storeWorkout(tx: Db, userId: string, record: Workout, isDraft: boolean) {
  const place = record.saved && !record.deletedAt ? 'library' : 'removed';
  const change = await nextChange(tx, userId);
  const set = { record, change, shelf: isDraft ? 'draft' : place } as const;
  await tx
    .insert(workouts)
    .values({ userId, id: record.id, ...set })
    .onConflictDoUpdate({ target: [workouts.userId, workouts.id], set });
}

export const changedWorkouts = changeReader<Workout>(
  workouts,
  or(eq(workouts.shelf, 'library'), and(eq(workouts.shelf, 'removed'), withDeleted)),
);
