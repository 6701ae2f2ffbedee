import { expectAccessible } from './support/access';
import { acceptedTargets, addDevice, installBike, trainerState } from './support/bike';
import { expect, test } from './support/fixtures';
import {
  crash,
  endAndSave,
  figure,
  FOUR_STEPS,
  journalled,
  pass,
  savedRide,
  startRiding,
} from './support/ride';

test('acceptance 7: a power meter that is off shows a dash, and the ride pauses after 30 s', async ({
  page,
  account,
}) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer', 'power');
  await pass(page, 10);
  await page.evaluate(() => virtualBike.setPower('power', false));
  await expect(figure(page, 'power')).toHaveText('—');
  await pass(page, 29);
  await expect(page.getByTestId('pause')).toBeVisible();
  await pass(page, 15);
  await expect(page.getByTestId('resume')).toBeVisible();
  await expect(figure(page, 'elapsed')).toHaveText('0:40');
  expect((await trainerState(page)).targetW).toBeNull();

  await page.getByRole('button', { name: "Use trainer's power" }).click();
  await pass(page, 20);
  await expect(page.getByTestId('pause')).toBeVisible();
  await expect(figure(page, 'power')).toHaveText('200');
});

test('a trainer that drops over a boundary comes back to the new target', async ({
  page,
  account,
}) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await pass(page, 110);
  await page.evaluate(() => virtualBike.setPower('trainer', false));
  await pass(page, 20);
  await expect(figure(page, 'notice')).toContainText('No power signal');
  await page.evaluate(() => virtualBike.setPower('trainer', true));
  await pass(page, 12);
  expect(await acceptedTargets(page)).toEqual([200, 125, 160, 195, 230, 265, 300]);
});

test('with Bluetooth switched off the ride says so, and takes the trainer back after', async ({
  page,
  account,
}) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await pass(page, 10);
  await page.evaluate(() => virtualBike.setAvailable(false));
  await pass(page, 5);
  await expect(figure(page, 'notice')).toContainText('Bluetooth is off');
  await pass(page, 30);
  await expect(page.getByTestId('resume')).toBeVisible();
  await expect(figure(page, 'notice')).toContainText('Bluetooth is off');
  await page.evaluate(() => virtualBike.setAvailable(true));
  await pass(page, 20);
  await expect(page.getByTestId('pause')).toBeVisible();
  expect(await trainerState(page)).toMatchObject({ controlled: true, targetW: 200 });
});

test('lost control is regained once, then explained, then retried on request', async ({
  page,
  account,
}) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await pass(page, 10);
  await page.evaluate(() => virtualBike.revokeControl());
  await pass(page, 10);
  expect(await trainerState(page)).toMatchObject({ controlled: true, targetW: 200 });
  await page.evaluate(() => virtualBike.revokeControl());
  await page.getByTestId('skip').click();
  await pass(page, 10);
  await expect(figure(page, 'notice')).toHaveText('Guide only: another app has the trainer.');
  await page.getByRole('button', { name: 'Try again' }).click();
  await pass(page, 7);
  expect(await trainerState(page)).toMatchObject({ controlled: true, targetW: 300 });
});

test('three quick skips on a slow link end on the target on screen', async ({ page, account }) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await page.evaluate(() => virtualBike.configure('trainer', { latencyMs: 300 }));
  await pass(page, 5);
  for (let skips = 0; skips < 3; skips++) {
    await page.getByTestId('skip').click();
    await pass(page, 0.125);
  }
  await pass(page, 10);
  await expect(figure(page, 'target')).toHaveText('250');
  expect((await trainerState(page)).targetW).toBe(250);
});

test('low cadence eases the load, with a notice', async ({ page, account }) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await page.evaluate(() => virtualBike.setRider({ cadence: 35, power: 120 }));
  await pass(page, 6);
  await expect(figure(page, 'notice')).toContainText('eased to 125 W');
  expect((await trainerState(page)).targetW).toBe(125);
});

test('a killed page loses nothing: the ride is offered back, and goes on', async ({
  page,
  context,
  account,
}) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await pass(page, 130.5);
  // The clock stands still, so no later flush can be what stores them.
  await expect.poll(() => journalled(page, account)).toBe(130);
  await crash(page);

  const next = await context.newPage();
  await installBike(next);
  await next.goto('/');
  await next.clock.resume();
  await expect(next.getByRole('dialog')).toContainText('stopped after 2 min 10 s');
  await expectAccessible(next);
  await next.getByTestId('confirm').click();
  await expect(figure(next, 'elapsed')).toHaveText('2:10');
  await next.getByTestId('device-chip').filter({ visible: true }).click();
  await addDevice(next, 'trainer');
  await next.getByTestId('back-to-ride').click();
  await next.getByTestId('resume').click();
  await expect.poll(async () => (await trainerState(next)).targetW).toBe(300);

  await endAndSave(next);
  const { samples, pauses } = await savedRide(next, account);
  expect(samples.slice(0, 130).filter(({ powerW }) => powerW == null)).toEqual([]);
  expect(pauses[0]).toMatchObject({ atT: 130, auto: true });
});

test('a reload asks first, and comes back to the ride, which can be saved as it is', async ({
  page,
  account,
}) => {
  await startRiding(page, account, null);
  await pass(page, 70);
  await expect.poll(() => journalled(page, account)).toBe(70);
  const asked = page.waitForEvent('dialog');
  const reloaded = page.reload();
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).accept();
  await reloaded;
  await expect(page.getByTestId('resume')).toBeVisible();
  await page.getByRole('button', { name: 'Save ride' }).click();
  await expect(page.getByTestId('summary-duration')).toHaveText('1:10');
  await page.goto('/ride');
  await expect(page.getByText('No ride in progress')).toBeVisible();
});

test('with the store full, the rider is told and can still export the whole ride', async ({
  page,
  account,
}) => {
  await startRiding(page, account, null, 'trainer');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No room.', 'QuotaExceededError');
    };
  });
  await pass(page, 70);
  await expect(figure(page, 'notice')).toContainText('Storage is full');
  await endAndSave(page);
  await expect(page.getByTestId('summary-duration')).toHaveText('1:10');
  const download = page.waitForEvent('download');
  await page.getByTestId('export-fit').click();
  expect((await download).suggestedFilename()).toMatch(/\.fit$/);
});

test("the worker keeps the ride going when the page's timers stop", async ({ page, account }) => {
  await startRiding(page, account, null);
  await page.evaluate(() => (window.setTimeout = (() => 0) as never));
  for (const shown of ['0:02', '0:04', '0:06', '0:08']) {
    await pass(page, 2);
    await expect(figure(page, 'elapsed')).toHaveText(shown);
  }
});

test('the screen is kept awake for the ride, and again whenever the tab is shown', async ({
  page,
  account,
}) => {
  await page.addInitScript(() => {
    const calls: string[] = ((window as never as { wake: string[] }).wake = []);
    navigator.wakeLock.request = async () => {
      calls.push('take');
      return { release: () => calls.push('release') } as never;
    };
  });
  const calls = () => page.evaluate('window.wake');
  await startRiding(page, account, null);
  expect(await calls()).toEqual(['take']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await endAndSave(page);
  await expect.poll(calls).toEqual(['take', 'take', 'release']);
});
