import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cameraTime, generateJpeg, generateMp4 } from '@bike/core/testing/media-files';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { openDevice, tripDraft } from '../support/device.ts';
import { memoryFile } from '../support/media-ports.ts';

test('a KML export has a placemark for each attached item, and importing it adds no track point', async (t) => {
  const { exports, imports, media, trips } = (await openDevice(t)).logbook;
  const trip = await trips.add(tripDraft());
  const contents = [
    generateJpeg({ position: { lat: 52.6, lon: 13.5 }, time: cameraTime(RIDE_START_MS, 2) }),
    generateJpeg({ time: cameraTime(RIDE_START_MS + 60_000, 2) }),
    generateMp4({ createdMs: RIDE_START_MS + 120_000 }),
  ];
  await media.attachFiles(
    trip.id,
    contents.map((bytes, i) => ({ file: memoryFile(`${i}`, bytes) })),
  );

  const { file } = await exports.exportTrip(trip.id, 'kml');
  const kml = new TextDecoder().decode(await file.read(0, file.sizeBytes));
  const points = [...kml.matchAll(/<Point>\s*<coordinates>([^,]+),([^,<]+)/g)];
  const rounded = (...degrees) => degrees.map((each) => Number(each).toFixed(4));
  assert.equal(points.length, 3);
  assert.deepEqual(
    points.map(([, lon, lat]) => rounded(lat, lon)),
    (await trips.media(trip.id)).map(({ lat, lon }) => rounded(lat, lon)),
  );
  const { draft } = await imports.preview(file);
  assert.equal(draft.ride.track.length, trip.pointCount);
});
