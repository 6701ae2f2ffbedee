import { PROFILE_LIMITS } from '@smart-trainer/core/account/limits';
import { useRecords } from '@/stores/records';

/** Screens past Onboarding have a profile, except for the one render in which the rider signs out. */
export const useFtp = () =>
  useRecords((records) => records.profile?.ftpWatts ?? PROFILE_LIMITS.ftpWatts.min);
