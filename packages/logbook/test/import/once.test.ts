import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bytesSource } from '@bike/core/formats/packing/bytes';
import { generateJpeg } from '@bike/core/testing/media-files';
import { seededRandom } from '@bike/core/testing/random';
import { bytesOf, deviceFit, stravaGpx } from '@bike/core/testing/route-files';
import { DAY_MS } from '@bike/core/time/durations';
import { joinTracks, sliceTrack } from '@bike/core/track/edit';
import { importAll, offer, offerContent, tripsOf } from '../support/archives.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { openCloud, settle } from '../support/riders.ts';
import { activitiesCsv, trackOfDay, zipOf } from '../support/strava-archive.ts';

const track = trackOfDay(0, 400);
const gpx = (of = track) => [offerContent('ride.gpx', stravaGpx(of))];
const previewOf = ({ imports }, content) => imports.preview(bytesSource(bytesOf(content)));
const namesOf = async (device) => (await tripsOf(device)).map(({ name }) => name);
const stravaExport = (listing) => [
  offerContent(
    'export.zip',
    zipOf({
      'activities.csv': activitiesCsv([{ path: 'activities/1.fit', ...listing }]),
      'activities/1.fit': deviceFit(track),
      'media/a.jpg': generateJpeg({ seed: 1 }),
    }),
  ),
];

for (const repair of [
  { type: 'split', at: 200 },
  { type: 'cut', ranges: [{ start: 100, end: 400 }] },
]) {
  test(`after a ${repair.type}, even with the original erased, no file of the ride comes in again, and Undo takes what is left`, async (t) => {
    const device = await openDevice(t);
    const { logbook } = device;
    const { results } = await importAll(logbook, gpx());
    const parts = await logbook.repair.applyTo(results[0].tripId, repair);
    await logbook.trips.erase([results[0].tripId]);
    for (const content of [stravaGpx(track), deviceFit(sliceTrack(track, { start: 5, end: 395 }))]) {
      const { duplicateOf, isDuplicateInPart } = await previewOf(logbook, content);
      assert.deepEqual([parts.some(({ id }) => id === duplicateOf.id), isDuplicateInPart], [true, false]);
    }
    assert.deepEqual(new Set(await logbook.imports.bulk.undoable()), new Set(parts.map(({ id }) => id)));
    await logbook.imports.bulk.undo();
    await logbook.outbox.idle();
    assert.deepEqual(await tripsOf(device), []);
  });
}

test('Undo leaves a ride that was merged with one from elsewhere, and says so', async (t) => {
  const device = await openDevice(t);
  const { trips, repair, imports, outbox } = device.logbook;
  const own = await trips.add(tripDraft({ name: 'Own', ride: { startMs: track.timeMs[0] - 3_600_000 } }));
  const { results } = await importAll(device.logbook, gpx());
  await repair.apply(await repair.planMerge([own.id, results[0].tripId]));
  assert.deepEqual(await imports.bulk.undoable(), []);
  await imports.bulk.undo();
  await outbox.idle();
  assert.deepEqual(await namesOf(device), ['Own']);
  assert.partialDeepStrictEqual(await imports.bulk.report(), [
    { outcome: 'kept', remarks: [{ code: 'merged-since', name: 'Own' }] },
  ]);
});

test('Undo leaves the part of a ride that was there before its whole file came', async (t) => {
  const device = await openDevice(t);
  const { imports, outbox } = device.logbook;
  const part = stravaGpx(sliceTrack(track, { start: 0, end: 100 }));
  await imports.save(await previewOf(device.logbook, part), 'Rescued');
  const { results } = await importAll(device.logbook, gpx());
  assert.deepEqual(await imports.bulk.undoable(), [results[0].tripId]);
  await imports.bulk.undo();
  await outbox.idle();
  assert.deepEqual(await namesOf(device), ['Rescued']);
});

