import type { Reading } from '../../language/reading';
import { CLAUSE_ENDS, has, is, splitBefore, type Tag, type Token } from '../../language/token';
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

export const asGoal = (token: Token, style: Style): Token => ({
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

export function withoutOtherDays(all: Token[], reading: Reading) {
  return splitBefore(all, ...BREAKS).flatMap((clause, index, clauses) =>
    isOfNamedDay(clause, clauses[index + 1]?.[0], all, reading)
      ? clause.filter((token) => is(token, ...BREAKS))
      : setOtherDayAside(clause, all, reading),
  );
}
