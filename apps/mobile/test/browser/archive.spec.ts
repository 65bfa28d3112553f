import { readFileSync } from 'node:fs';
import { stravaGpx } from '@bike/core/testing/route-files';
import { fillVariedLibrary, importAll, libraryOf, offerContent } from '@bike/logbook/testing/archives';
import { openDevice } from '@bike/logbook/testing/device';
import { STRAVA_OUTCOME, stravaEntries, trackOfDay, zipOf } from '@bike/logbook/testing/strava-archive';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, tripRows } from './support/locators';

const SLOW = { timeout: 60_000 };
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function choose(page, contents) {
  await page.goto('/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  const files = Object.entries(contents).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await chooser).setFiles(files);
  await expect(page.getByText('Also import')).toBeVisible(SLOW);
}

async function exportEverything(page) {
  await page.goto('/export');
  await button(page, 'Make the archive').click();
  await expect(page.getByText('The archive is ready')).toBeVisible(SLOW);
  const download = page.waitForEvent('download');
  await button(page, 'Save the archive').click();
  expect((await download).suggestedFilename()).toMatch(/^Bike trips [\d-]+\.zip$/);
  return readFileSync(await (await download).path());
}

test('a Strava export imports with a report, and again adds nothing', async ({ page }) => {
  const archive = { 'export_1.zip': zipOf(stravaEntries('de')) };
  await choose(page, archive);
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Files that are cut off' }).click();
  await button(page, 'Import').dblclick();
  // The trainer's file comes too, as an indoor ride.
  await expect(heading(page, `${STRAVA_OUTCOME.names.length + 1} trips imported`)).toBeVisible(SLOW);
  await expect(page.getByLabel(`Skipped: ${STRAVA_OUTCOME.skipped - 1}`)).toBeVisible();
  await expect(page.getByText('The file is cut off')).toBeVisible();
  await expectAccessible(page);

  await choose(page, archive);
  await page.getByRole('switch', { name: 'Files that are cut off' }).click();
  await button(page, 'Import').click();
  await expect(heading(page, 'Nothing new to import')).toBeVisible(SLOW);
  await button(page, 'Done').click();
  await expect(page.getByText('Gravel day', { exact: true })).toHaveCount(1);
  await expect(page.getByText('See the report')).toHaveCount(0);
});

test('many files carry on after the page is closed, and the whole import can be undone', async ({ page }) => {
  const count = 8;
  await choose(
    page,
    Object.fromEntries(Array.from({ length: count }, (_, day) => [`${day}.gpx`, stravaGpx(trackOfDay(day))])),
  );
  // The fourth file is never read in this page.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    let reads = 0;
    Blob.prototype.arrayBuffer = function () {
      return ++reads > 3 ? new Promise(() => undefined) : arrayBuffer.call(this);
    };
  });
  await button(page, 'Import').click();
  await expect(page.getByLabel('Imported: 3')).toBeVisible(SLOW);
  await expect(button(page, 'Cancel')).toBeVisible();
  await page.goto('/');
  await page.getByRole('button', { name: `${count} trips imported` }).click(SLOW);
  await expect(page.getByLabel('Skipped: 0')).toBeVisible();

  await button(page, 'Undo this import').click();
  await button(page, 'Undo import').click();
  await expect(heading(page, 'Import undone')).toBeVisible(SLOW);
  await button(page, 'Done').click();
  await expect(page.getByText('Morning Ride')).toHaveCount(0);
});

test('export everything, wipe, import gives an equal library', async ({ page }) => {
  const original = await seedLibrary(page, async (logbook, device) => {
    await fillVariedLibrary(logbook);
    return libraryOf(device);
  });
  const archive = await exportEverything(page);
  await expectAccessible(page);

  const origin = new URL(page.url()).origin;
  await page.goto('about:blank');
  await (
    await page.context().newCDPSession(page)
  ).send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await choose(page, { 'Bike trips.zip': archive });
  await button(page, 'Import').click();
  await expect(heading(page, `${original.trips.length} trips imported`)).toBeVisible(SLOW);
  // Trips lies underneath, and catches up only when it is shown.
  await expect(page.getByTestId('trip-row')).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(tripRows(page)).toHaveCount(3);
  await button(page, 'Routes').click();
  await expect(tripRows(page)).toHaveCount(original.trips.length - 3);

  // The browser's library is compared through a second export, since its database cannot be opened from here.
  const device = await openDevice(null);
  await importAll(device.logbook, [offerContent('again.zip', await exportEverything(page))]);
  expect(await libraryOf(device)).toEqual(original);
  await device.dispose();
});
