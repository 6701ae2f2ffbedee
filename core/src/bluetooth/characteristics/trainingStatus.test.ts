import { expect, test } from 'vitest';
import { fromHex } from '../testing/hex';
import { parseTrainingStatus } from './trainingStatus';

test('reads the state, and ignores its text', () => {
  expect(parseTrainingStatus(fromHex('01 0a 4869'))).toEqual({ flags: 1, trainingStatus: 10 });
  expect(parseTrainingStatus(fromHex('01'))).toBeNull();
});
