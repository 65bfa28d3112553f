import { spawn, spawnSync } from 'node:child_process';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { outputOf, stopAndRemove, until } from './processes.ts';

const weed = process.env.SEAWEEDFS_BIN ?? 'weed';
const Bucket = 'rides';
const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

export const hasSeaweedFs = spawnSync(weed, ['version']).status === 0;

export interface TestBucket {
  env: Record<string, string>;
  /** The keys of all objects and of all unfinished multipart uploads. */
  contents(): Promise<string[]>;
  close(): Promise<void>;
}

/** A throw-away S3 on loopback that checks signatures, with one bucket. */
export async function startSeaweedFs(): Promise<TestBucket> {
  const dir = await mkdtemp(join(tmpdir(), 'bike-s3-'));
  const keys = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [{ name: 'test', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities }));

  const freePort = (): Promise<number> => getPort({ host: '127.0.0.1' });
  const s3Port = await freePort();
  const ports = [`-s3.port=${s3Port}`, `-s3.port.grpc=${await freePort()}`, '-s3.port.iceberg=0'];
  for (const part of ['master', 'volume', 'filer']) {
    ports.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  }
  const child = spawn(
    weed,
    [
      ...['server', `-dir=${dir}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
      ...['-master.peers=none', '-master.volumeSizeLimitMB=256', '-volume.max=32', '-volume.minFreeSpace=0'],
      ...['-s3', '-s3.ip.bind=127.0.0.1', `-s3.config=${join(dir, 's3.json')}`, ...ports],
      ...[`-s3.localSocket=${join(dir, 's3.sock')}`, `-filer.localSocket=${join(dir, 'filer.sock')}`],
    ],
    { cwd: dir },
  );
  const endpoint = `http://127.0.0.1:${s3Port}`;
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const close = (): Promise<void> => {
    s3.destroy();
    return stopAndRemove(child, 'SIGKILL', dir);
  };

  try {
    await outputOf(child).waitFor(/Start Seaweed S3 API Server/);
    await until('the bucket', () => s3.createBucket({ Bucket }).catch(() => null));
    // An empty master takes one write, then "warms up" until it is 15 s old and fails writes meanwhile.
    for (let write = 0; write < 2; write++) {
      await until('a write', () => s3.putObject({ Bucket, Key: 'probe', Body: 'x' }).catch(() => null));
    }
    await s3.deleteObject({ Bucket, Key: 'probe' });
  } catch (error) {
    await close();
    throw error;
  }

  return {
    env: {
      BIKE_S3_BUCKET: Bucket,
      BIKE_S3_ENDPOINT: endpoint,
      BIKE_S3_ACCESS_KEY_ID: credentials.accessKeyId,
      BIKE_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async contents() {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket });
      const { Uploads = [] } = await s3.listMultipartUploads({ Bucket });
      return [...Contents, ...Uploads].map(({ Key }) => String(Key)).sort();
    },
    close,
  };
}
