import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeFigures } from '../../src/figures/figures.ts';
import { findPauses } from '../../src/pauses/find-pauses.ts';
import { flawSteps } from '../../src/repair/track-flaws.ts';
import { applyRepair } from '../../src/repair/repair.ts';
import { sliceTrack } from '../../src/track/edit.ts';
import { finish } from '../../src/track/steps.ts';
import { cumulativeDistancesM } from '../../src/track/survey.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { continued, jittered, JOURNEYS, realRides, townStreets } from '../support/journeys.ts';
import { seededRandom } from '../support/random.ts';
import { generateRide } from '../support/rides.ts';

const DOOR = sliceTrack(generateRide().track, { start: 0, end: 1 });
const LOADING = { kmh: 0, seconds: 300 };
const OPEN_ROAD = { kmh: 100, seconds: 600 };
const street = (km, kmh, grade = 0) => ({ kmh, seconds: Math.round((3600 * km) / kmh), grade });
const figuresOf = (track) => computeFigures({ track, pauses: findPauses(track) });
const secondsOf = (phases) => phases.reduce((sum, { seconds }) => sum + Math.ceil(seconds), 0);

/** Takes the offered fix, and expects what is left to be the points of `ridden`, give or take the roll into a stop. */
function assertLeaves(track, ridden, place, what) {
  const flaws = finish(flawSteps({ track, distancesM: cumulativeDistancesM(track) }, false));
  assert.deepEqual(
    flaws.map((flaw) => flaw.place),
    [place],
    what,
  );
  const [fixed] = applyRepair({ track, pauses: [] }, flaws[0].repair);
  const [left, truth] = [figuresOf(fixed.track), figuresOf(sliceTrack(track, ridden))];
  const errorM = left.distanceM - truth.distanceM;
  assert.ok(Math.abs(errorM) < 150, `${what} is ${errorM} m out`);
  assert.ok(left.maxSpeedMps < truth.maxSpeedMps + 0.1, `${what} keeps the car's top speed`);
}

function assertRideSurvives(
  { before = [], ride, after = [] },
  { spoil = (track) => track, what = 'the ride' } = {},
) {
  const track = spoil(continued(DOOR, [...before, ...ride, ...after]));
  const ridden = { start: secondsOf(before), end: 1 + secondsOf([...before, ...ride]) };
  const place = before.length === 0 ? 'end' : after.length === 0 ? 'start' : 'several';
  assertLeaves(track, ridden, place, what);
}

function driveWithTowns(random) {
  const town = () => townStreets(1000 + 1000 * random(), 30 + 10 * random(), random);
  const roads = [[OPEN_ROAD], JOURNEYS.countryRoad];
  return [...town(), ...roads[Math.floor(2 * random())], ...town()];
}

test('31.2 km, a 5-minute stop and a drive with 1-2 km of town at either end come out as 31.2 km', () => {
  for (const km of [1, 1.5, 2]) {
    for (const kmh of [30, 40]) {
      const after = [LOADING, street(km, kmh), OPEN_ROAD, street(km, kmh)];
      assertRideSurvives({ ride: [street(31.2, 24)], after }, { what: `${km} km at ${kmh} km/h` });
    }
  }
});

test('town streets go with the drive before, after or around a ride, at any pace and with jitter', () => {
  for (let seed = 0; seed < 60; seed++) {
    const random = seededRandom(seed);
    const kmh = 15 + 19 * random();
    // The café is near the car, so that taking one stop too many shows.
    const café = { kmh: 0, seconds: 100 + 600 * random() };
    const ride = [
      street(0.5 + 2 * random(), kmh),
      café,
      street(12, kmh),
      café,
      street(0.5 + 2 * random(), kmh),
    ];
    const loading = { kmh: 0, seconds: 130 + 400 * random() };
    const before = seed % 3 === 0 ? [] : [...driveWithTowns(random), loading];
    const after = seed % 3 === 1 ? [] : [loading, ...driveWithTowns(random)];
    const spoil = (track) => jittered(track, [0, 2, 5, 8][seed % 4], random);
    assertRideSurvives({ before, ride, after }, { spoil, what: `seed ${seed}` });
  }
});

test('a long way through town goes too, and so do the streets beyond a level crossing', () => {
  const ride = [street(20, 22)];
  assertRideSurvives({ ride, after: [LOADING, street(7, 40), OPEN_ROAD, street(6, 38)] });
  const crossing = [street(1, 35), { kmh: 0, seconds: 150 }, street(1, 35)];
  assertRideSurvives({ ride, after: [LOADING, ...crossing, OPEN_ROAD, ...crossing] });
});

test('a sprint or a descent to the car park stays', () => {
  const after = [{ kmh: 0, seconds: 150 }, street(1, 35), OPEN_ROAD];
  assertRideSurvives({ ride: [street(20, 24), street(0.3, 55), street(0.5, 20)], after });
  assertRideSurvives({ ride: [street(20, 18), LOADING, street(3, 42, -0.05)], after });
});

test('the ride home from the station stays', () => {
  const track = continued(DOOR, [street(20, 20), LOADING, street(25, 140), street(2.5, 20)]);
  const [{ place }] = finish(flawSteps({ track, distancesM: cumulativeDistancesM(track) }, false));
  assert.equal(place, 'middle');
});

test('real rides lose a drive with its town streets', { skip: skipWithoutCorpus }, async () => {
  for (const [seed, { file, ride }] of (await realRides()).entries()) {
    const track = continued(ride.track, [LOADING, ...driveWithTowns(seededRandom(seed))]);
    assertLeaves(track, { start: 0, end: ride.track.length }, 'end', file);
  }
});
