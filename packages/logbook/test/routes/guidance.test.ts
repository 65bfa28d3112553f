import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { corners, rideOf } from '@bike/core/testing/journeys';
import { assertNear } from '@bike/core/testing/near';
import { seededRandom } from '@bike/core/testing/random';
import { positionOf } from '@bike/core/track/track';
import { tripDraft } from '../support/device.ts';
import { at, fixesThrough } from '../support/drawn-town.ts';
import { downloadTown, openDeviceInTown, plan } from '../support/planning.ts';

const ZIGZAG = [
  [0, 0],
  [800, 0],
  [800, 800],
  [1600, 800],
  [1600, 1600],
];
const TURNS = ['left East 800', 'right North 800', 'left East 1600'];

/** Gives each turn that was said, with the seconds that were left to it. */
async function ride(device, through, jitter) {
  const said = [];
  const { presented } = device.ports.presenter;
  for (const fix of fixesThrough(through, device.clock.nowMs(), jitter)) {
    const before = presented.length;
    device.clock.advance(1000);
    await device.logbook.recording.receive([fix]);
    if (fix.timeMs % 5000 < 1000) await device.logbook.guidance.settled();
    for (const { turn } of presented.slice(before).filter(({ kind }) => kind === 'turn'))
      said.push({ words: `${turn.kind} ${turn.street}`, aheadS: distanceBetweenM(fix, turn) / 6 });
  }
  await device.logbook.guidance.settled();
  return said;
}
const wordsOf = (said) => said.map(({ words }) => words);
const endOf = (track) => positionOf(track, track.length - 1);

async function setOff({ logbook }, tripId, direction) {
  if (tripId) await logbook.follow.start(tripId, direction);
  await logbook.recording.start();
  await logbook.guidance.settled();
}

test('a planned route, ridden offline with jitter and a kill, gives each turn once, in order, 5 to 20 s ahead', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const route = await (await plan(device, ZIGZAG)).save('Zigzag');
  provider.stop();
  const random = seededRandom(3);
  const jitter = () => 8 * (random() - 0.5);
  await setOff(device, route.id);
  const said = await ride(
    device,
    [
      [0, 0],
      [800, 0],
      [800, 400],
    ],
    jitter,
  );
  await (await device.relaunch()).recording.carryOn();
  await device.logbook.guidance.settled();
  assertNear(device.logbook.guidance.current().next.inM, 400, 15);
  said.push(...(await ride(device, [[800, 400], ...ZIGZAG.slice(2)], jitter)));
  assert.deepEqual(wordsOf(said), TURNS);
  for (const { aheadS } of said) assert.ok(aheadS >= 5 && aheadS <= 20, `${aheadS} s`);
  assert.equal(device.logbook.guidance.current().next, null);
  assert.equal(device.ports.presenter.withdrawn.filter((topic) => topic === 'turn').length, 3);
});

test('an old ride gets its turns from the map, also in reverse', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const old = await device.logbook.trips.add(tripDraft({ ride: rideOf(fixesThrough(ZIGZAG, 1e12)) }));
  await setOff(device, old.id, 'reverse');
  assert.deepEqual(wordsOf(await ride(device, ZIGZAG.toReversed())), [
    'right North 800',
    'left East 800',
    'right North 0',
  ]);
  assert.deepEqual(
    provider.requests.filter((path) => path.includes('terrarium')),
    [],
  );
});

test('a file’s own turns win, and the map names their streets', async (t) => {
  const { device } = await openDeviceInTown(t);
  const waypoints = [{ ...at(800, 800), kind: 'Sharp Right', name: 'Here', note: null, elevM: null }];
  const course = await device.logbook.trips.add(
    tripDraft({ kind: 'route', waypoints, ride: rideOf(fixesThrough(ZIGZAG, 1e12)) }),
  );
  await setOff(device, course.id);
  assert.deepEqual(wordsOf(await ride(device, ZIGZAG)), ['sharp-right North 800']);
});

test('a rider who misses a turn is led on to the route, not back, and then along it', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  await downloadTown(device);
  provider.stop();
  const route = await (await plan(device, ZIGZAG)).save('Zigzag');
  const { guidance } = device.logbook;
  await setOff(device, route.id);
  await ride(device, [
    [0, 0],
    [1150, 0],
  ]);
  assert.ok(endOf(guidance.current().detour).lat > at(0, 300).lat, 'it rejoins ahead');
  assert.match(guidance.current().next.turn.kind, /left/);
  assertNear(guidance.current().toGo.remainingM, 50 + 800 + 400 + 800, 30);
  await ride(device, [
    [1150, 0],
    [1200, 0],
    [1200, 800],
    [1400, 800],
  ]);
  assert.deepEqual([guidance.current().detour, guidance.current().toGo], [null, null]);
  assert.deepEqual(
    wordsOf(
      await ride(device, [
        [1400, 800],
        [1600, 800],
        [1600, 1600],
      ]),
    ),
    ['left East 1600'],
  );
});

test('off the route without a map, the straight way back is still to go', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  provider.stop();
  const old = await device.logbook.trips.add(tripDraft({ ride: rideOf(fixesThrough(ZIGZAG, 1e12)) }));
  await setOff(device, old.id);
  await ride(device, [
    [0, 0],
    [400, 0],
    [400, -500],
  ]);
  assertNear(device.logbook.guidance.current().toGo.remainingM, 500 + 2800, 40);
});

