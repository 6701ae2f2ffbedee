/** With no new revolution for this long, the crank or wheel has stopped. */
const STOPPED_AFTER_MS = 3000;

export interface Counter {
  ticksPerSecond: number;
  /** The crank's count wraps. The wheel's does not, so a fall in it is a restart. */
  wraps: boolean;
  maxRpm: number;
}

export const CRANK: Counter = { ticksPerSecond: 1024, wraps: true, maxRpm: 250 };
export const SENSOR_WHEEL: Counter = { ticksPerSecond: 1024, wraps: false, maxRpm: 1200 };
export const POWER_WHEEL: Counter = { ...SENSOR_WHEEL, ticksPerSecond: 2048 };

/** Turns a sensor's running count and the time of its last revolution into a rate. */
export class RevolutionRate {
  private last: { revs: number; ticks: number; at: number } | null = null;
  private rpm: number | null = null;

  constructor(private readonly counter: Counter) {}

  /** Null while there is no rate yet: at the first packet, and after an impossible step. */
  update(revs: number, ticks: number, now: number): number | null {
    const { last } = this;
    if (last?.revs === revs) {
      // Sensors repeat themselves between revolutions, so a repeat alone is no stop.
      if (now - last.at >= STOPPED_AFTER_MS) this.rpm = 0;
    } else {
      this.rpm = last && this.rate(revs - last.revs, ticks - last.ticks, now - last.at);
      this.last = { revs, ticks, at: now };
    }
    return this.rpm;
  }

  private rate(revs: number, ticks: number, elapsedMs: number) {
    const { ticksPerSecond, wraps, maxRpm } = this.counter;
    // The sensor's 16-bit clock may have gone right round: nearly a minute at 1024 ticks a second.
    if ((elapsedMs / 1000) * ticksPerSecond >= 60 * 1024) return null;
    const rpm = ((wraps ? revs & 0xffff : revs) * 60 * ticksPerSecond) / (ticks & 0xffff);
    return rpm > 0 && rpm <= maxRpm ? rpm : null;
  }
}
