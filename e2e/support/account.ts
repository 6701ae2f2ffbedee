import { randomUUID } from 'node:crypto';
import { expect, request, type APIRequestContext, type Page } from '@playwright/test';

export interface Account {
  id: string;
  email: string;
  password: string;
  /** Calls the API as this rider, with paths such as `/api/rides`. */
  api: APIRequestContext;
}

export const newCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse',
});

/** A rider who has been through Onboarding, with an FTP of 250. */
export async function createAccount(baseURL: string, profile = {}): Promise<Account> {
  const credentials = newCredentials();
  const guest = await request.newContext({ baseURL, failOnStatusCode: true });
  const reply = await guest.post('/api/auth/signup', { data: credentials });
  const { accessToken, user } = await reply.json();
  await guest.dispose();

  const api = await request.newContext({
    baseURL,
    extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
  });
  const data = { ftpWatts: 250, focus: 'threshold', defaultMinutes: 60, ...profile };
  await api.put('/api/profile', { data, failOnStatusCode: true });
  return { ...credentials, id: user.id, api };
}

/** Ends on Home. */
export async function signIn(page: Page, { email, password }: Pick<Account, 'email' | 'password'>) {
  await page.goto('/welcome');
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('sign-in').click();
  await expect(page.getByTestId('build-ride')).toBeVisible();
}

export const openTab = (page: Page, name: 'Home' | 'Library' | 'Plan' | 'History' | 'Account') =>
  page.getByRole('tab', { name }).click();

/** As another device or program would. */
export const postRide = (account: Account, ride: object) =>
  account.api.post('/api/rides', { data: ride, failOnStatusCode: true });
