import type { IntervalKind } from '../../workout/limits';
import { AUTHOR } from '../formats';
import { fitTime, type FitEncoder } from './encoder';

export const INDOOR_CYCLING = { sport: 'cycling', sub_sport: 'indoor_cycling' } as const;

/** FIT has a `recovery` too, but older readers know only these four. */
export const INTENSITIES: Record<IntervalKind, string> = {
  warmup: 'warmup',
  work: 'active',
  recovery: 'rest',
  cooldown: 'cooldown',
};

/** `development` is the id for a maker that Garmin has not yet given one. */
export const PRODUCT = { manufacturer: 'development', product: 1, product_name: AUTHOR.name };

export const VERSION_HUNDREDTHS = AUTHOR.major * 100 + AUTHOR.minor;

/** Tells files apart without naming the phone or the rider. Never 0, which means "no value". */
function serialNumberOf(id: string) {
  let hash = 0;
  for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 0xffff_fffb;
  return hash + 1;
}

export function writeFileHeading(
  fit: FitEncoder,
  type: 'activity' | 'workout',
  id: string,
  createdTime: number,
) {
  fit.write('file_id', {
    type,
    ...PRODUCT,
    serial_number: serialNumberOf(id),
    time_created: fitTime(createdTime),
  });
  fit.write('file_creator', { software_version: VERSION_HUNDREDTHS });
}
