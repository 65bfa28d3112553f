import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { BERLIN } from '@bike/core/testing/rides';
import { tripDraft } from '../support/device.ts';
import { linesOf, shareLink, visit } from '../support/links.ts';
import { outing } from '../support/outings.ts';
import { openCloud, settle } from '../support/riders.ts';
import { openPair } from '../support/synced-pair.ts';

const eastwards = (fromM, toM, name = 'Stage') =>
  tripDraft({ name, ride: outing([{ to: [toM - fromM, 0] }], { start: offsetByM(BERLIN, fromM, 0) }).ride });
const isOpen = async (link) => (await visit(link)).isOpen;
/** The rides here are straight, so a line passes a place if its ends lie either side. */
const passes = async (link, eastM) =>
  (await linesOf(link)).some(
    (line) => distanceBetweenM(BERLIN, line[0]) < eastM && eastM < distanceBetweenM(BERLIN, line.at(-1)),
  );

async function sharedRide(t, options = {}) {
  const cloud = await openCloud(t, options);
  const device = await cloud.device();
  const trip = await device.logbook.trips.add(eastwards(0, 9000));
  return { cloud, device, trip, link: await shareLink(device, trip.id) };
}

async function sharedTour(t) {
  const cloud = await openCloud(t);
  const device = await cloud.device();
  const tours = await device.logbook.tours();
  const tourId = await tours.create('Eastwards');
  async function addStage(draft, { logbook } = device) {
    const trip = await logbook.trips.add(draft);
    await (await logbook.tours()).add(tourId, [trip.id]);
    await logbook.outbox.idle();
    return trip;
  }
  const link = await shareLink(device, tourId, { head: { kind: 'tour', title: 'Eastwards' } });
  return { cloud, device, tours, tourId, addStage, link };
}

test('a link that is revoked offline says so, and ends after a relaunch with a connection', async (t) => {
  const { device, link } = await sharedRide(t);
  device.ports.network.set('offline');
  await (await device.logbook.links()).revoke(link);
  await device.logbook.outbox.idle();
  assert.equal((await device.logbook.links()).known()[0].isRevoked, true);
  assert.ok(await isOpen(link));
  await device.relaunch();
  device.ports.network.set('unmetered');
  await device.logbook.resume();
  assert.ok(!(await isOpen(link)));
  assert.deepEqual((await device.logbook.links()).known(), []);
});

test('a trip that is deleted and erased while signed out loses its link at the next sign-in', async (t) => {
  const { cloud, device, trip, link } = await sharedRide(t);
  await device.logbook.backup.account.signOut();
  await device.logbook.trips.remove([trip.id]);
  await device.logbook.trips.erase([trip.id]);
  await device.logbook.outbox.idle();
  await cloud.signIn(device);
  assert.ok(!(await isOpen(link)));
});

for (const knowsOfIt of [true, false])
  test(`a link ends when another device deletes its trip, ${knowsOfIt ? 'after' : 'before'} hearing of the link`, async (t) => {
    const { a, b, trip } = await openPair(t);
    const link = await shareLink(a, trip.id);
    await settle(a, ...(knowsOfIt ? [b] : []));
    assert.ok(await isOpen(link));
    await b.logbook.trips.remove([trip.id]);
    await settle(b);
    assert.ok(!(await isOpen(link)));
  });

test('what a repair cuts off leaves the links: a ride’s and a tour’s both show the repaired trip', async (t) => {
  const { device, addStage, link } = await sharedTour(t);
  const trip = await addStage(eastwards(0, 9000));
  const ownLink = await shareLink(device, trip.id);
  await device.logbook.repair.applyTo(trip.id, { type: 'cut', ranges: [{ start: 0, end: 150 }] });
  await device.logbook.outbox.idle();
  for (const each of [ownLink, link])
    assert.deepEqual([await passes(each, 2000), await passes(each, 6000)], [false, true]);
});

const TRIM = { type: 'cut', ranges: [{ start: 0, end: 150 }] };

async function repaired({ logbook }, trip, repair = TRIM) {
  const [result] = await logbook.repair.applyTo(trip.id, repair);
  await logbook.outbox.idle();
  return result;
}

