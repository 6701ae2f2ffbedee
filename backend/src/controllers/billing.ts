import { PRO_PERIODS } from '@smart-trainer/core/account/entitlement';
import type { Request, RequestHandler } from 'express';
import * as z from 'zod/mini';
import { ApiFailure } from '../failures';
import { requireAccount } from '../middleware/access';
import { grantPro } from '../models/entitlements';
import { withAccount } from '../models/users';
import { standingOf } from '../services/standing';
import { parse } from '../validation';
import { owned } from './owned';
import { fieldsOf } from './request';

const purchaseSchema = z.object({ period: z.enum(PRO_PERIODS) });

async function standingReply(req: Request) {
  const { entitlement, credits, ...rest } = standingOf(req.context, await requireAccount(req));
  return { entitlement: owned(req, entitlement), credits: owned(req, credits), ...rest };
}

export const showStanding: RequestHandler = async (req, res) => {
  res.json(await standingReply(req));
};

export const purchase: RequestHandler = async (req, res) => {
  const { db, settings, now } = req.context;
  const { period } = parse(purchaseSchema, fieldsOf(req));
  if (settings.BILLING === 'off') {
    throw new ApiFailure(
      'billing_off',
      'Pro cannot be bought on this server. Ask the person who runs it to give you Pro.',
    );
  }
  await withAccount(db, req.userId, (tx) => grantPro(tx, req.userId, period, now()));
  res.json(await standingReply(req));
};
