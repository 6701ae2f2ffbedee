import { is } from '../language/token';
import { levelOf, LEVELS } from '../sessions/levels';
import {
  emptyPiece,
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
import { describe } from './remarks';
import { isRestOf } from './rests';

const leaves = (piece: Piece): Piece[] => piece.parts?.flatMap(leaves) ?? [piece];

/** "4 min efforts" and "1 min on, 1 min off" say what a round is, and leave how many to the coach. */
export function openRound(blocks: Piece[], hasRide: boolean, hasEnds: boolean): Piece | undefined {
  const [first] = blocks;
  if (
    !first ||
    blocks.some(
      (piece) =>
        piece.counts.length > 0 ||
        piece.isLadder ||
        !isRidden(piece) ||
        (piece.parts && piece.time) ||
        piece.surge,
    )
  )
    return undefined;
  const steps = blocks.flatMap(leaves);
  const roundSec = steps.reduce((sum, step) => sum + secondsIn(step), 0);
  const efforts = steps.filter((step) => isWork(step) && !isRestOf(step));
  const isNamedRound =
    steps.some((step) => step.role && step.role !== 'rest') ||
    blocks.some(
      (piece) =>
        says(piece, 'reps', 'repeat', 'alternate') ||
        (piece.form?.style === 'overUnder' && steps.length > 1),
    );
  const isBrief =
    (roundSec < 300 || (hasRide && steps.length > 1 && roundSec <= 900)) &&
    !hasEnds &&
    !blocks.some((piece) => says(piece, 'rep'));
  if (efforts.length === 0 || efforts.length > 3 || !(isNamedRound || isBrief) || roundSec > 1800)
    return undefined;
  if (steps.length === 1 && roundSec > LEVELS[levelOf(statedPct(first) ?? 100)].effortSec.max)
    return undefined;
  return emptyPiece({ parts: steps, isOpen: true, tokens: first.tokens });
}

/** Whether a lone time is one effort, as in "20 min at 95%", and not a session, as in "45 min threshold". */
export function isOneEffort(piece: Piece, prefilledSec: number) {
  if (says(piece, 'bike', 'workout', 'reps', 'total') && !piece.power) return false;
  if (
    piece.surge ??
    piece.every ??
    (says(piece, 'rep') || (says(piece, 'unbroken') && isHard(piece)))
  )
    return true;
  if (piece.form)
    return piece.form.style === 'overUnder' && !!piece.power && secondsIn(piece) <= 1800;
  if (piece.power) return !(says(piece, 'reps', 'workout') && isHard(piece));
  const isHeld = says(piece, 'at', 'steady') || is(piece.feel, 'allOut');
  return isHard(piece) && isHeld && secondsIn(piece) <= Math.min(1800, prefilledSec - 600);
}

/** Phrases that name no step are merged, so that "tired, easy spin" is one wish. Two levels stay two blocks. */
export function mergeWishes(remarks: Piece[]): Piece[] {
  const merged: Piece[] = [];
  for (const remark of remarks) {
    const last = merged.at(-1);
    const clashes = (slot: 'level' | 'form') =>
      !!last?.[slot] &&
      !!remark[slot] &&
      (last[slot].level ?? last[slot].style) !== (remark[slot].level ?? remark[slot].style);
    const isAddition =
      !!last &&
      isGentle(last) &&
      isLedBy(remark, 'with', 'and', 'plus', 'then') &&
      (isHard(remark) || !!remark.form || says(remark, 'surge') || !!remark.cadence?.style);
    const isNext =
      isLedBy(remark, 'then', 'and', 'plus', 'with') &&
      !!(last?.level ?? last?.form) &&
      !!(remark.level ?? remark.form);
    if (!last || clashes('level') || clashes('form') || isAddition || isNext)
      merged.push({ ...remark, tokens: [...remark.tokens] });
    else {
      const goal =
        remark.goal?.style === 'recovery' || remark.goal?.style === 'openers'
          ? remark.goal
          : last.goal;
      Object.assign(last, { level: last.level ?? remark.level, goal });
      describe(last, remark);
      last.tokens.push(...remark.tokens);
    }
  }
  return merged;
}
