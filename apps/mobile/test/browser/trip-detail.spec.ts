import { RIDE_START_MS } from '@bike/core/testing/rides';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';
import { countMapPixels, countRedraws } from './support/map';

const CITY_STOPS = Array.from({ length: 50 }, (_, i) => ({ atPoint: 30 + i * 58, seconds: 60 }));

async function openTrip(page, draft) {
  const trip = await seedLibrary(page, ({ trips }) => trips.add(tripDraft(draft)));
  await page.goto(`/trips/${trip.id}`);
  return trip;
}

const figure = (page, name) => page.getByRole('group', { name, exact: true });
const metresOn = async (slider) => Number(await slider.getAttribute('aria-valuenow'));

test('Trip Detail shows the figures, and one scrubber and playback move the dot, the charts and the clock @map', async ({
  page,
}) => {
  // On a phone the map would be drawn again as it gives way to the charts.
  await page.setViewportSize({ width: 1280, height: 1000 });
  await countRedraws(page);
  const trip = await openTrip(page, {
    ride: { points: 3002, sensors: true, stops: [{ atPoint: 1000, seconds: 600 }] },
  });
  await expect(figure(page, `Distance: ${(trip.distanceM / 1000).toFixed(1)} km`)).toBeVisible();
  await expect(figure(page, 'Moving time: 50:00')).toBeVisible();
  await expect(figure(page, 'Total time: 1:00:00')).toBeVisible();
  await expect(figure(page, `Elevation gain: ${Math.round(trip.elevGainM)} m`)).toBeVisible();
  await expect(button(page, 'Pause, 10 min')).toBeVisible();
  await expect(page.getByRole('slider', { name: /chart$/ })).toHaveCount(5);
  await expect(page.getByRole('group', { name: /^Split to 1 km: \d:\d\d, [\d.]+ km\/h/ })).toBeAttached();
  await expect.poll(() => countMapPixels(page, '#e6197a')).toBeGreaterThan(1000);

  const [speed, elevation] = ['Speed chart', 'Elevation chart'].map((name) =>
    page.getByRole('slider', { name }),
  );
  await speed.click();
  await expect.poll(() => metresOn(elevation)).toBeCloseTo(trip.distanceM / 2, -2.3);
  await expect(page.getByTestId('readout')).toHaveText(
    /^Distance[\d.]+ kmTime3\d:\d\dSpeed[\d.]+ km\/hElevation\d+ mGradient-?[\d.]+%$/,
  );

  const redraws = await page.evaluate(() => window.redraws);
  expect(Math.min(redraws.map, redraws.charts)).toBeGreaterThan(0);
  const dot = page.getByTestId('rider-dot');
  const halfway = await dot.boundingBox();
  const { x, y, width } = await speed.boundingBox();
  await page.mouse.down();
  // To and fro, since a drag in one direction zooms.
  await page.mouse.move(x + 0.7 * width, y + 50, { steps: 4 });
  await page.mouse.move(x + width / 10, y + 50, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => metresOn(elevation)).toBeCloseTo(trip.distanceM / 10, -2.3);
  expect(await dot.boundingBox()).not.toEqual(halfway);

  await button(page, 'Play the trip').click();
  await button(page, 'Playback speed: 50×').click();
  await expect(button(page, 'Playback speed: 100×')).toBeVisible();
  await expect.poll(() => metresOn(elevation)).toBeGreaterThan(trip.distanceM / 8);
  await button(page, 'Pause playback').click();
  expect(await metresOn(speed)).toBe(await metresOn(elevation));
  await speed.press('End');
  await speed.press('ArrowLeft');
  await button(page, 'Play the trip').click();
  await expect(page.getByTestId('readout')).toContainText('1:00:00');
  await expect(button(page, 'Play the trip')).toBeVisible();
  expect(await page.evaluate(() => window.redraws)).toEqual(redraws);
});

