import { clamp } from '@bike/core/math/clamp';
import type { Pace } from '@bike/core/pace';
import FlatQueue from 'flatqueue';
import { keyOf } from '../network.ts';
import type { HalfRef, LoadedTile, Network } from '../network.ts';
import { RouteError } from '../route-error.ts';
import { EXTENT } from '../tiles.ts';
import type { TileId } from '../tiles.ts';
import type { Rules } from './costs.ts';
import type { Snap } from './snap.ts';

/** Up to the first distance the best route is found. By the second the search aims straight ahead, and grows with the distance, not its square. */
const EXACT_UNTIL_M = 15_000;
const AIMED_FROM_M = 60_000;
/** A goal that takes more than this to reach is given up, or the search would load the whole continent. */
const GIVE_UP = { factor: 6, plusM: 80_000 };
const NODES_PER_STEP = 3_000;
/** A node's id is its tile's slot times this, plus its index. */
const SLOT = 2 ** 17;
const GOAL = -1;
const NONE = -1;
/** Bends under 30° are free. */
const STRAIGHT_256THS = 21;

/** Part of a half that a route takes, between two shares of its length. */
export interface Step extends HalfRef {
  readonly from: number;
  readonly to: number;
}

export interface SearchOptions extends Rules {
  /** Changes the costs of a tile's halves, such as to keep off the way out on the way home. */
  readonly adjust?: (tile: LoadedTile, costs: Float32Array) => Float32Array;
  /** Gives up beyond this cost. */
  readonly limitM?: number;
  readonly pace?: Pace;
}

/** One search's notes on a tile. */
interface Visit {
  readonly tile: LoadedTile;
  readonly firstId: number;
  readonly costs: Float32Array;
  /** Infinity until a node is reached, and -Infinity once it is settled. */
  readonly best: Float64Array;
  readonly previousId: Int32Array;
  /** The half by which each node was reached, or NONE across a border. */
  readonly viaHalf: Int32Array;
}

/** The cheapest way between two places, by A*. Tiles are loaded as the search reaches them. */
export async function findSteps(
  network: Network,
  start: Snap,
  goal: Snap,
  options: SearchOptions,
): Promise<Step[]> {
  const search = new Search(network, start, goal, options);
  for (let need = search.run(); need !== 'end'; need = search.run()) {
    if (need === 'rest') await options.pace?.();
    else search.noteLoaded(need, await network.load(need, options.pace));
  }
  return search.steps();
}

class Search {
  private readonly network: Network;
  private readonly start: Snap;
  private readonly goal: Snap;
  private readonly options: SearchOptions;
  private readonly queue = new FlatQueue<number>();
  private readonly visits: Visit[] = [];
  /** Null for a tile that cannot be had. */
  private readonly visitsByKey = new Map<number, Visit | null>();
  private readonly missing: TileId[] = [];
  /** The estimate for what is left, for each unit as the crow flies. */
  private readonly aim: number;
  private readonly limit: number;
  private arrival = { cost: Infinity, fromId: NONE, half: NONE };

  constructor(network: Network, start: Snap, goal: Snap, options: SearchOptions) {
    this.network = network;
    this.start = start;
    this.goal = goal;
    this.options = options;
    const metresPerUnit = Math.min(start.tile.graph.metresPerUnit, goal.tile.graph.metresPerUnit);
    const apartM = Math.hypot(goal.spot.x - start.spot.x, goal.spot.y - start.spot.y) * metresPerUnit;
    const { usual } = options.profile;
    this.aim =
      metresPerUnit *
      (1 + (usual - 1) * clamp((apartM - EXACT_UNTIL_M) / (AIMED_FROM_M - EXACT_UNTIL_M), 0, 1));
    this.limit = options.limitM ?? usual * (GIVE_UP.factor * apartM + GIVE_UP.plusM);
    const visit = this.visit(start.tile);
    for (const half of [2 * start.edge, 2 * start.edge + 1]) {
      const from = shareAlong(start, half);
      this.reach(visit, start.tile.graph.target[half], partOf(visit.costs[half], 1 - from), NONE, half);
      const ahead = start.tile === goal.tile && start.edge === goal.edge ? shareAlong(goal, half) - from : -1;
      if (ahead >= 0) this.arrive(partOf(visit.costs[half], ahead), NONE, half);
    }
  }

  noteLoaded(id: TileId, tile: LoadedTile | null): void {
    if (tile) this.visit(tile);
    else {
      this.visitsByKey.set(keyOf(id), null);
      this.missing.push(id);
    }
  }

