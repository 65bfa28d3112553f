import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRouteFile } from '@bike/core/formats/read';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { nodeZlib } from '@bike/core/node/zlib';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { bareJpeg } from '@bike/core/privacy/bare-jpeg';
import { cameraTime, generateJpeg } from '@bike/core/testing/media-files';
import { BERLIN, generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { trackOf } from '@bike/core/testing/tracks';
import { pointAt } from '@bike/core/track/track';
import * as fc from 'fast-check';
import { openDevice, tripDraft } from '../support/device.ts';
import { memoryFile } from '../support/media-ports.ts';
import { outing } from '../support/outings.ts';
import { textOf } from '../support/shared-files.ts';

/** The worst that a device could do: it passes the photo on with all that it holds. */
const thumbnailer = (file) => file.read(0, file.sizeBytes);

function photoAt({ track }, index) {
  const position = pointAt(track, index);
  const exif = { time: cameraTime(position.timeMs), offset: '+00:00', position };
  return { file: memoryFile(`${index}.jpg`, generateJpeg({ seed: index, ...exif })) };
}

test('no photo from a hidden area goes out, and the bytes of the others tell neither place nor time', async (t) => {
  const { logbook } = await openDevice(t, { thumbnailer });
  const spots = fc.uniqueArray(fc.nat(1199), { minLength: 4, maxLength: 4 });
  const counts = { shared: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(fc.nat(), spots, async (seed, [hiddenAt, ...others]) => {
      const ride = generateRide({ seed, points: 1200 });
      const { lat, lon } = pointAt(ride.track, hiddenAt);
      await logbook.settings.update({ hiddenAreas: [{ id: 'friend', lat, lon, radiusM: 400 }] });
      const { id } = await logbook.trips.add(tripDraft({ ride }));
      const indices = [...new Set([0, 600, hiddenAt, ...others])];
      await logbook.media.attachFiles(
        id,
        indices.map((index) => photoAt(ride, index)),
      );
      const preview = await logbook.sharing.preview(id, false);
      const { hiddenAreas } = logbook.settings.current();
      for (const item of await logbook.trips.media(id)) {
        const depthM = Math.max(...hiddenAreas.map((area) => area.radiusM - distanceBetweenM(area, item)));
        if (depthM > 0) {
          await assert.rejects(logbook.sharing.photo(preview, item.id), { message: /photo-not-shareable/ });
          counts.refused++;
        } else if (depthM < -20) {
          const { jpeg } = await logbook.sharing.photo(preview, item.id);
          const seedOfPhoto = indices.find(
            (index) => Math.abs(ride.track.timeMs[index] - item.takenAtMs) < 500,
          );
          assert.deepEqual(jpeg, bareJpeg(generateJpeg({ seed: seedOfPhoto })).jpeg);
          assert.doesNotMatch(Buffer.from(jpeg).toString('latin1'), /Exif|\d{4}:\d\d:\d\d/);
          counts.shared++;
        }
      }
    }),
    { seed: 5, numRuns: 10 },
  );
  assert.ok(counts.shared > 10 && counts.refused > 10, JSON.stringify(counts));
});

test('a photo is drawn small, and one that cannot be drawn is an error', async (t) => {
  const sizes = [];
  let drawn = generateJpeg({ width: 32, height: 24 });
  const { logbook } = await openDevice(t, {
    thumbnailer: async (_file, _kind, sizePx) => (sizes.push(sizePx), drawn),
  });
  const ride = generateRide({ points: 1200 });
  const { id } = await logbook.trips.add(tripDraft({ ride }));
  await logbook.media.attachFiles(id, [photoAt(ride, 600)]);
  const preview = await logbook.sharing.preview(id, false);
  const { width, height } = await logbook.sharing.photo(preview, preview.photos[0].id);
  assert.deepEqual([width, height, sizes.at(-1)], [32, 24, 1280]);
  drawn = drawn.subarray(0, 700);
  await assert.rejects(logbook.sharing.photo(preview, preview.photos[0].id), { message: /photo-unreadable/ });
});

test('the totals count each hidden stretch to its circle’s centre, wherever the door is', async (t) => {
  const { logbook } = await openDevice(t);
  const hiddenAreas = [0, 3000, 6000].map((m) => ({ id: `${m}`, ...offsetByM(BERLIN, m, 0), radiusM: 500 }));
  await logbook.settings.update({ hiddenAreas });
  for (const beyondM of [-250, 0, 280]) {
    const { ride } = outing([{ to: [3000, 0] }, { stayS: 1800 }, { to: [6000 + beyondM, 0] }]);
    const { id } = await logbook.trips.add(tripDraft({ ride }));
    const { figures, totals } = (await logbook.sharing.preview(id, false)).ride;
    assert.ok(Math.abs(figures.distanceM - 4000) < 85, `${figures.distanceM} m`);
    assert.ok(Math.abs(totals.distanceM - 6000) < 5, `${totals.distanceM}`);
    assert.ok(Math.abs(totals.distanceM / totals.movingS - figures.avgSpeedMps) < 1e-9);
  }
});

test('with nothing hidden the totals are the trip’s own, and a train between segments adds nothing', async (t) => {
  const { logbook } = await openDevice(t);
  await logbook.settings.update({ hiddenAreas: [{ id: 'a', ...offsetByM(BERLIN, 4000, 0), radiusM: 500 }] });
  const point = (m, s) => ({ ...offsetByM(BERLIN, m, 0), timeMs: RIDE_START_MS + 1000 * s });
  const leg = (fromM, fromS) => Array.from({ length: 400 }, (_, i) => point(fromM + 5 * i, fromS + i));
  const track = trackOf([leg(0, 0), leg(6000, 700)]);
  const trip = await logbook.trips.add(tripDraft({ ride: { track, pauses: findPauses(track) } }));
  const { ride, areas } = await logbook.sharing.preview(trip.id, true);
  assert.equal(areas.length, 1);
  assert.ok(Math.abs(ride.totals.distanceM - trip.distanceM) < 1);
});

test('another app gets the whole ride with laps and sensors, without notes or the name of a named place', async (t) => {
  const { logbook } = await openDevice(t);
  const plain = generateRide({ points: 600 });
  const track = { ...plain.track, heartRateBpm: new Float64Array(600).fill(141) };
  const laps = [0, 300_000].map((ms) => ({
    startMs: RIDE_START_MS + ms,
    endMs: RIDE_START_MS + ms + 300_000,
  }));
  const draft = tripDraft({
    ...{ ride: { ...plain, track }, name: 'To Anna', notes: 'Key under the mat', laps },
    filing: { name: 'To Anna', formerName: 'Morning ride', tag: null },
  });
  const { id } = await logbook.trips.add(draft);
  await logbook.sharing.preview(id, false);
  const document = await logbook.sharing.wholeRide(id);
  for (const format of ['fit', 'gpx']) {
    const exported = await logbook.exports.write(document, format);
    assert.equal(exported.file.name, `Morning ride.${format}`);
    assert.doesNotMatch(textOf(exported), /Anna|mat\b/);
    const read = await readRouteFile(exported.file, { zlib: nodeZlib });
    assert.deepEqual([read.track.length, read.track.heartRateBpm[0]], [600, 141]);
    if (format === 'fit') assert.equal(read.laps.length, 2);
  }
});
