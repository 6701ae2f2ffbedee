import { areSameSteps, totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { targetWatts } from '@smart-trainer/core/workout/watts';
import { Decline } from '../../answer';
import { levelOf } from '../../sessions/levels';
import {
  firstValue,
  isWholeRide,
  namesOne,
  type Figure,
  type Place,
  type Selection,
  type Trait,
} from '../ask';
import type { Draft } from './draft';
import { peakOf, poolOf, type Group } from './groups';

const overlaps = (group: Group, steps: readonly Step[]) =>
  group.some((step) => steps.includes(step));

export function isLike(group: Group, figure: Figure, ftpWatts: number) {
  if (figure.effort) return levelOf(peakOf(group)) === figure.effort;
  const value = firstValue(figure);
  const facts = (step: Step) => ({
    time: [totalSeconds(group)],
    percent: [Math.round(step.targetPct)],
    watts: [-1, 0, 1].map((slack) => targetWatts(ftpWatts, step.targetPct) + slack),
    rpm: [step.cadenceRpm],
  });
  const matches = (step: Step) =>
    Object.entries(facts(step)).some(
      ([unit, values]) =>
        (unit === figure.unit || figure.unit === 'number') && values.includes(value),
    );
  return group.every(matches) || (figure.unit === 'number' && totalSeconds(group) === value * 60);
}

/** Those at the top of a measure, or in its upper half. None, where they are all alike. */
const highest = (measure: (group: Group) => number, share: number) => (groups: Group[]) => {
  const values = groups.map(measure);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? [] : groups.filter((group) => measure(group) >= min + (max - min) * share);
};

const TRAITS: Record<Trait, (groups: Group[]) => Group[]> = {
  middle: (groups) =>
    groups.filter(
      (_, index) => Math.abs(index - (groups.length - 1) / 2) < 1 && groups.length !== 2,
    ),
  odd: (groups) => groups.filter((_, index) => index % 2 === 0),
  even: (groups) => groups.filter((_, index) => index % 2 === 1),
  longest: highest(totalSeconds, 1),
  longer: highest(totalSeconds, 0.51),
  shortest: highest((group) => -totalSeconds(group), 1),
  shorter: highest((group) => -totalSeconds(group), 0.51),
  // The top of a pyramid is its longest effort, and that of a ramp its hardest.
  peak: (groups) =>
    [TRAITS.longest(groups), TRAITS.hardest(groups)].find((some) => some.length === 1) ?? [],
  hardest: highest(peakOf, 1),
  easiest: highest((group) => -peakOf(group), 1),
};

/** Those of a pool that are at a place. */
function thoseAt(pool: Group[], { relation, anchor }: Place, isOne: boolean, draft: Draft) {
  if (relation === 'start' || relation === 'end') {
    const outside = (group: Group) =>
      relation === 'start'
        ? draft.steps.slice(0, draft.indexOf(group))
        : draft.steps.slice(draft.indexAfter(group));
    const isOtherWork = (step: Step, group: Group) =>
      step.kind === 'work' && levelOf(step.targetPct) !== levelOf(peakOf(group));
    return pool.filter((group) => !outside(group).some((step) => isOtherWork(step, group)));
  }
  if (!anchor) return relation === 'between' ? pool : [];
  if (anchor.part === 'it' && draft.anatomy.reps.length > 1)
    throw new Decline('edit.which', { words: anchor.words });
  const anchored = select(anchor, draft).flat();
  // "The efforts after the peak" are all that follow, where "the rests after them" are each the next.
  if (relation !== 'between' && pool.every((group) => draft.isEffort(group))) {
    const later = pool.filter((group) => draft.indexOf(group) >= draft.indexAfter(anchored));
    const earlier = pool.filter((group) => draft.indexAfter(group) <= draft.indexOf(anchored));
    if (isOne) return relation === 'after' ? later.slice(0, 1) : earlier.slice(-1);
    return relation === 'after' ? later : earlier;
  }
  const anchors = new Set(anchored);
  return pool.filter((group) => {
    const [follows, precedes] = [draft.indexOf(group) - 1, draft.indexAfter(group)].map((index) =>
      anchors.has(draft.steps[index] as Step),
    );
    const isInside = anchors.has(group[0] as Step);
    return !isInside && (follows || relation === 'before') && (precedes || relation === 'after');
  });
}

/** "The 65% part" and "the 95s" may be any steps, where no effort is like that and they are alike or all meant. */
function poolLike(selection: Selection, draft: Draft) {
  const { like = [], part, level } = selection;
  const fits = (group: Group) => like.every((figure) => isLike(group, figure, draft.ftpWatts));
  const groups = poolOf(selection, draft).filter(fits);
  const isAnyStep = like.length > 0 && !level && ['ones', 'steps', 'blocks'].includes(part);
  if (groups.length > 0 || !isAnyStep) return groups;
  const steps = draft.steps.map((step) => [step]).filter(fits);
  return selection.isEach || steps.every((group) => areSameSteps(group, steps[0] ?? []))
    ? steps
    : [];
}

function pick(alike: Group[], { places, trait, total }: Selection) {
  if (total && total !== alike.length) return [];
  // "The long bit" of a steady ride stands out from its ends.
  if (alike.length === 1 && (trait === 'longer' || trait === 'longest')) return alike;
  if (trait) return TRAITS[trait](alike);
  const groupAt = (place: number) => alike[place < 0 ? alike.length + place : place - 1] ?? [];
  return places?.map(groupAt) ?? alike;
}

/** The groups that a selection means, in the order ridden. There may be none. */
export function find(selection: Selection, draft: Draft): Group[] {
  const { within, at, except = [] } = selection;
  const pinned = draft.pinned.get(selection) ?? [];
  if (pinned.length > 0 && pinned.flat().every((step) => draft.steps.includes(step))) return pinned;
  const alike = poolLike(selection, draft);
  const pool = at ? thoseAt(alike, at, namesOne(selection), draft) : alike;
  const pools = within
    ? select(within, draft).map((whole) => pool.filter((group) => overlaps(group, whole)))
    : [pool];
  const picked = pools.flatMap((some) => pick(some, selection));
  if (picked.some((group) => group.length === 0)) return [];
  const { part, level } = selection;
  const excepted = except.map((one) => (one.part === 'ones' ? { ...one, part, level } : one));
  const spared = excepted.flatMap((one) => select(one, draft).flat());
  return pool.filter((group) => picked.includes(group) && !overlaps(group, spared));
}

/** As `find`, and declines where the workout has no such thing. */
export function select(selection: Selection, draft: Draft): Group[] {
  const groups = find(selection, draft);
  if (groups.length === 0) throw new Decline('decline.noSuchPart', { words: selection.words });
  return groups;
}

export const EFFORTS: Selection = { part: 'reps', isPlural: true, words: 'the efforts' };

/** Leaves out what the rider said to keep, unless that is all that this ask names. */
export function withoutKept(groups: Group[], draft: Draft) {
  const free = groups.filter((group) => !group.every((step) => draft.kept.has(step)));
  return free.length > 0 ? free : groups;
}

/** The groups of a whole subject, or the efforts where it names nothing in particular. */
export const selectAll = (subject: Selection[], draft: Draft) =>
  (subject.every(isWholeRide) ? [EFFORTS] : subject).flatMap((one) =>
    withoutKept(select(one, draft), draft),
  );
