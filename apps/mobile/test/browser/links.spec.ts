import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { generateJpeg } from '@bike/core/testing/media-files';
import { generateRide } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { writeFile } from '@bike/logbook/files/transfer';
import { tripDraft } from '@bike/logbook/testing/device';
import { photoAt } from '@bike/logbook/testing/outings';
import { startTestServer } from '@bike/server/testing/test-server';
import { PHONE } from '../../../../scripts/lib/browser.ts';
import { WEB_APP } from '../../../../scripts/lib/paths.ts';
import { EMAIL } from './support/cloud';
import { expect, expectAccessible, test as base } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';
import { pixelsOf, serveTiles, TILE_COLORS } from './support/map';

const NAME = 'Lakes <img src=x onerror=alert(1)> & "hills"';

// One server has the browser app and the links, so that they share an origin.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  cloud: async ({}, provide) => {
    const env = { BIKE_MAP_STYLE: 'https://tiles.versatiles.org/style.json' };
    const server = await startTestServer({ webRoot: WEB_APP, env });
    await provide(server);
    await server.close();
  },
  baseURL: ({ cloud }, provide) => provide(cloud.url),
});

test.use({ serviceWorkers: 'allow' });

async function signIn(page, cloud) {
  await page.goto('/account');
  await page.getByLabel('E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(cloud.lastCode(EMAIL));
  await button(page, 'Sign in').click();
  await expect(button(page, 'Back up all')).toBeVisible();
}

/** The first of its three photos was taken at the door. */
async function addRide({ trips }, { ports }) {
  const ride = generateRide({ points: 3000 });
  const media = [];
  for (const index of [0, 1200, 1800]) {
    const [id, position] = [ports.newId(), pointAt(ride.track, index)];
    const filePath = `media/${id}.jpg`;
    await writeFile(ports.files, filePath, [
      generateJpeg({ width: 640, height: 480, seed: index, position }),
    ]);
    media.push({ ...photoAt(position, id), assetId: null, filePath });
  }
  return trips.add(tripDraft({ name: NAME, ride, media }));
}

async function chooseOnePhoto(page, trip, way) {
  await page.goto(`/trips/${trip.id}/share`);
  await page.getByRole('radio', { name: way, exact: true }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox').first().click();
}

async function download(page, control, folder) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  const path = folder(file.suggestedFilename());
  await file.saveAs(path);
  return path;
}

async function lookRound(friend) {
  await expect(friend.getByRole('heading', { level: 1 })).toHaveText(NAME);
  const slider = friend.getByRole('slider');
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width / 2, y: 20 } });
  await expect(friend.locator('.reading')).toHaveText(/^9\.\d km · \d+ m · [\d.]+ km\/h$|^6\.\d mi · /);
  await friend.getByRole('img', { name: /^Photo/ }).scrollIntoViewIfNeeded();
  await expect(friend.getByRole('img', { name: /^Photo/ })).toHaveJSProperty('naturalWidth', 640);
  for (const colorScheme of ['dark', 'light']) {
    await friend.emulateMedia({ colorScheme });
    await expectAccessible(friend);
  }
}

