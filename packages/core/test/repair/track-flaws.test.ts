import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { offsetByM } from '../../src/geo/distance.ts';
import { flawSteps } from '../../src/repair/track-flaws.ts';
import { applyRepair } from '../../src/repair/repair.ts';
import { finish } from '../../src/track/steps.ts';
import { cumulativeDistancesM } from '../../src/track/survey.ts';
import { skipWithoutCorpus } from '../support/corpus.ts';
import { continued, corners, JOURNEYS, pointsOf, pointsThrough, realRides } from '../support/journeys.ts';
import { generateRide } from '../support/rides.ts';
import { trackOf } from '../support/tracks.ts';

const flawsOf = (track, isImported = true) =>
  finish(flawSteps({ track, distancesM: cumulativeDistancesM(track) }, isImported));
const lengthM = (track) => cumulativeDistancesM(track).at(-1);
const BOARDING = { kmh: 0, seconds: 240 };
const CYCLING = { kmh: 24, seconds: 900 };
const { track: ridden } = generateRide({ points: 1500 });

function assertDriveCaught(track, phases, options, what) {
  const whole = continued(track, phases, options);
  const flaw = flawsOf(whole).find(({ kind }) => kind === 'vehicle');
  assert.equal(flaw?.place, 'end', what);
  const [trimmed] = applyRepair({ track: whole, pauses: [] }, flaw.repair);
  const errorM = lengthM(trimmed.track) - lengthM(track);
  assert.ok(Math.abs(errorM) < (phases[0] === BOARDING ? 100 : 1000), `${what} is ${errorM} m out`);
  assert.ok(Math.abs(flaw.distanceM - (lengthM(whole) - lengthM(trimmed.track))) < 0.01);
}

function displaced(track, start, count, metres) {
  const move = (point, i) => (i >= start && i < start + count ? offsetByM(point, metres, metres / 3) : {});
  return trackOf([pointsOf(track).map((point, i) => ({ ...point, ...move(point, i) }))]);
}

for (const [name, phases] of Object.entries(JOURNEYS)) {
  test(`a recording left running is caught: ${name}`, () => {
    assertDriveCaught(ridden, [BOARDING, ...phases], {}, name);
    assertDriveCaught(ridden, [BOARDING, ...phases], { everyS: 15 }, `${name}, logged seldom`);
    assertDriveCaught(ridden, phases, {}, `${name}, without a stop`);
  });
}

test('a motorway is caught without elevation, and a train without reception', () => {
  const { track } = generateRide({ elevation: false });
  assertDriveCaught(track, [BOARDING, ...JOURNEYS.motorway], { elevation: false }, 'motorway');
  assertDriveCaught(track, [BOARDING, ...JOURNEYS.train], { everyS: 240 }, 'train');
});

test('a train between two rides is offered as a cut, and a drive to the start as a trim', () => {
  const [middle] = flawsOf(continued(ridden, [BOARDING, ...JOURNEYS.train, CYCLING]));
  assert.equal(middle.place, 'middle');
  assert.ok(Math.abs(middle.fromM - lengthM(ridden)) < 100);
  const door = trackOf([pointsOf(ridden).slice(0, 1)]);
  assert.equal(flawsOf(continued(door, [...JOURNEYS.motorway, BOARDING, CYCLING]))[0].place, 'start');
});

test('a trip that is a drive from end to end has nothing to keep', () => {
  assert.deepEqual(flawsOf(continued(trackOf([pointsOf(ridden).slice(0, 1)]), JOURNEYS.motorway)), []);
});

for (const [what, phases, options] of [
  ['an alpine descent', [{ kmh: 75, seconds: 1200, grade: -0.07 }]],
  [
    'a descent at 100 km/h',
    [
      { kmh: 100, seconds: 240, grade: -0.1 },
      { kmh: 65, seconds: 30 },
    ],
  ],
  ['a long gentle descent', [{ kmh: 58, seconds: 1500, grade: -0.025 }]],
  ['a descent without elevation', [{ kmh: 72, seconds: 1000 }], { elevation: false }],
  ['a sprint', [{ kmh: 60, seconds: 60 }]],
  ['a speed pedelec', [{ kmh: 45, seconds: 1800 }]],
  [
    'a race',
    [
      { kmh: 42, seconds: 3600 },
      { kmh: 56, seconds: 600 },
    ],
  ],
]) {
  test(`${what} is not a car`, () => {
    assert.deepEqual(flawsOf(continued(ridden, phases, options)), []);
  });
}

test('removing a spike leaves exactly the other points', async () => {
  const { track } = generateRide({ points: 200 });
  const spikes = [fc.nat(195), fc.integer({ min: 1, max: 5 }), fc.integer({ min: 250, max: 500_000 })];
  const isRemoved = (start, count, metres) => {
    fc.pre(start === 0 || start > 5);
    const spiked = displaced(track, start, count, metres);
    const [flaw, ...others] = flawsOf(spiked);
    assert.deepEqual([flaw.kind, flaw.count, others], ['spikes', 1, []]);
    const [mended] = applyRepair({ track: spiked, pauses: [] }, flaw.repair);
    const rest = pointsOf(track).filter((_, i) => i < start || i >= start + count);
    assert.deepEqual(pointsOf(mended.track), rest);
  };
  await fc.assert(fc.property(...spikes, isRemoved), {
    seed: 8,
    numRuns: 80,
    examples: [
      [0, 3, 900],
      [195, 5, 900],
    ],
  });
});

test('a spike is found without times, and is not offered for a recording', () => {
  assert.equal(flawsOf(displaced(generateRide({ times: false }).track, 90, 1, 3000))[0].kind, 'spikes');
  assert.deepEqual(flawsOf(displaced(ridden, 90, 1, 3000), false), []);
});

test('a tunnel and the turn of a sparse out-and-back are no spikes', () => {
  const points = pointsThrough(corners('0,0 3000,0 0,0'), { speedMps: 10 });
  assert.deepEqual(flawsOf(trackOf([points.filter((_, i) => i < 100 || i > 200)])), []);
  assert.deepEqual(flawsOf(trackOf([points.filter((_, i) => i % 30 === 0)])), []);
});

test('real rides', { skip: skipWithoutCorpus }, async (t) => {
  for (const { file, ride } of await realRides(/^ride-|strava/)) {
    await t.test(`${file} is no car, with or without its elevation, and has no spike`, () => {
      assert.deepEqual(flawsOf(ride.track), []);
      assert.deepEqual(flawsOf({ ...ride.track, elevM: null }), []);
    });

    await t.test(`${file} is caught with a drive appended, or a spike put in`, () => {
      for (const [name, phases] of Object.entries(JOURNEYS)) {
        assertDriveCaught(ride.track, [BOARDING, ...phases], {}, name);
        assertDriveCaught(ride.track, phases, {}, `${name}, without a stop`);
      }
      const [{ repair }] = flawsOf(displaced(ride.track, 150, 1, 800));
      assert.deepEqual(repair.ranges, [{ start: 150, end: 151 }]);
    });
  }
});
