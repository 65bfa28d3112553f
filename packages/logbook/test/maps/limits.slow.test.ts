import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filesOf } from '../../src/maps/layout.ts';
import { drawnTile } from '../support/map-files.ts';
import { startMapProvider } from '../support/map-provider.ts';
import { boxCells, withProvider } from '../support/maps.ts';

const BIG = drawnTile({ padding: 900_000 });

for (const [limit, cells, body] of [
  ['3,000 tiles', boxCells(1.2), undefined],
  ['50 MB', boxCells(0.15), BIG],
])
  test(`an area over ${limit} comes in parts, each started by the rider, and so does its update`, async (t) => {
    const { device, provider, download, settled, tileRequests } = await withProvider(t);
    provider.intercept = (path) => (path.includes('/build/') ? { body } : undefined);
    async function finish(area) {
      assert.equal(area.state, 'part-done');
      const sent = provider.requests.length;
      await (await device.relaunch()).resume();
      assert.equal(provider.requests.length, sent);
      assert.equal(device.logbook.maps.coverage().hasCell(cells[0]), true);
      provider.nextDownload();
      await device.logbook.maps.proceed(area.id);
      const { state, part } = await settled();
      assert.deepEqual([state, part], ['complete', 2]);
      provider.nextDownload();
    }
    const area = await download(cells);
    assert.equal(device.logbook.maps.coverage().hasCell(cells.at(-1)), false);
    await finish(area);
    assert.equal(tileRequests().length, filesOf(cells).length);
    await device.logbook.maps.update(area.id);
    await finish(await settled());
    assert.equal(tileRequests().length, 2 * filesOf(cells).length);
  });

test('the mock provider objects when its terms are broken', async () => {
  const provider = await startMapProvider(null, { delayMs: 200 });
  await Promise.all(Array.from({ length: 5 }, () => fetch(provider.sources.tiles)));
  assert.throws(provider.stop, /no User-Agent[^]*more than 4 atOnce/);
});
