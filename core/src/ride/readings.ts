import { isWithin, type Range } from '../range';

export type Metric = 'powerW' | 'cadenceRpm' | 'hrBpm' | 'speedKph';

/** Zero is a reading; null is a missing one. */
export type Readings = Record<Metric, number | null>;

export const PLAUSIBLE: Record<Metric, Range> = {
  powerW: { min: -Infinity, max: 3000 },
  cadenceRpm: { min: 0, max: 250 },
  hrBpm: { min: 20, max: 250 },
  speedKph: { min: 0, max: 150 },
};

/** A sensor's value as it is shown, recorded and exported: a glitch is missing, negative power 0. */
export function cleanReading(metric: Metric, value: number | null | undefined): number | null {
  if (value == null || !Number.isFinite(value) || !isWithin(value, PLAUSIBLE[metric])) return null;
  return metric === 'speedKph' ? Math.round(value * 100) / 100 : Math.max(0, Math.round(value));
}
