import type { Reading } from '../../language/reading';
import { valueOf } from '../../language/token';
import {
  emptyPiece,
  firstLeaf,
  hasIntensity,
  hasTrailingCount,
  isBrief,
  isCounted,
  isCountOnly,
  isGentle,
  isHard,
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
  roundsOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { attachRemarks, describe } from './remarks';
import { attachRest, isRestOf, isSpacer } from './rests';
import {
  goesOnAlike,
  isStep,
  isSurgeIn,
  joinsRound,
  takeMainPart,
  takePattern,
  takeRun,
} from './rounds';
import { unfold } from './shorthand';
import { attachVariations } from './variations';

const isEffort = (piece: Piece) => isWork(piece) && !isGentle(piece);

function describeAll(members: Piece[], remark: Piece) {
  for (const member of members) describe(firstLeaf(member), remark);
}

/** One set inside another for each count of `head`. */
function nest(head: Piece, members: Piece[]): Piece {
  const { counts, tokens, lead, risePct } = head;
  const [count = 1, ...inner] = counts;
  const isInnermost = inner.length === 0;
  const [own, passedOn] = [true, false].map((stays) =>
    head.exceptions?.filter(
      (exception) =>
        (isInnermost || (says(exception, 'set', 'sets') && !says(exception, 'each'))) === stays,
    ),
  );
  const parts = isInnermost
    ? members
    : [nest({ ...head, counts: inner, risePct: undefined, exceptions: passedOn }, members)];
  return emptyPiece({ counts: [count], parts, tokens, lead, risePct, exceptions: own });
}

/** Without brackets, a round of several efforts could as well have ended sooner. */
function ownUpToRound(members: Piece[], reading: Reading, isInDoubt = false) {
  const efforts = members.filter((member) => isEffort(member) && !member.role);
  const isMarkedOut = members.slice(1).every((member) => isLedBy(member, 'slash', 'bullet'));
  const mayStandAlone = efforts.some(
    (effort) => secondsIn(effort) >= 300 || isLedBy(effort, 'then', 'plus', 'and'),
  );
  if (isInDoubt || (efforts.length > 1 && mayStandAlone && !isMarkedOut))
    reading.notes.add('note.readAsRound', {
      words: reading.quote(members.flatMap((member) => member.tokens)),
    });
}

/** Whether a count, as in "repeat 4 times", is of the steps before it and not of those after. */
function countsBack(count: Piece, done: Piece[], next?: Piece) {
  const [before, last] = [done.at(-2), done.at(-1)];
  if (!isCountOnly(count) || !last || !isRidden(last) || says(count, 'surge')) return false;
  if (last.role === 'warmup' || last.role === 'cooldown') return false;
  const isNamed =
    says(count, 'level', 'ftp', 'goal') || (!!count.feel && isLedBy(count, 'then', 'and'));
  const namesOwnEfforts = isNamed && !hasTrailingCount(count);
  if (namesOwnEfforts && (count.lead.join() !== 'comma' || hasIntensity(firstLeaf(last))))
    return false;
  if (!next || !isRiddenWork(next) || isCountOnly(next)) return true;
  const endsRound = isStep(last) && (!!last.parts || (isStep(before) && isHard(before)));
  const endsPart = next.lead[0] === 'line' || next.lead[0] === 'plus';
  if (isStep(last) && isHard(last) && count.lead.join() === 'comma' && isRestOf(next)) return true;
  if (endsRound && endsPart && !isLedBy(count, 'line', 'blank', 'then')) return true;
  if (isLedBy(next, 'colon') || says(count, 'of', 'main') || isLedBy(count, 'blank')) return false;
  return (
    count.lead.length === 0 ||
    isLedBy(next, 'then', 'blank', 'stop') ||
    says(next, 'end') ||
    (hasTrailingCount(count) && !isGentle(last))
  );
}

function repeatRun(count: Piece, done: Piece[], reading: Reading) {
  const [before, last] = [done.at(-2), done.at(-1)];
  // In "4 sets of 2 min under, 1 min over, 3 times each" the later count is the inner one.
  const isInner =
    says(count, 'each') || (says(last, 'sets') && !says(count, 'sets') && count.lead.length === 0);
  if (last?.parts && isCounted(last) && isInner) {
    last.parts = [{ ...nest(count, last.parts), between: last.between }];
    last.between = undefined;
    return;
  }
  const isAfterSet =
    !!last &&
    (isRestOf(last) || (isLone(last) && isGentle(last))) &&
    (isCounted(before) || !!before?.parts);
  const rest = last && before && (isSpacer(last) || isAfterSet) ? done.pop() : undefined;
  const run = says(count, 'everything')
    ? takeMainPart(done)
    : takeRun(done, count.lead.length === 0);
  describeAll(run.filter(isEffort), count);
  const leavesEffort =
    done.slice(-2).some((piece) => isStep(piece) && isHard(piece)) &&
    !isLedBy(run[0], 'then', 'blank');
  const leavesOut = (piece?: Piece) => isStep(piece) && isHard(piece);
  // After "2 rounds of A, rest, then B" the count could be of B alone.
  const endsInOwnStep = !!run[0]?.parts?.slice(2).some((step) => isLedBy(step, 'then'));
  const followsEffort =
    leavesOut(done.at(-1)) && isLedBy(run[0], 'then', 'plus') && !says(count, 'sets');
  ownUpToRound(run, reading, isCounted(run[0]) ? endsInOwnStep || followsEffort : leavesEffort);
  done.push({ ...nest(count, run), lead: run[0]?.lead ?? [], between: rest });
}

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
  if (!isSpan || !isStep(last)) return false;
  return (
    !(hasIntensity(span) && done.slice(-2).some(hasIntensity)) &&
    (!!last.parts || isStep(done.at(-2)))
  );
}

