import { randomUUID } from 'node:crypto';
import { aRide, aWorkout, THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { aPlanItem } from '../testing/records';
import { TEST_PROFILE, type TestRider } from '../testing/server';
import { failure, serverForSuite, times } from '../testing/suite';

const server = serverForSuite();
let rider: TestRider;
beforeEach(async () => {
  rider = await server.addRider(null);
});

const at = (hour: number) => `2027-01-06T${10 + hour}:00:00.000Z`;
const put = async (list: string, record: { id: string; [field: string]: unknown }) =>
  (await rider.put(`/${list}/${record.id}`, record)).body;
const itemsOf = async (path: string) => (await rider.get(path)).body.items;

describe('the profile', () => {
  it('is absent at first, and becomes the next version when sent without one', async () => {
    expect(await rider.get('/profile')).toMatchObject(failure(404, 'not_found'));
    await rider.put('/profile', { ...TEST_PROFILE, weightKg: 70.5 });
    await rider.put('/profile', { ...TEST_PROFILE, ftpWatts: 260, maxHr: null });
    expect((await rider.get('/profile')).body).toEqual({
      ...TEST_PROFILE,
      ftpWatts: 260,
      userId: rider.id,
      version: 2,
      updatedAt: at(2),
    });
  });

  it('answers a stale write with the version that won', async () => {
    await rider.put('/profile', { ...TEST_PROFILE, version: 3, updatedAt: at(0) });
    const stale = { ...TEST_PROFILE, ftpWatts: 100, version: 2, updatedAt: at(9) };
    expect((await rider.put('/profile', stale)).body).toMatchObject({ ftpWatts: 250, version: 3 });
  });
});

describe.each([
  ['workouts', aWorkout],
  ['plan', (changes = {}) => aPlanItem(randomUUID(), changes)],
])('%s', (list, aRecord) => {
  it('keeps the highest version, then the latest, in whatever order the writes race', async () => {
    const write = fc.record({
      version: fc.integer({ min: 1, max: 3 }),
      updatedAt: fc.integer({ min: 0, max: 3 }).map(at),
      deletedAt: fc.constantFrom(undefined, at(0)),
    });
    const rank = ({ version, updatedAt }) => `${version} ${updatedAt}`;
    const writes = fc.uniqueArray(write, { selector: rank, minLength: 2, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(writes, async (stamps) => {
        const record = aRecord();
        await Promise.all(stamps.map((stamp) => put(list, { ...record, ...stamp })));
        const best = stamps.reduce((a, b) => (rank(a) > rank(b) ? a : b));
        expect((await itemsOf(`/${list}?since=0`)).find(({ id }) => id === record.id)).toEqual({
          ...record,
          ...best,
          userId: rider.id,
        });
      }),
      { numRuns: 12 },
    );
  });

  it('compares times as moments, whatever their offset', async () => {
    const record = aRecord({ updatedAt: at(2) });
    await put(list, record);
    const earlier = await put(list, { ...record, updatedAt: '2027-01-06T13:00:00+02:00' });
    expect(earlier.updatedAt).toBe(at(2));
  });

  it('makes a delete the next version, once, and no stale write undoes it', async () => {
    const record = aRecord({ version: 4, updatedAt: at(0) });
    await put(list, record);
    const { body: deleted } = await rider.delete(`/${list}/${record.id}`);
    expect(deleted).toMatchObject({ version: 5, updatedAt: at(2), deletedAt: at(2) });

    server.setTime('2027-01-06T12:05:00Z');
    expect((await rider.delete(`/${list}/${record.id}`)).body).toEqual(deleted);
    for (const stamp of [
      {},
      { updatedAt: at(9) },
      { version: 5, updatedAt: at(1) },
      { version: undefined, updatedAt: undefined },
      { version: undefined, updatedAt: at(9) },
    ]) {
      expect(await put(list, { ...record, ...stamp })).toEqual(deleted);
    }
    expect(await itemsOf(`/${list}`)).toEqual([]);
    expect(await itemsOf(`/${list}?since=0`)).toEqual([deleted]);
  });

  it('keeps a delete that arrives before the record itself', async () => {
    const record = aRecord();
    await put(list, { ...record, version: 2, deletedAt: at(1) });
    expect((await put(list, record)).deletedAt).toBe(at(1));
  });

  it('takes the id from the address, in either case, and refuses a different one', async () => {
    const { id, ...fields } = aRecord();
    expect((await rider.put(`/${list}/${id.toUpperCase()}`, fields)).body.id).toBe(id);
    expect(await rider.put(`/${list}/${id}`, aRecord())).toMatchObject(failure(422, 'invalid'));
  });
});

describe('a workout', () => {
  it('needs only a name and intervals, and has its duration worked out', async () => {
    const fields = { id: randomUUID(), name: ' Tempo ', intervals: THRESHOLD_INTERVALS };
    await put('workouts', fields);
    expect(await put('workouts', { ...fields, durationSec: 1, prompt: null })).toMatchObject({
      name: 'Tempo',
      origin: 'manual',
      saved: true,
      durationSec: 2700,
      version: 2,
    });
  });

  it('never changes its origin', async () => {
    const workout = aWorkout({ origin: 'pro_coach' });
    await put('workouts', workout);
    expect(await put('workouts', { ...workout, origin: 'manual', version: 2 })).toMatchObject({
      origin: 'pro_coach',
      version: 2,
    });
  });

  it('is in no list while it is a draft, and Save wins even from a slow clock', async () => {
    const draft = aWorkout({ saved: false, updatedAt: at(5) });
    await put('workouts', draft);
    expect(await itemsOf('/workouts')).toEqual([]);
    expect((await rider.get('/sync')).body.workouts).toEqual([]);
    expect((await rider.get(`/workouts/${draft.id}`)).body).toMatchObject(draft);

    await put('workouts', { ...draft, saved: true, updatedAt: at(0) });
    expect(await itemsOf('/workouts')).toMatchObject([{ id: draft.id, saved: true }]);
  });

  it('tells other devices when it is taken out of the library', async () => {
    const workout = aWorkout();
    await put('workouts', workout);
    const { cursor } = (await rider.get('/workouts')).body;
    await put('workouts', { ...workout, saved: false, version: 2 });
    expect((await put('workouts', workout)).saved).toBe(false);
    expect(await itemsOf('/workouts')).toEqual([]);
    expect(await itemsOf(`/workouts?since=${cursor}`)).toMatchObject([{ saved: false }]);
  });

  it('takes its plan items with it when deleted, late ones too, and leaves its rides', async () => {
    const [workout, other] = await times(2, () => put('workouts', aWorkout()));
    await put('plan', aPlanItem(workout.id));
    const kept = await put('plan', aPlanItem(other.id));
    const { body: ride } = await rider.post('/rides', aRide(60, { workoutId: workout.id }));

    await rider.delete(`/workouts/${workout.id}`);
    expect(await put('plan', aPlanItem(workout.id))).toMatchObject({
      version: 2,
      deletedAt: at(2),
    });
    expect(await itemsOf('/plan')).toEqual([kept]);
    expect(await itemsOf('/plan?since=0')).toHaveLength(3);
    expect(await itemsOf('/rides')).toEqual([ride]);
  });
});
