import { randomUUID } from 'node:crypto';
import { unusedCredits, type Credits } from '@smart-trainer/core/account/credits';
import type { EntitlementStatus } from '@smart-trainer/core/account/entitlement';
import type { ProfileSettings } from '@smart-trainer/core/account/profile';
import { pino } from 'pino';
import { hashPassword } from '../auth/passwords';
import { issueTokens } from '../auth/tokens';
import { readSettings } from '../config/settings';
import { storeCredits } from '../models/credits';
import { setProStatus } from '../models/entitlements';
import { storeProfile } from '../models/profiles';
import { addUser } from '../models/users';
import { startServer, type ServerParts } from '../server';
import { apiClient } from './client';
import { openTestDatabase } from './databases';

export const TEST_PASSWORD = 'correct horse battery';
export const TEST_PROFILE = { ftpWatts: 250, focus: 'threshold', defaultMinutes: 45 } as const;

let passwordHash: Promise<string> | undefined;

interface TestServerOptions extends Partial<Omit<ServerParts, 'log'>> {
  /** Settings, by their names in the environment. The real environment is not read. */
  env?: Record<string, string>;
}

/** The real server, on a free port and a database of its own. */
export async function startTestServer({ env, ...parts }: TestServerOptions = {}) {
  const settings = readSettings({
    PORT: '0',
    AUTH_SECRET: 'a secret for tests and nothing else',
    AUTH_PER_MINUTE: '100000',
    ...env,
  });
  const logLines: string[] = [];
  const log = pino({}, { write: (line) => void logLines.push(line) });
  const server = await startServer(settings, { openDatabase: openTestDatabase, log, ...parts });
  const { url, context } = server;
  const { db, now } = context;

  return {
    url,
    context,
    db,
    logLines,
    close: () => server.close(0),
    /** The API with no token. */
    api: apiClient(url),

    /** A signed-in rider, who also is an API client. A null profile means not yet onboarded. */
    async addRider(profile: ProfileSettings | null = TEST_PROFILE) {
      const email = `${randomUUID()}@example.com`;
      passwordHash ??= hashPassword(TEST_PASSWORD);
      const user = await addUser(db, { email, passwordHash: await passwordHash, createdAt: now() });
      const { id } = user!;
      if (profile) {
        await storeProfile(db, id, { ...profile, version: 1, updatedAt: now().toISOString() });
      }
      const tokens = await issueTokens(context, id);
      return {
        id,
        email,
        password: TEST_PASSWORD,
        ...tokens,
        ...apiClient(url, tokens.accessToken),
      };
    },

    setPro: (userId: string, status: EntitlementStatus = 'active') =>
      setProStatus(db, userId, status, now()),

    async setCredits(userId: string, used: Partial<Credits>) {
      await storeCredits(db, userId, { ...unusedCredits(now()), ...used });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestRider = Awaited<ReturnType<TestServer['addRider']>>;
