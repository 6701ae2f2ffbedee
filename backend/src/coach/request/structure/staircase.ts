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

/** Writes out "start at 60% and go up 5% every 3 min until 100%". */
export function unfoldStaircase(phrases: Piece[]): Piece[] {
  const rise = phrases.find((piece) => isRise(piece) && (piece.every ?? piece.time));
  if (!rise || phrases.some((piece) => piece.counts.length > 0)) return phrases;
  const at = phrases.indexOf(rise);
  const isFigure = (piece: Piece) => !!piece.power && !piece.role;
  const isStart = (piece: Piece) => isFigure(piece) && !isRidden(piece);
  const first =
    phrases.slice(0, at).findLast(isStart) ??
    phrases.find((piece) => isStart(piece) && says(piece, 'from', 'start'));
  const last = phrases.slice(at + 1).find((piece) => isFigure(piece) && says(piece, 'to'));
  const span = phrases.find(
    (piece) => !!piece.time && (piece === rise ? !!rise.every : says(piece, 'for')),
  );

  const stairSec = valueOf(rise.every ?? rise.time);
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
    [first, last, span].includes(piece) || piece.form?.style === 'rampTest';
  return phrases.flatMap((piece) => {
    if (piece === rise) return emptyPiece({ parts, tokens: [...rise.tokens, implied('start')] });
    return isSpent(piece) ? [] : piece;
  });
}
