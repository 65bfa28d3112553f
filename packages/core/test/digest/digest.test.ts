import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { decodeDigestSteps, encodeDigestSteps } from '../../src/digest/codec.ts';
import { DIGEST_LINE_POINTS, digestSteps } from '../../src/digest/digest.ts';
import { averageOf, readingAt } from '../../src/digest/profile.ts';
import { lineBetween, positionAlong } from '../../src/digest/route-line.ts';
import { SHADE_COUNT, shadingOf } from '../../src/digest/shading.ts';
import { splitSpeedMps } from '../../src/digest/splits.ts';
import { distanceBetweenM, offsetByM } from '../../src/geo/distance.ts';
import { finish } from '../../src/track/steps.ts';
import { surveyRide } from '../../src/track/survey.ts';
import { pointAt } from '../../src/track/track.ts';
import { assertNear } from '../support/near.ts';
import { BERLIN, generateRide, RIDE_START_MS } from '../support/rides.ts';
import { trackOf } from '../support/tracks.ts';

const digest = (options) => finish(digestSteps(surveyRide(generateRide(options))));
const digestOfPoints = (points) => finish(digestSteps(surveyRide({ track: trackOf([points]), pauses: [] })));

/** Due north: 2 km up a 5% slope at 4 m/s and 160 bpm, then 1.5 km on the flat at 10 m/s and 120 bpm. */
function hillPoints() {
  return Array.from({ length: 351 }, (_, i) => {
    const [upM, flatM] = [Math.min(i * 10, 2000), Math.max(i * 10 - 2000, 0)];
    return {
      ...offsetByM(BERLIN, 0, i * 10),
      timeMs: RIDE_START_MS + (upM / 4 + flatM / 10) * 1000,
      elevM: 100 + upM * 0.05,
      heartRateBpm: flatM > 0 ? 120 : 160,
    };
  });
}

const encodeDigest = (content) => finish(encodeDigestSteps(content));
const decodeDigest = (bytes) => finish(decodeDigestSteps(bytes));

test('the profile reads the speed, elevation, gradient and pulse of a known hill', () => {
  const { profile } = digestOfPoints(hillPoints());
  const [climb, flat] = [readingAt(profile, 1000), readingAt(profile, 3000)];
  assertNear(climb.speedMps, 4, 0.01);
  assertNear(climb.elevM, 150, 0.5);
  assertNear(climb.gradient, 0.05, 0.005);
  assertNear(flat.speedMps, 10, 0.01);
  assertNear(flat.gradient, 0, 1e-6);
  assert.deepEqual([climb.heartRateBpm, flat.heartRateBpm, flat.powerW], [160, 120, null]);
  assertNear(averageOf(profile, 'heartRateBpm'), (160 * 500 + 120 * 150) / 650, 0.3);
});

test('a pause does not slow the speed profile', () => {
  const { profile } = digest({ points: 900, stops: [{ atPoint: 400, seconds: 1800 }] });
  assert.ok(Math.min(...profile.speedMps) > 4.5);
});

test('a trip has no speed without times, and no gradient without elevation', () => {
  const { profile, stops, splits } = digest({ times: false, elevation: false });
  assert.deepEqual(
    [profile.speedMps, profile.movingS, profile.elevM, profile.gradient],
    [null, null, null, null],
  );
  assert.deepEqual(stops, []);
  assert.equal(splitSpeedMps(splits.metric[0]), null);
  assert.equal(shadingOf(profile, 'speedMps'), null);
});

test('a sensor that drops out reads as unknown there, not as zero', () => {
  const { profile } = digestOfPoints(
    hillPoints().map((point, i) => (i > 100 && i < 200 ? { ...point, heartRateBpm: null } : point)),
  );
  assert.equal(readingAt(profile, 1500).heartRateBpm, null);
  assert.equal(readingAt(profile, 500).heartRateBpm, 160);
});

test('splits give the time and climb of each kilometre and mile, and of the rest', () => {
  const { splits } = digestOfPoints(hillPoints());
  const rounded = (list) =>
    list.map(({ toM, movingS, elevChangeM }) => [toM, movingS, elevChangeM].map(Math.round));
  assert.deepEqual(rounded(splits.metric), [
    [1000, 250, 50],
    [2000, 250, 50],
    [3000, 100, 0],
    [3500, 50, 0],
  ]);
  assert.deepEqual(rounded(splits.imperial), [
    [1609, 402, 80],
    [3219, 220, 20],
    [3500, 28, 0],
  ]);
});

