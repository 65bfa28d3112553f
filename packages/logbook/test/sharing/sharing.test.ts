import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRouteFile } from '@bike/core/formats/read';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { circleAround, hidesWell } from '@bike/core/privacy/hidden-area';
import { corpusFiles, skipWithoutCorpus } from '@bike/core/testing/corpus';
import { seededRandom } from '@bike/core/testing/random';
import { BERLIN, generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { pointsOf } from '@bike/core/testing/journeys';
import { trackOf } from '@bike/core/testing/tracks';
import { pointAt } from '@bike/core/track/track';
import { nodeZlib } from '@bike/core/node/zlib';
import * as fc from 'fast-check';
import { openNodeFile } from '../../src/node/files.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { coordinatesIn, textOf } from '../support/shared-files.ts';

async function assertHidden(logbook, tripId) {
  const { ride } = await logbook.sharing.preview(tripId, false);
  const { hiddenAreas } = logbook.settings.current();
  const points = pointsOf((await logbook.trips.ride(tripId)).track);
  for (const end of [points[0], points.at(-1)]) assert.ok(hiddenAreas.some((area) => hidesWell(area, end)));
  const outside = (marginM) => (place) =>
    hiddenAreas.every((area) => distanceBetweenM(area, place) > area.radiusM + marginM);
  const keptCount = points.filter(outside(2)).length;
  for (const format of ride ? ['gpx', 'kml'] : []) {
    const shared = coordinatesIn(textOf(await logbook.exports.write(ride.document, format)));
    assert.ok(shared.every(outside(0)));
    assert.ok(shared.length >= keptCount);
  }
  return ride;
}

/** Due east at 5 m/s from `fromM` to `toM`, then on to each further turning point. */
function straightRide(...turnsM) {
  const eastM = [turnsM[0]];
  for (const toM of turnsM.slice(1))
    while (eastM.at(-1) !== toM) eastM.push(eastM.at(-1) + 5 * Math.sign(toM - eastM.at(-1)));
  return {
    track: trackOf([eastM.map((m, i) => ({ ...offsetByM(BERLIN, m, 0), timeMs: RIDE_START_MS + i * 1000 }))]),
    pauses: [],
  };
}

test('no shared file holds a coordinate inside a hidden area, and all else is kept', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const start = fc.constantFrom(BERLIN, { lat: -16.8, lon: 179.999 }, { lat: 78.2, lon: 15.6 });
  const spots = fc.array(fc.record({ at: fc.nat(1199), radiusM: fc.integer({ min: 300, max: 900 }) }), {
    maxLength: 3,
  });
  let sharedRides = 0;
  await fc.assert(
    fc.asyncProperty(fc.nat(), start, spots, async (seed, from, hidden) => {
      const ride = generateRide({ seed, start: from, points: 1200, stops: [{ atPoint: 500, seconds: 60 }] });
      const at = (index) => ({ lat: ride.track.lat[index], lon: ride.track.lon[index] });
      await logbook.settings.update({
        hiddenAreas: hidden.map(({ at: index, radiusM }, i) => ({ id: `${i}`, ...at(index), radiusM })),
      });
      const media = [0, 600, 1199, ...hidden.map((spot) => spot.at)].map((index) => ({
        ...at(index),
        id: ports.newId(),
        kind: 'photo',
        takenAtMs: RIDE_START_MS,
        placedBy: 'exif',
        assetId: 'asset',
        filePath: null,
      }));
      if (await assertHidden(logbook, (await logbook.trips.add(tripDraft({ ride, media }))).id))
        sharedRides++;
    }),
    { seed: 5, numRuns: 25 },
  );
  assert.ok(sharedRides > 15);
});

test('nor does the share of any real ride', { skip: skipWithoutCorpus }, async (t) => {
  const { logbook } = await openDevice(t);
  for (const { path } of corpusFiles().filter(({ isRide }) => isRide)) {
    const { track } = await readRouteFile(await openNodeFile(path), { zlib: nodeZlib });
    await assertHidden(
      logbook,
      (await logbook.trips.add(tripDraft({ ride: { track, pauses: findPauses(track) } }))).id,
    );
  }
});

