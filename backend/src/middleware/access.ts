import type { Request, RequestHandler } from 'express';
import { sessionIdIn } from '../auth/tokens';
import { signedOut } from '../failures';
import { getAccountState } from '../models/accountState';
import { getSessionUser } from '../models/sessions';

export const requireToken: RequestHandler = (req, _res, next) => {
  const [, token = ''] = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '') ?? [];
  const sessionId = sessionIdIn(req.context, token);
  if (!sessionId) throw signedOut();
  req.sessionId = sessionId;
  next();
};

/** Asks the database too, so that a sign-out, a reset or a deletion ends the token at once. */
export const requireRider: RequestHandler = async (req, _res, next) => {
  req.userId = await getSessionUser(req.context.db, req.sessionId);
  next();
};

/** Does what `requireRider` does and reads the account in the same query, for the busiest routes. */
export async function requireAccount(req: Request, since?: string) {
  const { db, now } = req.context;
  const account = await getAccountState(db, req.sessionId, now(), since);
  req.userId = account.userId;
  return account;
}

export const limitByAddress: RequestHandler = async (req, _res, next) => {
  await req.context.limits.attemptsByAddress.take(req.ip ?? '');
  next();
};
