import type { OtherTabs } from './tabNews';

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs = { tell: () => undefined, listen: () => undefined };
