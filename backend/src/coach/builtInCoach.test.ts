import { readFileSync } from 'node:fs';
import { FOCUSES } from '@smart-trainer/core/account/limits';
import { intervalsSchema } from '@smart-trainer/core/workout/schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASES, change, request } from './testing/ask';
import { CASES, ORDINARY_REQUESTS } from './testing/cases';
import { failedClaims } from './testing/labels';
import { differenceFrom, phrasedRequest } from './testing/phrasings';
import unmet from './testing/unmet.json' with { type: 'json' };

test.each(CASES.filter(({ text }) => !unmet.includes(text)))(
  '$text',
  async ({ text, label, ask }) => {
    expect(failedClaims(label, await ask(text))).toEqual([]);
  },
);

test.each(CASES.filter(({ text }) => unmet.includes(text)))(
  'owns up to $text',
  async ({ text, ask }) => {
    const answer = await ask(text);
    expect(answer.reason ?? answer.notes.join()).toMatch(/did not understand|Try /);
  },
);

const REQUESTS = CASES.filter(({ ask }) => ask === request);

test('leaves nine right answers in ten without a note of doubt', async () => {
  const right = ORDINARY_REQUESTS.filter(({ label }) => !/declined|doubted|!/.test(label));
  const answers = await Promise.all(right.map(({ text }) => request(text)));
  const doubted = answers.filter((answer) => failedClaims('doubted', answer).length === 0);
  expect(doubted.length / right.length).toBeLessThan(0.1);
});

test.each([
  [
    '3 sets of 8 x 40/20 at 120%, 4 min between sets, last set at 125%',
    '8 x (40 s at 125% + 20 s at 50%)',
  ],
  [
    '2x12 over-unders: 3 min at 90%, 1 min at 110%',
    '2 sets of 3 x (3 min at 90% + 1 min at 110%), with 5 min at 50% between sets',
  ],
  [
    '4x6 at 103%, rests two minutes shorter than the efforts',
    '4 x 6 min at 103% with 4 min at 50% between',
  ],
  ['6x6 at 90% 2 off 65 total', '6 x (6 min at 90% + 2 min at 50%)'],
  ['1 hr + 15 min, endurance', '15 min at 68%'],
  ['20 min ramp from 60% to 100%, then 2x5 at 110%', '20 min from 60% to 100%'],
])('reads back “%s”', async (text, riding) => {
  const { notes } = await request(text);
  expect(notes.at(-1)).toMatch(/^Check my reading/);
  expect(notes.at(-1)).toContain(riding);
});

test.each(['5x4 at 110%, 3 min rests', '90 min zone 2', '10 min easy, 20 min at 90%, 5 min easy'])(
  'has no need to read back “%s”',
  async (text) =>
    expect((await request(text)).notes).not.toContainEqual(expect.stringMatching(/^Check/)),
);

test.each([
  'Effort 1 | 08:00 | 98%\nRest | 04:00 | 50%\n\nEffort 2 | 06:00 | 101%',
  'Effort 1\t08:00\t98%\nRest\t04:00\t50%\nEffort 2\t06:00\t101%',
  '08:00 | 98% | Effort 1\n04:00 | 50% | Rest\n06:00 | 101% | Effort 2',
])('takes the numbers of a table’s rows as labels: %j', async (text) => {
  expect(failedClaims('1x8@98 r4@50 1x6@101 <101', await request(text))).toEqual([]);
});

test.each(['zorblax', 'unless', 'backwards', '±'])(
  'never passes over %s in silence',
  async (word) => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...REQUESTS), fc.nat(), async ({ text }, place) => {
        const words = text.split(' ');
        const answer = await request(
          words.toSpliced(place % (words.length + 1), 0, word).join(' '),
        );
        expect(failedClaims('doubted', answer)).toEqual([]);
      }),
      { numRuns: 400 },
    );
  },
);

test.each([
  ['3x10 at 0.85 if I feel good', 'if'],
  ['3x10 at 0.85 unless I feel good', 'unless'],
  ['3x10 at 0.85 depending on legs', 'depending'],
  ['45 minutes at two thirds unless of FTP', 'unless'],
])('does not take the condition in “%s” for an intensity factor', async (text, word) => {
  expect((await request(text)).notes.join()).toContain(`did not understand or use “${word}`);
});

