import { totalSeconds, type Step } from '@smart-trainer/core/workout/intervals';
import { say, sayDuration } from '../messages';
import { levelOf } from '../sessions/levels';
import type { Style } from '../sessions/mainSets';
import { anatomyOf, commonest } from './anatomy';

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

/** A short name that says what the main part is: "3 x 8 min threshold". */
export function nameOf(steps: readonly Step[], style?: Style): string {
  const { efforts, reps, sets, rests } = anatomyOf(steps);
  const [rep = []] = reps;
  const level = levelOf(averagePct(efforts.length > 0 ? efforts : steps));
  const isOverUnder = turns(rep) >= 2 && rep.some((step) => step.targetPct >= 100);
  const effort = say(isOverUnder ? 'effort.overUnder' : `effort.${level}`);
  const total = sayDuration(Math.round(totalSeconds(steps) / 60) * 60);
  const lengths = reps.map(totalSeconds);
  const repSec = totalSeconds(rep);

  const named = NAMED_STYLES.find((name) => name === style);
  if (named) return say(`session.${named}`, { total });
  if (reps.length < 2) {
    const isOneEffort = level !== 'recovery' && level !== 'endurance' && rep.length === 1;
    const time = sayDuration(repSec);
    if (isOneEffort && rep.length < steps.length) return say('name.set', { reps: 1, time, effort });
    return say('name.ride', { total, effort });
  }
  if (new Set(lengths).size > 1) {
    const isPyramid = reps.length >= 5 && lengths.join() === lengths.toReversed().join();
    return say(isPyramid ? 'name.pyramid' : 'name.mixed', { total, effort });
  }
  const isEven = sets.length > 1 && new Set(sets.map((set) => set.length)).size === 1;
  const count = isEven ? `${sets.length} x ${reps.length / sets.length}` : reps.length;
  const restSec = commonest(rests.map((rest) => rest.durationSec)) ?? Infinity;
  return repSec < 60 && restSec < 60
    ? say('name.onOff', { reps: count, on: repSec, off: restSec })
    : say('name.set', { reps: count, time: sayDuration(repSec), effort });
}

/** A name that the coach gave follows the workout. One that the rider chose stays. */
export const nameAfterEdit = (before: { name: string; intervals: Step[] }, after: Step[]) =>
  before.name === nameOf(before.intervals) ? nameOf(after) : before.name;
