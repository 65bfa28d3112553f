import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameRoute, landmarkOf, leewayOfM, outlineSteps } from '../../src/follow/same-route.ts';
import { distanceBetweenM } from '../../src/geo/distance.ts';
import { finish } from '../../src/track/steps.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { corners, pointsOf, pointsThrough, realRides } from '../support/journeys.ts';
import { trackOf } from '../support/tracks.ts';

const LOOP = '0,0 3000,0 3000,2000 0,2000 0,0';
const outlineThrough = (shape, options) =>
  finish(outlineSteps(trackOf([pointsThrough(corners(shape), options)])));

for (const [what, shape, options] of [
  ['at another speed, with jitter', LOOP, { speedMps: 3, jitterM: 8 }],
  ['begun and ended a street later', '150,0 3000,0 3000,2000 0,2000 0,100'],
  ['round one closed block', '0,0 1000,0 1000,120 1250,120 1250,0 3000,0 3000,2000 0,2000 0,0'],
]) {
  test(`a ride ${what} is the same route`, () => {
    const [usual, other] = [outlineThrough(LOOP), outlineThrough(shape, options)];
    assert.equal(isSameRoute(usual, other), true);
    assert.ok(distanceBetweenM(landmarkOf(usual), landmarkOf(other)) < leewayOfM(other));
  });
}

for (const [what, shape] of [
  ['the other way round', '0,0 0,2000 3000,2000 3000,0 0,0'],
  ['of half of it', '0,0 3000,0 3000,2000'],
  ['of two laps', `${LOOP} ${LOOP.slice(4)}`],
  ['of equal length by other streets', '0,0 2000,0 2000,1000 3000,1000 3000,2000 0,2000 0,0'],
]) {
  test(`a ride ${what} is another route`, () => {
    assert.equal(isSameRoute(outlineThrough(LOOP), outlineThrough(shape)), false);
  });
}

test('a route across the date line is recognised', () => {
  const origin = { lat: -16.8, lon: 179.99 };
  const [one, other] = [0, 6].map((jitterM) => outlineThrough(LOOP, { origin, jitterM }));
  assert.equal(isSameRoute(one, other), true);
  assert.ok(distanceBetweenM(landmarkOf(one), origin) < 3000);
});

test(
  'among the real rides, only two files of one ride are the same route',
  { skip: skipWithoutCorpus },
  async () => {
    const rides = (await realRides()).map(({ file, ride }) => ({
      file,
      ride,
      outline: finish(outlineSteps(ride.track)),
    }));
    const pairs = rides.flatMap((a) =>
      rides
        .filter((b) => a.file < b.file && isSameRoute(a.outline, b.outline))
        .map((b) => `${a.file} ${b.file}`),
    );
    assert.deepEqual(pairs.sort(), [
      'ride-edge1000-autopause.fit ride-strava-1hz-power.gpx',
      'ride-edge1000-smart-twin.fit ride-garmin-connect-twin.gpx',
    ]);
    for (const { file, ride, outline } of rides) {
      const sparse = trackOf([pointsOf(ride.track).filter((_, i) => i % 3 === 1)]);
      assert.ok(isSameRoute(outline, finish(outlineSteps(sparse))), `${file} logged less often`);
    }
  },
);
