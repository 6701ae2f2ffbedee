import type { Bar } from './geometry';

interface LabelledBar extends Bar {
  watts: number;
  isSelected: boolean;
}

interface Plot {
  width: number;
  /** Of the bars alone. Labels may rise one line above it. */
  height: number;
  totalSec: number;
  topPct: number;
}

interface Box {
  left: number;
  width: number;
  /** Up from the foot of the chart. */
  bottom: number;
}

export const LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 7;
const UNIT_WIDTH = 17;

const sharesColumns = (a: Box, b: Box) => a.left < b.left + b.width && b.left < a.left + a.width;

/**
 * Puts watts over as many bars as have room: selected bars first, then the others by size. A
 * selected bar's label may cover a taller neighbour, but no label covers another.
 */
export function placeLabels(bars: readonly LabelledBar[], plot: Plot) {
  const tops = bars.map((bar) => ({
    bar,
    left: (bar.startSec / plot.totalSec) * plot.width,
    width: (bar.durationSec / plot.totalSec) * plot.width,
    bottom: (bar.targetPct / plot.topPct) * plot.height,
  }));
  const byImportance = [...tops].sort(
    (a, b) =>
      Number(b.bar.isSelected) - Number(a.bar.isSelected) ||
      b.width * b.bottom - a.width * a.bottom,
  );

  const placed: (Box & { bar: LabelledBar })[] = [];
  for (const top of byImportance) {
    const { bar } = top;
    const width = String(bar.watts).length * DIGIT_WIDTH + UNIT_WIDTH;
    const centred = top.left + (top.width - width) / 2;
    const label = { ...top, width, left: Math.max(0, Math.min(plot.width - width, centred)) };
    const coversLabel = placed.some(
      (other) =>
        sharesColumns(label, other) && Math.abs(label.bottom - other.bottom) < LABEL_HEIGHT,
    );
    if (coversLabel) continue;
    const coversBar = tops.some(
      (other) => sharesColumns(label, other) && other.bottom > top.bottom,
    );
    const isSaid = placed.some((other) => other.bar.watts === bar.watts);
    const fits = !coversBar && (!isSaid || top.width > width / 2);
    if (fits || (bar.isSelected && !isSaid)) placed.push(label);
  }
  return placed;
}
