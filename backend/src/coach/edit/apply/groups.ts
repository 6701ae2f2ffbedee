import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { LEVEL_ORDER, levelOf, LEVELS, type Level } from '../../sessions/levels';
import { isEnd, isPicked, type Part, type Selection } from '../ask';
import type { Draft } from './draft';

/** The steps that a rider thinks of as one thing: a warm-up, a rep, a rest or a set. */
export type Group = Step[];

const singly = (steps: readonly Step[]): Group[] => steps.map((step) => [step]);
export const peakOf = (group: Group) => Math.max(...group.map((step) => step.targetPct));

/** Whether "a set" is all the reps together, as in 5 x 3 min, and not one long block, as in 3 x 10 min. */
export function isOneSet({ anatomy: { reps, sets } }: Draft) {
  return sets.length === 1 && reps.length >= 4 && reps.every((rep) => totalSeconds(rep) <= 300);
}

/** Whether the groups are efforts of quite different kinds, such as tempo blocks and sprints. */
export function areUnlike(groups: Group[]) {
  const ranks = groups.map((group) => LEVEL_ORDER.indexOf(levelOf(peakOf(group))));
  return Math.max(...ranks) - Math.min(...ranks) >= 2;
}

export const isUneven = (group: Group) =>
  group.some((step) => step.targetPct !== group[0]?.targetPct);

export function sideOf(reps: Group[], side: 1 | -1) {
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

/** All the intervals of the kind that a selection names, before any are picked from them. */
export function poolOf(selection: Selection, draft: Draft): Group[] {
  const { part, level, within, isEach, isPlural, at } = selection;
  const { warmup, cooldown, reps, sets, rests, setRests, efforts, filler } = draft.anatomy;
  const hasSets = sets.length > 1;
  const inSets = () => sets.map((set) => draft.spanOf(set.flat()));
  const isTheSet = !isPlural && !isPicked(selection) && isOneSet(draft);
  const isCalledEasy = selection.words.includes('easy');
  const ends = () => [warmup, cooldown].filter((end) => end.length > 0);
  const isRiding = (step: Step) =>
    filler.includes(step) ||
    (rests.includes(step) && (step.kind === 'work' || (at && isCalledEasy)));
  // A ramp or a warm-up has no rests, so its intervals are its steps.
  const intervals = () => {
    // So are those of a steady ride, which has no efforts to number.
    const isOfRows =
      selection.places &&
      (/\bvery\b/.test(selection.words)
        ? part === 'reps' && !within && draft.isByHand
        : draft.isEndurance && efforts.length === 1);
    if ((within && isEnd(within)) || isOfRows) return singly(draft.steps);
    // Beside VO2max efforts, a tempo block is none of "the hard ones".
    if (
      areUnlike(reps) &&
      !selection.trait &&
      /\bhard (rep|effort|one|interval)/.test(selection.words)
    )
      return reps.filter((rep) => peakOf(rep) > LEVELS.tempo.topPct);
    return reps.length === 1 && (isPicked(selection) || isEach) ? singly(efforts) : reps;
  };
  const pools: Partial<Record<Part, () => Group[]>> = {
    warmup: () => [warmup],
    cooldown: () => [cooldown],
    ends,
    rests: () => (rests.length === 0 && isCalledEasy ? ends() : singly(rests)),
    setRests: () => singly(hasSets ? setRests : rests),
    overs: () => sideOf(reps, 1),
    unders: () => sideOf(reps, -1),
    steady: () => singly(draft.isSteady ? efforts : draft.steps.filter(isRiding)),
    sets: () => (hasSets || isTheSet ? inSets() : reps),
    blocks: () => (hasSets ? inSets() : draft.isEndurance ? intervals() : reps),
    main: () => [draft.spanOf(efforts)],
    // "The opening bit" of a hand-made ride is its first row, where "the first step" of a ramp is not.
    steps: () =>
      singly(
        within || (selection.places && draft.isByHand && !/\b(step|stage)/.test(selection.words))
          ? draft.steps
          : efforts,
      ),
    everything: () => singly(draft.steps),
    ride: () => singly(draft.steps),
    others: () => [],
  };
  return level ? ofLevel(level, draft) : (pools[part] ?? intervals)();
}