test('Restore all brings back the last form of a ride, and another form can take its place', async (t) => {
  const device = await openDevice(t);
  const { trips, repair } = device.logbook;
  const original = await trips.add(tripDraft({ name: 'Ride' }));
  const parts = await repair.applyTo(original.id, { type: 'split', at: 300 });
  await trips.remove(parts.map(({ id }) => id));
  assert.equal(await repair.restoreOnce(await trips.deletedIds()), 2);
  assert.deepEqual(await namesOf(device), ['Ride (1)', 'Ride (2)']);
  assert.equal((await repair.rivalsOf(original.id)).length, 2);
  await repair.restoreInstead(original.id);
  assert.deepEqual(await namesOf(device), ['Ride']);
});

test('a longer ride of which a part is there comes in outside the totals', async (t) => {
  const device = await openDevice(t);
  await importAll(device.logbook, gpx(sliceTrack(track, { start: 0, end: 200 })));
  const { results } = await importAll(device.logbook, gpx());
  assert.equal(results[0].remarks[0].code, 'partly-there');
  assert.equal((await device.logbook.overview.period('all')).summary.trips, 1);
});

test('a ride takes the name, bike and photos of a later archive, but not against the rider', async (t) => {
  const device = await openDevice(t);
  const { trips, media } = device.logbook;
  await trips.add(tripDraft({ bike: 'Gravel' }));
  const [{ tripId }] = (await importAll(device.logbook, gpx())).results;
  const listing = { name: 'To the lake', gear: 'gravel', media: ['media/a.jpg'] };
  const labels = async () => {
    const { name, bike } = await trips.get(tripId);
    return [name, bike, (await trips.media(tripId)).length];
  };
  for (let round = 0; round < 2; round++) {
    assert.equal((await importAll(device.logbook, stravaExport(listing))).imported, 0);
    assert.deepEqual(await labels(), ['To the lake', 'Gravel', 1]);
  }
  await trips.edit(tripId, { name: 'Mine', bike: null });
  await media.detach(tripId, (await trips.media(tripId))[0].id);
  await importAll(device.logbook, stravaExport(listing));
  assert.deepEqual(await labels(), ['Mine', null, 0]);
});

const SEEDS = process.env.CI ? 60 : 10;

test('no order of importing, repairing, undoing, deleting and restoring counts a metre twice unasked', async () => {
  const days = [0, 1].map((day) => trackOfDay(day, 400));
  // Each day as one file in two formats, from a device that started late, and as two overlapping halves.
  const files = days.flatMap((day) => [
    stravaGpx(day),
    deviceFit(day),
    ...[
      [10, 400],
      [0, 250],
      [150, 400],
    ].map(([start, end]) => stravaGpx(sliceTrack(day, { start, end }))),
  ]);
  for (let seed = 1; seed <= SEEDS; seed++) {
    const random = seededRandom(seed);
    const oneOf = (items) => items[Math.floor(random() * items.length)];
    const device = await openDevice();
    const { logbook } = device;
    const { trips, repair, imports, exports, outbox } = logbook;
    let archive = null;
    const repaired = (trip, change) =>
      trip?.pointCount > 80 && repair.applyTo(trip.id, change(trip.pointCount));
    const actions = {
      bulk: () =>
        importAll(
          logbook,
          [0, 1].map((i) => offerContent(`${i}.gpx`, oneOf(files))),
        ),
      async single() {
        const preview = await previewOf(logbook, oneOf(files));
        if (!preview.duplicateOf) await imports.save(preview);
      },
      split: (trip) => repaired(trip, (count) => ({ type: 'split', at: count >> 1 })),
      trim: (trip) =>
        repaired(trip, (count) => ({ type: 'cut', ranges: [{ start: count >> 1, end: count }] })),
      async merge(trip, other) {
        const plan = trip && (await repair.planMerge([trip.id, other.id]));
        if (plan && !plan.problem) await repair.apply(plan);
      },
      undoRepair: async (trip) => trip && (await repair.undoable(trip.id)) && repair.undo(trip.id),
      undoImport: () => imports.bulk.undo().then(outbox.idle),
      remove: (trip) => trip && trips.remove([trip.id]),
      restoreAll: async () => repair.restoreOnce(await trips.deletedIds()),
      async replace() {
        const id = oneOf(await trips.deletedIds());
        if (id) await repair.restoreInstead(id);
      },
      expire: () => (device.clock.advance(31 * DAY_MS), trips.eraseExpired()),
      export: async () => (archive = (await exports.exportEverything()).file),
      importArchive: () => archive && importAll(logbook, [offer(archive)]),
    };
    const done = [];
    for (let step = 0; step < 30; step++) {
      const before = await tripsOf(device);
      done.push(step < 2 ? 'bulk' : oneOf(Object.keys(actions)));
      await actions[done.at(-1)](oneOf(before), oneOf(before));
      const seen = new Set();
      for (const trip of (await tripsOf(device)).filter(({ inTotals }) => inTotals)) {
        const { timeMs, segmentStarts } = (await trips.ride(trip.id)).track;
        for (const [index, ms] of timeMs.entries()) {
          if (segmentStarts.includes(index)) continue;
          assert.ok(!seen.has(ms), `seed ${seed}: ${done.join(', ')}`);
          seen.add(ms);
        }
      }
    }
    await device.dispose();
  }
});

