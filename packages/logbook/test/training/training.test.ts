import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readRouteFile } from '@bike/core/formats/read';
import { bytesSource } from '@bike/core/formats/packing/bytes';
import { medianOf } from '@bike/core/math/median';
import { nodeZlib } from '@bike/core/node/zlib';
import { CORPUS_DIR, skipWithoutCorpus } from '@bike/core/testing/corpus';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { openDevice, tripDraft } from '../support/device.ts';

const HEART = { maxHeartRateBpm: 190, restingHeartRateBpm: 60, isWoman: false };
const near = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected}`);

/** An hour. Each of `sensors` gives its value at a second. */
function anHour({ trips }, day, sensors, fields = {}, options = {}) {
  const { track, pauses } = generateRide({ points: 3600, startMs: RIDE_START_MS + day * DAY_MS, ...options });
  const columns = Object.entries(sensors).map(([name, at]) => [
    name,
    Float64Array.from({ length: 3600 }, (_, s) => at(s)),
  ]);
  return trips.add(
    tripDraft({ ...fields, ride: { pauses, track: { ...track, ...Object.fromEntries(columns) } } }),
  );
}

test('an hour at the threshold is a load of 100, and a later threshold leaves it so', async (t) => {
  const { logbook } = await openDevice(t);
  const training = await logbook.training();
  const stops = [{ atPoint: 1000, seconds: 1800 }];
  const old = await anHour(
    logbook,
    0,
    { powerW: () => 200, heartRateBpm: (s) => (s < 600 ? 110 : 160) },
    {},
    { stops },
  );
  assert.equal((await training.ofTrip(old.id)).load, null);
  await training.thresholds.put([{ id: '2026-07-01', thresholdPowerW: 200, ...HEART }]);
  await training.thresholds.put([{ id: '2026-08-01', thresholdPowerW: 400, ...HEART }]);
  const { load, totals, powerZones, heartRateZones } = await training.ofTrip(old.id);
  near(load.value, 100, 0.01);
  near(totals.workKj, 720, 0.01);
  assert.deepEqual(powerZones.seconds, [0, 0, 0, 3600, 0, 0, 0]);
  assert.deepEqual(heartRateZones.seconds, [600, 0, 0, 3000, 0]);
  const recent = await anHour(logbook, 60, { powerW: () => 200 });
  near((await training.ofTrip(recent.id)).load.value, 25, 0.01);
});

test('coasting counts for power and not for cadence, and a lost strap counts for nothing', async (t) => {
  const { logbook } = await openDevice(t);
  const training = await logbook.training();
  await training.thresholds.put([{ id: '2026-01-01', thresholdPowerW: null, ...HEART }]);
  const { id } = await anHour(logbook, 0, {
    powerW: (s) => (s % 2) * 300,
    cadenceRpm: (s) => (s % 2) * 90,
    heartRateBpm: (s) => (s < 1800 ? 125 : s < 2700 ? 0 : NaN),
  });
  const { totals, load } = await training.ofTrip(id);
  assert.deepEqual([totals.avgPowerW, totals.avgCadenceRpm, totals.avgHeartRateBpm], [150, 90, 125]);
  near(load.value, 30 * 0.5 * 0.64 * Math.exp(0.96), 0.01);
});

test('fitness and records count a trainer ride, and neither a deleted ride nor a friend’s', async (t) => {
  const { logbook } = await openDevice(t);
  const training = await logbook.training();
  const plain = await logbook.trips.add(tripDraft());
  assert.deepEqual([await training.ofTrip(plain.id), await training.hasSensorRides()], [null, false]);
  await training.thresholds.put([{ id: '2026-01-01', thresholdPowerW: 200, ...HEART }]);
  const indoor = await anHour(logbook, 0, { powerW: () => 200 }, { isIndoor: true });
  await anHour(logbook, 1, { powerW: () => 400 }, { inTotals: false });
  await logbook.trips.remove([(await anHour(logbook, 1, { powerW: () => 500 })).id]);
  assert.ok(await training.hasSensorRides());
  assert.deepEqual(new Set((await training.powerCurve()).map(({ tripId }) => tripId)), new Set([indoor.id]));
  const [first, second] = await training.fitness({ from: '2026-06-13', to: '2026-06-14' });
  near(first.fitness, 100 / 42, 1e-6);
  near(second.fatigue, (100 / 7) * (6 / 7), 1e-6);
  assert.equal((await training.suggest({ from: '2026-01-01', to: '2026-12-31' })).thresholdPowerW, 190);
});

test('the totals of real rides agree with their devices’', { skip: skipWithoutCorpus }, async (t) => {
  const { logbook } = await openDevice(t);
  const training = await logbook.training();
  const { files } = JSON.parse(readFileSync(join(CORPUS_DIR, '../sensors/device-totals.json'), 'utf8'));
  const errors = { heartRate: [], cadence: [], power: [], work: [], normalized: [], load: [], bests: [] };
  const note = (list, ours, theirs, isShare = true) =>
    theirs && list.push(Math.abs(ours - theirs) / (isShare ? theirs : 1));
  for (const [name, { ftp, device, recomputed }] of Object.entries(files)) {
    const bytes = readFileSync(join(CORPUS_DIR, 'files', name));
    const { track } = await readRouteFile(bytesSource(bytes), { zlib: nodeZlib, workout: true });
    const { id } = await logbook.trips.add(tripDraft({ source: 'imported', ride: { track, pauses: [] } }));
    await training.thresholds.put([{ id: '2000-01-01', thresholdPowerW: ftp ?? null, ...HEART }]);
    const { totals, load, bests } = await training.ofTrip(id);
    note(errors.heartRate, totals.avgHeartRateBpm, device.avgHeartRate, false);
    note(errors.cadence, totals.avgCadenceRpm, device.avgCadence, false);
    note(errors.power, totals.avgPowerW, device.avgPower);
    note(errors.work, totals.workKj * 1000, device.totalWork);
    note(errors.normalized, totals.normalizedPowerW, device.normalizedPower);
    note(errors.load, load?.value, device.trainingStressScore);
    for (const { durationS, powerW } of bests) note(errors.bests, powerW, recomputed.bestPower?.[durationS]);
  }
  const limits = {
    heartRate: 1,
    cadence: 2,
    power: 0.02,
    work: 0.02,
    normalized: 0.03,
    load: 0.05,
    bests: 0.02,
  };
  for (const [name, list] of Object.entries(errors)) {
    const [median, worst] = [medianOf(Float64Array.from(list)), Math.max(...list)];
    t.diagnostic(`${name}: median ${median.toFixed(4)}, worst ${worst.toFixed(4)} of ${list.length}`);
    assert.ok((name === 'bests' ? worst : median) <= limits[name], name);
  }
});
