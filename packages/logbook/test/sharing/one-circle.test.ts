import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { circleAround } from '@bike/core/privacy/hidden-area';
import { BERLIN } from '@bike/core/testing/rides';
import { openDevice, tripDraft } from '../support/device.ts';
import { outing } from '../support/outings.ts';
import { settle } from '../support/riders.ts';
import { openPair } from '../support/synced-pair.ts';

const CELL = circleAround(BERLIN);
const circlesOf = ({ logbook }) =>
  logbook.settings.current().hiddenAreas.map(({ lat, lon, radiusM }) => ({ lat, lon, radiusM }));

async function shareLoopFrom({ logbook }, start) {
  const { ride } = outing([{ to: [0, 2500] }, { to: [0, 0] }], { start });
  return logbook.sharing.preview((await logbook.trips.add(tripDraft({ ride }))).id, false);
}

test('two devices that have never met draw the same circle round a door', async (t) => {
  const [a, b] = [await openDevice(t), await openDevice(t)];
  await shareLoopFrom(a, offsetByM(CELL, 100, 80));
  await shareLoopFrom(b, offsetByM(CELL, 120, 60));
  assert.deepEqual([circlesOf(a), circlesOf(b)], [[CELL], [CELL]]);
});

test('so do two that hold the same older ride, for a door on the edge of a cell', async (t) => {
  const [west, east] = [165, 185].map((m) => offsetByM(CELL, m, 0));
  assert.notDeepEqual(circleAround(west), circleAround(east));
  for (const door of [west, east]) {
    const device = await openDevice(t);
    const { track } = outing([{ to: [0, 500] }], { start: west }).ride;
    const ride = { track: { ...track, timeMs: track.timeMs.map((ms) => ms - 86_400_000) }, pauses: [] };
    await device.logbook.trips.add(tripDraft({ ride }));
    await shareLoopFrom(device, door);
    assert.deepEqual(circlesOf(device), [CELL]);
  }
});

test('circles that two devices made apart become one, which hides all that either did', async (t) => {
  const { a, b } = await openPair(t);
  const door = offsetByM(BERLIN, 50_000, 0);
  const twins = [offsetByM(door, 200, 0), offsetByM(door, -50, 150)].map((centre, i) => ({
    id: `${i}`,
    ...centre,
    radiusM: 500,
  }));
  const sync = async () => {
    for (const device of [a, b, a]) {
      await settle(device);
      await device.logbook.backup.sync.restore();
      await settle(device);
    }
  };
  await Promise.all([a, b].map(({ logbook }, i) => logbook.settings.update({ hiddenAreas: [twins[i]] })));
  await sync();
  assert.equal(circlesOf(b).length, 2);
  const previews = [await shareLoopFrom(a, door), await shareLoopFrom(b, door)];
  await sync();
  const [circle, ...others] = circlesOf(a);
  assert.deepEqual([others, circlesOf(b), previews[0].areas], [[], [circle], previews[1].areas]);
  for (const twin of twins) assert.ok(distanceBetweenM(twin, circle) + twin.radiusM <= circle.radiusM);
});

test('one circle that two devices made is listed once, at the size that the rider gave it', async (t) => {
  const [a, b] = [await openDevice(t), await openDevice(t)];
  await a.logbook.sharing.areas.hide([BERLIN]);
  await b.logbook.sharing.areas.resize((await b.logbook.sharing.areas.hide([BERLIN]))[0].id, 1500);
  await a.logbook.settings.merge(b.logbook.settings.entries());
  await a.logbook.sharing.surroundings();
  assert.deepEqual(circlesOf(a), circlesOf(b));
});

test('a ride that ends near the rim widens the circle once, about the same centre', async (t) => {
  const device = await openDevice(t);
  await shareLoopFrom(device, CELL);
  for (const eastM of [320, 490, -410]) await shareLoopFrom(device, offsetByM(CELL, eastM, 0));
  assert.deepEqual(circlesOf(device), [{ ...CELL, radiusM: 700 }]);

  const [{ id }] = device.logbook.settings.current().hiddenAreas;
  for (const radiusM of [2000, 400]) await device.logbook.sharing.areas.resize(id, radiusM);
  assert.ok(distanceBetweenM(circlesOf(device)[0], CELL) < 1);
});

test('a removed circle comes back as it was, also after a relaunch', async (t) => {
  const device = await openDevice(t);
  const area = { id: 'home', ...offsetByM(BERLIN, 90, -170), radiusM: 600 };
  await device.logbook.settings.update({ hiddenAreas: [area] });
  await device.logbook.sharing.areas.remove(area.id);
  await device.relaunch();
  assert.deepEqual(circlesOf(device), []);
  assert.deepEqual((await shareLoopFrom(device, BERLIN)).areas, [area]);
});
