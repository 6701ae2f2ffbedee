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
import { WORKOUT_LIMITS } from './limits';
import { percentOfFtp, targetWatts } from './watts';

const SECONDS = `(?:s|secs?|seconds?|["”″]|'')`;

/** Each form captures hours, minutes and seconds; an empty group stands for a part it lacks. */
const DURATION_FORMS = [
  whole(`()${NUMBER}`),
  whole(String.raw`()(\d*):([0-5]\d) ?${MINUTES}?`),
  whole(String.raw`(\d+):([0-5]\d):([0-5]\d)`),
  whole(String.raw`()(\d+) ?${MINUTES} ?([0-5]\d)`),
  whole(`(?:${NUMBER} ?${HOURS})? ?(?:${NUMBER} ?${MINUTES})? ?(?:${NUMBER} ?${SECONDS})?`),
];
const PERCENT = whole(`${NUMBER} ?(?:%|percent)?(?: ?(?:of )?ftp)?`);
const WATTS = whole(`${NUMBER} ?(?:w|watts?)`);
const CADENCE = whole(String.raw`(\d+) ?(?:rpm)?`);
const COUNT = whole(String.raw`(\d+) ?[x×]?`);

/** In seconds, from `90s`, `1:30`, `1,5 min` or `1m30`. A bare number is minutes. */
export function readDuration(text: string): Reading {
  const tidied = tidy(text);
  const match = DURATION_FORMS.map((form) => form.exec(tidied)).find(Boolean);
  if (!match || tidied === '') return UNREADABLE;
  const part = (group: number) => Number(match[group] ?? 0);
  return limited(Math.round(part(1) * 3600 + part(2) * 60 + part(3)), WORKOUT_LIMITS.intervalSec);
}

/** The watts that the lowest and the highest target come to. */
export const wattsRange = (ftpWatts: number): Range => ({
  min: targetWatts(ftpWatts, WORKOUT_LIMITS.targetPct.min),
  max: targetWatts(ftpWatts, WORKOUT_LIMITS.targetPct.max),
});

/** In percent of FTP, from `90%` or `225 W`. A bare number is percent. */
export function readTarget(text: string, ftpWatts: number): Reading {
  const watts = readNumber(WATTS, text, wattsRange(ftpWatts));
  if (watts.fault === 'unreadable') return readNumber(PERCENT, text, WORKOUT_LIMITS.targetPct);
  if (watts.fault) return watts;
  // The lowest watts may be rounded down from the lowest percent, which still gives them back.
  const percent = percentOfFtp(ftpWatts, Math.round(watts.value ?? 0));
  return { value: Math.max(percent, WORKOUT_LIMITS.targetPct.min) };
}

/** An empty field leaves the cadence to the rider. */
export const readCadence = (text: string): Reading =>
  tidy(text) === '' ? { value: null } : readNumber(CADENCE, text, WORKOUT_LIMITS.cadenceRpm);

export const readCount = (text: string, range: Range) => readNumber(COUNT, text, range);
