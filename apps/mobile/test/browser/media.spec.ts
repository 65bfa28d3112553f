import { offsetByM } from '@bike/core/geo/distance';
import { cameraTime, generateJpeg } from '@bike/core/testing/media-files';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { tripDraft } from '@bike/logbook/testing/device';
import { memoryFile } from '@bike/logbook/testing/media-ports';
import { expect, expectAccessible, test } from './support/fixtures';
import { seedLibrary } from './support/library';
import { button } from './support/locators';

const ride = generateRide({ points: 900 });
const at = (seconds) => RIDE_START_MS + seconds * 1000;
const jpeg = (exif) => generateJpeg({ width: 800, height: 600, ...exif });
const upload = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });
const pinsOf = (page) => page.getByRole('button', { name: /, on the map$/ });

async function openTrip(page, fill = async () => undefined) {
  const id = await seedLibrary(page, async (logbook, device) => {
    const trip = await logbook.trips.add(tripDraft({ ride }));
    await fill(logbook, trip.id, device);
    return trip.id;
  });
  await page.goto(`/trips/${id}`);
}

async function chooseFiles(page, files) {
  await button(page, 'Attach media').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await choosing).setFiles(files);
}

async function tipOf(pin) {
  const { x, y, width, height } = await pin.boundingBox();
  return { x: x + width / 2, y: y + height };
}

const decodedWidthOf = (image) => image.evaluate((element) => element.naturalWidth);

test('a photo from another day and country is attached only after a question', async ({ page }) => {
  await openTrip(page);
  const holiday = jpeg({
    seed: 1,
    time: cameraTime(at(-30 * 86_400), 2),
    position: { lat: 38.72, lon: -9.14 },
  });
  await chooseFiles(page, [upload('holiday.jpg', holiday)]);
  await expect(page.getByText('holiday.jpg was taken neither during this ride nor near it')).toBeVisible();
  await button(page, 'Attach anyway').click();
  await expect(page.getByText('1 item attached')).toBeVisible();
});

test('check 8: an attached photo gets a pin at its location, and tapping the pin opens the photo @map', async ({
  page,
}) => {
  await openTrip(page);
  // The first has no location, and the others lie 900 m east and north of where the rider then was.
  const rider = pointAt(ride.track, 420);
  await chooseFiles(page, [
    upload('timed.jpg', jpeg({ seed: 1, time: cameraTime(at(420), 2) })),
    upload('east.jpg', jpeg({ seed: 2, time: cameraTime(at(480), 2), position: offsetByM(rider, 900, 0) })),
    upload('north.jpg', jpeg({ seed: 3, time: cameraTime(at(540), 2), position: offsetByM(rider, 0, 900) })),
    upload('scan.jpg', jpeg({ seed: 4 })),
  ]);
  await expect(page.getByText('scan.jpg has no location and no time')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to the trip').click();
  await expect(pinsOf(page)).toHaveCount(3);

  await page.reload();
  const [timed, east, north] = ['10:07', '10:08', '10:09'].map((time) =>
    button(page, `Photo taken at ${time}, on the map`),
  );
  await expect(async () => {
    const [origin, eastTip, northTip] = [await tipOf(timed), await tipOf(east), await tipOf(north)];
    const stepPt = eastTip.x - origin.x;
    expect(stepPt).toBeGreaterThan(40);
    for (const offPt of [eastTip.y - origin.y, northTip.x - origin.x, origin.y - northTip.y - stepPt]) {
      expect(Math.abs(offPt)).toBeLessThan(2);
    }
  }).toPass();
  await expect.poll(() => decodedWidthOf(east.locator('img'))).toBe(384);

  await east.click();
  await expect(page.getByText('10:08 · Placed by its location')).toBeVisible();
  const photo = page.getByRole('img', { name: 'Photo taken at 10:08' });
  await expect(photo).toBeInViewport();
  await expect.poll(() => decodedWidthOf(photo)).toBe(800);
  await expectAccessible(page);

  await test.step('a double tap zooms, and a swipe turns the page', async () => {
    const widthOf = async () => Math.round((await photo.boundingBox()).width);
    await page.mouse.dblclick(195, 380, { delay: 30 });
    await expect.poll(widthOf).toBe(390 * 6);
    await page.mouse.dblclick(195, 380, { delay: 30 });
    await expect.poll(widthOf).toBe(390);
    await page.mouse.move(40, 380);
    await page.mouse.down();
    await page.mouse.move(360, 380, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByText('10:07 · Placed by its time')).toBeVisible();
  });

  await button(page, 'Detach from trip').click();
  await button(page, 'Detach').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
});

/** Runs in the page. The file holds no time of its own. */
async function filmForDropping(lastModified) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 90 });
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
  const parts = [];
  recorder.ondataavailable = ({ data }) => data.size > 0 && parts.push(data);
  recorder.start(100);
  for (let frame = 0; parts.length < 6; frame++) {
    Object.assign(canvas.getContext('2d'), { fillStyle: `hsl(${frame * 9} 70% 50%)` }).fillRect(
      0,
      0,
      160,
      90,
    );
    await new Promise(requestAnimationFrame);
  }
  await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).stop());
  const transfer = new DataTransfer();
  transfer.items.add(new File(parts, 'clip.webm', { type: 'video/webm', lastModified }));
  return transfer;
}

test('a dropped video plays, playback shows photos in passing, pins cluster, and a lost asset keeps its place @map', async ({
  page,
}) => {
  await openTrip(page, async ({ media }, tripId, device) => {
    const photos = [15, 25, 35].map((seconds) =>
      generateJpeg({ seed: seconds, time: cameraTime(at(seconds), 2) }),
    );
    await media.attachFiles(
      tripId,
      photos.map((bytes) => ({ file: memoryFile('photo.jpg', bytes) })),
    );
    await media.attachAssets(tripId, [device.ports.mediaLibrary.add({ takenAtMs: at(450) })]);
  });
  await expect(button(page, 'Photo taken at 10:07, unavailable, on the map')).toContainText('Unavailable');
  await expect(button(page, 'Photo taken at 10:07, unavailable')).toContainText('Unavailable');
  await expectAccessible(page);

  await test.step('the video', async () => {
    await button(page, 'Attach media').click();
    await expect(button(page, 'Choose files')).toBeVisible();
    await expectAccessible(page);
    const dataTransfer = await page.evaluateHandle(filmForDropping, at(240));
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    const pin = button(page, 'Video taken at 10:04, on the map');
    await expect.poll(() => decodedWidthOf(pin.locator('img'))).toBe(160);
    await pin.click();
    await expect
      .poll(() => page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.1);
    await page.goBack();
  });

  await button(page, 'Play the trip').click();
  await expect(page.getByRole('img', { name: 'Passing: Photo taken at 10:00' })).toBeVisible();
  await button(page, 'Pause playback').click();
  await button(page, '3 photos, on the map').click();
  await expect(button(page, 'Photo taken at 10:00, on the map').first()).toBeVisible();
});
