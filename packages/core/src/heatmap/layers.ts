import { latOfMercatorY } from '../geo/mercator.ts';
import { edgeOfKey, GRID_SIZES } from './grid.ts';
import type { GridWindow } from './grid.ts';

type Position = [lon: number, lat: number];

export type CountedEdge = readonly [key: number, rides: number];

/** Everything ridden at least `rides` times. Each layer is drawn over the one before. */
export interface HeatLayer {
  readonly rides: number;
  readonly paths: Position[][];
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
  position: Position;
}

interface Link {
  readonly from: Node;
  readonly to: Node;
  readonly rides: number;
  /** The threshold of the last layer that drew it. */
  drawnFor: number;
}

export function heatLayersOf(edges: readonly CountedEdge[], window: GridWindow): HeatLayer[] {
  let links = networkOf(edges, window);
  return HEAT_THRESHOLDS.map((rides) => {
    links = links.filter((link) => link.rides >= rides);
    const paths: Position[][] = [];
    links.forEach((link) => link.drawnFor !== rides && paths.push(...inPieces(walkFrom(link.from, rides))));
    return { rides, paths: paths.sort((a, b) => b.length - a.length).slice(0, MOST_PATHS_A_LAYER) };
  });
}

function networkOf(edges: readonly CountedEdge[], { level, firstColumn }: GridWindow): Link[] {
  const size = GRID_SIZES[level];
  const byCell = new Map<number, Node>();
  function nodeAt(column: number, row: number): Node {
    const id = (column - firstColumn) * size + row;
    let node = byCell.get(id);
    if (!node) byCell.set(id, (node = { column, row, links: [], position: [0, 0] }));
    return node;
  }
  const links = edges.map((edge) => {
    const { column, row, east, south } = edgeOfKey(edge[0]);
    // Past the date line, longitudes carry on beyond 180.
    const unwrapped = column < firstColumn ? column + size : column;
    const link = {
      from: nodeAt(unwrapped, row),
      to: nodeAt(unwrapped + east, row + south),
      rides: edge[1],
      drawnFor: 0,
    };
    link.from.links.push(link);
    link.to.links.push(link);
    return link;
  });
  byCell.forEach((node) => (node.position = smoothedPosition(node, size)));
  return links;
}

function smoothedPosition(node: Node, size: number): Position {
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
function walkFrom(start: Node, threshold: number): Position[] {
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

function inPieces(path: Position[]): Position[][] {
  const pieces: Position[][] = [];
  for (let start = 0; start < path.length - 1; start += MOST_STEPS_A_PATH) {
    pieces.push(path.slice(start, start + MOST_STEPS_A_PATH + 1));
  }
  return pieces;
}

function otherEnd({ from, to }: Link, node: Node): Node {
  return from === node ? to : from;
}
