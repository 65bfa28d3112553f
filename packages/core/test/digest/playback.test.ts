import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { digestSteps } from '../../src/digest/digest.ts';
import { LONGEST_HOLD_S, Timeline } from '../../src/digest/playback.ts';
import { finish } from '../../src/track/steps.ts';
import { surveyRide } from '../../src/track/survey.ts';
import { generateRide } from '../support/rides.ts';

function timelineOf(options) {
  const { profile, stops } = finish(digestSteps(surveyRide(generateRide(options))));
  return { timeline: new Timeline(profile, stops), profile, stops };
}

const { timeline, profile, stops } = timelineOf({
  points: 3002,
  stops: [
    { atPoint: 1001, seconds: 3600 },
    { atPoint: 2002, seconds: 5 },
  ],
});

test('the clock runs from the start to the total time, pauses included', () => {
  assert.equal(timeline.atDistance(0).elapsedS, 0);
  assert.equal(Math.round(timeline.atDistance(profile.distanceM).elapsedS), 2999 + 3605);
  assert.equal(Math.round(timeline.atDistance(stops[0].distanceM - 1).elapsedS), 1000);
  assert.equal(Math.round(timeline.atDistance(stops[0].distanceM + 1).elapsedS), 4600);
});

test('the dot waits through a pause, which playback passes in under a second', () => {
  const arriving = timeline.advance(timeline.atTime(0), 100, 10);
  const waiting = timeline.advance(arriving, LONGEST_HOLD_S / 2, 10);
  assert.equal(waiting.stop, stops[0]);
  assert.equal(Math.round(waiting.elapsedS), 1000 + 1800);
  assert.ok(Math.abs(waiting.distanceM - stops[0].distanceM) < 1);
  const gone = timeline.advance(waiting, LONGEST_HOLD_S / 2 + 1, 10);
  assert.deepEqual([gone.stop, Math.round(gone.elapsedS)], [null, 4610]);
});

test('playback only goes forward, and gets as far at any frame rate', async () => {
  const frames = fc.array(fc.double({ min: 0, max: 2, noNaN: true }), { maxLength: 80 });
  await fc.assert(
    fc.property(frames, fc.constantFrom(...timeline.rates), (steps, rate) => {
      let moment = timeline.atTime(0);
      for (const realS of steps) {
        const next = timeline.advance(moment, realS, rate);
        assert.ok(next.elapsedS >= moment.elapsedS && next.distanceM >= moment.distanceM - 1e-6);
        moment = next;
      }
      const inOneStep = timeline.advance(
        timeline.atTime(0),
        steps.reduce((sum, step) => sum + step, 0),
        rate,
      );
      assert.ok(Math.abs(inOneStep.elapsedS - moment.elapsedS) < 1e-3);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('the middle speed plays a ride in at most a minute', () => {
  assert.deepEqual(timeline.rates, [20, 50, 100]);
  assert.deepEqual(timelineOf({ points: 20_000 }).timeline.rates, [200, 500, 1000]);
});

test('a route without times plays to its end', () => {
  const route = timelineOf({ times: false });
  const after = (realS) =>
    route.timeline.advance(route.timeline.atTime(0), realS, route.timeline.rates[1]).distanceM;
  assert.ok(after(10) > 0 && after(10) < route.profile.distanceM);
  assert.equal(after(61), route.profile.distanceM);
});
