import assert from 'node:assert/strict';
import type { Request } from 'express';
import {
  assertFields,
  bearerOf,
  decodeActivity,
  formOf,
  redirectTo,
  startFakeProvider,
  type Answer,
} from './fakeProvider';

const CLIENT_ID = '4711';
const TOKEN_LIFE_SEC = 6 * 3600;
const FORM = 'application/x-www-form-urlencoded';

/** Above 2^53, where a JavaScript number loses its last digit. */
const FIRST_UPLOAD_ID = 9007199254740993n;
export const FIRST_STRAVA_ACTIVITY_ID = '9107199254740993';

export const STRAVA_STATUS = {
  processing: 'Your activity is still being processed.',
  ready: 'Your activity is ready.',
  error: 'There was an error processing your activity.',
  deleted: 'The created activity has been deleted.',
};

const MESSAGES: Record<number, string> = {
  400: 'Bad Request',
  401: 'Authorization Error',
  403: 'Forbidden',
  404: 'Record Not Found',
  429: 'Rate Limit Exceeded',
};

export const stravaFault = (status: number, resource: string, field: string, code: string) => ({
  status,
  body: { message: MESSAGES[status], errors: [{ resource, field, code }] },
});

/** Written as text, since the ids go out as bare 64-bit numbers. */
export const stravaUpload = (
  httpStatus: number,
  { id = '1', status = STRAVA_STATUS.error, error = null as string | null, activityId = 'null' },
): Answer => ({
  status: httpStatus,
  headers: { 'Content-Type': 'application/json' },
  body: `{"id":${id},"id_str":"${id}","external_id":null,"error":${JSON.stringify(error)},"status":"${status}","activity_id":${activityId}}`,
});

interface Grant {
  access: string;
  refresh: string;
  expiresAt: number;
  scopes: string[];
}

