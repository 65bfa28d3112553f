import type { LatLon } from '../geo/distance.ts';
import { TrackBuilder } from '../track/builder.ts';
import { pickPoints } from '../track/edit.ts';
import { spacedIndices } from '../track/simplify.ts';
import { positionOf } from '../track/track.ts';
import type { IndexRange, Track } from '../track/track.ts';
import { covers, crosses } from './hidden-area.ts';
import type { Circle } from './hidden-area.ts';

/** What every hidden stretch seems to have taken. Its real time would tell how far in the rider went. */
const HIDDEN_STRETCH_MS = 1000;
const SAMPLE_SPACING_M = 200;
export const OUTLINE_POINTS = 1500;

/** What a share leaves out. */
export interface Cover {
  readonly areas: readonly Circle[];
  /** Points that go wherever they lie, since fixes that scatter round a door would average out to it. */
  readonly visits: readonly IndexRange[];
  /** Points that go when those before or after them do. */
  readonly spikes: readonly IndexRange[];
}

/** The areas that the track's line touches. Samples rule most out first, since a rider gathers areas for years. */
export function areasOn<Area extends Circle>(track: Track, areas: readonly Area[]): Area[] {
  const placeAt = (i: number): LatLon => positionOf(track, i);
  const samples = spacedIndices(track, SAMPLE_SPACING_M).map(placeAt);
  return areas
    .filter((area) => samples.some((to, i) => crosses(area, samples[i - 1] ?? to, to, 2 * SAMPLE_SPACING_M)))
    .filter((area) => track.lat.some((_, i) => crosses(area, placeAt(Math.max(0, i - 1)), placeAt(i))));
}

export function isVisible(place: LatLon, areas: readonly Circle[]): boolean {
  return !areas.some((area) => covers(area, place));
}

/**
 * The track with only position, elevation and time, and with no point or line inside an area. A point that is left
 * on its own goes too, since no map would show it. The result may be empty.
 */
export function visiblePart(track: Track, cover: Cover): Track {
  const visible = new TrackBuilder(track.length);
  let lastShownMs = NaN;
  let removedMs = 0;
  let hasSkipped = false;
  for (const { start, end, followsHidden } of visibleLines(track, cover)) {
    visible.startSegment();
    hasSkipped ||= followsHidden;
    for (let i = start; i < end; i++) {
      const timeMs = track.timeMs?.[i] ?? NaN;
      if (!Number.isNaN(timeMs)) {
        if (hasSkipped && !Number.isNaN(lastShownMs)) removedMs = timeMs - lastShownMs - HIDDEN_STRETCH_MS;
        hasSkipped = false;
        lastShownMs = timeMs - removedMs;
      }
      visible.addPosition(track.lat[i], track.lon[i]);
      visible.set('elevM', track.elevM?.[i]);
      visible.set('timeMs', timeMs - removedMs);
    }
  }
  return visible.build();
}

export function visibleLines(track: Track, cover: Cover): (IndexRange & { followsHidden: boolean })[] {
  const isHidden = hiddenPoints(track, cover);
  const segmentStarts = new Set(track.segmentStarts);
  const isOpen = (to: number): boolean =>
    !isHidden[to - 1] && !isHidden[to] && !crossesAny(track, to - 1, to, cover.areas);
  const lines: ReturnType<typeof visibleLines> = [];
  let start = 0;
  let followsHidden = false;
  for (let end = 1; end <= track.length; end++) {
    const isCut = end === track.length || !isOpen(end);
    if (!isCut && !segmentStarts.has(end)) continue;
    const isLine = end - start > 1;
    if (isLine) lines.push({ start, end, followsHidden });
    followsHidden = isCut || (followsHidden && !isLine);
    start = end;
  }
  return lines;
}

function hiddenPoints(track: Track, { areas, visits, spikes }: Cover): Uint8Array {
  const isHidden = new Uint8Array(track.length).map((_, i) =>
    Number(!isVisible(positionOf(track, i), areas)),
  );
  for (const { start, end } of visits) isHidden.fill(1, start, end);
  for (const { start, end } of spikes) if (isHidden[start - 1] || isHidden[end]) isHidden.fill(1, start, end);
  return isHidden;
}

function crossesAny(track: Track, from: number, to: number, areas: readonly Circle[]): boolean {
  const [a, b] = [positionOf(track, from), positionOf(track, to)];
  return areas.some((area) => crosses(area, a, b));
}

/** A visible track simplified to `indices`, but in full wherever a shortcut would cut into an area. */
export function outlineClearOf(track: Track, indices: readonly number[], areas: readonly Circle[]): Track {
  const kept = indices.flatMap((to, i) => {
    const from = indices[i - 1] ?? to;
    return crossesAny(track, from, to, areas)
      ? Array.from({ length: to - from }, (_, n) => from + 1 + n)
      : [to];
  });
  return pickPoints(track, kept);
}
