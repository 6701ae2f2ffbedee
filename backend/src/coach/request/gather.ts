import type { Reading } from '../language/reading';
import {
  emptyPiece,
  hasIntensity,
  isCountOnly,
  isEnd,
  isFirstOrLast,
  isGentle,
  isHard,
  isLedBy,
  isPair,
  isRidden,
  isWork,
  says,
  secondsIn,
  type Piece,
} from './piece';
import { attachRemarks, describe } from './remarks';
import { attachRest, isSpacer } from './rests';
import { unfold } from './shorthand';
import { isStep, takePattern, joinsRound, takeRun } from './rounds';

const nest = (counts: number[], parts: Piece[], head: Piece): Piece =>
  counts.reduceRight(
    (inner, count, index) =>
      emptyPiece({
        counts: [count],
        parts: index === counts.length - 1 ? parts : [inner],
        tokens: head.tokens,
        lead: head.lead,
        risePct: head.risePct,
      }),
    head,
  );

function isTrailingCount(piece: Piece, done: Piece[], next?: Piece) {
  const last = done.at(-1);
  if (!isCountOnly(piece) || !last || isEnd(last) || !isRidden(last)) return false;
  if (
    (piece.level ?? piece.goal) &&
    !piece.tokens.some((token) => token.isTrailing) &&
    (says(piece, 'surge') || !isLedBy(piece, 'comma') || hasIntensity(last))
  )
    return false;
  if (says(piece, 'surge')) return false;
  const opensNext = !!next && isWork(next) && isRidden(next) && !isCountOnly(next);
  if (!opensNext) return true;
  if (isLedBy(next, 'colon') || says(piece, 'of', 'main') || isLedBy(piece, 'blank')) return false;
  return (
    piece.lead.length === 0 ||
    isLedBy(next, 'then', 'blank', 'stop') ||
    (piece.tokens.some((token) => token.isTrailing) && !isGentle(last))
  );
}

const isSurge = (piece: Piece, host?: Piece) => {
  if (!host || !isWork(host) || !isWork(piece)) return false;
  if (piece.every) return !host.every && piece.form?.style !== 'overUnder';
  const isPlaced =
    isFirstOrLast(piece, 1) ||
    isFirstOrLast(piece, -1) ||
    (says(piece, 'each') && says(piece, 'start', 'end', 'in', 'surge'));
  return (
    (isPlaced &&
      host.counts.length > 0 &&
      secondsIn(piece) < secondsIn(innermost(host)) &&
      !says(piece, 'rep', 'set')) ||
    (isPlaced &&
      host.counts.length > 0 &&
      !!piece.time &&
      says(piece, 'each') &&
      secondsIn(piece) < secondsIn(innermost(host)))
  );
};

const innermost = (piece: Piece): Piece => (piece.parts?.[0] ? innermost(piece.parts[0]) : piece);

function takeSet(head: Piece, queue: Piece[], reading: Reading): Piece {
  const pattern = takePattern(head, queue);
  const counts = [...head.counts];
  let members: Piece[] = [{ ...head, counts: [], risePct: undefined }];
  if (pattern) {
    const filled = emptyPiece({
      time: head.time,
      parts: pattern,
      tokens: head.tokens,
      lead: head.lead,
    });
    for (const step of pattern.filter(isWork)) describe(step, head);
    members = [filled];
  } else if (
    isCountOnly(head) &&
    queue[0] &&
    isWork(queue[0]) &&
    isRidden(queue[0]) &&
    !queue[0].every &&
    !isLedBy(queue[0], 'then', 'and', 'plus', 'stop')
  ) {
    const inner = queue[0].counts.length > 0 ? queue.shift() : undefined;
    members = inner ? [takeSet(inner, queue, reading)] : [];
  }
  if (counts.length === 0) return members[0] ?? head;
  while (!pattern && joinsRound(head, members, queue)) members.push(...queue.splice(0, 1));
  if (members.length === 0) members.push({ ...head, counts: [] });
  if (isCountOnly(head))
    for (const member of members.filter((piece) => isWork(piece) && !isGentle(piece)))
      describe(innermost(member), head);
  return nest(counts, members, head);
}

/** Gathers a run of phrases into steps and sets, each with its rests and surges. */
export function gather(pieces: Piece[], reading: Reading): Piece[] {
  pieces.forEach((piece, index) => {
    // In "8 x 30 s sprint / 4 min" the second time is the rest.
    const effort = pieces[index - 1];
    const isPlain =
      isStep(piece) &&
      !piece.role &&
      !piece.parts &&
      !isPair(piece) &&
      !hasIntensity(piece) &&
      !piece.form &&
      !piece.cadence &&
      !says(piece, 'for', 'total', 'surge', 'of', 'ordinal');
    if (
      isPlain &&
      effort?.time &&
      effort.counts.length > 0 &&
      isHard(effort) &&
      secondsIn(piece) <= 600 &&
      !isLedBy(piece, 'then', 'colon')
    )
      piece.role = 'rest';
  });
  pieces.forEach((piece, index) => {
    // In "15/15s, 3 sets of 8 min" the pattern comes before the set that it fills.
    const set = pieces[index + 1];
    if (
      !set?.time ||
      set.counts.length === 0 ||
      piece.counts.length > 0 ||
      !piece.time ||
      secondsIn(set) < 3 * secondsIn(piece)
    )
      return;
    if (isPair(piece) && !isPair(set))
      pieces.splice(index, 2, { ...set, lead: piece.lead }, { ...piece, lead: [] });
    else if (piece.form?.style === 'overUnder' && says(piece, 'each')) {
      describe(set, piece);
      pieces.splice(index, 1);
      set.every = piece.time;
    }
  });
  const queue = pieces.map((piece) => {
    if (!piece.parts) return unfold(piece);
    const parts = gather(attachRemarks(piece.parts), reading);
    for (const part of parts.filter(isWork)) describe(innermost(part), piece);
    return { ...piece, parts };
  });
  const done: Piece[] = [];
  for (let piece = queue.shift(); piece; piece = queue.shift()) {
    const last = done.at(-1);
    const host = done.findLast((other) => isWork(other) && isRidden(other));
    const fillsTime =
      !!piece.time &&
      says(piece, 'for') &&
      !piece.role &&
      (!hasIntensity(piece) || (!!last && !hasIntensity(last))) &&
      piece.counts.length === 0 &&
      isStep(last) &&
      (!!last.parts || isStep(done.at(-2)));
    if (isTrailingCount(piece, done, queue[0])) {
      const spacer = last && isSpacer(last) && done.length > 1 ? done.pop() : undefined;
      const run = takeRun(done, piece);
      for (const step of run.filter((other) => isWork(other) && !isGentle(other)))
        describe(innermost(step), piece);
      done.push({ ...nest(piece.counts, run, piece), lead: run[0]?.lead ?? [] });
      if (spacer) attachRest(spacer, done);
    } else if (fillsTime) {
      const run = takeRun(done, { ...piece, lead: ['comma'] });
      for (const step of run.filter(isWork)) describe(innermost(step), piece);
      done.push({ ...piece, parts: run.length === 1 ? (run[0]?.parts ?? run) : run });
    } else if (host && isSurge(piece, host)) innermost(host).surge = piece;
    else if (!isRidden(piece) || !attachRest(piece, done))
      done.push(isRidden(piece) && isWork(piece) ? takeSet(piece, queue, reading) : piece);
  }
  return done;
}
