import * as z from 'zod/mini';
import { PASSWORD_LENGTH } from './limits';

/**
 * Any script, but no control character or half of a surrogate pair, which no database stores.
 * The domain is held to its form, because a slip such as `gmail,com` would lock the rider out.
 */
const EMAIL = /^[^\s@"\p{Cc}\p{Cs}]{1,64}@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)*$/u;

export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254)),
  z.email({ pattern: EMAIL }),
);

const passwordOfAtLeast = (length: number) =>
  z.string().check(z.minLength(length), z.maxLength(PASSWORD_LENGTH.max));

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordOfAtLeast(PASSWORD_LENGTH.min),
});

/** A short password is simply a wrong one here. */
export const signInSchema = z.object({ email: emailSchema, password: passwordOfAtLeast(1) });
export type Credentials = z.output<typeof signInSchema>;

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface SignInReply extends TokenPair {
  user: User;
}