test('a link follows a trim with its new ends hidden, and follows the undoing', async (t) => {
  const { device, trip, link } = await sharedRide(t);
  await shareLink(device, trip.id, { choice: { showsEnds: true } });
  const trimmed = await repaired(device, trip);
  const newStartM = distanceBetweenM(BERLIN, { lat: trimmed.startLat, lon: trimmed.startLon });
  assert.deepEqual([await passes(link, newStartM + 100), await passes(link, 6000)], [false, true]);
  await device.logbook.repair.undo(trimmed.id);
  await device.logbook.outbox.idle();
  assert.ok(await passes(link, 1500));
});

test('sharing a trip that was repaired offline keeps its link', async (t) => {
  const { device, trip, link } = await sharedRide(t);
  device.ports.http.around = () => Promise.reject(new TypeError('No connection'));
  const trimmed = await repaired(device, trip);
  device.ports.http.around = (send) => send();
  assert.equal((await shareLink(device, trimmed.id)).url, link.url);
  assert.ok(!(await passes(link, 2000)));
});

test('a link ends rather than show riding that was in no preview, or half of its ride', async (t) => {
  const { device, trip, link } = await sharedRide(t);
  const part = await repaired(device, trip, { type: 'split', at: 200 });
  assert.ok(!(await isOpen(link)));
  const trimmed = await repaired(device, part, { type: 'cut', ranges: [{ start: 0, end: 20 }] });
  const later = await shareLink(device, trimmed.id);
  await device.logbook.repair.undo(trimmed.id);
  await device.logbook.outbox.idle();
  assert.ok(!(await isOpen(later)));
});

test('a link ends when its trip is merged with another', async (t) => {
  const { device, trip } = await sharedRide(t);
  const { repair, outbox } = device.logbook;
  const parts = await repair.applyTo(trip.id, { type: 'split', at: 200 });
  const link = await shareLink(device, parts[0].id);
  assert.ok(await isOpen(link));
  await repair.apply(await repair.planMerge(parts.map(({ id }) => id)));
  await outbox.idle();
  assert.ok(!(await isOpen(link)));
});

test('a link outlives a repair that reaches a second device', async (t) => {
  const { a, b, trip } = await openPair(t);
  const link = await shareLink(a, trip.id);
  await settle(a, b);
  const trimmed = await repaired(a, trip, { type: 'cut', ranges: [{ start: 0, end: 10 }] });
  await settle(a, b, a, b);
  assert.equal((await visit(link)).gpxUrls.length, 1);
  await b.logbook.trips.remove([trimmed.id]);
  await settle(b);
  assert.ok(!(await isOpen(link)));
});

test('a device that never synced lists and revokes a lost phone’s link', async (t) => {
  const { cloud, link } = await sharedRide(t);
  const { logbook } = await cloud.device();
  const links = await logbook.links();
  const [listed] = await links.list();
  assert.equal(listed.url, link.url);
  await links.revoke(listed);
  await logbook.outbox.idle();
  assert.ok(!(await isOpen(link)));
});

test('sharing again keeps the address, unless the link was revoked', async (t) => {
  const { device, trip, link } = await sharedRide(t);
  assert.ok(!(await passes(link, 50)));
  assert.equal((await shareLink(device, trip.id, { choice: { showsEnds: true } })).url, link.url);
  assert.ok(await passes(link, 50));
  await (await device.logbook.links()).revoke(link);
  assert.notEqual((await shareLink(device, trip.id)).url, link.url);
  assert.ok(!(await isOpen(link)));
});

test('a link that does not fit the quota is refused, and leaves nothing', async (t) => {
  const device = await (await openCloud(t, { quotaBytes: 100 })).device();
  const trip = await device.logbook.trips.add(eastwards(0, 9000));
  await assert.rejects(shareLink(device, trip.id), { code: 'quota_full' });
  await device.logbook.outbox.idle();
  assert.deepEqual(await (await device.logbook.links()).list(), []);
});

