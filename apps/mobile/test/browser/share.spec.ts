import { readFileSync } from 'node:fs';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { BERLIN } from '@bike/core/testing/rides';
import { tripDraft } from '@bike/logbook/testing/device';
import { outing } from '@bike/logbook/testing/outings';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';

async function share(page, button = 'Share') {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).last().click();
  return { name: (await download).suggestedFilename(), bytes: readFileSync(await (await download).path()) };
}

async function nearestToStartM(page, button) {
  await page.getByRole('radio', { name: 'File' }).click();
  const points = [...String((await share(page, button)).bytes).matchAll(/lat="([^"]+)" lon="([^"]+)"/g)];
  return Math.min(...points.map(([, lat, lon]) => distanceBetweenM(BERLIN, { lat: +lat, lon: +lon })));
}

test('Share hides the start, shows it on request, and draws a picture', async ({ page }) => {
  const name = '100% “hills” & <lakes> #1';
  const trip = await seedLibrary(page, ({ trips }) => trips.add(tripDraft({ name, ride: { points: 3000 } })));
  await page.goto(`/trips/${trip.id}/share`);
  expect(await nearestToStartM(page)).toBeGreaterThan(249);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Hidden areas/ }).click();
  await page
    .getByRole('button', { name: /Near Berlin.*500 m radius/ })
    .first()
    .waitFor();
  await expectAccessible(page);
  await page.goBack();

  await page.getByRole('radio', { name: 'Picture' }).click();
  const picture = await share(page);
  expect(picture.name).toMatch(/hills.*\.png$/);
  expect([picture.bytes.readUInt32BE(16), picture.bytes.readUInt32BE(20)]).toEqual([1080, 1350]);
  expect(picture.bytes.length).toBeGreaterThan(30_000);

  await page.getByRole('switch', { name: 'Show start and end' }).click();
  expect(await nearestToStartM(page, 'Share with start and end')).toBeLessThan(0.1);
});

test('from Share, Hidden areas opens on the ride, and hides the middle of a map that was never moved @map', async ({
  page,
}) => {
  const trip = await seedLibrary(page, async ({ trips, sharing }) => {
    await sharing.areas.hide([offsetByM(BERLIN, 0, 300_000)]);
    const { ride } = outing([{ to: [1500, 0] }, { stayS: 1800 }, { to: [8000, 0] }]);
    return trips.add(tripDraft({ ride }));
  });
  await page.goto(`/trips/${trip.id}/share`);
  await expect(page.getByRole('switch', { name: /^Show the stay at/ })).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Hidden areas/ }).click();
  await expect(page.getByText('On this ride', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /radius/ })).toHaveCount(4);
  await page.getByRole('button', { name: 'Hide the map’s middle' }).click();
  await page.getByRole('button', { name: 'Hide it' }).click();
  await expect(page.getByRole('button', { name: /radius/ })).toHaveCount(5);
  await page.goBack();
  await expect(page.getByText('4 on this ride')).toBeVisible();
});

test('a ride inside an area says so until the area is made smaller, and areas are added and removed @map', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const trip = await seedLibrary(page, async ({ trips, settings }) => {
    await settings.update({ hiddenAreas: [{ id: 'home', ...BERLIN, radiusM: 500 }] });
    const { track } = tripDraft({ ride: { points: 90 } }).ride;
    const eastM = (i) => 10 * Math.min(i, 89 - i);
    const outAndBack = {
      ...track,
      lat: track.lat.map(() => BERLIN.lat),
      lon: track.lon.map((_, i) => BERLIN.lon + eastM(i) / 67_660),
    };
    return trips.add(tripDraft({ ride: { track: outAndBack, pauses: [] } }));
  });
  await page.goto(`/trips/${trip.id}/share`);
  await expect(page.getByText('This ride lies wholly inside a hidden area')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeHidden();

  await page.getByRole('button', { name: /^Hidden areas/ }).click();
  await page.getByRole('button', { name: /500 m radius/ }).click();
  await page.getByRole('button', { name: 'Smaller area' }).click();
  await expect(page.getByText('400 m radius')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  expect(await nearestToStartM(page)).toBeGreaterThan(400);

  await page.goto('/hidden-areas');
  await expect(page.getByText('Near Berlin')).toBeVisible();
  await page.locator('canvas').click({ position: { x: 40, y: 150 } });
  await page.getByRole('button', { name: 'Hide it' }).click();
  await expect(page.getByRole('button', { name: /radius/ })).toHaveCount(2);
  await page.getByRole('button', { name: 'Remove area' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('button', { name: /radius/ })).toHaveText([/400 m/]);
});
