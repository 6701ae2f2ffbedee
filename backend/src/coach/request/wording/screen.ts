import { Decline } from '../../answer';
import type { Bounds } from '../../language/bounds';
import type { Reading } from '../../language/reading';
import { has, is, type Tag, type Token } from '../../language/token';

const POWERS: Tag[] = ['percent', 'watts', 'level', 'ftp', 'form'];
/** Words that only a request for a ride would hold. */
const CYCLING: Tag[] = [
  ...POWERS,
  'rpm',
  'warmup',
  'cooldown',
  'reps',
  'spin',
  'recovery',
  'surge',
];
/** Words that such a request often holds, and others do too. */
const STRONG_HINTS: Tag[] = ['bike', 'workout', 'goal'];
// prettier-ignore
const HINTS: Tag[] = [
  ...STRONG_HINTS, 'time', 'count', 'easy', 'hard', 'moderate', 'bpm', 'distance', 'rpe', 'rest',
  'short', 'long',
];

const countOf = (all: Token[], ...tags: Tag[]) => all.filter((token) => is(token, ...tags)).length;
const hasSet = (all: Token[]) => has(all, 'count') || all.some((token) => token.link === 'slash');
const isSpecific = (all: Token[]) => has(all, ...POWERS) && (hasSet(all) || has(all, 'time'));

function isForeign(all: Token[]) {
  const allowed = isSpecific(all) || !has(all, 'unknown') ? 1 : 0;
  return countOf(all, 'foreign') > allowed;
}

/** "Instead of a run" and "before my swim" ask for no other sport. */
function isOtherSport(all: Token[]) {
  const isAsked = (token: Token, index: number) =>
    is(token, 'sport') &&
    !has(all.slice(Math.max(0, index - 3), index), 'after', 'before', 'not', 'instead');
  const hasCadence = all.some((token) => is(token, 'rpm') && !token.style);
  const isOnBike = all.some(
    (token, index) => is(token, 'bike', 'spin') && !is(all[index - 1], 'not'),
  );
  return all.some(isAsked) && !hasCadence && !isOnBike && !has(all, 'percent', 'watts');
}

function isOffTopic(all: Token[]) {
  const isTimedSet = hasSet(all) && has(all, 'time');
  const isQuestion =
    is(all[0], 'offTopic') || !has(all, ...STRONG_HINTS, ...CYCLING) || countOf(all, 'unknown') > 1;
  if (has(all, 'offTopic') && isQuestion && !isSpecific(all) && !isTimedSet) return true;
  const isLikely = has(all, ...STRONG_HINTS) || (has(all, 'total') && has(all, 'time'));
  const allowed = Math.max(0, 2 * countOf(all, ...HINTS) - Number(!isLikely));
  return !has(all, ...CYCLING) && countOf(all, 'unknown') > allowed;
}

/** The distance of an event that the rider trains for is no obstacle. */
function isByDistance(all: Token[]) {
  const isCounted = all.some(
    (token, index) => is(token, 'distance') && is(all[index - 1], 'count'),
  );
  return isCounted || (has(all, 'distance') && !has(all, 'goal', 'time') && !hasSet(all));
}

/** Declines what is no request for a trainer workout, or cannot be ridden as one. */
export function screenRequest(all: Token[], bounds: Bounds, reading: Reading) {
  if (has(all, 'file')) throw new Decline('decline.file');
  if (reading.days.filter(({ to }) => reading.text[to] === ':').length > 1)
    throw new Decline('decline.week');
  if (isForeign(all)) throw new Decline('decline.language');
  if (isOtherSport(all)) throw new Decline('decline.sport');
  // "Nothing above tempo" is no longer among the words, and is about riding.
  const isBoundedRide = bounds.max < Infinity && has(all, 'time');
  if (isOffTopic(all) && !isBoundedRide) throw new Decline('decline.offTopic');
  if (isByDistance(all)) throw new Decline('decline.distance');
  if (has(all, ...POWERS, 'easy', 'hard', 'goal') || (has(all, 'recovery') && !hasSet(all))) return;
  if (has(all, 'bpm')) throw new Decline('decline.heartRate');
  const unusable = all.find(
    (token, index) =>
      is(token, 'otherUnit') && (is(all[index - 1], 'at') || !(has(all, 'time') || hasSet(all))),
  );
  if (unusable) throw new Decline('decline.unit', { words: reading.quote([unusable]) });
}