test('an area has a radius of 500 m, is centred anywhere near the door, and is reused for rides from it', async (t) => {
  const random = seededRandom(3);
  const offsetsM = Array.from({ length: 400 }, () => {
    const door = { lat: 170 * random() - 85, lon: 360 * random() - 180 };
    return distanceBetweenM(circleAround(door), door);
  });
  assert.ok(Math.max(...offsetsM) <= 250 && offsetsM.filter((m) => m > 125).length > 200);

  const { logbook } = await openDevice(t);
  const trips = [];
  for (const doorM of [0, 30, -30])
    trips.push(await logbook.trips.add(tripDraft({ ride: straightRide(doorM, 2000, -doorM) })));
  await Promise.all(trips.map(({ id }) => logbook.sharing.preview(id, false)));
  assert.deepEqual(
    logbook.settings.current().hiddenAreas.map((area) => area.radiusM),
    [500],
  );
});

test('two rides that differ only inside a hidden area, and in their notes and sensors, give the same files', async (t) => {
  const { logbook } = await openDevice(t);
  await logbook.settings.update({ hiddenAreas: [{ id: 'home', ...BERLIN, radiusM: 500 }] });
  const files = [];
  for (const doorM of [400, -250]) {
    const { track } = straightRide(0, 2000, doorM, 2000, Math.round(doorM / 50) * 5);
    const ride = {
      track: { ...track, heartRateBpm: new Float64Array(track.length).fill(100 + doorM / 10) },
      pauses: [],
    };
    const { lat, lon, timeMs: takenAtMs } = pointAt(track, track.lon.lastIndexOf(track.lon[400]));
    const media = [
      {
        id: `${doorM}`,
        kind: 'photo',
        takenAtMs,
        lat,
        lon,
        placedBy: 'exif',
        assetId: 'asset',
        filePath: null,
      },
    ];
    const { id } = await logbook.trips.add(tripDraft({ ride, media, notes: `Door at ${doorM}` }));
    const { document, figures } = (await logbook.sharing.preview(id, false)).ride;
    assert.equal(document.track.segmentStarts.length, 2);
    const [gpx, kml] = await Promise.all(
      ['gpx', 'kml'].map((format) => logbook.exports.write(document, format)),
    );
    assert.match(textOf(kml), /Photo 1/);
    files.push([textOf(gpx), textOf(kml), figures]);
  }
  assert.deepEqual(files[0], files[1]);
});

test('showing the ends makes no area and still hides one on the way; Export stays complete', async (t) => {
  const { logbook } = await openDevice(t);
  const home = { id: 'home', ...BERLIN, radiusM: 500 };
  await logbook.settings.update({
    hiddenAreas: [home, { id: 'start', ...offsetByM(BERLIN, -2000, 0), radiusM: 500 }],
  });
  const trip = await logbook.trips.add(tripDraft({ ride: straightRide(-2000, 2000) }));
  const { ride, areas } = await logbook.sharing.preview(trip.id, true);
  assert.deepEqual(
    [areas, ride.document.track.length, logbook.settings.current().hiddenAreas.length],
    [[home], 600, 2],
  );
  assert.equal(coordinatesIn(textOf(await logbook.exports.exportTrip(trip.id, 'gpx'))).length, 801);
});

test('a ride that lies wholly inside has nothing to share', async (t) => {
  const { logbook } = await openDevice(t);
  const { id } = await logbook.trips.add(tripDraft({ ride: straightRide(0, 200, 0) }));
  assert.equal((await logbook.sharing.preview(id, false)).ride, null);
});

test('resizing makes no second circle, and a large one places the door less closely', async (t) => {
  const { sharing, settings } = (await openDevice(t)).logbook;
  const doors = Array.from({ length: 30 }, (_, i) => offsetByM(BERLIN, 10_000 * i, 0));
  const offsetsM = [];
  for (const [i, usual] of (await sharing.areas.hide(doors)).entries()) {
    const resize = async (radiusM) => {
      await sharing.areas.resize(usual.id, radiusM);
      const [area] = await sharing.areas.hide([doors[i]]);
      assert.equal(area.id, usual.id);
      return area;
    };
    const smallest = await resize(0);
    assert.ok(distanceBetweenM(smallest, doors[i]) <= smallest.radiusM - 149);
    const largest = await resize(2000);
    assert.ok(distanceBetweenM(largest, usual) + usual.radiusM <= largest.radiusM);
    offsetsM.push(distanceBetweenM(largest, doors[i]));
    assert.ok(distanceBetweenM(await resize(500), usual) < 1);
  }
  assert.equal(settings.current().hiddenAreas.length, doors.length);
  assert.ok(offsetsM.filter((m) => m > 300).length > doors.length / 2);
});

