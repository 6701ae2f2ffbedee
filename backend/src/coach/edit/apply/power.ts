import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { Decline } from '../../answer';
import { staircase } from '../../outline/expand';
import { LEVELS } from '../../sessions/levels';
import { isSeries, levelIn, type Change, type Figure } from '../ask';
import type { Draft } from './draft';
import { isUneven, peakOf, type Group } from './groups';
import { newPct, pctIn } from './values';

const RAMP = { stairs: 5, halfRise: 10, stride: 3 };

const pctsIn = (figure: Figure, step: Step, draft: Draft) =>
  figure.values.map((value) => pctIn({ ...figure, values: [value] }, step, draft));

/** The first and last power of a ramp, if the rider gave them. */
function endsOf({ from, figure, how }: Change, step: Step, draft: Draft) {
  if (how !== 'to') return undefined;
  if (figure.values.length === 2) return pctsIn(figure, step, draft);
  const unit = from?.unit === 'number' ? figure.unit : from?.unit;
  return [
    from && unit ? pctIn({ ...from, unit }, step, draft) : step.targetPct,
    pctIn(figure, step, draft),
  ];
}

/** One stretch of riding becomes a run of steps. */
function rampWithin(group: Group, step: Step, change: Change, draft: Draft) {
  const rise = RAMP.halfRise * (step.kind === 'cooldown' ? -1 : change.sign);
  const [targetPct = 0, endPct] = endsOf(change, step, draft) ?? [
    step.targetPct - rise,
    step.targetPct + rise,
  ];
  draft.rebuild(
    group,
    staircase({ ...step, durationSec: totalSeconds(group), targetPct, endPct }, RAMP.stairs),
  );
}

/** The power of each group, where they are not all to change alike. */
function seriesFor(groups: Group[], first: Step, change: Change, draft: Draft): number[] {
  const { figure, spread, how, sign } = change;
  const listed = pctsIn(figure, first, draft);
  if (spread === 'alternate' && listed.length > 1)
    return groups.map((_, index) => listed[index % listed.length] ?? 0);
  if (listed.length === groups.length && figure.series === 'list') return listed;
  if (!spread || spread === 'alternate' || listed.length > 2)
    throw new Decline('edit.listLength', { count: groups.length });
  const [start, end] = endsOf(change, first, draft) ?? [];
  if (start && end)
    return groups.map((_, index) =>
      Math.round(start + (index * (end - start)) / (groups.length - 1)),
    );
  const stride =
    how === 'nudge' ? sign * RAMP.stride : newPct(first, change, draft) - first.targetPct;
  return groups.map((_, index) => first.targetPct + index * stride);
}

/** Two figures for an over-under are its unders and its overs. */
function setBothSides(groups: Group[], pcts: number[]) {
  for (const group of groups) {
    const lowest = Math.min(...group.map((step) => step.targetPct));
    for (const step of group)
      step.targetPct = step.targetPct === lowest ? Math.min(...pcts) : Math.max(...pcts);
  }
}

export function changePower(said: Group[], change: Change, draft: Draft) {
  const { figure, spread } = change;
  // A ramp is one effort, whose steps are what differ.
  const isOfSteps = said.length === 1 && (spread === 'stepwise' || figure.values.length > 2);
  const groups = isOfSteps ? said.flat().map((step) => [step]) : said;
  const [first] = groups.flat();
  if (!first) return;
  if (isSeries(figure) && figure.values.length === 2 && groups.every(isUneven))
    return setBothSides(groups, pctsIn(figure, first, draft));
  if (spread === 'ramp' && groups.length === 1)
    return rampWithin(groups.flat(), first, change, draft);
  if (spread ?? isSeries(figure)) {
    const pcts = seriesFor(groups, first, change, draft);
    return groups.forEach((group, index) => {
      const shift = (pcts[index] ?? 0) - (group[0]?.targetPct ?? 0);
      for (const step of group) step.targetPct += shift;
    });
  }
  const level = levelIn(figure);
  if (level && groups.some((group) => totalSeconds(group) > 2 * LEVELS[level].effortSec.max))
    throw new Decline('edit.tooLongFor');
  // A bare number is percent or watts for all of the steps, by the hardest of them.
  const hardest = { ...first, targetPct: peakOf(groups.flat()) };
  const isBare = figure.unit === 'number' && ['to', 'atMost', 'atLeast'].includes(change.how);
  const settled: Change = isBare
    ? { ...change, figure: { unit: 'percent', values: [pctIn(figure, hardest, draft)] } }
    : change;
  const steps = groups.flat().map((step) => ({ step, pct: newPct(step, settled, draft) }));
  if (steps.every(({ step, pct }) => (pct - step.targetPct) * change.sign < 0))
    throw new Decline('edit.wrongWay');
  for (const { step, pct } of steps) step.targetPct = pct;
}