test('a friend opens a link, scrubs, imports its GPX, and is told when it is revoked', async ({
  page,
  browser,
  cloud,
}, info) => {
  const trip = await seedLibrary(page, addRide);
  await signIn(page, cloud);
  await chooseOnePhoto(page, trip, 'Link');
  await button(page, 'Share').last().click();
  const url = await page.getByTestId('link-address').innerText();
  await expectAccessible(page);

  const context = await browser.newContext(PHONE); // Unlike the rider's, it has a map engine.
  const friend = await context.newPage();
  using tiles = await serveTiles(context);
  await friend.goto(url);
  await expect(friend.locator('.mapped')).toBeVisible();
  const drawn = async () =>
    (await pixelsOf(friend.locator('.map'), TILE_COLORS.versatiles, '#e6197a')).every(
      (pixels) => pixels.length > 100,
    );
  await expect.poll(drawn).toBe(true);
  expect(tiles.served).toContain('tiles');
  await lookRound(friend);
  const gpx = await download(friend, friend.getByRole('link', { name: 'Download GPX' }), (name) =>
    info.outputPath(name),
  );
  expect(await context.cookies()).toEqual([]);
  await expect(friend.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    /^biketrips:\/\/import\?url=/,
  );

  await friend.getByRole('link', { name: 'Open in the browser app' }).click();
  await expect(friend.getByLabel('Name', { exact: true })).toHaveValue(NAME);
  await friend.goto(`${cloud.url}/import`);
  const [chooser] = await Promise.all([
    friend.waitForEvent('filechooser'),
    button(friend, 'Choose files').click(),
  ]);
  await chooser.setFiles(gpx);
  await friend.getByRole('button', { name: /^Save/ }).click();
  await expect(friend).toHaveURL(/\/trips\//);

  // The rider's own profile has the tokens, the trips and the service worker.
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await page.goto(url);
  await expect(page.getByRole('link', { name: 'Download GPX' })).toBeVisible();
  const reached = await page.evaluate(() =>
    Promise.allSettled(
      [
        () => localStorage.length,
        () => document.cookie,
        () => indexedDB.open('any'),
        () => navigator.storage.getDirectory(),
      ].map(async (read) => read()),
    ).then((outcomes) => outcomes.map(({ status }) => status)),
  );
  expect(reached).toEqual(Array(4).fill('rejected'));

  await page.goto(`/trips/${trip.id}/share`);
  await page.getByRole('radio', { name: 'Link' }).click();
  await page.getByRole('switch', { name: /^Show start and end/ }).click();
  await button(page, 'Share with start and end').click();
  await expect(button(page, 'Share with start and end')).toHaveCount(2);

  await page.goto('/account');
  await button(page, 'Shared links').click();
  await expect(button(page, 'Share with start and end')).toBeVisible();
  await button(page, 'Revoke link').click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('No shared links')).toBeVisible();
  await friend.goto(url);
  await expect(friend.getByRole('heading')).toHaveText('This ride is no longer shared');
  await expectAccessible(friend);
});

test('a page opens from a file, offline, with its scrubber, photo and GPX', async ({
  page,
  browser,
}, info) => {
  await chooseOnePhoto(page, await seedLibrary(page, addRide), 'Page');
  const folder = (name) => info.outputPath(name);
  const path = await download(page, button(page, 'Share').last(), folder);

  const friend = await (await browser.newContext({ ...PHONE, offline: true })).newPage();
  await friend.goto(pathToFileURL(path).href);
  await lookRound(friend);
  const gpx = await download(friend, friend.getByRole('link', { name: 'Download GPX' }), folder);
  expect(gpx).toMatch(/Lakes.*\.gpx$/);
  expect(readFileSync(gpx, 'utf8')).toMatch(/<name>Lakes &lt;img[^]*<trkpt[^]*<\/gpx>/);
});

test('a tour is shared from its screen, and an encrypted account is told that its link is not', async ({
  page,
  cloud,
}) => {
  const tourId = await seedLibrary(page, async (logbook, device) => {
    const tours = await logbook.tours();
    const id = await tours.create('To the sea');
    await tours.add(id, [(await addRide(logbook, device)).id]);
    return id;
  });
  await signIn(page, cloud);
  await button(page, 'Back up all').click();
  await page.getByRole('button', { name: /^Encrypt end to end/ }).click();
  const key = await page.getByTestId('recovery-key').innerText();
  await button(page, 'I have saved it').click();
  await page.getByLabel('Last four characters').fill(key.trim().slice(-4));
  await button(page, 'Turn on encryption').click();
  await expect(page.getByText('Only your devices can read your backup')).toBeVisible();
  await page.goto(`/tours/${tourId}`);
  await button(page, 'Share tour').click();
  await expect(page.getByText('A link is not encrypted')).toBeVisible();
  await page.getByRole('checkbox').last().click();
  await button(page, 'Share').click();
  await expect(page.getByText(/^Link copied|^The link is ready/)).toBeVisible();
  await expectAccessible(page);
  const shared = await (await fetch(await page.getByTestId('link-address').innerText())).text();
  expect(shared).toMatch(/To the sea.*Stage 1.*Lakes &lt;img.*\.jpg/);
});
