import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlacer } from '../../src/media/placement.ts';
import { trackOf } from '../support/tracks.ts';

const MINUTE_MS = 60_000;

/** Each segment lists [lon, minute] along the tenth parallel. */
function placerOf(segments, pauses = []) {
  const pointOf = ([lon, minute]) => ({ lat: 10, lon, timeMs: minute * MINUTE_MS });
  return createPlacer({ track: trackOf(segments.map((segment) => segment.map(pointOf))), pauses });
}
const lonAt = (place, minute) => place({ takenAtMs: minute * MINUTE_MS, position: null })?.lon ?? null;
const straight = [
  [1, 10],
  [3, 20],
];

test('an item with a location of its own sits there, whatever its time', () => {
  assert.deepEqual(placerOf([straight])({ takenAtMs: 15 * MINUTE_MS, position: { lat: 5, lon: 6 } }), {
    lat: 5,
    lon: 6,
    placedBy: 'exif',
  });
});

test('an item without a usable location is placed by its time', () => {
  for (const position of [null, { lat: 0, lon: 0 }, { lat: NaN, lon: NaN }, { lat: 91, lon: 0 }]) {
    assert.deepEqual(placerOf([straight])({ takenAtMs: 15 * MINUTE_MS, position }), {
      lat: 10,
      lon: 2,
      placedBy: 'interpolated',
    });
  }
});

test('an item taken during a pause sits at the pause', () => {
  const pause = { startMs: 12 * MINUTE_MS, endMs: 18 * MINUTE_MS, lat: 10, lon: 1.25, kind: 'manual' };
  assert.equal(lonAt(placerOf([straight], [pause]), 17), 1.25);
});

test('an item taken between two segments sits at the end of the first', () => {
  const place = placerOf([
    straight,
    [
      [9, 40],
      [11, 50],
    ],
  ]);
  assert.deepEqual(
    [39, 40, 45].map((minute) => lonAt(place, minute)),
    [3, 9, 10],
  );
});

test('placing goes the short way across the date line', () => {
  assert.equal(
    lonAt(
      placerOf([
        [
          [179, 0],
          [-179, 4],
        ],
      ]),
      3,
    ),
    -179.5,
  );
});

test('points without a time, or with one that runs backwards, keep the path', () => {
  assert.equal(lonAt(placerOf([[[1, 0], [5], [6, -9], [7, 3]]]), 1), 5);
});

test('an item is not placed by a time outside the ride, on a route without times, or by nothing', () => {
  assert.deepEqual(
    [8, 9.5, 20.5, 22].map((minute) => lonAt(placerOf([straight]), minute)),
    [null, 1, 3, null],
  );
  assert.equal(lonAt(placerOf([[[1], [2]]]), 15), null);
  assert.equal(placerOf([straight])({ takenAtMs: null, position: { lat: 0, lon: 0 } }), null);
});
