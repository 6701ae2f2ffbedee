import {
  CLAUSE_ENDS,
  fuse,
  has,
  is,
  skipPast,
  valueOf,
  type Near,
  type Rule,
  type Tag,
  type Token,
} from './token';

/** Words that may stand between a number and what it counts: "6 short hard efforts". */
// prettier-ignore
const ADJECTIVES: Tag[] = [
  'level', 'ftp', 'hard', 'allOut', 'max', 'easy', 'steady', 'short', 'long', 'ramp', 'more', 'less',
  'another', 'of', 'posture', 'unknown', 'start', 'moderate',
];
/** After one of these, a number is that thing's length or power. */
// prettier-ignore
const TAKE_A_FIGURE: Tag[] = [
  'percent', 'rest', 'rests', 'recovery', 'for', 'on', 'warmup', 'cooldown',
];
const NOUNS: Tag[] = ['reps', 'rep', 'sets', 'set'];
const MOST_COUNTED_BY_NAME = 20;

const isWhole = (token?: Token) =>
  !!token &&
  is(token, 'number') &&
  token.link !== 'slash' &&
  token.values.length <= 2 &&
  Number.isInteger(valueOf(token));

const isPluralName = (token?: Token) =>
  is(token, 'surge', 'form') ||
  (is(token, 'unknown', 'ramp', 'ladder') && !!token?.isPlural) ||
  token?.level === 'sprint' ||
  ['climb', 'race', 'lowCadence', 'highCadence'].includes(token?.style ?? '');

/** Whether the number at hand counts the efforts that it stands before, with no "x" to say so. */
function countsWhatFollows(near: Near) {
  const adjectives = Array.from({ length: skipPast(near, 1, ADJECTIVES) }, (_, at) => near(at + 1));
  const counted = adjectives.find((word) => isPluralName(word) || is(word, ...NOUNS, 'time'));
  const isFew = valueOf(near(0)) <= MOST_COUNTED_BY_NAME;
  if (!counted || is(near(-1), 'count')) return false;
  if (is(counted, ...NOUNS)) return isFew || counted === near(1);
  // In "10 easy 20 min tempo" the ten is minutes. In "for three 8 min tempo efforts" it is not.
  const isMinutes = is(near(1), 'easy', 'level') || is(near(-1), ...TAKE_A_FIGURE);
  const noun = is(near(1), 'time') ? near(skipPast(near, 2, ADJECTIVES)) : undefined;
  return isFew && (isPluralName(counted) || !isMinutes || is(noun, ...NOUNS));
}

/** Whether all that follows "4 times" is a rest, so that the count is of what came before. */
function precedesRest(near: Near) {
  const bracketed = near(2)?.inner;
  const length = skipPast(near, 3, ['at', 'percent', 'watts', 'easy', 'spin', 'of', 'in']) - 1;
  const clause = bracketed ?? Array.from({ length }, (_, at) => near(at + 2) ?? []).flat();
  const times = clause.filter((word) => is(word, 'time', 'number'));
  const isRest = has(clause, 'rest', 'rests', 'recovery', 'off', 'between', 'after');
  return is(near(-1), 'comma') && times.length === 1 && isRest;
}

function follows(near: Near, test: (earlier: Token) => boolean) {
  for (let offset = -1, word = near(-1); word; word = near(--offset)) if (test(word)) return true;
  return false;
}

const followsLongerTime = (near: Near) =>
  follows(near, (word) => is(word, 'time') && valueOf(word) > valueOf(near(0)) * 60);

/** How many steps "repeat the last two" or "repeat steps 2-3" goes back. */
function stepsRepeated(near: Near) {
  const [first = 0, last] = is(near(2), 'number') ? (near(2)?.values ?? []) : [];
  if (is(near(1), 'ramp', 'reps')) return last && last - first + 1;
  return is(near(1), 'ordinal') && valueOf(near(1)) === -1 && !is(near(3), 'times', 'x') && first;
}

