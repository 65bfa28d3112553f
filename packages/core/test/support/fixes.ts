import { offsetByM } from '../../src/geo/distance.ts';
import { seededRandom } from './random.ts';
import { BERLIN, RIDE_START_MS } from './rides.ts';

/**
 * What a receiver reports, once a second, along `legs`: each `{ seconds, speedMps, jitterM?, isSilent? }`.
 * `jitterM` is the standard deviation on each axis, and `memory` (0..1) how much of it carries over to the next fix.
 * `reports` is 'speed', 'nothing' or 'zero'. The first fix is at `startMs`, before the first leg.
 */
export function generateFixes(
  legs,
  {
    seed = 1,
    start = BERLIN,
    startMs = RIDE_START_MS,
    reports = 'speed',
    memory = 0,
    heading = 1.2,
    speedErrorMps = 0.08,
  } = {},
) {
  const random = seededRandom(seed);
  const gauss = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const wander = (previous) => memory * previous + Math.sqrt(1 - memory * memory) * gauss();
  const fixes = [];
  let position = start;
  let noise = [gauss(), gauss()];
  let second = 0;
  for (const leg of [{ ...legs[0], seconds: 1 }, ...legs]) {
    const { seconds, speedMps, jitterM = 0, isSilent = false } = leg;
    for (let i = 0; i < seconds; i++, second++) {
      const bearing = heading + 0.4 * Math.sin(second / 70);
      if (second > 0)
        position = offsetByM(position, speedMps * Math.sin(bearing), speedMps * Math.cos(bearing));
      noise = noise.map(wander);
      const reported = { speed: Math.abs(speedMps + speedErrorMps * gauss()), nothing: null, zero: 0 };
      if (isSilent) continue;
      fixes.push({
        ...offsetByM(position, noise[0] * jitterM, noise[1] * jitterM),
        timeMs: startMs + second * 1000,
        elevM: 60 + 20 * Math.sin(second / 200),
        speedMps: reported[reports],
        accuracyM: 6,
      });
    }
  }
  return fixes;
}

export const ride = (seconds, speedMps = 6) => ({ seconds, speedMps });
export const stand = (seconds, jitterM = 0) => ({ seconds, speedMps: 0, jitterM });
