import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { distanceToLegM } from '@bike/core/privacy/leg';
import { jittered } from '@bike/core/testing/journeys';
import { generateJpeg } from '@bike/core/testing/media-files';
import { seededRandom } from '@bike/core/testing/random';
import { BERLIN, generateRide } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { openDevice, tripDraft } from '@bike/logbook/testing/device';
import { linesOf, shareLink, visit } from '@bike/logbook/testing/links';
import { photoAt } from '@bike/logbook/testing/outings';
import { openCloud } from '@bike/logbook/testing/riders';
import { coordinatesIn, textOf } from '@bike/logbook/testing/shared-files';
import { i18n } from '@bike/messages/i18n';
import { HEAD } from '@bike/server/testing/links';
import { DOMParser } from '@xmldom/xmldom';
import { decodeHTML } from 'entities/decode';
import * as fc from 'fast-check';
import { decode } from 'fast-png';
import { cardOf } from '../src/card.ts';
import { filePage } from '../src/file-page.ts';

async function pageOf({ logbook }, tripId, photoIds = []) {
  const preview = await logbook.sharing.preview(tripId, false);
  if (!preview.ride) return null;
  const head = { ...HEAD, title: preview.ride.document.name };
  const render = (ride, photos) => filePage(head, ride, photos, i18n);
  return textOf(await (await logbook.links()).writePage(preview.ride, preview, photoIds, render));
}

