import { createHmac, randomBytes } from 'node:crypto';
import type { TokenPair } from '@smart-trainer/core/account/auth';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import { signedOut } from '../failures';
import { addSession, rotateSession } from '../models/sessions';
import { withAccount } from '../models/users';

const ACCESS_TOKEN_SEC = 15 * 60;

const accessTokenFor = ({ keys, now }: Context, sessionId: string) =>
  jwt.sign({ sub: sessionId, iat: getUnixTime(now()) }, keys.accessTokens, {
    expiresIn: ACCESS_TOKEN_SEC,
  });

export async function issueTokens(context: Context, userId: string): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  const sessionId = await withAccount(context.db, userId, (tx) =>
    addSession(tx, userId, refreshToken, context.now()),
  );
  return { accessToken: accessTokenFor(context, sessionId), refreshToken };
}

/**
 * A token always has the same successor, and works until that successor is used. So a lost reply
 * can be asked for again, and two tabs that refresh at once end up holding the same token.
 */
export async function renewTokens(context: Context, token: string): Promise<TokenPair> {
  const refreshToken = createHmac('sha256', context.keys.refreshTokens)
    .update(token)
    .digest('base64url');
  const sessionId = await rotateSession(context.db, token, refreshToken, context.now());
  if (!sessionId) throw signedOut();
  return { accessToken: accessTokenFor(context, sessionId), refreshToken };
}

/** Undefined for a forged or expired token. Only the database knows whether the session has ended. */
export function sessionIdIn({ keys, now }: Context, accessToken: string) {
  try {
    const claims = jwt.verify(accessToken, keys.accessTokens, {
      algorithms: ['HS256'],
      clockTimestamp: getUnixTime(now()),
    });
    return typeof claims === 'string' ? undefined : claims.sub;
  } catch {
    return undefined;
  }
}
