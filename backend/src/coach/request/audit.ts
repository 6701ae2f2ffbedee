import { clamp, isWithin, type Range } from '@smart-trainer/core/range';
import type { Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { percentOfFtp } from '@smart-trainer/core/workout/watts';
import { flatten, is, type Token } from '../language/token';

const { intervalSec, targetPct, cadenceRpm } = WORKOUT_LIMITS;

/** Every length that a run of neighbouring steps adds up to. */
function lengthsIn(steps: readonly Step[]) {
  let passed = 0;
  const edges = [0, ...steps.map((step) => (passed += step.durationSec))];
  return [
    ...new Set(edges.flatMap((start, index) => edges.slice(index + 1).map((end) => end - start))),
  ];
}

/**
 * The times, powers and cadences that the rider gave and the finished workout does not show. It
 * knows nothing of how the request was read, so it catches a figure lost at any stage.
 */
export function missingFigures(tokens: Token[], steps: readonly Step[], ftpWatts: number) {
  const lengths = lengthsIn(steps);
  const pcts = steps.map((step) => step.targetPct);
  const cadences = steps.map((step) => step.cadenceRpm ?? 0);
  const shows = (
    token: Token,
    found: number[],
    limits: Range,
    convert = (value: number) => value,
  ) => {
    const wanted = token.values.map((value) => clamp(convert(value), limits));
    const isRange = wanted.length === 2 && token.link !== 'slash';
    const ranges = isRange ? [wanted] : wanted.map((value) => [value]);
    return ranges.every((range) =>
      found.some((value) =>
        isWithin(value, { min: Math.min(...range) - 0.6, max: Math.max(...range) + 0.6 }),
      ),
    );
  };
  const anyLength = { min: intervalSec.min, max: Infinity };

  return flatten(tokens).filter((token, index, all) => {
    if (is(all[index + 1], 'dose')) return false;
    if (is(token, 'rpm')) return !token.style && !shows(token, cadences, cadenceRpm);
    if (is(token, 'watts', 'percent')) {
      const convert = is(token, 'watts')
        ? (watts: number) => percentOfFtp(ftpWatts, watts)
        : undefined;
      // A small figure is a rise from one effort to the next.
      const isRise = token.values.every((value) => (convert?.(value) ?? value) < targetPct.min);
      return !isRise && !shows(token, pcts, targetPct, convert);
    }
    if (!is(token, 'time') || shows(token, lengths, anyLength)) return false;
    return !token.doubt || !shows(token, lengths, anyLength, (seconds) => seconds * 60);
  });
}
