import Flatbush from 'flatbush';
import { lonScaleAt, METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { extent } from '../math/extent.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { IndexRange } from '../track/track.ts';
import type { Line } from './line.ts';

/** Edges are indexed in runs, which makes the index that many times quicker to build. */
const LEAST_EDGES_PER_RUN = 16;
/** The tree is sorted in one go, which for more runs would hold the screen. */
const MOST_RUNS = 6000;
/** A run's box can be nearer than any of its edges, so the nearest edge is sought in several. */
const NEAREST_RUNS = 3;
const NODE_SIZE = 4;

export interface LineIndex {
  /** Runs of edges among which are all those within `radiusM`. */
  runsWithin(position: LatLon, radiusM: number): IndexRange[];
  nearestRuns(position: LatLon): IndexRange[];
}

export function* indexSteps({ lat, lon }: Line): Steps<LineIndex> {
  const edgeCount = lat.length - 1;
  const edgesPerRun = Math.max(LEAST_EDGES_PER_RUN, Math.ceil(edgeCount / MOST_RUNS));
  const edgesOf = (run: number): IndexRange => ({
    start: run * edgesPerRun,
    end: Math.min((run + 1) * edgesPerRun, edgeCount),
  });
  const lats: number[] = [];
  const lons: number[] = [];
  yield* inSteps({ start: 0, end: edgeCount }, (_, until) => {
    for (let run = lats.length / 2; run * edgesPerRun < until; run++) {
      const { start, end } = edgesOf(run);
      lats.push(...extent(lat.subarray(start, end + 1)));
      lons.push(...extent(lon.subarray(start, end + 1)));
    }
  });

  const [south, north] = extent(lats);
  const [west, east] = extent(lons);
  const middleLon = (west + east) / 2;
  const lonScale = lonScaleAt((south + north) / 2);
  const xOf = (position: LatLon): number => (middleLon + wrapLon(position.lon - middleLon)) * lonScale;
  const boxes = new Flatbush(lats.length / 2, NODE_SIZE);
  for (let i = 0; i < lats.length; i += 2)
    boxes.add(lons[i] * lonScale, lats[i], lons[i + 1] * lonScale, lats[i + 1]);
  yield;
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
