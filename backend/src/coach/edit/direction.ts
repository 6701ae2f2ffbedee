import { is, type Tag, type Token } from '../language/token';
import type { Clause } from './clause';

export type Dimension = 'power' | 'time' | 'cadence' | 'count';

const OWN_WORDS: Record<Dimension, [up: Tag[], down: Tag[]]> = {
  power: [['harder'], ['easier']],
  time: [['longer'], ['shorter']],
  cadence: [['faster', 'harder'], ['slower']],
  count: [['another'], ['remove']],
};
const UP: Tag[] = ['raise', 'add', 'more', 'another'];
const DOWN: Tag[] = ['lower', 'drop', 'less', 'remove', 'off'];

/** Up (1), down (-1), or neither. A word of the dimension's own outranks a general one. */
export function directionOf(clause: Clause, dimension: Dimension) {
  const [up, down] = OWN_WORDS[dimension];
  if (clause.says(...up)) return 1;
  if (clause.says(...down)) return -1;
  // "Take it up 5%" and "turn it down" go by their last word.
  const last = clause.tokens.findLast((token) => is(token, ...UP, ...DOWN));
  return last ? (is(last, ...UP) ? 1 : -1) : 0;
}

/** Whether a figure is where to end up, as in "to 95%" or "from 10 to 12 min". */
export const isDestination = (clause: Clause, figure: Token) =>
  is(clause.near(figure, -1), 'to', 'at', 'colon') || figure.link === 'to';

/** How big a step a rider means by "a bit", by nothing, and by "a lot". */
export const degreeOf = (
  clause: Clause,
  [small, usual, large]: readonly [number, number, number],
) => (clause.says('slightly') ? small : clause.says('greatly') ? large : usual);

const OPPOSITES: Partial<Record<Tag, Tag>> = {
  hard: 'easier',
  easy: 'harder',
  long: 'shorter',
  short: 'longer',
  high: 'lower',
  low: 'raise',
  many: 'less',
  much: 'less',
};
const COMPARED: Partial<Record<Tag, Tag>> = {
  hard: 'harder',
  easy: 'easier',
  long: 'longer',
  short: 'shorter',
  high: 'raise',
  low: 'lower',
};

/** Turns a complaint into the wish behind it: "too hard" is "easier", and "not long enough" is "longer". */
export function asWishes(tokens: Token[]): Token[] {
  const isLacking =
    tokens.some((token) => is(token, 'enough')) && tokens.some((token) => is(token, 'not'));
  return tokens.flatMap((token, index): Token[] => {
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    if (isLacking && is(token, 'not')) return [{ ...token, tag: 'too' }];
    if (isLacking && is(token, 'enough'))
      return before && COMPARED[before.tag] ? [] : [{ ...token, tag: 'more' }];
    if (isLacking && is(next, 'enough'))
      return [{ ...token, tag: COMPARED[token.tag] ?? token.tag }];
    if (is(token, 'not') && is(next, 'hard', 'long', 'too', 'many', 'much'))
      return [{ ...token, tag: 'too' }];
    if (is(token, 'not') && is(next, 'at', 'end', 'keep'))
      return [
        { ...token, tag: 'too' },
        { ...token, tag: 'easier' },
      ];
    if (is(token, 'goal') && token.style === 'recovery')
      return [
        { ...token, tag: 'too' },
        { ...token, tag: 'easier' },
      ];
    if (is(token, 'much') && !is(before, 'too', 'not')) return [{ ...token, tag: 'greatly' }];
    return [{ ...token, tag: (is(before, 'too', 'not') && OPPOSITES[token.tag]) || token.tag }];
  });
}
