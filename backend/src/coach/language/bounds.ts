import { percentOfFtp } from '@smart-trainer/core/workout/watts';
import { LEVEL_ORDER, LEVELS, targetFor } from '../sessions/levels';
import type { Reading } from './reading';
import {
  flatten,
  has,
  is,
  merged,
  rewrite,
  valueOf,
  type Near,
  type Rule,
  type Tag,
  type Token,
} from './token';

export interface Bounds {
  min: number;
  max: number;
  longestEffortSec?: number;
}

/** Words that may stand between a limit and its figure: "cap the efforts at". */
const BETWEEN: Tag[] = [
  'at',
  'of',
  'to',
  'it',
  'them',
  'power',
  'everything',
  'reps',
  'rep',
  'bike',
  'workout',
  'colon',
];
const SHORTEST_RIDE_SEC = 15 * 60;

function skipBetween(near: Near, offset: number) {
  while (is(near(offset), ...BETWEEN)) offset++;
  return offset;
}

const isFtp = (token: Token) => is(token, 'ftp') || token.level === 'threshold';
const isPower = (token?: Token) =>
  is(token, 'percent', 'watts', 'ftp', 'level') || (is(token, 'number') && valueOf(token) >= 40);

/** The tokens before the one at hand, back to the start of its clause. */
function clauseBefore(near: Near) {
  const tokens: Token[] = [];
  for (let token = near(-1); token && !is(token, 'comma', 'stop', 'line', 'blank', 'but');) {
    tokens.push(token);
    token = near(-1 - tokens.length);
  }
  return tokens;
}

/** Takes out limits such as "nothing above 80%", "cap it at 250 W" and "under an hour". */
export function takeBounds(tokens: Token[], { ftpWatts }: Reading) {
  const bounds: Bounds = { min: 0, max: Infinity };
  const all = flatten(tokens);
  const isOverUnder =
    has(all, 'over', 'overs', 'above') && has(all, 'under', 'below') && !has(all, 'not');

  function pctOf(figure: Token, side: 'min' | 'max', isExclusive: boolean) {
    if (isFtp(figure)) return isExclusive ? 95 : 100;
    if (figure.level) {
      const below = LEVELS[LEVEL_ORDER[LEVEL_ORDER.indexOf(figure.level) - 1] ?? 'recovery'].topPct;
      if (side === 'min') return Math.min(below + 1, targetFor(figure.level));
      return isExclusive ? below : LEVELS[figure.level].topPct;
    }
    const value = Math[side](...figure.values);
    return is(figure, 'watts') || value > 200 ? percentOfFtp(ftpWatts, value) : value;
  }

  function limit(
    side: 'min' | 'max',
    near: Near,
    at: number,
    isExclusive = false,
  ): ReturnType<Rule> {
    const figure = near(at);
    if (!figure) return undefined;
    if (is(figure, 'time')) {
      const words = [...clauseBefore(near), near(1), near(at + 1)];
      const isEffort =
        words.some((word) => is(word, 'reps', 'rep')) || valueOf(figure) < SHORTEST_RIDE_SEC;
      if (
        words.some((word) => is(word, 'rest', 'rests', 'recovery', 'warmup', 'cooldown')) ||
        (isEffort && side === 'min')
      ) {
        return [[figure], at + 1];
      }
      if (!isEffort) return [[{ ...figure, tag: 'total', values: [] }, figure], at + 1];
      bounds.longestEffortSec = valueOf(figure);
    } else if (isPower(figure)) bounds[side] = pctOf(figure, side, isExclusive);
    else return undefined;
    return [[], at + 1];
  }

  const negated: Rule = (token, near) => {
    if (!is(token, 'not')) return undefined;
    const at = skipBetween(near, is(near(1), 'surge', 'unknown') ? 2 : 1);
    if (is(near(at), 'above', 'over', 'longerThan')) return limit('max', near, at + 1);
    const from = is(near(at), 'drop') ? at + 1 : at;
    return is(near(from), 'below', 'under') ? limit('min', near, from + 1) : undefined;
  };

  const worded: Rule = (token, near) => {
    if (is(token, 'least')) return limit('min', near, skipBetween(near, 1));
    if (
      is(token, 'raise') &&
      is(near(1), 'to') &&
      valueOf(near(2)) >= SHORTEST_RIDE_SEC &&
      !near(-1)
    )
      return limit('max', near, 2);
    if (is(token, 'max')) {
      const at = skipBetween(near, 1);
      const isAllOut =
        near(at)?.level === 'sprint' ||
        (is(near(-1), 'time') && valueOf(near(-1)) <= 300) ||
        is(near(-1), 'at');
      return isAllOut ? undefined : limit('max', near, at);
    }
    const isLimited =
      is(token, 'percent', 'watts') || (is(token, 'time') && valueOf(token) >= SHORTEST_RIDE_SEC);
    if (!isLimited || !is(near(1), 'max') || isPower(near(skipBetween(near, 2)))) return undefined;
    const [kept = []] = limit('max', near, 0) ?? [];
    return [kept, 2];
  };

  /** "Just under threshold" is the target of an effort, and otherwise a ceiling. */
  const sided: Rule = (token, near) => {
    const figure = near(1);
    const isBelow = is(token, 'below', 'under');
    if (!figure || !(isBelow || is(token, 'above', 'over'))) return undefined;
    const before = clauseBefore(near);
    const isTarget =
      !has(before, 'keep') && (has(before, 'time', 'x', 'reps') || !isBelow || isOverUnder);
    if (isFtp(figure) && isTarget) {
      const values = [isBelow ? 95 : 106];
      return [[merged(token, figure, { tag: 'percent', values })], 2];
    }
    if (is(figure, 'rpm')) return [[figure], 2];
    return isBelow && !isOverUnder ? limit('max', near, 1, true) : undefined;
  };

  return { bounds, tokens: rewrite(tokens, negated, worded, sided) };
}
