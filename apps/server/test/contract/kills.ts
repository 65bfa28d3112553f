import assert from 'node:assert/strict';
import { test } from 'node:test';
import { riderOf } from '../support/deployment.ts';
import { until } from '../support/processes.ts';
import { SERVER_MAIN, startServerProcess } from '../support/server-process.ts';
import { startTestServer } from '../support/test-server.ts';

interface Stores {
  dataDir: string;
  env: Record<string, string>;
  blobs(): Promise<string[]>;
}

const version = (n: number) => Buffer.alloc(40_000, `${n},`.padStart(8));

export function killTests({ dataDir, env, blobs }: Stores) {
  test('SIGKILL during uploads loses no acknowledged object, and its litter is swept', async (t) => {
    let server = await startServerProcess([SERVER_MAIN, dataDir], env);
    t.after(() => server.stop('SIGKILL'));
    const rider = riderOf(await server.signIn('killed@example.com'), () => server.url);
    const blobCount = (await blobs()).length;
    const acknowledged = new Map<string, number>();

    for (const writesBeforeKill of [15, 40]) {
      const blobsSoFar = (await blobs()).length;
      rider.openUpload(rider.newMediaKey()).write(Buffer.alloc(6 * 1024 * 1024));
      await until('a half-sent video', async () => (await blobs()).length > blobsSoFar);

      let writes = 0;
      const writeUntilKilled = async () => {
        for (;;) {
          const key = rider.newTripKey();
          for (const n of [1, 2, 3]) {
            const reply = await rider.put(key, version(n)).catch(() => null);
            if (!reply) return;
            assert.equal(reply.status, 200);
            acknowledged.set(key, n);
            if (++writes === writesBeforeKill) await server.stop('SIGKILL');
          }
        }
      };
      await Promise.all(Array.from({ length: 8 }, writeUntilKilled));
      assert.ok(writes >= writesBeforeKill);
      server = await startServerProcess([SERVER_MAIN, dataDir], env);

      for (const [key, n] of acknowledged) {
        const bytes = await rider.read(key);
        // The next write may have been stored without its reply getting out.
        assert.ok(bytes.equals(version(n)) || bytes.equals(version(n + 1)), key);
      }
    }

    const { objects } = await rider.list();
    const { usedBytes, objectCount } = await rider.usage();
    assert.deepEqual([usedBytes, objectCount], [objects.length * version(1).length, objects.length]);

    // Among several instances, an upload is known to be dead only after a day.
    if (env.BIKE_DATABASE_URL)
      await (await startTestServer({ env, now: () => Date.now() + 25 * 3_600_000 })).close();
    assert.equal((await blobs()).length, blobCount + objects.length);
  });
}
