import type { Step } from '@smart-trainer/core/workout/intervals';
import { ZONES, zoneOf, type Zone } from '@smart-trainer/core/workout/zones';

/** One interval on a chart whose x is seconds and whose y is percent of FTP. */
export interface Bar {
  startSec: number;
  durationSec: number;
  targetPct: number;
}

/** Even an easy workout is drawn against threshold, so that it looks easy. */
const LOWEST_TOP_PCT = 120;
/** The gap between bars, as a share of the chart and at most of the bar itself. */
const GAP = { ofChart: 0.004, ofBar: 0.2 };

export function barsOf(steps: readonly Step[]): Bar[] {
  let endSec = 0;
  return steps.map(({ durationSec, targetPct }) => {
    endSec += durationSec;
    return { startSec: endSec - durationSec, durationSec, targetPct };
  });
}

/** The percent of FTP at the chart's upper edge. */
export const chartTopPct = (steps: readonly Step[]) =>
  Math.max(LOWEST_TOP_PCT, ...steps.map((step) => step.targetPct));

/** One SVG path for each zone in use, in a box of `totalSec` by `topPct`: at most seven shapes. */
export function zonePaths(
  bars: readonly Bar[],
  totalSec: number,
  topPct: number,
): { zone: Zone; path: string }[] {
  const outline = ({ startSec, durationSec, targetPct }: Bar) => {
    const gap = Math.min(totalSec * GAP.ofChart, durationSec * GAP.ofBar);
    const left = (startSec + gap / 2).toFixed(1);
    const width = (durationSec - gap).toFixed(1);
    return `M${left} ${topPct}v-${targetPct}h${width}v${targetPct}z`;
  };
  return ZONES.map((zone) => ({
    zone,
    path: bars
      .filter((bar) => zoneOf(bar.targetPct) === zone)
      .map(outline)
      .join(''),
  })).filter(({ path }) => path !== '');
}
