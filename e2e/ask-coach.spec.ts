import { aWorkout } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import {
  askCoach,
  button,
  expectRows,
  field,
  generate,
  libraryOf,
  openBuild,
  openSaved,
  reloadOnceKept,
  rowsOn,
} from './support/editor';
import { expect, test } from './support/fixtures';

// Playwright cannot be relied on to route the requests of a page that a service worker controls.
test.use({ serviceWorkers: 'block' });

const EDIT = '**/api/coach/edit';
const withSet = (set: string) => ['Warm-up, 10 min at 138 W', set, 'Cool-down, 5 min at 113 W'];
const THREE_ROUNDS = withSet('Set, 3 × 8 min at 250 W, 3 min at 125 W between');

test("the coach's edit is shown, survives a reload, and is undone in one tap", async ({
  page,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  await expect(page.getByTestId('edits-used')).toContainText('0/10');
  await askCoach(page, 'one more rep');
  const report = page.getByTestId('coach-report');
  await expect(report).toContainText('Was 3 × 8 min at 250 W, 3 min at 125 W between');
  await expect(report).toContainText('Now 4 × 8 min at 250 W, 3 min at 125 W between');
  await expect(page.getByTestId('undo-coach')).toBeInViewport();
  await expectRows(page, withSet('Set, 4 × 8 min at 250 W, 3 min at 125 W between, Changed'));
  await expectAccessible(page);
  expect(await libraryOf(account)).toMatchObject([{ version: 1, durationSec: 2700 }]);

  await reloadOnceKept(page, account, '"rounds":4');
  await expect(page.getByTestId('edits-used')).toContainText('1/10');
  await page.getByTestId('undo-coach').click();
  await expectRows(page, THREE_ROUNDS);
  await expect(report).toBeHidden();
});

test('a coach that fails keeps the instruction, and the rows hold still while it works', async ({
  page,
  account,
}) => {
  await openSaved(page, account, aWorkout());
  let route;
  await page.route(EDIT, (held) => (route = held), { times: 1 });
  await askCoach(page, 'one more rep');
  await expect.poll(() => route).toBeDefined();
  await rowsOn(page).first().getByRole('button').press('Enter');
  await expect(field(page, 'Target')).toBeHidden();
  await expect(page.getByTestId('add-interval')).toBeDisabled();

  const message = 'The coach could not be reached.';
  await route.fulfill({ status: 502, json: { code: 'coach_failed', message } });
  await expect(page.getByTestId('coach-notice')).toContainText(message);
  await expect(page.getByTestId('coach-instruction')).toHaveValue('one more rep');
  await expectRows(page, THREE_ROUNDS);

  await button(page, 'Try again').click();
  await expect(page.getByTestId('edits-used')).toContainText('1/10');
  await expect(page.getByTestId('coach-instruction')).toBeHidden();
});

test('ten free edits, wherever they were spent, end with a message of their own', async ({
  page,
  account,
}) => {
  const workout = aWorkout();
  await openSaved(page, account, workout);
  await expect(page.getByTestId('edits-used')).toContainText('0/10');
  const data = { workoutId: workout.id, intervals: workout.intervals, instruction: 'harder' };
  for (let edit = 0; edit < 10; edit++) {
    await account.api.post('/api/coach/edit', { data, failOnStatusCode: true });
  }

  await askCoach(page, 'easier');
  await expect(page.getByText('This workout has had its 10 free coach edits.')).toBeVisible();
  await expect(page.getByTestId('ask-coach')).toBeDisabled();
  await expect(page.getByRole('alert').getByText('Credits reset on the 1st')).toBeHidden();
});

test('acceptance 8: with 120 edits used, Ask coach is disabled and says when credits reset', async ({
  page,
  server,
  account,
}) => {
  await server.setPro(account.id);
  await server.setCredits(account.id, { editsUsed: 120 });
  await openBuild(page, account);
  await expect(page.getByTestId('generations-used')).toContainText('0/30');
  await generate(page, '45 min threshold');
  await expect(button(page, 'Ask coach')).toBeDisabled();
  await expect(page.getByTestId('edits-used')).toContainText('120/120');
  await expect(page.getByRole('alert').getByText('Credits reset on the 1st')).toBeVisible();
});

test('the address of a Pro draft opens the Paywall once Pro has lapsed', async ({
  page,
  server,
  account,
}) => {
  await server.setPro(account.id);
  await openBuild(page, account);
  await expect(page.getByTestId('generations-used')).toContainText('0/30');
  await generate(page, '45 min threshold');
  await server.setPro(account.id, 'expired');
  await page.reload();
  await expect(page).toHaveURL('/paywall');
});
