import { generateFixes, ride } from '@bike/core/testing/fixes';
import { generateJpeg } from '@bike/core/testing/media-files';
import { HOME, rideBetween, WORK } from '@bike/logbook/testing/between';
import { tripDraft } from '@bike/logbook/testing/device';
import { memoryFile } from '@bike/logbook/testing/media-ports';
import { restoredElsewhere, test } from './support/cloud';
import { expect, expectAccessible } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, figure, tripRows } from './support/locators';
import { installReceiver } from './support/receiver';
import { expectAccessibleInBothThemes } from './support/themes';

const POTSDAM = { lat: 52.3989, lon: 13.0657 };
const WERDER = { lat: 52.3787, lon: 12.934 };

const sheet = (page) => page.getByRole('dialog').last();
const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
const starting = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const on = (day, name, from, to, fields = {}) =>
  tripDraft({ name, ride: rideBetween(from, to, { startMs: Date.parse(`${day}T08:00Z`) }), ...fields });

async function openLibrary(page) {
  await seedLibrary(page, async ({ trips, media }) => {
    const first = await trips.add(on('2019-08-06', 'Along the Havel', HOME, POTSDAM, { bike: 'Tourer' }));
    await trips.add(on('2019-08-07', 'Orchards', POTSDAM, WERDER, { bike: 'Tourer', tags: ['Holiday'] }));
    await trips.add(on('2024-03-04', 'Morning Ride', HOME, WORK));
    await trips.add(on('2024-03-05', 'Evening Ride', WORK, HOME));
    await media.attachFiles(first.id, [
      { file: memoryFile('lake.jpg', generateJpeg({})), fallback: { takenAtMs: first.startedAtMs + 60_000 } },
    ]);
  });
  await page.goto('/');
  await expect(tripRows(page)).toHaveCount(4);
}

