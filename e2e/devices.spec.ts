import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { signIn, type Account } from './support/account';
import { addDevice, deviceCard, installBike, pairDevices, trainerState } from './support/bike';
import { expect, test } from './support/fixtures';

async function openDevices(page: Page, account: Account) {
  await signIn(page, account);
  await page.getByTestId('device-chip').click();
  await expect(page.getByRole('heading', { name: 'No devices yet' })).toBeVisible();
}

test.describe('with Web Bluetooth', () => {
  test.beforeEach(async ({ page, account }) => {
    await installBike(page);
    await openDevices(page, account);
  });

  test('paired devices show live readings, and each sensor takes its figure', async ({ page }) => {
    await expectAccessible(page);
    await page.evaluate(() => {
      virtualBike.setRider({ power: 200, hr: 150 });
      virtualBike.configure('power', { powerOffset: -15 });
    });
    for (const device of ['trainer', 'power', 'cadence', 'hr'] as const) {
      await addDevice(page, device);
    }
    const [trainer, meter] = [deviceCard(page, 'trainer'), deviceCard(page, 'power')];
    await expect(trainer).toContainText('Not in use200 W');
    await expect(meter).toContainText('In use185 W');
    await expect(deviceCard(page, 'cadence')).toContainText('In use90 rpm');
    await expect(deviceCard(page, 'hr')).toContainText('In use150 bpm');
    await expectAccessible(page);

    await trainer.getByRole('button', { name: 'Use for power' }).click();
    await expect(trainer).toContainText('In use200 W');
    await expect(meter).toContainText('Not in use185 W');

    await page.getByTestId('back').click();
    await expect(page.getByTestId('device-chip')).toHaveText('Controlling');
  });

  test('a connected trainer that another app holds says so, and can be asked again', async ({
    page,
  }) => {
    await addDevice(page, 'trainer');
    const trainer = deviceCard(page, 'trainer');
    await page.evaluate(() => virtualBike.revokeControl());
    await expect(trainer).toContainText(/ConnectedGuide only.*Another app/);
    await expectAccessible(page);
    await trainer.getByRole('button', { name: 'Try again' }).click();
    await expect(trainer).toContainText('Controlling');
    expect((await trainerState(page)).controlled).toBe(true);
  });

  test('with Bluetooth off there is a banner and a dash; then the device returns', async ({
    page,
  }) => {
    await addDevice(page, 'trainer');
    const power = deviceCard(page, 'trainer').getByTestId('reading-power');
    await page.evaluate(() => virtualBike.setAvailable(false));
    await expect(page.getByTestId('bluetooth-banner')).toContainText('Bluetooth is off');
    await expect(power).toHaveText('—');
    await page.evaluate(() => virtualBike.setAvailable(true));
    await expect(power).toHaveText('120');
    await expect(page.getByTestId('bluetooth-banner')).toBeHidden();
  });

  test('closing the chooser changes nothing, and a failed pairing says why', async ({ page }) => {
    await page.evaluate(() => virtualBike.choose(null));
    await page.getByTestId('add-device').click();
    await page.evaluate(() => {
      virtualBike.choose('hr');
      virtualBike.configure('hr', { connectTimeoutMs: Infinity });
      // The strap goes to sleep just after the click has chosen it.
      addEventListener('click', () => setTimeout(() => virtualBike.setPower('hr', false)), true);
    });
    await page.getByTestId('add-device').click();
    await expect(page.getByText('Connecting…')).toBeVisible();
    await page.evaluate(() => {
      virtualBike.setAvailable(false);
      virtualBike.setPower('hr', true);
    });
    await expect(page.getByText(/Could not connect to Virtual HR/)).toBeVisible();
    await expect(page.getByTestId('paired-device')).toHaveCount(0);
  });

  test('a trainer can be paired and forgotten during a ride', async ({ page }) => {
    await page.getByTestId('back').click();
    await page.getByTestId('free-ride').click();
    await expect(page.getByTestId('ride-power')).toHaveText('—');
    await pairDevices(page, 'trainer');
    await expect(page.getByTestId('ride-power')).toHaveText(/^\d+$/);

    await page.getByTestId('device-chip').filter({ visible: true }).click();
    await page.getByRole('button', { name: 'Forget Virtual Trainer' }).click();
    await page.getByTestId('confirm').click();
    await expect.poll(async () => (await trainerState(page)).connected).toEqual([]);
    expect(await page.evaluate(() => virtualBike.writes.at(-1)?.op)).toBe('setSimulation');
    await page.getByTestId('back').filter({ visible: true }).click();
    await expect(page.getByTestId('ride-power')).toHaveText('—');
    await expect(page.getByTestId('pause')).toBeVisible();
  });

  test('after a reload one tap pairs a device again, unless it was forgotten', async ({ page }) => {
    for (const device of ['trainer', 'power', 'hr'] as const) await addDevice(page, device);
    await page.getByRole('button', { name: 'Forget Virtual Power Meter' }).click();
    await page.getByTestId('confirm').click();
    await expect.poll(async () => (await trainerState(page)).connected).toEqual(['trainer', 'hr']);

    await page.reload();
    const again = page.getByRole('button', { name: /^Pair again/ });
    await expect(again).toHaveCount(2);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Pair again: Virtual HR' }).click();
    await expect(deviceCard(page, 'hr')).toContainText('Connected');
    await expect(again).toHaveCount(1);

    await page.getByRole('button', { name: 'Forget Virtual Trainer' }).click();
    await page.reload();
    await expect(again).toHaveAccessibleName('Pair again: Virtual HR');
  });
});

test('a browser without Web Bluetooth is told so, and can use demo devices', async ({
  page,
  account,
}) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'bluetooth'));
  await openDevices(page, account);
  await expect(page.getByTestId('bluetooth-banner')).toContainText('Use Chrome or Edge');
  await expect(page.getByTestId('add-device')).toBeHidden();

  await page.getByTestId('add-demo-devices').click();
  const trainer = page.getByRole('group', { name: 'Demo Trainer' });
  await expect(trainer).toContainText('DemoConnectedControlling');
  await expect(trainer.getByTestId('reading-power')).toHaveText(/^\d+$/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByTestId('paired-device')).toHaveCount(0);
});
