import { readFile } from 'node:fs/promises';
import { aRide, THRESHOLD_INTERVALS } from '../core/src/testing/records';
import { expectAccessible } from './support/access';
import { postRide, signIn } from './support/account';
import { expect, test } from './support/fixtures';

const rideCalled = (name) =>
  aRide(600, {
    mode: 'structured',
    workout: { name, origin: 'manual', intervals: THRESHOLD_INTERVALS },
  });

async function openGraphic(page, account, ride) {
  await postRide(account, ride);
  await signIn(page, account);
  await page.goto(`/summary/${ride.id}`);
  await page.getByTestId('share-graphic').click();
  return page.getByTestId('share-preview');
}

/** The picture's size, and the share of it that has the colour of zone 3. */
async function downloadGraphic(page) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download PNG' }).click();
  const download = await downloading;
  const picture = await page.evaluate(
    async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const { width, height } = bitmap;
      const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
      canvas.drawImage(bitmap, 0, 0);
      const pixels = new Uint32Array(canvas.getImageData(0, 0, width, height).data.buffer);
      const chartShare = pixels.filter((abgr) => abgr === 0xff81b910).length / pixels.length;
      return { width, height, chartShare };
    },
    await readFile(await download.path(), 'base64'),
  );
  return { name: download.suggestedFilename(), ...picture };
}

for (const deviceScaleFactor of [1, 3]) {
  test.describe(`at ${deviceScaleFactor}x`, () => {
    test.use({ deviceScaleFactor });

    test('the graphic is a 1080 x 1350 PNG with the chart in it', async ({ page, account }) => {
      const preview = await openGraphic(page, account, rideCalled('Tempo <b>& more</b>'));
      await expect(preview).toContainText(
        /Wed 6 Jan 2027, 18:00Tempo <b>& more<\/b>10:00Duration197 WAvg power.*140 bpm/,
      );
      await expectAccessible(page);
      const { chartShare, ...file } = await downloadGraphic(page);
      const name = '2027-01-06-1800-tempo-b-more-b.png';
      expect(file).toEqual({ name, width: 1080, height: 1350 });
      expect(chartShare).toBeGreaterThan(0.15);
    });
  });
}

test('it is made offline, by code that the page did not load before', async ({
  page,
  context,
  account,
}) => {
  await openGraphic(page, account, aRide(600));
  const scripts = () => page.evaluate(() => [...document.scripts].map((script) => script.src));
  for (const url of await scripts()) {
    expect(await (await fetch(url)).text()).not.toContain('html2canvas-container');
  }
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  expect((await downloadGraphic(page)).chartShare).toBeGreaterThan(0.15);
});

test('a ride without heart rate shows cadence in its place', async ({ page, account }) => {
  const ride = aRide(600);
  const samples = ride.samples.map((sample) => ({ ...sample, hrBpm: null }));
  const preview = await openGraphic(page, account, { ...ride, samples });
  await expect(preview).toContainText(/Free ride.*90 rpmAvg cadence/);
  await expect(preview).not.toContainText(/heart rate|—/);
});

test('the longest and widest name stays whole above the chart', async ({ page, account }) => {
  const name = 'W'.repeat(100);
  const preview = await openGraphic(page, account, rideCalled(name));
  const title = await preview.getByText(name).last().boundingBox();
  const chart = await preview.locator('svg[preserveAspectRatio=none]').last().boundingBox();
  expect(title.y + title.height).toBeLessThanOrEqual(chart.y);
  expect(title.x + title.width).toBeLessThanOrEqual(chart.x + chart.width + 1);
});
