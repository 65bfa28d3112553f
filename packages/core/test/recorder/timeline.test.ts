import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations.ts';
import { generateFixes, ride } from '../support/fixes.ts';
import { assertNear } from '../support/near.ts';
import { seededRandom } from '../support/random.ts';
import { record } from '../support/record.ts';

const FIXES = generateFixes([ride(900)]);
const random = seededRandom(1);
const LOGS = {
  'every 5 s': FIXES.filter((_, i) => i % 5 === 0),
  'at irregular times': FIXES.filter((_, i) => i % 900 === 0 || random() < 0.25),
  'with a tunnel': FIXES.filter((_, i) => i < 100 || i > 160),
};

test('a clock set back at any point, among fixes that come now thick and now thin, moves nothing', () => {
  const fixes = FIXES.filter((_, s) => s % 60 < 12 || s % 6 === 0);
  const truth = record(fixes);
  for (let first = 100; first < 120; first++) {
    const set = fixes.map((fix, i) => (i < first ? fix : { ...fix, timeMs: fix.timeMs - 5 * MINUTE_MS }));
    const [before, late, after] = [
      set.slice(0, first - 3),
      set.slice(first - 3, first + 3),
      set.slice(first + 3),
    ];
    for (const log of [set, [...before, ...after.slice(0, 20), ...late, ...after.slice(20)]]) {
      const found = record(log);
      assertNear(found.distanceM, truth.distanceM, truth.distanceM / 100);
      assertNear(found.movingS, truth.movingS, 12);
    }
  }
});

for (const [name, fixes] of Object.entries(LOGS)) {
  test(`stray stamps move nothing among fixes ${name}`, () => {
    const truth = record(fixes);
    for (const byMs of [HOUR_MS, -HOUR_MS, 5 * MINUTE_MS, -90_000]) {
      for (let first = 96; first <= 102; first++) {
        const isStray = (i) => i >= first && i <= first + (first % 3);
        const found = record(
          fixes.map((fix, i) => (isStray(i) ? { ...fix, timeMs: fix.timeMs + byMs } : fix)),
        );
        assertNear(found.distanceM, truth.distanceM, 5);
        assertNear(found.movingS, truth.movingS, 1);
        assertNear(found.totalS, truth.totalS, 1);
      }
    }
  });
}
