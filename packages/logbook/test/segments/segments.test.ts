import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '@bike/core/geo/distance';
import { hillRide } from '@bike/core/testing/hill-rides';
import { BERLIN, RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { breakAtWrite } from '../support/breakdowns.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { openCloud, settle } from '../support/riders.ts';

const STRETCH = { fromM: 1000, toM: 3000 };
const land = (m) => 300 + 0.06 * Math.min(Math.max(m - 1000, 0), 2000);

const ride = ({ logbook }, day, options = {}, fields = {}) =>
  logbook.trips.add(
    tripDraft({
      ...fields,
      ride: hillRide({ startMs: RIDE_START_MS + day * DAY_MS, seed: day + 1, ...options }),
    }),
  );

/** What a screen shows once the background is done. */
async function settled({ logbook }, read) {
  const segments = await logbook.segments();
  await read(segments);
  await segments.idle();
  return read(segments);
}
const timesOn = async (device, id) => {
  await settled(device, (segments) => segments.report(id));
  const attempts = await (await device.logbook.segments()).attempts(id, 'fastest', 50);
  return attempts.map(({ timeS }) => Math.round(timeS / 10) * 10);
};

test('a segment ranks past and future rides, and reads only the tracks that come near', async (t) => {
  const device = await openDevice(t);
  const first = await ride(device, 0);
  await ride(device, 1, { speedMps: 8 });
  await ride(device, 2, { legs: [4000, 0] });
  await ride(device, 3, { speedMps: 20 }, { inTotals: false });
  const far = await ride(device, 4, { start: offsetByM(BERLIN, 20_000, 0) });
  const read = t.mock.method(device.logbook.trips, 'ride');
  const id = await (await device.logbook.segments()).mark(first.id, STRETCH, ' Mill  hill ');
  assert.deepEqual(await timesOn(device, id), [250, 400]);
  const readIds = read.mock.calls.map((call) => call.arguments[0]);
  assert.ok(readIds.includes(first.id) && !readIds.includes(far.id));

  await device.relaunch();
  const later = await ride(device, 5, { speedMps: 10 });
  const { segments } = await settled(device, (all) => all.ofTrip(later.id));
  assert.deepEqual(
    segments.map(({ name, rank, attempts }) => [name, rank, attempts]),
    [['Mill hill', 1, 3]],
  );
  assert.deepEqual(await (await device.logbook.facts()).bestOf(later.id), {
    kind: 'fastest-on-segment',
    name: 'Mill hill',
    attempts: 3,
  });
});

test('a deleted ride leaves the ranking, a repaired one is timed afresh, and the segment outlives its ride', async (t) => {
  const device = await openDevice(t);
  const { trips, repair } = device.logbook;
  const [first, second, third] = [
    await ride(device, 0),
    await ride(device, 1, { speedMps: 8 }),
    await ride(device, 2, { speedMps: 10 }),
  ];
  const id = await (await device.logbook.segments()).mark(first.id, STRETCH, 'Hill');
  assert.deepEqual(await timesOn(device, id), [200, 250, 400]);
  await repair.applyTo(second.id, { type: 'cut', ranges: [{ start: 0, end: 20 }] });
  await repair.applyTo(third.id, { type: 'cut', ranges: [{ start: 0, end: 200 }] });
  await trips.remove([first.id]);
  await trips.erase([first.id]);
  assert.deepEqual(await timesOn(device, id), [250]);
});

test('a climb is found once, however its rides differ, and goes with the last of them', async (t) => {
  const device = await openDevice(t);
  const rides = [];
  for (const [day, speedMps] of [4, 5, 3].entries())
    rides.push(await ride(device, day, { land, speedMps, jitterM: 3, heightNoiseM: 1.5 }));
  const climbsOf = async ({ id }) => (await settled(device, (segments) => segments.ofTrip(id))).climbs;
  const found = [];
  for (const trip of rides) found.push(...(await climbsOf(trip)));
  assert.deepEqual(
    found.map(({ effort }) => [effort.rank, effort.attempts]),
    [
      [2, 3],
      [1, 3],
      [3, 3],
    ],
  );
  assert.equal(new Set(found.map(({ effort }) => effort.courseId)).size, 1);

  const erase = async (ids) => {
    await device.logbook.trips.remove(ids);
    await device.logbook.trips.erase(ids);
  };
  await erase([rides[0].id]);
  assert.equal((await climbsOf(rides[2]))[0].effort.attempts, 2);
  await erase([rides[1].id, rides[2].id]);
  assert.deepEqual(await device.ports.sql.query('select * from courses', []), []);
});

test('a stretch that is too short or has a gap is refused', async (t) => {
  const device = await openDevice(t);
  const { id } = await ride(device, 0, { gap: { fromM: 1800, toM: 2200 } });
  const segments = await device.logbook.segments();
  await assert.rejects(segments.mark(id, { fromM: 0, toM: 150 }, 'Short'), { code: 'segment-too-short' });
  await assert.rejects(segments.mark(id, STRETCH, 'Broken'), { code: 'segment-has-gap' });
  await assert.rejects(segments.mark(id, { fromM: 0, toM: 900 }, ' '), { code: 'name-empty' });
  assert.deepEqual(await segments.list(), []);
});

test('a new phone gets the segments and their rankings, and a removal reaches it', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const first = await ride(a, 0);
  await ride(a, 1, { speedMps: 8 });
  const id = await (await a.logbook.segments()).mark(first.id, STRETCH, 'Hill');
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);
  assert.deepEqual(await timesOn(b, id), [250, 400]);
  await (await a.logbook.segments()).remove(id);
  await settle(a);
  await b.logbook.backup.sync.syncNow();
  await settle(b);
  assert.equal(await (await b.logbook.segments()).report(id), null);
});

