import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openNodeFile } from '@bike/logbook/node/files';
import { importAll, offer } from '@bike/logbook/testing/archives';
import { openDevice } from '@bike/logbook/testing/device';
import { addRideWithPhoto, encrypt, photoOf, spoil } from '@bike/logbook/testing/encrypted';
import { EMAIL, liveTrips, openCloud, settle } from '@bike/logbook/testing/riders';

const dir = mkdtempSync(join(tmpdir(), 'bike-export-'));
after(() => rmSync(dir, { recursive: true }));

const MAIN = join(import.meta.dirname, '../src/main.ts');
const cli = (...args) =>
  new Promise((resolve) =>
    execFile(process.execPath, [MAIN, 'export', ...args], { cwd: dir }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );

async function backedUp(t, isEncrypted) {
  const cloud = await openCloud(t);
  const phone = await cloud.device();
  const key = isEncrypted ? ['--recovery-key', await encrypt(phone)] : [];
  const ride = await addRideWithPhoto(phone);
  await phone.logbook.settings.update({ units: 'imperial' });
  await phone.logbook.backup.sync.backUpAll();
  await settle(phone);
  return { cloud, ride, key, account: ['--data', cloud.server.dataDir, '--email', EMAIL.toUpperCase()] };
}

for (const isEncrypted of [false, true]) {
  test(`export of a running server, encrypted: ${isEncrypted}, gives an archive that a new phone imports`, async (t) => {
    const { ride, key, account } = await backedUp(t, isEncrypted);
    const done = await cli(...account, ...key, 'all.zip');
    assert.deepEqual(done, { status: 0, stdout: 'all.zip: 1 trip, 1 photo or video\n', stderr: '' });

    const phone = await openDevice(t);
    await importAll(phone.logbook, [offer(await openNodeFile(join(dir, 'all.zip')))]);
    const [trip] = await liveTrips(phone);
    assert.deepEqual(
      [trip.id, trip.name, trip.distanceM],
      [ride.trip.id, ride.trip.name, ride.trip.distanceM],
    );
    assert.deepEqual(await photoOf(phone, trip), ride.photo);
    assert.equal(phone.logbook.settings.current().units, 'imperial');
    rmSync(join(dir, 'all.zip'));
  });
}

test('export says what is wrong and leaves nothing behind, or says what it left out', async (t) => {
  const { cloud, key, account } = await backedUp(t, true);
  const refusals = [
    [account, /Give its --recovery-key/],
    [[...account, '--recovery-key', 'A'.repeat(32)], /does not open this backup/],
    [[...account, '--email', 'other@example.com'], /no account for other@example.com/],
    [[...account, '--data', 'nowhere'], /holds no server data/],
  ];
  for (const [args, message] of refusals) {
    const { status, stderr } = await cli(...args, 'none.zip');
    assert.equal(status, 1);
    assert.match(stderr, message);
    assert.deepEqual(readdirSync(dir), []);
  }
  await spoil(cloud, 'media');
  const { status, stdout, stderr } = await cli(...account, ...key, 'some.zip');
  assert.deepEqual([status, stdout], [1, 'some.zip: 1 trip, 0 photos and videos\n']);
  assert.match(stderr, /1 photo or video could not be read/);
});

test('export does not migrate the data of an earlier release', async () => {
  cpSync(new URL('../../server/test/samples/v1', import.meta.url), join(dir, 'v1'), { recursive: true });
  const before = readFileSync(join(dir, 'v1/server.db'));
  const { stderr } = await cli('--data', 'v1', '--email', EMAIL, 'v1.zip');
  assert.match(stderr, /1 trip could not be read/);
  assert.deepEqual(readFileSync(join(dir, 'v1/server.db')), before);
});
