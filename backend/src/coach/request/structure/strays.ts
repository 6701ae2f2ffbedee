import type { Reading } from '../../language/reading';
import {
  firstLeaf,
  hasIntensity,
  isBlockOfIntervals,
  isBrief,
  isCounted,
  isGentle,
  isLedBy,
  isLone,
  isRest,
  isRidden,
  secondsIn,
  type Piece,
} from '../piece';
import { hasOwnRest, LONG_REST_SEC } from './rests';

const isUnrepeated = (block: Piece) => isRidden(block) && !isCounted(block);

/** A step or set that lacks something may be the stray half of the one beside it. */
export function ownUpToStrays(blocks: Piece[], reading: Reading) {
  blocks.forEach((block, index) => {
    const [effort, before] = [firstLeaf(block), blocks[index - 1]];
    const lacksPower = !hasIntensity(effort) && !effort.form && !effort.role;
    const isNamed = isBrief(effort) || !!(effort.goal ?? effort.cadence?.style);
    const isBareSet =
      isCounted(block) && !isNamed && (lacksPower || !effort.time || isGentle(effort));
    const mayBeRest =
      isLone(block) && (isGentle(block) || isRest(block)) && secondsIn(block) <= LONG_REST_SEC;
    const mayEndRound =
      !!before && isCounted(before) && (!hasOwnRest(before) || isLedBy(block, 'and'));
    const ownUp = (note: 'readAsEffort' | 'readAsSet' | 'readAsOnce') =>
      reading.notes.add(`note.${note}`, { words: reading.quote(block.tokens) });

    if (isLone(block) && lacksPower && !isNamed && !isBlockOfIntervals(block))
      ownUp('readAsEffort');
    else if (isBareSet && blocks.some(isUnrepeated)) ownUp('readAsSet');
    else if (mayBeRest && mayEndRound) ownUp('readAsOnce');
  });
}
