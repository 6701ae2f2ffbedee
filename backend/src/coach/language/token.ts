import type { Level } from '../sessions/levels';
import type { Style } from '../sessions/mainSets';
import type { WORDS } from './words';

/** What a number can measure. `otherUnit` is anything that a trainer cannot be set to. */
export type Measure =
  | 'number'
  | 'time'
  | 'percent'
  | 'watts'
  | 'rpm'
  | 'ordinal'
  | 'ratio'
  | 'rpe'
  | 'bpm'
  | 'distance'
  | 'otherUnit';

export type Tag =
  | keyof typeof WORDS
  | Measure
  | 'unit'
  | 'fraction'
  | 'zoneNumber'
  | 'count'
  | 'pick'
  | 'precededBy'
  | 'level'
  | 'form'
  | 'goal'
  | 'group'
  | 'line'
  | 'blank'
  | 'bullet'
  | 'unknown';

/** Where one clause ends and the next begins. */
export const CLAUSE_ENDS: Tag[] = ['comma', 'stop', 'line', 'blank', 'but'];

/** What a word or phrase means. */
export interface Meaning {
  tag: Tag;
  /** Times are in seconds. Several values are a range, a pair or a list. */
  values?: number[];
  /** What a unit measures. Its value is its size. */
  measure?: Measure;
  level?: Level;
  style?: Style;
}

export interface Token extends Meaning {
  values: number[];
  /** Where it stands in the tidied text, so that it can be quoted. */
  from: number;
  to: number;
  /** What joins several values. */
  link?: Tag;
  /** A time that has more than one reading: no unit, `1:30`, or an `s` that may be a plural. */
  doubt?: 'bare' | 'clock' | 'plural';
  /** A word that ends in s, which a number before it may count. */
  isPlural?: boolean;
  /** A count that follows what it repeats, as in `x 4`. */
  isTrailing?: boolean;
  /** What a bracket holds. */
  inner?: Token[];
}

export const is = (token: Token | undefined, ...tags: Tag[]) =>
  token !== undefined && tags.includes(token.tag);

export const has = (tokens: readonly Token[], ...tags: Tag[]) =>
  tokens.some((token) => tags.includes(token.tag));

export const valueOf = (token: Token | undefined) => token?.values[0] ?? 0;

export const middleOf = ({ values }: Token) => ((values[0] ?? 0) + (values.at(-1) ?? 0)) / 2;

export const isFtp = (token?: Token) => is(token, 'ftp') || token?.level === 'threshold';

/** One token in place of a run of them. */
export const merged = (first: Token, last: Token, changes: Partial<Token>): Token => ({
  ...first,
  to: last.to,
  ...changes,
});

export const flatten = (tokens: readonly Token[]): Token[] =>
  tokens.flatMap((token) => (token.inner ? flatten(token.inner) : [token]));

/** The tokens around one, by offset: `near(-1)` is the one before, as already rewritten. */
export type Near = (offset: number) => Token | undefined;

/** Says what replaces the token at hand and how many it uses up, or nothing where it does not apply. */
export type Rule = (token: Token, near: Near) => [replacement: Token[], length: number] | undefined;

/** A rule's answer where one token takes the place of `length` of them. */
export function fuse(near: Near, length: number, changes: Partial<Token>): ReturnType<Rule> {
  const [first, last] = [near(0), near(length - 1)];
  return first && last && [[merged(first, last, changes)], length];
}

/** The first offset, from this one on, of a token that has none of the tags. */
export function skipPast(near: Near, offset: number, tags: Tag[]) {
  while (is(near(offset), ...tags)) offset++;
  return offset;
}

/** Goes through the tokens once, and applies the first rule that fits at each place. */
export function rewrite(tokens: readonly Token[], ...rules: Rule[]): Token[] {
  const done: Token[] = [];
  let index = 0;
  const near: Near = (offset) => (offset < 0 ? done.at(offset) : tokens[index + offset]);
  for (let token = near(0); token; token = near(0)) {
    let result: ReturnType<Rule>;
    for (const rule of rules) result ??= rule(token, near);
    const inner = !result && token.inner && rewrite(token.inner, ...rules);
    const [replacement, length] = result ?? [[inner ? { ...token, inner } : token], 1];
    done.push(...replacement);
    index += length;
  }
  return done;
}

/** Splits at the given tags, each of which begins the run that follows it. */
export function splitBefore(tokens: readonly Token[], ...tags: Tag[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (is(token, ...tags)) runs.push([]);
    runs.at(-1)?.push(token);
  }
  return runs;
}
