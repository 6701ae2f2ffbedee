// What each reader must find in a ride's files, worked out here the slow and obvious way.
import { expect } from 'vitest';
import { cleanReading, type Metric } from '../../ride/readings';
import type { Ride } from '../../ride/schema';
import { mean, readingsOf, summarize } from '../../ride/summary';
import { rideFile } from '../rideFile';
import { readTcx, readWithFitParser, readWithGarmin } from './decode';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
// Adding 0 turns -0 into the 0 that a file holds.
const round = (value: number | null, steps = 1) =>
  value === null ? undefined : Math.round(value * steps) / steps + 0;
const seconds = (time: Date | string) => new Date(time).getTime() / 1000;
const startOf = (ride: Ride) => Math.floor(seconds(ride.startedAt));

const timeOf = (ride: Ride, t: number) =>
  startOf(ride) + t + sum(ride.pauses.filter(({ atT }) => atT <= t).map((pause) => pause.seconds));

const expectedSeconds = (ride: Ride) =>
  ride.samples.map((sample) => {
    const clean = (metric: Metric) => cleanReading(metric, sample[metric]) ?? undefined;
    const kph = clean('speedKph');
    return [
      timeOf(ride, sample.t),
      clean('powerW'),
      clean('cadenceRpm'),
      clean('hrBpm'),
      kph === undefined ? undefined : round(kph / 3.6, 1000),
    ];
  });

function expectedTotals(ride: Ride, from: number, to: number) {
  const samples = ride.samples.slice(from, to);
  const summary = summarize(samples, ride.ftpWatts);
  const most = (metric: Metric) => readingsOf(samples, metric).sort((a, b) => b - a)[0];
  const start = from === 0 ? startOf(ride) : timeOf(ride, from);
  const end = to < ride.samples.length ? timeOf(ride, to) : timeOf(ride, to - 1) + 1;
  const speeds = readingsOf(samples, 'speedKph').map((kph) => kph / 3.6);
  const near = (value: number, digits: number) =>
    speeds.length > 0 ? expect.closeTo(value, digits) : undefined;
  return {
    start_time: new Date(start * 1000),
    timestamp: new Date(end * 1000),
    total_elapsed_time: end - start,
    total_timer_time: samples.length,
    avg_power: round(summary.avgPowerW),
    max_power: most('powerW'),
    normalized_power: round(summary.npW),
    total_work: summary.avgPowerW === null ? undefined : Math.round(summary.kJ * 1000),
    avg_heart_rate: round(summary.avgHr),
    max_heart_rate: most('hrBpm'),
    avg_cadence: round(summary.avgCadence),
    max_cadence: most('cadenceRpm'),
    total_distance: near(sum(speeds), 1),
    avg_speed: near(mean(speeds) ?? 0, 2),
    max_speed: near((most('speedKph') ?? 0) / 3.6, 2),
  };
}

function expectedLaps(ride: Ride) {
  const edges = [...new Set([0, ...ride.laps.map(({ atT }) => atT), ride.samples.length])];
  return edges.slice(0, -1).map((from, at) => ({
    ...expectedTotals(ride, from, edges[at + 1]!),
    step: ride.laps.findLast(({ atT }) => atT <= from)?.intervalIndex ?? undefined,
  }));
}

function expectedSession(ride: Ride) {
  const { tss, intensityFactor } = summarize(ride.samples, ride.ftpWatts);
  return {
    ...expectedTotals(ride, 0, ride.samples.length),
    training_stress_score: round(tss, 10),
    intensity_factor: round(intensityFactor, 1000),
    threshold_power: ride.ftpWatts,
  };
}

/** One reader names its fields in snake case and the other in camel case. */
const field = (message: any, name: string) =>
  message[name] ?? message[name.replace(/_(.)/g, (_, letter) => letter.toUpperCase())];
const fieldsLike = (wanted: object, message: any) =>
  Object.fromEntries(Object.keys(wanted).map((name) => [name, field(message, name)]));

function expectFitHolds(ride: Ride, records: any[], laps: any[], sessions: any[]) {
  const found = records.map(({ timestamp, power, cadence, heartRate, heart_rate, speed }) => [
    seconds(timestamp),
    power,
    cadence,
    heartRate ?? heart_rate,
    speed && round(speed, 1000),
  ]);
  expect(found).toEqual(expectedSeconds(ride));
  expect(records.map((record) => record.target_power ?? record.developerFields?.[0])).toEqual(
    ride.samples.map(({ targetW }) => cleanReading('powerW', targetW) ?? undefined),
  );

  const wantedLaps = expectedLaps(ride);
  expect(
    laps.map((lap) => ({
      ...fieldsLike(wantedLaps[0]!, lap),
      step: lap.wktStepIndex ?? lap.wkt_step_index?.value,
    })),
  ).toEqual(wantedLaps);
  const session = expectedSession(ride);
  expect(sessions.map((found) => fieldsLike(session, found))).toEqual([session]);
}

