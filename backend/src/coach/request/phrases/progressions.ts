import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { is, valueOf } from '../../language/token';
import {
  directionOf,
  hasIntensity,
  isCountOnly,
  isLone,
  isRest,
  isWork,
  roundsOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { describe } from '../structure/remarks';
import { MOST_RUNGS } from '../structure/shorthand';

const isStride = (piece: Piece) =>
  isLone(piece) &&
  !piece.role &&
  !hasIntensity(piece) &&
  says(piece, 'short', 'long', 'add') &&
  says(piece, 'each', 'every', 'progress');

/** Writes out "start with 7 min, each one a minute shorter" as the ladder 7, 6, 5, 4. */
export function unfoldStrides(phrases: Piece[]) {
  const stride = phrases.find(isStride);
  const first = phrases.find((piece) => piece.time && isWork(piece) && piece !== stride);
  if (!stride || !first?.time || first.time.values.length > 2) return;
  const strideSec = secondsIn(stride) * (says(stride, 'short') ? -1 : 1);
  const last = phrases.find(
    (piece) => piece !== first && piece !== stride && isLone(piece) && says(piece, 'to', 'end'),
  );
  const counted = first.counts.length > 0 ? first : phrases.find(isCountOnly);
  const lastSec = last ? secondsIn(last) : first.time.values[1];
  const length = lastSec
    ? (lastSec - valueOf(first.time)) / strideSec + 1
    : counted
      ? roundsOf(counted)
      : 0;
  if (!Number.isInteger(length) || length < 3 || length > MOST_RUNGS) return;
  const values = Array.from({ length }, (_, index) => valueOf(first.time) + index * strideSec);
  if (Math.min(...values) < WORKOUT_LIMITS.intervalSec.min) return;

  if (counted) describe(first, counted);
  Object.assign(first, {
    time: { ...first.time, values, link: 'comma', doubt: undefined },
    counts: [],
    pick: undefined,
  });
  first.tokens = first.tokens.filter((word) =>
    is(word, 'time', 'number', 'percent', 'watts', 'level'),
  );
  for (const spent of [stride, last, counted])
    if (spent && spent !== first) phrases.splice(phrases.indexOf(spent), 1);
}

/** "Then 5 min, 20 W harder" and "rests 150 W lower" go by the effort before. */
export function relateToLast(phrase: Piece, earlier: Piece[]) {
  const { power, tokens } = phrase;
  const comparison = tokens.find((word) => word.from > (power?.from ?? Infinity));
  const isCompared =
    is(comparison, 'harder', 'easier', 'lower', 'more', 'less') &&
    !says(phrase, 'each', 'every', 'progress');
  const last = earlier.findLast((other) => other.power && !isRest(other))?.power;
  if (!power || !last || !phrase.time || phrase.pick || !isCompared) return;
  phrase.power = { ...power, values: [valueOf(last) + directionOf(phrase) * valueOf(power)] };
  phrase.tokens = tokens.filter((word) => word !== comparison);
}

/** "Four efforts adding up to 28 min" are 7 min each. */
export function shareSum(phrase: Piece) {
  if (!phrase.time || !says(phrase, 'sum') || phrase.counts.length === 0) return;
  phrase.time = { ...phrase.time, values: [Math.round(secondsIn(phrase) / roundsOf(phrase))] };
}
