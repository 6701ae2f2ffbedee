import { expect, test } from 'vitest';
import { request } from '../../testing/ask';

const notesOn = async (prompt) => (await request(prompt)).notes.join(' ');

test('says how much of a stated time is left for the stated power', async () => {
  expect(await notesOn('200 watts for 50 min with a 10 min warm up first')).toContain(
    '“50 min” as the whole ride, so 34 min',
  );
  expect(await notesOn('60 min at 220 W')).toBe('');
});

test('names a cadence that it chose, and not one that it was given', async () => {
  expect(await notesOn('4x10 min big gear')).toContain('55 rpm');
  expect(await notesOn('4x10 min big gear at 60 rpm')).not.toContain('rpm');
});
