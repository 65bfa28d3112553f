import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tripDraft } from '../../support/device.ts';
import { liveTrips, openCloud, settle } from '../../support/riders.ts';
import { kindsInCloud, mediaItem } from '../../support/synced-pair.ts';

const refuse = () => Promise.reject(new Error('Operation not permitted'));

/** A trip with two photos from the library. */
async function addTrip(device) {
  const media = [];
  for (let i = 0; i < 2; i++) {
    const { assetId } = device.ports.mediaLibrary.add({});
    media.push({ ...(await mediaItem(device)), assetId, filePath: null });
  }
  return { media, trip: await device.logbook.trips.add(tripDraft({ media })) };
}

for (const [fault, spoil] of Object.entries({
  'fails to open': refuse,
  'opens and cannot be read': (file) => ({ ...file, read: refuse }),
})) {
  test(`an original that ${fault} holds back neither its trip nor the others, and follows later`, async (t) => {
    const cloud = await openCloud(t);
    const [a, b] = [await cloud.device(), await cloud.device()];
    const { trip, media } = await addTrip(a);
    const { open } = a.ports.mediaLibrary;
    const spoiled = t.mock.method(a.ports.mediaLibrary, 'open', async (assetId) =>
      assetId === media[0].assetId ? spoil(await open(assetId)) : open(assetId),
    );
    await a.logbook.backup.sync.upload(trip.id);
    await a.logbook.outbox.idle();
    assert.deepEqual(await kindsInCloud(a), ['media', 'trips']);
    const { report, problem } = a.logbook.backup.sync.activity();
    assert.deepEqual([report.mediaLeftOut, problem], [1, null]);
    await b.logbook.backup.sync.restore();
    await settle(b);
    assert.equal((await liveTrips(b)).length, 1);

    spoiled.mock.restore();
    await settle(a, b);
    assert.equal(a.logbook.backup.sync.activity().report.mediaLeftOut, 0);
    const originals = await Promise.all(
      (await b.logbook.trips.media(trip.id)).map(b.logbook.media.openOriginal),
    );
    assert.equal(originals.filter(Boolean).length, 2);
  });
}

test('every copy that the library makes is discarded: after an upload, a refused one and an export', async (t) => {
  const device = await (await openCloud(t, { quotaBytes: 3000 })).device();
  const { mediaLibrary } = device.ports;
  const { open } = mediaLibrary;
  const copies = new Set();
  const opened = t.mock.method(mediaLibrary, 'open', async (assetId) => {
    const copy = { ...(await open(assetId)), discard: async () => void copies.delete(copy) };
    copies.add(copy);
    return copy;
  });
  const { trip } = await addTrip(device);
  await device.logbook.backup.sync.upload(trip.id);
  await device.logbook.outbox.idle();
  assert.equal(await device.logbook.backup.sync.statuses().of(trip.id), 'quota');
  assert.deepEqual([opened.mock.callCount(), copies.size], [2, 0]);
  assert.equal((await device.logbook.exports.exportEverything()).mediaCount, 2);
  assert.deepEqual([opened.mock.callCount(), copies.size], [4, 0]);
});
