import assert from 'node:assert/strict';
import { seededRandom } from '@bike/core/testing/random';
import { DAY_MS } from '@bike/core/time/durations';
import { mediaKey, tripKey } from '@bike/protocol/keys';
import { textOf } from '../../../src/backup/client/cloud-store.ts';
import { testClock, TEST_NOW_MS } from '../clock.ts';
import { openDevice } from '../device.ts';
import { liveTrips } from '../riders.ts';
import { riderActions } from './actions.ts';
import { ACCOUNTS, encryptedCloud, memoryCloud } from './clouds.ts';
import { createModel, FIELDS, viewOf, viewsOn } from './model.ts';

/** The real server takes several times as long. */
export const isEncrypted = (seed) => seed % 50 === 2;
const STEPS = 40;
const DECK = Object.entries({
  ...{ record: 2, import: 4, label: 8, attach: 4, detach: 1, trim: 2, split: 2, merge: 1, undo: 2 },
  ...{ delete: 1, restore: 1, remove: 1, backUpAll: 1, hide: 1 },
  ...{ sync: 7, network: 4, kill: 1, switchAccount: 3, quota: 1, server: 2 },
}).flatMap(([name, weight]) => Array(weight).fill(name));

/** Ids that repeat from run to run, since their order decides the order of requests. */
function countingIds() {
  let count = 0;
  return () => `00000001-0000-4000-8000-${String(++count).padStart(12, '0')}`;
}

/** A kill may strike the sync that a step waits for. */
const assertKilled = (error) => assert.match(String(error.cause ?? error), /killed/);

async function quiet(device) {
  for (let logbook; logbook !== device.logbook;) {
    logbook = device.logbook;
    await new Promise(setImmediate);
    await logbook.outbox.idle();
  }
}

async function sync(device) {
  await device.logbook.backup.sync.syncNow().catch(assertKilled);
  await quiet(device);
}

async function openWorld(seed, blankDir) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const cloud = isEncrypted(seed) ? await encryptedCloud() : memoryCloud();
  const world = { random, pick, cloud, newId: countingIds(), model: createModel(), devices: [], log: [] };
  const opened = [];
  let isFlaky = false;
  let isRacing = false;

  /** Requests and replies get lost, the app is killed mid-request, and another device syncs between two requests. */
  async function request(device, call, what, lost) {
    const luck = isFlaky && !what.includes('/auth/') ? random() : 0.5;
    world.log.push(`    ${opened.indexOf(device)} ${what} ${luck.toFixed(2)}`);
    if (luck < 0.04) throw lost();
    if (luck > 0.93 && !isRacing) {
      isRacing = true;
      await sync(pick(world.devices.filter((other) => other !== device)));
      isRacing = false;
    }
    const result = await call();
    if (luck < 0.05) await device.relaunch();
    if (luck < 0.09) throw lost();
    return result;
  }

  return Object.assign(world, {
    async close() {
      for (const device of opened) await device.dispose();
      await cloud.close();
    },
    async flakily(work) {
      isFlaky = true;
      await work();
      isFlaky = false;
    },
    async openPhone(skewMs) {
      const through = (...args) => request(device, ...args);
      const ports = {
        clock: testClock(TEST_NOW_MS + skewMs),
        newId: world.newId,
        ...cloud.portsFor(through),
      };
      const device = Object.assign(await openDevice(null, ports, blankDir), {
        account: null,
        accountsSeen: new Set(),
        shownSynced: new Set(),
      });
      cloud.connect(device, through);
      opened.push(device);
      return device;
    },
    async signIn(device, account) {
      if (device.account) {
        const synced = (await liveTrips(device)).filter(({ cloudState }) => cloudState === 'synced');
        device.shownSynced = new Set(synced.map(({ id }) => id));
        await cloud.signOut(device);
        await quiet(device);
      }
      device.account = account;
      if (!account) return;
      device.accountsSeen.add(account);
      device.ports.network.set('unmetered');
      await quiet(device);
      await cloud.signIn(device, account);
      await quiet(device);
      const { sync: backup } = device.logbook.backup;
      await Promise.all([backup.restore(), backup.setBacksUpNew(true)]);
      await quiet(device);
    },
  });
}

/** After a sync that nothing disturbed, the cloud holds every trip that says "Synced" just as the device does. */
async function assertSyncedIsTrue({ cloud: { store } }, device) {
  const { userId } = device.account;
  for (const trip of (await liveTrips(device)).filter(({ cloudState }) => cloudState === 'synced')) {
    const object = await store.getObject(tripKey(userId, trip.id));
    const inCloud = object && JSON.parse(await textOf(object.chunks)).trip;
    const media = await device.logbook.trips.media(trip.id);
    assert.deepEqual(inCloud && essenceOf(inCloud), essenceOf({ ...trip, media }), 'a trip says Synced');
    for (const { id, filePath } of media)
      assert.ok(!filePath || (await store.getObject(mediaKey(userId, id))), `${id} says Synced`);
  }
}

