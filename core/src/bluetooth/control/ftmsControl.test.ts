import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { Equipment } from '../equipment';
import type { WantedLoad } from '../rideEquipment';
import { FakeBike } from '../testing/fakeBike';
import type { FakeTrainer } from '../testing/fakeDevices';
import { FLAT_ROAD_HEX, target, unloaded } from '../testing/loads';

let bike: FakeBike;
let trainer: FakeTrainer;
let equipment: Equipment;

beforeEach(() => {
  bike = new FakeBike();
  trainer = bike.trainer;
});

async function pair() {
  equipment = await bike.pair(trainer);
  return trainer.takeWrites();
}

/** What the trainer receives in the time after a load is set. */
async function writesFor(load: WantedLoad, ms = 500) {
  equipment.setLoad(load);
  await bike.clock.advance(ms);
  return trainer.takeWrites();
}

const power = () => equipment.readingsAt(bike.clock.now()).powerW;
const controlling = (confirmedW: number | null) => ({ state: 'controlling', confirmedW });
const guideOnly = (reason: string) => ({ state: 'guideOnly', reason });

describe('taking control', () => {
  test('pairing asks for control and starts the trainer, but sets no load', async () => {
    expect(await pair()).toEqual(['00', '07']);
    expect(equipment.control()).toEqual(controlling(null));
  });

  test('a ride that starts before a slow grant still gets its first target', async () => {
    trainer.replyMs = 1000;
    equipment = bike.launch();
    await bike.add(equipment, trainer);
    expect(await writesFor(target(225), 1000)).toEqual(['00']);
    expect(equipment.control()).toEqual({ state: 'connecting' });
    await bike.clock.advance(2500);
    expect(trainer.takeWrites()).toEqual(['07', '05e100']);
    expect(equipment.control()).toEqual(controlling(225));
  });

  test('a trainer that calls the start a failure is controlled all the same', async () => {
    trainer.refuse = { startOrResume: 'failed' };
    await pair();
    expect(await writesFor(target(225))).toEqual(['05e100']);
  });

  test('a trainer whose features cannot be read is tried all the same', async () => {
    trainer.firmware.characteristics.machineFeature = null;
    await pair();
    await writesFor(target(225));
    expect(trainer.targetW).toBe(225);
  });

  test('a bike that is silent until started shows readings during pairing', async () => {
    trainer.silentUntilStarted = true;
    await pair();
    expect(power()).toBe(120);
  });

  test('a streaming bike that takes no targets is never written to', async () => {
    trainer.firmware.characteristics.machineFeature = [0x02, 0x40, 0, 0, 0, 0, 0, 0];
    expect(await pair()).toEqual([]);
    equipment.retryControl();
    expect(await writesFor(target(225), 60_000)).toEqual([]);
    expect(await writesFor(unloaded('stop'))).toEqual([]);
    expect(equipment.control()).toEqual(guideOnly('unsupported'));
    expect(power()).toBe(120);
  });

  test('a silent bike that takes no targets is started after 5 s', async () => {
    trainer.firmware.characteristics.machineFeature = [0x02, 0x40, 0, 0, 0, 0, 0, 0];
    trainer.silentUntilStarted = true;
    expect(await pair()).toEqual([]);
    expect(await writesFor(target(225), 4000)).toEqual(['00', '07']);
    expect(power()).toBe(120);
  });

  test('a trainer without FTMS gives its readings and rides guide-only', async () => {
    const old = bike.addDevice('old', 'Old Trainer', {
      characteristics: { powerMeasurement: null, powerFeature: [0x04, 0, 0, 0] },
      measure: () => [['powerMeasurement', [0, 0, 180, 0]]],
    });
    equipment = await bike.pair(old);
    expect(equipment.control()).toEqual(guideOnly('unsupported'));
    expect(power()).toBe(180);
  });
});

