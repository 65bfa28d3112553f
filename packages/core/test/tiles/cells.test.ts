import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '../../src/geo/distance.ts';
import { cellAt, cellsAlong, cellsIn, countCellsIn, tileOf } from '../../src/tiles/cells.ts';
import { Coverage } from '../../src/tiles/coverage.ts';
import { outlineOfCells } from '../../src/tiles/outline.ts';

const lineOf = (...points) => ({ lat: points.map(({ lat }) => lat), lon: points.map(({ lon }) => lon) });
const cell = (x, y) => x * 2 ** 14 + y;

test('a place is in the tile that the provider has for it', () => {
  assert.deepEqual(tileOf(cellAt({ lat: 52.373, lon: 4.893 })), { z: 14, x: 8414, y: 5384 });
});

test('a corridor reaches 1.4 km to each side of a long straight, and not 5 km, anywhere on earth', () => {
  for (const start of [
    { lat: 0, lon: 0 },
    { lat: 69, lon: 19 },
    { lat: -17, lon: 179.95 },
  ]) {
    const cells = cellsAlong(lineOf(start, offsetByM(start, 14_000, 14_000)));
    const corridor = new Coverage(cells);
    const aside = (alongM, m) => offsetByM(start, alongM + m / Math.SQRT2, alongM - m / Math.SQRT2);
    for (let alongM = 0; alongM <= 14_000; alongM += 250) {
      for (const m of [-1_400, 0, 1_400]) assert.ok(corridor.has(aside(alongM, m)));
      for (const m of [-5_000, 5_000]) assert.ok(!corridor.has(aside(alongM, m)));
    }
    assert.ok(cells.indexOf(cellAt(start)) < 25, 'the start comes first');
  }
});

test('a train journey between two rides gets no corridor', () => {
  assert.ok(cellsAlong(lineOf({ lat: 52, lon: 5 }, { lat: 48, lon: 11 })).length < 20);
});

test('coverage is told as a share, also across the date line', () => {
  const box = { south: -17.05, north: -17, west: 179.9, east: 180.1 };
  const cells = cellsIn(box);
  assert.equal(new Set(cells).size, countCellsIn(box));

  const west = new Coverage(cellsIn({ ...box, east: 179.999 }));

  assert.equal(west.shareOfLine(lineOf({ lat: -17.02, lon: 179.9 }, { lat: -17.02, lon: -179.9 })), 0.5);
});

test('an outline has a ring for the border and one for a hole, with corners only', () => {
  const frame = [0, 1, 2].flatMap((x) => [0, 1, 2].map((y) => cell(100 + x, 100 + y))).toSpliced(4, 1);
  const rings = outlineOfCells(frame);
  assert.deepEqual(
    rings.map(({ length }) => length),
    [5, 5],
  );
  for (const ring of rings) assert.deepEqual(ring[0], ring.at(-1));
});
