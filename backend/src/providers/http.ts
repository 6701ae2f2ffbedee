import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import * as z from 'zod/mini';
import { ProviderError, type Grant } from './client';

const CALL_TIMEOUT_MS = 20_000;
const LARGEST_REPLY_BYTES = 8 * 1024 * 1024;
const LONGEST_REASON = 300;

export interface Reply {
  ok: boolean;
  status: number;
  header(name: string): string;
  text: string;
}

/** One request. Any HTTP status is an answer; only the lack of one throws. */
export async function call(request: AxiosRequestConfig, accessToken?: string): Promise<Reply> {
  try {
    const { status, headers, data } = await axios.request<string>({
      ...request,
      headers: {
        Accept: 'application/json',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      responseType: 'text',
      validateStatus: null,
      maxRedirects: 0,
      maxContentLength: LARGEST_REPLY_BYTES,
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    return {
      ok: status >= 200 && status < 300,
      status,
      header: (name) => String(headers[name] ?? ''),
      // Error text is shown to the rider, so it must not quote the token back.
      text: accessToken ? data.replaceAll(accessToken, '[token]') : data,
    };
  } catch (error) {
    // An axios error carries the whole request, tokens included: only its code may travel on.
    throw new ProviderError('unreachable', (isAxiosError(error) && error.code) || 'no answer');
  }
}

export const postForm = (url: string, fields: Record<string, string>, accessToken?: string) =>
  call({ method: 'POST', url, data: new URLSearchParams(fields) }, accessToken);

// Ids are 64-bit, and JSON.parse would round those above 2^53.
const quoteIds = (json: string) => json.replace(/("(?:\w+_)?id"\s*:\s*)(\d+)/g, '$1"$2"');

/** Null when the body is not JSON of that shape. Ids come out as text. */
export function bodyOf<Body>(reply: Reply, schema: z.ZodMiniType<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(quoteIds(reply.text)));
  } catch {
    return null;
  }
}

export function requireBody<Body>(reply: Reply, schema: z.ZodMiniType<Body>): Body {
  const body = bodyOf(reply, schema);
  if (body === null) throw new ProviderError('unreachable', 'an unreadable answer');
  return body;
}

const tokenField = z.string().check(z.minLength(1));
const tokenReplySchema = z.object({
  access_token: tokenField,
  refresh_token: tokenField,
  expires_in: z.number(),
  scope: z.nullish(z.string()),
});

/** Keeps the tokens alone: Strava's terms limit storing the athlete's profile that comes with them. */
export function grantIn(reply: Reply): Grant & { scope?: string } {
  const body = requireBody(reply, tokenReplySchema);
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    expiresInSec: body.expires_in,
    scope: body.scope ?? undefined,
  };
}

export const includesScopes = (granted: string, needed: readonly string[]) =>
  needed.every((scope) => granted.split(/[\s,]+/).includes(scope));

/** A provider's own words, without the HTML that they may hold. */
export const plainText = (text: string) =>
  text
    .slice(0, LONGEST_REASON * 10)
    .replace(/<[^>]*>/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, LONGEST_REASON);

/** What a status means when the provider's own rules have nothing to add. */
export const errorForStatus = ({ status }: Reply, reason?: string | null) =>
  status >= 400 && status < 500 && status !== 408
    ? new ProviderError('rejected', plainText(reason ?? '') || `HTTP ${status}`)
    : new ProviderError('unreachable', `HTTP ${status}`);
