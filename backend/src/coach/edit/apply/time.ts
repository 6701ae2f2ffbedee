import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { findBlocks } from '@smart-trainer/core/workout/sets';
import { Decline } from '../../answer';
import { recovery, work } from '../../outline/outline';
import { fillWith } from '../../sessions/overlay';
import { firstValue, type Change, type Figure } from '../ask';
import type { Draft } from './draft';
import type { Group } from './groups';
import { newSeconds, pairSeconds, secondsIn } from './values';

const ON_OFF_PCT = 120;

/** Stretches or squeezes steps to a total, each keeping its share. */
export function scaleTo(steps: Step[], seconds: number) {
  const before = totalSeconds(steps);
  const isRound =
    seconds % (30 * steps.length) === 0 ||
    steps.some((step) => step.durationSec !== steps[0]?.durationSec);
  const grain = seconds / steps.length >= 120 && isRound ? 30 : 1;
  let [passed, edge] = [0, 0];
  steps.forEach((step, index) => {
    passed += step.durationSec;
    const isLast = index === steps.length - 1;
    const next = isLast ? seconds : Math.round((seconds * passed) / before / grain) * grain;
    step.durationSec = next - edge;
    edge = next;
  });
}

/** Gives a group a new length, and returns its steps. An over-under gets more or fewer turns, not longer ones. */
function resizeGroup(group: Group, seconds: number, draft: Draft): Group {
  if (seconds <= 0) throw new Decline('decline.noTimeLeft');
  if (seconds === totalSeconds(group)) return group;
  const [block, ...others] = findBlocks(group);
  const isPattern = !!block && others.length === 0 && block.rounds > 1 && block.steps.length > 1;
  if (isPattern) {
    const steps = draft.rebuild(group, fillWith(block.steps, seconds));
    // A set of 30/30s ends on an effort, as it did before.
    draft.remove(steps.slice(-1).filter((step) => step.kind === 'recovery'));
    return steps.filter((step) => draft.steps.includes(step));
  }
  scaleTo(group, seconds);
  return group;
}

/** "40/20s": new times for short reps and their rests, or a pattern to fill long ones. */
function setOnOff(groups: Group[], pair: Figure, draft: Draft): Group[] {
  const [on = 0, off = 0] = pairSeconds(pair);
  const { setRests, efforts } = draft.anatomy;
  return groups.map((group) => {
    const [step] = group;
    if (!step || group.length > 1 || !efforts.includes(step)) throw new Decline('edit.onOff');
    if (step.durationSec >= 2 * (on + off)) {
      const pattern = [work(on, Math.max(step.targetPct, ON_OFF_PCT)), recovery(off)];
      return draft
        .rebuild(group, fillWith(pattern, step.durationSec))
        .filter(({ kind }) => kind === 'work');
    }
    const rest = draft.steps[draft.indexAfter(group)];
    step.durationSec = on;
    if (rest?.kind === 'recovery' && !setRests.includes(rest)) rest.durationSec = off;
    return group;
  });
}

function lengthsFor(groups: Group[], change: Change, draft: Draft): number[] {
  const { figure, spread, from } = change;
  const lengths = groups.map(totalSeconds);
  const [firstSec = 0] = lengths;
  if (figure.unit === 'ratio') {
    const effortBefore = (rest: Group) =>
      draft.anatomy.reps.findLast((rep) => draft.indexOf(rep) < draft.indexOf(rest));
    return groups.map((rest) =>
      Math.round(totalSeconds(effortBefore(rest) ?? rest) * firstValue(figure)),
    );
  }
  if (figure.series === 'list') {
    if (figure.values.length !== groups.length)
      throw new Decline('edit.listLength', { count: groups.length });
    return figure.values.map((value) => secondsIn({ ...figure, values: [value] }, firstSec));
  }
  if (spread === 'total') {
    const share = newSeconds(totalSeconds(groups.flat()), change) / totalSeconds(groups.flat());
    return lengths.map((seconds) => Math.round(seconds * share));
  }
  if (spread === 'alternate' || (spread && (from || change.how === 'to')))
    throw new Decline('edit.unclear');
  const stride = newSeconds(firstSec, change) - firstSec;
  return lengths.map((seconds, index) =>
    spread ? firstSec + index * stride : newSeconds(seconds, change),
  );
}

/** Returns the groups as they now are, since some may have new steps. */
export function changeTime(groups: Group[], change: Change, draft: Draft): Group[] {
  if (change.figure.series === 'pair') return setOnOff(groups, change.figure, draft);
  const lengths = lengthsFor(groups, change, draft);
  const isWrongWay = (group: Group, index: number) =>
    ((lengths[index] ?? 0) - totalSeconds(group)) * change.sign < 0;
  if (groups.every(isWrongWay)) throw new Decline('edit.wrongWay');
  return groups.map((group, index) => resizeGroup(group, lengths[index] ?? 0, draft));
}
