import { totalSeconds, type Interval } from '@smart-trainer/core/workout/intervals';
import type { Bounds } from '../../language/bounds';
import type { Reading } from '../../language/reading';
import { is, valueOf, type Tag } from '../../language/token';
import { sayDuration } from '../../messages';
import {
  isHard,
  isLone,
  isRidden,
  leavesOf,
  says,
  secondsIn,
  statedPct,
  type Piece,
} from '../piece';
import type { Layout } from '../structure/layout';
import { isHardStep } from './scene';

// prettier-ignore
const CUES: Tag[] = [
  'goal', 'easy', 'moderate', 'hard', 'allOut', 'spin', 'steady', 'unbroken', 'surge', 'ramp', 'ladder',
];

/** Owns up to readings that the workout bears out, but that the rider may not have meant. */
export function noteGuesses(phrases: Piece[], intervals: Interval[], reading: Reading) {
  const leaves = phrases.flatMap(leavesOf);
  const statesCadence = leaves.some(({ cadence, role }) => cadence && !cadence.style && !role);
  for (const phrase of leaves) {
    const { time, power, level, cadence } = phrase;
    const isWholeRide = isLone(phrase) && secondsIn(phrase) === totalSeconds(intervals);
    if (time && power?.values.length === 1 && isWholeRide && isHard(phrase)) {
      const held = intervals.filter(({ targetPct }) => Math.abs(targetPct - statedPct(phrase)) < 1);
      if (held.length > 0 && held.length < intervals.length)
        reading.notes.add('note.readAsTotal', {
          words: reading.quote([time]),
          time: sayDuration(totalSeconds(held)),
        });
    }
    if (time && isWholeRide && says(phrase, 'for') && leaves.filter(isRidden).length > 2)
      reading.notes.add('note.readAsRide', { words: reading.quote([time]) });
    // The pace of a race depends on the race.
    if (
      level?.level &&
      !leaves.some((other) => other.power) &&
      reading.quote([level]) === 'race pace'
    )
      reading.notes.add('note.choseLevel', { words: reading.quote([level]) });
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

/** Says what a session was chosen by, where the rider named no kind of riding. */
export function noteChoice({ blocks }: Layout, name: string, reading: Reading) {
  const isOpen = (block: Piece) =>
    !isRidden(block) && !(block.level ?? block.form ?? block.power ?? block.cadence);
  if (reading.tokens.length === 0 || !blocks.every(isOpen)) return;
  const cues = blocks.flatMap(({ tokens }) => tokens.filter((word) => is(word, ...CUES)));
  const words = [...new Set(cues.map((cue) => `“${reading.quote([cue])}”`))].join(', ');
  reading.notes.add(words ? 'note.choseSession' : 'note.choseByFocus', { words, name });
}
