/** Gives the lock back. */
export type Release = () => void;

// A phone runs one copy of the app, so the lock is always free.
export const waitForRecordingLock = async (): Promise<Release> => () => {};

export const tryRecordingLock: () => Promise<Release | null> = waitForRecordingLock;