test('gives a known workout however it is worded, or else owns up', async () => {
  const phrased = fc
    .gen()
    .map((draw) => phrasedRequest((...all) => all[draw(fc.nat, all.length - 1)]));
  const outcomes = { right: 0, doubted: 0, silent: [] };
  for (const asked of fc.sample(phrased, 2000)) {
    const answer = await request(asked.text);
    if (!answer.declined && !differenceFrom(asked, answer.intervals)) outcomes.right++;
    else if (failedClaims('doubted', answer).length === 0) outcomes.doubted++;
    else outcomes.silent.push(asked.text);
  }
  expect(outcomes.silent).toEqual([]);
  expect(outcomes.doubted).toBeLessThan(outcomes.right / 50);
});

const SPELLINGS = {
  capitals: (text) => text.toUpperCase(),
  '×': (text) => text.replace(/(?<=\d ?)x(?= ?[\d(])/g, '×'),
  'curly quotes': (text) => text.replaceAll("'", '’').replaceAll('"', '”'),
  'decimal commas': (text) => text.replace(/(?<=\d)\.(?=\d)/g, ','),
  'extra spaces': (text) => ` ${text.replaceAll(' ', '  ').replaceAll('\n', ' \n')} `,
  'Windows line ends': (text) => `${text}\n`.replaceAll('\n', '\r\n'),
};

test.each(Object.entries(SPELLINGS))('gives the same answers with %s', async (_, respell) => {
  for (const { text, ask } of CASES)
    expect(await ask(respell(text)), text).toEqual(await ask(text));
});

test('answers any text with a valid workout or a decline', async () => {
  const word = fc.constantFrom(...CASES.flatMap(({ text }) => text.split(' ')), '0', '0x', '99999');
  const words = (maxLength) =>
    fc.array(word, { maxLength, size: 'max' }).map((some) => some.join(' '));
  const anyText = fc.oneof(
    words(6),
    words(14),
    words(100),
    fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
  );
  await fc.assert(
    fc.asyncProperty(anyText, fc.constantFrom(...Object.keys(BASES)), async (long, base) => {
      const text = long.slice(0, 500);
      for (const answer of [await request(text), await change(base, text)]) {
        if (!answer.declined)
          expect(intervalsSchema.parse(answer.intervals)).toEqual(answer.intervals);
        expect(answer.reason ?? answer.name).toMatch(/\w/);
      }
    }),
    { numRuns: Number(process.env.RUNS ?? 3000) },
  );
});

const SOUND = {
  recovery: () => '<55 r0',
  endurance: () => '<75 r0',
  threshold: (minutes) => `<105 ${Math.min(36, minutes * 0.36)}+@91-105`,
  vo2max: (minutes) => `<120 ${Math.min(18, minutes * 0.2)}+@106-120`,
  sprint: () => '1+@150-200',
};

test.each(FOCUSES)('plans a sound %s session at every length', async (focus) => {
  for (let minutes = 20; minutes <= 180; minutes++) {
    const answer = await request('', { focus, minutes });
    expect(
      failedClaims(`=${minutes} w4-20 c2-15 ${SOUND[focus](minutes)}`, answer),
      `${minutes} min`,
    ).toEqual([]);
    expect(await request(`${minutes} min ${focus}`)).toMatchObject({ declined: false, notes: [] });
  }
});

test('renames an edited workout only if the name was its own', async () => {
  expect((await change('threshold', 'one more rep', '3 x 10 min threshold')).name).toBe(
    '4 x 10 min threshold',
  );
  expect((await change('threshold', 'one more rep', 'Tuesday')).name).toBe('Tuesday');
});

const manual = readFileSync(new URL('../../../docs/workouts.md', import.meta.url), 'utf8');
const examples = [...manual.matchAll(/^\| `(.+?)` +\| (.+?) +\|$/gm)].filter(
  ([, text]) => !text.startsWith('COACH_'),
);

test.each(
  examples.map(([row, text, name]) => [
    text,
    name,
    manual.indexOf(row) > manual.indexOf('## Follow-up'),
  ]),
)('the manual is right about %s', async (text, result, isEdit) => {
  const answer = await (isEdit ? change('threshold', text, '3 x 10 min threshold') : request(text));
  const minutes = answer.intervals.reduce((sum, step) => sum + step.durationSec, 0) / 60;
  expect(`${answer.name}, ${minutes} min`).toBe(result);
});
