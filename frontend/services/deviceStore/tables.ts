import type { PlanItem } from '@smart-trainer/core/account/plan';
import type { Profile } from '@smart-trainer/core/account/profile';
import type { Failure, Standing } from '@smart-trainer/core/account/replies';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import type { Workout } from '@smart-trainer/core/workout/schema';
import type { PackedSamples } from './samples';

/** The key of the one row in a table that holds a single value. */
export const ONLY = 'only';

/** Records that are edited, and so carry a version. */
export type EditedTable = 'profile' | 'workouts' | 'plan';
export type SyncedTable = EditedTable | 'rides';

/** Points at a record that the server is not known to hold yet. */
export interface OutboxEntry {
  table: SyncedTable;
  id: string;
  refusal?: Failure;
}

export interface Tables {
  profile: Profile;
  workouts: Workout;
  plan: PlanItem;
  rides: RideOverview;
  /** Apart from `rides`, so that a list never reads them. */
  samples: PackedSamples;
  /** Rides from other devices whose samples are still to be fetched. */
  wantedSamples: Pick<RideOverview, 'id' | 'startedAt'>;
  outbox: OutboxEntry;
  cursor: string;
  standing: Standing;
  journal: unknown;
  drafts: unknown;
}
export type Table = keyof Tables;

export const TABLES = [
  'profile',
  'workouts',
  'plan',
  'rides',
  'samples',
  'wantedSamples',
  'outbox',
  'cursor',
  'standing',
  'journal',
  'drafts',
] as const satisfies readonly Table[];