async function nearestSharedM({ sharing }, tripId, place, showsEnds = false) {
  const { track } = (await sharing.preview(tripId, showsEnds)).ride.document;
  return Math.min(...pointsOf(track).map((point) => distanceBetweenM(point, place)));
}

test('a GPS spike at either end does not take the place of the door', async (t) => {
  const { logbook } = await openDevice(t);
  const points = pointsOf(straightRide(0, 3000).track);
  for (const end of [points[0], points.at(-1)]) end.lat += 0.05;
  const { id } = await logbook.trips.add(tripDraft({ ride: { track: trackOf([points]), pauses: [] } }));
  for (const door of [points[1], points.at(-2)]) assert.ok((await nearestSharedM(logbook, id, door)) > 200);
});

test('merging the ways to work and home does not show the workplace', async (t) => {
  const { logbook } = await openDevice(t);
  const home = straightRide(3000, 0);
  const evening = {
    ...home,
    track: { ...home.track, timeMs: home.track.timeMs.map((ms) => ms + 8 * 3_600_000) },
  };
  const ids = [];
  for (const ride of [straightRide(0, 3000), evening])
    ids.push((await logbook.trips.add(tripDraft({ ride }))).id);
  const [{ id }] = await logbook.repair.apply(await logbook.repair.planMerge(ids));
  for (const showsEnds of [true, false])
    assert.ok((await nearestSharedM(logbook, id, offsetByM(BERLIN, 3000, 0), showsEnds)) > 249);
});

test('a name does not tell the starting time or place, and keeps what only looks like them', async (t) => {
  const { logbook } = await openDevice(t);
  for (const [name, shared = name] of [
    ['2024-05-01T08:12:33Z', '2024-05-01'],
    ['2024-05-01_08-12_Wed', '2024-05-01_Wed'],
    ['Track 20240501081233', 'Track 20240501'],
    ['Cycling 5/1/24, 8:12 AM', 'Cycling 5/1/24'],
    ['01.05.2024 17:45', '01.05.2024'],
    ['08:02:33', 'Ride'],
    ['Morning 9:58 loop', 'Morning loop'],
    ['Sortie 10h01', 'Sortie'],
    ['From 52.52001, 13.40495 to the lake', 'From to the lake'],
    ['Sub 3:00 attempt'],
    ['Alpe in 58:30, then 1:10:05'],
    ['Berlin, Germany, 6 Jan 2027'],
    ['2024-05-01 100 km'],
    ['42.19 km, 25.50 km/h'],
  ]) {
    const { id } = await logbook.trips.add(tripDraft({ name, ride: straightRide(0, 1500) }));
    assert.equal((await logbook.sharing.preview(id, false)).ride.document.name, shared);
  }
});

test('a disk too full to keep the area shares nothing', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const { id } = await logbook.trips.add(tripDraft({ ride: straightRide(0, 3000) }));
  await logbook.outbox.idle();
  ports.sql.failWrite(1);
  await assert.rejects(logbook.sharing.preview(id, false), /disk is full/);
});

test('a shared run or indoor ride does not pass for a road ride', async (t) => {
  const { trips, sharing, exports } = (await openDevice(t)).logbook;
  for (const [fields, type] of [
    [{ sport: 'running' }, 'running'],
    [{ isIndoor: true }, 'virtual_cycling'],
  ]) {
    const trip = await trips.add(tripDraft({ ride: straightRide(0, 5000), ...fields }));
    const { ride } = await sharing.preview(trip.id, false);
    assert.ok(textOf(await exports.write(ride.document, 'gpx')).includes(`<type>${type}</type>`));
  }
});

test('sharing an indoor ride keeps no area, and still hides ends that may be a real door', async (t) => {
  const { logbook } = await openDevice(t);
  const { id } = await logbook.trips.add(tripDraft({ isIndoor: true, ride: straightRide(0, 4000) }));
  const indoors = await logbook.sharing.preview(id, false);
  assert.deepEqual(logbook.settings.current().hiddenAreas, []);
  await logbook.trips.edit(id, { isIndoor: false });
  const outdoors = await logbook.sharing.preview(id, false);
  assert.equal(logbook.settings.current().hiddenAreas.length, 2);
  assert.deepEqual(indoors.ride.document.track, outdoors.ride.document.track);
});
