import { requestDatabaseLock } from './databaseLock';
import type { Release } from './recordingLock';

const NAME = 'ride-recording';

const requestWebLock = (options: LockOptions) =>
  new Promise<Release | null>((resolve) => {
    void navigator.locks.request(NAME, options, (lock) =>
      lock ? new Promise<void>((release) => resolve(release)) : resolve(null),
    );
  });

// The browser frees either lock when its tab closes or crashes, so it can never be left behind.
// It offers no Web Locks over plain HTTP to another machine.
const requestLock = (options: LockOptions) =>
  isSecureContext ? requestWebLock(options) : requestDatabaseLock(NAME, options);

export const waitForRecordingLock = () => requestLock({});

/** Null while another tab is recording. */
export const tryRecordingLock = () => requestLock({ ifAvailable: true });
