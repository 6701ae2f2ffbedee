// What screens do to the rider's records. Each write resolves once it is on the device and in
// `useRecords`, whatever the network is doing; the server hears of it afterwards.
import type { ProfileSettings } from '@smart-trainer/core/account/profile';
import type { Standing } from '@smart-trainer/core/account/replies';
import type { Ride } from '@smart-trainer/core/ride/schema';
import type { Workout } from '@smart-trainer/core/workout/schema';
import { t } from 'i18next';
import { showToast } from '@/stores/feedback';
import { useRecords } from '@/stores/records';
import { newId } from '@/utils/newId';
import type { Writer } from './deviceStore/store';
import { currentAccount, openedAccount } from './openAccount';
import { addPlanItem, markDeleted, putProfile, putWorkout } from './sync/edits';
import { forgetRefusals, outboxEntry } from './sync/outbox';
import { overviewOf, putFinishedRide } from './sync/rides';

async function change<Result>(edit: (tx: Writer, now: Date) => Promise<Result>) {
  const { store, sync } = currentAccount();
  const result = await store.write((tx) => edit(tx, new Date()));
  void sync();
  return result;
}

export const saveProfile = (settings: ProfileSettings) =>
  change((tx, now) => putProfile(tx, settings, now));

/** Puts it in the library as its next version, and returns that. */
export const saveWorkout = (workout: Workout) => change((tx, now) => putWorkout(tx, workout, now));

/** Its plan items leave the screens at once, and the server deletes them. Its rides stay whole. */
export const deleteWorkout = (id: string) =>
  change((tx, now) => markDeleted(tx, 'workouts', id, now));

/** `date` is the rider's own day, as `2027-01-06`. */
export const planWorkout = (workoutId: string, date: string) =>
  change((tx, now) => addPlanItem(tx, { id: newId(), workoutId, date }, now));

export const removePlanItem = (id: string) => change((tx, now) => markDeleted(tx, 'plan', id, now));

/** If the device will not store it, the ride is kept in memory, and the rider is told. */
export async function saveFinishedRide(ride: Ride): Promise<{ stored: boolean }> {
  const { unstored, mirror, sync } = currentAccount();
  try {
    await change((tx, now) => putFinishedRide(tx, ride, now));
    return { stored: true };
  } catch {
    unstored.add(ride);
    mirror.showRide(overviewOf(ride));
    showToast(t('sync.unstored'), 'danger');
    void sync();
    return { stored: false };
  }
}

/** The whole ride: from the device, or else from the server. */
export async function loadRide(id: string): Promise<Ride> {
  const { unstored, engine } = currentAccount();
  return unstored.get(id) ?? engine.loadRide(id);
}

/** Resolves once the server holds the ride, and rejects with the reason if it cannot. */
export async function sendRideNow(id: string) {
  const { store, unstored, remote, sync } = currentAccount();
  const isUnsent = unstored.get(id) ?? (await store.read((tx) => outboxEntry(tx, 'rides', id)));
  if (!isUnsent) return;
  await remote.postRide(await loadRide(id));
  void sync();
}

/** Takes in what a reply said of the rider's entitlement, credits or connections. */
export async function applyStanding(update: Partial<Standing>) {
  const standing = { ...useRecords.getState().standing, ...update };
  useRecords.setState({ standing });
  // If it cannot be stored, the next sync brings it again.
  await openedAccount()
    ?.engine.putStanding(standing)
    .catch(() => undefined);
}

/** Never rejects: `useSync` tells how it went. */
export const syncNow = async () => openedAccount()?.sync();

/** Syncs, and offers the server once more what it has refused. */
export const retrySync = () => change(forgetRefusals);
