import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CRANK, POWER_WHEEL, RevolutionRate, SENSOR_WHEEL, type Counter } from './revolutionRate';

/** Each step is revolutions, ticks and seconds. */
function rates(counter: Counter, ...steps: [number, number, number][]) {
  const rate = new RevolutionRate(counter);
  return steps.map(([revs, ticks, seconds]) => rate.update(revs, ticks, seconds * 1000));
}

test('a steady cadence reads steadily, wherever the counters wrap', () => {
  const start = fc.integer({ min: 0, max: 0xffff });
  fc.assert(
    fc.property(fc.integer({ min: 25, max: 200 }), start, start, (rpm, firstRevs, firstTicks) => {
      const steps = Array.from({ length: 150 }, (_, second): [number, number, number] => {
        const revs = Math.floor((second * rpm) / 60);
        const ticks = Math.round((revs * 60 * 1024) / rpm);
        return [(firstRevs + revs) & 0xffff, (firstTicks + ticks) & 0xffff, second];
      });
      const read = rates(CRANK, ...steps).slice(3);
      expect(read.every((value) => value !== null && Math.abs(value - rpm) < 1)).toBe(true);
    }),
  );
});

test('holds the rate through repeats, and gives zero after 3 s of them', () => {
  expect(rates(CRANK, [1, 0, 0], [2, 1024, 1], [2, 1024, 2], [2, 1024, 3], [2, 1024, 4])).toEqual([
    null,
    60,
    60,
    60,
    0,
  ]);
});

test('a crank that never turns reads zero', () => {
  expect(rates(CRANK, [7, 9, 0], [7, 9, 1], [7, 9, 3])).toEqual([null, null, 0]);
});

test.each([
  ['a restart of the sensor', 0, 0, 1],
  ['a count that moves while its time does not', 5001, 2000, 1],
  ['a stop long enough for the time to wrap', 5001, 3000, 65],
])('starts afresh after %s', (_cause, revs, ticks, seconds) => {
  expect(
    rates(CRANK, [5000, 2000, 0], [revs, ticks, seconds], [revs + 1, ticks + 512, seconds + 1]),
  ).toEqual([null, null, 120]);
});

test('a wheel is timed in the ticks of its service, and never runs backwards', () => {
  expect(rates(SENSOR_WHEEL, [70_000, 0, 0], [70_004, 1024, 1])).toEqual([null, 240]);
  expect(rates(POWER_WHEEL, [70_000, 0, 0], [70_004, 2048, 1])).toEqual([null, 240]);
  expect(rates(SENSOR_WHEEL, [65_536, 0, 0], [1, 1024, 1])).toEqual([null, null]);
});
