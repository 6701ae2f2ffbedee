import { randomUUID } from 'node:crypto';
import { aWorkout, THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { builtInCoach } from '../coach/builtInCoach';
import { CoachFailure } from '../coach/coach';
import { apiClient } from '../testing/client';
import type { TestRider } from '../testing/server';
import { failure, serverForSuite, tally, times } from '../testing/suite';

// The built-in coach, which a test can make fail or wait.
const coach = {
  ...builtInCoach,
  generate: vi.fn(builtInCoach.generate),
  edit: vi.fn(builtInCoach.edit),
};
const server = serverForSuite({ coach, env: { BILLING: 'test' } });
let rider: TestRider;
beforeEach(async () => {
  vi.resetAllMocks();
  rider = await server.addRider();
});

const generate = (tier: string, more = {}) =>
  rider.post('/coach/generate', {
    prompt: '45 min threshold',
    focus: 'endurance',
    minutes: 60,
    tier,
    ...more,
  });
const edit = (workoutId: string, more = {}) =>
  rider.post('/coach/edit', {
    workoutId,
    intervals: THRESHOLD_INTERVALS,
    instruction: 'make it easier',
    ...more,
  });
const standing = async () => (await rider.get('/entitlement')).body;
const credits = async () => (await standing()).credits;
const UNUSED = { createdUsed: 0, editsUsed: 0, freeCreatedUsed: 0 };

async function signInAgain() {
  const { body } = await server.api.post('/auth/signin', rider);
  Object.assign(rider, apiClient(server.url, body.accessToken));
}

/** Holds the coach's answers until all the requests have passed the first balance check. */
function race(task: 'generate' | 'edit', count: number, request: () => ReturnType<typeof edit>) {
  let release;
  const allAsked = new Promise((resolve) => (release = resolve));
  let asked = 0;
  coach[task].mockImplementation(async (input) => {
    if (++asked === count) release();
    await allAsked;
    return builtInCoach[task](input);
  });
  return times(count, request);
}

describe('generating', () => {
  it("stores a draft made with the rider's FTP, and counts it", async () => {
    const { body } = await generate('free');
    expect(body).toMatchObject({
      coach: 'built-in',
      credits: { ...UNUSED, freeCreatedUsed: 1 },
      workout: { origin: 'free_coach', saved: false, durationSec: 2700, userId: rider.id },
    });
    expect(coach.generate).toHaveBeenCalledWith(expect.objectContaining({ ftpWatts: 250 }));
    expect((await rider.get(`/workouts/${body.workout.id}`)).body).toEqual(body.workout);
    expect((await rider.get('/workouts')).body.items).toEqual([]);
  });

  it('says which FTP it assumed for a rider with no profile', async () => {
    rider = await server.addRider(null);
    expect((await generate('free')).body.notes.join()).toContain('200 W');
  });

  it('spends exactly 30 credits on 50 racing Pro requests', async () => {
    await server.setPro(rider.id);
    const replies = await race('generate', 50, () => generate('pro'));
    expect(tally(replies)).toEqual({ 200: 30, 402: 20 });
    expect(await credits()).toMatchObject({ ...UNUSED, createdUsed: 30 });
    expect((await generate('pro')).body).toEqual({
      code: 'no_credits',
      message: expect.stringContaining('Credits reset on the 1st'),
    });
    expect(coach.generate).toHaveBeenCalledTimes(50);
  });

  it('gives 5 free workouts to 12 racing requests', async () => {
    expect(tally(await race('generate', 12, () => generate('free')))).toEqual({ 200: 5, 402: 7 });
  });

  it('spends nothing on a decline, a failure, a crash or an invalid workout', async () => {
    await server.setPro(rider.id);
    coach.generate
      .mockResolvedValueOnce({ declined: true, reason: 'Not about cycling.' })
      .mockRejectedValueOnce(new CoachFailure('No answer.'))
      .mockRejectedValueOnce(new TypeError('an inner detail'))
      .mockResolvedValueOnce({ declined: false, name: 'Empty', intervals: [], notes: [] });
    const once = () => generate('pro', { requestId: 'same' });
    expect((await once()).body).toEqual({ code: 'declined', message: 'Not about cycling.' });
    expect((await once()).body).toEqual({ code: 'coach_failed', message: 'No answer.' });
    expect(JSON.stringify((await once()).body)).not.toContain('an inner detail');
    expect(await once()).toMatchObject(failure(502, 'coach_failed'));
    expect(await credits()).toMatchObject(UNUSED);
    expect((await once()).body.credits.createdUsed).toBe(1);
  });

  it('spends one credit on a repeated request, even when it was the last', async () => {
    await server.setPro(rider.id);
    await server.setCredits(rider.id, { createdUsed: 29 });
    const once = () => generate('pro', { requestId: 'reply lost' });
    const replies = [...(await race('generate', 4, once)), await once()];
    expect(tally(replies)).toEqual({ 200: 5 });
    for (const { body } of replies) expect(body).toEqual(replies[0].body);
    expect((await credits()).createdUsed).toBe(30);
  });

  it('turns the month at 00:00 UTC, and carries nothing over', async () => {
    server.setTime('2027-01-31T23:59:59.999Z');
    rider = await server.addRider();
    await server.setCredits(rider.id, { freeCreatedUsed: 5, editsUsed: 7 });
    expect(await generate('free')).toMatchObject(failure(402, 'no_credits'));
    server.setTime('2027-02-01T00:00:00.000Z');
    expect((await generate('free')).body.credits).toEqual({
      ...UNUSED,
      monthKey: '2027-02',
      freeCreatedUsed: 1,
    });
  });
});

describe('editing', () => {
  it('gives a workout that the server has never seen 10 free edits, for good', async () => {
    const id = randomUUID();
    const replies = await race('edit', 14, () => edit(id, { name: 'By hand' }));
    expect(tally(replies)).toEqual({ 200: 10, 402: 4 });
    expect(replies.find(({ status }) => status === 200)!.body.workout).toMatchObject({
      id,
      origin: 'manual',
      saved: false,
    });
    expect((await rider.get(`/coach/edits/${id}`)).body).toEqual({ freeEditsUsed: 10 });

    server.setTime('2027-03-01T00:00:00Z');
    await signInAgain();
    expect(await edit(id)).toMatchObject(failure(402, 'no_free_edits'));
  });

  it("spends no Pro credit on a Pro rider's free workout, and leaves the library alone", async () => {
    await server.setPro(rider.id);
    const workout = aWorkout({ origin: 'free_coach' });
    const { body: saved } = await rider.put(`/workouts/${workout.id}`, workout);
    await edit(workout.id, { requestId: 'lost' });
    const { body } = await edit(workout.id, { requestId: 'lost' });
    expect(body).toMatchObject({ credits: UNUSED, freeEditsUsed: 1 });
    expect(body.workout.intervals).not.toEqual(workout.intervals);
    expect((await rider.get('/workouts')).body.items).toEqual([saved]);
  });

  it('charges by the stored origin, up to 120 Pro edits', async () => {
    await server.setPro(rider.id);
    const { workout } = (await generate('pro')).body;
    await rider.put(`/workouts/${workout.id}`, { ...workout, origin: 'manual', version: 2 });
    await server.setCredits(rider.id, { editsUsed: 118 });
    expect(tally(await race('edit', 5, () => edit(workout.id)))).toEqual({ 200: 2, 402: 3 });
    expect(await edit(workout.id)).toMatchObject(failure(402, 'no_credits'));
    expect((await credits()).editsUsed).toBe(120);
  });
});

describe('Pro', () => {
  it('is needed for Pro coaching, and grace counts', async () => {
    expect(await generate('pro')).toMatchObject(failure(402, 'pro_required'));
    await server.setPro(rider.id, 'grace');
    const { workout } = (await generate('pro')).body;
    expect(workout.origin).toBe('pro_coach');

    await server.setPro(rider.id, 'expired');
    expect(await generate('pro')).toMatchObject(failure(402, 'pro_required'));
    expect(await edit(workout.id)).toMatchObject(failure(402, 'pro_required'));
    expect((await generate('free')).status).toBe(200);
    const savedOffline = { ...workout, saved: true, version: 2 };
    expect((await rider.put(`/workouts/${workout.id}`, savedOffline)).body).toEqual(savedOffline);
  });

  it.each([
    ['monthly', '2027-02-06T12:00:00.000Z'],
    ['annual', '2028-01-06T12:00:00.000Z'],
  ])('can be bought %s with test billing, and lapses on time', async (period, expiresAt) => {
    const { body } = await rider.post('/billing/purchase', { period });
    const bought = { tier: 'pro', period, status: 'active', expiresAt, source: 'web' };
    expect(body).toMatchObject({ entitlement: bought, billing: 'test' });

    server.setTime(expiresAt);
    await signInAgain();
    expect((await standing()).entitlement).toMatchObject({ ...bought, status: 'expired' });
  });
});
