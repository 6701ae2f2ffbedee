import * as z from 'zod/mini';
import {
  ProviderError,
  type ClientCredentials,
  type Progress,
  type ProviderClient,
} from './client';
import {
  bodyOf,
  call,
  errorForStatus,
  grantIn,
  includesScopes,
  plainText,
  postForm,
  requireBody,
  type Reply,
} from './http';

interface StravaSettings extends ClientCredentials {
  oauthUrl: string;
  apiUrl: string;
}

/** Covers both sending an upload and following it. */
const UPLOAD_SCOPE = 'activity:write';

const QUARTER_HOUR_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

const uploadSchema = z.object({
  id: z.nullish(z.string()),
  id_str: z.nullish(z.string()),
  status: z.string(),
  error: z.nullish(z.string()),
  activity_id: z.nullish(z.string()),
});

const faultSchema = z.object({
  message: z.string(),
  errors: z.array(z.object({ resource: z.string(), field: z.string(), code: z.string() })),
});

/** The file's name comes first and may be a number, so the id is sought after these words. */
function duplicateIn(error: string): Progress | null {
  const original = error.split(/duplicate of/i)[1];
  if (original === undefined) return null;
  const remoteId = /(?:activity |\/activities\/)(\d+)/.exec(original)?.[1] ?? null;
  return { state: 'done', remoteId };
}

function progressOf(upload: z.output<typeof uploadSchema>): Progress {
  const { error, status, activity_id: remoteId } = upload;
  if (error) return duplicateIn(error) ?? { state: 'rejected', reason: plainText(error) };
  if (remoteId) return { state: 'done', remoteId };
  // A deleted activity has neither an error nor an id, and would be polled for ever.
  if (/deleted|error/i.test(status)) return { state: 'rejected', reason: plainText(status) };
  const ticket = upload.id_str ?? upload.id;
  if (!ticket) throw new ProviderError('unreachable', 'an upload without an id');
  return { state: 'processing', ticket };
}

/** Limits and usage read `15min,daily`. Windows end on the quarter hour and at midnight UTC. */
function limitEnd(reply: Reply, now: Date, isRead: boolean) {
  const daily = (header: string) => Number(reply.header(header).split(',')[1]);
  const isDaySpent = (prefix: string) => daily(`${prefix}-usage`) >= daily(`${prefix}-limit`);
  const waitsForMidnight = isDaySpent('x-ratelimit') || (isRead && isDaySpent('x-readratelimit'));
  const windowMs = waitsForMidnight ? DAY_MS : QUARTER_HOUR_MS;
  return new Date((Math.floor(now.getTime() / windowMs) + 1) * windowMs);
}

export function createStravaClient(settings: StravaSettings, now: () => Date): ProviderClient {
  const { clientId, clientSecret, oauthUrl, apiUrl } = settings;

  function errorFor(reply: Reply, isRead = false) {
    const status = `HTTP ${reply.status}`;
    if (reply.status === 429) {
      return new ProviderError('rate_limited', status, limitEnd(reply, now(), isRead));
    }
    const fault = bodyOf(reply, faultSchema)?.errors[0];
    const detail = fault ? plainText(`${fault.resource} ${fault.field} ${fault.code}`) : status;
    if (fault?.resource === 'Application') return new ProviderError('misconfigured', detail);
    if (fault?.resource === 'RefreshToken' || fault?.field.endsWith('_permission')) {
      return new ProviderError('reconnect', status);
    }
    if (reply.status === 401) return new ProviderError('stale_token', status);
    return errorForStatus(reply, detail);
  }

  async function requestTokens(fields: Record<string, string>) {
    const client = { client_id: clientId, client_secret: clientSecret };
    const reply = await postForm(`${oauthUrl}/token`, { ...client, ...fields });
    if (!reply.ok) throw errorFor(reply);
    return grantIn(reply);
  }

  return {
    firstCheckSec: 2,

    authorizeUrl: (state, redirectUri) =>
      `${oauthUrl}/authorize?${new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: UPLOAD_SCOPE,
        // Otherwise a rider who once unticked the scope is never asked again.
        approval_prompt: 'force',
        state,
      })}`,

    async exchange({ code, scope }) {
      const grant = await requestTokens({ grant_type: 'authorization_code', code });
      return { ...grant, mayUpload: includesScopes(grant.scope ?? scope ?? '', [UPLOAD_SCOPE]) };
    },

    refresh: (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async revoke({ refreshToken }) {
      const reply = await call({
        method: 'POST',
        url: `${oauthUrl}/revoke`,
        auth: { username: clientId, password: clientSecret },
        data: new URLSearchParams({ token: refreshToken, token_type_hint: 'refresh_token' }),
      });
      if (reply.status === 401) throw new ProviderError('misconfigured', 'HTTP 401');
      if (!reply.ok) throw errorFor(reply);
    },

    async send(accessToken, { rideId, title, fileName, bytes }) {
      const data = new FormData();
      data.set('data_type', 'fit');
      data.set('trainer', '1');
      data.set('external_id', rideId);
      if (title) data.set('name', title);
      data.set('file', new Blob([bytes]), fileName);
      const reply = await call({ method: 'POST', url: `${apiUrl}/uploads`, data }, accessToken);
      // A duplicate or a bad file can be found at once, and then comes as a 400.
      const refusal = reply.status === 400 ? bodyOf(reply, uploadSchema) : null;
      if (refusal?.error) return progressOf(refusal);
      if (!reply.ok) throw errorFor(reply);
      return progressOf(requireBody(reply, uploadSchema));
    },

    async check(accessToken, ticket) {
      const url = `${apiUrl}/uploads/${encodeURIComponent(ticket)}`;
      const reply = await call({ url }, accessToken);
      if (!reply.ok) throw errorFor(reply, true);
      return progressOf(requireBody(reply, uploadSchema));
    },
  };
}
