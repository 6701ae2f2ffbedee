import { fuse, is, type Meaning, type Pattern, type Word } from './word';

/** A place in a run of words, for the rules of the grammar to read from. */
export class Cursor {
  index = 0;

  constructor(private readonly words: readonly Word[]) {}

  peek(offset = 0) {
    return this.words[this.index + offset];
  }

  /** Whether the word so far from here fits one of the patterns. */
  sees(offset: number, ...patterns: Pattern[]) {
    return is(this.peek(offset), ...patterns);
  }

  take(...patterns: Pattern[]) {
    return this.sees(0, ...patterns) ? this.words[this.index++] : undefined;
  }

  /** Tries a rule, and goes back if it does not fit. */
  attempt<Result>(rule: (cursor: Cursor) => Result | undefined) {
    const start = this.index;
    const result = rule(this);
    if (result === undefined) this.index = start;
    return result;
  }

  hasSaid(...patterns: Pattern[]) {
    return this.since(0).some((word) => is(word, ...patterns));
  }

  since(start: number) {
    return this.words.slice(start, this.index);
  }
}

export type Rule = (cursor: Cursor) => Meaning | undefined;

/** Fuses each run of words that a rule fits, trying the rules in order. */
export function fuseAll(words: readonly Word[], rules: Rule[]): Word[] {
  const cursor = new Cursor(words);
  const fused: Word[] = [];
  for (let word = cursor.peek(); word; word = cursor.peek()) {
    const start = cursor.index;
    let meaning: Meaning | undefined;
    for (const rule of rules) meaning ??= cursor.attempt(rule);
    if (!meaning) cursor.index++;
    fused.push(meaning ? fuse(cursor.since(start), meaning) : word);
  }
  return fused;
}
