import { Decline, type Notes } from '../../answer';
import {
  firstValue,
  isEasyPart,
  isPicked,
  isWholeRide,
  type Ask,
  type Change,
  type Selection,
} from '../ask';
import { comesAfter, is, type Word } from './word';

/** An ask, with how it was said. */
export interface Said {
  ask: Ask;
  words: Word[];
  joint?: Word;
}

const EASY_TOP_PCT = 75;

const changesOf = (ask?: Ask): Change[] => (ask && 'changes' in ask ? ask.changes : []);
const fieldOf = (ask?: Ask) => changesOf(ask).at(-1)?.field;
const isVague = (ask?: Ask) =>
  ask?.action === 'adjust' && ask.changes.every(({ how, spread }) => how === 'nudge' && !spread);
const isOneMore = (ask: Ask) =>
  changesOf(ask).some(({ field, how }) => field === 'count' && how === 'by');
const isSeveral = (subject: Selection[]) =>
  subject.length > 1 ||
  subject.some((one) => one.isPlural || one.isEach || (one.places?.length ?? 0) > 1);
const isEasyTarget = ({ field, how, figure }: Change) =>
  field === 'cadence' ||
  (field === 'power' &&
    how === 'to' &&
    (figure.unit === 'watts'
      ? firstValue(figure) <= 2 * EASY_TOP_PCT
      : figure.unit === 'effort'
        ? ['easy', 'recovery', 'endurance'].includes(figure.effort ?? '')
        : firstValue(figure) <= EASY_TOP_PCT));

/** Whether an ask with no subject, or with "it" or "them", is about what the one before it named. */
function goesOn({ ask, words, joint }: Said, previous: Said) {
  const { subject, action } = previous.ask;
  const pronoun = ask.subject[0]?.part;
  const changes = changesOf(ask);
  if (
    subject.every(isWholeRide) ||
    action === 'remove' ||
    (previous.ask.action === 'keep' && pronoun !== 'them')
  )
    return false;
  if (pronoun === 'them' || (ask.action === 'overlay' && action === 'overlay')) return true;
  if (isOneMore(previous.ask) && pronoun === 'it')
    return fieldOf(ask) === 'power' && changes[0]?.how === 'to';
  const isSameField = changes.length > 0 && fieldOf(ask) === fieldOf(previous.ask);
  const isSpelledOut =
    (isVague(previous.ask) && isSameField && !isVague(ask)) ||
    !!previous.ask.isReason ||
    action === 'remark';
  if (changes.some(({ field }) => field === 'count') && !isSameField)
    return !subject.some(isPicked) && !subject.some(isEasyPart);
  if (
    pronoun === 'it' &&
    isSeveral(subject) &&
    fieldOf(ask) === 'time' &&
    !(isSpelledOut && isSameField)
  )
    return false;
  if (isSpelledOut && (isSameField || !subject.some(isEasyPart) || pronoun === 'it')) return true;
  if (changes.length === 0 && ask.action !== 'overlay')
    return pronoun === 'it' && !isSeveral(subject);
  // The same field twice is about two things: "warm-up 15 min, and make it 75 min".
  if (isSameField && !changes.some(({ isGuess }) => isGuess)) return false;
  if (!subject.some(isEasyPart))
    return pronoun === 'it'
      ? !isSeveral(subject)
      : !is(joint, 'stop') || !comesAfter(words[0], 'make');
  const isSubjectFirst = !is(previous.words[0], 'figure');
  const isBare = !pronoun && !comesAfter(words[0], 'make');
  return (
    changes.every(isEasyTarget) ||
    (isBare &&
      is(joint, 'and') &&
      (isSubjectFirst || words.length === 1) &&
      !changes.some(({ how }) => how === 'to' && fieldOf(ask) === 'power'))
  );
}

/** "The rest" is the other efforts after "first one at 105%", and the recoveries anywhere else. */
function meansOthers(selection: Selection, ask: Ask, previous?: Ask) {
  if (selection.part === 'others') return true;
  if (!/^(the )?rest$/.test(selection.words) || !previous) return false;
  if (ask.action === 'keep') return true;
  if (!previous.subject.some(isPicked) || !selection.words.startsWith('the')) return false;
  if (previous.action === 'keep' || fieldOf(ask) === 'power') return true;
  throw new Decline('edit.whichRest');
}

function settle(selection: Selection, ask: Ask, previous?: Ask): Selection {
  const [earlier] = previous?.subject ?? [];
  const kind = earlier && { part: earlier.part, level: earlier.level, within: earlier.within };
  if (meansOthers(selection, ask, previous)) {
    if (ask.action === 'keep') return { ...selection, part: 'others' };
    if (!previous || !earlier) throw new Decline('edit.which', { words: selection.words });
    const isOfKind = isPicked(earlier) || !!earlier.level;
    const others = isOfKind
      ? { part: earlier.part, level: isPicked(earlier) ? earlier.level : undefined }
      : { part: 'everything' as const };
    return {
      ...selection,
      ...others,
      isPlural: true,
      isEach: true,
      except: previous.action === 'remove' ? [] : previous.subject,
    };
  }
  if (selection.part !== 'ones' && !(selection.part === 'them' && isPicked(selection)))
    return selection;
  const isAlike =
    !!earlier &&
    !isWholeRide(earlier) &&
    earlier.part !== 'warmup' &&
    earlier.part !== 'cooldown' &&
    earlier.part !== 'main' &&
    (earlier.part !== 'rests' ||
      fieldOf(ask) === fieldOf(previous) ||
      (ask.action === 'keep' && !!ask.isException));
  return isAlike && !selection.within && !selection.level ? { ...selection, ...kind } : selection;
}

