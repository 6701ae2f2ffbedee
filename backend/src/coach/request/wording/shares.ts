import { fuse, is, skipPast, valueOf, type Near, type Rule, type Tag } from '../../language/token';

export const RESTS: Tag[] = ['rest', 'rests', 'recovery', 'off'];
const EFFORT: Tag[] = ['rep', 'reps', 'main', 'them', 'it', 'length'];
const SHARES: Partial<Record<Tag, number>> = { same: 1, halve: 0.5, double: 2 };

const followsRest = (near: Near) => is(near(is(near(-1), 'for') ? -2 : -1), ...RESTS);

/** "Same rest", "half the recovery", "rests twice as long", "recover for twice the effort". */
const named: Rule = (token, near) => {
  const isMultiple = is(token, 'count') && followsRest(near) && is(near(1), 'main', 'rep');
  if (isMultiple) return fuse(near, 2, { tag: 'ratio' });
  const isHalf = is(token, 'number') && valueOf(token) === 0.5;
  const value = isHalf ? 0.5 : SHARES[token.tag];
  const isOfRest =
    is(near(skipPast(near, 1, ['for'])), ...RESTS, 'length') || (!isHalf && followsRest(near));
  if (!value || !isOfRest) return undefined;
  return fuse(near, is(near(1), 'rep', 'reps') ? 2 : 1, { tag: 'ratio', values: [value] });
};

/** "Rests a quarter of their length", "recoveries one and a half times as long". */
const figured: Rule = (token, near) => {
  if (!is(token, 'number', 'count') || !followsRest(near)) return undefined;
  const isShare = valueOf(token) < 1 && is(near(1), 'of') && is(near(2), ...EFFORT);
  const at = is(near(1), 'times') ? 2 : 1;
  const isMultiple = (at === 2 || is(token, 'count')) && is(near(at), 'long', 'ratio');
  if (!isShare && !isMultiple) return undefined;
  return fuse(near, skipPast(near, isShare ? 2 : at + 1, EFFORT), { tag: 'ratio' });
};

/** "Rests two minutes shorter than the efforts". The second value of a ratio is seconds to add. */
const offset: Rule = (token, near) => {
  const compares = is(near(1), 'shorter', 'longer', 'longerThan', 'below', 'above');
  if (!is(token, 'time') || !followsRest(near) || !compares || !is(near(2), ...EFFORT))
    return undefined;
  const sign = is(near(1), 'shorter', 'below') ? -1 : 1;
  const values = [1, sign * valueOf(token)];
  return fuse(near, 3, { tag: 'ratio', values, doubt: undefined });
};

/** The ways to tell a rest by way of its effort. */
export const SHARE_RULES = [offset, figured, named];
