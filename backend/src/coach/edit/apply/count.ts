import { Decline } from '../../answer';
import { refuseTooMany } from '../../outline/expand';
import {
  firstValue,
  isEasyPart,
  isPicked,
  isSide,
  isWholeRide,
  namesOne,
  type Ask,
  type Change,
  type Rest,
  type Selection,
} from '../ask';
import { copyOf, type Draft } from './draft';
import { areUnlike, isOneSet, type Group } from './groups';
import { indexesOf, insertApart } from './places';
import { select, selectAll, withoutKept } from './select';
import { newCount, pctIn, secondsIn } from './values';

/** A count up to so many times that of one set is for each set. */
const MOST_SET_GROWTH = 1.25;

const repsIn = (group: Group, { anatomy }: Draft) =>
  anatomy.reps.filter((rep) => rep.every((step) => group.includes(step))).length;

/** Removes groups. A rep or a set takes one of the rests beside it along, unless one is named too. */
export function removeGroups(groups: Group[], draft: Draft) {
  const named = groups.flat();
  const hasNamedRest = (group: Group) =>
    [draft.indexOf(group) - 1, draft.indexAfter(group)].some((index) => {
      const step = draft.steps[index];
      return step?.kind === 'recovery' && named.includes(step);
    });
  const withRests = groups.filter((group) => repsIn(group, draft) > 0 && !hasNamedRest(group));
  for (const group of groups.toReversed())
    draft.remove(withRests.includes(group) ? [...group, ...draft.restOf(group)] : group);
  if (draft.steps.length === 0) throw new Decline('decline.nothing');
}

/** Repeats the last group until there are so many, or removes from the end. Returns the new ones. */
function setCount(
  groups: Group[],
  count: number,
  draft: Draft,
  { restTime, restPower }: Rest = {},
): Group[] {
  const last = groups.at(-1) ?? [];
  if (count < 1) throw new Decline('decline.nothing');
  refuseTooMany(count);
  const reps = repsIn(last, draft);
  const usual = reps > 1 ? draft.setRest : draft.restFor(last);
  const rest = {
    ...usual,
    durationSec: restTime ? secondsIn(restTime) : usual.durationSec,
    targetPct: pctIn(restPower, usual, draft),
  };
  const rests = reps === 0 && !restTime ? [] : [rest];
  const added = Array.from({ length: Math.max(0, count - groups.length) }, () => copyOf(last));
  if (added.length === 0) removeGroups(groups.slice(count), draft);
  else
    draft.insert(
      draft.indexAfter(last),
      added.flatMap((copy) => [...copyOf(rests), ...copy]),
    );
  return added;
}

const pairsOf = (steps: Group) =>
  steps.flatMap((_, index) => (index % 2 === 0 ? [steps.slice(index, index + 2)] : []));

/** "10 reps" of 2 sets of 8 is ten in each set, where "one more rep" is one in all. */
function poolsOf(selection: Selection, { how, figure }: Change, draft: Draft): Group[][] {
  if (selection.part === 'sets' && isOneSet(draft)) return [[draft.spanOf(draft.anatomy.efforts)]];
  const groups = select(selection, draft);
  const inSets = draft.anatomy.sets
    .map((set) => groups.filter((group) => set.flat().some((step) => step === group[0])))
    .filter((pool) => pool.length > 0);
  // The sets of over-unders are the efforts, and their reps are the pairs of steps in each.
  const hasTurns = groups.every((group) => group.length >= 4 && group.length % 2 === 0);
  if (selection.within && hasTurns && inSets.length === 1) return groups.map(pairsOf);
  if (selection.within) return inSets;
  if (areUnlike(groups) && !isPicked(selection) && selection.part !== 'steps')
    throw new Decline('edit.unlike');
  const mostInSet = Math.max(...inSets.map((pool) => pool.length));
  if (how === 'by' || how === 'nudge' || inSets.length < 2 || mostInSet < 2) return [groups];
  if (how === 'times' || firstValue(figure) <= mostInSet * MOST_SET_GROWTH) return inSets;
  throw new Decline('edit.perSet');
}

/** More or fewer reps or sets. Returns the ones that it added. */
export function changeCount(selection: Selection, change: Change, draft: Draft): Group[] {
  const isUncounted =
    isEasyPart(selection) || isSide(selection) || isWholeRide(selection) || draft.isEndurance;
  const isByPlace = !!selection.places && change.sign <= 0;
  if (isUncounted || isByPlace) throw new Decline('edit.notCounted', { words: selection.words });
  return poolsOf(selection, change, draft).flatMap((pool) => {
    if (change.from && firstValue(change.from) !== pool.length) throw new Decline('edit.notNow');
    const count = newCount(pool.length, change);
    if ((count - pool.length) * change.sign < 0) throw new Decline('edit.wrongWay');
    return setCount(pool, count, draft);
  });
}

export function remove({ subject }: Ask<'remove'>, draft: Draft) {
  const groups = subject.flatMap((selection) => {
    const found = select(selection, draft);
    const isUnclear =
      selection.part === 'ride' ||
      selection.part === 'it' ||
      (selection.part === 'steps' && !isPicked(selection) && !selection.at) ||
      (namesOne(selection) && found.length > 1);
    const isTheRide =
      draft.isEndurance && selection.part === 'reps' && !selection.level && !selection.places;
    if (isUnclear || isTheRide) throw new Decline('edit.which', { words: selection.words });
    return withoutKept(found, draft);
  });
  removeGroups(groups, draft);
}

/** Goes straight from some intervals to the cool-down. */
export function stop({ subject }: Ask<'stop'>, draft: Draft) {
  draft.remove(
    draft.steps.slice(draft.indexAfter(selectAll(subject, draft).flat()), draft.mainEnd),
  );
}

export function repeat({ subject, times, rest, place, words }: Ask<'repeat'>, draft: Draft) {
  const [selection = { part: 'main', words }, ...others] = subject.filter(
    (one) => !isWholeRide(one),
  );
  const steps = select(selection, draft).flat();
  if (others.length > 0 || draft.hasEffortsAmong(steps)) throw new Decline('edit.which', { words });
  const span = draft.spanOf(steps);
  const [index, ...more] = place ? indexesOf(place, draft) : [];
  if (index === undefined || index === draft.indexAfter(span))
    return void setCount([span], times, draft, rest);
  if (more.length > 0 || times !== 2 || rest?.restTime) throw new Decline('edit.where');
  insertApart(index, copyOf(span), draft.restFor(span), draft);
}
