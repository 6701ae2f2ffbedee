import type { Reading } from '../../language/reading';
import {
  emptyPiece,
  firstLeaf,
  isGentle,
  isLedBy,
  isWork,
  leavesOf,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { describe } from './remarks';

export const isEffort = (piece: Piece) => isWork(piece) && !isGentle(piece);

export function describeAll(members: Piece[], remark: Piece) {
  for (const member of members)
    for (const step of member.isLadder ? leavesOf(member) : [firstLeaf(member)])
      describe(step, remark);
}

/** One set inside another for each count of `head`. */
export function nest(head: Piece, members: Piece[]): Piece {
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
export function ownUpToRound(members: Piece[], reading: Reading, isInDoubt = false) {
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
