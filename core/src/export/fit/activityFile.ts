import type { Activity, ActivityLap } from '../activity';
import { ExportError } from '../exportError';
import type { Point } from '../points';
import type { Totals } from '../totals';
import { fitZoneTops, writeActivitySetup } from './activitySetup';
import { INDOOR_CYCLING, INTENSITIES } from './common';
import { FitEncoder, fitTime, type Fields } from './encoder';

/** Readers take an earlier timestamp for seconds since the device was switched on. */
const EARLIEST_TIME = Date.UTC(1998, 6, 5) / 1000;
const LATEST_TIME = Date.UTC(2126, 0) / 1000;
/** Elapsed time is 32 bits of milliseconds, and a message index is 12 bits. */
const MAX_ELAPSED_SEC = 49 * 24 * 3600;
const MAX_LAPS = 4096;

function checkFits({ totals: { startTime, endTime }, laps }: Activity) {
  if (endTime - startTime > MAX_ELAPSED_SEC) throw new ExportError('fit_span');
  if (startTime < EARLIEST_TIME || endTime > LATEST_TIME) throw new ExportError('fit_date');
  if (laps.length > MAX_LAPS) throw new ExportError('fit_laps');
}

function writeTimer(fit: FitEncoder, type: 'start' | 'stop_all', time: number, auto = false) {
  fit.write('event', {
    timestamp: fitTime(time),
    event: 'timer',
    event_type: type,
    data: Number(auto),
    event_group: 0,
  });
}

function writePauseBefore(fit: FitEncoder, { time, pauseBefore }: Point) {
  if (!pauseBefore) return;
  writeTimer(fit, 'stop_all', time - pauseBefore.seconds, pauseBefore.auto);
  writeTimer(fit, 'start', time, pauseBefore.auto);
}

/** What a lap and the session have in common. */
const summaryFields = (totals: Totals): Fields => ({
  ...INDOOR_CYCLING,
  event_type: 'stop',
  timestamp: fitTime(totals.endTime),
  start_time: fitTime(totals.startTime),
  total_elapsed_time: totals.endTime - totals.startTime,
  total_timer_time: totals.durationSec,
  total_distance: totals.distanceM,
  total_calories: totals.calories,
  total_work: totals.workJ,
  avg_speed: totals.avgSpeedMps,
  max_speed: totals.maxSpeedMps,
  avg_heart_rate: totals.avgHr,
  max_heart_rate: totals.maxHr,
  avg_cadence: totals.avgCadence,
  max_cadence: totals.maxCadence,
  avg_power: totals.avgPowerW,
  max_power: totals.maxPowerW,
  normalized_power: totals.npW,
  time_in_power_zone: totals.zoneSeconds,
});

function writeLaps(fit: FitEncoder, laps: readonly ActivityLap[]) {
  laps.forEach(({ points, totals, interval, ranOut }, index) => {
    points.forEach((point, second) => {
      // A pause between two laps has already been written, as the end of the earlier one.
      if (second > 0 || index === 0) writePauseBefore(fit, point);
      fit.writeRecord(point);
    });
    const nextPoint = laps[index + 1]?.points[0];
    if (nextPoint) writePauseBefore(fit, nextPoint);
    else writeTimer(fit, 'stop_all', totals.endTime);
    const trigger = ranOut ? 'time' : 'manual';
    fit.write('lap', {
      ...summaryFields(totals),
      message_index: index,
      event: 'lap',
      lap_trigger: nextPoint ? trigger : 'session_end',
      intensity: INTENSITIES[interval?.kind ?? 'work'],
      wkt_step_index: interval?.index,
    });
  });
}

function writeSession(fit: FitEncoder, { totals, laps, ftpWatts, utcOffsetSec }: Activity) {
  const timestamp = fitTime(totals.endTime);
  if (totals.zoneSeconds) {
    // In this message Garmin's devices put an empty bucket below zone 1.
    fit.write('time_in_zone', {
      timestamp,
      reference_mesg: 'session',
      reference_index: 0,
      time_in_power_zone: [0, ...totals.zoneSeconds],
      power_zone_high_boundary: [0, ...fitZoneTops(ftpWatts)],
      pwr_calc_type: 'percent_ftp',
      functional_threshold_power: ftpWatts,
    });
  }
  fit.write('session', {
    ...summaryFields(totals),
    message_index: 0,
    event: 'session',
    trigger: 'activity_end',
    first_lap_index: 0,
    num_laps: laps.length,
    training_stress_score: totals.tss,
    intensity_factor: totals.intensityFactor,
    threshold_power: ftpWatts,
  });
  fit.write('activity', {
    timestamp,
    local_timestamp: timestamp + utcOffsetSec,
    total_timer_time: totals.durationSec,
    num_sessions: 1,
    type: 'manual',
    event: 'activity',
    event_type: 'stop',
  });
}

/** The plan and the result in one file. Each summary follows its records, as some readers need. */
export function writeFitActivity(activity: Activity) {
  checkFits(activity);
  return FitEncoder.encode((fit) => {
    writeActivitySetup(fit, activity);
    writeTimer(fit, 'start', activity.totals.startTime);
    writeLaps(fit, activity.laps);
    writeSession(fit, activity);
  });
}
