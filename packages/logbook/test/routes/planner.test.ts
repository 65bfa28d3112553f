import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findClimbs } from '@bike/core/terrain/climbs';
import { rideOf } from '@bike/core/testing/journeys';
import { assertNear } from '@bike/core/testing/near';
import {
  addPoint,
  closeLoop,
  insertPoint,
  movePoint,
  removePoint,
  reverse,
  setLink,
} from '@bike/routing/sketch';
import { ridingTimeS } from '../../src/routes/own-pace.ts';
import { contentOf, importAll, offer } from '../support/archives.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { at, fixesThrough } from '../support/drawn-town.ts';
import { downloadTown, openDeviceInTown, plan } from '../support/planning.ts';

const ZIGZAG = [
  [0, 0],
  [800, 0],
  [800, 800],
  [1600, 800],
];
const turnsOf = ({ cues }) => cues.map(({ kind, street }) => `${kind} ${street}`);
const assertLength = (planner, metres) => assertNear(planner.current().route.distanceM, metres, 10);

test('each edit changes the route, and Undo and Redo go through them', async (t) => {
  const { device } = await openDeviceInTown(t);
  const planner = await plan(device, ZIGZAG);
  assert.deepEqual(turnsOf(planner.current().route), ['left East 800', 'right North 800']);
  const edits = [
    [(sketch) => movePoint(sketch, 3, at(2000, 800)), 2800],
    [(sketch) => insertPoint(sketch, 2, at(1400, 1200)), 3600],
    [(sketch) => removePoint(sketch, 3), 2800],
    [(sketch) => closeLoop(sketch, 'routed'), 5600],
    [(sketch) => setLink(sketch, 3, 'straight'), 2800 + Math.hypot(2000, 800)],
    [(sketch) => movePoint(sketch, 0, at(400, 0)), 2400 + Math.hypot(1600, 800)],
  ];
  for (const [change, metres] of edits) {
    await planner.edit(change);
    assertLength(planner, metres);
  }
  for (const [, metres] of edits.toReversed().slice(1)) {
    await planner.undo();
    assertLength(planner, metres);
  }
  await planner.redo();
  assertLength(planner, 3600);
  await planner.undo();
  await planner.edit(reverse);
  assert.deepEqual(turnsOf(planner.current().route), ['left East 800', 'right North 0']);
  assert.equal(planner.current().canRedo, false);
});

test('of quick edits the last one wins', async (t) => {
  const { device } = await openDeviceInTown(t);
  const planner = await device.logbook.routes.openPlanner();
  await Promise.all(
    ZIGZAG.map((corner) => planner.edit((sketch) => addPoint(sketch, at(...corner), 'routed'))),
  );
  assertLength(planner, 2400);
  assert.equal(planner.current().isBusy, false);
});

test('terrain is asked for only on a tap, and then gives climb, profile and climbs', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const planner = await plan(device, [
    [0, 0],
    [800, 0],
    [800, 1600],
  ]);
  assert.equal(planner.current().route.climbM, null);
  assert.deepEqual(
    provider.requests.filter((path) => path.includes('terrarium')),
    [],
  );
  await planner.fetchTerrain();
  assertNear(planner.current().route.climbM, 64, 4);
  const [climb, ...others] = findClimbs(planner.current().route.profile);
  assert.deepEqual(others, []);
  assertNear(climb.fromM, 800, 60);
  assertNear(climb.gradient, 0.04, 0.003);
});

test('offline, a downloaded area is routable, and beyond it the missing part is named', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  await downloadTown(device);
  provider.stop();
  const planner = await plan(device, ZIGZAG);
  assertNear(planner.current().route.climbM, 32, 3);
  await planner.edit((sketch) => addPoint(sketch, at(30_000, 0), 'routed'));
  const { problem, lines, route } = planner.current();
  assert.deepEqual([problem.why.code, problem.why.tiles.length, route], ['missing-tiles', 1, null]);
  assert.deepEqual(lines.map(Boolean), [true, true, true, false]);
  await assert.rejects(planner.save('Far'), { code: 'route-unfinished' });
  await planner.edit((sketch) => setLink(sketch, 3, 'straight'));
  assert.equal((await planner.save('Far')).elevGainM, null, 'half a profile would be a wrong one');
});

