import type { RideSettings } from '@smart-trainer/core/ride/journal';
import type { RideCommand } from '@smart-trainer/core/ride/machine';
import type { RideHost, RideRunner } from '@smart-trainer/core/ride/runner';
import type { Ride } from '@smart-trainer/core/ride/schema';
import type { RideView } from '@smart-trainer/core/ride/view';
import { router } from 'expo-router';
import { t } from 'i18next';
import { shallow } from 'zustand/shallow';
import { equipment } from '@/services/bluetooth/equipment';
import { clock } from '@/services/clock';
import { currentStore } from '@/services/deviceStore';
import { saveFinishedRide } from '@/services/records';
import { holdSession } from '@/services/session';
import { showToast } from '@/stores/feedback';
import { useRide } from '@/stores/ride';
import { cueHaptic } from '@/utils/haptics';
import { rememberFreeWatts } from './freeWatts';
import { holdScreen } from './holdScreen';
import { guardLeaving } from './leaveGuard';
import type { Release } from './recordingLock';
import { startTicker } from './ticker';

let active: { runner: RideRunner; releases: Release[] } | null = null;

/** Most packets repeat the last figures, and then nothing on screen needs to hear of them. */
function isSameView(a: RideView, b: RideView) {
  for (const key of Object.keys(a) as (keyof RideView)[]) {
    if (a[key] !== b[key] && key !== 'notice') return false;
  }
  return shallow(a.notice, b.notice);
}

function show(view: RideView) {
  const { status, view: shown } = useRide.getState();
  const before = status === 'live' ? shown : null;
  if (before && isSameView(before, view)) return;
  useRide.setState({ status: 'live', view });
  if (before && before.intervalIndex !== view.intervalIndex) cueHaptic();
  if (view.isStoreFailing && !before?.isStoreFailing)
    showToast(t('ride.notice.storeFull'), 'danger');
}

function letGo() {
  active?.releases.forEach((release) => release());
  active = null;
  useRide.setState(({ isOnScreen }) => ({ status: isOnScreen ? 'closing' : 'none' }));
}

async function saveAndShow(ride: Ride) {
  await saveFinishedRide(ride);
  const open = useRide.getState().isOnScreen ? router.replace : router.push;
  open(`/summary/${ride.id}`);
  letGo();
}

/** Makes a ride the one in progress. It runs, whatever is on screen, until it is ended or left. */
export function runRide(rideId: string, releaseLock: Release, run: (host: RideHost) => RideRunner) {
  const { journal } = currentStore();
  const runner = run({
    clock,
    equipment,
    append: (row, entries) => journal.append(rideId, row, entries),
    show,
    ended: saveAndShow,
  });
  const stopTicker = startTicker(() => runner.tick());
  active = {
    runner,
    releases: [stopTicker, holdScreen(), guardLeaving(), holdSession(), releaseLock],
  };
}

export const commandRide = (command: RideCommand) => active?.runner.command(command);

export function adjustRide(settings: Partial<RideSettings>) {
  commandRide({ name: 'adjust', settings });
  if (settings.freeWatts !== undefined) rememberFreeWatts(settings.freeWatts);
}

/** Stops recording without saving. `tidy` runs while no other tab can take up the journal. */
export async function leaveRide(tidy?: () => Promise<void>) {
  if (!active) return;
  await active.runner.abandon();
  await tidy?.();
  letGo();
}
