import { RESTFUL_PCT } from '../../outline/anatomy';
import {
  emptyPiece,
  hasIntensity,
  isCounted,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isLone,
  isRest,
  isRiddenWork,
  leavesOf,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';

export const LONG_REST_SEC = 300;

/** A rest that is said to come between things, and so is no step of a round. */
export const isSpacer = (piece: Piece) =>
  isRest(piece) &&
  (says(piece, 'between', 'rests', 'sets', 'set', 'each', 'middle') || !!piece.ratio);

/** Whether a step reads as the recovery from an effort, whatever it is called. */
export function isRestOf(piece: Piece, effort?: Piece) {
  if (piece.role) return isRest(piece);
  if (!isLone(piece) || piece.every || says(piece, 'end')) return false;
  const isEasy = hasIntensity(piece) ? isGentle(piece) : says(piece, 'spin');
  const isEasier = !effort || !hasIntensity(effort) || statedPct(piece) < statedPct(effort);
  if (!isEasy || !isEasier) return false;
  if (isLedBy(piece, 'with', 'slash', 'open')) return secondsIn(piece) <= 2 * LONG_REST_SEC;
  const isRestful = statedPct(piece) <= RESTFUL_PCT && !isLedBy(piece, 'then', 'plus', 'line');
  return isRestful ? secondsIn(piece) < 2 * LONG_REST_SEC : secondsIn(piece) <= LONG_REST_SEC;
}

export function hasOwnRest({ parts = [], between, isLadder }: Piece): boolean {
  const last = parts.at(-1);
  if (between) return true;
  if (!last || isLadder) return false;
  if (parts.length === 1)
    return !last.time && !isCounted(last) && !last.isLadder && hasOwnRest(last);
  const easy = parts.length === 2 ? parts : [last];
  return isRest(last) || (easy.some(isGentle) && !parts.every(isGentle));
}

/** The sets that end a piece, outermost first. */
function nestedSets(piece?: Piece): Piece[] {
  if (!piece?.parts) return [];
  return [
    ...(isCounted(piece) || piece.isLadder ? [piece] : []),
    ...nestedSets(piece.parts.at(-1)),
  ];
}

/** The set whose rounds a rest comes between. */
function setFor(rest: Piece, last: Piece, done: Piece[]) {
  const sets = nestedSets(last);
  const isNested = sets.length > 1;
  if (says(rest, 'sets', 'set')) {
    // In "3x10, then 4x1, 5 min between sets" the rest separates the two.
    return isNested || done.filter(isCounted).length < 2
      ? sets.find((set) => !set.between)
      : undefined;
  }
  const isNextStep = !isRest(rest) && isLedBy(rest, 'then') && secondsIn(rest) >= LONG_REST_SEC;
  // The overs and unders of "3 sets of 4 x (2 min at 95%, 1 min at 105%)" follow straight on.
  const isUnbroken = (steps: Piece[]) => steps.length > 1 && !says(rest, 'rep', 'reps');
  const isOpen = (set: Piece) =>
    !hasOwnRest(set) && (set === sets[0] || set.isLadder || !isUnbroken(leavesOf(set)));
  return isNextStep && !isNested ? undefined : sets.findLast(isOpen);
}

/** "10 min at 92, 8 at 96, 6 at 100, 3 min rests" makes a ladder of the efforts before it. */
function makeLadder(rest: Piece, last: Piece, done: Piece[]) {
  const end = done.indexOf(last) + 1;
  const start =
    done.slice(0, end).findLastIndex((piece) => !isRiddenWork(piece) || isGentle(piece)) + 1;
  const parts = done.slice(start, end);
  if (parts.length < 2) return false;
  done.splice(
    start,
    parts.length,
    emptyPiece({ parts, between: rest, isLadder: true, lead: parts[0]?.lead ?? [] }),
  );
  return true;
}

/** Puts a rest into the set that it is said of. Returns whether there was one. */
export function attachRest(rest: Piece, done: Piece[]): boolean {
  const last = isSpacer(rest) ? done.findLast(isRiddenWork) : done.at(-1);
  if (!last || isEnd(last) || !isRestOf(rest)) return false;
  if (!isSpacer(rest) && isLedBy(rest, 'blank')) return false;
  const set = setFor(rest, last, done);
  const isOfRungs =
    isRest(rest) &&
    done.some((piece) => says(piece, 'ladder') || piece.form?.style === 'pyramid') &&
    !done.some(isRest);
  if (!set)
    return (
      (isSpacer(rest) || (isOfRungs && done.filter(isHard).length > 2)) &&
      makeLadder(rest, last, done)
    );
  const isInRound = says(rest, 'after') && !set.isLadder && !says(rest, 'sets', 'set');
  if (isInRound) set.parts?.push({ ...rest, role: 'rest' });
  else set.between = { ...rest, role: 'rest' };
  return true;
}
