import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { say, sayDuration } from '../messages';
import { levelOf } from '../sessions/levels';
import type { Style } from '../sessions/mainSets';
import { anatomyOf, commonest, ENDURANCE_TOP_PCT, isRising, type Anatomy } from './anatomy';

/** Sessions that their intervals alone would not name. */
const NAMED_STYLES = [
  'tabata',
  'openers',
  'rampTest',
  'ftpTest',
  'race',
  'climb',
  'lowCadence',
  'highCadence',
] as const;

const averagePct = (steps: readonly Step[]) =>
  steps.reduce((sum, step) => sum + step.targetPct * step.durationSec, 0) / totalSeconds(steps);

const turns = (rep: Step[]) =>
  rep.filter((step, index) => {
    const [before, after] = [rep[index - 1], rep[index + 1]];
    if (!before || !after) return false;
    return (step.targetPct - before.targetPct) * (after.targetPct - step.targetPct) < 0;
  }).length;

function effortName(efforts: readonly Step[], rep: Step[]) {
  const isSurge = (step: Step) => step.durationSec <= 30 && step.targetPct >= 120;
  const held = rep.filter((step) => !isSurge(step));
  if (held.length < rep.length && totalSeconds(held) >= 0.8 * totalSeconds(rep))
    return say('effort.surges', { effort: say(`effort.${levelOf(averagePct(held))}`) });
  const isOverUnder = turns(rep) >= 2 && rep.some((step) => step.targetPct >= 100);
  return say(isOverUnder ? 'effort.overUnder' : `effort.${levelOf(averagePct(efforts))}`);
}

/** "3 x 8 min threshold" or "2 x 10 x 40/20s", where the reps are alike. */
function setName({ reps, sets, rests }: Anatomy, effort: string) {
  const repSec = totalSeconds(reps[0] ?? []);
  const isEven = sets.length > 1 && new Set(sets.map((set) => set.length)).size === 1;
  const count = isEven ? `${sets.length} x ${reps.length / sets.length}` : reps.length;
  const restSec = commonest(rests.map((rest) => rest.durationSec)) ?? Infinity;
  return repSec < 60 && restSec < 60
    ? say('name.onOff', { reps: count, on: repSec, off: restSec })
    : say('name.set', { reps: count, time: sayDuration(repSec), effort });
}

/** Whether the efforts are a small part of what is mostly an endurance ride. */
function isMostlyEndurance(steps: readonly Step[], { filler, rests }: Anatomy) {
  const steady = [...filler, ...rests].filter((step) => levelOf(step.targetPct) === 'endurance');
  return totalSeconds(steady) / totalSeconds(steps) >= (totalSeconds(steps) > 3600 ? 0.55 : 0.7);
}

/** A short name that says what the main part is: "3 x 8 min threshold". */
export function nameOf(steps: readonly Step[], style?: Style): string {
  const anatomy = anatomyOf(steps);
  const { efforts, reps } = anatomy;
  const [rep = []] = reps;
  const effort = effortName(efforts.length > 0 ? efforts : steps, rep);
  const total = sayDuration(Math.round(totalSeconds(steps) / 60) * 60);
  const lengths = reps.map(totalSeconds);

  const named = NAMED_STYLES.find((name) => name === style);
  if (named) return say(`session.${named}`, { total });
  if (reps.length < 2) {
    const main = steps.slice(0, steps.findLastIndex((step) => step === rep.at(-1)) + 1);
    if (isRising(main.filter((step) => step.kind === 'work').slice(-4)))
      return say('name.ramp', { total });
    const isOneEffort = rep.length === 1 && averagePct(rep) > ENDURANCE_TOP_PCT && steps.length > 1;
    if (!isOneEffort) return say('name.ride', { total, effort });
  }
  if (new Set(lengths).size > 1) {
    const isPyramid = reps.length >= 5 && lengths.join() === lengths.toReversed().join();
    return say(isPyramid ? 'name.pyramid' : 'name.mixed', { total, effort });
  }
  const name = setName(anatomy, effort);
  return isMostlyEndurance(steps, anatomy) ? say('name.base', { total, efforts: name }) : name;
}

/** A name that the coach gave follows the workout. One that the rider chose stays. */
export const nameAfterEdit = (before: { name: string; intervals: Step[] }, after: Step[]) =>
  before.name === nameOf(before.intervals) ? nameOf(after) : before.name;
