import type { Standing } from '@smart-trainer/core/account/replies';
import type { ConnectionStatus, Provider } from '@smart-trainer/core/account/uploads';
import type { Context } from '../context';
import type { AccountState } from '../models/accountState';

export function standingOf({ providers, settings }: Context, account: AccountState): Standing {
  function statusOf(provider: Provider): ConnectionStatus {
    if (!providers[provider]) return 'unavailable';
    const connection = account.connections.find((row) => row.provider === provider);
    if (!connection) return 'disconnected';
    return connection.isDead ? 'reconnect' : 'connected';
  }
  return {
    entitlement: account.entitlement,
    credits: account.credits,
    billing: settings.BILLING,
    connections: { strava: statusOf('strava'), wahoo: statusOf('wahoo') },
  };
}
