import { supersedes } from '@smart-trainer/core/account/conflict';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Writer } from '@/services/deviceStore/store';
import { ApiError } from '@/services/http/ApiError';
import { addPlanItem, markDeleted, putProfile, putWorkout } from '@/services/sync/edits';
import { getRide, putFinishedRide } from '@/services/sync/rides';
import { startTestServer, TEST_PROFILE, type TestServer } from '../../backend/src/testing/server';
import { takeBackup } from './backup';
import { addDevice } from './device';
import { createNetwork } from './network';

let server: TestServer;
let serverTime = Date.UTC(2027, 0, 6, 17);

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(serverTime) });
});
afterAll(() => server.close());

const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const byId = (records) => records.toSorted((one, other) => one.id.localeCompare(other.id));

/** Few workouts, so that devices often change the same one. */
const WORKOUTS = 3;
/** The devices disagree about the time. The last two are tabs of one browser. */
const CLOCK_ERRORS_MS = [0, -3_600_000, 600_000, 600_000];

async function createWorld() {
  const rider = await server.addRider();
  const network = createNetwork();
  const [phone, tablet, browser] = [
    await addDevice(server, rider, 'phone'),
    await addDevice(server, rider, 'phone'),
    await addDevice(server, rider, 'browser'),
  ];
  const apps = await Promise.all(
    [phone, tablet, browser, browser].map((open) => open(network.transport)),
  );
  const rides: Ride[] = [];
  /** The version of each record that the conflict rule favours, of all that were ever saved. */
  const best = { workouts: new Map(), profile: new Map() };
  const syncing = new Set<number>();
  const surprises: unknown[] = [];
  let made = 0;
  let restore: (() => Promise<unknown>) | undefined;

  const edit =
    (change: (tx: Writer, now: Date, choice: number) => Promise<unknown>) =>
    (app: number, choice: number) =>
      apps[app].store.write(async (tx) => {
        serverTime += 1000;
        await change(tx, new Date(serverTime + CLOCK_ERRORS_MS[app]), choice);
        for (const table of ['workouts', 'profile'] as const) {
          for (const record of await tx.list(table)) {
            const id = 'id' in record ? record.id : table;
            const held = best[table].get(id);
            if (!held || supersedes(record, held)) best[table].set(id, record);
          }
        }
      });

  async function sync(app: number) {
    if (syncing.has(app)) return;
    syncing.add(app);
    await network.start(async () => {
      try {
        await apps[app].engine.exchange();
        await apps[app].engine.pullSamples(() => true);
      } catch (error) {
        if (!(error instanceof ApiError)) surprises.push(error);
      }
      syncing.delete(app);
    });
  }

  const actions = {
    save: edit((tx, now, choice) =>
      putWorkout(tx, aWorkout({ id: idOf(choice % WORKOUTS), name: `Edit ${++made}` }), now),
    ),
    delete: edit((tx, now, choice) => markDeleted(tx, 'workouts', idOf(choice % WORKOUTS), now)),
    plan: edit((tx, now, choice) =>
      addPlanItem(
        tx,
        { id: idOf(++made), workoutId: idOf(choice % WORKOUTS), date: '2027-01-06' },
        now,
      ),
    ),
    unplan: edit(async (tx, now, choice) => {
      const ids = await tx.keys('plan');
      if (ids.length > 0) await markDeleted(tx, 'plan', ids[choice % ids.length], now);
    }),
    profile: edit((tx, now) => putProfile(tx, { ...TEST_PROFILE, ftpWatts: 100 + ++made }, now)),
    ride: edit((tx, now, choice) => {
      const ride = aRide(1 + (choice % 40), {
        id: idOf(++made),
        workoutId: idOf(choice % WORKOUTS),
      });
      rides.push(ride);
      return putFinishedRide(tx, ride, now);
    }),
    sync,
    async advance(_app: number, choice: number) {
      for (let step = 0; step <= choice % 5; step++) await network.advance(choice + step);
    },
    lose: (_app: number, choice: number) => network.lose(choice),
    replay: (_app: number, choice: number) => network.replay(choice),
    expireTokens: async () => void (serverTime += 20 * 60_000),
    async backUpOrRestore() {
      await restore?.();
      restore = restore ? undefined : await takeBackup(server);
    },
  };

  /** The network heals, and each app syncs a few times. */
  async function settle() {
    for (const app of Array(3).fill([0, 1, 2, 3]).flat()) {
      await sync(app);
      while (!network.isEmpty()) await network.advance(0);
    }
  }

  return { rider, apps, actions, settle, rides, best, surprises };
}

async function expectConverged({ rider, apps, rides, best, surprises }) {
  const { body: tokens } = await server.api.post('/auth/refresh', rider);
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  const { body: held } = await server.api.call('GET', '/sync', undefined, headers);

  expect(surprises).toEqual([]);
  expect(byId(held.rides).map(({ id }) => id)).toEqual(rides.map(({ id }) => id));
  expect(byId(held.workouts)).toMatchObject(byId([...best.workouts.values()]));
  for (const profile of best.profile.values()) {
    expect(supersedes(profile, held.profile)).toBe(false);
  }
  const deleted = held.workouts.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
  expect(held.plan.filter((item) => !item.deletedAt && deleted.includes(item.workoutId))).toEqual(
    [],
  );

  for (const { store, onExpired } of apps) {
    expect(onExpired).not.toHaveBeenCalled();
    await store.read(async (tx) => {
      expect(await tx.list('outbox')).toEqual([]);
      expect(await tx.list('profile')).toEqual([held.profile]);
      for (const table of ['workouts', 'plan', 'rides']) {
        expect(await tx.list(table)).toEqual(byId(held[table]));
      }
      for (const ride of rides) expect(await getRide(tx, ride.id)).toMatchObject(ride);
    });
  }
}

const EVERYDAY = { save: 3, delete: 1, plan: 1, unplan: 1, profile: 1, ride: 2 };
const BAD_NETWORK = { sync: 6, advance: 14, lose: 2, replay: 2 };

// A backup forgets newer refresh tokens, which rightly ends those sessions: the two run apart.
test.each([
  ['tokens expire', { expireTokens: 1 }],
  ['the server is restored from backups', { backUpOrRestore: 2 }],
])(
  'three devices converge and lose no ride through lost, repeated and reordered requests, while %s',
  async (_name, trouble) => {
    const weights = Object.entries({ ...EVERYDAY, ...BAD_NETWORK, ...trouble });
    const action = fc.constantFrom(
      ...weights.flatMap(([name, weight]) => Array(weight).fill(name)),
    );
    const step = fc.noBias(fc.tuple(action, fc.nat(3), fc.nat(999)));

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 150, maxLength: 150 }), async (steps) => {
        const world = await createWorld();
        for (const [name, app, choice] of steps) await world.actions[name](app, choice);
        await world.settle();
        await expectConverged(world);
      }),
      { numRuns: Number(process.env.SIMULATIONS ?? 6), endOnFailure: true },
    );
  },
);
