import { ENDURANCE_TOP_PCT, RESTFUL_PCT } from '../../outline/anatomy';
import { ENDS, type End } from '../../outline/bookends';
import {
  hasIntensity,
  isCounted,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isLone,
  isRest,
  isRidden,
  isWork,
  lengthOf,
  roundsOf,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';

const LONGEST_UNNAMED_SEC = 20 * 60;

/** An easy first or last step is the warm-up or cool-down, though the rider did not call it that. */
export function nameEnds(pieces: Piece[]) {
  const ridden = pieces.filter((piece) => isRidden(piece) && !says(piece, 'between', 'rests'));
  const isTaken = (end: End) => pieces.some((piece) => piece.role === end);
  const name = (end: End, piece: Piece | undefined, topPct: number) => {
    if (!piece || !isLone(piece) || piece.surge || isEnd(piece) || isTaken(end)) return;
    const powers = piece.power?.values ?? [statedPct(piece)];
    const isHarder = (other: Piece) =>
      !hasIntensity(other) || statedPct(other) > Math.min(...powers);
    const hasMainPart = ridden.some((other) => other !== piece && isWork(other) && isHarder(other));
    const rampsFromEasy =
      powers.length > 1 &&
      statedPct(piece) <= 90 &&
      (powers.at(end === 'warmup' ? 0 : -1) ?? 0) <= RESTFUL_PCT;
    const isEasy = hasIntensity(piece)
      ? statedPct(piece) <= topPct
      : isRest(piece) || says(piece, 'spin', 'ramp');
    if (hasMainPart && (isEasy || rampsFromEasy) && secondsIn(piece) <= LONGEST_UNNAMED_SEC)
      piece.role = end;
  };
  name('warmup', ridden[0], ENDURANCE_TOP_PCT);
  const last = ridden.at(-1);
  const mayEndRound = isRest(last) || isLedBy(last, 'and');
  if (!mayEndRound || (isTaken('warmup') && secondsIn(last) >= 300))
    name('cooldown', last, RESTFUL_PCT);
}

/** "15 min warm-up with 3x30 s fast" has the efforts inside it, where there is another main set. */
export function foldIntoWarmup(pieces: Piece[]): Piece[] {
  const at = pieces.findIndex((piece) => piece.role === 'warmup' && isLone(piece));
  const [warmup, efforts] = [pieces[at], pieces[at + 1]];
  if (!warmup || !efforts || !isCounted(efforts) || !isLedBy(efforts, 'with', 'dash'))
    return pieces;
  const fits = roundsOf(efforts) * lengthOf(efforts) <= secondsIn(warmup) * 0.6;
  if (!fits || !pieces.some((other) => other !== efforts && isWork(other))) return pieces;
  return pieces.toSpliced(at, 2, { ...warmup, surge: efforts });
}

/** Whether the rider wrote the ride out from its start, so that nothing should be added to it. */
export function isWrittenOut(blocks: Piece[], ends: Piece[], prefilledSec: number) {
  const [first, last] = [blocks[0], blocks.at(-1)];
  if (!first || !last || blocks.some((piece) => !isRidden(piece) || piece.isOpen)) return false;
  const [warmup, cooldown] = ENDS.map((role) =>
    ends.find((piece) => piece.role === role && isRidden(piece)),
  );
  const startsEasy =
    isLone(first) && (isGentle(first) || (first.power?.values[0] ?? Infinity) <= RESTFUL_PCT);
  const endsEasy = !!cooldown || (isLone(last) && !isHard(last));
  if ((warmup || startsEasy) && endsEasy) return true;
  if (!blocks.every(isLone)) return false;
  const leastSec = Math.min(blocks.length > 1 ? Infinity : 2400, prefilledSec - 540);
  const fillsTheRide = statedPct(first) <= 90 && lengthOf(...blocks) >= leastSec;
  if (blocks.length > 1) return startsEasy || !!warmup || fillsTheRide;
  return ends.length === 0 ? startsEasy || fillsTheRide : !!warmup && !says(warmup, 'warmup');
}
