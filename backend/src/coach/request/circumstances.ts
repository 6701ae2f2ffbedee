import type { Reading } from '../language/reading';
import { has, is, rewrite, splitBefore, valueOf, type Rule, type Token } from '../language/token';
import type { Style } from '../sessions/mainSets';

const asGoal = (token: Token, style: Style): Token => ({
  ...token,
  tag: 'goal',
  style,
  values: [],
});
const saysEffort = (tokens: Token[]) =>
  has(tokens, 'level', 'easy', 'hard', 'form', 'recovery', 'spin', 'time');

/** "Did VO2 yesterday" and "race tomorrow" are reasons for today's ride, not parts of it. */
function setOtherDaysAside(tokens: Token[], reading: Reading): Token[] {
  const clauses = splitBefore(tokens, 'comma', 'stop', 'but', 'line', 'blank', 'dash');
  return clauses.flatMap((clause) => {
    const marker = clause.findLast((token) => is(token, 'earlier', 'did', 'tomorrow'));
    if (!marker) return clause;
    const others = clauses.filter((other) => other !== clause).flat();
    const start = is(clause[0], 'comma', 'stop', 'but', 'line', 'blank', 'dash') ? 1 : 0;
    const at = clause.indexOf(marker);
    const and = clause.findIndex((token, index) => index > at && is(token, 'and'));
    const end = is(marker, 'did') || at === start ? (and < 0 ? clause.length : and) : at + 1;
    const aside = clause.slice(start, end);
    const kept = (goal: Style) => [
      ...clause.slice(0, start),
      asGoal(marker, goal),
      ...clause.slice(end),
    ];
    const withoutMarker = clause.filter((token) => token !== marker);
    if (is(marker, 'tomorrow')) {
      const isEvent = has(aside, 'goal') && !saysEffort(aside);
      if (isEvent) return kept('openers');
      if (has(aside, 'goal'))
        return clause.map((token) =>
          is(token, 'goal', 'tomorrow') ? asGoal(token, 'openers') : token,
        );
      if (!saysEffort([...others, ...clause.slice(end)]) || has(aside, 'count', 'for'))
        return withoutMarker;
    } else if (has(aside, 'count') && !saysEffort(others)) return withoutMarker;
    if (has(aside, 'time', 'count', 'number', 'percent', 'watts')) reading.leaveOut(...aside);
    return kept('recovery');
  });
}

/** Takes out what a rider says about themselves, and turns it into a goal where it is one. */
export function readCircumstances(tokens: Token[], reading: Reading): Token[] {
  const statedFtp: Rule = (token, near) => {
    const at = is(near(1), 'of', 'colon') ? 2 : 1;
    const figure = near(at);
    const isTarget = is(near(-1), 'at', 'time', 'count', 'number');
    if (!is(token, 'ftp') || isTarget || !is(figure, 'watts', 'number') || valueOf(figure) < 50)
      return undefined;
    if (valueOf(figure) !== reading.ftpWatts)
      reading.notes.add('note.profileFtp', { watts: reading.ftpWatts });
    return [[], at + 1];
  };
  const ailment: Rule = (token, near) => {
    if (is(token, 'not') && is(near(1), 'ailment', 'medical'))
      return [[], is(near(2), 'ailment') ? 3 : 2];
    if (!is(token, 'ailment')) return undefined;
    reading.notes.add('note.ailment');
    return [[asGoal(token, 'recovery')], 1];
  };
  /** "Recover from a hard week" and "after a long day" describe no effort. */
  const cause: Rule = (token, near) => {
    const isCause = is(token, 'after', 'from') && is(near(1), 'hard', 'long', 'goal', 'sport');
    if (!isCause || is(near(2), 'rep', 'reps', 'warmup', 'to')) return undefined;
    return [[asGoal(token, 'recovery')], is(near(2), 'goal', 'bike', 'workout', 'sport') ? 3 : 2];
  };
  return setOtherDaysAside(rewrite(tokens, statedFtp, ailment, cause), reading);
}
