import { percentOfFtp } from '@smart-trainer/core/workout/watts';
import { ZONE_TOPS_PCT } from '@smart-trainer/core/workout/zones';
import { LEVELS, rangeOf, targetFor } from '../sessions/levels';
import type { Reading } from './reading';
import {
  CLAUSE_ENDS,
  flatten,
  fuse,
  has,
  is,
  isFtp,
  rewrite,
  skipPast,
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

type Side = 'min' | 'max';

/** Words that may stand between a limit and its figure: "cap the efforts at". */
// prettier-ignore
const BEFORE_FIGURE: Tag[] = [
  'at', 'of', 'to', 'it', 'them', 'power', 'everything', 'reps', 'rep', 'bike', 'workout', 'colon', 'in',
];
export const SHORTEST_RIDE_SEC = 15 * 60;

const isRideLength = (token?: Token) => is(token, 'time') && valueOf(token) >= SHORTEST_RIDE_SEC;
const isPower = (token?: Token) =>
  is(token, 'percent', 'watts', 'ftp', 'level') || (is(token, 'number') && valueOf(token) >= 40);

/** The tokens before the one at hand, back to the start of its clause. */
function clauseBefore(near: Near) {
  const tokens: Token[] = [];
  for (let token = near(-1); token && !is(token, ...CLAUSE_ENDS); token = near(-1 - tokens.length))
    tokens.push(token);
  return tokens;
}

/** Takes out limits such as "nothing above 80%", "cap it at 250 W" and "under an hour". */
export function takeBounds(tokens: Token[], reading: Reading) {
  const { ftpWatts } = reading;
  const bounds: Bounds = { min: 0, max: Infinity };
  const all = flatten(tokens);
  const sides = all.filter((_, index) => !is(all[index + 1], 'rpm'));
  const isOverUnder =
    has(sides, 'over', 'overs', 'above') && has(sides, 'under', 'below') && !has(all, 'not');

  function pctOf(figure: Token, side: Side, isExclusive: boolean) {
    // Zone 4 begins well under FTP.
    if (isFtp(figure) && isExclusive)
      return reading.quote([figure]).endsWith('4') ? ZONE_TOPS_PCT[2] : 95;
    if (isFtp(figure)) return 100;
    if (figure.level) {
      const { min } = rangeOf(figure.level);
      if (side === 'min') return Math.min(min, targetFor(figure.level));
      return isExclusive ? Math.max(min - 1, LEVELS.recovery.topPct) : LEVELS[figure.level].topPct;
    }
    const value = Math[side](...figure.values);
    // Nobody caps a ride at 150% of FTP or more, so a bare figure there is watts.
    const isBareWatts = is(figure, 'number') && value >= (side === 'max' ? 150 : 200);
    if (isBareWatts && value <= 200)
      reading.notes.add('note.readAsWatts', { words: reading.quote([figure]) });
    return is(figure, 'watts') || isBareWatts || value > 200
      ? percentOfFtp(ftpWatts, value)
      : value;
  }

  /** Takes the figure at this offset as a limit, and gives what is left of the words up to it. */
  function limit(side: Side, near: Near, at: number, isExclusive = false): ReturnType<Rule> {
    const figure = near(at);
    if (figure && is(figure, 'rpm')) return [[figure], at + 1];
    // The 105 of "cadence no lower than 95 and no higher than 105" is no power.
    const cadence = clauseBefore(near).find((word) => is(word, 'rpm'));
    if (cadence && figure && is(figure, 'number')) {
      cadence.values = [valueOf(cadence), valueOf(figure)];
      return [[], at + 1];
    }
    if (figure && isPower(figure)) {
      bounds[side] = pctOf(figure, side, isExclusive);
      return [[], at + 1];
    }
    if (!figure || !is(figure, 'time')) return undefined;
    const words = [...clauseBefore(near), near(1), near(at + 1)];
    const isOf = (...tags: Tag[]) => words.some((word) => is(word, ...tags));
    if (isOf('rest', 'rests', 'recovery', 'warmup', 'cooldown')) return [[figure], at + 1];
    // In "at least 30 min of tempo in an hour" the limit is on a part of the ride.
    const isPart = all.some((other) => is(other, 'time') && valueOf(other) > valueOf(figure));
    if (isPart && isRideLength(figure) && !isOf('reps', 'rep'))
      return side === 'min' ? [[figure], at + 1] : undefined;
    if (isRideLength(figure) && !isOf('reps', 'rep'))
      return [[{ ...figure, tag: 'total', values: [] }, figure], at + 1];
    if (side === 'max') bounds.longestEffortSec = valueOf(figure);
    return [side === 'max' ? [] : [figure], at + 1];
  }

  /** "Nothing above 80%", "don't drop below 60%". */
  const negated: Rule = (token, near) => {
    if (!is(token, 'not')) return undefined;
    // A limit on the rests is their power, and no limit on the efforts.
    const [rests, figure] = [near(1), near(3)];
    if (rests && figure && is(rests, 'rests', 'recovery') && isPower(figure))
      return [[rests, figure], 4];
    const at = skipPast(near, is(near(1), 'surge') ? 2 : 1, [...BEFORE_FIGURE, 'drop']);
    const cap = near(at + 1);
    const followsRests =
      is(near(-1), 'comma') && [near(-2), near(-3)].some((word) => is(word, 'rests'));
    if (followsRests && is(near(at), 'above', 'over') && cap && isPower(cap))
      return [[cap], at + 2];
    if (is(near(at), 'above', 'over', 'longerThan')) return limit('max', near, at + 1);
    return is(near(at), 'below', 'under') ? limit('min', near, at + 1) : undefined;
  };

  /** "At least 60%", "up to an hour", "max 250 W", "30 min max". */
  const worded: Rule = (token, near) => {
    const at = skipPast(near, 1, BEFORE_FIGURE);
    if (is(token, 'least')) return limit('min', near, at);
    if (is(token, 'raise') && is(near(1), 'to') && isRideLength(near(2)) && !near(-1))
      return limit('max', near, 2);
    if (is(token, 'max')) {
      const followsEffort =
        is(near(-1), 'at', 'count') || (is(near(-1), 'time') && valueOf(near(-1)) <= 300);
      return followsEffort || near(at)?.level === 'sprint' ? undefined : limit('max', near, at);
    }
    // "FTP is the ceiling", where "sprints max" says how hard they are.
    const isNamedLimit =
      is(token, 'ftp', 'level') &&
      !is(near(-1), 'count', 'time', 'at') &&
      /^(ceil|limit|cap|at )/.test(reading.quote([near(1) ?? token]));
    const canBeLimit = is(token, 'percent', 'watts') || isRideLength(token) || isNamedLimit;
    if (!canBeLimit || !is(near(1), 'max') || isPower(near(skipPast(near, 2, BEFORE_FIGURE))))
      return undefined;
    const [kept = []] = limit('max', near, 0) ?? [];
    return [kept, 2];
  };

  /** "Just under threshold" is the target of an effort, and otherwise a ceiling. */
  const sided: Rule = (token, near) => {
    const isBelow = is(token, 'below', 'under');
    if (!isBelow && !is(token, 'above', 'over')) return undefined;
    const before = clauseBefore(near);
    const isCeiling =
      isBelow && !isOverUnder && !has(before, 'rests', 'rest', 'warmup', 'cooldown');
    // Efforts that have no other power have this one.
    const isOfEfforts = has(all, 'count') && !has(all, 'percent', 'watts') && before.length === 0;
    const isTarget =
      !has(before, 'keep') && (has(before, 'time', 'count', 'reps') || isOfEfforts || !isCeiling);
    if (isFtp(near(1)) && isTarget)
      return fuse(near, 2, { tag: 'percent', values: [isBelow ? 95 : 106] });
    return isCeiling || is(near(1), 'rpm') ? limit('max', near, 1, true) : undefined;
  };

  /** "Keep the whole ride between 60 and 75%" holds of its warm-up too. */
  const banded: Rule = (token, near) => {
    const band = near(1);
    if (!is(token, 'between') || band?.values.length !== 2 || !is(band, 'percent', 'watts'))
      return undefined;
    const before = clauseBefore(near);
    if (has(before, 'keep') && has(before, 'total', 'everything'))
      [bounds.min, bounds.max] = [pctOf(band, 'min', false), pctOf(band, 'max', false)];
    return undefined;
  };

  return { bounds, tokens: rewrite(tokens, negated, worded, sided, banded) };
}
