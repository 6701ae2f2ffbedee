import type { Reading } from '../../language/reading';
import {
  firstLeaf,
  hasIntensity,
  isBlockOfIntervals,
  isBrief,
  isCounted,
  isGentle,
  isHard,
  isLedBy,
  isLone,
  isRest,
  isRidden,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { describe } from './remarks';
import { hasOwnRest, LONG_REST_SEC } from './rests';

const isUnrepeated = (block: Piece) => isRidden(block) && !isCounted(block);
const lacksPower = (effort: Piece) => !hasIntensity(effort) && !effort.form && !effort.role;
const isNamed = (effort: Piece) => isBrief(effort) || !!(effort.goal ?? effort.cadence?.style);

const isOnlyTime = (block: Piece) =>
  isLone(block) && lacksPower(block) && !isNamed(block) && !isBlockOfIntervals(block);

/**
 * A time that says nothing of how to ride it takes after the effort before it, as in "then another
 * 10 min". Where it follows none, it is left out: the coach makes up no effort beside the rider's own.
 */
export function withoutStrayTimes(blocks: Piece[], reading: Reading) {
  const hasOwnEfforts = blocks.some((block) => isRidden(block) && isHard(firstLeaf(block)));
  return blocks.filter((block, index) => {
    if (!isOnlyTime(block) || !hasOwnEfforts || says(block, 'spin', 'steady', 'ramp')) return true;
    const isModel = (other: Piece) =>
      isLone(other) &&
      (isHard(other) || (isGentle(other) && secondsIn(other) === secondsIn(block)));
    const model = blocks.slice(0, index).findLast(isModel);
    const isAlike = secondsIn(model) === secondsIn(block) || says(block, 'same', 'another', 'more');
    if (model && (isAlike || isLedBy(block, 'then'))) describe(block, model);
    else if (!block.cadence && !says(block, 'rep', 'set')) {
      reading.leaveOut(...block.tokens);
      return false;
    }
    return true;
  });
}

/** A step or set that lacks something may be the stray half of the one beside it. */
export function ownUpToStrays(blocks: Piece[], reading: Reading) {
  blocks.forEach((block, index) => {
    const [effort, before] = [firstLeaf(block), blocks[index - 1]];
    const isIncomplete = lacksPower(effort) || !effort.time || isGentle(effort);
    const isBareSet = isCounted(block) && !isNamed(effort) && isIncomplete;
    const mayBeRest =
      isLone(block) && (isGentle(block) || isRest(block)) && secondsIn(block) <= LONG_REST_SEC;
    const mayEndRound =
      !!before && isCounted(before) && (!hasOwnRest(before) || isLedBy(block, 'and'));
    const ownUp = (note: 'readAsEffort' | 'readAsSet' | 'readAsOnce') =>
      reading.notes.add(`note.${note}`, { words: reading.quote(block.tokens) });

    if (isOnlyTime(block)) ownUp('readAsEffort');
    else if (isBareSet && blocks.some(isUnrepeated)) ownUp('readAsSet');
    else if (mayBeRest && mayEndRound) ownUp('readAsOnce');
  });
}
