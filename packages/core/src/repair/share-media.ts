import { haversineM } from '../geo/distance.ts';
import { nearestPointIndex } from '../geo/positions.ts';
import { createPlacer } from '../media/placement.ts';
import type { Placement } from '../media/placement.ts';
import type { Ride } from '../track/ride.ts';
import type { Track } from '../track/track.ts';
import { timeSpanOf } from './edits.ts';
import type { Repair } from './repair.ts';

interface Pinned extends Placement {
  readonly takenAtMs: number;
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

/** The index of the ride that an item belongs to: the nearest in time, or else in space. */
export function rideOfMedia(rides: readonly Ride[], item: Pinned): number {
  const spans = rides.map(({ track }) => timeSpanOf(track));
  const isDuring =
    spans.some(([startMs]) => startMs <= item.takenAtMs) &&
    spans.some(([, endMs]) => item.takenAtMs <= endMs);
  const gaps = isDuring
    ? spans.map(([startMs, endMs]) => Math.max(startMs - item.takenAtMs, item.takenAtMs - endMs))
    : rides.map(({ track }) => {
        const nearest = nearestPointIndex(track, item);
        return haversineM(item.lat, item.lon, track.lat[nearest], track.lon[nearest]);
      });
  return gaps.indexOf(Math.min(...gaps));
}

/** By time where that can tell, since a ride may pass one place twice. */
function pointOf(track: Track, item: Pinned): number {
  const [startMs, endMs] = timeSpanOf(track);
  if (!track.timeMs || item.takenAtMs < startMs || item.takenAtMs > endMs)
    return nearestPointIndex(track, item);
  return track.timeMs.findLastIndex((timeMs) => timeMs <= item.takenAtMs);
}