test('a place that is hidden later leaves the link, even when the new line does not fit', async (t) => {
  const { device, link } = await sharedRide(t);
  await device.logbook.sharing.areas.hide([offsetByM(BERLIN, 3000, 0)]);
  await device.logbook.outbox.idle();
  assert.deepEqual([await passes(link, 3000), await passes(link, 6000)], [false, true]);

  const full = () => Response.json({ error: 'quota_full', message: '' }, { status: 507 });
  device.ports.http.around = async (send, line) => (line.startsWith('PUT /cloud/links') ? full() : send());
  await device.logbook.sharing.areas.hide([offsetByM(BERLIN, 6000, 0)]);
  await device.logbook.outbox.idle();
  assert.ok(!(await isOpen(link)));
  assert.equal((await device.logbook.links()).known()[0].problem.code, 'quota_full');
});

test('a link whose ride is later hidden whole is listed as such, until some of it shows again', async (t) => {
  const { device, link } = await sharedRide(t);
  const { sharing, outbox, links } = device.logbook;
  const state = async () => {
    await outbox.idle();
    return { isOpen: await isOpen(link), isHidden: (await (await links()).list())[0].isHidden };
  };
  assert.deepEqual(await state(), { isOpen: true, isHidden: false });
  const wholeWay = Array.from({ length: 37 }, (_, i) => offsetByM(BERLIN, 250 * i, 0));
  const areas = await sharing.areas.hide(wholeWay);
  assert.deepEqual(await state(), { isOpen: false, isHidden: true });
  for (const { id } of areas.slice(12, 24)) await sharing.areas.remove(id);
  assert.deepEqual(await state(), { isOpen: true, isHidden: false });
});

test('a tour’s link grows, sends each stage once, and hides a new door on an earlier stage', async (t) => {
  const { device, tours, tourId, addStage, link } = await sharedTour(t);
  assert.match((await visit(link)).page, /nothing to see yet/);
  await addStage(eastwards(0, 9000, 'First day'));
  await addStage(eastwards(9000, 20_000, 'Second day'));
  assert.equal(device.ports.http.requests.filter((line) => line.startsWith('PUT /cloud/links')).length, 2);
  assert.ok(await passes(link, 4000));

  await addStage(eastwards(4000, 7000, 'Back again'));
  await tours.rename(tourId, 'There and back');
  await device.logbook.outbox.idle();
  const { page, gpxUrls } = await visit(link);
  assert.match(page, /<h1[^>]*>There and back/);
  assert.equal(gpxUrls.length, 3);
  assert.match(page, /max="(\d+)" value="\1"/, 'it opens where the rider has got to');
  assert.ok(!(await passes(link, 4000)));
});

test('a stage leaves the link when it is taken out, or erased offline, and the link ends with the tour', async (t) => {
  const { device, tours, tourId, addStage, link } = await sharedTour(t);
  const [first, second] = [await addStage(eastwards(0, 9000)), await addStage(eastwards(9000, 20_000))];
  await addStage(eastwards(20_000, 30_000, 'The one that stays'));
  device.ports.network.set('offline');
  await tours.takeOut(tourId, [first.id]);
  await device.logbook.trips.remove([second.id]);
  await device.logbook.trips.erase([second.id]);
  device.ports.network.set('unmetered');
  await settle(device);
  const { page, gpxUrls } = await visit(link);
  assert.equal(gpxUrls.length, 1);
  assert.match(page, /The one that stays/);

  await tours.remove(tourId);
  await device.logbook.outbox.idle();
  assert.ok(!(await isOpen(link)));
});

test('two devices each add their own stages to a tour’s link', async (t) => {
  const { cloud, device, addStage, link } = await sharedTour(t);
  const other = await cloud.device();
  await device.logbook.backup.sync.backUpAll();
  await other.logbook.backup.sync.restore();
  await settle(device, other);
  await addStage(eastwards(0, 9000));
  await addStage(eastwards(9000, 20_000), other);
  await settle(device, other, device, other);
  assert.equal((await visit(link)).gpxUrls.length, 2);
});

test('the link of an indoor ride lays no real map under a game’s roads', async (t) => {
  const { device, link } = await sharedRide(t);
  const indoor = await device.logbook.trips.add({ ...eastwards(20_000, 29_000), isIndoor: true });
  assert.match((await visit(link)).page, /data-engine/);
  assert.doesNotMatch((await visit(await shareLink(device, indoor.id))).page, /data-engine/);
});

