import type { Reading } from '../../language/reading';
import { is, valueOf } from '../../language/token';
import {
  firstLeaf,
  hasIntensity,
  hasTrailingCount,
  isCounted,
  isCountOnly,
  isEnd,
  isGentle,
  isLedBy,
  isLone,
  isRidden,
  isRiddenWork,
  says,
  type Piece,
} from '../piece';
import { describeAll, isEffort, nest, ownUpToRound } from './nesting';
import { isRestOf, isSpacer } from './rests';
import { isEffortStep, isShortEffort, isStep, takeMainPart, takeRun } from './rounds';

/** Whether a count, as in "repeat 4 times", is of the steps before it and not of those after. */
export function countsBack(count: Piece, done: Piece[], next?: Piece) {
  const [before, last] = [done.at(-2), done.at(-1)];
  if (!isCountOnly(count) || !last || !isRidden(last) || says(count, 'surge')) return false;
  if (isEnd(last)) return false;
  const isNamed =
    says(count, 'level', 'ftp', 'goal') || (!!count.feel && isLedBy(count, 'then', 'and'));
  // "… then 5 min recovery. Four attacks." sums up a round that nothing else counts.
  const sumsUp =
    isLedBy(count, 'stop') &&
    !isLedBy(count, 'then') &&
    !hasIntensity(count) &&
    !says(count, 'end', 'add') &&
    !done.some(isCounted);
  const namesOwnEfforts = isNamed && !hasTrailingCount(count) && !sumsUp;
  if (namesOwnEfforts && (count.lead.join() !== 'comma' || hasIntensity(firstLeaf(last))))
    return false;
  if (!next || !isRiddenWork(next) || isCountOnly(next)) return true;
  const endsRound = isStep(last) && (!!last.parts || isEffortStep(before));
  const endsPart = next.lead[0] === 'line' || next.lead[0] === 'plus';
  if (isEffortStep(last) && count.lead.join() === 'comma' && isRestOf(next)) return true;
  if (endsRound && endsPart && !isLedBy(count, 'line', 'blank', 'then')) return true;
  if (isLedBy(next, 'colon') || says(count, 'of', 'main') || isLedBy(count, 'blank')) return false;
  return (
    count.lead.length === 0 ||
    isLedBy(next, 'then', 'blank', 'stop') ||
    says(next, 'end') ||
    (hasTrailingCount(count) && !isGentle(last))
  );
}

export function repeatRun(count: Piece, done: Piece[], reading: Reading) {
  const [before, last] = [done.at(-2), done.at(-1)];
  // In "4 sets of 2 min under, 1 min over, 3 times each" the later count is the inner one.
  const isInner =
    says(count, 'each', 'set') ||
    (says(last, 'sets') && !says(count, 'sets') && count.lead.length === 0);
  if (last?.parts && isCounted(last) && isInner) {
    last.parts = [{ ...nest(count, last.parts), between: last.between }];
    last.between = undefined;
    return;
  }
  const steps = valueOf(count.tokens.find((word) => is(word, 'repeat')));
  if (steps > 0 && done.slice(-steps).every(isStep)) {
    done.push(nest(count, done.splice(-steps)));
    return;
  }
  const isAfterSet =
    !!last &&
    (isRestOf(last) || (isLone(last) && isGentle(last))) &&
    (isCounted(before) || !!before?.parts);
  const rest = last && before && (isSpacer(last) || isAfterSet) ? done.pop() : undefined;
  // A count in a sentence of its own takes in a short effort that leads into the set.
  const hasLeadIn = isLedBy(count, 'stop') && isCounted(done.at(-1)) && isShortEffort(done.at(-2));
  const run =
    says(count, 'everything') || hasLeadIn
      ? takeMainPart(done)
      : takeRun(done, count.lead.length === 0);
  describeAll(run.filter(isEffort), count);
  const leavesEffort = done.slice(-2).some(isEffortStep) && !isLedBy(run[0], 'then', 'blank');
  // After "2 rounds of A, rest, then B" the count could be of B alone.
  const endsInOwnStep = !!run[0]?.parts?.slice(2).some((step) => isLedBy(step, 'then'));
  const followsEffort =
    isEffortStep(done.at(-1)) && isLedBy(run[0], 'then', 'plus') && !says(count, 'sets');
  ownUpToRound(run, reading, isCounted(run[0]) ? endsInOwnStep || followsEffort : leavesEffort);
  done.push({ ...nest(count, run), lead: run[0]?.lead ?? [], between: rest });
}
