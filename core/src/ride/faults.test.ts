import { describe, expect, it } from 'vitest';
import { changesIn, FOUR_STEPS, Rig } from './testing/rig';

const powerOf = (samples: { powerW?: number | null }[]) => samples.map(({ powerW }) => powerW);

describe('a trainer that drops', () => {
  it('gets its unchanged target again after 3 s away', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.trainer.switchOff();
    await rig.pass(3);
    rig.trainer.switchOn();
    await rig.pass(8);
    expect(rig.trainer.targetW).toBe(200);
  });

  it.each([15, 20])(
    'for %i s over a boundary ramps to the new target, in one ride',
    async (away) => {
      const rig = await Rig.riding(FOUR_STEPS, 'trainer');
      await rig.pass(110);
      rig.trainer.switchOff();
      rig.takeTargets();
      await rig.pass(away - 0.5);
      expect(rig.view).toMatchObject({ powerW: null, cadenceRpm: null, targetW: 300 });
      expect(rig.view.notice).toEqual({ kind: 'powerLost' });
      rig.trainer.switchOn();
      await rig.pass(10.5);
      expect(rig.takeTargets()).toEqual([125, 160, 195, 230, 265, 300]);

      const { samples, pauses } = await rig.end();
      expect(pauses).toEqual([]);
      expect(samples).toHaveLength(120 + away);
      expect(powerOf(samples.slice(110, 110 + away))).toEqual(Array(away).fill(null));
    },
  );

  it.each(['trainer', 'spareTrainer'] as const)(
    'with Bluetooth off for 45 s pauses the ride, which goes on with the %s',
    async (name) => {
      const rig = await Rig.riding(FOUR_STEPS, 'trainer');
      await rig.pass(20);
      rig.bike.setRadio(false);
      await rig.pass(45);
      expect(rig.view).toMatchObject({ pauseCause: 'noPower', elapsedSec: 50 });
      rig.bike.setRadio(true);
      if (name === 'spareTrainer') {
        rig.trainer.switchOff();
        await rig.bike.add(rig.equipment, rig.bike.spareTrainer);
      }
      await rig.pass(20);
      expect(rig.view.pauseCause).toBeNull();
      expect(rig.bike[name].targetW).toBe(200);
      const { samples, devices } = await rig.end();
      expect(powerOf(samples.slice(1, 20))).toEqual(Array(19).fill(200));
      expect(devices).toContainEqual({ role: 'trainer', name: rig.bike[name].name });
    },
  );
});

describe('a trainer that stays connected but falls silent', () => {
  it('shows a dash, is not recorded again, is connected anew, and pauses the ride', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.trainer.silent = true;
    await rig.pass(4);
    expect(rig.view.powerW).toBeNull();
    await rig.pass(56);
    expect(rig.view.pauseCause).toBe('noPower');
    expect(rig.trainer.attempts.length).toBeGreaterThan(1);
    const { samples } = await rig.end();
    expect(powerOf(samples.slice(12))).toEqual(Array(30).fill(null));
  });
});

describe('a power meter that drops', () => {
  async function withMeterOff() {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer', 'powerMeter');
    await rig.pass(10);
    rig.bike.powerMeter.switchOff();
    await rig.pass(45);
    return rig;
  }

  it("is missing, not zero or the trainer's figure, and pauses the ride at 30 s", async () => {
    const rig = await withMeterOff();
    expect(rig.view).toMatchObject({ powerW: null, pauseCause: 'noPower', elapsedSec: 40 });
    expect(powerOf((await rig.end()).samples.slice(10))).toEqual(Array(30).fill(null));
  });

  it('gives way to the trainer in one tap', async () => {
    const rig = await withMeterOff();
    expect(rig.view.notice.kind).toBe('powerMeterLost');
    rig.equipment.switchToTrainerPower();
    await rig.pass(12);
    expect(rig.view).toMatchObject({ powerW: 200, pauseCause: null });
    const { devices } = await rig.end();
    expect(devices.filter(({ role }) => role === 'power').map(({ name }) => name)).toEqual([
      'Test Pedals',
      'Test Trainer',
    ]);
  });
});

describe('control', () => {
  it('is asked for again once; then the ride is a guide, says why, and can try again', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(10);
    rig.takeTargets();
    rig.trainer.revokeControl();
    await rig.pass(10);
    expect(rig.takeTargets()).toEqual([200]);
    rig.trainer.revokeControl();
    await rig.pass(110);
    expect(rig.view).toMatchObject({ targetW: 300, elapsedSec: 130 });
    expect(rig.view.notice).toEqual({ kind: 'guideOnly', reason: 'taken' });
    rig.equipment.retryControl();
    await rig.pass(7);
    expect(rig.takeTargets()).toEqual([200, 220, 240, 260, 280, 300]);
  });

  it('ends on the newest target after three quick skips on a slow link', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    rig.trainer.latencyMs = 300;
    await rig.pass(5);
    for (let skips = 0; skips < 3; skips++) {
      rig.press('skip');
      await rig.pass(0.12);
    }
    await rig.pass(10);
    expect(rig.takeTargets().at(-1)).toBe(250);
    expect([rig.view.targetW, rig.trainer.targetW]).toEqual([250, 250]);
  });

  it('outlasts a lost answer', async () => {
    const rig = await Rig.riding(FOUR_STEPS, 'trainer');
    await rig.pass(5);
    rig.trainer.dropAnswers = 1;
    await rig.pass(245);
    expect(changesIn(rig.takeTargets())).toEqual([200, 300, 100]);
    expect(rig.view.notice.kind).toBe('controlling');
  });
});

it('records one steady second from figures that are split over two packets', async () => {
  const rig = await Rig.riding(FOUR_STEPS, 'trainer');
  rig.trainer.silent = true;
  for (let second = 0; second < 10; second++) {
    rig.trainer.send('indoorBikeData', '45 00 b4 00 c8 00');
    rig.trainer.send('indoorBikeData', '00 00 b8 0b');
    await rig.pass(1);
  }
  const { samples } = await rig.end();
  expect(samples).toHaveLength(10);
  for (const sample of samples) {
    expect(sample).toMatchObject({ powerW: 200, cadenceRpm: 90, speedKph: 30 });
  }
});
