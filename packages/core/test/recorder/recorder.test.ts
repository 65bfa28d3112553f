import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { offsetByM } from '../../src/geo/distance.ts';
import { metresBetween } from '../../src/geo/positions.ts';
import { generateFixes, ride, stand } from '../support/fixes.ts';
import { assertNear } from '../support/near.ts';
import { at, record, stageOf } from '../support/record.ts';

const displaced = (fixes, from, to, northM) =>
  fixes.map((fix, i) => (i >= from && i < to ? { ...fix, ...offsetByM(fix, 0, northM) } : fix));
const spans = ({ pauses }) => pauses.map(({ kind, startMs, endMs }) => [kind, startMs, endMs]);

test('a point is taken every 5 m or every 2 s', () => {
  assert.equal(record(generateFixes([ride(100, 6)])).track.length, 101);
  assert.equal(record(generateFixes([ride(100, 2)])).track.length, 51);
});

test('jitter of 5 m takes no extra points while the receiver reports a walking pace', () => {
  assert.equal(record(generateFixes([{ ...ride(100, 1.5), jitterM: 3 }])).track.length, 51);
});

test('a fix at 0,0, of poor or impossible accuracy, or from before Start is dropped', () => {
  const good = generateFixes([ride(60)]);
  const faults = [
    { lat: 0, lon: 0 },
    { accuracyM: 30.5 },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { timeMs: at(-600) },
  ];
  const bad = faults.map((fault, i) => ({
    ...good[10 * i],
    ...offsetByM(good[10 * i], 0, 9),
    timeMs: at(10 * i + 0.5),
    ...fault,
  }));
  assert.deepEqual(record([...good, ...bad]), record(good));
  assert.equal(record(good.map((fix) => ({ ...fix, accuracyM: null }))).track.length, 61);
});

test('a wrong first fix is outvoted and discarded, also when it repeats', () => {
  const fixes = generateFixes([ride(120)]);
  for (const [count, northM] of [
    [1, 3000],
    [1, 100],
    [3, 3000],
    [20, 3000],
  ]) {
    const stale = offsetByM(fixes[0], 0, northM);
    const trip = record(fixes.map((fix, i) => (i < count ? { ...fix, ...stale, speedMps: null } : fix)));
    assert.deepEqual([trip.segments, trip.pauses, trip.track.timeMs[0]], [1, [], at(count)]);
    assertNear(trip.distanceM, 6 * (120 - count), 1);
  }
});

test('a spike of up to four fixes adds nothing', () => {
  for (const [count, northM] of [
    [1, 50],
    [1, 5000],
    [4, 100],
    [4, 800],
  ]) {
    const trip = record(displaced(generateFixes([ride(120)]), 50, 50 + count, northM));
    assert.deepEqual([trip.segments, trip.movingS], [1, 120]);
    assertNear(trip.distanceM, 720, 1);
    assertNear(trip.maxSpeedMps, 6, 0.3);
  }
});

test('a spike at either end of a tunnel adds nothing and loses nothing', () => {
  for (const seconds of [12, 45]) {
    const fixes = generateFixes([ride(60), { ...ride(seconds), isSilent: true }, ride(60)], { heading: 0 });
    for (const [from, to] of [
      [59, 61],
      [61, 62],
      [61, 65],
    ]) {
      for (const northM of [-300, -100, 100, 250, 1000]) {
        const trip = record(displaced(fixes, from, to, northM));
        assert.deepEqual([trip.segments, trip.movingS], [1, 120 + seconds], `${northM} m at ${from}`);
        assertNear(trip.distanceM, 6 * (120 + seconds), 3, `with ${northM} m at ${from}`);
      }
    }
  }
});

test('a spike as the receiver wakes does not turn a silent stop into riding', () => {
  const fixes = generateFixes([ride(60), { ...stand(120), isSilent: true }, stand(30), ride(60)]);
  const trip = record(displaced(fixes, 61, 62, 200));
  assert.deepEqual(spans(trip), [['auto', at(60), at(210)]]);
  assertNear(trip.distanceM, 720, 1);
});

test('five jumped fixes that agree are trusted, and the leap counts no distance', () => {
  const trip = record(displaced(generateFixes([ride(200)]), 100, Infinity, 2000));
  assert.deepEqual([trip.segments, trip.pauses, trip.track.length], [2, [], 201]);
  assertNear(trip.distanceM, 1194, 1);
});

