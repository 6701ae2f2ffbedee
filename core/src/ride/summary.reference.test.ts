import { expect, test } from 'vitest';
import { realRides } from '../testing/reference';
import { summarize } from './summary';

const rides = realRides();

test('all ten real rides are present', () => expect(rides).toHaveLength(10));

test.each(rides)('the summary of $name matches', ({ samples, ftpWatts, expected }) => {
  const summary = summarize(samples, ftpWatts ?? 250);
  expect(summary.durationSec).toBe(expected.durationSec);
  expect(summary.avgPowerW).toBeCloseTo(expected.avgPowerW, 2);
  expect(summary.npW).toBeCloseTo(expected.npW, 2);
  expect(summary.kJ).toBeCloseTo(expected.kJ, 3);
  if (ftpWatts) expect(summary.tss).toBeCloseTo(expected.tss, 2);
});
