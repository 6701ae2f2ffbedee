import { Decline } from '../../answer';
import {
  changesOf,
  fieldOf,
  firstValue,
  isEasyPart,
  isPicked,
  isVague,
  isWholeRide,
  type Ask,
  type Change,
  type Selection,
} from '../ask';
import { isPronoun, subjectOf, type Said } from './pronouns';
import { after } from './word';

const MOST_MINUTES = 60;
const LEAST_POWER_OR_CADENCE = 40;

/** "Too hard, 95%" and "longer rests, say 4" give a wish, then its figure. */
const isAnswerTo = (previous: Ask, ask: Ask) =>
  isVague(previous) &&
  ask.subject.every(isPronoun) &&
  changesOf(ask).every(({ field, isGuess }) => isGuess || field === fieldOf(previous));

/** "Cadence 100 on the efforts and 85 on the rests" says the same of two parts. */
function isParallel({ figure }: Change, ask: Ask, previous: Ask) {
  const field = fieldOf(previous);
  const areNamed =
    !ask.subject.every(isWholeRide) &&
    (field === 'cadence' || !previous.subject.every(isWholeRide));
  const value = firstValue(figure);
  const suits =
    field === 'time' ? value <= MOST_MINUTES : field !== 'count' && value >= LEAST_POWER_OR_CADENCE;
  return areNamed && suits;
}

/** Gives a bare number the field of the ask before it. */
function withFields(ask: Ask, previous: Ask): Ask {
  const field = fieldOf(previous);
  if (ask.action !== 'adjust' || !field) return ask;
  const isAnswer = isAnswerTo(previous, ask);
  const changes = ask.changes.map((change) => {
    const from = change.from ?? (isAnswer ? changesOf(previous)[0]?.from : undefined);
    // "At 85" is a power, unless it follows a cadence for another part. Then the rider is told.
    const isBarePower =
      change.field === 'power' && change.figure.unit === 'number' && !change.isGuess;
    const followsCadence =
      field === 'cadence' &&
      !previous.subject.every(isWholeRide) &&
      isParallel(change, ask, previous);
    if (isBarePower && followsCadence) return { ...change, field, isGuess: true };
    const follows = change.isGuess && (isAnswer || isParallel(change, ask, previous));
    return follows ? { ...change, from, field, isGuess: false } : { ...change, from };
  });
  return { ...ask, changes };
}

/** "6 reps in the first set, 5 in the second" counts the reps of another set. */
function inNextSet(ask: Ask, previous?: Ask): Ask | undefined {
  const [counted] = previous?.subject ?? [];
  const [set, change] = [ask.subject[0], changesOf(ask)[0]];
  const isOfSet = fieldOf(previous) === 'count' && counted?.within && isPicked(counted.within);
  if (!isOfSet || !counted.within || set?.part !== 'ones' || change?.figure.unit !== 'number')
    return undefined;
  const within = { ...counted.within, places: set.places };
  const changes: Change[] = [{ ...change, field: 'count', isGuess: false }];
  return { action: 'adjust', words: ask.words, subject: [{ ...counted, within }], changes };
}

function inLightOf(previous: Ask | undefined, ask: Ask): Ask {
  const { subject, words } = ask;
  if (ask.action !== 'ditto')
    return previous ? (inNextSet(ask, previous) ?? withFields(ask, previous)) : ask;
  if (!previous || previous.action === 'add') throw new Decline('edit.unread', { words });
  if (!ask.sign) return { ...previous, subject, words };
  const [taken] = changesOf(previous);
  if (taken?.how !== 'by' || taken.field !== 'time' || taken.sign === ask.sign)
    throw new Decline('edit.unread', { words });
  return { action: 'adjust', subject, words, changes: [{ ...taken, sign: ask.sign }] };
}

/** A bare 105 may be the minutes of a ride, but not of the effort that it turns out to be about. */
function withGuesses(ask: Ask, subject: Selection[]): Ask {
  const isOfEffort = subject.some((one) => !isWholeRide(one) && !isEasyPart(one));
  if (ask.action !== 'adjust' || !ask.subject.every(isPronoun) || !isOfEffort) return ask;
  const isPower = ({ isGuess, figure }: Change) => isGuess && firstValue(figure) > MOST_MINUTES;
  return {
    ...ask,
    changes: ask.changes.map((one) => (isPower(one) ? { ...one, field: 'power' } : one)),
  };
}

/** The "each one" of "sprints are hard, add a rest after each one". */
function withPlace(ask: Ask, previous?: Ask): Ask {
  const [topic] = previous?.subject ?? [];
  if (ask.action !== 'add' || !ask.place?.anchor || !topic || isWholeRide(topic)) return ask;
  const { part, isEach } = ask.place.anchor;
  const pointsBack = part === 'it' || (part === 'ones' && isEach && !!topic.level);
  return pointsBack ? { ...ask, place: { ...ask.place, anchor: { ...topic, isEach } } } : ask;
}

/** Settles what each clause leaves to the one before it: its subject, and the units of its numbers. */
export function inContext(clauses: Said[]): Ask[] {
  const done: Said[] = [];
  for (const said of clauses) {
    const previous = done.findLast(({ ask }) => ask.action !== 'remark' || ask.subject.length > 0);
    // A surge leaves its effort as long as it was.
    const isRestated =
      previous?.ask.action === 'overlay' &&
      fieldOf(said.ask) === 'time' &&
      said.words.some(after('still'));
    if (isRestated) continue;
    const ask = inLightOf(previous?.ask, said.ask);
    const subject = subjectOf({ ...said, ask }, previous);
    const isAssumed = !!previous && ask.subject.every(isPronoun) && !isAnswerTo(previous.ask, ask);
    done.push({
      ...said,
      ask: { ...withPlace(withGuesses(ask, subject), previous?.ask), subject, isAssumed },
    });
  }
  return done.map(({ ask }) => ask);
}
