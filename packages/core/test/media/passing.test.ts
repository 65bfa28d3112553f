import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '../../src/geo/distance.ts';
import { passedItems } from '../../src/media/passing.ts';
import { BERLIN } from '../support/rides.ts';

const eastBy = (metres) => offsetByM(BERLIN, metres, 0);
const ride = { startedAtMs: 0, endedAtMs: 1_000_000 };

/** Plays 10 km out and back in steps of 200 m, and lists each item passed with the step that passed it. */
function play(items, trip, hasTimes) {
  let from = null;
  return Array.from({ length: 100 }, (_, i) => i + 1).flatMap((step) => {
    const to =
      step === 100
        ? null
        : { timeMs: hasTimes ? step * 10_000 : null, position: eastBy(200 * Math.min(step, 100 - step)) };
    const passed = passedItems(items, trip, from, to);
    from = to;
    return passed.map(({ name }) => `${name}@${step}`);
  });
}

test('each photo of a ride is passed once, at its time, also on a road ridden twice', () => {
  const items = [
    { name: 'start', takenAtMs: 0, ...eastBy(0) },
    { name: 'out', takenAtMs: 255_000, ...eastBy(5100) },
    { name: 'back', takenAtMs: 745_000, ...eastBy(5100) },
    { name: 'finish', takenAtMs: 1_000_000, ...eastBy(0) },
  ];
  assert.deepEqual(play(items, ride, true), ['start@1', 'out@26', 'back@75', 'finish@100']);
});

test('a photo from another day, or on a route without times, is passed by its place', () => {
  const items = [
    { name: 'turn', takenAtMs: 9e9, ...eastBy(10_020) },
    { name: 'far', takenAtMs: 9e9, ...offsetByM(BERLIN, 0, 3000) },
  ];
  assert.deepEqual(play(items, ride, true), ['turn@50']);
  assert.deepEqual(play(items, { startedAtMs: 9e9, endedAtMs: 9e9 }, false), ['turn@50']);
});
