import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { openDevice, tripDraft } from '../support/device.ts';
import { liveTrips, openCloud, settle } from '../support/riders.ts';

const RIDE = generateRide();
/** The same road again, so that only its time tells which ride a photo is from. */
const LATER_RIDE = generateRide({ startMs: RIDE_START_MS + 3_600_000 });
const TRIM = { type: 'cut', ranges: [{ start: 400, end: 600 }] };
const SPLIT = { type: 'split', at: 300 };

function photoAt(index, { track } = RIDE) {
  const { lat, lon, timeMs } = pointAt(track, index);
  const id = crypto.randomUUID();
  return {
    id,
    kind: 'photo',
    takenAtMs: timeMs ?? index,
    lat,
    lon,
    placedBy: 'exif',
    assetId: id,
    filePath: null,
  };
}

async function setUp(t, draft, change) {
  const device = await openDevice(t);
  const { trips, repair } = device.logbook;
  const original = await trips.add(tripDraft({ ride: RIDE, name: 'Lake', notes: 'Windy', ...draft }));
  return { device, trips, repair, original, results: await repair.applyTo(original.id, change) };
}

async function setUpMerge(t, first, second) {
  const { trips, repair } = (await openDevice(t)).logbook;
  const out = await trips.add(
    tripDraft({ ride: RIDE, name: 'Out', notes: 'Windy', bike: 'Tourer', ...first }),
  );
  const back = await trips.add(
    tripDraft({ ride: LATER_RIDE, name: 'Back', notes: 'Rain', bike: 'Hired', ...second }),
  );
  const [merged] = await repair.apply(await repair.planMerge([back.id, out.id]));
  return { trips, repair, merged };
}

for (const [what, change] of Object.entries({
  'a trim': TRIM,
  'a cut': { type: 'cut', ranges: [{ start: 250, end: 350 }] },
  'a removed spike': { type: 'despike', ranges: [{ start: 250, end: 251 }] },
  'a split': SPLIT,
})) {
  test(`undo of ${what} keeps the name, notes, bike and photos added since, also after a relaunch`, async (t) => {
    const [early, added, late] = [photoAt(100), photoAt(200), photoAt(500)];
    const { device, trips, original, results } = await setUp(t, { media: [early, late] }, change);
    const labels = { name: 'With Ana', notes: 'Windy\nFlat tyre', bike: 'Gravel' };
    await trips.edit(results[0].id, { ...labels, attach: [added] });
    const logbook = await device.relaunch();
    const [restored] = await logbook.repair.undo(results.at(-1).id);
    assert.partialDeepStrictEqual(restored, {
      ...labels,
      id: original.id,
      pointCount: 600,
      deletedAtMs: null,
    });
    assert.deepEqual(await logbook.trips.media(original.id), [early, added, late]);
  });
}

test('undo of an untouched split or merge gives each trip its own labels back', async (t) => {
  const name = `${'x'.repeat(75)} long`;
  const split = await setUp(t, { name }, SPLIT);
  assert.partialDeepStrictEqual(await split.repair.undo(split.results[0].id), [{ name, notes: 'Windy' }]);
  const { repair, merged } = await setUpMerge(t, {}, { inTotals: false });
  assert.partialDeepStrictEqual(await repair.undo(merged.id), [
    { name: 'Out', notes: 'Windy', bike: 'Tourer', inTotals: true },
    { name: 'Back', notes: 'Rain', bike: 'Hired', inTotals: false },
  ]);
});

test('undo of a split keeps what was added to either part', async (t) => {
  const { trips, repair, original, results } = await setUp(t, { bike: 'Tourer' }, SPLIT);
  const photos = [photoAt(100), photoAt(500)];
  await trips.edit(results[0].id, { name: 'Out', notes: 'Windy\nFlat tyre', attach: [photos[0]] });
  await trips.edit(results[1].id, { name: 'Back', notes: 'Windy\nCake', bike: 'Hired', attach: [photos[1]] });
  assert.partialDeepStrictEqual(await repair.undo(results[0].id), [
    { name: 'Out / Back', notes: 'Windy\nFlat tyre\n\nCake', bike: 'Hired' },
  ]);
  assert.deepEqual(await trips.media(original.id), photos);
});

