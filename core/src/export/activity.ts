import type { Lap, Ride } from '../ride/schema';
import type { Interval } from '../workout/intervals';
import { ExportError } from './exportError';
import { toPoints, type Point } from './points';
import { writableText } from './text';
import { totalsOf, type Progress, type Totals } from './totals';

export interface ActivityLap {
  /** Null in a free ride and after the workout's end. */
  interval: Interval | null;
  /** The interval was ridden to its end, not skipped or cut short. */
  ranOut: boolean;
  /** Never empty. */
  points: Point[];
  totals: Totals;
}

/** A ride as every file format tells it: on the wall clock, cut into laps, with glitches gone. */
export interface Activity extends Pick<
  Ride,
  'id' | 'ftpWatts' | 'maxHr' | 'workout' | 'devices' | 'simulated'
> {
  name: string;
  utcOffsetSec: number;
  /** Back to back, and never empty. A pause between two laps belongs to the earlier one. */
  laps: ActivityLap[];
  totals: Totals;
}

const LATEST_TIME = Date.UTC(9999, 0) / 1000;

/** The laps that hold a sample. Whatever was ridden before the first lap began is a lap too. */
function riddenLaps({ laps, samples }: Ride): Lap[] {
  const all = [{ atT: 0, intervalIndex: null }, ...laps];
  return all.filter(({ atT }, index) => atT < (all[index + 1]?.atT ?? samples.length));
}

export function toActivity(ride: Ride): Activity {
  const { id, ftpWatts, maxHr, workout, devices, simulated } = ride;
  const startTime = Math.floor(Date.parse(ride.startedAt) / 1000);
  const points = toPoints(ride, startTime);
  const lastPoint = points[points.length - 1];
  if (!lastPoint) throw new ExportError('no_samples');
  const endTime = lastPoint.time + 1;
  if (startTime < 0 || endTime > LATEST_TIME) throw new ExportError('bad_date');

  const start: Progress = { time: startTime, distanceM: 0, workJ: 0 };
  let progress = start;
  const laps = riddenLaps(ride).map(({ atT, intervalIndex }, index, marks) => {
    const endT = marks[index + 1]?.atT ?? points.length;
    const lapPoints = points.slice(atT, endT);
    const totals = totalsOf(lapPoints, progress, points[endT]?.time ?? endTime, ftpWatts);
    progress = {
      time: totals.endTime,
      distanceM: points[endT - 1]?.distanceM ?? 0,
      workJ: progress.workJ + (totals.workJ ?? 0),
    };
    const interval = intervalIndex === null ? null : (workout?.intervals[intervalIndex] ?? null);
    const ranOut = interval !== null && lapPoints.length >= interval.durationSec;
    return { interval, ranOut, points: lapPoints, totals };
  });

  return {
    id,
    ftpWatts,
    maxHr,
    workout,
    devices,
    simulated,
    name: workout ? writableText(workout.name) || 'Workout' : 'Free ride',
    utcOffsetSec: ride.utcOffsetMin * 60,
    laps,
    totals: totalsOf(points, start, endTime, ftpWatts),
  };
}
