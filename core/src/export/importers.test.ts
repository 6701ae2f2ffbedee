// Each test is a fault for which another app's files were refused or misread, with a link to its
// public report.
import { describe, expect, test } from 'vitest';
import type { Ride } from '../ride/schema';
import { aRide } from '../testing/records';
import { readTcx, readWithFitParser, readWithGarmin, textOf } from './testing/decode';
import { AWKWARD_RIDES, aStructuredRide, withSamples } from './testing/rides';
import { writeRide } from './writers';

const fitOf = (ride: Ride) => readWithGarmin(writeRide(ride, 'fit').bytes);
const tcxOf = (ride: Ride) => readTcx(writeRide(ride, 'tcx').bytes);
const xmlOf = (ride: Ride) => textOf(writeRide(ride, 'tcx').bytes);

const ride = aStructuredRide(2700, { pauses: [{ atT: 2000, seconds: 120, auto: false }] });
const noSensors = AWKWARD_RIDES['no sensors']();

describe('TCX', () => {
  const tcx = tcxOf(ride);
  const xml = xmlOf(ride);

  // github.com/GoldenCheetah/GoldenCheetah/issues/2747, github.com/jonasoreland/runnerup/issues/1046
  test('Creator and Author are complete, or Garmin Connect refuses the file', () => {
    const Name = 'Smart Trainer Cycling';
    const Version = { VersionMajor: 1, VersionMinor: 0 };
    expect(tcx.Creator).toEqual({ 'xsi:type': 'Device_t', Name, UnitId: 0, ProductID: 0, Version });
    expect(tcx.Author).toEqual({
      'xsi:type': 'Application_t',
      Name,
      Build: { Version },
      LangID: 'en',
      PartNumber: '000-00000-00',
    });
  });

  // github.com/jonasoreland/runnerup/issues/332
  test("a heart rate of 0 is left out, and a lap's heart rates follow its Calories", () => {
    expect(xmlOf(withSamples(aRide(), (sample) => ({ ...sample, hrBpm: 0 })))).not.toMatch(/Heart/);
    expect(xml).toMatch(/<\/Calories><AverageHeartRateBpm>.*<MaximumHeartRateBpm>.*\n<Track>/);
  });

  // github.com/GoldenCheetah/GoldenCheetah/pull/2503
  test('no sensor means no element, not a flat line', () =>
    expect(tcxOf(noSensors).points[0]).toEqual({ Time: '2027-01-06T17:00:00Z' }));

  // github.com/cpfair/tapiriik/issues/120
  test('the name is in Notes, after Id and the laps', () => {
    expect(Object.keys(tcx).slice(0, 4)).toEqual(['Id', 'Lap', 'Notes', 'Creator']);
    expect(tcx).toMatchObject({ Sport: 'Biking', Notes: '3x8 threshold' });
  });

  // github.com/GoldenCheetah/GoldenCheetah/issues/387
  // github.com/aricooperdavis/Huawei-TCX-Converter/pull/14
  test('times are whole seconds with one Z', () => {
    const { Id, Lap, points } = tcxOf(AWKWARD_RIDES['midnight on the way']());
    expect([Id, Lap[0].StartTime]).toEqual(['2027-12-31T23:59:30Z', '2027-12-31T23:59:30Z']);
    expect(points[30].Time).toBe('2028-01-01T00:00:00Z');
    for (const { Time } of points) expect(Time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/);
  });

  // github.com/Pitmairen/bryton-offline/issues/1
  test('extensions have the prefix ns3', () => {
    expect(xml).toContain('xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2"');
    expect(xml).toContain('<ns3:TPX><ns3:Speed>8.333</ns3:Speed><ns3:Watts>190</ns3:Watts>');
  });

  // github.com/GPSBabel/gpsbabel/issues/371
  test('nothing comes before the declaration', () =>
    expect(xml.startsWith('<?xml version="1.0" encoding="UTF-8"?>')).toBe(true));

  // github.com/jonasoreland/runnerup/pull/1379
  test('a lap without distance is kept, with distance 0', () =>
    expect(tcxOf(noSensors).Lap).toMatchObject([
      { TotalTimeSeconds: 40, DistanceMeters: 0, Calories: 0 },
    ]));

  test('a lap says whether it was a rest, and whether it ran its course', () => {
    const { Lap } = tcxOf(aStructuredRide(1300));
    expect(Lap.map((lap) => `${lap.Intensity} ${lap.TriggerMethod}`)).toEqual([
      'Active Time',
      'Active Time',
      'Resting Time',
      'Active Manual',
    ]);
  });

  test.each([
    ['a name with accents and emoji', 'Côte été 🚴 登坂'],
    ['a name with markup and slashes', '&lt;/Notes&gt;&lt;&amp;&gt; "a" ]]&gt; ../..\\b'],
    ['a name with control characters', 'abc d'],
  ])('%s stays text', (name, notes) =>
    expect(xmlOf(AWKWARD_RIDES[name]())).toContain(`<Notes>${notes}</Notes>`),
  );
});

