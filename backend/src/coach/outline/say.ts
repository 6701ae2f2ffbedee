import type { Step } from '@smart-trainer/core/workout/intervals';
import { findBlocks } from '@smart-trainer/core/workout/sets';
import { say, sayDuration } from '../messages';
import { isSet, repeat, type OutlineStep, type Part } from './outline';

export const MOST_LISTED = 6;

export const sayPct = (pct: number) => `${Number(pct.toFixed(1))}%`;
export const sayRpm = ({ cadenceRpm }: Step) =>
  cadenceRpm ? `${cadenceRpm} rpm` : say('riding.noCadence');

function sayStep(step: OutlineStep) {
  const [time, power] = [sayDuration(step.durationSec), sayPct(step.targetPct)];
  const riding = step.endPct
    ? say('riding.ramp', { time, power, end: sayPct(step.endPct) })
    : say('riding.step', { time, power });
  return step.cadenceRpm ? say('riding.cadence', { riding, rpm: sayRpm(step) }) : riding;
}

/** Steps that were laid down one by one, as the sets that they make. */
export const asSets = (steps: OutlineStep[]): Part[] =>
  findBlocks(steps).map(({ rounds, steps: round, skipsLastRecovery }) =>
    skipsLastRecovery ? repeat(rounds, round.slice(0, -1), round.at(-1)) : repeat(rounds, round),
  );

const withoutSingleRounds = (parts: Part[]): Part[] =>
  parts.flatMap((part) => {
    if (!isSet(part) || part.rounds > 1) return part;
    return part.rounds === 1 ? withoutSingleRounds(part.parts) : [];
  });

function sayPart(part: Part): string {
  if (!isSet(part)) return sayStep(part);
  const round = withoutSingleRounds(part.parts);
  const steps = sayParts(round, ' + ');
  const isOfSets = round.length === 1 && round.some(isSet);
  const set = isOfSets
    ? say('riding.sets', { rounds: part.rounds, set: steps })
    : `${part.rounds} x ${round.length === 1 ? steps : `(${steps})`}`;
  const rest = part.between && sayStep(part.between);
  return rest ? say(isOfSets ? 'riding.betweenSets' : 'riding.between', { set, rest }) : set;
}

/** Riding in words, with its sets in brackets: "3 x (2 min at 95% + 1 min at 105%), 10 min at 65%". */
export function sayParts(parts: Part[], joint = ', ', most = MOST_LISTED) {
  const shown = withoutSingleRounds(parts);
  return [...shown.slice(0, most).map(sayPart), ...(shown.length > most ? ['…'] : [])].join(joint);
}
