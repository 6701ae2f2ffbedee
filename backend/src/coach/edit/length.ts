import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { findBlocks } from '@smart-trainer/core/workout/sets';
import { Decline } from '../answer';
import { is, middleOf, valueOf } from '../language/token';
import { drawBookend, usualBookendSec } from '../outline/bookends';
import { expand } from '../outline/expand';
import { fillWith } from '../sessions/overlay';
import type { Clause } from './clause';
import { degreeOf, directionOf, isDestination } from './direction';
import type { Draft } from './draft';
import type { Target } from './target';

type NewLength = (seconds: number) => number;

const rounded = (seconds: number) => {
  const grain = seconds >= 1800 ? 300 : seconds >= 240 ? 60 : seconds >= 60 ? 15 : 5;
  return Math.round(seconds / grain) * grain;
};

/** The length that a clause asks of something, if it asks for one. */
export function takeLength(clause: Clause): NewLength | undefined {
  const direction = directionOf(clause, 'time');
  const figure = clause.take('time');
  if (figure) {
    const seconds = figure.link === 'to' ? (figure.values.at(-1) ?? 0) : middleOf(figure);
    if (direction === 0 || isDestination(clause, figure)) return () => seconds;
    // In "a longer warm-up, 15 min" the time is the new length. In "5 min longer" it is the change.
    const word = clause.tokens.findIndex((token) => is(token, 'longer', 'shorter'));
    const isStated =
      word >= 0 && word < clause.tokens.indexOf(figure) && !is(clause.near(figure, -1), 'by');
    return (now) =>
      isStated && (direction > 0 ? seconds > now : seconds < now && seconds >= now / 3)
        ? seconds
        : now + direction * seconds;
  }
  if (clause.take('double')) return (now) => now * 2;
  const isHalf = clause.left.some((token) => is(token, 'number') && valueOf(token) === 0.5);
  if (clause.take('halve') ?? (isHalf && clause.take('number')))
    return (now) => Math.round(now / 2);
  if (!clause.has('longer', 'shorter')) return undefined;
  const percent =
    clause.has('harder', 'easier') || valueOf(clause.find('percent')) > 50
      ? undefined
      : clause.take('percent');
  if (percent) return (now) => Math.round(now * (1 + (direction * valueOf(percent)) / 100));
  return (now) => rounded(now * (1 + direction * degreeOf(clause, [0.15, 0.25, 0.5])));
}

/** Stretches or squeezes steps to a total, each keeping its share. */
export function scaleTo(steps: Step[], seconds: number) {
  const before = totalSeconds(steps);
  const grain = seconds / steps.length >= 120 ? 30 : 1;
  let [passed, edge] = [0, 0];
  steps.forEach((step, index) => {
    passed += step.durationSec;
    const next =
      index === steps.length - 1
        ? seconds
        : Math.round((seconds * passed) / before / grain) * grain;
    step.durationSec = next - edge;
    edge = next;
  });
}

function resizeGroup(group: Step[], seconds: number, draft: Draft) {
  if (seconds < 0) throw new Decline('decline.noTimeLeft');
  if (seconds === 0) return draft.remove(group);
  const [block, ...others] = findBlocks(group);
  const isPattern = !!block && others.length === 0 && block.rounds > 1 && block.steps.length > 1;
  // An over-under gets more or fewer turns, not longer ones.
  if (isPattern) draft.replace(group, expand(fillWith(block.steps, seconds), draft.reading.notes));
  else scaleTo(group, seconds);
}

export function addBookend(
  end: 'warmup' | 'cooldown',
  draft: Draft,
  durationSec = usualBookendSec(end, draft.seconds),
) {
  const peakPct = Math.max(...draft.steps.map((step) => step.targetPct));
  const steps = drawBookend(end, { durationSec }, peakPct);
  draft.splice(end === 'warmup' ? 0 : draft.steps.length, 0, steps);
  return steps;
}

export function changeLength(clause: Clause, target: Target | undefined, draft: Draft) {
  const ratio = target?.parts.includes('rests') ? clause.take('ratio') : undefined;
  if (target && ratio) {
    for (const rest of target.groups) {
      const rep = draft.anatomy.reps.findLast((one) => draft.indexOf(one) < draft.indexOf(rest));
      scaleTo(rest, Math.round(totalSeconds(rep ?? rest) * valueOf(ratio)));
    }
    return true;
  }
  const length = takeLength(clause);
  if (!length) return false;
  if (!target || target.parts.includes('everything')) {
    draft.wantedSec = length(draft.wantedSec ?? totalSeconds(draft.original));
    return true;
  }
  if (clause.take('progress')) {
    let seconds = totalSeconds(target.groups[0] ?? []);
    for (const group of target.groups.slice(1))
      resizeGroup(group, (seconds = length(seconds)), draft);
    return true;
  }
  if (clause.take('dose')) target.groups = [target.groups.flat()];
  target.groups = target.groups.map((group, index) => {
    const part = target.parts[index];
    if (group.length === 0 && (part === 'warmup' || part === 'cooldown'))
      return addBookend(part, draft, length(0) || undefined);
    const spanned =
      target.parts[0] === 'sets'
        ? draft.steps.slice(draft.indexOf(group), draft.indexAfter(group))
        : group;
    const [start, after] = [draft.indexOf(spanned), draft.steps.length - draft.indexAfter(spanned)];
    const count = draft.steps.length;
    resizeGroup(spanned, length(totalSeconds(spanned)), draft);
    return draft.steps.length === count && draft.steps.includes(spanned[0] as Step)
      ? group
      : draft.steps.slice(start, draft.steps.length - after);
  });
  return true;
}
