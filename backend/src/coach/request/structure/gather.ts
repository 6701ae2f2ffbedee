import type { Reading } from '../../language/reading';
import { valueOf } from '../../language/token';
import {
  firstLeaf,
  hasIntensity,
  hasTrailingCount,
  isCounted,
  isCountOnly,
  isLedBy,
  isLone,
  ENDURANCE,
  isRest,
  isRidden,
  isRiddenWork,
  isWork,
  leavesOf,
  lengthOf,
  roundsOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { arrange } from './arrange';
import { countsBack, repeatRun } from './countAfter';
import { takeSet } from './countBefore';
import { describeAll } from './nesting';
import { attachRemarks } from './remarks';
import { attachRest, isRestOf, isSpacer } from './rests';
import { isStep, isSurgeIn, takeRun } from './rounds';
import { unfold } from './shorthand';
import { attachVariations } from './variations';

/** In "4 x (2 min, 1 min), rest 5 min, repeat" the rest comes between the two sets, not the four rounds. */
function comesBetweenSets(rest: Piece, set?: Piece, next?: Piece) {
  if (!set || !next || !isCounted(set) || leavesOf(set).length < 2 || !isRestOf(rest)) return false;
  if (isCountOnly(next) && (says(next, 'repeat') || hasTrailingCount(next))) return isRest(rest);
  const isListedAlike = !isSpacer(rest) && rest.lead.join() === next.lead.join();
  const outlastsRound = isCounted(next) && secondsIn(rest) >= lengthOf(set);
  return isListedAlike && (outlastsRound || roundsOf(next) === roundsOf(set));
}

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

/** Gathers a run of phrases into steps and sets, each with its rests and surges. */
export function gather(phrases: Piece[], reading: Reading): Piece[] {
  const queue = arrange(attachRemarks(attachVariations(phrases, reading))).map((piece) => {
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
    else if (!isRidden(piece) || comesBetweenSets(piece, host, queue[0])) done.push(piece);
    else if (!attachRest(piece, done))
      done.push(isWork(piece) ? takeSet(piece, queue, reading) : piece);
  }
  return done;
}
