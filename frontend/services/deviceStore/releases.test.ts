// Stores as each release wrote them. Never edit one: a release that changes the format adds its own.
import 'fake-indexeddb/auto';
import { readdirSync, readFileSync } from 'node:fs';
import { Recording } from '@smart-trainer/core/ride/recording';
import { rideSchema } from '@smart-trainer/core/ride/schema';
import { THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import { endTyping, hasEdits } from '@smart-trainer/core/workout/draft';
import { intervalsOf } from '@smart-trainer/core/workout/rows';
import { workoutSchema } from '@smart-trainer/core/workout/schema';
import { openDB } from 'idb';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { useRecords } from '@/stores/records';
import { createMirror } from '../sync/mirror';
import { waitingEntries } from '../sync/outbox';
import { getRide } from '../sync/rides';
import { files } from '../testing/expoSqlite';
import { openDatabase as openSqlite } from './openDatabase.ts';
import { openDatabase as openIndexedDb } from './openDatabase.web';
import { createDeviceStore, type DeviceStore } from './store';

vi.mock('expo-sqlite', () => import('../testing/expoSqlite'));

const FIXTURES = new URL('testing/fixtures/', import.meta.url);
const fixture = (release: string, file: string) =>
  readFileSync(new URL(`${release}/${file}`, FIXTURES));

const OPENERS = {
  SQLite(release: string) {
    files.set(`${release}.db`, fixture(release, 'sqlite.db'));
    return openSqlite(release);
  },
  async IndexedDB(release: string) {
    const { version, stores } = JSON.parse(fixture(release, 'indexeddb.json').toString());
    const written = await openDB(release, version, {
      upgrade(created) {
        for (const [name, rows] of Object.entries(stores)) {
          const table = created.createObjectStore(name);
          for (const [key, value] of Object.entries(rows)) void table.put(value, key);
        }
      },
    });
    written.close();
    return openIndexedDb(release);
  },
};

describe.each(
  readdirSync(FIXTURES).flatMap((release) => Object.keys(OPENERS).map((kind) => [kind, release])),
)('the %s store of release %s', (kind, release) => {
  let store: DeviceStore;
  beforeAll(async () => {
    store = createDeviceStore(await OPENERS[kind](release));
  });

  test('shows its records', async () => {
    const mirror = createMirror(store.read, new AbortController().signal);
    await mirror.load();
    await mirror.loadRides();
    const { workouts, ...rest } = useRecords.getState();
    expect(workouts.map(({ name }) => name).sort()).toEqual(['Synced workout', 'Unsent workout']);
    expect(rest).toMatchObject({
      profile: { ftpWatts: 250 },
      plan: [{ date: '2027-01-06', done: true }],
      rides: [{ summary: { durationSec: 35 } }, { summary: { durationSec: 40 } }],
      standing: { entitlement: { tier: 'pro' } },
    });
  });

  test('still has its unsent work, in a form that the server accepts', async () => {
    const [workout, ride, ...others] = await store.read(waitingEntries);
    const unsent = await store.read(async (tx) => ({
      workout: workoutSchema.parse(await tx.get('workouts', workout.id)),
      ride: rideSchema.parse(await getRide(tx, ride.id)),
    }));
    expect(others).toEqual([]);
    expect(unsent.workout.name).toBe('Unsent workout');
    expect(unsent.ride.samples).toHaveLength(35);
    expect(unsent.ride.samples[1]).toMatchObject({ powerW: 197, hrBpm: 136, speedKph: 30.25 });
  });

  test('gives back its interrupted ride', async () => {
    const [id] = await store.journal.rideIds();
    const ride = rideSchema.parse(Recording.fromJournal(await store.journal.read(id))?.toRide());
    expect(ride.samples).toHaveLength(20);
    expect(ride).toMatchObject({ id, pauses: [{ seconds: 5 }], laps: [{ atT: 0 }, { atT: 15 }] });
  });

  test('gives back its draft', async () => {
    const [kept] = await store.drafts.list();
    const draft = endTyping(kept);
    expect(hasEdits(draft)).toBe(true);
    expect(draft.history.present.name).toBe('Renamed draft');
    expect(intervalsOf(draft.history.present.rows)).toMatchObject(THRESHOLD_INTERVALS);
  });
});
