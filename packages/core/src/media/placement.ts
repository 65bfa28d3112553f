import { isPosition, type LatLon } from '../geo/distance.ts';
import { extentOf } from '../math/extent.ts';
import { areasOn } from '../privacy/visible-part.ts';
import { fractionalIndexOf, positionAt } from '../track/interpolation.ts';
import type { Ride } from '../track/ride.ts';
import type { Track } from '../track/track.ts';
import type { Capture } from './capture.ts';

export interface Placement extends LatLon {
  readonly placedBy: 'exif' | 'interpolated';
}

/** A photo at the start or finish may be a little outside the track's times, as may a camera's clock. */
const CLOCK_SLACK_MS = 60_000;
const NEAR_WAY_M = 500;

/** Places media by their own location, else by their time along the ride. Null means neither tells. */
export function createPlacer(ride: Ride): (capture: Capture) => Placement | null {
  const locate = createLocator(ride);
  return ({ position, takenAtMs }) => {
    if (position && isPosition(position.lat, position.lon)) {
      return { lat: position.lat, lon: position.lon, placedBy: 'exif' };
    }
    const located = takenAtMs === null ? null : locate(takenAtMs);
    return located && { lat: located.lat, lon: located.lon, placedBy: 'interpolated' };
  };
}

/** Whether an item was taken neither during a ride nor near its way, and so most likely belongs to another. */
export function isFromElsewhere(ride: Ride, position: LatLon, takenAtMs: number | null): boolean {
  const times = extentOf(ride.track.timeMs);
  if (
    times &&
    takenAtMs !== null &&
    takenAtMs >= times.min - CLOCK_SLACK_MS &&
    takenAtMs <= times.max + CLOCK_SLACK_MS
  )
    return false;
  return areasOn(ride.track, [{ lat: position.lat, lon: position.lon, radiusM: NEAR_WAY_M }]).length === 0;
}

/** Finds where the rider was at a time. */
function createLocator({ track, pauses }: Ride): (timeMs: number) => LatLon | null {
  const { timesMs, indices } = timedPointsOf(track);
  const segmentStarts = new Set(track.segmentStarts);
  return (timeMs) => {
    const pause = pauses.find(({ startMs, endMs }) => timeMs >= startMs && timeMs <= endMs);
    if (pause) return pause;
    if (!(timeMs >= timesMs[0] - CLOCK_SLACK_MS && timeMs <= timesMs[timesMs.length - 1] + CLOCK_SLACK_MS)) {
      return null;
    }
    const along = fractionalIndexOf(timesMs, timeMs);
    const [before, after] = [indices[Math.floor(along)], indices[Math.ceil(along)]];
    const index = before + (after - before) * (along % 1);
    // Nothing was ridden between two segments, so the rider is still at the end of the first.
    return positionAt(track, segmentStarts.has(Math.ceil(index)) ? Math.floor(index) : index);
  };
}

/** Imported tracks have points without a time, and times that run backwards: both are passed over. */
function timedPointsOf({ timeMs }: Track): { timesMs: number[]; indices: number[] } {
  const timesMs: number[] = [];
  const indices: number[] = [];
  let latestMs = -Infinity;
  timeMs?.forEach((time, index) => {
    if (!(time > latestMs)) return;
    timesMs.push((latestMs = time));
    indices.push(index);
  });
  return { timesMs, indices };
}
