import { expectAccessible } from './support/access';
import { newCredentials, openTab, signIn } from './support/account';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account reaches Home', async ({ page, request }) => {
  const credentials = newCredentials();
  await page.goto('/');
  await expect(page).toHaveURL('/welcome');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign up' }).click();
  await page.getByLabel('Email').fill(` ${credentials.email.toUpperCase()} `);
  await page.getByTestId('password').fill(credentials.password);
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page).toHaveURL('/onboarding');
  await page.reload();
  await page.getByLabel('FTP').fill('700');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter whole watts from 50 to 600.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('FTP').fill('250');
  await page.getByRole('radio', { name: 'Threshold' }).press('Space');
  await page.getByLabel('Session length').fill('1:15');
  await page.getByLabel('Session length').press('Enter');

  await expect(page.getByRole('heading', { name: 'Build your first ride' })).toBeVisible();
  await expect(page).toHaveURL('/');
  await expectAccessible(page);
  const { accessToken } = await (
    await request.post('/api/auth/signin', { data: credentials })
  ).json();
  const headers = { Authorization: `Bearer ${accessToken}` };
  await expect
    .poll(async () => (await request.get('/api/profile', { headers })).json())
    .toMatchObject({ ftpWatts: 250, focus: 'threshold', defaultMinutes: 75 });
});

test('Welcome names what is wrong and keeps what was typed', async ({ page, account }) => {
  await page.goto('/welcome');
  await page.getByTestId('sign-in').click();
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await expect(page.getByText('Enter your password.')).toBeVisible();

  await page.getByTestId('email').fill(account.email);
  await page.getByTestId('password').fill('wrong');
  await page.getByTestId('password').press('Enter');
  await expect(page.getByRole('alert')).toContainText('email and password do not match');

  await page.getByRole('button', { name: 'Sign up' }).click();
  await page.getByTestId('sign-up').click();
  await expect(page.getByText('Use 8 to 200 characters.')).toBeVisible();
  await page.getByTestId('password').fill('long enough now');
  await page.getByTestId('sign-up').click();
  await expect(page.getByRole('alert')).toContainText(/already/i);
  await expect(page.getByTestId('email')).toHaveValue(account.email);
});

test('an edited profile shows on Home and reaches the server', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Account');
  await page.getByRole('textbox', { name: 'FTP' }).fill('265');
  await page.getByLabel('Weight (optional)').fill('72,5');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await expect(page.getByLabel('Weight (optional)')).toHaveValue('72.5');
  await expectAccessible(page);

  await openTab(page, 'Home');
  await expect(page.getByText('265 W')).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/api/profile')).json())
    .toMatchObject({ ftpWatts: 265, weightKg: 72.5 });
});

test('signing out closes every screen but Welcome', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
  for (const route of ['/library', '/build', '/ride', '/onboarding']) {
    await page.goto(route);
    await expect(page).toHaveURL('/welcome');
  }
});

test('deleting the account needs the password, and leaves nothing', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Your password').fill('not the password');
  await page.getByTestId('confirm').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await page.getByLabel('Your password').fill(account.password);
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL('/welcome');
  expect((await account.api.get('/api/profile')).status()).toBe(401);
  const storeNames = () =>
    page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name).join());
  await expect.poll(storeNames).not.toContain(account.id);
});

test('each route survives a reload, and an unknown one leads home', async ({ page, account }) => {
  await signIn(page, account);
  for (const route of ['library', 'plan', 'history', 'account', 'build', 'devices', 'paywall']) {
    await page.goto(`/${route}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page).toHaveURL(`/${route}`);
    await expectAccessible(page);
  }
  await page.goto('/no-such-page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('build-ride')).toBeVisible();
});
