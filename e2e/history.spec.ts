import { aStructuredRide } from '../core/src/export/testing/rides';
import { aRide } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { openTab, postRide, signIn } from './support/account';
import { button, libraryOf } from './support/editor';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

test('an empty History leads to Build, and an unknown ride to History', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await page.goto('/summary/no-such-ride');
  await expect(page.getByRole('heading', { name: 'This ride is not here' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to History').click();
  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Build a ride').click();
  await expect(page).toHaveURL('/build');
});

test('History is newest first, draws only nearby rows and reaches the oldest', async ({
  page,
  account,
}) => {
  for (let day = 1; day <= 100; day++) {
    const startedAt = new Date(Date.UTC(2026, 0, 0, 17) + day * DAY_MS).toISOString();
    await postRide(account, aStructuredRide(40, { startedAt }, { name: `Day ${day}.` }));
  }
  await signIn(page, account);
  await openTab(page, 'History');
  const rows = page.getByTestId('ride-list').getByTestId('ride-row');
  await expect(page.getByText('100 rides')).toBeVisible();
  await expect(rows.first()).toHaveText('Day 100.Fri 10 Apr 2026, 18:000:40 · 197 W · 1 TSS');
  await expect(rows.nth(1)).toContainText('Day 99.');
  await expectAccessible(page);

  const oldest = rows.filter({ hasText: 'Day 1.' });
  await expect(oldest).toHaveCount(0);
  await expect(async () => {
    await page.getByTestId('ride-list').evaluate((list) => (list.scrollTop += 1500));
    await expect(oldest).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => rows.count()).toBeLessThan(70);
  await oldest.getByRole('button').click();
  await expect(page.getByRole('heading', { name: 'Day 1.' })).toBeVisible();
  await page.getByTestId('to-history').click();
  await expect(page).toHaveURL('/history');
});

test('rides from the first and last years that the API takes are listed', async ({
  page,
  account,
}) => {
  const endedAt = '9999-12-31T23:59:59.000Z';
  await postRide(account, aRide(9, { startedAt: endedAt, endedAt, utcOffsetMin: 840 }));
  await postRide(account, aRide(9, { startedAt: '0001-01-01T00:00:00.000Z', utcOffsetMin: -840 }));
  await signIn(page, account);
  await openTab(page, 'History');
  const rows = page.getByTestId('ride-list').getByTestId('ride-row');
  await expect(rows).toContainText(['1 Jan 10000', '31 Dec']);
  await rows.last().getByRole('button').click();
  await page.getByTestId('export-fit').click();
  await expect(page.getByRole('alert')).toContainText('dated outside');
});

test('a workout saved from a Summary keeps its origin, and is saved once', async ({
  page,
  account,
}) => {
  const ride = aStructuredRide(700);
  const workout = { ...ride.workout!, origin: 'pro_coach' as const };
  await postRide(account, { ...ride, workout });
  await signIn(page, account);
  await page.goto(`/summary/${ride.id}`);
  await expect(page.getByTestId('ride-chart')).toContainText('Z3 11:40');
  await expectAccessible(page);
  expect(await libraryOf(account)).toEqual([]);

  await page.getByTestId('save-to-library').dblclick();
  await expect.poll(() => libraryOf(account)).toMatchObject([{ ...workout, saved: true }]);
  await page.reload();
  await expect(button(page, 'Workout is in your library')).toBeDisabled();
  await page.getByTestId('to-history').click();
  await openTab(page, 'Library');
  await expect(page.getByTestId('workout-row')).toHaveCount(1);
});

test("another device's ride shows its figures before its samples arrive", async ({
  page,
  context,
  account,
}) => {
  const ride = aRide(120);
  await postRide(account, ride);
  const samples = `**/api/rides/${ride.id}`;
  await context.route(samples, (route) => route.abort());
  await signIn(page, account);
  await page.goto(`/summary/${ride.id}`);
  await expect(page.getByTestId('summary-duration')).toHaveText('2:00');
  await expect(page.getByText('have not reached this device')).toBeVisible();
  await expect(page.getByTestId('export-fit')).toBeDisabled();
  await expectAccessible(page);

  await context.setOffline(true);
  await context.unroute(samples);
  await context.setOffline(false);
  await expect(page.getByTestId('ride-chart')).toBeVisible();
  await expect(page.getByTestId('export-fit')).toBeEnabled();
});
