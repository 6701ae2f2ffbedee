import { powerFigures, type PowerFigures } from '../ride/power';
import { totalSeconds, type Step } from './intervals';
import { targetWatts } from './watts';
import { ZONES, zoneOf, type Zone } from './zones';

export interface PlannedLoad extends PowerFigures {
  durationSec: number;
  zones: { zone: Zone; seconds: number }[];
}

/** The figures that a ride would show if the rider held every target exactly. */
export function plannedLoad(steps: readonly Step[], ftpWatts: number): PlannedLoad {
  const durationSec = totalSeconds(steps);
  const watts = new Float64Array(durationSec);
  let start = 0;
  for (const step of steps) {
    watts.fill(targetWatts(ftpWatts, step.targetPct), start, (start += step.durationSec));
  }
  const zones = ZONES.map((zone) => ({
    zone,
    seconds: totalSeconds(steps.filter((step) => zoneOf(step.targetPct) === zone)),
  }));
  return { durationSec, zones, ...powerFigures(watts, durationSec, ftpWatts) };
}
