// Keeping and ending a rider's connections.
import { setTimeout as sleep } from 'node:timers/promises';
import { PROVIDER_NAMES, type Provider } from '@smart-trainer/core/account/uploads';
import { addSeconds } from 'date-fns/addSeconds';
import type { Db } from '../database/database';
import {
  listConnections,
  removeConnection,
  type Connection,
  type ConnectionKey,
} from '../models/connections';
import { markRidesChanged } from '../models/rides';
import { failQueuedUploads, forgetRemoteIds } from '../models/uploads';
import { removeUser, withAccount } from '../models/users';
import { isTrouble, type Grant, type Tokens } from './client';
import type { ProviderContext } from './providers';
import { openTokens, sealTokens } from './seal';

const REVOKE_RETRY_MS = [200, 2000];
/** A slow provider does not hold up the rider's request: after this, revoking goes on behind it. */
const REVOKE_WAIT_MS = 5000;

export const grantColumns = (context: ProviderContext, key: ConnectionKey, grant: Grant) => ({
  sealedTokens: sealTokens(context.keys.providerTokens, key, grant),
  expiresAt: addSeconds(context.now(), grant.expiresInSec),
});

/** Never fails: whatever the provider answers, this server keeps the tokens no longer. */
export async function revokeTokens(context: ProviderContext, provider: Provider, tokens: Tokens) {
  for (let retry = 0; ; retry++) {
    try {
      return await context.providers[provider]?.revoke(tokens);
    } catch (error) {
      const waitMs = isTrouble(error, 'unreachable') ? REVOKE_RETRY_MS[retry] : undefined;
      if (!waitMs) return context.log.warn({ provider, reason: String(error) }, 'revoking failed');
      await sleep(waitMs);
    }
  }
}

async function revokeRemoved(context: ProviderContext, removed: Connection[]) {
  const revoking = removed.map((connection) => {
    const tokens = openTokens(context.keys.providerTokens, connection);
    return tokens && revokeTokens(context, connection.provider, tokens);
  });
  await Promise.race([Promise.all(revoking), sleep(REVOKE_WAIT_MS, null, { ref: false })]);
}

/** For a grant that has ended. Call it with the account locked. */
export async function stopUploads(tx: Db, key: ConnectionKey, reason: string) {
  const stopped = await failQueuedUploads(tx, key, reason);
  // Strava's terms have its data deleted once access ends.
  const forgotten = key.provider === 'strava' ? await forgetRemoteIds(tx, key) : [];
  const rideIds = [...stopped, ...forgotten].map(({ rideId }) => rideId);
  await markRidesChanged(tx, key.userId, rideIds);
}

export async function disconnect(context: ProviderContext, key: ConnectionKey) {
  const reason = `${PROVIDER_NAMES[key.provider]} was disconnected before this upload finished.`;
  const removed = await withAccount(context.db, key.userId, async (tx) => {
    await stopUploads(tx, key, reason);
    return removeConnection(tx, key);
  });
  await revokeRemoved(context, removed);
}

export async function removeUserAndGrants(context: ProviderContext, userId: string) {
  const removed = await withAccount(context.db, userId, async (tx) => {
    // Locked, so that a refresh cannot swap the tokens between this read and the deletion.
    const held = await listConnections(tx, userId).for('update');
    await removeUser(tx, userId);
    return held;
  });
  await revokeRemoved(context, removed);
}
