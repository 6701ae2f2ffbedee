import {
  hasIntensity,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isPair,
  isRidden,
  isWork,
  says,
  secondsIn,
  type Piece,
} from './piece';

const SHORTEST_RIDE_SEC = 15 * 60;
/** A pattern such as 30/30s is ridden for at most this long without a break. */
const LONGEST_BLOCK_SEC = 25 * 60;

const isPlainTime = (piece: Piece) =>
  !!piece.time &&
  piece.time.values.length <= 2 &&
  !isPair(piece) &&
  !piece.role &&
  !piece.parts &&
  piece.counts.length === 0;

const isPattern = (piece?: Piece) =>
  !!piece &&
  (isPair(piece) || !!piece.parts || says(piece, 'on', 'off', 'over', 'under', 'alternate'));

/** How surely a phrase gives the length of the whole ride, and not of one step. Zero is not at all. */
function certainty(piece: Piece, timed: Piece[]): number {
  const index = timed.indexOf(piece);
  const [before, next] = [timed[index - 1], timed[index + 1]];
  const seconds = secondsIn(piece);
  const others = timed.filter((other) => other !== piece);
  if (!isPlainTime(piece) || (says(piece, 'rep', 'reps') && seconds < 20 * 60)) return 0;
  if (piece.form?.style === 'ftpTest' && seconds <= 20 * 60) return 0;
  if (says(piece, 'total') && seconds >= 300 && !says(piece, 'each') && !isLedBy(next, 'then'))
    return 4;
  const isInSequence =
    isLedBy(piece, 'then', 'plus', 'bullet') ||
    isLedBy(next, 'then', 'plus') ||
    (isLedBy(next, 'line') && hasIntensity(piece) && !says(piece, 'workout', 'bike'));
  const isLongest = others.every(
    (other) =>
      secondsIn(other) * (other.counts[0] ?? 1) < seconds ||
      (!hasIntensity(piece) && other.counts.length > 0),
  );
  if (seconds < SHORTEST_RIDE_SEC || !isLongest || others.length === 0) return 0;
  const holdsPattern =
    (isPattern(next) ||
      says(next, 'of') ||
      (isLedBy(next, 'colon') && !isEnd(next) && next?.counts.length === 0) ||
      (says(piece, 'for') && isPattern(before)) ||
      (says(piece, 'for') && !!before && before.counts.length === 0 && !hasIntensity(piece))) &&
    (next?.counts.length ?? 0) === 0;
  if (holdsPattern && seconds <= LONGEST_BLOCK_SEC) return 0;
  if (
    !hasIntensity(piece) &&
    !piece.form &&
    !piece.cadence &&
    !next?.every &&
    !isLedBy(piece, 'then')
  )
    return 3;
  if (isInSequence) return 0;
  if (says(piece, 'in', 'bike', 'workout')) return 2;
  if (before?.every && says(piece, 'for', 'of', 'in')) return 2;
  if (index > 0) return 0;
  const isOneEffort =
    isHard(piece) &&
    (!!piece.power ||
      says(piece, 'at') ||
      !!next?.every ||
      (!!piece.form && seconds <= LONGEST_BLOCK_SEC));
  if (isOneEffort && seconds < 45 * 60) return 0;
  const holdsOthers =
    isLedBy(next, 'with', 'colon') ||
    !!next?.every ||
    others.some((other) => says(other, 'middle', 'spread') || says(other, 'ordinal'));
  const restAreParts = others.every(
    (other) => !isWork(other) || other.counts.length > 0 || isPattern(other) || says(other, 'reps'),
  );
  const endsEasy =
    others.some((other) => other.role === 'cooldown') &&
    isGentle(piece) &&
    !others.some((other) => other.role === 'warmup');
  return holdsOthers || (restAreParts && !endsEasy && seconds >= (isGentle(piece) ? 45 : 30) * 60)
    ? 1
    : 0;
}

/** The phrase that is about the whole ride: "75 min in all", or the first of "2 h Z2 with 3x15". */
export function findRide(phrases: Piece[]): Piece | undefined {
  const timed = phrases.filter(isRidden);
  const scores = timed.map((piece) => certainty(piece, timed));
  const best = Math.max(0, ...scores);
  return best > 0 ? timed[scores.indexOf(best)] : undefined;
}
