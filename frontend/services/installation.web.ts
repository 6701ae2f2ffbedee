/**
 * Makes the page work offline. The browser lets a new release in once every tab of the app has
 * closed. Hurrying it is unsafe: the change can then come minutes late, in the middle of a ride.
 */
export function installApp() {
  // Browsers offer none of this over plain HTTP, except on the same machine.
  if (__DEV__ || !isSecureContext) return;
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}

/** Without this, a browser that is short of space may evict rides that have not synced. */
export function protectStorage() {
  if (isSecureContext) void navigator.storage.persist();
}
