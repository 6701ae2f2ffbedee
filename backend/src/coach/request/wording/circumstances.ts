import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import type { Reading } from '../../language/reading';
import {
  CLAUSE_ENDS,
  flatten,
  fuse,
  has,
  is,
  rewrite,
  skipPast,
  splitBefore,
  valueOf,
  type Rule,
  type Tag,
  type Token,
} from '../../language/token';
import { DIAL_MIN } from '../phrases/units';
import type { Style } from '../../sessions/mainSets';

const BREAKS: Tag[] = [...CLAUSE_ENDS, 'dash'];
const EFFORTS: Tag[] = [
  'level',
  'easy',
  'hard',
  'form',
  'recovery',
  'spin',
  'count',
  'percent',
  'watts',
];

const MOST_PICKED = WORKOUT_LIMITS.intervalCount.max;

const asGoal = (token: Token, style: Style): Token => ({
  ...token,
  tag: 'goal',
  style,
  values: [],
});
const saysEffort = (tokens: Token[]) => has(tokens, ...EFFORTS, 'time');

/** "Did VO2 yesterday" and "race tomorrow" are reasons for today's ride, not parts of it. */
function setOtherDayAside(clause: Token[], all: Token[], reading: Reading): Token[] {
  const marker = clause.findLast((token) => is(token, 'earlier', 'did', 'tomorrow'));
  if (!marker) return clause;
  // "As long as the effort you just did" is about today.
  if (is(marker, 'did') && marker === clause.at(-1)) return clause.slice(0, -1);
  const others = all.filter((token) => !clause.includes(token));
  const start = is(clause[0], ...BREAKS) ? 1 : 0;
  const at = clause.indexOf(marker);
  const and = clause.findIndex((token, index) => index > at && is(token, 'and'));
  const looksAhead = is(marker, 'did') || at === start;
  const end = looksAhead
    ? and < 0
      ? clause.length
      : and
    : at + (is(clause[at + 1], 'goal') ? 2 : 1);
  const [aside, after] = [clause.slice(start, end), clause.slice(end)];
  // Words that are not understood may not be about the other day at all, so they are still owned up to.
  const unknown = aside.filter((token) => is(token, 'unknown', 'condition'));
  const asReason = (style: Style) => [
    ...clause.slice(0, start),
    asGoal(marker, style),
    ...unknown,
    ...after,
  ];

  const isAhead = is(marker, 'tomorrow');
  if (isAhead && has(aside, 'goal') && !saysEffort(aside)) return asReason('openers');
  if (isAhead && has(aside, 'goal'))
    return clause.map((token) =>
      is(token, 'goal', 'tomorrow') ? asGoal(token, 'openers') : token,
    );
  const isTheRequest = isAhead
    ? has(aside, 'count', 'for') || !saysEffort([...others, ...after])
    : has(aside, 'count') && !saysEffort(others);
  if (isTheRequest) return clause.filter((token) => token !== marker);
  const hasOwnTime = has([...others, ...after], 'time');
  if (
    has(aside, 'count', 'number', 'percent', 'watts', 'rests', 'ratio') ||
    (has(aside, 'time') && !hasOwnTime)
  )
    reading.leaveOut(...aside);
  if (!has([...others, ...after], ...EFFORTS))
    reading.notes.add('note.readAsReason', { words: reading.quote(aside) });
  return asReason('recovery');
}

/** The test of "FTP test on Friday, so 45 min easy" is not today's. "Tuesday: 4x8" has nothing else to ride. */
function isOfNamedDay(clause: Token[], next: Token | undefined, all: Token[], reading: Reading) {
  const said = clause.filter((token) => !is(token, ...BREAKS));
  const day = reading.days.find(
    ({ from }) => from > (said[0]?.from ?? Infinity) && from < (next?.from ?? Infinity),
  );
  if (!day || has(said, 'for') || !has(said, ...EFFORTS)) return false;
  const others = all.filter((token) => !clause.includes(token));
  const isContrasted = /\b(today|tonight|now)\b/.test(reading.text.slice(next?.from ?? Infinity));
  return has(others, 'level', 'easy', 'form', 'goal', 'percent', 'watts')
    ? isContrasted || !has(said, 'time', 'count', 'level')
    : isContrasted && has(others, 'count');
}

/** "A 40 km time trial", "before my race" and "after a long day" describe no effort. */
const cause =
  (reading: Reading): Rule =>
  (token, near) => {
    if (is(token, 'in') && is(near(-1), 'goal') && is(near(1), 'otherUnit')) {
      const isImminent = valueOf(near(1)) <= 2 && reading.quote([near(1) ?? token]).includes('day');
      return isImminent ? fuse(near, 2, { tag: 'tomorrow' }) : [[], 2];
    }
    if (is(token, 'distance') && is(near(1), 'goal') && !is(near(-1), 'count')) return [[], 1];
    if (is(token, 'before') && is(near(1), 'goal', 'tomorrow'))
      return fuse(near, 1, { tag: 'comma' });
    const isCause = is(token, 'after', 'from') && is(near(1), 'hard', 'long', 'goal', 'sport');
    if (!isCause || is(near(2), 'rep', 'reps', 'warmup', 'to')) return undefined;
    return [[asGoal(token, 'recovery')], is(near(2), 'goal', 'bike', 'workout', 'sport') ? 3 : 2];
  };

/** "It's 6:15 and I must be off by 7" leaves 45 min. */
function timeLeft(tokens: Token[], { text }: Reading): Token[] {
  const follows = (words: RegExp) => (token: Token) =>
    (token.doubt === 'clock' || is(token, 'number', 'otherUnit')) &&
    words.test(text.slice(0, token.from));
  const [now, end] = [/\b(its|it is)( now)? $/, /\b(at|by|until|till) $/].map((words) =>
    tokens.find(follows(words)),
  );
  if (now?.doubt !== 'clock' || !end || end.from < now.from) return tokens;
  const endMin = valueOf(end) * (end.doubt === 'clock' || valueOf(end) > 24 ? 1 : 60);
  const seconds = ((endMin - valueOf(now) + DIAL_MIN) % DIAL_MIN) * 60;
  return tokens.flatMap((token): Token[] => {
    if (token.from < now.from || token.from > end.from) return [token];
    const time: Token = { tag: 'time', values: [seconds], from: now.from, to: end.to };
    if (token === now) return [{ ...time, tag: 'total', values: [] }, time];
    return is(token, 'unknown', 'condition') ? [token] : [];
  });
}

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
  const all = rewrite(timeLeft(tokens, reading), statedFtp, ailment, cause(reading), half);
  return splitBefore(all, ...BREAKS).flatMap((clause, index, clauses) =>
    isOfNamedDay(clause, clauses[index + 1]?.[0], all, reading)
      ? clause.filter((token) => is(token, ...BREAKS, 'unknown', 'condition'))
      : setOtherDayAside(clause, all, reading),
  );
}
