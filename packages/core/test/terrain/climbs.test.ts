import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findClimbs } from '../../src/terrain/climbs.ts';
import { assertNear } from '../support/near.ts';

const SAMPLES = 360;

/** From stretches of `[metres, gradient]`. */
function profileOf(stretches) {
  const distanceM = stretches.reduce((sum, [metres]) => sum + metres, 0);
  const elevM = Float64Array.from({ length: SAMPLES }, (_, i) => {
    let [leftM, heightM] = [(distanceM * i) / (SAMPLES - 1), 200];
    for (const [metres, gradient] of stretches) {
      heightM += gradient * Math.min(Math.max(leftM, 0), metres);
      leftM -= metres;
    }
    return heightM;
  });
  return { distanceM, elevM };
}
const kilometresOf = (stretches) =>
  findClimbs(profileOf(stretches)).map(({ fromM, lengthM }) =>
    [fromM, fromM + lengthM].map((metres) => Math.round(metres / 100) / 10),
  );

test('each generated hill is one climb, from its foot to its top', async () => {
  const hill = fc.record({
    flatM: fc.integer({ min: 0, max: 3000 }),
    upM: fc.integer({ min: 1000, max: 4000 }),
    percent: fc.integer({ min: 4, max: 12 }),
  });
  await fc.assert(
    fc.property(fc.array(hill, { minLength: 1, maxLength: 4 }), (hills) => {
      const profile = profileOf(
        hills.flatMap(({ flatM, upM, percent }) => [
          [flatM, 0],
          [upM, percent / 100],
          [upM, -percent / 100],
        ]),
      );
      const [climbs, stepM] = [findClimbs(profile), profile.distanceM / (SAMPLES - 1)];
      assert.equal(climbs.length, hills.length);
      let atM = 0;
      for (const [i, { flatM, upM, percent }] of hills.entries()) {
        assertNear(climbs[i].fromM, atM + flatM, stepM + 1);
        assertNear(climbs[i].lengthM, upM, 2 * stepM);
        assertNear(climbs[i].gradient, percent / 100, 0.002 * percent);
        atM += flatM + 2 * upM;
      }
    }),
    { seed: 1 },
  );
});

test('a short dip is part of a climb, a long flat parts two, and a climb may end the route', () => {
  assert.deepEqual(
    kilometresOf([
      [2000, 0.06],
      [200, -0.04],
      [2000, 0.06],
    ]),
    [[0, 4.2]],
  );
  assert.deepEqual(
    kilometresOf([
      [2000, 0.06],
      [3000, 0],
      [2000, 0.06],
    ]),
    [
      [0, 2],
      [5, 7],
    ],
  );
});

test('a ramp, a false flat and a route without heights have none', () => {
  assert.deepEqual(
    kilometresOf([
      [1000, 0],
      [300, 0.1],
      [1000, 0],
    ]),
    [],
  );
  assert.deepEqual(kilometresOf([[9000, 0.02]]), []);
  assert.deepEqual(findClimbs({ distanceM: 5000, elevM: null }), []);
});

test('a steep climb is found at the end of a long false flat', () => {
  assert.deepEqual(
    kilometresOf([
      [15_000, 0.02],
      [2000, 0.08],
      [950, 0],
    ]),
    [[15, 17]],
  );
});
