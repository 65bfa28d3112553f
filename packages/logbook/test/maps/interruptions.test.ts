import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { drawnTile } from '../support/map-files.ts';
import { boxCells, withProvider } from '../support/maps.ts';
import { loggedStamps, rideOn } from '../support/recording.ts';

const TILE = '/planet/build/14/8425/5405.pbf';
const INSIDE = { lat: 52.09, lon: 5.13 };
const repeated = (paths) => paths.filter((path, i) => paths.indexOf(path) !== i);

async function until(isSo) {
  while (!isSo()) await sleep(2);
}

/** Holds up one tile, and resolves once all else that can arrive meanwhile has. */
async function startHeldUp({ device, provider }, options = {}) {
  provider.intercept = (path) => (path === TILE ? new Promise(() => {}) : undefined);
  const id = await device.logbook.maps.download({ name: 'Utrecht', cells: boxCells(), ...options });
  await until(() => provider.requests.includes(TILE));
  provider.intercept = () => undefined;
  return id;
}

test('a download waits for Wi-Fi unless told otherwise, also after a relaunch', async (t) => {
  const { device, provider, download, settled } = await withProvider(t);
  device.ports.network.set('metered');
  const { id, activity } = await download();
  await (await device.relaunch()).resume();
  assert.deepEqual([activity, (await settled()).activity, provider.requests], ['wifi', 'wifi', []]);
  await device.logbook.maps.proceed(id, { mayUseMobileData: true });
  assert.equal((await settled()).state, 'complete');

  await device.logbook.maps.update(id);
  assert.equal((await settled()).activity, 'wifi');
});

for (const [connection, activity] of [
  ['metered', 'wifi'],
  ['offline', 'connection'],
])
  test(`a download stops when the phone goes ${connection}, and goes on by itself`, async (t) => {
    const world = await withProvider(t);
    await startHeldUp(world);
    world.device.ports.network.set(connection);
    await until(() => world.device.logbook.maps.areas()[0].activity === activity);
    const stored = world.storedFiles().map((path) => path.replace(/^\w+/, ''));
    await world.settled();
    world.provider.requests.length = 0;
    world.device.ports.network.set('unmetered');
    await until(() => world.device.logbook.maps.areas()[0].state === 'complete');
    assert.deepEqual(
      world.tileRequests().filter((path) => stored.some((end) => path.endsWith(end))),
      [],
    );
  });

test('a cancelled download stays cancelled, until the rider goes on', async (t) => {
  const world = await withProvider(t);
  const id = await startHeldUp(world);
  await world.device.logbook.maps.cancel(id);
  const logbook = await world.device.relaunch();
  await logbook.resume();
  assert.deepEqual([(await world.settled()).state, logbook.maps.coverage().has(INSIDE)], ['stopped', false]);
  await logbook.maps.proceed(id);
  assert.equal((await world.settled()).state, 'complete');
});

test('going on straight after Cancel wins', async (t) => {
  const world = await withProvider(t);
  const id = await startHeldUp(world);
  const { maps } = world.device.logbook;
  await Promise.all([maps.cancel(id), maps.proceed(id)]);
  assert.equal((await world.settled()).state, 'complete');
});

test('deleting an area in mid-download leaves no file', async (t) => {
  const world = await withProvider(t);
  await world.device.logbook.maps.remove(await startHeldUp(world));
  assert.deepEqual([await world.settled(), world.storedFiles()], [undefined, []]);
});

test('a connection that carries nothing is tried again later', async (t) => {
  const { device, download, settled } = await withProvider(t);
  device.ports.http.around = (send, line) =>
    line.endsWith(TILE) ? Promise.reject(new TypeError('Lost')) : send();
  assert.equal((await download()).activity, 'retrying');
  device.ports.http.around = (send) => send();
  device.clock.advance(5_000);
  assert.equal((await settled()).state, 'complete');
});

