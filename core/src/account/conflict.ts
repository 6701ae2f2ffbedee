export interface Versioned {
  version: number;
  updatedAt: string;
}

/** The higher version wins, then the later `updatedAt`. On a full tie neither supersedes the other. */
export const supersedes = (incoming: Versioned, held: Versioned) =>
  incoming.version === held.version
    ? Date.parse(incoming.updatedAt) > Date.parse(held.updatedAt)
    : incoming.version > held.version;

/** The stamp for one more save or a delete. `held` is absent for a new record. */
export const nextVersion = (held: Versioned | null | undefined, now: Date): Versioned => ({
  version: (held?.version ?? 0) + 1,
  updatedAt: now.toISOString(),
});
