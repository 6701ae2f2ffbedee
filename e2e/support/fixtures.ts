import { test as base, expect } from '@playwright/test';
import { createAccount, type Account } from './account';
import { startApp, type RunningApp } from './server';

interface WorkerFixtures {
  /** Settings for the server: `test.use({ serverEnv: { BILLING: 'test' } })` at a file's top. */
  serverEnv: Record<string, string>;
  server: RunningApp;
}

interface TestFixtures {
  account: Account;
  quietConsole: void;
}

// The browser itself logs each refused or offline request, which many tests cause on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await startApp(serverEnv);
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  account: async ({ server }, use) => use(await createAccount(server.url)),
  quietConsole: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
          errors.push(message.text());
      });
      await use();
      expect(errors, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
