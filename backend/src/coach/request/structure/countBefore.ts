import type { Reading } from '../../language/reading';
import {
  emptyPiece,
  isBrief,
  isCounted,
  isCountOnly,
  isLedBy,
  isRiddenWork,
  isWork,
  roundsOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { describeAll, isEffort, nest, ownUpToRound } from './nesting';
import { goesOnAlike, joinsRound, takePattern } from './rounds';

/** Takes the steps that `head` counts or fills from the queue, and gives the set that they make. */
export function takeSet(head: Piece, queue: Piece[], reading: Reading): Piece {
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
