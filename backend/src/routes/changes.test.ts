import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { changes } from '../models/changes';
import { storePlanItems } from '../models/planItems';
import { markRidesChanged } from '../models/rides';
import { withAccount } from '../models/users';
import { aPlanItem } from '../testing/records';
import { TEST_PROFILE, type TestRider } from '../testing/server';
import { failure, serverForSuite, times } from '../testing/suite';

const server = serverForSuite();
let rider: TestRider;
beforeEach(async () => {
  rider = await server.addRider();
});

/** A workout, a plan item or a ride, by turns. */
async function addRecord(index: number): Promise<string> {
  const workout = aWorkout();
  const send = [
    () => rider.put(`/workouts/${workout.id}`, workout),
    () => rider.put(`/plan/${workout.id}`, aPlanItem(workout.id, { id: workout.id })),
    () => rider.post('/rides', aRide(5)),
  ][index % 3];
  return (await send()).body.id;
}

const sync = async (query = '') => (await rider.get(`/sync?${query}`)).body;
const idsIn = (page) => [...page.workouts, ...page.plan, ...page.rides].map(({ id }) => id);

it('answers a sync with nothing new in under 2 kB, with the profile and standing', async () => {
  await times(6, addRecord);
  const { cursor } = await sync();
  const quiet = await sync(`since=${cursor}`);
  expect(quiet).toMatchObject({
    cursor,
    more: false,
    profile: TEST_PROFILE,
    standing: { entitlement: { tier: 'free' }, credits: { monthKey: '2027-01' }, billing: 'off' },
  });
  expect(idsIn(quiet)).toEqual([]);
  expect(JSON.stringify(quiet).length).toBeLessThan(2000);
});

it.each([1, 4, 11, 12])('gives every record once, in pages of %i', async (limit) => {
  const ids = await times(12, addRecord);
  const pages = [await sync(`limit=${limit}`)];
  while (pages.at(-1).more) pages.push(await sync(`limit=${limit}&since=${pages.at(-1).cursor}`));
  expect(pages).toHaveLength(Math.ceil(12 / limit));
  expect(pages.flatMap(idsIn).sort()).toEqual(ids.sort());
});

it('misses no write that commits while a device is reading', async () => {
  let isWriting = true;
  const written = times(60, addRecord).finally(() => (isWriting = false));
  const seen: string[] = [];
  for (let cursor = '', isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await sync(`since=${cursor}`);
    seen.push(...idsIn(page));
    cursor = page.cursor;
  }
  expect(seen.sort()).toEqual((await written).sort());
});

it('pages a list by `since` or by `cursor`, newest ride first', async () => {
  for (const day of [2, 3, 1]) {
    await rider.post('/rides', aRide(5, { startedAt: `2027-01-0${day}T08:00:00Z` }));
  }
  const daysIn = ({ items }) => items.map((ride) => new Date(ride.startedAt).getUTCDate());
  const { body: first } = await rider.get('/rides?limit=2');
  expect([daysIn(first), first.more]).toEqual([[3, 2], true]);
  for (const name of ['since', 'cursor']) {
    const { body: second } = await rider.get(`/rides?${name}=${first.cursor}`);
    expect([daysIn(second), second.more]).toEqual([[1], false]);
  }
});

it('sends each of many records that changed together, however small the pages', async () => {
  const workout = aWorkout();
  await rider.put(`/workouts/${workout.id}`, workout);
  const items = Array.from({ length: 2100 }, () => aPlanItem(workout.id));
  await withAccount(server.db, rider.id, (tx) => storePlanItems(tx, rider.id, items));
  const rideIds = await times(3, () => addRecord(2));
  const { cursor } = (await rider.get('/rides')).body;

  await withAccount(server.db, rider.id, (tx) =>
    markRidesChanged(tx, rider.id, [...rideIds, ...rideIds]),
  );
  await rider.delete(`/workouts/${workout.id}`);
  const pages = [await sync(`since=${cursor}&limit=2`)];
  while (pages.at(-1).more) pages.push(await sync(`since=${pages.at(-1).cursor}`));
  const changed = [...rideIds, workout.id, ...items.map(({ id }) => id)];
  expect(idsIn(pages[0])).toHaveLength(2);
  expect(pages.flatMap(idsIn).sort()).toEqual(changed.sort());
  expect((await rider.get('/plan')).body.items).toEqual([]);
});

it('refuses a cursor from before a restore, even once the count has passed it', async () => {
  await addRecord(0);
  const { cursor } = await sync();
  await server.db.delete(changes).where(eq(changes.userId, rider.id));
  expect(await rider.get(`/sync?since=${cursor}`)).toMatchObject(failure(410, 'cursor_unknown'));
  await times(3, addRecord);
  expect(await rider.get(`/sync?since=${cursor}`)).toMatchObject(failure(410, 'cursor_unknown'));
});
