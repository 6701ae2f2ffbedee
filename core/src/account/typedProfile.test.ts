import { expect, test } from 'vitest';
import { readSessionMinutes, typedProfileSchema } from './typedProfile';

const form = { ftpWatts: '250', focus: 'sprint', defaultMinutes: '60', weightKg: '', maxHr: ' ' };

test.each(['90', ' 90 MIN\r\n', '1:30', '1:30 h', '1,5 h', '1h30', '1 hour 30 minutes'])(
  '%j is a 90-minute session',
  (text) => expect(readSessionMinutes(text)).toEqual({ value: 90 }),
);

test('units, spaces and a decimal comma change nothing, and optional fields may be empty', () => {
  expect(typedProfileSchema.parse({ ...form, ftpWatts: ' 250 W ', weightKg: '72,5 KG' })).toEqual({
    ftpWatts: 250,
    focus: 'sprint',
    defaultMinutes: 60,
    weightKg: 72.5,
    maxHr: null,
  });
});

test.each([
  ['ftpWatts', ''],
  ['ftpWatts', '49'],
  ['ftpWatts', '601'],
  ['ftpWatts', '250,5'],
  ['defaultMinutes', '19'],
  ['defaultMinutes', '1,5'],
  ['defaultMinutes', '1:5'],
  ['weightKg', '160 lb'],
  ['maxHr', 'high'],
])('%s refuses %j', (field, text) => {
  const { error } = typedProfileSchema.safeParse({ ...form, [field]: text });
  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});
