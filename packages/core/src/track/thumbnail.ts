import { extent, unwrapLons } from '../geo/bounds.ts';
import { RADIANS_PER_DEGREE } from '../geo/distance.ts';
import { pickPoints } from './edit.ts';
import { mostSignificant } from './simplify.ts';
import type { Survey } from './survey.ts';

export const THUMBNAIL_SIZE = 100;
const THUMBNAIL_POINTS = 64;

/** The route as an SVG path, centred in a square and north up. Gaps are bridged: at this size they are noise. */
export function thumbnailPath({ track, significanceM }: Pick<Survey, 'track' | 'significanceM'>): string {
  const { lat, lon } = pickPoints(track, mostSignificant(significanceM, THUMBNAIL_POINTS));
  const [south, north] = extent(lat);
  const middleLat = (south + north) / 2;
  const x = unwrapLons(lon).map((value) => value * Math.cos(middleLat * RADIANS_PER_DEGREE));
  const [left, right] = extent(x);
  const scale = THUMBNAIL_SIZE / (Math.max(right - left, north - south) || Infinity);
  const place = (fromMiddle: number): number => Math.round(THUMBNAIL_SIZE / 2 + fromMiddle * scale);
  const corners = Array.from(
    x,
    (value, i) => `${place(value - (left + right) / 2)} ${place(middleLat - lat[i])}`,
  );
  return `M${corners.join('L')}`;
}
