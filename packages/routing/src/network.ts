import type { LatLon } from '@bike/core/geo/distance';
import type { Pace } from '@bike/core/pace';
import { finishPaced } from '@bike/core/track/steps';
import { tileGraphSteps } from './graph/tile-graph.ts';
import type { TileGraph } from './graph/tile-graph.ts';
import { costsOf } from './search/costs.ts';
import type { Rules } from './search/costs.ts';
import { EXTENT, positionOfSpot, ROUTING_ZOOM } from './tiles.ts';
import type { TileId } from './tiles.ts';

/** The two sides of a border are simplified apart, so their ends lie this far from each other. */
const JOINS_WITHIN_UNITS = 3;
/** A way that crosses at a shallow angle shifts further. */
const ALONE_WITHIN_UNITS = 16;
/** About 40 MB in a city. */
const KEPT_EDGES = 600_000;

export interface MapSource {
  /** An unpacked tile of zoom 14. Null where it cannot be had; a tile without anything on it is empty. */
  tile(id: TileId): Promise<Uint8Array | null>;
  /** The ground's heights, NaN where unknown. Without it, routes take no account of hills. */
  heightsM?(positions: readonly LatLon[], pace?: Pace): Promise<Float64Array>;
}

/** One direction of an edge. */
export interface HalfRef {
  readonly tile: LoadedTile;
  readonly half: number;
}

export class LoadedTile {
  readonly graph: TileGraph;
  private readonly heightsM: Float32Array | null;
  private costs: { readonly rules: Rules; readonly values: Float32Array } | null = null;
  private readonly twins = new Map<number, readonly number[]>();

  constructor(graph: TileGraph, heightsM: Float32Array | null) {
    this.graph = graph;
    this.heightsM = heightsM;
  }

  costsBy(rules: Rules): Float32Array {
    const known = this.costs?.rules;
    if (!this.costs || known?.profile !== rules.profile || known.drivesOnLeft !== rules.drivesOnLeft)
      this.costs = { rules, values: costsOf(this.graph, this.heightsM, rules) };
    return this.costs.values;
  }

  /** The tile on the other side of a border node. */
  neighbourAt(node: number): TileId {
    const { x, y, nodeX, nodeY } = this.graph;
    const stepOf = (units: number): number => (units === 0 ? -1 : units === EXTENT ? 1 : 0);
    return { x: x + stepOf(nodeX[node]), y: y + stepOf(nodeY[node]) };
  }

  /** The nodes of `neighbour` in which the way at a border node goes on. */
  twinsOf(node: number, { graph: other }: LoadedTile): readonly number[] {
    const known = this.twins.get(node);
    if (known) return known;
    const { graph } = this;
    const x = graph.nodeX[node] + (graph.x - other.x) * EXTENT;
    const y = graph.nodeY[node] + (graph.y - other.y) * EXTENT;
    const apart = (twin: number): number => Math.abs(other.nodeX[twin] - x) + Math.abs(other.nodeY[twin] - y);
    const near = other.borderNodes
      .filter((twin) => apart(twin) <= ALONE_WITHIN_UNITS)
      .sort((a, b) => apart(a) - apart(b));
    const twins = near.filter((twin, i) => i === 0 || apart(twin) <= JOINS_WITHIN_UNITS);
    this.twins.set(node, twins);
    return twins;
  }
}

/** The ways of a map, as graphs that are built when a route first needs their tile, and kept while there is room. */
export class Network {
  readonly source: MapSource;
  /** The least recently used first. */
  private readonly tiles = new Map<number, LoadedTile>();
  private readonly failed = new Set<number>();

  constructor(source: MapSource) {
    this.source = source;
  }

  loaded(id: TileId): LoadedTile | undefined {
    return this.tiles.get(keyOf(id));
  }

  /** Null where the tile cannot be had or is damaged. It is asked for again next time. */
  async load(id: TileId, pace?: Pace): Promise<LoadedTile | null> {
    const key = keyOf(id);
    const tile = this.tiles.get(key) ?? (await this.build(id, pace));
    this.tiles.delete(key);
    this.failed.delete(key);
    if (tile) this.tiles.set(key, tile);
    else this.failed.add(key);
    return tile;
  }

  /** Whether the last try to load it gave null. */
  hasFailed(id: TileId): boolean {
    return this.failed.has(keyOf(id));
  }

  /** Between routes, not during one. */
  trim(): void {
    let edges = 0;
    for (const [key, { graph }] of [...this.tiles].reverse()) {
      edges += graph.lengthM.length;
      if (edges > KEPT_EDGES) this.tiles.delete(key);
    }
  }

  /** For when tiles or terrain have changed. */
  forget(): void {
    this.tiles.clear();
  }

  private async build(id: TileId, pace?: Pace): Promise<LoadedTile | null> {
    const isOnEarth = [id.x, id.y].every((index) => index >= 0 && index < 2 ** ROUTING_ZOOM);
    const bytes = isOnEarth ? await this.source.tile(id) : new Uint8Array(0);
    const graph = bytes && (await finishPaced(unlessDamaged(tileGraphSteps(bytes, id)), pace));
    if (!graph) return null;
    const positions = (): LatLon[] =>
      Array.from(graph.nodeX, (x, node) =>
        positionOfSpot({ x: id.x * EXTENT + x, y: id.y * EXTENT + graph.nodeY[node] }),
      );
    const heightsM = await this.source.heightsM?.(positions(), pace);
    return new LoadedTile(graph, heightsM ? Float32Array.from(heightsM) : null);
  }
}

export function keyOf({ x, y }: TileId): number {
  return x * 2 ** (ROUTING_ZOOM + 1) + y;
}

function* unlessDamaged<Result>(steps: Generator<void, Result, void>): Generator<void, Result | null, void> {
  try {
    return yield* steps;
  } catch {
    return null;
  }
}
