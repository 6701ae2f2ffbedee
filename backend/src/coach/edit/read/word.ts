import type { Level } from '../../sessions/levels';
import type { Style } from '../../sessions/mainSets';
import type { Field, Figure, Part, Place, Selection, Slice, Trait } from '../ask';
import type { QUIET, WORDS } from './vocabulary';

export type Quiet = keyof typeof QUIET;

export type Tag =
  | keyof typeof WORDS
  | 'noun'
  | 'direction'
  | 'drop'
  | 'field'
  | 'trait'
  | 'degree'
  | 'factor'
  | 'zone'
  | 'figure'
  | 'ordinal'
  | 'level'
  | 'style'
  | 'unknown'
  // What the grammar makes of several words.
  | 'subject'
  | 'place'
  | 'slice';

/** What a word or phrase means. Its tag says which of the other properties it has. */
export interface Meaning {
  tag: Tag;
  part?: Part;
  isPlural?: boolean;
  sign?: number;
  field?: Field;
  leans?: Field;
  isVerb?: boolean;
  isComplaint?: boolean;
  trait?: Trait;
  value?: number;
  figure?: Figure;
  level?: Level;
  isSurge?: boolean;
  style?: Style;
  subject?: Selection[];
  place?: Place;
  slice?: Slice;
}

export interface Word extends Meaning {
  /** As typed, with the quiet words before it. */
  text: string;
  after: Quiet[];
  /** The preposition that introduced a figure, subject or style. */
  lead?: Tag;
}

export const is = (word: Word | undefined, ...tags: Tag[]) =>
  word !== undefined && tags.includes(word.tag);

export const isJoint = (word?: Word) => is(word, 'stop', 'comma', 'and');

export const isFigure = (word: Word | undefined, ...units: Figure['unit'][]) =>
  !!word?.figure && units.includes(word.figure.unit);

export const comesAfter = (word: Word | undefined, ...quiet: Quiet[]) =>
  !!word?.after.some((one) => quiet.includes(one));

const LONGEST_QUOTE = 60;

export function quote(words: readonly Word[]) {
  const letters = [
    ...words
      .map((word) => word.text)
      .join('')
      .replaceAll('\n', ' ')
      .trim(),
  ];
  return letters.slice(0, LONGEST_QUOTE).join('') + (letters.length > LONGEST_QUOTE ? '…' : '');
}

/** One word in place of a run of them. */
export const fuse = (words: readonly Word[], meaning: Meaning): Word => ({
  ...meaning,
  text: words.map((word) => word.text).join(''),
  after: words[0]?.after ?? [],
});

/** A place in a run of words. A rule of the grammar that does not fit leaves it where it was. */
export class Cursor {
  index = 0;

  constructor(private readonly words: readonly Word[]) {}

  peek(offset = 0) {
    return this.words[this.index + offset];
  }

  takeIf(fits: (word: Word) => boolean) {
    const word = this.peek();
    if (!word || !fits(word)) return undefined;
    this.index++;
    return word;
  }

  take(...tags: Tag[]) {
    return this.takeIf((word) => is(word, ...tags));
  }

  attempt<Result>(rule: (cursor: Cursor) => Result | undefined) {
    const start = this.index;
    const result = rule(this);
    if (result === undefined) this.index = start;
    return result;
  }

  since(start: number) {
    return this.words.slice(start, this.index);
  }
}

export type Rule = (cursor: Cursor) => (Meaning & Pick<Word, 'lead'>) | undefined;

/** Fuses each run of words that a rule fits, trying the rules in order. */
export function fuseAll(words: readonly Word[], ...rules: Rule[]): Word[] {
  const cursor = new Cursor(words);
  const fused: Word[] = [];
  for (let word = cursor.peek(); word; word = cursor.peek()) {
    const start = cursor.index;
    let meaning: ReturnType<Rule>;
    for (const rule of rules) meaning ??= cursor.attempt(rule);
    if (!meaning) cursor.index++;
    fused.push(meaning ? fuse(cursor.since(start), meaning) : word);
  }
  return fused;
}
