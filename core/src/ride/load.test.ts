import { describe, expect, it } from 'vitest';
import { step } from '../testing/records';
import type { Step } from '../workout/intervals';
import { Rig } from './testing/rig';

const HARD = step('work', 300, 120);

async function ridingFor10s(...steps: Step[]) {
  const rig = await Rig.riding(steps, 'trainer');
  await rig.pass(10);
  rig.takeTargets();
  return rig;
}

describe('the ramp', () => {
  async function resumedAt(powerW: number, ...steps: Step[]) {
    const rig = await ridingFor10s(...steps);
    rig.press('pause');
    rig.pedal({ powerW });
    await rig.pass(10.3);
    rig.press('resume');
    return rig;
  }

  it('climbs from half of FTP to the target in 5 s after a standstill, and is shown', async () => {
    const rig = await resumedAt(0, HARD);
    await rig.pass(4.9);
    expect(rig.view).toMatchObject({ targetW: 300, notice: { kind: 'ramp', watts: 300 } });
    await rig.pass(0.2);
    expect(rig.takeTargets()).toEqual([125, 160, 195, 230, 265, 300]);
    expect(rig.view.notice.kind).toBe('controlling');
  });

  it("climbs from the rider's power when that is higher", async () => {
    const rig = await resumedAt(250, HARD);
    await rig.pass(6);
    expect(rig.takeTargets()).toEqual([250, 260, 270, 280, 290, 300]);
  });

  it('is left out for a target below its foot', async () => {
    const rig = await resumedAt(0, step('recovery', 300, 40));
    await rig.pass(2);
    expect(rig.takeTargets()).toEqual([100]);
  });

  it('gives way at once to a lower target', async () => {
    const rig = await resumedAt(0, HARD, step('recovery', 60, 60));
    await rig.pass(2.5);
    rig.press('skip');
    await rig.pass(0.2);
    expect(rig.takeTargets()).toEqual([125, 160, 195, 150]);
  });

  it('also starts a ride whose rider is not pedalling yet', async () => {
    const rig = await Rig.with('trainer');
    rig.pedal({ powerW: 0 });
    await rig.pass(2);
    rig.start([HARD]);
    await rig.pass(6);
    expect(rig.takeTargets()).toEqual([125, 160, 195, 230, 265, 300]);
  });

  it('is left out when control is granted just after the start', async () => {
    const rig = new Rig();
    rig.equipment = rig.bike.launch();
    rig.trainer.replyMs = 1000;
    await rig.bike.add(rig.equipment, rig.trainer);
    rig.start([HARD]);
    expect(rig.view.notice.kind).toBe('connecting');
    await rig.pass(10);
    expect(rig.takeTargets()).toEqual([300]);
  });
});

describe('low-cadence relief', () => {
  it('eases the load after 3 s of grinding, and ramps back 10 rpm above the limit', async () => {
    const rig = await ridingFor10s(HARD);
    rig.pedal({ cadenceRpm: 35, powerW: 200 });
    await rig.pass(3);
    expect(rig.trainer.targetW).toBe(300);
    await rig.pass(1);
    expect(rig.trainer.targetW).toBe(125);
    expect(rig.view.notice).toEqual({ kind: 'relief', watts: 125, endsAtRpm: 60 });
    rig.pedal({ cadenceRpm: 59 });
    await rig.pass(20);
    expect(rig.takeTargets()).toEqual([125]);
    rig.pedal({ cadenceRpm: 60 });
    await rig.pass(7);
    expect(rig.takeTargets()).toEqual([160, 195, 230, 265, 300]);
  });

  it('ends with the interval', async () => {
    const rig = await ridingFor10s(step('work', 20, 120), step('work', 300, 100));
    rig.pedal({ cadenceRpm: 35, powerW: 100 });
    await rig.pass(6);
    rig.pedal({ cadenceRpm: 55 });
    await rig.pass(10);
    expect(rig.takeTargets()).toEqual([125, 150, 175, 200, 225, 250]);
  });

  it.each([
    ['at 50 rpm', { cadenceRpm: 50, powerW: 100 }, undefined, 300],
    ['at 80 % of the target', { cadenceRpm: 35, powerW: 240 }, undefined, 300],
    ['at zero cadence while power is arriving', { cadenceRpm: 0, powerW: 140 }, undefined, 300],
    ['at a standstill', { cadenceRpm: 0, powerW: 0 }, undefined, 125],
    ['15 under a cadence target of 55', { cadenceRpm: 40, powerW: 100 }, 55, 300],
    ['16 under a cadence target of 55', { cadenceRpm: 39, powerW: 100 }, 55, 125],
    ['at 55 rpm with a cadence target of 100', { cadenceRpm: 55, powerW: 100 }, 100, 300],
  ])('%s', async (_, figures, cadenceRpm, heldW) => {
    const rig = await ridingFor10s({ ...HARD, cadenceRpm });
    rig.pedal(figures);
    await rig.pass(15);
    expect(rig.trainer.targetW).toBe(heldW);
  });

  it('is never set off by a missing cadence', async () => {
    const rig = await Rig.riding([HARD], 'trainer', 'cadenceSensor');
    rig.bike.cadenceSensor.switchOff();
    rig.pedal({ cadenceRpm: 35, powerW: 100 });
    await rig.pass(15);
    expect(rig.view.cadenceRpm).toBeNull();
    expect(rig.trainer.targetW).toBe(300);
  });

  it('never raises an easy target', async () => {
    const rig = await ridingFor10s(step('recovery', 300, 40));
    rig.pedal({ cadenceRpm: 30, powerW: 40 });
    await rig.pass(15);
    expect(rig.trainer.targetW).toBe(100);
    expect(rig.view.notice.kind).toBe('controlling');
  });
});
