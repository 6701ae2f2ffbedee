import { expect, onTestFinished, test } from 'vitest';
import { CoachFailure } from '../coach';
import { createCoach } from '../createCoach';
import { RIDER } from '../testing/ask';
import { failedClaims } from '../testing/labels';
import { completion, startModelServer } from '../testing/modelServer';
import { read } from '../testing/notation';

const step = (kind, seconds, percent) => ({
  kind,
  seconds,
  percent,
  rampToPercent: null,
  rpm: null,
});
const outline = (changes = {}, percent = 98) =>
  JSON.stringify({
    decline: null,
    name: 'Threshold',
    sets: [{ rounds: 3, steps: [step('work', 480, percent)], between: step('recovery', 180, 50) }],
    totalMinutes: 45,
    notes: [],
    ...changes,
  });
const GOOD = completion(outline());
const TASK = { ...RIDER, prompt: '45 min threshold' };

async function coachWith(replies, settings = {}) {
  const server = await startModelServer(...replies);
  onTestFinished(server.close);
  return { coach: createCoach({ url: server.url, model: 'local', ...settings }), ...server };
}

test('composes the outline, and shows the model only the request, focus, time and FTP', async () => {
  const { coach, calls } = await coachWith([GOOD], { apiKey: 'key' });
  expect(failedClaims('=45 3x8@98 r3 w8-12', await coach.generate(TASK))).toEqual([]);
  const [{ body, authorization }] = calls;
  expect(authorization).toBe('Bearer key');
  expect(JSON.parse(body.messages[1].content)).toEqual({ ...RIDER, request: TASK.prompt });
  expect(body.response_format.json_schema.schema.additionalProperties).toBe(false);
  expect(JSON.stringify(body.response_format)).not.toContain('$ref');
});

const INVALID = {
  truncated: completion(outline(), 'length'),
  'not JSON': completion('Here is your workout'),
  empty: (response) => response.json({}),
  'out of range': completion(outline({}, 400)),
  'too long for its total': completion(outline({ totalMinutes: 10 })),
};

test.each(Object.entries(INVALID))('retries a reply that is %s once', async (_, invalid) => {
  const mended = await coachWith([invalid, GOOD]);
  expect((await mended.coach.generate(TASK)).declined).toBe(false);
  expect(mended.calls[1].body.messages.at(-1).role).toBe('user');
  const hopeless = await coachWith([invalid, invalid, GOOD]);
  await expect(hopeless.coach.generate(TASK)).rejects.toThrow(CoachFailure);
  expect(hopeless.calls).toHaveLength(2);
});

test.each([
  completion(null, 'stop', 'Not a ride.'),
  completion(outline({ decline: 'Not a ride.' })),
])('passes on a refusal as a decline', async (refusal) => {
  const { coach } = await coachWith([refusal]);
  expect(failedClaims('declined !ride.', await coach.generate(TASK))).toEqual([]);
});

test('fails on a server error, with no second try and no other coach', async () => {
  const { coach, calls } = await coachWith([(response) => response.status(503).json({}), GOOD]);
  await expect(coach.generate(TASK)).rejects.toThrow('could not be reached');
  expect(calls).toEqual([expect.objectContaining({ authorization: undefined })]);
});

test('gives up on a model that never answers', async () => {
  const { coach } = await coachWith([() => {}], { timeoutMs: 50 });
  await expect(coach.generate(TASK)).rejects.toThrow('took too long');
});

test('does not ask the model when the rider reports warning signs', async () => {
  const { coach, calls } = await coachWith([GOOD]);
  const answer = await coach.generate({ ...RIDER, prompt: 'sprints, despite chest pain' });
  expect(failedClaims('declined !doctor', answer)).toEqual([]);
  expect(calls).toEqual([]);
});

test('keeps the name and exact targets through an edit', async () => {
  const { coach } = await coachWith([completion(outline({ totalMinutes: null }))]);
  const intervals = read('2x(8@97.6 r3@50)-');
  const answer = await coach.edit({
    instruction: 'one more',
    name: 'Mine',
    intervals,
    ftpWatts: 250,
  });
  expect(answer).toMatchObject({ name: 'Mine', intervals: read('3x(8@97.6 r3@50)-') });
});
