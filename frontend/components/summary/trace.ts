import { mean, readingsOf } from '@smart-trainer/core/ride/summary';
import type { Metric } from '@smart-trainer/core/ride/readings';
import type { Sample } from '@smart-trainer/core/ride/schema';

/** A stretch of a ride that is drawn as one column. Null where the sensor gave nothing. */
interface Slice {
  startSec: number;
  endSec: number;
  value: number | null;
}

/** Averages a metric over at most `count` slices, so that a day's ride draws as fast as an hour's. */
export function sliceMetric(samples: readonly Sample[], metric: Metric, count: number): Slice[] {
  const length = Math.ceil(samples.length / count);
  const slices: Slice[] = [];
  for (let startSec = 0; startSec < samples.length; startSec += length) {
    const part = samples.slice(startSec, startSec + length);
    slices.push({
      startSec,
      endSec: startSec + part.length,
      value: mean(readingsOf(part, metric)),
    });
  }
  return slices;
}

export const valuesOf = (slices: readonly Slice[]) => slices.flatMap(({ value }) => value ?? []);

/** An SVG line through the slices, broken at each dropout. */
export const linePath = (slices: readonly Slice[], toY: (value: number) => number) =>
  slices
    .map(({ startSec, endSec, value }, index) => {
      if (value === null) return '';
      const command = slices[index - 1]?.value == null ? 'M' : 'L';
      return `${command}${(startSec + endSec) / 2} ${toY(value).toFixed(1)}`;
    })
    .join('');
