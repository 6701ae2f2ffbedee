import { Decline } from '../../answer';
import {
  changesOf,
  fieldOf,
  firstValue,
  isModest,
  isEasyPart,
  isEnd,
  isPicked,
  isVague,
  isWholeRide,
  type Ask,
  type Change,
  type Selection,
} from '../ask';
import { after, is, TIME, type Word } from './word';

/** An ask, with how it was said. */
export interface Said {
  ask: Ask;
  words: Word[];
  /** The comma, "and" or "but" before it. */
  joint?: Word;
}

export const isPronoun = (one: Selection) =>
  (one.part === 'it' || one.part === 'them') && !isPicked(one);

const isSeveral = (subject: Selection[]) =>
  subject.length > 1 || subject.some((one) => one.isPlural ?? (one.isEach || !!one.places?.[1]));
const isTarget = ({ how }: Change) => how === 'to';
const unclear = ({ words }: Ask) => new Decline('edit.which', { words });

const suitsEasyPart = (change: Change) => isTarget(change) && isModest(change.figure);

/** "Rests 3 min and 5% harder" goes on about the rests, where "longer warm-up, 2% easier" does not. */
function goesOnAboutEasyPart({ ask, words, joint }: Said, previous: Said) {
  const isListed = is(joint, 'and') && ask.subject.length === 0 && !is(words[0], after('make'));
  const isSubjectFirst = !is(previous.words[0], 'figure') || words.length === 1;
  const setsPower = changesOf(ask).some((change) => isTarget(change) && change.field === 'power');
  return changesOf(ask).every(suitsEasyPart) || (isListed && isSubjectFirst && !setsPower);
}

/** Whether an ask with no subject, or with "it" or "them", is about what the one before it named. */
function goesOn(said: Said, previous: Said) {
  const { ask } = said;
  const { subject, action, isReason } = previous.ask;
  const pronoun = ask.subject[0]?.part;
  const field = fieldOf(ask);
  if (subject.every(isWholeRide) || action === 'remove') return false;
  // "So it's still 60" is about the ride, and "start at 90%, up 2% each time" about all of the efforts.
  if (pronoun === 'it' && said.words.some(after('still'))) return false;
  if (changesOf(ask).some(({ spread }) => spread === 'stepwise') && !isSeveral(subject))
    return false;
  const pointsBack = said.words.some((word) =>
    is(word, { said: ['that one', 'this one', 'that part', 'that bit'] }),
  );
  if (pronoun === 'them' || pointsBack || (ask.action === 'overlay' && action === 'overlay'))
    return true;
  // "Don't remove the cool-down, shorten it".
  if (action === 'keep')
    return pronoun === 'it' && previous.words.some((word) => is(word, 'remove'));
  if (field && field === fieldOf(previous.ask)) {
    // "The warm-up is too long, make it 5 min", but "warm-up 15 min, and make it 75 min".
    const answersWish = isVague(previous.ask) && (!isVague(ask) || !!isReason);
    return answersWish || changesOf(ask).some(({ isGuess }) => isGuess);
  }
  if (field === 'count') return !subject.some((one) => isPicked(one) || isEasyPart(one));
  if (pronoun === 'it' && isSeveral(subject)) return false;
  if (!field) return pronoun === 'it';
  if (!subject.some(isEasyPart)) return true;
  if (action === 'remark' && !pronoun) throw unclear(ask);
  return action === 'remark' || goesOnAboutEasyPart(said, previous);
}

const addedCount = (ask: Ask) =>
  changesOf(ask).find(({ field, how, sign }) => field === 'count' && how === 'by' && sign > 0);

/** After "add a rep", an ask with no subject may be about the new rep, all of them, or the ride. */
function afterAddition({ ask, words, joint }: Said, previous: Ask): Selection[] {
  const pronoun = ask.subject[0]?.part;
  const count = addedCount(previous);
  if (ask.action === 'keep') {
    // "Same length" could be the new rep's or the ride's.
    const isPlain = words.some((word) => is(word, 'keep', 'total', 'not', 'noun'));
    if (ask.field === 'time' && !isPlain) throw unclear(ask);
    return ask.subject;
  }
  const isRelative = !changesOf(ask).some(isTarget);
  const isOfRide =
    pronoun === 'it' ? isRelative || fieldOf(ask) === 'time' : !pronoun && isRelative && !!count;
  if (isOfRide || ask.action === 'remark') return ask.subject;

  const isOneRep = !!count && firstValue(count.figure) === 1;
  const isSpelledOut = changesOf(ask).length > 1 && is(words[0], TIME) && joint?.said === ',';
  const isOfNew =
    isSpelledOut || pronoun === 'it' || is(words[0], after('only')) || joint?.said === 'but';
  if (isOneRep && pronoun === 'them')
    return previous.subject.map((one) => ({ ...one, isPlural: true }));
  if (isOneRep && isOfNew) return previous.subject.map((one) => ({ ...one, places: [-1] }));
  throw unclear(ask);
}

