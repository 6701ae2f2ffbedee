import type { JournalEntry } from '@smart-trainer/core/ride/journal';
import { Recording } from '@smart-trainer/core/ride/recording';
import { RideRunner } from '@smart-trainer/core/ride/runner';
import { t } from 'i18next';
import { currentStore } from '@/services/deviceStore';
import { saveFinishedRide } from '@/services/records';
import { showToast } from '@/stores/feedback';
import { useRide } from '@/stores/ride';
import { runRide } from './activeRide';
import { tryRecordingLock, waitForRecordingLock } from './recordingLock';

/** The newest ride that can go on. Any other, and one that was ended but not saved, is saved now. */
async function rideToTakeUp() {
  const { journal } = currentStore();
  const found = [];
  for (const rideId of await journal.rideIds()) {
    const rows = await journal.read<JournalEntry[]>(rideId);
    const recording = Recording.fromJournal(rows);
    if (recording) found.push({ rideId, recording, rowCount: rows.length });
    else showToast(t('ride.unfinished.unreadable'), 'danger');
  }
  found.sort((a, b) => b.recording.movedAt - a.recording.movedAt);
  const newest = found.find(({ recording }) => !recording.hasEnded);
  for (const { recording } of found.filter((other) => other !== newest)) {
    const { stored } = await saveFinishedRide(recording.toRide());
    if (stored) showToast(t('ride.unfinished.saved'));
  }
  return newest;
}

async function takeUpJournal(signal: AbortSignal) {
  if ((await currentStore().journal.rideIds()).length === 0) return;
  let releaseLock = await tryRecordingLock();
  if (!releaseLock) {
    // The journal is another tab's. If that tab closes or crashes, its ride is taken up here.
    useRide.setState({ status: 'elsewhere' });
    releaseLock = await waitForRecordingLock();
  }
  let ride;
  try {
    ride = signal.aborted ? undefined : await rideToTakeUp();
  } finally {
    if (!ride) releaseLock?.();
  }
  if (!ride || !releaseLock) return;
  const { rideId, recording, rowCount } = ride;
  runRide(rideId, releaseLock, (host) => RideRunner.recover(host, recording, rowCount));
}

/** Brings back, paused, a ride that a reload or a crash interrupted. */
export async function recoverRide(signal: AbortSignal) {
  useRide.setState({ status: 'looking' });
  await takeUpJournal(signal).catch(() => {
    if (!signal.aborted) showToast(t('ride.unfinished.unreadable'), 'danger');
  });
  if (useRide.getState().status !== 'live') useRide.setState({ status: 'none' });
}
