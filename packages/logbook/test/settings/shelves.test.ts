import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { openShelf } from '../../src/settings/shelves.ts';
import { importAll, offer } from '../support/archives.ts';
import { openDevice } from '../support/device.ts';
import { EMAIL, settle } from '../support/riders.ts';
import { openPair } from '../support/synced-pair.ts';

const schema = z.object({ id: z.string(), km: z.number() });
const shelfOf = (device) => openShelf(device.logbook.settings, 'aims', schema);

test('two devices keep each other’s items, and a removal is not undone', async (t) => {
  const { a, b } = await openPair(t);
  await shelfOf(a).put([{ id: 'old', km: 1 }]);
  await settle(a);
  await b.logbook.backup.sync.syncNow();
  await settle(b);
  for (const device of [a, b]) device.ports.network.set('offline');
  await shelfOf(a).put([{ id: 'a', km: 2 }]);
  await shelfOf(b).put([{ id: 'b', km: 3 }]);
  await shelfOf(b).remove(['old']);
  for (const device of [a, b, a]) {
    device.ports.network.set('unmetered');
    await device.logbook.backup.sync.syncNow();
    await settle(device);
  }
  for (const device of [a, b])
    assert.deepEqual(shelfOf(device).list(), [
      { id: 'a', km: 2 },
      { id: 'b', km: 3 },
    ]);
});

test('another account on the same phone does not get the items', async (t) => {
  const { cloud, a } = await openPair(t);
  await shelfOf(a).put([{ id: 'mine', km: 1 }]);
  await a.logbook.backup.account.signOut();
  await cloud.signIn(a, 'other@example.com');
  await shelfOf(a).put([{ id: 'theirs', km: 2 }]);
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  const other = await cloud.device();
  await other.logbook.backup.account.signOut();
  await cloud.signIn(other, 'other@example.com');
  await other.logbook.backup.sync.restore();
  await settle(other);
  assert.deepEqual(shelfOf(other).list(), [{ id: 'theirs', km: 2 }]);
});

test('an archive brings the items back even without its settings, and one that is not understood stays out of sight', async (t) => {
  const [source, target] = [await openDevice(t), await openDevice(t)];
  const shelf = shelfOf(source);
  await shelf.put([{ id: 'a', km: 2 }]);
  const before = shelf.list();
  await source.logbook.settings.update({ lineWidth: 9 });
  assert.equal(shelf.list(), before);
  await source.logbook.settings.write([['shelf/aims/later', { id: 'later', miles: 3 }]]);
  const { file } = await source.logbook.exports.exportEverything();
  await importAll(target.logbook, [offer(file)], { settings: false });
  assert.deepEqual(shelfOf(target).list(), [{ id: 'a', km: 2 }]);
  assert.equal(target.logbook.settings.entries().length, 2);
});

test('two accounts on one phone each keep their own item of one id, and their own removals', async (t) => {
  const { cloud, a } = await openPair(t);
  async function switchTo(device, email) {
    await settle(device);
    await device.logbook.backup.account.signOut();
    await cloud.signIn(device, email);
    await device.logbook.backup.sync.restore();
    await settle(device);
  }
  async function backedUpBy(email) {
    const device = await openDevice(t, { defaultServerUrl: cloud.server.url });
    await cloud.signIn(device, email);
    await device.logbook.backup.sync.restore();
    await settle(device);
    return shelfOf(device).list();
  }
  const own = [
    { id: 'month', km: 400 },
    { id: 'week', km: 100 },
  ];
  await shelfOf(a).put(own);
  await switchTo(a, 'other@example.com');
  await shelfOf(a).put([{ id: 'week', km: 30 }]);
  await shelfOf(a).remove(['month']);
  await switchTo(a, EMAIL);
  assert.deepEqual(shelfOf(a).find('month'), own[0]);
  assert.deepEqual(await backedUpBy(EMAIL), own);
  assert.deepEqual(await backedUpBy('other@example.com'), [{ id: 'week', km: 30 }]);
});
