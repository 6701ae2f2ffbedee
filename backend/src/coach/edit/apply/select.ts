import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { targetWatts } from '@smart-trainer/core/workout/watts';
import { Decline } from '../../answer';
import { LEVEL_ORDER, levelOf, type Level } from '../../sessions/levels';
import { firstValue, isPicked, type Figure, type Place, type Selection, type Trait } from '../ask';
import type { Draft } from './draft';

/** The steps that a rider thinks of as one thing: a warm-up, a rep, a rest or a set. */
export type Group = Step[];

const singly = (steps: readonly Step[]): Group[] => steps.map((step) => [step]);
const peakOf = (group: Group) => Math.max(...group.map((step) => step.targetPct));
const overlaps = (group: Group, steps: readonly Step[]) =>
  group.some((step) => steps.includes(step));

/** Whether "a set" is all the reps together, as in 5 x 3 min, and not one long block, as in 3 x 10 min. */
export function isOneSet({ anatomy: { reps, sets } }: Draft) {
  return sets.length === 1 && reps.length >= 4 && reps.every((rep) => totalSeconds(rep) <= 300);
}

/** Whether the groups are efforts of quite different kinds, such as tempo blocks and sprints. */
export function areUnlike(groups: Group[]) {
  const ranks = groups.map((group) => LEVEL_ORDER.indexOf(levelOf(peakOf(group))));
  return Math.max(...ranks) - Math.min(...ranks) >= 2;
}

function sideOf(reps: Group[], side: 1 | -1) {
  return reps.flatMap((rep) => {
    const middle = (peakOf(rep) + Math.min(...rep.map((step) => step.targetPct))) / 2;
    return singly(rep.filter((step) => (step.targetPct - middle) * side > 0));
  });
}

/** Riders call any short, very hard effort a sprint, and do not all draw the other lines alike. */
function ofLevel(level: Level, draft: Draft): Group[] {
  const work = draft.steps.filter((step) => step.kind === 'work');
  const isNear = (step: Step) =>
    level === 'sprint'
      ? step.targetPct > 120 && step.durationSec <= 30
      : [-4, 4].some((slack) => levelOf(step.targetPct + slack) === level);
  const exact = work.filter((step) => levelOf(step.targetPct) === level);
  const steps = exact.length > 0 ? exact : work.filter(isNear);
  const reps = draft.anatomy.reps.filter((rep) => rep.every((step) => steps.includes(step)));
  return reps.length > 0 ? reps : singly(steps);
}

function poolOf(selection: Selection, draft: Draft): Group[] {
  const { warmup, cooldown, reps, sets, rests, efforts, filler } = draft.anatomy;
  const inSets = sets.map((set) => draft.spanOf(set.flat()));
  if (selection.level) return ofLevel(selection.level, draft);
  switch (selection.part) {
    case 'warmup':
      return [warmup];
    case 'cooldown':
      return [cooldown];
    case 'rests':
      return singly(rests);
    case 'overs':
      return sideOf(reps, 1);
    case 'unders':
      return sideOf(reps, -1);
    case 'steady':
      return singly(
        draft.isSteady ? efforts : [...filler, ...rests.filter((step) => step.kind === 'work')],
      );
    case 'sets':
      return sets.length > 1 || (isOneSet(draft) && !selection.isPlural && !isPicked(selection))
        ? inSets
        : reps;
    case 'blocks':
      return sets.length > 1 ? inSets : reps;
    case 'main':
      return [draft.spanOf(efforts)];
    case 'everything':
      return singly(draft.steps);
    case 'others':
      return [];
    case 'steps':
      return singly(selection.within ? draft.steps : efforts);
    default:
      if (selection.within?.part === 'warmup' || selection.within?.part === 'cooldown')
        return singly(draft.steps);
      // A ramp has no rests, so its intervals are its steps.
      return reps.length === 1 && (isPicked(selection) || selection.isEach)
        ? singly(efforts)
        : reps;
  }
}

export function isLike(group: Group, figure: Figure, ftpWatts: number) {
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
    groups.filter((_, index) => Math.abs(index - (groups.length - 1) / 2) < 1 && groups.length > 2),
  odd: (groups) => groups.filter((_, index) => index % 2 === 0),
  even: (groups) => groups.filter((_, index) => index % 2 === 1),
  longest: highest(totalSeconds, 1),
  longer: highest(totalSeconds, 0.51),
  shortest: highest((group) => -totalSeconds(group), 1),
  shorter: highest((group) => -totalSeconds(group), 0.51),
  hardest: highest(peakOf, 1),
  easiest: highest((group) => -peakOf(group), 1),
};

function isAt(group: Group, { relation, anchor }: Place, draft: Draft) {
  const [start, end] = [draft.indexOf(group), draft.indexAfter(group)];
  if (relation === 'start' || relation === 'end') {
    const beyond = relation === 'start' ? draft.steps.slice(0, start) : draft.steps.slice(end);
    return beyond.every(
      (step) => step.kind !== 'work' || levelOf(step.targetPct) === levelOf(peakOf(group)),
    );
  }
  if (!anchor) return relation === 'between';
  const anchors = select(anchor, draft);
  const follows = anchors.some((one) => draft.indexAfter(one) === start);
  const precedes = anchors.some((one) => draft.indexOf(one) === end);
  return relation === 'after' ? follows : relation === 'before' ? precedes : follows && precedes;
}

function pick(pool: Group[], { places, trait, like }: Selection, draft: Draft) {
  const alike = like ? pool.filter((group) => isLike(group, like, draft.ftpWatts)) : pool;
  if (trait) return TRAITS[trait](alike);
  return (
    places?.map((place) => (place === 0 ? [] : (alike.at(place > 0 ? place - 1 : place) ?? []))) ??
    alike
  );
}

/** The groups that a selection means, in the order ridden. There may be none. */
export function find(selection: Selection, draft: Draft): Group[] {
  const { within, at, except = [] } = selection;
  const pool = poolOf(selection, draft).filter((group) => !at || isAt(group, at, draft));
  const pools = within
    ? select(within, draft).map((whole) => pool.filter((group) => overlaps(group, whole)))
    : [pool];
  const picked = pools.flatMap((some) => pick(some, selection, draft));
  if (picked.some((group) => group.length === 0)) return [];
  const spared = except.flatMap((one) =>
    select(
      one.part === 'ones' ? { ...one, part: selection.part, level: selection.level } : one,
      draft,
    ).flat(),
  );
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
