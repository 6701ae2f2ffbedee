import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { valueOf } from '../../language/token';
import { refuseTooMany } from '../../outline/expand';
import { EASY_PCT } from '../../outline/outline';
import {
  emptyPiece,
  implied,
  isRidden,
  isRise,
  powerOf,
  says,
  secondsIn,
  timeOf,
  type Piece,
} from '../piece';

const USUAL_TOP_PCT = 150;
const LONGEST_STAIR_SEC = 600;

/** Writes out "start at 60% and go up 5% every 3 min until 100%". */
export function unfoldStaircase(phrases: Piece[]): Piece[] {
  const rise = phrases.find(
    (piece) => isRise(piece) && says(piece, 'each', 'every', 'progress', 'ramp', 'by', 'in'),
  );
  // "3 min steps from 150 to 275 W" gives their length apart from the rise.
  const stair = phrases.find(
    (piece) =>
      piece !== rise &&
      !!piece.time &&
      !piece.role &&
      says(piece, 'ramp') &&
      secondsIn(piece) <= LONGEST_STAIR_SEC,
  );
  const stairSec = valueOf(rise?.every ?? rise?.time ?? stair?.time);
  if (!rise || !stairSec || phrases.some((piece) => piece.counts.length > 0)) return phrases;
  const at = phrases.indexOf(rise);
  const isFigure = (piece: Piece) => !!piece.power && !piece.role && piece !== rise;
  const isStart = (piece: Piece) => isFigure(piece) && (!isRidden(piece) || piece === stair);
  const first =
    phrases.slice(0, at).findLast(isStart) ??
    phrases.find((piece) => isStart(piece) && says(piece, 'from', 'start'));
  const last = phrases
    .slice(at + 1)
    .find((piece) => isFigure(piece) && says(piece, 'to', 'end', 'pick'));
  const span = phrases.find(
    (piece) =>
      !!piece.time && piece !== stair && (piece === rise ? !!rise.every : says(piece, 'for')),
  );

  const fromPct = first ? valueOf(first.power) : EASY_PCT;
  const toPct = last?.power ? valueOf(last.power) : (first?.power?.values[1] ?? USUAL_TOP_PCT);
  const stride = Math.max(valueOf(rise.power), 0.5) * (toPct < fromPct ? -1 : 1);
  const count = span
    ? Math.floor(secondsIn(span) / stairSec)
    : Math.floor((toPct - fromPct) / stride + 0.01) + 1;
  refuseTooMany(count);
  const parts = Array.from({ length: count }, (_, index) =>
    emptyPiece({
      time: timeOf(Math.max(stairSec, WORKOUT_LIMITS.intervalSec.min)),
      power: powerOf(fromPct + index * stride),
    }),
  );
  const isSpent = (piece: Piece) =>
    [first, last, span, stair].includes(piece) || piece.form?.style === 'rampTest';
  return phrases.flatMap((piece) => {
    if (piece === rise) return emptyPiece({ parts, tokens: [...rise.tokens, implied('start')] });
    return isSpent(piece) ? [] : piece;
  });
}
