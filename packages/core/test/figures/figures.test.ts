import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computeFigures, isTooShortToSave } from '../../src/figures/figures.ts';
import { offsetByM } from '../../src/geo/distance.ts';
import { findPauses } from '../../src/pauses/find-pauses.ts';
import { generateFixes, ride, stand } from '../support/fixes.ts';
import { BERLIN } from '../support/rides.ts';
import { trackOf } from '../support/tracks.ts';

const north = (metres, values = {}) => ({ ...offsetByM(BERLIN, 0, metres), ...values });
const line = (count, valuesAt) => Array.from({ length: count }, (_, i) => north(5 * i, valuesAt(i)));
const timed = (pairs) => pairs.map(([metres, seconds]) => north(metres, { timeMs: seconds * 1000 }));

function figuresOf(...segments) {
  const track = trackOf(segments);
  const pauses = findPauses(track);
  return { ...computeFigures({ track, pauses }), pauses };
}

test('a gap between segments adds neither distance nor moving time', () => {
  const figures = figuresOf(
    timed([
      [0, 0],
      [100, 20],
    ]),
    timed([
      [5000, 620],
      [5200, 660],
    ]),
  );
  assert.equal(Math.round(figures.distanceM), 300);
  assert.deepEqual([figures.totalS, figures.movingS, figures.pauses.length], [660, 60, 1]);
  assert.equal(figures.avgSpeedMps.toFixed(3), '5.000');
});

test('a track without times or elevation has a distance and nothing else', () => {
  const { distanceM, ...rest } = figuresOf([north(0), north(80)]);
  assert.equal(Math.round(distanceM), 80);
  const nothing = { elevGainM: null, elevLossM: null, minElevM: null, maxElevM: null };
  assert.deepEqual(rest, { totalS: 0, movingS: 0, avgSpeedMps: 0, maxSpeedMps: 0, pauses: [], ...nothing });
});

/** Reported speeds that the positions bear out. */
function atSpeeds(speeds) {
  let timeMs = 0;
  return line(speeds.length + 1, (i) => ({
    timeMs: (timeMs += i && 5000 / speeds[i - 1]),
    speedMps: speeds[i - 1],
  }));
}

test('reported speeds that the positions contradict are not believed', () => {
  const inKmh = line(30, (i) => ({ timeMs: i * 1000, speedMps: 18 }));
  const inKnots = line(30, (i) => ({ timeMs: i * 1000, speedMps: 9.7 }));
  const glitch = line(30, (i) => ({ timeMs: i * 1000, speedMps: i >= 10 && i < 16 ? 36 : 5 }));
  for (const points of [inKmh, inKnots, glitch])
    assert.equal(figuresOf(points).maxSpeedMps.toFixed(2), '5.00');
});

test('a spike adds nothing to distance or top speed, wherever it lies', () => {
  for (const [from, to, distanceM] of [
    [40, 41, 495],
    [40, 44, 495],
    [0, 2, 485],
    [99, 100, 490],
  ]) {
    const points = line(100, (i) => ({ timeMs: i * 1000 })).map((point, i) =>
      i >= from && i < to ? { ...point, lat: point.lat + 0.02, lon: point.lon + 0.02 } : point,
    );
    const figures = figuresOf(points);
    assert.deepEqual([Math.round(figures.distanceM), figures.maxSpeedMps.toFixed(1)], [distanceM, '5.0']);
  }
});

test('top speed ignores two wild points, and believes three', () => {
  const withBurst = (length) =>
    atSpeeds(Array.from({ length: 30 }, (_, i) => (i >= 10 && i < 10 + length ? 20 : 5)));
  assert.equal(figuresOf(withBurst(2)).maxSpeedMps, 5);
  assert.equal(figuresOf(withBurst(3)).maxSpeedMps, 20);
});

test('top speed is the highest 5-point median of any series', () => {
  const speeds = fc.array(fc.integer({ min: 2, max: 25 }), { minLength: 5, maxLength: 40 });
  const property = fc.property(speeds, (values) => {
    const medians = values.slice(4).map((_, i) => values.slice(i, i + 5).sort((a, b) => a - b)[2]);
    assert.equal(figuresOf(atSpeeds(values)).maxSpeedMps, Math.max(...medians));
  });
  return fc.assert(property, { seed: 1 });
});