test('a saved route is in Routes alone, keeps its turns offline, and hands them to another device in a course', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const ride = await device.logbook.trips.add(tripDraft());
  const route = await (await plan(device, ZIGZAG)).save('Zigzag');
  provider.stop();
  const { trips, routes, exports } = await device.relaunch();
  assert.deepEqual(
    [await trips.ids({ kind: 'route' }), await trips.ids({ kind: 'ride' })],
    [[route.id], [ride.id]],
  );
  assert.equal(route.inTotals, false);
  assert.deepEqual(turnsOf(await routes.guide(route.id, { mayFetch: false })), [
    'left East 800',
    'right North 800',
  ]);

  const { file } = await exports.exportTrip(route.id, 'fit');
  assert.ok(Buffer.from(await contentOf(file)).includes('left East 800'));
  const other = await openDevice(t);
  await importAll(other.logbook, [offer(file)]);
  const [id] = await other.logbook.trips.ids({ kind: 'route' });
  const guide = await other.logbook.routes.guide(id, { mayFetch: false });
  assert.deepEqual([turnsOf(guide), guide.isWhole], [['left null', 'right null'], false]);
});

test('a noisy ride opens along its own streets, and only a dragged part is planned anew', async (t) => {
  const { device } = await openDeviceInTown(t);
  const detour = [
    [0, 0],
    [0, 800],
    [400, 800],
    [400, 0],
    [2400, 0],
  ];
  let noise = 0;
  const fixes = fixesThrough(detour, 1e12, () => 4 * Math.sin(noise++ * 0.37));
  const waypoints = ['Water', 'Right'].map((kind) => ({
    ...at(0, 800),
    kind,
    name: null,
    note: null,
    elevM: null,
  }));
  const ride = await device.logbook.trips.add(tripDraft({ ride: rideOf(fixes), waypoints }));
  const planner = await device.logbook.routes.openPlanner(ride.id);
  await planner.retry();
  assertNear(planner.current().route.distanceM, 4000, 25);
  assert.deepEqual(turnsOf(planner.current().route), ['right North 800', 'right East 400', 'left North 0']);
  await planner.edit((sketch) => movePoint(sketch, 4, at(2400, 400)));
  assertNear(planner.current().route.distanceM, 4400, 25);
  assert.deepEqual((await planner.save('Longer')).waypoints, [waypoints[0]]);
  assert.deepEqual(await device.logbook.trips.get(ride.id), ride);
});

test('a chosen round trip is a loop of about the wanted length that can be edited', async (t) => {
  const { device } = await openDeviceInTown(t);
  const planner = await device.logbook.routes.openPlanner();
  const [first, second] = await planner.roundTrips(at(1200, 1200), 5000);
  assertNear(first.distanceM, 5000, 1000);
  assert.notDeepEqual(first.track.lat, second.track.lat);
  await planner.choose(second);
  assertNear(planner.current().route.distanceM, second.distanceM, 30);
  const { points } = planner.current().sketch;
  assert.equal(points[0], points.at(-1));
});

test('the estimated time is at the rider’s own pace, which a drive or a trainer does not change', async (t) => {
  const { trips, routes } = (await openDevice(t)).logbook;
  assert.equal((await routes.ownPace()).isOwn, false);
  const add = (startMs, speedUp, fields) =>
    trips.add(
      tripDraft({
        ...fields,
        ride: rideOf(
          fixesThrough(
            [
              [0, 0],
              [6000, 0],
            ],
            startMs,
          ).map((fix, i) => ({ ...fix, timeMs: startMs + (1000 * i) / speedUp })),
        ),
      }),
    );
  await add(1e12, 1, {});
  await add(1.1e12, 2, { isIndoor: true });
  await add(1.2e12, 2, { inTotals: false });
  const pace = await routes.ownPace();
  assertNear(ridingTimeS(pace, 60_000, 0), 10_000, 30);
  assert.ok(ridingTimeS(pace, 60_000, 1000) > 12_000);
});

test('a terrain provider that is down costs the profile, not the route', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const { intercept } = provider;
  provider.intercept = (path) => (path.includes('terrarium') ? { body: '<html></html>' } : intercept(path));
  const planner = await device.logbook.routes.openPlanner();
  await planner.fetchTerrain();
  for (const point of [at(0, 0), at(3200, 3200)])
    await planner.edit((sketch) => addPoint(sketch, point, 'routed'));
  assertLength(planner, 6400);
  assert.equal(planner.current().route.climbM, null);
});
