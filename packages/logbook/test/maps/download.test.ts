import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Terrain } from '@bike/core/terrain/terrain';
import { filesOf } from '../../src/maps/layout.ts';
import { drawnTile } from '../support/map-files.ts';
import { boxCells, withProvider } from '../support/maps.ts';

const INSIDE = { lat: 52.09, lon: 5.12 };

test('an area brings its tiles of every zoom, terrain, icons and letters, each once', async (t) => {
  const { device, provider, download, storedFiles } = await withProvider(t, { delayMs: 5 });
  const { maps } = device.logbook;
  assert.equal(maps.coverage().has(INSIDE), false);
  const area = await download();

  assert.equal(area.state, 'complete');
  assert.equal(maps.coverage().has(INSIDE), true);
  assert.equal(maps.coverage().has({ lat: 52.2, lon: 5.12 }), false);
  const files = storedFiles();
  for (const path of [
    'tiles/0/0/0.pbf',
    'tiles/14/8425/5405.pbf',
    'terrain/12/2106/1351.png',
    'terrain/6/32/21.png',
  ])
    assert.ok(files.includes(path), path);
  assert.equal(files.filter((path) => path.startsWith('sprites/')).length, 4);
  assert.equal(new Set(provider.requests).size, provider.requests.length);
  assert.equal(provider.most.atOnce, 4);
  const sizes = filesOf(area.cells).map(({ path }) => statSync(join(device.dir, 'files/maps', path)).size);
  assert.equal(
    area.sizeBytes,
    sizes.reduce((a, b) => a + b),
  );

  provider.stop();
  const reopened = (await device.relaunch()).maps;
  const terrain = new Terrain((tile) => reopened.terrainTile(tile, { mayFetch: false }));
  assert.deepEqual([...(await terrain.heightsM([INSIDE]))], [100]);
  assert.deepEqual(await reopened.roadTile({ x: 8425, y: 5405 }, { mayFetch: false }), drawnTile());
});

test('only the letters of labels are fetched, and a phone gets empty files for the rest', async (t) => {
  const { device, provider, download, storedFiles } = await withProvider(t);
  device.ports.mapDisk.uri = 'file:///maps';
  provider.intercept = (path) =>
    (path.includes('/14/8425/') && { body: drawnTile({ name: 'Улица' }) }) || undefined;
  await download();
  const ranges = provider.requests
    .filter((path) => path.includes('Bold'))
    .map((path) => path.split('/').pop());
  assert.deepEqual(ranges, ['0-255.pbf', '1024-1279.pbf']);
  assert.equal(storedFiles().filter((path) => path.startsWith('fonts/')).length, 3 * 256);
  assert.ok(await device.logbook.maps.read('fonts/Noto Sans Bold/1024-1279.pbf'));
  assert.equal(await device.logbook.maps.read('fonts/Noto Sans Bold/768-1023.pbf'), null);
});

test('outside the areas a tile is fetched only on a tap, and joins no area', async (t) => {
  const { device, provider, storedFiles } = await withProvider(t);
  const { maps } = device.logbook;
  assert.equal(await maps.terrainTile({ x: 1, y: 2 }, { mayFetch: false }), null);
  await maps.estimate(boxCells());
  assert.deepEqual(provider.requests, []);
  assert.ok(await maps.terrainTile({ x: 1, y: 2 }, { mayFetch: true }));
  assert.ok(await maps.terrainTile({ x: 1, y: 2 }, { mayFetch: true }));
  assert.equal(provider.requests.length, 1);
  assert.deepEqual(storedFiles(), []);
});