const gpxIn = (page) => String(gunzipSync(Buffer.from(/data-packed="([^"]+)"/.exec(page)[1], 'base64')));
const scrubbedIn = (page) =>
  JSON.parse(decodeHTML(/data-steps="([^"]+)"/.exec(page)[1])).map(([, , , lon, lat]) => ({ lat, lon }));
const textAt = async (url) => (await fetch(url)).text();

test('the page of a five-hour ride is under 150 KB, and needs nothing else', async (t) => {
  const device = await openDevice(t);
  const track = jittered(generateRide({ points: 5 * 3600, sensors: true }).track, 1, seededRandom(1));
  const trip = await device.logbook.trips.add(tripDraft({ ride: { track, pauses: [] } }));
  const page = await pageOf(device, trip.id);
  t.diagnostic(`${Buffer.byteLength(page)} bytes`);
  assert.ok(Buffer.byteLength(page) < 150_000);
  assert.doesNotMatch(page, /https?:|(src|href)="(?!data:)/);
  const points = coordinatesIn(gpxIn(page));
  const lengthM = points.slice(1).reduce((sum, to, i) => sum + distanceBetweenM(points[i], to), 0);
  t.diagnostic(`${points.length} points`);
  assert.ok(lengthM > 0.97 * trip.distanceM);
});

test('neither a page nor a link holds a point, a line or a photo from a hidden area', async (t) => {
  const cloud = await openCloud(t);
  const device = await cloud.device();
  const { logbook, ports } = device;
  const start = fc.constantFrom(BERLIN, { lat: -16.8, lon: 179.999 }, { lat: 78.2, lon: 15.6 });
  const spot = fc.record({ at: fc.nat(1499), radiusM: fc.integer({ min: 400, max: 900 }) });
  const seen = { rides: 0, photos: 0 };
  await fc.assert(
    fc.asyncProperty(fc.nat(), start, fc.array(spot, { maxLength: 2 }), async (seed, from, spots) => {
      const ride = generateRide({
        seed,
        start: from,
        points: 1500,
        stops: [{ atPoint: 500, seconds: 1500 }],
      });
      const at = (index) => pointAt(ride.track, index);
      await logbook.settings.update({
        hiddenAreas: spots.map(({ at: i, radiusM }) => ({
          id: ports.newId(),
          lat: at(i).lat,
          lon: at(i).lon,
          radiusM,
        })),
      });
      const media = [0, 250, 1000, 1499, ...spots.map((each) => each.at)].map((index) => {
        const bytes = generateJpeg({ position: at(index) });
        const { assetId } = ports.mediaLibrary.add({ takenAtMs: at(index).timeMs, bytes });
        return { ...photoAt(at(index), ports.newId()), assetId };
      });
      const photoIds = media.map(({ id }) => id);
      const trip = await logbook.trips.add(tripDraft({ ride, media, notes: 'Key under the mat' }));
      const file = await pageOf(device, trip.id, photoIds);
      if (!file) return;
      const link = await shareLink(device, trip.id, { choice: { photoIds } });
      const { page, gpxUrls, photoUrls } = await visit(link);
      const gpx = await textAt(gpxUrls[0]);
      const lines = await linesOf(link);

      const areas = logbook.settings.current().hiddenAreas;
      const isClear = (place) => areas.every((area) => distanceBetweenM(area, place) > area.radiusM);
      assert.ok([0, 500, 1499].every((door) => !isClear(at(door))));
      assert.equal(gpxIn(file), gpx.replaceAll(HEAD.title, trip.name));
      assert.ok(
        [...coordinatesIn(gpx), ...scrubbedIn(file), ...scrubbedIn(page), ...lines.flat()].every(isClear),
      );
      for (const line of lines)
        assert.ok(
          line
            .slice(1)
            .every((to, i) => areas.every((area) => distanceToLegM(area, line[i], to) > area.radiusM)),
        );
      assert.ok(photoUrls.length <= media.filter(isClear).length);
      assert.equal(file.split('<img').length - 1, photoUrls.length);
      assert.doesNotMatch(file + page + gpx, /under the mat/);
      seen.rides++;
      seen.photos += photoUrls.length;
      await logbook.trips.remove([trip.id]);
    }),
    { seed: 22, numRuns: Number(process.env.PROPERTY_RUNS ?? 12) },
  );
  assert.ok(seen.rides > 5 && seen.photos > 5);
});

test('a name full of markup stays text in the page, the preview card, the GPX and its file name', async (t) => {
  const name = `</title></script><img src=x onerror=alert(1)>"'><!-- &amp; $& {x}`;
  const device = await (await openCloud(t)).device();
  const trip = await device.logbook.trips.add(tripDraft({ name, ride: { points: 1500 } }));
  const tours = await device.logbook.tours();
  const tourId = await tours.create(name);
  await tours.add(tourId, [trip.id]);
  const ride = await visit(await shareLink(device, trip.id, { head: { title: name } }));
  const tour = await visit(await shareLink(device, tourId, { head: { kind: 'tour', title: name } }));

  for (const page of [await pageOf(device, trip.id), ride.page, tour.page]) {
    const document = new DOMParser().parseFromString(page, 'text/html');
    const all = (tag) => [...document.getElementsByTagName(tag)];
    for (const element of [...all('title'), ...all('h1'), ...all('h2')])
      assert.equal(element.textContent, name);
    assert.deepEqual([all('h1').length, all('img').length, all('script').length], [1, 0, 2]);
    const card = all('meta').find((meta) => meta.getAttribute('property') === 'og:title');
    if (page.includes('lines.json')) assert.equal(card.getAttribute('content'), name);
  }
  const gpx = await fetch(ride.gpxUrls[0]);
  assert.match(gpx.headers.get('content-disposition'), /^attachment; filename\*=UTF-8''(%\w\w)+$/);
  const names = new DOMParser().parseFromString(await gpx.text(), 'text/xml').getElementsByTagName('name');
  assert.equal(names[0].textContent, name);
});

test('a link counts as its sharer does, and shows a route without date, time or height', async (t) => {
  const device = await (await openCloud(t)).device();
  const trip = await device.logbook.trips.add(
    tripDraft({ ride: { points: 1500, times: false, elevation: false } }),
  );
  const { page } = await visit(
    await shareLink(device, trip.id, { head: { language: 'de', locale: 'de-DE', units: 'imperial' } }),
  );
  assert.match(page, /<html lang="de">/);
  assert.match(page, /og:description" content="\d+,\d mi"/);
  assert.doesNotMatch(page, /NaN|1970/);
});

test('the preview card has the route, and under it the profile where there is one', () => {
  const lines = [
    [
      [52, 13, null, null],
      [52.1, 13.1, null, null],
    ],
  ];
  for (const elevM of [[0, 100], null]) {
    const ride = { lines, totals: { distanceM: 13_000 }, profile: { elevM, speedMps: null } };
    const { data, width, height } = decode(cardOf(HEAD, [ride]));
    const isDrawn = (x, y) => data[y * width + x] > 0;
    assert.ok(data.includes(15));
    assert.deepEqual([isDrawn(10, height - 80), isDrawn(width - 10, height - 80)], [false, elevM !== null]);
  }
});
