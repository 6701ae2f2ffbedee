/** A browser has only a coarse buzz, which is too much for a tap. */
export const tapHaptic = () => {};

export function cueHaptic() {
  // Before the first touch, Chrome refuses to vibrate and logs an error.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(200);
}
