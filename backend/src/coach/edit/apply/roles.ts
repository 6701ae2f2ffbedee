import { isSameStep, totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { anatomyOf, ENDURANCE_TOP_PCT, RESTFUL_PCT, type Anatomy } from '../../outline/anatomy';

const LONGEST_END_SEC = 20 * 60;
const EASIEST_FILLER_PCT = 65;

/** Four or more equal steps that only rise, as in a ramp test. The easy ones are part of it. */
function findStaircase(steps: readonly Step[]) {
  const peakPct = Math.max(...steps.map((step) => step.targetPct));
  const top = steps.findIndex((step) => step.targetPct === peakPct);
  const leadsUp = (step: Step, above?: Step) =>
    step.kind === 'work' &&
    step.durationSec === above?.durationSec &&
    step.targetPct < above.targetPct;
  const foot =
    steps.findLastIndex((step, index) => index < top && !leadsUp(step, steps[index + 1])) + 1;
  return top - foot >= 3 ? steps.slice(foot, top + 1) : [];
}

/** The easy steps at one end, from the outside in, for as long as they rise. */
function easyRun(steps: readonly Step[], topPct: number, mostSec: number) {
  const run: Step[] = [];
  for (const step of steps) {
    const isRising = step.targetPct > (run.at(-1)?.targetPct ?? 0);
    // One that comes again among the efforts is their rest.
    const isRest =
      run.length > 0 &&
      steps.slice(run.length + 1, -run.length - 1).some((other) => isSameStep(step, other));
    if (step.targetPct > topPct || !isRising || isRest || totalSeconds([...run, step]) > mostSec)
      break;
    run.push(step);
  }
  return run;
}

/** Whether its rider called no interval a warm-up or cool-down. */
export const isByHand = (steps: readonly Step[]) =>
  steps.every(({ kind }) => kind === 'work' || kind === 'recovery');

/** Copies of the steps, with the warm-up, rests and cool-down of a hand-made workout named as such. */
export function withRoles(written: readonly Step[]): Step[] {
  const steps = written.map((step) => ({ ...step }));
  const peakPct = Math.max(...steps.map((step) => step.targetPct));
  const stairs = findStaircase(steps);
  const mostSec = Math.min(LONGEST_END_SEC, totalSeconds(steps) * 0.4);
  const name = (kind: Step['kind'], inward: Step[], topPct: number) => {
    if (steps.some((step) => step.kind === kind)) return;
    const run = easyRun(inward, Math.min(topPct, peakPct - 1), mostSec);
    for (const step of run) if (step.kind === 'work' && !stairs.includes(step)) step.kind = kind;
  };
  name('warmup', steps, isByHand(steps) ? ENDURANCE_TOP_PCT : RESTFUL_PCT);
  name('cooldown', steps.toReversed(), EASIEST_FILLER_PCT - 1);
  const { rests, efforts } = anatomyOf(steps);
  // The last effort may have a rest like the others.
  const after = steps[steps.findLastIndex((step) => efforts.includes(step)) + 1];
  const trailing =
    after && after !== steps.at(-1) && rests.some((rest) => isSameStep(rest, after)) ? [after] : [];
  for (const step of [...rests, ...trailing])
    if (step.targetPct <= RESTFUL_PCT) step.kind = 'recovery';
  return steps;
}

/** The longest rest of a pyramid parts no sets, since the rests on either side of it differ too. */
function withTrueSets(anatomy: Anatomy): Anatomy {
  const { reps, sets, rests, setRests } = anatomy;
  const lengths = new Set(
    rests.filter((rest) => !setRests.includes(rest)).map((rest) => rest.durationSec),
  );
  const areSets =
    lengths.size <= sets.length - 1 ||
    sets.every((set) => new Set(set.map(totalSeconds)).size === 1);
  return areSets ? anatomy : { ...anatomy, sets: [reps], setRests: [] };
}

export function partsOf(steps: readonly Step[]): Anatomy {
  const anatomy = anatomyOf(steps);
  const stairs = anatomy.reps.length === 1 ? findStaircase(steps) : [];
  if (!anatomy.filler.some((step) => stairs.includes(step))) return withTrueSets(anatomy);
  const efforts = steps.filter((step) => stairs.includes(step) || anatomy.efforts.includes(step));
  const filler = anatomy.filler.filter((step) => !stairs.includes(step));
  return { ...anatomy, efforts, filler, reps: [efforts], sets: [[efforts]] };
}