test('stops are placed at the distance and moving time where they began', () => {
  const survey = surveyRide(
    generateRide({
      stops: [
        { atPoint: 100, seconds: 60 },
        { atPoint: 300, seconds: 30 },
      ],
    }),
  );
  const placed = finish(digestSteps(survey)).stops.map(({ distanceM, movingS }) => [distanceM, movingS]);
  assert.deepEqual(placed, [
    [survey.distancesM[99], 99],
    [survey.distancesM[299], 298],
  ]);
});

test('the digest of a 100,000-point ride stays under 24 KB, and its line near the track', () => {
  const survey = surveyRide(generateRide({ points: 100_000, sensors: true }));
  const long = finish(digestSteps(survey));
  assert.ok(encodeDigest(long).length < 24_000);
  assert.equal(long.line.length, DIGEST_LINE_POINTS);
  for (let i = 0; i < 100_000; i += 997) {
    const offM = distanceBetweenM(positionAlong(long.line, survey.distancesM[i]), pointAt(survey.track, i));
    assert.ok(offM < 2 * long.line.errorM, `${offM} m off at point ${i}`);
  }
});

test('a position along a line that crosses the date line stays beside it', () => {
  const { line, profile } = digestOfPoints([
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ]);
  assertNear(positionAlong(line, profile.distanceM * 0.75).lon, -179.995, 1e-6);
});

test('part of a line is cut at the distances asked for, and keeps its gaps', () => {
  const { line, stops } = digest({ stops: [{ atPoint: 300, seconds: 60 }] });
  const [fromM, toM] = [stops[0].distanceM - 333, stops[0].distanceM + 444];
  const part = lineBetween(line, fromM, toM);
  assert.equal(part.segmentStarts.length, 2);
  assert.deepEqual({ lat: part.lat[0], lon: part.lon[0] }, positionAlong(line, fromM));
  assert.deepEqual({ lat: part.lat.at(-1), lon: part.lon.at(-1) }, positionAlong(line, toM));
});

test('shading covers the ride without gaps, from slow to fast', () => {
  const { profile } = digestOfPoints(hillPoints());
  const { stretches } = shadingOf(profile, 'speedMps');
  assert.deepEqual([stretches[0].shade, stretches.at(-1).shade], [0, SHADE_COUNT - 1]);
  assert.deepEqual(
    [...stretches.map(({ fromM }) => fromM), profile.distanceM],
    [0, ...stretches.map(({ toM }) => toM)],
  );
  assert.equal(shadingOf(profile, 'gradient').stretches.at(-1).shade, (SHADE_COUNT - 1) / 2);
});

test('any track, however odd, gives a digest that survives storage and reads as numbers or null', async () => {
  const maybe = (min, max) => fc.option(fc.integer({ min, max }));
  const point = fc
    .record({
      eastM: fc.constantFrom(0, 3, 500, 40_000),
      timeS: maybe(0, 5000),
      elevM: maybe(-50, 3000),
      powerW: maybe(0, 900),
    })
    .map(({ eastM, timeS, ...rest }) => ({
      ...offsetByM(BERLIN, eastM, 0),
      timeMs: timeS && timeS * 1000,
      ...rest,
    }));
  const segments = fc.array(fc.array(point, { minLength: 1, maxLength: 6 }), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.property(segments, (points) => {
      const made = finish(digestSteps(surveyRide({ track: trackOf(points), pauses: [] })));
      const stored = decodeDigest(encodeDigest(made));
      assert.deepEqual(stored.line.segmentStarts, made.line.segmentStarts);
      assert.equal(stored.splits.metric.length, made.splits.metric.length);
      for (const share of [0, 0.37, 1]) {
        const distanceM = made.profile.distanceM * share;
        const [before, after] = [made, stored].map(({ profile }) => readingAt(profile, distanceM));
        for (const [name, value] of Object.entries(before)) {
          if (value === null) assert.equal(after[name], null);
          else assertNear(after[name], value, 0.51);
        }
        assert.ok(Number.isFinite(positionAlong(stored.line, distanceM).lon));
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a digest of another version is not read', () => {
  const bytes = encodeDigest(digest());
  bytes[0]++;
  assert.equal(decodeDigest(bytes), null);
});