/** Takes the steps that `head` counts or fills from the queue, and gives the set that they make. */
function takeSet(head: Piece, queue: Piece[], reading: Reading): Piece {
  const pattern = head.parts ? undefined : takePattern(head, queue);
  if (pattern) {
    describeAll(pattern.filter(isWork), head);
    const filled = emptyPiece({
      time: head.time,
      parts: pattern,
      tokens: head.tokens,
      lead: head.lead,
    });
    return isCounted(head) ? nest(head, [filled]) : filled;
  }
  if (!isCounted(head)) return head;
  const [next] = queue;
  const isHeading =
    isCountOnly(head) &&
    !!next &&
    isRiddenWork(next) &&
    !next.every &&
    !(isBrief(head) && secondsIn(next) > 60 && !isLedBy(next, 'colon')) &&
    !isLedBy(next, 'then', 'and', 'plus');
  const inner = isHeading && isCounted(next) ? queue.shift() : undefined;
  const own = { ...head, counts: [], risePct: undefined, exceptions: undefined };
  const members: Piece[] = inner ? [takeSet(inner, queue, reading)] : isHeading ? [] : [own];
  while (joinsRound(head, members, queue)) members.push(...queue.splice(0, 1));
  // "3 sets: 5 min tempo + 5 x 30/30" has a set inside each round.
  const holdsSet =
    isHeading && says(head, 'sets') && isCounted(queue[0]) && isLedBy(queue[0], 'plus', 'into');
  if (holdsSet && members.every(isEffort))
    members.push(...queue.splice(0, 1).map((set) => takeSet(set, queue, reading)));
  if (isCountOnly(head)) describeAll(members.filter(isEffort), head);
  // "3 intervals: 10 min, 8 min, 6 min" lists them. "3 blocks: …" may list or repeat.
  const listed = members.flatMap((member) => (member.isLadder ? (member.parts ?? []) : member));
  const countsList =
    isHeading && listed.length > 1 && listed.length === roundsOf(head) && listed.every(isEffort);
  if (countsList && says(head, 'reps'))
    return { ...head, counts: [], parts: listed, isLadder: true };
  const isInDoubt = countsList || goesOnAlike(members, queue[0]);
  if (isInDoubt || !(isCountOnly(head) || says(head, 'sets')))
    ownUpToRound(members, reading, isInDoubt);
  return nest(head, members.length > 0 ? members : [own]);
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
