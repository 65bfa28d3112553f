import { continued, corners, JOURNEYS, pointsOf, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { tripDraft } from '@bike/logbook/testing/device';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';

const TEN_KM = rideOf(
  pointsThrough(corners('0,0 6000,0 6000,4000'), { speedMps: 5, elevAt: (m) => m / 100 }),
);

async function openTrip(page, draft) {
  const trip = await seedLibrary(page, (logbook) => logbook.trips.add(tripDraft(draft)));
  await page.goto(`/trips/${trip.id}`);
}

const shown = (locator) => locator.filter({ visible: true });
const press = (page, name) => shown(page.getByRole('button', { name, exact: true })).click();
const expectFigure = (page, label) => expect(shown(page.getByLabel(label))).toBeVisible();

test('a rider trims on the chart, cuts a stretch out, undoes both, splits the trip and merges it again', async ({
  page,
}) => {
  await openTrip(page, { ride: TEN_KM });
  await page.getByRole('button', { name: /^Repair/ }).click();
  await expect(page.getByRole('button', { name: 'Trim the trip' })).toBeDisabled();

  const [start, end] = await Promise.all(
    ['Start', 'End'].map((name) =>
      page.getByRole('slider', { name: `${name} of the selection` }).boundingBox(),
    ),
  );
  const y = end.y + end.height / 2;
  await page.mouse.move(end.x + end.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(end.x + end.width / 2 - 0.2 * (end.x - start.x), y, { steps: 5 });
  await page.mouse.up();
  await expectFigure(page, 'Distance: 8.0 km, was 10.0 km');
  await press(page, 'Start: later');
  await press(page, 'Start: later');
  await expectFigure(page, 'Distance: 7.9 km, was 10.0 km');
  await expectAccessible(page);
  await press(page, 'Trim the trip');
  await expect(page.getByText('Trip repaired')).toBeVisible();
  await expectFigure(page, 'Distance: 7.9 km');

  await page.getByRole('button', { name: /^Repair/ }).click();
  await page.getByRole('radio', { name: 'Cut out' }).click();
  await expectFigure(page, 'Distance: 6.3 km, was 7.9 km');
  await press(page, 'Cut it out');
  await expect(page.getByRole('radio', { name: 'Cut out' })).toBeHidden();
  await expectFigure(page, 'Distance: 6.3 km');
  await press(page, 'Undo');
  await expectFigure(page, 'Distance: 7.9 km');
  await press(page, 'Undo');
  await expectFigure(page, 'Distance: 10.0 km');

  await page.getByRole('button', { name: /^Repair/ }).click();
  await page.getByRole('radio', { name: 'Split' }).click();
  const handle = page.getByRole('slider', { name: 'Where to split' });
  await handle.press('Home');
  await expect(page.getByText('A trip must be at least 50 m long.')).toBeVisible();
  await handle.press('PageUp');
  await expectFigure(page, 'Distance: 9.0 km');
  await press(page, 'Split in two');
  await expect(page.getByText('Trip split in two')).toBeVisible();

  await page.goto('/');
  await press(page, 'Select trips');
  for (const part of [1, 2]) await page.getByText(`Morning ride (${part})`).click();
  await press(page, 'Merge');
  await expectFigure(page, 'Distance: 10.0 km');
  await expectAccessible(page);
  await press(page, 'Merge 2 trips');
  await expect(page.getByText('Trips merged')).toBeVisible();
  await page.goBack();
  await expect(shown(page.getByText(/^Morning ride/))).toHaveText(['Morning ride']);
});

test('a spike and a drive are each mended in one tap, and an offer can be dismissed', async ({ page }) => {
  const points = pointsOf(continued(TEN_KM.track, [{ kmh: 0, seconds: 200 }, ...JOURNEYS.motorway]));
  points[300].lat += 0.01;
  await openTrip(page, { ride: rideOf(points), source: 'imported' });
  await press(page, 'Remove the spike');
  const offer = page.getByText('The last 40 km look like a car or train. Trim them?');
  await expect(offer).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Trim');
  await expectFigure(page, 'Distance: 10.0 km');

  await press(page, 'Undo');
  await expect(offer).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss' }).last().click();
  await expect(offer).toBeHidden();
  await page.reload();
  await expectFigure(page, /^Distance: 49/);
  await expect(offer).toBeHidden();
});
