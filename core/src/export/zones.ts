import { targetWatts } from '../workout/watts';
import { ZONES, ZONE_TOPS_PCT, type Zone } from '../workout/zones';

/** Rounded as targets are, so that holding a target at a zone's very top counts in that zone. */
export const zoneTopsW = (ftpWatts: number) =>
  ZONE_TOPS_PCT.map((pct) => targetWatts(ftpWatts, pct));

export function zoneOfWatts(ftpWatts: number) {
  const tops = zoneTopsW(ftpWatts);
  return (watts: number): Zone => {
    let index = 0;
    while (watts > (tops[index] ?? Infinity)) index++;
    return ZONES[index] ?? 7;
  };
}

/** How many of these one-second readings fall in each of the seven zones. */
export function secondsInZones(watts: readonly number[], ftpWatts: number): number[] {
  const zoneOf = zoneOfWatts(ftpWatts);
  const seconds = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0, 7: 0 };
  for (const power of watts) seconds[zoneOf(power)]++;
  return ZONES.map((zone) => seconds[zone]);
}
