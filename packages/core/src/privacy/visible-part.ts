import type { LatLon } from '../geo/distance.ts';
import { TrackBuilder } from '../track/builder.ts';
import { spacedIndices } from '../track/simplify.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { covers } from './hidden-area.ts';
import type { Circle } from './hidden-area.ts';

/** What every hidden stretch seems to have taken. Its real time would tell how far in the rider went. */
const HIDDEN_STRETCH_MS = 1000;
const SAMPLE_SPACING_M = 200;

/** The areas that hold a point of the track. Samples rule most out first, since a rider gathers areas for years. */
export function areasOn<Area extends Circle>(track: Track, areas: readonly Area[]): Area[] {
  const placeAt = (i: number): LatLon => positionOf(track, i);
  const samples = spacedIndices(track, SAMPLE_SPACING_M).map(placeAt);
  return areas
    .filter((area) => samples.some((sample) => covers(area, sample, 2 * SAMPLE_SPACING_M)))
    .filter((area) => track.lat.some((_, i) => covers(area, placeAt(i))));
}

export function isVisible(place: LatLon, areas: readonly Circle[]): boolean {
  return !areas.some((area) => covers(area, place));
}

/** A track without its points inside any area, and with only position, elevation and time. It may be empty. */
export function visiblePart(track: Track, areas: readonly Circle[]): Track {
  const visible = new TrackBuilder(track.length);
  const segmentStarts = new Set(track.segmentStarts);
  let lastShownMs = NaN;
  let removedMs = 0;
  let hasSkipped = false;
  for (let i = 0; i < track.length; i++) {
    const place = positionOf(track, i);
    const isShown = isVisible(place, areas);
    if (!isShown || segmentStarts.has(i)) visible.startSegment();
    if (!isShown) {
      hasSkipped = true;
      continue;
    }
    const timeMs = track.timeMs?.[i] ?? NaN;
    if (!Number.isNaN(timeMs)) {
      if (hasSkipped && !Number.isNaN(lastShownMs)) removedMs = timeMs - lastShownMs - HIDDEN_STRETCH_MS;
      hasSkipped = false;
      lastShownMs = timeMs - removedMs;
    }
    visible.addPosition(place.lat, place.lon);
    visible.set('elevM', track.elevM?.[i]);
    visible.set('timeMs', timeMs - removedMs);
  }
  return visible.build();
}
