import assert from 'node:assert/strict';
import type { Request } from 'express';
import {
  assertFields,
  bearerOf,
  decodeActivity,
  formOf,
  randomToken,
  redirectTo,
  startFakeProvider,
  type Answer,
} from './fakeProvider';

const CLIENT_ID = 'wahoo-client';
const TOKEN_LIFE_SEC = 2 * 3600;
const MOST_LIVE_TOKENS = 10;
const FORM = 'application/x-www-form-urlencoded';
const SCOPES = ['user_read', 'workouts_write'];
const FILE_PREFIX = 'data:application/vnd.fit;base64,';

export const FIRST_WAHOO_WORKOUT_ID = 56519;

export const wahooUpload = (status: string, more = {}): Answer => ({
  status: 200,
  body: {
    id: 1,
    token: 'upload-token',
    status,
    workout_id: null,
    workout_summary_id: null,
    workout_file_id: null,
    error: null,
    ...more,
  },
});

export const TOO_MANY_TOKENS: Answer = {
  status: 400,
  body: { error: 'Too many unrevoked access tokens exist for this app and user.' },
};

interface Grant {
  access: string;
  refresh: string;
  expiresAt: number;
  scopes: string[];
  /** Lives on until this one's access token is first used. */
  replaces?: Grant;
}

/** Wahoo's OAuth and upload endpoints, as documented. */
export async function startFakeWahoo(now = () => new Date()) {
  const { app, serve, newSecret, controls } = await startFakeProvider();
  const clientSecret = newSecret();
  const codes = new Map<string, { scopes: string[]; uri: string }>();
  const grants = new Set<Grant>();
  const uploads = new Map<string, Answer>();

  function issue(scopes: string[], replaces?: Grant): Answer {
    if (grants.size >= MOST_LIVE_TOKENS) return TOO_MANY_TOKENS;
    const expiresAt = now().getTime() + TOKEN_LIFE_SEC * 1000;
    const grant = { access: newSecret(), refresh: newSecret(), expiresAt, scopes, replaces };
    grants.add(grant);
    const tokens = { access_token: grant.access, refresh_token: grant.refresh };
    return {
      status: 200,
      body: { ...tokens, expires_in: TOKEN_LIFE_SEC, scope: scopes.join(' ') },
    };
  }

  function authorize({ query }: Request) {
    assertFields(query, ['client_id', 'redirect_uri', 'response_type', 'scope', 'state']);
    const { redirect_uri: uri, state, scope } = query as Record<string, string>;
    assert.equal(query.client_id, CLIENT_ID);
    assert.equal(query.response_type, 'code');
    assert.deepEqual(scope.split(' '), SCOPES);
    if (!controls.rider.approves) return redirectTo(uri, { state, error: 'access_denied' });
    const code = newSecret();
    codes.set(code, { scopes: controls.rider.scopes ?? SCOPES, uri });
    return redirectTo(uri, { state, code });
  }

  async function token(request: Request) {
    const form = await formOf(request, FORM);
    const isExchange = form.grant_type === 'authorization_code';
    const proof = isExchange ? ['code', 'redirect_uri'] : ['refresh_token'];
    assertFields(form, ['client_id', 'client_secret', 'grant_type', ...proof]);
    if (form.client_id !== CLIENT_ID || form.client_secret !== clientSecret) {
      return { status: 401, body: { error: 'invalid_client' } };
    }
    if (isExchange) {
      const approval = codes.get(form.code);
      codes.delete(form.code);
      if (!approval) return { status: 400, body: { error: 'invalid_grant' } };
      assert.equal(form.redirect_uri, approval.uri);
      return issue(approval.scopes);
    }
    assert.equal(form.grant_type, 'refresh_token');
    const grant = [...grants].find(({ refresh }) => refresh === form.refresh_token);
    return grant ? issue(grant.scopes, grant) : { status: 400 };
  }

  const withGrant =
    (handle: (request: Request<any>, grant: Grant) => Answer | Promise<Answer>) =>
    (request: Request) => {
      const bearer = bearerOf(request);
      const grant = [...grants].find(({ access }) => access === bearer);
      if (!grant || grant.expiresAt <= now().getTime()) return { status: 401 };
      if (grant.replaces) grants.delete(grant.replaces);
      return grant.scopes.includes('user_read') ? handle(request, grant) : { status: 403 };
    };

  async function send(request: Request, { scopes }: Grant) {
    if (!scopes.includes('workouts_write')) return { status: 403 };
    const { 'workout_file_upload[file]': file, ...fields } = await formOf(request, FORM);
    const optional = ['filename', 'time_zone', 'workout_name', 'target_workout_id'];
    assertFields(
      fields,
      [],
      optional.map((name) => `workout_file_upload[${name}]`),
    );
    const bytes = Buffer.from(file.slice(FILE_PREFIX.length), 'base64');
    assert.ok(file === FILE_PREFIX + bytes.toString('base64'), 'the file must be a base64 URI');
    const isDuplicate = controls.received.some((earlier) => earlier.bytes.equals(bytes));
    controls.received.push({ bytes, fields, ...decodeActivity(bytes) });

    const token = randomToken();
    const made = { workout_id: FIRST_WAHOO_WORKOUT_ID + uploads.size, workout_summary_id: 8297 };
    const outcome = isDuplicate
      ? wahooUpload('duplicate', { token })
      : wahooUpload('complete', { token, ...made });
    uploads.set(token, outcome);
    return wahooUpload('pending', { token });
  }

  function check({ params: { token } }: Request<{ token: string }>) {
    if (controls.processing.isStalled) return wahooUpload('in_progress', { token });
    return uploads.get(token) ?? { status: 404 };
  }

  function deauthorize(_request: Request, grant: Grant) {
    grants.delete(grant);
    return { status: 200 };
  }

  app.get('/oauth/authorize', serve('authorize', authorize));
  app.post('/oauth/token', serve('token', token));
  app.delete('/v1/permissions', serve('revoke', withGrant(deauthorize)));
  app.post('/v1/workout_file_uploads', serve('send', withGrant(send)));
  app.get('/v1/workout_file_uploads/:token', serve('check', withGrant(check)));

  return {
    ...controls,
    env: {
      WAHOO_CLIENT_ID: CLIENT_ID,
      WAHOO_CLIENT_SECRET: clientSecret,
      WAHOO_API_URL: controls.url,
    },
    liveGrants: () => grants.size,
    /** As when the rider removes the app in the provider's own settings. */
    revokeAll: () => grants.clear(),
  };
}
