import { Decline } from '../answer';
import type { Reading } from '../language/reading';
import { has, is, type Token } from '../language/token';

/** Declines what is no request for a trainer workout, or cannot be ridden as one. */
export function screenRequest(all: Token[], reading: Reading) {
  const count = (...tags: Token['tag'][]) => all.filter((token) => is(token, ...tags)).length;
  const hasPower = has(all, 'percent', 'watts', 'level', 'ftp', 'form');
  const hasTime = has(all, 'time');
  const hasSet = has(all, 'count') || all.some((token) => token.link === 'slash');
  const isSpecific = hasPower && (hasSet || hasTime);
  const isCycling =
    hasPower || has(all, 'rpm', 'warmup', 'cooldown', 'reps', 'spin', 'recovery', 'surge');
  const unknown = count('unknown');

  if (has(all, 'file')) throw new Decline('decline.file');
  if (count('foreign') > (isSpecific || unknown === 0 ? 1 : 0))
    throw new Decline('decline.language');
  const sport = all.findIndex(
    (token, index) =>
      is(token, 'sport') &&
      !all
        .slice(Math.max(0, index - 3), index)
        .some((word) => is(word, 'after', 'before', 'not', 'instead')),
  );
  if (sport >= 0 && !has(all, 'percent', 'watts', 'rpm') && !has(all, 'bike'))
    throw new Decline('decline.sport');
  if (has(all, 'offTopic') && !isSpecific && !(hasSet && hasTime))
    throw new Decline('decline.offTopic');

  const hints = count(
    'bike',
    'workout',
    'time',
    'count',
    'goal',
    'easy',
    'hard',
    'moderate',
    'ailment',
    'bpm',
    'distance',
    'rpe',
    'rest',
    'short',
    'long',
  );
  if (
    !isCycling &&
    unknown > (hints === 0 ? 0 : hints * 2 - Number(!has(all, 'bike', 'workout', 'goal')))
  ) {
    throw new Decline('decline.offTopic');
  }
  const isCounted = (token: Token, index: number) =>
    is(token, 'distance') && is(all[index - 1], 'count');
  const isEvent = has(all, 'goal') || (hasTime && !hasSet);
  if (all.some(isCounted) || (has(all, 'distance') && !isEvent && !hasSet))
    throw new Decline('decline.distance');
  if (hasPower || has(all, 'easy', 'hard', 'recovery', 'goal')) return;
  if (has(all, 'bpm')) throw new Decline('decline.heartRate');
  const unusable = all.find(
    (token, index) => is(token, 'otherUnit') && (is(all[index - 1], 'at') || !hasTime),
  );
  if (unusable) throw new Decline('decline.unit', { words: reading.quote([unusable]) });
}
