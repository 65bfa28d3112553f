import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateFixes, ride, stand } from '../support/fixes.ts';
import { assertNear } from '../support/near.ts';
import { at, record } from '../support/record.ts';

const REPORTS = ['speed', 'nothing', 'zero'];

for (const reports of REPORTS) {
  test(`a ten-minute stop under 3-5 m of jitter is one pause and adds under 60 m (receiver reports ${reports})`, () => {
    for (let seed = 0; seed < 24; seed++) {
      const legs = [ride(300), stand(600, 3 + (seed % 3)), ride(300)];
      const trip = record(generateFixes(legs, { seed, reports, memory: [0, 0.5, 0.9, 0.98][seed % 4] }));
      assert.deepEqual([trip.pauses.length, trip.segments], [1, 2], `seed ${seed}`);
      assertNear(trip.distanceM, 3600, 60, `with seed ${seed}`);
      assertNear(trip.movingS, 600, 15, `with seed ${seed}`);
    }
  });

  test(`pushing the bike away ends the pause when the pushing began (receiver reports ${reports})`, () => {
    for (const speedMps of [0.6, 1.2]) {
      const legs = [ride(100), stand(60, 2), { seconds: 200, speedMps, jitterM: 2 }, ride(100)];
      const trip = record(generateFixes(legs, { reports, memory: 0.98 }));
      assert.equal(trip.pauses.length, 1);
      assertNear(trip.pauses[0].endMs, at(160), 5000);
      assertNear(trip.distanceM, 1200 + 200 * speedMps, 25);
    }
  });
}

test('a pause begins at the first slow point, and 9 s are none', () => {
  const [pause] = record(generateFixes([ride(60), stand(30), ride(60)])).pauses;
  assert.deepEqual([pause.startMs, pause.endMs, pause.kind], [at(61), at(90), 'auto']);
  assert.deepEqual(record(generateFixes([ride(60), stand(9), ride(60)])).pauses, []);
});

test('a speed that is always 0, or 0 for a while, does not pause a rider who moves', () => {
  const always = record(generateFixes([ride(300, 1.5), ride(300)], { reports: 'zero' }));
  assert.deepEqual([always.pauses, always.movingS], [[], 600]);
  for (const speedMps of [1.5, 6]) {
    const fixes = generateFixes([ride(400, speedMps)]).map((fix, i) =>
      i > 100 && i < 300 ? { ...fix, speedMps: 0 } : fix,
    );
    const trip = record(fixes);
    assert.deepEqual([trip.pauses, trip.movingS], [[], 400]);
    assertNear(trip.distanceM, 400 * speedMps, 1);
  }
});

test('turning back on the same road is no pause, although it leaves no net displacement', () => {
  const trip = record(generateFixes([ride(60, 3), ride(60, -3)], { reports: 'nothing' }));
  assert.deepEqual(trip.pauses, []);
  assertNear(trip.distanceM, 360, 1);
});

test('standing before and after the ride adds no distance and no moving time', () => {
  for (const reports of REPORTS) {
    const trip = record(generateFixes([stand(120, 3), ride(100), stand(120, 3)], { reports }));
    assert.deepEqual([trip.pauses.length, trip.totalS], [2, 340]);
    assertNear(trip.movingS, 100, 5);
    assertNear(trip.distanceM, 600, 25);
  }
});

test('a tunnel is riding, and a silence in one place is a pause however long', () => {
  const tunnel = record(generateFixes([ride(60), { ...ride(45), isSilent: true }, ride(60)]));
  assert.deepEqual([tunnel.pauses, tunnel.segments, tunnel.movingS], [[], 1, 165]);
  assertNear(tunnel.distanceM, 990, 3);
  const lunch = record(
    generateFixes([ride(60), stand(20), { ...stand(7200), isSilent: true }, stand(20), ride(60)]),
  );
  assert.equal(lunch.pauses.length, 1);
  assertNear(lunch.movingS, 120, 2);
});

test('auto-pause applies from when it is switched on or off', () => {
  const fixes = generateFixes([ride(60), stand(60), ride(60), stand(60), ride(60)]);
  const off = { kind: 'auto-pause-off', atMs: at(0) };
  assert.equal(record(fixes, [off]).movingS, 300);
  const { pauses } = record(fixes, [off, { kind: 'auto-pause-on', atMs: at(150) }]);
  assert.deepEqual(
    pauses.map(({ startMs }) => startMs),
    [at(181)],
  );
  assertNear(record(fixes, [{ ...off, atMs: at(90) }]).movingS, 270, 1);
});

