import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeFigures } from '../../src/figures/figures.ts';
import { TrackBuilder } from '../../src/track/builder.ts';
import { assertNear } from '../support/near.ts';
import { LANDS, phoneRide } from '../support/phone-rides.ts';
import { seededRandom } from '../support/random.ts';
import { at, record, stageOf } from '../support/record.ts';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 101);
const SEEDS = Array.from({ length: Number(process.env.PROPERTY_RUNS ?? 2) }, (_, i) => FIRST_SEED + i);
const TWO_HOURS = { seconds: 7200, heightNoiseM: 4 };

function figuresAsImported(fixes) {
  const builder = new TrackBuilder();
  for (const { lat, lon, timeMs, elevM } of fixes) builder.addPoint({ lat, lon, timeMs, elevM });
  return computeFigures({ track: builder.build(), pauses: [] });
}

for (const [name, land] of Object.entries(LANDS)) {
  test(`${name} land: climb is within 3% + 12 m with a barometer, and 2% + 45 m without, recorded or imported`, () => {
    for (const seed of SEEDS) {
      const { fixes, gainM } = phoneRide({
        ...TWO_HOURS,
        seed,
        land,
        air: () => 0,
        verticalAccuracyM: seed % 2 ? 6 : null,
      });
      const withBarometer = record(fixes);
      assertNear(withBarometer.elevGainM, gainM, 0.03 * gainM + 12, `with seed ${seed}`);
      assertNear(withBarometer.track.elevM[3600], land(21_600), 4, `level with seed ${seed}`);
      assertNear(stageOf(fixes.slice(0, 3601)).progress().elevM, land(21_600), 8, `live with seed ${seed}`);
      const without = fixes.map((fix) => ({ ...fix, pressureHPa: null }));
      for (const { elevGainM } of [record(without), figuresAsImported(without)])
        assertNear(elevGainM, gainM, 0.02 * gainM + 45, `without, with seed ${seed}`);
    }
  });
}

const every = (periodS, errorAt) => (s) => errorAt(s % periodS, s);
for (const [name, options, marks] of [
  ['gusts', { air: every(400, (s) => (s > 200 && s < 208 ? 8 * Math.sin((Math.PI * (s - 200)) / 8) : 0)) }],
  ['gusts that die down slowly', { air: every(500, (s) => (s >= 200 ? -7 * Math.exp((200 - s) / 4) : 0)) }],
  ['doors', { air: every(1800, (s) => (s > 600 && s < 1000 ? 9 : 0)) }],
  ['tunnels', { air: () => 0, isSilent: every(900, (s) => s > 500 && s < 560) }],
  ['a barometer that comes late', { air: (s) => (s > 300 ? 0 : null) }],
  [
    'a barometer that stops for a minute now and then',
    { air: every(1200, (s) => (s > 700 && s < 760 ? null : 0)) },
  ],
  [
    'a pause in which the weather changes',
    { air: (s) => (s < 3600 ? 0 : 15), speedAt: (s) => (s > 3000 && s < 4200 ? 0 : 6) },
    [
      { kind: 'pause', atMs: at(3001) },
      { kind: 'resume', atMs: at(4199) },
    ],
  ],
]) {
  test(`${name} add no climb`, () => {
    for (const seed of SEEDS) {
      for (const land of [LANDS.flat, LANDS.rolling]) {
        const { fixes, gainM } = phoneRide({ ...TWO_HOURS, seed, land, ...options });
        assertNear(record(fixes, marks).elevGainM, gainM, 0.03 * gainM + 12, `with seed ${seed}`);
      }
    }
  });
}

test('jolts among missing pressure readings leave the heights true', () => {
  for (const seed of SEEDS) {
    for (const missing of [0.05, 0.5]) {
      const random = seededRandom(seed);
      const air = () => (random() < missing ? null : random() < 0.01 ? -9 : 0);
      const { fixes, gainM } = phoneRide({ ...TWO_HOURS, seed, air });
      const { elevGainM, minElevM, maxElevM } = record(fixes);
      const when = `with seed ${seed} and ${missing} missing`;
      for (const heightM of [minElevM, maxElevM]) assertNear(heightM, LANDS.flat(), 8, when);
      assertNear(elevGainM, gainM, 12, when);
    }
  }
});

test('clean heights are saved as they are, whatever accuracy is reported', () => {
  const { fixes } = phoneRide({ seconds: 900, land: LANDS.uneven, verticalAccuracyM: 10 });
  assert.deepEqual(
    [...record(fixes).track.elevM],
    fixes.map(({ elevM }) => elevM),
  );
});

test('0 and -500 among real heights are no heights, but 0 at the coast is one', () => {
  const { fixes, gainM } = phoneRide({ seconds: 900, land: LANDS.rolling });
  for (const placeholder of [0, -500]) {
    const holed = fixes.map((fix, i) =>
      i < 20 || (i > 400 && i < 430) ? { ...fix, elevM: placeholder } : fix,
    );
    const { elevGainM, minElevM } = figuresAsImported(holed);
    assertNear(elevGainM, gainM, 5);
    assertNear(minElevM, 180, 0.1);
  }
  const coast = phoneRide({ seconds: 900, land: (m) => Math.max(10 * Math.sin(m / 500), 0) });
  assert.equal(figuresAsImported(coast.fixes).minElevM, 0);
});
