import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { exported, garminTcx, stravaGpx } from '@bike/core/testing/route-files';
import { joinTracks } from '@bike/core/track/edit';
import { positionOf } from '@bike/core/track/track';
import { testClock } from '@bike/logbook/testing/clock';
import { tripDraft } from '@bike/logbook/testing/device';
import { activitiesCsv, trackOfDay, zipOf } from '@bike/logbook/testing/strava-archive';
import { chooseFile } from './support/choose-file';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, tripRows } from './support/locators';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function importFile(page, content) {
  await page.goto('/import');
  await chooseFile(page, content);
}

test('a trainer file without positions is kept without a map, and counted apart', async ({ page }) => {
  await importFile(page, garminTcx(trackOfDay(0, 1800)).replace(/<Position>.*?<\/Position>/g, ''));
  await expect(shown(page, 'No route found in file')).toBeVisible();
  await button(page, 'Import as an indoor ride').click();
  await expect(shown(page, /saved as an indoor ride/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Export FIT' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Export GPX|Share|Follow|Repair/ })).toHaveCount(0);
  await expect(shown(page, /^\d+\sbpm average$/)).toBeVisible();
  await expectAccessible(page);
  await page.goto('/overview?span=all');
  await expect(page.getByRole('group', { name: 'Rides: 1' })).toBeVisible();
});

test('a cut-off file of two outings is rescued as two trips', async ({ page }) => {
  await importFile(page, stravaGpx(joinTracks([trackOfDay(0, 600), trackOfDay(3, 600)])).slice(0, -900));
  await button(page, 'Rescue it').click();
  await expect(shown(page, /what could be rescued/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save 2 trips').click();
  await expect(tripRows(page)).toHaveCount(2);
});

test('a ride can be saved as a route, whose waypoints are on the map @map', async ({ page }) => {
  const track = trackOfDay(0, 900);
  const waypoints = [
    { ...positionOf(track, 400), name: 'Spring', kind: null, note: 'Good water', elevM: null },
  ];
  await importFile(page, exported('gpx', { track, waypoints }));
  await page.getByRole('radio', { name: 'A route to follow' }).click();
  await expect(shown(page, 'This is a route')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /^Route, added/)).toBeVisible();
  await button(page, 'Spring').click();
  await expect(shown(page, 'Spring: Good water')).toBeVisible();
});

test('the report of a bulk import asks for a sport that is unclear', async ({ page }) => {
  const path = 'activities/1.gpx';
  const table = activitiesCsv([{ name: 'In the woods', sport: 'Trail', gear: 'Shoes', path }]);
  const content = stravaGpx(generateRide({ speedMps: 3 }).track, { sport: '' });
  await importFile(page, zipOf({ [path]: content, 'activities.csv': table }));
  await expect(button(page, 'Import')).toBeVisible();
  await button(page, 'Import').click();
  await expect(shown(page, 'Which sport are these?')).toBeVisible();
  await page.getByRole('button', { name: /In the woods/ }).click();
  await page.getByText('Running').click();
  await expect(shown(page, 'Which sport are these?')).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(tripRows(page)).toContainText('Running');
});

test('a preview shows its doubt about the sport without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await importFile(page, stravaGpx(generateRide({ speedMps: 3 }).track, { sport: '' }));
  await expect(shown(page, /does not say which sport/)).toBeInViewport({ ratio: 1 });
});

test('a report warns of sports left open, takes them all for rides, and counts what Undo moves', async ({
  page,
}) => {
  const slow = (day) =>
    stravaGpx(generateRide({ speedMps: 3, startMs: RIDE_START_MS - day * 1e8 }).track, { sport: '' });
  await importFile(page, zipOf({ 'a.gpx': slow(0), 'b.gpx': slow(1) }));
  await button(page, 'Import').click();
  await expect(shown(page, /names no sport/)).toHaveCount(2);
  await button(page, 'Done').click();
  await expect(shown(page, 'Leave 2 trips out of your totals?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Count all 2 unclear tracks as rides').click();
  await expect(shown(page, /names no sport/)).toHaveCount(0);
  await button(page, 'Undo this import').click();
  await expect(shown(page, /^2 trips will go to Recently deleted for 30 days\.$/)).toBeVisible();
  await page.goto('/overview?span=all');
  await expect(page.getByRole('group', { name: 'Trips: 2' })).toBeVisible();
});

test('a drive says that it does not count, and a restored original asks about its parts', async ({
  page,
}) => {
  const [driveId, originalId] = await seedLibrary(
    page,
    async ({ trips, repair }) => {
      const drive = await trips.add(tripDraft({ ride: { speedMps: 28, startMs: RIDE_START_MS - 1e8 } }));
      const { id } = await trips.add(tripDraft({ name: 'Loop' }));
      await repair.applyTo(id, { type: 'split', at: 300 });
      return [drive.id, id];
    },
    { clock: testClock(Date.now()) },
  );
  await page.goto(`/trips/${driveId}`);
  await expect(button(page, 'I rode it')).toBeVisible();
  await button(page, 'I rode it').click();
  await expect(page.getByRole('switch', { name: /Count in totals/ })).toBeChecked();

  await page.goto(`/trips/${originalId}`);
  await button(page, 'Restore').click();
  await page.getByText('Replace them').click();
  await expect(shown(page, 'Restored “Loop”')).toBeVisible();
  await page.goto('/');
  await expect(tripRows(page)).toHaveCount(2);
});
