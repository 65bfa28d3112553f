import type { Network } from '../backup/client/ports.ts';

export interface MapSources {
  /** OpenMapTiles: the address of a TileJSON, or a template with {z}, {x} and {y}. */
  readonly tiles: string;
  /** Terrarium PNGs, as such a template. */
  readonly terrain: string;
  /** A template with {fontstack} and {range}. */
  readonly glyphs: string;
  /** Without its ending. */
  readonly sprite: string;
  /** Null in a browser, which sends its own. */
  readonly userAgent: string | null;
}

export interface MapDisk {
  /** The maps folder's address, where a map engine reads files by itself. */
  folderUri(): string | null;
  freeBytes(): Promise<number>;
}

export interface MapPorts {
  readonly mapSources: MapSources;
  readonly mapDisk: MapDisk;
  readonly network: Network;
}
