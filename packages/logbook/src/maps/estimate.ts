import { CELL_ZOOM } from '@bike/core/tiles/cells';
import type { Cell } from '@bike/core/tiles/cells';
import type { Coverage } from '@bike/core/tiles/coverage';
import { filesOf } from './layout.ts';
import type { TileFile } from './layout.ts';
import { PART_TILES, USABLE_PART_BYTES } from './terms.ts';

/** About 220 by 220 km in central Europe, or the corridor of 8,000 km. */
export const MOST_CELLS = 20_000;

const CELL_BYTES = 50_000;
const WIDER_TILE_BYTES = 150_000;
const TERRAIN_BYTES = 100_000;
const ICON_AND_LETTER_BYTES = 1_000_000;

export interface Estimate {
  /** Of what is not stored yet. */
  readonly bytes: number;
  readonly parts: number;
}

/** Made without asking the provider, which hears of a place only once the rider downloads it. */
export function estimateOf(cells: readonly Cell[], stored: Coverage): Estimate {
  const bytesOf = ({ kind, tile }: TileFile): number =>
    kind === 'terrain' ? TERRAIN_BYTES : tile.z === CELL_ZOOM ? CELL_BYTES : WIDER_TILE_BYTES;
  const missing = filesOf(cells).filter(({ tile }) => !stored.hasTile(tile));
  const bytes = missing.reduce(
    (sum, file) => sum + bytesOf(file),
    stored.isEmpty ? ICON_AND_LETTER_BYTES : 0,
  );
  return { bytes, parts: Math.ceil(Math.max(bytes / USABLE_PART_BYTES, missing.length / PART_TILES)) };
}
