import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computeFigures } from '../../src/figures/figures.ts';
import { offsetByM } from '../../src/geo/distance.ts';
import { findPauses } from '../../src/pauses/find-pauses.ts';
import { record } from '../support/record.ts';
import { decodeTrack, encodeTrack } from '../../src/track/codec.ts';
import { seededRandom } from '../support/random.ts';
import { BERLIN, RIDE_START_MS } from '../support/rides.ts';
import { exported, readContent } from '../support/route-files.ts';

const seconds = (min, max) => fc.integer({ min, max });
const riding = fc.record({
  kind: fc.constant('ride'),
  seconds: seconds(60, 400),
  speedMps: fc.integer({ min: 2, max: 14 }),
});
const between = fc.oneof(
  fc.record({
    kind: fc.constantFrom('stand', 'stand-unheard', 'manual'),
    seconds: seconds(2, 300),
    speedMps: fc.constant(0),
  }),
  fc.record({ kind: fc.constantFrom('tunnel', 'manual'), seconds: seconds(5, 90), speedMps: fc.constant(6) }),
  fc.record({ kind: fc.constant('push'), seconds: seconds(20, 120), speedMps: fc.constant(1.2) }),
);
const outings = fc.record({
  seed: fc.nat(),
  reportsSpeed: fc.boolean(),
  phases: fc.array(fc.tuple(between, riding), { minLength: 2, maxLength: 6 }).map((pairs) => pairs.flat()),
  last: between,
});

/** A fix a second, with an error that wanders by a few metres. */
function logOf({ seed, reportsSpeed, phases, last }) {
  const random = seededRandom(seed);
  const log = { fixes: [], marks: [] };
  let [position, timeMs, heading, errorM] = [BERLIN, RIDE_START_MS, 0, [0, 0]];
  for (const { kind, seconds, speedMps } of [...phases, last]) {
    if (kind === 'manual')
      log.marks.push({ kind: 'pause', atMs: timeMs }, { kind: 'resume', atMs: timeMs + seconds * 1000 });
    for (let i = 0; i < seconds; i++) {
      timeMs += 1000;
      heading += 0.1 * (random() - 0.5);
      position = offsetByM(position, speedMps * Math.sin(heading), speedMps * Math.cos(heading));
      errorM = errorM.map((error) => 0.95 * error + 1.2 * (random() - 0.5));
      if (kind === 'tunnel' || kind === 'stand-unheard') continue;
      const reportedMps = reportsSpeed ? speedMps + 0.2 * random() : null;
      log.fixes.push({
        ...offsetByM(position, ...errorM),
        timeMs,
        elevM: 40,
        speedMps: reportedMps,
        accuracyM: 5,
      });
    }
  }
  return log;
}

/** Stops just short of a pause, which thinning must not lengthen into one. */
const borderline = ['stand', 'stand-unheard'].flatMap((kind) =>
  [8, 9, 10].flatMap((stopS) =>
    [60, 61].flatMap((beforeS) =>
      [1, 2, 3].map((seed) => {
        const leg = { kind: 'ride', seconds: beforeS, speedMps: 2 };
        return [
          { seed, reportsSpeed: false, phases: [leg, { kind, seconds: stopS, speedMps: 0 }], last: leg },
        ];
      }),
    ),
  ),
);

test('recording, exporting as GPX and importing keeps points, segments, distance and moving time', async () => {
  await fc.assert(
    fc.asyncProperty(outings, async (outing) => {
      const { fixes, marks } = logOf(outing);
      const recorded = record(fixes, marks);
      const saved = { ...recorded, track: decodeTrack(encodeTrack(recorded.track)) };
      const { track } = await readContent(exported('gpx', saved));
      const [before, after] = [saved, { track, pauses: findPauses(track) }].map(computeFigures);
      for (const column of ['lat', 'lon', 'timeMs', 'segmentStarts'])
        assert.deepEqual(track[column], saved.track[column]);
      assert.ok(Math.abs(after.distanceM / before.distanceM - 1) <= 0.001);
      assert.ok(
        Math.abs(after.movingS / before.movingS - 1) <= 0.01,
        `${before.movingS} s became ${after.movingS} s`,
      );
    }),
    { seed: 11, numRuns: Number(process.env.PROPERTY_RUNS ?? 100) + borderline.length, examples: borderline },
  );
});
