import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import type { Reading } from '../../language/reading';
import {
  flatten,
  fuse,
  is,
  rewrite,
  skipPast,
  valueOf,
  type Rule,
  type Token,
} from '../../language/token';
import { asGoal, withoutOtherDays } from './otherDays';
import { otherTime, timeLeft } from './otherTimes';

const MOST_PICKED = WORKOUT_LIMITS.intervalCount.max;

/** "A 40 km time trial", "before my race" and "after a long day" describe no effort. */
const cause =
  (reading: Reading): Rule =>
  (token, near) => {
    if (is(token, 'in') && is(near(-1), 'goal') && is(near(1), 'otherUnit')) {
      const isImminent = valueOf(near(1)) <= 2 && reading.quote([near(1) ?? token]).includes('day');
      return isImminent ? fuse(near, 2, { tag: 'tomorrow' }) : [[], 2];
    }
    // "100% wrecked".
    if (
      is(token, 'percent') &&
      !near(-1) &&
      near(1)?.style === 'recovery' &&
      valueOf(token) === 100
    )
      return [[], 1];
    if (is(token, 'distance') && is(near(1), 'goal') && !is(near(-1), 'count')) return [[], 1];
    if (is(token, 'before') && is(near(1), 'goal', 'tomorrow'))
      return fuse(near, 1, { tag: 'comma' });
    const isCause = is(token, 'after', 'from') && is(near(1), 'hard', 'long', 'goal', 'sport');
    if (!isCause || is(near(2), 'rep', 'reps', 'warmup', 'to')) return undefined;
    return [[asGoal(token, 'recovery')], is(near(2), 'goal', 'bike', 'workout', 'sport') ? 3 : 2];
  };

/** "Half of it" is so many minutes, and "the second half" the last so many. */
const halfOf =
  (rideSec: number): Rule =>
  (token, near) => {
    const next = near(1);
    const isShare = is(token, 'number') && valueOf(token) < 1;
    const share: Partial<Token> = { tag: 'time', values: [rideSec * valueOf(token)] };
    if (isShare && is(next, 'of') && is(near(2), 'it', 'bike', 'workout'))
      return fuse(near, 3, share);
    if (isShare && is(next, 'level') && !is(near(-1), 'count')) return fuse(near, 1, share);
    const isHalf = is(next, 'number') && valueOf(next) === 0.5;
    const isHour = is(next, 'time') && valueOf(next) === 3600 && rideSec === 7200;
    if (!next || !is(token, 'ordinal') || !(isHalf || isHour)) return undefined;
    const position = { ...token, values: [valueOf(token) === 1 ? 1 : -1] };
    return [[position, { ...next, tag: 'time', values: [rideSec / 2] }], 2];
  };

/** "The first half of the reps" picks rounds of the set. */
const halfOfRounds =
  (rounds: number): Rule =>
  (token, near) => {
    if (!is(token, 'ordinal') || !is(near(1), 'number') || valueOf(near(1)) !== 0.5)
      return undefined;
    const sign = valueOf(token) === 1 ? 1 : -1;
    const length = Math.min(MOST_PICKED, sign > 0 ? Math.ceil(rounds / 2) : Math.floor(rounds / 2));
    const values = Array.from({ length }, (_, index) => sign * (index + 1));
    return fuse(near, is(near(2), 'of') && is(near(3), 'reps', 'them') ? 4 : 2, {
      tag: 'pick',
      values,
    });
  };

/** Takes out what is no part of today's ride, and turns it into a goal where it is one. */
export function readCircumstances(
  tokens: Token[],
  prefilledSec: number,
  reading: Reading,
): Token[] {
  const { notes, ftpWatts } = reading;
  const statedFtp: Rule = (token, near) => {
    const isAmbition = is(near(1), 'from', 'to') && /my ftp$/.test(reading.text.slice(0, token.to));
    if (isAmbition && is(near(2), 'watts', 'number')) return [[token], 3];
    const at = is(near(1), 'of', 'colon') ? 2 : 1;
    const isTarget = is(near(-1), 'at', 'time', 'count', 'number');
    const isWatts = is(near(at), 'watts', 'number') && valueOf(near(at)) >= 50;
    if (!is(token, 'ftp') || isTarget || !isWatts) return undefined;
    if (valueOf(near(at)) !== ftpWatts) notes.add('note.profileFtp', { watts: ftpWatts });
    return [[], at + 1];
  };
  const ailment: Rule = (token, near) => {
    if (is(token, 'not') && is(near(1), 'ailment')) return [[], skipPast(near, 1, ['ailment'])];
    if (!is(token, 'ailment')) return undefined;
    notes.add('note.ailment');
    return [[asGoal(token, 'recovery')], 1];
  };
  const times = flatten(tokens).filter((token) => is(token, 'time') && valueOf(token) >= 1800);
  const rideSec = Math.max(0, ...times.map(valueOf)) || prefilledSec;
  const rounds = valueOf(tokens.find((token) => is(token, 'count')));
  const isOfRounds =
    rounds > 1 && /half of (the reps|the intervals|the efforts|them)/.test(reading.text);
  const half = isOfRounds ? halfOfRounds(rounds) : halfOf(rideSec);
  const all = rewrite(
    timeLeft(tokens, reading),
    otherTime(tokens, reading),
    statedFtp,
    ailment,
    cause(reading),
    half,
  );
  return withoutOtherDays(all, reading);
}
