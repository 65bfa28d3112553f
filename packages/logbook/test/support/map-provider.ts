import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { drawnMapFiles, realMapFiles } from './map-files.ts';

// The provider's terms, written apart from the app's own numbers.
const TERMS = { tiles: 3_000, bytes: 50_000_000, atOnce: 4 };
const USER_AGENT = 'BikeTripRecorder/test';

/**
 * A map provider on loopback, with the paths of the real ones. `area` names a real extract; without it tiles are made up.
 * `stop` throws if its terms were broken. Given node:test's context `t`, it stops after the test.
 */
export async function startMapProvider(t, { area = null, delayMs = 0 } = {}) {
  const files = area ? realMapFiles(area) : drawnMapFiles();
  const broken = new Set();
  const used = { tiles: 0, bytes: 0, atOnce: 0 };

  function use(what, amount) {
    used[what] += amount;
    provider.most[what] = Math.max(provider.most[what], used[what]);
    if (used[what] > TERMS[what]) broken.add(`more than ${TERMS[what]} ${what}`);
  }

  function fileAt(path) {
    const [z, x, y] = /(\d+)\/(\d+)\/(\d+)\.\w+$/.exec(path)?.slice(1).map(Number) ?? [];
    if (path === '/planet')
      return Buffer.from(JSON.stringify({ tiles: [`${provider.url}/planet/build/{z}/{x}/{y}.pbf`] }));
    if (path.startsWith('/planet/')) return files.tile({ z, x, y });
    if (path.includes('/terrarium/')) return files.terrain({ z, x, y });
    const glyphs = /^\/fonts\/([\w ]+)\/([\d-]+)\.pbf$/.exec(path);
    if (glyphs) return files.glyphs(glyphs[1], glyphs[2]);
    const sprite = /^\/sprites\/.*ofm((@2x)?\.(json|png))$/.exec(path);
    return sprite && files.sprite(sprite[1]);
  }

  const server = createServer(async (request, response) => {
    const path = decodeURIComponent(request.url);
    provider.requests.push(path);
    if (!/^(BikeTripRecorder|Mozilla)\//.test(request.headers['user-agent'])) broken.add('no User-Agent');
    if (/\d+\/\d+\/\d+\./.test(path)) use('tiles', 1);
    use('atOnce', 1);
    let isOpen = true;
    const close = () => void (isOpen && use('atOnce', -1), (isOpen = false));
    response.on('close', close);
    if (delayMs) await sleep(delayMs);
    const { status, headers, body = isOpen ? fileAt(path) : null } = (await provider.intercept(path)) ?? {};
    use('bytes', isOpen ? (body?.length ?? 0) : 0);
    close();
    response.writeHead(status ?? (body ? 200 : 404), { 'Access-Control-Allow-Origin': '*', ...headers });
    response.end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const provider = {
    url,
    /** For the port `mapSources`. */
    sources: {
      tiles: `${url}/planet`,
      terrain: `${url}/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png`,
      glyphs: `${url}/fonts/{fontstack}/{range}.pbf`,
      sprite: `${url}/sprites/ofm_f384/ofm`,
      userAgent: USER_AGENT,
    },
    /** Every path asked for so far. */
    requests: [],
    most: { ...used },
    /** A test replaces this to answer a path with its own `{ status, headers, body }`, or to hold it up. */
    intercept: (_path) => undefined,
    /** The rider starts another download, which has its own allowance. */
    nextDownload: () => void Object.assign(used, { tiles: 0, bytes: 0 }),
    /** Sends a Playwright context's requests for the real providers' files here. */
    async standInFor(context) {
      const real =
        /^https:\/\/(tiles\.openfreemap\.org\/(planet|fonts|sprites)|s3\.amazonaws\.com\/elevation)/;
      await context.route(real, (route) =>
        route.fetch({ url: url + new URL(route.request().url()).pathname }).then(
          (response) => route.fulfill({ response }),
          () => route.abort(),
        ),
      );
    },
    stop() {
      if (server.listening) {
        server.close().closeAllConnections();
        files.close();
      }
      assert.deepEqual([...broken], [], 'The provider’s terms were broken.');
    },
  };
  t?.after(provider.stop);
  return provider;
}
