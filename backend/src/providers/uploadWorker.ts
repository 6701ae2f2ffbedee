import { addMinutes } from 'date-fns/addMinutes';
import { driverErrorOf, isDatabaseAway } from '../database/errors';
import { ApiFailure } from '../failures';
import { claimUpload } from '../models/uploads';
import { offered, type ProviderContext } from './providers';
import { advanceUpload } from './uploadStep';

const LOOK_EVERY_MS = 1000;
/** So that one slow call does not hold up every other rider's upload. */
const MOST_LANES = 4;
/** Longer than a step's calls can take together, and the wait after a crash. */
const LEASE_MIN = 2;

export interface UploadWorker {
  /** Looks at the queue at once. Resolves when this process has nothing more that is due. */
  wake(): Promise<unknown>;
  /** Lets the steps in hand finish: a refresh that is cut off would lose the rider's grant. */
  stop(): Promise<unknown>;
}

/** All its state is in the uploads table, so any number of processes may run one. */
export function startUploadWorker(context: ProviderContext): UploadWorker {
  const { db, log, now } = context;
  const targets = offered(context.providers);
  const lanes = new Set<Promise<void>>();
  let isRunning = targets.length > 0;

  async function workThroughQueue() {
    while (isRunning) {
      const upload = await claimUpload(db, targets, now(), addMinutes(now(), LEASE_MIN));
      if (!upload) return;
      await advanceUpload(context, upload);
    }
  }

  function report(error: unknown) {
    // An ApiFailure here is an account deleted in mid-step. An outage is logged by the requests.
    if (error instanceof ApiFailure || isDatabaseAway(error)) return;
    log.error({ stack: driverErrorOf(error).stack }, 'the upload worker failed');
  }

  function wake() {
    if (lanes.size < MOST_LANES) {
      const lane: Promise<void> = workThroughQueue()
        .catch(report)
        .finally(() => lanes.delete(lane));
      lanes.add(lane);
    }
    return Promise.all(lanes);
  }

  const timer = isRunning ? setInterval(wake, LOOK_EVERY_MS) : undefined;
  return {
    wake,
    stop() {
      isRunning = false;
      clearInterval(timer);
      return Promise.all(lanes);
    },
  };
}
