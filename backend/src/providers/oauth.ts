// Making a connection: out to the provider's approval page, and back.
import { randomBytes } from 'node:crypto';
import type { ConnectOutcome, Provider } from '@smart-trainer/core/account/uploads';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../context';
import { addApproval, takeApproval } from '../models/approvals';
import { storeConnection, type ConnectionKey } from '../models/connections';
import { ProviderError, type Approval } from './client';
import { grantColumns, revokeTokens } from './connections';
import { clientFor } from './providers';

/** Time enough to find a password for the provider. */
export const STATE_LIFE_MIN = 15;

type Callback = Partial<Record<'state' | 'code' | 'scope' | 'error', string>>;

const callbackUrl = ({ publicUrl }: Context, provider: Provider) =>
  `${publicUrl}/api/connections/${provider}/callback`;

/** `url` is the address of the approval page. */
export async function beginApproval(context: Context, key: ConnectionKey, returnUrl: string) {
  const client = clientFor(context, key.provider);
  const state = randomBytes(24).toString('base64url');
  const now = context.now();
  const expiresAt = addMinutes(now, STATE_LIFE_MIN);
  await addApproval(context.db, state, { ...key, returnUrl, expiresAt }, now);
  return { state, url: client.authorizeUrl(state, callbackUrl(context, key.provider)) };
}

async function connect(context: Context, key: ConnectionKey, approval: Approval) {
  const grant = await clientFor(context, key.provider).exchange(approval);
  let isKept = false;
  try {
    if (!grant.mayUpload) return 'missing_scope';
    await storeConnection(context.db, { ...key, ...grantColumns(context, key, grant) });
    isKept = true;
    return 'connected';
  } finally {
    if (!isKept) await revokeTokens(context, key.provider, grant);
  }
}

/** `returnUrl` is missing when the state is unknown, or was used before. */
export async function finishApproval(
  context: Context,
  provider: Provider,
  { state = '', code, scope, error }: Callback,
): Promise<{ outcome: ConnectOutcome; returnUrl?: string }> {
  const approval = await takeApproval(context.db, provider, state);
  const endWith = (outcome: ConnectOutcome) => ({ outcome, returnUrl: approval?.returnUrl });
  if (!approval || approval.expiresAt <= context.now()) return endWith('expired');
  if (error || !code) return endWith(error === 'access_denied' ? 'denied' : 'failed');

  try {
    const redirectUri = callbackUrl(context, provider);
    const key = { userId: approval.userId, provider };
    return endWith(await connect(context, key, { code, scope, redirectUri }));
  } catch (fault) {
    if (!(fault instanceof ProviderError)) throw fault;
    const { trouble, message: reason } = fault;
    context.log.warn({ provider, trouble, reason }, 'connecting failed');
    return endWith(
      trouble === 'misconfigured' || trouble === 'too_many_tokens' ? trouble : 'failed',
    );
  }
}
