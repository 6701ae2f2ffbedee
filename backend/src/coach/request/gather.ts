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
import { attachRest, isRestOf, isSpacer } from './rests';
import { unfold } from './shorthand';

const SHORT_STEP_SEC = 300;

const isStep = (piece?: Piece): piece is Piece =>
  !!piece &&
  !!(piece.time ?? piece.parts) &&
  piece.counts.length === 0 &&
  !isEnd(piece) &&
  !piece.every;

const lengthOf = (piece: Piece): number =>
  piece.time
    ? secondsIn(piece)
    : (piece.parts ?? []).reduce((sum, part) => sum + lengthOf(part), 0);

const startsPattern = (piece?: Piece) =>
  !!piece &&
  (!!piece.parts ||
    piece.role === 'on' ||
    piece.role === 'over' ||
    piece.role === 'under' ||
    says(piece, 'alternate'));

/** Takes the steps that fill a time: "12 min of 3 min at 90%, then 1 min at 112%". */
function takePattern(head: Piece, queue: Piece[]): Piece[] | undefined {
  const [first, second] = queue;
  if (
    !head.time ||
    head.parts ||
    head.role === 'rest' ||
    !isStep(first) ||
    first.role === 'rest' ||
    isLedBy(first, 'then', 'blank')
  )
    return undefined;
  const isCued =
    startsPattern(first) ||
    says(first, 'of') ||
    isLedBy(first, 'colon') ||
    !!head.form ||
    says(head, 'alternate');
  if (!isCued && (hasIntensity(head) || head.counts.length === 0)) return undefined;
  if (
    isLedBy(first, 'line', 'comma', 'plus') &&
    hasIntensity(head) &&
    !head.form &&
    head.counts.length === 0
  )
    return undefined;
  let length = 1;
  if (!first.parts) {
    while (
      (isStep(queue[length]) && isHard(queue[length] ?? head) === true) ||
      (isStep(queue[length]) && !!queue[length]?.role && queue[length]?.role !== 'rest')
    )
      length++;
    if (length === 1 && isStep(second) && !isSpacer(second)) length++;
    if (length === 1) return undefined;
  }
  const roundSec = queue.slice(0, length).reduce((sum, piece) => sum + lengthOf(piece), 0);
  if (roundSec * (isCued ? 1 : 2) > secondsIn(head)) return undefined;
  const pattern = queue.splice(0, length);
  return first.parts ?? pattern;
}

/** Whether the next step is ridden in every round of the set that `members` began. */
function joinsRound(head: Piece, members: Piece[], queue: Piece[]) {
  const [next] = queue;
  const last = members.at(-1);
  if (
    !isStep(next) ||
    isSpacer(next) ||
    isFirstOrLast(next, 1) ||
    isFirstOrLast(next, -1) ||
    says(next, 'main', 'end')
  )
    return false;
  if (!last) return true;
  if (isLedBy(next, 'blank', 'stop') || last.parts) return false;
  const end = queue.findIndex(
    (piece) => !isStep(piece) || isLedBy(piece, 'blank') || isSpacer(piece),
  );
  const isHeading = isCountOnly(head);
  const isListed = isHeading && isLedBy(members[0], 'line') && isLedBy(next, 'line');
  const isClosed =
    end >= 0 &&
    (isLedBy(queue[end], 'blank') ||
      (isLedBy(queue[end], 'line') && isLedBy(next, 'bullet') && !isLedBy(queue[end], 'bullet')));
  if (isListed && isClosed) return true;
  if (members.length > 1 && isRestOf(last, members[0])) return false;
  if (isRestOf(next, last))
    return isHeading || says(head, 'sets')
      ? !isLedBy(next, 'with')
      : next.role !== 'rest'
        ? !isLedBy(next, 'with')
        : says(next, 'off');
  if (next.role || isLedBy(next, 'slash', 'into') || isHeading) return true;
  const run = queue.slice(0, end < 0 ? undefined : end + 1);
  const endsInRest = run.some((piece) => piece.role === 'rest');
  const areShort =
    lengthOf(next) <= SHORT_STEP_SEC && (lengthOf(last) <= SHORT_STEP_SEC || says(head, 'sets'));
  return (
    isHard(next) &&
    !isLedBy(next, 'line') &&
    (areShort ||
      (endsInRest && lengthOf(next) <= 2 * SHORT_STEP_SEC) ||
      (says(head, 'sets') && endsInRest))
  );
}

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

/** The latest loose steps: what "repeat 4 times" or "for 10 min" is said of. */
function takeRun(done: Piece[], after: Piece): Piece[] {
  const last = done.at(-1);
  if (!last || isEnd(last) || !isRidden(last)) return [];
  if (!isStep(last) || last.parts) return done.splice(-1);
  let start = done.length - 1;
  const isTight = after.lead.length === 0 && isWork(last) && !isGentle(last);
  for (let piece = done[start - 1]; isStep(piece) && !piece.parts; piece = done[start - 1]) {
    const isBreak =
      isLedBy(done[start], 'blank') ||
      (isTight &&
        isLedBy(done[start], 'then', 'line', 'stop') &&
        secondsIn(piece) > SHORT_STEP_SEC);
    const isEarlierRiding =
      piece.role === 'rest' ||
      (isGentle(piece) &&
        (secondsIn(piece) > SHORT_STEP_SEC ||
          done.slice(start).some((step) => !isWork(step) || isGentle(step))));
    if (
      isBreak ||
      (isEarlierRiding &&
        done.slice(start).some(isWork) &&
        !(start === done.length - 1 && isGentle(last)))
    )
      break;
    start--;
  }
  return done.splice(start);
}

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
