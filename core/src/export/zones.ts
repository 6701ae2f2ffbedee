import { targetWatts } from '../workout/watts';
import { ZONES, ZONE_TOPS_PCT } from '../workout/zones';

/** Rounded as targets are, so that holding a target at a zone's very top counts in that zone. */
export const zoneTopsW = (ftpWatts: number) =>
  ZONE_TOPS_PCT.map((pct) => targetWatts(ftpWatts, pct));

/** How many of these one-second readings fall in each of the seven zones. */
export function secondsInZones(watts: readonly number[], ftpWatts: number): number[] {
  const tops = zoneTopsW(ftpWatts);
  const seconds = ZONES.map(() => 0);
  for (const power of watts) {
    let zone = 0;
    while (power > (tops[zone] ?? Infinity)) zone++;
    seconds[zone] = (seconds[zone] ?? 0) + 1;
  }
  return seconds;
}
