import type { Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { percentOfFtp, targetWatts } from '@smart-trainer/core/workout/watts';
import { inPercent } from '../language/power';
import { is, middleOf, valueOf, type Token } from '../language/token';
import { staircase } from '../outline/expand';
import { EASY_PCT } from '../outline/outline';
import { hardLevelFor, targetFor } from '../sessions/levels';
import type { Clause } from './clause';
import { degreeOf, directionOf, isDestination } from './direction';
import type { Draft } from './draft';
import type { Target } from './target';

/** Figures below these are amounts to go up or down by. Nobody asks to ride at them. */
const LEAST_TARGET = { percent: 40, watts: 80 };
const USUAL_RPM = 90;

type NewPower = (step: Step) => number;

function byAmount(figure: Token, direction: number, { reading: { ftpWatts } }: Draft): NewPower {
  const amount = direction * middleOf(figure);
  if (!is(figure, 'watts')) return (step) => step.targetPct + amount;
  return (step) => percentOfFtp(ftpWatts, targetWatts(ftpWatts, step.targetPct) + amount);
}

/** The power that a clause asks of a step, if it asks for one. */
export function takePower(clause: Clause, draft: Draft): NewPower | undefined {
  const direction = directionOf(clause, 'power');
  const figure = clause.find('percent', 'watts');
  if (figure) {
    const isSmall =
      valueOf(figure) < (is(figure, 'watts') ? LEAST_TARGET.watts : LEAST_TARGET.percent);
    const isAmount =
      is(clause.near(figure, -1), 'by') || (isSmall && !isDestination(clause, figure));
    if (isAmount && direction === 0) return undefined;
    clause.use(figure);
    if (isAmount) return byAmount(figure, direction, draft);
    const pcts = inPercent(figure, 0, draft.reading);
    return () => (figure.link === 'to' ? (pcts.values.at(-1) ?? 0) : middleOf(pcts));
  }
  if (clause.take('ftp')) return () => 100;
  const level = clause.take('level')?.level;
  if (level) return (step) => targetFor(level, step.durationSec);
  const isPowerWord = clause.says('harder', 'easier', 'power');
  if (direction !== 0 && isPowerWord)
    return (step) => step.targetPct + direction * degreeOf(clause, [3, 5, 10]);
  if (clause.take('allOut', 'max'))
    return (step) =>
      Math.max(step.targetPct + 10, targetFor(hardLevelFor(step.durationSec), step.durationSec));
  if (clause.take('easy'))
    return (step) =>
      step.targetPct > 75 ? targetFor('endurance') : Math.min(EASY_PCT, step.targetPct - 5);
  if (clause.take('hard')) return (step) => step.targetPct + 10;
  return undefined;
}

/** "Each 3% harder than the last", "build from 90 to 105%", "at 90, 95 and 100%". */
function progress(clause: Clause, { groups }: Target, draft: Draft) {
  const figure = clause.find('percent', 'watts');
  const values = figure ? inPercent(figure, 0, draft.reading).values : [];
  const isList =
    values.length === groups.length &&
    values.length > 1 &&
    figure?.link !== 'to' &&
    figure?.link !== 'dash';
  if (
    values.length === 2 &&
    !isList &&
    (clause.has('alternate') || figure?.link === 'and' || figure?.link === 'slash')
  ) {
    clause.use(figure);
    clause.take('alternate');
    // Within an over-under the lower figure is the under. Otherwise the efforts take turns.
    groups.forEach((group, index) => {
      const lowest = Math.min(...group.map((step) => step.targetPct));
      for (const step of group)
        step.targetPct =
          group.length > 1
            ? Math[step.targetPct === lowest ? 'min' : 'max'](...values)
            : (values[index % 2] ?? 0);
    });
    return true;
  }
  if (!isList && !clause.has('progress', 'ramp')) return false;
  clause.use(figure);
  const [first = 0, last] = values;
  const [only] = groups.length === 1 ? groups : [];
  if (only?.[0]) {
    const durationSec = only.reduce((sum, step) => sum + step.durationSec, 0);
    const [targetPct, endPct] = last
      ? [first, last]
      : first >= LEAST_TARGET.percent
        ? [only[0].targetPct, first]
        : [only[0].targetPct - 10, only[0].targetPct + 10];
    const isFalling = only[0].kind === 'cooldown' && !last;
    draft.replace(
      only,
      staircase(
        {
          ...only[0],
          durationSec,
          ...(isFalling ? { targetPct: endPct, endPct: targetPct } : { targetPct, endPct }),
        },
        5,
      ),
    );
    return true;
  }
  const base = groups[0]?.[0]?.targetPct ?? 0;
  const stride = last
    ? (last - first) / (groups.length - 1)
    : (directionOf(clause, 'power') || 1) * (first || 3);
  groups.forEach((group, index) => {
    const pct = isList ? (values[index] ?? 0) : Math.round((last ? first : base) + index * stride);
    const shift = pct - (group[0]?.targetPct ?? 0);
    for (const step of group) step.targetPct += shift;
  });
  return true;
}

export function changePower(clause: Clause, target: Target, draft: Draft) {
  if (progress(clause, target, draft)) return true;
  const isExact = clause.has('percent', 'watts');
  const power = takePower(clause, draft);
  if (!power) return false;
  for (const step of target.groups.flat()) {
    const pct = power(step);
    step.targetPct = isExact ? pct : Math.min(pct, WORKOUT_LIMITS.targetPct.max);
  }
  return true;
}

export function changeCadence(clause: Clause, { groups }: Target) {
  const figure = clause.take('rpm');
  if (!figure && !clause.has('cadence', 'faster', 'slower')) return false;
  const direction = directionOf(clause, 'cadence');
  const isRemoved = !figure && clause.says('remove', 'not');
  const isAmount = !!figure && valueOf(figure) < WORKOUT_LIMITS.cadenceRpm.min;
  const isCompared =
    !figure && clause.says('raise', 'lower', 'harder', 'faster', 'slower', 'drop', 'more', 'less');
  clause.use(...clause.left.filter((token) => !figure && is(token, 'harder', 'raise', 'lower')));
  for (const step of groups.flat()) {
    const now = step.cadenceRpm ?? USUAL_RPM;
    if (isRemoved) step.cadenceRpm = null;
    else if (isAmount) step.cadenceRpm = now + (direction || 1) * valueOf(figure);
    else if (figure)
      step.cadenceRpm = Math.round(
        figure.link === 'to' && clause.says('from')
          ? (figure.values.at(-1) ?? 0)
          : middleOf(figure),
      );
    else step.cadenceRpm = now + (isCompared ? direction * degreeOf(clause, [5, 10, 20]) : 0);
  }
  return true;
}
