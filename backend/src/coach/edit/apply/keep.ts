import { Decline } from '../../answer';
import { isWholeRide, type Ask } from '../ask';
import type { Draft } from './draft';
import { EFFORTS, find, select } from './select';

const PROPERTIES = { time: 'durationSec', power: 'targetPct', cadence: 'cadenceRpm' } as const;

/** Spares what the rider said to keep, and returns a check that it still stands once all is done. */
export function keep({ subject, field, words }: Ask<'keep'>, draft: Draft): () => void {
  const named = subject.filter((one) => !isWholeRide(one) && one.part !== 'others');
  if (field === 'time' && named.length === 0) {
    draft.wantedSec ??= { min: draft.first.seconds, max: draft.first.seconds };
    return () => undefined;
  }
  const steps = named.flatMap((one) => select(one, draft).flat());
  if (!field || field === 'time') for (const step of steps) draft.kept.add(step);
  const count = find(named[0] ?? EFFORTS, draft).length;
  const watched = (named.length > 0 ? steps : draft.anatomy.efforts).map((step) => ({
    step,
    was: { ...step },
  }));
  return () => {
    const isBroken =
      field === 'count'
        ? find(named[0] ?? EFFORTS, draft).length !== count
        : field &&
          watched.some(({ step, was }) => step[PROPERTIES[field]] !== was[PROPERTIES[field]]);
    if (isBroken) throw new Decline('edit.cannotKeep', { words });
  };
}
