import { aRide, aWorkout } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { postRide, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { planForToday } from './support/plan';

const WINDOWS = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1440, height: 900 },
];

const controlsPastTheSides = (page) =>
  page.locator('button:visible, input:visible, textarea:visible').evaluateAll((controls) =>
    controls
      .filter((control) => {
        const { left, right } = control.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );

for (const viewport of WINDOWS) {
  test(`at ${viewport.width}x${viewport.height}, each screen shows its main control without scrolling`, async ({
    page,
    account,
  }) => {
    const workout = await planForToday(account, aWorkout({ name: 'W'.repeat(100) }));
    const ride = aRide(300, { mode: 'structured', workout });
    await postRide(account, ride);
    await page.setViewportSize(viewport);

    async function expectUsable(control) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
      expect(await controlsPastTheSides(page), page.url()).toEqual([]);
      await expectAccessible(page);
    }

    await page.goto('/welcome');
    await expectUsable(page.getByTestId('sign-in'));
    await signIn(page, account);
    await expectUsable(page.getByTestId('ride-today'));
    for (const [route, control] of [
      ['/library', page.getByTestId('workout-row')],
      ['/plan', page.getByRole('button', { name: 'Next week' })],
      ['/history', page.getByTestId('ride-row')],
      ['/account', page.getByTestId('ftpWatts')],
      ['/build', page.getByTestId('generate')],
      ['/devices', page.getByTestId('back')],
      ['/paywall', page.getByTestId('purchase')],
      [`/summary/${ride.id}`, page.getByTestId('summary-tss')],
      [`/workout/${workout.id}`, page.getByTestId('start-ride')],
    ]) {
      await page.goto(route);
      await expectUsable(control);
    }
    await page.getByTestId('start-ride').click();
    await expectUsable(page.getByTestId('pause'));
  });
}
