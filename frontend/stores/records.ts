import { unusedCredits } from '@smart-trainer/core/account/credits';
import { FREE_ENTITLEMENT } from '@smart-trainer/core/account/entitlement';
import type { PlanItem } from '@smart-trainer/core/account/plan';
import type { Profile } from '@smart-trainer/core/account/profile';
import type { Standing } from '@smart-trainer/core/account/replies';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import type { Workout } from '@smart-trainer/core/workout/schema';
import { create } from 'zustand';

interface RecordsState {
  profile: Profile | null;
  /** The library, newest first. */
  workouts: Workout[];
  /** By date. Each item's workout is in the library. */
  plan: PlanItem[];
  /** Newest first. Null until they have been read from the device. */
  rides: RideOverview[] | null;
  /** As last heard from the server, so it holds offline. */
  standing: Standing;
}

/** The signed-in rider's records, for reading. `services/records` changes them. */
export const useRecords = create<RecordsState>(() => ({
  profile: null,
  workouts: [],
  plan: [],
  rides: null,
  standing: {
    entitlement: FREE_ENTITLEMENT,
    credits: unusedCredits(new Date()),
    billing: 'off',
    connections: { strava: 'unavailable', wahoo: 'unavailable' },
  },
}));
