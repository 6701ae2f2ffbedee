import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { wholeWithin } from '@smart-trainer/core/fields';
import type { Range } from '@smart-trainer/core/range';
import envPaths from 'env-paths';
import * as z from 'zod/mini';
import { OperatorError } from '../failures';
import { parse } from '../validation';

const text = z.optional(z.string());

const whole = (range: Range, fallback: number) =>
  z._default(z.pipe(z.coerce.number(), wholeWithin(range)), fallback);

const oneOf = <const Word extends string>(words: Word[], fallback: NoInfer<Word>) =>
  z.prefault(z.pipe(z.string().check(z.toLowerCase()), z.enum(words)), fallback);

const address = z
  .url({ protocol: /^https?$/ })
  .check(z.overwrite((url) => url.replace(/\/+$/, '')));

const list = z.pipe(
  z.string(),
  z.transform((items) => items.split(/\s*,\s*/)),
);

/** No shell expands it in a `.env` file or a service's settings. */
const HOME_SIGN = /^~(?=$|[\\/])/;

const shape = {
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: whole({ min: 0, max: 65535 }, 5280),
  PUBLIC_URL: z.optional(address),
  TRUST_PROXY: whole({ min: 0, max: 10 }, 0),
  CORS_ORIGINS: z._default(z.pipe(list, z.array(address)), []),
  LOG_LEVEL: oneOf(['info', 'warn', 'error', 'silent'], 'info'),
  DATA_DIR: z._default(
    z.string().check(z.overwrite((folder) => resolve(folder.replace(HOME_SIGN, homedir)))),
    envPaths('smart-trainer-cycling', { suffix: '' }).data,
  ),
  DATABASE_URL: z.optional(
    z.string().check(z.regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://' })),
  ),
  AUTH_SECRET: z.optional(z.string().check(z.minLength(16))),
  AUTH_PER_MINUTE: whole({ min: 1, max: 1e9 }, 30),
  BILLING: oneOf(['off', 'test'], 'off'),
  COACH_URL: z.optional(address),
  COACH_MODEL: text,
  COACH_API_KEY: text,
  STRAVA_CLIENT_ID: text,
  STRAVA_CLIENT_SECRET: text,
  STRAVA_OAUTH_URL: z._default(address, 'https://www.strava.com/oauth'),
  STRAVA_API_URL: z._default(address, 'https://www.strava.com/api/v3'),
  WAHOO_CLIENT_ID: text,
  WAHOO_CLIENT_SECRET: text,
  WAHOO_API_URL: z._default(address, 'https://api.wahooligan.com'),
};

type Name = keyof typeof shape;

const needs = (given: Name, needed: Name) =>
  z.refine<Partial<Record<Name, unknown>>>((settings) => !settings[given] || settings[needed], {
    path: [needed],
    error: `is required when ${given} is set`,
  });

const settingsSchema = z
  .object(shape)
  .check(
    needs('DATABASE_URL', 'AUTH_SECRET'),
    needs('COACH_URL', 'COACH_MODEL'),
    needs('STRAVA_CLIENT_ID', 'STRAVA_CLIENT_SECRET'),
    needs('WAHOO_CLIENT_ID', 'WAHOO_CLIENT_SECRET'),
  );

export type Settings = z.output<typeof settingsSchema>;

/** A blank value counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]);
  return parse(settingsSchema, Object.fromEntries(given), (message) => new OperatorError(message));
}
