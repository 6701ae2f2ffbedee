import fc from 'fast-check';
import { expect, test } from 'vitest';
import { step, THRESHOLD_INTERVALS } from '../testing/records';
import { changesBetween } from './changes';
import { areSameSteps, totalSeconds } from './intervals';
import { expandBlock } from './sets';

const [warmUp, effort, rest, , , , coolDown] = THRESHOLD_INTERVALS;
const secondsOf = (block) => (block ? totalSeconds(expandBlock(block)) : 0);

test('a set that gained a round and got harder is one change', () => {
  const harder = { ...effort, targetPct: 105 };
  const after = [warmUp, harder, rest, harder, rest, harder, rest, harder, coolDown];
  expect(changesBetween(THRESHOLD_INTERVALS, after)).toMatchObject([
    { before: { rounds: 3 }, after: { rounds: 4, start: 1, steps: [harder, rest] } },
  ]);
});

test('what was added or removed is not paired with something of another kind', () => {
  const sprint = step('work', 20, 180);
  expect(changesBetween([warmUp, effort, coolDown], [warmUp, effort, sprint])).toEqual([
    { before: expect.objectContaining({ steps: [coolDown] }) },
    { after: expect.objectContaining({ steps: [sprint] }) },
  ]);
});

test('the changes account for the whole difference, and are none only for equal lists', () => {
  const list = fc.array(fc.constantFrom(warmUp, effort, rest, step('work', 31, 120)));
  fc.assert(
    fc.property(list, list, (before, after) => {
      const changes = changesBetween(before, after);
      const gained = changes.map((change) => secondsOf(change.after) - secondsOf(change.before));
      expect(gained.reduce((a, b) => a + b, 0)).toBe(totalSeconds(after) - totalSeconds(before));
      expect(changes.length === 0).toBe(areSameSteps(before, after));
      expect(changesBetween(before, before)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
