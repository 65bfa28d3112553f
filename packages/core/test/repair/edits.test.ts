import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computeFigures } from '../../src/figures/figures.ts';
import { chainRides, splitRide } from '../../src/repair/edits.ts';
import { applyRepair } from '../../src/repair/repair.ts';
import { repairFor } from '../../src/repair/selection.ts';
import { shareMedia } from '../../src/repair/share-media.ts';
import { DAY_MS } from '../../src/time/durations.ts';
import { cumulativeDistancesM } from '../../src/track/survey.ts';
import { pointAt } from '../../src/track/track.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { pointsOf, realRides } from '../support/journeys.ts';
import { generateRide, RIDE_START_MS } from '../support/rides.ts';

const ride = generateRide({
  sensors: true,
  stops: [100, 300, 500].map((atPoint) => ({ atPoint, seconds: 60 })),
});
const distancesM = cumulativeDistancesM(ride.track);
const select = (tool, first, last) =>
  repairFor({ tool, fromM: distancesM[first], toM: distancesM[last] }, distancesM);

function assertRejoins(whole, at) {
  const parts = splitRide(whole, at);
  const merged = chainRides(parts);
  assert.deepEqual(merged.track, whole.track);
  assert.deepEqual(merged.pauses, whole.pauses);
  const [first, second] = parts.map(computeFigures);
  assert.ok(Math.abs(first.distanceM + second.distanceM - computeFigures(whole).distanceM) < 1e-6);
}

test('split then merge gives back the same points, segments and pauses', async () => {
  const points = fc.integer({ min: 1, max: 38 });
  const rejoins = (at, stopsAt, times) => {
    const stops = stopsAt.map((atPoint) => ({ atPoint, seconds: 30 }));
    const whole = generateRide({ points: 40, stops, times, sensors: true });
    const merged = chainRides(splitRide(whole, at));
    assert.deepEqual(merged.track, whole.track);
    assert.deepEqual(computeFigures(merged), computeFigures(whole));
  };
  await fc.assert(fc.property(points, fc.uniqueArray(points), fc.boolean(), rejoins), {
    seed: 8,
    numRuns: 300,
  });
});

test(
  'split then merge gives back each real ride, also from inside a pause',
  { skip: skipWithoutCorpus },
  async () => {
    for (const { ride: real } of await realRides()) {
      const paused = real.track.timeMs.findIndex((ms) =>
        real.pauses.slice(1).some((p) => ms > p.startMs && ms < p.endMs),
      );
      assertRejoins(real, real.track.length >> 1);
      if (paused > 0) assertRejoins(real, paused);
    }
  },
);

test('a trim keeps the chosen points and the pauses among them', () => {
  const [trimmed] = applyRepair(ride, select('trim', 150, 450));
  assert.deepEqual(pointsOf(trimmed.track), pointsOf(ride.track).slice(150, 451));
  assert.deepEqual(trimmed.pauses, [ride.pauses[1]]);
});

test('a cut leaves a gap that adds neither distance nor moving time', () => {
  const [cut] = applyRepair(ride, select('cut', 250, 350));
  const [before, after] = [ride, cut].map(computeFigures);
  assert.ok(Math.abs(before.distanceM - after.distanceM - (distancesM[350] - distancesM[250])) < 1e-6);
  assert.equal(after.totalS, before.totalS);
  assert.equal(after.movingS, before.movingS - 99);
  assert.equal(cut.pauses.length, 3);
});

test('a selection that removes nothing is no repair', () => {
  assert.equal(select('trim', 0, 599), null);
  assert.equal(select('cut', 200, 200), null);
});

test('a merged tour counts the night as a pause and the transfer as no distance', () => {
  const nextDay = generateRide({
    start: { lat: 53, lon: 14 },
    startMs: RIDE_START_MS + DAY_MS,
    elevation: false,
  });
  const [first, second, tour] = [ride, nextDay, chainRides([ride, nextDay])].map(computeFigures);
  assert.ok(Math.abs(tour.distanceM - first.distanceM - second.distanceM) < 1e-6);
  assert.equal(tour.movingS, first.movingS + second.movingS);
  assert.equal(tour.totalS, 86_400 + second.totalS);
});

test('media go with their part of the ride, by time or else by place', () => {
  const at = (id, index, takenAtMs = ride.track.timeMs[index]) => ({
    ...pointAt(ride.track, index),
    id,
    takenAtMs,
  });
  const items = [at('early', 50), at('middle', 280), at('undated', 550, 0)];
  const shares = (repair) =>
    shareMedia(ride, repair, applyRepair(ride, repair), items).map((share) => share.map(({ id }) => id));
  assert.deepEqual(shares({ type: 'split', at: 200 }), [['early'], ['middle', 'undated']]);
  assert.deepEqual(shares(select('cut', 250, 350)), [['early', 'undated']]);
  assert.deepEqual(shares(select('trim', 100, 400)), [['middle']]);
});
