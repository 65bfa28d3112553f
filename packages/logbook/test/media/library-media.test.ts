import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { cameraTime, generateJpeg } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { openDevice, tripDraft } from '../support/device.ts';
import { memoryFile } from '../support/media-ports.ts';

const at = (seconds) => RIDE_START_MS + seconds * 1000;

async function setUp(t, draft = {}) {
  const device = await openDevice(t);
  const { media, trips } = device.logbook;
  return {
    device,
    media,
    trips,
    library: device.ports.mediaLibrary,
    trip: await trips.add(tripDraft(draft)),
  };
}

test('the library offers what was taken during the ride, until the rider answers', async (t) => {
  const { media, library, trip } = await setUp(t);
  const [, first, second] = [-1, 0, 599, 600].map((seconds) => library.add({ takenAtMs: at(seconds) }));
  assert.deepEqual(
    (await media.offer(trip.id)).map(({ assetId }) => assetId),
    [first.assetId, second.assetId],
  );
  await media.attachAssets(trip.id, [first]);
  assert.deepEqual(await media.offer(trip.id), []);
  assert.deepEqual(
    (await media.candidates(trip.id)).map(({ isAttached }) => isAttached),
    [true, false],
  );
});

test('nothing is offered without access, or after the rider declines', async (t) => {
  const { media, library, trip } = await setUp(t);
  library.add({ takenAtMs: at(5) });
  for (const [access, offered] of [
    ['unasked', 0],
    ['refused', 0],
    ['limited', 1],
  ]) {
    library.current = access;
    assert.equal((await media.offer(trip.id)).length, offered);
    assert.equal(library.current, access);
  }
  await media.declineOffer(trip.id);
  assert.deepEqual(await media.offer(trip.id), []);
});

test('an asset whose location is missing, 0,0 or unreadable is placed by its time', async (t) => {
  const { media, trips, library, trip } = await setUp(t, {
    ride: { stops: [{ atPoint: 300, seconds: 120 }] },
  });
  const positions = [{ lat: 52.6, lon: 13.5 }, null, { lat: 0, lon: 0 }, null];
  const assets = positions.map((position, i) => library.add({ takenAtMs: at(90 * (i + 1)), position }));
  const { positionOf } = library;
  library.positionOf = (id) =>
    id === assets[1].assetId ? Promise.reject(new Error('no EXIF')) : positionOf(id);
  const stray = library.add({ takenAtMs: at(9000) });

  assert.deepEqual(await media.attachAssets(trip.id, [...assets, stray]), { attached: 4, unplaced: 1 });
  const { track, pauses } = await trips.ride(trip.id);
  const items = await trips.media(trip.id);
  assert.deepEqual(
    items.map(({ placedBy }) => placedBy),
    ['exif', 'interpolated', 'interpolated', 'interpolated'],
  );
  [positions[0], pointAt(track, 180), pointAt(track, 270), pauses[0]].forEach((expected, i) =>
    assert.ok(distanceBetweenM(items[i], expected) < 0.01),
  );
});

test('attaching twice makes one pin: by a double tap, and as an asset and a file', async (t) => {
  const { media, trips, library, trip } = await setUp(t);
  const photos = [10, 20].map((seconds) => generateJpeg({ seed: seconds, time: cameraTime(at(seconds), 2) }));
  const assets = photos.map((bytes, i) => library.add({ takenAtMs: at(10 * (i + 1)) + 350, bytes }));
  await Promise.all([
    media.attachAssets(trip.id, [assets[0], assets[0]]),
    media.attachAssets(trip.id, [assets[0]]),
  ]);
  const outcome = await media.attachFiles(
    trip.id,
    photos.map((bytes, i) => ({ file: memoryFile(`${i}.jpg`, bytes) })),
  );
  assert.deepEqual(outcome, { attached: 1, skipped: [{ name: '0.jpg', reason: 'duplicate' }] });
  await media.attachAssets(trip.id, assets);
  assert.equal((await trips.media(trip.id)).length, 2);
});

test('500 photos are attached in one transaction, or not at all, and none is decoded', async (t) => {
  const { device, media, trips, library, trip } = await setUp(t);
  const assets = Array.from({ length: 500 }, (_, i) => library.add({ takenAtMs: at(i) }));
  const { sql, thumbnailer } = device.ports;
  await device.logbook.outbox.idle();
  sql.failWrite(3);
  await assert.rejects(media.attachAssets(trip.id, assets), /disk is full/);
  assert.deepEqual(await trips.media(trip.id), []);

  sql.statements.length = 0;
  await media.attachAssets(trip.id, assets);
  assert.equal(sql.statements.filter((statement) => statement === 'COMMIT').length, 1);
  assert.ok((await trips.get(trip.id)).updatedAtMs > trip.updatedAtMs);
  library.open = () => assert.fail('an original was opened');
  const thumbnails = await Promise.all((await trips.media(trip.id)).map(media.thumbnailOf));
  assert.equal(thumbnails.filter(({ uri }) => uri).length, 500);
  assert.deepEqual(thumbnailer.decoded, []);
});

test('a deleted asset is unavailable and keeps its place', async (t) => {
  const { media, trips, library, trip } = await setUp(t);
  const asset = library.add({ takenAtMs: at(5) });
  await media.attachAssets(trip.id, [asset]);
  const [item] = await trips.media(trip.id);
  assert.ok((await media.openOriginal(item)).sizeBytes > 0);
  assert.equal((await media.unavailableIds(trip.id)).size, 0);
  library.assets.delete(asset.assetId);
  assert.deepEqual([...(await media.unavailableIds(trip.id))], [item.id]);
  assert.deepEqual(await media.thumbnailOf(item), { isAvailable: false, uri: null });
  assert.deepEqual([await media.uriOf(item), await media.openOriginal(item)], [null, null]);
  assert.deepEqual(await trips.media(trip.id), [item]);
});
