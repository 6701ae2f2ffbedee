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
  const step = steps.find(
    ({ targetPct, durationSec }) => (targetPct - 100) * durationSec > MOST_RESERVE,
  );
  if (step)
    notes.add('note.unrideable', {
      time: sayDuration(step.durationSec),
      pct: Math.round(step.targetPct),
    });
}
