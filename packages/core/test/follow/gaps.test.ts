import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { comparableTimesS } from '../../src/follow/ranking.ts';
import { routeOf } from '../../src/follow/route.ts';
import { outlineSteps } from '../../src/follow/same-route.ts';
import { splitSteps } from '../../src/follow/splits.ts';
import { finish } from '../../src/track/steps.ts';
import { cumulativeMovingS } from '../../src/track/survey.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { along, follow, routeAlong, SHAPES } from '../support/following.ts';
import { rideWithGap } from '../support/gaps.ts';
import { pointsOf, realRides, rideOf } from '../support/journeys.ts';
import { assertNear } from '../support/near.ts';

const WITH_BULGE = '0,0 3000,0 3000,200 3300,200 3300,0 9000,0';
const PAST_BULGE = '0,0 9000,0';
const noise = { seed: fc.nat(), jitterM: fc.nat(8) };
const forAll = (values, check) =>
  fc.assert(fc.property(fc.record({ ...noise, ...values }), check), { seed: 13, numRuns: 12 });
const race = (route, ride) => follow(route, pointsOf(ride.track), cumulativeMovingS(ride));

function assertLevel({ statuses, last }) {
  assertNear(Math.max(...statuses.map(({ aheadS }) => aheadS ?? 0)), 0, 5);
  assertNear(last.aheadS, 0, 5);
  assert.equal(last.phase, 'finished');
}

for (const name of ['straight', 'loop', 'lollipop', 'out-and-back', 'three laps']) {
  const fromM = fc.integer({ min: 200, max: 1500 });

  test(`three minutes unrecorded at the ghost’s pace win nothing: ${name}`, async () => {
    const route = routeAlong(SHAPES[name]);
    await forAll({ fromM }, ({ fromM, ...options }) => {
      const raced = race(route, rideWithGap(along(SHAPES[name], options), fromM, fromM + 1080));
      assertLevel(raced);
      assert.deepEqual(raced.phases, ['on-route', 'finished']);
    });
  });

  test(`a gap in the followed trip costs nothing, either way round: ${name}`, async () => {
    await forAll(
      { fromM, direction: fc.constantFrom('forward', 'reverse') },
      ({ fromM, direction, ...options }) => {
        const route = routeOf(rideWithGap(along(SHAPES[name]), fromM, fromM + 600), direction);
        const shape = direction === 'forward' ? SHAPES[name] : SHAPES[name].split(' ').reverse().join(' ');
        assertLevel(race(route, rideOf(along(shape, options))));
      },
    );
  });
}

test('the road round a corner that the followed trip did not record raises no alarm', async () => {
  const route = routeOf(rideWithGap(along(SHAPES.loop), 600, 1500), 'forward');
  await forAll({}, (options) =>
    assert.deepEqual(follow(route, along(SHAPES.loop, options)).phases, ['on-route', 'finished']),
  );
});

test('a lead is kept over a gap, and grows again after it', () => {
  for (const speedMps of [5, 8]) {
    const { last } = race(
      routeAlong(SHAPES.straight),
      rideWithGap(along(SHAPES.straight, { speedMps }), 1000, 2000),
    );
    assertNear(last.aheadS, 1940 / 6 - 1940 / speedMps, 3);
  }
});

for (const [what, followed, ridden] of [
  ['a shortcut', WITH_BULGE, PAST_BULGE],
  ['a detour', PAST_BULGE, WITH_BULGE],
  ['a cut corner', SHAPES.loop, '0,0 700,0 1000,300 1000,800 0,800 0,0'],
  ['turning early', SHAPES['out-and-back'], '0,0 900,0 0,0'],
  ['missing out a block', '0,0 900,0 900,300 600,300 600,0 2000,0', '0,0 2000,0'],
]) {
  test(`${what} at the ghost’s pace changes no lead`, async () => {
    const route = routeAlong(followed);
    await forAll({}, (options) => {
      const { last } = follow(route, along(ridden, options));
      assert.equal(last.phase, 'finished');
      assertNear(last.aheadS, 0, 4);
    });
  });
}

test('a gap before a wrong guess of the pass is found out wins nothing', () => {
  const route = routeAlong('0,0 1000,0 1000,800 0,800 0,0 1000,0 1000,800 0,800 -900,800');
  assertLevel(race(route, rideWithGap(along('500,0 1000,0 1000,800 -900,800'), 400, 1000)));
});

function timesOf(rides) {
  const outline = finish(outlineSteps(rides[0].track));
  return comparableTimesS(
    rides.map((ride) => finish(splitSteps(outline, ride.track, cumulativeMovingS(ride)))),
  );
}

test('whole rides are ranked by their moving times', async () => {
  for (const shape of Object.values(SHAPES).slice(0, -1)) {
    await forAll({}, (options) => {
      const rides = [6, 5, 8].map((speedMps, i) =>
        rideOf(along(shape, { ...options, speedMps, seed: options.seed + i })),
      );
      timesOf(rides).forEach((timeS, i) => assertNear(timeS, cumulativeMovingS(rides[i]).at(-1), 5));
    });
  }
});

for (const [what, rideAt] of [
  ['a gap', (options) => rideWithGap(along(WITH_BULGE, options), 5000, 6080)],
  ['a shortcut', (options) => rideOf(along(PAST_BULGE, options))],
]) {
  test(`a ride with ${what} ranks by its pace on the rest, whichever ride came first`, async () => {
    await forAll({ isFirst: fc.boolean() }, ({ isFirst, ...options }) => {
      const whole = [6, 4, 9].map((speedMps) => rideOf(along(WITH_BULGE, { speedMps })));
      const leadAt = (speedMps) => {
        const partial = rideAt({ ...options, speedMps });
        const [one, other] = timesOf(isFirst ? [partial, ...whole] : [whole[0], partial, ...whole.slice(1)]);
        return isFirst ? other - one : one - other;
      };
      assertNear(leadAt(6), 0, 6);
      assert.ok(leadAt(6.1) > 0 && leadAt(5.9) < 0);
      if (!isFirst) assert.ok(leadAt(6) <= 0);
    });
  });
}

test('a ride that is mostly a gap is not ranked', () => {
  const points = along(PAST_BULGE);
  assert.deepEqual(timesOf([rideOf(points), rideWithGap(points, 500, 8500)]), [1500, null]);
});

test('two files of one real ride tie', { skip: skipWithoutCorpus }, async () => {
  const [one, other] = timesOf((await realRides(/^ride-.*twin/)).map(({ ride }) => ride));
  assert.ok(one > 0);
  assertNear(one, other, 5);
});
