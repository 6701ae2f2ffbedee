import type { Step } from '../../workout/intervals';
import type { IntervalKind } from '../../workout/limits';
import { targetWatts } from '../../workout/watts';
import { INDOOR_CYCLING, INTENSITIES } from './common';
import type { Fields, FitEncoder } from './encoder';

const STEP_NAMES: Record<IntervalKind, string> = {
  warmup: 'Warm-up',
  work: 'Work',
  recovery: 'Recovery',
  cooldown: 'Cool-down',
};

/** Below this a power target is a percentage of FTP; watts are written above it. */
const WATTS_OFFSET = 1000;

function stepFields({ kind, durationSec, cadenceRpm }: Step, power: number): Fields {
  return {
    wkt_step_name: STEP_NAMES[kind],
    intensity: INTENSITIES[kind],
    duration_type: 'time',
    duration_value: durationSec * 1000,
    target_type: 'power',
    // Zero selects the custom range, where any other value would name a zone.
    target_value: 0,
    custom_target_value_low: power,
    custom_target_value_high: power,
    ...(cadenceRpm != null && {
      secondary_target_type: 'cadence',
      secondary_target_value: 0,
      secondary_custom_target_value_low: cadenceRpm,
      secondary_custom_target_value_high: cadenceRpm,
    }),
  };
}

export const stepInPercent = (step: Step) => stepFields(step, step.targetPct);

export const stepInWatts = (step: Step, ftpWatts: number) =>
  stepFields(step, WATTS_OFFSET + targetWatts(ftpWatts, step.targetPct));

/** Follows the steps of one round. */
export const repeatStep = (firstStepIndex: number, rounds: number): Fields => ({
  duration_type: 'repeat_until_steps_cmplt',
  duration_value: firstStepIndex,
  target_type: 'open',
  target_value: rounds,
});

export function writeWorkoutSteps(fit: FitEncoder, name: string, steps: readonly Fields[]) {
  fit.write('workout', { ...INDOOR_CYCLING, wkt_name: name, num_valid_steps: steps.length });
  steps.forEach((step, index) => fit.write('workout_step', { message_index: index, ...step }));
}
