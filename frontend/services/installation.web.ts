const TAB_LOCK = 'open-tab';

/** Every tab holds a share of one lock for as long as it lives, so that tabs can be counted. */
const announceTab = () =>
  new Promise<void>((announced) => {
    void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => {
      announced();
      return new Promise(() => undefined);
    });
  });

async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
}

async function register(isRideOpen: () => Promise<boolean>) {
  const { serviceWorker } = navigator;
  await announceTab();
  // Asked first, because registering can wait on the network until the rider is busy.
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting && (await isOnlyTab()) && !(await isRideOpen())) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register('/sw.js');
}

/**
 * Makes the page work offline. A new release takes over only at a launch with no other tab and no
 * open ride, because taking over drops the files that running pages may still load.
 */
export function installApp(isRideOpen: () => Promise<boolean>) {
  // Browsers offer none of this over plain HTTP, except on the same machine.
  if (__DEV__ || !isSecureContext) return;
  register(isRideOpen).catch(() => undefined);
}

/** Without this, a browser that is short of space may evict rides that have not synced. */
export function protectStorage() {
  if (isSecureContext) void navigator.storage.persist();
}
