import type { Reading } from '../../language/reading';
import {
  CLAUSE_ENDS,
  fuse,
  has,
  is,
  middleOf,
  rewrite,
  skipPast,
  valueOf,
  type Rule,
  type Tag,
  type Token,
} from '../../language/token';
import { levelOf, targetFor } from '../../sessions/levels';
import { PICK_RULES } from './picks';
import { RESTS, SHARE_RULES } from './shares';

const RPE_PCT = [45, 52, 62, 70, 78, 88, 98, 108, 120, 160];
const SYNONYMS: Partial<Record<Tag, Tag>> = { max: 'allOut', shorter: 'short', longer: 'long' };

const synonym: Rule = (token, near) => {
  const tag = SYNONYMS[token.tag];
  if (tag) return fuse(near, 1, { tag });
  if (is(token, 'ftp')) return fuse(near, 1, { level: 'threshold' });
  const isUntil = is(token, 'to') && is(near(-1), 'percent', 'watts', 'off', 'easy');
  const isOver = is(token, 'over') && !is(near(-1), 'time', 'number');
  if ((isUntil || isOver) && is(near(1), 'time')) return fuse(near, 1, { tag: 'for' });
  const compares =
    is(near(-1), 'percent', 'watts', 'each', 'rep', 'ramp', 'slightly') ||
    is(near(1), 'each', 'every', 'by', 'progress');
  if (!is(token, 'easier', 'harder') || compares) return undefined;
  return fuse(near, 1, { tag: is(token, 'easier') ? 'easy' : 'hard' });
};

/** "Easy until 75 min" says how long the ride is, and what fills it. */
const until: Rule = (token, near) => {
  // So does "fill the rest of 90 min with zone 2".
  const time = near(2);
  if (
    time &&
    is(token, 'remainder') &&
    is(near(1), 'of') &&
    is(time, 'time') &&
    is(near(3), 'with', 'at', 'in')
  )
    return [[{ ...token, tag: 'total' }, time, { ...token, tag: 'comma' }, token], 4];
  const followsKind = is(near(-1), 'easy', 'level') && !is(near(-2), 'time', 'number');
  if (!is(token, 'to') || !followsKind || !is(near(1), 'time') || valueOf(near(1)) < 1800)
    return undefined;
  return [(['remainder', 'comma', 'total'] as const).map((tag) => ({ ...token, tag })), 1];
};

/** "Between 65 and 75%" is a range. "Between sprints", "hard = 300 W" and "all with 3 min rest" are one phrase each. */
const glue: Rule = (token, near) => {
  const next = near(1);
  if (next && is(token, 'between') && next.values.length === 2)
    return [[{ ...next, link: 'dash' }], 2];
  if (is(token, 'others') && is(next, 'number', 'count')) return fuse(near, 2, {});
  if (is(token, 'everything') && is(next, 'with')) return fuse(near, 2, {});
  const namesEfforts = is(next, 'form', 'goal', 'surge', 'ramp') || next?.level === 'sprint';
  if (is(token, 'between') && namesEfforts) return fuse(near, 2, {});
  const defines = is(near(-1), 'hard', 'easy') && is(next, 'percent', 'watts');
  return is(token, 'colon') && defines ? [[], 1] : undefined;
};

/** "Between endurance and threshold" is the level halfway. */
const halfway: Rule = (token, near) => {
  const [one, other] = [near(1)?.level, near(3)?.level];
  if (!is(token, 'between') || !is(near(2), 'and') || !one || !other) return undefined;
  const takesTurns = [near(-1), near(-2)].some((word) => is(word, 'form', 'alternate'));
  if (takesTurns)
    return fuse(near, 4, {
      tag: 'percent',
      values: [one, other].map((level) => targetFor(level, 60)),
      link: 'and',
    });
  return fuse(near, 4, { tag: 'level', level: levelOf((targetFor(one) + targetFor(other)) / 2) });
};

/** "The same again" repeats what came before it. */
const again: Rule = (token, near) => {
  const followsRest = is(near(-1), 'comma') && is(near(-2), ...RESTS, 'easy');
  const isAgain =
    is(token, 'ratio') && valueOf(token) === 1 && (followsRest || is(near(-1), 'then', 'and'));
  if (!isAgain || (near(1) && !is(near(1), ...CLAUSE_ENDS, 'then'))) return undefined;
  return fuse(near, 1, { tag: 'count', values: [2], isTrailing: true });
};

/** "My 5 minute power" asks for hard efforts of that length, and "40 min in zone" for that much in all. */
const effortLength: Rule = (token, near) => {
  // "For my 20 min power: 5x5" says what the set is for.
  if (is(token, 'time') && is(near(1), 'power') && is(near(2), 'colon') && is(near(3), 'count'))
    return [[], 3];
  const isPower =
    is(token, 'power') && is(near(-1), 'time') && !is(near(1), 'at', 'percent', 'watts', 'colon');
  if (isPower) return [(['reps', 'hard'] as const).map((tag) => ({ ...token, tag })), 1];
  const time = is(token, 'dose') ? near(1) : is(near(1), 'dose') ? token : undefined;
  if (!time || !is(time, 'time')) return undefined;
  const givesLength = [2, 3, 4, 5, 6].some(
    (at) => is(near(at), 'time') && is(near(at + 1), 'reps'),
  );
  if (givesLength) return [[{ ...token, tag: 'split', values: [] }, time], 2];
  const reps = Math.max(1, Math.round(valueOf(time) / (valueOf(time) <= 1500 ? 240 : 720)));
  return [
    [
      { ...time, tag: 'count', values: [reps] },
      { ...time, values: [valueOf(time) / reps] },
    ],
    2,
  ];
};

