import { PHONE_ACCOUNT_URL } from '@smart-trainer/core/account/uploads';
import type { Request, RequestHandler } from 'express';
import * as z from 'zod/mini';
import { digestOf } from '../auth/keys';
import { emailOfAsker } from '../models/approvals';
import { confirmationPage } from '../providers/confirmationPage';
import { disconnect } from '../providers/connections';
import { beginApproval, finishApproval, STATE_LIFE_MIN } from '../providers/oauth';
import { parse } from '../validation';
import { providerOf } from './request';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d{1,5})?$/;

const STARTED_HERE = 'approval';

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
  const { state, url } = await beginApproval(req.context, key, returnUrl);
  res.cookie(STARTED_HERE, digestOf(state), {
    path: `/api/connections/${key.provider}`,
    maxAge: STATE_LIFE_MIN * 60_000,
    httpOnly: true,
    sameSite: 'lax',
    secure: req.secure,
  });
  res.json({ url });
};

/**
 * A link can be passed to someone else, whose approval would connect their provider account to the
 * sender. So a browser that did not ask for the link is told whose it is. A program is not asked:
 * it holds the provider's code itself, and nobody can be lured into one.
 */
export const confirmInOtherBrowsers: RequestHandler = async (req, res, next) => {
  const provider = providerOf(req);
  const { state = '', code } = parse(callbackSchema, req.query);
  const isBrowser = req.get('User-Agent')?.startsWith('Mozilla/');
  const hasStartedHere = req.get('Cookie')?.includes(`${STARTED_HERE}=${digestOf(state)}`);
  if (!code || !isBrowser || hasStartedHere) return next();
  const email = await emailOfAsker(req.context.db, provider, state);
  if (email === undefined) return next();
  res.send(confirmationPage(provider, email, state));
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