describe('targets', () => {
  test('a target is written within the call that sets it, and counts once confirmed', async () => {
    await pair();
    const write = vi.spyOn(equipment.pairings.link(trainer.id)!.connection!, 'write');
    equipment.setLoad(target(225));
    expect(write).toHaveBeenCalledOnce();
    await bike.clock.advance(trainer.latencyMs + trainer.replyMs - 1);
    expect(equipment.control()).toEqual(controlling(null));
    await bike.clock.advance(1);
    expect(equipment.control()).toEqual(controlling(225));
  });

  test('an unchanged target is not sent again', async () => {
    await pair();
    await writesFor(target(225));
    expect(await writesFor(target(225), 60_000)).toEqual([]);
  });

  test('on a slow link, targets that were overtaken are never sent', async () => {
    await pair();
    trainer.latencyMs = 300;
    for (const watts of [100, 101, 102]) await writesFor(target(watts), 50);
    expect(await writesFor(target(225), 2000)).toEqual(['056400', '05e100']);
  });

  test('a lost answer is made up for, also when the earlier target is wanted back', async () => {
    await pair();
    await writesFor(target(225));
    trainer.dropAnswers = 1;
    await writesFor(target(300));
    expect(equipment.control()).toEqual(controlling(225));
    expect(await writesFor(target(225), 3000)).toEqual(['05e100']);
  });

  test('a sprint is not capped when the range cannot be read', async () => {
    trainer.firmware.characteristics.powerRange = null;
    await pair();
    await writesFor(target(1010));
    expect([trainer.targetW, equipment.limitWatts(1010)]).toEqual([1010, 1010]);
  });

  test("a sprint is limited to the trainer's range, which outlasts a drop", async () => {
    trainer.maxWatts = 800;
    await pair();
    expect(await writesFor(target(1010))).toEqual(['052003']);
    trainer.switchOff();
    expect(equipment.limitWatts(1010)).toBe(800);
  });

  test("targets land on the trainer's steps", async () => {
    trainer.firmware.characteristics.powerRange = [25, 0, 0x90, 0x01, 5, 0];
    await pair();
    expect([10, 227, 228, 999].map((w) => equipment.limitWatts(w))).toEqual([25, 225, 230, 400]);
  });

  test.each([
    ['a range that has changed', () => (trainer.maxWatts = 600), 600],
    ['a range that overstates', () => (trainer.firmware.acceptsUpToW = 900), 800],
  ])('a target rejected under %s is clamped and sent once more', async (_cause, set, watts) => {
    await pair();
    set();
    expect(await writesFor(target(1010))).toHaveLength(2);
    expect(equipment.control()).toEqual(controlling(watts));
    expect(equipment.limitWatts(1010)).toBe(watts);
  });
});

describe('unloading', () => {
  beforeEach(async () => {
    trainer.silentUntilStarted = true;
    await pair();
    await writesFor(target(225));
  });

  test("the rider's pause unloads and pauses; resuming starts and sends the same target", async () => {
    expect(await writesFor(unloaded('pause'), 59_900)).toEqual([FLAT_ROAD_HEX, '0802']);
    expect(equipment.control()).toEqual(controlling(null));
    expect(await writesFor(target(225), 20_000)).toEqual(['07', '05e100']);
    expect(trainer.attempts).toHaveLength(1);
  });

  test('an automatic pause only unloads, so power keeps coming', async () => {
    expect(await writesFor(unloaded(), 20_000)).toEqual([FLAT_ROAD_HEX]);
    expect(power()).toBe(120);
    expect(await writesFor(target(225))).toEqual(['05e100']);
  });

  test('ending from a pause stops the trainer', async () => {
    await writesFor(unloaded('pause'));
    expect(await writesFor(unloaded('stop'))).toEqual(['0801']);
  });

  test('a trainer that refuses a flat road gets an easy target', async () => {
    trainer.refuse = { setSimulation: 'not-supported' };
    expect(await writesFor(unloaded())).toEqual([FLAT_ROAD_HEX, '053200']);
    expect(equipment.control()).toEqual(controlling(null));
  });
});
