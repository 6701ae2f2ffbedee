import { readReference } from '@smart-trainer/core/testing/reference';
import { toIntervals } from '@smart-trainer/core/workout/intervals';
import { expect, test } from 'vitest';
import { builtInCoach } from './builtInCoach';
import { failedClaims } from './testing/labels';

const { generate, edit, bases } = readReference('prompts.json');

function toLabel({ refuse, totalMin, work = [], recoverySec, cadenceRpm, maxPct }) {
  const cadence = cadenceRpm ? `/${cadenceRpm.join('-')}` : '';
  return [
    refuse && 'declined',
    totalMin && `=${totalMin.join('-')}`,
    ...work.map(
      ({ count, durationSec, pct }) => `${count}x${durationSec}s@${pct.join('-')}${cadence}`,
    ),
    recoverySec && `r${recoverySec}s`,
    maxPct && `<${maxPct}`,
  ]
    .filter(Boolean)
    .join(' ');
}

test.each(generate)('$prompt', async ({ prompt, focus, minutes, ftp, expect: wanted }) => {
  const answer = await builtInCoach.generate({ prompt, focus, minutes, ftpWatts: ftp });
  expect(failedClaims(toLabel(wanted), answer)).toEqual([]);
});

test.each(edit)('$instruction', async ({ base, instruction, expect: wanted }) => {
  const { intervals, ftp } = bases[base];
  const task = { instruction, name: base, intervals: toIntervals(intervals), ftpWatts: ftp };
  expect(failedClaims(toLabel(wanted), await builtInCoach.edit(task))).toEqual([]);
});
