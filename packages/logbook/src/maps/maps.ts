import { CELL_ZOOM } from '@bike/core/tiles/cells';
import type { Cell } from '@bike/core/tiles/cells';
import { Coverage } from '@bike/core/tiles/coverage';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import type { HttpPorts } from '../http/ports.ts';
import { onDemand } from '../on-demand.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import { openAreas, storedCellsOf } from './areas.ts';
import type { Area } from './areas.ts';
import { createDownloads } from './downloads.ts';
import type { Wait } from './downloads.ts';
import { estimateOf } from './estimate.ts';
import type { Estimate } from './estimate.ts';
import { filesOf, MAPS_FOLDER, TERRAIN_ZOOMS, terrainPath, tilePath } from './layout.ts';
import type { TileFile } from './layout.ts';
import type { MapPorts } from './ports.ts';
import { storeIn } from './store.ts';
import { createUpkeep } from './upkeep.ts';
import type { Upkeep } from './upkeep.ts';

export interface MapArea extends Area {
  /** What a wanted area is doing. */
  readonly activity: Wait | 'downloading' | 'queued' | 'retrying' | null;
}

interface TileAsking extends Job {
  /** Only on the rider's tap, since it tells the provider roughly where. */
  readonly mayFetch: boolean;
}

/** Null if it is not stored and may not be fetched. Rejects if fetching fails. */
type ReadTile = (
  tile: { readonly x: number; readonly y: number },
  asking: TileAsking,
) => Promise<Uint8Array | null>;

/** The downloaded map, which engines draw and the planner routes over. */
export interface Maps extends Upkeep {
  /** Without a closing slash. Null in a browser, whose engine uses `read`. */
  readonly folderUri: string | null;
  /** By a path of `layout.ts`. */
  read(path: string): Promise<Uint8Array | null>;
  readonly terrainTile: ReadTile;
  /** A vector tile of the last zoom. */
  readonly roadTile: ReadTile;
  /** This and `areas` give the same object until something changes. It does not grow with every tile. */
  readonly coverage: () => Coverage;
  readonly areas: () => readonly MapArea[];
  readonly subscribe: (listener: () => void) => () => void;
  estimate(cells: readonly Cell[]): Promise<Estimate>;
  /** Of all areas together, with shared tiles counted once. */
  readonly storedBytes: () => Promise<number>;
  close(): Promise<void>;
}

export async function openMaps(context: Context, ports: MapPorts & HttpPorts): Promise<Maps> {
  const store = storeIn(context.files, MAPS_FOLDER);
  const untilNextLaunch = storeIn(context.files, `${SCRATCH_FOLDER}/${MAPS_FOLDER}`);
  const { announce, subscribe } = createBroadcast();
  let listed: MapArea[] | null = null;
  let covered: Coverage | null = null;

  function onAreas(): void {
    listed = null;
    announce();
  }

  function onFiles(): void {
    covered = null;
    onAreas();
  }

  const openSource = onDemand(async () =>
    (await import('./source.ts')).createSource({ http: ports.http, clock: context.clock }, ports.mapSources),
  );

  const areas = await openAreas(context.db, onAreas);
  const downloads = createDownloads(context, { ...ports, areas, store, openSource, onTurn: onFiles });
  const upkeep = createUpkeep(context, { areas, store, downloads, onFiles });
  const coverage = (): Coverage => (covered ??= new Coverage(areas.all().flatMap(storedCellsOf)));

  function activityOf(area: Area): MapArea['activity'] {
    if (area.state !== 'wanted') return null;
    if (downloads.runningId() === area.id) return 'downloading';
    return downloads.waitOf(area) ?? (area.problem ? 'retrying' : 'queued');
  }

  async function read(path: string): Promise<Uint8Array | null> {
    const bytes = await store.read(path);
    const [z, x, y] = /^tiles\/(\d+)\/(\d+)\/(\d+)\./.exec(path)?.slice(1).map(Number) ?? [];
    if (!bytes && z <= CELL_ZOOM && coverage().hasTile({ z, x, y })) await upkeep.reportDamaged(path);
    return bytes;
  }

  async function readOrFetch(file: TileFile, { mayFetch, signal }: TileAsking): Promise<Uint8Array | null> {
    const stored = (await read(file.path)) ?? (await untilNextLaunch.read(file.path));
    if (stored || !mayFetch) return stored;
    const { bytes } = await (await openSource()).tile(file, { signal });
    // Keeping it only saves a request.
    await untilNextLaunch.write(file.path, bytes).catch(() => undefined);
    return bytes;
  }

  return {
    ...{ ...upkeep, read, coverage, subscribe },
    get folderUri() {
      return ports.mapDisk.folderUri();
    },
    terrainTile({ x, y }, asking) {
      const tile = { z: TERRAIN_ZOOMS.max, x, y };
      return readOrFetch({ kind: 'terrain', tile, path: terrainPath(tile) }, asking);
    },
    roadTile({ x, y }, asking) {
      const tile = { z: CELL_ZOOM, x, y };
      return readOrFetch({ kind: 'tiles', tile, path: tilePath(tile) }, asking);
    },
    areas: () => (listed ??= areas.all().map((area) => ({ ...area, activity: activityOf(area) }))),
    estimate: (cells) => estimateOf(cells, coverage(), context.placeNamer),
    async storedBytes() {
      const pace = pacer();
      let bytes = 0;
      for (const { path } of filesOf(areas.all().flatMap(storedCellsOf))) {
        bytes += await store.sizeOf(path);
        await pace();
      }
      return bytes;
    },
    close: () => downloads.close(),
  };
}
