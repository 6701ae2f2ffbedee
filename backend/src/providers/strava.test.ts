import { inspect } from 'node:util';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { ProviderError, type ProviderClient } from './client';
import { createStravaClient } from './strava';
import { anActivityFile, approve, sendAndCheck } from './testing/clients';
import {
  FIRST_STRAVA_ACTIVITY_ID,
  startFakeStrava,
  STRAVA_STATUS,
  stravaFault,
  stravaUpload,
} from './testing/fakeStrava';

const NOW = new Date('2027-01-06T17:37:20Z');
const file = await anActivityFile();

let strava: Awaited<ReturnType<typeof startFakeStrava>>;
let client: ProviderClient;
let token: string;

const clientWith = (clientSecret: string) => {
  const { STRAVA_CLIENT_ID: clientId, STRAVA_OAUTH_URL: oauthUrl, STRAVA_API_URL } = strava.env;
  return createStravaClient(
    { clientId, clientSecret, oauthUrl, apiUrl: STRAVA_API_URL },
    () => NOW,
  );
};
const connect = async () => client.exchange(await approve(client));

beforeEach(async () => {
  strava = await startFakeStrava(() => NOW);
  client = clientWith(strava.env.STRAVA_CLIENT_SECRET);
  token = (await connect()).accessToken;
});
afterEach(() => strava.close());

describe('grants', () => {
  test('a code works once, and gives tokens without the athlete', async () => {
    const approval = await approve(client);
    const grant = await client.exchange(approval);
    expect(grant).toMatchObject({ mayUpload: true, expiresInSec: 6 * 3600 });
    expect(grant).not.toHaveProperty('athlete');
    await expect(client.exchange(approval)).rejects.toMatchObject({ trouble: 'rejected' });
  });

  test("the exchange's scope outranks the callback's, which anyone can edit", async () => {
    strava.rider.scopes = ['read'];
    const approval = { ...(await approve(client)), scope: 'read,activity:write' };
    expect((await client.exchange(approval)).mayUpload).toBe(false);
  });

  test.each([
    ['read,activity:write', true],
    ['read activity:write', true],
    ['read,activity:read', false],
    [undefined, false],
  ])("an exchange that names no scope goes by the callback's: %s", async (scope, mayUpload) => {
    const body = { access_token: 'a', refresh_token: 'r', expires_in: 60 };
    strava.answerNext('token', { status: 200, body });
    const grant = await client.exchange({ ...(await approve(client)), scope });
    expect(grant.mayUpload).toBe(mayUpload);
  });

  test('a refresh token that was replaced is a dead grant, though it is a 400', async () => {
    const { refreshToken } = await connect();
    await client.refresh(refreshToken);
    await expect(client.refresh(refreshToken)).rejects.toMatchObject({ trouble: 'reconnect' });
  });

  test('revoking ends the grant, and doing it again is no error', async () => {
    const grant = await connect();
    await client.revoke(grant);
    await client.revoke(grant);
    const sending = client.send(grant.accessToken, file);
    await expect(sending).rejects.toMatchObject({ trouble: 'stale_token' });
  });

  test("a wrong client secret is the operator's fault, not the rider's", async () => {
    const grant = await connect();
    const misconfigured = { trouble: 'misconfigured' };
    await expect(clientWith('x').refresh(grant.refreshToken)).rejects.toMatchObject(misconfigured);
    await expect(clientWith('x').revoke(grant)).rejects.toMatchObject(misconfigured);
  });

  test.each([
    ['token', stravaFault(400, 'RequestToken', 'code', 'invalid'), 'rejected'],
    ['token', { status: 200, body: { access_token: 'only half' } }, 'unreachable'],
    ['revoke', { status: 400 }, 'rejected'],
    ['revoke', { status: 503 }, 'unreachable'],
  ] as const)('%s answered with %j is %s', async (endpoint, answer, trouble) => {
    const grant = await connect();
    strava.answerNext(endpoint, answer);
    const calling = endpoint === 'token' ? connect() : client.revoke(grant);
    await expect(calling).rejects.toMatchObject({ trouble });
  });
});

