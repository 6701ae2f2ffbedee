import type { Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { percentOfFtp, targetWatts } from '@smart-trainer/core/workout/watts';
import { ENDURANCE_TOP_PCT, RECOVERY_TOP_PCT, RESTFUL_PCT } from '../../outline/anatomy';
import { hardLevelFor, targetFor } from '../../sessions/levels';
import { firstValue, type Change, type Effort, type Figure } from '../ask';
import type { Draft } from './draft';

/** How far "a bit", a plain "harder" or "longer", and "a lot" go. Time goes by shares of itself. */
const NUDGES = {
  power: [3, 5, 10],
  cadence: [5, 10, 20],
  time: [0.15, 0.25, 0.5],
  count: [1, 1, 2],
};
const USUAL_RPM = 90;
const USUAL_SEC = 600;

/** A range means its middle. */
const middleOf = ({ values }: Figure) => ((values[0] ?? 0) + (values.at(-1) ?? 0)) / 2;
export const isNearer = (a: number, b: number, to: number) =>
  Math.abs(Math.log(a / to)) <= Math.abs(Math.log(b / to));
const nudgeOf = ({ field, figure, sign }: Change) =>
  sign * (NUDGES[field][firstValue(figure)] ?? 0);

/** A time with no unit is minutes or seconds, whichever is nearer to the present length. */
export function secondsIn(figure: Figure, nowSec = USUAL_SEC) {
  const value = middleOf(figure);
  if (figure.unit !== 'number') return Math.round(value);
  return Math.round(value < 10 || isNearer(value * 60, value, nowSec) ? value * 60 : value);
}

/** "40/20" is in seconds, and "4 on 2 off" in minutes. */
export const pairSeconds = ({ unit, values }: Figure) =>
  values.map((value) => (unit === 'number' && value < 10 ? value * 60 : value));

function pctOfEffort(effort: Effort, { durationSec, targetPct, kind }: Step) {
  const hardPct = targetFor(hardLevelFor(durationSec), durationSec);
  if (effort === 'allOut')
    return Math.min(Math.max(targetPct + 10, hardPct), WORKOUT_LIMITS.targetPct.max);
  if (effort === 'hard') return Math.max(targetPct + 5, hardPct);
  if (effort !== 'easy') return targetFor(effort, durationSec);
  return kind === 'work' && targetPct > ENDURANCE_TOP_PCT
    ? RESTFUL_PCT
    : Math.min(RECOVERY_TOP_PCT, targetPct);
}

/**
 * A power in percent of FTP, or the step's own where none is given. With no unit it is percent or watts,
 * whichever is nearer to the step's own.
 */
export function pctIn(figure: Figure | undefined, step: Step, { ftpWatts, notes }: Draft) {
  if (!figure) return step.targetPct;
  if (figure.effort) return pctOfEffort(figure.effort, step);
  const value = middleOf(figure);
  const asWatts = percentOfFtp(ftpWatts, value);
  const isGuessed =
    figure.unit === 'number' &&
    (value > WORKOUT_LIMITS.targetPct.max ||
      (value > 100 && isNearer(asWatts, value, step.targetPct)));
  if (isGuessed) notes.add('note.readAsWatts', { words: value });
  return isGuessed || figure.unit === 'watts' ? asWatts : value;
}

/** What a change makes of a value, given what its figure comes to. */
function changed(now: number, value: number, { how, sign }: Change) {
  if (how === 'by') return now + sign * value;
  if (how === 'times') return now * value;
  if (how === 'atMost') return Math.min(now, value);
  return how === 'atLeast' ? Math.max(now, value) : value;
}

export function newSeconds(now: number, change: Change) {
  if (change.how === 'times') return Math.round(now * firstValue(change.figure));
  if (change.how !== 'nudge')
    return changed(now, secondsIn(change.figure, change.how === 'by' ? now / 3 : now), change);
  const grain = now >= 2400 ? 300 : now >= 240 ? 60 : now >= 90 ? 15 : 5;
  return (
    now + change.sign * Math.max(1, Math.round(Math.abs(now * nudgeOf(change)) / grain)) * grain
  );
}

export function newPct(step: Step, change: Change, draft: Draft) {
  const { figure, how, sign } = change;
  if (how === 'nudge') return step.targetPct + nudgeOf(change);
  if (how === 'times') return step.targetPct * firstValue(figure);
  if (how !== 'by') return changed(step.targetPct, pctIn(figure, step, draft), change);
  if (figure.unit !== 'watts') return step.targetPct + sign * middleOf(figure);
  return percentOfFtp(
    draft.ftpWatts,
    targetWatts(draft.ftpWatts, step.targetPct) + sign * middleOf(figure),
  );
}

export function newRpm({ cadenceRpm }: Step, change: Change) {
  const now = cadenceRpm ?? USUAL_RPM;
  if (change.how === 'clear') return null;
  return Math.round(
    change.how === 'nudge' ? now + nudgeOf(change) : changed(now, middleOf(change.figure), change),
  );
}

export const newCount = (now: number, change: Change) =>
  change.how === 'nudge'
    ? now + nudgeOf(change)
    : Math.ceil(changed(now, middleOf(change.figure), change));
