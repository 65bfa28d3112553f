import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import { skipUnless } from '@bike/core/testing/requires';
import { paths } from '@bike/protocol/paths';
import pg from 'pg';
import { contractTests } from './contract/all.ts';
import { killTests } from './contract/kills.ts';
import { assertRefused, deploymentOf, QUOTA_BYTES } from './support/deployment.ts';
import { startMailbox } from './support/mailbox.ts';
import { hasPostgres, startPostgres } from './support/postgres.ts';
import { until } from './support/processes.ts';
import { hasSeaweedFs, startSeaweedFs } from './support/seaweedfs.ts';
import { startTestServer } from './support/test-server.ts';

const skip = skipUnless(hasPostgres, 'PostgreSQL') || skipUnless(hasSeaweedFs, 'SeaweedFS');

describe('two instances on PostgreSQL and S3', { skip }, async () => {
  const [postgres, bucket, mailbox] = await Promise.all([startPostgres(), startSeaweedFs(), startMailbox()]);
  const env = {
    ...bucket.env,
    BIKE_DATABASE_URL: postgres.url,
    BIKE_SECRET: 'a secret for tests, and long enough',
  };
  const clock = { ms: Date.now() };
  const options = {
    now: () => clock.ms,
    quotaBytes: QUOTA_BYTES,
    env: { ...env, BIKE_SMTP_URL: mailbox.smtpUrl, BIKE_LOG_LEVEL: 'debug' },
  };
  // Started together, so that they race to migrate the empty database.
  const instances = await Promise.all([startTestServer(options), startTestServer(options)]);
  after(() => Promise.all([...instances, postgres, bucket, mailbox].map((each) => each.close())));
  const d = deploymentOf(instances, clock, bucket.contents, mailbox);

  contractTests(d);

  test('an instance keeps nothing on its own disk', async () => {
    for (const { dataDir } of instances) assert.deepEqual(await readdir(dataDir), []);
  });

  killTests({ dataDir: instances[0].dataDir, env, blobs: bucket.contents });

  test('wrong S3 keys stop the start', async () => {
    const wrongKey = { ...env, BIKE_S3_SECRET_ACCESS_KEY: 'wrong' };
    await assert.rejects(startTestServer({ env: wrongKey }), /bucket "rides" cannot be opened/);
  });

  test('instances outlive dropped database connections', async () => {
    const admin = new pg.Client(postgres.url);
    await admin.connect();
    const healthy = () =>
      Promise.all(
        instances.map(({ url }) => until('health', async () => (await fetch(url + paths.health)).ok)),
      );
    // The pools have closed their idle connections if the tests before took long.
    await healthy();
    await admin.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where pid <> pg_backend_pid() and backend_type = 'client backend'`);
    await admin.end();
    await healthy();
    assert.match(d.logs(), /A database connection broke/);
  });

  test('without its database an instance is unhealthy, and signs nobody out', async () => {
    const rider = await d.signIn();
    await postgres.close();
    await assertRefused(fetch(d.url() + paths.health), 'unavailable');
    await assertRefused(rider.call('GET', paths.usage), 'internal');
    await assertRefused(d.refresh(rider.refreshToken), 'internal');
  });
});
