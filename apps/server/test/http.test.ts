import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { paths } from '@bike/protocol/paths';
import { postJson } from './support/client.ts';
import { assertRefused } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { startTestServer } from './support/test-server.ts';

const webRoot = join(temporaryFolder(), 'dist');
const server = await startTestServer({ webRoot });
after(() => server.close());
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `/_expo/static/js/web/index-${HASH}.js`;
const WASM = `/assets/__node_modules/expo-sqlite/wa-sqlite.${HASH}.wasm`;

test('the server runs before the browser app is built, and serves it once it is', async () => {
  assert.deepEqual(await (await get(paths.health)).json(), { status: 'ok' });
  assert.match(await (await get('/')).text(), /not built/);

  for (const path of ['/index.html', '/sw.js', '/worker.mjs', '/.env', '/../outside.txt', BUNDLE, WASM]) {
    await mkdir(dirname(join(webRoot, path)), { recursive: true });
    await writeFile(join(webRoot, path), path.repeat(200));
  }
  for (const [path, file, type, caching] of [
    ['/', '/index.html', /text\/html/, /no-cache/],
    ['/trips/123?from=a.b', '/index.html', /text\/html/, /no-cache/],
    ['/sw.js', '/sw.js', /javascript/, /no-cache/],
    ['/worker.mjs', '/worker.mjs', /javascript/, /no-cache/],
    [BUNDLE, BUNDLE, /javascript/, /immutable/],
    [WASM, WASM, /^application\/wasm$/, /immutable/],
  ] as const) {
    const reply = await get(path);
    assert.equal(reply.status, 200, path);
    assert.equal(await reply.text(), file.repeat(200));
    assert.match(reply.headers.get('content-type') ?? '', type);
    assert.match(reply.headers.get('cache-control') ?? '', caching);
    assert.match(reply.headers.get('content-security-policy') ?? '', /script-src 'self'/, path);
  }
  assert.equal((await get(BUNDLE, { 'accept-encoding': 'gzip' })).headers.get('content-encoding'), 'gzip');

  for (const path of ['/missing.js', '/.env', '/auth/nothing', '/cloud'])
    await assertRefused(get(path), 'not_found');
  assert.equal((await get('/..%2foutside.txt')).ok, false);
});

test('a page on another origin may send tokens and preconditions, and read ETags and refusals', async () => {
  const origin = 'http://localhost:8081';
  const asked = 'authorization,content-type,if-match';
  const { headers } = await fetch(`${server.url}${paths.objects}/any`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PUT', 'access-control-request-headers': asked },
  });
  assert.equal(headers.get('access-control-allow-headers'), asked);
  assert.match(headers.get('access-control-allow-methods') ?? '', /PUT.*DELETE/);
  const refused = await get(paths.usage, { origin });
  assert.equal(refused.headers.get('access-control-allow-origin'), '*');
  assert.match(refused.headers.get('access-control-expose-headers') ?? '', /ETag/);
  assert.equal(refused.headers.get('cache-control'), 'no-store');
});

test('bad bodies get a clear refusal', async () => {
  const url = server.url + paths.verifyCode;
  const { message } = await assertRefused(
    postJson(url, { email: 'a@example.com', code: 123456 }),
    'bad_request',
  );
  assert.match(message, /^code: /);
  for (const body of [null, [], {}, { email: 'a@example.com\nBcc: b@example.com', code: '123456' }]) {
    await assertRefused(postJson(url, body), 'bad_request');
  }
  for (const type of ['application/json', 'text/plain', 'application/xml']) {
    await assertRefused(
      fetch(url, { method: 'POST', headers: { 'content-type': type }, body: '{' }),
      'bad_request',
    );
  }
  await assertRefused(postJson(url, { email: 'a'.repeat(5000) }), 'too_large');
});

test('the OpenAPI description covers every route, from the schemas that validate it', async () => {
  const api = await (await get('/openapi.json')).json();
  const object = `${paths.objects}/{key}`;
  const link = `${paths.links}/{linkId}`;
  const { shared, ...routes } = paths;
  assert.deepEqual(
    Object.keys(api.paths).sort(),
    [...Object.values(routes), object, `${paths.devices}/{id}`, link, `${link}/stages/{tripId}`].sort(),
  );
  assert.deepEqual(Object.keys(api.paths[object]).sort(), ['delete', 'get', 'put']);
  assert.deepEqual(api.paths[object].put.security, [{ accessToken: [] }]);
  assert.ok(api.paths[object].put.requestBody.content['application/octet-stream']);
  assert.equal(api.paths[object].put.parameters[0].name, 'key');
  const { schema } = api.paths[paths.verifyCode].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['email', 'code']);
});