test('undo of a merge gives words to the first part, the bike to both, and each photo to its ride', async (t) => {
  const { trips, repair, merged } = await setUpMerge(t);
  const photos = [photoAt(100), photoAt(100, LATER_RIDE)];
  const notes = `${merged.notes}\nCake`;
  await trips.edit(merged.id, { name: 'Day out', notes, bike: 'Gravel', inTotals: false, attach: photos });
  const restored = await repair.undo(merged.id);
  assert.partialDeepStrictEqual(restored, [
    { name: 'Day out', notes: 'Windy\n\nCake', bike: 'Gravel', inTotals: false },
    { name: 'Back', notes: 'Rain', bike: 'Gravel', inTotals: false },
  ]);
  assert.deepEqual(await Promise.all(restored.map(({ id }) => trips.media(id))), [[photos[0]], [photos[1]]]);
});

test('undo of a merge of routes gives a photo to the nearer one', async (t) => {
  const route = generateRide({ times: false });
  const { trips, repair, results } = await setUp(t, { ride: route }, SPLIT);
  const [merged] = await repair.apply(await repair.planMerge(results.map(({ id }) => id)));
  const photo = photoAt(500, route);
  await trips.edit(merged.id, { attach: [photo] });
  await repair.undo(merged.id);
  assert.deepEqual(await Promise.all(results.map(({ id }) => trips.media(id))), [[], [photo]]);
});

test('what was removed since stays removed, and a photo attached anew is there once', async (t) => {
  const [removed, leftBehind] = [photoAt(100), photoAt(500)];
  const { trips, repair, original, results } = await setUp(
    t,
    { media: [removed, leftBehind], bike: 'Tourer' },
    TRIM,
  );
  const attach = [{ ...leftBehind, id: 'anew' }];
  await trips.edit(results[0].id, { notes: '', bike: null, detachIds: [removed.id], attach });
  assert.partialDeepStrictEqual(await repair.undo(results[0].id), [{ notes: '', bike: null }]);
  assert.deepEqual(await trips.media(original.id), [leftBehind]);
});

test('changes come back through one repair after another', async (t) => {
  const { trips, repair, results } = await setUp(t, {}, SPLIT);
  const [trimmed] = await repair.applyTo(results[1].id, { type: 'cut', ranges: [{ start: 0, end: 20 }] });
  await trips.edit(trimmed.id, { name: 'Back', attach: [photoAt(500)] });
  await repair.undo(trimmed.id);
  const [restored] = await repair.undo(results[1].id);
  assert.deepEqual([restored.name, (await trips.media(restored.id)).length], ['Back', 1]);
});

test('an original that was restored by hand is not undone to later', async (t) => {
  const { trips, repair, original, results } = await setUp(t, {}, TRIM);
  await trips.restore([original.id]);
  await trips.remove([original.id]);
  assert.equal(await repair.undoable(results[0].id), null);
});

test('a name given on another device survives the undo on both', async (t) => {
  const cloud = await openCloud(t);
  const [phone, tablet] = [await cloud.device(), await cloud.device()];
  const { id } = await phone.logbook.trips.add(tripDraft({ ride: RIDE }));
  await phone.logbook.backup.sync.upload(id);
  await settle(phone);
  await tablet.logbook.backup.sync.restore();
  const [trimmed] = await phone.logbook.repair.applyTo(id, TRIM);
  await settle(phone, tablet);
  await tablet.logbook.trips.edit(trimmed.id, { name: 'With Ana' });
  await settle(tablet, phone);
  await phone.logbook.repair.undo(trimmed.id);
  await settle(phone, tablet);
  for (const device of [phone, tablet]) {
    assert.deepEqual(
      (await liveTrips(device)).map((trip) => [trip.id, trip.name]),
      [[id, 'With Ana']],
    );
  }
});
