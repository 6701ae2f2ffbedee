import { VERB } from './readers';
import { after, all, is, JOINT, type Pattern, type Word } from './word';

export const CAUSES = [
  'because',
  'since',
  'cos',
  'cause',
  'coz',
  'cuz',
  'as im',
  'as i',
  'so that',
];
const RIDING: Pattern = { tag: ['figure', 'noun', 'field', 'level', 'style', 'ordinal', 'trait'] };

const isPronoun: Pattern = { part: ['it', 'them'] };
const isOrder = (word?: Word) => is(word, VERB, after('make'));

/** "To get my heart rate up" says what an ask is for. "To 105%" and "to the end" go on with it. */
export const opensPurpose = (word?: Word, next?: Word) =>
  is(word, { said: 'to' }) && !is(next, after('the', 'a')) && is(next, 'unknown', after('make'));

/**
 * Where an aside that begins here ends. It is talk that no reader can use and that asks for nothing:
 * a cause, a purpose, a word about the rider or, if `isLoose`, any statement. The rider is told that it went unused.
 */
export function endOfAside(words: Word[], start: number, isLoose: boolean) {
  const opensAsk = all(after('make'), after('the'), { tag: ['ordinal', 'noun'] });
  const joint = words.findIndex((word, index) => index > start && is(word, JOINT, opensAsk));
  const end = joint < 0 ? words.length : joint;
  const own = words.slice(start, end);
  const [before, first, next] = [words[start - 1], words[start], words[end]];
  const says = (...patterns: Pattern[]) => own.some((word) => is(word, ...patterns));
  if (!first || says('doubt', 'except', 'correction')) return undefined;

  const opening = first.text.trim();
  const isOfRider = /^(i|im|ive|my|we)\b/.test(opening) && !isOrder(first);
  const isCause =
    is(before, { said: CAUSES }) ||
    ([next, words[end + 1]].some((word) => is(word, { said: 'so' })) && !isOrder(first));
  const isOutcome =
    is(before, { said: 'to' }) ||
    (is(before, { said: 'so' }) && (isOfRider || is(first, isPronoun)));
  const namesRiding = says((word) => is(word, RIDING) && !is(word, isPronoun));
  const isStatement = says('unknown', 'story') && (!isOrder(first) || says(after('be')));
  const isTalk = isOutcome
    ? !says('each', ({ unit }) => !!unit && unit !== 'effort' && unit !== 'number')
    : isCause ||
      (isLoose && isStatement) ||
      (isOfRider && !says(after('only'))) ||
      (!namesRiding && !isOrder(first));
  return isTalk ? end : undefined;
}
