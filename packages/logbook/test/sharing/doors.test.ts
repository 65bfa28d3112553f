import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, offsetByM, wrapLon } from '@bike/core/geo/distance';
import { BERLIN, RIDE_START_MS } from '@bike/core/testing/rides';
import { pointsOf } from '@bike/core/testing/journeys';
import { trackOf } from '@bike/core/testing/tracks';
import { segmentsOf } from '@bike/core/track/track';
import * as fc from 'fast-check';
import { openDevice, tripDraft } from '../support/device.ts';
import { outing, photoAt } from '../support/outings.ts';
import { coordinatesIn, shapesIn, textOf } from '../support/shared-files.ts';

const HOWS = ['still', 'jitter', 'silence', 'gap', 'mixed'];
/** An area holds a door 200 m deep, and a stay is located from fixes that wander. */
const HIDDEN_M = 180;
const at = (eastM, northM = 0) => offsetByM(BERLIN, eastM, northM);
const viaStay = (stay) => outing([{ to: [3000, 0] }, stay, { to: [6000, 0] }]).ride;

/** A place every 20 m along a line. */
function walk(line) {
  return line.flatMap((to, i) => {
    const from = line[i - 1] ?? to;
    const count = Math.ceil(distanceBetweenM(from, to) / 20) || 1;
    return Array.from({ length: count }, (_, n) => ({
      lat: from.lat + ((to.lat - from.lat) * (n + 1)) / count,
      lon: from.lon + (wrapLon(to.lon - from.lon) * (n + 1)) / count,
    }));
  });
}

/** Every place that the GPX, the KML, the picture and the name show. */
async function placesSharedBy({ exports }, { document, outline }) {
  const texts = await Promise.all(
    ['gpx', 'kml'].map(async (format) => textOf(await exports.write(document, format))),
  );
  const drawn = segmentsOf(outline).map(({ start, end }) => pointsOf(outline).slice(start, end));
  return [...[...texts.flatMap(shapesIn), ...drawn].flatMap(walk), ...texts.flatMap(coordinatesIn)];
}

const nearestM = (places, door) =>
  places.reduce((least, place) => Math.min(least, distanceBetweenM(place, door)), Infinity);

async function share(logbook, draft, ...choices) {
  const { id } = await logbook.trips.add(tripDraft(draft));
  return again(logbook, id, ...choices);
}

async function again(logbook, id, showsEnds = false, stayIds = []) {
  const preview = await logbook.sharing.preview(id, showsEnds, stayIds);
  return { id, ...preview, places: preview.ride ? await placesSharedBy(logbook, preview.ride) : [] };
}

test('nothing in any shared file lies near a place where the rider started, ended or stayed', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const metres = fc.integer({ min: -3000, max: 3000 });
  const leg = fc.record({
    to: fc.tuple(metres, metres),
    everyS: fc.constantFrom(4, 4, 30, 400),
    stayS: fc.constantFrom(0, 300, 1200, 1500, 3600),
    how: fc.constantFrom(...HOWS),
  });
  const start = fc.constantFrom(BERLIN, { lat: -16.8, lon: 179.999 }, { lat: 78.2, lon: 15.6 });
  const seen = { rides: 0, stays: 0, pins: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      start,
      fc.array(leg, { minLength: 2, maxLength: 4 }),
      async (seed, from, legs) => {
        // Rides come in fours from one spot, so that some meet the areas of others.
        const origin = { lat: from.lat - Math.floor(seen.rides / 4), lon: from.lon };
        const steps = legs.flatMap(({ to, everyS, stayS, how }) => [
          { to, everyS },
          ...(stayS ? [{ stayS, how }] : []),
        ]);
        const { ride, doors } = outing(steps, { start: origin, seed });
        const spots = [...doors, ...pointsOf(ride.track).filter((_, i) => i % 100 === 50)];
        const media = spots.map((spot) => photoAt(spot, ports.newId()));
        const name = `${origin.lon.toFixed(5)}, ${origin.lat.toFixed(5)}`;
        const shared = await share(logbook, { ride, media, name, notes: name });
        for (const door of doors) assert.ok(nearestM(shared.places, door) > HIDDEN_M);
        for (const area of logbook.settings.current().hiddenAreas)
          assert.ok(nearestM(shared.places, area) > area.radiusM);
        seen.rides += shared.ride ? 1 : 0;
        seen.stays += shared.stays.length;
        seen.pins += shared.ride?.document.media.length ?? 0;
      },
    ),
    { seed: 13, numRuns: 40 },
  );
  assert.ok(seen.rides > 25 && seen.stays > 25 && seen.pins > 25, JSON.stringify(seen));
});

test('a stay counts from 20 minutes, whatever the receiver did meanwhile', async (t) => {
  const { logbook } = await openDevice(t);
  for (const how of HOWS)
    assert.deepEqual((await share(logbook, { ride: viaStay({ stayS: 1020, how }) })).stays, [], how);
  for (const how of HOWS) {
    for (const stayS of [1200, 8.7 * 3600]) {
      const { stays, places, ride } = await share(logbook, { ride: viaStay({ stayS, how }) });
      assert.equal(stays.length, 1, how);
      assert.ok(
        distanceBetweenM(stays[0].place, at(3000)) < 30 && Math.abs(stays[0].durationS - stayS) < 120,
      );
      assert.ok(nearestM(places, at(3000)) > 200);
      assert.equal(ride.document.track.segmentStarts.length, 2, 'no stray fix is left round the area');
      assert.ok(ride.figures.totalS < 1200);
    }
  }
});

