import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bytesSource } from '@bike/core/formats/packing/bytes';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { generateRide } from '@bike/core/testing/rides';
import { bytesOf, stravaGpx } from '@bike/core/testing/route-files';
import { cumulativeDistancesM } from '@bike/core/track/survey';
import { encodeTripObject } from '../../src/serialization/trip-object.ts';
import { openDevice, tripDraft } from '../support/device.ts';

const SEGMENTS = 5000;

test('a file of thousands of segments keeps every pause, in little room', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const { track } = generateRide({ points: 2 * SEGMENTS });
  const segmentStarts = Array.from({ length: SEGMENTS }, (_, i) => 2 * i);
  const preview = await logbook.imports.preview(bytesSource(bytesOf(stravaGpx({ ...track, segmentStarts }))));
  assert.ok(preview.outline.length < SEGMENTS);
  const { id } = await logbook.imports.save(preview);

  const ride = await logbook.trips.ride(id);
  assert.equal(ride.pauses.length, SEGMENTS - 1);
  assert.deepEqual(ride.pauses, findPauses(ride.track));
  const { stops } = await logbook.digests.get(id);
  const pauseOf = ({ lat, lon, startMs, endMs, kind }) => ({ lat, lon, startMs, endMs, kind });
  assert.deepEqual(stops.map(pauseOf), ride.pauses);
  const [[sizeBytes]] = await ports.sql.query(
    'SELECT length(pauses) + length(found) + length(data) FROM trip_pauses JOIN trip_digests USING (trip_id)',
  );
  const object = encodeTripObject({ deletesAndRestores: 0, trip: await logbook.trips.whole(id) });
  assert.ok(object.length < 30 * SEGMENTS, `${object.length} bytes`);
  assert.ok(sizeBytes < 30 * SEGMENTS, `${sizeBytes} bytes`);
});

test('the map line of thousands of segments is whole, and still shows a wide gap', async (t) => {
  const { logbook } = await openDevice(t);
  const { track } = generateRide({ points: 2 * SEGMENTS });
  const segmentStarts = Array.from({ length: SEGMENTS }, (_, i) => 2 * i);
  const lat = track.lat.map((degrees, i) => (i < SEGMENTS ? degrees : degrees + 0.1));
  const { id } = await logbook.trips.add(
    tripDraft({ ride: { track: { ...track, lat, segmentStarts }, pauses: [] } }),
  );
  const { line } = await logbook.digests.get(id);
  const drawnM = cumulativeDistancesM({ ...track, ...line, timeMs: null }).at(-1);
  const riddenM = cumulativeDistancesM(track).at(-1);
  assert.ok(drawnM > 0.9 * riddenM && drawnM < riddenM, `${drawnM} m drawn of ${riddenM}`);
  assert.equal((await logbook.digests.fineLine(id)).segmentStarts.length, SEGMENTS);
});
