import { Decline } from '../answer';
import { is, middleOf, valueOf } from '../language/token';
import { withSurges } from '../sessions/overlay';
import type { Clause } from './clause';
import { type Draft } from './draft';
import { takePower } from './power';
import { effortsOf, takeTarget } from './target';

const SURGE = { seconds: 15, heldSec: 30, pct: 150 };

/** Part of each effort ridden differently: "first 30 s at 140%", "a 15 s surge every 2 min". */
export function overlay(clause: Clause, draft: Draft) {
  const every = clause.left.find(
    (token) => is(token, 'time') && is(clause.near(token, -1), 'every'),
  );
  const ordinal = clause.left.find(
    (token) =>
      is(token, 'ordinal') &&
      Math.abs(valueOf(token)) === 1 &&
      is(clause.near(token, 1), 'time') &&
      !is(clause.near(token, 2), 'rep', 'reps', 'rest', 'recovery', 'set'),
  );
  const hasPower = clause.has(
    'percent',
    'watts',
    'level',
    'ftp',
    'surge',
    'hard',
    'harder',
    'easy',
    'easier',
    'allOut',
    'rpm',
  );
  const isOnEach =
    clause.has('each', 'every') &&
    (clause.has('start', 'end', 'surge') ||
      (clause.find('level')?.level === 'sprint' && clause.has('add')));
  if (
    !(
      every ??
      ordinal ??
      (isOnEach || (clause.has('surge') && clause.has('add') && clause.has('rep', 'reps')))
    ) ||
    !hasPower ||
    clause.has('remove', 'over', 'under')
  )
    return false;

  const isFirst = ordinal ? valueOf(ordinal) === 1 : clause.has('start');
  clause.use(every, ordinal, clause.find('start'), clause.find('end'), clause.find('add'));
  const time = clause.take('time');
  const isSurge = !!clause.take('surge') || (clause.has('hard') && !clause.has('percent', 'watts'));
  const cadence = clause.take('rpm');
  const power =
    isSurge && !clause.has('percent', 'watts', 'level')
      ? () => SURGE.pct
      : takePower(clause, draft);
  const named = takeTarget(clause, draft);
  const { groups } = named ?? effortsOf(draft);
  const seconds = time ? middleOf(time) : isFirst ? SURGE.heldSec : SURGE.seconds;
  const chosen = named || every ? groups : isFirst ? groups.slice(0, 1) : groups.slice(-1);
  for (const step of chosen.flatMap((group) =>
    every ? group : group.slice(isFirst ? 0 : -1).slice(0, 1),
  )) {
    const periodSec = every ? middleOf(every) : step.durationSec;
    if (periodSec <= seconds) throw new Decline('decline.surge');
    const surge = {
      ...step,
      durationSec: seconds,
      cadenceRpm: cadence ? middleOf(cadence) : step.cadenceRpm,
    };
    draft.rebuild(
      [step],
      withSurges(
        step,
        { ...surge, targetPct: power?.(surge) ?? step.targetPct },
        periodSec,
        isFirst,
      ),
    );
  }
  return true;
}
