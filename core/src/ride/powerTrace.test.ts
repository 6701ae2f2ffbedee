import { expect, it } from 'vitest';
import { PowerTrace } from './powerTrace';
import { FOUR_STEPS, setupOf } from './testing/rig';

it('lies along the plan, with holes for skipped and missing seconds', () => {
  const trace = new PowerTrace(setupOf(FOUR_STEPS).workout);
  [100, 200, null, null, 0, null].forEach((powerW, second) => trace.add(second, powerW));
  trace.add(10, 300);
  trace.add(11, 310);
  trace.add(480, 999);
  expect(trace.current).toEqual({
    spanSec: 480,
    secondsPerPoint: 2,
    watts: [150, null, 0, null, null, 305],
  });
});

it('stays small through a five-hour free ride', () => {
  const trace = new PowerTrace(null);
  for (let second = 0; second < 5 * 3600; second++) trace.add(second, second < 3840 ? 100 : 200);
  const { spanSec, secondsPerPoint, watts } = trace.current;
  expect([spanSec, secondsPerPoint]).toEqual([30_720, 128]);
  expect(watts).toEqual([...Array(30).fill(100), ...Array(110).fill(200)]);
});
