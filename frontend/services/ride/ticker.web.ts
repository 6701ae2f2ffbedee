/** Ticks from a worker, whose timers a hidden tab does not hold back. Returns the way to stop. */
export function startTicker(tick: () => void) {
  const worker = new Worker('/ride-ticker.js');
  worker.onmessage = tick;
  return () => worker.terminate();
}
