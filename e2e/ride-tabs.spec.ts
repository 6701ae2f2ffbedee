import { launchOptions } from '../scripts/chromium';
import { openTab, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import {
  crash,
  endAndSave,
  figure,
  journalled,
  pass,
  savedRide,
  startRiding,
} from './support/ride';

// A browser trusts only localhost without HTTPS, so the same server under this name is insecure.
const HOME_SERVER = 'home-server.test';

test.use({
  launchOptions: {
    ...launchOptions(),
    args: [`--host-resolver-rules=MAP ${HOME_SERVER} 127.0.0.1`, '--no-proxy-server'],
  },
});

test('the ride goes on behind other screens, and only one tab records it', async ({
  page,
  context,
  account,
}) => {
  await startRiding(page, account, null);
  await page.goBack();
  await pass(page, 65);
  await expect(page.getByTestId('back-to-ride')).toContainText('1:05');
  await page.getByTestId('back-to-ride').click();
  await expect(figure(page, 'elapsed')).toHaveText('1:05');
  await expect.poll(() => journalled(page, account)).toBe(65);

  const second = await context.newPage();
  await second.goto('/');
  await second.getByTestId('free-ride').click();
  await expect(second.getByTestId('toast')).toContainText('Another tab is recording');
  await second.goto('/ride');
  await expect(second.getByText('This ride is open in another tab')).toBeVisible();
  await page.close();
  await expect(figure(second, 'elapsed')).toHaveText('1:05');
  await expect(second.getByTestId('resume')).toBeVisible();
});

test('signing out cannot cut a ride short, here or from another tab', async ({
  page,
  context,
  account,
}) => {
  await startRiding(page, account, null);
  await pass(page, 30);
  await page.goBack();
  await openTab(page, 'Account');
  await expect(page.getByTestId('sign-out')).toBeDisabled();
  await page.getByTestId('back-to-ride').click();

  const second = await context.newPage();
  await second.goto('/account');
  await second.getByTestId('sign-out').click();
  await expect(second.getByTestId('sign-in')).toBeVisible();
  await second.close();
  await pass(page, 40);
  await expect(figure(page, 'elapsed')).toHaveText('1:10');

  await page.getByTestId('end').click();
  await page.getByTestId('confirm').click();
  await page.clock.resume();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await signIn(page, account);
  await expect
    .poll(async () => (await account.api.get('/api/rides')).json())
    .toMatchObject({ items: [{ summary: { durationSec: 70 } }] });
});

test.describe('over plain HTTP, where a browser has no locks', () => {
  test.use({
    baseURL: ({ server }, use) => use(`http://${HOME_SERVER}:${new URL(server.url).port}`),
  });

  test('other tabs leave a ride alone, and one of them takes it up after a crash', async ({
    page,
    context,
    account,
  }) => {
    await startRiding(page, account, null);
    expect(await page.evaluate(() => 'locks' in navigator)).toBe(false);
    await pass(page, 30);

    const [second, third] = [await context.newPage(), await context.newPage()];
    await second.goto('/ride');
    await expect(second.getByText('This ride is open in another tab')).toBeVisible();
    await third.goto('/ride');
    await expect(third.getByRole('main')).toBeVisible();
    await pass(page, 40);
    await expect(third.getByText('This ride is open in another tab')).toBeVisible();
    await expect.poll(() => journalled(page, account)).toBe(70);

    await crash(page);
    const hasRide = (tab: typeof page) => tab.getByTestId('resume').isVisible();
    await expect.poll(async () => (await hasRide(second)) || hasRide(third)).toBe(true);
    const [taker, other] = (await hasRide(second)) ? [second, third] : [third, second];
    await taker.getByTestId('resume').click();
    await pass(taker, 10);
    await expect(other.getByText('This ride is open in another tab')).toBeVisible();
    await endAndSave(taker);
    expect((await savedRide(taker, account)).samples).toHaveLength(80);
    await expect(other.getByText('No ride in progress')).toBeVisible();
  });
});
