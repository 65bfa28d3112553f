import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boundsOf } from '../../src/geo/bounds.ts';
import { haversineM, offsetByM } from '../../src/geo/distance.ts';
import { decodeTrack, encodeTrack } from '../../src/track/codec.ts';
import { joinTracks, pickPoints, sliceTrack } from '../../src/track/edit.ts';
import { fractionalIndexOf, positionAt } from '../../src/track/interpolation.ts';
import { indicesAbove, mostSignificant, significanceM } from '../../src/track/simplify.ts';
import { finish } from '../../src/track/steps.ts';
import { cumulativeMovingS, surveyRide } from '../../src/track/survey.ts';
import { thumbnailSteps } from '../../src/track/thumbnail.ts';
import { pointsOf } from '../support/journeys.ts';
import { assertNear } from '../support/near.ts';
import { BERLIN, generateRide } from '../support/rides.ts';
import { trackOf } from '../support/tracks.ts';

const SEEDED = { seed: 7, numRuns: 100 };
const steps = (min, max, perUnit) =>
  fc.integer({ min: min * perUnit, max: max * perUnit }).map((step) => step / perUnit);
const anyPoint = fc.record({
  lat: steps(-90, 90, 1e7),
  lon: steps(-180, 180, 1e7),
  timeMs: fc.option(fc.maxSafeInteger().map((ms) => ms % 4e12 || 0)),
  elevM: fc.option(steps(-500, 9000, 100)),
  powerW: fc.option(steps(0, 2000, 1)),
});
const anyTrack = fc.array(fc.array(anyPoint, { maxLength: 8 }), { maxLength: 5 }).map(trackOf);

test('haversine gives a degree of the equator, also across the date line, and half the globe to the antipode', () => {
  assertNear(haversineM(0, 10, 0, 11), 111_195.08, 0.01);
  assertNear(haversineM(0, 179.5, 0, -179.5), 111_195.08, 0.01);
  assertNear(haversineM(40, 20, -40, -160), 20_015_114.44, 1);
});

test('a stored track comes back with its points, gaps and segments', async () => {
  await fc.assert(
    fc.property(anyTrack, (track) => assert.deepEqual(decodeTrack(encodeTrack(track)), track)),
    SEEDED,
  );
});

test('a track of several chunks keeps its segments, and storing it again changes nothing', () => {
  const { track } = generateRide({
    points: 9000,
    stops: [4095, 4096, 8999].map((atPoint) => ({ atPoint, seconds: 30 })),
  });
  const stored = decodeTrack(encodeTrack(track));
  assert.deepEqual(stored.segmentStarts, [0, 4095, 4096, 8999]);
  assertNear(stored.lat[8999], track.lat[8999], 1e-7);
  assert.deepEqual(decodeTrack(encodeTrack(stored)), stored);
});

test('a chunk that is cut short, or from a newer release, is refused', () => {
  const [chunk] = encodeTrack(generateRide().track);
  assert.throws(() => decodeTrack([chunk.subarray(0, chunk.length - 5)]));
  assert.throws(() => decodeTrack([Uint8Array.of(2, ...chunk.subarray(1))]), /newer release/);
});

test('slicing anywhere and joining gives back the same points', async () => {
  await fc.assert(
    fc.property(anyTrack, fc.nat(), (track, seed) => {
      const at = seed % (track.length + 1);
      const joined = joinTracks([
        sliceTrack(track, { start: 0, end: at }),
        sliceTrack(track, { start: at, end: track.length }),
      ]);
      assert.deepEqual(pointsOf(joined), pointsOf(track));
      const starts = new Set([...track.segmentStarts, at].filter((index) => index < track.length));
      assert.deepEqual(
        joined.segmentStarts,
        [...starts].sort((a, b) => a - b),
      );
    }),
    SEEDED,
  );
});

test('picked points stay apart where a segment began between them', () => {
  const { track } = generateRide({
    points: 30,
    stops: [10, 12].map((atPoint) => ({ atPoint, seconds: 30 })),
  });
  assert.deepEqual(pickPoints(track, [2, 9, 15, 20]).segmentStarts, [0, 2]);
});

test('moving time stands still in pauses, and where times are missing or run backwards', () => {
  const track = trackOf([
    [0, 10, null, 5, 40, 50].map((s) => ({ ...BERLIN, timeMs: s === null ? null : s * 1000 })),
  ]);
  const pauses = [{ ...BERLIN, startMs: 20_000, endMs: 45_000, kind: 'auto' }];
  assert.deepEqual([...cumulativeMovingS({ track, pauses })], [0, 10, 10, 10, 20, 25]);
});

test('a position between two points, and their bounds, go the short way round the date line', () => {
  const line = { lat: Float64Array.of(10, 12), lon: Float64Array.of(179, -177) };
  assert.deepEqual(positionAt(line, fractionalIndexOf([100, 300], 200)), { lat: 11, lon: -179 });
  assert.deepEqual(boundsOf(line), { south: 10, north: 12, west: 179, east: 183 });
});

test('simplifying keeps the corners that a tolerance calls for, and never more points than asked', () => {
  const corners = [
    [0, 0],
    [100, 0],
    [200, 3],
    [300, 0],
    [400, 0],
    [400, 200],
  ];
  const significance = significanceM(
    trackOf([corners.map(([east, north]) => offsetByM(BERLIN, east, north))]),
  );
  assert.deepEqual(indicesAbove(significance, 10), [0, 4, 5]);
  assert.deepEqual(indicesAbove(significance, 2), [0, 2, 4, 5]);
  const allEnds = new Float64Array(101).fill(Infinity);
  assert.deepEqual(mostSignificant(allEnds, 3), [0, 50, 100]);
});

test('a thumbnail fills its square with north up, and one point is its middle', () => {
  const pathOf = (corners) =>
    finish(
      thumbnailSteps(
        surveyRide({
          track: trackOf([corners.map(([east, north]) => offsetByM(BERLIN, east, north))]),
          pauses: [],
        }),
      ),
    );
  assert.equal(
    pathOf([
      [0, 0],
      [0, 500],
      [1000, 500],
    ]),
    'M0 75L0 25L100 25',
  );
  assert.equal(pathOf([[0, 0]]), 'M50 50');
});