const failing = (pattern) => (send, line) =>
  pattern.test(line) ? Promise.reject(new TypeError('No connection')) : send();

test('a revocation stands when another device has since moved the link to a repaired trip', async (t) => {
  const { a, b, trip } = await openPair(t);
  const link = await shareLink(a, trip.id);
  await settle(a, b);
  a.ports.http.around = failing(/./);
  await (await a.logbook.links()).revoke(link);
  await a.logbook.outbox.idle();
  b.ports.clock.advance(1000);
  await repaired(b, trip, { type: 'cut', ranges: [{ start: 0, end: 10 }] });
  await settle(b);
  a.ports.http.around = failing(/links/);
  await settle(a);
  a.ports.http.around = (send) => send();
  await a.logbook.resume();
  assert.ok(!(await isOpen(link)));
});

test('a device that has yet to hear that the ends were hidden does not show them again', async (t) => {
  const { a, b, trip } = await openPair(t);
  await shareLink(a, trip.id);
  await shareLink(a, trip.id, { choice: { showsEnds: true } });
  await settle(a, b);
  const link = await shareLink(a, trip.id);
  const hidden = await linesOf(link);
  b.ports.http.around = failing(/settings/);
  await b.logbook.trips.edit(trip.id, { notes: 'Tailwind' });
  await b.logbook.outbox.idle();
  assert.deepEqual((await linesOf(link))[0][0], hidden[0][0]);
});

test('two devices that each hide a place show neither, and the ride once they have heard of each other', async (t) => {
  const { a, b } = await openPair(t);
  const trip = await a.logbook.trips.add(eastwards(0, 9000));
  await a.logbook.backup.sync.backUpAll();
  const link = await shareLink(a, trip.id);
  await settle(a, b);
  async function hide(device, eastM) {
    device.ports.http.around = failing(/settings/);
    device.ports.clock.advance(eastM);
    await device.logbook.sharing.areas.hide([offsetByM(BERLIN, eastM, 0)]);
    await device.logbook.outbox.idle();
  }
  await hide(a, 3000);
  assert.deepEqual([await passes(link, 3000), await passes(link, 6000)], [false, true]);
  await hide(b, 6000);
  assert.ok(!(await isOpen(link)));
  for (const { logbook } of [a, b]) {
    await logbook.trips.edit(trip.id, { notes: 'Tailwind' });
    await logbook.outbox.idle();
    assert.ok(!(await isOpen(link)));
  }
  for (const { ports } of [a, b]) ports.http.around = (send) => send();
  await settle(a, b, a);
  assert.deepEqual(await Promise.all([3000, 4500, 6000].map((m) => passes(link, m))), [false, true, false]);
});

test('a device that has yet to hear that a whole ride is hidden does not show it again', async (t) => {
  const { a, b } = await openPair(t);
  const trip = await a.logbook.trips.add(eastwards(0, 3000));
  await a.logbook.backup.sync.backUpAll();
  const link = await shareLink(a, trip.id);
  await settle(a, b);
  assert.ok(await isOpen(link));
  b.ports.http.around = failing(/settings/);
  for (let eastM = 0; eastM < 3000; eastM += 50)
    await a.logbook.sharing.areas.hide([offsetByM(BERLIN, eastM, 0)]);
  await a.logbook.outbox.idle();
  assert.ok(!(await isOpen(link)));
  await b.logbook.trips.edit(trip.id, { notes: 'Tailwind' });
  await b.logbook.outbox.idle();
  assert.ok(!(await isOpen(link)));
});

test('a link ends when a device hears of it only after erasing its trip', async (t) => {
  const { a, b, trip } = await openPair(t);
  b.ports.network.set('offline');
  const link = await shareLink(a, trip.id);
  await settle(a);
  await b.logbook.trips.remove([trip.id]);
  await b.logbook.trips.erase([trip.id]);
  b.ports.network.set('unmetered');
  await settle(b);
  assert.ok(!(await isOpen(link)));
});
