import type { Reading } from '../../language/reading';
import {
  CLAUSE_ENDS,
  fuse,
  is,
  merged,
  rewrite,
  skipPast,
  type Near,
  type Rule,
  type Tag,
  type Token,
} from '../../language/token';
import type { Style } from '../../sessions/mainSets';

/** What the rider does not want. */
export type Unwanted =
  Style | 'warmup' | 'cooldown' | 'rests' | 'intervals' | 'cadence' | 'hard' | 'easy';

// prettier-ignore
const UNWANTED: Partial<Record<Tag, Unwanted>> = {
  warmup: 'warmup', cooldown: 'cooldown', rest: 'rests', rests: 'rests', recovery: 'rests',
  reps: 'intervals', rep: 'intervals', hard: 'hard', allOut: 'hard', max: 'hard', power: 'hard',
  much: 'hard', easy: 'easy', cadence: 'cadence', surge: 'sprint', ftp: 'threshold',
};
/** Words that may stand between a "no" and what it refuses: "no time for a warm-up". */
// prettier-ignore
const BEFORE_REFUSED: Tag[] = [
  'too', 'workout', 'it', 'for', 'with', 'add', 'length', 'greatly', 'more', 'total', 'high', 'to',
];

const unwantedBy = (token?: Token) => token && (UNWANTED[token.tag] ?? token.level ?? token.style);

/** "No sprints or VO2" refuses both. After a comma, only the other end of the ride is still refused. */
function listGoesOn(near: Near, at: number) {
  const isOfEnds = is(near(at - 1), 'warmup', 'cooldown') && is(near(at + 1), 'warmup', 'cooldown');
  const isJoined = is(near(at), 'or', 'slash') || (is(near(at), 'and', 'comma') && isOfEnds);
  const next = skipPast(near, at + 1, ['workout', 'too']);
  return isJoined && !!unwantedBy(near(next)) && !is(near(next + 1), 'time');
}

/** Takes out negations: "no sprints", "without warm-up or cool-down", "nothing too hard". */
export function takeRefusals(tokens: Token[], reading: Reading) {
  const unwanted = new Map<Unwanted, Token>();
  const negation: Rule = (token, near) => {
    if (is(token, 'warmedUp')) {
      unwanted.set('warmup', token);
      return [[], 1];
    }
    // "Sprints: none" and "cool-down not needed" put the no last.
    const no = skipPast(near, 1, ['colon', 'stop']);
    const [thing, isLast] = [unwantedBy(token), !near(no + 1) || is(near(no + 1), ...CLAUSE_ENDS)];
    if (thing && is(near(no), 'not') && isLast && (!near(-1) || is(near(-1), ...CLAUSE_ENDS))) {
      unwanted.set(thing, token);
      return fuse(near, no + 1, { tag: 'comma', level: undefined, style: undefined });
    }
    if (!is(token, 'not', 'remove', 'instead')) return undefined;
    let at = skipPast(near, 1, BEFORE_REFUSED);
    const first = near(at);
    // "Not too long" and "not much time" are about the clock, and "not tired" refuses nothing.
    if (is(first, 'long')) return fuse(near, at + 1, { tag: 'short' });
    if (is(first, 'much') && is(near(at + 1), 'length'))
      return fuse(near, at + 2, { tag: 'short' });
    if (is(first, 'goal') && first?.style === 'recovery') return [[], at + 1];
    // "88%, not 95%" has already said what is wanted.
    const isContrast =
      is(first, 'percent', 'watts', 'time') &&
      [near(-1), near(-2)].some((said) => said?.tag === first?.tag);
    if (isContrast) return [[], at + 1];
    if (is(first, 'count') && is(near(at + 1), 'time', 'number')) return [[], at + 2];
    if (!unwantedBy(first)) {
      const refused = first && !is(first, ...CLAUSE_ENDS) ? [first] : [];
      reading.leaveOut(token, ...refused);
      return [[], at + refused.length];
    }
    // "No recovery" rules out the rests of a set, or else that kind of ride.
    if (first && is(first, 'recovery')) unwanted.set('recovery', merged(token, first, {}));
    for (let refused = unwantedBy(first); refused; refused = unwantedBy(near(++at))) {
      unwanted.set(refused, merged(token, near(at++) ?? token, {}));
      // The noun of "no hard efforts" refuses nothing more.
      if (is(near(at), 'reps', 'rep', 'power') || (refused === 'hard' && near(at)?.level)) at++;
      if (!listGoesOn(near, at)) break;
      at = skipPast(near, at + 1, ['workout', 'too']) - 1;
    }
    return fuse(near, skipPast(near, at, ['between']), { tag: 'comma' });
  };
  return { unwanted, tokens: rewrite(tokens, negation) };
}