for (const [status, headers, pauseMs] of [
  [429, { 'Retry-After': '45' }, 45_000],
  [503, {}, 2_000],
])
  test(`after a ${status} no request goes out for ${pauseMs} ms`, async (t) => {
    const { device, provider, settled } = await withProvider(t);
    provider.intercept = (path) => (path === TILE ? { status, headers, body: '' } : undefined);
    const timers = t.mock.method(device.clock, 'after');
    const { maps } = device.logbook;
    await maps.download({ name: 'Utrecht', cells: boxCells(0.2) });
    const open = () => device.ports.http.requests.length;
    await until(() => provider.requests.includes(TILE));
    provider.intercept = () => undefined;
    await until(() => timers.mock.calls.some(({ arguments: [ms] }) => ms === pauseMs));
    await sleep(100);
    const sent = open();
    device.clock.advance(pauseMs - 1);
    await sleep(50);
    assert.equal(open(), sent);
    device.clock.advance(1);
    assert.equal((await settled()).state, 'complete');
    assert.deepEqual(repeated(provider.requests), [TILE]);
  });

const BAD = {
  'an error page': { body: '<!DOCTYPE html><html><body>Not today</body></html>' },
  'an error page after a line break': { body: '\n<html>Not today</html>' },
  'half a tile': { body: drawnTile().subarray(0, 150) },
  'a missing tile': { status: 404, body: '' },
};
for (const [what, answer] of Object.entries(BAD))
  test(`${what} is reported and never stored, and the rest is`, async (t) => {
    const { device, provider, download, settled, tileRequests } = await withProvider(t);
    const { maps } = device.logbook;
    provider.intercept = (path) => (path === TILE || path.endsWith('/12/2106/1351.png') ? answer : undefined);
    const { id, problem } = await download();
    assert.deepEqual(problem, { code: 'map-tiles-bad', count: 2 });
    assert.equal(await maps.read('tiles/14/8425/5405.pbf'), null);
    assert.deepEqual(
      [maps.coverage().has(INSIDE), maps.coverage().has({ lat: 52.09, lon: 5.101 })],
      [false, true],
    );
    provider.intercept = () => undefined;
    await maps.proceed(id);
    assert.deepEqual([(await settled()).state, maps.coverage().has(INSIDE)], ['complete', true]);
    assert.equal(repeated(tileRequests()).length, 2);
  });

test('a sign-in page or a refusal ends the download after a few requests', async (t) => {
  const { device, provider, download, settled } = await withProvider(t);
  provider.intercept = () => BAD['an error page'];
  const { id, problem } = await download(boxCells(0.5));
  provider.intercept = () => ({ status: 403, body: '' });
  await device.logbook.maps.proceed(id);
  assert.deepEqual(
    [problem, (await settled()).problem],
    [{ code: 'map-not-a-map' }, { code: 'map-refused', status: 403 }],
  );
  assert.ok(provider.requests.length < 20);
});

test('empty sea is stored, so that it is not asked for again', async (t) => {
  const { provider, download, tileRequests } = await withProvider(t);
  provider.intercept = (path) => (path === TILE ? { status: 204, body: '' } : undefined);
  await download();
  assert.deepEqual([(await download()).state, repeated(tileRequests())], ['complete', []]);
});

test('a map leaves room for rides', async (t) => {
  const { device, provider, download } = await withProvider(t);
  device.ports.mapDisk.free = 120e6;
  assert.deepEqual([(await download()).problem, provider.requests], [{ code: 'map-no-room' }, []]);
});

test('a ride is recorded whole while a download runs, and fails for a full disk', async (t) => {
  const world = await withProvider(t, { delayMs: 2 });
  const { device } = world;
  const { recording, maps } = device.logbook;
  await recording.start();
  await maps.download({ name: 'Utrecht', cells: boxCells(0.3) });
  await until(() => maps.areas()[0].storedCells > 0);
  const before = await rideOn(device, [{ seconds: 10, speedMps: 6 }]);
  device.ports.files.create = () => Promise.reject(new Error('ENOSPC: no space left on device'));
  assert.deepEqual((await world.settled()).problem, { code: 'disk-full' });
  const after = await rideOn(device, [{ seconds: 10, speedMps: 6 }]);
  assert.deepEqual(
    await loggedStamps(device),
    [...before, ...after].map(({ timeMs }) => timeMs),
  );
  assert.equal(recording.current().state, 'recording');
});
