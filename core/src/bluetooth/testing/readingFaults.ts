import { expect, test } from 'vitest';
import type { Metric } from '../../ride/readings';
import type { Equipment } from '../equipment';
import { FakeBike } from './fakeBike';
import type { FakeDevice } from './fakeDevices';
import type { CharacteristicName } from '../gatt';

/** Packets in hex, with what they hold. */
interface QuirkyPackets {
  withDistance: { hex: string; powerW: number; cadenceRpm: number };
  speedOnly: string;
  powerOnly: { hex: string; powerW: number };
  threeParts: { hexes: string[]; powerW: number; cadenceRpm: number; speedKph: number };
  /** From a power meter, about a second apart. */
  crankRun: { hexes: string[]; lastRpm: number };
  /** From a cadence sensor: with repeats, across a wrap of its clock. */
  wrappingRun: { hexes: string[]; rpm: { min: number; max: number } };
  beatsVarying: { hexes: [string, string]; hrBpm: [number, number] };
  noStrap: { bikeData: string; relay: string };
}

/** Sends a packet a second, and gives the figure after each. */
async function play(
  { clock }: FakeBike,
  equipment: Equipment,
  [device, name]: [FakeDevice, CharacteristicName],
  hexes: string[],
  metric: Metric,
) {
  const values = [];
  for (const hex of hexes) {
    await clock.advance(1000);
    device.send(name, hex);
    values.push(equipment.readingsAt(clock.now())[metric]);
  }
  return values;
}

const times = <Item>(count: number, ...items: Item[]) =>
  Array.from({ length: count }, () => items).flat();

async function scripted(which: 'trainer' | 'powerMeter' | 'cadenceSensor' | 'strap') {
  const bike = new FakeBike();
  const device = bike[which];
  device.silent = true;
  const equipment = await bike.pair(device);
  return {
    readings: () => equipment.readingsAt(bike.clock.now()),
    play: (name: CharacteristicName, hexes: string[], metric: Metric) =>
      play(bike, equipment, [device, name], hexes, metric),
  };
}

/** Faults that riders have met in other apps. Runs on made-up packets, and on real ones. */
export function testReadingFaults(packets: QuirkyPackets) {
  test('power is read from a trainer that also reports distance', async () => {
    const { hex, ...figures } = packets.withDistance;
    const trainer = await scripted('trainer');
    await trainer.play('indoorBikeData', [hex], 'powerW');
    expect(trainer.readings()).toMatchObject(figures);
  });

  test('packets without power neither make it zero nor clear it', async () => {
    const { speedOnly, powerOnly } = packets;
    const trainer = await scripted('trainer');
    expect(await trainer.play('indoorBikeData', [speedOnly], 'powerW')).toEqual([null]);
    expect(
      await trainer.play('indoorBikeData', times(5, powerOnly.hex, speedOnly), 'powerW'),
    ).toEqual(times(10, powerOnly.powerW));
  });

  test('a record in three parts shows whole, with no flicker', async () => {
    const { hexes, ...figures } = packets.threeParts;
    const trainer = await scripted('trainer');
    await trainer.play('indoorBikeData', hexes, 'powerW');
    for (const hex of times(3, ...hexes)) {
      await trainer.play('indoorBikeData', [hex], 'powerW');
      expect(trainer.readings()).toMatchObject(figures);
    }
  });

  test('cadence falls to zero 3 s after the pedals stop', async () => {
    const { hexes, lastRpm } = packets.crankRun;
    const meter = await scripted('powerMeter');
    await meter.play('powerMeasurement', hexes, 'cadenceRpm');
    expect(await meter.play('powerMeasurement', times(10, hexes.at(-1)!), 'cadenceRpm')).toEqual([
      ...times(2, lastRpm),
      ...times(8, 0),
    ]);
  });

  test("cadence neither dips at a repeated packet nor spikes when the sensor's clock wraps", async () => {
    const { hexes, rpm } = packets.wrappingRun;
    const sensor = await scripted('cadenceSensor');
    const values = await sensor.play('speedCadenceMeasurement', hexes, 'cadenceRpm');
    for (const value of values.slice(2)) {
      expect(value).toBeGreaterThanOrEqual(rpm.min);
      expect(value).toBeLessThanOrEqual(rpm.max);
    }
  });

  test('every heart-rate packet counts, however many beats it lists', async () => {
    const { hexes, hrBpm } = packets.beatsVarying;
    const strap = await scripted('strap');
    expect(await strap.play('heartRateMeasurement', times(3, ...hexes), 'hrBpm')).toEqual(
      times(3, ...hrBpm),
    );
  });

  test("a trainer's empty heart rate never replaces the strap's, nor becomes a zero", async () => {
    const bike = new FakeBike();
    bike.trainer.firmware.characteristics.heartRateMeasurement = null;
    const equipment = await bike.pair(bike.strap, bike.trainer);
    const { bikeData, relay } = packets.noStrap;
    const heartRates = async () => [
      ...(await play(bike, equipment, [bike.trainer, 'indoorBikeData'], [bikeData], 'hrBpm')),
      ...(await play(bike, equipment, [bike.trainer, 'heartRateMeasurement'], [relay], 'hrBpm')),
    ];
    expect(await heartRates()).toEqual([140, 140]);
    equipment.setLoad({ kind: 'unloaded', command: 'pause' });
    expect(await heartRates()).toEqual([140, 140]);
    bike.strap.switchOff();
    expect(await heartRates()).toEqual([null, null]);
    await equipment.pairings.forget(bike.strap.id);
    expect(await heartRates()).toEqual([null, null]);
  });
}
