import { Decline } from '../../answer';
import { refuseTooMany } from '../../outline/expand';
import { recovery } from '../../outline/outline';
import { firstValue, isPicked, type Ask, type Change, type Selection } from '../ask';
import { copyOf, type Draft } from './draft';
import { areUnlike, isOneSet, select, withoutKept, type Group } from './select';
import { newCount } from './values';

const SET_REST_SEC = 300;

/** Removes groups. A rep or a set takes one of the rests beside it along. */
export function removeGroups(groups: Group[], draft: Draft) {
  const { efforts, reps } = draft.anatomy;
  for (const group of groups.toReversed()) {
    const hasWholeRep = reps.some((rep) => rep.every((step) => group.includes(step)));
    const isOfEfforts = hasWholeRep && group.some((step) => efforts.includes(step));
    draft.remove(isOfEfforts ? [...group, ...draft.restOf(group)] : group);
  }
  if (draft.steps.length === 0) throw new Decline('decline.nothing');
}

function restAfterCopy(group: Group, draft: Draft) {
  const { efforts, reps, setRests } = draft.anatomy;
  const held = reps.filter((rep) => rep.some((step) => group.includes(step)));
  const isPartOfRep = held.flat().some((step) => !group.includes(step));
  if (isPartOfRep || !group.some((step) => efforts.includes(step))) return [];
  return [held.length > 1 ? (setRests[0] ?? recovery(SET_REST_SEC)) : draft.restFor(group)];
}

/** Repeats the last group until there are so many, or removes from the end. Returns the new ones. */
function setCount(groups: Group[], count: number, draft: Draft): Group[] {
  const last = groups.at(-1) ?? [];
  if (count < 1) throw new Decline('decline.nothing');
  refuseTooMany(count);
  const rest = restAfterCopy(last, draft);
  const added = Array.from({ length: Math.max(0, count - groups.length) }, () => copyOf(last));
  if (added.length === 0) removeGroups(groups.slice(count), draft);
  else
    draft.insert(
      draft.indexAfter(last),
      added.flatMap((copy) => [...copyOf(rest), ...copy]),
    );
  return added;
}

/** "10 reps" of 2 sets of 8 is ten in each set, where "one more rep" is one in all. */
function poolsOf(selection: Selection, change: Change, draft: Draft): Group[][] {
  const { sets } = draft.anatomy;
  const groups =
    selection.part === 'sets' && isOneSet(draft)
      ? [draft.spanOf(draft.anatomy.efforts)]
      : select(selection, draft);
  const inSets = sets
    .map((set) => groups.filter((group) => set.flat().includes(group[0] as Group[0])))
    .filter((pool) => pool.length > 0);
  if (selection.within) return inSets;
  if (areUnlike(groups) && !isPicked(selection)) throw new Decline('edit.unlike');
  const mostInSet = Math.max(...inSets.map((pool) => pool.length));
  if (change.how === 'by' || change.how === 'nudge' || inSets.length < 2 || mostInSet < 2)
    return [groups];
  if (change.how === 'times' || firstValue(change.figure) <= mostInSet * 1.25) return inSets;
  throw new Decline('edit.perSet');
}

/** More or fewer reps or sets. Returns the ones that it added. */
export function changeCount(selection: Selection, change: Change, draft: Draft): Group[] {
  const isCountable = ![
    'warmup',
    'cooldown',
    'rests',
    'overs',
    'unders',
    'everything',
    'steady',
  ].includes(selection.part);
  if (!isCountable || (isPicked(selection) && change.sign <= 0) || draft.isEndurance)
    throw new Decline('edit.notCounted', { words: selection.words });
  return poolsOf(selection, change, draft).flatMap((pool) => {
    const count = newCount(pool.length, change);
    if ((count - pool.length) * change.sign < 0) throw new Decline('edit.wrongWay');
    return setCount(pool, count, draft);
  });
}

export function remove({ subject }: Ask<'remove'>, draft: Draft) {
  const groups = subject.flatMap((selection) => {
    if (selection.part === 'ride' || selection.part === 'it')
      throw new Decline('edit.which', { words: selection.words });
    const found = select(selection, draft);
    const isOneOfMany =
      found.length > 1 &&
      !selection.isPlural &&
      !selection.isEach &&
      !selection.level &&
      !isPicked(selection) &&
      !selection.at &&
      selection.part !== 'everything' &&
      selection.part !== 'rests';
    if (isOneOfMany) throw new Decline('edit.which', { words: selection.words });
    return withoutKept(found, draft);
  });
  removeGroups(groups, draft);
}

export function repeat({ subject, times, words }: Ask<'repeat'>, draft: Draft) {
  const [selection = { part: 'main' as const, words }, ...others] = subject;
  if (others.length > 0) throw new Decline('edit.which', { words });
  const isWhole =
    selection.part === 'ride' || selection.part === 'it' || selection.part === 'everything';
  const groups = select(isWhole ? { ...selection, part: 'main' } : selection, draft);
  setCount([draft.spanOf(groups.flat())], times, draft);
}
