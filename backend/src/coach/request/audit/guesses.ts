import { totalSeconds, type Interval } from '@smart-trainer/core/workout/intervals';
import type { Bounds } from '../../language/bounds';
import type { Reading } from '../../language/reading';
import { valueOf } from '../../language/token';
import { sayDuration } from '../../messages';
import { isHard, isLone, leavesOf, secondsIn, statedPct, type Piece } from '../piece';
import { isHardStep } from './scene';

/** Owns up to readings that the workout bears out, but that the rider may not have meant. */
export function noteGuesses(phrases: Piece[], intervals: Interval[], reading: Reading) {
  const leaves = phrases.flatMap(leavesOf);
  const statesCadence = leaves.some(({ cadence, role }) => cadence && !cadence.style && !role);
  for (const phrase of leaves) {
    const { time, power, cadence } = phrase;
    const isWholeRide = isLone(phrase) && secondsIn(phrase) === totalSeconds(intervals);
    if (time && power?.values.length === 1 && isWholeRide && isHard(phrase)) {
      const held = intervals.filter(({ targetPct }) => Math.abs(targetPct - statedPct(phrase)) < 1);
      if (held.length > 0 && held.length < intervals.length)
        reading.notes.add('note.readAsTotal', {
          words: reading.quote([time]),
          time: sayDuration(totalSeconds(held)),
        });
    }
    if (!cadence?.style || statesCadence) continue;
    const [words, rpm] = [reading.quote([cadence]), valueOf(cadence)];
    if (!/\d/.test(words) && intervals.some(({ cadenceRpm }) => cadenceRpm === rpm))
      reading.notes.add('note.choseCadence', { words, rpm });
  }
}

/** "No effort longer than 3 min" gives way to a stated length, and to a session with no such efforts. */
export function noteOverlong({ longestEffortSec }: Bounds, steps: Interval[], { notes }: Reading) {
  const efforts = steps.filter((step) => step.kind === 'work' && isHardStep(step));
  if (longestEffortSec && efforts.some(({ durationSec }) => durationSec > longestEffortSec))
    notes.add('note.overlong', { time: sayDuration(longestEffortSec) });
}
