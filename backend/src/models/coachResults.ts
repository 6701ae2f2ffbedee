import type { CoachReply } from '@smart-trainer/core/account/coach';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import { json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { digestOf } from '../auth/keys';
import { moment } from '../database/columns';
import type { Db } from '../database/database';
import { ownerId } from './users';

const KEPT_DAYS = 90;

export type CoachResult = Pick<CoachReply, 'workout' | 'notes' | 'coach'>;

/** What a rider has paid for, so that asking again after a lost reply is free. */
export const coachResults = pgTable(
  'coach_results',
  {
    userId: ownerId(),
    requestDigest: text().notNull(),
    result: json().$type<CoachResult>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.requestDigest] })],
);

export async function findCoachResult(db: Db, userId: string, requestKey: string) {
  const [row] = await db
    .select()
    .from(coachResults)
    .where(
      and(eq(coachResults.userId, userId), eq(coachResults.requestDigest, digestOf(requestKey))),
    );
  return row?.result;
}

export async function addCoachResult(
  tx: Db,
  userId: string,
  requestKey: string,
  result: CoachResult,
  now: Date,
) {
  await tx
    .delete(coachResults)
    .where(
      and(eq(coachResults.userId, userId), lt(coachResults.createdAt, subDays(now, KEPT_DAYS))),
    );
  await tx
    .insert(coachResults)
    .values({ userId, requestDigest: digestOf(requestKey), result, createdAt: now });
}
