import fc from 'fast-check';
import { expect, test } from 'vitest';
import { step, THRESHOLD_INTERVALS } from '../testing/records';
import { toIntervals } from './intervals';
import { expandBlock, findBlocks } from './sets';

const on = step('work', 30, 120);
const off = step('recovery', 30, 50);
const rest = step('recovery', 300, 50);
const shapeOf = (steps) =>
  findBlocks(steps).map((block) => [block.rounds, block.steps.length, block.skipsLastRecovery]);

test('recoveries between efforts make one set', () => {
  expect(shapeOf(THRESHOLD_INTERVALS)).toEqual([
    [1, 1, false],
    [3, 2, true],
    [1, 1, false],
  ]);
  expect(shapeOf([on, off, on])).toEqual([[2, 2, true]]);
  expect(shapeOf([on, off, on, off])).toEqual([[2, 2, false]]);
});

test('sets of sets read as one set after another', () => {
  const tenRounds = Array(10).fill([on, off]).flat();
  expect(shapeOf([...tenRounds, rest, ...tenRounds])).toEqual([
    [10, 2, false],
    [1, 1, false],
    [10, 2, false],
  ]);
});

test('blocks always expand to the list that they came from', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(on, off, rest), { maxLength: 200, size: 'max' }),
      (steps) => {
        expect(toIntervals(findBlocks(steps).flatMap(expandBlock))).toEqual(toIntervals(steps));
      },
    ),
  );
});
