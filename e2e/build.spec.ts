import { expectAccessible } from './support/access';
import { signIn } from './support/account';
import {
  button,
  expectRows,
  field,
  generate,
  libraryOf,
  openBuild,
  reloadOnceKept,
  rowsOn,
} from './support/editor';
import { expect, test } from './support/fixtures';

// Playwright cannot be relied on to route the requests of a page that a service worker controls.
test.use({ serviceWorkers: 'block' });

const GENERATE = '**/api/coach/generate';
const DAY_MS = 24 * 3600 * 1000;

const creditsOf = async (account) =>
  (await (await account.api.get('/api/entitlement')).json()).credits;

test('acceptance 2: a free generation opens a draft of the length asked for, and counts 1/5', async ({
  page,
  account,
}) => {
  await openBuild(page, account);
  await expect(page.getByTestId('prompt')).toHaveValue('60 min Threshold');
  await expect(page.getByTestId('generations-used')).toContainText('0/5');
  await expectAccessible(page);

  await generate(page, '45 min threshold');
  await expect(page.getByTestId('draft-status')).toHaveText('Draft');
  await expect(page.getByTestId('planned-duration')).toHaveText(/^(44:[3-5]\d|45:([0-2]\d|30))$/);
  await expect(page.getByTestId('coach-report')).toContainText('1/5');
  await expect(page.getByTestId('coach-report')).toContainText('built-in coach');
  await expectAccessible(page);
  expect(await libraryOf(account)).toEqual([]);
});

test.describe('5 x 4 min with a warm-up and a cool-down, from Home to the Library', () => {
  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account);
    await page.evaluate(() => {
      globalThis.taps = 0;
      addEventListener('pointerdown', () => globalThis.taps++, { capture: true });
    });
    await page.getByTestId('build-ride').click();
  });

  async function saveAndCountTaps(page, account) {
    await page.getByTestId('save-workout').click();
    await expect.poll(() => libraryOf(account)).toHaveLength(1);
    const [{ intervals }] = await libraryOf(account);
    const efforts = intervals.filter(({ kind, targetPct }) => kind === 'work' && targetPct >= 100);
    expect(efforts.map((effort) => effort.durationSec)).toEqual([240, 240, 240, 240, 240]);
    expect([intervals[0].kind, intervals.at(-1).kind]).toEqual(['warmup', 'cooldown']);
    return page.evaluate(() => globalThis.taps);
  }

  test('takes one sentence and 3 taps', async ({ page, account }) => {
    const prompt = page.getByTestId('prompt');
    await expect(prompt).toBeFocused();
    await expect
      .poll(() => prompt.evaluate((box) => box.selectionEnd - box.selectionStart))
      .toBe(16);
    await page.keyboard.type('5 x 4 min at 110%');
    await page.getByTestId('generate').click();
    expect(await saveAndCountTaps(page, account)).toBe(3);
  });

  test('takes 7 taps by hand, with nothing typed', async ({ page, account }) => {
    await page.getByTestId('start-blank').click();
    await page.getByTestId('add-set').click();
    await button(page, 'Increase Rounds').click({ clickCount: 2 });
    await button(page, 'Decrease Duration').first().click();
    expect(await saveAndCountTaps(page, account)).toBe(7);
  });
});

test('the suggested prompt follows focus and time until the rider types', async ({
  page,
  account,
}) => {
  await openBuild(page, account);
  await page.getByRole('radio', { name: 'Sprint' }).click();
  await button(page, 'Decrease Duration').click();
  await expect(page.getByTestId('prompt')).toHaveValue('55 min Sprint');

  await page.getByTestId('prompt').fill('x'.repeat(503));
  await button(page, 'Decrease Duration').click();
  await expect(page.getByText('Take out 3 characters.')).toBeVisible();
  await expect(page.getByTestId('generate')).toBeDisabled();

  await generate(page, '');
  await expect(page.getByTestId('planned-duration')).toHaveText('50:00');
});

test('a decline and being offline both keep the prompt, and cost nothing', async ({
  page,
  context,
  account,
}) => {
  await openBuild(page, account);
  await page.getByTestId('prompt').fill('write me a poem about cats');
  const refusal = page.waitForResponse(GENERATE);
  await page.getByTestId('generate').click();
  const { message } = await (await refusal).json();
  await expect(page.getByTestId('coach-notice')).toHaveText(message);
  await expect(page.getByTestId('prompt')).toHaveValue('write me a poem about cats');
  await expectAccessible(page);

  await context.setOffline(true);
  await page.getByTestId('prompt').fill('40 min endurance');
  await page.getByTestId('generate').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(page.getByTestId('coach-notice')).toContainText("You're offline");
  expect((await creditsOf(account)).freeCreatedUsed).toBe(0);

  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByTestId('planned-duration')).toHaveText('40:00');
});

