import type { Lap, Waypoint } from '../track/marks.ts';
import { haversineM } from '../geo/distance.ts';
import type { Track } from '../track/track.ts';
import { timeSpanOf } from './edits.ts';

export interface Landmarks {
  readonly waypoints: readonly Waypoint[];
  readonly laps: readonly Lap[];
}

/** Enough to tell which part is nearer, however long the track and however many the waypoints. */
const POINTS_TO_COMPARE = 200;

/** For each part of a track the waypoints that are nearest to it, and as much of each lap as it lasts. */
export function shareLandmarks({ waypoints, laps }: Landmarks, parts: readonly Track[]): Landmarks[] {
  const owners = waypoints.map((waypoint) => {
    const gapsM = parts.map((part) => (parts.length > 1 ? roughGapM(part, waypoint) : 0));
    return gapsM.indexOf(Math.min(...gapsM));
  });
  return parts.map((part, index) => {
    const [firstMs, lastMs] = timeSpanOf(part);
    return {
      waypoints: waypoints.filter((_, i) => owners[i] === index),
      laps: laps
        .map(({ startMs, endMs }) => ({
          startMs: Math.max(startMs, firstMs),
          endMs: Math.min(endMs, lastMs),
        }))
        .filter(({ startMs, endMs }) => endMs > startMs),
    };
  });
}

function roughGapM({ length, lat, lon }: Track, to: Waypoint): number {
  let leastM = Infinity;
  for (let i = 0; i < length; i += Math.ceil(length / POINTS_TO_COMPARE))
    leastM = Math.min(leastM, haversineM(lat[i], lon[i], to.lat, to.lon));
  return leastM;
}
