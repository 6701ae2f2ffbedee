import type { Profile } from '@smart-trainer/core/account/profile';
import { eq } from 'drizzle-orm';
import { json, pgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database/database';
import { ownerId } from './users';

export const profiles = pgTable('profiles', {
  userId: ownerId().primaryKey(),
  record: json().$type<Profile>().notNull(),
});

export async function findProfile(db: Db, userId: string) {
  const [row] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  return row?.record;
}

export const storeProfile = (tx: Db, userId: string, record: Profile) =>
  tx
    .insert(profiles)
    .values({ userId, record })
    .onConflictDoUpdate({ target: profiles.userId, set: { record } });
