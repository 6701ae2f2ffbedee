import type { Interval } from '@smart-trainer/core/workout/intervals';
import type { Notes } from '../../answer';
import type { Bounds } from '../../language/bounds';
import { sayDuration } from '../../messages';
import { isHardStep } from './scene';

/** "No effort longer than 3 min" gives way to a stated length, and to a session with no such efforts. */
export function noteOverlong({ longestEffortSec }: Bounds, steps: Interval[], notes: Notes) {
  const efforts = steps.filter((step) => step.kind === 'work' && isHardStep(step));
  if (longestEffortSec && efforts.some(({ durationSec }) => durationSec > longestEffortSec))
    notes.add('note.overlong', { time: sayDuration(longestEffortSec) });
}

/** The work above FTP that a strong rider has for one effort, in percent of FTP times seconds. */
const MOST_RESERVE = 11_000;

/** An effort that nobody could ride is a slip, the rider's or the coach's. */
export function noteUnrideable(steps: Interval[], notes: Notes) {
  let [pct, seconds] = [0, 0];
  for (const [index, { targetPct, durationSec }] of steps.entries()) {
    // An effort of over an hour is several steps.
    [pct, seconds] = [targetPct, durationSec + (targetPct === pct ? seconds : 0)];
    if (steps[index + 1]?.targetPct === pct || (pct - 100) * seconds <= MOST_RESERVE) continue;
    return notes.add('note.unrideable', { time: sayDuration(seconds), pct: Math.round(pct) });
  }
}
