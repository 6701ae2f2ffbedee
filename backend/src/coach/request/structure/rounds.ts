import {
  hasIntensity,
  isCounted,
  isCountOnly,
  isEnd,
  isGentle,
  isHard,
  isLedBy,
  isRest,
  isRidden,
  isWork,
  lengthOf,
  roundsOf,
  says,
  saysFirst,
  saysLast,
  secondsIn,
  type Piece,
} from '../piece';
import { isRestOf, isSpacer } from './rests';

const SHORT_STEP_SEC = 300;

/** Something that could be one step of a round. */
export const isStep = (piece?: Piece): piece is Piece =>
  !!piece && !!(piece.time ?? piece.parts) && !isCounted(piece) && !isEnd(piece) && !piece.every;

export const isEffortStep = (piece?: Piece) => isStep(piece) && isHard(piece);

export const isShortEffort = (piece?: Piece) =>
  isEffortStep(piece) && secondsIn(piece) <= SHORT_STEP_SEC;

const isNamedEffort = (piece: Piece) => !!piece.role && isWork(piece);

/** Whether the words show that `first` begins what fills the time of `head`. */
function isCued(head: Piece, first: Piece) {
  const startsPattern =
    !!first.parts ||
    isNamedEffort(first) ||
    says(first, 'alternate') ||
    first.tokens[0]?.tag === 'of';
  return startsPattern || isLedBy(first, 'colon') || !!head.form || says(head, 'alternate', 'main');
}

/** Takes the steps that fill a time: "12 min of 3 min at 90%, then 1 min at 112%". */
export function takePattern(head: Piece, queue: Piece[]): Piece[] | undefined {
  const [first, second] = queue;
  if (!head.time || !isStep(first) || isRest(first) || isLedBy(first, 'then', 'blank'))
    return undefined;
  const isOwnStep =
    hasIntensity(head) &&
    !head.form &&
    !isCounted(head) &&
    isLedBy(first, 'line', 'comma', 'plus') &&
    (hasIntensity(first) || !says(first, 'alternate'));
  const isEmptySet = isCounted(head) && !hasIntensity(head);
  if (isOwnStep || !(isCued(head, first) || isEmptySet)) return undefined;

  const goesOn = (piece?: Piece) => isStep(piece) && (isHard(piece) || isNamedEffort(piece));
  const { steps } = looseSteps(queue);
  const exact =
    steps.findIndex((_, index) => lengthOf(...steps.slice(0, index + 1)) === secondsIn(head)) + 1;
  // Steps that add up to the time exactly are all of it.
  if (exact > 2 && !steps.slice(0, exact).some((step) => isRestOf(step)))
    return queue.splice(0, exact);
  let length = 1;
  while (!first.parts && goesOn(queue[length])) length++;
  if (!first.parts && length === 1) {
    if (!isStep(second) || isSpacer(second)) return undefined;
    length++;
  }
  if (lengthOf(...queue.slice(0, length)) > secondsIn(head)) return undefined;
  const pattern = queue.splice(0, length);
  return first.parts ?? pattern;
}

/** The steps up to the next thing that cannot be in a round. */
function looseSteps(queue: Piece[]) {
  const end = queue.findIndex(
    (piece) => !isStep(piece) || isLedBy(piece, 'blank') || isSpacer(piece),
  );
  return { steps: queue.slice(0, end < 0 ? undefined : end), after: queue[end] };
}

/** Lines under a heading such as "3x" are one round as far as a blank line, or the end of the bullets. */
function isListedUnder(head: Piece, first: Piece | undefined, queue: Piece[]) {
  const { after } = looseSteps(queue);
  const endsBullets =
    isLedBy(queue[0], 'bullet') &&
    (!after || (isLedBy(after, 'line') && !isLedBy(after, 'bullet')));
  const isList = isCountOnly(head) && isLedBy(first, 'line') && isLedBy(queue[0], 'line');
  return isList && (isLedBy(after, 'blank') || (endsBullets && !isLedBy(head, 'bullet')));
}

/** Whether another short effort follows a rest just as the steps before it followed one another. */
export const goesOnAlike = (members: Piece[], next?: Piece) =>
  isShortEffort(next) && next?.lead.join() === members[1]?.lead.join();

