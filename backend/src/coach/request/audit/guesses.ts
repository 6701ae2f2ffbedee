import { totalSeconds, type Interval } from '@smart-trainer/core/workout/intervals';
import type { Reading } from '../../language/reading';
import { valueOf } from '../../language/token';
import { sayDuration } from '../../messages';
import { isHard, isLone, leavesOf, secondsIn, statedPct, type Piece } from '../piece';

/** Owns up to readings that the workout bears out, but that the rider may not have meant. */
export function noteGuesses(phrases: Piece[], intervals: Interval[], reading: Reading) {
  for (const phrase of phrases.flatMap(leavesOf)) {
    const { time, power, cadence } = phrase;
    const isWholeRide = isLone(phrase) && secondsIn(phrase) === totalSeconds(intervals);
    if (time && power && isWholeRide && isHard(phrase)) {
      const held = intervals.filter(({ targetPct }) => Math.abs(targetPct - statedPct(phrase)) < 1);
      if (held.length > 0 && held.length < intervals.length)
        reading.notes.add('note.readAsTotal', {
          words: reading.quote([time]),
          time: sayDuration(totalSeconds(held)),
        });
    }
    if (!cadence?.style) continue;
    const [words, rpm] = [reading.quote([cadence]), valueOf(cadence)];
    if (!/\d/.test(words) && intervals.some(({ cadenceRpm }) => cadenceRpm === rpm))
      reading.notes.add('note.choseCadence', { words, rpm });
  }
}
