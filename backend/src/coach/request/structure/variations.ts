import type { Reading } from '../../language/reading';
import { valueOf } from '../../language/token';
import {
  directionOf,
  emptyPiece,
  hasIntensity,
  implied,
  isCounted,
  isRidden,
  isRise,
  isWork,
  says,
  secondsIn,
  type Piece,
} from '../piece';
import { describe } from './remarks';

const USUAL_RISE_PCT = 3;

/** "Alternate 60 and 100 rpm each rep" is one figure for the odd rounds and one for the even. */
function byTurns(phrase: Piece, set: Piece): Piece[] | undefined {
  const slot = (['power', 'cadence'] as const).find((name) => phrase[name]?.values.length === 2);
  const figure = slot && phrase[slot];
  const isOfRounds = says(phrase, 'rep', 'reps') || (!!set.time && secondsIn(set) < 240);
  if (!figure || isRidden(phrase) || !says(phrase, 'alternate') || !isOfRounds) return undefined;
  return figure.values.map((value, index) =>
    emptyPiece({ pick: implied(index === 0 ? 'odd' : 'even'), [slot]: implied(figure.tag, value) }),
  );
}

/** The same, where the set's own phrase says it. */
function takeOwnTurns(set: Piece) {
  set.exceptions = byTurns({ ...set, time: undefined, counts: [] }, set);
}

/** Gives a set the phrases that say how its rounds differ: "the last at 105%", "3% more each time". */
export function attachVariations(phrases: Piece[], { notes }: Reading): Piece[] {
  return phrases.filter((phrase, index) => {
    if (isCounted(phrase) && says(phrase, 'each') && says(phrase, 'rep')) takeOwnTurns(phrase);
    const set = phrases.slice(0, index).findLast((other) => isCounted(other) && isWork(other));
    if (!set || isCounted(phrase) || !(isWork(phrase) || phrase.pick?.link === 'after'))
      return true;
    // Where the others are told by way of the first, its power is the set's.
    const isBase = phrase.pick?.values.join() === '1' && !isRise(phrase) && phrases.some(isRise);
    if (isBase) set.power ??= phrase.power;
    // "The middle one at 103%, the other two at 93%".
    if (
      says(phrase, 'others') &&
      set.exceptions &&
      !isRidden(phrase) &&
      !(hasIntensity(set) && hasIntensity(phrase))
    ) {
      describe(set, phrase);
      return false;
    }
    const exceptions = phrase.pick ? [phrase] : byTurns(phrase, set);
    const saysChange =
      !phrase.power &&
      says(phrase, 'harder', 'easier') &&
      says(phrase, 'each', 'every', 'progress', 'ramp');
    if (exceptions) set.exceptions = [...(set.exceptions ?? []), ...exceptions];
    else if (!isRidden(phrase) && (isRise(phrase) || saysChange)) {
      if (saysChange) notes.add('note.choseRise', { pct: USUAL_RISE_PCT });
      set.risePct = (valueOf(phrase.power) || USUAL_RISE_PCT) * directionOf(phrase);
    } else return true;
    return false;
  });
}
