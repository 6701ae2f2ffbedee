import type { Reading } from '../language/reading';
import type { Token } from '../language/token';
import type { Part } from '../outline/outline';
import { layOutPieces } from './layout';
import { toMain } from './plan';

/** Reads the riding that an edit adds, such as "3x1 min at 120% with 2 min rest". */
export function readFragment(tokens: Token[], roomSec: number, reading: Reading): Part[] {
  const { blocks, defaults } = layOutPieces(tokens, reading);
  const wishes = {
    focus: 'vo2max',
    unwanted: new Set([]),
    bounds: { min: 0, max: Infinity },
  } as const;
  const setting = {
    focus: wishes.focus,
    defaults,
    hasRests: true,
    restScale: 1,
    notes: reading.notes,
  };
  return toMain(blocks, wishes, setting, roomSec).main;
}