test('a city ride has tidy pause markers and can be coloured by speed, accessibly in both themes @map', async ({
  page,
}) => {
  await openTrip(page, { ride: { points: 3000, stops: CITY_STOPS } });
  await expect(page.getByRole('img', { name: /^Start/ })).toBeVisible();
  const pins = page.getByRole('button', { name: /^(Pause|Pauses: \d+), \d+ min$/ });
  const labels = await pins.evaluateAll((all) => all.map((pin) => pin.ariaLabel));
  expect(labels.length).toBeLessThan(12);
  expect(labels.reduce((minutes, label) => minutes + Number(label.match(/(\d+) min/)[1]), 0)).toBe(50);

  await button(page, 'Map options').click();
  await page.getByRole('radio', { name: 'Speed' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('img', { name: /^Line colours from \d+ km\/h to \d+ km\/h$/ })).toBeVisible();
  for (const shade of ['#3b1a8c', '#f5bc1a'])
    await expect.poll(() => countMapPixels(page, shade)).toBeGreaterThan(50);
  await page.getByRole('slider', { name: 'Position in the trip' }).click();
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => countMapPixels(page, '#ffdd4a')).toBeGreaterThan(50);
  await expectAccessible(page);

  const scale = page.getByRole('img', { name: /^Scale/ });
  const whole = await scale.getAttribute('aria-label');
  await page
    .getByRole('button', { name: /^Pauses: / })
    .first()
    .press('Enter');
  await expect(scale).not.toHaveAttribute('aria-label', whole);
  await button(page, 'Show the whole route').click();
  await expect(scale).toHaveAttribute('aria-label', whole);
});

test('a trip is renamed, taken out of the totals, and deleted after a confirmation', async ({ page }) => {
  const trip = await openTrip(page, {});
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lake <loop> & café');
  await button(page, 'Save').click();
  const inTotals = page.getByRole('switch', { name: /Count in totals/ });
  await inTotals.click();
  await expect(inTotals).not.toBeChecked();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Lake <loop> & café' })).toBeVisible();
  await expect(inTotals).not.toBeChecked();
  await button(page, 'Delete trip').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete trip').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No trips yet')).toBeVisible();

  await page.goto(`/trips/${trip.id}`);
  await button(page, 'Restore').click();
  await expect(button(page, 'Delete trip')).toBeAttached();
});

test('long tables of laps and splits are folded, and each unfolds by itself', async ({ page }) => {
  const lapAt = (i) => ({ startMs: RIDE_START_MS + i * 200_000, endMs: RIDE_START_MS + (i + 1) * 200_000 });
  const trip = await openTrip(page, {
    ride: { points: 2401 },
    laps: Array.from({ length: 12 }, (_, i) => lapAt(i)),
  });
  const splitCount = Math.ceil(trip.distanceM / 1000);
  const [laps, splits] = [/^Lap \d+: /, /^Split to /].map((name) => page.getByRole('group', { name }));
  await expect(laps).toHaveCount(8);
  await button(page, 'Show all 12 laps').click();
  await expect(laps).toHaveCount(12);
  await expect(splits).toHaveCount(8);
  await button(page, `Show all ${splitCount} splits`).click();
  await expect(splits).toHaveCount(splitCount);
  await button(page, 'Show fewer').first().click();
  await expect(laps).toHaveCount(8);
});

test('a toast stands just above the footer', async ({ page }) => {
  await openTrip(page, {});
  await page.getByRole('button', { name: /^Export GPX/ }).click();
  const toast = page.getByRole('alert').filter({ hasText: 'Downloaded' });
  await expect(async () => {
    const { y, height } = await toast.boundingBox();
    const gap = (await button(page, 'Play the trip').boundingBox()).y - y - height;
    expect(gap).toBeGreaterThan(0);
    expect(gap).toBeLessThan(40);
  }).toPass({ timeout: 20_000 });
});
