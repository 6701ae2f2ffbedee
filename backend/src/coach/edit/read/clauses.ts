import { Decline } from '../../answer';
import { fieldOf, isVague } from '../ask';
import { CAUSES, endOfAside, opensPurpose } from './asides';
import type { Said } from './pronouns';
import { toPhrases } from './phrases';
import { topicOf, VERB, type ClauseReader } from './readers';
import { after, all, is, JOINT, not, quote, TIME, type Pattern, type Word } from './word';

const LONGEST_CLAUSE = 18;
const MOST_JOINTS = 3;

const OPENER = (word: Word) => is(word, VERB, after('speaker', 'make'), 'not', 'except');
const PHRASE_START: Pattern = {
  tag: ['noun', 'ordinal', 'figure', 'direction', 'level', 'field', 'each'],
};

const says = (words: Word[], ...patterns: Pattern[]) => words.some((word) => is(word, ...patterns));

/** "By dropping a rep" and "to make it shorter" tie a means to its end. */
const links = (tag: 'by' | 'to', word?: Word, next?: Word) =>
  is(word, tag) && is(next, VERB, after('make'), 'atMost', 'story');

const standsAlone = ({ ask, words }: Said) =>
  ask.action !== 'remark' && (ask.subject.length > 0 || says(words, 'field'));

/** Whether one clause may follow another with no comma or "and" between, as in dictation. */
function runsOn(first: Said, second: Said) {
  const [opener] = second.words;
  if (first.ask.action === 'remark') return is(opener, OPENER) && !says(first.words, 'not');
  if (is(opener, OPENER)) return true;
  if (is(second.joint, 'with')) return standsAlone(second) || fieldOf(second.ask) === 'cadence';
  // "Warm-up 15 min cool-down 5 min" is two asks, where "longer warm-up 5 min…" is not yet one.
  const hasNoValue = isVague(first.ask) || !says(first.words, 'figure', 'direction');
  const awaitsFigure = hasNoValue && is(opener, 'figure');
  return is(opener, PHRASE_START) && standsAlone(first) && standsAlone(second) && !awaitsFigure;
}

/** "Lose the cool-down and one rep" and "extend the efforts by 2 min and the rests by 1" share a verb. */
function withSharedVerb(words: Word[], joint?: Word, previous?: Said) {
  const [first, second] = words;
  const verb = previous?.words.find(VERB);
  const isListed = is(joint, 'and', { said: ['then', 'and then', 'plus'] });
  const keeper = previous?.words.find((word) => is(word, 'keep', { said: 'same' }));
  const isAlsoKept = !second && is(first, 'noun', 'field') && is(joint, 'and', 'comma');
  if (keeper && isAlsoKept) return [{ ...keeper, text: '' }, ...words];
  if (!verb || !isListed || !second || says(words, OPENER, 'direction', 'idle', after('be')))
    return words;
  const isAmount = says(words, 'by', 'off') || (is(first, 'figure') && says(words, 'from'));
  const isObject = is(verb, 'add', 'remove', 'drop') && is(first, 'figure', after('a'));
  // "Add a rep and 2 min rests" adds no time to the rests.
  const isRestTime = is(first, TIME) && is(second, { part: 'rests' });
  return isAmount || (isObject && !isRestTime) ? [{ ...verb, text: '' }, ...words] : words;
}

/** A clause holds few joints: those of a list, or one before an afterthought. */
function furthestEnd(words: Word[], start: number) {
  const ahead = words.slice(start, start + LONGEST_CLAUSE);
  const beyond = ahead
    .filter(all(JOINT))
    .find(({ said }, index) => index === MOST_JOINTS || '.!?;'.includes(said));
  return start + (beyond ? ahead.indexOf(beyond) : ahead.length);
}

/** "The last rep" and "between sprints" are not to be cut before their noun. */
const leadsName = (word?: Word, next?: Word) =>
  is(word, 'ordinal', 'trait', 'between', 'before', 'after') &&
  is(next, 'noun', 'level') &&
  !next?.after.length &&
  !is(next, { part: ['warmup', 'cooldown'] });

const mayEndAt = (words: Word[], end: number) =>
  !is(words[end - 1], JOINT) &&
  !leadsName(words[end - 1], words[end]) &&
  (!words[end] || is(words[end], JOINT, OPENER, PHRASE_START, 'by', 'to', 'with'));

/** Whether a clause says why: "too hard", "to make it shorter", "so it ramps down", "…so drop a rep". */
function givesReason(words: Word[], start: number, end: number) {
  const [before, first] = [words[start - 1], words[start]];
  const isOutcome =
    is(before, { said: ['so', 'so that'] }) &&
    is(first, all({ part: ['it', 'them', 'ride'] }, not(after('make'))), 'total', 'atMost');
  const isCause =
    links('by', words[end], words[end + 1]) ||
    is(words[end], { said: 'so' }) ||
    is(before, { said: CAUSES });
  return (
    isOutcome ||
    isCause ||
    links('to', before, first) ||
    says(words.slice(start, end), { isComplaint: true })
  );
}

/**
 * Cuts words into clauses so that each is read whole, taking the longest first. Only an aside is
 * passed over: where no such cut exists, the instruction is declined and the sticking point quoted.
 */
export function toClauses(words: Word[], readClause: ClauseReader, isLoose: boolean): Said[] {
  const deadEnds = new Set<string>();
  let furthest = 0;

  function readBetween(start: number, end: number, previous?: Said): Said | undefined {
    const joint = words[start - 1];
    const own = withSharedVerb(words.slice(start, end), joint, previous);
    const found = readClause(own);
    if (!found) return undefined;
    const isReason = ['adjust', 'merge'].includes(found.action) && givesReason(words, start, end);
    return { ask: { ...found, words: quote(own), isReason }, words: own, joint };
  }

  function readFrom(from: number, previous?: Said): Said[] | undefined {
    let start = from;
    while (is(words[start], JOINT)) start++;
    const isLinked =
      links('by', words[start], words[start + 1]) ||
      links('to', words[start], words[start + 1]) ||
      (!!previous && opensPurpose(words[start], words[start + 1]));
    const isParted = !previous || start > from || isLinked;
    if (isLinked || (previous && is(words[start], 'with'))) start++;
    if (isParted) furthest = Math.max(furthest, start);
    if (start >= words.length) return [];

    for (let end = furthestEnd(words, start); end > start; end--) {
      if (!mayEndAt(words, end) || deadEnds.has(`${start}-${end}`)) continue;
      const said = readBetween(start, end, previous);
      if (said && !isParted && !runsOn(previous, said)) continue;
      const others = said && readFrom(end, said);
      if (others) return [said, ...others];
      deadEnds.add(`${start}-${end}`);
    }
    const end = isParted ? endOfAside(words, start, isLoose) : undefined;
    if (!end || deadEnds.has(`aside ${start}`)) return undefined;
    deadEnds.add(`aside ${start}`);
    const own = words.slice(start, end);
    const ask = { action: 'remark', subject: topicOf(toPhrases(own)), words: quote(own) } as const;
    const aside = { ask, words: own, joint: words[start - 1] };
    const others = readFrom(end, aside);
    return others && [aside, ...others];
  }

  const clauses = readFrom(0);
  if (clauses) return clauses;
  const unread = words.slice(furthest);
  const end = unread.findIndex(all(JOINT));
  throw new Decline('edit.unread', { words: quote(end < 1 ? unread : unread.slice(0, end)) });
}
