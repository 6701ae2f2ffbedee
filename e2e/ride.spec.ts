import { THRESHOLD_INTERVALS } from '@smart-trainer/core/testing/records';
import { expectAccessible } from './support/access';
import { openTab, signIn } from './support/account';
import { acceptedTargets, trainerState } from './support/bike';
import { button } from './support/editor';
import { expect, test } from './support/fixtures';
import { endAndSave, figure, FOUR_STEPS, pass, savedRide, startRiding } from './support/ride';

test('acceptance 5: the trainer gets every target of a 45-minute ride, in order', async ({
  page,
  account,
}) => {
  await startRiding(page, account, THRESHOLD_INTERVALS, 'trainer');
  await pass(page, 598);
  await expect(figure(page, 'time-left')).toHaveText('2');
  await expect(figure(page, 'next')).toContainText('250 W · 8:00');
  await pass(page, 12);
  await expect(figure(page, 'target')).toHaveText('250');
  await expect(figure(page, 'power')).toHaveText('250');
  await expect(figure(page, 'cadence')).toHaveText('90');
  await expect(figure(page, 'interval')).toContainText('2 of 7');
  await expect(figure(page, 'power-line')).toHaveAttribute('d', /^M\d+ \d+L/);
  await pass(page, 2090);
  await expect(figure(page, 'elapsed')).toHaveText('45:00');
  await expect(figure(page, 'notice')).toContainText('Workout finished');
  expect(await acceptedTargets(page)).toEqual([138, 250, 125, 250, 125, 250, 113]);

  await endAndSave(page);
  const ride = await savedRide(page, account);
  expect(ride.samples).toHaveLength(2700);
  expect(ride.samples.filter(({ powerW }) => powerW == null)).toEqual([]);
  expect(ride.laps.map(({ atT }) => atT)).toEqual([0, 600, 1080, 1260, 1740, 1920, 2400]);
  await expect.poll(async () => (await trainerState(page)).targetW).toBeNull();
});

test('acceptance 6: a pause of 60 s is left out of the duration', async ({ page, account }) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  await pass(page, 40);
  await page.getByTestId('pause').click();
  await pass(page, 60);
  await expect(figure(page, 'elapsed')).toHaveText('0:40');
  expect((await trainerState(page)).targetW).toBeNull();
  await page.getByTestId('resume').click();
  await expect(figure(page, 'notice')).toHaveText('Ramping up to 200 W.');
  await pass(page, 30);
  expect((await trainerState(page)).targetW).toBe(200);

  await endAndSave(page);
  await expect(page.getByTestId('summary-duration')).toHaveText('1:10');
  expect((await savedRide(page, account)).pauses).toEqual([{ atT: 40, seconds: 60, auto: false }]);
});

test('acceptance 10: a ride of an unsaved workout is in History, not the Library', async ({
  page,
  account,
}) => {
  await page.clock.install();
  await signIn(page, account);
  await page.getByTestId('device-chip').click();
  await page.getByTestId('add-demo-devices').click();
  await page.getByTestId('back').click();
  await page.getByTestId('build-ride').click();
  await button(page, 'Generate').click();
  await page.getByTestId('start-ride').click();
  await expect(page.getByRole('main').getByText('Demo devices ·')).toBeVisible();
  await pass(page, 65);
  await expect(figure(page, 'hr')).toHaveText(/^\d+$/);
  await endAndSave(page);
  expect(await savedRide(page, account)).toMatchObject({ mode: 'structured', simulated: true });

  await page.getByTestId('to-history').click();
  await expect(page.getByRole('main').getByTestId('ride-row')).toHaveCount(1);
  await openTab(page, 'Library');
  await expect(page.getByRole('main').getByText('Build your first ride')).toBeVisible();
  expect((await (await account.api.get('/api/workouts')).json()).items).toEqual([]);
});

test('intensity answers the buttons, the keys and a drag; control can be switched off', async ({
  page,
  account,
}) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer');
  const heldAfter = async (seconds: number) => {
    await pass(page, seconds);
    return (await trainerState(page)).targetW;
  };
  await button(page, 'Increase Intensity').click();
  await button(page, 'Increase Intensity').click();
  expect(await heldAfter(1)).toBe(220);
  const slider = page.getByRole('slider', { name: 'Intensity' });
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '105%');
  expect(await heldAfter(1)).toBe(210);
  await slider.click();
  expect(await heldAfter(1)).toBe(200);

  await slider.hover();
  await page.mouse.down();
  await button(page, 'Decrease Intensity').hover();
  await expect(slider).toHaveValue('50');
  expect(await heldAfter(1), 'before the release').toBe(200);
  await page.mouse.up();
  await expect(figure(page, 'target')).toHaveText('100');
  await page.getByTestId('skip').click();
  expect(await heldAfter(1)).toBe(150);

  const control = page.getByRole('switch', { name: 'Trainer control' });
  await control.uncheck();
  expect(await heldAfter(1)).toBeNull();
  await control.check();
  expect(await heldAfter(6)).toBe(150);
});

test('a free ride holds its watts through pause, resume and the next start', async ({
  page,
  account,
}) => {
  await startRiding(page, account, null, 'trainer');
  for (let taps = 0; taps < 3; taps++) await button(page, 'Increase Target watts').click();
  await page.getByTestId('pause').click();
  await pass(page, 5);
  await page.getByTestId('resume').click();
  await pass(page, 6);
  expect((await trainerState(page)).targetW).toBe(140);

  await page.getByTestId('end').click();
  await button(page, 'Discard').click();
  await page.getByTestId('free-ride').click();
  await expect(figure(page, 'elapsed')).toHaveText('0:00');
  await pass(page, 60);
  expect((await trainerState(page)).targetW).toBe(140);
  await page.getByTestId('end').click();
  await expect(page.getByTestId('confirm')).toBeVisible();
  await expect(button(page, 'Discard')).toHaveCount(0);
  await button(page, 'Keep riding').click();

  await endAndSave(page);
  await savedRide(page, account);
  expect((await (await account.api.get('/api/rides')).json()).items).toHaveLength(1);
});

const WINDOWS = [
  [390, 844],
  [844, 390],
  [360, 640],
  [640, 360],
  [820, 1180],
  [1180, 820],
  [1440, 900],
] as const;

test('the screen fills every window, and no notice moves anything', async ({ page, account }) => {
  await startRiding(page, account, FOUR_STEPS, 'trainer', 'power');
  const places = () =>
    Promise.all(['end', 'skip', 'ride-power'].map((id) => page.getByTestId(id).boundingBox()));
  await page.evaluate(() => virtualBike.setRider({ power: 888 }));
  await pass(page, 2);
  const before = await places();
  await page.evaluate(() => virtualBike.revokeControl());
  await pass(page, 1);
  await page.evaluate(() => virtualBike.revokeControl());
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await places()).toEqual(before);

  for (const [width, height] of WINDOWS) {
    await page.setViewportSize({ width, height });
    const roomUnderControls = async () => {
      const box = await page.getByTestId('skip').boundingBox();
      return box && [width - box.x - box.width, height - box.y - box.height];
    };
    await expect
      .poll(async () => (await roomUnderControls())?.every((room) => room > 0 && room < 20))
      .toBe(true);
    for (const name of ['power', 'target', 'time-left']) {
      await expect(figure(page, name)).toBeInViewport({ ratio: 1 });
      const size = await figure(page, name).evaluate((text) => getComputedStyle(text).fontSize);
      expect(parseFloat(size), `${name} at ${width}x${height}`).toBeGreaterThanOrEqual(48);
    }
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.resume();
  await expectAccessible(page);
});
