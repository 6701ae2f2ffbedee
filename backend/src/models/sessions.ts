import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { digestOf } from '../auth/keys';
import { moment } from '../database/columns';
import type { Db } from '../database/database';
import { preparedOnce } from '../database/prepared';
import { ownerId, stillThere } from './users';

/** Long enough to outlast a summer of riding outdoors. */
const IDLE_DAYS = 270;

/** One sign-in on one device. Refresh tokens are kept only as digests. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    tokenDigest: text().notNull(),
    previousDigest: text(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_token').on(table.tokenDigest),
    index('sessions_by_previous_token').on(table.previousDigest),
  ],
);

const holding = (token: string) =>
  or(eq(sessions.tokenDigest, digestOf(token)), eq(sessions.previousDigest, digestOf(token)));

const renewed = (token: string, now: Date) => ({
  tokenDigest: digestOf(token),
  expiresAt: addDays(now, IDLE_DAYS),
});

export async function addSession(db: Db, userId: string, token: string, now: Date) {
  const id = randomUUID();
  await db.delete(sessions).where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, now)));
  await db.insert(sessions).values({ id, userId, ...renewed(token, now) });
  return id;
}

/** The session's id, if `token` is its newest token or the one before. */
export async function rotateSession(db: Db, token: string, successor: string, now: Date) {
  const [session] = await db
    .update(sessions)
    .set({ previousDigest: digestOf(token), ...renewed(successor, now) })
    .where(and(holding(token), gt(sessions.expiresAt, now)))
    .returning({ id: sessions.id });
  return session?.id;
}

const selectUser = preparedOnce((db) =>
  db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('session_user'),
);

export const getSessionUser = async (db: Db, id: string) =>
  stillThere(await selectUser(db).execute({ id })).userId;

export const endSession = (db: Db, token: string) => db.delete(sessions).where(holding(token));

export const endAllSessions = (db: Db, userId: string) =>
  db.delete(sessions).where(eq(sessions.userId, userId));
