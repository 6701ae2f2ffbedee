import type { Reading } from '../language/reading';
import { is, rewrite, type Rule, type Token } from '../language/token';
import type { Style } from '../sessions/mainSets';

/** What the rider does not want. */
export type Unwanted =
  Style | 'warmup' | 'cooldown' | 'rests' | 'intervals' | 'cadence' | 'hard' | 'easy';

function unwantedBy(token?: Token): Unwanted | undefined {
  if (is(token, 'warmup')) return 'warmup';
  if (is(token, 'cooldown')) return 'cooldown';
  if (is(token, 'rest', 'rests', 'recovery')) return 'rests';
  if (is(token, 'reps', 'rep')) return 'intervals';
  if (is(token, 'hard', 'allOut', 'max', 'power', 'much')) return 'hard';
  if (is(token, 'easy')) return 'easy';
  if (is(token, 'cadence')) return 'cadence';
  if (is(token, 'surge')) return 'sprint';
  if (is(token, 'ftp')) return 'threshold';
  return token?.level ?? token?.style;
}

const isEnd = (token?: Token) => is(token, 'warmup', 'cooldown');

/** Takes out negations: "no sprints", "without warm-up or cool-down", "nothing too hard". */
export function takeRefusals(tokens: Token[], reading: Reading) {
  const unwanted = new Set<Unwanted>();
  const negation: Rule = (token, near) => {
    if (is(token, 'warmedUp')) {
      unwanted.add('warmup');
      return [[], 1];
    }
    if (!is(token, 'not', 'remove', 'instead')) return undefined;
    let at = 1;
    while (
      is(
        near(at),
        'too',
        'workout',
        'it',
        'for',
        'with',
        'add',
        'length',
        'greatly',
        'more',
        'total',
        'high',
      )
    )
      at++;
    const first = near(at);
    if (first && is(first, 'long') && !unwantedBy(near(at + 1)))
      return [[{ ...first, tag: 'short' }], at + 1];
    // "Not much time" is about the clock, and "not tired" refuses nothing.
    if (first && is(first, 'much') && is(near(at + 1), 'length'))
      return [[{ ...first, tag: 'short' }], at + 2];
    if (is(first, 'goal') && first?.style === 'recovery') return [[], at + 1];
    if (!unwantedBy(first)) {
      const refused = first && !is(first, 'comma', 'stop', 'line', 'blank', 'but') ? [first] : [];
      reading.leaveOut(token, ...refused);
      return [[], at + refused.length];
    }
    for (let refused = unwantedBy(first); refused; refused = unwantedBy(near(at))) {
      unwanted.add(refused);
      const joint = near(++at);
      // The noun of "no hard efforts" refuses nothing more.
      if (is(joint, 'reps', 'rep', 'power') || (refused === 'hard' && joint?.level)) at++;
      const isListed =
        is(near(at), 'or', 'slash') ||
        (is(near(at), 'and', 'comma') && isEnd(first) && isEnd(near(at + 1)));
      if (!isListed || is(near(at + 2), 'time')) break;
      at++;
    }
    return [[{ ...token, tag: 'comma' }], at];
  };
  return { unwanted, tokens: rewrite(tokens, negation) };
}
