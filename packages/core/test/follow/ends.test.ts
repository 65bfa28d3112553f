import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { along, follow, routeAlong, SHAPES } from '../support/following.ts';
import { assertNear } from '../support/near.ts';

const rides = { seed: fc.nat(), jitterM: fc.nat(10), speedMps: fc.integer({ min: 3, max: 10 }) };
const forAll = (values, check) =>
  fc.assert(fc.property(fc.record({ ...rides, ...values }), check), { seed: 13, numRuns: 20 });

for (const [name, ridden] of [
  ['straight', '0,0 2000,0 2000,400 3000,400 3000,0'],
  ['loop', '0,0 1000,0 1000,800 0,800 0,500 -400,500 -400,0 0,0'],
  ['loop', '0,0 1000,0 1000,400 500,400 0,0'],
]) {
  test(`the finish of a ${name} route is reached by another street: ${ridden}`, async () => {
    const route = routeAlong(SHAPES[name]);
    await forAll({}, (options) => {
      const { phases, last } = follow(route, along(ridden, options));
      assert.deepEqual(phases, ['on-route', 'off-route', 'finished']);
      assert.deepEqual([last.awayM, last.remainingM], [null, 0]);
    });
  });
}

test('coming back to a loop’s start after a wrong turn, or between laps, is no finish', async () => {
  await forAll({}, (options) => {
    for (const [shape, ridden] of [
      [SHAPES.loop, '0,0 150,0 150,-300 0,-300 0,0 600,0'],
      [SHAPES['three laps'], '0,0 400,0 400,300 0,300 -300,300 -300,0 0,0 400,0'],
    ])
      assert.deepEqual(follow(routeAlong(shape), along(ridden, options)).phases, [
        'on-route',
        'off-route',
        'on-route',
      ]);
  });
});

for (const [name, before] of [
  ['loop', (m) => `0,${m}`],
  ['out-and-back', (m) => `${m},0`],
]) {
  test(`the last stretch of a ${name} is the way to its start for a rider who begins on it`, async () => {
    const route = routeAlong(SHAPES[name]);
    await forAll(
      { beforeM: fc.oneof(fc.constant(120), fc.integer({ min: 20, max: 550 })) },
      ({ beforeM, ...options }) => {
        const points = along(`${before(beforeM)} ${SHAPES[name]}`, options);
        const { statuses, last } = follow(route, points);
        statuses.forEach(({ doneM }, i) => assertNear(doneM, Math.max(0, points[i].riddenM - beforeM), 150));
        assert.equal(last.phase, 'finished');
      },
    );
  });
}

test('the race begins at the loop’s start, not on the way to it', () => {
  const { phases, last } = follow(routeAlong(SHAPES.loop), along(`0,120 ${SHAPES.loop}`));
  assert.deepEqual(phases, ['approaching', 'on-route', 'finished']);
  assertNear(last.aheadS, 0, 1);
});
