import { beforeEach, expect, test } from 'vitest';
import type { Clock } from '../clock';
import type { Equipment } from './equipment';
import { FakeBike } from './testing/fakeBike';
import { target } from './testing/loads';

let bike: FakeBike;
beforeEach(() => void (bike = new FakeBike()));

const read = (equipment: Equipment) => equipment.readingsAt(bike.clock.now());
const gaps = (times: number[]) => times.slice(1).map((time, index) => time - times[index]!);

test('a dropped sensor is missing at once, and is tried every 5 s for hours', async () => {
  const equipment = await bike.pair(bike.powerMeter);
  bike.powerMeter.switchOff();
  expect(read(equipment).powerW).toBeNull();
  await bike.clock.advance(3 * 3600_000);
  expect(new Set(gaps(bike.powerMeter.attempts))).toEqual(new Set([5000]));
  bike.powerMeter.switchOn();
  await bike.clock.advance(6200);
  expect(read(equipment).powerW).toBe(120);
});

test('a link that had been steady is tried again at once', async () => {
  await bike.pair(bike.strap);
  await bike.clock.advance(60_000);
  bike.strap.dropLink();
  await bike.clock.advance(100);
  expect(bike.strap.isConnected).toBe(true);
});

test('an attempt that hangs is given up, and never overlaps the next', async () => {
  await bike.pair(bike.strap);
  bike.strap.latencyMs = 3600_000;
  bike.strap.dropLink();
  await bike.clock.advance(70_000);
  expect(gaps(bike.strap.attempts)).toEqual([5000, 20_000, 20_000, 20_000]);
});

test('a silent device is missing after 3 s, and its link is rebuilt after 10 s', async () => {
  const equipment = await bike.pair(bike.powerMeter);
  bike.powerMeter.silent = true;
  const lastAt = bike.powerMeter.sent!.at;
  await bike.clock.advance(lastAt + 3001 - bike.clock.now());
  expect(read(equipment).powerW).toBeNull();
  await bike.clock.advance(7500);
  expect(bike.powerMeter.attempts).toEqual([0, lastAt + 10_000]);
});

test('counters that restart with the link give no false cadence', async () => {
  bike.cadenceSensor.silent = true;
  const equipment = await bike.pair(bike.cadenceSensor);
  bike.cadenceSensor.send('speedCadenceMeasurement', '02 feff 00fc');
  bike.cadenceSensor.dropLink();
  await bike.clock.advance(3000);
  bike.cadenceSensor.send('speedCadenceMeasurement', '02 0000 0000');
  expect(read(equipment).cadenceRpm).toBeNull();
});

test('a slow cadence holds steady between revolutions', async () => {
  bike.rider.fixed.cadenceRpm = 45;
  const equipment = await bike.pair(bike.cadenceSensor);
  await bike.clock.advance(2000);
  const seen = new Set();
  equipment.subscribe(() => seen.add(read(equipment).cadenceRpm));
  await bike.clock.advance(130_000);
  expect(seen).toEqual(new Set([45]));
});

test('listeners hear of a packet before and after it, in the same call', async () => {
  const equipment = await bike.pair(bike.trainer);
  const heard: unknown[] = [];
  equipment.subscribe((event) => heard.push([event, read(equipment).powerW]));
  bike.trainer.send('indoorBikeData', '4100 2c01');
  expect(heard).toEqual([
    ['beforePacket', 120],
    ['change', 300],
  ]);
});

test('a figure that the device never declared is found in its packets, and remembered', async () => {
  bike.trainer.firmware.characteristics.machineFeature = [0, 0, 0, 0, 0x08, 0, 0, 0];
  const equipment = await bike.pair(bike.trainer);
  bike.trainer.silent = true;
  await bike.clock.advance(25_000);
  expect(equipment.hasPowerSource()).toBe(true);
});

test("reconnection keeps time when the platform's timers stall", async () => {
  const stalled: Clock = { ...bike.clock, after: () => () => {} };
  const equipment = bike.launch(stalled);
  await bike.add(equipment, bike.trainer);
  bike.trainer.switchOff();
  for (let second = 0; second < 20; second++) {
    if (second === 12) bike.trainer.switchOn();
    equipment.setLoad(target(225));
    await bike.clock.advance(1001);
  }
  expect(bike.trainer.targetW).toBe(225);
});

test('five hours leave no timers behind', async () => {
  const equipment = await bike.pair(bike.trainer, bike.powerMeter, bike.strap);
  const timers = bike.clock.pendingTimers;
  for (let minute = 0; minute < 300; minute++) {
    equipment.setLoad(target(150 + minute));
    await bike.clock.advance(60_000);
  }
  expect(bike.clock.pendingTimers).toBe(timers);
});
