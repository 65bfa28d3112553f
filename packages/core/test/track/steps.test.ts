import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeFigures, figureSteps } from '../../src/figures/figures.ts';
import { haversineM } from '../../src/geo/distance.ts';
import { decodeSteps, encodeSteps, encodeTrack } from '../../src/track/codec.ts';
import { significanceSteps } from '../../src/track/simplify.ts';
import { finish, finishPaced, POINTS_PER_STEP } from '../../src/track/steps.ts';
import { distanceSteps } from '../../src/track/survey.ts';
import { generateRide } from '../support/rides.ts';

const ride = generateRide({ points: 10 * POINTS_PER_STEP });
const { track } = ride;

test('each long computation rests at least once for every step’s worth of points', async () => {
  for (const stepsOf of [
    () => encodeSteps(track),
    () => decodeSteps(encodeTrack(track)),
    () => distanceSteps(track),
    () => significanceSteps(track),
    () => figureSteps(ride),
  ]) {
    let rests = 0;
    assert.deepEqual(await finishPaced(stepsOf(), () => void rests++), finish(stepsOf()));
    assert.ok(rests >= 10, `${stepsOf}: ${rests}`);
  }
});

test('no distance is lost between steps, and none is added between segments', () => {
  const split = { ...track, segmentStarts: [0, 5000, 5001] };
  const { lat, lon } = track;
  let totalM = 0;
  const expected = lat.map((_, i) =>
    split.segmentStarts.includes(i) ? totalM : (totalM += haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i])),
  );
  assert.deepEqual(finish(distanceSteps(split)), expected);
  assert.equal(computeFigures({ track: split, pauses: [] }).distanceM, totalM);
});
