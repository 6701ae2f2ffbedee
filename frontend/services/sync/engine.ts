import type { Standing } from '@smart-trainer/core/account/replies';
import type { Ride } from '@smart-trainer/core/ride/schema';
import type { DeviceStore } from '../deviceStore/store';
import { ONLY } from '../deviceStore/tables';
import { hasStatus } from '../http/ApiError';
import { mergeChanges } from './merge';
import { enqueueEverything, waitingEntries } from './outbox';
import { pushEntries } from './push';
import type { Remote } from './remote';
import { getRide, putSamples } from './rides';

/** Reading can turn up more to send, if the server has just been restored. */
const MOST_ROUNDS = 2;

/**
 * Keeps one store in step with the server. It has no timers and takes no locks: every step is a
 * transaction that checks what it builds on, so two tabs may run it over the same store at once.
 */
export function createSyncEngine(store: DeviceStore, remote: Remote) {
  let standingUpdates = 0;

  /** Says whether more pages follow. */
  async function pullPage() {
    const since = await store.read((tx) => tx.get('cursor', ONLY));
    const updatesBefore = standingUpdates;
    const changes = await remote.changes(since).catch((error: unknown) => {
      if (since !== undefined && hasStatus(error, 410)) return null;
      throw error;
    });

    return store.write(async (tx) => {
      // Another tab has moved on, so this page may be older than what the store holds.
      if ((await tx.get('cursor', ONLY)) !== since) return true;
      if (!changes) {
        // The server was restored from a backup. Reading it all again ticks off what it still has.
        await enqueueEverything(tx);
        await tx.delete('cursor', ONLY);
        return true;
      }
      await mergeChanges(tx, changes);
      await tx.put('cursor', ONLY, changes.cursor);
      if (standingUpdates === updatesBefore) await tx.put('standing', ONLY, changes.standing);
      return changes.more;
    });
  }

  async function pull() {
    while (await pullPage());
  }

  async function fetchRide(id: string): Promise<Ride> {
    const overview = await store.read((tx) => tx.get('rides', id));
    return remote.ride(id, overview?.summary.durationSec);
  }

  return {
    /** The first page has the profile, which tells a new rider from a known one on a new device. */
    pullPage,

    /**
     * A record leaves the outbox only when it comes back among the server's changes. So a lost
     * answer costs no second upload, and the cursor covers all that this device has handed over:
     * a restored backup that lacks any of it will not know the cursor.
     */
    async exchange() {
      await pull();
      for (let round = 0; round < MOST_ROUNDS; round++) {
        const entries = await store.read(waitingEntries);
        if (entries.length === 0) return;
        const fault = await pushEntries(store, remote, entries);
        await pull();
        if (fault) throw fault;
      }
    },

    /** Fetches the samples of other devices' rides, newest first, for as long as `mayGoOn`. */
    async pullSamples(mayGoOn: () => boolean) {
      const wanted = await store.read((tx) => tx.list('wantedSamples'));
      wanted.sort((one, other) => Date.parse(other.startedAt) - Date.parse(one.startedAt));
      for (const { id } of wanted) {
        if (!mayGoOn()) return;
        if (!(await store.read((tx) => tx.get('wantedSamples', id)))) continue;
        try {
          const ride = await fetchRide(id);
          await store.write((tx) => putSamples(tx, ride));
        } catch (error) {
          // One ride must not hold up the older ones. A restored server, for one, lacks a ride
          // until a device that holds it has sent it again.
          if (!hasStatus(error, 404, 500)) throw error;
        }
      }
    },

    loadRide: async (id: string) => (await store.read((tx) => getRide(tx, id))) ?? fetchRide(id),

    /** Takes the standing from some other reply. A page already on its way must not undo it. */
    async putStanding(standing: Standing) {
      standingUpdates++;
      await store.write((tx) => tx.put('standing', ONLY, standing));
    },
  };
}
