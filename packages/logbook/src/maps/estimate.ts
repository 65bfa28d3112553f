import { boundsOf } from '@bike/core/geo/bounds';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { boundsOfCell, CELL_ZOOM, cellsIn } from '@bike/core/tiles/cells';
import type { Cell } from '@bike/core/tiles/cells';
import type { Coverage } from '@bike/core/tiles/coverage';
import type { Place, PlaceNamer } from '../places/ports.ts';
import { filesOf } from './layout.ts';
import type { TileFile } from './layout.ts';
import { PART_TILES, USABLE_PART_BYTES } from './terms.ts';

/** About 220 by 220 km in central Europe. */
export const MOST_CELLS = 20_000;

const EMPTY_LAND_BYTES = 25_000;
const WIDER_TILE_BYTES = 200_000;
const TERRAIN_BYTES = 100_000;
const ICON_AND_LETTER_BYTES = 1_000_000;
/** Buildings and shops are most of a tile. This gives central Amsterdam its 600 KB. */
const BYTES_PER_INHABITANT = 28;
const CENTRE_INHABITANTS_PER_M2 = 0.01;
const LEAST_SPREAD_M = 1_000;
const TOWNS = 200;
/** A city's outskirts reach into an area from so far away. */
const MARGIN_DEGREES = 0.2;

export interface Estimate {
  /** Of what is not stored yet. */
  readonly bytes: number;
  readonly parts: number;
}

function middleOf(cell: Cell): { lat: number; lon: number } {
  const { south, west, north, east } = boundsOfCell(cell);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Those of its people who live in these cells, if it thins out like a bell curve. */
function inhabitantsIn(cells: ReadonlySet<Cell>, town: Place): number {
  const spreadM = Math.max(
    Math.sqrt(town.population / (2 * Math.PI * CENTRE_INHABITANTS_PER_M2)),
    LEAST_SPREAD_M,
  );
  const corners = [-3, 3].map((side) => offsetByM(town, side * spreadM, side * spreadM));
  let [inside, all] = [0, 0];
  for (const cell of cellsIn(
    boundsOf({ lat: corners.map(({ lat }) => lat), lon: corners.map(({ lon }) => lon) }),
  )) {
    const weight = Math.exp(-((distanceBetweenM(town, middleOf(cell)) / spreadM) ** 2) / 2);
    all += weight;
    if (cells.has(cell)) inside += weight;
  }
  return (town.population * inside) / all;
}

async function inhabitantsOf(cells: readonly Cell[], placeNamer: PlaceNamer): Promise<number> {
  if (cells.length === 0) return 0;
  const middles = cells.map(middleOf);
  const box = boundsOf({ lat: middles.map(({ lat }) => lat), lon: middles.map(({ lon }) => lon) });
  const [south, west] = [box.south - MARGIN_DEGREES, box.west - MARGIN_DEGREES];
  const [north, east] = [box.north + MARGIN_DEGREES, box.east + MARGIN_DEGREES];
  const wanted = new Set(cells);
  const towns = await placeNamer.largestWithin({ south, west, north, east }, TOWNS);
  return towns.reduce((sum, town) => sum + inhabitantsIn(wanted, town), 0);
}

/** Made without asking the provider, which hears of a place only once the rider downloads it. */
export async function estimateOf(
  cells: readonly Cell[],
  stored: Coverage,
  placeNamer: PlaceNamer,
): Promise<Estimate> {
  const bytesOf = ({ kind, tile }: TileFile): number =>
    kind === 'terrain' ? TERRAIN_BYTES : tile.z === CELL_ZOOM ? EMPTY_LAND_BYTES : WIDER_TILE_BYTES;
  const newCells = cells.filter((cell) => !stored.hasCell(cell));
  const missing = filesOf(newCells).filter(({ tile }) => !stored.hasTile(tile));
  const bytes =
    missing.reduce((sum, file) => sum + bytesOf(file), stored.isEmpty ? ICON_AND_LETTER_BYTES : 0) +
    Math.round((await inhabitantsOf(newCells, placeNamer)) * BYTES_PER_INHABITANT);
  return { bytes, parts: Math.ceil(Math.max(bytes / USABLE_PART_BYTES, missing.length / PART_TILES)) };
}
