import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '@bike/server/testing/test-server';
import { CloudError } from '../../../src/backup/client/cloud-store.ts';
import { testClock } from '../clock.ts';

// The two clouds that a simulation runs on. `through(call, what)` stands between a device and each of its requests.

export const ACCOUNTS = [1, 2].map((n) => ({
  userId: `0a000000-0000-4000-8000-00000000000${n}`,
  email: `rider${n}@example.com`,
}));

/** Objects in memory, which is fast enough for hundreds of seeds. */
export function memoryCloud() {
  let objects = new Map();
  let backup = new Map();
  let quotaBytes = Infinity;
  let writes = 0;
  const everStored = new Set();
  const list = (prefix) =>
    [...objects.keys()]
      .filter((key) => key.startsWith(prefix))
      .sort()
      .map((key) => ({ key, etag: objects.get(key).etag, sizeBytes: objects.get(key).bytes.length }));
  function check(key, ifMatch) {
    if (ifMatch !== undefined && ifMatch !== (objects.get(key)?.etag ?? null))
      throw new CloudError('precondition_failed');
  }
  const store = {
    async putObject(key, body, { ifMatch } = {}) {
      const bytes = body instanceof Uint8Array ? body : await body.read(0, body.sizeBytes);
      check(key, ifMatch);
      const used = list(key.split('/', 2).join('/')).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
      const growth = bytes.length - (objects.get(key)?.bytes.length ?? 0);
      if (growth > 0 && used + growth > quotaBytes) throw new CloudError('quota_full');
      objects.set(key, { bytes, etag: String(++writes) });
      everStored.add(key);
      return String(writes);
    },
    getObject: async (key) =>
      objects.has(key) ? { etag: objects.get(key).etag, chunks: [objects.get(key).bytes] } : null,
    list: async (prefix) => list(prefix),
    async delete(key, ifMatch) {
      check(key, ifMatch);
      objects.delete(key);
    },
  };
  const lost = () => new CloudError('unreachable');
  return {
    store,
    everStored,
    portsFor: (through) => ({
      cloudStore: Object.fromEntries(
        Object.entries(store).map(([name, call]) => [
          name,
          (...args) => through(() => call(...args), `${name} ${args[0]}`, lost),
        ]),
      ),
    }),
    connect() {},
    signIn: ({ logbook }, account) => logbook.backup.sync.begin(account),
    signOut: ({ logbook }) => logbook.backup.sync.end(),
    setQuota: (bytes) => void (quotaBytes = bytes),
    backUp: () => void (backup = new Map(objects)),
    goBack: () => void (objects = new Map(backup)),
    close() {},
  };
}

/** The real server, with end-to-end encryption on. Its backup is a copy of its folder. */
export async function encryptedCloud() {
  const dir = mkdtempSync(join(tmpdir(), 'bike-cloud-'));
  const [dataDir, backupDir] = [join(dir, 'data'), join(dir, 'backup')];
  const clock = testClock();
  const recoveryKeys = new Map();
  const options = { dataDir, now: clock.nowMs };
  let server = await startTestServer(options);
  const { url } = server;

  async function restart(meanwhile) {
    await server.close();
    meanwhile();
    server = await startTestServer({ ...options, port: Number(new URL(url).port) });
  }
  function copy(from, to) {
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
  }

  return {
    portsFor: () => ({ defaultServerUrl: url }),
    connect(device, through) {
      device.ports.http.around = (send, line, request) => {
        // No connection may outlive a restart of the server.
        request.headers = { ...request.headers, Connection: 'close' };
        return through(send, line, () => new TypeError('No answer.'));
      };
    },
    async signIn({ logbook }, { email }) {
      const { account, encryption } = logbook.backup;
      // A day apart, since an address gets only so many codes in one.
      clock.advance(25 * 3_600_000);
      await account.requestCode(email);
      await account.signIn(email, server.lastCode(email));
      await logbook.outbox.idle();
      if (recoveryKeys.has(email)) return encryption.unlock(recoveryKeys.get(email));
      recoveryKeys.set(email, encryption.newRecoveryKey());
      await encryption.turnOn(recoveryKeys.get(email));
    },
    signOut: ({ logbook }) => logbook.backup.account.signOut(),
    setQuota: (bytes) => restart(() => (options.quotaBytes = bytes === Infinity ? undefined : bytes)),
    backUp: () => restart(() => copy(dataDir, backupDir)),
    goBack: () => restart(() => copy(backupDir, dataDir)),
    async close() {
      await server.close();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
