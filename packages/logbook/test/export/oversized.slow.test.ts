import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@bike/core/formats/file-error';
import { zipEntries } from '@bike/core/formats/packing/zip';
import { importAll, offer, tripsOf } from '../support/archives.ts';
import { openDevice, tripDraft } from '../support/device.ts';

test('a tour whose GPX is over the limit comes back from either ZIP, and each part passes the limit', async (t) => {
  const { trips, exports } = (await openDevice(t)).logbook;
  const tour = await trips.add(tripDraft({ ride: { points: 100_000, sensors: true } }));
  assert.ok((await exports.exportTrip(tour.id, 'gpx')).file.sizeBytes > MAX_FILE_BYTES);
  for (const [packing, count] of [
    ['whole', 1],
    ['parts', 2],
  ]) {
    const { file } = await exports.exportTrip(tour.id, 'gpx', packing);
    const entries = await Array.fromAsync(zipEntries(file));
    assert.equal(
      entries.every(({ sizeBytes }) => sizeBytes <= MAX_FILE_BYTES),
      packing === 'parts',
    );
    const other = await openDevice(t);
    await importAll(other.logbook, [offer(file)]);
    const back = await tripsOf(other);
    assert.equal(back.filter(({ inTotals }) => inTotals).length, count);
    assert.ok(Math.abs(back.reduce((sum, { distanceM }) => sum + distanceM, 0) / tour.distanceM - 1) < 0.001);
  }
});
