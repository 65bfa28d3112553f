import { clamp } from '../math/clamp.ts';
import { sampleDistanceM, withoutGaps } from './profile.ts';
import type { Profile } from './profile.ts';

export const SHADE_COUNT = 7;
/** Gradients share one scale between rides, wide enough that a flat ride looks flat. */
const GRADIENT_SCALES = [0.04, 0.08, 0.12, 0.2];
const NARROWEST_SPEED_SCALE_MPS = 2;

export type ShadedSeries = 'speedMps' | 'gradient';

export interface ShadedStretch {
  readonly fromM: number;
  readonly toM: number;
  /** From 0 at `low` to `SHADE_COUNT - 1` at `high`. */
  readonly shade: number;
}

export interface Shading {
  readonly low: number;
  readonly high: number;
  readonly stretches: readonly ShadedStretch[];
}

/** Divides a ride into stretches of like speed or gradient. Null when it has no such series. */
export function shadingOf(profile: Profile, by: ShadedSeries): Shading | null {
  const series = profile[by];
  if (!series) return null;
  const values = withoutGaps(series);
  // One sprint or one bad fix should not wash out the rest of the ride.
  const sorted = values.slice().sort();
  const [p5, p95] = [0.05, 0.95].map((share) => sorted[Math.floor(share * sorted.length)]);
  const steepest =
    GRADIENT_SCALES.find((scale) => scale >= Math.max(-p5, p95)) ?? Math.max(...GRADIENT_SCALES);
  const [low, high] =
    by === 'gradient' ? [-steepest, steepest] : [p5, Math.max(p95, p5 + NARROWEST_SPEED_SCALE_MPS)];

  const stretches: { fromM: number; toM: number; shade: number }[] = [];
  values.forEach((value, i) => {
    const shade = clamp(Math.floor(((value - low) / (high - low)) * SHADE_COUNT), 0, SHADE_COUNT - 1);
    const toM = Math.min(sampleDistanceM(profile, i + 0.5), profile.distanceM);
    const last = stretches.at(-1);
    if (last?.shade === shade) last.toM = toM;
    else stretches.push({ fromM: last?.toM ?? 0, toM, shade });
  });
  return { low, high, stretches };
}
