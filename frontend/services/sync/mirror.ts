import { useRecords } from '@/stores/records';
import { useSync } from '@/stores/sync';
import { createTurns } from '@/utils/turns';
import type { Change, DeviceStore } from '../deviceStore/store';
import { ONLY, type Table, type Tables } from '../deviceStore/tables';
import { outboxKey } from './outbox';

const MIRRORED = ['profile', 'standing', 'workouts', 'plan', 'outbox', 'rides'] as const;
type Mirrored = (typeof MIRRORED)[number];
type Rows = { [Name in Mirrored]: Map<string, Tables[Name]> };

export const isMirrored = (change: Change): change is Change & { table: Mirrored } =>
  (MIRRORED as readonly Table[]).includes(change.table);

// ISO times and dates sort as text, and `localeCompare` is slow on a phone. Ids break ties.
const ascending = (one: string, other: string) => Number(one > other) - Number(one < other);

/** Keeps the screens' copy of a store. A row that has not changed stays the same object. */
export function createMirror(read: DeviceStore['read'], signal: AbortSignal) {
  const rows = Object.fromEntries(MIRRORED.map((table) => [table, new Map()])) as Rows;
  const inTurn = createTurns();
  let hasRides = false;

  function libraryAndPlan() {
    const workouts = [...rows.workouts.values()].filter(
      ({ saved, deletedAt }) => saved && !deletedAt,
    );
    const inLibrary = new Set(workouts.map(({ id }) => id));
    return {
      workouts: workouts.sort((one, other) =>
        ascending(other.createdAt + other.id, one.createdAt + one.id),
      ),
      plan: [...rows.plan.values()]
        .filter(({ deletedAt, workoutId }) => !deletedAt && inLibrary.has(workoutId))
        .sort((one, other) => ascending(one.date + one.id, other.date + other.id)),
    };
  }

  function publish(changed: ReadonlySet<Mirrored>) {
    if (signal.aborted || changed.size === 0) return;
    useRecords.setState(({ standing }) => ({
      profile: rows.profile.get(ONLY) ?? null,
      standing: (changed.has('standing') && rows.standing.get(ONLY)) || standing,
      ...((changed.has('workouts') || changed.has('plan')) && libraryAndPlan()),
      ...(changed.has('rides') &&
        hasRides && {
          rides: [...rows.rides.values()].sort((one, other) =>
            ascending(other.startedAt + other.id, one.startedAt + one.id),
          ),
        }),
    }));
    if (changed.has('outbox')) {
      const entries = [...rows.outbox.values()];
      const refused = entries.filter(({ refusal }) => refusal);
      useSync.setState({ waiting: entries.length - refused.length, refused });
    }
  }

  function setRow<Name extends Mirrored>(table: Name, key: string, row?: Tables[Name]) {
    if (JSON.stringify(rows[table].get(key)) === JSON.stringify(row)) return false;
    if (row) rows[table].set(key, row);
    else rows[table].delete(key);
    return true;
  }

  const keyOf = (table: Mirrored, row: Tables[Mirrored]) => {
    if (table === 'profile' || table === 'standing' || !('id' in row)) return ONLY;
    return 'table' in row ? outboxKey(row.table, row.id) : row.id;
  };

  async function loadTable<Name extends Mirrored>(table: Name) {
    for (const row of await read((tx) => tx.list(table))) rows[table].set(keyOf(table, row), row);
  }

  return {
    /** All that Home needs. Rides can run to thousands, so they follow. */
    load: () =>
      inTurn(async () => {
        const tables = MIRRORED.filter((table) => table !== 'rides');
        await Promise.all(tables.map(loadTable));
        publish(new Set(tables));
      }),

    loadRides: () =>
      inTurn(async () => {
        await loadTable('rides');
        hasRides = true;
        publish(new Set(['rides']));
      }),

    /** Reads again the rows that this tab or another has written. */
    refresh: (changes: readonly Change[]) =>
      inTurn(async () => {
        const changed = new Set<Mirrored>();
        await read((tx) =>
          Promise.all(
            changes.filter(isMirrored).map(async ({ table, key }) => {
              if (setRow(table, key, await tx.get(table, key))) changed.add(table);
            }),
          ),
        );
        publish(changed);
      }),

    /** Shows a ride that the store could not take. */
    showRide(ride: Tables['rides']) {
      rows.rides.set(ride.id, ride);
      publish(new Set(['rides']));
    },
  };
}
