import { is, merged, valueOf, type Near, type Rule, type Token } from './token';

const isWhole = (token?: Token) =>
  is(token, 'number') &&
  Number.isInteger(valueOf(token)) &&
  token?.link !== 'slash' &&
  (token?.values.length ?? 0) <= 2;

const isPluralName = (token?: Token) =>
  is(token, 'surge', 'form') ||
  token?.level === 'sprint' ||
  token?.style === 'climb' ||
  token?.style === 'race' ||
  (is(token, 'rpm') && !!token?.style);

/** What a number counts, past any words that describe it: "6 short hard efforts". */
function countedBy(near: Near) {
  for (let offset = 1; offset <= 4; offset++) {
    const token = near(offset);
    if (is(token, 'reps', 'rep', 'sets', 'set', 'time') || isPluralName(token)) return token;
    const describes = is(
      token,
      'level',
      'hard',
      'allOut',
      'max',
      'easy',
      'short',
      'long',
      'more',
      'less',
      'another',
      'steady',
      'ftp',
      'unknown',
      'of',
      'ramp',
    );
    if (!describes) return undefined;
  }
  return undefined;
}

const MOST_COUNTED_BY_NAME = 20;

/** Finds the numbers that say how many: 4x, x4, four times, 3 sets, six sprints. */
export const findCount: Rule = (token, near) => {
  const [before, next] = [near(-1), near(1)];
  const count = (number: Token, last: Token, isTrailing = false) => [
    merged(token, last, { tag: 'count', values: [valueOf(number)], link: undefined, isTrailing }),
  ];
  if (is(token, 'count')) return [count(token, token, true), 1];
  if (is(token, 'x', 'repeat') && next && isWhole(next) && !is(near(2), 'x', 'times', 'more')) {
    if (is(before, 'reps', 'sets')) return [[], 1];
    return [count(next, next, true), 2];
  }
  if (!isWhole(token) || (is(before, 'at') && valueOf(token) >= 30)) return undefined;
  if (next && (is(next, 'x') || (is(next, 'by') && is(near(2), 'time', 'number'))))
    return [count(token, next), 2];
  if (next && is(next, 'times'))
    return [count(token, next, !is(near(2), 'time', 'number', 'group')), 2];
  if (is(next, 'more') && is(near(2), 'times')) {
    return [count({ ...token, values: [valueOf(token) + 1] }, near(2) ?? token, true), 3];
  }
  if (is(next, 'of') && is(near(2), 'them')) return [count(token, token), 3];
  if (is(next, 'group') && !is(before, 'count', 'of')) return [count(token, token), 1];

  const counted = countedBy(near);
  if (!counted || is(before, 'count')) return undefined;
  const isNoun = is(counted, 'reps', 'rep', 'sets', 'set');
  if (isNoun && (counted === next || valueOf(token) <= MOST_COUNTED_BY_NAME))
    return [count(token, token), 1];
  const isFigure = is(
    before,
    'time',
    'rest',
    'rests',
    'recovery',
    'for',
    'on',
    'percent',
    'warmup',
    'cooldown',
  );
  // In "10 easy 20 min tempo" the ten is minutes.
  const isOwnStep = is(counted, 'time') && is(next, 'easy', 'level') && next?.level !== 'sprint';
  const isCount =
    valueOf(token) <= MOST_COUNTED_BY_NAME && !isOwnStep && (!isFigure || isPluralName(counted));
  return isCount ? [count(token, token), 1] : undefined;
};
