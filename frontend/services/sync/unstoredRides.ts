import type { Ride } from '@smart-trainer/core/ride/schema';
import type { DeviceStore } from '../deviceStore/store';
import type { Remote } from './remote';
import { putFinishedRide } from './rides';

type Held = Map<string, { ride: Ride; sent: boolean }>;

// By account, and outside any session, so that signing out does not drop them.
const heldByUser = new Map<string, Held>();

/** Finished rides that a full or broken store would not take. They stay in memory until it does. */
export function unstoredRidesOf(userId: string, store: DeviceStore, remote: Remote) {
  const held: Held = heldByUser.get(userId) ?? new Map();
  heldByUser.set(userId, held);

  return {
    add: (ride: Ride) => void held.set(ride.id, { ride, sent: false }),
    get: (id: string) => held.get(id)?.ride,
    all: () => [...held.values()].map(({ ride }) => ride),
    /** How many exist nowhere else. */
    atRisk: () => [...held.values()].filter(({ sent }) => !sent).length,

    /** Tries the store again, and failing that, the server. */
    async rescue() {
      for (const [id, entry] of held) {
        try {
          await store.write((tx) => putFinishedRide(tx, entry.ride, new Date()));
          held.delete(id);
        } catch {
          if (!entry.sent) await remote.postRide(entry.ride);
          entry.sent = true;
        }
      }
    },
  };
}
