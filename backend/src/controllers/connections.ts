import { PHONE_ACCOUNT_URL } from '@smart-trainer/core/account/uploads';
import type { Request, RequestHandler } from 'express';
import * as z from 'zod/mini';
import { disconnect } from '../providers/connections';
import { beginApproval, finishApproval } from '../providers/oauth';
import { parse } from '../validation';
import { providerOf } from './request';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d{1,5})?$/;

const startSchema = z.optional(z.object({ returnTo: z.nullish(z.enum(['web', 'phone'])) }));

const parameter = z.catch(z.optional(z.string()), undefined);
const callbackSchema = z.object({
  state: parameter,
  code: parameter,
  scope: parameter,
  error: parameter,
});

/** A browser is signed in on one origin only, and to it `localhost` is not `127.0.0.1`. */
function webAccountUrl(req: Request) {
  const { publicUrl, settings } = req.context;
  const origin = req.get('Origin') ?? '';
  const isTrusted = LOOPBACK_ORIGIN.test(origin) || settings.CORS_ORIGINS.includes(origin);
  return `${isTrusted ? origin : publicUrl}/account`;
}

export const startConnection: RequestHandler = async (req, res) => {
  const key = { userId: req.userId, provider: providerOf(req) };
  const isPhone = parse(startSchema, req.body)?.returnTo === 'phone';
  const returnUrl = isPhone ? PHONE_ACCOUNT_URL : webAccountUrl(req);
  res.json({ url: await beginApproval(req.context, key, returnUrl) });
};

export const finishConnection: RequestHandler = async (req, res) => {
  const provider = providerOf(req);
  const callback = parse(callbackSchema, req.query);
  const { outcome, returnUrl } = await finishApproval(req.context, provider, callback);
  res.redirect(`${returnUrl ?? webAccountUrl(req)}?${new URLSearchParams({ provider, outcome })}`);
};

export const deleteConnection: RequestHandler = async (req, res) => {
  await disconnect(req.context, { userId: req.userId, provider: providerOf(req) });
  res.sendStatus(204);
};
