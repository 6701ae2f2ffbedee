import { describe, expect, it } from 'vitest';
import { FOUR_STEPS, Rig } from './testing/rig';

const UNLOAD = '11000000002833';

describe("the rider's pause", () => {
  it('writes no samples, unloads the trainer and ends only by hand', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(30.5);
    rig.trainer.takeWrites();
    rig.press('pause');
    await rig.pass(60);
    expect(rig.trainer.takeWrites()).toEqual([UNLOAD, '0802']);
    expect(rig.view).toMatchObject({ pauseCause: 'rider', powerW: 120, intervalLeftSec: 90 });
    rig.press('resume');
    await rig.pass(29.5);

    const ride = await rig.end();
    expect(ride.samples).toHaveLength(60);
    expect(ride.pauses).toEqual([{ atT: 30, seconds: 60, auto: false }]);
    expect(Date.parse(ride.endedAt) - Date.parse(ride.startedAt)).toBe(120_000);
  });

  it('is not part of a ride that is ended during it', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.press('pause');
    await rig.pass(600);
    const ride = await rig.end();
    expect(ride.pauses).toEqual([]);
    expect(Date.parse(ride.endedAt) - Date.parse(ride.startedAt)).toBe(10_000);
  });
});

describe('the automatic pause', () => {
  async function stoppedPedalling() {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.pedal({ cadenceRpm: 0 });
    await rig.pass(29.9);
    expect(rig.view.pauseCause).toBeNull();
    rig.trainer.takeWrites();
    await rig.pass(1);
    expect(rig.view.pauseCause).toBe('noPower');
    return rig;
  }

  it('follows 30 s of zero watts, which are recorded as zero, and only unloads', async () => {
    const rig = await stoppedPedalling();
    await rig.pass(60);
    expect(rig.trainer.takeWrites()).toEqual([UNLOAD]);
    const { samples } = await rig.end();
    expect(samples.slice(10).map(({ powerW }) => powerW)).toEqual(Array(30).fill(0));
  });

  it('ends after 3 s above 20 W, and not for less', async () => {
    const rig = await stoppedPedalling();
    rig.pedal({ powerW: 20 });
    await rig.pass(10);
    rig.pedal({ powerW: 200 });
    await rig.pass(2);
    rig.pedal({ powerW: 0 });
    await rig.pass(2);
    rig.pedal({ powerW: 21 });
    await rig.pass(3);
    expect(rig.view.pauseCause).toBe('noPower');
    await rig.pass(1);
    expect(rig.view.pauseCause).toBeNull();
    expect((await rig.end()).pauses).toEqual([{ atT: 40, seconds: 18, auto: true }]);
  });

  it('comes again after a resume by hand at zero watts', async () => {
    const rig = await stoppedPedalling();
    rig.press('resume');
    await rig.pass(31);
    expect(rig.view).toMatchObject({ pauseCause: 'noPower', elapsedSec: 70 });
  });

  it('spares a rider who resumed by hand without power, until power has been back', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'powerMeter');
    rig.bike.powerMeter.switchOff();
    await rig.pass(31);
    rig.press('resume');
    await rig.pass(100);
    expect(rig.view).toMatchObject({ pauseCause: null, elapsedSec: 130 });
    rig.bike.powerMeter.switchOn();
    await rig.pass(10);
    rig.bike.powerMeter.switchOff();
    await rig.pass(31);
    expect(rig.view.pauseCause).toBe('noPower');
  });

  it('comes and goes on a trainer that is silent until it is started', async () => {
    const rig = new Rig();
    rig.trainer.silentUntilStarted = true;
    await rig.pair(rig.trainer);
    rig.start(FOUR_STEPS);
    await rig.pass(5);
    expect(rig.view.powerW).toBe(200);
    rig.pedal({ cadenceRpm: 0 });
    await rig.pass(90);
    expect(rig.view).toMatchObject({ pauseCause: 'noPower', powerW: 0 });
    rig.pedal({});
    await rig.pass(12);
    expect(rig.view).toMatchObject({ pauseCause: null, powerW: 200 });

    rig.press('pause');
    await rig.pass(60);
    expect(rig.view.powerW).toBeNull();
    rig.press('resume');
    await rig.pass(8);
    expect(rig.view).toMatchObject({ pauseCause: null, powerW: 200 });
  });
});
