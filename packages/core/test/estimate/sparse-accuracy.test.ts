import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '@bike/core/testing/random';
import { generateRide } from '@bike/core/testing/rides';
import { recordedHeightSteps } from '../../src/estimate/barometer.ts';
import { finish } from '../../src/track/steps.ts';

test('heights keep their level however few of them have an accuracy', () => {
  const { track } = generateRide({ points: 1500 });
  const random = seededRandom(1);
  const elevM = track.lat.map(() => 496 + 8 * random());
  const verticalAccuracyM = track.lat.map((_, i) => (i === 1 ? 6 : NaN));
  for (const pressureHPa of [null, track.lat.map(() => 940)]) {
    const heightsM = finish(recordedHeightSteps({ ...track, elevM, verticalAccuracyM, pressureHPa }));
    assert.ok(heightsM.every((metres) => Math.abs(metres - 500) < 4));
  }
});
