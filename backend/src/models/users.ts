import { eq } from 'drizzle-orm';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';
import type { Db } from '../database/database';
import { signedOut } from '../failures';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: moment().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** Every table of a rider's data has this column, so deleting the user deletes it all. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Undefined when the email is taken. */
export async function addUser(db: Db, user: typeof users.$inferInsert) {
  const [added] = await db.insert(users).values(user).onConflictDoNothing().returning();
  return added;
}

export async function findUserByEmail(db: Db, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** A token can outlive its session or its account. */
export function stillThere<Row>([row]: Row[]): Row {
  if (!row) throw signedOut();
  return row;
}

export const getUser = async (db: Db, userId: string) =>
  stillThere(await db.select().from(users).where(eq(users.id, userId)));

export const setPasswordHash = (db: Db, userId: string, passwordHash: string) =>
  db.update(users).set({ passwordHash }).where(eq(users.id, userId));

export const removeUser = (db: Db, userId: string) => db.delete(users).where(eq(users.id, userId));

/** A transaction that has the rider's data to itself, across all processes. */
export const withAccount = <Result>(db: Db, userId: string, work: (tx: Db) => Promise<Result>) =>
  db.transaction(async (tx) => {
    stillThere(
      await tx
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update'),
    );
    return work(tx);
  });
