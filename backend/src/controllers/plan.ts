import { planItemSchema } from '@smart-trainer/core/account/plan';
import type { RequestHandler } from 'express';
import { found } from '../failures';
import { findPlanItem } from '../models/planItems';
import { withAccount } from '../models/users';
import { asDeleted, impliedVersion, mergePlanItem } from '../services/library';
import { parse } from '../validation';
import { owned } from './owned';
import { addressedFieldsOf, idOf } from './request';

export const putPlanItem: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const winner = await withAccount(context.db, userId, async (tx) => {
    const held = await findPlanItem(tx, userId, idOf(req));
    const sent = parse(planItemSchema, {
      done: false,
      ...impliedVersion(held, context.now()),
      ...addressedFieldsOf(req),
    });
    return mergePlanItem(tx, userId, sent, context.now());
  });
  res.json(owned(req, winner));
};

export const deletePlanItem: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const winner = await withAccount(context.db, userId, async (tx) => {
    const held = found(await findPlanItem(tx, userId, idOf(req)), 'plan item');
    return mergePlanItem(tx, userId, asDeleted(held, context.now()), context.now());
  });
  res.json(owned(req, winner));
};
