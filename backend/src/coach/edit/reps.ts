import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../answer';
import { valueOf } from '../language/token';
import { refuseTooMany } from '../outline/expand';
import { recovery } from '../outline/outline';
import type { Clause } from './clause';
import { directionOf } from './direction';
import { copyOf, type Draft } from './draft';
import type { Target } from './target';

const SET_REST_SEC = 300;

/** Removes a rep or a set with one of the rests beside it: the shorter, so that sets stay apart. */
export function removeWithRest(group: Step[], draft: Draft) {
  const [start, end] = [draft.indexOf(group), draft.indexAfter(group)];
  const isRest = (step?: Step): step is Step => !!step && draft.anatomy.rests.includes(step);
  const [before, after] = [draft.steps[start - 1], draft.steps[end]];
  const isAfterShorter =
    isRest(after) && (!isRest(before) || after.durationSec < before.durationSec);
  // In a steady ride the riding between sprints is the ride itself, and stays.
  const rest = [isAfterShorter ? after : before]
    .filter(isRest)
    .filter((step) => step.kind === 'recovery' || step.targetPct <= 60);
  draft.remove([...draft.steps.slice(start, end), ...rest]);
}

/** Repeats the last of some reps or sets until there are so many, or removes from the end. Returns the new ones. */
function setCount(groups: Step[][], count: number, rest: Step, draft: Draft): Step[][] {
  const last = groups.at(-1) ?? [];
  if (count < 1) throw new Decline('decline.nothing');
  refuseTooMany(count);
  for (const group of groups.slice(count).toReversed()) removeWithRest(group, draft);
  const span = draft.steps.slice(draft.indexOf(last), draft.indexAfter(last));
  const added = Array.from({ length: Math.max(0, count - groups.length) }, () => copyOf(span));
  if (added.length > 0)
    draft.splice(
      draft.indexAfter(last),
      0,
      added.flatMap((copy) => [{ ...rest }, ...copy]),
    );
  return added;
}

function takeCount(clause: Clause): ((now: number) => number) | undefined {
  const direction = directionOf(clause, 'count');
  const figure = clause.take('count');
  if (figure) {
    const isTotal =
      direction === 0 ||
      clause.near(figure, -1)?.tag === 'to' ||
      (clause.says('time') && !clause.says('add', 'more', 'another', 'less'));
    return (now) => (isTotal ? valueOf(figure) : now + direction * valueOf(figure));
  }
  if (
    clause.has(
      'time',
      'percent',
      'watts',
      'rpm',
      'power',
      'length',
      'cadence',
      'longer',
      'shorter',
      'harder',
      'easier',
    ) &&
    !clause.has('another')
  )
    return undefined;
  if (clause.has('reps', 'sets') && clause.has('double', 'halve') && !clause.has('each')) {
    const factor = clause.take('double', 'halve')?.tag === 'double' ? 2 : 0.5;
    return (now) => Math.ceil(now * factor);
  }
  if (clause.take('repeat')) return (now) => now + 1;
  return clause.has('add', 'another', 'more', 'less', 'remove', 'drop')
    ? (now) => now + direction
    : undefined;
}

/** More or fewer reps or sets. Whatever else an addition says is said of the added ones. */
export function changeCount(clause: Clause, target: Target, draft: Draft) {
  const [part] = target.parts;
  if ((part !== 'reps' && part !== 'sets') || draft.anatomy.reps.length === 0) return false;
  const isOfWhole = clause.has('main') && clause.has('repeat', 'double', 'count');
  const count = isOfWhole && clause.take('double') ? () => 2 : takeCount(clause);
  if (!count) return false;
  const { reps, sets, setRests } = draft.anatomy;
  const isShortReps = reps.length >= 4 && totalSeconds(reps[0] ?? []) <= 300;
  const saysSets = clause.says('set', 'sets') && !clause.says('rep', 'reps');
  const setRest = setRests[0] ?? recovery(SET_REST_SEC);
  let added: Step[][];

  if (isOfWhole) added = setCount([reps.flat()], count(1), setRest, draft);
  else if (saysSets && (sets.length > 1 || (isShortReps && !target.isPicked))) {
    added = setCount(
      sets.map((set) => set.flat()),
      count(sets.length),
      setRest,
      draft,
    );
  } else {
    const second = clause.take('count');
    if (second && sets.length > 1)
      setCount(
        sets.map((set) => set.flat()),
        count(sets.length),
        setRest,
        draft,
      );
    const newCount = second ? () => valueOf(second) : count;
    const isPerSet =
      !target.isPicked &&
      sets.length > 1 &&
      (clause.says('each', 'set', 'sets') || newCount(0) === newCount(1));
    const pools = isPerSet
      ? draft.anatomy.sets
      : part === 'sets'
        ? sets.filter((set) => target.groups.some((group) => group.includes(set[0]?.[0] as Step)))
        : [target.groups];
    added = pools.flatMap((pool) =>
      setCount(pool, newCount(pool.length), draft.restFor(pool.at(-1) ?? []), draft),
    );
  }
  const isAddition = clause.says('add', 'another', 'more');
  target.groups = isAddition
    ? added.map((group) => group.filter((step) => draft.anatomy.efforts.includes(step)))
    : target.isPicked
      ? target.groups.filter((group) => draft.indexOf(group) >= 0)
      : draft.anatomy.reps;
  target.parts = ['reps'];
  clause.use(
    ...clause.left.filter(({ tag }) =>
      ['add', 'another', 'more', 'less', 'remove', 'drop'].includes(tag),
    ),
  );
  return true;
}
