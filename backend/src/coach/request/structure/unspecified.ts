import { is } from '../../language/token';
import { levelOf, LEVELS } from '../../sessions/levels';
import {
  emptyPiece,
  hasIntensity,
  isAboutToday,
  isBlockOfIntervals,
  isCounted,
  isGentle,
  isHard,
  isLedBy,
  isOverUnder,
  isRidden,
  isWork,
  leavesOf,
  lengthOf,
  namesSession,
  says,
  saysLast,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';
import { absorb } from './remarks';
import { isRestOf } from './rests';

const MIN = 60;

const saysHowMuch = (piece: Piece) =>
  isCounted(piece) ||
  isBlockOfIntervals(piece) ||
  !!(piece.isLadder ?? piece.surge) ||
  (!!piece.parts && !!piece.time);

/**
 * "4 min efforts" and "1 min on, 1 min off" say what a round is, and leave how many to the coach.
 * So do any steps that are too short to be the whole of a ride.
 */
export function openRound(blocks: Piece[], tooShortSec = 5 * MIN): Piece | undefined {
  const [first] = blocks;
  if (!first || !blocks.every(isRidden) || blocks.some(saysHowMuch)) return undefined;
  const steps = blocks.flatMap(leavesOf);
  const roundSec = lengthOf(...steps);
  const efforts = steps.filter((step) => isWork(step) && !isRestOf(step));
  const longestSec =
    steps.length > 1 ? 30 * MIN : LEVELS[levelOf(statedPct(first) || 100)].effortSec.max;
  if (efforts.length === 0 || efforts.length > 3 || roundSec > Math.min(longestSec, 30 * MIN))
    return undefined;

  const saysRound = (piece: Piece) =>
    says(piece, 'reps', 'sets', 'repeat', 'alternate') || (isOverUnder(piece) && steps.length > 1);
  const isRound = blocks.some(saysRound) || steps.some((step) => step.role && isWork(step));
  const isTooShort =
    roundSec < tooShortSec && !blocks.some((piece) => says(piece, 'rep', 'ordinal', 'end'));
  return isRound || isTooShort
    ? emptyPiece({ parts: steps, isOpen: true, tokens: first.tokens })
    : undefined;
}

/** Whether a lone time is one effort, as in "20 min at 95%", and not a session, as in "45 min threshold". */
function isOneEffort(piece: Piece, prefilledSec: number) {
  if (piece.form?.style === 'ftpTest') return secondsIn(piece) <= 20 * MIN;
  if (says(piece, 'bike', 'workout', 'reps', 'total') && !piece.power) return false;
  if (piece.surge ?? piece.every) return true;
  if (says(piece, 'rep', 'ordinal') || (says(piece, 'unbroken') && isHard(piece))) return true;
  if (piece.form) return isOverUnder(piece) && !!piece.power && secondsIn(piece) <= 30 * MIN;
  if (piece.power) return !(says(piece, 'reps', 'workout') && isHard(piece));
  const isHeld =
    says(piece, 'at', 'steady') ||
    (says(piece, 'for') && !!piece.level) ||
    (is(piece.feel, 'allOut') && secondsIn(piece) <= 20 * MIN);
  const longestSec = piece.level && statedPct(piece) < 95 ? 45 * MIN : 30 * MIN;
  if (isBlockOfIntervals(piece)) return false;
  return (
    isHard(piece) && isHeld && secondsIn(piece) <= Math.min(longestSec, prefilledSec - 10 * MIN)
  );
}

/** Whether the only time in a request is the length of the ride. */
export function isRideLength(piece: Piece, prefilledSec: number) {
  const couldRepeat = says(piece, 'reps')
    ? secondsIn(piece) <= 20 * MIN
    : namesSession(piece) && secondsIn(piece) < 15 * MIN;
  return !isOneEffort(piece, prefilledSec) && !(couldRepeat && openRound([piece]));
}

function isNewWish(last: Piece, remark: Piece) {
  const clash = (slot: 'level' | 'form') => {
    const [one, other] = [last[slot], remark[slot]];
    return !!one && !!other && (one.level ?? one.style) !== (other.level ?? other.style);
  };
  const isNamed = (piece: Piece) => !!(piece.level ?? piece.form);
  const isSpice =
    isHard(remark) ||
    !!(remark.form ?? remark.cadence?.style) ||
    says(remark, 'surge') ||
    remark.goal?.style === 'climb';
  const isRaceWith = last.goal?.style === 'race' && !hasIntensity(last) && saysLast(remark);
  const isAdded = ((isGentle(last) || isRaceWith) && isSpice) || (isNamed(last) && isNamed(remark));
  return (
    (isHard(last) && isGentle(remark) && says(remark, 'in')) ||
    clash('level') ||
    clash('form') ||
    (isAdded && isLedBy(remark, 'with', 'and', 'plus', 'then', 'precededBy'))
  );
}

/** Phrases that name no step are merged, so that "tired, easy spin" is one wish. Two levels stay two blocks. */
export function mergeWishes(remarks: Piece[]): Piece[] {
  const merged: Piece[] = [];
  for (const remark of remarks) {
    const last = merged.at(-1);
    if (!last || isNewWish(last, remark)) merged.push({ ...remark, tokens: [...remark.tokens] });
    else {
      if (isAboutToday(remark.goal)) last.goal = remark.goal;
      last.level ??= remark.level;
      absorb(last, remark);
    }
  }
  return merged;
}
