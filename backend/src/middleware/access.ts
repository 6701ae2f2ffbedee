import type { RequestHandler } from 'express';
import { userIdOf } from '../auth/tokens';

export const requireRider: RequestHandler = async (req, _res, next) => {
  const [, token = ''] = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '') ?? [];
  req.userId = await userIdOf(req.context, token);
  next();
};

export const limitByAddress: RequestHandler = async (req, _res, next) => {
  await req.context.limits.attemptsByAddress.take(req.ip ?? '');
  next();
};
