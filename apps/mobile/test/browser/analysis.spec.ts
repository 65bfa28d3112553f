import { hillRide } from '@bike/core/testing/hill-rides';
import { DAY_MS } from '@bike/core/time/durations';
import { TEST_NOW_MS } from '@bike/logbook/testing/clock';
import { tripDraft } from '@bike/logbook/testing/device';
import { restoredElsewhere, test } from './support/cloud';
import { expect } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';
import { mapPixels } from './support/map';
import { expectAccessibleInBothThemes } from './support/themes';

const land = (m) => 300 + 0.06 * Math.min(Math.max(m - 1000, 0), 2000);
const LEGEND_PIXELS = 200;
const row = (page, name) => page.getByRole('button', { name });
const figure = (page, name) => page.getByRole('group', { name });

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_NOW_MS));

test('a drag zooms in on a stretch, which becomes a segment that outlasts a restart and a restore', async ({
  page,
  browser,
  cloud,
}) => {
  const trip = await seedLibrary(page, async ({ trips }) => {
    const add = (daysAgo, speedMps) =>
      trips.add(
        tripDraft({ ride: hillRide({ land, speedMps, everyS: 2, startMs: TEST_NOW_MS - daysAgo * DAY_MS }) }),
      );
    await add(3, 4);
    await add(2, 10);
    return add(1, 5);
  });
  await page.goto(`/trips/${trip.id}`);
  await expect(row(page, /^2\.0 km at 6\.0%, Category 4 .* No\. 2 of 3/)).toBeAttached();
  await expect(page.getByText('Effort')).toHaveCount(0);

  const chart = page.getByRole('slider', { name: 'Elevation chart' });
  await chart.hover();
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.move(x + width / 4, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 40, { steps: 8 });
  await page.mouse.up();
  const stretch = page.getByRole('region', { name: 'Stretch' });
  await expect(figure(stretch, 'Average speed: 18.0 km/h')).toBeVisible();
  await expect(figure(stretch, /^Gradient: (5\.9|6\.0)%/)).toBeVisible();
  expect(Number(await chart.getAttribute('aria-valuemin'))).toBeCloseTo(1000, -2);
  await expectAccessibleInBothThemes(page);

  await button(page, 'Save as segment').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mill <b>hill</b>');
  await page.getByRole('textbox', { name: 'Name' }).press('Enter');
  async function expectRanking(device) {
    await expect(device.getByRole('heading', { name: 'Mill <b>hill</b>' })).toBeVisible();
    await expect(row(device, /1st · 36\.\d km\/h, 1:(39|40|41)$/)).toBeVisible();
    await expect(row(device, /3rd · 14\.4 km\/h/)).toBeVisible();
    await expect(device.getByRole('img', { name: 'Elevation chart' })).toBeVisible();
  }
  await expectRanking(page);
  await expectAccessibleInBothThemes(page);
  await page.reload();
  await expectRanking(page);

  const other = await restoredElsewhere(page, browser, cloud);
  await other.goto('/overview');
  await button(other, 'Segments').click();
  await row(other, /^Mill/).click();
  await expectRanking(other);
  await other.context().close();
});

test('thresholds give a ride its zones and load, and the rider a fitness chart', async ({ page }) => {
  const trip = await seedLibrary(page, ({ trips }) =>
    trips.add(tripDraft({ ride: { points: 3600, sensors: true, startMs: TEST_NOW_MS - DAY_MS } })),
  );
  await page.goto(`/trips/${trip.id}`);
  await expect(figure(page, /^Normalised power: 2\d\d W/)).toBeAttached();
  await row(page, /^Set your thresholds/).click();
  await page.getByLabel('Maximum heart rate').fill('19');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a whole number from 110 to 240.')).toBeVisible();
  await page.getByLabel('Maximum heart rate').fill('190');
  await page.getByLabel('Threshold power').fill('220');
  await button(page, 'Save').click();
  await expect(figure(page, /^Training load: 9\d, From power/)).toBeAttached();
  await expect(figure(page, /^Zone \d/)).toHaveCount(12);

  await page.goto('/overview');
  await button(page, 'Fitness').click();
  await expect(figure(page, 'Fitness: 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Power curve' })).toBeVisible();
  await expectAccessibleInBothThemes(page);
});

test('on a phone the map gives way as the page scrolls, and comes back @map', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 800 });
  const trip = await seedLibrary(page, ({ trips }) => trips.add(tripDraft()));
  await page.goto(`/trips/${trip.id}`);
  const mapHeight = async () => (await page.getByLabel(/^Map of/).boundingBox()).height;
  await expect.poll(mapHeight).toBe(288);
  await figure(page, /^Moving time/).hover();
  await page.mouse.wheel(0, 400);
  await expect.poll(mapHeight).toBe(160);
  await page.mouse.wheel(0, -400);
  await expect.poll(mapHeight).toBe(288);
});

test('the map shows the whole stretch, also after it was moved, and colours nothing else @map', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const trip = await seedLibrary(page, ({ trips }) =>
    trips.add(tripDraft({ ride: hillRide({ land, everyS: 2 }) })),
  );
  await page.goto(`/trips/${trip.id}`);
  const [steep, level] = ['#B3172B', '#9AA39C'];
  await button(page, 'Map options').click();
  await page.getByRole('radio', { name: 'Gradient' }).click();
  await button(page, 'Done').click();
  const isColoured = async () =>
    (await mapPixels(page, steep, level)).map(({ length }) => length > LEGEND_PIXELS);
  await expect.poll(isColoured).toEqual([true, true]);
  await page.mouse.move(900, 200);
  await page.mouse.down();
  await page.mouse.move(1300, 380, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, 'Show the whole route')).toBeVisible();

  const { x, y, width } = await page.getByRole('slider', { name: 'Elevation chart' }).boundingBox();
  await page.mouse.move(x + width * 0.35, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.65, y + 40, { steps: 8 });
  await page.mouse.up();
  await expect(button(page, 'Show the whole route')).toBeHidden();
  await expect.poll(isColoured).toEqual([true, false]);
  const heightPx =
    (await page.getByTestId('map').filter({ visible: true }).boundingBox()).height *
    (await page.evaluate(() => devicePixelRatio));
  const foot = async () => Math.max(...(await mapPixels(page, steep))[0].map((pixel) => pixel.y)) / heightPx;
  await expect.poll(foot).toBeCloseTo(0.87, 1);
});
