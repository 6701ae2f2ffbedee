import { RESTFUL_PCT } from '../outline/anatomy';
import {
  emptyPiece,
  hasIntensity,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isRidden,
  isWork,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from './piece';

const LONG_REST_SEC = 300;

/** A rest that is said to come between things, and so is no step of a round. */
export const isSpacer = (piece: Piece) =>
  piece.role === 'rest' && (says(piece, 'between', 'rests', 'sets', 'set') || !!piece.ratio);

/** Whether a step reads as the recovery from an effort, whatever it is called. */
export function isRestOf(piece: Piece, effort?: Piece) {
  if (piece.role) return piece.role === 'rest';
  if (!piece.time || piece.parts || piece.counts.length > 0 || piece.every || says(piece, 'end'))
    return false;
  const isEasy = isGentle(piece) || (!hasIntensity(piece) && says(piece, 'spin'));
  const isEasier = !effort || (statedPct(piece) ?? 0) < (statedPct(effort) ?? Infinity);
  const isRestful =
    (statedPct(piece) ?? 0) <= RESTFUL_PCT && !isLedBy(piece, 'then', 'plus', 'line');
  const longest = Math.max(
    isRestful ? 2 * LONG_REST_SEC - 1 : LONG_REST_SEC,
    isLedBy(piece, 'with', 'slash') ? 2 * LONG_REST_SEC : 0,
  );
  return isEasy && isEasier && secondsIn(piece) <= longest;
}

export const hasOwnRest = (set: Piece): boolean => {
  const parts = set.parts ?? [];
  const last = parts.at(-1);
  if (set.between) return true;
  if (parts.length === 1)
    return (
      !!last?.parts && !last.time && last.counts.length === 0 && !last.isLadder && hasOwnRest(last)
    );
  return (
    !!last &&
    !set.isLadder &&
    (last.role === 'rest' || (isGentle(last) && parts.some((part) => !isGentle(part))))
  );
};

/** The sets that end a piece, outermost first. */
function nestedSets(piece?: Piece): Piece[] {
  if (!piece?.parts) return [];
  const isRepeated = piece.counts.length > 0 || !!piece.isLadder;
  return [...(isRepeated ? [piece] : []), ...nestedSets(piece.parts.at(-1))];
}

/** Puts a rest into the set that it is said of. Returns whether there was one. */
export function attachRest(rest: Piece, done: Piece[]): boolean {
  const last = isSpacer(rest)
    ? done.findLast((piece) => isWork(piece) && isRidden(piece))
    : done.at(-1);
  if (!last || isEnd(last) || !isRestOf(rest)) return false;
  if (!isSpacer(rest) && isLedBy(rest, 'blank')) return false;
  const sets = nestedSets(last);
  const open = sets.filter((set) => !hasOwnRest(set));
  const isBetweenSets = says(rest, 'sets', 'set');
  const isNamed = rest.role === 'rest';
  const hasSeveral = done.filter((piece) => piece.counts.length > 0).length > 1;
  const set = isBetweenSets
    ? sets.length > 1 || !hasSeveral
      ? sets.find((other) => !other.between)
      : undefined
    : open.at(-1);
  if (
    set &&
    (isNamed || !isLedBy(rest, 'then') || secondsIn(rest) < LONG_REST_SEC || sets.length > 1)
  ) {
    const isInRound = says(rest, 'after') && !set.isLadder && !isBetweenSets;
    if (isInRound) set.parts?.push({ ...rest, role: 'rest' });
    else set.between = { ...rest, role: 'rest' };
    return true;
  }
  if (!isSpacer(rest)) return false;

  // "10 min at 92, 8 at 96, 6 at 100, 3 min rests" makes a ladder of the efforts before it.
  const end = done.indexOf(last) + 1;
  const start =
    done
      .slice(0, end)
      .findLastIndex(
        (piece) => !isWork(piece) || !isRidden(piece) || (hasIntensity(piece) && !isHard(piece)),
      ) + 1;
  if (end - start < 2) return false;
  const rungs = done.slice(start, end);
  done.splice(
    start,
    rungs.length,
    emptyPiece({ parts: rungs, between: rest, isLadder: true, lead: rungs[0]?.lead ?? [] }),
  );
  return true;
}