/** The bare figure of "grinding at 55" and "spinning at 105" is a cadence. */
const pedalling: Rule = (token, near) => {
  const figure = near(2);
  if (!figure || !is(figure, 'number') || !is(near(1), 'at')) return undefined;
  const isFast = (is(token, 'spin') || token.style === 'highCadence') && valueOf(figure) >= 90;
  const isSlow = token.style === 'lowCadence' && valueOf(figure) <= 70;
  return (isFast || isSlow) && valueOf(figure) >= 30 && valueOf(figure) <= 130
    ? fuse(near, 3, { tag: 'rpm', values: figure.values, link: figure.link, style: undefined })
    : undefined;
};

/** "In the last 20 min" only says where. */
const when: Rule = (token, near) => {
  const isWhere =
    is(token, 'in') && is(near(1), 'ordinal') && is(near(2), 'time') && valueOf(near(2)) >= 900;
  return isWhere ? fuse(near, 3, { tag: valueOf(near(1)) === 1 ? 'start' : 'end' }) : undefined;
};

/** Between two things to ride, "before" is "then", and "after" is "then" the other way round. */
const order: Rule = (token, near) => {
  const endsClause = !near(1) || is(near(1), ...CLAUSE_ENDS, 'and');
  if (is(token, 'before') && endsClause) return fuse(near, 1, { tag: 'start' });
  // "Before the 2x12 I want 4 min at 114%".
  if (is(token, 'before') && !near(-1) && is(near(1), 'count', 'time'))
    return fuse(near, 1, { tag: 'end' });
  const isBetween =
    !!near(-1) &&
    !is(near(-1), ...CLAUSE_ENDS, 'then', 'and') &&
    is(near(1), 'count', 'time', 'level', 'form', 'group', 'warmup', 'cooldown');
  if (!is(token, 'before', 'after') || !isBetween) return undefined;
  return fuse(near, 1, { tag: is(token, 'before') ? 'then' : 'precededBy' });
};

/** "Duration 1:45" is the ride's, where "Duration: 3 min" is an effort's. */
const duration: Rule = (token, near) => {
  const time = near(skipPast(near, 1, ['colon', 'of']));
  const isOfRide = is(time, 'time') && (valueOf(time) >= 1800 || time?.doubt === 'clock');
  const startsClause = !near(-1) || is(near(-1), ...CLAUSE_ENDS, 'bike', 'workout');
  return is(token, 'length') && startsClause && isOfRide
    ? fuse(near, 1, { tag: 'total' })
    : undefined;
};

/** Brings other ways of saying a thing to the one that phrases are made of. */
export function plainly(tokens: Token[], reading: Reading): Token[] {
  const exertion: Rule = (token, near) => {
    const pct = is(token, 'rpe') && RPE_PCT[Math.round(middleOf(token)) - 1];
    if (!pct) return undefined;
    reading.notes.add('note.exertion');
    return fuse(near, 1, { tag: 'percent', values: [pct], link: undefined });
  };

  const posture: Rule = (token) => {
    if (!is(token, 'posture')) return undefined;
    reading.notes.add('note.posture', { words: reading.quote([token]) });
    return [[], 1];
  };

  /** A workout has no branches: of "4x8 or 3x10" the first is ridden, and the other is owned up to. */
  const alternative: Rule = (token, near) => {
    if (!is(token, 'or')) return undefined;
    const length = skipPast(near, 1, [
      'count',
      'time',
      'number',
      'percent',
      'watts',
      'level',
      'form',
    ]);
    reading.leaveOut({ ...token, to: near(length - 1)?.to ?? token.to });
    return [[], length];
  };

  /** Brackets make a set beside a count. Anywhere else they hold a remark. */
  const brackets: Rule = (token, near) => {
    if (!token.inner) return undefined;
    const times = token.inner.filter((inner) => is(inner, 'time', 'number'));
    const hasSteps = times.flatMap((time) => time.values).length > 1;
    const isIntroduced = is(near(-1), 'of', 'sets', 'reps', 'colon') && !is(near(-2), 'time');
    const isCounted = isIntroduced || is(near(-1), 'count') || is(near(1), 'count');
    const isPair = times.length === 1 && times[0]?.values.length === 2;
    if (isCounted && hasSteps && !isPair) return [[token], 1];
    const joint = (tag: Tag): Token[] => (isCounted ? [] : [{ ...token, tag, inner: undefined }]);
    const lead = [...joint(hasSteps ? 'colon' : 'dash'), ...joint('open')];
    return [[...lead, ...plainly(token.inner, reading), ...joint('comma')], 1];
  };

  /** "10 up, 2x15, 10 down". */
  const upAndDown: Rule = (token, near) => {
    const isAlone =
      is(near(-1), 'number', 'time') &&
      [near(-2), near(1)].every((edge) => !edge || is(edge, ...CLAUSE_ENDS));
    if (!isAlone || !is(token, 'raise', 'lower') || !has(tokens, 'raise') || !has(tokens, 'lower'))
      return undefined;
    return fuse(near, 1, { tag: is(token, 'raise') ? 'warmup' : 'cooldown' });
  };

  const rules = [
    upAndDown,
    ...SHARE_RULES,
    until,
    synonym,
    halfway,
    glue,
    again,
    effortLength,
    ...PICK_RULES,
    pedalling,
    when,
    order,
    duration,
  ];
  return rewrite(tokens, ...rules, exertion, posture, alternative, brackets);
}
