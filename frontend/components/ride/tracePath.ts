import type { Trace } from '@smart-trainer/core/ride/powerTrace';

/** An SVG path in pixels, with `topW` at the upper edge. The line breaks where power is missing. */
export function tracePath(trace: Trace, width: number, height: number, topW: number) {
  const { watts, secondsPerPoint, spanSec } = trace;
  const pointWidth = (width * secondsPerPoint) / spanSec;
  let path = '';
  watts.forEach((value, point) => {
    if (value === null) return;
    const x = Math.round(Math.min(width, (point + 0.5) * pointWidth));
    const y = Math.round(Math.max(1, height * (1 - value / topW)));
    path += `${watts[point - 1] == null ? 'M' : 'L'}${x} ${y}`;
  });
  return path;
}
