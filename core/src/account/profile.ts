import * as z from 'zod/mini';
import { numberWithin, versionFields, wholeWithin } from '../fields';
import { FOCUSES, PROFILE_LIMITS } from './limits';

export const profileSettingsSchema = z.object({
  ftpWatts: wholeWithin(PROFILE_LIMITS.ftpWatts),
  focus: z.enum(FOCUSES),
  defaultMinutes: wholeWithin(PROFILE_LIMITS.defaultMinutes),
  weightKg: z.nullish(numberWithin(PROFILE_LIMITS.weightKg)),
  maxHr: z.nullish(wholeWithin(PROFILE_LIMITS.maxHr)),
});
export type ProfileSettings = z.output<typeof profileSettingsSchema>;

export const profileSchema = z.extend(profileSettingsSchema, versionFields);
export type Profile = z.output<typeof profileSchema>;
