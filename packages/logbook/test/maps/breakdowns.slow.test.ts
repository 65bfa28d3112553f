import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filesOf } from '../../src/maps/layout.ts';
import { breakAtWrite } from '../support/breakdowns.ts';
import { drawnTile } from '../support/map-files.ts';
import { boxCells, withProvider } from '../support/maps.ts';

const CELLS = boxCells(0.02);
const NEWER = drawnTile({ name: 'Улица' });
const endOf = (path) => /\d+\/\d+\/\d+\.\w+$/.exec(path)?.[0];

/** Runs `scene` with a breakdown at its first write, then at its second, and so on until it ends before one. */
async function atEveryWrite(t, scene) {
  let [nth, hasStruck] = [0, true];
  while (hasStruck) {
    nth++;
    await t.test(`write ${nth}`, async (each) => {
      hasStruck = false;
      hasStruck = await scene(await withProvider(each), nth);
    });
  }
  assert.ok(nth > 2);
}

async function killAt({ device, settled }, nth, act) {
  const breakdown = breakAtWrite(device, nth, 'killed');
  await Promise.race([breakdown.struck, act(device.logbook.maps).then(settled)]);
  await device.relaunch();
  return breakdown.hasStruck;
}

test('a download killed at any write ends complete, and fetches nothing again that it had stored', (t) =>
  atEveryWrite(t, async (world, nth) => {
    const hasStruck = await killAt(world, nth, (maps) => maps.download({ name: 'Utrecht', cells: CELLS }));
    const { logbook, ports } = world.device;
    const stored = world.storedFiles().map(endOf).filter(Boolean);
    for (const cell of CELLS.filter((each) => logbook.maps.coverage().hasCell(each)))
      for (const { path } of filesOf([cell])) assert.ok(stored.includes(endOf(path)), `${path} is claimed`);
    ports.http.requests.length = 0;
    await logbook.resume();
    // Killed before its first commit, the tap never happened.
    if (nth === 1) return hasStruck;
    assert.equal((await world.settled()).state, 'complete');
    assert.deepEqual(
      ports.http.requests.map(endOf).filter((end) => stored.includes(end)),
      [],
    );
    for (const { path } of filesOf(CELLS)) assert.ok(await logbook.maps.read(path), path);
    return hasStruck;
  }));

test('an update killed at any write ends with every tile new, and with its letters', (t) =>
  atEveryWrite(t, async (world, nth) => {
    const { id } = await world.download(CELLS);
    world.provider.intercept = (path) => (path.includes('/build/') ? { body: NEWER } : undefined);
    const hasStruck = await killAt(world, nth + 1, (maps) => maps.update(id));
    const { logbook } = world.device;
    assert.ok(CELLS.every((cell) => logbook.maps.coverage().hasCell(cell)));
    await logbook.resume();
    assert.equal((await world.settled()).state, 'complete');
    for (const { path, kind } of filesOf(CELLS))
      if (kind === 'tiles') assert.deepEqual(await logbook.maps.read(path), NEWER);
    assert.ok(await logbook.maps.read('fonts/Noto Sans Italic/1024-1279.pbf'));
    return hasStruck;
  }));

test('a deletion that a kill cuts short is finished', async (t) => {
  const { device, download, storedFiles } = await withProvider(t);
  const { id } = await download(CELLS);
  const killed = Promise.withResolvers();
  device.ports.files.delete = () => new Promise(killed.resolve);
  void device.logbook.maps.remove(id);
  await killed.promise;
  const { maps, resume } = await device.relaunch();
  assert.ok(maps.coverage().isEmpty);
  await resume();
  assert.deepEqual([maps.areas(), storedFiles()], [[], []]);
});

test('a disk that fills at any write says so, loses no area, and the download can go on', (t) =>
  atEveryWrite(t, async ({ device, download, settled }, nth) => {
    const first = await download(CELLS);
    const { maps } = device.logbook;
    const breakdown = breakAtWrite(device, nth + 1, 'full');
    const { id, state, problem } = await download(boxCells(0.02, 0.1));
    if (state !== 'complete') assert.deepEqual([state, problem], ['stopped', { code: 'disk-full' }]);
    for (const { path } of filesOf(first.cells)) assert.ok(await maps.read(path));
    breakdown.mend();
    await maps.proceed(id);
    assert.equal((await settled()).state, 'complete');
    return breakdown.hasStruck;
  }));
