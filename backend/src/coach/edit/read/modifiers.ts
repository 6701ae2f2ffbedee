import type { Cursor } from './cursor';
import { after, all, figureOf, is, not, NUMBER, valueOf, type Pattern, type Word } from './word';

/** No workout has more reps than this, so a larger number is a power or a time. */
export const MOST_REPS = 30;

export const NAME: Pattern = { tag: ['noun', 'level'] };
const PART_VERB: Pattern = (word) =>
  is(
    word,
    'remove',
    'unwanted',
    'not',
    'keep',
    { field: 'time' },
    { said: ['more', 'less', 'drop', 'cut'] },
  );
export const SMALL_NUMBER = all(NUMBER, ({ values = [] }) =>
  values.every((value) => Number.isInteger(value) && value <= MOST_REPS),
);

const run = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);

function takeOrdinals(cursor: Cursor): number[] | undefined {
  const place = cursor.take('ordinal')?.value;
  if (place === undefined) return undefined;
  const several = Math.abs(place) === 1 && valueOf(cursor.take(SMALL_NUMBER));
  if (several) return place > 0 ? run(1, several) : run(-several, -1);
  const others = cursor.attempt(() =>
    cursor.take('and', 'comma') && !cursor.sees(0, after('make'))
      ? takeOrdinals(cursor)
      : undefined,
  );
  return [place, ...(others ?? [])];
}

/** Interval 2, rep number 3, reps 2 and 4, reps 2-4, reps 2 to 4. */
export function takeNumbers(cursor: Cursor, noun: Word) {
  cursor.take({ said: 'number' });
  const number = cursor.take(all(SMALL_NUMBER, not(after('be', 'make'))));
  if (!number) return undefined;
  const [first = 0, second = 0] = number.values ?? [];
  if (number.series === 'range') return run(first, second);
  if (number.series ?? !noun.isPlural) return number.values;
  const last = cursor.take('to', { said: 'through' }) && cursor.take(SMALL_NUMBER);
  return last && run(first, valueOf(last));
}

const POINTER: Pattern = { said: ['this', 'that', 'these', 'those'] };

const describesName = (cursor: Cursor) => cursor.sees(1, NAME) && !cursor.peek(1)?.after.length;

/** A comparative picks only after "the": "the longer rests", but "longer rests, please". */
function takeTrait(cursor: Cursor) {
  // "Long efforts at 220 W" is no wish for longer ones.
  const opensAsk =
    cursor.index === 0 &&
    cursor.sees(0, 'adjective') &&
    cursor.sees(1, { isPlural: true }) &&
    cursor.sees(2, 'at');
  const isComparative = (word: Word) =>
    (opensAsk || is(word, after('the'))) && describesName(cursor) && !!word.trait;
  const isTrait = all('trait', () => !cursor.sees(1, 'of') || !cursor.sees(0, { trait: 'middle' }));
  return cursor.take(isTrait, isComparative)?.trait;
}

/** The figure of "the 10 min efforts" and "the 70 step". "8 min blocks to 6 min" needs no "the". */
function takeLike(cursor: Cursor, hasArticle: boolean) {
  // The "hard" of "the hard 2 min efforts" says no more than the figure.
  if (cursor.sees(1, 'figure') && cursor.sees(2, NAME))
    cursor.take(all({ said: ['hard', 'steady'] }, after('the')));
  const isChanged = cursor.index === 0 && cursor.sees(2, 'to') && cursor.sees(3, 'figure');
  const isPower = all(NUMBER, { series: undefined }, (word) => valueOf(word) > MOST_REPS);
  const picks =
    describesName(cursor) && (hasArticle || isChanged || cursor.sees(-1, { said: 'both' }));
  const like = picks && figureOf(cursor.take({ unit: ['time', 'percent', 'watts'] }, isPower));
  return like ? [like] : undefined;
}

/** With nothing to mark it as a part of the workout, a level is a power: "make it tempo", "tempo, not threshold". */
function takeLevel(cursor: Cursor, isMarked: boolean) {
  const isContrast = cursor.sees(-1, 'not') && cursor.hasSaid('level');
  const isPart =
    isMarked ||
    (cursor.sees(-1, PART_VERB) && !isContrast) ||
    cursor.sees(1, all('noun', not({ part: 'ride' })));
  const opensClause =
    cursor.index === 0 && cursor.sees(1, 'figure', 'direction', 'degree', 'to', 'at');
  return cursor.take(all('level', ({ isPlural }) => isPart || opensClause || !!isPlural));
}

/** What stands before the noun: "the other three longer 10 min sweet spot". */
export function takeModifiers(cursor: Cursor, isEach: boolean) {
  const isFigured = cursor.sees(1, all('figure', not(after('a', 'be')))) && cursor.sees(2, NAME);
  const isPointed = (isFigured || cursor.sees(1, 'ordinal')) && !!cursor.take(POINTER);
  const hasArticle = isPointed || cursor.sees(0, after('the'));
  const isDefinite = isEach || hasArticle;
  // In "make these sprints" they are yet to be so.
  if (describesName(cursor) && (cursor.sees(1, 'noun') || !cursor.sees(0, after('make'))))
    cursor.take(POINTER);
  const isOther = describesName(cursor) && !!cursor.take({ part: 'others' });
  const isTotal = isDefinite && (describesName(cursor) || (isEach && !cursor.sees(1, 'direction')));
  const total = (isTotal && valueOf(cursor.take(SMALL_NUMBER))) || undefined;
  const places = takeOrdinals(cursor);
  const trait = takeTrait(cursor);
  const like = takeLike(cursor, hasArticle);
  const named = takeLevel(cursor, isDefinite || !!places);
  return { isOther, named, picks: { total, places, trait, like, level: named?.level } };
}
