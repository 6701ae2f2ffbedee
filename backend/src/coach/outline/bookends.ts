import { clamp } from '@smart-trainer/core/range';
import type { Step } from '@smart-trainer/core/workout/intervals';
import { staircase } from './expand';
import type { Sketch } from './outline';

export const ENDS = ['warmup', 'cooldown'] as const;
export type End = (typeof ENDS)[number];

const SHARE = {
  warmup: { ofTotal: 0.2, minutes: { min: 5, max: 15 } },
  cooldown: { ofTotal: 0.11, minutes: { min: 3, max: 10 } },
};

/** The warm-up or cool-down that suits a ride of this length. */
export function usualBookendSec(end: End, totalSec: number) {
  const { ofTotal, minutes } = SHARE[end];
  const usual = clamp(Math.round((totalSec / 60) * ofTotal), minutes) * 60;
  // In a very short ride even the least would leave nothing in between.
  return Math.min(usual, Math.round(totalSec / 4 / 30) * 30);
}

/** Rises towards, or falls away from, the hardest riding of the main part. */
export function drawBookend(
  end: End,
  { durationSec = 0, targetPct, cadenceRpm }: Sketch,
  peakPct: number,
): Step[] {
  if (durationSec === 0) return [];
  const step = { kind: end, durationSec, cadenceRpm };
  if (targetPct !== undefined) return [{ ...step, targetPct }];
  const low = Math.min(end === 'warmup' ? 50 : 45, Math.round(peakPct) - 5);
  if (end === 'cooldown') return [{ ...step, targetPct: Math.max(low, 30) }];
  const top = Math.min(peakPct > 105 ? 80 : 74, Math.round(peakPct) - 6);
  const stairs = top - low >= 8 && durationSec >= 180 ? 3 : 1;
  return staircase({ ...step, targetPct: Math.max(low, 30), endPct: top }, stairs);
}
