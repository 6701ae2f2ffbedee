import { fileURLToPath } from 'node:url';
import { startTestServer } from '../../backend/src/testing/server';

/** The real backend on an in-memory database, serving the built app. */
export const startApp = (env: Record<string, string> = {}) =>
  startTestServer({
    env: { AUTH_PER_MINUTE: '10000', ...env },
    webDir: fileURLToPath(new URL('../../dist/web', import.meta.url)),
  });

export type RunningApp = Awaited<ReturnType<typeof startApp>>;
