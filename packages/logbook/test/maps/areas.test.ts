import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { boundsOfCell, cellsIn } from '@bike/core/tiles/cells';
import { userPrefix } from '@bike/protocol/keys';
import { mapSourceOf, skipWithoutMaps } from '@bike/routing/testing/maps';
import { filesOf } from '../../src/maps/layout.ts';
import { tripDraft } from '../support/device.ts';
import { drawnTile } from '../support/map-files.ts';
import { startMapProvider } from '../support/map-provider.ts';
import { boxCells, withProvider } from '../support/maps.ts';
import { downloadTown } from '../support/planning.ts';
import { openCloud, settle } from '../support/riders.ts';
import { storeOf, userOf } from '../support/synced-pair.ts';

const TILE = { x: 8425, y: 5405 };
const PATH = 'tiles/14/8425/5405.pbf';
const INSIDE = { lat: 52.09, lon: 5.13 };
const pathsOf = (cells) =>
  filesOf(cells)
    .map(({ path }) => path)
    .sort();

test('areas share tiles, and deleting one keeps what the other needs', async (t) => {
  const { device, download, tileRequests, storedFiles } = await withProvider(t);
  const { maps } = device.logbook;
  const first = await download(boxCells());
  const [alone, shared] = [await maps.estimate(boxCells(0.05, 1)), await maps.estimate(boxCells(0.05, 0.03))];
  assert.ok(shared.bytes > 0 && (await maps.estimate(boxCells())).bytes === 0 && alone.parts === 1);
  const second = await download(boxCells(0.05, 0.03));
  assert.equal(tileRequests().length, pathsOf([...first.cells, ...second.cells]).length);
  assert.ok((await maps.storedBytes()) < first.sizeBytes + second.sizeBytes);

  await maps.remove(first.id);
  assert.deepEqual(
    storedFiles().filter((path) => /^(tiles|terrain)/.test(path)),
    pathsOf(second.cells),
  );
  assert.equal(await maps.storedBytes(), second.sizeBytes);
  assert.equal(maps.coverage().has({ lat: 52.09, lon: 5.101 }), false);
  await maps.remove(second.id);
  assert.deepEqual([storedFiles(), maps.areas(), maps.coverage().isEmpty], [[], [], true]);
});

test('an area is renamed, and refused without a name or when it is a country', async (t) => {
  const { device, download } = await withProvider(t);
  const { id } = await download();
  await device.logbook.maps.rename(id, ' Home ');
  const { maps } = await device.relaunch();
  await assert.rejects(maps.rename(id, ' '), { code: 'name-empty' });
  await assert.rejects(maps.download({ name: 'All', cells: boxCells(4) }), { code: 'map-area-too-large' });
  assert.deepEqual(
    maps.areas().map(({ name }) => name),
    ['Home'],
  );
});

test('an update fetches each tile once more, and one that fails or is cancelled loses nothing', async (t) => {
  const { device, provider, download, settled, tileRequests } = await withProvider(t);
  const { maps } = device.logbook;
  const { id } = await download();
  const count = tileRequests().length;
  const newer = drawnTile({ name: 'New Street' });
  provider.intercept = (path) => (path.includes('/build/') ? { body: newer } : undefined);
  await maps.update(id);
  assert.equal((await settled()).state, 'complete');
  assert.equal(tileRequests().length, 2 * count);

  provider.intercept = () => ({ body: Buffer.from('<!doctype html><title>Hotel</title>') });
  await maps.update(id);
  assert.deepEqual((await settled()).problem, { code: 'map-not-a-map' });
  assert.ok(maps.coverage().has(INSIDE));
  await maps.cancel(id);
  assert.equal((await settled()).state, 'complete');
  assert.deepEqual(await maps.read(PATH), newer);
});

test('a stored tile that goes missing is said, and only it is fetched again', async (t) => {
  const { device, download, settled, tileRequests } = await withProvider(t);
  const { maps } = device.logbook;
  const { id } = await download();
  const count = tileRequests().length;
  rmSync(join(device.dir, 'files/maps', PATH));
  assert.equal(await maps.roadTile(TILE, { mayFetch: false }), null);
  assert.deepEqual(maps.areas()[0].problem, { code: 'map-files-lost' });
  const coverage = maps.coverage();

  await maps.reportDamaged(PATH);
  assert.equal(maps.coverage(), coverage);
  assert.equal(coverage.has(INSIDE), false);
  await maps.proceed(id);
  assert.equal((await settled()).state, 'complete');
  assert.deepEqual([tileRequests().length, maps.coverage().has(INSIDE)], [count + 1, true]);
});

test('a phone restored without its maps claims none, and downloads none unasked', async (t) => {
  const { device, provider, download, settled } = await withProvider(t);
  const { id } = await download();
  rmSync(join(device.dir, 'files/maps'), { recursive: true });
  provider.requests.length = 0;
  const logbook = await device.relaunch();
  await logbook.resume();
  assert.deepEqual([logbook.maps.coverage().isEmpty, provider.requests], [true, []]);
  assert.deepEqual(logbook.maps.areas()[0].problem, { code: 'map-files-lost' });
  await logbook.maps.proceed(id);
  assert.equal((await settled()).state, 'complete');
});

test('Export everything is no larger with maps than without', async (t) => {
  const { device, download } = await withProvider(t);
  await device.logbook.trips.add(tripDraft());
  const exported = async () => (await device.logbook.exports.exportEverything()).file.sizeBytes;
  const without = await exported();
  await download();
  assert.deepEqual(await exported(), without);
});

test(
  'on real files the estimate for a city’s centre is within a factor of two',
  { skip: skipWithoutMaps },
  async (t) => {
    const { device, provider, download } = await withProvider(t, { area: 'amsterdam' });
    const [first, last] = [boundsOfCell(8413 * 2 ** 14 + 5383), boundsOfCell(8415 * 2 ** 14 + 5385)];
    const cells = cellsIn({
      north: first.north - 1e-4,
      west: first.west + 1e-4,
      south: last.south + 1e-4,
      east: last.east - 1e-4,
    });
    const { bytes } = await device.logbook.maps.estimate(cells);
    const { state, sizeBytes } = await download(cells);
    t.diagnostic(`${bytes} estimated, ${sizeBytes} stored`);
    assert.equal(state, 'complete');
    assert.ok(bytes > sizeBytes / 2 && bytes < sizeBytes * 2);
    for (const range of ['256-511', '7680-7935', '8192-8447'])
      assert.ok(provider.requests.includes(`/fonts/Noto Sans Bold/${range}.pbf`), range);
    const tile = { x: 8414, y: 5384 };
    const stored = await device.logbook.maps.roadTile(tile, { mayFetch: false });
    assert.ok((await mapSourceOf('amsterdam').tile(tile)).equals(stored));
  },
);

test('our own backup holds nothing of a downloaded map', async (t) => {
  const provider = await startMapProvider(t);
  const device = await (await openCloud(t)).device({ mapSources: provider.sources });
  const { trips, maps, backup } = device.logbook;
  const backedUp = async () => {
    await backup.sync.backUpAll();
    await settle(device);
    return storeOf(device).list(userPrefix(userOf(device)));
  };
  await trips.add(tripDraft());
  const without = await backedUp();
  await downloadTown(device);
  assert.ok(without.length > 0 && (await maps.storedBytes()) > 0);
  assert.deepEqual(await backedUp(), without);
});