/** Strava's OAuth and upload endpoints, as documented. Every refresh kills the token it used. */
export async function startFakeStrava(now = () => new Date()) {
  const { app, serve, newSecret, controls } = await startFakeProvider();
  const clientSecret = newSecret();
  const codes = new Map<string, string[]>();
  const grants = new Set<Grant>();
  const uploads = new Map<string, Answer>();
  const activityByStart = new Map<number, string>();
  const nowSec = () => Math.floor(now().getTime() / 1000);

  function issue(scopes: string[], more = {}): Answer {
    const expiresAt = nowSec() + TOKEN_LIFE_SEC;
    const grant = { access: newSecret(), refresh: newSecret(), expiresAt, scopes };
    grants.add(grant);
    const tokens = { access_token: grant.access, refresh_token: grant.refresh };
    const life = { expires_at: expiresAt, expires_in: TOKEN_LIFE_SEC };
    return { status: 200, body: { token_type: 'Bearer', ...tokens, ...life, ...more } };
  }

  function authorize({ query }: Request) {
    const required = ['client_id', 'redirect_uri', 'response_type', 'scope', 'state'];
    assertFields(query, required, ['approval_prompt']);
    const { redirect_uri: uri, state, scope } = query as Record<string, string>;
    assert.equal(query.client_id, CLIENT_ID);
    assert.equal(query.response_type, 'code');
    assert.equal(scope, 'activity:write', 'ask for no more than uploading needs');
    if (!controls.rider.approves) return redirectTo(uri, { state, error: 'access_denied' });
    const scopes = controls.rider.scopes ?? ['read', scope];
    const code = newSecret();
    codes.set(code, scopes);
    return redirectTo(uri, { state, code, scope: scopes.join(',') });
  }

  async function token(request: Request) {
    const form = await formOf(request, FORM);
    const proof = form.grant_type === 'authorization_code' ? 'code' : 'refresh_token';
    assertFields(form, ['client_id', 'client_secret', 'grant_type', proof]);
    if (form.client_id !== CLIENT_ID || form.client_secret !== clientSecret) {
      return stravaFault(400, 'Application', 'client_id', 'invalid');
    }
    if (proof === 'code') {
      const scopes = codes.get(form.code);
      codes.delete(form.code);
      if (!scopes) return stravaFault(400, 'AuthorizationCode', 'code', 'invalid');
      return issue(scopes, { scope: scopes.join(' '), athlete: { id: 7, lastname: newSecret() } });
    }
    assert.equal(form.grant_type, 'refresh_token');
    const grant = [...grants].find(({ refresh }) => refresh === form.refresh_token);
    if (!grant) return stravaFault(400, 'RefreshToken', 'refresh_token', 'invalid');
    grants.delete(grant);
    return issue(grant.scopes);
  }

  async function revoke(request: Request) {
    const form = await formOf(request, FORM);
    assertFields(form, ['token'], ['token_type_hint']);
    const basic = `Basic ${btoa(`${CLIENT_ID}:${clientSecret}`)}`;
    if (request.get('Authorization') !== basic) return { status: 401 };
    for (const grant of grants) {
      if ([grant.access, grant.refresh].includes(form.token)) grants.delete(grant);
    }
    return { status: 200 };
  }

  function refusalOf(request: Request) {
    const bearer = bearerOf(request);
    const grant = [...grants].find(({ access }) => access === bearer);
    if (!grant || grant.expiresAt <= nowSec()) {
      return stravaFault(401, 'Athlete', 'access_token', 'invalid');
    }
    if (grant.scopes.includes('activity:write')) return null;
    return stravaFault(401, 'AccessToken', 'activity:write_permission', 'missing');
  }

  async function send(request: Request) {
    const { file, ...fields } = await formOf(request, 'multipart/form-data');
    const optional = ['name', 'description', 'external_id', 'trainer', 'commute', 'sport_type'];
    assertFields(fields, ['data_type'], optional);
    assert.equal(fields.data_type, 'fit');
    assert.match(file.name, /\.fit$/);
    const bytes = Buffer.from(await file.arrayBuffer());
    const activity = decodeActivity(bytes);
    controls.received.push({ bytes, fields, ...activity });

    const id = String(FIRST_UPLOAD_ID + BigInt(uploads.size));
    const start = activity.session.startTime.getTime();
    const original = activityByStart.get(start);
    if (original) {
      const error = `${file.name} duplicate of activity ${original}`;
      uploads.set(id, stravaUpload(200, { id, error }));
    } else {
      const activityId = String(BigInt(FIRST_STRAVA_ACTIVITY_ID) + BigInt(activityByStart.size));
      activityByStart.set(start, activityId);
      uploads.set(id, stravaUpload(200, { id, status: STRAVA_STATUS.ready, activityId }));
    }
    return stravaUpload(201, { id, status: STRAVA_STATUS.processing });
  }

  function check({ params: { id } }: Request<{ id: string }>) {
    if (controls.processing.isStalled)
      return stravaUpload(200, { id, status: STRAVA_STATUS.processing });
    return uploads.get(id) ?? stravaFault(404, 'Upload', 'id', 'not found');
  }

  app.get('/oauth/authorize', serve('authorize', authorize));
  app.post('/oauth/token', serve('token', token));
  app.post('/oauth/revoke', serve('revoke', revoke));
  app.post(
    '/api/v3/uploads',
    serve('send', (request) => refusalOf(request) ?? send(request)),
  );
  app.get(
    '/api/v3/uploads/:id',
    serve('check', (request) => refusalOf(request) ?? check(request)),
  );

  return {
    ...controls,
    env: {
      STRAVA_CLIENT_ID: CLIENT_ID,
      STRAVA_CLIENT_SECRET: clientSecret,
      STRAVA_OAUTH_URL: `${controls.url}/oauth`,
      STRAVA_API_URL: `${controls.url}/api/v3`,
    },
    liveGrants: () => grants.size,
    /** As when the rider removes the app on the provider's own site. */
    revokeAll: () => grants.clear(),
  };
}
