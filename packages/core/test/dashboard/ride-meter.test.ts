import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HeightMeter } from '../../src/dashboard/height-meter.ts';
import { RideMeter } from '../../src/dashboard/ride-meter.ts';
import { computeFigures } from '../../src/figures/figures.ts';
import { lapFigureSteps } from '../../src/figures/lap-figures.ts';
import { sliceTrack } from '../../src/track/edit.ts';
import { finish } from '../../src/track/steps.ts';
import { sensorTotalSteps } from '../../src/training/sensor-totals.ts';
import { assertNear } from '../support/near.ts';
import { seededRandom } from '../support/random.ts';
import { generateRide } from '../support/rides.ts';

const RIDE = generateRide({ points: 7000, sensors: true, stops: [{ atPoint: 900, seconds: 300 }] });
const { track } = RIDE;

test('read as it grows, a ride gives the figures that it is saved with', () => {
  const meter = new RideMeter();
  for (let end = 1; end < track.length; end += 97) meter.read(sliceTrack(track, { start: 0, end }));
  const [live, saved, sensors] = [meter.read(track), computeFigures(RIDE), finish(sensorTotalSteps(track))];
  assertNear(live.maxSpeedMps, saved.maxSpeedMps, 0.05);
  assertNear(live.gainM / saved.elevGainM, 1, 0.05);
  assertNear(live.lossM / saved.elevLossM, 1, 0.05);
  for (const name of ['avgHeartRateBpm', 'avgCadenceRpm', 'avgPowerW', 'normalizedPowerW', 'workKj'])
    assertNear(live[name] / sensors[name], 1, 0.002);
});

test('a long ride is caught up with in pieces, and the lap’s means are the lap table’s', () => {
  const meter = new RideMeter();
  const lap = { startMs: track.timeMs[6500], endMs: track.timeMs[6999] };
  const [first, second, live] = [1, 2, 3].map(() => meter.read(track, lap.startMs));
  const [saved] = finish(lapFigureSteps(RIDE, [lap]));
  assert.deepEqual([first, second], [null, null]);
  assertNear(live.lapHeartRateBpm, saved.avgHeartRateBpm, 0.01);
  assertNear(live.lapPowerW, saved.avgPowerW, 0.01);
});

test('laps add up to the ride, over a pause and a point without a time', () => {
  const timeMs = track.timeMs.slice().fill(NaN, 3500, 3501);
  const ride = { ...RIDE, track: { ...track, timeMs } };
  const times = [timeMs[0], timeMs[899] + 100_000, timeMs[4000] + 500, timeMs[6999]];
  const laps = finish(
    lapFigureSteps(
      ride,
      times.slice(1).map((endMs, i) => ({ startMs: times[i], endMs })),
    ),
  );
  for (const name of ['distanceM', 'movingS'])
    assertNear(
      laps.reduce((sum, lap) => sum + lap[name], 0),
      computeFigures(ride)[name],
      0.5,
    );
  assertNear(laps[0].movingS, 899, 1);
});

test('a receiver’s noise on the flat is no climb, nor is the barometer’s falling silent', () => {
  const [meter, random] = [new HeightMeter(), seededRandom(3)];
  for (let s = 0; s < 3600; s++) meter.add(6 * s, 1, 300 + 8 * (random() - 0.5), s < 1800 ? 1013 : NaN);
  assert.ok(meter.gainM + meter.lossM < 10, `${meter.gainM} up, ${meter.lossM} down`);
  for (let s = 0; s < 120; s++) meter.add(21_600 + 4 * s, 1, 300 + 0.08 * 4 * s, NaN);
  assertNear(meter.gradient, 0.08, 0.005);
});

test('clean heights keep the tops of short hills, and noisy ones on the flat make no climb', () => {
  const random = seededRandom(5);
  const hour = sliceTrack(track, { start: 1000, end: 3900 });
  const withHeights = (heightAt) => ({ ...hour, elevM: hour.timeMs.map((_, i) => heightAt(i)) });
  const rolling = withHeights((i) => 100 + 4 * Math.sin(i / 15));
  const savedM = computeFigures({ track: rolling, pauses: [] }).elevGainM;
  assertNear(new RideMeter().read(rolling).gainM / savedM, 1, 0.05);
  assertNear(new RideMeter().read(withHeights(() => 300 + 8 * random())).gainM, 0, 10);
});
