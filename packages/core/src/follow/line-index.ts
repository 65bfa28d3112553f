import Flatbush from 'flatbush';
import { lonScaleAt, METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { extent } from '../math/extent.ts';
import type { IndexRange } from '../track/track.ts';
import type { Line } from './line.ts';

/** Edges are indexed in runs, which makes the index that many times quicker to build. */
const EDGES_PER_RUN = 16;
/** A run's box can be nearer than any of its edges, so the nearest edge is sought in several. */
const NEAREST_RUNS = 3;
const NODE_SIZE = 4;

export interface LineIndex {
  /** Runs of edges among which are all those within `radiusM`. */
  runsWithin(position: LatLon, radiusM: number): IndexRange[];
  nearestRuns(position: LatLon): IndexRange[];
}

export function indexLine({ lat, lon }: Line): LineIndex {
  const edgeCount = lat.length - 1;
  const [south, north] = extent(lat);
  const [west, east] = extent(lon);
  const middleLon = (west + east) / 2;
  const lonScale = lonScaleAt((south + north) / 2);
  const xOf = (position: LatLon): number => (middleLon + wrapLon(position.lon - middleLon)) * lonScale;
  const edgesOf = (run: number): IndexRange => ({
    start: run * EDGES_PER_RUN,
    end: Math.min((run + 1) * EDGES_PER_RUN, edgeCount),
  });

  const boxes = new Flatbush(Math.ceil(edgeCount / EDGES_PER_RUN), NODE_SIZE);
  for (let run = 0; run < boxes.numItems; run++) {
    const { start, end } = edgesOf(run);
    const [minLon, maxLon] = extent(lon.subarray(start, end + 1));
    const [minLat, maxLat] = extent(lat.subarray(start, end + 1));
    boxes.add(minLon * lonScale, minLat, maxLon * lonScale, maxLat);
  }
  boxes.finish();

  return {
    runsWithin(position, radiusM) {
      const x = xOf(position);
      const dy = radiusM / METRES_PER_DEGREE;
      const dx = (dy / lonScaleAt(position.lat)) * lonScale;
      return boxes.search(x - dx, position.lat - dy, x + dx, position.lat + dy).map(edgesOf);
    },
    nearestRuns: (position) => boxes.neighbors(xOf(position), position.lat, NEAREST_RUNS).map(edgesOf),
  };
}
