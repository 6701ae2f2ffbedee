import { describe, expect, it } from 'vitest';
import { Recording } from './recording';
import { rideSchema } from './schema';
import { FOUR_STEPS, Rig } from './testing/rig';

describe('after a crash', () => {
  async function crashedInSecondInterval() {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(20);
    rig.adjust({ intensityPct: 110 });
    rig.press('skip');
    await rig.pass(45.9);
    rig.kill();
    await rig.pass(100.1);
    return rig;
  }

  it('the ride comes back whole and paused, and only a hand resumes it', async () => {
    const rig = await crashedInSecondInterval();
    rig.relaunch();
    await rig.bike.add(rig.equipment, rig.trainer);
    await rig.pass(20);
    expect(rig.view).toMatchObject({
      pauseCause: 'crash',
      powerW: 120,
      elapsedSec: 65,
      intervalIndex: 1,
      intervalLeftSec: 75,
      intensityPct: 110,
    });
    expect(rig.trainer.targetW).toBeNull();
    rig.takeTargets();
    rig.press('resume');
    await rig.pass(10);
    expect(rig.takeTargets()).toEqual([125, 166, 207, 248, 289, 330]);
    const ride = await rig.end();
    expect(ride.samples).toHaveLength(75);
    expect(ride.pauses).toEqual([{ atT: 65, seconds: 121, auto: true }]);
  });

  it('a clock that was set back gives no negative pause', async () => {
    const rig = await crashedInSecondInterval();
    rig.clock.shiftWallTime(-86_400_000);
    rig.relaunch();
    await rig.pass(4);
    rig.press('resume');
    await rig.pass(1);
    expect((await rig.end()).pauses).toEqual([{ atT: 65, seconds: 4, auto: true }]);
  });

  it('a ride that is saved days later ends where it stopped', async () => {
    const rig = await crashedInSecondInterval();
    rig.clock.shiftWallTime(3 * 86_400_000);
    rig.relaunch();
    const ride = await rig.end();
    expect(Date.parse(ride.endedAt) - Date.parse(ride.startedAt)).toBe(65_000);
  });

  it('a ride that had been ended needs only to be saved', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    const ride = await rig.end();
    const recording = Recording.fromJournal(rig.journal());
    expect(recording?.hasEnded).toBe(true);
    expect(recording?.toRide()).toEqual(ride);
  });
});

describe('a full store', () => {
  it('is reported, costs the ride nothing, and catches up once there is room', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.isStoreFull = true;
    await rig.pass(200);
    expect(rig.view).toMatchObject({ elapsedSec: 210, notice: { kind: 'storeFull' } });
    rig.isStoreFull = false;
    await rig.pass(2);
    expect(rig.view.isStoreFailing).toBe(false);
    expect(Recording.fromJournal(rig.journal())?.samples).toHaveLength(212);
  });

  it('from the start still gives the whole ride at End', async () => {
    const rig = await Rig.with('trainer');
    rig.isStoreFull = true;
    rig.start(FOUR_STEPS);
    await rig.pass(70);
    expect((await rig.end()).samples).toHaveLength(70);
  });
});

describe('the journal format', () => {
  // Riders' devices hold journals like this one. Never edit it: add another for a new version.
  const VERSION_1 = `[
    [{"kind":"start","version":1,"wallTime":1799254800000,
      "setup":{"id":"0b0e6c0e-3f0a-4c56-9f55-2f6a3d1c7a10","ftpWatts":250,"maxHr":null,"workoutId":null,
        "workout":{"name":"Two steps","origin":"manual","intervals":[
          {"index":0,"kind":"warmup","durationSec":200,"targetPct":60},
          {"index":1,"kind":"work","durationSec":200,"targetPct":100}]},"utcOffsetMin":60},
      "settings":{"intensityPct":100,"freeWatts":125,"controlOn":true}}],
    [{"kind":"devices","devices":[{"role":"trainer","name":"Trainer"}],"simulated":true},
     {"kind":"second","wallTime":1799254801000,
      "sample":{"t":0,"powerW":150,"cadenceRpm":90,"hrBpm":null,"targetW":150,"speedKph":28.4}}],
    [{"kind":"skip"}],
    [{"kind":"settings","settings":{"intensityPct":90,"freeWatts":125,"controlOn":false}}],
    [{"kind":"pause","wallTime":1799254808000,"seconds":7,"auto":false}],
    [{"kind":"second","wallTime":1799254809000,
      "sample":{"t":1,"powerW":0,"cadenceRpm":0,"hrBpm":120,"targetW":225,"speedKph":null}}]
  ]`;

  it('of version 1 opens', () => {
    const recording = Recording.fromJournal(JSON.parse(VERSION_1));
    expect(recording).toMatchObject({
      position: { intervalIndex: 1, intervalSec: 1 },
      settings: { intensityPct: 90, controlOn: false },
    });
    expect(rideSchema.parse(recording?.toRide())).toMatchObject({
      startedAt: '2027-01-06T17:00:00.000Z',
      endedAt: '2027-01-06T17:00:09.000Z',
      simulated: true,
      pauses: [{ atT: 1, seconds: 7, auto: false }],
      laps: [
        { atT: 0, intervalIndex: 0 },
        { atT: 1, intervalIndex: 1 },
      ],
      samples: [{ powerW: 150 }, { powerW: 0 }],
    });
  });

  it('of a later version, or without its start, is not guessed at', () => {
    const later = VERSION_1.replace('"version":1', '"version":2');
    expect(Recording.fromJournal(JSON.parse(later))).toBeNull();
    expect(Recording.fromJournal(JSON.parse(VERSION_1).slice(1))).toBeNull();
  });

  it('cuts a device name that the server would refuse', () => {
    const recording = Recording.fromJournal(JSON.parse(VERSION_1))!;
    const devices = [{ role: 'hr' as const, name: 'x'.repeat(248) }];
    recording.newsOf(devices, false).forEach((entry) => recording.add(entry));
    expect(rideSchema.parse(recording.toRide()).devices[1]?.name).toHaveLength(100);
    expect(recording.newsOf(devices, false)).toEqual([]);
  });
});
