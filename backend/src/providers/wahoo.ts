import { addSeconds } from 'date-fns/addSeconds';
import * as z from 'zod/mini';
import {
  isTrouble,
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

interface WahooSettings extends ClientCredentials {
  apiUrl: string;
}

/** Without `user_read` every call is answered with 403. */
const SCOPES = ['user_read', 'workouts_write'];

const SHORTEST_LIMIT_WINDOW_SEC = 5 * 60;

const uploadSchema = z.object({
  token: z.nullish(z.string()),
  status: z.string(),
  workout_id: z.nullish(z.string()),
  error: z.nullish(z.string()),
});

const faultSchema = z.object({ error: z.string() });

function progressOf(reply: Reply, knownTicket?: string): Progress {
  const { token, status, error, workout_id: remoteId } = requireBody(reply, uploadSchema);
  const isDuplicate = status === 'duplicate' || /duplicate/i.test(error ?? '');
  if (status === 'complete' || isDuplicate) return { state: 'done', remoteId: remoteId ?? null };
  if (status === 'error') return { state: 'rejected', reason: plainText(error ?? 'no reason') };
  const ticket = knownTicket ?? token;
  if (!ticket) throw new ProviderError('unreachable', 'an upload without a token');
  return { state: 'processing', ticket };
}

export function createWahooClient(settings: WahooSettings, now: () => Date): ProviderClient {
  const { clientId, clientSecret, apiUrl } = settings;
  const uploadsUrl = `${apiUrl}/v1/workout_file_uploads`;

  function errorFor(reply: Reply) {
    const status = `HTTP ${reply.status}`;
    if (reply.status === 429) {
      const waitSec = Number(reply.header('x-ratelimit-reset')) || SHORTEST_LIMIT_WINDOW_SEC;
      return new ProviderError('rate_limited', status, addSeconds(now(), waitSec));
    }
    if (reply.status === 401) return new ProviderError('stale_token', status);
    if (reply.status === 403) return new ProviderError('reconnect', status);
    if (reply.status === 422 && /approved/i.test(reply.text)) {
      return new ProviderError('misconfigured', 'the application is not approved');
    }
    return errorForStatus(reply, bodyOf(reply, faultSchema)?.error);
  }

  function tokenErrorFor(reply: Reply) {
    const status = `HTTP ${reply.status}`;
    if (/too many unrevoked/i.test(reply.text)) return new ProviderError('too_many_tokens', status);
    if (/invalid_client/.test(reply.text)) return new ProviderError('misconfigured', status);
    // A dead grant can be a bare 400, with no `invalid_grant`.
    if (reply.status === 400) return new ProviderError('reconnect', status);
    return errorFor({ ...reply, text: '' });
  }

  async function requestTokens(fields: Record<string, string>) {
    const client = { client_id: clientId, client_secret: clientSecret };
    const reply = await postForm(`${apiUrl}/oauth/token`, { ...client, ...fields });
    if (!reply.ok) throw tokenErrorFor(reply);
    return grantIn(reply);
  }

  const refresh = (refreshToken: string) =>
    requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });

  async function deauthorize(accessToken: string) {
    const reply = await call({ method: 'DELETE', url: `${apiUrl}/v1/permissions` }, accessToken);
    if (!reply.ok) throw errorFor(reply);
  }

  return {
    firstCheckSec: 5,

    authorizeUrl: (state, redirectUri) =>
      `${apiUrl}/oauth/authorize?${new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: SCOPES.join(' '),
        state,
      })}`,

    async exchange({ code, redirectUri }) {
      const grant = await requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      // OAuth lets a reply leave the scope out when it is all that was asked for.
      return { ...grant, mayUpload: !grant.scope || includesScopes(grant.scope, SCOPES) };
    },

    refresh,

    async revoke({ accessToken, refreshToken }) {
      try {
        await deauthorize(accessToken);
      } catch (error) {
        if (!isTrouble(error, 'stale_token')) throw error;
        await deauthorize((await refresh(refreshToken)).accessToken);
      }
    },

    async send(accessToken, { title, fileName, bytes }) {
      const base64 = Buffer.from(bytes).toString('base64');
      const fields = {
        'workout_file_upload[file]': `data:application/vnd.fit;base64,${base64}`,
        'workout_file_upload[filename]': fileName,
        ...(title && { 'workout_file_upload[workout_name]': title }),
      };
      const reply = await postForm(uploadsUrl, fields, accessToken);
      if (!reply.ok) throw errorFor(reply);
      return progressOf(reply);
    },

    async check(accessToken, ticket) {
      const reply = await call({ url: `${uploadsUrl}/${encodeURIComponent(ticket)}` }, accessToken);
      if (!reply.ok) throw errorFor(reply);
      return progressOf(reply, ticket);
    },
  };
}
