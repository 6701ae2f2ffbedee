import type { RideOverview } from '../ride/schema';
import type { Workout } from '../workout/schema';
import type { Credits } from './credits';
import type { Entitlement } from './entitlement';
import type { PlanItem } from './plan';
import type { Profile } from './profile';
import type { Connections } from './uploads';

export interface Failure {
  code: string;
  message: string;
}

interface Paged {
  /** Pass it as `since` to get what follows. */
  cursor: string;
  more: boolean;
}

export interface Page<Item> extends Paged {
  items: Item[];
}

/** What only the server decides about an account. */
export interface Standing {
  entitlement: Entitlement;
  credits: Credits;
  billing: 'off' | 'test';
  connections: Connections;
}

/** Everything that changed after a cursor, deletions included, so that a quiet sync is one call. */
export interface Changes extends Paged {
  profile: Profile | null;
  workouts: Workout[];
  plan: PlanItem[];
  rides: RideOverview[];
  standing: Standing;
}
