import { step, THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import { totalSeconds } from '@smart-trainer/core/workout/intervals';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { barsOf, chartTopPct, zonePaths } from './geometry';
import { LABEL_HEIGHT, placeLabels } from './labels';

const WIDTH = 320;

const labelsOf = (steps, selected = -1) =>
  placeLabels(
    barsOf(steps).map((bar, at) => ({
      ...bar,
      watts: bar.targetPct * 2,
      isSelected: at === selected,
    })),
    { width: WIDTH, height: 100, totalSec: totalSeconds(steps), topPct: chartTopPct(steps) },
  );

test('bars of one zone share a path', () => {
  const paths = zonePaths(barsOf(THRESHOLD_INTERVALS), 2700, 120);
  expect(paths.map(({ zone, path }) => [zone, path.split('z').length - 1])).toEqual([
    [1, 4],
    [4, 3],
  ]);
});

test('a short recovery between efforts is labelled only while it is selected', () => {
  const watts = (selected) => labelsOf(THRESHOLD_INTERVALS, selected).map(({ bar }) => bar.watts);
  expect(watts(-1)).toEqual([200, 200, 200, 110, 90]);
  expect(watts(2)).toContain(100);
});

test('the selected bar always has its label, and labels stay inside and apart', () => {
  const anyStep = fc
    .tuple(fc.integer({ min: 10, max: 3600 }), fc.integer({ min: 30, max: 200 }))
    .map(([seconds, percent]) => step('work', seconds, percent));
  fc.assert(
    fc.property(
      fc.array(anyStep, { minLength: 1, maxLength: 60, size: 'max' }),
      fc.nat(),
      (steps, seed) => {
        const labels = labelsOf(steps, seed % steps.length);
        expect(labels.filter(({ bar }) => bar.isSelected)).toHaveLength(1);
        for (const a of labels) {
          expect(a.left >= 0 && a.left + a.width <= WIDTH + 1e-9).toBe(true);
          const touching = labels.filter(
            (b) =>
              a.left < b.left + b.width &&
              b.left < a.left + a.width &&
              Math.abs(a.bottom - b.bottom) < LABEL_HEIGHT,
          );
          expect(touching).toEqual([a]);
        }
      },
    ),
  );
});
