import { expect, test } from 'vitest';
import type { Ride } from '../../ride/schema';
import { aRide, step } from '../../testing/records';
import { toIntervals } from '../../workout/intervals';
import { readWithGarmin } from '../testing/decode';
import { AWKWARD_RIDES, aStructuredRide, withSamples } from '../testing/rides';
import { writeRide } from '../writers';

const read = (ride: Ride) => readWithGarmin(writeRide(ride, 'fit').bytes);
const clockOf = (date: Date) => date.toISOString().slice(11, 19);

const intervals = toIntervals([
  step('warmup', 60, 55),
  { ...step('work', 120, 90), cadenceRpm: 95 },
  step('work', 60, 120),
  step('recovery', 30, 50),
  step('cooldown', 40, 45),
]);

/** Cuts the second interval short, skips the third at once, and rides on past the end. */
const fit = read(
  aStructuredRide(
    190,
    {
      maxHr: 185,
      laps: [0, 60, 100, 100, 130, 170].map((atT, at) => ({
        atT,
        intervalIndex: at < 5 ? at : null,
      })),
      pauses: [
        { atT: 30, seconds: 10, auto: false },
        { atT: 60, seconds: 20, auto: true },
      ],
      devices: [
        { role: 'trainer', name: 'KICKR CORE' },
        { role: 'power', name: 'Pedals' },
        { role: 'cadence', name: 'Crank' },
        { role: 'hr', name: 'Strap' },
      ],
    },
    { name: 'Over-unders', intervals },
  ),
);

test('messages come in the order that readers need, each summary after its records', () => {
  const kinds = fit.order.map(({ number }) => number).filter((n, at, all) => n !== all[at - 1]);
  const setup = [0, 49, 207, 206, 23, 12, 7, 9, 26, 27];
  const firstLap = [21, 20, 21, 20, 21, 19];
  expect(kinds).toEqual([...setup, ...firstLap, 20, 19, 20, 19, 20, 19, 20, 21, 19, 216, 18, 34]);
});

test('it is an indoor ride by a maker with no id of its own', () => {
  expect(fit.fileIdMesgs).toMatchObject([
    { type: 'activity', manufacturer: 'development', productName: 'Smart Trainer Cycling' },
  ]);
  for (const message of [...fit.sportMesgs, ...fit.lapMesgs, ...fit.sessionMesgs])
    expect(message).toMatchObject({ sport: 'cycling', subSport: 'indoorCycling' });
  expect(fit.activityMesgs).toMatchObject([{ numSessions: 1, totalTimerTime: 190 }]);
  expect(fit.sessionMesgs).toMatchObject([{ numLaps: 5, totalElapsedTime: 220 }]);
});

test('each ride has a serial number of its own', () =>
  expect(read(aRide()).fileIdMesgs[0].serialNumber).not.toBe(fit.fileIdMesgs[0].serialNumber));

test('a lap says which step it was, how hard, and what ended it', () =>
  expect(
    fit.lapMesgs.map((lap) => [
      lap.wktStepIndex,
      lap.intensity,
      lap.lapTrigger,
      lap.totalTimerTime,
    ]),
  ).toEqual([
    [0, 'warmup', 'time', 60],
    [1, 'active', 'manual', 40],
    [3, 'rest', 'time', 30],
    [4, 'cooldown', 'time', 40],
    [undefined, 'active', 'sessionEnd', 20],
  ]));

test('the timer stops and starts at each pause, and says who stopped it', () =>
  expect(fit.eventMesgs.map((e) => [clockOf(e.timestamp), e.eventType, e.timerTrigger])).toEqual([
    ['17:00:00', 'start', 'manual'],
    ['17:00:30', 'stopAll', 'manual'],
    ['17:00:40', 'start', 'manual'],
    ['17:01:10', 'stopAll', 'auto'],
    ['17:01:30', 'start', 'auto'],
    ['17:03:40', 'stopAll', 'manual'],
  ]));

