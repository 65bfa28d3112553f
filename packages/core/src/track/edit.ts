import { mapOptionalColumns } from './track.ts';
import type { IndexRange, Track } from './track.ts';

/** The points of `range`, in the segments they had. A column that none of them has becomes null. */
export function sliceTrack(track: Track, { start, end }: IndexRange): Track {
  const lat = track.lat.subarray(start, end);
  const later = track.segmentStarts.filter((index) => index > start && index < end);
  return {
    length: lat.length,
    lat,
    lon: track.lon.subarray(start, end),
    segmentStarts: lat.length === 0 ? [] : [0, ...later.map((index) => index - start)],
    ...mapOptionalColumns((name) => nullIfUnknown(track[name]?.subarray(start, end))),
  };
}

/** The points at ascending `indices`. Neighbours stay joined unless a segment began between them. */
export function pickPoints(track: Track, indices: ArrayLike<number>): Track {
  const pick = (column: Float64Array): Float64Array => {
    const picked = new Float64Array(indices.length);
    for (let i = 0; i < indices.length; i++) picked[i] = column[indices[i]];
    return picked;
  };
  const segmentStarts: number[] = [];
  let nextSegment = 0;
  for (let i = 0; i < indices.length; i++) {
    if (track.segmentStarts[nextSegment] <= indices[i]) segmentStarts.push(i);
    while (track.segmentStarts[nextSegment] <= indices[i]) nextSegment++;
  }
  return {
    length: indices.length,
    lat: pick(track.lat),
    lon: pick(track.lon),
    segmentStarts,
    ...mapOptionalColumns((name) => track[name] && nullIfUnknown(pick(track[name]))),
  };
}

/** One track after the other, each keeping its own segments. */
export function joinTracks(tracks: readonly Track[]): Track {
  let length = 0;
  const offsets = tracks.map((track) => (length += track.length) - track.length);
  const join = (columns: readonly (Float64Array | null)[]): Float64Array => {
    const joined = new Float64Array(length).fill(NaN);
    columns.forEach((column, i) => joined.set(column ?? [], offsets[i]));
    return joined;
  };
  return {
    length,
    lat: join(tracks.map((track) => track.lat)),
    lon: join(tracks.map((track) => track.lon)),
    segmentStarts: tracks.flatMap((track, i) => track.segmentStarts.map((index) => index + offsets[i])),
    ...mapOptionalColumns((name) => {
      const columns = tracks.map((track) => track[name]);
      return columns.some((column) => column !== null) ? join(columns) : null;
    }),
  };
}

function nullIfUnknown(column: Float64Array | undefined): Float64Array | null {
  return column?.some((value) => !Number.isNaN(value)) ? column : null;
}

/** From the last point to the first, as one segment. */
export function reverseTrack(track: Track): Track {
  const backwards = (column: Float64Array): Float64Array => column.slice().reverse();
  return {
    length: track.length,
    lat: backwards(track.lat),
    lon: backwards(track.lon),
    segmentStarts: [0],
    ...mapOptionalColumns((name) => track[name] && backwards(track[name])),
  };
}
