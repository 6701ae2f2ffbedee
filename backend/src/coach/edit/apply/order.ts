import type { Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { RESTFUL_PCT } from '../../outline/anatomy';
import { isEnd, isSide, isWholeRide, type Ask, type Selection } from '../ask';
import type { Draft } from './draft';
import { isUneven, type Group } from './groups';
import { indexesOf, insertApart } from './places';
import { EFFORTS, select, selectAll } from './select';

/** One unbroken run of steps. Intervals with other efforts between them cannot move as one. */
function runOf(selection: Selection, draft: Draft) {
  const steps = select(selection, draft).flat();
  if (draft.hasEffortsAmong(steps) || isWholeRide(selection))
    throw new Decline('edit.which', { words: selection.words });
  return draft.spanOf(steps);
}

/** Puts each of the others in the place of its run. What lies between the runs stays put. */
function exchange(runs: Group[], others: Group[], draft: Draft) {
  const standIn = (step: Step) => {
    const index = runs.findIndex((run) => run.includes(step));
    if (index < 0) return [step];
    return runs[index]?.[0] === step ? (others[index] ?? []) : [];
  };
  draft.rearrange(draft.steps.flatMap(standIn));
}

const turnRound = (reps: Group[], draft: Draft) =>
  exchange(
    reps,
    reps.map((rep) => rep.toReversed()),
    draft,
  );

export function swap({ subject, words }: Ask<'swap'>, draft: Draft) {
  if (subject.every(isSide)) return turnRound(draft.anatomy.reps.filter(isUneven), draft);
  const runs = subject.map((selection) => runOf(selection, draft));
  if (new Set(runs.flat()).size < runs.flat().length) throw new Decline('edit.which', { words });
  exchange(runs, runs.toReversed(), draft);
}

/** Makes each over-under begin with its over, or with its under. */
export function lead({ subject }: Ask<'lead'>, draft: Draft) {
  const leaders = selectAll(subject, draft).flat();
  const isLed = (rep: Group) => leaders.some((step) => step === rep[0]);
  turnRound(
    draft.anatomy.reps.filter((rep) => isUneven(rep) && !isLed(rep)),
    draft,
  );
}

/** The rests go with the efforts, and each over-under stays the right way round. */
export function reverse({ subject }: Ask<'reverse'>, draft: Draft) {
  const groups = selectAll(subject, draft);
  if (groups.length === 1) return turnRound(groups, draft);
  const between = draft.hasEffortsAmong(groups.flat()) ? [] : draft.spanOf(groups.flat());
  const rests = between.filter((step) => !groups.flat().includes(step)).map((step) => [step]);
  const pieces = [...groups, ...rests].toSorted((a, b) => draft.indexOf(a) - draft.indexOf(b));
  exchange(pieces, pieces.toReversed(), draft);
}

export function move({ subject: [selection = EFFORTS], place }: Ask<'move'>, draft: Draft) {
  const run = runOf(selection, draft);
  // For a warm-up or cool-down, the start and the end are those of the whole ride.
  const edge = place.relation === 'start' ? [0] : place.relation === 'end' && [draft.steps.length];
  const [index, ...others] = (isEnd(selection) && !place.anchor && edge) || indexesOf(place, draft);
  if (
    index === undefined ||
    others.length > 0 ||
    (isEnd(selection) && place.anchor && index > draft.mainStart && index < draft.mainEnd)
  )
    throw new Decline('edit.where');
  if (index >= draft.indexOf(run) && index <= draft.indexAfter(run)) return;
  const [rest] = draft.isEffort(run) ? draft.restOf(run) : [];
  const usualRest = draft.restFor(run);
  const ahead = draft.steps.slice(0, index).filter((step) => !run.includes(step) && step !== rest);
  draft.remove(rest ? [...run, rest] : run);
  if (!rest) return insertApart(ahead.length, run, usualRest, draft);
  // Its rest goes on the side that has none.
  const [before, after] = [ahead.slice(-1), draft.steps.slice(ahead.length, ahead.length + 1)];
  const isRestLast =
    before.some((step) => step.targetPct <= RESTFUL_PCT) ||
    (draft.isEffort(after) && !draft.isEffort(before));
  draft.insert(ahead.length, isRestLast ? [...run, rest] : [rest, ...run]);
}
