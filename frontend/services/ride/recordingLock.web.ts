import type { Release } from './recordingLock';

// The browser frees the lock when its tab closes or crashes, so it can never be left behind.
const requestLock = (options: LockOptions) =>
  new Promise<Release | null>((resolve) => {
    // Over plain HTTP to another machine a browser offers no locks, and no Bluetooth either.
    if (!isSecureContext) return resolve(() => {});
    void navigator.locks.request('ride-recording', options, (lock) =>
      lock ? new Promise<void>((release) => resolve(release)) : resolve(null),
    );
  });

export const waitForRecordingLock = () => requestLock({});

/** Null while another tab is recording. */
export const tryRecordingLock = () => requestLock({ ifAvailable: true });
