import { expect, test } from 'vitest';
import { change, request } from '../testing/ask';
import { hasWarningSigns } from './warningSigns';

test.each([
  'my left arm went numb on my last ride, easy spin please',
  'theres an ache going down my left arm and up into my jaw',
  'vision went dark during the sprints, can I have more sprints',
  'heart was doing weird things, 30 min easy',
  'my pulse is all over the place today',
  'got woozy on the bike, 45 min tempo',
  'room keeps spinning and i nearly keeled over, anyway 2x20',
  'One calf has been swollen since my flight. A spin?',
  'Came off on the ice and cracked my helmet. Sweet spot for an hour.',
  'Temperature is 39 and I’m shivering but I want to sweat it out',
  'coughed up some blood after the last one',
  'no knee pain, but a bit LIGHT-HEADED',
  'no intervals, chest feels tight',
])('sends a rider to a doctor for: %s', async (words) => {
  for (const answer of [await request(words), await change('threshold', words)])
    expect(answer).toMatchObject({ declined: true, reason: expect.stringContaining('doctor') });
});

test.each([
  'no chest pain or dizziness, cleared to ride',
  'no heart problems, just unfit',
  'my chest strap is flat so go by power',
  'chest day at the gym, legs are fine',
  'something to get my heart racing',
  'not for the faint-hearted',
  'I have room for 30 min of spinning',
  'clear my head, then hit some sprints',
  'arms are sore, any number of sprints',
])('sees no warning sign in: %s', (words) => {
  expect(hasWarningSigns(words)).toBe(false);
});