/** Whether the next step is ridden in every round of the set that `members` began. */
export function joinsRound(head: Piece, members: Piece[], queue: Piece[]) {
  const [next] = queue;
  const last = members.at(-1);
  if (!isStep(next) || isSpacer(next) || says(next, 'main', 'ordinal')) return false;
  // "Finish with a sprint" ends the round where its rest is still to come, and else the ride.
  if (says(next, 'end') && !(queue[1] && isSpacer(queue[1]))) return false;
  if (!last) return true;
  if (isLedBy(next, 'blank', 'stop', 'precededBy') || last.parts) return false;
  if (isLedBy(next, 'into') && secondsIn(next) >= 3 * SHORT_STEP_SEC) return false;
  const standsAlone = next.isLadder || roundsOf(head) === 1;
  if (standsAlone && isLedBy(next, 'then', 'plus', 'line')) return false;
  if (isListedUnder(head, members[0], queue)) return true;
  if (members.length > 1 && isRestOf(last, members[0]))
    return (isCountOnly(head) || says(head, 'sets')) && goesOnAlike(members, next);
  const isOfSets = says(head, 'sets');
  if (isRestOf(next, last)) {
    const isBetweenRounds = isRest(next) && !isCountOnly(head) && !isOfSets;
    return isBetweenRounds ? says(next, 'off') : !isLedBy(next, 'with');
  }
  // "5 sprints and 10 min of threshold" counts only the sprints.
  const isHeading = isCountOnly(head) && !!(members[0]?.time ?? members[0]?.parts);
  if (next.role || isLedBy(next, 'slash', 'into') || isHeading) return true;
  if (isCountOnly(head)) return false;
  if (!isHard(next) || isLedBy(next, 'line')) return false;

  const { steps, after } = looseSteps(queue);
  const areShort =
    lengthOf(next) <= SHORT_STEP_SEC && (lengthOf(last) <= SHORT_STEP_SEC || isOfSets);
  const endsInRest = [...steps, after].some(isRest);
  return (
    areShort ||
    (endsInRest && (isOfSets || (!isLedBy(next, 'then') && lengthOf(next) <= 2 * SHORT_STEP_SEC)))
  );
}

/** Whether a step is riding from before the round that `run` ends, such as an unnamed warm-up. */
function isEarlierRiding(piece: Piece, run: Piece[]) {
  const isLong = secondsIn(piece) > SHORT_STEP_SEC;
  const hasEasyStep = run.some((step) => !isWork(step) || isGentle(step));
  const hasEffort = run.some(isWork) && !(run.length === 1 && hasEasyStep);
  return hasEffort && (isRest(piece) || (isGentle(piece) && (isLong || hasEasyStep)));
}

/** A long effort is no part of the short effort and rest that follow it. */
const dwarfs = (piece: Piece, run: Piece[]) =>
  run.length > 1 && isShortEffort(run[0]) && secondsIn(piece) >= 3 * SHORT_STEP_SEC;

/** Takes the latest loose steps: what "repeat 4 times" or "for 10 min" is said of. */
export function takeRun(done: Piece[], isTight: boolean): Piece[] {
  const last = done.at(-1);
  if (!last || isEnd(last) || !isRidden(last)) return [];
  const run = done.splice(-1);
  if (!isStep(last) || last.parts) return run;
  const isOfOneEffort = isTight && isWork(last) && !isGentle(last);
  for (let piece = done.at(-1); isStep(piece) && !piece.parts; piece = done.at(-1)) {
    const isOwnBlock =
      secondsIn(piece) > SHORT_STEP_SEC &&
      (run[0]?.role === 'on' ||
        (isLedBy(run[0], 'then', 'line', 'stop') && (isOfOneEffort || dwarfs(piece, run))));
    const isInnerRest =
      isShortEffort(done.at(-2)) &&
      isLedBy(run[0], 'comma', 'plus', 'slash') &&
      secondsIn(piece) <= SHORT_STEP_SEC;
    if (isLedBy(run[0], 'blank') || isOwnBlock || (isEarlierRiding(piece, run) && !isInnerRest))
      break;
    run.unshift(...done.splice(-1));
  }
  return run;
}

/** Takes all since the warm-up: what "the whole thing twice" is said of. */
export const takeMainPart = (done: Piece[]) =>
  done.splice(
    done.findLastIndex(
      (piece) => isEnd(piece) || !isRidden(piece) || isUnnamedWarmup(piece, done),
    ) + 1,
  );

const isUnnamedWarmup = (piece: Piece, [first]: Piece[]) =>
  piece === first && isGentle(piece) && secondsIn(piece) > SHORT_STEP_SEC;

/** "First 45 s at 140%", "a sprint every 2 min" and "a kick at the end of each" are ridden inside an effort. */
export function isSurgeIn(effort: Piece, piece: Piece) {
  if (piece.every) return !effort.every && piece.form?.style !== 'overUnder';
  const isOfEach = says(piece, 'each');
  const isPlaced = isOfEach
    ? saysFirst(piece) || saysLast(piece) || says(piece, 'in', 'middle', 'surge')
    : says(piece, 'ordinal') && !!piece.time;
  return isPlaced && secondsIn(piece) < secondsIn(effort);
}
