import { nextVersion, supersedes } from '@smart-trainer/core/account/conflict';
import { profileSchema } from '@smart-trainer/core/account/profile';
import type { RequestHandler } from 'express';
import { found } from '../failures';
import { findProfile, storeProfile } from '../models/profiles';
import { withAccount } from '../models/users';
import { parse } from '../validation';
import { owned } from './owned';
import { fieldsOf } from './request';

export const getProfile: RequestHandler = async (req, res) => {
  res.json(owned(req, found(await findProfile(req.context.db, req.userId), 'profile')));
};

export const putProfile: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const winner = await withAccount(context.db, userId, async (tx) => {
    const held = await findProfile(tx, userId);
    const sent = parse(profileSchema, { ...nextVersion(held, context.now()), ...fieldsOf(req) });
    if (held && !supersedes(sent, held)) return held;
    await storeProfile(tx, userId, sent);
    return sent;
  });
  res.json(owned(req, winner));
};
