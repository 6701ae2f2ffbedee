import type { RiddenWorkout, RideDevice, Sample } from './schema';

/**
 * A ride in progress is a list of these entries, and everything that outlives a crash is rebuilt
 * from them. Journals stay on riders' devices across updates: add optional fields or new kinds
 * freely, but any other change needs a new version and a reader for the old one.
 */
export const JOURNAL_VERSION = 1;

/** What is fixed when a ride starts. */
export interface RideSetup {
  id: string;
  ftpWatts: number;
  maxHr: number | null;
  workoutId: string | null;
  /** Null in a free ride. */
  workout: RiddenWorkout | null;
  utcOffsetMin: number;
}

/** What the rider can adjust. */
export interface RideSettings {
  intensityPct: number;
  /** The target of a free ride. */
  freeWatts: number;
  controlOn: boolean;
}

/** Where the second now being ridden lies. Past the last interval, the workout has run out. */
export interface Position {
  intervalIndex: number;
  intervalSec: number;
}

export interface StartEntry {
  kind: 'start';
  version: typeof JOURNAL_VERSION;
  wallTime: number;
  setup: RideSetup;
  settings: RideSettings;
}

export type JournalEntry =
  | StartEntry
  | { kind: 'second'; wallTime: number; sample: Sample }
  /** Written when the pause is over. */
  | { kind: 'pause'; wallTime: number; seconds: number; auto: boolean }
  | { kind: 'skip' }
  | { kind: 'settings'; settings: RideSettings }
  | { kind: 'devices'; devices: RideDevice[]; simulated: boolean }
  /** The rider ended the ride, so it needs only to be saved. */
  | { kind: 'end' };

/** Rows of entries, in order, as the journal writer stored them. */
export type JournalRows = readonly (readonly JournalEntry[])[];
