import { describe, expect, it } from 'vitest';
import type { FakeDevice } from '../bluetooth/testing/fakeDevices';
import { FOUR_STEPS, Rig } from './testing/rig';

const HOUR_MS = 3_600_000;
const LAP_STARTS = [0, 120, 240];

describe('with timers held back to once a minute', () => {
  async function inHiddenTab(devices: (rig: Rig) => FakeDevice[]) {
    const rig = new Rig();
    let isHidden = false;
    const { clock } = rig;
    const untilNextMinute = (delayMs: number) =>
      Math.ceil((clock.now() + delayMs) / 60_000) * 60_000 - clock.now();
    rig.appClock = {
      ...clock,
      after: (delayMs, callback) =>
        clock.after(isHidden ? untilNextMinute(delayMs) : delayMs, callback),
    };
    await rig.pair(...devices(rig));
    isHidden = true;
    rig.start(FOUR_STEPS);
    return rig;
  }

  it('packets alone keep every interval on time and every sample whole', async () => {
    const rig = await inHiddenTab(({ trainer }) => [trainer]);
    await rig.pass(121);
    expect(rig.trainer.targetW).toBe(300);
    await rig.pass(179);
    const { samples, laps, pauses } = await rig.end();
    expect(samples.filter(({ powerW }) => powerW !== null)).toHaveLength(300);
    expect(laps.map(({ atT }) => atT)).toEqual(LAP_STARTS);
    expect(pauses).toEqual([]);
  });

  it('ticks alone keep time when nothing is paired', async () => {
    const rig = await inHiddenTab(() => []);
    for (let tick = 0; tick < 1200; tick++) {
      await rig.pass(0.25);
      rig.runner.tick();
    }
    expect(rig.view).toMatchObject({ elapsedSec: 300, intervalIndex: 2, pauseCause: null });
  });
});

describe('a gap in which nothing runs', () => {
  it('of up to 5 s gives samples with missing readings, whatever bursts in after it', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.clock.freeze(5000);
    for (let packet = 0; packet < 5; packet++) rig.trainer.send('indoorBikeData', '41 00 e7 03');
    await rig.pass(285);
    const { samples, laps, pauses } = await rig.end();
    expect(samples).toHaveLength(300);
    expect(samples.slice(10, 15).map(({ powerW }) => powerW)).toEqual([
      200,
      ...Array(4).fill(null),
    ]);
    expect(laps.map(({ atT }) => atT)).toEqual(LAP_STARTS);
    expect(pauses).toEqual([]);
  });

  it('of more is an automatic pause, which pedalling ends', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.clock.freeze(600_000);
    await rig.pass(0.5);
    expect(rig.view).toMatchObject({ pauseCause: 'gap', elapsedSec: 10, intervalLeftSec: 110 });
    expect(rig.trainer.targetW).toBeNull();
    await rig.pass(20);
    expect(rig.trainer.targetW).toBe(200);
    const [pause, ...others] = (await rig.end()).pauses;
    expect(others).toEqual([]);
    expect(pause).toMatchObject({ atT: 10, auto: true });
    expect(pause?.seconds).toBeGreaterThanOrEqual(603);
    expect(pause?.seconds).toBeLessThan(610);
  });
});

describe('sleep that stops the monotonic clock', () => {
  async function sleepForAnHour(rig: Rig) {
    rig.clock.shiftWallTime(HOUR_MS);
    rig.trainer.switchOff();
    await rig.pass(2);
  }

  it('is a pause as long as the wall clock says', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    await sleepForAnHour(rig);
    expect(rig.view.pauseCause).toBe('gap');
    rig.press('resume');
    expect((await rig.end()).pauses).toEqual([{ atT: 10, seconds: 3602, auto: true }]);
  });

  it("lengthens the rider's own pause", async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.press('pause');
    await sleepForAnHour(rig);
    rig.press('resume');
    expect((await rig.end()).pauses).toEqual([{ atT: 10, seconds: 3602, auto: false }]);
  });
});

describe.each([HOUR_MS, -HOUR_MS])('a system clock moved by %i ms', (shiftMs) => {
  it.each([[['trainer'] as const], [[] as const]])(
    'alters nothing, riding with %j',
    async (names) => {
      const rig = await Rig.riding(FOUR_STEPS, ...names);
      await rig.pass(50);
      rig.clock.shiftWallTime(shiftMs);
      await rig.pass(250);
      const ride = await rig.end();
      expect(ride.samples).toHaveLength(300);
      expect(ride.laps.map(({ atT }) => atT)).toEqual(LAP_STARTS);
      expect(ride.pauses).toEqual([]);
      expect(Date.parse(ride.endedAt) - Date.parse(ride.startedAt)).toBe(300_000);
    },
  );

  it("does not alter a pause's length", async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    rig.press('pause');
    await rig.pass(30);
    rig.clock.shiftWallTime(shiftMs);
    await rig.pass(30);
    rig.press('resume');
    expect((await rig.end()).pauses).toEqual([{ atT: 0, seconds: 60, auto: false }]);
  });
});