test('a climb that was saved as a segment shows once, and again as a climb when the segment goes', async (t) => {
  const device = await openDevice(t);
  const { id } = await ride(device, 0, { land, jitterM: 3 });
  const later = await ride(device, 1, { land, jitterM: 3, heightNoiseM: 1 });
  const segments = await device.logbook.segments();
  async function shownOn(tripId) {
    const found = await settled(device, () => segments.ofTrip(tripId));
    return [found.climbs.length, ...found.segments.map(({ name, climb }) => [name, climb !== null])];
  }
  const { climbs } = await settled(device, () => segments.ofTrip(id));
  const segmentId = await segments.rename(climbs[0].effort.courseId, 'Mill hill');
  await segments.mark(id, { fromM: 2000, toM: 3000 }, 'Upper half');
  for (const tripId of [id, later.id])
    assert.deepEqual(await shownOn(tripId), [0, ['Mill hill', true], ['Upper half', false]]);
  await segments.remove(segmentId);
  assert.deepEqual(await shownOn(id), [1, ['Upper half', false]]);
});

test('on a full disk, segments and climbs still show, and are ranked once there is room', async (t) => {
  const device = await openDevice(t);
  const first = await ride(device, 0, { land });
  await timesOn(
    device,
    await (await device.logbook.segments()).mark(first.id, { fromM: 200, toM: 900 }, 'Flat'),
  );
  const unseen = await ride(device, 1, { land, speedMps: 8 });
  const segments = await (await device.relaunch()).segments();
  const breakdown = breakAtWrite(device, 1, 'full');
  const ranksOf = async ({ id }) => (await segments.ofTrip(id)).segments.map(({ rank }) => rank);
  assert.equal((await segments.list()).length, 1);
  assert.equal((await segments.ofTrip(unseen.id)).climbs.length, 1);
  assert.deepEqual(await ranksOf(first), [null]);
  await segments.idle();
  breakdown.mend();
  assert.deepEqual([await ranksOf(first), await ranksOf(unseen)], [[2], [1]]);
});
