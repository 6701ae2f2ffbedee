import { isSameStep, type Step } from '@smart-trainer/core/workout/intervals';
import { ZONE_TOPS_PCT } from '@smart-trainer/core/workout/zones';

export const [RECOVERY_TOP_PCT, ENDURANCE_TOP_PCT] = ZONE_TOPS_PCT;
/** At or below this, riding is a rest, a warm-up or a cool-down, whatever it is called. */
export const RESTFUL_PCT = 60;

/** The parts of a workout as a rider speaks of them. Each holds the workout's own step objects. */
export interface Anatomy {
  warmup: Step[];
  cooldown: Step[];
  efforts: Step[];
  /** Efforts that follow one another without a rest are one rep, as in an over-under. */
  reps: Step[][];
  /** Reps grouped by the longer rests between them. */
  sets: Step[][][];
  rests: Step[];
  setRests: Step[];
  /** Steady riding outside the efforts. */
  filler: Step[];
}

export function commonest<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Goes by power as well as by kind, since a hand-made workout may call every interval work. */
function findEfforts(steps: readonly Step[]) {
  const work = steps.filter((step) => step.kind === 'work');
  const peak = Math.max(...work.map((step) => step.targetPct));
  if (peak > ENDURANCE_TOP_PCT) return work.filter((step) => step.targetPct > ENDURANCE_TOP_PCT);
  const hasRests = steps.some((step) => step.kind === 'recovery');
  return work.filter((step) => !hasRests || step.targetPct === peak);
}

export function anatomyOf(steps: readonly Step[]): Anatomy {
  const efforts = findEfforts(steps);
  const isEffort = new Set(efforts);
  const first = steps.findIndex((step) => isEffort.has(step));
  const last = steps.findLastIndex((step) => isEffort.has(step));
  const others = steps.filter((step) => !isEffort.has(step));
  const ofKind = (kind: Step['kind']) => others.filter((step) => step.kind === kind);
  const isInside = new Set(steps.slice(first + 1, Math.max(last, 0)));
  const rests = others.filter(
    (step) => step.kind === 'recovery' || (step.kind === 'work' && isInside.has(step)),
  );

  const reps: Step[][] = [];
  const gaps: Step[][] = [];
  steps.slice(first, last + 1).forEach((step, index, main) => {
    const runs = isEffort.has(step) ? reps : gaps;
    const previous = main[index - 1];
    if (previous && isEffort.has(previous) === isEffort.has(step)) runs.at(-1)?.push(step);
    else runs.push([step]);
  });

  const usualRestSec = commonest(gaps.map((gap) => gap[0]?.durationSec)) ?? Infinity;
  const hasUsualRest = gaps.filter((gap) => gap[0]?.durationSec === usualRestSec).length > 1;
  const isSetRest = (step: Step) => hasUsualRest && step.durationSec >= usualRestSec * 1.5;
  const sets: Step[][][] = [];
  reps.forEach((rep, index) => {
    if (gaps[index - 1]?.some(isSetRest) ?? true) sets.push([]);
    sets.at(-1)?.push(rep);
  });

  const end = (kind: 'warmup' | 'cooldown', outside: Step[]) =>
    ofKind(kind).length > 0
      ? ofKind(kind)
      : outside.filter((step) => step.kind === 'work' && step.targetPct <= RESTFUL_PCT);
  const warmup = end('warmup', steps.slice(0, Math.max(first, 0)));
  const cooldown = end('cooldown', steps.slice(last + 1));

  return {
    warmup,
    cooldown,
    efforts,
    reps,
    sets,
    rests,
    setRests: gaps.flat().filter(isSetRest),
    filler: ofKind('work').filter((step) => ![...isInside, ...warmup, ...cooldown].includes(step)),
  };
}

export const isRising = (steps: readonly Step[]) =>
  steps.length >= 4 &&
  steps.every((step, index) => step.targetPct > (steps[index - 1]?.targetPct ?? 0));

export const isSameWorkout = (a: readonly Step[], b: readonly Step[]) =>
  a.length === b.length && a.every((step, index) => b[index] && isSameStep(step, b[index]));
