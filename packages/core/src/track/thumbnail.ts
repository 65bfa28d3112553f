import { unwrapLons } from '../geo/bounds.ts';
import { lonScaleAt } from '../geo/distance.ts';
import { extent } from '../math/extent.ts';
import { pickPoints } from './edit.ts';
import { mostSignificantSteps } from './simplify.ts';
import type { Steps } from './steps.ts';
import type { Survey } from './survey.ts';
import type { Track } from './track.ts';

const THUMBNAIL_BOX = { width: 100, height: 100 };
const THUMBNAIL_POINTS = 64;

/** The route for lists. Gaps are bridged: at this size they are noise. */
export function* thumbnailSteps({
  track,
  significanceM,
}: Pick<Survey, 'track' | 'significanceM'>): Steps<string> {
  const corners = pickPoints(track, yield* mostSignificantSteps(significanceM, THUMBNAIL_POINTS));
  return svgPathOf({ ...corners, segmentStarts: [0] }, THUMBNAIL_BOX);
}

/** A track as an SVG path, north up, centred in a box and as large as fits. */
function svgPathOf(
  { lat, lon, segmentStarts }: Track,
  { width, height }: { width: number; height: number },
): string {
  const [south, north] = extent(lat);
  const middleLat = (south + north) / 2;
  const x = unwrapLons(lon).map((value) => value * lonScaleAt(middleLat));
  const [left, right] = extent(x);
  const scale = 1 / (Math.max((right - left) / width, (north - south) / height) || Infinity);
  const starts = new Set(segmentStarts);
  return Array.from(x, (value, i) => {
    const across = Math.round(width / 2 + (value - (left + right) / 2) * scale);
    const down = Math.round(height / 2 + (middleLat - lat[i]) * scale);
    return `${starts.has(i) ? 'M' : 'L'}${across} ${down}`;
  }).join('');
}
