import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWithin } from '../range';
import { WORKOUT_LIMITS } from './limits';
import { readCadence, readCount, readDuration, readTarget, wattsRange } from './typedValues';
import { targetWatts } from './watts';

test.each([
  ...['90s', '90 S', ' 90 seconds\r\n', '90"', "90''", '1:30', '01:30', '1:30 min', '0:01:30'],
  ...['1,5 min', '1.5', '1,5', '1.5m', '1m30', '1m30s', '1 Min 30 Sec', '1’30', '1\'30"', '0,025h'],
])('%j is 90 seconds', (text) => {
  expect(readDuration(text)).toEqual({ value: 90 });
});

test('a bare number is minutes, and a clock may leave out its zero', () => {
  expect(['4', '60', ':45', '1h'].map((text) => readDuration(text).value)).toEqual([
    240, 3600, 45, 3600,
  ]);
});

test.each(['', ' ', 'abc', '1:5', '1:75', '1m5', '-5', '1e2', '5 5', '1.2.3', '1:30 h', '4 km'])(
  'the duration %j is not guessed at',
  (text) => expect(readDuration(text)).toEqual({ fault: 'unreadable' }),
);

test.each(['9s', '0', '90', '60:01', '2h', '1,500 s'])('the duration %j is out of range', (text) =>
  expect(readDuration(text)).toEqual({ fault: 'outOfRange' }),
);

test.each(['90', '90%', ' 90 % FTP', '90,0 percent', '225w', '225 W', '225 Watts', '224,6 w'])(
  '%j is 90 percent of 250 W',
  (text) => expect(readTarget(text, 250)).toEqual({ value: 90 }),
);

test.each(['29', '201%', '225', '9000', '74 W', '501w'])('the target %j is out of range', (text) =>
  expect(readTarget(text, 250)).toEqual({ fault: 'outOfRange' }),
);

test('every wattage that is offered is a valid target, and comes back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: 50, max: 600 }), fc.nat(), (ftp, seed) => {
      const { min, max } = wattsRange(ftp);
      for (const watts of [min, max, min + (seed % (max - min))]) {
        const { value } = readTarget(`${watts} W`, ftp);
        expect(isWithin(value, WORKOUT_LIMITS.targetPct)).toBe(true);
        expect(targetWatts(ftp, value)).toBe(watts);
      }
    }),
    { numRuns: 500 },
  );
});

test('cadence and rounds are whole numbers, and cadence may be left empty', () => {
  expect(['95', '95 RPM', ' ', '95,5', '20'].map(readCadence)).toEqual([
    { value: 95 },
    { value: 95 },
    { value: null },
    { fault: 'unreadable' },
    { fault: 'outOfRange' },
  ]);
  expect(['5', '5 ×', '0', ''].map((text) => readCount(text, { min: 1, max: 9 }))).toEqual([
    { value: 5 },
    { value: 5 },
    { fault: 'outOfRange' },
    { fault: 'unreadable' },
  ]);
});

test('any text gives a fault or a value within the limits', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789:., msw%h-'), maxLength: 6 });
  fc.assert(
    fc.property(text, (typed) => {
      const [duration, target] = [readDuration(typed), readTarget(typed, 237)];
      expect(duration.fault ?? isWithin(duration.value, WORKOUT_LIMITS.intervalSec)).toBeTruthy();
      expect(duration.fault ?? Number.isInteger(duration.value)).toBeTruthy();
      expect(target.fault ?? isWithin(target.value, WORKOUT_LIMITS.targetPct)).toBeTruthy();
    }),
    { numRuns: 2000 },
  );
});
