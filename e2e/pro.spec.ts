import { readFile } from 'node:fs/promises';
import { addDays } from 'date-fns/addDays';
import { decodeActivity } from '../backend/src/providers/testing/fakeProvider';
import { aRide, aWorkout } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { openTab, postRide, signIn } from './support/account';
import { button, putWorkout } from './support/editor';
import { expect, test } from './support/fixtures';
import { planForToday } from './support/plan';

const planProWorkout = (account) =>
  planForToday(account, aWorkout({ name: 'Coach special', origin: 'pro_coach' }));

const workoutRow = (page, name) =>
  page
    .getByTestId('workout-row')
    .filter({ hasText: name, visible: true })
    .getByRole('button')
    .first();

async function expectPaywallAndReturn(page) {
  await expect(page.getByRole('heading', { name: 'Unlock your Pro workouts' })).toBeVisible();
  await expect(page).toHaveURL('/paywall');
  await button(page, 'Back').click();
}

test('acceptance 9: after a lapse a Pro workout opens the Paywall, and export still works', async ({
  page,
  server,
  account,
}) => {
  await server.setPro(account.id);
  const workout = await planProWorkout(account);
  await postRide(account, aRide(300, { mode: 'structured', workout }));
  await server.setPro(account.id, 'expired');

  await signIn(page, account);
  await openTab(page, 'Library');
  await expect(workoutRow(page, workout.name)).toContainText('locked');
  await workoutRow(page, workout.name).click();
  await expectPaywallAndReturn(page);

  await openTab(page, 'History');
  await page.getByRole('button', { name: workout.name }).click();
  const download = page.waitForEvent('download');
  await page.getByTestId('export-fit').click();
  const { records } = decodeActivity(await readFile(await (await download).path()));
  expect(records).toHaveLength(300);
});

test('Pro locks alike from Home, Plan, Library and its address; copies too, free workouts never', async ({
  page,
  server,
  account,
}) => {
  const workout = await planProWorkout(account);
  const free = aWorkout({ name: 'Free one', origin: 'free_coach' });
  await putWorkout(account, free);
  await server.setPro(account.id, 'expired');
  await signIn(page, account);

  await expect(page.getByTestId('credits-card')).toHaveCount(0);
  await page.getByTestId('today-card').getByRole('button').click();
  await expectPaywallAndReturn(page);

  await openTab(page, 'Plan');
  await page
    .getByTestId('plan-today')
    .getByTestId('workout-row')
    .getByRole('button')
    .first()
    .click();
  await expectPaywallAndReturn(page);

  await openTab(page, 'Library');
  await button(page, `Options for ${workout.name}`).click();
  await button(page, 'Duplicate').click();
  await workoutRow(page, '(copy)').click();
  await expectPaywallAndReturn(page);
  await workoutRow(page, free.name).click();
  await expect(page.getByTestId('start-ride')).toBeEnabled();

  await page.goto(`/workout/${workout.id}`);
  await expectPaywallAndReturn(page);
});

test('grace counts as Pro, which holds offline until it ends and lets a ride finish', async ({
  page,
  context,
  server,
  account,
}) => {
  const { expiresAt } = await server.setPro(account.id, 'grace');
  const workout = await planProWorkout(account);
  await page.clock.install();
  await signIn(page, account);
  await expect(page.getByTestId('credits-card')).toBeVisible();
  await context.setOffline(true);

  await page.clock.setSystemTime(Date.parse(expiresAt!) - 120_000);
  await openTab(page, 'Library');
  await workoutRow(page, workout.name).click();
  await page.getByTestId('start-ride').click();
  await expect(page.getByTestId('ride-elapsed')).toBeVisible();
  await page.clock.runFor(180_000);
  await expect(page).toHaveURL('/ride');
  await expect(page.getByTestId('ride-elapsed')).toHaveText(/^3:\d\d$/);
  await page.getByTestId('end').click();
  await page.getByTestId('confirm').click();
  await page.getByTestId('to-history').click();
  await openTab(page, 'Library');
  await expect(workoutRow(page, workout.name)).toContainText('locked');
});

test('Home and Account show the credits left, which come back as the month turns', async ({
  page,
  context,
  server,
  account,
}) => {
  await server.setPro(account.id);
  await server.setCredits(account.id, { createdUsed: 12, editsUsed: 120, freeCreatedUsed: 1 });
  await page.clock.install();
  await signIn(page, account);
  await expect(page.getByTestId('credits-card')).toContainText(/18 of 30 left.*0 of 120 left/);
  await openTab(page, 'Account');
  const card = page.getByTestId('subscription-card');
  await expect(card).toContainText(/Monthly Pro, active until.*18 of 30.*0 of 120.*4 of 5 left/);

  await context.setOffline(true);
  await page.clock.setSystemTime(addDays(new Date(), 32));
  await page.clock.runFor(10_000);
  await expect(card).toContainText(/Pro ended.*5 of 5 left/);
});

test('by default a purchase is refused, and Restore finds what the operator granted', async ({
  page,
  server,
  account,
}) => {
  await signIn(page, account);
  await openTab(page, 'Account');
  await page.getByTestId('open-paywall').click();
  await expect(page.getByText('This server does not sell Pro.')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Pick a plan' })).not.toContainText(/[$€£]/);
  await page.getByTestId('purchase').click();
  await expect(page.getByRole('alert')).toContainText('Pro cannot be bought on this server.');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('no active Pro subscription');
  await expectAccessible(page);

  await server.setPro(account.id);
  await button(page, 'Restore purchases').click();
  await expect(page).toHaveURL('/account');
  await expect(page.getByTestId('subscription-card')).toContainText('30 of 30 left');
});
