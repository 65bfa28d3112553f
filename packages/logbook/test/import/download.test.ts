import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { generateRide } from '@bike/core/testing/rides';
import { stravaGpx } from '@bike/core/testing/route-files';
import { webAddressOf } from '../../src/import/download.ts';
import { explainImportFailure } from '../../src/import/problems.ts';
import { fractionOf } from '../../src/pace.ts';
import { openDevice } from '../support/device.ts';
import { serve } from '../support/serve.ts';

const gpx = stravaGpx(generateRide().track);

const titleOf = (work) => work.then(assert.fail, (error) => explainImportFailure(error).title);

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

test('each failure of a download has its own message', async (t) => {
  const { imports } = (await openDevice(t)).logbook;
  const megabyte = Buffer.alloc(2 ** 20, ' ');
  const endless = (response) => response.write(megabyte, (error) => error || endless(response));
  const cases = [
    ['The site did not send the file (HTTP 404)', (response) => response.writeHead(404).end(gpx)],
    [
      'This is a web page, not a route file',
      (response) => response.end('<!DOCTYPE html><title>Sign in</title>'),
    ],
    ['The file is empty', (response) => response.writeHead(204).end()],
    [
      'The file is too large (over 20 MB)',
      (response) => response.writeHead(200, { 'content-length': 21 * 2 ** 20 }).flushHeaders(),
    ],
    ['The file is too large (over 20 MB)', endless],
    [
      'The file is too large (over 20 MB)',
      (response) =>
        response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(gpx.padEnd(21 * 2 ** 20))),
    ],
    ['The download broke off', (response) => response.write(gpx.slice(0, 99), () => response.socket.end())],
  ];
  const { url, server } = await serve(t, (request, response) => cases[request.url.slice(1)][1](response));
  for (const [index, [title]] of cases.entries())
    assert.equal(await titleOf(imports.download(url + index).then(imports.preview)), title);
  server.close().closeAllConnections();
  assert.equal(await titleOf(imports.download(url)), 'Can’t reach this address');
});

test('30 s of silence ends a download, and so does Cancel', async (t) => {
  const { logbook, clock } = await openDevice(t);
  const silent = await serve(t, () => clock.advance(30_000));
  assert.equal(await titleOf(logbook.imports.download(silent.url)), 'Can’t reach this address');

  const { url } = await serve(t, (_, response) => response.write('<gpx>'));
  assert.equal(
    await titleOf(logbook.imports.download(url, { onProgress: () => clock.advance(30_000) })),
    'The download broke off',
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
