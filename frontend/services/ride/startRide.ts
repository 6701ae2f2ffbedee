import { isLocked } from '@smart-trainer/core/account/entitlement';
import type { RideSetup } from '@smart-trainer/core/ride/journal';
import { RideRunner } from '@smart-trainer/core/ride/runner';
import type { RiddenWorkout } from '@smart-trainer/core/ride/schema';
import type { Instant } from '@smart-trainer/core/ride/state';
import { toIntervals } from '@smart-trainer/core/workout/intervals';
import { router } from 'expo-router';
import { t } from 'i18next';
import { clock } from '@/services/clock';
import { showToast } from '@/stores/feedback';
import { useRecords } from '@/stores/records';
import { useRide } from '@/stores/ride';
import { newId } from '@/utils/newId';
import { runRide } from './activeRide';
import { startingFreeWatts } from './freeWatts';
import { tryRecordingLock } from './recordingLock';

type WorkoutToRide = RiddenWorkout & { id: string };

/** An interrupted ride may be about to come back, and two rides must never run at once. */
const journalsRead = () =>
  new Promise<void>((resolve) => {
    if (useRide.getState().status !== 'looking') return resolve();
    const stop = useRide.subscribe(() => {
      stop();
      resolve(journalsRead());
    });
  });

async function begin(workout: WorkoutToRide | null, tappedAt: Instant) {
  await journalsRead();
  const { status } = useRide.getState();
  const { profile, standing } = useRecords.getState();
  if (!profile) return;
  if (status === 'live') {
    showToast(t('ride.alreadyRiding'), 'accent');
    return router.push('/ride');
  }
  if (workout && isLocked(workout.origin, standing.entitlement, new Date())) {
    return router.push('/paywall');
  }

  const { ftpWatts, maxHr = null } = profile;
  const freeWatts = await startingFreeWatts(ftpWatts);
  const releaseLock = await tryRecordingLock();
  if (!releaseLock) return showToast(t('ride.elsewhere.toast'), 'danger');

  const setup: RideSetup = {
    id: newId(),
    ftpWatts,
    maxHr,
    workoutId: workout?.id ?? null,
    workout: workout && {
      name: workout.name,
      origin: workout.origin,
      intervals: toIntervals(workout.intervals),
    },
    utcOffsetMin: 0 - new Date(tappedAt.wallTime).getTimezoneOffset(),
  };
  const settings = { intensityPct: 100, freeWatts, controlOn: true };
  runRide(setup.id, releaseLock, (host) => RideRunner.start(host, setup, settings, tappedAt));
  router.push('/ride');
}

let isStarting = false;

/** Starts a workout, or a free ride for null, and opens the Ride screen. */
export function startRide(workout: WorkoutToRide | null) {
  if (isStarting) return;
  isStarting = true;
  const tappedAt = { now: clock.now(), wallTime: clock.wallTime() };
  void begin(workout, tappedAt).finally(() => (isStarting = false));
}
