/** Phones have no second source of time: in the background, Bluetooth packets advance the ride. */
export const startTicker = (_tick: () => void) => () => {};
