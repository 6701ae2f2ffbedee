import type { Provider } from '@smart-trainer/core/account/uploads';
import { api } from './api';
import { clock } from './clock';
import { sendRideNow, syncNow } from './records';

const FIRST_LOOK_MS = 1000;
const SLOWEST_LOOK_MS = 15_000;

/** The server uploads its own copy of the ride, so one that has not synced yet goes first. */
export async function requestUpload(rideId: string, provider: Provider) {
  await sendRideNow(rideId);
  try {
    await api.post(`/rides/${rideId}/upload/${provider}`);
  } finally {
    // Also after a refusal, which may mean that another device has disconnected the provider.
    await syncNow();
  }
}

/** Syncs until it is stopped, less and less often: a provider can take seconds or hours. */
export function watchUploads() {
  let cancel: () => void;
  function lookAfter(delayMs: number) {
    cancel = clock.after(delayMs, () => {
      void syncNow();
      lookAfter(Math.min(delayMs * 1.25, SLOWEST_LOOK_MS));
    });
  }
  lookAfter(FIRST_LOOK_MS);
  return () => cancel();
}
