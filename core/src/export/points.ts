import { cleanReading } from '../ride/readings';
import type { Pause, Ride } from '../ride/schema';

/** One second of riding. Null is a missing reading, never a zero. */
export interface Point {
  /** Seconds since 1970. */
  time: number;
  /** The pause that ended as this second began. */
  pauseBefore: Omit<Pause, 'atT'> | undefined;
  powerW: number | null;
  cadenceRpm: number | null;
  hrBpm: number | null;
  targetW: number | null;
  /** Metres a second, to the millimetre. */
  speedMps: number | null;
  /** From the start to the end of this second, to the centimetre. Null until a speed is measured. */
  distanceM: number | null;
}

const toMetresPerSecond = (kph: number) => Math.round((kph * 1000) / 3.6) / 1000;

/** Pauses with no riding between them are one pause, and one of no length is none. */
function pausesBySample(pauses: readonly Pause[]) {
  const merged = new Map<number, Point['pauseBefore']>();
  for (const { atT, seconds, auto } of pauses) {
    if (seconds === 0) continue;
    const earlier = merged.get(atT) ?? { seconds: 0, auto: true };
    merged.set(atT, { seconds: earlier.seconds + seconds, auto: earlier.auto && auto });
  }
  return merged;
}

/** Puts the samples on the wall clock. A pause after the last sample leaves no trace. */
export function toPoints({ samples, pauses }: Ride, startTime: number): Point[] {
  const pauseAt = pausesBySample(pauses);
  let pausedSec = 0;
  // Speeds are whole hundredths of a km/h, and summing them as such loses nothing in 24 hours.
  let speedSum: number | null = null;

  return samples.map((sample, t) => {
    const pauseBefore = pauseAt.get(t);
    pausedSec += pauseBefore?.seconds ?? 0;
    const speedKph = cleanReading('speedKph', sample.speedKph);
    if (speedKph !== null) speedSum = (speedSum ?? 0) + Math.round(speedKph * 100);
    return {
      time: startTime + t + pausedSec,
      pauseBefore,
      powerW: cleanReading('powerW', sample.powerW),
      cadenceRpm: cleanReading('cadenceRpm', sample.cadenceRpm),
      hrBpm: cleanReading('hrBpm', sample.hrBpm),
      targetW: cleanReading('powerW', sample.targetW),
      speedMps: speedKph === null ? null : toMetresPerSecond(speedKph),
      distanceM: speedSum === null ? null : Math.round(speedSum / 3.6) / 100,
    };
  });
}