/** Finds the numbers that say how many: 4x, x4, four times, 3 sets, six sprints. */
export const findCount: Rule = (token, near) => {
  const [before, next, further] = [near(-1), near(1), near(2)];
  const count = (length: number, isTrailing: boolean, value = valueOf(token)) =>
    fuse(near, length, { tag: 'count', values: [value], link: undefined, isTrailing });

  if (is(token, 'count'))
    return is(next, 'more') ? count(2, true, valueOf(token) + 1) : count(1, true);
  const steps = is(token, 'repeat') && stepsRepeated(near);
  if (steps) return fuse(near, is(near(3), 'ramp', 'reps') ? 4 : 3, { values: [steps] });
  // "Do it again" is twice. "Then 4x3 again" has said the second time in full.
  if (is(token, 'again'))
    return is(before, ...CLAUSE_ENDS, 'it', 'them', 'and', 'then', 'repeat', 'everything') &&
      follows(near, (word) => word.values.length > 0 || is(word, 'group', 'form'))
      ? count(1, true, 2)
      : [[], 1];
  // Both counts of "30/15 x 12 x 3" follow what they repeat.
  const isTwice =
    (before?.link === 'slash' || is(before, 'group')) && isWhole(near(3)) && is(further, 'x');
  if (is(token, 'x', 'repeat') && isWhole(next) && (isTwice || !is(further, 'x', 'times', 'more')))
    return !is(before, 'reps', 'sets') || is(near(-2), 'time')
      ? count(2, true, valueOf(next))
      : [[], 1];
  // "Reps: 4", as on a form.
  const at = is(next, 'colon') ? 2 : 1;
  const isField = [before, near(at + 1)].every((edge) => !edge || is(edge, ...CLAUSE_ENDS));
  const isFew = isWhole(near(at)) && !near(at)?.link && valueOf(near(at)) < MOST_COUNTED_BY_NAME;
  if (is(token, 'reps', 'sets') && isField && isFew)
    return [[{ ...token, tag: 'count', values: [valueOf(near(at))] }, token], at + 1];
  // The label of "Step 2: 5 min at 90%" or "block two 3x5".
  const isLabel = is(token, 'rep', 'set') && !is(before, 'each', 'every', 'ordinal');
  const startsSet = isWhole(further) && is(near(3), 'x');
  if (isLabel && isWhole(next) && (is(further, 'colon', 'dash') || startsSet))
    return [[], startsSet ? 2 : 3];
  // The title "Workout 14 - …".
  if (
    is(token, 'workout') &&
    !before &&
    isWhole(next) &&
    is(further, 'dash', 'colon', 'line') &&
    valueOf(next) < 30
  )
    return [[token], 2];
  const isPower = is(before, 'at') && valueOf(token) >= 30;
  if (!isWhole(token) || isPower) return undefined;
  // "Between the two sets" counts nothing again.
  const endsClause = !next || is(next, ...CLAUSE_ENDS);
  if (is(before, 'between') && (is(next, 'sets', 'reps') || (endsClause && valueOf(token) === 2)))
    return [[], 1];
  // "Four to a set", "six of each".
  if (is(next, 'to', 'each', 'in') && is(further, 'set')) return count(1, true);
  if (is(next, 'of') && is(further, 'each') && !is(before, 'ordinal')) return count(3, true);
  if (is(next, 'x') || (is(next, 'by', 'length') && is(further, 'time', 'number')))
    return count(2, false);
  if (is(next, 'times'))
    return count(2, !is(further, 'time', 'number', 'group') || precedesRest(near));
  if (is(next, 'more') && is(further, 'times')) return count(3, true, valueOf(token) + 1);
  // In "50 min, 20 of them at tempo" the twenty is minutes.
  const isShare =
    is(near(3), 'warmup', 'cooldown') ||
    (is(near(3), 'at', 'level') && valueOf(token) >= 15 && followsLongerTime(near));
  if (is(next, 'of') && is(further, 'them') && !isShare) return count(3, false);
  // "3 – 12 min efforts".
  if (is(next, 'dash') && is(further, 'time') && is(near(3), 'reps')) return count(2, false);
  const countsGroup = is(next, 'group') && !is(before, 'count', 'of');
  return countsGroup || countsWhatFollows(near) ? count(1, false) : undefined;
};
