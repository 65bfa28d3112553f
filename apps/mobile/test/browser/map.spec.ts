import { generateRide } from '@bike/core/testing/rides';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { countMapPixels, mapPixels, pixelsOf, serveTiles, TILE_COLORS } from './support/map';

const [LINE, GROUND, GRID] = ['#0000ff', '#edf1ea', '#d9e0d6'];
const POTSDAM = { lat: 52.4, lon: 13.06 };

async function openTrip(page, ride, settings = {}) {
  const trip = await seedLibrary(page, async (logbook) => {
    await logbook.settings.update({ lineColor: LINE, ...settings });
    return logbook.trips.add(tripDraft({ ride }));
  });
  await page.goto(`/trips/${trip.id}`, { waitUntil: 'commit' });
}

const sketchPixels = async (page) => (await pixelsOf(page.getByTestId('line-sketch'), LINE))[0];

const expectPixels = (page, color, least) =>
  expect.poll(() => countMapPixels(page, color)).toBeGreaterThan(least);

test('a trip is shown before the engine starts, then over tiles, and stays when the provider is switched @map', async ({
  page,
}) => {
  using tiles = await serveTiles(page);
  const engineMayLoad = Promise.withResolvers();
  await page.route('**/maplibre/*.css', (route) => engineMayLoad.promise.then(() => route.continue()));
  await openTrip(page, { points: 2000 });
  await expect(page.getByRole('slider', { name: 'Speed chart' })).toBeAttached();
  const sketched = await sketchPixels(page);
  expect(sketched.length).toBeGreaterThan(1000);
  await expect(page.locator('canvas')).toHaveCount(0);

  engineMayLoad.resolve();
  await expectPixels(page, TILE_COLORS.openfreemap, 50_000);
  const [drawn] = await mapPixels(page, LINE);
  const inSketch = new Set(sketched.map(({ x, y }) => `${x} ${y}`));
  expect(drawn.length).toBeGreaterThan(1000);
  expect(drawn.filter(({ x, y }) => inSketch.has(`${x} ${y}`)).length).toBeGreaterThan(0.9 * drawn.length);
  await expect(page.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();

  await page.getByRole('button', { name: 'Map options' }).click();
  await page.getByRole('radio', { name: 'VersaTiles' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expectPixels(page, TILE_COLORS.versatiles, 50_000);
  await expectPixels(page, LINE, 1000);
  await expect(page.getByText('Map unavailable')).toBeHidden();
  expect([...tiles.served].sort()).toEqual(['glyphs', 'sprites', 'tiles']);
});

test('when tiles fail, the route is drawn over a grid with a scale and towns, and the toast comes once @map', async ({
  page,
}) => {
  using tiles = await serveTiles(page);
  tiles.failing = true;
  await openTrip(page, { points: 4000, start: POTSDAM });
  const toast = page.getByText('Map unavailable');
  await expect(toast).toBeVisible();
  await expect(page.getByRole('img', { name: 'Potsdam', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Scale: \d km$/ })).toBeVisible();
  await expect(toast).toBeHidden();
  await expectPixels(page, LINE, 1000);
  await expectPixels(page, GRID, 100);

  await test.step('one turn of the wheel frees the camera', async () => {
    await page.mouse.move(20, 100);
    await page.mouse.wheel(0, 100);
    await page.getByRole('button', { name: 'Show the whole route' }).click();
  });

  await page.getByRole('button', { name: 'Map options' }).click();
  await page.getByRole('radio', { name: 'VersaTiles' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('img', { name: 'Potsdam', exact: true })).toBeVisible();
  expect(await toast.count()).toBe(0);
});

test('with no provider in reach, a dashed route across the date line fills the map, in one piece @map', async ({
  page,
}) => {
  const ride = generateRide({ points: 3000, start: { lat: -16.8, lon: 179.999 }, seed: 3 });
  expect(Math.max(...ride.track.lon) - Math.min(...ride.track.lon)).toBeGreaterThan(359);
  await openTrip(page, ride, { lineStyle: 'dashed' });
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expect(page.getByText('Map unavailable')).toBeHidden();
  await expectPixels(page, LINE, 500);

  const [line, casing, ground] = await mapPixels(page, LINE, '#ffffff', GROUND);
  const [xs, ys] = [line.map(({ x }) => x), line.map(({ y }) => y)];
  expect(Math.min(...xs)).toBeGreaterThan(30);
  expect(Math.max(...xs)).toBeLessThan(360);
  expect(Math.max(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys))).toBeGreaterThan(200);
  expect(ground.length).toBeGreaterThan(50_000);
  // Between dashes the casing shows, so the line covers less than a solid one would.
  expect(casing.length).toBeGreaterThan(line.length);
});

test('a browser without WebGL still shows the route and the rest of a trip', async ({ page }) => {
  await openTrip(page, {});
  await expect(page.getByText('The map cannot be drawn here.')).toBeVisible();
  expect((await sketchPixels(page)).length).toBeGreaterThan(500);
  await expect(page.getByRole('group', { name: /^Distance: [\d.]+ km$/ })).toBeVisible();
});
