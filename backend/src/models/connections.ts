import type { Provider } from '@smart-trainer/core/account/uploads';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';
import type { Db } from '../database/database';
import { ownerId } from './users';

/** A rider's grant from one provider. */
export const connections = pgTable(
  'connections',
  {
    userId: ownerId(),
    provider: text().$type<Provider>().notNull(),
    /** Encrypted. No two seals are alike, so this also tells one version of the row from the next. */
    sealedTokens: text().notNull(),
    expiresAt: moment().notNull(),
    /** The provider no longer accepts it. */
    isDead: boolean().notNull().default(false),
    /** The refresh lock. It is a lease, so that no transaction stays open while a provider answers. */
    refreshingUntil: moment(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.provider] })],
);
export type Connection = typeof connections.$inferSelect;
export type ConnectionKey = Pick<Connection, 'userId' | 'provider'>;

const own = ({ userId, provider }: ConnectionKey) =>
  and(eq(connections.userId, userId), eq(connections.provider, provider));

const unchanged = (seen: Connection) =>
  and(own(seen), eq(connections.sealedTokens, seen.sealedTokens));

export const listConnections = (db: Db, userId: string) =>
  db.select().from(connections).where(eq(connections.userId, userId));

export async function findConnection(db: Db, key: ConnectionKey) {
  const [connection] = await db.select().from(connections).where(own(key));
  return connection;
}

export async function storeConnection(db: Db, grant: typeof connections.$inferInsert) {
  const row = { ...grant, isDead: false, refreshingUntil: null };
  const target = [connections.userId, connections.provider];
  await db.insert(connections).values(row).onConflictDoUpdate({ target, set: row });
}

export const removeConnection = (db: Db, key: ConnectionKey) =>
  db.delete(connections).where(own(key)).returning();

/** Undefined, and nothing changes, if the tokens have been replaced or removed since `seen`. */
export async function changeConnection(db: Db, seen: Connection, change: Partial<Connection>) {
  const [changed] = await db.update(connections).set(change).where(unchanged(seen)).returning();
  return changed;
}

/** False if another worker is refreshing these tokens, or already has. */
export async function lockForRefresh(db: Db, seen: Connection, now: Date, until: Date) {
  const isFree = or(isNull(connections.refreshingUntil), lte(connections.refreshingUntil, now));
  const locked = await db
    .update(connections)
    .set({ refreshingUntil: until })
    .where(and(unchanged(seen), isFree))
    .returning({ userId: connections.userId });
  return locked.length > 0;
}
