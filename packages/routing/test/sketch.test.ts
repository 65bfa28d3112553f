import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TrackBuilder } from '@bike/core/track/builder';
import { cumulativeDistancesM } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import * as fc from 'fast-check';
import {
  addPoint,
  closeLoop,
  emptySketch,
  insertPoint,
  isLoop,
  movePoint,
  removePoint,
  reverse,
  setLink,
  sketchAlong,
  withProfile,
} from '../src/sketch.ts';
import { at } from './support/drawn-map.ts';

const EDITS = {
  add: (sketch, _index, place) => addPoint(sketch, place, 'routed'),
  close: (sketch) => closeLoop(sketch, 'straight'),
  move: (sketch, index, place) =>
    sketch.points.length > 0 ? movePoint(sketch, index % sketch.points.length, place) : sketch,
  remove: (sketch, index) =>
    sketch.points.length > 0 ? removePoint(sketch, index % sketch.points.length) : sketch,
  insert: (sketch, index, place) =>
    sketch.links.length > 0 ? insertPoint(sketch, index % sketch.links.length, place) : sketch,
  straighten: (sketch, index) => setLink(sketch, index % sketch.links.length, 'straight'),
  reverse,
  profile: (sketch) => withProfile(sketch, sketch.profile === 'road' ? 'gravel' : 'road'),
};

function opened() {
  const builder = new TrackBuilder();
  for (let i = 0; i <= 40; i++) builder.addPoint(at(100 * i, -50));
  const track = builder.build();
  return sketchAlong({ track, distancesM: cumulativeDistancesM(track) }, 'quiet');
}

test('after any edits each link joins two points, and one that keeps its way has kept its ends', async () => {
  const edits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(30)), {
    maxLength: 25,
    size: 'max',
  });
  await fc.assert(
    fc.property(fc.constantFrom(emptySketch('quiet'), opened()), edits, (first, steps) => {
      let before = first;
      for (const [step, [name, index]] of steps.entries()) {
        const after = EDITS[name](before, index, at(step, 100));
        assert.equal(after.links.length, Math.max(after.points.length - 1, 0));
        for (const [i, link] of after.links.entries()) {
          const [ends, was] = [after.points.slice(i, i + 2), before.links.indexOf(link)];
          if (was >= 0) assert.deepEqual(ends, before.points.slice(was, was + 2));
          if (was >= 0 && link.kind === 'routed') assert.equal(after.profile, before.profile);
          if (link.kind === 'kept')
            assert.deepEqual(
              ends,
              [0, link.line.length - 1].map((end) => positionOf(link.line, end)),
            );
        }
        if (isLoop(before) && name !== 'add' && name !== 'remove') assert.ok(isLoop(after));
        before = after;
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a loop that loses its start closes at its next point', () => {
  const [a, b, c] = [at(0, 0), at(100, 0), at(0, 100)];
  const loop = closeLoop(
    [a, b, c].reduce((sketch, point) => addPoint(sketch, point, 'routed'), emptySketch('quiet')),
    'routed',
  );
  for (const index of [0, 3]) assert.deepEqual(removePoint(loop, index).points, [b, c, b]);
});
