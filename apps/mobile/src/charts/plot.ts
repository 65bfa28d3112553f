import { sampleIndexAt, shareAt, withoutGaps } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { clamp } from '@bike/core/math/clamp';
import { extent } from '@bike/core/math/extent';
import { interpolate } from '@bike/core/track/interpolation';
import { nice, ticks } from 'd3-array';
import { createContext, use } from 'react';
import type { Format } from '../ui/use-format';
import { SERIES } from './series';
import type { ChartSeries } from './series';

const VALUE_TICKS = 3;

export interface Curve {
  /** In the rider's units, as are the axis's ends and ticks. */
  readonly values: Float64Array;
  readonly min: number;
  readonly max: number;
  readonly ticks: readonly number[];
}

/** The area in which a chart draws, for what is laid over it. */
export interface Plot {
  readonly profile: Profile;
  readonly curve: Curve | null;
  readonly color: string;
  readonly width: number;
  readonly height: number;
}

export const PlotContext = createContext<Plot | null>(null);

export function usePlot(): Plot {
  const plot = use(PlotContext);
  if (!plot) throw new Error('usePlot needs a ProfileChart above it.');
  return plot;
}

export function curveOf(profile: Profile, series: ChartSeries, format: Format): Curve | null {
  const samples = profile[series];
  if (!samples) return null;
  const { leastSpan, startsAtZero, unitSize } = SERIES[series];
  const unit = unitSize(format);
  const values = withoutGaps(samples).map((value) => value / unit);
  const [least, most] = extent(values);
  const low = startsAtZero ? 0 : least;
  const [min, max] = nice(low, Math.max(most, low + leastSpan / unit), VALUE_TICKS);
  return { values, min, max, ticks: ticks(min, max, VALUE_TICKS) };
}

export function xAt({ profile, width }: Plot, distanceM: number): number {
  return shareAt(profile, distanceM) * width;
}

export function distanceAtM({ profile, width }: Plot, x: number): number {
  return (profile.startM ?? 0) + clamp(x / width, 0, 1) * profile.distanceM;
}

export function yOf({ min, max }: Curve, value: number, height: number): number {
  return (height * (max - value)) / (max - min);
}

/** The height of the curve at a distance, from the top. */
export function yAt({ profile, curve, height }: Plot, distanceM: number): number {
  return curve ? yOf(curve, interpolate(curve.values, sampleIndexAt(profile, distanceM)), height) : height;
}
