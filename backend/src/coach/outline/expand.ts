import { clamp } from '@smart-trainer/core/range';
import type { Step } from '@smart-trainer/core/workout/intervals';
import { WORKOUT_LIMITS } from '@smart-trainer/core/workout/limits';
import { Decline, type Notes } from '../answer';
import { sayDuration } from '../messages';
import { isSet, sumOver, type OutlineStep, type Part } from './outline';

const { intervalSec, intervalCount, targetPct, cadenceRpm, totalSec } = WORKOUT_LIMITS;
const RAMP_STEPS = { min: 3, max: 10 };

/** Shares that add up exactly, each a round length where possible. */
export function shareOut(seconds: number, shares: number): number[] {
  const grain = [60, 30, 15].find((size) => seconds / shares >= 2 * size) ?? 1;
  const edge = (index: number) =>
    index === shares ? seconds : Math.round((seconds * index) / shares / grain) * grain;
  return Array.from({ length: shares }, (_, index) => edge(index + 1) - edge(index));
}

/** A ramp as a run of steps, fewer than asked where they would be too short. */
export function staircase({ endPct, ...step }: OutlineStep, stairs: number): Step[] {
  const count = Math.min(stairs, Math.floor(step.durationSec / intervalSec.min));
  if (endPct === undefined || endPct === step.targetPct || count < 2) return [step];
  const rise = (endPct - step.targetPct) / (count - 1);
  return shareOut(step.durationSec, count).map((durationSec, index) => {
    const pct = step.targetPct + rise * index;
    const isEnd = index === 0 || index === count - 1;
    return { ...step, durationSec, targetPct: isEnd ? Number(pct.toFixed(2)) : Math.round(pct) };
  });
}

export function refuseTooMany(count: number) {
  if (count > intervalCount.max) throw new Decline('decline.tooMany', intervalCount);
}

export function refuseLength(seconds: number) {
  const limits = { min: totalSec.min / 60, max: totalSec.max / 60, time: sayDuration(seconds) };
  if (seconds > totalSec.max) throw new Decline('decline.tooLong', limits);
  if (seconds < totalSec.min) throw new Decline('decline.tooShort', limits);
}

function unroll(part: Part): Step[] {
  if (!isSet(part)) {
    return staircase(part, clamp(Math.round(part.durationSec / 120), RAMP_STEPS));
  }
  const round = part.parts.flatMap(unroll);
  const between = part.between ? unroll(part.between) : [];
  if (round.length === 0) return [];
  return Array.from({ length: part.rounds }, (_, index) =>
    index === 0 ? round : [...between, ...round],
  ).flat();
}

/** Brings a step inside the limits of one interval, and says what that changed. */
function withinLimits(step: Step, notes: Notes): Step {
  const fitted = {
    kind: step.kind,
    durationSec: Math.max(Math.round(step.durationSec), intervalSec.min),
    targetPct: clamp(Number(step.targetPct.toFixed(2)), targetPct),
    cadenceRpm: step.cadenceRpm == null ? null : clamp(Math.round(step.cadenceRpm), cadenceRpm),
  };
  if (step.durationSec < intervalSec.min) notes.add('note.stretched', intervalSec);
  if (step.targetPct > targetPct.max) notes.add('note.powerCapped', targetPct);
  if (step.targetPct < targetPct.min) notes.add('note.powerRaised', targetPct);
  if (Math.abs((step.cadenceRpm ?? 0) - (fitted.cadenceRpm ?? 0)) >= 1) {
    notes.add('note.cadenceLimited', cadenceRpm);
  }
  return fitted;
}

/** The steps of some parts, in the order ridden. */
export function expand(parts: readonly Part[], notes: Notes): Step[] {
  refuseTooMany(sumOver(parts, () => 1));
  return parts.flatMap(unroll).map((step) => withinLimits(step, notes));
}

export const splitLong = (step: Step): Step[] =>
  shareOut(step.durationSec, piecesOf(step.durationSec)).map((durationSec) => ({
    ...step,
    durationSec,
  }));

/** Rounding to whole minutes must not push a piece over the limit. */
function piecesOf(seconds: number) {
  const pieces = Math.ceil(seconds / intervalSec.max);
  return Math.max(...shareOut(seconds, pieces)) > intervalSec.max ? pieces + 1 : pieces;
}
