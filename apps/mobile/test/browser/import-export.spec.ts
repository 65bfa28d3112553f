import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { generateRide } from '@bike/core/testing/rides';
import { deviceFit, readContent, stravaGpx } from '@bike/core/testing/route-files';
import { chooseFile } from './support/choose-file';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, figure } from './support/locators';

// Long enough to be stored in several chunks.
const { track } = generateRide({ points: 5000, sensors: true, stops: [{ atPoint: 400, seconds: 120 }] });
const distanceOn = async (page) =>
  parseFloat((await figure(page, 'Distance').first().getAttribute('aria-label')).split(': ')[1]);

async function drop(page, content) {
  const dataTransfer = await page.evaluateHandle((latin1) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([Uint8Array.from(latin1, (byte) => byte.charCodeAt(0))], 'dropped'));
    return transfer;
  }, Buffer.from(content).toString('latin1'));
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

async function exportAs(page, format) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: `Export ${format}` }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test('check 4: without GPS, a file is imported and its trip is shown', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.geolocation);
  await page.goto('/record');
  await expect(page.getByText('This device cannot record trips')).toBeVisible();

  await drop(page, gzipSync(deviceFit(track)));
  await expect(figure(page, 'Points')).toHaveAccessibleName('Points: 5,000');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(/^Berlin, Germany, 13 Jun/);
  await expectAccessible(page);
  const previewedKm = await distanceOn(page);
  await button(page, 'Save').dblclick();
  await expect(page).toHaveURL(/trips\//);
  expect(await distanceOn(page)).toBe(previewedKm);
});

test('check 7: a trip exported as KML and imported again keeps its distance, and is known again', async ({
  page,
}) => {
  await page.goto('/import');
  await chooseFile(page, stravaGpx(track, { name: 'Up/down &amp; &lt;back&gt;' }));
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/trips\//);
  const originalKm = await distanceOn(page);

  const gpx = await exportAs(page, 'GPX');
  expect([gpx.name, (await readContent(gpx.bytes)).track.powerW]).toEqual([
    'Up down & back.gpx',
    track.powerW,
  ]);
  await drop(page, (await exportAs(page, 'KML')).bytes);
  await expect(page.getByText('You already have this route')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Again');
  await button(page, 'Save anyway').click();
  await expect(page.getByRole('heading', { name: 'Again' })).toBeVisible();
  expect(Math.abs((await distanceOn(page)) / originalKm - 1)).toBeLessThan(0.01);
});

test('a link is downloaded or cancelled, and each failure says why and saves nothing', async ({ page }) => {
  const server = createServer(({ url }, response) => {
    if (url !== '/private') response.setHeader('access-control-allow-origin', '*');
    if (url === '/stalls') response.write('<gpx>');
    else
      response.end(
        url === '/page' ? '<!doctype html><p>Sign in' : stravaGpx(generateRide({ points: 3 }).track),
      );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const download = async (link) => {
    await page.getByLabel('Link to a file').fill(link);
    await button(page, 'Download').click();
  };
  const alert = page.getByRole('alert').first();

  try {
    await page.goto('/');
    await button(page, 'Import').click();
    await download('my ride');
    await expect(alert).toContainText('Enter a web address');
    await download(`${origin}/private`);
    await expect(alert).toContainText('The site blocks this download');
    await download(`${origin}/page`);
    await expect(alert).toContainText('This is a web page');
    await download(`${origin}/stalls`);
    await button(page, 'Cancel').click();
    await expect(page.getByLabel('Link to a file')).toHaveValue(`${origin}/stalls`);
    await download(`${origin}/ride`);
    await expect(figure(page, 'Points')).toHaveAccessibleName('Points: 3');
    await expect(page.getByText('Too short to save')).toBeVisible();
    await expect(button(page, 'Save')).toBeHidden();
    await button(page, 'Choose another file').click();
  } finally {
    server.close().closeAllConnections();
  }
  await download(origin);
  await expect(alert).toContainText('Can’t reach this address');
  await chooseFile(page, '<gpx>\n<trk>\n</gpx>');
  await expect(alert).toContainText('The file is malformed (line 3: closing tag mismatch)');
  await expectAccessible(page);
  await page.goBack();
  await expect(page.getByText('No trips yet')).toBeVisible();
});
