import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computeFigures } from '../../src/figures/figures.ts';
import { Follower } from '../../src/follow/follower.ts';
import { routeOf } from '../../src/follow/route.ts';
import { distanceBetweenM, offsetByM } from '../../src/geo/distance.ts';
import { cumulativeDistancesM, cumulativeMovingS } from '../../src/track/survey.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { along, follow, routeAlong, SHAPES } from '../support/following.ts';
import { corners, pointsOf, pointsThrough, realRides, rideOf } from '../support/journeys.ts';
import { assertNear } from '../support/near.ts';
import { BERLIN, generateRide } from '../support/rides.ts';

for (const [name, shape] of Object.entries(SHAPES)) {
  test(`progress stays right on a route of the shape: ${name}`, async () => {
    const route = routeAlong(shape);
    const rides = fc.record({
      seed: fc.nat(),
      jitterM: fc.nat(15),
      speedMps: fc.integer({ min: 3, max: 14 }),
    });
    const staysRight = (options) => {
      const points = along(shape, options);
      const { statuses, phases } = follow(route, points);
      assert.deepEqual(phases, ['on-route', 'finished']);
      statuses.forEach(({ doneM }, i) => assertNear(doneM, points[i].riddenM, 150));
    };
    await fc.assert(fc.property(rides, staysRight), { seed: 8, numRuns: 12 });
  });

  test(`a route of the shape ${name} can be followed in reverse`, () => {
    const points = pointsThrough(corners(shape).reverse(), { jitterM: 4 });
    const { statuses, phases } = follow(routeAlong(shape, 'reverse'), points);
    assert.deepEqual(phases, ['on-route', 'finished']);
    statuses.forEach(({ doneM }, i) => assertNear(doneM, points[i].riddenM, 50));
  });
}

test('what remains at the start is the trip’s own distance and climb, and in reverse its descent', () => {
  const ride = generateRide({ points: 2000, stops: [{ atPoint: 700, seconds: 90 }] });
  const { distanceM, elevGainM, elevLossM } = computeFigures(ride);
  const forward = new Follower(routeOf(ride, 'forward')).status();
  assertNear(forward.remainingM, distanceM, 0.01);
  assertNear(forward.climbRemainingM, elevGainM, 0.01);
  assertNear(new Follower(routeOf(ride, 'reverse')).status().climbRemainingM, elevLossM, 0.01);
});

test('the climb remaining falls on the way up and is gone at the top', () => {
  const hill = { elevAt: (m) => 150 - Math.abs(m - 1500) / 10 };
  const { statuses } = follow(routeAlong(SHAPES.straight, 'forward', hill), along(SHAPES.straight));
  assertNear(statuses[125].climbRemainingM, 75, 3);
  assertNear(statuses[260].climbRemainingM, 0, 0.1);
});

test('a faster rider is ahead of the ghost and a slower one behind', () => {
  const route = routeAlong(SHAPES.straight);
  const faster = follow(route, along(SHAPES.straight, { speedMps: 8 })).statuses[300];
  assertNear(faster.aheadS, 2400 / 6 - 300, 2);
  assertNear(distanceBetweenM(faster.ghost, offsetByM(BERLIN, 1800, 0)), 0, 10);
  assertNear(follow(route, along(SHAPES.straight, { speedMps: 5 })).statuses[300].aheadS, -50, 2);
});

test('the ghost skips its own pauses and waits through the rider’s', () => {
  const earlier = generateRide({ stops: [{ atPoint: 200, seconds: 600 }] });
  const today = generateRide({ stops: [{ atPoint: 400, seconds: 90 }] });
  const { statuses } = follow(routeOf(earlier, 'forward'), pointsOf(today.track), cumulativeMovingS(today));
  for (const { aheadS } of statuses) assertNear(aheadS, 0, 1);
});

test('a route without times, or a planned one, has no ghost', () => {
  const points = pointsOf(generateRide().track);
  for (const route of [
    routeOf(generateRide({ times: false }), 'forward'),
    routeOf(generateRide(), 'forward', false),
  ]) {
    const { phase, ghost, aheadS } = follow(route, points).statuses[100];
    assert.deepEqual({ phase, ghost, aheadS }, { phase: 'on-route', ghost: null, aheadS: null });
  }
});

test('the way to the start raises no alarm and costs no time', () => {
  const { statuses, phases, last } = follow(routeAlong(SHAPES.loop), along(`-600,0 ${SHAPES.loop}`));
  assert.deepEqual(phases, ['approaching', 'on-route', 'finished']);
  assertNear(statuses[20].awayM, 480, 1);
  assertNear(last.aheadS, 0, 1);
});