test('a tour is made of trips, and is the same after a restart and a restore @map', async ({
  page,
  browser,
  cloud,
}) => {
  await openLibrary(page);
  await button(page, 'Select trips').click();
  await tripRows(page).filter({ hasText: 'Orchards' }).click();
  await button(page, 'Tour').click();
  await field(page, 'Name').fill('Havelland');
  await button(sheet(page), 'Save').click();
  await button(page, 'Tours').click();
  await starting(page, 'Havelland').click();
  await button(page, 'Choose stages').click();
  await tripRows(page).filter({ hasText: 'Along the Havel' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await button(page, 'Done').click();
  await button(page, 'Add notes').click();
  await field(page, 'About this tour').fill('Cherries everywhere');
  await button(sheet(page), 'Save').click();

  async function expectTour(device) {
    await expect(device.getByTestId('stage')).toHaveText([/Along the Havel.*Day 1/, /Orchards.*Day 2/]);
    await expect(figure(device, 'Distance')).toHaveAccessibleName(/31\.5 km/);
    await expect(starting(device, 'Notes')).toContainText('Cherries everywhere');
    await expect(starting(device, 'Photo')).toHaveCount(2);
    await expect(starting(device, 'Photo.*on the map')).toBeVisible();
    await expect(starting(device, 'End of stage')).toHaveCount(2);
  }
  await expectTour(page);
  await expectAccessibleInBothThemes(page);
  await page.reload();
  await expectTour(page);

  const other = await restoredElsewhere(page, browser, cloud);
  await other.goto('/tours');
  await starting(other, 'Havelland').click();
  await expectTour(other);
  await other.context().close();
});

test('stages that end at one door share a pin @map', async ({ page }) => {
  const tourId = await seedLibrary(page, async ({ trips, tours }) => {
    const id = await (await tours()).create('Base camp');
    for (const [day, from] of [POTSDAM, WERDER, WORK].entries())
      await (await tours()).add(id, [(await trips.add(on(`2019-08-0${day + 1}`, 'Back', from, HOME))).id]);
    return id;
  });
  await page.goto(`/tours/${tourId}`);
  await expect(starting(page, 'End of stage')).toHaveText(['1 +2']);
});

test('search, filters and the jump to a year find old rides, with their totals', async ({ page }) => {
  await openLibrary(page);
  const totals = page.getByTestId('filter-totals');
  await page.getByRole('textbox').fill('August 2019');
  await expect(tripRows(page)).toHaveText([/Orchards/, /Along the Havel/]);
  await expect(totals).toContainText('2 trips · 31.5 km');
  await page.getByRole('textbox').fill('werder');
  await expect(tripRows(page)).toHaveText([/Orchards/]);
  await button(page, 'Clear search').click();

  await button(page, 'Jump to year').click();
  await page.getByRole('radio', { name: '2019' }).click();
  await expect(tripRows(page)).toHaveText([/Orchards/, /Along the Havel/]);

  await button(page, 'Distance').click();
  await field(page, 'At most (km)').fill('9,5');
  await button(sheet(page), 'Save').click();
  await expect(totals).toContainText('3 trips');
  await button(page, 'Date').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await field(page, 'First day').fill('2019-01-01');
  await field(page, 'Last day').fill('2024-03-04');
  await expectAccessibleInBothThemes(page);
  await button(sheet(page), 'Save').click();
  await expect(tripRows(page)).toHaveText([/Morning Ride/, /Orchards/]);
  await button(page, 'Tag').click();
  await page.getByRole('radio', { name: 'Holiday' }).click();
  await expect(totals).toContainText('1 trip · 9.2 km');
  await expectAccessibleInBothThemes(page);
  await button(page, 'Clear filters').click();
  await expect(tripRows(page)).toHaveCount(4);
});

test('naming Home and Work files the commutes', async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Settings').click();
  await starting(page, 'Named places').click();
  for (const [name, rides] of [
    ['Home', 3],
    ['Work', 2],
  ]) {
    await starting(page, `1, Berlin, ${rides} recent rides`).click();
    await button(sheet(page), name).click();
    await button(sheet(page), 'Save').click();
    await expect(starting(page, `${name}, `)).toBeVisible();
  }
  await expectAccessibleInBothThemes(page);
  await page.goto('/');
  await expect(tripRows(page)).toHaveText([/Back home.*Commute/, /To work.*Commute/, /Orchards/, /Along/]);
});

test('a ride is entered by hand, and corrected', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Enter a ride by hand').click();
  await field(page, 'Distance (km)').fill('42,5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Enter a time/);
  await expectAccessibleInBothThemes(page);
  await field(page, 'Hours').fill('2');
  await field(page, 'Date').fill('2019-08-06');
  await field(page, 'Start time').fill('09:30');
  await field(page, 'Elevation gain (m)').fill('380');
  await button(page, 'Save').click();
  await expect(page.getByText(/9:30.*11:30/)).toBeVisible();
  await expect(figure(page, 'Elevation gain')).toHaveAccessibleName(/380 m/);

  await button(page, 'Change the figures').click();
  await field(page, 'Distance (km)').fill('50');
  await button(page, 'Save').click();
  await expect(figure(page, 'Average speed')).toHaveAccessibleName(/25\.0/);
  await page.goto('/');
  await expect(tripRows(page)).toHaveText([/2019.*50\.0 km/]);

  await test.step('another at the same time is saved only when the rider insists', async () => {
    await page.goto('/enter');
    await field(page, 'Distance (km)').fill('20');
    await field(page, 'Hours').fill('1');
    await field(page, 'Date').fill('2019-08-06');
    await field(page, 'Start time').fill('10:00');
    await button(page, 'Save').click();
    await expect(page.getByText('You already have this ride')).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, 'Save').click();
    await button(page, 'Save anyway').click();
    await expect(page.getByText(/10:00.*11:00/)).toBeVisible();
    await page.goto('/');
    await expect(tripRows(page)).toHaveCount(2);
  });
});

test('the Save sheet takes a bike, tags and a note, and the ride opens with its best fact', async ({
  page,
}) => {
  const deliver = await installReceiver(page);
  await page.goto('/record');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeEnabled();
  await deliver(generateFixes([ride(100, 10)], { startMs: Date.now() }));
  await button(page, 'Stop').click();
  for (const [chip, name, label, text] of [
    ['Bike', 'New bike', 'Name', 'Brompton'],
    ['Tags', 'Tags', 'New tag', 'Rain'],
    ['Note', 'Notes', 'How was the ride?', 'Wet feet'],
  ]) {
    await button(page, chip).click();
    const dialog = page.getByRole('dialog', { name });
    await field(dialog, label).fill(text);
    await button(dialog, 'Save').click();
    await expect(button(page, `${chip}, ${text}`)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('best-fact')).toHaveText('Your first ride is in the book.');
  for (const row of ['Bike, Brompton', 'Tags, Rain', 'Notes, Wet feet'])
    await expect(button(page, row)).toBeVisible();
});

test('on a laptop Trips is a table that sorts by its columns, beside a preview', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openLibrary(page);
  const preview = page.getByTestId('trip-preview');
  await expect(preview.getByRole('heading')).toHaveText('Evening Ride');
  await button(page, 'Sort by “Distance”').click();
  await expect(tripRows(page).first()).toContainText('Along the Havel');
  await tripRows(page).nth(1).click();
  await expect(preview).toContainText(/Orchards.*9\.2 km.*Potsdam.*Werder.*Holiday/);
  await expectAccessibleInBothThemes(page);
  await tripRows(page).nth(1).click();
  await expect(page).toHaveURL(/\/trips\//);
});
