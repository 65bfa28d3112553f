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
