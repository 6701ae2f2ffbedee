import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aWorkout, step } from '../../testing/records';
import { toIntervals, type Step } from '../../workout/intervals';
import { readWithFitParser, readWithGarmin } from '../testing/decode';
import { writeWorkout } from '../writers';

const bytesOf = (steps: Step[]) => writeWorkout(aWorkout({ intervals: toIntervals(steps) })).bytes;

/** Steps through the file as a head unit does. */
function play(steps: any[]) {
  const ridden: unknown[] = [];
  const roundsDone = new Map<number, number>();
  for (let at = 0; at < steps.length; at++) {
    const found = steps[at];
    if (found.durationType === 'time') {
      const cadence = found.secondaryCustomTargetCadenceLow;
      ridden.push([found.durationTime, found.customTargetPowerLow, cadence]);
      continue;
    }
    roundsDone.set(at, (roundsDone.get(at) ?? 0) + 1);
    if (roundsDone.get(at)! < found.repeatSteps) at = found.durationStep - 1;
  }
  return ridden;
}

test('3 x 8 is written with a repeat, in percent, and without a last recovery', async () => {
  const { name, bytes } = writeWorkout(aWorkout());
  const fit = readWithGarmin(bytes);
  expect(name).toBe('workout-3x8-threshold.fit');
  expect(new Set(fit.order.map(({ number }) => number))).toEqual(new Set([0, 49, 26, 27]));
  expect(fit.fileIdMesgs[0].type).toBe('workout');
  expect(fit.workoutMesgs).toMatchObject([{ wktName: '3x8 threshold', numValidSteps: 6 }]);
  expect(fit.workoutStepMesgs).toMatchObject([
    { messageIndex: 0, intensity: 'warmup', durationTime: 600, customTargetPowerHigh: 55 },
    { messageIndex: 1, intensity: 'active', targetType: 'power', targetPowerZone: 0 },
    { messageIndex: 2, intensity: 'rest', durationTime: 180, customTargetPowerHigh: 50 },
    { messageIndex: 3, durationType: 'repeatUntilStepsCmplt', durationStep: 1, repeatSteps: 2 },
    { messageIndex: 4, intensity: 'active', durationTime: 480, customTargetPowerHigh: 100 },
    { messageIndex: 5, intensity: 'cooldown' },
  ]);
  expect((await readWithFitParser(bytes)).workout).toMatchObject({ num_valid_steps: 6 });
});

test('200 intervals of 30/30 take three steps', () => {
  const steps = Array(100).fill([step('work', 30, 120), step('recovery', 30, 50)]);
  expect(readWithGarmin(bytesOf(steps.flat())).workoutStepMesgs).toHaveLength(3);
});

test('a head unit tells two workouts apart by their serial numbers', () => {
  const serial = () => readWithGarmin(writeWorkout(aWorkout()).bytes).fileIdMesgs[0].serialNumber;
  expect(serial()).not.toBe(serial());
});

test('playing the file gives back any workout, to the nearest percent', () => {
  const anyStep = fc.constantFrom<Step>(
    step('work', 30, 66.5),
    { ...step('work', 3600, 200), cadenceRpm: 110 },
    step('recovery', 10, 30),
  );
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 1, maxLength: 200, size: 'max' }), (steps) => {
      expect(play(readWithGarmin(bytesOf(steps)).workoutStepMesgs)).toEqual(
        steps.map((each) => [each.durationSec, Math.round(each.targetPct), each.cadenceRpm]),
      );
    }),
  );
});
