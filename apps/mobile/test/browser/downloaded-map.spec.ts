import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rideOf } from '@bike/core/testing/journeys';
import { cellAt, cellsAlong, tileOf } from '@bike/core/tiles/cells';
import { tilePath } from '@bike/logbook/maps/layout';
import { tripDraft } from '@bike/logbook/testing/device';
import { startMapProvider } from '@bike/logbook/testing/map-provider';
import { skipWithoutMaps } from '@bike/routing/testing/maps';
import { PALETTES } from '../../src/map/style/palette';
import { expect, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { countMapPixels, mapPixels } from './support/map';
import { installReceiver } from './support/receiver';
import { pointsAlongStreets } from './support/streets';

test.skip(Boolean(skipWithoutMaps), 'needs the folder of real maps');

// Thin letters have pixels of their own colour only on a sharp screen.
test.use({ deviceScaleFactor: 2 });

const LINE = '#0000ff';
const THROUGH_UTRECHT = [
  { lat: 52.0935, lon: 5.1125 },
  { lat: 52.0855, lon: 5.135 },
];

const expectCanals = (page) =>
  expect.poll(() => countMapPixels(page, PALETTES.light.water)).toBeGreaterThan(200);

async function expectStreetsAndNames(page, scheme) {
  const { street, cycleway, label } = PALETTES[scheme];
  await page.emulateMedia({ colorScheme: scheme });
  await expect(async () => {
    const [streets, cycleways, letters] = await mapPixels(page, street, cycleway, label);
    expect(streets.length, 'streets').toBeGreaterThan(20_000);
    expect(cycleways.length, 'cycleways').toBeGreaterThan(1000);
    expect(letters.length, 'letters').toBeGreaterThan(300);
  }).toPass({ timeout: 30_000 });
}

test('a downloaded corridor draws streets and names on a ride, after the provider and the app were stopped @map', async ({
  page,
  context,
}) => {
  const provider = await startMapProvider(null, { area: 'utrecht' });
  await provider.standInFor(context);
  const deliver = await installReceiver(page);
  const points = await pointsAlongStreets('utrecht', THROUGH_UTRECHT);
  const trip = await seedLibrary(page, async (logbook) => {
    await logbook.settings.update({ lineColor: LINE, mapProvider: 'versatiles' });
    return logbook.trips.add(tripDraft({ ride: rideOf(points) }));
  });
  await page.goto(`/trips/${trip.id}`);
  await page.getByRole('button', { name: /^Download map/ }).click();
  await expect(page.getByText('Map downloaded')).toBeVisible({ timeout: 60_000 });
  provider.stop();

  // The engine draws letters of its own for those that it cannot load, and says so only here.
  const complaints = [];
  page.on(
    'console',
    (message) => /\/0-255\.pbf|sprite|image/i.test(message.text()) && complaints.push(message.text()),
  );

  await test.step('the trip, over a connection that carries no data', async () => {
    await context.route(/^https:/, () => undefined);
    await page.reload();
    await expectCanals(page);
  });

  await test.step('the ride, which asks nobody for anything', async () => {
    await page.goto('about:blank');
    const asked = [];
    context.on('request', (request) => request.url().startsWith('https:') && asked.push(request.url()));
    await page.goto('/record');
    await page.getByRole('button', { name: 'Start', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
    await deliver(
      await pointsAlongStreets('utrecht', THROUGH_UTRECHT, { startMs: Date.now() }).then((all) =>
        all.slice(0, 120),
      ),
    );
    await expectStreetsAndNames(page, 'dark');
    await expectStreetsAndNames(page, 'light');
    expect(await countMapPixels(page, LINE)).toBeGreaterThan(300);
    for (const name of ['© OpenStreetMap', '© OpenMapTiles', 'Mapzen'])
      await expect(page.getByRole('link', { name })).toBeVisible();
    await expect(page.getByText('Map unavailable')).toBeHidden();
    expect(asked).toEqual([]);
  });
  expect(complaints).toEqual([]);
});

test('a damaged tile is reported on its trip, and leaves the rest of the map drawn @map', async ({
  page,
}) => {
  const provider = await startMapProvider(null, { area: 'utrecht' });
  const ride = rideOf(await pointsAlongStreets('utrecht', THROUGH_UTRECHT));
  const trip = await seedLibrary(
    page,
    async (logbook, device) => {
      await logbook.maps.download({ name: 'Utrecht', cells: cellsAlong(ride.track) });
      await logbook.outbox.idle();
      writeFileSync(
        join(device.dir, 'files/maps', tilePath(tileOf(cellAt(THROUGH_UTRECHT[0]), 13))),
        '<html>',
      );
      return logbook.trips.add(tripDraft({ ride }));
    },
    { mapSources: provider.sources },
  ).finally(provider.stop);
  await page.route(/^https:/, (route) => route.abort());
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByText(/missing or damaged/)).toBeVisible();
  await expectCanals(page);
  await expect(page.getByText('Map unavailable')).toBeHidden();
});