test('the distance to a route on another continent follows the globe', () => {
  const shanghai = { ...along(SHAPES.straight)[0], lat: 31.23, lon: 121.47 };
  const { last } = follow(routeAlong(SHAPES.straight), [shanghai]);
  assertNear(last.awayM, distanceBetweenM(BERLIN, shanghai), 3000);
});

test('a route joined part-way starts the ghost there', () => {
  const { statuses, phases, last } = follow(routeAlong(SHAPES.straight), along('1000,-300 1000,0 3000,0'));
  assert.deepEqual(phases, ['approaching', 'on-route', 'finished']);
  assertNear(statuses[100].remainingM, 1700, 10);
  assertNear(last.aheadS, 0, 1);
});

test('an out-and-back joined part-way takes the leg that the rider is heading along', () => {
  const route = routeAlong(SHAPES['out-and-back']);
  assertNear(follow(route, along('700,0 1000,0')).last.doneM, 1000, 10);
  assertNear(follow(route, along('1200,0 900,0')).last.doneM, 3100, 10);
});

const TWO_LAPS_AND_AWAY = '0,0 1000,0 1000,800 0,800 0,0 1000,0 1000,800 0,800 -900,800';

test('a rider who joined on a later pass is found out where the passes part, and keeps the race', () => {
  const ridden = along('500,0 1000,0 1000,800 -600,800', { speedMps: 8 });
  const { statuses, phases, last } = follow(routeAlong(TWO_LAPS_AND_AWAY), ridden);
  assert.deepEqual(phases, ['approaching', 'on-route']);
  assert.deepEqual([statuses[20].guess, last.guess], [{ pass: 1, passCount: 2 }, null]);
  assertNear(last.remainingM, 300, 10);
  assertNear(last.aheadS, 2870 / 6 - 2870 / 8, 4);
});

test('the rider can say which pass they joined, and is only asked where the route repeats itself', () => {
  const joined = (shape, ridden, passesSkipped) => {
    const { guess, doneM, aheadS } = follow(routeAlong(shape), along(ridden), undefined, passesSkipped).last;
    return [guess?.pass, Math.round(doneM / 50) * 50, aheadS];
  };
  assert.deepEqual(
    [0, 1, 2, 3].map((skipped) => joined(SHAPES['three laps'], '400,100 400,300 300,300', skipped)),
    [
      [1, 800, 0],
      [2, 2200, 0],
      [3, 3600, 0],
      [1, 800, 0],
    ],
  );
  assert.deepEqual(joined(SHAPES['three laps'], '0,0 300,0', 0), [undefined, 300, 0]);
  assert.deepEqual(joined(SHAPES['out-and-back'], '700,0 1000,0', 0), [undefined, 1000, 0]);
});

test('turning early on an out-and-back moves to the way home without an alarm', () => {
  const { statuses, phases } = follow(routeAlong(SHAPES['out-and-back']), along('0,0 900,0 0,0'));
  assert.deepEqual(phases, ['on-route', 'finished']);
  assertNear(statuses[200].remainingM, 600, 10);
});

test('a loop joined part-way carries on past its start', () => {
  const { phases, last } = follow(routeAlong(SHAPES.loop), along('500,800 0,800 0,0 900,0'));
  assert.deepEqual(phases, ['approaching', 'on-route', 'finished', 'on-route']);
  assertNear(last.doneM, 900, 10);
});

test('riding on from the finish raises no alarm and keeps the result', () => {
  const { phases, last } = follow(
    routeAlong(SHAPES.loop),
    along(`${SHAPES.loop} 150,0 150,-900`, { speedMps: 8 }),
  );
  assert.deepEqual(phases, ['on-route', 'finished']);
  assertNear(last.aheadS, 149, 3);
  assert.equal(last.remainingM, 0);
});

test('a loop ridden the wrong way round says so and does not finish', () => {
  const { phases, last } = follow(routeAlong(SHAPES.loop), along('0,0 0,700'));
  assert.deepEqual(phases, ['on-route']);
  assert.equal(last.isWrongWay, true);
});

test('a detour leaves the route once and rejoins it once', async () => {
  const route = routeAlong(SHAPES.straight);
  const detours = fc.record({ seed: fc.nat(), jitterM: fc.nat(12), outM: fc.integer({ min: 80, max: 900 }) });
  const alarmsOnce = ({ outM, ...options }) => {
    const { phases } = follow(route, along(`0,0 800,0 800,${outM} 1600,${outM} 1600,0 3000,0`, options));
    assert.deepEqual(phases, ['on-route', 'off-route', 'on-route', 'finished']);
  };
  await fc.assert(fc.property(detours, alarmsOnce), { seed: 8, numRuns: 25 });
});

