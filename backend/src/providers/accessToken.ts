import { addMinutes } from 'date-fns/addMinutes';
import {
  changeConnection,
  findConnection,
  lockForRefresh,
  type Connection,
  type ConnectionKey,
} from '../models/connections';
import { withAccount } from '../models/users';
import { isTrouble, ProviderError } from './client';
import { grantColumns, revokeTokens, stopUploads } from './connections';
import { failureText } from './failureText';
import { clientFor, type ProviderContext } from './providers';
import { openTokens } from './seal';

const EXPIRY_MARGIN_MIN = 1;
/** Well over the time that a call to a provider may take. */
const REFRESH_LOCK_MIN = 1;

/** Another worker is replacing the tokens, or just has. Asking again shortly will find the new ones. */
export class TokensChanging extends Error {}

export const isDeadGrant = (error: unknown) =>
  isTrouble(error, 'stale_token', 'reconnect', 'too_many_tokens');

/** A refresh may kill the token that it used, so only one runs, and its result is stored first. */
async function refresh(context: ProviderContext, seen: Connection, refreshToken: string) {
  const { db, now } = context;
  const isLocked = await lockForRefresh(db, seen, now(), addMinutes(now(), REFRESH_LOCK_MIN));
  if (!isLocked) throw new TokensChanging();

  const unlocked = { refreshingUntil: null };
  const grant = await clientFor(context, seen.provider)
    .refresh(refreshToken)
    .catch(async (error: unknown) => {
      await changeConnection(db, seen, unlocked);
      throw error;
    });
  const change = { ...unlocked, ...grantColumns(context, seen, grant) };
  const connection = await changeConnection(db, seen, change);
  if (connection) return { connection, accessToken: grant.accessToken };

  // A disconnect in the meantime could revoke only the tokens that these replace.
  if (!(await findConnection(db, seen))) await revokeTokens(context, seen.provider, grant);
  throw new TokensChanging();
}

const markDead = ({ db }: ProviderContext, seen: Connection, cause: ProviderError) =>
  withAccount(db, seen.userId, async (tx) => {
    // The rider may have reconnected since the refused tokens were read.
    if (!(await changeConnection(tx, seen, { isDead: true }))) throw new TokensChanging();
    await stopUploads(tx, seen, failureText(seen.provider, cause));
  });

/**
 * Runs `call` with the rider's token. It refreshes at most once, and only just before a call: Wahoo
 * caps the tokens that are refreshed but never used.
 */
export async function withAccessToken<Result>(
  context: ProviderContext,
  key: ConnectionKey,
  call: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  let connection = await findConnection(context.db, key);
  if (!connection || connection.isDead) throw new ProviderError('reconnect', 'no live grant');

  try {
    const tokens = openTokens(context.keys.providerTokens, connection);
    if (!tokens) throw new ProviderError('reconnect', 'tokens sealed with another secret');
    if (connection.expiresAt > addMinutes(context.now(), EXPIRY_MARGIN_MIN)) {
      try {
        return await call(tokens.accessToken);
      } catch (error) {
        if (!isTrouble(error, 'stale_token')) throw error;
      }
    }
    const refreshed = await refresh(context, connection, tokens.refreshToken);
    connection = refreshed.connection;
    return await call(refreshed.accessToken);
  } catch (error) {
    if (isDeadGrant(error)) await markDead(context, connection, error);
    throw error;
  }
}
