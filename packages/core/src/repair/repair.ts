import { createPlacer, nearestPointIndex } from '../media/placement.ts';
import type { LatLon } from '../geo/distance.ts';
import { findPauses } from '../pauses/find-pauses.ts';
import type { Ride } from '../track/ride.ts';
import type { IndexRange, Track } from '../track/track.ts';
import { cutRide, dropPoints, splitRide, timeSpanOf } from './edits.ts';

/** A change to one ride. A cut that reaches an end is a trim. Ranges ascend and do not overlap. */
export type Repair =
  | { readonly type: 'cut'; readonly ranges: readonly IndexRange[] }
  | { readonly type: 'despike'; readonly ranges: readonly IndexRange[] }
  | { readonly type: 'split'; readonly at: number };

/** The rides that take the place of `ride`. */
export function applyRepair(ride: Ride, repair: Repair): Ride[] {
  switch (repair.type) {
    case 'cut':
      return [cutRide(ride, repair.ranges)];
    case 'split':
      return splitRide(ride, repair.at);
    case 'despike': {
      // A spike breaks a standstill in two, so the pauses are found afresh.
      const track = dropPoints(ride.track, repair.ranges);
      return [{ track, pauses: findPauses(track) }];
    }
  }
}

interface Pinned extends LatLon {
  readonly takenAtMs: number;
  readonly placedBy: 'exif' | 'interpolated';
}

/** The media of each ride that `applyRepair` gives. An item from a stretch that was cut goes to none. */
export function shareMedia<Item extends Pinned>(
  ride: Ride,
  repair: Repair,
  results: readonly Ride[],
  items: readonly Item[],
): Item[][] {
  if (repair.type === 'despike') {
    const place = createPlacer(results[0]);
    const moved = (item: Item): Item => ({
      ...item,
      ...place({ takenAtMs: item.takenAtMs, position: null }),
    });
    return [items.map((item) => (item.placedBy === 'interpolated' ? moved(item) : item))];
  }
  const points = items.map((item) => pointOf(ride.track, item));
  const where = (isKept: (point: number) => boolean): Item[] => items.filter((_, i) => isKept(points[i]));
  return repair.type === 'split'
    ? [where((point) => point < repair.at), where((point) => point >= repair.at)]
    : [where((point) => !repair.ranges.some(({ start, end }) => point >= start && point < end))];
}

/** By time where that can tell, since a ride may pass one place twice. */
function pointOf(track: Track, item: Pinned): number {
  const [startMs, endMs] = timeSpanOf(track);
  if (!track.timeMs || item.takenAtMs < startMs || item.takenAtMs > endMs)
    return nearestPointIndex(track, item);
  return track.timeMs.findLastIndex((timeMs) => timeMs <= item.takenAtMs);
}
