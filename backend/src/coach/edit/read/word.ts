import type { Level } from '../../sessions/levels';
import type { Style } from '../../sessions/mainSets';
import type { Field, Figure, Part, Place, Selection, Slice, Trait } from '../ask';
import type { QUIET, WORDS } from './vocabulary';

export type Quiet = keyof typeof QUIET;
type Valued = 'noun' | 'direction' | 'adjective' | 'drop' | 'field' | 'trait' | 'degree' | 'factor';
type Shared = 'figure' | 'ordinal' | 'level' | 'style' | 'unknown';
type Phrase = 'subject' | 'place' | 'slice';
export type Tag = keyof typeof WORDS | Valued | Shared | Phrase;

/** What a word or phrase means. Its tag says which of the other properties it has. */
export interface Meaning extends Partial<Figure>, Partial<Place> {
  tag: Tag;
  part?: Part;
  isPlural?: boolean;
  sign?: number;
  field?: Field;
  /** The field that a direction suggests, where nothing else names one. */
  leans?: Field;
  isVerb?: boolean;
  isComplaint?: boolean;
  trait?: Trait;
  value?: number;
  level?: Level;
  style?: Style;
  subject?: Selection[];
  slice?: Slice;
  /** The preposition that introduced a phrase. */
  lead?: Tag;
}

export interface Word extends Meaning {
  /** As typed, with the quiet words before it. */
  text: string;
  /** As typed, without them. */
  said: string;
  after: Quiet[];
}

/** A tag, some properties (of which a list means any one), or a test. */
export type Pattern =
  Tag | { [Key in keyof Meaning | 'said']?: Word[Key] | Word[Key][] } | ((word: Word) => boolean);

function fits(word: Word, pattern: Pattern) {
  if (typeof pattern === 'string') return word.tag === pattern;
  if (typeof pattern === 'function') return pattern(word);
  for (const key in pattern) {
    const [wanted, value] = [pattern[key as keyof typeof pattern], word[key as keyof Word]];
    if (Array.isArray(wanted) ? !(wanted as unknown[]).includes(value) : wanted !== value)
      return false;
  }
  return true;
}

export const is = (word: Word | undefined, ...patterns: Pattern[]) =>
  !!word && patterns.some((pattern) => fits(word, pattern));

export const all =
  (...patterns: Pattern[]) =>
  (word: Word) =>
    patterns.every((pattern) => fits(word, pattern));

export const not =
  (...patterns: Pattern[]) =>
  (word: Word) =>
    !is(word, ...patterns);

export const after =
  (...quiet: Quiet[]) =>
  (word: Word) =>
    word.after.some((one) => quiet.includes(one));

export const JOINT: Pattern = { tag: ['stop', 'comma', 'and'] };
export const NUMBER: Pattern = { unit: 'number' };
export const TIME: Pattern = { unit: 'time' };

export const valueOf = (word?: Word) => word?.values?.[0] ?? 0;

/** What a bare number beside this figure is multiplied by: 60 where that was said in minutes. */
export const unitSizeOf = (word?: Word) =>
  word && is(word, TIME) && /\dm|min|'/.test(word.said) ? 60 : 1;

export const figureOf = (word?: Word): Figure | undefined =>
  word?.unit && {
    unit: word.unit,
    values: word.values ?? [],
    series: word.series,
    effort: word.effort,
    isClock: word.isClock,
  };

/** Where it stands for some intervals, the `s` of "the 95s" or "two 5s" may be a plural and no unit. */
export const namingFigureOf = (word?: Word) =>
  figureOf(word && /^\d+s$/.test(word.said) ? { ...word, unit: 'number' } : word);

export const placeOf = (word?: Word): Place | undefined =>
  word?.relation && { relation: word.relation, anchor: word.anchor };

const LONGEST_QUOTE = 60;
const textOf = (words: readonly Word[]) => words.map((word) => word.text).join('');

export function quote(words: readonly Word[]) {
  const letters = [...textOf(words).replaceAll('\n', ' ').trim()];
  return letters.slice(0, LONGEST_QUOTE).join('') + (letters.length > LONGEST_QUOTE ? '…' : '');
}

/** One word in place of a run of them. It comes after whatever they do: "to the end" after "the". */
export const fuse = (words: readonly Word[], meaning: Meaning): Word => ({
  ...meaning,
  text: textOf(words),
  said: words.map((word) => word.said).join(' '),
  after: words.slice(0, meaning.lead ? 2 : 1).flatMap((word) => word.after),
});
