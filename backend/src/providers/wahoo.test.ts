import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import type { Grant, ProviderClient } from './client';
import { anActivityFile, approve, sendAndCheck } from './testing/clients';
import { FIRST_WAHOO_WORKOUT_ID, startFakeWahoo, wahooUpload } from './testing/fakeWahoo';
import { createWahooClient } from './wahoo';

const file = await anActivityFile();

let now: Date;
let wahoo: Awaited<ReturnType<typeof startFakeWahoo>>;
let client: ProviderClient;
let grant: Grant;

const clientWith = (clientSecret: string) =>
  createWahooClient(
    { clientId: wahoo.env.WAHOO_CLIENT_ID, clientSecret, apiUrl: wahoo.url },
    () => now,
  );
const connect = async () => client.exchange(await approve(client));

beforeEach(async () => {
  now = new Date('2027-01-06T18:00:00Z');
  wahoo = await startFakeWahoo(() => now);
  client = clientWith(wahoo.env.WAHOO_CLIENT_SECRET);
  grant = await connect();
});
afterEach(() => wahoo.close());

describe('grants', () => {
  test.each([
    [['workouts_write', 'user_read'], true],
    [['user_read'], false],
    [['workouts_write'], false],
  ])('the scopes %j allow uploading: %s', async (scopes, mayUpload) => {
    wahoo.rider.scopes = scopes;
    expect(await connect()).toMatchObject({ mayUpload, expiresInSec: 7200 });
  });

  test('a reply that names no scope grants what was asked', async () => {
    const body = { access_token: 'a', refresh_token: 'r', expires_in: 7200 };
    wahoo.answerNext('token', { status: 200, body });
    expect((await connect()).mayUpload).toBe(true);
  });

  test('a refresh answered with a bare 400 is a dead grant', async () => {
    wahoo.revokeAll();
    const refreshing = client.refresh(grant.refreshToken);
    await expect(refreshing).rejects.toMatchObject({ trouble: 'reconnect' });
  });

  test('the cap on unrevoked tokens is told apart, since the rider must clear it', async () => {
    for (let spare = 0; spare < 9; spare++) await client.refresh(grant.refreshToken);
    const refreshing = client.refresh(grant.refreshToken);
    await expect(refreshing).rejects.toMatchObject({ trouble: 'too_many_tokens' });
  });

  test("a wrong client secret is the operator's fault", async () => {
    const refreshing = clientWith('wrong').refresh(grant.refreshToken);
    await expect(refreshing).rejects.toMatchObject({ trouble: 'misconfigured' });
  });

  test.each([0, 3])('revoking after %i hours leaves no token alive', async (hours) => {
    now = addHours(now, hours);
    await client.revoke(grant);
    expect(wahoo.liveGrants()).toBe(0);
  });
});

describe('uploads', () => {
  test('the file arrives whole with its title, and is followed by its token', async () => {
    const title = '3×8 + 2 & more=100%';
    const progress = await sendAndCheck(client, grant.accessToken, { ...file, title });
    expect(progress).toEqual({ state: 'done', remoteId: String(FIRST_WAHOO_WORKOUT_ID) });
    const [{ bytes, fields, records }] = wahoo.received;
    expect(bytes.equals(file.bytes)).toBe(true);
    expect(records).toHaveLength(300);
    expect(fields['workout_file_upload[workout_name]']).toBe(title);
  });

  test('the same bytes again are done, with no id', async () => {
    await sendAndCheck(client, grant.accessToken, file);
    const progress = await sendAndCheck(client, grant.accessToken, file);
    expect(progress).toEqual({ state: 'done', remoteId: null });
  });

  test.each([
    ['pending', {}, { state: 'processing', ticket: 'upload-token' }],
    ['in_progress', {}, { state: 'processing', ticket: 'upload-token' }],
    ['complete', { workout_id: 5 }, { state: 'done', remoteId: '5' }],
    ['duplicate', { workout_id: 5 }, { state: 'done', remoteId: '5' }],
    ['error', { error: 'Duplicate workout file' }, { state: 'done', remoteId: null }],
    ['error', { error: 'Invalid FIT file' }, { state: 'rejected', reason: 'Invalid FIT file' }],
  ])('%s with %j gives %j, whether sending or polling', async (status, more, progress) => {
    wahoo.answerNext('send', { ...wahooUpload(status, more), status: 201 });
    wahoo.answerNext('check', wahooUpload(status, more));
    expect(await client.send(grant.accessToken, file)).toEqual(progress);
    expect(await client.check(grant.accessToken, 'upload-token')).toEqual(progress);
  });

  test.each([
    ...[400, 404, 405, 406, 410, 422].map((status) => [{ status }, 'rejected'] as const),
    [{ status: 401 }, 'stale_token'],
    [{ status: 403 }, 'reconnect'],
    [{ status: 422, body: { error: 'This app has not been approved' } }, 'misconfigured'],
    [{ status: 429 }, 'rate_limited'],
    [{ status: 500 }, 'unreachable'],
    [{ status: 503 }, 'unreachable'],
    ['hang up', 'unreachable'],
  ] as const)('%j is %s, whether sending or polling', async (mishap, trouble) => {
    wahoo.answerNext('send', mishap);
    wahoo.answerNext('check', mishap);
    await expect(client.send(grant.accessToken, file)).rejects.toMatchObject({ trouble });
    await expect(client.check(grant.accessToken, 'any')).rejects.toMatchObject({ trouble });
  });

  test.each([
    ['1200', 1200],
    ['0', 300],
  ])('a 429 that resets in %s lasts %i s', async (reset, seconds) => {
    const headers = { 'X-RateLimit-Remaining': '100, 0, 3', 'X-RateLimit-Reset': reset };
    wahoo.answerNext('send', { status: 429, headers });
    const sending = client.send(grant.accessToken, file);
    await expect(sending).rejects.toMatchObject({ retryAt: addSeconds(now, seconds) });
  });
});