function expectConsistent(ride: Ride, fit: any) {
  const [session] = fit.sessionMesgs;
  for (const total of ['ElapsedTime', 'TimerTime', 'Distance', 'Work', 'Calories']) {
    const ofLaps = sum(fit.lapMesgs.map((lap: any) => lap[`total${total}`] ?? 0));
    expect(ofLaps, total).toBeCloseTo(session[`total${total}`] ?? 0, 4);
  }
  expect(fit.recordMesgs.at(-1).distance).toBe(session.totalDistance);
  expect(sum(session.timeInPowerZone ?? [])).toBe(readingsOf(ride.samples, 'powerW').length);

  const times = fit.recordMesgs.map((record: any) => seconds(record.timestamp));
  expect(times.every((time: number, at: number) => at === 0 || time > times[at - 1])).toBe(true);
  const stamps = fit.order.flatMap(({ timestamp }: any) => (timestamp ? seconds(timestamp) : []));
  expect(stamps.every((time: number, at: number) => at === 0 || time >= stamps[at - 1])).toBe(true);

  // The timer starts and stops in turn, and runs for as long as there are samples.
  let timerSec = 0;
  fit.eventMesgs.forEach((event: any, at: number) => {
    expect(event.eventType).toBe(at % 2 ? 'stopAll' : 'start');
    timerSec += seconds(event.timestamp) * (at % 2 ? 1 : -1);
  });
  expect(timerSec).toBe(ride.samples.length);

  const [activity] = fit.activityMesgs;
  const localTime = activity.localTimestamp + seconds('1989-12-31T00:00:00Z');
  expect(localTime - seconds(session.timestamp)).toBe(ride.utcOffsetMin * 60);
}

function expectTcxAgrees(ride: Ride, tcx: any, fit: any) {
  expect(
    tcx.points.map(({ Time, Cadence, HeartRateBpm, Extensions }: any) => {
      const extension = Extensions?.['ns3:TPX'] ?? {};
      const [watts, speed] = [extension['ns3:Watts'], extension['ns3:Speed']];
      return [seconds(Time), watts, Cadence, HeartRateBpm?.Value, speed];
    }),
  ).toEqual(expectedSeconds(ride));
  expect(tcx.points.map((point: any) => point.DistanceMeters)).toEqual(
    fit.recordMesgs.map((record: any) => record.distance),
  );

  expect(
    tcx.Lap.map((lap: any) => ({
      startTime: new Date(lap.StartTime),
      totalTimerTime: lap.TotalTimeSeconds,
      ...(lap.MaximumSpeed !== undefined && { totalDistance: lap.DistanceMeters }),
      maxSpeed: lap.MaximumSpeed,
      avgHeartRate: lap.AverageHeartRateBpm?.Value,
      maxHeartRate: lap.MaximumHeartRateBpm?.Value,
      avgCadence: lap.Cadence,
      avgSpeed: lap.Extensions?.['ns3:LX']['ns3:AvgSpeed'],
      maxCadence: lap.Extensions?.['ns3:LX']['ns3:MaxBikeCadence'],
      avgPower: lap.Extensions?.['ns3:LX']['ns3:AvgWatts'],
      maxPower: lap.Extensions?.['ns3:LX']['ns3:MaxWatts'],
      totalCalories: lap.Calories,
    })),
  ).toEqual(
    fit.lapMesgs.map((lap: any) => ({
      ...Object.fromEntries(TCX_LAP_FIELDS.map((name) => [name, lap[name]])),
      totalCalories: lap.totalCalories ?? 0,
    })),
  );

  for (const { Track, TotalTimeSeconds } of tcx.Lap) {
    const tracks = Track.map((track: any) =>
      track.Trackpoint.map(({ Time }: any) => seconds(Time)),
    );
    expect(tracks.flat()).toHaveLength(TotalTimeSeconds);
    tracks.forEach((times: number[], at: number) => {
      expect(times.at(-1)! - times[0]!, 'no pause inside a Track').toBe(times.length - 1);
      if (at > 0) expect(times[0]! - tracks[at - 1].at(-1), 'a pause before it').toBeGreaterThan(1);
    });
  }
}

const TCX_LAP_FIELDS = [
  ...['startTime', 'totalTimerTime', 'totalDistance', 'avgSpeed', 'maxSpeed', 'avgPower'],
  ...['maxPower', 'avgHeartRate', 'maxHeartRate', 'avgCadence', 'maxCadence'],
];

/** Both FIT readers and the XML reader get back every sample, lap and total, and agree. */
export async function expectRoundTrip(ride: Ride) {
  const { bytes } = await rideFile(ride, 'fit');
  const garmin = readWithGarmin(bytes);
  expectFitHolds(ride, garmin.recordMesgs, garmin.lapMesgs, garmin.sessionMesgs);
  const parsed = await readWithFitParser(bytes);
  expectFitHolds(ride, parsed.records, parsed.laps, parsed.sessions);
  expectConsistent(ride, garmin);
  expectTcxAgrees(ride, readTcx((await rideFile(ride, 'tcx')).bytes), garmin);
}
