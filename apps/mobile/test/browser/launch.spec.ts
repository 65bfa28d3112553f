import { readFileSync } from 'node:fs';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { countMapPixels } from './support/map';

test('a second tab explains itself, and opens once the first is closed', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('No trips yet')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await expectAccessible(second);
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByText('No trips yet')).toBeVisible();
});

test('the app waits for the worker of a page that has gone, which holds the files a while longer', async ({
  page,
  context,
}) => {
  const holder = await context.newPage();
  await holder.addInitScript(() => (navigator.locks.request = (_name, _options, hold) => hold()));
  await holder.goto('/');
  await expect(holder.getByText('No trips yet')).toBeVisible();
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.opens = 0;
    Worker.prototype.postMessage = function (message) {
      if (message.type === 'open') window.opens++;
      postMessage.call(this, message);
    };
  });
  await page.goto('/');
  await page.waitForFunction(() => window.opens > 1);
  await holder.close();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a database from a newer release is refused and kept', async ({ page }) => {
  await seedLibrary(page, (_, device) => device.ports.sql.query('PRAGMA user_version = 999'));
  await page.goto('/');
  await expect(page.getByText(/saved by a newer version/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/saved by a newer version/)).toBeVisible();
});

test('a track of many chunks is read back whole', async ({ page }) => {
  const trip = await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ ride: { points: 20_000 } })));
  await page.goto(`/trips/${trip.id}`);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export GPX/ }).click();
  const gpx = readFileSync(await (await download).path(), 'utf8');
  expect(new Set(gpx.match(/<time>[^<]+/g)).size).toBe(20_000);
});

test('a screen that throws shows a way back', async ({ page, pageErrors }) => {
  await seedLibrary(page, async ({ trips }, device) => {
    await trips.add(tripDraft());
    await device.ports.sql.query(
      "update trips set started_at_ms = 9e15, deleted_at_ms = ?, deleted_because = 'deleted'",
      [Date.now()],
    );
  });
  await page.goto('/recently-deleted');
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).last().click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  pageErrors.length = 0;
});

test('a screen and a map that could not be downloaded come once they can @map', async ({ page, context }) => {
  await seedLibrary(page, ({ trips }) => trips.add(tripDraft()));
  await page.route(/TripDetailScreen/, (route) => route.abort());
  await context.route('**/maplibre-gl-worker.mjs', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await page.getByTestId('trip-row').click();
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await page.unroute(/TripDetailScreen/);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => countMapPixels(page, '#e6197a')).toBeGreaterThan(0);
});

test('a browser that is out of quota says that the storage is full', async ({ page, context, baseURL }) => {
  await seedLibrary(page, ({ trips }) => trips.add(tripDraft()));
  await page.goto('/');
  await page.getByRole('button', { name: 'Select trips' }).click();
  await page.getByTestId('trip-row').click();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
});

test('an unknown or garbled address opens Trips', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.goto('/?bike=a&bike=b&from=yesterday');
  await expect(page.getByText('No trips yet')).toBeVisible();
});