test('a last fix that strays indoors does not take the place of the door', async (t) => {
  const { logbook } = await openDevice(t);
  const points = pointsOf(outing([{ to: [3000, 0] }, { stayS: 300 }]).ride.track);
  Object.assign(points.at(-1), at(3450));
  const { places } = await share(logbook, { ride: { track: trackOf([points]), pauses: [] } });
  assert.ok(nearestM(places, at(3000)) > 200);
});

test('laps, and a tracker that reports twice an hour, are no stays', async (t) => {
  const { logbook } = await openDevice(t);
  const lap = [{ to: [3400, 0] }, { to: [3400, 300] }, { to: [3000, 300] }, { to: [3000, 0] }];
  const laps = [{ to: [3000, 0] }, ...Array(12).fill(lap).flat(), { to: [0, 0] }];
  for (const steps of [laps, [{ to: [90_000, 0], everyS: 1800 }]]) {
    const { id } = await logbook.trips.add(tripDraft({ ride: outing(steps).ride }));
    assert.deepEqual((await logbook.sharing.preview(id, false)).stays, []);
  }
});

test('the door between two merged rides an hour apart is hidden', async (t) => {
  const { logbook } = await openDevice(t);
  const there = outing([{ to: [3000, 0] }]).ride;
  const { track } = outing([{ to: [0, 3000] }], { start: at(3000) }).ride;
  const onward = { track: { ...track, timeMs: track.timeMs.map((ms) => ms + 4_200_000) }, pauses: [] };
  const ids = [];
  for (const ride of [there, onward]) ids.push((await logbook.trips.add(tripDraft({ ride }))).id);
  const [{ id }] = await logbook.repair.apply(await logbook.repair.planMerge(ids));
  assert.ok(nearestM((await again(logbook, id)).places, at(3000)) > 249);
});

test('a ride that was marked as a route keeps its stay hidden', async (t) => {
  const { logbook } = await openDevice(t);
  const { places } = await share(logbook, { kind: 'route', ride: viaStay({ stayS: 3600 }) });
  assert.ok(nearestM(places, at(3000)) > 249);
});

test('showing a café shows no other door, and nothing while its area holds one', async (t) => {
  const { logbook } = await openDevice(t);
  await logbook.settings.update({ hiddenAreas: [{ id: 'home', ...BERLIN, radiusM: 500 }] });
  const eastsM = [2000, 4000, 250];
  const { ride } = outing([...eastsM.flatMap((m) => [{ to: [m, 0] }, { stayS: 1800 }]), { to: [0, 0] }]);
  const { id, stays } = await share(logbook, { ride });
  const shownWith = async (...choices) => {
    const { places, ...preview } = await again(logbook, id, ...choices);
    const isShown = [0, ...eastsM].map((m) => nearestM(places, at(m)) < 200);
    assert.deepEqual([!preview.hidesAnEnd, ...preview.stays.map((stay) => !stay.isHidden)], isShown);
    return isShown;
  };
  assert.deepEqual(await shownWith(false, [stays[0].id]), [false, true, false, false]);
  assert.deepEqual(await shownWith(false, [stays[2].id]), [false, false, false, false]);
  assert.deepEqual(await shownWith(true), [false, false, false, false]);
  assert.deepEqual(await shownWith(true, [stays[2].id]), [true, false, false, true]);
});

test('a sparse line breaks at an area, and does not tell how long the way through took', async (t) => {
  const { logbook } = await openDevice(t);
  await logbook.settings.update({ hiddenAreas: [{ id: 'home', ...at(9000), radiusM: 500 }] });
  const { ride, areas, places } = await share(logbook, {
    ride: outing([{ to: [18_000, 0], everyS: 400 }]).ride,
  });
  assert.ok(areas.some(({ id }) => id === 'home') && nearestM(places, at(9000)) > 500);
  const { segmentStarts, timeMs } = ride.document.track;
  assert.deepEqual([segmentStarts, timeMs[4] - timeMs[3]], [[0, 4], 1000]);
});

test('only the photos taken on the shared part of the ride have a place in the KML', async (t) => {
  const { logbook } = await openDevice(t);
  const afterS = (seconds) => RIDE_START_MS + seconds * 1000;
  const media = Object.entries({
    view: { ...at(1500, 50), timeMs: afterS(300) },
    holiday: { lat: 38.72, lon: -9.14, timeMs: afterS(-30 * 86_400) },
    friend: { ...at(1500, 3000), timeMs: afterS(300) },
    overnight: { ...at(4500), timeMs: afterS(-86_400) },
    indoors: { ...at(3900), timeMs: afterS(1500) },
  }).map(([id, spot]) => photoAt(spot, id));
  const { ride } = await share(logbook, { ride: viaStay({ stayS: 3600 }), media });
  assert.deepEqual(ride.document.media, [{ kind: 'photo', ...at(1500, 50) }]);
});
