import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { seededRandom } from '@bike/core/testing/random';
import { DAY_MS } from '@bike/core/time/durations';
import { mediaKey, mediaPrefix, tripKey } from '@bike/protocol/keys';
import { CloudError, textOf } from '../../../src/backup/client/cloud-store.ts';
import { folderCloudStore } from '../../../src/backup/client/folder-store.ts';
import { writeFile } from '../../../src/files/transfer.ts';
import { nodeFileStore } from '../../../src/node/files.ts';
import { testClock, TEST_NOW_MS } from '../../support/clock.ts';
import { openDevice, tripDraft } from '../../support/device.ts';
import { liveTrips, settle } from '../../support/riders.ts';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 6);
const STEPS = 70;
const USER_ID = '0a000000-0000-4000-8000-000000000001';

/** Ids that repeat from run to run, since their order decides the order of requests. */
function countingIds(source) {
  let count = 0;
  return () => `0000000${source}-0000-4000-8000-${String(++count).padStart(12, '0')}`;
}

/**
 * A device's way to the cloud. While it is flaky, requests and replies get lost, the app is killed mid-request, and
 * another device syncs between two of its requests.
 */
function flakyLink(store, random, world, { onKill, onRace }) {
  const lose = () => Promise.reject(new CloudError('unreachable', 'Lost.'));
  const through =
    (name, call) =>
    async (...args) => {
      const luck = world.isFlaky ? random() : 1;
      world.requests.push(`${name} ${args[0]} ${luck}`);
      if (luck < 0.06) return lose();
      if (luck > 0.85 && world.isFlaky) await onRace();
      const result = await call(...args);
      if (luck < 0.1) await onKill();
      return luck < 0.2 ? lose() : result;
    };
  return Object.fromEntries(Object.entries(store).map(([name, call]) => [name, through(name, call)]));
}

async function simulate(t, seed) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const dir = mkdtempSync(join(tmpdir(), 'bike-cloud-'));
  t.after(() => rmSync(dir, { recursive: true, force: true }));
  const store = folderCloudStore(nodeFileStore(dir), countingIds(0));
  const world = { isFlaky: false, isRacing: false, requests: [] };
  const devices = [];
  const newId = countingIds(1);

  async function race(device) {
    if (world.isRacing) return;
    world.isRacing = true;
    const rival = pick(devices.filter((other) => other !== device));
    await rival.logbook.backup.sync.syncNow().catch(assertKilled);
    await quiet(rival);
    world.isRacing = false;
  }

  for (const skewMs of [-DAY_MS, 0, DAY_MS]) {
    const cloudStore = flakyLink(store, random, world, {
      onKill: () => device.relaunch(),
      onRace: () => race(device),
    });
    const device = await openDevice(t, { clock: testClock(TEST_NOW_MS + skewMs), cloudStore });
    await device.logbook.backup.sync.begin({ userId: USER_ID, email: 'rider@example.com' });
    await device.logbook.backup.sync.restore();
    await quiet(device);
    devices.push(device);
  }

  /** By trip id: what the riders did to it. */
  const fates = new Map();
  const actions = {
    async add({ logbook }) {
      const trip = await logbook.trips.add(
        tripDraft({ id: newId(), ride: { points: 20, startMs: TEST_NOW_MS + fates.size * 1000 } }),
      );
      fates.set(trip.id, new Set());
      await logbook.backup.sync.upload(trip.id);
    },
    rename: ({ logbook }, trip) => logbook.trips.edit(trip.id, { name: `Name ${random()}` }),
    async attach({ logbook, ports }, trip) {
      const id = newId();
      const filePath = `media/${id}.jpg`;
      await writeFile(ports.files, filePath, [Uint8Array.of(1, 2, 3)]);
      const item = {
        id,
        kind: 'photo',
        takenAtMs: random(),
        lat: 1,
        lon: 1,
        placedBy: 'exif',
        assetId: null,
        filePath,
      };
      await logbook.trips.edit(trip.id, { attach: [item] });
    },
    async detach({ logbook }, trip) {
      const item = pick(await logbook.trips.media(trip.id));
      if (item) await logbook.media.detach(trip.id, item.id);
    },
    delete: ({ logbook }, trip) => logbook.trips.remove([trip.id]),
    remove: ({ logbook }, trip) => logbook.backup.sync.removeFromCloud(trip.id),
    upload: ({ logbook }, trip) => logbook.backup.sync.upload(trip.id),
    sync: (device) => device.logbook.backup.sync.syncNow(),
    toggle: ({ ports }) => ports.network.set(random() < 0.4 ? 'offline' : 'unmetered'),
    kill: (device) => device.relaunch(),
  };
  const deck =
    'add add rename rename rename attach attach detach delete remove upload sync sync sync toggle toggle kill restore'.split(
      ' ',
    );

  world.isFlaky = true;
  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const name = pick(deck);
    device.clock.advance(1000);
    await quiet(device);
    if (name === 'restore') {
      const id = pick([...fates.keys()]);
      const trip = id && (await device.logbook.trips.find(id));
      if (!trip?.deletedAtMs) continue;
      fates.get(id).add(name);
      await device.logbook.trips.restore([id]);
    } else {
      const trip = pick(await liveTrips(device));
      if (!trip && actions[name].length > 1) continue;
      if (actions[name].length > 1) fates.get(trip.id).add(name);
      await Promise.resolve(actions[name](device, trip)).catch(assertKilled);
    }
    await quiet(device);
  }

  world.isFlaky = false;
  // One at a time, since reconnecting starts a sync and the disk would decide whose requests come first.
  for (const device of devices) {
    device.ports.network.set('unmetered');
    await quiet(device);
  }
  for (let round = 0; round < 3; round++) await settle(...devices);
  return { store, devices, fates, requests: world.requests };
}

