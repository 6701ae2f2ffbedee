// What the tables of workouts, plan items and rides have in common.
import { and, eq, gt, lte } from 'drizzle-orm';
import { index, json, primaryKey, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { changeNumber } from '../database/columns';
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

export const ownRecord = (table: SyncedTable, userId: string, id: string) =>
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

export const changedIn = (table: SyncedTable, { userId, after, upTo }: ChangeSpan) =>
  and(eq(table.userId, userId), gt(table.change, after), lte(table.change, upTo));
