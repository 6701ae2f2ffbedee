import { mean, summarizeReadings, type Summary } from '../ride/summary';
import type { Point } from './points';
import { secondsInZones } from './zones';

/** The figures of a lap or a whole ride. Each is null when its sensor gave no reading. */
export interface Totals extends Summary {
  /** Seconds since 1970. */
  startTime: number;
  /** `durationSec` later than the start, plus any pauses. */
  endTime: number;
  maxPowerW: number | null;
  maxHr: number | null;
  maxCadence: number | null;
  avgSpeedMps: number | null;
  maxSpeedMps: number | null;
  distanceM: number | null;
  workJ: number | null;
  calories: number | null;
  zoneSeconds: number[] | null;
}

/** Where a lap picks up from the one before it. */
export interface Progress {
  time: number;
  distanceM: number;
  workJ: number;
}

const largest = (values: readonly number[]) =>
  values.length > 0 ? values.reduce((a, b) => (a > b ? a : b)) : null;

/** A rider turns about a quarter of food energy into work, so each kJ costs about one kcal. */
const toCalories = (workJ: number) => Math.round(workJ / 1000);

/** Distance and calories are differences of running totals, so that laps add up to the ride. */
export function totalsOf(
  points: readonly Point[],
  before: Progress,
  endTime: number,
  ftpWatts: number,
): Totals {
  const watts: number[] = [];
  const beats: number[] = [];
  const cadences: number[] = [];
  const speeds: number[] = [];
  let workJ = 0;
  for (const { powerW, hrBpm, cadenceRpm, speedMps } of points) {
    if (powerW !== null) watts.push(powerW);
    if (hrBpm !== null) beats.push(hrBpm);
    if (cadenceRpm !== null) cadences.push(cadenceRpm);
    if (speedMps !== null) speeds.push(speedMps);
    workJ += powerW ?? 0;
  }
  const hasPower = watts.length > 0;
  const distanceSoFar = points[points.length - 1]?.distanceM ?? 0;

  return {
    startTime: before.time,
    endTime,
    ...summarizeReadings({ watts, beats, cadences }, points.length, ftpWatts),
    maxPowerW: largest(watts),
    maxHr: largest(beats),
    maxCadence: largest(cadences),
    avgSpeedMps: mean(speeds),
    maxSpeedMps: largest(speeds),
    distanceM:
      speeds.length > 0 ? Math.round((distanceSoFar - before.distanceM) * 100) / 100 : null,
    workJ: hasPower ? workJ : null,
    calories: hasPower ? toCalories(before.workJ + workJ) - toCalories(before.workJ) : null,
    zoneSeconds: hasPower ? secondsInZones(watts, ftpWatts) : null,
  };
}
