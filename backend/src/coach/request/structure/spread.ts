import { clamp } from '@smart-trainer/core/range';
import { middleOf } from '../../language/token';
import { usualRoomSec } from '../../sessions/session';
import {
  emptyPiece,
  ENDURANCE,
  firstLeaf,
  isBrief,
  isCounted,
  lengthOf,
  roundsOf,
  isOverUnder,
  isRidden,
  says,
  timeOf,
  type Piece,
} from '../piece';
import { hasOwnRest } from './rests';

/** Surges with no step to sit in are spread over the ride. */
export function spreadSurges(blocks: Piece[], background: Piece | undefined, rideSec: number) {
  const host = background ?? emptyPiece({ level: ENDURANCE });
  return blocks.map((piece) => {
    const takesTurns =
      isOverUnder(piece) ||
      (!!piece.time && [piece.power, piece.cadence].some((figure) => figure?.values.length === 2));
    if (piece.surge && piece.level === ENDURANCE && background)
      return { ...piece, level: background.level, power: background.power, feel: background.feel };
    if (!piece.every || takesTurns) return piece;
    // The warm-up and cool-down give way a little for one more surge.
    const periodSec = Math.max(1, middleOf(piece.every));
    const seconds = Math.max(
      usualRoomSec(rideSec),
      Math.floor((rideSec * 0.8) / periodSec) * periodSec,
    );
    return { ...host, role: undefined, time: timeOf(seconds), surge: piece };
  });
}

/** Efforts "spread through" a steady ride, or "every 10 min" of it, have that riding between them, in equal shares. */
export function spreadEfforts(blocks: Piece[], steady: Piece | undefined, rideSec: number) {
  return blocks.map((piece) => {
    const isOpen = isCounted(piece) ? !hasOwnRest(piece) : isBrief(piece) && !isRidden(piece);
    const { every } = firstLeaf(piece);
    const isSpread =
      says(piece, 'spread') || says(firstLeaf(piece), 'spread') || !!(steady && every);
    if (!isSpread || !isOpen) return piece;
    const set = piece.parts
      ? piece
      : {
          ...piece,
          counts: [clamp(Math.round(rideSec / 900), { min: 4, max: 8 })],
          parts: [piece],
        };
    const periodSec = every
      ? middleOf(every)
      : Math.floor(usualRoomSec(rideSec) / roundsOf(set) / 60) * 60;
    const between = {
      ...(steady ?? emptyPiece({ level: ENDURANCE })),
      time: timeOf(Math.max(30, periodSec - lengthOf(...(set.parts ?? [])))),
    };
    return { ...set, between };
  });
}
