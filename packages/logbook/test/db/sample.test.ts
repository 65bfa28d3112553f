import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { migrate } from '../../src/db/migrate.ts';
import { openNodeSqlite } from '../../src/node/sqlite.ts';
import { openDevice } from '../support/device.ts';

const SAMPLE = new URL('../samples/database-v1.db.gz', import.meta.url);
const [RIDE, ROUTE, DELETED] = [1, 2, 3].map((n) => `0a000000-0000-4000-8000-00000000000${n}`);

/** `change` is SQL that runs on the sample before it is migrated. */
async function openSample(t, change = '') {
  const device = await openDevice(t);
  await device.ports.sql.kill();
  writeFileSync(device.databasePath, gunzipSync(readFileSync(SAMPLE)));
  new Sqlite(device.databasePath).exec(change).close();
  device.ports.network.set('offline');
  return device.relaunch();
}

test('the report of an import that version 1 stored in English still says what it did', async (t) => {
  const { imports } = await openSample(
    t,
    `insert into bulk_imports (id, state, file_names, choices, total) values ('a', 'finished', '[]', '{}', 2);
     insert into bulk_results (import_id, key, outcome, title, detail)
     values ('a', '0', 'duplicate', 'Loop', 'Same as “The "long" one”'), ('a', '1', 'imported', 'Hill', null)`,
  );
  assert.deepEqual(
    (await imports.bulk.report()).map(({ remarks }) => remarks),
    [[{ code: 'as-written', text: 'Same as “The "long" one”' }], null],
  );
});

test('a database of version 1 opens whole, with the ride that was being recorded', async (t) => {
  const { trips, digests, overview, settings, backup, recording } = await openSample(t);
  const { sync } = backup;

  const { name, notes, bike, distanceM, totalS, movingS, startPlace } = await trips.get(RIDE);
  assert.deepEqual(
    [name, notes, bike, Math.round(distanceM), totalS, movingS, startPlace],
    ['Café ride', 'Headwind', 'Tourer', 5698, 988, 898, 'Berlin, Germany'],
  );
  const { track, pauses } = await trips.ride(RIDE);
  assert.deepEqual(
    [track.segmentStarts, track.lat[899], track.powerW[899], pauses.length],
    [[0, 300], 52.5185501, 186, 1],
  );
  assert.deepEqual(
    (await trips.media(RIDE)).map((item) => item.assetId),
    ['asset-1'],
  );
  assert.equal(Math.round((await digests.get(RIDE)).profile.distanceM), 5698);
  assert.equal(Math.round((await overview.period('all')).summary.distanceM), 5698);
  assert.deepEqual([await trips.ids({ search: 'cafe' }), await trips.deletedIds()], [[RIDE], [DELETED]]);
  assert.equal((await trips.get(ROUTE)).kind, 'route');

  const { units, lineWidth, hiddenAreas } = settings.current();
  assert.deepEqual([units, lineWidth, hiddenAreas.map((area) => area.radiusM)], ['imperial', 7, [500]]);
  assert.deepEqual([sync.rider().email, await sync.statuses().of(RIDE)], ['rider@example.com', 'offline']);

  await recording.stop();
  const saved = await recording.save('Found again');
  assert.deepEqual([Math.round(saved.distanceM), saved.followedTripId], [360, ROUTE]);
});

