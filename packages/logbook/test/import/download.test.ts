import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { generateRide } from '@bike/core/testing/rides';
import { stravaGpx } from '@bike/core/testing/route-files';
import { webAddressOf } from '../../src/import/download.ts';
import { problemOf } from '../../src/errors.ts';
import { fractionOf } from '../../src/pace.ts';
import { openDevice } from '../support/device.ts';
import { serve } from '../support/serve.ts';

const gpx = stravaGpx(generateRide().track);

const failureOf = (work) => work.then(assert.fail, problemOf);
const badFile = (fault, detail = null) => ({ code: 'bad-file', fault, detail });
const TOO_LARGE = badFile('too-large', { code: 'over-size', megabytes: 20 });

test('a link is followed through redirects, whatever type the site names', async (t) => {
  const { imports } = (await openDevice(t)).logbook;
  const { url } = await serve(t, (request, response) => {
    if (request.url === '/') response.writeHead(302, { location: '/file' }).end();
    else response.writeHead(200, { 'content-type': 'text/html', 'content-length': gpx.length }).end(gpx);
  });
  const fractions = [];
  const file = await imports.download(url, {
    onProgress: (progress) => fractions.push(fractionOf(progress)),
  });
  assert.deepEqual([(await imports.preview(file)).file.track.length, fractions.at(-1)], [600, 1]);
});

test('each failure of a download has its own code', async (t) => {
  const { imports } = (await openDevice(t)).logbook;
  const megabyte = Buffer.alloc(2 ** 20, ' ');
  const endless = (response) => response.write(megabyte, (error) => error || endless(response));
  const cases = [
    [{ code: 'download-refused', status: 404 }, (response) => response.writeHead(404).end(gpx)],
    [badFile('web-page'), (response) => response.end('<!DOCTYPE html><title>Sign in</title>')],
    [badFile('empty'), (response) => response.writeHead(204).end()],
    [TOO_LARGE, (response) => response.writeHead(200, { 'content-length': 21 * 2 ** 20 }).write(gpx)],
    [
      { code: 'download-large-zip' },
      (response) => response.writeHead(200, { 'content-length': 2 ** 30 }).write('PK\x03\x04'),
    ],
    [TOO_LARGE, endless],
    [
      TOO_LARGE,
      (response) =>
        response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(gpx.padEnd(21 * 2 ** 20))),
    ],
    [
      { code: 'http-broken-off' },
      (response) => response.write(gpx.slice(0, 99), () => response.socket.end()),
    ],
  ];
  const { url, server } = await serve(t, (request, response) => cases[request.url.slice(1)][1](response));
  for (const [index, [problem]] of cases.entries())
    assert.deepEqual(await failureOf(imports.download(url + index).then(imports.preview)), problem);
  server.close().closeAllConnections();
  assert.deepEqual(await failureOf(imports.download(url)), { code: 'http-unreachable' });
});

test('30 s of silence ends a download, and so does Cancel', async (t) => {
  const { logbook, clock } = await openDevice(t);
  const silent = await serve(t, () => clock.advance(30_000));
  assert.deepEqual(await failureOf(logbook.imports.download(silent.url)), { code: 'http-unreachable' });

  const { url } = await serve(t, (_, response) => response.write('<gpx>'));
  assert.deepEqual(
    await failureOf(logbook.imports.download(url, { onProgress: () => clock.advance(30_000) })),
    { code: 'http-broken-off' },
  );
  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => controller.abort() };
  await assert.rejects(logbook.imports.download(url, job), { name: 'CancelledError' });
  assert.deepEqual(await logbook.files.list('scratch'), []);
});

test('only web addresses are taken, with or without https://', () => {
  assert.deepEqual([' example.org/a.gpx\n', 'example.org:8080/a b', 'HTTP://localhost/a'].map(webAddressOf), [
    'https://example.org/a.gpx',
    'https://example.org:8080/a b',
    'HTTP://localhost/a',
  ]);
  for (const typed of [
    '',
    'ride',
    'my ride.gpx',
    'file:///a.gpx',
    'javascript:1.0',
    'ftp://example.org',
    'https://',
  ]) {
    assert.equal(webAddressOf(typed), null, typed);
  }
});
