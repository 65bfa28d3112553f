import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rideOf } from '@bike/core/testing/journeys';
import { assertNear } from '@bike/core/testing/near';
import { importAll, offer } from '../support/archives.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { fixesThrough, startTownProvider } from '../support/drawn-town.ts';
import { photoAt } from '../support/outings.ts';
import { downloadTown, openDeviceInTown } from '../support/planning.ts';
import { openCloud, settle } from '../support/riders.ts';

/** 80 m up, by a receiver that saw waves, and no height at all for a while. */
const northwards = (startMs = 1e12) =>
  fixesThrough(
    [
      [0, 0],
      [0, 2000],
    ],
    startMs,
  ).map((fix, i) => ({
    ...fix,
    elevM: i > 100 && i < 120 ? null : Math.round(300 + 30 * Math.sin(i / 20)),
  }));
const heightsOf = async ({ logbook }, { id }) => (await logbook.trips.ride(id)).track.elevM;

test('Correct elevation changes only the heights, and can be taken back after a cut, on another device', async (t) => {
  const { device } = await openDeviceInTown(t);
  const { trips, elevation, repair, exports } = device.logbook;
  const fixes = northwards();
  const media = [photoAt(fixes[50], device.ports.newId())];
  const ride = await trips.add(tripDraft({ ride: rideOf(fixes), notes: 'Windy', bike: 'Tourer', media }));
  const recorded = await heightsOf(device, ride);
  const corrected = await elevation.correct(ride.id);
  assertNear(corrected.elevGainM, 80, 4);
  assert.deepEqual([corrected.elevLossM, corrected.hasCorrectedHeights], [0, true]);
  for (const field of ['name', 'notes', 'bike', 'distanceM', 'movingS', 'startedAtMs', 'startPlace'])
    assert.equal(corrected[field], ride[field], field);
  assert.equal((await trips.media(corrected.id)).length, 1);
  assert.deepEqual(await trips.ids({}), [corrected.id]);

  const [cut] = await repair.applyTo(corrected.id, {
    type: 'cut',
    ranges: [{ start: 200, end: fixes.length }],
  });
  const other = await openDevice(t);
  await importAll(other.logbook, [offer((await exports.exportEverything()).file)]);
  const restored = await other.logbook.elevation.restoreRecorded(cut.id);
  assert.deepEqual(await heightsOf(other, restored), recorded.slice(0, 200));
  assert.equal(restored.hasCorrectedHeights, false);
});

test('a merge of a corrected ride and a plain one gives both their own heights back', async (t) => {
  const { device } = await openDeviceInTown(t);
  const { trips, elevation, repair } = device.logbook;
  const first = await trips.add(tripDraft({ ride: rideOf(northwards()) }));
  const second = await trips.add(tripDraft({ ride: rideOf(northwards(1e12 + 3e6)) }));
  const recorded = await heightsOf(device, first);
  const [merged] = await repair.apply(
    await repair.planMerge([(await elevation.correct(first.id)).id, second.id]),
  );
  const restored = await elevation.restoreRecorded((await elevation.correct(merged.id)).id);
  assert.deepEqual([...(await heightsOf(device, restored))], [...recorded, ...recorded]);
});

test('without terrain nothing changes', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const ride = await device.logbook.trips.add(tripDraft({ ride: rideOf(northwards()) }));
  provider.intercept = (path) =>
    path.includes('terrarium') ? { body: '<html>Slow down</html>' } : undefined;
  await assert.rejects(device.logbook.elevation.correct(ride.id), { code: 'terrain-missing' });
  assert.deepEqual(await device.logbook.trips.get(ride.id), ride);
});

test('a route without heights gets them unasked only from a downloaded area, and not while it is followed', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const { trips, elevation, follow } = device.logbook;
  const route = await trips.add(
    tripDraft({
      kind: 'route',
      ride: rideOf(
        fixesThrough(
          [
            [0, 0],
            [0, 2000],
          ],
          1e12,
        ),
      ),
    }),
  );
  assert.equal(await elevation.completeRoute(route.id), null);
  assert.deepEqual(provider.requests, []);
  await downloadTown(device);
  provider.stop();
  await follow.start(route.id);
  assert.equal(await elevation.completeRoute(route.id), null);
  await follow.stop();
  const complete = await elevation.completeRoute(route.id);
  assertNear(complete.elevGainM, 80, 4);
  assert.deepEqual([await trips.ids({ kind: 'route' }), await trips.find(route.id)], [[complete.id], null]);
});

test('a ride that had no heights can give the terrain’s back', async (t) => {
  const { device } = await openDeviceInTown(t);
  const { trips, elevation } = device.logbook;
  const ride = await trips.add(
    tripDraft({ ride: rideOf(northwards().map((fix) => ({ ...fix, elevM: null }))) }),
  );
  const corrected = await elevation.correct(ride.id);
  assert.equal(corrected.hasCorrectedHeights, true);
  assert.equal((await elevation.restoreRecorded(corrected.id)).elevGainM, null);
});

for (const [kind, change] of [
  ['ride', 'correct'],
  ['route', 'completeRoute'],
])
  test(`a ${kind} that gets its heights on two devices ends as one trip on both`, async (t) => {
    const { sources: mapSources } = await startTownProvider(t);
    const cloud = await openCloud(t);
    const devices = [await cloud.device({ mapSources }), await cloud.device({ mapSources })];
    const syncAll = async () => {
      for (const device of [...devices, ...devices]) {
        await settle(device);
        await device.logbook.backup.sync.restore();
        await settle(device);
      }
    };
    const ride = rideOf(northwards().map((fix) => ({ ...fix, elevM: null })));
    const { id } = await devices[0].logbook.trips.add(tripDraft({ kind, ride }));
    await devices[0].logbook.backup.sync.backUpAll();
    await syncAll();
    for (const device of devices) await downloadTown(device);
    await Promise.all(devices.map(({ logbook }) => logbook.elevation[change](id)));
    await syncAll();
    const [here, there] = await Promise.all(devices.map(({ logbook }) => logbook.trips.ids({ kind })));
    assert.deepEqual([here.length, there], [1, here]);
    assertNear((await devices[0].logbook.trips.get(here[0])).elevGainM, 80, 4);
  });
