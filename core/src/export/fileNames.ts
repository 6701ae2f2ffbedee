import { localStart } from '../ride/localStart';
import type { Ride } from '../ride/schema';
import type { RideFormat } from './formats';

const SLUG_LENGTH = 60;

// Signs and letters that Unicode does not take apart into a plain letter and an accent.
const SPELLINGS: Record<string, string> = {
  '×': 'x',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Empty when the text has no Latin letter or digit. */
const slug = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]/g, (character) => SPELLINGS[character] ?? ' ')
    .trim()
    .replace(/ +/g, '-')
    .slice(0, SLUG_LENGTH)
    .replace(/-$/, '');

/** Starts with the date and time where the ride was ridden, so that a folder sorts by date. */
export function rideFileName(ride: Ride, format: RideFormat | 'png') {
  const local = localStart(ride);
  const title = ride.workout ? slug(ride.workout.name) || 'workout' : 'free-ride';
  return `${local.slice(0, 10)}-${local.slice(11, 13)}${local.slice(14, 16)}-${title}.${format}`;
}

/** The prefix also keeps a workout called "Aux" or "Con" from being a name that Windows reserves. */
export const workoutFileName = (name: string) =>
  `${['workout', slug(name)].filter(Boolean).join('-')}.fit`;

/** The name itself, or else the first of `name-2.fit`, `name-3.fit`… that is free. */
export function unusedName(name: string, taken: ReadonlySet<string>) {
  let candidate = name;
  for (let copy = 2; taken.has(candidate); copy++) candidate = name.replace('.', `-${copy}.`);
  return candidate;
}
