import { workoutSchema } from '@smart-trainer/core/workout/schema';
import type { RequestHandler } from 'express';
import { found } from '../failures';
import { withAccount } from '../models/users';
import { findWorkout } from '../models/workouts';
import { asDeleted, impliedVersion, mergeWorkout } from '../services/library';
import { parse } from '../validation';
import { owned } from './owned';
import { addressedFieldsOf, idOf } from './request';

export const getWorkout: RequestHandler = async (req, res) => {
  const held = await findWorkout(req.context.db, req.userId, idOf(req));
  res.json(owned(req, found(held, 'workout').record));
};

export const putWorkout: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const winner = await withAccount(context.db, userId, async (tx) => {
    const now = context.now();
    const held = (await findWorkout(tx, userId, idOf(req)))?.record;
    const sent = parse(workoutSchema, {
      origin: 'manual',
      saved: true,
      createdAt: held?.createdAt ?? now.toISOString(),
      ...impliedVersion(held, now),
      ...addressedFieldsOf(req),
    });
    return mergeWorkout(tx, userId, sent, now);
  });
  res.json(owned(req, winner));
};

export const deleteWorkout: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const winner = await withAccount(context.db, userId, async (tx) => {
    const { record } = found(await findWorkout(tx, userId, idOf(req)), 'workout');
    return mergeWorkout(tx, userId, asDeleted(record, context.now()), context.now());
  });
  res.json(owned(req, winner));
};
