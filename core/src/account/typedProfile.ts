import * as z from 'zod/mini';
import type { Range } from '../range';
import {
  HOURS,
  limited,
  MINUTES,
  NUMBER,
  readNumber,
  tidy,
  UNREADABLE,
  whole,
  type Reading,
} from '../typedText';
import { PROFILE_LIMITS } from './limits';
import { profileSettingsSchema } from './profile';

/** Each form captures hours and minutes; an empty group stands for a part it lacks. */
const SESSION_FORMS = [
  whole(`()${NUMBER} ?${MINUTES}?`),
  whole(String.raw`(\d):([0-5]\d) ?${HOURS}?`),
  whole(String.raw`${NUMBER} ?${HOURS} ?(?:([0-5]\d) ?${MINUTES}?)?`),
];

/** From `90`, `90 min`, `1:30` or `1,5 h`. No session is short enough for `1:30` to mean seconds. */
export function readSessionMinutes(text: string): Reading {
  const match = SESSION_FORMS.map((form) => form.exec(tidy(text))).find(Boolean);
  if (!match) return UNREADABLE;
  const minutes = Math.round(Number(match[1]) * 60 + Number(match[2] ?? 0));
  return limited(minutes, PROFILE_LIMITS.defaultMinutes);
}

const readAmount = (unit: string, range: Range) => (text: string) =>
  readNumber(whole(`${NUMBER} ?(?:${unit})?`), text, range);

/** An empty field is null and an unreadable one NaN, which leaves the verdict to `schema`. */
const typed = <Schema extends z.ZodMiniType<unknown, number | null | undefined>>(
  read: (text: string) => Reading,
  schema: Schema,
) =>
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((text): unknown => {
        if (tidy(text) === '') return null;
        const reading = read(text);
        return reading.fault ? NaN : reading.value;
      }),
    ),
    schema as z.ZodMiniType<z.output<Schema>>,
  );

const { ftpWatts, focus, defaultMinutes, weightKg, maxHr } = profileSettingsSchema.shape;

/** The profile as its form holds it: text in, settings out. */
export const typedProfileSchema = z.object({
  ftpWatts: typed(readAmount('w|watts?', PROFILE_LIMITS.ftpWatts), ftpWatts),
  focus,
  defaultMinutes: typed(readSessionMinutes, defaultMinutes),
  weightKg: typed(readAmount('kg', PROFILE_LIMITS.weightKg), weightKg),
  maxHr: typed(readAmount('bpm', PROFILE_LIMITS.maxHr), maxHr),
});