/** "The rest" is the other efforts after "first one at 105%", and the recoveries anywhere else. */
function meansOthers({ part, words }: Selection, ask: Ask, previous?: Ask) {
  if (part === 'others') return true;
  if (!words.endsWith('the rest') || !previous) return false;
  if (ask.action === 'keep') return true;
  if (!previous.subject.some(isPicked)) return false;
  if (previous.action === 'keep' || fieldOf(ask) === 'power') return true;
  throw new Decline('edit.whichRest');
}

function othersThan(previous: Ask | undefined, ask: Ask, words: string): Selection {
  const [earlier] = previous?.subject ?? [];
  if (!previous || !earlier) throw unclear(ask);
  const except = previous.action === 'remove' ? [] : previous.subject;
  const others = { words, except, isPlural: true, isEach: true };
  if (isPicked(earlier)) return { ...others, part: earlier.part, level: earlier.level };
  return { ...others, part: earlier.level ? 'reps' : 'everything' };
}

/** Gives "the others" and "the last one" the kind of interval that was last spoken of. */
function withKind(selection: Selection, ask: Ask, previous?: Ask): Selection {
  if (meansOthers(selection, ask, previous))
    return ask.action === 'keep'
      ? { ...selection, part: 'others' }
      : othersThan(previous, ask, selection.words);
  const [earlier] = previous?.subject ?? [];
  const isKind = !!earlier && !isWholeRide(earlier) && !isEnd(earlier) && earlier.part !== 'main';
  if (selection.part !== 'ones' || selection.within || !isKind) return selection;
  // After the rests, "the last one" is a rest only if the same is said of it.
  const isSameMatter = fieldOf(ask) === fieldOf(previous) || ask.action === 'keep';
  if (isEasyPart(earlier) && !isSameMatter) return selection;
  const { part, level, within } = earlier;
  return { ...selection, part, within, level: selection.places && level };
}

/** "The rest after that one". */
function withAnchor(selection: Selection, previous?: Ask): Selection {
  const { at } = selection;
  const [anchor] = previous?.subject ?? [];
  const pointsBack = at?.anchor?.part === 'it' && !!anchor && !isWholeRide(anchor);
  return at && pointsBack ? { ...selection, at: { ...at, anchor } } : selection;
}

/** A set that opens a sentence holds for all of it: "second set: overs at 110 and unders at 92". */
function inSameSet(selection: Selection, { joint }: Said, previous?: Said): Selection {
  const within = previous?.ask.subject[0]?.within;
  const opener = previous?.words.find((word) => is(word, 'noun'));
  const isHeading = !!within && isPicked(within) && is(opener, { part: ['sets', 'blocks'] });
  const isInSets = ['reps', 'rests', 'overs', 'unders'].includes(selection.part) && !selection.at;
  const goesOn = isHeading && isInSets && is(joint, 'and', 'comma') && !selection.isEach;
  return goesOn ? { ...selection, within: selection.within ?? within } : selection;
}

/** What an ask is about, given the one before it. */
export function subjectOf(said: Said, previous?: Said): Selection[] {
  const { ask, words, joint } = said;
  if (previous && ask.action !== 'add' && ask.subject.every(isPronoun)) {
    // "10 min at 55%, then 5 min at 70%" lists steps, and says nothing of the efforts.
    if (joint?.said.endsWith('then') && is(words[0], TIME)) throw unclear(ask);
    // "As long as the efforts plus a minute" is one sum, and not two asks.
    if (words[0]?.said === 'plus' && fieldOf(ask) === fieldOf(previous.ask)) throw unclear(ask);
    const { action } = previous.ask;
    const wasAddition = action === 'add' || (action === 'overlay' && ask.action === 'adjust');
    if (wasAddition || addedCount(previous.ask)) return afterAddition(said, previous.ask);
    if (goesOn(said, previous)) return previous.ask.subject;
  }
  // In "add a rep, 1 min at 130% after the rest" the second clause may describe the first.
  const isUnasked = ask.action === 'add' && is(words[0], TIME) && joint?.said === ',';
  if (previous && isUnasked && addedCount(previous.ask)) throw unclear(ask);
  // After another ask, "just the last set" may say where that applies, and remove nothing.
  const isVerbless = !words.some((word) =>
    is(word, 'keep', 'remove', 'drop', 'unwanted', 'put', after('make')),
  );
  if (previous && previous.ask.action !== 'remark' && ask.action === 'remove' && isVerbless)
    throw unclear(ask);
  // "First set shorter, 6 reps" may be about that set or all of them.
  const followsSet = previous?.ask.subject.some(
    (one) => isPicked(one) && (one.part === 'sets' || one.part === 'blocks'),
  );
  const countsReps =
    fieldOf(ask) === 'count' && ask.subject.some((one) => one.part === 'reps' && !one.within);
  if (followsSet && countsReps && previous?.ask.action !== 'remove') throw unclear(ask);
  return ask.subject.map((one) =>
    inSameSet(withAnchor(withKind(one, ask, previous?.ask), previous?.ask), said, previous),
  );
}
