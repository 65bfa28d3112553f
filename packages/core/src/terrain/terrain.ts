import { decode } from 'fast-png';
import type { LatLon } from '../geo/distance.ts';
import { mercatorY } from '../geo/mercator.ts';
import type { Pace } from '../pace.ts';

export const TERRAIN_ZOOM = 12;
const TILE_PIXELS = 256;
const WORLD_PIXELS = TILE_PIXELS * 2 ** TERRAIN_ZOOM;
const KEPT_TILES = 32;
const POSITIONS_PER_STEP = 2_000;

/** A Terrarium PNG of zoom 12, or null where there is none. */
export type TerrainTiles = (tile: { readonly x: number; readonly y: number }) => Promise<Uint8Array | null>;

/** The ground's height anywhere, from terrain tiles. It keeps the latest few decoded. */
export class Terrain {
  private readonly tiles: TerrainTiles;
  private readonly decoded = new Map<number, Float32Array | null>();

  constructor(tiles: TerrainTiles) {
    this.tiles = tiles;
  }

  /** NaN where the tile is missing or damaged. */
  readonly heightsM = async (positions: readonly LatLon[], pace?: Pace): Promise<Float64Array> => {
    const heightsM = new Float64Array(positions.length);
    // A tile that was missing may be there by the next call.
    for (const [key, pixels] of this.decoded) if (!pixels) this.decoded.delete(key);
    for (let i = 0; i < positions.length; i++) {
      const x = ((positions[i].lon + 180) / 360) * WORLD_PIXELS;
      const y = mercatorY(positions[i].lat) * WORLD_PIXELS;
      const tile = { x: Math.floor(x / TILE_PIXELS), y: Math.floor(y / TILE_PIXELS) };
      const key = tile.x * 2 ** TERRAIN_ZOOM + tile.y;
      if (!this.decoded.has(key)) await this.load(key, tile, pace);
      else if (i % POSITIONS_PER_STEP === 0) await pace?.();
      const pixels = this.decoded.get(key);
      heightsM[i] = pixels
        ? between(pixels, x - tile.x * TILE_PIXELS - 0.5, y - tile.y * TILE_PIXELS - 0.5)
        : NaN;
    }
    return heightsM;
  };

  private async load(key: number, tile: { x: number; y: number }, pace?: Pace): Promise<void> {
    const png = await this.tiles(tile);
    await pace?.();
    const [oldest] = this.decoded.keys();
    if (this.decoded.size >= KEPT_TILES) this.decoded.delete(oldest);
    this.decoded.set(key, png && decodeTerrarium(png));
  }
}

/** Null for anything but such a tile. */
function decodeTerrarium(png: Uint8Array): Float32Array | null {
  try {
    const { data, channels, width, height } = decode(png);
    if (width !== TILE_PIXELS || height !== TILE_PIXELS || channels < 3) return null;
    const heightsM = new Float32Array(TILE_PIXELS ** 2);
    for (let i = 0, at = 0; i < heightsM.length; i++, at += channels)
      heightsM[i] = data[at] * 256 + data[at + 1] + data[at + 2] / 256 - 32_768;
    return heightsM;
  } catch {
    return null;
  }
}

/** Bilinear. In the outer half pixel the slope goes on, which spares the neighbouring tile. */
function between(pixels: Float32Array, x: number, y: number): number {
  const column = Math.min(Math.max(Math.floor(x), 0), TILE_PIXELS - 2);
  const row = Math.min(Math.max(Math.floor(y), 0), TILE_PIXELS - 2);
  const at = row * TILE_PIXELS + column;
  const top = pixels[at] + (x - column) * (pixels[at + 1] - pixels[at]);
  const bottom =
    pixels[at + TILE_PIXELS] + (x - column) * (pixels[at + TILE_PIXELS + 1] - pixels[at + TILE_PIXELS]);
  return top + (y - row) * (bottom - top);
}
