import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { aRide, aWorkout } from '@smart-trainer/core/testing/records';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { getRide, putFinishedRide } from '../sync/rides';
import { openDatabase as openSqlite } from './openDatabase.ts';
import { openDatabase as openIndexedDb } from './openDatabase.web';
import { createDeviceStore, StoreError } from './store';

vi.mock('expo-sqlite', () => import('../testing/expoSqlite'));

describe.each([
  ['SQLite', openSqlite],
  ['IndexedDB', openIndexedDb],
])('the device store on %s', (_name, openDatabase) => {
  const open = async (name: string = randomUUID(), onChange?) =>
    createDeviceStore(await openDatabase(name), onChange);

  test('keeps records across a restart, each account apart', async () => {
    const [name, workout] = [randomUUID(), aWorkout({ name: `O'Brien's "50%"; -- 🚴` })];
    const first = await open(name);
    await first.write((tx) => tx.put('workouts', workout.id, workout));
    await first.close();

    expect(await (await open(name)).read((tx) => tx.list('workouts'))).toEqual([workout]);
    expect(await (await open()).read((tx) => tx.list('workouts'))).toEqual([]);
  });

  test('undoes a failed write whole, tells nobody of it, and goes on working', async () => {
    const onChange = vi.fn();
    const store = await open(undefined, onChange);
    const ride = aRide();
    await store.journal.append(ride.id, 0, 'start');
    onChange.mockClear();

    const failing = store.write(async (tx) => {
      await putFinishedRide(tx, ride, new Date());
      throw new Error('interrupted');
    });

    await expect(failing).rejects.toBeInstanceOf(StoreError);
    expect(onChange).not.toHaveBeenCalled();
    expect(await store.read((tx) => tx.keys('rides'))).toEqual([]);
    expect(await store.read((tx) => tx.keys('outbox'))).toEqual([]);
    expect(await store.journal.read(ride.id)).toEqual(['start']);
  });

  test('runs racing writes one after another', async () => {
    const store = await open();
    const count = () =>
      store.write(async (tx) =>
        tx.put('drafts', 'n', Number((await tx.get('drafts', 'n')) ?? 0) + 1),
      );
    await Promise.all(Array.from({ length: 20 }, count));
    expect(await store.drafts.get('n')).toBe(20);
  });

  test("reads a journal in order, and clears one ride's alone", async () => {
    const { journal } = await open();
    for (const sequence of [100, 9, 10, 0, 9]) await journal.append('a', sequence, { sequence });
    await journal.append('ab', 0, 'other');

    expect(await journal.read('a')).toEqual([0, 9, 10, 100].map((sequence) => ({ sequence })));
    expect(await journal.rideIds()).toEqual(['a', 'ab']);
    await journal.clear('a');
    expect(await journal.rideIds()).toEqual(['ab']);
  });

  test('puts, replaces, lists and deletes drafts', async () => {
    const { drafts } = await open();
    await drafts.put('one', { name: 'first' });
    await drafts.put('one', { name: 'second' });
    await drafts.put('two', { name: 'third' });
    await drafts.delete('two');
    expect(await drafts.list()).toEqual([{ name: 'second' }]);
    expect(await drafts.get('two')).toBeUndefined();
  });

  test('gives back every reading exactly, and keeps a missing one apart from zero', async () => {
    const store = await open();
    const reading = fc.option(fc.oneof(fc.nat(3), fc.double({ min: 1e-9, max: 1e9, noNaN: true })));
    const sample = fc.record(
      { powerW: reading, cadenceRpm: reading, hrBpm: reading, targetW: reading, speedKph: reading },
      { noNullPrototype: true },
    );
    await fc.assert(
      fc.asyncProperty(fc.array(sample), async (readings) => {
        const ride = aRide(0, { samples: readings.map((values, t) => ({ t, ...values })) });
        await store.write((tx) => putFinishedRide(tx, ride, new Date()));
        expect(await store.read((tx) => getRide(tx, ride.id))).toEqual(ride);
      }),
    );
  });

  test('leaves nothing behind once erased', async () => {
    const name = randomUUID();
    const store = await open(name);
    await store.drafts.put('one', 1);
    await store.erase();

    await expect(store.drafts.put('two', 2)).rejects.toBeInstanceOf(StoreError);
    expect(await (await open(name)).drafts.list()).toEqual([]);
  });
});

test('a store is erased even while another tab has it open', async () => {
  const [here] = await Promise.all([openIndexedDb('shared'), openIndexedDb('shared')]);
  await here.erase();
  expect((await indexedDB.databases()).map(({ name }) => name)).not.toContain('shared');
});
