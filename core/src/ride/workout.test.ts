import { describe, expect, it } from 'vitest';
import { step, THRESHOLD_INTERVALS } from '../testing/records';
import { changesIn, FOUR_STEPS, Rig } from './testing/rig';

describe('a structured ride', () => {
  it('records 45 minutes as 2,700 samples, and sends each target on its boundary', async () => {
    const rig = await Rig.with('trainer', 'strap');
    const startedAt = rig.clock.now();
    rig.start(THRESHOLD_INTERVALS);
    await rig.pass(2700);
    const sentAt = rig.trainer.writes.map(({ at }) => at - startedAt - rig.trainer.latencyMs);
    const starts = [0, 600, 1080, 1260, 1740, 1920, 2400];
    expect(sentAt).toEqual(starts.map((second) => second * 1000));
    expect(rig.takeTargets()).toEqual([138, 250, 125, 250, 125, 250, 113]);

    const ride = await rig.end();
    expect(ride.samples).toHaveLength(2700);
    expect(ride.laps).toEqual(starts.map((atT, intervalIndex) => ({ atT, intervalIndex })));
    expect(ride.samples.slice(599, 601).map(({ targetW }) => targetW)).toEqual([138, 250]);
    expect(ride.samples[700]).toMatchObject({ powerW: 250, cadenceRpm: 90, hrBpm: 140 });
    expect(Date.parse(ride.endedAt) - Date.parse(ride.startedAt)).toBe(2_700_000);
    expect(ride.devices).toContainEqual({ role: 'hr', name: 'Test Strap' });
  });

  it('counts 3, 2, 1 into each interval', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    const shown: (number | null)[] = [];
    rig.onShow = ({ countdown }) => shown.push(countdown);
    await rig.pass(119.5);
    expect(rig.view).toMatchObject({ countdown: 1, nextTargetW: 300, intervalIndex: 0 });
    await rig.pass(1);
    expect(changesIn(shown)).toEqual([null, 3, 2, 1, null]);
    expect(rig.view).toMatchObject({ intervalLeftSec: 120, targetW: 300, intervalIndex: 1 });
  });

  it('gives a skipped-to interval its whole length, and no lap to one never ridden', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10.4);
    rig.press('skip');
    rig.press('skip');
    expect(rig.view).toMatchObject({ targetW: 100, intervalLeftSec: 120, planSec: 240 });
    await rig.pass(125);
    expect((await rig.end()).laps).toEqual([
      { atT: 0, intervalIndex: 0 },
      { atT: 10, intervalIndex: 2 },
      { atT: 130, intervalIndex: 3 },
    ]);
  });

  it('keeps an intensity for later intervals, between 50 % and 150 %', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    rig.adjust({ intensityPct: 110 });
    await rig.pass(121);
    expect(rig.trainer.targetW).toBe(330);
    rig.adjust({ intensityPct: 155 });
    expect(rig.view).toMatchObject({ intensityPct: 150, targetW: 450 });
    rig.adjust({ intensityPct: 45 });
    expect(rig.view).toMatchObject({ intensityPct: 50, targetW: 150 });
  });

  it.each([
    [100, 125],
    [40, 100],
  ])(
    'goes on after a last interval at %i percent with %i W, as one more lap',
    async (pct, easyW) => {
      const rig = await Rig.riding([step('work', 300, pct)], 'trainer');
      await rig.pass(330);
      expect(rig.view).toMatchObject({ notice: { kind: 'finished' }, intervalLeftSec: null });
      expect(rig.trainer.targetW).toBe(easyW);
      rig.press('skip');
      await rig.pass(10);
      const ride = await rig.end();
      expect(ride.samples).toHaveLength(340);
      expect(ride.laps.slice(1)).toEqual([{ atT: 300, intervalIndex: null }]);
    },
  );

  it('is a guide without a trainer, and never pauses for lack of a power source', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'strap');
    await rig.pass(130);
    expect(rig.view).toMatchObject({ targetW: 300, powerW: null, notice: { kind: 'noTrainer' } });
    expect((await rig.end()).samples).toHaveLength(130);
  });

  it("holds a target to the trainer's range, and says so", async () => {
    const rig = new Rig();
    rig.trainer.maxWatts = 180;
    await rig.pair(rig.trainer);
    rig.start(FOUR_STEPS);
    await rig.pass(2);
    expect(rig.trainer.targetW).toBe(180);
    expect(rig.view).toMatchObject({
      targetW: 180,
      notice: { kind: 'limited', plannedW: 200, watts: 180 },
    });
  });

  it('unloads the trainer for a sprint, and takes it back gently', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    rig.adjust({ controlOn: false });
    await rig.pass(125);
    expect(rig.trainer.targetW).toBeNull();
    expect(rig.view).toMatchObject({ targetW: 300, notice: { kind: 'controlOff' } });
    rig.takeTargets();
    rig.adjust({ controlOn: true });
    await rig.pass(6);
    expect(rig.takeTargets()).toEqual([125, 160, 195, 230, 265, 300]);
  });

  it('unloads and stops the trainer at End, and then leaves it alone', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(5);
    await rig.end();
    await rig.pass(200);
    expect(rig.trainer.targetW).toBeNull();
    expect(rig.trainer.takeWrites().at(-1)).toBe('0801');
    expect(rig.finished?.samples).toHaveLength(5);
  });
});

describe('a free ride', () => {
  it('holds its watts through start, pause and resume', async () => {
    const rig = await Rig.with('trainer');
    rig.start(null, { freeWatts: 180 });
    await rig.pass(5);
    expect(rig.trainer.targetW).toBe(180);
    rig.press('pause');
    await rig.pass(20);
    rig.press('resume');
    await rig.pass(6);
    expect(rig.trainer.targetW).toBe(180);
    expect(await rig.end()).toMatchObject({
      mode: 'free',
      workout: null,
      laps: [{ atT: 0, intervalIndex: null }],
    });
  });

  it('is a timer with no target when nothing is paired', async () => {
    const rig = await Rig.riding(null);
    await rig.pass(90);
    expect(rig.view).toMatchObject({ targetW: null, notice: { kind: 'timerOnly' } });
    const { samples } = await rig.end();
    expect(samples).toHaveLength(90);
    expect(samples[89]).toMatchObject({ powerW: null, targetW: null });
  });

  it('ends and saves itself at 24 hours', async () => {
    const rig = await Rig.riding(null);
    await rig.pass(24 * 3600 + 30);
    expect(rig.finished?.samples).toHaveLength(86_400);
    expect((await rig.end()).samples).toHaveLength(86_400);
  });
});
