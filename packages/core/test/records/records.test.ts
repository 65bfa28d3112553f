import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computeFigures } from '../../src/figures/figures.ts';
import { offsetByM } from '../../src/geo/distance.ts';
import { effortSteps } from '../../src/records/records.ts';
import { fastestSteps } from '../../src/records/stretches.ts';
import { combineSummaries } from '../../src/records/summary.ts';
import { fractionalIndexOf, interpolate } from '../../src/track/interpolation.ts';
import { finish } from '../../src/track/steps.ts';
import { surveyRide } from '../../src/track/survey.ts';
import { assertNear } from '../support/near.ts';
import { seededRandom } from '../support/random.ts';
import { BERLIN } from '../support/rides.ts';
import { trackOf } from '../support/tracks.ts';

/** Due north, at a point a second. */
function north(lengthM, speedMps, { fromM = 0, atS = 0 } = {}) {
  return Array.from({ length: Math.round(lengthM / speedMps) + 1 }, (_, i) => ({
    ...offsetByM(BERLIN, 0, fromM + i * speedMps),
    timeMs: (atS + i) * 1000,
    elevM: (fromM + i * speedMps) / 100,
  }));
}

function efforts(...segments) {
  const survey = surveyRide({ track: trackOf(segments), pauses: [] });
  return finish(effortSteps(survey, computeFigures(survey)));
}

test('the fastest 10 km is found in the middle of a ride, and distances not reached have no record', () => {
  const found = efforts([
    ...north(6000, 5),
    ...north(10_000, 10, { fromM: 6000, atS: 1200 }).slice(1),
    ...north(6000, 5, { fromM: 16_000, atS: 2200 }).slice(1),
  ]);
  assertNear(found.fastest10Km, 1000, 1);
  assertNear(found.fastest20Km, 3000, 1);
  assertNear(found.longestRide, 22_000, 1);
  assertNear(found.biggestClimb, 220, 1);
  assert.deepEqual([found.fastest40Km, found.fastest100Km], [undefined, undefined]);
});

test('a stop on the way counts towards the time', () => {
  assertNear(
    efforts(north(5000, 8), north(5040, 8, { fromM: 5000, atS: 625 + 90 })).fastest10Km,
    1250 + 90,
    1,
  );
});

test('no sprint is won across a gap, a leap or a long silence', () => {
  const before = north(6000, 8);
  assert.equal(efforts(before, north(6000, 8, { fromM: 9000, atS: 760 })).fastest10Km, undefined);
  for (const atS of [751, 800, 1000]) {
    const found = efforts([...before, ...north(6000, 8, { fromM: 9000, atS })]);
    assert.equal(found.fastest10Km, undefined, `arriving at ${atS} s`);
  }
});

test('spikes in position win nothing', () => {
  for (const spikeM of [40, 90, 400, 3000, 500_000]) {
    const found = efforts(
      north(12_000, 8).map((point, i) =>
        i % 200 === 50 ? { ...point, ...offsetByM(point, spikeM, 0) } : point,
      ),
    );
    assertNear(found.fastest10Km, 1250, 12);
    assertNear(found.longestRide, 12_000, 360);
  }
});

test('jitter makes a ride neither faster nor longer', () => {
  const random = seededRandom(3);
  const found = efforts(
    north(12_000, 5).map((point) => ({ ...point, ...offsetByM(point, 12 * (random() - 0.5), 0) })),
  );
  assertNear(found.fastest10Km, 2000, 120);
  assertNear(found.longestRide, 12_000, 720);
});

test('spikes and jumps in elevation are no climb', () => {
  const ride = north(12_000, 8);
  assertNear(
    efforts(ride.map((point, i) => ({ ...point, elevM: point.elevM + (i % 300 === 7 ? 900 : 0) })))
      .biggestClimb,
    120,
    2,
  );
  assertNear(
    efforts(ride.map((point, i) => ({ ...point, elevM: point.elevM + (i > 30 ? 400 : 0) }))).biggestClimb,
    120,
    2,
  );
});

test('the drive home wins nothing', () => {
  const found = efforts([...north(12_000, 8), ...north(30_000, 25, { fromM: 12_000, atS: 1500 }).slice(1)]);
  assertNear(found.fastest10Km, 1250, 15);
  assertNear(found.longestRide, 12_000, 300);
});

test('times that stand still or run backwards win no sprint', () => {
  const ride = north(12_000, 8);
  assert.equal(efforts(ride.map((point) => ({ ...point, timeMs: 5000 }))).fastest10Km, undefined);
  assert.equal(efforts(ride.map((point) => ({ ...point, timeMs: -point.timeMs }))).fastest10Km, undefined);
});

test('no window that a search by small steps finds is faster than the fastest', async () => {
  const legs = fc.array(fc.tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 30 })), {
    minLength: 20,
    maxLength: 40,
  });
  await fc.assert(
    fc.property(legs, (steps) => {
      const [metres, seconds] = [0, 1].map((column) =>
        steps.reduce((sums, step) => [...sums, sums.at(-1) + step[column]], [0]),
      );
      const timeAt = (atM) => interpolate(seconds, fractionalIndexOf(metres, atM));
      const windows = Array.from(
        { length: metres.at(-1) - 19 },
        (_, startM) => timeAt(startM + 20) - timeAt(startM),
      );
      assertNear(finish(fastestSteps({ metres, seconds }, 20)), Math.min(...windows), 1e-9);
    }),
    { seed: 1 },
  );
});

const summary = (tripId, startedAtMs, value, west) => ({
  trips: 1,
  distanceM: value,
  movingS: 10,
  elevGainM: null,
  bests: { longestRide: { value, tripId, startedAtMs }, fastest10Km: { value, tripId, startedAtMs } },
  bounds: { south: 0, north: 1, west, east: west + 1 },
});

test('summaries combine: the earlier of equal efforts wins, and bounds take the short way round', () => {
  const all = combineSummaries([
    summary('later', 2, 900, -179),
    summary('first', 1, 900, 177),
    summary('quick', 3, 800, 170),
  ]);
  assert.deepEqual([all.trips, all.distanceM, all.elevGainM], [3, 2600, null]);
  assert.deepEqual([all.bests.longestRide.tripId, all.bests.fastest10Km.tripId], ['first', 'quick']);
  assert.deepEqual([all.bounds.west, all.bounds.east], [170, 182]);
});