test('riding and stopping on the date line is measured like anywhere else', () => {
  const start = { lat: -16.8, lon: 179.9965 };
  const fixes = generateFixes([ride(65), stand(120, 4), ride(100)], { start, reports: 'nothing' });
  const standing = fixes.slice(66, 186);
  assert.ok(standing.some(({ lon }) => lon > 0) && standing.some(({ lon }) => lon < 0));
  const trip = record(fixes);
  assert.equal(trip.pauses.length, 1);
  assertNear(trip.distanceM, 990, 30);
});

test('with a fix a minute, one minute of riding between two stops still counts', () => {
  const everySecond = generateFixes([ride(120), stand(180), ride(60), stand(180), ride(120)], {
    reports: 'nothing',
  });
  const trip = record(everySecond.filter((_, second) => second % 60 === 0));
  assert.deepEqual([trip.pauses.length, trip.movingS], [2, 300]);
});

test('pushing counts also when the receiver reports 0 for anything that slow', () => {
  const fixes = generateFixes([ride(100), stand(60, 2), ride(200, 1), ride(100)], { memory: 0.9 });
  const trip = record(fixes.map((fix) => (fix.speedMps < 2 ? { ...fix, speedMps: 0 } : fix)));
  assert.equal(trip.pauses.length, 1);
  assertNear(trip.movingS, 400, 5);
});

test('a slow ride’s ten-minute stop does not lose its edges to 5 m of wander', () => {
  for (let seed = 0; seed < 150; seed++) {
    const legs = [ride(30, 5), stand(600, 5), ride(30, 5)];
    const trip = record(generateFixes(legs, { seed, reports: 'nothing', memory: 0.8 }));
    assert.equal(trip.pauses.length, 1, `seed ${seed}`);
    assertNear(trip.distanceM, 300, 60, `with seed ${seed}`);
  }
});

test('a 30 s stop under 5 m of wander, without speed, is found 19 times in 20', () => {
  for (const memory of [0.7, 0.9]) {
    const found = Array.from({ length: 200 }, (_, seed) =>
      record(generateFixes([ride(30), stand(30, 5), ride(30)], { seed, reports: 'nothing', memory })),
    ).filter(({ pauses }) => pauses.length === 1);
    assert.ok(found.length >= 190, `${found.length} of 200`);
  }
});

test('jitter does not hide the first minute of pushing in the pause before it', () => {
  for (let seed = 0; seed < 20; seed++) {
    const legs = [ride(30), stand(120, 2), { seconds: 200, speedMps: 0.8, jitterM: 2 }, ride(30)];
    const { pauses } = record(generateFixes(legs, { seed, reports: 'nothing' }));
    assert.equal(pauses.length, 1, `seed ${seed}`);
    assertNear(pauses[0].endMs, at(150), 10_000, `with seed ${seed}`);
  }
});

test('where fixes come 10 s apart, pushing is no pause and a 40 s stop is one', () => {
  for (let seed = 0; seed < 30; seed++) {
    const legs = [ride(60), { seconds: 300, speedMps: 1.4, jitterM: 0.5 }, ride(60), stand(40, 2), ride(60)];
    const fixes = generateFixes(legs, { seed, reports: REPORTS[seed % 3], memory: 0.9 });
    const trip = record(fixes.filter((_, second) => second % 10 === 0));
    assert.deepEqual([trip.pauses.length, trip.movingS], [1, 480], `seed ${seed}`);
  }
});

test('hairpin bends 60 m apart are no pause without a reported speed', () => {
  const leg = (speedMps) => ({ seconds: 20, speedMps, jitterM: 1.5 });
  const legs = [ride(30), ...[3, -3, 3, -3, 3, -3, 3].map(leg), ride(30)];
  for (let seed = 0; seed < 20; seed++) {
    assert.deepEqual(record(generateFixes(legs, { seed, reports: 'nothing', memory: 0.9 })).pauses, []);
  }
});

test('a stay indoors, where wild fixes and silences take turns, is one pause', () => {
  const indoors = Array(10).fill([{ ...stand(30), isSilent: true }, stand(10, 10)]);
  for (let seed = 0; seed < 60; seed++) {
    const trip = record(generateFixes([ride(30), stand(20, 3), ...indoors.flat(), ride(30)], { seed }));
    assert.equal(trip.pauses.length, 1, `seed ${seed}`);
    assertNear(trip.distanceM, 360, 60, `with seed ${seed}`);
  }
});

test('a stop under 5 m of jitter adds under 60 m also when its speed reads half a metre a second off', () => {
  for (let seed = 0; seed < 100; seed++) {
    const legs = [ride(30), stand(600, 5), ride(30)];
    assertNear(
      record(generateFixes(legs, { seed, speedErrorMps: 0.5 })).distanceM,
      360,
      60,
      `with seed ${seed}`,
    );
  }
});