test('the last credit, spent on a reply that was lost, still gives its workout after a reload', async ({
  page,
  server,
  account,
}) => {
  await server.setCredits(account.id, { freeCreatedUsed: 4 });
  await openBuild(page, account);
  await page.route(GENERATE, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByTestId('prompt').fill('40 min endurance');
  await page.getByTestId('generate').click();
  await expect(button(page, 'Try again')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('generations-used')).toContainText('5/5');
  await page.getByTestId('generate').click();
  await expect(page.getByTestId('planned-duration')).toHaveText('40:00');

  await page.goto('/build');
  await expect(page.getByRole('alert').getByText('Credits reset on the 1st')).toBeVisible();
  await expect(page.getByTestId('generate')).toBeDisabled();
});

test('a slow coach shows a spinner, then a retry that spends no second credit', async ({
  page,
  account,
}) => {
  await page.clock.install();
  await openBuild(page, account);
  await page.route(GENERATE, (route) => route.fetch(), { times: 1 });
  await page.getByTestId('generate').click();
  await expect(page.getByTestId('generate')).toHaveAttribute('aria-busy', 'true');
  await expect.poll(async () => (await creditsOf(account)).freeCreatedUsed).toBe(1);

  await page.clock.fastForward(10_000);
  await button(page, 'Try again').click();
  await expect(page.getByTestId('coach-report')).toContainText('1/5');
  expect((await creditsOf(account)).freeCreatedUsed).toBe(1);
});

test('choosing Pro without it leads to the Paywall', async ({ page, account }) => {
  await openBuild(page, account);
  await page.getByRole('radio', { name: 'Pro' }).click();
  await button(page, 'See Pro').click();
  await expect(page).toHaveURL('/paywall');
});

test('a Pro rider spends Pro credits, and may still choose a free generation', async ({
  page,
  server,
  account,
}) => {
  await server.setPro(account.id);
  await server.setCredits(account.id, { createdUsed: 29 });
  await openBuild(page, account);
  await expect(page.getByTestId('generations-used')).toContainText('29/30');
  await generate(page, '30 min recovery');
  await expect(page.getByTestId('coach-report')).toContainText('30/30');

  await page.goto('/build');
  await expect(page.getByRole('alert').getByText('Credits reset on the 1st')).toBeVisible();
  await expect(page.getByTestId('generate')).toBeDisabled();
  await page.getByRole('radio', { name: 'Free' }).click();
  await generate(page, '30 min recovery');
  expect(await creditsOf(account)).toMatchObject({ createdUsed: 30, freeCreatedUsed: 1 });
});

test('a draft that was left waits on Build, until it is discarded or 30 days old', async ({
  page,
  account,
}) => {
  const drafts = page.getByTestId('draft-row');
  await openBuild(page, account);
  await page.getByTestId('start-blank').click();
  await expectRows(page, ['Warm-up, 10 min at 138 W', 'Cool-down, 5 min at 113 W']);
  for (const name of ['First', 'Second']) {
    await page.getByTestId('back').click();
    await page.getByTestId('build-ride').click();
    await generate(page, '2x20 @ 95%, 5 min between');
    await field(page, 'Workout name').fill(name);
  }
  await page.getByTestId('back').click();
  await expect(page.getByTestId('toast')).toContainText('Your draft is kept');

  await page.getByTestId('build-ride').click();
  await page.getByTestId('prompt').fill('half a thought');
  await reloadOnceKept(page, account, 'half a thought');
  await expect(page.getByTestId('prompt')).toHaveValue('half a thought');
  await expect(drafts).toHaveText([/Second/, /First/]);
  await button(page, 'Discard Second').click();
  await page.getByTestId('confirm').click();
  await expect(drafts).toHaveText([/First/]);
  await drafts.getByRole('button').first().click();
  await expect(rowsOn(page).filter({ hasText: '2 ×' })).toContainText('238 W');

  await page.clock.setFixedTime(Date.now() + 31 * DAY_MS);
  await page.reload();
  await expect(page.getByText('This workout is not here')).toBeVisible();
});
