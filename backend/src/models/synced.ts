// What the tables of workouts, plan items and rides have in common.
import { and, eq, getTableName, gt, lte, sql, type SQL } from 'drizzle-orm';
import { index, json, primaryKey, uuid, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { changeNumber } from '../database/columns';
import type { Db } from '../database/database';
import { preparedOnce } from '../database/prepared';
import { ownerId } from './users';

type SyncedTable = Record<'userId' | 'id' | 'change', PgColumn>;

export const syncedColumns = <Stored>() => ({
  userId: ownerId(),
  id: uuid().notNull(),
  change: changeNumber(),
  /** `json` keeps whatever a device sends. `jsonb` and `text` refuse a NUL or half an emoji. */
  record: json().$type<Stored>().notNull(),
});

/** Devices make the ids, so an id means something only together with its rider. */
export const syncedKeys = (name: string, table: SyncedTable) => [
  primaryKey({ columns: [table.userId, table.id] }),
  index(`${name}_by_change`).on(table.userId, table.change),
];

export const ownRecord = (table: SyncedTable, userId: string, id: string | SQL) =>
  and(eq(table.userId, userId), eq(table.id, id));

/** A stretch of one rider's changes. */
export interface ChangeSpan {
  userId: string;
  after: number;
  upTo: number;
  limit: number;
  withDeleted: boolean;
}

export interface Changed<Stored> {
  change: number;
  record: Stored;
}

/** True when the span asks for deletions too. */
export const withDeleted = sql`${sql.placeholder('withDeleted')}::boolean`;

/** Reads a table's rows that changed in a span, oldest change first. */
export function changeReader<Stored>(
  table: PgTable & SyncedTable & { record: PgColumn & { _: { data: Stored } } },
  filter?: SQL,
) {
  const select = preparedOnce((db) =>
    db
      .select({ change: table.change, record: table.record })
      .from(table)
      .where(
        and(
          eq(table.userId, sql.placeholder('userId')),
          gt(table.change, sql.placeholder('after')),
          lte(table.change, sql.placeholder('upTo')),
          filter,
        ),
      )
      .orderBy(table.change)
      .limit(sql.placeholder('limit'))
      .prepare(`changed_${getTableName(table)}`),
  );
  return (db: Db, span: ChangeSpan) =>
    select(db).execute({ ...span }) as Promise<Changed<Stored>[]>;
}
