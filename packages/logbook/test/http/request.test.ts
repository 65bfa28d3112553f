import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { collectBytes } from '@bike/core/formats/packing/bytes';
import { writeFile } from '../../src/files/transfer.ts';
import { sendRequest } from '../../src/http/request.ts';
import { contentOf } from '../support/archives.ts';
import { testClock } from '../support/clock.ts';
import { cloudTestPorts } from '../support/cloud-ports.ts';
import { openDevice } from '../support/device.ts';
import { serve } from '../support/serve.ts';

const BYTES = Uint8Array.from({ length: 300_000 }, (_, i) => i % 251);
const newNeeds = () => ({ http: cloudTestPorts().http, clock: testClock() });

test('a byte range streams to a file, with its status, headers and progress in bytes', async (t) => {
  const { ports } = await openDevice(t);
  const { url } = await serve(t, (request, response) => {
    const part = BYTES.subarray(Number(/^bytes=(\d+)-$/.exec(request.headers.range)[1]));
    response.writeHead(206, { etag: '"1"', 'content-length': part.length }).end(part);
  });
  const heard = [];
  const job = { onProgress: (progress) => heard.push(progress) };
  const reply = await sendRequest(ports, url, { headers: { Range: 'bytes=1000-' } }, job);
  const file = await writeFile(ports.files, 'part', reply.chunks);
  assert.deepEqual([reply.status, reply.headers.get('etag')], [206, '"1"']);
  assert.deepEqual(await contentOf(file), BYTES.slice(1000));
  assert.deepEqual(heard.at(-1), { done: 299_000, total: 299_000 });
});

test('a compressed reply outgrows its stated length, and its total becomes unknown', async (t) => {
  const packed = gzipSync(BYTES);
  const { url } = await serve(t, (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip', 'content-length': packed.length }).end(packed),
  );
  const heard = [];
  await collectBytes((await sendRequest(newNeeds(), url, {}, { onProgress: (p) => heard.push(p) })).chunks);
  assert.deepEqual(heard.at(-1), { done: BYTES.length, total: null });
});

test('a file is sent by PUT, and a refusal is a reply', async (t) => {
  const { ports } = await openDevice(t);
  const { url } = await serve(t, async (request, response) => {
    const isSame = (await buffer(request)).equals(BYTES);
    response.writeHead(507, { 'retry-after': '5' }).end(`${request.method} ${isSame}`);
  });
  const body = await writeFile(ports.files, 'whole', [BYTES]);
  const { status, headers, chunks } = await sendRequest(ports, url, { method: 'PUT', body });
  assert.deepEqual(
    [status, headers.get('retry-after'), String(await buffer(chunks))],
    [507, '5', 'PUT true'],
  );
});

test('an upload tells its job the bytes sent, and late word of them starts no timer', async () => {
  const needs = newNeeds();
  const heard = [];
  let upload;
  needs.http.around = async (_send, _line, request) => {
    (upload = request).onProgress({ done: 1, total: 2 });
    return new Response('');
  };
  const job = { onProgress: ({ done }) => heard.push(done) };
  await sendRequest(needs, 'http://127.0.0.1/', { method: 'PUT', body: BYTES }, job);
  upload.onProgress({ done: 2, total: 2 });
  needs.clock.advance(30_000);
  assert.deepEqual([heard, upload.signal.aborted], [[1, 2], false]);
});

test('a reader that is slow between chunks is no stall', async (t) => {
  const needs = newNeeds();
  const { url } = await serve(t, (_, response) => response.end(BYTES));
  let sizeBytes = 0;
  for await (const chunk of (await sendRequest(needs, url)).chunks) {
    needs.clock.advance(60_000);
    sizeBytes += chunk.length;
  }
  assert.equal(sizeBytes, BYTES.length);
});

test('Cancel ends a request that waits, and one that is cancelled already is never sent', async (t) => {
  const needs = newNeeds();
  const controller = new AbortController();
  const { url } = await serve(t, () => controller.abort());
  const send = () => sendRequest(needs, url, {}, { signal: controller.signal });
  await assert.rejects(send(), { name: 'CancelledError' });
  await assert.rejects(send(), { name: 'CancelledError' });
  assert.deepEqual(needs.http.requests, ['GET /']);
});

test('closing a reply hangs up on the site', async (t) => {
  let hungUp;
  const { url } = await serve(t, (_, response) => {
    hungUp = once(response, 'close').then(() => response.writableEnded);
    response.write('more is to come');
  });
  (await sendRequest(newNeeds(), url)).close();
  assert.equal(await hungUp, false);
});

test('only another site is asked whether it blocks the browser', async () => {
  const needs = newNeeds();
  needs.http.around = () => Promise.reject(new TypeError('Failed to fetch'));
  needs.http.isBlockedBySite = async () => true;
  const url = 'http://127.0.0.1/';
  await assert.rejects(sendRequest(needs, url), { code: 'http-blocked' });
  await assert.rejects(sendRequest(needs, url, { isOwnServer: true }), { code: 'http-unreachable' });
});