for (const backsUpNew of [false, true]) {
  test(`undoing an import leaves a ride that the backup had too (${backsUpNew ? 'backed up' : 'local'})`, async (t) => {
    const cloud = await openCloud(t);
    const [a, b] = [await cloud.device(), await cloud.device()];
    await importAll(a.logbook, gpx());
    await a.logbook.backup.sync.backUpAll();
    await settle(a);
    const { imports, backup } = b.logbook;
    await importAll(b.logbook, gpx());
    if (backsUpNew) await backup.sync.backUpAll();
    await backup.sync.restore();
    await settle(b);
    await imports.bulk.undo();
    for (const device of [b, a]) {
      await settle(device);
      assert.equal((await tripsOf(device)).length, 1);
    }
    assert.partialDeepStrictEqual(await imports.bulk.report(), [
      { outcome: 'kept', remarks: [{ code: 'also-from-elsewhere' }] },
    ]);
  });
}

for (const trimsAgain of [false, true]) {
  test(`undoing an import leaves a ride that the backup held repaired (${trimsAgain ? 'trimmed again' : 'as it came'})`, async (t) => {
    const cloud = await openCloud(t);
    const [a, b] = [await cloud.device(), await cloud.device()];
    const trim = async (device, end) =>
      device.logbook.repair.applyTo((await tripsOf(device))[0].id, {
        type: 'cut',
        ranges: [{ start: 0, end }],
      });
    for (const device of [a, b]) await importAll(device.logbook, gpx());
    await trim(a, 100);
    for (const device of [b, a]) {
      await device.logbook.backup.sync.backUpAll();
      await device.logbook.backup.sync.restore();
      await settle(device);
    }
    await settle(b);
    if (trimsAgain) await trim(b, 50);
    await b.logbook.imports.bulk.undo();
    for (const device of [b, a]) {
      await settle(device);
      assert.deepEqual(
        (await tripsOf(device)).map(({ pointCount }) => pointCount),
        [trimsAgain ? 250 : 300],
      );
    }
  });
}

const tourTrack = () => joinTracks([0, 3, 4].map((day) => trackOfDay(day, 400)));
const tour = () => gpx(tourTrack());
const pointsOn = async (device) => (await tripsOf(device)).reduce((sum, trip) => sum + trip.pointCount, 0);

for (const joinsFirst of [false, true]) {
  test(`a file counts once when it is ${joinsFirst ? 'one trip here and outings' : 'outings here and one trip'} on another device`, async (t) => {
    const cloud = await openCloud(t);
    const [a, b] = [await cloud.device(), await cloud.device()];
    await importAll(a.logbook, tour(), { joinOutings: joinsFirst });
    await importAll(b.logbook, tour(), { joinOutings: !joinsFirst });
    for (const device of [a, b]) {
      await device.logbook.backup.sync.backUpAll();
      await device.logbook.backup.sync.restore();
    }
    for (const device of [a, b, a, b, a, b]) await settle(device);
    assert.deepEqual([await pointsOn(a), await pointsOn(b)], [1200, 1200]);
  });
}

