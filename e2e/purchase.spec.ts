import { signIn } from './support/account';
import { expect, test } from './support/fixtures';

test.use({ serverEnv: { BILLING: 'test' } });

test('in test mode a purchase needs the network, charges nothing and gives Pro', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await page.goto('/paywall');
  await expect(page.getByText('Nothing is charged.')).toBeVisible();
  await page.getByRole('radio', { name: 'Annual Pro' }).press('Space');
  const buy = page.getByRole('button', { name: 'Get Annual Pro' });

  await context.setOffline(true);
  await buy.click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await context.setOffline(false);
  await buy.click();
  await expect(page.getByTestId('subscription-card')).toContainText('Annual Pro, active until');

  await page.getByTestId('open-paywall').click();
  await expect(page.getByRole('button', { name: 'This is your plan' })).toBeDisabled();
});
