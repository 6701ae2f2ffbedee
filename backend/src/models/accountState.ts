import { monthKeyOf, unusedCredits } from '@smart-trainer/core/account/credits';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { preparedOnce } from '../database/prepared';
import { changeOf, changes, cursorOf, FIRST_CURSOR, latestChange } from './changes';
import { connections } from './connections';
import { creditColumns, creditLedgers } from './credits';
import { entitlements, toEntitlement } from './entitlements';
import { profiles } from './profiles';
import { sessions } from './sessions';
import { stillThere } from './users';

const selectState = preparedOnce((db) => {
  const latest = alias(changes, 'latest');
  return db
    .select({
      userId: sessions.userId,
      latest: { change: latest.change, tag: latest.tag },
      seen: { change: changes.change, tag: changes.tag },
      profile: profiles.record,
      entitlement: entitlements,
      credits: creditColumns,
      connection: { provider: connections.provider, isDead: connections.isDead },
    })
    .from(sessions)
    .leftJoin(
      latest,
      and(eq(latest.userId, sessions.userId), eq(latest.change, latestChange(sessions.userId))),
    )
    .leftJoin(
      changes,
      and(eq(changes.userId, sessions.userId), eq(changes.change, sql.placeholder('seen'))),
    )
    .leftJoin(profiles, eq(profiles.userId, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, sessions.userId))
    .leftJoin(
      creditLedgers,
      and(
        eq(creditLedgers.userId, sessions.userId),
        eq(creditLedgers.monthKey, sql.placeholder('monthKey')),
      ),
    )
    .leftJoin(connections, eq(connections.userId, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('account_state');
});

/** All that a sync with nothing new needs, in one query. `since` is the device's cursor. */
export async function getAccountState(db: Db, sessionId: string, now: Date, since = FIRST_CURSOR) {
  const monthKey = monthKeyOf(now);
  const rows = await selectState(db).execute({ sessionId, monthKey, seen: changeOf(since) });
  const { userId, latest, seen, profile, entitlement, credits } = stillThere(rows);
  return {
    userId,
    latestCursor: cursorOf(latest),
    knowsCursor: cursorOf(seen) === since,
    profile,
    entitlement: toEntitlement(entitlement, now),
    credits: credits ?? unusedCredits(now),
    connections: rows.flatMap(({ connection }) => connection ?? []),
  };
}
export type AccountState = Awaited<ReturnType<typeof getAccountState>>;
