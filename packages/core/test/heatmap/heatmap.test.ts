import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boundsOf } from '../../src/geo/bounds.ts';
import { haversineM, offsetByM } from '../../src/geo/distance.ts';
import { edgeSteps, GRID_SIZES, KEYS_PER_COLUMN, windowOn } from '../../src/heatmap/grid.ts';
import { heatLayersOf } from '../../src/heatmap/layers.ts';
import { traceSteps } from '../../src/heatmap/trace.ts';
import { finish } from '../../src/track/steps.ts';
import { surveyRide } from '../../src/track/survey.ts';
import { BERLIN, generateRide } from '../support/rides.ts';
import { trackOf } from '../support/tracks.ts';

const edgesOf = (trace) => finish(edgeSteps(trace));

const traceOfSegments = (...segments) =>
  finish(traceSteps(surveyRide({ track: trackOf(segments), pauses: [] })));
const east = (fromM, toM) =>
  Array.from({ length: (toM - fromM) / 10 + 1 }, (_, i) => ({
    ...offsetByM(BERLIN, fromM + 10 * i, 0),
    timeMs: (fromM + 10 * i) * 100,
  }));

function draw(trace, level, rides = 1) {
  const window = windowOn(boundsOf(trace), level);
  const between = (value, [first, last]) => value >= first && value <= last;
  const inView = edgesOf(trace).filter(
    (key) => window.columns.some((keys) => between(key, keys)) && between(key % KEYS_PER_COLUMN, window.rows),
  );
  return heatLayersOf(
    inView.map((key) => [key, rides]),
    window,
  );
}

test('the drawn line and the ride stay within a cell or two of each other, on the date line too', async () => {
  const start = fc.constantFrom(
    BERLIN,
    { lat: -16.8, lon: 179.999 },
    { lat: 0.001, lon: -0.001 },
    { lat: -45, lon: -70 },
  );
  await fc.assert(
    fc.property(start, fc.integer({ min: 1, max: 1000 }), (from, seed) => {
      const ride = generateRide({ start: from, seed, points: 400 });
      const [{ paths }] = draw(finish(traceSteps(surveyRide(ride))), 0);
      const drawn = paths.flat();
      const ridden = Array.from(ride.track.lat, (lat, i) => [ride.track.lon[i], lat]);
      const isNear =
        (line) =>
        ([lon, lat]) =>
          line.some((other) => haversineM(lat, lon, other[1], other[0]) < 230);
      assert.ok(drawn.every(isNear(ridden)) && ridden.every(isNear(drawn)));
      assert.equal(paths.length, 1);
      assert.ok(drawn.every(([lon]) => Math.abs(lon - drawn[0][0]) < 1));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a ride out and back counts its road once', () => {
  const road = [BERLIN, offsetByM(BERLIN, 3000, 0)];
  assert.deepEqual(edgesOf(trackOf([[...road, BERLIN]])), edgesOf(trackOf([road])));
  assert.deepEqual(edgesOf(trackOf([[road[1], road[0]]])).sort(), edgesOf(trackOf([road])).sort());
});

test('a stop is bridged, but a gap and a spike are not drawn', () => {
  assert.equal(traceOfSegments(east(0, 1000), east(1030, 2000)).segmentStarts.length, 1);
  assert.equal(draw(traceOfSegments(east(0, 1000), east(5000, 6000)), 0)[0].paths.length, 2);
  const spiked = east(0, 2000).map((point, i) => (i === 90 ? { ...point, lat: 53 } : point));
  assert.ok(boundsOf(traceOfSegments(spiked)).north < 52.53);
});

test('a short ride shows at every level', () => {
  for (const level of GRID_SIZES.keys())
    assert.equal(draw(traceOfSegments(east(0, 60)), level)[0].paths.length, 1);
});

test('a road is in every layer whose number of rides it reaches', () => {
  assert.deepEqual(
    draw(traceOfSegments(east(0, 1000)), 0, 10).map(({ paths }) => paths.length),
    [1, 1, 1, 0],
  );
});

test('a line that leaps round the world gives a bounded number of edges', () => {
  const leaps = Array.from({ length: 2000 }, (_, i) => ({
    lat: i % 2 ? 89 : -89,
    lon: ((i * 97) % 360) - 180,
  }));
  assert.ok(edgesOf(trackOf([leaps])).length <= GRID_SIZES.length * 50_000);
});
