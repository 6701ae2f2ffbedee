import type { Clock } from '@smart-trainer/core/clock';

const RETRY_MS = { first: 2_000, longest: 60_000 };

/**
 * Runs `job` on request, never twice at once. Requests made during a run share one more run.
 * A timer is set only after a failure, so an idle app does nothing.
 */
export function createScheduler(job: () => Promise<void>, after: Clock['after']) {
  let running: Promise<void> | null = null;
  let following: Promise<void> | null = null;
  let retryMs = RETRY_MS.first;
  let cancelRetry: (() => void) | undefined;
  let stopped = false;

  async function run() {
    cancelRetry?.();
    try {
      await job();
      retryMs = RETRY_MS.first;
    } catch {
      if (!stopped) cancelRetry = after(retryMs, request);
      retryMs = Math.min(retryMs * 2, RETRY_MS.longest);
    }
  }

  /** Resolves when a run that began after this call has ended, well or not. */
  function request(): Promise<void> {
    if (stopped) return Promise.resolve();
    if (!running) return (running = run().finally(() => (running = null)));
    return (following ??= running.then(() => {
      following = null;
      return request();
    }));
  }

  return {
    request,
    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
