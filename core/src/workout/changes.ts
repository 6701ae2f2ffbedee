import { diffArrays } from 'diff/lib/diff/array.js';
import { areSameSteps, type Step } from './intervals';
import { expandBlock, findBlocks, type Block } from './sets';

/** A block that was added (no `before`), removed (no `after`) or changed. */
export interface Change {
  before?: Block;
  after?: Block;
}

type Likeness = (a: Block, b: Block) => boolean;

const isSameBlock: Likeness = (a, b) => areSameSteps(expandBlock(a), expandBlock(b));
const isSameKind: Likeness = (a, b) => a.steps[0]?.kind === b.steps[0]?.kind;
const isSameShape: Likeness = (a, b) => isSameKind(a, b) && a.steps.length === b.steps.length;

/** Pairs blocks by the first likeness, then what is left between the pairs by the next. */
function pairUp(before: Block[], after: Block[], [likeness, ...looser]: Likeness[]): Change[] {
  if (!likeness) {
    return [...before.map((old) => ({ before: old })), ...after.map((made) => ({ after: made }))];
  }
  const unpaired = { before: [...before], after: [...after] };
  const pairs: Change[] = [];
  let gap = { before: 0, after: 0 };
  const closeGap = () => {
    const [old, made] = [
      unpaired.before.splice(0, gap.before),
      unpaired.after.splice(0, gap.after),
    ];
    pairs.push(...pairUp(old, made, looser));
    gap = { before: 0, after: 0 };
  };
  for (const { added, removed, count } of diffArrays(before, after, { comparator: likeness })) {
    if (added || removed) {
      gap[added ? 'after' : 'before'] += count;
      continue;
    }
    closeGap();
    for (let pair = 0; pair < count; pair++) {
      pairs.push({ before: unpaired.before.shift(), after: unpaired.after.shift() });
    }
  }
  closeGap();
  return pairs;
}

/** What differs between two lists, in order. A set that was changed once is one change. */
export const changesBetween = (before: readonly Step[], after: readonly Step[]): Change[] =>
  pairUp(findBlocks(before), findBlocks(after), [isSameBlock, isSameShape, isSameKind]).filter(
    (pair) => !(pair.before && pair.after && isSameBlock(pair.before, pair.after)),
  );
