import { powerFigures, type PowerFigures } from './power';
import { cleanReading, type Metric } from './readings';
import type { Sample } from './schema';

export interface Summary extends PowerFigures {
  /** The number of samples, so paused time is left out. */
  durationSec: number;
  avgHr: number | null;
  /** Leaves out coasting. */
  avgCadence: number | null;
}

/** One metric's real readings, in order. */
export function readingsOf(samples: readonly Sample[], metric: Metric): number[] {
  const values: number[] = [];
  for (const sample of samples) {
    const value = cleanReading(metric, sample[metric]);
    if (value !== null) values.push(value);
  }
  return values;
}

export const mean = (values: readonly number[]) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null;

/** For a caller that already holds each metric's real readings. */
export function summarizeReadings(
  { watts, beats, cadences }: Record<'watts' | 'beats' | 'cadences', readonly number[]>,
  durationSec: number,
  ftpWatts: number,
): Summary {
  return {
    durationSec,
    ...powerFigures(watts, durationSec, ftpWatts),
    avgHr: mean(beats),
    avgCadence: mean(cadences.filter((rpm) => rpm > 0)),
  };
}

export function summarize(samples: readonly Sample[], ftpWatts: number): Summary {
  const watts = readingsOf(samples, 'powerW');
  const beats = readingsOf(samples, 'hrBpm');
  const cadences = readingsOf(samples, 'cadenceRpm');
  return summarizeReadings({ watts, beats, cadences }, samples.length, ftpWatts);
}