test('ending while paused adds neither a second stop nor time', () => {
  const { eventMesgs, sessionMesgs } = read(AWKWARD_RIDES['a pause at the end']());
  expect(eventMesgs.map((event) => event.eventType)).toEqual(['start', 'stopAll']);
  expect(sessionMesgs[0].totalElapsedTime).toBe(700);
});

test('the plan is there too, in watts', () => {
  expect(fit.workoutMesgs).toMatchObject([{ wktName: 'Over-unders', numValidSteps: 5 }]);
  expect(fit.workoutStepMesgs.map((found) => found.customTargetPowerLow)).toEqual([
    1138, 1225, 1300, 1125, 1113,
  ]);
  expect(fit.workoutStepMesgs[1]).toMatchObject({
    messageIndex: 1,
    durationTime: 120,
    secondaryCustomTargetCadenceLow: 95,
  });
  expect(read(aRide()).workoutMesgs).toBeUndefined();
});

test('target power is declared, but not as a stand-in for measured power', () => {
  expect(fit.fieldDescriptionMesgs).toMatchObject([{ fieldName: 'target_power', units: 'watts' }]);
  expect(fit.fieldDescriptionMesgs[0].nativeFieldNum).toBeUndefined();
});

test('the app and each sensor are listed', () =>
  expect(fit.deviceInfoMesgs.map((d) => [d.deviceIndex, d.bleDeviceType, d.productName])).toEqual([
    ['creator', undefined, 'Smart Trainer Cycling'],
    [1, 'bikeTrainer', 'KICKR CORE'],
    [2, 'bikePower', 'Pedals'],
    [3, 'bikeCadence', 'Crank'],
    [4, 'heartRate', 'Strap'],
  ]));

test('demo devices are marked as such', () =>
  expect(read(aRide(5, { simulated: true })).deviceInfoMesgs[1].descriptor).toBe('Simulated'));

test("time in zones uses the ride's own FTP, and counts a zone's top as inside it", () => {
  expect(fit.zonesTargetMesgs).toMatchObject([
    { functionalThresholdPower: 250, maxHeartRate: 185 },
  ]);
  const watts = [0, 138, 139, 225, 226, 263, 375, 376, null];
  const found = read(withSamples(aRide(watts.length), ({ t }) => ({ t, powerW: watts[t] })));
  expect(found.sessionMesgs[0].timeInPowerZone).toEqual([2, 1, 1, 2, 0, 1, 1]);
  expect(found.timeInZoneMesgs).toMatchObject([
    {
      referenceMesg: 'session',
      powerZoneHighBoundary: [0, 138, 188, 225, 263, 300, 375, 3000],
      timeInPowerZone: [0, 2, 1, 1, 2, 0, 1, 1],
    },
  ]);
});

test('nothing is invented for a sensor that was not there', () => {
  const keysOf = (name: string) => Object.keys(read(AWKWARD_RIDES[name]()).recordMesgs[0]).sort();
  expect(keysOf('heart rate only')).toEqual(['heartRate', 'timestamp']);
  expect(keysOf('no sensors')).toEqual(['activityType', 'timestamp']);
  expect(read(AWKWARD_RIDES['no sensors']()).timeInZoneMesgs).toBeUndefined();
});

test('distance waits for the first speed, and stands still in a dropout', () => {
  const kph = [null, 36, null, 18];
  const { recordMesgs } = read(withSamples(aRide(4), ({ t }) => ({ t, speedKph: kph[t] })));
  expect(recordMesgs.map((record) => record.distance)).toEqual([undefined, 10, 10, 15]);
});

test('a figure too large for its field is left out', () => {
  const flatOut = withSamples(aRide(22_000, { ftpWatts: 50 }), ({ t }) => ({ t, powerW: 3000 }));
  const [session] = read(flatOut).sessionMesgs;
  expect(session).toMatchObject({ totalWork: 66_000_000, intensityFactor: 60 });
  expect([session.totalCalories, session.trainingStressScore]).toEqual([undefined, undefined]);
});
