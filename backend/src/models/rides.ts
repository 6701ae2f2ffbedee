import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Ride, RideOverview, Sample } from '@smart-trainer/core/ride/schema';
import { summarize } from '@smart-trainer/core/ride/summary';
import { sql } from 'drizzle-orm';
import { pgTable } from 'drizzle-orm/pg-core';
import { bytes } from '../database/columns';
import type { Db } from '../database/database';
import { nextChange } from './changes';
import { changeReader, ownRecord, syncedColumns, syncedKeys } from './synced';
import type { Changed, ChangeSpan } from './synced';
import { uploadsByRide } from './uploads';
import { withAccount } from './users';

type StoredRide = Omit<RideOverview, 'uploads'>;

export const rides = pgTable(
  'rides',
  {
    ...syncedColumns<StoredRide>(),
    /** Gzipped JSON: a tenth of the size, and lists never read it. */
    samples: bytes().notNull(),
  },
  (table) => syncedKeys('rides', table),
);

/** Every ride that leaves this module passes through here. */
async function withUploads(
  db: Db,
  userId: string,
  rows: Changed<StoredRide>[],
): Promise<Changed<RideOverview>[]> {
  const ids = rows.map(({ record }) => record.id);
  const uploads = await uploadsByRide(db, userId, ids);
  return rows.map(({ change, record }) => ({
    change,
    record: { ...record, uploads: uploads.get(record.id) ?? [] },
  }));
}

export async function findRideOverview(db: Db, userId: string, id: string) {
  const rows = await db
    .select({ change: rides.change, record: rides.record })
    .from(rides)
    .where(ownRecord(rides, userId, id));
  const [row] = await withUploads(db, userId, rows);
  return row?.record;
}

export async function findRide(db: Db, userId: string, id: string) {
  const [row] = await db
    .select()
    .from(rides)
    .where(ownRecord(rides, userId, id));
  if (!row) return undefined;
  const [overview] = await withUploads(db, userId, [row]);
  const samples: Sample[] = JSON.parse((await promisify(gunzip)(row.samples)).toString());
  return overview && { ...overview.record, samples };
}

export async function packRide({ samples, ...facts }: Ride) {
  return {
    record: { ...facts, summary: summarize(samples, facts.ftpWatts) },
    samples: await promisify(gzip)(JSON.stringify(samples), { level: 3 }),
  };
}

/** A ride never changes: one that is already here is returned as it was first stored. */
export const addRide = (db: Db, userId: string, packed: Awaited<ReturnType<typeof packRide>>) =>
  withAccount(db, userId, async (tx): Promise<RideOverview> => {
    const { id } = packed.record;
    const held = await findRideOverview(tx, userId, id);
    if (held) return held;
    await tx.insert(rides).values({ userId, id, change: await nextChange(tx, userId), ...packed });
    return { ...packed.record, uploads: [] };
  });

/** Makes devices fetch these overviews again. Call it in the `withAccount` that changes uploads. */
export async function markRidesChanged(tx: Db, userId: string, rideIds: string[]) {
  const ids = [...new Set(rideIds)];
  if (ids.length === 0) return;
  const first = await nextChange(tx, userId, ids.length);
  await tx
    .update(rides)
    .set({ change: sql`${first} + marked.place - 1` })
    .from(sql`unnest(${sql.param(ids)}::uuid[]) with ordinality marked(id, place)`)
    .where(ownRecord(rides, userId, sql`marked.id`));
}

const readChanged = changeReader<StoredRide>(rides);

export const changedRides = async (db: Db, span: ChangeSpan) =>
  withUploads(db, span.userId, await readChanged(db, span));