test('a kill or a full disk at any statement of the migration leaves version 1 to open whole', async (t) => {
  const device = await openDevice(t);
  await device.ports.sql.kill();
  writeFileSync(device.databasePath, gunzipSync(readFileSync(SAMPLE)));
  const dump = () => {
    const sqlite = new Sqlite(device.databasePath);
    const tables = sqlite.prepare(`select name, sql from sqlite_schema where type = 'table'`).all();
    const rows = tables.map(({ name }) => sqlite.prepare(`select * from "${name}"`).all());
    sqlite.close();
    return [tables, rows];
  };
  const before = dump();
  let interruptions = 0;
  for (let isDone = false; !isDone; interruptions++) {
    const sql = openNodeSqlite(device.databasePath);
    let left = interruptions;
    // The kill loses the rollback too.
    const query = (text, params) =>
      left-- > 0 || (interruptions % 2 && text === 'ROLLBACK')
        ? sql.query(text, params)
        : Promise.reject(new Error('disk is full'));
    await migrate({ ...sql, query }).catch(() => undefined);
    await sql.close();
    const sqlite = new Sqlite(device.databasePath);
    isDone = sqlite.pragma('user_version', { simple: true }) > 1;
    sqlite.close();
    if (!isDone) assert.deepEqual(dump(), before);
  }
  assert.ok(interruptions > 50);
  assert.equal((await (await device.relaunch()).trips.get(RIDE)).name, 'Café ride');
});

test('the space that version 1 had kept after erasing is given back', async (t) => {
  const logbook = await openSample(t, `create table old as select zeroblob(900000); drop table old`);
  const before = await logbook.room.databaseBytes();
  await logbook.room.prepare();
  assert.ok((await logbook.room.databaseBytes()) < before - 100_000);
  assert.equal((await logbook.trips.get(RIDE)).name, 'Café ride');
});

test('the trips of version 1 have their heatmap at once, and are rebuilt without being changed', async (t) => {
  const { trips, overview, derived } = await openSample(t);
  const read = async () => {
    const period = await overview.period('all');
    const { traces } = await overview.heatmap(period, period.summary.bounds);
    return {
      traces,
      totalM: period.summary.distanceM,
      all: await Promise.all([RIDE, ROUTE, DELETED].map(trips.get)),
    };
  };
  const before = await read();
  assert.equal(before.traces.length, 1);
  assert.equal(await derived.rebuild(), 0);
  const after = await read();
  assert.deepEqual(after.all[0].towns, ['Berlin']);
  const gains = after.all.map(({ endLat, endLon, towns, searchText }) => ({
    endLat,
    endLon,
    towns,
    searchText,
  }));
  assert.deepEqual(after, { ...before, all: before.all.map((trip, i) => ({ ...trip, ...gains[i] })) });
});

test('version 1 goes on following what it followed, and not a plan that was left behind', async (t) => {
  const planFor = (id) =>
    `DELETE FROM follow_plans; INSERT INTO follow_plans VALUES ('${id}', 'reverse', 0, 0);`;
  for (const [change, expected] of [
    [planFor(ROUTE), [ROUTE, 'reverse']],
    [planFor(RIDE), [ROUTE, 'forward']],
    [`${planFor(ROUTE)} DELETE FROM recording_follows`, [null, undefined]],
  ]) {
    const { recording, follow } = await openSample(t, change);
    await follow.caughtUp();
    assert.deepEqual([recording.followedTripId(), follow.current()?.direction], expected);
  }
});

test('a deletion that version 1 held while signed out stays local', async (t) => {
  const { backup } = await openSample(
    t,
    `delete from cloud_accounts;
     insert into cloud_accounts (user_id, email, is_signed_in, is_in_use) values ('old', 'old@example.com', 0, 1);
     delete from cloud_links;
     insert into cloud_links (user_id, trip_id, wish, life_count, revision, synced_revision, etag)
     values ('old', '${DELETED}', 'keep', 1, 2, 1, 'etag')`,
  );
  await backup.sync.begin({ userId: 'old', email: 'old@example.com' });
  assert.deepEqual(await backup.sync.reachOfDeleting([DELETED]), { deleted: 0, kept: 1 });
});

test('the hidden areas of version 1 belong to the account that was in use', async (t) => {
  const { backup, settings } = await openSample(
    t,
    `update cloud_accounts set is_in_use = 1;
     insert or replace into settings values ('hiddenArea/door', '{"id":"door","lat":1,"lon":1,"radiusM":500}', 1)`,
  );
  await backup.sync.begin({ userId: 'new', email: 'new@example.com' });
  await assert.rejects(settings.update({ hiddenAreas: [] }), { code: 'area-of-other-account' });
});
