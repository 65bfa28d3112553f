import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe } from 'node:test';
import { contractTests } from './contract/all.ts';
import { killTests } from './contract/kills.ts';
import { deploymentOf, QUOTA_BYTES } from './support/deployment.ts';
import { startTestServer } from './support/test-server.ts';

const blobsIn = (dataDir: string) => async () => (await readdir(join(dataDir, 'objects'))).sort();

describe('SQLite and a folder', async () => {
  const clock = { ms: Date.now() };
  const server = await startTestServer({
    now: () => clock.ms,
    quotaBytes: QUOTA_BYTES,
    env: { BIKE_LOG_LEVEL: 'debug' },
  });
  const dataDir = await mkdtemp(join(tmpdir(), 'bike-killed-'));
  after(() => Promise.all([server.close(), rm(dataDir, { recursive: true })]));

  contractTests(deploymentOf([server], clock, blobsIn(server.dataDir)));
  killTests({ dataDir, env: {}, blobs: blobsIn(dataDir) });
});
