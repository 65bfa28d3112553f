import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { busiestArea } from '../../src/heatmap/busiest-area.ts';
import { sidesOf, squaresOf } from '../../src/heatmap/squares.ts';
import { TrackBuilder } from '../../src/track/builder.ts';

function lineOf(...segments) {
  const builder = new TrackBuilder(8);
  for (const [i, positions] of segments.entries()) {
    if (i > 0) builder.startSegment();
    for (const [lat, lon] of positions) builder.addPosition(lat, lon);
  }
  return builder.build();
}

test('a square is the map tile of zoom 14', () => {
  assert.deepEqual(squaresOf(lineOf([[52.5163, 13.3777]])), [8800 * 2 ** 14 + 5373]);
});

test('a line visits an unbroken chain of squares, among them those of all points along it', async () => {
  const offset = fc.integer({ min: -500, max: 500 }).map((n) => n / 10_007);
  const property = fc.property(offset, offset, offset, offset, (a, b, c, d) => {
    const at = (share) => [a + (c - a) * share, 13 + b + (d - b) * share];
    const squares = squaresOf(lineOf([at(0), at(1)]));
    const along = squaresOf(lineOf(...Array.from({ length: 98 }, (_, i) => [at(i / 97)])));
    assert.deepEqual(
      along.filter((square) => !squares.includes(square)),
      [],
    );
    const spread = (part) => new Set(squares.map(part)).size;
    assert.equal(squares.length, spread((s) => s >> 14) + spread((s) => s % 2 ** 14) - 1);
  });
  await fc.assert(property, { seed: 1 });
});

test('a gap, a flight and the date line add no squares between', () => {
  assert.equal(squaresOf(lineOf([[52.5, 13.3]], [[52.5, 13.5]])).length, 2);
  assert.equal(
    squaresOf(
      lineOf([
        [52.5, 13.3],
        [48.1, 11.5],
      ]),
    ).length,
    2,
  );
  assert.equal(
    squaresOf(
      lineOf([
        [-16.8, 179.99],
        [-16.8, -179.99],
      ]),
    ).length,
    2,
  );
});

test('three squares in a row are drawn with six lines', () => {
  const sides = sidesOf(
    squaresOf(
      lineOf([
        [0.01, 0.01],
        [0.01, 0.05],
      ]),
    ),
  );
  assert.equal(sides.length, 6);
  assert.deepEqual(
    sides.filter(([[, lat], [, otherLat]]) => lat === 0 && otherLat === 0),
    [
      [
        [0, 0],
        [(3 * 360) / 2 ** 14, 0],
      ],
    ],
  );
});

const box = (south, west, size = 0.25) => ({ south, west, north: south + size, east: west + size });

test('the busiest area leaves out a holiday and the one long ride from home', () => {
  const home = Array(12).fill(box(52.5, 13.25));
  assert.deepEqual(busiestArea([box(39.5, 2.75), box(39.5, 3), box(52.5, 13.25, 2), ...home]), home[0]);
  assert.equal(busiestArea([]), null);
});

test('a tour’s stages are one area, also across the date line', () => {
  assert.deepEqual(busiestArea([box(0, 0), box(-17, -180, 0.5), box(-17, 179.5, 0.5), box(-17, 179, 0.5)]), {
    south: -17,
    north: -16.5,
    west: 179,
    east: 180.5,
  });
});
