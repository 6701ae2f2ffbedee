import { isSameStep, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { isEasyPart, isPicked, isWholeRide, type Ask } from '../ask';
import type { Draft } from './draft';
import { EFFORTS, find, select } from './select';

const PROPERTIES = { time: 'durationSec', power: 'targetPct', cadence: 'cadenceRpm' } as const;

/** "Keep the intervals" may only mean to go on having them. "Keep the first" and "not the rests" mean as they are. */
function isStrict({ subject, isException }: Ask<'keep'>, others: Ask[]) {
  const named = others.flatMap((other) => other.subject);
  const isNamedAgain = subject.some(({ part }) =>
    named.some((one) => one.part === part && !isPicked(one) && isEasyPart(one)),
  );
  const isPronounAgain = subject.some((one) => named.includes(one));
  return (
    !!isException ||
    (subject.some((one) => isPicked(one) || isEasyPart(one)) && !isNamedAgain && !isPronounAgain)
  );
}

/** Spares what the rider said to keep from the other asks, and returns a check that they did spare it. */
export function keep(ask: Ask<'keep'>, others: Ask[], draft: Draft) {
  const { subject, field, words, givers = [] } = ask;
  // "The same rest before it" is said of an interval that is yet to be added.
  const named = subject.filter(
    (one) => !isWholeRide(one) && one.part !== 'others' && one.at?.anchor?.part !== 'it',
  );
  const steps = named.flatMap((one) => select(one, draft).flat());
  if (field === 'time' && named.length === 0) draft.keepLength();
  const giving = givers
    .filter((one) => !isWholeRide(one))
    .flatMap((one) => select(one, draft).flat());
  if (giving.length > 0)
    for (const step of draft.steps) if (!giving.includes(step)) draft.kept.add(step);
  if (!field || field === 'time') for (const step of steps) draft.kept.add(step);

  const watched = (named.length === 0 && field !== 'time' ? draft.anatomy.efforts : steps).map(
    (step) => ({ step, was: { ...step } }),
  );
  const countOf = () => find(named[0] ?? EFFORTS, draft).length;
  const count = field === 'count' && countOf();
  const stands = () => {
    if (field === 'count') return countOf() === count;
    if (field)
      return watched.every(({ step, was }) => step[PROPERTIES[field]] === was[PROPERTIES[field]]);
    // A rest may go with its effort.
    const isLost = (step: Step) => !draft.steps.includes(step) && step.kind !== 'recovery';
    return (
      !isStrict(ask, others) ||
      watched.every(({ step, was }) => isSameStep(step, was) && !isLost(step))
    );
  };
  return () => {
    if (!stands()) throw new Decline('edit.cannotKeep', { words });
  };
}
