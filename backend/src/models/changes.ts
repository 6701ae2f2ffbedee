import { randomBytes } from 'node:crypto';
import { and, desc, eq, type Placeholder } from 'drizzle-orm';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { changeNumber } from '../database/columns';
import type { Db } from '../database/database';
import { lockAccount, ownerId } from './users';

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

export const latestChange = (db: Db, userId: string | Placeholder) =>
  db
    .select()
    .from(changes)
    .where(eq(changes.userId, userId))
    .orderBy(desc(changes.change))
    .limit(1);

/**
 * The number for a record that changes in this transaction. The rider stays locked until the
 * commit, so the numbers are in commit order and a cursor can never pass over a change.
 */
export async function nextChange(tx: Db, userId: string): Promise<number> {
  await lockAccount(tx, userId);
  const [latest] = await latestChange(tx, userId);
  const change = (latest?.change ?? 0) + 1;
  await tx.insert(changes).values({ userId, change, tag: randomBytes(4).toString('hex') });
  return change;
}

export async function cursorAt(db: Db, userId: string, change: number) {
  const [row] = await db
    .select()
    .from(changes)
    .where(and(eq(changes.userId, userId), eq(changes.change, change)));
  return cursorOf(row);
}
