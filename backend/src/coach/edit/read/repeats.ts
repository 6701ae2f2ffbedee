import { Decline, type Notes } from '../../answer';
import { changesOf, fieldOf, isEasyPart, isPicked, isVague, isWholeRide, type Ask } from '../ask';

const isDeed = ({ action }: Ask) => action !== 'keep' && action !== 'remark';

/** The same for two asks that are about the same intervals. Empty where they name none. */
const keyOf = ({ subject }: Ask) =>
  subject
    .filter((one) => !isWholeRide(one) && one.part !== 'them')
    .map((one) =>
      [one.part, one.level, isPicked(one) || one.at || one.within ? one.words : ''].join(),
    )
    .join();

/** "Longer rests, 4 min" says one thing twice, and the figure is what counts. */
function isSpelledOutBy(ask: Ask, next?: Ask) {
  if (!next || !isDeed(next)) return false;
  const isSameSubject = keyOf(ask) === keyOf(next);
  if (ask.action === 'overlay')
    return isSameSubject && next.action === 'overlay' && ask.slice.side === next.slice.side;
  const fields =
    next.action === 'replace' ? ['count', 'time'] : changesOf(next).map(({ field }) => field);
  // "Harder" with no subject is about the efforts, but "longer" is about the ride.
  const isOfEfforts =
    keyOf(ask) === '' && !next.subject.some((one) => isEasyPart(one) || isPicked(one));
  const isSameMatter = isSameSubject || (isOfEfforts && changesOf(ask)[0]?.field === 'power');
  return (
    isVague(ask) && isSameMatter && changesOf(ask).every(({ field }) => fields.includes(field))
  );
}

/** Whether a complaint is answered by something else that the rider asks for. */
const isAnswered = (ask: Ask, asks: Ask[]) =>
  !!ask.isReason &&
  (ask.action === 'merge' ||
    (ask.action === 'adjust' && ask.changes.every(({ how }) => how === 'nudge'))) &&
  asks.some((other) => !other.isReason && isDeed(other) && ['', keyOf(other)].includes(keyOf(ask)));

/** "10 min at 90%, then 5 min at 105%" gives the same intervals two values, and so must mean something else. */
function refuseClash(asks: Ask[]) {
  const targets = new Set<string>();
  for (const ask of asks) {
    for (const { field } of changesOf(ask).filter(
      ({ how }) => how === 'to' && ask.action === 'adjust',
    )) {
      const target = `${keyOf(ask)} ${field} ${ask.subject.some(({ part }) => part === 'them')}`;
      if (targets.has(target)) throw new Decline('edit.which', { words: ask.words });
      targets.add(target);
    }
  }
}

/** In "lengthen the cool-down so that the ride is 55 min", the first ask says which part gives. */
function withGiver(asks: Ask[]): Ask[] {
  const isLength = (ask: Ask) =>
    ask.isReason && fieldOf(ask) === 'time' && !isVague(ask) && ask.subject.every(isWholeRide);
  return asks.map((ask, index) => {
    const next = asks[index + 1];
    const gives =
      isVague(ask) && fieldOf(ask) === 'time' && keyOf(ask) !== '' && !!next && isLength(next);
    return gives ? { action: 'keep', subject: [], givers: ask.subject, words: ask.words } : ask;
  });
}

/** Leaves out what asks for nothing, or is said better by another clause, and tells the rider which. */
export function withoutRepeats(said: Ask[], notes: Notes): Ask[] {
  const asks = withGiver(said);
  // "I have 45 min, fill it" gives the figure first.
  const echoes = (ask: Ask, previous?: Ask) =>
    !!previous &&
    !isVague(previous) &&
    keyOf(ask) === '' &&
    fieldOf(ask) === 'time' &&
    isSpelledOutBy(ask, previous);
  const distinct = asks.filter(
    (ask, index) =>
      !isSpelledOutBy(
        ask,
        asks.slice(index + 1).find(({ action }) => action !== 'remark'),
      ) && !echoes(ask, asks[index - 1]),
  );
  const unused = distinct.filter((ask) => ask.action === 'remark' || isAnswered(ask, asks));
  const words = unused.map((ask) => `“${ask.words}”`).join(', ');
  if (words) notes.add('edit.unused', { words });
  refuseClash(distinct);
  return distinct.filter((ask) => !unused.includes(ask));
}
