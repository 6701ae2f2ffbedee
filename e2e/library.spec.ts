import { aRide, aWorkout } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { openTab, postRide, signIn } from './support/account';
import { putWorkout } from './support/editor';
import { expect, test } from './support/fixtures';

const itemsOf = async (account, list) =>
  (await (await account.api.get(`/api/${list}`)).json()).items;

async function chooseOption(page, workoutName, option) {
  await page.getByRole('button', { name: `Options for ${workoutName}`, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

test('an empty Library and an empty Plan both lead to Build', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Library');
  await expect(page.getByRole('heading', { name: 'Build your first ride' })).toBeVisible();
  await openTab(page, 'Plan');
  await page.getByTestId('plan-today').getByRole('button').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Build a ride' }).click();
  await expect(page).toHaveURL('/build');
});

test('the Tab key stays out of the tabs that were left', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Library');
  await page.getByRole('button', { name: 'Build', exact: true }).focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('main :focus')).toHaveCount(0);
});

test('a workout is renamed, duplicated and deleted', async ({ page, account }) => {
  const workout = aWorkout();
  await putWorkout(account, workout);
  await signIn(page, account);
  await openTab(page, 'Library');
  const rows = page.getByTestId('workout-row');
  await expect(rows).toContainText([/3x8 threshold.*45 min · IF 0\.87.*Free/]);

  const name = '<b>{{count}}</b> $t(common.back) & Côte 🚴';
  await chooseOption(page, workout.name, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await page.getByTestId('confirm').click();
  await expect(page.getByText('Use 1 to 100 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill(` ${name} `);
  await page.keyboard.press('Enter');
  await chooseOption(page, name, 'Duplicate');
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);

  await chooseOption(page, name, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(`Delete “${name}”?`);
  await page.getByTestId('confirm').click();
  await expect(rows).toContainText([`${name} (copy)`]);
  await expect.poll(() => itemsOf(account, 'workouts')).toMatchObject([{ name: `${name} (copy)` }]);
});

test.describe('far from UTC', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test("the plan is kept in the rider's own days", async ({ page, account }) => {
    const workout = aWorkout();
    await putWorkout(account, workout);
    await postRide(account, aRide(120, { workoutId: workout.id }));
    // Late on Sunday in Auckland, and still Sunday morning in UTC.
    await page.clock.install({ time: '2027-01-10T23:00:00+13:00' });
    await signIn(page, account);
    await openTab(page, 'Plan');
    await expect(page.getByText('4 Jan – 10 Jan 2027')).toBeVisible();
    await page.getByRole('button', { name: 'Next week' }).click();
    for (const day of ['Mon 11 Jan', 'Tue 12 Jan']) {
      await page.getByRole('button', { name: `Add a workout to ${day}` }).click();
      await page.getByRole('dialog').getByText(workout.name).click();
    }
    await page.getByRole('button', { name: `Remove ${workout.name} from Tue 12 Jan` }).click();
    await expect.poll(() => itemsOf(account, 'plan')).toMatchObject([{ date: '2027-01-11' }]);
    await expectAccessible(page);

    await openTab(page, 'Home');
    await expect(page.getByText('Nothing planned today')).toBeVisible();
    await page.clock.fastForward('01:01:00');
    await expect(page.getByTestId('today-card')).toContainText(workout.name);

    await openTab(page, 'Library');
    await chooseOption(page, workout.name, 'Delete');
    await page.getByTestId('confirm').click();
    await expect.poll(() => itemsOf(account, 'plan')).toEqual([]);
    expect(await itemsOf(account, 'rides')).toHaveLength(1);
  });
});

test("today's workout is ridden with one tap, and is then done", async ({ page, account }) => {
  const workout = aWorkout();
  await putWorkout(account, workout);
  await page.clock.install({ time: '2027-01-06T12:00:00' });
  await signIn(page, account);
  await openTab(page, 'Plan');
  await page.getByTestId('plan-today').getByRole('button').click();
  await page.getByRole('dialog').getByText(workout.name).click();
  await openTab(page, 'Home');

  await page.getByTestId('ride-today').click();
  await expect(page.getByTestId('ride-target')).toHaveText('138');
  await page.clock.runFor(70_000);
  await page.getByTestId('end').click();
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL(/summary/);
  await page.goto('/');
  await expect(page.getByTestId('today-card')).toContainText('Done today');
  await expect.poll(() => itemsOf(account, 'plan')).toMatchObject([{ done: true }]);
});
