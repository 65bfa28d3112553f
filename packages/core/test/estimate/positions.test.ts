import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '../../src/geo/distance.ts';
import { generateFixes, ride, stand } from '../support/fixes.ts';
import { assertNear } from '../support/near.ts';
import { phoneRide, ROADS } from '../support/phone-rides.ts';
import { at, record, stageOf } from '../support/record.ts';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 101);
const seeds = (count) =>
  Array.from({ length: Number(process.env.PROPERTY_RUNS ?? count) }, (_, i) => FIRST_SEED + i);
const AUTO_PAUSE_OFF = [{ kind: 'auto-pause-off', atMs: at(0) }];

for (const reports of ['speed', 'nothing']) {
  for (const [road, kmh, share] of [
    ['country', 9, 0.01],
    ['country', 22, 0.005],
    ['town', 18, 0.02],
    ['switchbacks', 10, 0.02],
    ['switchbacks', 22, 0.02],
  ]) {
    test(`an hour of ${road} at ${kmh} km/h under 4 m of jitter is within ${100 * share}% (receiver reports ${reports})`, () => {
      for (const seed of seeds(2)) {
        const truth = phoneRide({ seed, reports, road: ROADS[road], speedAt: () => kmh / 3.6, jitterM: 4 });
        const { distanceM } = record(truth.fixes);
        assertNear(distanceM / truth.distanceM, 1, share, `with seed ${seed}`);
        assertNear(stageOf(truth.fixes).progress().distanceM / distanceM, 1, 0.005, `live with seed ${seed}`);
      }
    });
  }

  test(`with auto-pause off, five minutes at a standstill add no distance and no pause (receiver reports ${reports})`, () => {
    for (const seed of seeds(10)) {
      const fixes = generateFixes([ride(100), stand(300, 4), ride(100)], {
        seed,
        reports,
        memory: seed % 2 ? 0.9 : 0,
      });
      const trip = record(fixes, AUTO_PAUSE_OFF);
      assert.deepEqual([trip.pauses, trip.segments, trip.movingS], [[], 1, 500]);
      assertNear(trip.distanceM, 1200, 30, `with seed ${seed}`);
      const standing = stageOf(fixes.slice(0, 390), AUTO_PAUSE_OFF).progress();
      assert.deepEqual([standing.state, standing.movingS], ['recording', 389]);
      assertNear(standing.distanceM, 600, 30, `live with seed ${seed}`);
    }
  });

  test(`twenty stops with braking and setting off under 4 m of jitter keep the distance (receiver reports ${reports})`, () => {
    const speedAt = (s) => Math.min(Math.max(Math.abs((s % 120) - 60) - 15, 0), 7);
    for (const seed of seeds(3)) {
      const truth = phoneRide({ seconds: 2400, seed, reports, speedAt, jitterM: 4 });
      assertNear(record(truth.fixes).distanceM / truth.distanceM, 1, 0.01, `with seed ${seed}`);
    }
  });

  test(`a queue that creeps on every 20 s is pauses with the creeping between (receiver reports ${reports})`, () => {
    const queue = Array(8).fill([stand(15, 0.3), { ...ride(5, 1.5), jitterM: 0.3 }]);
    for (const seed of seeds(10)) {
      const trip = record(
        generateFixes([ride(60), ...queue.flat(), ride(60)], { seed, reports, memory: 0.9 }),
      );
      assertNear(trip.movingS, 160, 30, `with seed ${seed}`);
      assertNear(trip.distanceM, 780, 15, `with seed ${seed}`);
    }
  });

  test(`hairpins 20 m apart are no pause (receiver reports ${reports})`, () => {
    const road = (m) => ROADS.switchbacks(2.5 * m, 50);
    for (const seed of seeds(10)) {
      const { fixes } = phoneRide({ seconds: 600, seed, reports, road, speedAt: () => 2, jitterM: 2 });
      assert.deepEqual(record(fixes).pauses, [], `seed ${seed}`);
    }
  });

  test(`where fixes come 10 s apart, pushing at 0.8 m/s is no pause (receiver reports ${reports})`, () => {
    for (const seed of seeds(10)) {
      const legs = [ride(60), { ...ride(300, 0.8), jitterM: 0.5 }, ride(60)];
      const trip = record(generateFixes(legs, { seed, reports, memory: 0.9 }).filter((_, s) => s % 10 === 0));
      assertNear(trip.movingS, 420, 10, `with seed ${seed}`);
      assertNear(trip.distanceM, 960, 15, `with seed ${seed}`);
    }
  });
}

test('a position that drifts 60 m from a stop, and back or not, adds nothing while the speed says standing', () => {
  const drifts = [
    (s) => Math.sin((Math.PI * s) / 120),
    (s) => Math.min(s / 60, 1),
    (s) => Number(s > 50 && s < 60) / 2.1,
  ];
  for (const drift of drifts) {
    for (const speedErrorMps of [0, 0.08]) {
      const fixes = generateFixes([ride(100), stand(120), ride(100)], { speedErrorMps }).map((fix, s) =>
        s > 100 ? { ...fix, ...offsetByM(fix, 0, 60 * drift(Math.min(s - 100, 120))) } : fix,
      );
      const trip = record(fixes);
      assert.equal(trip.pauses.length, 1);
      assertNear(trip.movingS, 200, 2);
      assertNear(trip.distanceM, 1200, 10);
    }
  }
});

test('clean positions are saved as they are, hairpins and all', () => {
  const { fixes } = phoneRide({ seconds: 600, road: ROADS.switchbacks });
  assert.deepEqual(
    [...record(fixes).track.lat],
    fixes.map(({ lat }) => lat),
  );
});
