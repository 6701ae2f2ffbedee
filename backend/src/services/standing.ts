import type { Standing } from '@smart-trainer/core/account/replies';
import type { Context } from '../context';
import { getCredits } from '../models/credits';
import { getEntitlement } from '../models/entitlements';
import { connectionStatuses } from '../providers/connections';

export async function getStanding(context: Context, userId: string): Promise<Standing> {
  const { db, settings, now } = context;
  const [entitlement, credits, connections] = await Promise.all([
    getEntitlement(db, userId, now()),
    getCredits(db, userId, now()),
    connectionStatuses(context, userId),
  ]);
  return {
    entitlement,
    credits,
    billing: settings.BILLING,
    connections,
  };
}
