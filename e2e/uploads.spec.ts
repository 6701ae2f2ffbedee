import { FIRST_STRAVA_ACTIVITY_ID } from '../backend/src/providers/testing/fakeStrava';
import { wahooUpload } from '../backend/src/providers/testing/fakeWahoo';
import { startUploadWorker } from '../backend/src/providers/uploadWorker';
import { aRide } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { openTab, postRide, signIn } from './support/account';
import { expect, test as testWithoutProviders } from './support/fixtures';
import { test } from './support/providers';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

const approvalLink = async (account, provider) =>
  (await (await account.api.post(`/api/connections/${provider}/start`)).json()).url;

const connect = async (account, provider) => fetch(await approvalLink(account, provider));

async function openRide(page, account, ride = aRide()) {
  await postRide(account, ride);
  await signIn(page, account);
  await page.goto(`/summary/${ride.id}`);
  return ride;
}

test('acceptance 12: an upload to Strava goes from pending to done and stores a remoteId', async ({
  page,
  app,
  account,
  strava,
}) => {
  const ride = aRide();
  await postRide(account, ride);
  await signIn(page, account);
  await openTab(page, 'Account');
  await press(page, 'Connect with Strava');
  await expect(page.getByTestId('toast')).toContainText('Strava is connected');
  await expect(page).toHaveURL('/account');
  await expect(page.getByTestId('connection-strava')).toContainText('Connected');
  await expectAccessible(page);

  await openTab(page, 'History');
  await page.getByRole('button', { name: /Free ride/ }).click();
  const row = page.getByTestId('upload-strava');
  // The worker and then Strava are held back, so that each state lasts until it has been seen.
  await app.context.uploadWorker.stop();
  await press(page, 'Upload to Strava');
  await expect(row).toContainText('Pending');
  const sending = strava.holdNext('send');
  app.context.uploadWorker = startUploadWorker(app.context);
  await expect(row).toContainText('Uploading');
  (await sending)();
  await expect(row).toContainText('Done');
  await expect(row.getByRole('link', { name: 'View on Strava' })).toBeVisible();
  await expectAccessible(page);

  const { uploads } = await (await account.api.get(`/api/rides/${ride.id}`)).json();
  expect(uploads).toMatchObject([{ status: 'done', remoteId: FIRST_STRAVA_ACTIVITY_ID }]);
  expect(strava.received[0].records).toHaveLength(120);
});

test('a refusal and a missing permission come back to Account in plain words', async ({
  page,
  account,
  wahoo,
}) => {
  const card = page.getByTestId('connections-card');
  await signIn(page, account);
  await openTab(page, 'Account');
  wahoo.rider.approves = false;
  await press(page, 'Connect with Wahoo');
  await expect(card).toContainText('Wahoo was not connected, because you did not give permission.');

  Object.assign(wahoo.rider, { approves: true, scopes: ['user_read'] });
  await press(page, 'Connect with Wahoo');
  await expect(card).toContainText('permission to upload was left out');
  await expectAccessible(page);

  wahoo.rider.scopes = undefined;
  await press(page, 'Connect with Wahoo');
  await press(page, 'Disconnect Wahoo');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('connection-wahoo')).toContainText('Not connected');
  expect(wahoo.liveGrants()).toBe(0);
});

test("a browser that opens someone's link is told whose it is, and decides", async ({
  page,
  account,
  strava,
}) => {
  const status = async () =>
    (await (await account.api.get('/api/entitlement')).json()).connections.strava;
  await page.goto(await approvalLink(account, 'strava'));
  await expect(page.getByRole('main')).toContainText(account.email);
  await page.reload();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page).toHaveURL(/welcome/);
  expect([await status(), strava.callsTo('token')]).toEqual(['disconnected', 0]);

  await page.goto(await approvalLink(account, 'strava'));
  await press(page, 'Connect Strava');
  await expect.poll(status).toBe('connected');
});

test('a failed upload offers a retry, and a dead grant a reconnect', async ({
  page,
  account,
  wahoo,
}) => {
  await connect(account, 'wahoo');
  const ride = await openRide(page, account);
  const row = page.getByTestId('upload-wahoo');
  wahoo.answerNext('send', wahooUpload('error', { error: 'Unreadable file' }));
  await press(page, 'Upload to Wahoo');
  await expect(row).toContainText(/Failed.*Wahoo did not accept the ride: Unreadable file/);

  wahoo.revokeAll();
  await press(page, 'Retry the upload to Wahoo');
  await press(page, 'Reconnect Wahoo');
  await expect(page.getByTestId('connection-wahoo')).toContainText('Connected');

  await page.goto(`/summary/${ride.id}`);
  wahoo.answerNext('send', wahooUpload('duplicate'));
  await press(page, 'Retry the upload to Wahoo');
  await expect(row).toContainText('Done');
});

test('an upload needs the network, and sends an unsynced ride first', async ({
  page,
  context,
  account,
  strava,
}) => {
  await connect(account, 'strava');
  await page.clock.install();
  await signIn(page, account);
  await openTab(page, 'Account');
  await expect(page.getByTestId('connection-strava')).toContainText('Connected');
  await openTab(page, 'Home');
  // Sync stays broken throughout, so only the upload itself can send the ride.
  await context.route('**/api/sync*', (route) => route.abort());
  await page.getByTestId('free-ride').click();
  await expect(page.getByTestId('ride-elapsed')).toBeVisible();
  await page.clock.runFor(70_000);
  await page.getByTestId('end').click();
  await page.getByTestId('confirm').click();

  await context.setOffline(true);
  await press(page, 'Upload to Strava');
  await expect(page.getByTestId('upload-strava')).toContainText("You're offline");
  await context.setOffline(false);
  await press(page, 'Upload to Strava');
  await expect.poll(() => strava.received.length).toBe(1);
});

test('a demo ride says why it cannot be uploaded', async ({ page, account }) => {
  await connect(account, 'strava');
  await openRide(page, account, aRide(120, { simulated: true }));
  await expect(page.getByTestId('uploads-card')).toContainText('recorded with demo devices');
  await expect(page.getByTestId('uploads-card').getByRole('button')).toHaveCount(0);
});

testWithoutProviders('a server without providers says so', async ({ page, account }) => {
  await openRide(page, account);
  await expect(page.getByTestId('uploads-card')).toContainText('not set up on this server');
  await page.goto('/account');
  await expect(page.getByTestId('connection-strava')).toContainText('Not set up on this server');
  await expect(page.getByTestId('connections-card').getByRole('button')).toHaveCount(0);
});