/** Whatever has gone wrong, a trip says "Synced" only once the cloud has taken its files. */
async function assertFilesWereSent({ cloud }, { logbook, account }, tripId) {
  if ((await logbook.trips.find(tripId))?.cloudState !== 'synced') return;
  for (const { id, filePath } of await logbook.trips.media(tripId))
    assert.ok(!filePath || cloud.everStored.has(mediaKey(account.userId, id)), `${id} says Synced`);
}

const essenceOf = (trip) => [
  trip.id,
  ...FIELDS.map((field) => trip[field]),
  trip.media.map(({ id }) => id).sort(),
];

async function play(world) {
  const { cloud, model, devices, pick, random } = world;
  const events = {
    async sync(device) {
      await sync(device);
      const { isOffline, problem } = device.logbook.backup.sync.activity();
      if (cloud.store && device.account && !isOffline && !problem) await assertSyncedIsTrue(world, device);
    },
    async network(device) {
      await world.flakily(async () => {
        device.ports.network.set(pick(['offline', 'offline', 'metered', 'unmetered']));
        await quiet(device);
      });
    },
    kill: (device) => device.relaunch(),
    switchAccount: (device) =>
      world.signIn(device, pick([null, null, ACCOUNTS[0], ACCOUNTS[0], ACCOUNTS[1]])),
    quota: () => cloud.setQuota(pick([3000, 6000, Infinity])),
    async server() {
      if (random() < 0.5) return cloud.backUp();
      model.cloudLostSome();
      await cloud.goBack();
    },
  };
  const actions = riderActions(world);

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const name = step < 2 ? 'import' : pick(DECK);
    const trip = actions[name]?.length > 1 && pick(await liveTrips(device));
    if (trip === undefined) continue;
    world.log.push(`${devices.indexOf(device)} ${name} ${trip ? trip.id : ''}`);
    device.clock.advance(1000);
    await quiet(device);
    if (events[name]) await events[name](device);
    else {
      // The rider's action ends before the requests that it causes begin, so that the model sees what the rider did.
      const { network } = device.ports;
      const connection = await network.connection();
      const view = trip && (await viewOf(device, await device.logbook.trips.get(trip.id)));
      if (view?.deletedAtMs) continue;
      const held = Promise.withResolvers();
      const ask = network.connection;
      network.connection = () => held.promise;
      await actions[name](device, view);
      network.connection = ask;
      await world.flakily(async () => {
        held.resolve(connection);
        await quiet(device);
      });
      if (cloud.store && view) await assertFilesWereSent(world, device, view.id);
    }
  }
}

/** The riders bring each phone up to date with each account that it has seen, and then restore on a new one. */
async function finish(world) {
  const { cloud, devices, model } = world;
  await cloud.setQuota(Infinity);
  const restored = [];
  const shown = [];
  for (const account of ACCOUNTS) {
    world.log.push(`finish ${account.email}`);
    const used = devices.filter((device) => device.accountsSeen.has(account));
    for (const device of used) {
      await world.signIn(device, account);
      // Any change sends the settings, and with them whatever hidden area would cross.
      await device.logbook.settings.update({ keepAwake: true });
      await quiet(device);
    }
    for (let round = 0, isSettled = false; !isSettled; round++) {
      assert.ok(round < 6, 'the phones never come to rest');
      const from = world.log.length;
      for (const device of used) {
        const { sync: backup } = device.logbook.backup;
        await sync(device);
        for (const { tripId, status } of await backup.statuses().list())
          if (status !== 'synced' && status !== 'otherAccount') await backup.upload(tripId);
        await quiet(device);
      }
      isSettled = !world.log.slice(from).some((line) => /put|delete/i.test(line));
    }
    const device = await world.openPhone(0);
    await world.signIn(device, account);
    const views = (await viewsOn(device)).filter(({ deletedAtMs }) => deletedAtMs === null);
    restored.push({ account, device, views });
    for (const old of used) {
      const own = await viewsOn(old);
      shown.push(...own);
      const synced = own.filter(
        ({ deletedAtMs, cloudState }) => deletedAtMs === null && cloudState === 'synced',
      );
      const counts = await old.logbook.backup.sync.statuses().counts();
      assert.deepEqual(
        Object.keys(counts).filter((status) => status !== 'synced' && status !== 'otherAccount'),
        [],
      );
      assert.deepEqual(synced.map(essenceOf), views.map(essenceOf), 'a phone differs from the cloud');
    }
  }
  await model.check(restored, shown);
}

/** Gives what was done and requested. Each phone begins as a copy of the device in `blankDir`. */
export async function simulate(seed, blankDir) {
  const world = await openWorld(seed, blankDir);
  try {
    for (const skewMs of [-DAY_MS, 0, DAY_MS]) {
      const device = await world.openPhone(skewMs);
      if (skewMs > 0) await world.signIn(device, ACCOUNTS[1]);
      await world.signIn(device, ACCOUNTS[0]);
      world.devices.push(device);
    }
    await world.cloud.backUp();
    await play(world);
    await finish(world);
    return world.log;
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after:\n${world.log.join('\n')}`, { cause });
  } finally {
    await world.close();
  }
}
