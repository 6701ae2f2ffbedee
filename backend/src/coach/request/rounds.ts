import {
  hasIntensity,
  isCountOnly,
  isEnd,
  isFirstOrLast,
  isGentle,
  isHard,
  isLedBy,
  isRidden,
  isWork,
  says,
  secondsIn,
  type Piece,
} from './piece';
import { isRestOf, isSpacer } from './rests';

const SHORT_STEP_SEC = 300;

export const isStep = (piece?: Piece): piece is Piece =>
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
export function takePattern(head: Piece, queue: Piece[]): Piece[] | undefined {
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
export function joinsRound(head: Piece, members: Piece[], queue: Piece[]) {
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

/** The latest loose steps: what "repeat 4 times" or "for 10 min" is said of. */
export function takeRun(done: Piece[], after: Piece): Piece[] {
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
