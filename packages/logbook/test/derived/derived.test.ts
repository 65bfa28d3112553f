import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPauses } from '@bike/core/pauses/find-pauses';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { derivation } from '../../src/derived/derivation.ts';
import { digest } from '../../src/derived/entries/digest.ts';
import { figures, thumbnail } from '../../src/derived/entries/figures.ts';
import { trace } from '../../src/derived/entries/heat.ts';
import { hints } from '../../src/derived/entries/hints.ts';
import { pauses } from '../../src/derived/entries/ride.ts';
import { route, splits } from '../../src/derived/entries/route.ts';
import { records } from '../../src/derived/entries/summary.ts';
import { DERIVATIONS } from '../../src/derived/registry.ts';
import { rulesOf } from '../../src/derived/rules.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { withHalfTheDistance, withOlder } from '../support/other-rules.ts';
import { openCloud, settle } from '../support/riders.ts';

const STOPS = [{ atPoint: 200, seconds: 90 }];
const OLD_FIGURES = withOlder(figures, withHalfTheDistance);
const OLD_PAUSES = withOlder(pauses, () => ({ list: [], found: null }));

function rideWithSpike(options) {
  const ride = generateRide({ stops: STOPS, ...options });
  ride.track.lat[500] += 0.01;
  return ride;
}

/** An import, a recording, one out of the totals, a route and a deleted ride, the same on every device. */
async function addTrips({ trips }) {
  const kinds = [{}, { source: 'recorded' }, { inTotals: false }, { kind: 'route' }, {}];
  const ids = kinds.map((_, i) => `0b000000-0000-4000-8000-00000000000${i}`);
  for (const [i, fields] of kinds.entries()) {
    const startMs = RIDE_START_MS - i * DAY_MS;
    const ride = rideWithSpike({ seed: 1 + (i % 2), startMs });
    await trips.add(tripDraft({ id: ids[i], source: 'imported', startedAtMs: startMs, ride, ...fields }));
  }
  await trips.remove([ids[4]]);
  return ids;
}

async function dump({ ports: { sql } }) {
  const tables = `trips trip_pauses trip_digests ride_summaries ride_traces month_summaries heat_edges repair_hints derived_versions`;
  const content = {};
  for (const table of tables.split(' '))
    content[table] = await sql.query(`SELECT * FROM ${table} ORDER BY 1`);
  content.routes = await sql.query(
    'SELECT trip_id, splits, outline FROM trip_routes JOIN known_routes ON id = route_id ORDER BY 1',
  );
  content.routeCount = await sql.query('SELECT count(*) FROM known_routes');
  return content;
}

/** A device that saved the trips under `older` rules and was then updated, and one that never knew others. */
async function openUpdated(t, older) {
  const [device, fresh] = [await openDevice(t), await openDevice(t)];
  const ids = await addTrips(await device.relaunch(older));
  await addTrips(fresh.logbook);
  await device.relaunch();
  return { device, fresh, ids };
}

for (const [entry, alter] of [
  [pauses, ({ list }) => ({ list: list.map((pause) => ({ ...pause, lat: 1 })), found: null })],
  [figures, withHalfTheDistance],
  [thumbnail, () => 'M0 0'],
  [digest, (value) => ({ ...value, data: value.data.slice(0, 1) })],
  [trace, (line) => line && { ...line, lat: line.lat.map((lat) => lat + 0.01) }],
  [records, () => ({ fastest100Km: 1 })],
  [route, ({ outline }) => ({ outline: { ...outline, lengthM: outline.lengthM * 2 } })],
  [splits, (value) => ({ ...value, timesS: value.timesS.map(() => 1) })],
  [hints, () => []],
]) {
  test(`new rules for ${entry.name} leave old trips as if they had been saved today`, async (t) => {
    const older = withOlder(entry, alter);
    // Rules never touched a recording's pauses.
    if (entry === pauses) {
      const { compute } = older[0];
      older[0].compute = (subject) => (subject.source === 'recorded' ? pauses.compute : compute)(subject, {});
    }
    const { device, fresh } = await openUpdated(t, older);
    const expected = await dump(fresh);
    assert.notDeepEqual(
      { ...(await dump(device)), derived_versions: 0 },
      { ...expected, derived_versions: 0 },
    );
    assert.equal(await device.logbook.derived.rebuild(), 0);
    assert.deepEqual(await dump(device), expected);
  });
}

test('a new entry reaches old trips, and nothing else is computed or stored for it', async (t) => {
  const device = await openDevice(t);
  const ids = await addTrips(device.logbook);
  const stored = [];
  const points = derivation({
    ...{ name: 'points', version: 1, needs: {} },
    compute: async ({ given }) => given.track.length,
    store: async (_, count, { trip }) => void stored.push([trip.id, count === trip.pointCount]),
  });
  const { derived } = await device.relaunch([...DERIVATIONS, points]);
  await Promise.all([derived.rebuild(), derived.rebuild()]);
  assert.deepEqual(
    stored,
    ids.map((id) => [id, true]),
  );
  assert.doesNotMatch(device.ports.sql.statements.join(), /summaries|traces|digests|routes|hints/);
  assert.throws(() => rulesOf([figures, pauses]), /"figures" must be registered once, after/);
});

