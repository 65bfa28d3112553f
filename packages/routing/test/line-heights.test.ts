import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { computeFigures } from '@bike/core/figures/figures';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { Terrain } from '@bike/core/terrain/terrain';
import { seededRandom } from '@bike/core/testing/random';
import { TrackBuilder } from '@bike/core/track/builder';
import Database from 'better-sqlite3';
import { heightsAlong } from '../src/line-heights.ts';
import { at, drawnMap, ORIGIN, way } from './support/drawn-map.ts';
import { drawnTerrain } from './support/drawn-terrain.ts';
import { MAPS_DIR, mapSourceOf, skipWithoutMaps } from './support/maps.ts';

const OPTIONS = { timeZone: 'Europe/Berlin' };
const eastOf = ({ lon }) => Math.sign(lon - ORIGIN.lon) * distanceBetweenM(ORIGIN, { lat: ORIGIN.lat, lon });
const bump = (eastM, middleM, halfM) => Math.max(0, 1 - Math.abs(eastM - middleM) / halfM);

/** A slope of 1%, with a gorge at 1 km and a ridge at 3 km. */
const terrain = drawnTerrain((position) => {
  const eastM = eastOf(position);
  return 200 + eastM / 100 - 80 * bump(eastM, 1000, 200) + 150 * bump(eastM, 3000, 400);
});
const road = (tagsOfSpans) =>
  drawnMap(
    [0, 800, 1200, 2600, 3400].map((fromM, i, all) =>
      way(
        [
          [fromM, 0],
          [all[i + 1] ?? 4500, 0],
        ],
        tagsOfSpans[i],
      ),
    ),
  ).tile;
const map = road([{}, { brunnel: 'bridge' }, {}, { brunnel: 'tunnel' }]);

function rideAlong(...segments) {
  const random = seededRandom(5);
  const builder = new TrackBuilder();
  for (const [fromM, toM] of segments) {
    builder.startSegment();
    for (let eastM = fromM; eastM <= toM; eastM += 6) builder.addPoint(at(eastM, 8 * (random() - 0.5)));
  }
  return builder.build();
}
const figuresOf = (track, elevM) => computeFigures({ track: { ...track, elevM }, pauses: [] });

test('a bridge is no valley and a tunnel no hill', async () => {
  const track = rideAlong([0, 4500]);
  const { elevGainM, elevLossM } = figuresOf(track, await heightsAlong(track, { map, terrain }, OPTIONS));
  assert.ok(Math.abs(elevGainM - 45) < 4 && elevLossM === 0, `up ${elevGainM}, down ${elevLossM}`);
  const overland = figuresOf(track, await heightsAlong(track, { map: road([]), terrain }, OPTIONS));
  assert.ok(overland.elevGainM > 200, `up ${overland.elevGainM}`);
});

test('each segment keeps the height of its own place', async () => {
  const track = rideAlong([0, 600], [3900, 4500]);
  const heightsM = await heightsAlong(track, { map, terrain }, OPTIONS);
  const second = track.segmentStarts[1];
  assert.ok(Math.abs(heightsM[second - 1] - 206) < 1.5, `${heightsM[second - 1]}`);
  assert.ok(Math.abs(heightsM[second] - 239) < 1.5, `${heightsM[second]}`);
});

test('a missing or damaged tile under the line gives no heights', async () => {
  const track = rideAlong([0, 4500]);
  const page = async () => new TextEncoder().encode('<html>Too many requests</html>');
  const isOdd = ({ x }) => x % 2 === 1;
  for (const tiles of [
    { map, terrain: async () => null },
    { map, terrain: page },
    { terrain, map: async (id) => (isOdd(id) ? null : map(id)) },
    { terrain, map: async (id) => (isOdd(id) ? page() : map(id)) },
  ])
    assert.equal(await heightsAlong(track, tiles, OPTIONS), null);
});

test(
  'on real files, a line through the Dos Valires tunnel stays under the mountain',
  { skip: skipWithoutMaps },
  async () => {
    const select = new Database(join(MAPS_DIR, 'terrain/andorra-png.mbtiles'), { readonly: true })
      .prepare('SELECT tile_data FROM tiles WHERE zoom_level = 12 AND tile_column = ? AND tile_row = ?')
      .pluck();
    const tiles = {
      map: mapSourceOf('andorra').tile,
      terrain: async ({ x, y }) => select.get(x, 4095 - y) ?? null,
    };
    const builder = new TrackBuilder();
    const bends = [
      [42.51854, 1.55422],
      [42.52275, 1.54442],
      [42.52585, 1.53209],
      [42.52876, 1.52235],
    ];
    for (const [i, [lat, lon]] of bends.slice(1).entries())
      for (let share = 0; share <= 1; share += 1 / 32)
        builder.addPoint({
          lat: bends[i][0] + share * (lat - bends[i][0]),
          lon: bends[i][1] + share * (lon - bends[i][1]),
        });
    const track = builder.build();
    const rangeM = (heightsM) => Math.max(...heightsM) - Math.min(...heightsM);
    const groundM = await new Terrain(tiles.terrain).heightsM(bends.map(([lat, lon]) => ({ lat, lon })));
    assert.ok(rangeM(groundM) > 400, `${rangeM(groundM)} m`);
    const heightsM = await heightsAlong(track, tiles, { timeZone: 'Europe/Andorra' });
    assert.ok(rangeM(heightsM) < 100, `${rangeM(heightsM)} m`);
  },
);
