import { Decline, type Notes } from '../../answer';
import type { Ask } from '../ask';
import { adjust, adjustSlice, clearCadence, keep, matchRests } from './adjusting';
import { lead, merge, move, remove, repeat, reverse, split, swap } from './arranging';
import { Clause, type Reader } from './clause';
import { inContext, type Said } from './context';
import { withFigures } from './figures';
import { toWords } from './lexer';
import { toPhrases } from './phrases';
import { add, addPart, replace, surge } from './riding';
import { comesAfter, is, isJoint, quote, type Tag, type Word } from './word';

/** The first that accounts for every phrase of a clause has read it. */
const READERS: Reader[] = [
  keep,
  clearCadence,
  remove,
  lead,
  swap,
  reverse,
  split,
  merge,
  repeat,
  matchRests,
  adjustSlice,
  surge,
  addPart,
  add,
  replace,
  move,
  adjust,
];
const LONGEST_CLAUSE = 24;
const VERBS: Tag[] = [
  'add',
  'remove',
  'drop',
  'keep',
  'change',
  'put',
  'replace',
  'swap',
  'move',
  'reverse',
  'split',
  'merge',
  'repeat',
];

const isVerb = (word?: Word) => is(word, ...VERBS) || !!word?.isVerb;
const isRequest = (word: Word) =>
  isVerb(word) || (is(word, 'direction', 'factor') && !word.isComplaint);

/** "By dropping a rep" and "to make it shorter" tie a means to its end. */
const isMeans = (word?: Word, next?: Word) =>
  is(word, 'by') && (isVerb(next) || comesAfter(next, 'make'));
const isPurpose = (word?: Word, next?: Word) =>
  is(word, 'to') && (isVerb(next) || comesAfter(next, 'make') || is(next, 'atMost'));

function readClause(phrases: Word[]) {
  for (const reader of READERS) {
    const clause = new Clause(phrases);
    const found = reader(clause);
    if (found && clause.left.length === 0) return found;
  }
  return undefined;
}

/** Talk that asks for nothing: "long day at work", "I blew up on the third one". The rider is told that it went unused. */
function readRemark(words: Word[], phrases: Word[]) {
  const isStory = words.some((word) => is(word, 'story'));
  const isStatement =
    isStory || words.some((word) => comesAfter(word, 'be', 'speaker') || word.isComplaint);
  const subject =
    phrases.find((word) => word.subject?.some(({ part }) => part !== 'it'))?.subject ?? [];
  const hasFigure = words.some((word) => word.figure && word.figure.unit !== 'effort');
  const namesRiding = words.some(
    (word) => is(word, 'level', 'style', 'field', 'ordinal', 'except') || word.figure,
  );
  const isTalk =
    isStory ||
    words.some((word) => is(word, 'unknown') || word.isComplaint) ||
    words.every(
      (word) =>
        is(word, 'not', 'same') ||
        word.part === 'it' ||
        word.part === 'ride' ||
        word.text.trim() === 'no',
    );
  if (
    !isTalk ||
    words.some(
      (word) =>
        isJoint(word) ||
        is(word, 'doubt') ||
        (isRequest(word) && !isStory && words.length > 1 && word.trait === undefined) ||
        (isRequest(word) && (isVerb(word) || !!word.field) && word.text.trim() !== 'no'),
    )
  )
    return undefined;
  if ((hasFigure && !isStory) || ((subject.length > 0 || namesRiding) && !isStatement))
    return undefined;
  return { action: 'remark' as const, subject };
}

/** Whether a new clause may begin here with no comma or "and" before it, as in dictation. */
function opensClause(words: Word[], said: Said) {
  const [first] = words;
  const isOpener =
    isVerb(first) || comesAfter(first, 'speaker', 'make') || is(first, 'not', 'except');
  if (said.ask.action === 'remark') return isOpener && !said.words.some((word) => is(word, 'not'));
  if (isOpener || is(first, 'with')) return true;
  // "Warm-up 15 min cool-down 5 min" is two asks, if each has a subject of its own.
  return (
    said.ask.subject.length > 0 &&
    is(first, 'noun', 'ordinal', 'figure', 'direction', 'level', 'field', 'each')
  );
}

/**
 * Cuts words into clauses so that each is read whole, taking the longest first. Nothing is passed
 * over: where no such cut exists, the instruction is declined and the sticking point quoted.
 */
function toClauses(words: Word[]): Said[] {
  const deadEnds = new Set<string>();
  let furthest = 0;

  function readFrom(from: number, needsSubject: boolean): Said[] | undefined {
    let start = from;
    while (isJoint(words[start])) start++;
    const isReason = isPurpose(words[start], words[start + 1]);
    if (
      isReason ||
      isMeans(words[start], words[start + 1]) ||
      (start > 0 && is(words[start], 'with'))
    )
      start++;
    if (start >= words.length) return [];
    const key = `${start} ${needsSubject}`;
    if (deadEnds.has(key)) return undefined;
    for (let end = Math.min(words.length, start + LONGEST_CLAUSE); end > start; end--) {
      const own = words.slice(start, end);
      if (isJoint(own.at(-1))) continue;
      const phrases = toPhrases(own);
      const found = readClause(phrases) ?? readRemark(own, phrases);
      const hasOwnSubject =
        !!found &&
        found.action !== 'remark' &&
        (found.subject.length > 0 || own.some((word) => is(word, 'field')));
      if (!found || (needsSubject && !hasOwnSubject)) continue;
      const [next, further] = [words[end], words[end + 1]];
      const isComplaint = own.some((word) => word.isComplaint);
      const ask: Ask = {
        ...found,
        words: quote(own),
        isReason: isReason || isComplaint || isMeans(next, further),
      };
      const said = { ask, words: own, joint: words[start - 1] };
      const isClosed = !next || isJoint(next) || isMeans(next, further) || isPurpose(next, further);
      if (!isClosed && !opensClause(words.slice(end), said)) continue;
      if (isClosed) furthest = Math.max(furthest, end);
      const isOpened =
        isVerb(next) || comesAfter(next, 'speaker', 'make') || is(next, 'not', 'except');
      const others = readFrom(end, !isClosed && !isOpened);
      if (others) return [said, ...others];
    }
    deadEnds.add(key);
    return undefined;
  }

  const clauses = readFrom(0, false);
  if (clauses) return clauses;
  const unread = words.slice(furthest + Number(isJoint(words[furthest])));
  const end = unread.findIndex((word, index) => index > 0 && isJoint(word));
  throw new Decline('edit.unread', { words: quote(end < 0 ? unread : unread.slice(0, end)) });
}

/** Text -> words -> clauses -> asks. */
export const readInstruction = (instruction: string, notes: Notes): Ask[] =>
  inContext(toClauses(withFigures(toWords(instruction, notes))), notes);
