import { expectAccessible } from './support/access';
import { openTab, signIn } from './support/account';
import { acceptedTargets, installBike, pairDevices } from './support/bike';
import { expect, test } from './support/fixtures';
import { figure } from './support/ride';

// A first visit, before the app has been stored for offline use.
test.use({ serviceWorkers: 'block' });

const LATER_SCRIPTS = '**/_expo/static/js/web/index-*.js';

test('a ride needs no script but those of the first screen', async ({ page, account }) => {
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await installBike(page);
  await signIn(page, account);
  await pairDevices(page, 'trainer');
  await page.getByTestId('free-ride').click();
  await expect(figure(page, 'power')).toHaveText(/\d/);
  await expect.poll(() => acceptedTargets(page)).not.toEqual([]);
});

test('a screen that could not be downloaded says so, and can be tried again', async ({
  page,
  account,
}) => {
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await signIn(page, account);
  await openTab(page, 'Library');
  await expect(page.getByText('This screen has not been downloaded yet')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
