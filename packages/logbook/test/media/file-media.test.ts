import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cameraTime, generateJpeg, generateMp4 } from '@bike/core/testing/media-files';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { openDevice, tripDraft } from '../support/device.ts';
import { memoryFile } from '../support/media-ports.ts';

const at = (seconds) => RIDE_START_MS + seconds * 1000;
const source = (name, bytes) => ({ file: memoryFile(name, bytes) });
const photoAt = (seconds, name = `${seconds}.jpg`) =>
  source(name, generateJpeg({ seed: seconds, time: cameraTime(at(seconds), 2) }));

async function setUp(t, draft = {}) {
  const device = await openDevice(t);
  const { media, trips } = device.logbook;
  async function storedFiles() {
    await device.logbook.outbox.idle();
    const { files } = device.logbook;
    return [...(await files.list('media')), ...(await files.list('thumbnails'))].length;
  }
  return { device, media, trips, storedFiles, trip: await trips.add(tripDraft(draft)) };
}

test('files are copied and placed, and each that is left out has its reason', async (t) => {
  const { media, trips, trip, storedFiles } = await setUp(t);
  const broken = { file: { ...photoAt(1, 'gone.jpg').file, read: () => Promise.reject(new Error('EIO')) } };
  const outcome = await media.attachFiles(trip.id, [
    photoAt(10),
    photoAt(10, 'copy.jpg'),
    source('clip', generateMp4({ createdMs: at(20) })),
    { ...source('timeless.mp4', generateMp4()), fallback: { takenAtMs: at(30) } },
    photoAt(9000, 'evening.jpg'),
    source('null-island.jpg', generateJpeg({ position: { lat: 0, lon: 0 } })),
    source('notes.jpg', Buffer.from('not a photo')),
    broken,
  ]);
  assert.equal(outcome.attached, 3);
  assert.deepEqual(
    outcome.skipped.map(({ name, reason }) => `${name} ${reason}`),
    [
      'copy.jpg duplicate',
      'evening.jpg outside',
      'null-island.jpg unknown',
      'notes.jpg not-media',
      'gone.jpg unreadable',
    ],
  );
  const items = await trips.media(trip.id);
  assert.deepEqual(
    items.map(({ kind, takenAtMs }) => [kind, takenAtMs]),
    [
      ['photo', at(10)],
      ['video', at(20)],
      ['video', at(30)],
    ],
  );
  const original = await media.openOriginal(items[1]);
  assert.match(original.name, /\.mp4$/);
  assert.deepEqual(
    Buffer.from(await original.read(0, original.sizeBytes)),
    generateMp4({ createdMs: at(20) }),
  );
  assert.equal(await storedFiles(), 6);
  assert.equal((await media.attachFiles(trip.id, [photoAt(10, 'again.jpg')])).attached, 0);
});

test('a photo with a location and no time takes the time of the nearest point', async (t) => {
  const { media, trips, trip } = await setUp(t);
  const position = pointAt((await trips.ride(trip.id)).track, 200);
  await media.attachFiles(trip.id, [source('a.jpg', generateJpeg({ position }))]);
  assert.equal((await trips.media(trip.id))[0].takenAtMs, at(200));
});

test('a photo from another day and place is attached only on a yes', async (t) => {
  const { media, trips, trip } = await setUp(t);
  const onTheWay = pointAt((await trips.ride(trip.id)).track, 200);
  const lisbon = { lat: 38.72, lon: -9.14 };
  const lastMonth = cameraTime(at(-30 * 86_400), 2);
  const sources = [
    source('holiday.jpg', generateJpeg({ seed: 1, position: lisbon, time: lastMonth })),
    source('timeless.jpg', generateJpeg({ seed: 2, position: lisbon })),
    source('wrong-clock.jpg', generateJpeg({ seed: 3, position: onTheWay, time: lastMonth })),
  ];
  const skipped = ['holiday.jpg', 'timeless.jpg'].map((name) => ({ name, reason: 'elsewhere' }));
  assert.deepEqual(await media.attachFiles(trip.id, sources), { attached: 1, skipped });

  for (const isYes of [false, true]) {
    const confirmFromElsewhere = t.mock.fn(async () => isYes);
    await media.attachFiles(trip.id, sources, { confirmFromElsewhere });
    assert.deepEqual(confirmFromElsewhere.mock.calls[0].arguments, [['holiday.jpg', 'timeless.jpg']]);
    assert.equal((await trips.media(trip.id)).length, isYes ? 3 : 1);
  }
});

