import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { anatomyOf, ENDURANCE_TOP_PCT, RESTFUL_PCT, type Anatomy } from '../../outline/anatomy';

/** A step whose `kind` is the part that it plays. A hand-made workout may have called it otherwise. */
export interface RoleStep extends Step {
  writtenKind?: Step['kind'];
}

const LONGEST_END_SEC = 20 * 60;
const EASIEST_FILLER_PCT = 65;

/** Four or more equal steps that only rise, as in a ramp test. The easy ones are part of it. */
function findStaircase(steps: readonly Step[]) {
  const work = steps.filter((step) => step.kind === 'work');
  const isStair = (step: Step, below?: Step) =>
    !!below && step.durationSec === below.durationSec && step.targetPct > below.targetPct;
  const peak = steps.indexOf(work.toSorted((a, b) => b.targetPct - a.targetPct)[0] as Step);
  let foot = peak;
  while (steps[foot - 1]?.kind === 'work' && isStair(steps[foot] as Step, steps[foot - 1])) foot--;
  return peak - foot >= 3 ? steps.slice(foot, peak + 1) : [];
}

/** The easy steps at one end, from the outside in, for as long as they rise. */
function easyRun(steps: readonly Step[], topPct: number, mostSec: number) {
  const run: Step[] = [];
  for (const step of steps) {
    const isRising = step.targetPct > (run.at(-1)?.targetPct ?? 0);
    if (step.targetPct > topPct || !isRising || totalSeconds([...run, step]) > mostSec) break;
    run.push(step);
  }
  return run;
}

/** Copies of the steps, with the warm-up, rests and cool-down of a hand-made workout named as such. */
export function withRoles(written: readonly Step[]): RoleStep[] {
  const steps: RoleStep[] = written.map((step) => ({ ...step, writtenKind: step.kind }));
  const peakPct = Math.max(...steps.map((step) => step.targetPct));
  const stairs = findStaircase(steps);
  const mostSec = Math.min(LONGEST_END_SEC, totalSeconds(steps) * 0.4);
  const name = (kind: Step['kind'], inward: Step[], topPct: number) => {
    if (steps.some((step) => step.kind === kind)) return;
    const run = easyRun(inward, Math.min(topPct, peakPct - 1), mostSec);
    for (const step of run) if (step.kind === 'work' && !stairs.includes(step)) step.kind = kind;
  };
  const isByHand = steps.every((step) => step.kind === 'work' || step.kind === 'recovery');
  name('warmup', steps, isByHand ? ENDURANCE_TOP_PCT : RESTFUL_PCT);
  name('cooldown', steps.toReversed(), EASIEST_FILLER_PCT - 1);
  for (const step of anatomyOf(steps).rests)
    if (step.targetPct <= RESTFUL_PCT) step.kind = 'recovery';
  return steps;
}

export const asWritten = ({ writtenKind, ...step }: RoleStep): Step => ({
  ...step,
  kind: writtenKind ?? step.kind,
});

export function partsOf(steps: readonly Step[]): Anatomy {
  const anatomy = anatomyOf(steps);
  const stairs = anatomy.reps.length === 1 ? findStaircase(steps) : [];
  if (!anatomy.filler.some((step) => stairs.includes(step))) return anatomy;
  const efforts = steps.filter((step) => stairs.includes(step) || anatomy.efforts.includes(step));
  const filler = anatomy.filler.filter((step) => !stairs.includes(step));
  return { ...anatomy, efforts, filler, reps: [efforts], sets: [[efforts]] };
}
