import type { Reading } from '../../language/reading';
import { valueOf } from '../../language/token';
import {
  firstLeaf,
  hasIntensity,
  isCounted,
  isCountOnly,
  isLedBy,
  isLone,
  ENDURANCE,
  isOverUnder,
  isPair,
  isRest,
  isRidden,
  isRiddenWork,
  isWork,
  lengthOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { countsBack, repeatRun } from './countAfter';
import { takeSet } from './countBefore';
import { describeAll } from './nesting';
import { attachRemarks, describe } from './remarks';
import { attachRest } from './rests';
import { isStep, isSurgeIn, takeRun } from './rounds';
import { unfold } from './shorthand';
import { attachVariations } from './variations';

/** In "4 x (2 min, 1 min), rest 5 min, repeat" the rest comes between the two sets, not the four rounds. */
const endsRepeatedSet = (rest: Piece, set?: Piece, next?: Piece) =>
  isRest(rest) &&
  isCounted(set) &&
  (set?.parts?.length ?? 0) > 1 &&
  !!next &&
  isCountOnly(next) &&
  says(next, 'repeat');

/** Whether a time, as in "for 20 min", is how long the steps before it go on. */
function spansRun(span: Piece, done: Piece[]) {
  const last = done.at(-1);
  const isSpan = isLone(span) && !span.role && says(span, 'for') && !isLedBy(span, 'then');
  if (!isSpan || !isStep(last) || secondsIn(span) <= lengthOf(last)) return false;
  return (
    !(hasIntensity(span) && done.slice(-2).some(hasIntensity)) &&
    (!!last.parts || isStep(done.at(-2)))
  );
}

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

/** Gathers a run of phrases into steps and sets, each with its rests and surges. */
export function gather(phrases: Piece[], reading: Reading): Piece[] {
  const queue = putSetsFirst(attachRemarks(attachVariations(phrases, reading))).map((piece) => {
    if (!piece.parts) return unfold(piece);
    const parts = gather(piece.parts, reading);
    describeAll(parts.filter(isWork), piece);
    return { ...piece, parts };
  });
  const done: Piece[] = [];
  for (let piece = queue.shift(); piece; piece = queue.shift()) {
    const host = done.findLast(isRiddenWork);
    const mayBeSurge = isWork(piece) && (isCounted(host) || !!piece.every);
    if (countsBack(piece, done, queue[0])) repeatRun(piece, done, reading);
    else if (host?.every && !isCounted(host) && isLone(piece) && says(piece, 'for'))
      done.splice(done.indexOf(host), 1, {
        ...piece,
        level: piece.level ?? ENDURANCE,
        surge: host,
      });
    else if (spansRun(piece, done)) {
      const run = takeRun(done, false);
      describeAll(run.filter(isWork), piece);
      done.push({ ...piece, parts: run.length === 1 ? (run[0]?.parts ?? run) : run });
    } else if (
      host &&
      piece.every &&
      !piece.time &&
      valueOf(piece.every) > secondsIn(firstLeaf(host))
    )
      firstLeaf(host).every = piece.every;
    else if (host && mayBeSurge && isSurgeIn(firstLeaf(host), piece)) firstLeaf(host).surge = piece;
    else if (!isRidden(piece) || endsRepeatedSet(piece, host, queue[0])) done.push(piece);
    else if (!attachRest(piece, done))
      done.push(isWork(piece) ? takeSet(piece, queue, reading) : piece);
  }
  return done;
}
