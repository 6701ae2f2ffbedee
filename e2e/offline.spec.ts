import { cp, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { startTestServer } from '../backend/src/testing/server';
import { aWorkout } from '../core/src/testing/records';
import { writeServiceWorker } from '../scripts/build/serviceWorker';
import { expectAccessible } from './support/access';
import { createAccount, openTab, signIn } from './support/account';
import { putWorkout } from './support/editor';
import { expect, test } from './support/fixtures';

const whenInstalled = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

const indicator = (page: Page) => page.getByTestId('sync-indicator');

async function endRide(page: Page) {
  await page.getByTestId('end').click();
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL(/summary/);
}

async function rename(page: Page, from: string, to: string) {
  await page.getByRole('button', { name: `Options for ${from}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(to);
  await page.getByTestId('confirm').click();
}

test('acceptance 11: a ride made offline, through reloads, reaches a second device', async ({
  page,
  context,
  browser,
  baseURL,
  account,
}) => {
  await page.clock.install();
  await signIn(page, account);
  await whenInstalled(page);
  const second = await browser.newPage({ baseURL });
  await signIn(second, account);

  await context.setOffline(true);
  await page.reload();
  await page.getByTestId('free-ride').click();
  await expect(page.getByTestId('ride-elapsed')).toBeVisible();
  await page.clock.runFor(90_000);
  await endRide(page);

  await page.reload();
  const duration = await page.getByTestId('summary-duration').innerText();
  const download = page.waitForEvent('download');
  await page.getByTestId('export-fit').click();
  expect((await download).suggestedFilename()).toMatch(/\.fit$/);

  await page.goto('/history');
  await expect(page.getByTestId('ride-row')).toHaveCount(1);
  await expect(indicator(page)).toHaveText('Offline · 1 waiting');
  expect((await (await account.api.get('/api/rides')).json()).items).toEqual([]);

  await context.setOffline(false);
  await expect(indicator(page)).toBeHidden();

  await second.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await openTab(second, 'History');
  await second.getByTestId('ride-list').getByTestId('ride-row').click();
  await expect(second.getByTestId('summary-duration')).toHaveText(duration);
  await second.close();
});

test('two tabs share their lists, their outbox and their session', async ({
  page,
  context,
  account,
}) => {
  const workout = aWorkout();
  await putWorkout(account, workout);
  await signIn(page, account);
  const other = await context.newPage();
  await other.goto('/library');
  await expect(other.getByTestId('workout-row')).toContainText(workout.name);
  await openTab(page, 'Library');

  await context.route('**/api/**', (route) => route.abort());
  await rename(page, workout.name, 'Renamed in one tab');
  await expect(other.getByTestId('workout-row')).toContainText('Renamed in one tab');

  await context.unrouteAll();
  await expect(indicator(page)).toBeHidden();
  await expect
    .poll(async () => (await (await account.api.get('/api/workouts')).json()).items)
    .toMatchObject([{ name: 'Renamed in one tab', version: 2 }]);

  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(other.getByTestId('sign-in')).toBeVisible();
});

test('a refused record is shown with its reason, and can be sent again', async ({
  page,
  context,
  account,
}) => {
  const workout = aWorkout();
  await putWorkout(account, workout);
  await signIn(page, account);
  await context.route('**/api/workouts/*', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid', message: 'name is not allowed.' } }),
  );
  await openTab(page, 'Library');
  await rename(page, workout.name, 'Hill repeats');
  await expect(indicator(page)).toHaveText('1 not accepted');
  await expectAccessible(page);

  await indicator(page).click();
  const dialog = page.getByRole('dialog', { name: 'Sync' });
  await expect(dialog).toContainText(/Hill repeats.*name is not allowed/);
  await expectAccessible(page);

  await context.unrouteAll();
  await dialog.getByRole('button', { name: 'Try again' }).click();
  await expect(dialog).toContainText('No changes are waiting');
  await expect(indicator(page)).toBeHidden();
});

test('the installed page leaves /api to the server', async ({ page, request }) => {
  await page.goto('/welcome');
  await whenInstalled(page);
  const manifest = await (await request.get('/manifest.json')).json();
  for (const { src } of manifest.icons) expect(await request.get(src)).toBeOK();

  expect((await page.goto('/welcome?provider=strava'))?.fromServiceWorker()).toBe(true);
  expect((await page.goto('/api/health'))?.headers()['content-type']).toContain('json');
});

test('a new release never comes in under an open tab', async ({ browser }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  await cp(fileURLToPath(new URL('../dist/web', import.meta.url)), webDir, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const server = await startTestServer({ webDir });
  const context = await browser.newContext({ baseURL: server.url });
  const page = await context.newPage();
  const isNew = (tab: Page) => tab.locator('meta[name=release]');
  const isWaiting = (tab: Page) =>
    tab.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

  await signIn(page, await createAccount(server.url));
  await whenInstalled(page);
  await page.getByTestId('free-ride').click();
  await expect(page.getByTestId('ride-elapsed')).not.toHaveText(/^0:0[01]$/);

  const html = await readFile(`${webDir}/index.html`, 'utf8');
  await writeFile(`${webDir}/index.html`, html.replace('<head>', '<head><meta name="release">'));
  await writeServiceWorker(webDir);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => isWaiting(page)).toBe(true);

  const other = await context.newPage();
  await other.goto('/library');
  await expect(other.getByRole('heading', { name: 'Build your first ride' })).toBeVisible();
  await other.close();
  await page.reload();
  await expect(page.getByTestId('resume')).toBeVisible();
  await endRide(page);
  await expect(isNew(page)).toHaveCount(0);
  expect(await isWaiting(page)).toBe(true);

  const summary = page.url();
  await page.close();
  // The browser changes over in its own time, and a tab that opens too soon puts that off.
  await expect(async () => {
    const next = await context.newPage();
    try {
      await next.goto(summary);
      await expect(next.getByTestId('export-fit')).toBeVisible();
      expect(await isNew(next).count()).toBe(1);
    } finally {
      await next.close();
    }
  }).toPass();
  await context.close();
  await server.close();
});
