/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from this pattern. */
import { startFakeStrava } from '../../backend/src/providers/testing/fakeStrava';
import { startFakeWahoo } from '../../backend/src/providers/testing/fakeWahoo';
import { createAccount } from './account';
import { test as base } from './fixtures';
import { startApp, type RunningApp } from './server';

interface Providers {
  strava: Awaited<ReturnType<typeof startFakeStrava>>;
  wahoo: Awaited<ReturnType<typeof startFakeWahoo>>;
  app: RunningApp;
}

/** Each test gets fresh fakes of both providers, and a server of its own that points at them. */
export const test = base.extend<Providers>({
  async strava({}, use) {
    const strava = await startFakeStrava();
    await use(strava);
    await strava.close();
  },
  async wahoo({}, use) {
    const wahoo = await startFakeWahoo();
    await use(wahoo);
    await wahoo.close();
  },
  async app({ strava, wahoo }, use) {
    const app = await startApp({ ...strava.env, ...wahoo.env });
    await use(app);
    await app.close();
  },
  baseURL: ({ app }, use) => use(app.url),
  account: async ({ app }, use) => use(await createAccount(app.url)),
});
