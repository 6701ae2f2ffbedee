import type { Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import type { Place } from '../ask';
import { isHard, type Draft } from './draft';
import { select } from './select';

/** Where a place is: one index, or one for each interval that "after each" or "between" means. */
export function indexesOf({ relation, anchor }: Place, draft: Draft): number[] {
  const { reps } = draft.anatomy;
  const isEarly = relation === 'before' || relation === 'start';
  const isLate = relation === 'after' || relation === 'end';
  if (relation === 'middle' && !anchor && reps.length > 1)
    return [draft.indexAfter(reps[Math.ceil(reps.length / 2) - 1] ?? [])];
  if (!anchor && (isEarly || isLate)) return [isEarly ? draft.mainStart : draft.mainEnd];
  if (!anchor || relation === 'middle' || relation === 'spread') throw new Decline('edit.where');

  const groups = select(anchor, draft);
  if (relation === 'between') return groups.slice(0, -1).map((group) => draft.indexAfter(group));
  return (anchor.isEach ? groups : [groups.flat()]).map((group) =>
    isEarly ? draft.indexOf(group) : draft.indexAfter(group),
  );
}

/** Puts steps in, with a rest wherever two efforts would otherwise touch. */
export function insertApart(index: number, added: Step[], rest: Step, draft: Draft) {
  const gap = (a?: Step, b?: Step) => (isHard(a) && isHard(b) ? [{ ...rest }] : []);
  const [before, after] = [draft.steps[index - 1], draft.steps[index]];
  draft.insert(index, [...gap(before, added[0]), ...added, ...gap(added.at(-1), after)]);
}
