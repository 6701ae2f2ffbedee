import { isSameStep } from '@smart-trainer/core/workout/intervals';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { builtInCoach } from '../builtInCoach';
import { change } from '../testing/ask';
import { EDITS } from '../testing/cases';
import { write } from '../testing/notation';

const ask = (instruction, intervals) =>
  builtInCoach.edit({ instruction, name: 'Mine', intervals, ftpWatts: 250 });

const stepOf = (kind, [leastSec, mostSec], [leastPct, mostPct]) =>
  fc.record({
    kind: fc.constant(kind),
    durationSec: fc.integer({ min: leastSec, max: mostSec }),
    targetPct: fc.integer({ min: leastPct, max: mostPct }),
    cadenceRpm: fc.constantFrom(null, 85),
  });

/** A warm-up, three to six unequal efforts with rests between, and a cool-down. By hand, all may be "work". */
const workouts = fc
  .tuple(
    stepOf('warmup', [300, 420], [45, 60]),
    fc.array(stepOf('work', [240, 600], [96, 105]), { minLength: 3, maxLength: 6 }),
    stepOf('recovery', [120, 300], [40, 45]),
    stepOf('cooldown', [300, 420], [46, 55]),
    fc.boolean(),
  )
  .map(([warmup, efforts, rest, cooldown, isByHand]) =>
    [warmup, ...efforts.flatMap((effort) => [rest, effort]).slice(1), cooldown].map((step) => ({
      ...step,
      kind: isByHand ? 'work' : step.kind,
    })),
  );

/** Each way to name some intervals, with a test of whether it means the one at an index. */
const isEffort = (index, last) => index % 2 === 1 && index < last;
const SUBJECTS = {
  'the warm-up': (index) => index === 0,
  'the cool down': (index, last) => index === last,
  'the efforts': isEffort,
  'the recoveries': (index, last) => index % 2 === 0 && index > 0 && index < last,
  'interval 2': (index) => index === 3,
  'the last rep': (index, last) => index === last - 1,
  'the first two efforts': (index) => index === 1 || index === 3,
  'the first and third intervals': (index) => index === 1 || index === 5,
  'all intervals except the first': (index, last) => isEffort(index, last) && index > 1,
  'the rest after the second interval': (index) => index === 4,
};
const CHANGES = {
  '3% harder': ({ targetPct }) => ({ targetPct: targetPct + 3 }),
  '2% lower': ({ targetPct }) => ({ targetPct: targetPct - 2 }),
  '45 seconds longer': ({ durationSec }) => ({ durationSec: durationSec + 45 }),
  'a minute shorter': ({ durationSec }) => ({ durationSec: durationSec - 60 }),
  '11 min': () => ({ durationSec: 660 }),
  '100 rpm': () => ({ cadenceRpm: 100 }),
};
const entryOf = (table) => fc.constantFrom(...Object.entries(table));

test('changes the field that is named, in the intervals that are named, and nothing else', async () => {
  const opener = fc.constantFrom('', 'make ', 'could you please make ', 'I want ');
  await fc.assert(
    fc.asyncProperty(
      workouts,
      opener,
      entryOf(SUBJECTS),
      entryOf(CHANGES),
      async (steps, words, [subject, isMeant], [wish, changed]) => {
        const wanted = steps.map((step, index) =>
          isMeant(index, steps.length - 1) ? { ...step, ...changed(step) } : step,
        );
        const { intervals, reason } = await ask(`${words}${subject} ${wish}`, steps);
        expect(reason).toBeUndefined();
        expect(intervals.map((step, index) => isSameStep(step, wanted[index]))).toEqual(
          wanted.map(() => true),
        );
      },
    ),
    { numRuns: 600 },
  );
});

test('keeps every interval as it is when it moves, swaps or reverses them', async () => {
  const instruction = fc.constantFrom(
    'move the last interval to the start',
    'put the first one after the third',
    'swap intervals 1 and 3',
    'reverse the order',
  );
  const sorted = (steps) =>
    steps
      .map((step) => [step.kind, step.durationSec, step.targetPct, step.cadenceRpm].join())
      .sort();
  await fc.assert(
    fc.asyncProperty(workouts, instruction, async (steps, words) => {
      const { intervals, reason } = await ask(words, steps);
      if (reason) return void expect(reason).toContain('already like that');
      expect(sorted(intervals)).toEqual(sorted(steps));
      expect(intervals.map(({ targetPct }) => targetPct > 90)).toEqual(
        steps.map(({ targetPct }) => targetPct > 90),
      );
    }),
  );
});

test('follows six changes in one breath', async () => {
  const { intervals } = await change(
    'threshold',
    'warm up 15 min, efforts 8 min at 102%, rests 3 min at 55%, one more rep, cadence 95 on the efforts, and cool down 5 min',
  );
  expect(write(intervals)).toBe('w15@60 4x(8@102/95 r3@55)- c5@45');
});

test.each(['zigzag', 'unless'])('never passes over “%s”, wherever it stands', async (stranger) => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...EDITS), fc.nat(), async ({ text, ask: edit }, place) => {
      const words = text.split(' ');
      const answer = await edit(words.toSpliced(place % (words.length + 1), 0, stranger).join(' '));
      if (!answer.declined)
        expect(answer.notes.join()).toMatch(new RegExp(`did not act on .*${stranger}`));
    }),
    { numRuns: 600 },
  );
});

test.each([
  ['threshold', 'last two at 105%', 'I changed efforts 2 and 3 from 98% to 105%.'],
  ['overUnder', 'overs 110%', 'I changed the overs from 105% to 110%.'],
  [
    'byHand',
    'drop the first one',
    'I removed effort 1 and rest 1. The ride goes from 44 min to 37 min.',
  ],
  [
    'vo2max',
    'one more rep',
    'I added 3 min at 50%, 3 min at 115%. The ride goes from 50 min to 56 min.',
  ],
  ['threshold', 'rests 3 min, 2% easier', 'I took “2% easier” to be about the efforts.'],
  ['threshold', 'make it 45', 'I read “45” as a time. Add a unit if you meant something else.'],
  [
    'threshold',
    'rests 5 min, 4 reps',
    'I did not act on “rests 5 min”, since the workout is already like that.',
  ],
  ['threshold', 'id like to see 300 watts on the efforts', 'I did not act on “see”.'],
  ['threshold', 'efforts 14 min, no wait, 13', 'I read “13” as taking the place of “14 min”.'],
  ['threshold', 'long day, drop a rep', 'I did not act on “long day”.'],
])('on %s, answers “%s” with “%s”', async (base, instruction, note) => {
  expect((await change(base, instruction)).notes).toContain(note);
});
