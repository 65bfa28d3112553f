import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '../../src/geo/distance.ts';
import { latestHeadingDeg } from '../../src/track/heading.ts';
import { corners, rideOf } from '../support/journeys.ts';

const headingAfter = (text, from = { lat: 60, lon: 10 }) =>
  latestHeadingDeg(
    rideOf(corners(text).map((corner, i) => ({ ...offsetByM(from, ...corner), timeMs: 1e12 + 1000 * i })))
      .track,
  );

test('the heading is that of the last stretch, clockwise from north', () => {
  for (const [end, degrees] of Object.entries({
    '0,20': 0,
    '20,20': 45,
    '20,0': 90,
    '0,-20': 180,
    '-20,0': 270,
    '-0.01,20': 0,
  }))
    assert.equal(headingAfter(`300,100 0,0 ${end}`), degrees, end);
  assert.equal(headingAfter('0,0 40,0', { lat: -17, lon: 179.9999 }), 90, 'over the date line');
});

test('a rider who stands keeps their heading, and one who has not moved has none', () => {
  assert.equal(headingAfter('-50,0 0,0 2,-3 -4,2 3,3 -2,0'), 90);
  assert.equal(headingAfter('0,0 2,-3 -4,2'), undefined);
  assert.equal(headingAfter('0,0'), undefined);
});
