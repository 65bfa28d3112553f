import { readFileSync } from 'node:fs';
import { rideOf } from '@bike/core/testing/journeys';
import { cameraTime, generateJpeg } from '@bike/core/testing/media-files';
import { cellsAlong } from '@bike/core/tiles/cells';
import { tripDraft } from '@bike/logbook/testing/device';
import { startMapProvider } from '@bike/logbook/testing/map-provider';
import { memoryFile } from '@bike/logbook/testing/media-ports';
import { skipWithoutMaps } from '@bike/routing/testing/maps';
import { PNG } from 'pngjs';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { pointsAlongStreets } from './support/streets';

test.skip(Boolean(skipWithoutMaps), 'needs the folder of real maps');

const NAME = `"Dom" & <b>back</b>`;
const ROUND_UTRECHT = [
  { lat: 52.0935, lon: 5.1125 },
  { lat: 52.1128, lon: 5.1294 },
  { lat: 52.0913, lon: 5.1421 },
  { lat: 52.0726, lon: 5.1171 },
  { lat: 52.0841, lon: 5.087 },
];

async function utrechtRide() {
  const points = await pointsAlongStreets('utrecht', ROUND_UTRECHT);
  const hilly = points.map((point, i) => ({
    ...point,
    elevM: 60 + 45 * Math.sin(i / 230) + 9 * Math.sin(i / 53),
  }));
  return { points, ride: rideOf(hilly) };
}

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const pictureOf = (page) => page.getByRole('img', { name: /^Picture of/ });

/** Keeps the file beside the test's results, to be looked at. */
async function sharedPicture(page, name) {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const path = test.info().outputPath(`${name}.png`);
  await (await download).saveAs(path);
  const { width, height, data } = PNG.sync.read(readFileSync(path));
  const pixels = new Uint32Array(new Uint8Array(data).buffer);
  return {
    size: [width, height],
    corner: [...data.subarray(0, 4)],
    /** A plain ground has few colours along the top, which the route never reaches. */
    topColours: new Set(pixels.subarray(0, 40 * width)).size,
    bluePixels: pixels.filter((pixel) => pixel === 0xff_ff_00_00).length,
  };
}

test('the picture has the real map, its credit and the rider’s line, in each size, light and dark @map', async ({
  page,
  context,
}) => {
  const provider = await startMapProvider(null, { area: 'utrecht' });
  await provider.standInFor(context);
  const { ride } = await utrechtRide();
  const trip = await seedLibrary(page, async ({ trips, settings }) => {
    await settings.update({ lineColor: '#0000ff', units: 'metric' });
    return trips.add(tripDraft({ name: NAME, ride }));
  });
  await page.goto(`/trips/${trip.id}/share`);
  for (const [shape, height] of [
    ['Post', 1350],
    ['Story', 1920],
  ]) {
    for (const scheme of ['Light', 'Dark']) {
      await choose(page, shape);
      await choose(page, scheme);
      const picture = await sharedPicture(page, `${shape}-${scheme}`);
      expect(picture.size).toEqual([1080, height]);
      expect(picture.topColours).toBeGreaterThan(100);
      expect(picture.corner[1] > 128).toBe(scheme === 'Light');
      expect(picture.bluePixels).toBeGreaterThan(10_000);
    }
  }
  await expect(pictureOf(page)).toContainText('© OpenStreetMap');
  await expect(pictureOf(page)).toContainText(NAME);
  await expectAccessible(page);
  provider.stop();
});

test('without the provider, the picture takes the downloaded map @map', async ({ page }) => {
  const provider = await startMapProvider(null, { area: 'utrecht' });
  const { ride } = await utrechtRide();
  const trip = await seedLibrary(
    page,
    async ({ trips, maps }) => {
      await maps.download({ name: 'Utrecht', cells: cellsAlong(ride.track) });
      return trips.add(tripDraft({ ride }));
    },
    { mapSources: provider.sources },
  ).finally(provider.stop);
  await page.route(/^https:/, (route) => route.abort());
  await page.goto(`/trips/${trip.id}/share`);
  expect((await sharedPicture(page, 'downloaded')).topColours).toBeGreaterThan(100);
});

test('the picture goes plain without a map, over a photo from outside the hidden areas, or transparent', async ({
  page,
}) => {
  const { points, ride } = await utrechtRide();
  const trip = await seedLibrary(page, async ({ trips, media }) => {
    const added = await trips.add(tripDraft({ name: `${NAME}\u0001`, ride }));
    const files = [0, 900, 1500].map((seed) => {
      const exif = { time: cameraTime(points[seed].timeMs), offset: '+00:00', position: points[seed] };
      return { file: memoryFile(`${seed}.jpg`, generateJpeg({ width: 800, height: 600, seed, ...exif })) };
    });
    await media.attachFiles(added.id, files);
    return added;
  });
  await page.goto(`/trips/${trip.id}/share`);
  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  expect((await sharedPicture(page, 'plain')).topColours).toBeLessThan(10);
  await expect(pictureOf(page)).not.toContainText('OpenStreetMap');

  await choose(page, 'Photo');
  await expect(page.getByRole('radio', { name: /^Photo taken at/ })).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Average speed' }).click();
  await expect(pictureOf(page)).toContainText('Average speed');
  const { corner } = await sharedPicture(page, 'photo');
  expect(corner[2], 'the sky').toBeGreaterThan(corner[0] + 20);
  await expectAccessible(page);

  await choose(page, 'Transparent');
  expect((await sharedPicture(page, 'transparent')).corner[3]).toBe(0);

  await test.step('the next picture starts from the same choices', async () => {
    await choose(page, 'Story');
    await sharedPicture(page, 'story');
    await page.goto(`/trips/${trip.id}/share`);
    await expect(pictureOf(page)).toContainText('Average speed');
    expect(await sharedPicture(page, 'again')).toMatchObject({ size: [1080, 1920], corner: [0, 0, 0, 0] });
  });
});
