import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';
import { openS3 } from '../src/blobs/s3.ts';
import { readSettings } from '../src/settings.ts';
import { assertRefused, riderOf } from './support/deployment.ts';
import { startTestServer } from './support/test-server.ts';

type Answer = [status: number, xml?: string];

const failure = (status: number, code: string): Answer => [status, `<Error><Code>${code}</Code></Error>`];
const ONE_UPLOAD: Answer = [
  200,
  '<ListMultipartUploadsResult><Upload><Key>k</Key><UploadId>u</UploadId></Upload></ListMultipartUploadsResult>',
];

/** Gives the answers that SeaweedFS never does. */
async function startBucket(t: TestContext, answer: (method: string, query: URLSearchParams) => Answer) {
  const server = createServer((request, response) => {
    const { method = '', url = '' } = request;
    const [status, xml] = method === 'HEAD' ? [200] : answer(method, new URLSearchParams(url.split('?')[1]));
    request.resume().on('end', () => response.writeHead(status).end(xml));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return {
    BIKE_S3_BUCKET: 'rides',
    BIKE_S3_ENDPOINT: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    BIKE_S3_ACCESS_KEY_ID: 'test-key',
    BIKE_S3_SECRET_ACCESS_KEY: 'test-secret',
  };
}

test('erasing succeeds where the store says that there is nothing to erase, and only there', async (t) => {
  let missing = 'NoSuchKey';
  const env = await startBucket(t, (method, query) =>
    method === 'GET' ? ONE_UPLOAD : failure(404, query.has('uploadId') ? 'NoSuchUpload' : missing),
  );
  const blobs = await openS3(readSettings(env).s3 ?? assert.fail());
  t.after(() => blobs.close());
  await blobs.erase('gone');
  await blobs.eraseAbandoned('gone');
  missing = 'NoSuchBucket';
  await assert.rejects(blobs.erase('gone'), { name: 'NoSuchBucket' });
});

test('the parts of a failed upload are erased although the first abort failed too', async (t) => {
  let aborts = 0;
  const env = await startBucket(t, (method, query) => {
    if (method === 'POST') return [200, '<Result><UploadId>u</UploadId></Result>'];
    if (method === 'GET') return ONE_UPLOAD;
    const isFirstAbort = method === 'DELETE' && query.has('uploadId') && ++aborts === 1;
    return method === 'PUT' || isFirstAbort ? failure(403, 'AccessDenied') : [204];
  });
  const server = await startTestServer({ env });
  t.after(() => server.close());
  const rider = riderOf(await server.signIn('rider@example.com'), () => server.url);
  await assertRefused(rider.put(rider.newMediaKey(), Buffer.alloc(6_000_000)), 'internal');
  assert.equal(aborts, 2);
});
