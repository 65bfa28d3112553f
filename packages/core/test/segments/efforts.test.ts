import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readRouteFile } from '../../src/formats/read.ts';
import { bytesSource } from '../../src/formats/packing/bytes.ts';
import { offsetByM } from '../../src/geo/distance.ts';
import { nodeZlib } from '../../src/node/zlib.ts';
import { courseSteps } from '../../src/segments/course.ts';
import { effortSteps, timedLineSteps } from '../../src/segments/efforts.ts';
import { habitOf, isPodium } from '../../src/segments/habit.ts';
import { comesNear, reachSteps } from '../../src/segments/reach.ts';
import { categoryOf, rideClimbSteps } from '../../src/terrain/climbs.ts';
import { reverseTrack } from '../../src/track/edit.ts';
import { fractionalIndexOf, interpolate } from '../../src/track/interpolation.ts';
import { finish } from '../../src/track/steps.ts';
import { surveyRide } from '../../src/track/survey.ts';
import { corpusFiles, skipWithoutCorpus } from '../support/corpus.ts';
import { hillRide } from '../support/hill-rides.ts';
import { ROADS } from '../support/phone-rides.ts';
import { seededRandom } from '../support/random.ts';

const STRETCH = { fromM: 1000, toM: 3000 };
const courseOf = (ride, range = STRETCH) => finish(courseSteps(surveyRide(ride), range));
const timesOn = (course, ride) =>
  finish(effortSteps(finish(timedLineSteps(ride)), course)).map(({ timeS }) => timeS);

function assertTimes(actual, expected, toleranceS) {
  assert.equal(actual.length, expected.length, `times: ${actual}`);
  expected.forEach((timeS, i) =>
    assert.ok(Math.abs(actual[i] - timeS) <= toleranceS, `${actual[i]} s, not ${timeS}`),
  );
}

for (const [name, road] of Object.entries(ROADS)) {
  test(`a jittery ride on a ${name} road is timed within 4 s, and the opposite direction is not`, () => {
    const course = courseOf(hillRide({ road }));
    for (let seed = 2; seed < 8; seed++) {
      const ride = hillRide({ road, seed, jitterM: 4, speedMps: 8 });
      assertTimes(timesOn(course, ride), [250], 4);
      assert.ok(comesNear(finish(reachSteps(ride.track)), course));
      assertTimes(timesOn(course, hillRide({ road, seed, jitterM: 4, legs: [4000, 0] })), []);
    }
  });
}

test('a stop on the way counts, and a wait at the start or finish line does not', () => {
  const course = courseOf(hillRide());
  const stoppingAt = (atM) => timesOn(course, hillRide({ stop: { atM, seconds: 120 } }));
  assertTimes(stoppingAt(2000), [520], 2);
  assertTimes(timesOn(course, hillRide({ gap: { fromM: 2000, toM: 2060 } })), [400], 2);
  assertTimes(stoppingAt(1005), [400], 2);
  assertTimes(stoppingAt(2995), [400], 2);
});

test('a ride that leaves half-way, turns back, takes a detour or has a gap is not timed', () => {
  const course = courseOf(hillRide());
  const aside = (offsetAt) => hillRide({ asideM: offsetAt });
  assertTimes(
    timesOn(
      course,
      aside((m) => Math.max(m - 2000, 0)),
    ),
    [],
  );
  assertTimes(
    timesOn(
      course,
      aside((m) => Math.max(250 - Math.abs(m - 2000), 0)),
    ),
    [],
  );
  assertTimes(timesOn(course, hillRide({ legs: [0, 2000, 0] })), []);
  assertTimes(timesOn(course, hillRide({ gap: { fromM: 1800, toM: 2200 } })), []);
});

test('each repeat is timed, and an aborted one is not', () => {
  const course = courseOf(hillRide());
  assertTimes(timesOn(course, hillRide({ legs: [0, 3200, 800, 2000, 800, 3200] })), [400, 400], 2);
});

test('a device that records every 15 s is timed, also across the date line', () => {
  const start = { lat: -16.8, lon: 179.985 };
  const course = courseOf(hillRide({ start }));
  const ride = hillRide({ start, everyS: 15 });
  assertTimes(timesOn(course, ride), [400], 3);
  assert.ok(comesNear(finish(reachSteps(ride.track)), course));
  assert.ok(!comesNear(finish(reachSteps(hillRide({ start: offsetByM(start, 0, 3000) }).track)), course));
});

