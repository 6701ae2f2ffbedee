import type { Reading } from '../language/reading';
import type { Token } from '../language/token';
import type { Part } from '../outline/outline';
import { toMain } from './build/plan';
import { readPhrases } from './phrases/phrases';
import { isRidden, namesSession, says, secondsIn, type Piece } from './piece';
import { gather } from './structure/gather';
import { openRound } from './structure/unspecified';

function isPlural(piece: Piece) {
  const isSprints = piece.level?.level === 'sprint' && !!piece.level.isPlural;
  return says(piece, 'reps', 'surge') || !piece.time || (isSprints && secondsIn(piece) <= 30);
}

/** Reads the riding that an edit adds, such as "3x1 min at 120% with 2 min rest". */
export function readFragment(tokens: Token[], roomSec: number, reading: Reading): Part[] {
  const pieces = gather(readPhrases(tokens, reading), reading).filter(
    (piece) => isRidden(piece) || namesSession(piece),
  );
  const open = pieces.length === 1 && pieces[0] && isPlural(pieces[0]) && openRound(pieces);
  const setting = {
    focus: 'vo2max',
    unwanted: new Map(),
    bounds: { min: 0, max: Infinity },
    defaults: {},
    restScale: 1,
    notes: reading.notes,
  } as const;
  return toMain(open ? [open] : pieces, setting, roomSec).main;
}
