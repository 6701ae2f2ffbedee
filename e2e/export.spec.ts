import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readTcx, readWithGarmin } from '../core/src/export/testing/decode';
import { AWKWARD_RIDES, aStructuredRide } from '../core/src/export/testing/rides';
import { aRide, aWorkout } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { openTab, postRide, signIn, type Account } from './support/account';
import { installBike, pairDevices } from './support/bike';
import { button, openSaved } from './support/editor';
import { expect, test } from './support/fixtures';
import { endAndSave, pass, stopClock } from './support/ride';

async function download(page: Page, control: Locator) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

const fromSummary = (page: Page, format: string) =>
  download(page, page.getByTestId(`export-${format}`));

const fromApi = async (account: Account, id: string, format: string) =>
  (await account.api.get(`/api/rides/${id}/export.${format}`)).body();

// The server's zone and the rides' own offsets are all different from this.
test.use({ timezoneId: 'Asia/Kathmandu', locale: 'de-DE' });

test('a ride with a pause, a skip and a dropout is in both files', async ({ page, account }) => {
  await page.clock.install();
  await installBike(page);
  await openSaved(page, account, aWorkout());
  await pairDevices(page, 'trainer', 'hr');
  await stopClock(page);

  await page.getByTestId('start-ride').click();
  await expect(page.getByTestId('ride-target')).toHaveText('138');
  await pass(page, 30);
  await page.getByTestId('pause').click();
  await pass(page, 60);
  await page.getByTestId('resume').click();
  await pass(page, 20);
  await page.getByTestId('skip').click();
  await pass(page, 10);
  await page.evaluate(() => virtualBike.setPower('hr', false));
  await pass(page, 15);
  await page.evaluate(() => virtualBike.setPower('hr', true));
  await pass(page, 25);
  await endAndSave(page);

  const files = { fit: await fromSummary(page, 'fit'), tcx: await fromSummary(page, 'tcx') };
  expect(files.fit.name).toMatch(/^\d{4}-\d\d-\d\d-\d{4}-3x8-threshold\.fit$/);
  const fit = readWithGarmin(files.fit.bytes);
  const [session] = fit.sessionMesgs;
  expect(session).toMatchObject({ totalTimerTime: 100, totalElapsedTime: 160, numLaps: 2 });
  expect(fit.lapMesgs).toMatchObject([
    { totalTimerTime: 50, totalElapsedTime: 110, wktStepIndex: 0, lapTrigger: 'manual' },
    { totalTimerTime: 50, totalElapsedTime: 50, wktStepIndex: 1, lapTrigger: 'sessionEnd' },
  ]);
  expect(fit.eventMesgs.map((event) => (event.timestamp - session.startTime) / 1000)).toEqual([
    0, 30, 90, 160,
  ]);
  expect(fit.workoutStepMesgs).toHaveLength(7);
  expect(fit.deviceInfoMesgs.map((device) => device.productName)).toContain('Virtual HR');
  expect(fit.activityMesgs[0].localTimestamp % 3600).toBe((session.timestamp / 1000 + 2700) % 3600);
  expect([49, 50].map((t) => fit.recordMesgs[t].developerFields[0])).toEqual([138, 250]);
  expect([55, 70, 99].map((t) => 'heartRate' in fit.recordMesgs[t])).toEqual([true, false, true]);
  expect(fit.recordMesgs[70].power).toBeGreaterThan(200);

  const tcx = readTcx(files.tcx.bytes);
  expect(tcx.Lap.map((lap) => lap.Track.map((track) => track.Trackpoint.length))).toEqual([
    [30, 20],
    [50],
  ]);
  expect(
    tcx.points.map((point) => [
      new Date(point.Time),
      point.HeartRateBpm?.Value,
      point.Extensions?.['ns3:TPX']['ns3:Watts'],
    ]),
  ).toEqual(fit.recordMesgs.map((record) => [record.timestamp, record.heartRate, record.power]));

  const shown = {
    duration: '1:40',
    power: session.avgPower,
    np: session.normalizedPower,
    tss: session.trainingStressScore.toFixed(1),
    if: session.intensityFactor.toFixed(3),
    work: Math.round(session.totalWork / 1000),
    hr: session.avgHeartRate,
    cadence: session.avgCadence,
  };
  for (const [figure, value] of Object.entries(shown))
    await expect(page.getByTestId(`summary-${figure}`)).toHaveText(String(value));

  const id = page.url().split('/').at(-1)!;
  await expect.poll(async () => (await account.api.get(`/api/rides/${id}`)).status()).toBe(200);
  for (const [format, { bytes }] of Object.entries(files))
    expect((await fromApi(account, id, format)).equals(bytes), format).toBe(true);
});

