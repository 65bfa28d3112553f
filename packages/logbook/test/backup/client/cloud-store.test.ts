import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { mediaKey, settingsKey, tripKey, tripsPrefix, userPrefix } from '@bike/protocol/keys';
import { backendCloudStore } from '../../../src/backup/client/backend-store.ts';
import { connectBackend } from '../../../src/backup/client/backend.ts';
import { textOf } from '../../../src/backup/client/cloud-store.ts';
import { folderCloudStore } from '../../../src/backup/client/folder-store.ts';
import { writeFile } from '../../../src/files/transfer.ts';
import { openCloud } from '../../support/riders.ts';

const bytesOf = (text) => new TextEncoder().encode(text);
const STORES = {
  'the server': ({ ports }) =>
    backendCloudStore(connectBackend(ports.defaultServerUrl, ports, ports.clock).send),
  'a local folder': ({ ports }) => folderCloudStore(ports.files, ports.newId),
};

for (const [name, storeOn] of Object.entries(STORES)) {
  describe(`CloudStore on ${name}`, () => {
    async function open(t) {
      const device = await (await openCloud(t)).device();
      return {
        store: storeOn(device),
        userId: device.logbook.backup.sync.rider().userId,
        files: device.ports.files,
      };
    }

    test('gives back bytes and files as they were put, lists them in order, and deletes them', async (t) => {
      const { store, userId, files } = await open(t);
      const [trip, photo] = [tripKey(userId, randomUUID()), mediaKey(userId, randomUUID())];
      const large = 'é'.repeat(1_500_000);
      const tripTag = await store.putObject(trip, bytesOf('{"a":1}'));
      const photoTag = await store.putObject(photo, await writeFile(files, 'large', [bytesOf(large)]));

      const object = await store.getObject(photo);
      assert.deepEqual([object.etag, (await textOf(object.chunks)) === large], [photoTag, true]);
      assert.deepEqual(await store.list(userPrefix(userId)), [
        { key: photo, etag: photoTag, sizeBytes: 3_000_000 },
        { key: trip, etag: tripTag, sizeBytes: 7 },
      ]);

      await store.delete(trip);
      await store.delete(trip);
      assert.equal(await store.getObject(trip), null);
      assert.deepEqual(await store.list(tripsPrefix(userId)), []);
    });

    test('writes and deletes only over the expected version', async (t) => {
      const { store, userId } = await open(t);
      const key = settingsKey(userId);
      const refused = { code: 'precondition_failed' };
      const first = await store.putObject(key, bytesOf('1'), { ifMatch: null });
      await assert.rejects(store.putObject(key, bytesOf('x'), { ifMatch: null }), refused);
      const second = await store.putObject(key, bytesOf('2'), { ifMatch: first });
      await assert.rejects(store.putObject(key, bytesOf('x'), { ifMatch: first }), refused);
      await assert.rejects(store.delete(key, first), refused);
      assert.equal(await textOf((await store.getObject(key)).chunks), '2');

      const race = await Promise.allSettled(
        ['a', 'b'].map((text) => store.putObject(key, bytesOf(text), { ifMatch: second })),
      );
      const winners = race.filter(({ status }) => status === 'fulfilled');
      assert.equal(winners.length, 1);
      await store.delete(key, winners[0].value);
      await assert.rejects(store.delete(key, winners[0].value), refused);
      await assert.rejects(store.putObject(key, bytesOf('x'), { ifMatch: winners[0].value }), refused);
    });
  });
}
