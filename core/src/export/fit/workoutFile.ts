import type { Step } from '../../workout/intervals';
import { findBlocks } from '../../workout/sets';
import type { ExportableWorkout } from '../formats';
import { writableText } from '../text';
import { writeFileHeading } from './common';
import { FitEncoder, type Fields } from './encoder';
import { repeatStep, stepInPercent, writeWorkoutSteps } from './workoutSteps';

/** Repeat steps keep a long session under the step limit of a head unit. */
function stepsWithRepeats(intervals: readonly Step[]) {
  const written: Fields[] = [];
  for (const { steps, rounds, skipsLastRecovery } of findBlocks(intervals)) {
    const round = steps.map(stepInPercent);
    const firstStepIndex = written.length;
    const wholeRounds = rounds - Number(skipsLastRecovery);
    written.push(...round);
    if (wholeRounds > 1) written.push(repeatStep(firstStepIndex, wholeRounds));
    // FIT's profile cannot drop the last recovery of a repeat, so that round is written out.
    if (skipsLastRecovery) written.push(...round.slice(0, -1));
  }
  return written;
}

/** Targets are percentages, so that they follow the FTP set on the head unit. */
export const writeFitWorkout = ({ id, name, intervals, updatedAt }: ExportableWorkout) =>
  FitEncoder.encode((fit) => {
    writeFileHeading(fit, 'workout', id, Math.floor(Date.parse(updatedAt) / 1000));
    writeWorkoutSteps(fit, writableText(name) || 'Workout', stepsWithRepeats(intervals));
  });
