import { expect, type Locator, type Page } from '@playwright/test';
import type { Workout } from '../../core/src/workout/schema';
import { signIn, type Account } from './account';

export const rowsOn = (page: Page) => page.getByTestId('interval-row');

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

/** Opens or closes a row of the Editor, counted from 0. */
export const toggleRow = (page: Page, at: number) =>
  rowsOn(page).nth(at).getByRole('button').first().click();

/** Each row as a screen reader names it. */
export const expectRows = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      rowsOn(page).evaluateAll((rows) => rows.map((row) => row.firstElementChild?.ariaLabel)),
    )
    .toEqual(names);

export async function openBuild(page: Page, account: Account) {
  await signIn(page, account);
  await page.getByTestId('build-ride').click();
}

/** From Build to the Editor. */
export async function generate(page: Page, prompt: string) {
  await page.getByTestId('prompt').fill(prompt);
  await page.getByTestId('generate').click();
  await expect(page.getByTestId('workout-chart')).toBeVisible();
}

export const putWorkout = (account: Account, workout: Workout) =>
  account.api.put(`/api/workouts/${workout.id}`, { data: workout, failOnStatusCode: true });

export async function openSaved(page: Page, account: Account, workout: Workout) {
  await putWorkout(account, workout);
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByTestId('workout-row').getByRole('button').first().click();
  await expect(page.getByTestId('workout-chart')).toBeVisible();
}

export async function askCoach(page: Page, instruction: string) {
  await page.getByTestId('ask-coach').click();
  await page.getByTestId('coach-instruction').fill(instruction);
  await page.getByTestId('ask-coach').click();
}

export const libraryOf = async (account: Account): Promise<Workout[]> =>
  (await (await account.api.get('/api/workouts')).json()).items;

/** Reloads once the device's drafts hold `text`, since a test is quicker than any rider. */
export async function reloadOnceKept(page: Page, account: Account, text: string) {
  const readDrafts = (name: string) =>
    new Promise<string>((resolve) => {
      const opening = indexedDB.open(name);
      opening.onsuccess = () => {
        const read = opening.result.transaction('drafts').objectStore('drafts').getAll();
        read.onsuccess = () => resolve(read.result.join());
        opening.result.close();
      };
    });
  await expect.poll(() => page.evaluate(readDrafts, `rider-${account.id}`)).toContain(text);
  await page.reload();
}
