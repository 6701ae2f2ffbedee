/** A phone gives no warning before it closes an app; the journal covers that. */
export const guardLeaving = () => () => {};
