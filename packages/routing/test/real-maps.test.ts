import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, lonScaleAt, METRES_PER_DEGREE } from '@bike/core/geo/distance';
import { seededRandom } from '@bike/core/testing/random';
import { positionOf } from '@bike/core/track/track';
import { Network } from '../src/network.ts';
import { planLegs } from '../src/plan.ts';
import { routeOf } from '../src/route.ts';
import { traitsOf } from '../src/search/costs.ts';
import { lengthOfStepM } from '../src/search/step-shape.ts';
import { mapSourceOf, peerRoutes, roundabouts, skipWithoutMaps } from './support/maps.ts';

const networks = new Map();
const networkOf = (area) =>
  networks.get(area) ?? networks.set(area, new Network(mapSourceOf(area))).get(area);

async function plan(area, from, to, profile) {
  const options = { profile, timeZone: 'Europe/Berlin' };
  const legs = await planLegs(networkOf(area), [from, to], options);
  return { steps: legs[0].steps, ...(await routeOf(legs, {}, options)) };
}

/** How far the track runs along a roundabout against its direction. */
function wrongWayM({ track }, rings) {
  const flat = (from, to) => [
    (to.lon - from.lon) * lonScaleAt(from.lat) * METRES_PER_DEGREE,
    (to.lat - from.lat) * METRES_PER_DEGREE,
  ];
  let metres = 0;
  for (let i = 1; i < track.length; i++) {
    const [a, b] = [positionOf(track, i - 1), positionOf(track, i)];
    const middle = { lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 };
    const way = flat(a, b);
    const isAgainst = ({ points }) =>
      Math.abs(points[0].lat - middle.lat) < 0.002 &&
      points.slice(1).some((to, j) => {
        const [side, offset] = [flat(points[j], to), flat(points[j], middle)];
        const share = (offset[0] * side[0] + offset[1] * side[1]) / Math.hypot(...side) ** 2;
        const offM = Math.hypot(offset[0] - share * side[0], offset[1] - share * side[1]);
        return (
          share >= 0 &&
          share <= 1 &&
          offM < 1.5 &&
          way[0] * side[0] + way[1] * side[1] < -0.8 * Math.hypot(...way) * Math.hypot(...side)
        );
      });
    if (rings.some(isAgainst)) metres += distanceBetweenM(a, b);
  }
  return metres;
}

test(
  'on real files of maps, the shortest route is within 5% of Routino’s for 97 of 100 pairs',
  { skip: skipWithoutMaps },
  async (t) => {
    const misses = [];
    for (const { area, from, to, lengthM, floorM } of peerRoutes()) {
      const { distanceM } = await plan(area, from, to, 'shortest').catch((error) => ({
        distanceM: error.message,
      }));
      if (!(distanceM <= 1.05 * lengthM && distanceM >= 0.99 * floorM))
        misses.push(`${area}: ${distanceM} m for ${lengthM} (${floorM})`);
    }
    t.diagnostic(`${100 - misses.length} of 100. ${misses.join('; ')}`);
    assert.ok(misses.length <= 3, misses.join('\n'));
  },
);

test(
  'on real files of maps, at most 2% of routes take a roundabout the wrong way, and none rides against a one-way street',
  { skip: skipWithoutMaps },
  async (t) => {
    const [pairs, rings, random] = [
      peerRoutes(),
      roundabouts(),
      seededRandom(Number(process.env.FIRST_SEED ?? 1)),
    ];
    const wrong = [];
    let count = 0;
    for (const profile of ['shortest', 'quiet', 'road', 'gravel']) {
      for (const [i, { area, from }] of pairs.entries()) {
        const { to } = profile === 'shortest' ? pairs[i] : pairs[i - (i % 20) + Math.floor(20 * random())];
        const route = await plan(area, from, to, profile);
        const againstM = route.steps.reduce(
          (sum, step) =>
            sum +
            (traitsOf(step.tile.graph, step.half).oneWay === (step.half & 1 ? 1 : -1)
              ? lengthOfStepM(step)
              : 0),
          0,
        );
        assert.ok(route.walkM >= 0.99 * againstM - 1);
        if (
          wrongWayM(
            route,
            rings.filter((ring) => ring.area === area),
          ) > 5
        )
          wrong.push(`${profile} ${area} ${i}`);
        count++;
      }
    }
    t.diagnostic(`${wrong.length} of ${count}. ${wrong.join('; ')}`);
    assert.ok(wrong.length <= 0.02 * count);
  },
);