test('Back to start takes the short way with turns, and a new one for a rider who goes another', async (t) => {
  const { device } = await openDeviceInTown(t);
  const { guidance, recording } = device.logbook;
  await setOff(device);
  await assert.rejects(guidance.backToStart(), { code: 'nowhere-to-return' });
  await ride(device, [
    [0, 0],
    [0, 800],
    [800, 800],
    [800, 0],
    [600, 0],
  ]);
  await guidance.backToStart();
  await ride(device, [
    [600, 0],
    [500, 0],
  ]);
  assertNear(guidance.current().homeward.remainingM, 500, 20);
  await ride(device, [
    [500, 0],
    [400, 0],
    [400, 380],
  ]);
  assertNear(guidance.current().homeward.remainingM, 800, 70);
  await recording.stop();
  await recording.save('Out');
  assert.deepEqual(guidance.current(), { next: null, detour: null, homeward: null, toGo: null });
});

test('without any map, Back to start is the way that the rider came, and following only lacks turns', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  provider.stop();
  const { guidance, follow, trips, recording } = device.logbook;
  const old = await trips.add(tripDraft({ ride: rideOf(fixesThrough(ZIGZAG, 1e12)) }));
  await setOff(device, old.id);
  assert.deepEqual(await ride(device, ZIGZAG.slice(0, 3)), []);
  assertNear(follow.current().doneM, 1600, 20);
  await guidance.backToStart();
  assert.equal(follow.current(), null);
  await ride(device, [
    [800, 800],
    [800, 500],
  ]);
  assertNear(guidance.current().homeward.remainingM, 1300, 30);
  assertNear(recording.current().distanceM, 1900, 30);
});

test('without a map, a rider who strays on the way home is not led out to the turnabout again', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  provider.stop();
  const { guidance } = device.logbook;
  await setOff(device);
  await ride(device, corners('0,0 1200,0'));
  await guidance.backToStart();
  const way = guidance.current().detour;
  await ride(device, corners('1200,0 600,0 600,200 600,0 400,0'));
  assert.equal(guidance.current().detour, way);
  assertNear(guidance.current().homeward.remainingM, 400, 30);
});

test('a way back that ends short of the route is renewed for a rider who rides on', async (t) => {
  const { device } = await openDeviceInTown(t);
  const { guidance, trips } = device.logbook;
  const field = await trips.add(
    tripDraft({ ride: rideOf(fixesThrough(corners('0,0 0,120 1000,120'), 1e12)) }),
  );
  await setOff(device, field.id);
  await ride(device, corners('0,0 0,120 100,120 100,0 1100,0'));
  const { detour } = guidance.current();
  await ride(device, corners('1100,0 1600,0'));
  assert.notEqual(guidance.current().detour, detour);
  assert.ok(distanceBetweenM(positionOf(guidance.current().detour, 0), at(1600, 0)) < 200);
});

test('a file’s two close turns come as one', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  provider.stop();
  const line = corners('0,0 300,0 300,24 600,24');
  const waypoints = ['Left', 'Right'].map((kind, i) => ({
    ...at(...line[i + 1]),
    kind,
    name: '',
    note: null,
    elevM: null,
  }));
  const course = await device.logbook.trips.add(
    tripDraft({ kind: 'route', waypoints, ride: rideOf(fixesThrough(line, 1e12)) }),
  );
  await setOff(device, course.id);
  await ride(device, line);
  assert.deepEqual(
    device.ports.presenter.presented
      .filter(({ kind }) => kind === 'turn')
      .map(({ turn }) => [turn.kind, turn.then?.kind]),
    [['left', 'right']],
  );
});

test('adding elevation to the followed route, then losing the map, leaves the rider guided', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  const route = await (await plan(device, ZIGZAG)).save('Zigzag');
  await setOff(device, route.id);
  const said = await ride(device, corners('0,0 800,0 800,400'));
  const withHeights = await device.logbook.elevation.correct(route.id);
  assert.equal(device.logbook.follow.current().tripId, withHeights.id);
  provider.stop();
  await (await device.relaunch()).recording.carryOn();
  said.push(...(await ride(device, [[800, 400], ...ZIGZAG.slice(2)])));
  assert.deepEqual(wordsOf(said), TURNS);
});

test('a failure in guidance costs the recording nothing', async (t) => {
  const { device } = await openDeviceInTown(t);
  await setOff(device, (await (await plan(device, ZIGZAG)).save('Zigzag')).id);
  device.logbook.guidance.subscribe(() => assert.fail('a broken listener'));
  await ride(device, corners('0,0 300,0'));
  const { distanceM, storageProblem } = device.logbook.recording.current();
  assertNear(distanceM, 300, 15);
  assert.equal(storageProblem, null);
});

test('Back to start outlasts a kill, also without a map, until the rider ends it', async (t) => {
  const { device, provider } = await openDeviceInTown(t);
  provider.stop();
  await setOff(device);
  await ride(device, corners('0,0 900,0'));
  await device.logbook.guidance.backToStart();
  await ride(device, corners('900,0 600,0'));
  await (await device.relaunch()).recording.carryOn();
  await ride(device, corners('600,0 400,0'));
  assertNear(device.logbook.guidance.current().homeward.remainingM, 400, 30);
  device.logbook.guidance.endBackToStart();
  await ride(device, corners('400,0 350,0'));
  await (await device.relaunch()).recording.carryOn();
  await ride(device, corners('350,0 300,0'));
  assert.equal(device.logbook.guidance.current().homeward, null);
});
