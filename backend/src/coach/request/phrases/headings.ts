import { SHORTEST_RIDE_SEC } from '../../language/bounds';
import {
  isCounted,
  isEnd,
  isHard,
  isLedBy,
  isLone,
  isRidden,
  isWork,
  namesSession,
  says,
  secondsIn,
  type Piece,
} from '../piece';

const LONGEST_END_SEC = 1200;

/** The further lines under a "Warm-up" or "Cool-down" heading, where it is clear that they end. */
function sectionUnder(heading: Piece, [first, ...following]: Piece[]) {
  const leavesList = (piece: Piece) =>
    isLedBy(first, 'bullet') && isLedBy(piece, 'line') && !isLedBy(piece, 'bullet');
  const end = following.findIndex(
    (piece) => isLedBy(piece, 'blank') || says(piece, 'main') || isEnd(piece) || leavesList(piece),
  );
  const isOfRide = (piece: Piece) => says(piece, 'total') || secondsIn(piece) >= SHORTEST_RIDE_SEC;
  if (heading.role === 'cooldown') return end < 0 && !following.some(isOfRide) ? following : [];
  return heading.role === 'warmup' && end >= 0 && !isEnd(following[end])
    ? following.slice(0, end)
    : [];
}

function canBeNamed(piece: Piece) {
  const isOneHardFigure = isHard(piece) && !piece.power?.link;
  return (
    !piece.role && !isCounted(piece) && (!isOneHardFigure || isLedBy(piece, 'colon', 'bullet'))
  );
}

/** After a comma, as in "Warm-up, 10:00, 55%", only a time that says no more is the heading's. */
function isUnder(heading: Piece, next: Piece) {
  const isItsTime = isLone(next) && !isHard(next) && secondsIn(next) <= LONGEST_END_SEC;
  const isPlain = !says(next, 'total', 'bike', 'workout') && !next.level;
  return (
    isLedBy(next, 'colon', 'dash', 'line') ||
    (next.lead.join() === 'comma' && !isWork(heading) && isItsTime && isPlain)
  );
}

/** A line that only says "Warm-up" names what follows it. One after a dash, or last in a row, names what came before. */
export function applyHeadings(phrases: Piece[]): Piece[] {
  const queue = [...phrases];
  const done: Piece[] = [];
  for (let phrase = queue.shift(); phrase; phrase = queue.shift()) {
    const [before, next] = [done.at(-1), queue[0]];
    const { role, lead, tokens } = phrase;
    const isHeading = !!role && !isRidden(phrase) && !namesSession(phrase);
    const endsRow = phrase.lead.join() === 'comma' && isLedBy(next, 'line');
    const isTag = endsRow || (isLedBy(phrase, 'dash') && !isLedBy(next, 'colon'));
    if (isHeading && isTag && before?.time && !before.role && !isHard(before)) before.role = role;
    else if (isHeading && !isTag && next && isUnder(phrase, next) && canBeNamed(next)) {
      const section = sectionUnder(phrase, queue);
      if (section.some(isRidden))
        done.push({ ...phrase, parts: queue.splice(0, section.length + 1) });
      else queue[0] = { ...next, role, lead, tokens: [...next.tokens, ...tokens] };
    } else done.push(phrase);
  }
  return done;
}
