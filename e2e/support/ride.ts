import { expect, type Page } from '@playwright/test';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { aWorkout, step } from '@smart-trainer/core/testing/records';
import { toIntervals, type Step } from '@smart-trainer/core/workout/intervals';
import { openTab, signIn, type Account } from './account';
import { installBike, pairDevices, type VirtualDevice } from './bike';
import { putWorkout } from './editor';

/** At an FTP of 250: 200 W, 300 W, 100 W and 250 W, for two minutes each. */
export const FOUR_STEPS = [
  step('warmup', 120, 80),
  step('work', 120, 120),
  step('recovery', 120, 40),
  step('cooldown', 120, 100),
];

export const figure = (page: Page, name: string) => page.getByTestId(`ride-${name}`);

export const pass = (page: Page, seconds: number) => page.clock.runFor(seconds * 1000);

/** From here on, time moves only by `pass`. The clock must have been installed before `goto`. */
export async function stopClock(page: Page) {
  // Far enough ahead that a busy machine cannot get there first. Devices then settle again.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await pass(page, 10);
}

/** Signs in, opens a workout (or stays on Home, for null) and pairs the devices. */
export async function getReady(
  page: Page,
  account: Account,
  steps: readonly Step[] | null,
  devices: VirtualDevice[],
) {
  const workout = steps && aWorkout({ intervals: toIntervals(steps) });
  if (workout) await putWorkout(account, workout);
  await installBike(page);
  await signIn(page, account);
  if (workout) {
    await openTab(page, 'Library');
    await page.getByRole('main').getByText(workout.name).click();
    await expect(page.getByTestId('start-ride')).toBeVisible();
  }
  if (devices.length > 0) await pairDevices(page, ...devices);
}

/** At 0:00 of a workout, or of a free ride for null, with the clock stopped. */
export async function startRiding(
  page: Page,
  account: Account,
  steps: readonly Step[] | null,
  ...devices: VirtualDevice[]
) {
  await page.clock.install();
  await getReady(page, account, steps, devices);
  await stopClock(page);
  await page.evaluate(() => virtualBike.clearLogs());
  await page.getByTestId(steps ? 'start-ride' : 'free-ride').click();
  await expect(figure(page, 'elapsed')).toHaveText('0:00');
}

/** Ends on the Summary, with the clock running again. */
export async function endAndSave(page: Page) {
  await page.getByTestId('end').click();
  await page.getByTestId('confirm').click();
  await page.waitForURL('**/summary/*');
  await page.clock.resume();
}

/** The ride whose Summary is open, once the server has it. */
export async function savedRide(page: Page, { api }: Account): Promise<Ride> {
  const path = `/api/rides/${page.url().split('/').at(-1)}`;
  await expect.poll(async () => (await api.get(path)).status()).toBe(200);
  return (await api.get(path)).json();
}

/** Kills the page's process: no handler runs, and nothing is flushed. */
export async function crash(page: Page) {
  const session = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => {});
  await crashed;
  await page.close();
}

/** How many seconds the device's journal holds. */
export const journalled = (page: Page, { id }: Account) =>
  page.evaluate(async (name) => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open(name));
    const rows = await result(database.transaction('journal').objectStore('journal').getAll());
    database.close();
    return rows.join().split('"second"').length - 1;
  }, `rider-${id}`);