test('a copy lives until no trip names it, those in Recently deleted included', async (t) => {
  const { media, trips, trip, storedFiles } = await setUp(t);
  await media.attachFiles(trip.id, [photoAt(10)]);
  const items = await trips.media(trip.id);
  const twin = await trips.add(tripDraft({ media: items }));
  await trips.remove([twin.id]);
  await media.detach(trip.id, items[0].id);
  assert.equal(await storedFiles(), 2);
  await trips.erase([twin.id]);
  assert.equal(await storedFiles(), 0);
});

test('a file that is attached again just as it was detached stays', async (t) => {
  const { media, trips, trip, storedFiles } = await setUp(t);
  await media.attachFiles(trip.id, [photoAt(10)]);
  await media.detach(trip.id, (await trips.media(trip.id))[0].id);
  await media.attachFiles(trip.id, [photoAt(10)]);
  assert.equal(await storedFiles(), 2);
});

test('cancelling attaches nothing and leaves no file', async (t) => {
  const { media, trips, trip, storedFiles } = await setUp(t);
  const cancelling = new AbortController();
  const progress = { signal: cancelling.signal, onProgress: () => cancelling.abort() };
  await assert.rejects(media.attachFiles(trip.id, [photoAt(10), photoAt(20)], progress), {
    name: 'CancelledError',
  });
  assert.deepEqual(await trips.media(trip.id), []);
  assert.equal(await storedFiles(), 0);
});

test('cancelling while files are read leaves the rest unread', async (t) => {
  const { media, trip } = await setUp(t);
  const cancelling = new AbortController();
  const { file } = photoAt(10);
  const first = { ...file, read: (...range) => (cancelling.abort(), file.read(...range)) };
  const second = { ...file, read: t.mock.fn(file.read) };
  const sources = [{ file: first }, { file: second }];
  await assert.rejects(media.attachFiles(trip.id, sources, { signal: cancelling.signal }), {
    name: 'CancelledError',
  });
  assert.equal(second.read.mock.callCount(), 0);
});

test('a full disk at any write leaves all files attached, or none and no copy', async (t) => {
  for (let write = 1, hasFailed = true; hasFailed; write++) {
    const { device, media, trip, storedFiles } = await setUp(t);
    await device.logbook.outbox.idle();
    device.ports.sql.failWrite(write, { andLater: true });
    hasFailed = await media.attachFiles(trip.id, [photoAt(10), photoAt(20)]).then(
      () => false,
      () => true,
    );
    await (await device.relaunch()).resume();
    assert.equal((await device.logbook.trips.media(trip.id)).length, hasFailed ? 0 : 2);
    assert.equal(await storedFiles(), hasFailed ? 0 : 4);
  }
});

test('imported and restored files have thumbnails, so showing them decodes nothing', async (t) => {
  const { device, media, trips, storedFiles } = await setUp(t);
  const ride = generateRide();
  const { items } = await media.importFiles({ ride, timeZone: 'Europe/Berlin', startedAtMs: at(0) }, [
    photoAt(10),
  ]);
  const restored = { ...items[0], id: 'restored' };
  restored.filePath = await media.storeFile(restored, photoAt(20).file);
  await media.storeFile({ id: 'never-named', kind: 'photo' }, photoAt(30).file);
  await device.logbook.resume();
  const trip = await trips.add(tripDraft({ ride, media: [...items, restored] }));

  const relaunched = await device.relaunch();
  await relaunched.resume();
  assert.equal(await storedFiles(), 4);
  device.ports.thumbnailer.decoded.length = 0;
  for (const item of await relaunched.trips.media(trip.id)) {
    assert.match((await relaunched.media.thumbnailOf(item)).uri, /thumbnails/);
  }
  assert.deepEqual(device.ports.thumbnailer.decoded, []);
});

test('an id from elsewhere cannot name a file outside the media folder', async (t) => {
  const { media } = await setUp(t);
  await assert.rejects(media.storeFile({ id: '../logbook', kind: 'photo' }, photoAt(1).file), /media id/);
});

test('a file that this device cannot decode is kept, without a thumbnail', async (t) => {
  const { logbook } = await openDevice(t, { thumbnailer: () => Promise.reject(new Error('HEIC')) });
  const trip = await logbook.trips.add(tripDraft());
  await logbook.media.attachFiles(trip.id, [photoAt(10)]);
  const [item] = await logbook.trips.media(trip.id);
  assert.deepEqual(await logbook.media.thumbnailOf(item), { isAvailable: true, uri: null });
});
