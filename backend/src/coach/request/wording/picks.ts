import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { fuse, is, valueOf, type Rule } from '../../language/token';

/** "The last one", "the first two at 90%" and "the third at 100%" pick rounds of a set. */
const pick: Rule = (token, near) => {
  if (is(token, 'middle') && is(near(1), 'rep') && !is(near(-1), 'in'))
    return fuse(near, 1, { tag: 'pick' });
  if (!is(token, 'ordinal')) return undefined;
  const isAlone = is(near(-1), 'for') && !is(near(1), 'time', 'number');
  const isSeveral =
    is(near(1), 'count', 'number') &&
    valueOf(near(1)) <= 5 &&
    (is(near(-1), 'for') || is(near(2), 'at', 'reps', 'sets', 'percent'));
  if (!isSeveral && !isAlone && !is(near(1), 'rep', 'set', 'at', 'percent', 'watts'))
    return undefined;
  const first = valueOf(token);
  const values = Array.from(
    { length: isSeveral ? valueOf(near(1)) : 1 },
    (_, step) => first + step * Math.sign(first),
  );
  return fuse(near, isSeveral ? 2 : 1, { tag: 'pick', values });
};

/** "The first and last" pick two rounds, or both ends of each where a time follows. */
const pair: Rule = (token, near) => {
  if (!is(token, 'ordinal') || !is(near(1), 'and') || !is(near(2), 'ordinal')) return undefined;
  const values = [valueOf(token), valueOf(near(2))];
  return fuse(near, 3, { tag: is(near(3), 'time') ? 'ordinal' : 'pick', values });
};

/** "Every third one". */
const periodic: Rule = (token, near) => {
  const period =
    is(token, 'every') && is(near(1), 'ordinal') && is(near(2), 'rep') ? valueOf(near(1)) : 0;
  if (period < 2) return undefined;
  const length = Math.floor(WORKOUT_LIMITS.intervalCount.max / period);
  return fuse(near, 2, {
    tag: 'pick',
    values: Array.from({ length }, (_, index) => (index + 1) * period),
  });
};

/** "After the fifth" picks the rest that follows it. */
const following: Rule = (token, near) => {
  const place = near(1);
  const at = is(near(2), 'rep') ? 3 : 2;
  const isOfRest = is(near(-1), 'rest', 'recovery') || is(near(at), 'time');
  if (!place || !is(token, 'after') || !is(place, 'ordinal') || !isOfRest || is(near(2), 'set'))
    return undefined;
  return fuse(near, at, { tag: 'pick', values: place.values, link: 'after' });
};

/** The ways to say which rounds of a set are meant. */
export const PICK_RULES = [following, periodic, pair, pick];