/** A bare number follows the ask before it: "cadence 100 on the efforts and 85 on the rests". */
function withFieldSettled(ask: Ask, previous?: Ask): Ask {
  const earlier = changesOf(previous).at(-1);
  if (ask.action !== 'adjust' || !earlier || earlier.isGuess) return ask;
  const isElliptical = ask.subject.every(isWholeRide)
    ? isVague(previous)
    : !previous?.subject.every(isWholeRide) || earlier.field === 'cadence';
  const suits = (value: number) =>
    ({
      time: value <= 60 || isVague(previous),
      count: value <= 30 && isVague(previous),
      power: value >= 40 || isVague(previous),
      cadence: value >= 40,
    })[earlier.field];
  const changes = ask.changes.map((change) =>
    change.isGuess && isElliptical && suits(firstValue(change.figure))
      ? { ...change, field: earlier.field, isGuess: false }
      : change,
  );
  return { ...ask, changes };
}

const partsOf = ({ subject }: Ask) =>
  subject
    .filter((one) => !isWholeRide(one) && one.part !== 'them')
    .map(({ part }) => part)
    .join();

/** "Longer rests, 4 min" says one thing twice, and the figure is what counts. */
function isSpelledOutBy(ask: Ask, next?: Ask) {
  if (!next || isVague(next) || next.action === 'keep' || next.action === 'remark') return false;
  const isSameSubject =
    partsOf(ask) === partsOf(next) && ask.subject.some(isPicked) === next.subject.some(isPicked);
  if (ask.action === 'overlay')
    return next.action === 'overlay' && isSameSubject && ask.slice.side === next.slice.side;
  const fields =
    next.action === 'replace' ? ['count', 'time'] : changesOf(next).map(({ field }) => field);
  const isAboutSame =
    isSameSubject ||
    (partsOf(ask) === '' &&
      (fieldOf(ask) === 'power' || next.action === 'replace') &&
      !next.subject.some((one) => isEasyPart(one) || isPicked(one)));
  return isVague(ask) && isAboutSame && changesOf(ask).every(({ field }) => fields.includes(field));
}

/** Whether a complaint is answered by something else that the rider asks for. */
const isAnswered = (ask: Ask, asks: Ask[]) =>
  !!ask.isReason &&
  isVague(ask) &&
  asks.some(
    (other) =>
      !other.isReason &&
      other.action !== 'keep' &&
      other.action !== 'remark' &&
      (partsOf(ask) === '' || partsOf(ask) === partsOf(other)),
  );

/** Settles what each clause leaves to its neighbours, and leaves out those that ask for nothing. */
export function inContext(clauses: Said[], notes: Notes): Ask[] {
  const settled: Said[] = [];
  for (const said of clauses) {
    const previous = settled.findLast(
      ({ ask }) => ask.action !== 'remark' || ask.subject.length > 0,
    );
    const ask = withFieldSettled(said.ask, previous?.ask);
    const isOpen = ask.subject.every(
      (one) => (one.part === 'it' || one.part === 'them') && !isPicked(one),
    );
    const subject =
      previous && isOpen && ask.action !== 'add' && goesOn({ ...said, ask }, previous)
        ? previous.ask.subject.map((one) =>
            isOneMore(previous.ask) && ask.subject[0]?.part === 'it'
              ? { ...one, places: [-1] }
              : one,
          )
        : ask.subject.map((one) => settle(one, ask, previous?.ask));
    if (
      previous?.ask.action === 'add' &&
      isOpen &&
      ask.action !== 'keep' &&
      ask.action !== 'add' &&
      ask.action !== 'remark' &&
      !(ask.subject[0]?.part === 'it' && fieldOf(ask) === 'time')
    )
      throw new Decline('edit.which', { words: ask.words });
    settled.push({ ...said, ask: { ...ask, subject } });
  }
  const asks = settled.map(({ ask }) => ask);
  const unused = asks.filter(
    (ask, index) =>
      ask.action === 'remark' || (isAnswered(ask, asks) && !isSpelledOutBy(ask, asks[index + 1])),
  );
  if (unused.length > 0)
    notes.add('edit.unused', { words: unused.map(({ words }) => `“${words}”`).join(', ') });
  return asks.filter(
    (ask, index) => !unused.includes(ask) && !isSpelledOutBy(ask, asks[index + 1]),
  );
}