test('trips that are deleted, restored, edited or erased while their values are computed end up right', async (t) => {
  const { device, fresh, ids } = await openUpdated(t, OLD_FIGURES);
  const changes = [
    (trips, id) => trips.remove([id]),
    (trips, id) => trips.remove([id]).then(() => trips.erase([id])),
    (trips, id) => trips.edit(id, { inTotals: true, name: 'Counted' }),
    (trips, id) => trips.edit(id, { notes: 'Planned' }),
    (trips, id) => trips.restore([id]),
  ];
  const change = ({ logbook }, id) => changes[ids.indexOf(id)](logbook.trips, id);
  const meddler = derivation({
    name: 'meddler',
    version: 1,
    needs: {},
    compute: ({ id }) => change(device, id),
  });
  await (await device.relaunch([...DERIVATIONS, meddler])).derived.rebuild();
  for (const id of ids) await change(fresh, id);
  const shown = async (each) => ({ ...(await dump(each)), derived_versions: 0 });
  assert.deepEqual(await shown(device), await shown(fresh));
});

test('a full disk at any write leaves the totals right, and the next resume finishes', async (t) => {
  const { device, fresh } = await openUpdated(t, OLD_FIGURES);
  const { derived, trips, overview } = device.logbook;
  let write = 0;
  for (let left = 5; left > 1;) {
    device.ports.sql.failWrite(++write, { andLater: true });
    left = await derived.rebuild();
    device.ports.sql.heal();
    const counted = (await trips.list({ limit: 9 })).items.filter(({ inTotals }) => inTotals);
    assert.equal(
      (await overview.period('all')).summary.distanceM,
      counted[0].distanceM + counted[1].distanceM,
    );
  }
  assert.ok(write > 5);
  await device.logbook.resume();
  await derived.rebuild();
  assert.deepEqual(await dump(device), await dump(fresh));
});

test('a damaged track keeps its figures and holds up no other trip', async (t) => {
  const { device, fresh, ids } = await openUpdated(t, OLD_FIGURES);
  await device.ports.sql.query("UPDATE track_chunks SET data = x'ff01' WHERE trip_id = ?", [ids[0]]);
  assert.equal(await device.logbook.derived.rebuild(), 1);
  const share = async (id) =>
    (await device.logbook.trips.get(id)).distanceM / (await fresh.logbook.trips.get(id)).distanceM;
  assert.deepEqual(await Promise.all(ids.map(share)), [0.5, 1, 1, 1, 1]);
});

test('a trip that is opened does not wait for its turn, and screens hear of it', async (t) => {
  const { device, ids } = await openUpdated(t, OLD_PAUSES);
  const { digests, trips, changes, derived } = device.logbook;
  const topics = [];
  changes.subscribe((topic) => topics.push(topic));
  const before = await trips.get(ids[2]);
  assert.equal((await digests.get(ids[2])).stops.length, 1);
  assert.ok((await trips.get(ids[2])).movingS < before.movingS - 80);
  assert.deepEqual(topics, ['trips']);
  await derived.rebuild();
  assert.ok(topics.length > 1);
});

test('a ranking takes no splits from older rules', async (t) => {
  const older = withOlder(splits, (value) => ({ ...value, timesS: value.timesS.map((s) => 1000 - s) }));
  const device = await openDevice(t);
  const { trips } = await device.relaunch(older);
  const ride = generateRide();
  const slower = {
    ...ride,
    track: { ...ride.track, timeMs: ride.track.timeMs.map((ms, i) => ms + 200 * i) },
  };
  const [fast] = [await trips.add(tripDraft({ ride })), await trips.add(tripDraft({ ride: slower }))];
  assert.equal((await device.logbook.follow.sameRoute(fast.id)).rank, 2);
  assert.equal((await (await device.relaunch()).follow.sameRoute(fast.id)).rank, 1);
});

test('a dismissed hint stays dismissed under new rules', async (t) => {
  const device = await openDevice(t);
  const [id, , other] = await addTrips(await device.relaunch(withOlder(hints)));
  await device.logbook.repair.dismissHint(id, 'spikes');
  const { repair, derived } = await device.relaunch();
  assert.equal(await repair.hint(id), null);
  await derived.rebuild();
  assert.deepEqual([await repair.hint(id), (await repair.hint(other)).kind], [null, 'spikes']);
});

test('the pauses of a recording are never found afresh, nor those of one merged with an import', async (t) => {
  const device = await openDevice(t);
  const { track } = generateRide({ stops: STOPS });
  const pressed = findPauses(track).map((pause) => ({ ...pause, kind: 'manual' }));
  const { trips } = await device.relaunch(withOlder(pauses));
  const unpaused = await trips.add(tripDraft({ ride: { track, pauses: [] } }));
  const merged = await trips.add(tripDraft({ source: 'imported', ride: { track, pauses: pressed } }));
  const updated = await device.relaunch();
  await updated.derived.rebuild();
  assert.deepEqual(
    [await updated.trips.pauses(unpaused.id), await updated.trips.pauses(merged.id)],
    [[], pressed],
  );
});

test('two devices agree once both have the rules, and a rebuild neither uploads nor beats an edit', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const old = await a.relaunch(OLD_PAUSES);
  const saved = await old.trips.add(tripDraft({ source: 'imported', ride: { stops: STOPS } }));
  await old.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);
  const arrived = await b.logbook.trips.get(saved.id);
  assert.ok(arrived.movingS < saved.movingS - 80);

  await b.logbook.trips.edit(saved.id, { name: 'Renamed' });
  await settle(b);
  a.clock.advance(60_000);
  const { derived, trips } = await a.relaunch();
  const readSyncState = async () => [
    await a.ports.sql.query('SELECT * FROM cloud_links'),
    await a.ports.sql.query('SELECT * FROM outbox'),
  ];
  const before = await readSyncState();
  await derived.rebuild();
  assert.deepEqual(await readSyncState(), before);
  await a.logbook.resume();
  await settle(a);
  assert.deepEqual(await trips.get(saved.id), await b.logbook.trips.get(saved.id));
  assert.deepEqual([(await trips.get(saved.id)).name, await trips.deletedIds()], ['Renamed', []]);
});
