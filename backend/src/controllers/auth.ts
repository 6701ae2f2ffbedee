import { signInSchema, signUpSchema, type SignInReply } from '@smart-trainer/core/account/auth';
import type { RequestHandler } from 'express';
import * as z from 'zod/mini';
import { hashPassword, isPassword } from '../auth/passwords';
import { issueTokens, renewTokens } from '../auth/tokens';
import type { Context } from '../context';
import { ApiFailure } from '../failures';
import { endSession } from '../models/sessions';
import { addUser, findUserByEmail, getUser, type UserRow } from '../models/users';
import { removeUserAndGrants } from '../providers/connections';
import { parse } from '../validation';
import { fieldsOf } from './request';

const tokenSchema = z.object({ refreshToken: z.string() });
const confirmationSchema = z.pick(signInSchema, { password: true });

const badCredentials = () => new ApiFailure('bad_credentials', 'The email or password is wrong.');

const signedIn = async (context: Context, user: UserRow): Promise<SignInReply> => ({
  ...(await issueTokens(context, user.id)),
  user: { id: user.id, email: user.email, createdAt: user.createdAt.toISOString() },
});

/** Counts the failure before it is known, so that guesses sent all at once are limited too. */
async function checkPassword({ limits }: Context, email: string, password: string, hash?: string) {
  await limits.failuresByEmail.take(email);
  const isRight = await isPassword(password, hash);
  if (isRight) await limits.failuresByEmail.giveBack(email);
  return isRight;
}

export const signUp: RequestHandler = async (req, res) => {
  const { db, now } = req.context;
  const { email, password } = parse(signUpSchema, fieldsOf(req));
  const passwordHash = await hashPassword(password);
  const user = await addUser(db, { email, passwordHash, createdAt: now() });
  if (!user) throw new ApiFailure('email_taken', 'This email already has an account. Sign in.');
  res.json(await signedIn(req.context, user));
};

export const signIn: RequestHandler = async (req, res) => {
  const { email, password } = parse(signInSchema, fieldsOf(req));
  const user = await findUserByEmail(req.context.db, email);
  const isRight = await checkPassword(req.context, email, password, user?.passwordHash);
  if (!user || !isRight) throw badCredentials();
  const reply = await signedIn(req.context, user);
  // A reset while the password was being checked has ended every session but this one.
  const { passwordHash } = await getUser(req.context.db, user.id);
  if (passwordHash !== user.passwordHash) throw badCredentials();
  res.json(reply);
};

export const refresh: RequestHandler = async (req, res) => {
  res.json(await renewTokens(req.context, parse(tokenSchema, fieldsOf(req)).refreshToken));
};

export const signOut: RequestHandler = async (req, res) => {
  await endSession(req.context.db, parse(tokenSchema, fieldsOf(req)).refreshToken);
  res.sendStatus(204);
};

export const deleteAccount: RequestHandler = async (req, res) => {
  const { context, userId } = req;
  const { password } = parse(confirmationSchema, fieldsOf(req));
  const { email, passwordHash } = await getUser(context.db, userId);
  if (!(await checkPassword(context, email, password, passwordHash))) {
    throw new ApiFailure('wrong_password', 'The password is wrong.');
  }
  await removeUserAndGrants(context, userId);
  res.sendStatus(204);
};