describe('uploads', () => {
  test('the file arrives whole with its title, and 64-bit ids keep every digit', async () => {
    const title = '3×8 "über" & <b>more</b>; name=x';
    const progress = await sendAndCheck(client, token, { ...file, title });
    expect(progress).toEqual({ state: 'done', remoteId: FIRST_STRAVA_ACTIVITY_ID });
    const [{ bytes, fields, records }] = strava.received;
    expect(bytes.equals(file.bytes)).toBe(true);
    expect(records).toHaveLength(300);
    expect(fields).toEqual({
      data_type: 'fit',
      trainer: '1',
      name: title,
      external_id: file.rideId,
    });
  });

  test('a second copy is done, with the id of the first', async () => {
    const first = await sendAndCheck(client, token, file);
    expect(await sendAndCheck(client, token, file)).toEqual(first);
  });

  const done = (remoteId: string | null) => ({ state: 'done', remoteId });
  const rejected = (reason: string) => ({ state: 'rejected', reason });
  const MALFORMED = 'The upload appears to be malformed and we are unable to process it';

  test.each([
    [{ status: STRAVA_STATUS.processing }, { state: 'processing', ticket: '1' }],
    [{ status: STRAVA_STATUS.ready, activityId: '77' }, done('77')],
    [{ status: STRAVA_STATUS.deleted }, rejected(STRAVA_STATUS.deleted)],
    [{ error: '20270106.fit duplicate of activity 8319193780' }, done('8319193780')],
    [
      { error: "9.fit duplicate of <a href='/activities/123' target='_blank'>4x4</a>" },
      done('123'),
    ],
    [{ error: 'activity 5.fit duplicate of an earlier upload' }, done(null)],
    [
      { error: 'The file is empty, <a href="https://example.com">More Information</a>.' },
      rejected('The file is empty, More Information.'),
    ],
    [{ error: 'Time information is missing' }, rejected('Time information is missing')],
    [{ error: MALFORMED }, rejected(MALFORMED)],
  ])('a poll answered with %j gives %j', async (upload, progress) => {
    strava.answerNext('check', stravaUpload(200, upload));
    expect(await client.check(token, '1')).toEqual(progress);
  });

  test('a duplicate found at once, as a 400, is done too', async () => {
    strava.answerNext('send', stravaUpload(400, { error: 'a.fit duplicate of activity 42' }));
    expect(await client.send(token, file)).toEqual(done('42'));
  });

  test.each([
    [stravaFault(401, 'Athlete', 'access_token', 'invalid'), 'stale_token'],
    [stravaFault(401, 'AccessToken', 'activity:write_permission', 'missing'), 'reconnect'],
    [stravaFault(400, 'Upload', 'data', 'empty'), 'rejected'],
    [stravaFault(403, 'Application', 'Status', 'Inactive'), 'misconfigured'],
    [stravaFault(429, 'Application', 'overall rate limit', 'exceeded'), 'rate_limited'],
    [{ status: 429, body: { message: 'Rate Limit Exceeded', errors: 'over' } }, 'rate_limited'],
    [{ status: 500 }, 'unreachable'],
    [{ status: 503, body: '<html>Down for maintenance</html>' }, 'unreachable'],
    [{ status: 200, body: '<html>A proxy speaks</html>' }, 'unreachable'],
    [{ status: 302, headers: { Location: '/oauth/authorize' } }, 'unreachable'],
    ['hang up', 'unreachable'],
  ] as const)('%j is %s, whether sending or polling', async (mishap, trouble) => {
    strava.answerNext('send', mishap);
    strava.answerNext('check', mishap);
    for (const call of [() => client.send(token, file), () => client.check(token, '1')]) {
      const error = await call().catch((thrown) => thrown);
      expect(error).toMatchObject({ trouble });
      expect(inspect(error, { depth: null, showHidden: true })).not.toContain(token);
    }
  });

  test.each([
    ['send', '201,900', '40,500', '2027-01-06T17:45:00.000Z'],
    ['send', '20,2001', '10,500', '2027-01-07T00:00:00.000Z'],
    ['send', '201,1500', '10,1001', '2027-01-06T17:45:00.000Z'],
    ['check', '20,1500', '10,1001', '2027-01-07T00:00:00.000Z'],
    ['check', '', '', '2027-01-06T17:45:00.000Z'],
  ] as const)('a 429 on %s at %s (reads %s) lasts until %s', async (endpoint, all, reads, end) => {
    const headers = {
      'X-RateLimit-Limit': '200,2000',
      'X-RateLimit-Usage': all,
      'X-ReadRateLimit-Limit': '100,1000',
      'X-ReadRateLimit-Usage': reads,
    };
    strava.answerNext(endpoint, { status: 429, headers });
    const calling = endpoint === 'send' ? client.send(token, file) : client.check(token, '1');
    await expect(calling).rejects.toMatchObject({ retryAt: new Date(end) });
  });

  test('any error text gives a short plain reason, and any reply a known kind of error', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'binary', minLength: 1, size: 'large' }),
        fc.constantFrom(200, 400, 401, 404, 500),
        fc.json(),
        async (error, status, body) => {
          strava.answerNext('check', stravaUpload(200, { error }), { status, body });
          const reason = expect.stringMatching(/^\P{Cc}{0,300}$/u);
          expect(await client.check(token, '1')).toEqual({ state: 'rejected', reason });
          await expect(client.check(token, '1')).rejects.toBeInstanceOf(ProviderError);
        },
      ),
      { numRuns: 40 },
    ));
});