/** A kill may strike the sync that an action waits for. */
const assertKilled = (error) => assert.match(String(error.cause ?? error), /killed/);

async function quiet(device) {
  for (let logbook; logbook !== device.logbook;) {
    logbook = device.logbook;
    await new Promise(setImmediate);
    await logbook.outbox.idle();
  }
}

async function viewOf({ logbook }, id) {
  const trip = await logbook.trips.find(id);
  if (!trip || trip.deletedAtMs !== null) return null;
  return {
    name: trip.name,
    cloudState: trip.cloudState,
    media: (await logbook.trips.media(id)).map((item) => item.id),
  };
}

test('a seed makes the same requests every time', async (t) => {
  assert.deepEqual((await simulate(t, SEEDS + 1)).requests, (await simulate(t, SEEDS + 1)).requests);
});

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`three devices converge, and no trip is lost or revived (seed ${seed})`, async (t) => {
    const { store, devices, fates } = await simulate(t, seed);
    const named = [];
    for (const [id, fate] of fates) {
      const views = await Promise.all(devices.map((device) => viewOf(device, id)));
      const object = await store.getObject(tripKey(USER_ID, id));
      const inCloud = object && JSON.parse(await textOf(object.chunks)).trip;
      const what = `${id} after ${[...fate].join(', ')}`;

      if (!fate.has('delete')) assert.ok(views.some(Boolean), `lost ${what}`);
      if (fate.has('delete') && !fate.has('restore')) assert.ok(!inCloud, `revived ${what}`);
      if (object) {
        const agreed = inCloud && {
          name: inCloud.name,
          cloudState: 'synced',
          media: inCloud.media.map((item) => item.id),
        };
        assert.deepEqual(views, [agreed, agreed, agreed], what);
        named.push(...(agreed?.media ?? []));
      } else {
        assert.ok(fate.has('remove'), `missing from the cloud: ${what}`);
        assert.ok(
          views.every((view) => !view || view.cloudState === 'local'),
          what,
        );
      }
    }
    const stored = (await store.list(mediaPrefix(USER_ID))).map(({ key }) => key);
    assert.deepEqual(stored, named.map((id) => mediaKey(USER_ID, id)).sort());
    for (const { ports } of devices)
      assert.deepEqual(await ports.sql.query("select key from outbox where kind = 'cloud'"), []);
  });
}
