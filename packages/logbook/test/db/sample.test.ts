import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { openDevice } from '../support/device.ts';

const SAMPLE = new URL('../samples/database-v1.db.gz', import.meta.url);
const [RIDE, ROUTE, DELETED] = [1, 2, 3].map((n) => `0a000000-0000-4000-8000-00000000000${n}`);

test('a database of version 1 opens whole, with the ride that was being recorded', async (t) => {
  const device = await openDevice(t);
  await device.ports.sql.kill();
  writeFileSync(device.databasePath, gunzipSync(readFileSync(SAMPLE)));
  device.ports.network.set('offline');
  const { trips, digests, overview, settings, backup, recording } = await device.relaunch();
  const { sync } = backup;

  const { name, notes, bike, distanceM, totalS, movingS, startPlace } = await trips.get(RIDE);
  assert.deepEqual(
    [name, notes, bike, Math.round(distanceM), totalS, movingS, startPlace],
    ['Café ride', 'Headwind', 'Tourer', 5698, 988, 898, 'Berlin, Germany'],
  );
  const { track, pauses } = await trips.ride(RIDE);
  assert.deepEqual(
    [track.segmentStarts, track.lat[899], track.powerW[899], pauses.length],
    [[0, 300], 52.5185501, 186, 1],
  );
  assert.deepEqual(
    (await trips.media(RIDE)).map((item) => item.assetId),
    ['asset-1'],
  );
  assert.equal(Math.round((await digests.get(RIDE)).profile.distanceM), 5698);
  assert.equal(Math.round((await overview.period('all')).summary.distanceM), 5698);
  assert.deepEqual([await trips.ids({ search: 'cafe' }), await trips.deletedIds()], [[RIDE], [DELETED]]);
  assert.equal((await trips.get(ROUTE)).kind, 'route');

  const { units, lineWidth, hiddenAreas } = settings.current();
  assert.deepEqual([units, lineWidth, hiddenAreas.map((area) => area.radiusM)], ['imperial', 7, [500]]);
  assert.deepEqual([sync.rider().email, await sync.statuses().of(RIDE)], ['rider@example.com', 'offline']);

  await recording.stop();
  const saved = await recording.save('Found again');
  assert.deepEqual([Math.round(saved.distanceM), saved.followedTripId], [360, ROUTE]);
});