test('one outing of a file does not pass for the others, in a preview or in Undo', async (t) => {
  const device = await openDevice(t);
  const { imports, repair, outbox } = device.logbook;
  const content = stravaGpx(joinTracks([trackOfDay(0, 400), trackOfDay(1, 400)]));
  await imports.save((await previewOf(device.logbook, content)).outings[0]);
  const { isDuplicateInPart, outings } = await previewOf(device.logbook, content);
  assert.deepEqual([isDuplicateInPart, outings[1].duplicateOf], [true, null]);
  await importAll(device.logbook, [offerContent('tour.gpx', content)]);
  await repair.apply(await repair.planMerge((await tripsOf(device)).map(({ id }) => id)));
  await imports.bulk.undo();
  await outbox.idle();
  assert.equal(await pointsOn(device), 800);
});

for (const wasBackedUp of [true, false]) {
  test(`undoing the import of an archive ${wasBackedUp ? 'leaves a trip that the backup had first' : 'takes a trip that it alone brought'}`, async (t) => {
    const cloud = await openCloud(t);
    const [a, b] = [await cloud.device(), await cloud.device()];
    await a.logbook.trips.add(tripDraft());
    if (wasBackedUp) await a.logbook.backup.sync.backUpAll();
    await settle(a);
    await importAll(b.logbook, [offer((await a.logbook.exports.exportEverything()).file)]);
    await b.logbook.backup.sync.backUpAll();
    await settle(b);
    await b.logbook.imports.bulk.undo();
    for (const device of [b, a]) await settle(device);
    assert.equal((await tripsOf(b)).length, Number(wasBackedUp));
    if (wasBackedUp) assert.equal((await tripsOf(a)).length, 1);
  });
}

for (const days of [[3], [0, 3, 4]])
  for (const joinOutings of [false, true])
    for (const winner of ['tour', 'days'])
      test(`days ${days} count once from their own files and from a tour ${joinOutings ? 'as one trip' : 'in outings'}, with the ${winner} backed up first`, async (t) => {
        const cloud = await openCloud(t);
        const [a, b] = [await cloud.device(), await cloud.device()];
        await importAll(a.logbook, tour(), { joinOutings });
        for (const day of days) await importAll(b.logbook, gpx(trackOfDay(day, 400)));
        for (const device of winner === 'tour' ? [a, b] : [b, a]) {
          await device.logbook.backup.sync.restore();
          await settle(device);
          await device.logbook.backup.sync.backUpAll();
          await settle(device);
        }
        for (const device of [a, b, a, b]) await settle(device);
        assert.deepEqual([await pointsOn(a), await pointsOn(b)], [1200, 1200]);
      });

for (const winner of ['whole', 'outings'])
  test(`a tour that was saved whole without an identity counts once beside its outings, with the ${winner} backed up first`, async (t) => {
    const cloud = await openCloud(t);
    const [a, b] = [await cloud.device(), await cloud.device()];
    const { draft } = await previewOf(a.logbook, stravaGpx(tourTrack()));
    await a.logbook.trips.add({ ...draft, identity: undefined });
    await importAll(b.logbook, tour());
    for (const device of winner === 'whole' ? [a, b] : [b, a]) {
      await device.logbook.backup.sync.restore();
      await settle(device);
      await device.logbook.backup.sync.backUpAll();
      await settle(device);
    }
    for (const device of [a, b, a, b]) await settle(device);
    assert.deepEqual([await pointsOn(a), await pointsOn(b)], [1200, 1200]);
  });

test('an erased trip’s file name is in neither the report nor its import', async (t) => {
  const { logbook } = await openDevice(t);
  const { results } = await importAll(logbook, [offerContent('to-the-clinic.gpx', stravaGpx(track))]);
  await logbook.trips.remove([results[0].tripId]);
  await logbook.trips.erase([results[0].tripId]);
  const { bulk } = logbook.imports;
  assert.doesNotMatch(JSON.stringify([await bulk.status(), await bulk.report()]), /clinic/);
});