test('top speed comes from positions where the speed is always 0', () => {
  assert.equal(
    figuresOf(line(30, (i) => ({ timeMs: i * 1000, speedMps: 0 }))).maxSpeedMps.toFixed(2),
    '5.00',
  );
});

test('a gentle hill counts from valley to peak, and ripples under 3 m do not count', () => {
  const hill = figuresOf(line(1001, (i) => ({ elevM: 100 + 0.1 * Math.min(i, 1000 - i) })));
  assert.deepEqual([hill.elevGainM, hill.elevLossM].map(Math.round), [50, 50]);
  assert.deepEqual([hill.minElevM, hill.maxElevM], [100, 150]);
  const ripples = figuresOf(line(1000, (i) => ({ elevM: 100 + 1.4 * Math.sin(i / 10) })));
  assert.deepEqual([ripples.elevGainM, ripples.elevLossM], [0, 0]);
});

test('a climb carries on across stops, but the height of a lift between segments is not ridden', () => {
  const step = (fromM) => line(40, (i) => ({ elevM: fromM + i / 20 }));
  assert.equal(Math.round(figuresOf(step(100), step(102), step(600), step(602)).elevGainM), 7);
});

test('an import has the pauses that a recording would, and keeps its points', () => {
  for (const reports of ['speed', 'nothing']) {
    const figures = figuresOf(generateFixes([ride(100), stand(300, 3), ride(100)], { reports }));
    assert.equal(figures.pauses.length, 1);
    assert.ok(Math.abs(figures.movingS - 200) <= 3, `${figures.movingS} s with ${reports}`);
  }
});

test('tracks that a file holds out of order are timed as if in order', () => {
  const figures = figuresOf(
    timed([
      [0, 1000],
      [500, 1100],
    ]),
    timed([
      [0, 0],
      [250, 50],
    ]),
  );
  assert.deepEqual([figures.totalS, figures.movingS], [1100, 150]);
});

test('any times at all give ordered pauses and 0 <= moving <= total', () => {
  const point = fc.record({
    metres: fc.integer({ min: 0, max: 120 }),
    timeMs: fc.option(fc.integer({ min: 0, max: 90 }).map((s) => s * 1000)),
    speedMps: fc.option(fc.constantFrom(0, 0.1, 0.7, 6)),
    elevM: fc.option(fc.integer({ min: -50, max: 50 })),
  });
  const segments = fc.array(fc.array(point, { minLength: 1, maxLength: 40, size: 'max' }), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.property(segments, fc.boolean(), (raw, isSorted) => {
    const ordered = raw.map((points) =>
      isSorted ? [...points].sort((a, b) => a.timeMs - b.timeMs) : points,
    );
    const { pauses, ...figures } = figuresOf(
      ...ordered.map((points) => points.map((p) => north(p.metres, p))),
    );
    assert.ok(Object.values(figures).every((value) => value === null || Number.isFinite(value)));
    assert.ok(figures.movingS >= 0 && figures.movingS <= figures.totalS);
    assert.ok(
      pauses.every((pause, i) => pause.endMs > pause.startMs && pause.startMs >= (pauses[i - 1]?.endMs ?? 0)),
    );
  });
  return fc.assert(property, { seed: 2, numRuns: 400 });
});

test('a trip needs two points and 50 m', () => {
  assert.deepEqual(
    [isTooShortToSave(1, 80), isTooShortToSave(9, 49.9), isTooShortToSave(2, 50)],
    [true, true, false],
  );
});

test('a smooth drift that has left its spot is a pause again where it stays within 40 m', () => {
  const drift = Array.from({ length: 1200 }, (_, second) => north(0.1 * second, { timeMs: 1000 * second }));
  const pauses = findPauses(trackOf([drift]));
  assert.deepEqual(
    pauses.map(({ endMs }) => endMs),
    [1_199_000],
  );
  assert.ok(pauses[0].endMs - pauses[0].startMs >= 144_000);
});
