import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, describe } from 'node:test';
import { contractTests } from './contract/all.ts';
import { killTests } from './contract/kills.ts';
import { deploymentOf, QUOTA_BYTES } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { startTestServer } from './support/test-server.ts';

const blobsIn = (dataDir: string) => async () => (await readdir(join(dataDir, 'objects'))).sort();

describe('SQLite and a folder', async () => {
  const clock = { ms: Date.now() };
  const server = await startTestServer({
    now: () => clock.ms,
    quotaBytes: QUOTA_BYTES,
    env: { BIKE_LOG_LEVEL: 'debug' },
  });
  const dataDir = temporaryFolder();
  after(() => server.close());

  contractTests(deploymentOf([server], clock, blobsIn(server.dataDir)));
  killTests({ dataDir, env: {}, blobs: blobsIn(dataDir) });
});
