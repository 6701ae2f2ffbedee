/** Ticks from a worker, whose timers a hidden tab does not hold back. Returns the way to stop. */
export function startTicker(tick: () => void) {
  const worker = new Worker('/ride-ticker.js');
  worker.onmessage = tick;
  // While the tab is shown its own timer is exact, and the worker is only a safeguard.
  const setPace = () => worker.postMessage(document.hidden ? 250 : 1000);
  setPace();
  document.addEventListener('visibilitychange', setPace);
  return () => {
    document.removeEventListener('visibilitychange', setPace);
    worker.terminate();
  };
}