test('a ride exports offline, after an FTP change, to the bytes of the API', async ({
  page,
  context,
  account,
}) => {
  const ride = AWKWARD_RIDES.glitches();
  await postRide(account, ride);
  const profile = { ftpWatts: 300, focus: 'sprint', defaultMinutes: 60 };
  await account.api.put('/api/profile', { data: profile, failOnStatusCode: true });
  const scripts: string[] = [];
  page.on('request', (request) => scripts.push(request.url()));
  await signIn(page, account);
  await page.goto(`/summary/${ride.id}`);
  await expect(page.getByTestId('ride-chart')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

  await context.setOffline(true);
  const writers = () => scripts.filter((url) => url.includes('/writers-'));
  expect(writers(), 'the FIT library waits for its first use').toEqual([]);
  for (const format of ['fit', 'tcx']) {
    const { name, bytes } = await fromSummary(page, format);
    expect(name).toBe(`2027-01-06-1800-free-ride.${format}`);
    expect((await fromApi(account, ride.id, format)).equals(bytes), format).toBe(true);
  }
  expect(writers()).toHaveLength(1);
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a first export offline says so, and works once online', async ({
    page,
    context,
    account,
  }) => {
    const ride = aRide();
    await postRide(account, ride);
    await signIn(page, account);
    await page.goto(`/summary/${ride.id}`);
    await expect(page.getByTestId('ride-chart')).toBeVisible();
    await context.setOffline(true);
    await page.getByTestId('export-fit').click();
    await expect(page.getByText('Go online and try again.')).toBeVisible();
    await context.setOffline(false);
    expect(readWithGarmin((await fromSummary(page, 'fit')).bytes).recordMesgs).toHaveLength(120);
    await expect(page.getByText('Go online and try again.')).toBeHidden();
  });
});

test('a ride with no samples gets a message, in the app and from the API', async ({
  page,
  account,
}) => {
  const ride = aRide(0);
  await postRide(account, ride);
  await signIn(page, account);
  await page.goto(`/summary/${ride.id}`);
  await page.getByTestId('export-tcx').click();
  await expect(page.getByRole('alert')).toContainText('no recorded seconds');
  await expectAccessible(page);
  const reply = await account.api.get(`/api/rides/${ride.id}/export.fit`);
  expect(reply.status()).toBe(422);
  expect((await reply.json()).message).toContain('no recorded seconds');
});

test('Export all gives one ZIP without Pro, and names the ride left out', async ({
  page,
  account,
  server,
}) => {
  const proRide = () => {
    const ride = aStructuredRide(90);
    return { ...ride, workout: { ...ride.workout!, origin: 'pro_coach' } };
  };
  const twins = [proRide(), proRide()];
  for (const ride of [...twins, aRide(0, { startedAt: '2027-01-07T08:00:00.000Z' })])
    await postRide(account, ride);
  await server.setPro(account.id, 'expired');
  await signIn(page, account);
  await openTab(page, 'History');
  await expect(page.getByTestId('ride-list').getByTestId('ride-row')).toHaveCount(3);

  await page.getByTestId('export-all').click();
  await expectAccessible(page);
  const { name, bytes } = await download(page, button(page, 'ZIP of TCX files'));
  expect(name).toMatch(/^rides-[\d-]+-tcx\.zip$/);
  const expected = new Uint8Array(await fromApi(account, twins[0].id, 'tcx'));
  expect(unzipSync(new Uint8Array(bytes))).toEqual({
    '2027-01-06-1800-3x8-threshold.tcx': expected,
    '2027-01-06-1800-3x8-threshold-2.tcx': expected,
  });
  await expect(page.getByTestId('export-status')).toContainText(
    /2 of 3 rides exported.*Free ride, Thu 7 Jan 2027, 09:00.*no recorded seconds/,
  );
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(page.getByTestId('export-status')).toBeHidden();
});

// Garmin Connect refuses workout files: github.com/matin/garth/issues/27
test('the Editor exports a FIT workout, and says where it goes', async ({ page, account }) => {
  await openSaved(page, account, aWorkout());
  await page.getByTestId('export-workout').click();
  await expect(page.getByRole('dialog')).toContainText('Garmin/NewFiles');
  const { name, bytes } = await download(page, page.getByTestId('confirm'));
  expect(name).toBe('workout-3x8-threshold.fit');
  expect(readWithGarmin(bytes).workoutStepMesgs[3]).toMatchObject({ repeatSteps: 2 });
});