test('a detour that crosses the route, or runs along the edge of the limit, is still one detour', () => {
  for (const detour of ['500,300 900,300 900,-300 1500,-300 1500,0', '500,150 600,52 2000,52 2000,0']) {
    const { phases } = follow(
      routeAlong(SHAPES.straight),
      along(`0,0 500,0 ${detour} 3000,0`, { jitterM: 8 }),
    );
    assert.deepEqual(phases, ['on-route', 'off-route', 'on-route', 'finished']);
  }
});

test('a detour on the second lap rejoins the second lap', () => {
  const ridden = '0,0 400,0 400,300 0,300 0,0 400,0 600,0 600,500 300,500 300,300 100,300';
  assertNear(follow(routeAlong(SHAPES['three laps']), along(ridden)).last.doneM, 2400, 20);
});

test('a few wild fixes raise no alarm', () => {
  const points = along(SHAPES['figure-eight']).map((point, i) =>
    i % 90 > 84 ? { ...point, ...offsetByM(point, 90, -20) } : point,
  );
  assert.deepEqual(follow(routeAlong(SHAPES['figure-eight']), points).phases, ['on-route', 'finished']);
});

test('a long standstill with heavy jitter on an out-and-back stays on its leg', () => {
  const there = along('0,0 600,0');
  const standing = along('600,0 600.6,0', {
    speedMps: 0.001,
    jitterM: 20,
    startMs: there.at(-1).timeMs + 1000,
  });
  const { statuses, phases } = follow(routeAlong(SHAPES['out-and-back']), [...there, ...standing]);
  assert.deepEqual(phases, ['on-route']);
  for (const { doneM } of statuses.slice(there.length)) assertNear(doneM, 600, 50);
});

test('a route across the date line is followed like any other', () => {
  const options = { origin: { lat: -16.8, lon: 179.995 } };
  const { phases } = follow(
    routeAlong(SHAPES.straight, 'forward', options),
    along('900,200 900,0 3000,0', options),
  );
  assert.deepEqual(phases, ['approaching', 'on-route', 'finished']);
});

test('a route of two points is followed', () => {
  const points = along(SHAPES.straight);
  const { statuses, phases } = follow(routeOf(rideOf([points[0], points.at(-1)]), 'forward'), points);
  assert.deepEqual(phases, ['on-route', 'finished']);
  assertNear(statuses[250].remainingM, 1500, 1);
});

/** A spur of 400 m and back, from the first place past a third of the ride where it keeps clear of the ride. */
function detourFrom(points) {
  for (let turn = Math.floor(points.length / 3); ; turn += 25) {
    const detour = along('0,0 0,-400 0,0', { origin: points[turn], startMs: points[turn].timeMs });
    const isClear = (spur) => points.every((point) => distanceBetweenM(point, spur) > 70);
    if (detour.slice(20, 67).every(isClear)) return { turn, detour };
  }
}

test('real rides', { skip: skipWithoutCorpus }, async (t) => {
  for (const { file, ride } of await realRides()) {
    const route = routeOf(ride, 'forward');
    const points = pointsOf(ride.track);

    await t.test(`${file} against itself keeps the ghost within 2 s and raises no alarm`, () => {
      const { statuses, phases } = follow(route, points, cumulativeMovingS(ride));
      assert.deepEqual(phases, ['on-route', 'finished']);
      statuses.forEach(({ aheadS }, i) => assertNear(aheadS, 0, 2, `point ${i}:`));
    });

    await t.test(`${file} with a detour raises exactly one`, () => {
      const { turn, detour } = detourFrom(points);
      const rest = points.slice(turn).map((point) => ({ ...point, timeMs: point.timeMs + 3_000_000 }));
      const { phases } = follow(route, [...points.slice(0, turn), ...detour, ...rest]);
      assert.deepEqual(phases, ['on-route', 'off-route', 'on-route', 'finished']);
    });

    await t.test(`${file} joined at 80% ends level, and on the right pass is right throughout`, () => {
      const from = Math.floor(0.8 * points.length);
      const [movingS, doneM] = [cumulativeMovingS(ride), cumulativeDistancesM(ride.track)];
      const join = (skipped) => follow(route, points.slice(from), movingS.slice(from), skipped);
      const isRight = ({ statuses }) =>
        statuses.every(
          (status, i) => status.phase === 'approaching' || Math.abs(status.doneM - doneM[from + i]) < 150,
        );
      const guessed = join(0);
      assert.equal(guessed.last.phase, 'finished');
      assertNear(guessed.last.aheadS, 0, 2);
      assert.ok(isRight(guessed) || isRight(join(1)));
    });

    await t.test(`${file} in reverse raises no alarm`, () => {
      const back = [...points].reverse().map((point) => ({ ...point, timeMs: -point.timeMs }));
      assert.deepEqual(follow(routeOf(ride, 'reverse'), back).phases, ['on-route', 'finished']);
    });
  }
});
