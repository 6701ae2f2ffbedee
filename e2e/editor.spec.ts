import { aWorkout } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import {
  button,
  expectRows,
  field,
  generate,
  libraryOf,
  openBuild,
  openSaved,
  putWorkout,
  reloadOnceKept,
  rowsOn,
  toggleRow,
} from './support/editor';
import { expect, test } from './support/fixtures';

const WARM_UP = 'Warm-up, 10 min at 138 W';
const SET = 'Set, 3 × 8 min at 250 W, 3 min at 125 W between';
const COOL_DOWN = 'Cool-down, 5 min at 113 W';
const ADDED = 'Work, 5 min at 250 W';

const targetsOf = (workout) => workout?.intervals.map((interval) => interval.targetPct);
const expectSavedTargets = (account, targets: number[]) =>
  expect.poll(async () => targetsOf((await libraryOf(account))[0])).toEqual(targets);

/** The app syncs whenever it comes back into view. */
const sync = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('acceptance 3: an interval set to 90% shows 225 W in the chart and the list', async ({
  page,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  await expectRows(page, [WARM_UP, SET, COOL_DOWN]);
  await expect(page.getByTestId('planned-work')).toHaveText('522');

  await page.getByTestId('workout-chart').click({ position: { x: 20, y: 60 } });
  await field(rowsOn(page).first(), 'Target').fill('90%');
  await expect(page.getByTestId('workout-chart').getByText('225 W')).toBeVisible();
  await expect(rowsOn(page).first().getByRole('button').first()).toContainText('225 W');
  await expect(page.getByTestId('planned-work')).toHaveText('574');
  await expect(page.getByTestId('zone-times')).toContainText('Z3 Tempo10:00');
  await expectAccessible(page);
});

test('acceptance 4: a draft with an added and reordered interval is saved to the Library', async ({
  page,
  account,
}) => {
  await openBuild(page, account);
  await generate(page, '2x20 @ 95%, 5 min between');
  await page.getByTestId('add-interval').click();
  await field(page, 'Duration').fill('90s');
  await field(page, 'Target').fill('300 W');
  await field(page, 'Cadence').fill('105');
  await button(page, 'Move up').click();
  await field(page, 'Workout name').fill('Opener first');
  await page.getByTestId('save-workout').click();
  await expect(page.getByTestId('draft-status')).toHaveText('Saved');

  await expect
    .poll(() => libraryOf(account))
    .toMatchObject([{ saved: true, origin: 'free_coach' }]);
  const [{ intervals }] = await libraryOf(account);
  const added = intervals.findIndex((interval) => interval.cadenceRpm === 105);
  expect(intervals.slice(added, added + 2)).toMatchObject([
    { durationSec: 90, targetPct: 120 },
    { durationSec: 1200, targetPct: 95 },
  ]);
  await page.goto('/library');
  await expect(page.getByTestId('workout-row')).toContainText('Opener first');
});

test('a set is changed once or by the round, offline, and each step can be undone', async ({
  page,
  context,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  await context.setOffline(true);
  await toggleRow(page, 1);
  await expectAccessible(page);
  await field(page, 'Rounds').focus();
  // The field selects its text a moment after it gets the focus.
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('3');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('12');
  await expect(field(page, 'Rounds')).toBeFocused();
  await field(page, 'Duration').first().fill('1,5 min');
  await button(page, 'Change one round').click();
  await page.getByRole('radio', { name: '12' }).click();
  await field(page, 'Target').fill('120');
  await expectRows(page, [
    WARM_UP,
    'Set, 11 × 1 min 30 s at 250 W, 3 min at 125 W',
    'Work, 1 min 30 s at 300 W',
    COOL_DOWN,
  ]);

  await page.getByTestId('undo').click({ clickCount: 4 });
  await expectRows(page, [WARM_UP, SET, COOL_DOWN]);
  await expect(page.getByTestId('draft-status')).toHaveText('Saved');
  await page.getByTestId('redo').click();
  await page.getByTestId('save-workout').click();
  await expect(page.getByTestId('toast')).toContainText('Saved');
  await context.setOffline(false);
  await expect.poll(async () => (await libraryOf(account))[0].intervals).toHaveLength(25);
});

test('equal neighbours stay apart, and the keyboard alone reorders them', async ({
  page,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  await page.getByTestId('add-interval').press('Enter');
  await button(page, 'Duplicate').press('Enter');
  await expectRows(page, [WARM_UP, SET, ADDED, ADDED, COOL_DOWN]);

  await button(page, 'Move up').press('Enter');
  await page.keyboard.press('Space');
  await expectRows(page, [WARM_UP, ADDED, SET, ADDED, COOL_DOWN]);
  await page.keyboard.press('Tab');
  for (let move = 0; move < 3; move++) await page.keyboard.press('Enter');
  await expectRows(page, [WARM_UP, SET, ADDED, COOL_DOWN, ADDED]);
  await expect(rowsOn(page).getByRole('status')).toHaveText('5 of 5');

  await button(page, 'Remove').press('Enter');
  await expectRows(page, [WARM_UP, SET, ADDED, COOL_DOWN]);
});

test('a faulty value is explained at its field, and blocks Save and Ride until it is fixed', async ({
  page,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  await toggleRow(page, 0);
  await field(page, 'Target').fill('9000');
  await expect(field(page, 'Target')).toHaveAccessibleDescription(/30% to 200%, or 75W to 500W/);
  await toggleRow(page, 2);
  await expect(rowsOn(page).first()).toContainText('Needs fixing');

  for (const action of ['start-ride', 'save-workout']) {
    await page.getByTestId(action).click();
    await expect(field(page, 'Target')).toHaveValue('9000');
    await expect(page.getByTestId('toast')).toContainText('Fix the value');
    await toggleRow(page, 0);
  }
  await expect(page.getByTestId('draft-status')).toHaveText('Not saved');

  await toggleRow(page, 0);
  await field(page, 'Target').fill('165w');
  // As on a phone, where a tap on a button leaves the field focused.
  await page.getByTestId('save-workout').dispatchEvent('click');
  await expectSavedTargets(account, [66, 100, 50, 100, 50, 100, 45]);
  expect((await libraryOf(account))[0].version).toBe(2);
});

test('a workout that is too short says so, and is not saved', async ({ page, account }) => {
  await openBuild(page, account);
  await page.getByTestId('start-blank').click();
  await toggleRow(page, 0);
  await button(page, 'Remove').click();
  await toggleRow(page, 0);
  await button(page, 'Decrease Duration').click();
  await page.getByTestId('save-workout').click();
  await expect(page.getByTestId('toast')).toContainText('at least 5 minutes');
  await expect(page.getByTestId('draft-status')).toHaveText('Draft');

  await button(page, 'Remove').click();
  await expect(page.getByText('Add an interval to begin.')).toBeVisible();
  await expectAccessible(page);
});

test('unsaved changes to a saved workout survive a reload, and can be discarded', async ({
  page,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  await toggleRow(page, 0);
  await field(page, 'Duration').fill('12:30');
  await reloadOnceKept(page, account, '12:30');
  await expectRows(page, ['Warm-up, 12 min 30 s at 138 W', SET, COOL_DOWN]);
  await expect(page.getByTestId('draft-status')).toHaveText('Not saved');

  await button(page, 'Discard changes').click();
  await expectRows(page, [WARM_UP, SET, COOL_DOWN]);
});

test('what another device does to an open workout is followed, or else kept apart', async ({
  page,
  account,
}) => {
  const workout = aWorkout();
  const withWarmUpAt = (targetPct: number, version: number) => ({
    ...workout,
    version,
    intervals: workout.intervals.with(0, { ...workout.intervals[0], targetPct }),
  });
  await openSaved(page, account, workout);
  await putWorkout(account, withWarmUpAt(60, 2));
  await sync(page);
  await expectRows(page, ['Warm-up, 10 min at 150 W', SET, COOL_DOWN]);

  await page.getByTestId('add-interval').click();
  await putWorkout(account, withWarmUpAt(65, 3));
  await sync(page);
  await expect(page.getByText('changed elsewhere')).toBeVisible();
  await button(page, 'Save copy').click();
  await expect
    .poll(async () => (await libraryOf(account)).map(targetsOf).sort())
    .toEqual([
      [60, 100, 50, 100, 50, 100, 100, 45],
      [65, 100, 50, 100, 50, 100, 45],
    ]);

  const copy = (await libraryOf(account)).find(({ id }) => id !== workout.id);
  await expect(page).toHaveURL(`/workout/${copy.id}`);
  await account.api.delete(`/api/workouts/${copy.id}`);
  await sync(page);
  await expect(page.getByText('deleted from your Library')).toBeVisible();
});

test('on a desktop the chart stays in view beside a long list', async ({ page, account }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const intervals = Array.from({ length: 200 }, (_, index) => ({
    index,
    kind: 'work' as const,
    durationSec: 30,
    targetPct: 50 + index / 2,
  }));
  await openSaved(page, account, aWorkout({ intervals }));
  const chart = page.getByTestId('workout-chart');
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: Math.floor(width) - 1, y: 60 } });
  await expect(button(rowsOn(page).last(), 'Duplicate')).toBeInViewport();
  await expect(chart).toBeInViewport();

  await button(page, 'Duplicate').click();
  await expect(page.getByTestId('toast')).toContainText('up to 200 intervals');
  await expect(rowsOn(page)).toHaveCount(200);
});

test("a field's error is scrolled clear of the footer", async ({ page, account }) => {
  await page.setViewportSize({ width: 390, height: 520 });
  await openBuild(page, account);
  await generate(page, '3x8 at threshold with 3 min rest');
  await toggleRow(page, 2);
  await expect(button(page, 'Remove')).toBeInViewport({ ratio: 1 });
  await field(page, 'Target').fill('900');
  await expect(rowsOn(page).getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Remove')).toBeInViewport({ ratio: 1 });
});

test("on a phone held sideways, the coach's notes are in view", async ({ page, account }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openBuild(page, account);
  await generate(page, '3x8 at threshold with marmalade');
  await expect(page.getByText(/did not understand/)).toBeInViewport();
});
