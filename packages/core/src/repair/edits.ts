import { extent } from '../math/extent.ts';
import { joinTracks, pickPoints, sliceTrack } from '../track/edit.ts';
import type { Pause, Ride } from '../track/ride.ts';
import type { IndexRange, Track } from '../track/track.ts';

/** The first and last time of a track; `[Infinity, -Infinity]` when it has none. */
export function timeSpanOf(track: Track): [startMs: number, endMs: number] {
  return extent(track.timeMs ?? []);
}

/** Keeps the points of `range`, and as much of each pause as lies between them. */
function trimRide(ride: Ride, range: IndexRange): Ride {
  const track = sliceTrack(ride.track, range);
  return { track, pauses: pausesDuring(track, ride.pauses) };
}

/** Takes out the points of `ranges`, which ascend. What is cut from the middle becomes a gap, and a pause. */
export function cutRide(ride: Ride, ranges: readonly IndexRange[]): Ride {
  const ends = [...ranges.map(({ start }) => start), ride.track.length];
  const kept = ends.map((end, i) => ({ start: i === 0 ? 0 : ranges[i - 1].end, end }));
  return chainRides(kept.filter(({ start, end }) => end > start).map((range) => trimRide(ride, range)));
}

/** Takes out the points of `ranges` and joins their neighbours. */
export function dropPoints(track: Track, ranges: readonly IndexRange[]): Track {
  const isDropped = new Uint8Array(track.length);
  for (const { start, end } of ranges) isDropped.fill(1, start, end);
  return pickPoints(
    track,
    [...isDropped.keys()].filter((index) => !isDropped[index]),
  );
}

/** The second ride begins at point `at`. Within a segment the first ends there too, so that no distance is lost. */
export function splitRide(ride: Ride, at: number): [Ride, Ride] {
  const { length, segmentStarts } = ride.track;
  const firstEnd = segmentStarts.includes(at) ? at : at + 1;
  const secondStart = firstEnd > at && segmentStarts.includes(at + 1) ? at + 1 : at;
  return [trimRide(ride, { start: 0, end: firstEnd }), trimRide(ride, { start: secondStart, end: length })];
}

/** One ride after the other, with the time between them as a pause. Two that share a point, as a split's do, rejoin. */
export function chainRides(rides: readonly Ride[]): Ride {
  const tracks: Track[] = [];
  const pauses: Pause[] = [];
  const seams = new Set<number>();
  let length = 0;
  rides.forEach(({ track, pauses: own }, i) => {
    const before = i > 0 ? rides[i - 1].track : null;
    const isSeam = before !== null && continues(before, track);
    if (isSeam) seams.add(length);
    else if (before) addPause(pauses, pauseBetween(before, track));
    for (const pause of own) addPause(pauses, pause);
    tracks.push(isSeam ? sliceTrack(track, { start: 1, end: track.length }) : track);
    length += tracks[i].length;
  });
  const joined = joinTracks(tracks);
  const segmentStarts = joined.segmentStarts.filter((start) => !seams.has(start));
  return { track: { ...joined, segmentStarts }, pauses };
}

function pausesDuring(track: Track, pauses: readonly Pause[]): Pause[] {
  const [startMs, endMs] = timeSpanOf(track);
  return pauses
    .map((pause) => ({
      ...pause,
      startMs: Math.max(pause.startMs, startMs),
      endMs: Math.min(pause.endMs, endMs),
    }))
    .filter((pause) => pause.endMs > pause.startMs);
}

function continues(before: Track, after: Track): boolean {
  const last = before.length - 1;
  return (
    after.segmentStarts[1] !== 1 &&
    before.lat[last] === after.lat[0] &&
    before.lon[last] === after.lon[0] &&
    Object.is(before.timeMs?.[last] ?? NaN, after.timeMs?.[0] ?? NaN)
  );
}

function pauseBetween(before: Track, after: Track): Pause {
  const last = before.length - 1;
  const [startMs, endMs] = [timeSpanOf(before)[1], timeSpanOf(after)[0]];
  return { lat: before.lat[last], lon: before.lon[last], startMs, endMs, kind: 'auto' };
}

/** Keeps the list in order and free of overlaps, whatever a file's clock did. Pauses that touch become one. */
function addPause(pauses: Pause[], pause: Pause): void {
  if (!(pause.endMs > pause.startMs && Number.isFinite(pause.endMs - pause.startMs))) return;
  const last = pauses.at(-1);
  if (!last || pause.startMs > last.endMs) pauses.push(pause);
  else pauses[pauses.length - 1] = { ...last, endMs: Math.max(last.endMs, pause.endMs) };
}
