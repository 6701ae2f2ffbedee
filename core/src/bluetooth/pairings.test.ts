import { beforeEach, describe, expect, test } from 'vitest';
import { bytes16 } from './characteristics/layout';
import type { Equipment } from './equipment';
import { FakeBike } from './testing/fakeBike';
import { FLAT_ROAD_HEX, target } from './testing/loads';

let bike: FakeBike;
beforeEach(() => void (bike = new FakeBike()));

const read = (equipment: Equipment) => equipment.readingsAt(bike.clock.now());
const sources = (equipment: Equipment) =>
  Object.fromEntries(equipment.devices().map(({ role, name }) => [role, name]));

const addMeter = (name: string, watts: number) =>
  bike.addDevice(name, name, {
    characteristics: { powerMeasurement: null },
    measure: () => [['powerMeasurement', [0, 0, ...bytes16(watts)]]],
  });

describe('roles', () => {
  test('a trainer alone serves three roles over one connection', async () => {
    const equipment = await bike.pair(bike.trainer);
    expect(Object.keys(sources(equipment))).toEqual(['trainer', 'power', 'cadence']);
    expect(read(equipment)).toMatchObject({ powerW: 120, cadenceRpm: 90, hrBpm: null });
    expect(bike.trainer.attempts).toHaveLength(1);
  });

  test.each([
    ['trainer', 'powerMeter', 'cadenceSensor', 'strap'],
    ['strap', 'cadenceSensor', 'powerMeter', 'trainer'],
    ['powerMeter', 'trainer', 'strap', 'cadenceSensor'],
  ] as const)('each sensor takes its own figure, paired as %s, %s, %s, %s', async (...order) => {
    expect(sources(await bike.pair(...order.map((name) => bike[name])))).toEqual({
      trainer: 'Test Trainer',
      power: 'Test Pedals',
      cadence: 'Test Cadence',
      hr: 'Test Strap',
    });
  });

  test('two pedals are never added up or mixed with the trainer', async () => {
    bike.rider.fixed.powerW = 200;
    const equipment = await bike.pair(bike.trainer, addMeter('Left', 100), addMeter('Right', 101));
    expect([sources(equipment).power, read(equipment).powerW]).toEqual(['Right', 101]);
    expect(equipment.pairings.link('Left')!.valueAt('powerW', bike.clock.now())).toBe(100);
    equipment.pairings.assign('Left', 'power');
    expect([sources(equipment).power, read(equipment).powerW]).toEqual(['Left', 100]);
  });

  test("a cadence sensor's idle wheel leaves the trainer's speed alone", async () => {
    const combined = bike.addDevice('combined', 'Speed and Cadence', {
      characteristics: { speedCadenceMeasurement: null, speedCadenceFeature: [3, 0] },
      measure: () => [
        ['speedCadenceMeasurement', [3, 9, 0, 0, 0, 1, 0, ...bike.rider.crankBytes()]],
      ],
    });
    const equipment = await bike.pair(bike.trainer, combined);
    await bike.clock.advance(10_000);
    expect(sources(equipment).cadence).toBe('Speed and Cadence');
    expect(read(equipment)).toMatchObject({ cadenceRpm: 90, speedKph: 27.62 });
  });

  test('a hub power meter, which has a wheel, does not displace the trainer', async () => {
    const hub = addMeter('Hub', 190);
    hub.firmware.characteristics.powerFeature = [0x04, 0, 0, 0];
    const equipment = await bike.pair(bike.trainer, hub);
    expect(sources(equipment)).toMatchObject({ trainer: 'Test Trainer', power: 'Hub' });
  });

  test("the trainer's power stands in for a lost meter only when asked", async () => {
    const equipment = await bike.pair(bike.trainer, bike.powerMeter);
    expect(equipment.canSwitchToTrainerPower()).toBe(false);
    bike.powerMeter.switchOff();
    await bike.clock.advance(60_000);
    expect(read(equipment).powerW).toBeNull();
    expect(equipment.hasPowerSource()).toBe(true);
    equipment.switchToTrainerPower();
    expect(read(equipment)).toMatchObject({ powerW: 120, cadenceRpm: 90 });
    bike.powerMeter.switchOn();
    await bike.clock.advance(10_000);
    expect(sources(equipment).power).toBe('Test Trainer');
  });

  test('a strap alone is no power source and no trainer', async () => {
    const equipment = await bike.pair(bike.strap);
    expect(equipment.hasPowerSource()).toBe(false);
    expect(equipment.control()).toEqual({ state: 'noTrainer' });
  });
});

describe('pairing', () => {
  test('a device that cannot be reached is tried twice, and then left', async () => {
    const equipment = bike.launch();
    bike.strap.switchOff();
    expect(await bike.add(equipment, bike.strap)).toBe('unreachable');
    await bike.clock.advance(60_000);
    expect(bike.strap.attempts).toHaveLength(2);
    expect(equipment.pairings.saved()).toEqual({ devices: [], roles: {} });
  });

  test.each([
    ['treadmill', { machineFeature: [0, 0, 0, 0, 1, 0, 0, 0], controlPoint: null }],
    ['speed sensor', { speedCadenceMeasurement: null, speedCadenceFeature: [1, 0] }],
  ])('a %s is turned down and let go', async (name, characteristics) => {
    const device = bike.addDevice(name, name, { characteristics, measure: () => [] });
    expect(await bike.add(bike.launch(), device)).toBe('unsupported');
    expect(device.isConnected).toBe(false);
  });

  test('a preview shows readings, takes no control, and is kept on pairing', async () => {
    const equipment = bike.launch();
    for (const { id, name } of [bike.trainer, bike.strap]) {
      equipment.pairings.preview({ id, name, capabilities: [] });
    }
    await bike.clock.advance(20_000);
    expect(equipment.pairings.link('trainer')!.valueAt('powerW', bike.clock.now())).toBe(120);
    expect([bike.trainer.writes, read(equipment).powerW]).toEqual([[], null]);
    await bike.add(equipment, bike.trainer);
    await equipment.pairings.closePreviews();
    expect([bike.trainer.isConnected, bike.strap.isConnected]).toEqual([true, false]);
    expect(bike.trainer.attempts).toHaveLength(1);
  });

  test('an overlong name is cut to what a ride can store', async () => {
    const equipment = await bike.pair(addMeter('x'.repeat(248), 100));
    expect(sources(equipment).power).toHaveLength(100);
  });
});

