import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { routeOf } from '../../src/follow/route.ts';
import { cumulativeDistancesM } from '../../src/track/survey.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { along, follow, SHAPES } from '../support/following.ts';
import { pointsOf, realRides, rideOf } from '../support/journeys.ts';

const shapeOf = (count, cornerAt) => Array.from({ length: count }, (_, i) => cornerAt(i).join(',')).join(' ');
const ROADS = {
  'square corners': SHAPES.loop,
  'a long bend': shapeOf(50, (i) => [600 * Math.sin(i / 10), 600 - 600 * Math.cos(i / 10)]),
  'winding road': shapeOf(120, (i) => [40 * i, 250 * Math.sin(i / 6)]),
};
const plannedThrough = (points) => routeOf(rideOf(points), 'forward', false);
const thinned = (points, every) => points.filter((_, i) => i % every === 0 || i === points.length - 1);

for (const [name, shape] of Object.entries(ROADS)) {
  test(`a route with a point every 150 to 600 m raises no alarm: ${name}`, async () => {
    const cases = fc.record({
      seed: fc.nat(),
      jitterM: fc.nat(10),
      every: fc.integer({ min: 25, max: 100 }),
    });
    const staysOn = ({ every, ...options }) => {
      const route = plannedThrough(thinned(along(shape), every));
      assert.deepEqual(follow(route, along(shape, options)).phases, ['on-route', 'finished']);
    };
    await fc.assert(fc.property(cases, staysOn), { seed: 13, numRuns: 25 });
  });
}

test('a rider who does leave a sparse route is told within 300 m', () => {
  const route = plannedThrough(thinned(along(SHAPES.loop), 50));
  for (const ridden of ['0,0 1300,0', '0,0 450,0 450,-300'])
    assert.deepEqual(follow(route, along(ridden, { jitterM: 5 })).phases, ['on-route', 'off-route']);
});

test('a planner’s long straight between closely drawn bends gets little slack', () => {
  const points = along('0,0 0,200 2000,200 2000,400').filter(
    ({ riddenM }, i) => i % 4 === 0 && (riddenM < 220 || riddenM > 2180),
  );
  assert.equal(follow(plannedThrough(points), along('0,0 0,200 1000,200 1000,350')).last.phase, 'off-route');
});

test(
  'real rides stray at most twice in all from routes with a point every 300 m',
  { skip: skipWithoutCorpus },
  async () => {
    const alarms = (await realRides()).flatMap(({ file, ride: { track } }) => {
      const points = pointsOf(track);
      const stretches = cumulativeDistancesM(track).map((m) => Math.floor(m / 300));
      const route = plannedThrough(
        points.filter((_, i) => stretches[i] !== stretches[i - 1] || i === points.length - 1),
      );
      return follow(route, points)
        .phases.filter((phase) => phase === 'off-route')
        .map(() => file);
    });
    assert.ok(alarms.length <= 2, alarms.join());
  },
);
