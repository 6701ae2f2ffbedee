import { randomUUID } from 'node:crypto';
import type { Provider, Upload } from '@smart-trainer/core/account/uploads';
import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment } from '../database/columns';
import type { Db } from '../database/database';
import type { ActivityFile } from '../providers/client';
import type { ConnectionKey } from './connections';
import { ownerId } from './users';

/** Each ride's upload to each provider. The rows that have a `dueAt` are the worker's queue. */
export const uploads = pgTable(
  'uploads',
  {
    userId: ownerId(),
    rideId: uuid().notNull(),
    target: text().$type<Provider>().notNull(),
    status: text().$type<Upload['status']>().notNull(),
    remoteId: text(),
    error: text(),
    code: text(),
    labels: json().$type<Pick<ActivityFile, 'title' | 'fileName'>>().notNull(),
    /** Kept until it is done: Wahoo knows a duplicate only by its exact bytes. */
    file: bytes(),
    /** The provider's handle on a file that it is still processing. */
    ticket: text(),
    checks: integer().notNull().default(0),
    /** Claims since the provider last answered properly. */
    tries: integer().notNull().default(0),
    /** A claim moves this to the end of its lease, so a dead worker's upload falls due again. */
    dueAt: moment(),
    lease: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.rideId, table.target] }),
    index('uploads_by_due_time').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);
export type UploadRow = typeof uploads.$inferSelect;
export type UploadKey = Pick<UploadRow, 'userId' | 'rideId' | 'target'>;
export type ClaimedUpload = UploadRow & { lease: string };

const { target, status, remoteId, error, code } = uploads;
const shownColumns = { target, status, remoteId, error, code };

const toProvider = ({ userId, provider }: ConnectionKey) =>
  and(eq(uploads.userId, userId), eq(uploads.target, provider));

const own = ({ userId, rideId, target: provider }: UploadKey) =>
  and(toProvider({ userId, provider }), eq(uploads.rideId, rideId));

export const failure = (code: string, error: string) =>
  ({ status: 'failed', code, error, ticket: null, dueAt: null, lease: null }) as const;

export async function uploadsByRide(db: Db, userId: string, rideIds: string[]) {
  const byRide = new Map<string, Upload[]>();
  if (rideIds.length === 0) return byRide;
  const rows = await db
    .select({ rideId: uploads.rideId, upload: shownColumns })
    .from(uploads)
    .where(and(eq(uploads.userId, userId), sql`${uploads.rideId} = any(${sql.param(rideIds)})`))
    .orderBy(uploads.target);
  for (const { rideId, upload } of rows) {
    byRide.set(rideId, [...(byRide.get(rideId) ?? []), upload]);
  }
  return byRide;
}

export async function findUpload(db: Db, key: UploadKey): Promise<Upload | undefined> {
  const [upload] = await db.select(shownColumns).from(uploads).where(own(key));
  return upload;
}

const queuedAt = (dueAt: Date) =>
  ({ status: 'pending', code: null, error: null, checks: 0, tries: 0, dueAt }) as const;

export type UploadFile = Pick<UploadRow, 'labels' | 'file'>;

export const addUpload = (db: Db, key: UploadKey, file: UploadFile, now: Date) =>
  db.insert(uploads).values({ ...key, ...file, ...queuedAt(now) });

/** For a failed upload, which has kept its file. */
export const queueAgain = (db: Db, key: UploadKey, now: Date) =>
  db.update(uploads).set(queuedAt(now)).where(own(key));

/** The upload that has been due longest, now this caller's alone until `leaseEnd`. */
export const claimUpload = (db: Db, targets: Provider[], now: Date, leaseEnd: Date) =>
  db.transaction(async (tx): Promise<ClaimedUpload | undefined> => {
    const [due] = await tx
      .select()
      .from(uploads)
      .where(and(lte(uploads.dueAt, now), inArray(uploads.target, targets)))
      .orderBy(uploads.dueAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!due) return undefined;
    const claim = { lease: randomUUID(), dueAt: leaseEnd, tries: due.tries + 1 };
    await tx.update(uploads).set(claim).where(own(due));
    return { ...due, ...claim };
  });

/** False, and nothing changes, if the lease has passed to another worker or been cancelled. */
export async function changeClaimed(db: Db, claimed: ClaimedUpload, change: Partial<UploadRow>) {
  const changed = await db
    .update(uploads)
    .set(change)
    .where(and(own(claimed), eq(uploads.lease, claimed.lease)))
    .returning({ rideId: uploads.rideId });
  return changed.length > 0;
}

export const failQueuedUploads = (db: Db, key: ConnectionKey, error: string) =>
  db
    .update(uploads)
    .set(failure('reconnect', error))
    .where(and(toProvider(key), isNotNull(uploads.dueAt)))
    .returning({ rideId: uploads.rideId });

export const forgetRemoteIds = (db: Db, key: ConnectionKey) =>
  db
    .update(uploads)
    .set({ remoteId: null })
    .where(and(toProvider(key), isNotNull(uploads.remoteId)))
    .returning({ rideId: uploads.rideId });
