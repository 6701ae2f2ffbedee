import type { Metric } from '@smart-trainer/core/ride/readings';
import { useSyncExternalStore } from 'react';
import { equipment } from '@/services/bluetooth/equipment';
import { clock } from '@/services/clock';

function subscribe(onChange: () => void) {
  const unsubscribe = equipment.subscribe(onChange);
  // No packet announces that a reading has gone stale.
  const timer = setInterval(onChange, 500);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** One device's own figure, whether or not a ride would use it. */
export const useLiveReading = (deviceId: string, metric: Metric) =>
  useSyncExternalStore(
    subscribe,
    () => equipment.pairings.link(deviceId)?.valueAt(metric, clock.now()) ?? null,
  );
