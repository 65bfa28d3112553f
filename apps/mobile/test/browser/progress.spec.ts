import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { tripDraft } from '@bike/logbook/testing/device';
import { restoredElsewhere, test } from './support/cloud';
import { expect } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button, tripRows } from './support/locators';
import { expectAccessibleInBothThemes } from './support/themes';

const rideOn = (day, fields = {}, points = 500) =>
  tripDraft({ ride: { points, startMs: Date.parse(`${day}T08:00Z`) }, ...fields });
const row = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });
const km = (metres) => `${(metres / 1000).toFixed(1)} km`;

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_NOW_MS));

test('a goal says how far behind the rider is, after a restart and a restore too', async ({
  page,
  browser,
  cloud,
}) => {
  const { distanceM } = await seedLibrary(page, ({ trips }) => trips.add(rideOn('2026-06-16')));
  await page.goto('/overview');
  await button(page, 'Set a goal').click();
  const sheet = page.getByRole('dialog');
  await radio(sheet, 'Month').click();
  await button(sheet, 'Save').click();
  await expect(sheet.getByText('Enter a number above 0.')).toBeVisible();
  await field(sheet, 'Target (km)').fill('300');
  await button(sheet, 'Save').click();

  const goal = `300 km a month, ${km(160_000 - distanceM)} behind, ${km(distanceM)} done, ${km(300_000 - distanceM)} to go`;
  await expect(button(page, goal)).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await page.reload();
  await expect(button(page, goal)).toBeVisible();

  const other = await restoredElsewhere(page, browser, cloud);
  await other.goto('/overview');
  await button(other, goal).click();
  await field(other, 'Target (km)').fill('1,5');
  await button(other, 'Save').click();
  await row(other, /^1\.5 km a month, Reached/).click();
  await button(other, 'Remove goal').click();
  await expect(other.getByRole('heading', { name: 'Goals' })).toBeHidden();
  await other.context().close();
});

test('a due part greets the rider on Trips, after a restart and a restore too', async ({
  page,
  browser,
  cloud,
}) => {
  const trip = await seedLibrary(page, ({ trips }) => trips.add(rideOn('2026-06-16', { bike: 'Gravel' })));
  await page.goto('/bikes');
  await row(page, /^Gravel/).click();
  await row(page, /^Starting distance/).click();
  await field(page, 'Distance (km)').fill('12,000');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: /^Distance: 12,00\d km/ })).toBeVisible();

  await button(page, 'Add a part').click();
  await button(page, 'Chain').click();
  await page.getByLabel('Fitted or last serviced').fill('2026-06-01');
  await field(page, /^Starting/).fill('2999');
  await button(page, 'Save').click();
  await expect(row(page, /^Chain, Due, 3,00\d km since 1 Jun 2026$/)).toBeVisible();
  await button(page, 'Add a part').click();
  await button(page, 'Tubeless sealant').click();
  await button(page, 'Save').click();
  await expect(row(page, /^Tubeless sealant, Due on 17 Oct 2026/)).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await page.goto('/');
  await expect(row(page, /^Service is due\s*Chain · Gravel$/)).toBeVisible();

  const other = await restoredElsewhere(page, browser, cloud, TEST_NOW_MS + 130 * DAY_MS);
  await other.goto('/');
  await row(other, /^Service is due for 2 parts/).click();
  await row(other, /^Chain/).click();
  await button(other, 'Serviced or replaced today').click();
  await expect(row(other, /^Chain, Due in 3,000 km, 0\.0 km/)).toBeVisible();

  await test.step('a retired bike reminds of nothing, and is not offered', async () => {
    await other.getByRole('switch', { name: 'Retired' }).click();
    await expect(row(other, /^Tubeless sealant, 0\.0 km/)).toBeVisible();
    await other.goto(`/trips/${trip.id}`);
    await row(other, 'Bike, Gravel').click();
    await radio(other, 'No bike').click();
    await row(other, 'Bike, None').click();
    await expect(other.getByRole('heading', { name: 'New bike' })).toBeVisible();
    await other.goto('/');
    await expect(tripRows(other)).toHaveCount(1);
    await expect(other.getByText('Service is due')).toBeHidden();
  });
  await other.context().close();
});

