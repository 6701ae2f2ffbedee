// A lock for pages without Web Locks. Its holder keeps an empty database open, and a browser lets
// nobody delete that database until the holder closes it, or its tab closes or crashes.
import { deleteDB, openDB } from 'idb';

/** Only the first in line is told that it is blocked. Those behind it hear nothing. */
const SILENCE_MEANS_HELD_MS = 2000;

/** Null if the lock is held and `ifAvailable` is set. Otherwise gives the way to release it. */
export function requestDatabaseLock(name: string, { ifAvailable }: LockOptions) {
  return new Promise<(() => void) | null>((resolve) => {
    let isWanted = true;
    function giveUp() {
      if (!ifAvailable) return;
      isWanted = false;
      resolve(null);
    }

    async function take() {
      while (isWanted) {
        await deleteDB(name, { blocked: giveUp });
        // Of several tabs that get this far together, only one creates the database.
        let isCreator = false;
        const held = await openDB(name, 1, { upgrade: () => void (isCreator = true) });
        if (isCreator && isWanted) return resolve(() => held.close());
        held.close();
      }
    }

    setTimeout(giveUp, SILENCE_MEANS_HELD_MS);
    // A browser too full for an empty database stores no journal for two tabs to fight over.
    take().catch(() => resolve(() => {}));
  });
}