test('a manual pause ends only by hand, and drops what was ridden in it', () => {
  const trip = record(generateFixes([ride(300)]), [
    { kind: 'pause', atMs: at(100) },
    { kind: 'resume', atMs: at(199.5) },
  ]);
  assert.deepEqual(spans(trip), [['manual', at(100), at(200)]]);
  assertNear(trip.distanceM, 1200, 1);
});

test('standing, pausing by hand and standing on are one pause', () => {
  const marks = [
    { kind: 'pause', atMs: at(90) },
    { kind: 'resume', atMs: at(130) },
  ];
  const trip = record(generateFixes([ride(60), stand(100), ride(60)]), marks);
  assert.deepEqual([spans(trip), trip.segments], [[['manual', at(61), at(160)]], 2]);
});

test('a ride that is paused and then stopped ends where it was paused', () => {
  const trip = record(generateFixes([ride(200)]), [{ kind: 'pause', atMs: at(100) }]);
  assert.deepEqual([trip.pauses, trip.totalS], [[], 100]);
});

test('riding off in a manual pause is noticed, and walking into the café is not', () => {
  const progressAfter = (leg) =>
    stageOf(generateFixes([ride(60), leg]), [{ kind: 'pause', atMs: at(60) }]).progress();
  assert.equal(progressAfter(ride(40)).hasRiddenOff, true);
  assert.equal(progressAfter({ seconds: 60, speedMps: 1, jitterM: 10 }).hasRiddenOff, false);
});

test('the time that the app was dead is a pause and a gap, unless no fix was lost', () => {
  const death = [{ kind: 'interruption', atMs: at(58), relaunchedAtMs: at(170) }];
  const trip = record(generateFixes([ride(60), { ...ride(119), isSilent: true }, ride(61)]), death);
  assert.deepEqual([spans(trip), trip.segments], [[['interrupted', at(60), at(180)]], 2]);
  assertNear(trip.distanceM, 720, 1);
  assert.deepEqual(record(generateFixes([ride(240)]), death).pauses, []);
});

test('any log gives a sound ride: live as saved, each pause a gap, whatever the order of arrival', () => {
  const leg = fc.record({
    seconds: fc.integer({ min: 1, max: 70 }),
    speedMps: fc.constantFrom(0, 0, 0.4, 1.2, 7, 45),
    jitterM: fc.constantFrom(0, 2, 6, 25),
    isSilent: fc.constantFrom(false, false, false, true),
  });
  const mark = fc
    .tuple(
      fc.constantFrom('pause', 'resume', 'resume', 'auto-pause-on', 'auto-pause-off', 'interruption'),
      fc.nat(300),
    )
    .map(([kind, second]) => ({ kind, atMs: at(second), relaunchedAtMs: at(second + 20) }));
  const reports = fc.constantFrom('speed', 'nothing', 'zero');
  const property = fc.property(
    fc.array(leg, { minLength: 1 }),
    fc.array(mark),
    reports,
    fc.nat(),
    (legs, marks, reports, seed) => {
      const fixes = generateFixes(legs, { seed, reports, memory: 0.7 }).map((fix, i, all) =>
        fix.timeMs - all[i - 1]?.timeMs > 1000 ? { ...fix, ...offsetByM(fix, 0, (seed % 3) * 150) } : fix,
      );
      const trip = record(fixes, marks);
      const { timeMs, segmentStarts } = trip.track;
      assert.ok((timeMs ?? []).every((time, i) => i === 0 || time > timeMs[i - 1]));
      const gaps = segmentStarts.slice(1).map((start) => `${timeMs[start - 1]} ${timeMs[start]}`);
      assert.ok(trip.pauses.every(({ startMs, endMs }) => gaps.includes(`${startMs} ${endMs}`)));
      assert.deepEqual(record([...fixes.slice(5), ...fixes].reverse(), marks), trip);
      const live = stageOf(fixes, marks).progress();
      // Its last points are not smoothed yet, and it is never longer than the raw line.
      const rawM = live.track.lat.reduce(
        (sum, _, i) =>
          sum + (i === 0 || live.track.segmentStarts.includes(i) ? 0 : metresBetween(live.track, i - 1, i)),
        0,
      );
      if (live.track.length < 16) assertNear(live.distanceM, rawM, 1e-6);
      else assert.ok(live.distanceM <= rawM + 1 && live.distanceM >= 0);
      if (live.state === 'recording') assertNear(live.movingS, trip.movingS, 0);
    },
  );
  return fc.assert(property, { seed: 3, numRuns: 300 });
});