test('a generated hill is one climb of its length, gradient and category, and a flat ride has none', () => {
  const land = (m) => 300 + 0.07 * Math.min(Math.max(m - 2000, 0), 5000);
  const climbs = finish(rideClimbSteps(surveyRide(hillRide({ legs: [0, 9000], land, heightNoiseM: 2 }))));
  assert.equal(climbs.length, 1);
  const [{ fromM, lengthM, gradient }] = climbs;
  assert.ok(
    Math.abs(fromM - 2000) < 200 && Math.abs(lengthM - 5000) < 300 && Math.abs(gradient - 0.07) < 0.005,
  );
  assert.equal(categoryOf(climbs[0]), '2');
  assert.deepEqual(finish(rideClimbSteps(surveyRide(hillRide({ legs: [0, 30_000], heightNoiseM: 5 })))), []);
  const categoryAt = (lengthM, gradient) => categoryOf({ lengthM, gradient });
  assert.deepEqual(
    [categoryAt(1500, 0.05), categoryAt(1600, 0.05), categoryAt(13_800, 0.081), categoryAt(40_000, 0.025)],
    [null, '4', 'HC', null],
  );
});

test('a habit is the usual time, and a trend only where it has changed', () => {
  assert.equal(habitOf([600, 610]), null);
  assert.deepEqual(habitOf([600, 900, 610]), { usualS: 610, trendS: null });
  assert.equal(habitOf([540, 550, 900, 545, 535, 600, 610, 605]).trendS, -60);
  assert.equal(habitOf([600, 602, 598, 601, 603, 600, 610, 605]).trendS, 0);
  assert.deepEqual(
    [isPodium(1, 2), isPodium(2, 2), isPodium(3, 196), isPodium(196, 196)],
    [true, false, true, false],
  );
});

test(
  'a stretch of a real ride is found again under jitter, and not backwards',
  { skip: skipWithoutCorpus },
  async () => {
    const random = seededRandom(5);
    const tally = { tried: 0, found: 0, backwards: 0 };
    for (const { path } of corpusFiles().filter(({ file }) => /^ride-.*\.fit$/.test(file))) {
      const { track } = await readRouteFile(bytesSource(readFileSync(path)), { zlib: nodeZlib });
      const survey = surveyRide({ track, pauses: [] });
      const shaken = {
        ...track,
        lat: track.lat.map((lat, i) => lat + 5e-5 * Math.sin(i / 40) + 1e-5 * random()),
      };
      const [again, backwards] = [shaken, { ...reverseTrack(track), timeMs: track.timeMs }].map((each) =>
        finish(timedLineSteps({ track: each, pauses: [] })),
      );
      const timeAt = (m) => interpolate(track.timeMs, fractionalIndexOf(survey.distancesM, m)) / 1000;
      const climbs = finish(rideClimbSteps(survey)).map(({ fromM, lengthM }) => ({
        fromM,
        toM: fromM + lengthM,
      }));
      const fromM = random() * (survey.distancesM.at(-1) - 1500);
      for (const range of [{ fromM, toM: fromM + 1500 }, ...climbs]) {
        const [from, to] = [range.fromM, range.toM].map((m) => fractionalIndexOf(survey.distancesM, m));
        if (track.segmentStarts.some((start) => start > from && start < to + 1)) continue;
        const course = finish(courseSteps(survey, range));
        const trueS = timeAt(range.toM) - timeAt(range.fromM);
        tally.tried++;
        if (
          finish(effortSteps(again, course)).some(({ timeS }) => Math.abs(timeS - trueS) <= 5 + 0.02 * trueS)
        )
          tally.found++;
        // Where the ride came back along the same road, it rightly finds that leg.
        const mirroredM = survey.distancesM.at(-1) - range.toM;
        if (finish(effortSteps(backwards, course)).some((effort) => Math.abs(effort.fromM - mirroredM) < 200))
          tally.backwards++;
      }
    }
    assert.ok(
      tally.tried > 20 && tally.found >= 0.9 * tally.tried && tally.backwards === 0,
      JSON.stringify(tally),
    );
  },
);
