import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Equipment } from '../equipment';
import { FakeBike } from '../testing/fakeBike';
import type { FakeTrainer } from '../testing/fakeDevices';
import { FLAT_ROAD_HEX, target, unloaded } from '../testing/loads';

let bike: FakeBike;
let trainer: FakeTrainer;
let equipment: Equipment;

async function startRiding() {
  bike = new FakeBike();
  trainer = bike.trainer;
  equipment = await bike.pair(trainer);
  equipment.setLoad(target(225));
  await writesIn(500);
}

async function writesIn(ms: number) {
  await bike.clock.advance(ms);
  return trainer.takeWrites();
}

const guideOnly = (reason: string) => ({ state: 'guideOnly', reason });

beforeEach(startRiding);

describe('another app', () => {
  test('control is asked for once, then left, until the rider tries again', async () => {
    trainer.revokeControl();
    expect(await writesIn(10_000)).toEqual(['00', '07', '05e100']);
    trainer.revokeControl();
    equipment.setLoad(target(300));
    expect(await writesIn(600_000)).toEqual([]);
    expect(equipment.control()).toEqual(guideOnly('taken'));
    equipment.retryControl();
    expect(await writesIn(500)).toEqual(['00', '07', '052c01']);
  });

  test('a loss long after the last one is a first loss again', async () => {
    trainer.revokeControl();
    await writesIn(600_000);
    trainer.revokeControl();
    expect(await writesIn(500)).toEqual(['00', '07', '05e100']);
  });

  test('a loss that is both announced and answered counts once', async () => {
    equipment.setLoad(target(300));
    trainer.revokeControl();
    await writesIn(500);
    expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 300 });
  });

  test('a loss that is never announced shows in the next answer', async () => {
    trainer.firmware.isControlled = false;
    equipment.setLoad(target(300));
    expect(await writesIn(500)).toEqual(['052c01', '00', '07', '052c01']);
  });

  test('a reset at the machine is a loss; an echoed pause or start is nothing', async () => {
    for (const hex of ['0202', '04', '08']) trainer.send('machineStatus', hex);
    expect(await writesIn(500)).toEqual([]);
    trainer.send('machineStatus', '01');
    expect(await writesIn(500)).toEqual(['00', '07', '05e100']);
  });

  test('an app that will not give the trainer back is asked once', async () => {
    trainer.refuse = { requestControl: 'control-not-permitted' };
    trainer.revokeControl();
    expect(await writesIn(60_000)).toEqual(['00']);
    expect(equipment.control()).toEqual(guideOnly('taken'));
  });

  test('after the ride it may keep the trainer, until the next ride starts', async () => {
    equipment.setLoad(unloaded('stop'));
    await writesIn(500);
    trainer.revokeControl();
    expect(await writesIn(60_000)).toEqual([]);
    equipment.setLoad(target(225));
    expect(await writesIn(500)).toEqual(['00', '07', '05e100']);
  });
});

describe('a trainer that will not obey', () => {
  test.each([
    ['control-not-permitted', 'refused', ['052c01', '00', '07', '052c01']],
    ['not-supported', 'unsupported', ['052c01', FLAT_ROAD_HEX]],
    ['invalid-parameter', 'refused', ['052c01', FLAT_ROAD_HEX]],
    ['failed', 'refused', ['052c01', '052c01', '052c01', FLAT_ROAD_HEX]],
  ] as const)('answering %s ends guide-only as %s', async (result, reason, writes) => {
    trainer.refuse = { setTargetPower: result };
    equipment.setLoad(target(300));
    expect(await writesIn(600_000)).toEqual(writes);
    expect(equipment.control()).toEqual(guideOnly(reason));
    expect(equipment.readingsAt(bike.clock.now()).powerW).not.toBeNull();
  });

  test('one that stops answering is tried three times, and is not left on its target', async () => {
    trainer.dropAnswers = Infinity;
    equipment.setLoad(target(300));
    expect(await writesIn(600_000)).toEqual(['052c01', '052c01', '052c01', FLAT_ROAD_HEX]);
    expect(equipment.control()).toEqual(guideOnly('noAnswer'));
    expect(trainer.targetW).toBeNull();
  });

  test('one that was given up on is still told to unload at a pause', async () => {
    trainer.refuse = { setTargetPower: 'failed', setSimulation: 'failed' };
    equipment.setLoad(target(300));
    await writesIn(60_000);
    expect(trainer.targetW).toBe(225);
    trainer.refuse = {};
    equipment.setLoad(unloaded('pause'));
    await writesIn(500);
    expect(trainer.targetW).toBeNull();
  });

  test('one that never grants control is asked three times', async () => {
    trainer.refuse = { requestControl: 'control-not-permitted' };
    trainer.dropLink();
    expect(await writesIn(600_000)).toEqual(['00', '00', '00']);
    expect(equipment.control()).toEqual(guideOnly('refused'));
  });
});

describe('a link that drops', () => {
  test('the trainer gets the present target only', async () => {
    trainer.switchOff();
    equipment.setLoad(target(100));
    await writesIn(15_000);
    expect(equipment.control()).toEqual({ state: 'connecting' });
    equipment.setLoad(target(300));
    trainer.switchOn();
    expect(await writesIn(5500)).toEqual(['00', '07', '052c01']);
  });

  test('a load that is set on hearing of the return is the first to be sent', async () => {
    trainer.dropLink();
    equipment.subscribe(() => {
      if (equipment.control().state === 'controlling') equipment.setLoad(target(125));
    });
    expect(await writesIn(5500)).toEqual(['00', '07', '057d00']);
  });
});

test('whatever went wrong, a settled trainer holds the wanted load or is known not to', async () => {
  const mishap = fc.oneof(
    fc.integer({ min: 50, max: 900 }).map((watts) => () => equipment.setLoad(target(watts))),
    fc.constantFrom('pause', 'stop', null).map((how) => () => equipment.setLoad(unloaded(how))),
    fc.constantFrom(20, 300, 2900, 3500).map((ms) => () => (trainer.replyMs = ms)),
    fc.constantFrom(20, 300, 3500).map((ms) => () => (trainer.latencyMs = ms)),
    fc.constantFrom(
      () => trainer.dropLink(),
      () => trainer.revokeControl(),
      () => (trainer.dropAnswers = 2),
      () => (trainer.refuse = { setTargetPower: 'failed' }),
      () => (trainer.refuse = {}),
      () => equipment.retryControl(),
    ),
  );
  const delayMs = fc.constantFrom(0, 10, 30, 500, 3000, 7000);
  const history = fc.array(fc.tuple(mishap, delayMs), { maxLength: 25, size: 'max' });
  await fc.assert(
    fc.asyncProperty(history, fc.constantFrom(225, null), async (steps, wantedW) => {
      await startRiding();
      for (const [happen, ms] of steps) {
        happen();
        await bike.clock.advance(ms);
      }
      equipment.setLoad(wantedW === null ? unloaded('pause') : target(wantedW));
      Object.assign(trainer, { replyMs: 30, latencyMs: 20, dropAnswers: 0, refuse: {} });
      await bike.clock.advance(30_000);
      if (equipment.control().state === 'guideOnly') equipment.retryControl();
      await bike.clock.advance(1000);
      expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: wantedW });
      expect(trainer.targetW).toBe(wantedW);
    }),
    { numRuns: 1000 },
  );
});
