import { randomUUID } from 'node:crypto';
import { aRide, aWorkout, THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import jwt from 'jsonwebtoken';
import { describe, expect, it, vi } from 'vitest';
import { hashPassword } from '../auth/passwords';
import { setPasswordHash } from '../models/users';
import { apiClient } from '../testing/client';
import { aPlanItem, tablesHolding } from '../testing/records';
import { failure, serverForSuite, tally, times } from '../testing/suite';

const server = serverForSuite({ env: { AUTH_PER_MINUTE: '15', TRUST_PROXY: '1' } });

/** From a new address each time, unless one is given. */
const attempt = (action: string, email: string, password: string, from: string = randomUUID()) =>
  server.api.call('POST', `/auth/${action}`, { email, password }, { 'X-Forwarded-For': from });
const refresh = (refreshToken: string) => server.api.post('/auth/refresh', { refreshToken });
const statusWith = async (token: string) =>
  (await apiClient(server.url, token).get('/entitlement')).status;
const newEmail = () => `${randomUUID()}@example.com`;

describe('signing up and in', () => {
  it('refuses a password that was reset while it was being checked', async () => {
    const { id, email, password } = await server.addRider();
    const { failuresByEmail } = server.context.limits;
    vi.spyOn(failuresByEmail, 'take').mockImplementationOnce(async () => {
      await setPasswordHash(server.db, id, await hashPassword('a new password'));
    });
    expect(await attempt('signin', email, password)).toMatchObject(failure(401, 'bad_credentials'));
  });

  it.each([
    ['rider@gmail,com', 422],
    ['rider@gmail..com', 422],
    ['rider@gmail.com.', 422],
    ["o'neil+bike@my-club.co.uk", 200],
    ['jürgen@münchen.example', 200],
  ])('as %s answers %i', async (email, status) => {
    expect((await attempt('signup', email, 'long enough')).status).toBe(status);
  });

  it('ignores case and stray spaces in the email', async () => {
    const signUp = await attempt('signup', ' Mixed.Case@Example.COM\r\n', 'long enough');
    expect(signUp.body.user).toEqual({
      id: expect.any(String),
      email: 'mixed.case@example.com',
      createdAt: '2027-01-06T12:00:00.000Z',
    });
    const signIn = await attempt('signin', 'MIXED.case@example.com ', 'long enough');
    expect(signIn.body.user).toEqual(signUp.body.user);
    expect(await statusWith(signIn.body.accessToken)).toBe(200);
  });

  it('gives an email to one of several sign-ups at once', async () => {
    const email = newEmail();
    const replies = await times(3, () => attempt('signup', email, 'long enough'));
    expect(tally(replies)).toEqual({ 200: 1, 409: 2 });
    expect(replies.map(({ body }) => body.code)).toContain('email_taken');
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const wrong = await attempt('signin', (await server.addRider()).email, 'x');
    expect(wrong).toMatchObject(failure(401, 'bad_credentials'));
    expect((await attempt('signin', newEmail(), 'x')).body).toEqual(wrong.body);
  });

  it.each([
    ['past 72 bytes', `${'a'.repeat(80)}1`, `${'a'.repeat(80)}2`, 401],
    ['after a NUL', 'password\0one', 'password\0two', 401],
    ['in how an accent is encoded', 'v\u00e9lodrome', 've\u0301lodrome', 200],
  ])('compares passwords that differ only %s', async (_, chosen, typed, status) => {
    const email = newEmail();
    expect((await attempt('signup', email, chosen)).status).toBe(200);
    expect((await attempt('signin', email, typed)).status).toBe(status);
  });

  it('keeps no password or token in the database or the log', async () => {
    const password = 'a password to look for';
    const { body } = await attempt('signup', newEmail(), password);
    const renewed = await refresh(body.refreshToken);
    await statusWith(body.accessToken);
    for (const secret of [
      password,
      body.accessToken,
      body.refreshToken,
      renewed.body.refreshToken,
    ]) {
      expect(await tablesHolding(server.db, secret)).toEqual([]);
      expect(server.logLines.join()).not.toContain(secret);
    }
  });
});

describe('rate limits', () => {
  it('allows an account 10 failures a minute, even when they come at once', async () => {
    const { email, password } = await server.addRider();
    expect((await attempt('signin', email, password)).status).toBe(200);
    const replies = await times(13, () => attempt('signin', email, 'a guess'));
    expect(tally(replies)).toEqual({ 401: 10, 429: 3 });

    const blocked = await attempt('signin', email, password);
    expect(blocked).toMatchObject(failure(429, 'rate_limited'));
    expect(Number(blocked.headers.get('Retry-After'))).toBeGreaterThan(0);
    const other = await server.addRider();
    expect((await attempt('signin', other.email, other.password)).status).toBe(200);
  });

  it('counts an address as the proxy saw it, whatever the client put before it', async () => {
    const replies = await times(17, (index) =>
      attempt(index % 2 ? 'signup' : 'signin', '', '', `198.51.100.${index}, 203.0.113.7`),
    );
    expect(tally(replies)).toEqual({ 422: 15, 429: 2 });
    expect((await attempt('signin', '', '', '203.0.113.8')).status).toBe(422);
  });
});

describe('tokens', () => {
  it('ends an access token after 15 minutes, and renews it', async () => {
    const rider = await server.addRider();
    server.setTime('2027-01-06T12:14:59Z');
    expect(await statusWith(rider.accessToken)).toBe(200);
    server.setTime('2027-01-06T12:15:00Z');
    expect(await rider.get('/profile')).toMatchObject(failure(401, 'unauthorized'));
    const { body } = await refresh(rider.refreshToken);
    expect(body.refreshToken).not.toBe(rider.refreshToken);
    expect(await statusWith(body.accessToken)).toBe(200);
  });

  it('accepts no token that it did not sign', async () => {
    const { accessToken, refreshToken } = await server.addRider();
    const claims = jwt.decode(accessToken) as object;
    const unsigned = jwt.sign(claims, null, { algorithm: 'none' });
    for (const token of [unsigned, jwt.sign(claims, 'another key'), refreshToken, 'a.b.c', '']) {
      expect(await statusWith(token)).toBe(401);
    }
    expect((await refresh(accessToken)).status).toBe(401);
  });

  it('repeats a refresh whose reply was lost, days later', async () => {
    const { refreshToken } = await server.addRider();
    await refresh(refreshToken);
    server.setTime('2027-01-09T12:00:00Z');
    const again = await refresh(refreshToken);
    expect(await statusWith(again.body.accessToken)).toBe(200);
    expect((await refresh(again.body.refreshToken)).status).toBe(200);
  });

  it('leaves every tab that refreshed at once with the same live token', async () => {
    const { refreshToken } = await server.addRider();
    const tabs = await times(5, () => refresh(refreshToken));
    expect(new Set(tabs.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect(tally(await times(5, (tab) => refresh(tabs[tab].body.refreshToken)))).toEqual({
      200: 5,
    });
  });

  it('retires a refresh token once its successor is used, and signs nobody out', async () => {
    const { refreshToken } = await server.addRider();
    const third = await refresh((await refresh(refreshToken)).body.refreshToken);
    expect(await refresh(refreshToken)).toMatchObject(failure(401, 'unauthorized'));
    expect((await refresh(third.body.refreshToken)).status).toBe(200);
  });

  it('ends only the sessions that go unused for 270 days', async () => {
    const [idle, active] = await times(2, () => server.addRider());
    server.setTime('2027-09-01T00:00:00Z');
    const { body } = await refresh(active.refreshToken);
    server.setTime('2027-10-05T00:00:00Z');
    expect((await refresh(idle.refreshToken)).status).toBe(401);
    expect((await refresh(body.refreshToken)).status).toBe(200);
  });

  it('signs out one device at once, and leaves the others', async () => {
    const { email, password, accessToken, refreshToken } = await server.addRider();
    const tablet = await attempt('signin', email, password);
    const signOuts = await times(2, () => server.api.post('/auth/signout', { refreshToken }));
    expect(tally(signOuts)).toEqual({ 204: 2 });
    expect(await statusWith(accessToken)).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect(await statusWith(tablet.body.accessToken)).toBe(200);
  });
});

describe('deleting an account', () => {
  it('needs the password', async () => {
    const rider = await server.addRider();
    expect(await rider.delete('/account', { password: 'no' })).toMatchObject(
      failure(403, 'wrong_password'),
    );
    expect((await rider.get('/profile')).status).toBe(200);
  });

  it('removes every record, ends its tokens and frees the email', async () => {
    const rider = await server.addRider();
    const workout = aWorkout();
    const item = aPlanItem(workout.id);
    await server.setPro(rider.id);
    await rider.put(`/workouts/${workout.id}`, workout);
    await rider.put(`/plan/${item.id}`, item);
    await rider.post('/rides', aRide());
    await rider.post('/coach/generate', { requestId: 'first' });
    await rider.post('/coach/edit', {
      workoutId: workout.id,
      intervals: THRESHOLD_INTERVALS,
      instruction: 'make it easier',
    });
    expect(await tablesHolding(server.db, rider.id)).toHaveLength(11);

    expect((await rider.delete('/account', { password: rider.password })).status).toBe(204);
    expect(await tablesHolding(server.db, rider.id)).toEqual([]);
    expect(await tablesHolding(server.db, rider.email)).toEqual([]);
    expect(await statusWith(rider.accessToken)).toBe(401);
    expect((await refresh(rider.refreshToken)).status).toBe(401);
    expect((await attempt('signup', rider.email, rider.password)).status).toBe(200);
    expect(await statusWith(rider.accessToken)).toBe(401);
  });

  it('leaves nothing of the writes that race it', async () => {
    const rider = await server.addRider();
    const writers = times(4, async () => {
      let reply;
      do reply = await rider.post('/rides', aRide(5));
      while (reply.status === 200);
      return reply;
    });
    expect((await rider.delete('/account', { password: rider.password })).status).toBe(204);
    expect(tally(await writers)).toEqual({ 401: 4 });
    expect(await tablesHolding(server.db, rider.id)).toEqual([]);
  });
});
