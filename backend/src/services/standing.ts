import type { Standing } from '@smart-trainer/core/account/replies';
import type { Context } from '../context';
import type { AccountState } from '../models/accountState';
import { connectionStatuses } from '../providers/connections';

export const standingOf = (context: Context, state: AccountState): Standing => ({
  entitlement: state.entitlement,
  credits: state.credits,
  billing: context.settings.BILLING,
  connections: connectionStatuses(context, state.connections),
});