  /** Goes on until it is done, needs a tile, or has worked for a few milliseconds. */
  run(): 'end' | 'rest' | TileId {
    const { queue, visits, goal, aim } = this;
    const { turnM } = this.options.profile;
    for (let count = 0; count < NODES_PER_STEP; count++) {
      const id = queue.peek();
      if (id === undefined || id === GOAL) return 'end';
      const visit = visits[(id / SLOT) | 0];
      const node = id - visit.firstId;
      const { best, costs, viaHalf, previousId, firstId } = visit;
      const cost = best[node];
      if (cost < 0) {
        queue.pop();
        continue;
      }
      if (cost > this.limit) return 'end';
      const { nodeX, nodeY, firstLeaving, leaving, target, heading, x, y } = visit.tile.graph;
      const isOnBorder = nodeX[node] % EXTENT === 0 || nodeY[node] % EXTENT === 0;
      const needed = isOnBorder ? this.neededAt(visit, node) : null;
      if (needed) return needed;
      queue.pop();
      best[node] = -Infinity;
      if (isOnBorder) this.crossBorder(visit, node, cost);

      const end = firstLeaving[node + 1];
      const cameFrom =
        turnM > 0 && viaHalf[node] >= 0 && end - firstLeaving[node] > 2 ? heading[viaHalf[node] ^ 1] : NONE;
      const goalX = goal.spot.x - x * EXTENT;
      const goalY = goal.spot.y - y * EXTENT;
      const goalEdge = visit.tile === goal.tile ? goal.edge : NONE;
      for (let i = firstLeaving[node]; i < end; i++) {
        const half = leaving[i];
        if (half >> 1 === goalEdge) this.arrive(cost + partOf(costs[half], shareAlong(goal, half)), id, half);
        const next = target[half];
        let total = cost + costs[half];
        if (total >= best[next]) continue;
        if (cameFrom >= 0) {
          const turn = Math.abs(((heading[half] - cameFrom) & 255) - 128);
          if (turn > STRAIGHT_256THS && (total += (turnM * turn) / 64) >= best[next]) continue;
        }
        best[next] = total;
        previousId[next] = id;
        viaHalf[next] = half;
        const east = goalX - nodeX[next];
        const south = goalY - nodeY[next];
        queue.push(firstId + next, total + aim * Math.sqrt(east * east + south * south));
      }
    }
    return 'rest';
  }

  steps(): Step[] {
    const { arrival, start, goal, visits, missing } = this;
    if (arrival.cost === Infinity) {
      const awayOf = ({ x, y }: TileId): number =>
        Math.hypot((x + 0.5) * EXTENT - goal.spot.x, (y + 0.5) * EXTENT - goal.spot.y);
      throw new RouteError(
        missing.length > 0
          ? { code: 'missing-tiles', tiles: missing.sort((a, b) => awayOf(a) - awayOf(b)) }
          : { code: 'no-connection' },
      );
    }
    const steps: Step[] = [
      { tile: goal.tile, half: arrival.half, from: 0, to: shareAlong(goal, arrival.half) },
    ];
    for (let id = arrival.fromId; id !== NONE;) {
      const { tile, viaHalf, previousId, firstId } = visits[(id / SLOT) | 0];
      if (viaHalf[id - firstId] !== NONE) steps.push({ tile, half: viaHalf[id - firstId], from: 0, to: 1 });
      id = previousId[id - firstId];
    }
    steps.reverse();
    steps[0] = { ...steps[0], from: shareAlong(start, steps[0].half) };
    return steps.filter(({ from, to }) => to > from);
  }

  private visit(tile: LoadedTile): Visit {
    const { length } = tile.graph.nodeX;
    const costs = tile.costsBy(this.options);
    const visit = {
      ...{ tile, firstId: this.visits.length * SLOT, costs: this.options.adjust?.(tile, costs) ?? costs },
      ...{
        best: new Float64Array(length).fill(Infinity),
        previousId: new Int32Array(length),
        viaHalf: new Int32Array(length),
      },
    };
    this.visits.push(visit);
    this.visitsByKey.set(keyOf(tile.graph), visit);
    return visit;
  }

  private neededAt({ tile }: Visit, node: number): TileId | null {
    const id = tile.neighbourAt(node);
    if (this.visitsByKey.has(keyOf(id))) return null;
    const loaded = keyOf(id) === keyOf(this.goal.tile.graph) ? this.goal.tile : this.network.loaded(id);
    if (loaded) this.visit(loaded);
    return loaded ? null : id;
  }

  private crossBorder({ tile, firstId }: Visit, node: number, cost: number): void {
    const beyond = this.visitsByKey.get(keyOf(tile.neighbourAt(node)));
    if (beyond)
      for (const twin of tile.twinsOf(node, beyond.tile))
        this.reach(beyond, twin, cost, firstId + node, NONE);
  }

  private reach(
    { tile: { graph }, best, previousId, viaHalf, firstId }: Visit,
    node: number,
    cost: number,
    fromId: number,
    half: number,
  ): void {
    if (cost >= best[node]) return;
    best[node] = cost;
    previousId[node] = fromId;
    viaHalf[node] = half;
    const { spot } = this.goal;
    const left = Math.hypot(
      graph.x * EXTENT + graph.nodeX[node] - spot.x,
      graph.y * EXTENT + graph.nodeY[node] - spot.y,
    );
    this.queue.push(firstId + node, cost + this.aim * left);
  }

  private arrive(cost: number, fromId: number, half: number): void {
    if (cost >= this.arrival.cost) return;
    this.arrival = { cost, fromId, half };
    this.queue.push(GOAL, cost);
  }
}

function shareAlong({ share }: Snap, half: number): number {
  return half & 1 ? 1 - share : share;
}

/** Nothing of a closed way costs nothing. */
function partOf(cost: number, share: number): number {
  return share === 0 ? 0 : cost * share;
}
