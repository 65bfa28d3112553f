import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeOf } from '@bike/core/follow/route';
import { Recorder } from '@bike/core/recorder/recorder';
import { record } from '@bike/core/testing/record';
import { skipWithoutCorpus } from '@bike/core/testing/corpus';
import { generateFixes, ride, stand } from '@bike/core/testing/fixes';
import { pointsOf, realRides } from '@bike/core/testing/journeys';
import { LiveFollower } from '../../src/follow/live-follower.ts';

/** Records the fixes, then records them again one by one while following the first recording. */
function assertLevelWithItself(fixes) {
  const startedAtMs = fixes[0].timeMs;
  const route = routeOf(record(fixes, [], startedAtMs), 'forward');
  const follower = new LiveFollower(
    { tripId: 'earlier', direction: 'forward', sinceMs: 0, passesSkipped: 0 },
    route,
  );
  const recorder = new Recorder(startedAtMs);
  fixes.forEach((fix, i) => {
    recorder.addFix(fix);
    const alarms = follower.advance(recorder.progress());
    const { aheadS } = follower.status();
    if (alarms.length > 0 || !(Math.abs(aheadS) <= 2))
      assert.fail(`Fix ${i}: ${aheadS} s ahead, alarms [${alarms}]`);
  });
  assert.equal(follower.status().phase, 'finished');
}

test('stops that the recorder only recognises afterwards do not move the ghost', () => {
  const legs = [stand(40, 1), ride(100), stand(6), ride(60), stand(90, 1), ride(100), stand(25), ride(60)];
  for (const reports of ['speed', 'nothing']) assertLevelWithItself(generateFixes(legs, { reports }));
});

test(
  'real rides, replayed through the recorder against themselves',
  { skip: skipWithoutCorpus },
  async (t) => {
    for (const { file, ride: real } of await realRides()) {
      await t.test(`${file} keeps the ghost within 2 s and raises no alarm`, () =>
        assertLevelWithItself(pointsOf(real.track)),
      );
      // Creeping and standing are hardest to tell apart on a mountain bike.
      if (!file.includes('mtb')) continue;
      await t.test(`${file} does so without its reported speeds`, () =>
        assertLevelWithItself(pointsOf({ ...real.track, speedMps: null })),
      );
    }
  },
);
