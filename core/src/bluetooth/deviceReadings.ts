import { cleanReading, type Metric } from '../ride/readings';
import type { Decoded } from './characteristics/layout';
import { CHARACTERISTICS } from './gatt';
import { CRANK, POWER_WHEEL, RevolutionRate, SENSOR_WHEEL, type Counter } from './revolutionRate';

const STALE_AFTER_MS = 3000;
/** A 700x25 tyre, which trainers assume too. */
const WHEEL_CIRCUMFERENCE_M = 2.105;

/** One trainer may report a figure in several of these. The earliest that has it is believed. */
export const MEASUREMENTS = [
  'heartRateMeasurement',
  'indoorBikeData',
  'powerMeasurement',
  'speedCadenceMeasurement',
] as const;
export type Measurement = (typeof MEASUREMENTS)[number];

export const METRICS = ['powerW', 'cadenceRpm', 'hrBpm', 'speedKph'] as const;

type Packet = Decoded<Metric | 'crankRevs' | 'crankTimeTicks' | 'wheelRevs' | 'wheelTimeTicks'>;

const ratesWith = (wheel: Counter) => ({
  crank: new RevolutionRate(CRANK),
  wheel: new RevolutionRate(wheel),
});

/**
 * The latest figures of one connection. Each has its own age, since a trainer may spread them over
 * several packets, or stop sending one of them.
 */
export class DeviceReadings {
  private readonly latest: Partial<
    Record<Metric, { value: number | null; at: number; rank: number }>
  > = {};
  private readonly powerRates = ratesWith(POWER_WHEEL);
  private readonly sensorRates = ratesWith(SENSOR_WHEEL);

  valueAt(metric: Metric, now: number): number | null {
    const reading = this.latest[metric];
    return reading && now - reading.at <= STALE_AFTER_MS ? reading.value : null;
  }

  take(measurement: Measurement, bytes: Uint8Array, now: number) {
    const packet: Packet | null = CHARACTERISTICS[measurement].parse(bytes);
    if (!packet) return;
    const figures = { ...packet, ...this.fromCounters(measurement, packet, now) };
    const rank = MEASUREMENTS.indexOf(measurement);
    for (const metric of METRICS) {
      if (figures[metric] === undefined) continue;
      const value = cleanReading(metric, figures[metric]);
      if (this.givesWay(metric, rank, value, now)) this.latest[metric] = { value, at: now, rank };
    }
  }

  private givesWay(metric: Metric, rank: number, value: number | null, now: number) {
    const held = this.latest[metric];
    if (!held || held.rank === rank || this.valueAt(metric, now) === null) return true;
    return rank < held.rank && value !== null;
  }

  private fromCounters(measurement: Measurement, packet: Packet, now: number): Decoded<Metric> {
    const { crank, wheel } =
      measurement === 'powerMeasurement' ? this.powerRates : this.sensorRates;
    const figures: Decoded<Metric> = {};
    if (packet.crankRevs != null && packet.crankTimeTicks != null) {
      const rpm = crank.update(packet.crankRevs, packet.crankTimeTicks, now);
      if (rpm !== null) figures.cadenceRpm = rpm;
    }
    if (packet.wheelRevs != null && packet.wheelTimeTicks != null) {
      const rpm = wheel.update(packet.wheelRevs, packet.wheelTimeTicks, now);
      if (rpm !== null) figures.speedKph = (rpm * WHEEL_CIRCUMFERENCE_M * 60) / 1000;
    }
    return figures;
  }
}
