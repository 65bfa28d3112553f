import { latOfMercatorY } from '../geo/mercator.ts';
import { cellsOfEdge, GRID_SIZES } from './grid.ts';
import type { Cell, GridWindow } from './grid.ts';

export type CountedEdge = readonly [key: number, rides: number];

/** Everything ridden at least `rides` times, as `[lon, lat]` lines. Each layer is drawn over the one before. */
export interface HeatLayer {
  readonly rides: number;
  readonly paths: [lon: number, lat: number][][];
}

export const HEAT_THRESHOLDS = [1, 3, 10, 30] as const;
/** Apple's and Google's maps make a view of every path. */
const MOST_PATHS_A_LAYER = 400;
/** MapLibre draws a line of at most 65,535 vertices, and each turn takes several. */
const MOST_STEPS_A_PATH = 2000;
/** How far a point moves from the middle of its cell towards its neighbours, which rounds off the grid's stairs. */
const SMOOTHING = 0.6;

interface Node {
  readonly column: number;
  readonly row: number;
  readonly links: Link[];
  position: [lon: number, lat: number];
}

interface Link {
  readonly ends: readonly [Node, Node];
  readonly rides: number;
  /** The threshold of the last layer that drew it. */
  drawnFor: number;
}

export function heatLayersOf(edges: readonly CountedEdge[], window: GridWindow): HeatLayer[] {
  const nodes = networkOf(edges, window);
  return HEAT_THRESHOLDS.map((rides) => {
    const paths = nodes.flatMap((node) => inPieces(walkFrom(node, rides)));
    return { rides, paths: paths.sort((a, b) => b.length - a.length).slice(0, MOST_PATHS_A_LAYER) };
  });
}

function networkOf(edges: readonly CountedEdge[], { level, firstColumn }: GridWindow): Node[] {
  const size = GRID_SIZES[level];
  const byCell = new Map<number, Node>();
  function nodeAt([column, row]: Cell, turn: number): Node {
    const id = (column + turn) * size + row;
    let node = byCell.get(id);
    if (!node) byCell.set(id, (node = { column: column + turn, row, links: [], position: [0, 0] }));
    return node;
  }
  for (const [key, rides] of edges) {
    const [from, to] = cellsOfEdge(key);
    // Past the date line, longitudes carry on beyond 180.
    const turn = from[0] < firstColumn ? size : 0;
    const link: Link = { ends: [nodeAt(from, turn), nodeAt(to, turn)], rides, drawnFor: 0 };
    link.ends[0].links.push(link);
    link.ends[1].links.push(link);
  }
  const nodes = [...byCell.values()];
  for (const node of nodes) node.position = smoothedPosition(node, size);
  return nodes;
}

function smoothedPosition(node: Node, size: number): [number, number] {
  let east = 0;
  let south = 0;
  let rides = 0;
  for (const link of node.links) {
    const neighbour = otherEnd(link, node);
    east += (neighbour.column - node.column) * link.rides;
    south += (neighbour.row - node.row) * link.rides;
    rides += link.rides;
  }
  const pull = node.links.length > 1 ? SMOOTHING / rides : 0;
  return [
    ((node.column + 0.5 + east * pull) / size - 0.5) * 360,
    latOfMercatorY((node.row + 0.5 + south * pull) / size),
  ];
}

/** One path over a whole connected network, going back along itself from dead ends, which an opaque line hides. */
function walkFrom(start: Node, threshold: number): [number, number][] {
  const path = [start.position];
  const trail = [start];
  let usefulLength = 1;
  while (trail.length > 0) {
    const here = trail[trail.length - 1];
    const link = here.links.find(({ rides, drawnFor }) => rides >= threshold && drawnFor !== threshold);
    if (link) {
      link.drawnFor = threshold;
      trail.push(otherEnd(link, here));
      usefulLength = path.length + 1;
    } else {
      trail.pop();
    }
    if (trail.length > 0) path.push(trail[trail.length - 1].position);
  }
  return path.slice(0, usefulLength);
}

function inPieces<Point>(path: Point[]): Point[][] {
  const pieces: Point[][] = [];
  for (let start = 0; start < path.length - 1; start += MOST_STEPS_A_PATH) {
    pieces.push(path.slice(start, start + MOST_STEPS_A_PATH + 1));
  }
  return pieces;
}

function otherEnd({ ends }: Link, node: Node): Node {
  return ends[0] === node ? ends[1] : ends[0];
}
