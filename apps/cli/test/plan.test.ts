import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { assertNear } from '@bike/core/testing/near';
import { readContent } from '@bike/core/testing/route-files';
import { at, drawnMap, way } from '@bike/routing/testing/drawn-map';
import { MAPS_DIR, peerRoutes, skipWithoutMaps } from '@bike/routing/testing/maps';

const MAIN = join(import.meta.dirname, '../src/main.ts');
const place = ({ lat, lon }) => `${lat},${lon}`;
const plan = (...args) =>
  new Promise((resolve) =>
    execFile(process.execPath, [MAIN, 'plan', '--json', ...args], (error, stdout) =>
      resolve({ code: error?.code ?? 0, ...JSON.parse(stdout) }),
    ),
  );

test('plan routes over a TileJSON’s tiles, writes a course with its cues, and names what is wrong', async (t) => {
  const map = drawnMap([
    way([
      [-3000, 0],
      [3000, 0],
    ]),
    way(
      [
        [0, -3000],
        [0, 3000],
      ],
      { name: 'A <b> & c' },
    ),
  ]);
  const server = createServer(async ({ url, headers }, reply) => {
    const [, , x, y] = url.split('/').map(Number);
    reply.end(
      x ? await map.tile({ x, y }) : JSON.stringify({ tiles: [`http://${headers.host}/{z}/{x}/{y}`] }),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const dir = mkdtempSync(join(tmpdir(), 'bike-plan-'));
  t.after(() => (server.close(), rmSync(dir, { recursive: true })));
  const tiles = ['--tiles', `http://127.0.0.1:${server.address().port}/planet`];
  const ends = [place(at(-400, 0)), place(at(0, 600))];
  const [planned, ...failures] = await Promise.all([
    plan(...tiles, '--out', join(dir, 'route.fit'), ...ends),
    plan(...tiles, ends[0], '-33.9,-18.4'),
    plan(...tiles, ends[0], 'home'),
    plan('--tiles', join(dir, 'none.mbtiles'), ...ends),
  ]);
  assertNear(planned.distanceM, 1000, 2);
  assertNear(planned.points.at(-1)[0], at(0, 600).lat, 1e-5);
  assert.deepEqual(
    [planned.code, planned.walkM, planned.elevGainM, planned.cues.map(({ text }) => text)],
    [0, 0, null, ['Turn left onto A <b> & c']],
  );
  const course = await readContent(readFileSync(join(dir, 'route.fit')));
  assert.deepEqual(
    [course.origin, course.waypoints[0].kind, course.waypoints[0].name],
    ['course', 'Left', planned.cues[0].text],
  );
  assert.deepEqual(
    failures.map(({ code, error }) => [code, error]),
    [
      [1, 'no-way-near'],
      [1, 'invalid'],
      [1, 'invalid'],
    ],
  );
});

test('plan reads real files of tiles and terrain', { skip: skipWithoutMaps }, async () => {
  const { from, to, lengthM } = peerRoutes().find(({ area }) => area === 'north-bayreuth');
  const sources = [
    '--tiles',
    join(MAPS_DIR, 'tiles/north-bayreuth-openmaptiles.mbtiles'),
    '--terrain',
    join(MAPS_DIR, 'terrain/north-bayreuth-png.mbtiles'),
  ];
  const { distanceM, elevGainM } = await plan(...sources, '--profile', 'shortest', place(from), place(to));
  assertNear(distanceM / lengthM, 0.95, 0.1);
  assert.ok(elevGainM > 0.002 * distanceM && elevGainM < 0.04 * distanceM, `${elevGainM} m`);
});
