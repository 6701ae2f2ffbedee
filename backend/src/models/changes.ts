import { randomBytes } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { pgTable, primaryKey, text, type PgColumn } from 'drizzle-orm/pg-core';
import { changeNumber } from '../database/columns';
import type { Db } from '../database/database';
import { ownerId } from './users';

/**
 * A rider's changes, numbered 1, 2, 3… A server restored from a backup gives out the same numbers
 * again, so a cursor also names its change's random tag.
 */
export const changes = pgTable(
  'changes',
  { userId: ownerId(), change: changeNumber(), tag: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.change] })],
);

export const FIRST_CURSOR = '0';

export const cursorOf = (row?: { change: number; tag: string } | null) =>
  row ? `${row.change}-${row.tag}` : FIRST_CURSOR;

export const changeOf = (cursor: string) => Number.parseInt(cursor);

/** The number of the rider's latest change, or 0. */
export const latestChange = (userId: string | PgColumn) =>
  sql`(select coalesce(max(change), 0) from ${changes} own where own.user_id = ${userId})`;

/**
 * The first of `count` numbers for records that change in this transaction. Call it inside
 * `withAccount`: its lock puts the numbers in commit order, so that a cursor never passes over one.
 */
export async function nextChange(tx: Db, userId: string, count = 1): Promise<number> {
  const tag = randomBytes(4).toString('hex');
  const numbers = sql`${latestChange(userId)} + generate_series(1, ${count}::int)`;
  const added = await tx
    .insert(changes)
    .select(sql`select ${userId}::uuid, ${numbers}, ${tag}`)
    .returning({ change: changes.change });
  return added.reduce((first, { change }) => Math.min(first, change), Infinity);
}

export async function cursorAt(db: Db, userId: string, change: number) {
  const [row] = await db
    .select()
    .from(changes)
    .where(and(eq(changes.userId, userId), eq(changes.change, change)));
  return cursorOf(row);
}