describe('FIT', () => {
  const fit = fitOf(ride);

  // github.com/Sublimis/UrbanBiker/issues/195
  test('a pause is not moving time', () => {
    expect(fit.sessionMesgs).toMatchObject([{ totalTimerTime: 2700, totalElapsedTime: 2820 }]);
    expect(fit.eventMesgs).toHaveLength(4);
  });

  // github.com/TrackMyIndoorWorkout/TrackMyIndoorWorkout/issues/364
  test('a dropout leaves the field out, rather than fill it with 255', () => {
    const lengthWith = (hrBpm: number | null) =>
      writeRide(
        withSamples(aRide(100), (s) => ({ ...s, hrBpm: s.t > 0 ? hrBpm : 140 })),
        'fit',
      ).bytes.length;
    // A byte fewer in 99 records, for one more definition of 5 fields and a developer field.
    expect(lengthWith(140) - lengthWith(null)).toBe(99 - (6 + 5 * 3 + 4));
  });

  // github.com/TrackMyIndoorWorkout/TrackMyIndoorWorkout/issues/416
  test('unknown calories are left out', () => {
    expect(fitOf(noSensors).sessionMesgs[0]).not.toHaveProperty('totalCalories');
    expect(fit.sessionMesgs[0].totalCalories).toBe(532);
  });

  // github.com/TrackMyIndoorWorkout/TrackMyIndoorWorkout/issues/363
  test('a cadence of 97,984 is a missing reading', () => {
    const { recordMesgs, sessionMesgs } = fitOf(AWKWARD_RIDES.glitches());
    expect(recordMesgs[9]).not.toHaveProperty('cadence');
    expect(sessionMesgs).toMatchObject([{ maxCadence: 92, maxPower: 200, maxHeartRate: 141 }]);
  });

  // github.com/dvmarinoff/Auuki/issues/173
  test('speed is in metres a second', () => expect(fit.recordMesgs[0].speed).toBe(8.333));

  // github.com/cagnulein/qdomyos-zwift/issues/4939, github.com/drkostas/hevy2garmin/issues/344
  test.each([
    ['an offset of +5:45', '2027-01-06T22:45:40.000Z'],
    ['an offset of -9:30', '2027-01-06T07:30:40.000Z'],
  ])('with %s, local time is UTC plus the offset', (name, local) => {
    const [{ timestamp, localTimestamp }] = fitOf(AWKWARD_RIDES[name]()).activityMesgs;
    expect(timestamp.toISOString()).toBe('2027-01-06T17:00:40.000Z');
    expect(new Date(Date.UTC(1989, 11, 31) + localTimestamp * 1000).toISOString()).toBe(local);
  });

  // github.com/jimmykane/fit-parser/issues/38
  test('laps use only the four intensities that old readers know', async () => {
    const { laps } = await readWithFitParser(writeRide(ride, 'fit').bytes);
    const intensities = new Set(laps.map((lap) => lap.intensity));
    expect(intensities).toEqual(new Set(['warmup', 'active', 'rest', 'cooldown']));
  });

  // github.com/jat255/Fit-File-Faker/pull/66
  test.each([
    ['a name with accents and emoji', 'Côte été 🚴 登坂'],
    ['a name with control characters', 'abc d'],
  ])('%s is valid UTF-8', (name, text) =>
    expect(fitOf(AWKWARD_RIDES[name]()).workoutMesgs[0].wktName).toBe(text),
  );

  // github.com/pytrainer/pytrainer/issues/291
  test('the last lap is closed, also after a pause', () =>
    expect(fitOf(AWKWARD_RIDES['a pause at the end']()).lapMesgs.at(-1)).toMatchObject({
      lapTrigger: 'sessionEnd',
      totalTimerTime: 100,
    }));

  // github.com/GoldenCheetah/GoldenCheetah/issues/2906
  test('each interval is a lap', () =>
    expect(fit.lapMesgs.map((lap) => lap.totalTimerTime)).toEqual([
      600, 480, 180, 480, 180, 480, 300,
    ]));
});
