import { haversineM } from '../geo/distance.ts';
import { HOUR_MS } from '../time/durations.ts';
import { sliceTrack } from '../track/edit.ts';
import type { Waypoint } from '../track/marks.ts';
import type { Track } from '../track/track.ts';
import { lapsWithin } from '../track/marks.ts';
import { sportOf } from './mend/interpret.ts';
import type { RouteFile } from './route-file.ts';

const APART_MS = 6 * HOUR_MS;
/** A point or two that a device logged when it was switched on is no outing. */
const LEAST_POINTS = 3;
const SAMPLES_FOR_NEARNESS = 100;

/** The file's rides that lie six hours or more apart, each with its own name, laps and nearest waypoints. */
export function outingsOf(file: RouteFile): RouteFile[] {
  const starts = file.origin === 'track' || file.origin === 'workout' ? startsOf(file.track) : [0];
  if (starts.length === 1) return [file];
  const tracks = starts.map((start, i) =>
    sliceTrack(file.track, { start, end: starts[i + 1] ?? file.track.length }),
  );
  const owners = file.waypoints.map((waypoint) => {
    const distancesM = tracks.map((track) => roughDistanceM(track, waypoint));
    return distancesM.reduce((best, metres, i) => (metres < distancesM[best] ? i : best), 0);
  });
  return tracks.map((track, i) => {
    const first = file.parts.findLastIndex(({ start }) => start <= starts[i]);
    const parts = file.parts
      .filter(({ start }, index) => index >= first && start < starts[i] + track.length)
      .map((part) => ({ ...part, start: Math.max(part.start - starts[i], 0) }));
    const hasOwnName = i === 0 || file.parts[first]?.start === starts[i];
    return {
      ...{ ...file, track, parts, ...sportOf(parts) },
      name: hasOwnName ? (parts[0]?.name ?? (i === 0 ? file.name : null)) : null,
      laps: lapsWithin(file.laps, track),
      waypoints: file.waypoints.filter((_, index) => owners[index] === i),
    };
  });
}

function startsOf({ timeMs, length }: Track): number[] {
  const starts = [0];
  for (let i = 0, previousMs = NaN; timeMs && i < length; i++) {
    const nowMs = timeMs[i];
    const stepMs = nowMs - previousMs;
    if (nowMs === nowMs) previousMs = nowMs;
    if (!(stepMs >= APART_MS || stepMs <= -APART_MS)) continue;
    if (i - starts[starts.length - 1] >= LEAST_POINTS && length - i >= LEAST_POINTS) starts.push(i);
  }
  return starts;
}

function roughDistanceM({ lat, lon, length }: Track, waypoint: Waypoint): number {
  let leastM = Infinity;
  for (let i = 0; i < length; i += Math.ceil(length / SAMPLES_FOR_NEARNESS))
    leastM = Math.min(leastM, haversineM(lat[i], lon[i], waypoint.lat, waypoint.lon));
  return leastM;
}
