import {
  hasIntensity,
  hasTrailingCount,
  isCounted,
  isCountOnly,
  isEnd,
  isLedBy,
  isOverUnder,
  isPair,
  isRest,
  isRidden,
  isRiddenWork,
  lengthOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { describe } from './remarks';
import { isSpacer } from './rests';

const isEmptySet = (piece: Piece) =>
  isCounted(piece) && says(piece, 'sets') && !hasIntensity(piece);

/** In "15/15s, 3 sets of 8 min" the pattern comes before the set that it fills. */
function putSetsFirst(pieces: Piece[]) {
  pieces.forEach((pattern, index) => {
    const [set, afterRest] = [pieces[index + 1], pieces[index + 2]];
    const isOnOff = pattern.role === 'on' && !isCounted(pattern) && !!set && isRest(set);
    if (
      isOnOff &&
      afterRest &&
      isEmptySet(afterRest) &&
      secondsIn(afterRest) >= 3 * lengthOf(pattern, set)
    )
      pieces.splice(index, 3, { ...afterRest, lead: pattern.lead }, { ...pattern, lead: [] }, set);
    if (
      pattern.every &&
      isOverUnder(pattern) &&
      !pattern.time &&
      !isCounted(pattern) &&
      set?.time &&
      isEmptySet(set)
    ) {
      describe(set, pattern);
      pieces.splice(index, 2, {
        ...set,
        every: pattern.every,
        tokens: [...set.tokens, ...pattern.tokens],
      });
      return;
    }
    const isRoomy = !!set && isCounted(set) && secondsIn(set) >= 3 * secondsIn(pattern);
    if (!isRoomy || !pattern.time || isCounted(pattern) || isPair(set)) return;
    if (isPair(pattern))
      pieces.splice(index, 2, { ...set, lead: pattern.lead }, { ...pattern, lead: [] });
    else if (isOverUnder(pattern) && says(pattern, 'each')) {
      describe(set, pattern);
      pieces.splice(index, 2, { ...set, every: pattern.time });
    }
  });
  return pieces;
}

const hasSteps = (piece: Piece) => isRiddenWork(piece) && !isCountOnly(piece);

/** A rest that is said before any effort, as in "take 3 min between, the efforts are…", goes after them. */
function putRestsLast(pieces: Piece[]) {
  const first = pieces.findIndex(hasSteps);
  const early = pieces
    .slice(0, Math.max(first, 0))
    .filter(
      (piece) => isRidden(piece) && (isSpacer(piece) || (isRest(piece) && piece === pieces[0])),
    );
  const others = pieces.filter((piece) => !early.includes(piece));
  return others.toSpliced(others.findLastIndex(isRiddenWork) + 1, 0, ...early);
}

const endsRound = (piece: Piece) =>
  isEnd(piece) || isLedBy(piece, 'stop', 'blank') || (isRest(piece) && says(piece, 'sets', 'set'));

/**
 * Puts in the brackets of "2 sets, each set: 5x1 min, then 10 min tempo". Without them, a count
 * takes in one set at most.
 */
function bracketRounds([head, ...later]: Piece[]): Piece[] {
  if (!head) return [];
  const start = later.findIndex(isRidden);
  const [first, ...following] = later.slice(Math.max(start, 0));
  // "Twice through:" takes in all that follows.
  const isThrough = hasTrailingCount(head) && isLedBy(first, 'colon') && isCounted(first);
  if (!first || !isCountOnly(head) || !(isThrough || says(head, 'sets')))
    return [head, ...bracketRounds(later)];

  const end = following.findIndex(endsRound);
  const round = [first, ...(end < 0 ? following : following.slice(0, end))];
  const isAnnounced = later
    .slice(0, start + 1)
    .some((cue) => says(cue, 'each') && says(cue, 'set'));
  const isClosed = isLedBy(first, 'colon') && (isRest(following[end]) || isCountOnly(first));
  const isMixed = round.some(isCounted) && round.filter(hasSteps).length > 1;
  if (!isMixed || !(isAnnounced || isClosed || isThrough)) return [head, ...bracketRounds(later)];
  return [{ ...head, parts: round }, ...bracketRounds(later.slice(start + round.length))];
}

/** Brings phrases into the one order that sets are gathered in: count, steps, rest. */
export const arrange = (pieces: Piece[]) => bracketRounds(putRestsLast(putSetsFirst(pieces)));
