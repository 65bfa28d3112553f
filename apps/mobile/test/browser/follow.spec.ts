import { corners, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { countMapPixels, mapPixels, serveTiles, TILE_COLORS } from './support/map';
import { installReceiver } from './support/receiver';

const [LINE, GREY] = ['#0000ff', '#85858b'];
const ROAD = '0,0 2000,0';

let deliver;
test.beforeEach(async ({ page }) => {
  deliver = await installReceiver(page);
});

function addRide(logbook, speedMps, day = 0) {
  const options = { speedMps, startMs: RIDE_START_MS + day * DAY_MS, elevAt: (m) => 100 + m / 20 };
  return logbook.trips.add(
    tripDraft({ name: `Hill on day ${day}`, ride: rideOf(pointsThrough(corners(ROAD), options)) }),
  );
}

/** Presses Start, and gives a function that rides on along `shape` at 10 m/s up to a distance. */
async function startRiding(page, shape) {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  let ahead = pointsThrough(corners(shape), { speedMps: 10, startMs: Date.now() }).filter(
    (_, i) => i % 2 === 0,
  );
  return async (untilM) => {
    const due = ahead.filter(({ riddenM }) => riddenM <= untilM);
    ahead = ahead.slice(due.length);
    await deliver(due.map((point) => ({ ...point, speedMps: 10, accuracyM: 5 })));
  };
}

/** Down a column of pixels, the new line lies whole between two edges of grey. */
async function isNewLineOnTop(page) {
  const [line, grey] = await mapPixels(page, LINE, GREY);
  const rowsAt = (pixels, column) => pixels.filter((pixel) => pixel.x === column).map(({ y }) => y);
  const column = Math.max(...line.map((pixel) => pixel.x)) - 40;
  const [lineRows, greyRows] = [rowsAt(line, column), rowsAt(grey, column)];
  return (
    lineRows.length >= 4 &&
    greyRows.some((y) => y < lineRows[0]) &&
    greyRows.some((y) => y > lineRows.at(-1)) &&
    !greyRows.some((y) => y > lineRows[0] && y < lineRows.at(-1)) &&
    rowsAt(grey, column + 120).length >= 10
  );
}

test('check 10: following an old trip draws both lines, the new one on top, with each provider and with none @map', async ({
  page,
}) => {
  using tiles = await serveTiles(page);
  const old = await seedLibrary(page, async (logbook) => {
    await logbook.settings.update({ lineColor: LINE });
    return addRide(logbook, 2.5);
  });
  async function expectBothLines(ground) {
    await expect(page.getByLabel('To go: 1.4 km')).toBeVisible();
    if (ground) await expect.poll(() => countMapPixels(page, ground)).toBeGreaterThan(10_000);
    await expect.poll(() => isNewLineOnTop(page)).toBe(true);
  }

  await page.goto(`/trips/${old.id}`);
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  const rideTo = await startRiding(page, ROAD);
  await rideTo(600);
  await expectBothLines(TILE_COLORS.openfreemap);

  await page.goBack();
  await page.getByRole('button', { name: 'Map options' }).click();
  await page.getByRole('radio', { name: 'VersaTiles' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.goForward();
  await expectBothLines(TILE_COLORS.versatiles);

  tiles.failing = true;
  await page.reload();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expectBothLines();
});

test('a rider finds the same route, races the best ride, strays, returns and finishes ahead @map', async ({
  page,
}) => {
  const trip = await seedLibrary(page, async (logbook) => {
    for (const [day, speedMps] of [8, 4, 7, 5].entries()) await addRide(logbook, speedMps, day);
    return addRide(logbook, 6, 4);
  });
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByText('Ridden 5 times; this was your 3rd fastest')).toBeVisible();
  await page.getByRole('button', { name: 'Show more rides' }).click();
  await expect(page.getByRole('button', { name: /5th/ })).toBeVisible();
  await page.getByRole('button', { name: 'Race your best, 4:10' }).click();

  const panel = page.getByTestId('follow-panel');
  await expect(panel.getByText('Hill on day 0')).toBeVisible();
  await expect(panel.getByLabel(/To climb: 9\d m/)).toBeVisible();
  await panel.getByRole('button', { name: 'Reverse the route' }).click();
  await expect(panel.getByLabel('To climb: 0 m')).toBeVisible();
  await panel.getByRole('button', { name: 'Reverse the route' }).click();
  await expect(panel.getByLabel(/To climb: 9\d m/)).toBeVisible();

  const rideTo = await startRiding(page, '0,0 500,0 500,140 700,140 700,0 2000,0');
  await rideTo(500);
  await expect(panel.getByLabel(/Ahead: 0:1[12]/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Ghost' })).toBeVisible();
  const [box, marker] = await Promise.all([
    panel.boundingBox(),
    panel.getByTestId('profile-marker').boundingBox(),
  ]);
  expect((marker.x - box.x) / box.width).toBeCloseTo(0.25, 1);

  await rideTo(760);
  await expect(panel.getByText('Off route by 140 m')).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 844, height: 390 });
  for (const part of [panel.getByText('Off route by 140 m'), panel.getByLabel(/^To go/)])
    await expect(part, 'on a phone on its side').toBeInViewport({ ratio: 1 });
  await rideTo(1100);
  await expect(panel.getByText(/^Off route|^Rejoining/)).toBeHidden();
  await expect(panel.getByLabel(/Ahead: 0:1\d/), 'a detour costs no time').toBeVisible();
  await rideTo(2280);
  await expect(panel.getByText('Route finished')).toBeVisible();
  await expect(panel.getByLabel(/Ahead: 0:4\d/)).toBeVisible();

  await panel.getByRole('button', { name: 'Stop following' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop following' }).click();
  await expect(panel).toBeHidden();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});