test('years are compared at the same point, filtered, and lead to their days and back to today', async ({
  page,
}) => {
  const [early, , road] = await seedLibrary(page, async ({ trips }) => [
    await trips.add(rideOn('2025-03-01', { bike: 'Road' })),
    await trips.add(rideOn('2025-09-01', { bike: 'Road' }, 2000)),
    await trips.add(rideOn('2026-04-05', { bike: 'Road', name: 'Spring', tags: ['Club'] }, 900)),
    await trips.add(rideOn('2026-04-05', { bike: 'Gravel', name: 'Mud' })),
  ]);
  await page.goto('/overview?span=year');
  await expect(page.getByRole('group', { name: 'Trips: 2, +1' })).toBeVisible();
  await expect(button(page, `2025: ${km(early.distanceM)}`)).toBeVisible();
  await expect(page.getByText('Eddington number', { exact: true })).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await button(page, 'Filter').click();
  await button(page, 'Tag, Any tag').click();
  await radio(page, 'Club').click();
  await expect(button(page, `April 2026: ${km(road.distanceM)}, 1 trip`)).toBeVisible();
  await radio(page, 'Time').click();
  await expect(button(page, 'April 2026: 15 min, 1 trip')).toBeVisible();
  await button(page, '1 riding day in April 2026').click();
  await button(page, '5 Apr 2026: 15 min, 1 trip').click();
  await expect(tripRows(page)).toHaveText([/Spring/]);

  await page.goBack();
  await button(page, 'Remove the filter Club').click();
  await button(page, 'Today').click();
  await expect(page.getByRole('heading', { name: 'June 2026' })).toBeVisible();
  await expect(button(page, 'Today')).toBeHidden();

  await page.goto(`/trips/${early.id}`);
  await expect(page.getByText('Raised your Eddington number to 1')).toBeVisible();
  await row(page, /^\d new map squares?$/).click();
  await expect(page.getByRole('heading', { name: 'Map squares' })).toBeVisible();
  await expect(page).toHaveURL(`/trips/${early.id}/squares`);
  await expect(page.getByTestId('map').filter({ visible: true })).toBeVisible();
});

test('a bar of indoor rides leads to those alone, and a rider without sensors reads nothing of them', async ({
  page,
}) => {
  const road = await seedLibrary(page, async ({ trips }) => {
    await trips.add(rideOn('2026-04-06', { name: 'Rollers', isIndoor: true }));
    return trips.add(rideOn('2026-04-05', { name: 'Spring' }));
  });
  const ofSensors = page.getByText(/fitness|power|heart|cadence|threshold|zone|effort|sensor/i);
  await page.goto(`/trips/${road.id}`);
  await expect(row(page, /new map squares?$/)).toBeAttached();
  await expect(ofSensors).toHaveCount(0);
  await page.goto('/overview?span=year&indoor=only');
  await expect(row(page, /^1 riding day in April/)).toBeAttached();
  await expect(ofSensors).toHaveCount(0);
  await row(page, /^April 2026: /).click();
  await expect(tripRows(page)).toHaveText([/Rollers/]);
});

test('years that lie off the chart have a button', async ({ page }) => {
  await seedLibrary(page, async ({ trips }) => {
    for (let year = 2010; year <= 2026; year++) await trips.add(rideOn(`${year}-03-01`, {}, 50));
  });
  await page.setViewportSize({ width: 320, height: 900 });
  await page.goto('/overview?span=all');
  await button(page, 'Earlier years').click();
  await expect(page.getByTestId('bar').first()).toBeInViewport();
  await expect(button(page, 'Earlier years')).toBeHidden();
});