describe('during a ride', () => {
  let equipment: Equipment;
  beforeEach(async () => {
    equipment = await bike.pair(bike.trainer, bike.powerMeter);
    equipment.setLoad(target(225));
    await bike.clock.advance(500);
    bike.trainer.takeWrites();
  });

  test('a new trainer takes the target, and the old one is unloaded', async () => {
    await bike.add(equipment, bike.spareTrainer);
    await bike.clock.advance(1000);
    expect([bike.trainer.targetW, bike.spareTrainer.targetW]).toEqual([null, 225]);
  });

  test('swapping back at once leaves the first trainer on target', async () => {
    await bike.add(equipment, bike.spareTrainer);
    equipment.pairings.assign(bike.trainer.id, 'trainer');
    await bike.clock.advance(5000);
    expect([bike.trainer.targetW, bike.spareTrainer.targetW]).toEqual([225, null]);
  });

  test('a forgotten trainer is unloaded before it is disconnected, for good', async () => {
    void equipment.pairings.forget(bike.trainer.id);
    await bike.clock.advance(60_000);
    expect(bike.trainer.takeWrites()).toEqual([FLAT_ROAD_HEX]);
    expect(bike.trainer.isConnected).toBe(false);
    expect(equipment.control()).toEqual({ state: 'noTrainer' });
  });

  test('a trainer that is paired again while being forgotten stays', async () => {
    void equipment.pairings.forget(bike.trainer.id);
    await bike.add(equipment, bike.trainer);
    await bike.clock.advance(10_000);
    expect(bike.trainer.targetW).toBe(225);
  });

  test("a forgotten meter's figures go back to the trainer", async () => {
    await equipment.pairings.forget(bike.powerMeter.id);
    expect(sources(equipment)).toMatchObject({ power: 'Test Trainer', cadence: 'Test Trainer' });
  });
});

describe('remembered devices', () => {
  async function relaunch() {
    const saved = (await bike.pair(bike.trainer, bike.powerMeter)).pairings.saved();
    bike.killApp();
    const equipment = bike.launch();
    equipment.pairings.restore(JSON.parse(JSON.stringify(saved)));
    return equipment;
  }

  test('they reconnect by themselves, in their roles', async () => {
    const equipment = await relaunch();
    await bike.clock.advance(2000);
    expect(sources(equipment)).toMatchObject({ trainer: 'Test Trainer', power: 'Test Pedals' });
    expect(equipment.control().state).toBe('controlling');
  });

  test('until one turns up, a ride has no power source and names no device', async () => {
    const equipment = await relaunch();
    bike.setRadio(false);
    await bike.clock.advance(6000);
    expect([equipment.hasPowerSource(), equipment.devices()]).toEqual([false, []]);
    bike.setRadio(true);
    equipment.pairings.reconnect();
    await bike.clock.advance(500);
    expect(equipment.hasPowerSource()).toBe(true);
  });
});

describe('demo devices', () => {
  test('they follow the target', async () => {
    const equipment = bike.launch();
    equipment.pairings.addDemoDevices();
    equipment.setLoad(target(300));
    await bike.clock.advance(120_000);
    expect(equipment.usesDemoDevices()).toBe(true);
    expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 300 });
    expect(Math.abs(read(equipment).powerW! - 300)).toBeLessThan(10);
    expect(read(equipment).hrBpm).toBeGreaterThan(160);
  });

  test('they stand in for all real devices, are not saved, and give the roles back', async () => {
    const equipment = await bike.pair(bike.powerMeter);
    const saved = equipment.pairings.saved();
    equipment.pairings.addDemoDevices();
    await bike.clock.advance(2000);
    expect(sources(equipment).power).toBe('Demo Trainer');
    expect(equipment.pairings.saved()).toEqual(saved);
    await bike.clock.until(equipment.pairings.removeDemoDevices());
    expect(sources(equipment).power).toBe('Test Pedals');
  });

  test('pairing a real device turns them off', async () => {
    const equipment = bike.launch();
    equipment.pairings.addDemoDevices();
    await bike.add(equipment, bike.trainer);
    await bike.clock.advance(2000);
    expect([equipment.usesDemoDevices(), read(equipment).hrBpm]).toEqual([false, null]);
  });

  test('they can be turned off and on again at once', async () => {
    const equipment = bike.launch();
    equipment.pairings.addDemoDevices();
    equipment.setLoad(target(300));
    await bike.clock.advance(2000);
    void equipment.pairings.removeDemoDevices();
    equipment.pairings.addDemoDevices();
    await bike.clock.advance(20_000);
    expect(equipment.control()).toEqual({ state: 'controlling', confirmedW: 300 });
  });
});
