import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import { NOTHING_TO_SYNC, useSync } from '@/stores/sync';
import { api, describeError } from './api';
import { clock } from './clock';
import { openDatabase } from './deviceStore/openDatabase';
import { createDeviceStore, StoreError } from './deviceStore/store';
import { otherTabs } from './otherTabs';
import { createSyncEngine } from './sync/engine';
import { createMirror, isMirrored } from './sync/mirror';
import { createRemote } from './sync/remote';
import { overviewOf } from './sync/rides';
import { createScheduler } from './sync/scheduler';
import { unstoredRidesOf } from './sync/unstoredRides';

/** Joins one rider's store to the server, to the screens and to other tabs. */
async function connect(userId: string) {
  const database = await openDatabase(`rider-${userId}`).catch((cause: unknown) => {
    throw new StoreError('The device store would not open', { cause });
  });
  const closing = new AbortController();
  const { signal } = closing;

  const store = createDeviceStore(database, async (written) => {
    const changes = written.filter(isMirrored);
    if (changes.length === 0) return;
    otherTabs.tell({ about: 'records', userId, changes });
    await mirror.refresh(changes);
  });
  const mirror = createMirror(store.read, signal);
  const remote = createRemote(api, signal);
  const engine = createSyncEngine(store, remote);
  const unstored = unstoredRidesOf(userId, store, remote);

  // Reading a long ride stalls the screen for a moment, so it waits until the rider has finished.
  const samples = createScheduler(
    () => engine.pullSamples(() => useSession.getState().holds === 0),
    clock.after,
  );

  const report = (state: Partial<typeof NOTHING_TO_SYNC>) => {
    if (!signal.aborted) useSync.setState({ ...state, unstored: unstored.atRisk() });
  };

  const sync = createScheduler(async () => {
    report({ syncing: true });
    try {
      await unstored.rescue();
      await engine.exchange();
    } catch (error) {
      report({ syncing: false, problem: describeError(error) });
      throw error;
    }
    report({ syncing: false, problem: null });
    void samples.request();
  }, clock.after);

  return {
    userId,
    store,
    remote,
    engine,
    mirror,
    unstored,
    sync: sync.request,
    /** What can wait until Home is on screen. */
    async loadRest() {
      unstored.all().map(overviewOf).forEach(mirror.showRide);
      await mirror.loadRides().catch((error: unknown) => report({ problem: describeError(error) }));
      await sync.request();
    },
    stop() {
      closing.abort();
      sync.stop();
      samples.stop();
    },
  };
}

let opened: Awaited<ReturnType<typeof connect>> | null = null;

export const openedAccount = () => opened;

export function currentAccount() {
  if (!opened) throw new Error('Nobody is signed in');
  return opened;
}

/** Resolves once the profile, the library and the plan are on the screens' store. */
export async function openAccount(userId: string) {
  opened = await connect(userId);
  await opened.mirror.load();
  return opened;
}

/** Unsent work stays in the rider's own store, unless it is erased. */
export async function closeAccount(how: 'close' | 'erase') {
  const account = opened;
  opened = null;
  account?.stop();
  useRecords.setState(useRecords.getInitialState());
  useSync.setState(NOTHING_TO_SYNC);
  await account?.store[how]();
}
