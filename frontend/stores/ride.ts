import type { RideView } from '@smart-trainer/core/ride/view';
import { create } from 'zustand';

interface RideStore {
  /**
   * `looking`: this device's journals have not been read yet. `elsewhere`: another tab is
   * recording. `closing`: the ride is over, but its screen has not been left yet.
   */
  status: 'looking' | 'none' | 'elsewhere' | 'live' | 'closing';
  /** The latest view. It outlives the ride, so that a screen which is closing has values to show. */
  view: RideView | null;
  isOnScreen: boolean;
}

export const useRide = create<RideStore>(() => ({
  status: 'looking',
  view: null,
  isOnScreen: false,
}));

/** One value of the ride, for components that are mounted only once there is a ride. */
export function useRideValue<T>(select: (view: RideView) => T): T {
  return useRide(({ view }) => {
    if (!view) throw new Error('There is no ride to show.');
    return select(view);
  });
}

/** For the Ride screen, while it has the focus. Returns what to do when it loses it. */
export function markOnScreen() {
  useRide.setState({ isOnScreen: true });
  return () =>
    useRide.setState(({ status }) => ({
      isOnScreen: false,
      status: status === 'closing' ? 'none' : status,
    }));
}

/** Calls back with one value of the ride, now and whenever it changes. Returns the way to stop. */
export function watchRideValue<T>(select: (view: RideView) => T, onValue: (value: T) => void) {
  let last: T | undefined;
  const check = ({ view }: RideStore) => {
    const value = view && select(view);
    if (value !== null && value !== last) onValue((last = value));
  };
  check(useRide.getState());
  return useRide.subscribe(check);
}
