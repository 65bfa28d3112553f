import type { Maps } from './maps.ts';
import { hasRoom, takeRequest } from './terms.ts';

type ReadTile = (tile: { readonly x: number; readonly y: number }) => Promise<Uint8Array | null>;

export interface TileReader {
  readonly map: ReadTile;
  readonly terrain: ReadTile;
  /** After a failure only stored tiles are read, so that no signal costs one time-out and not hundreds. This tries again. */
  reconnect(): void;
}

/** Tiles for one piece of work that a rider started, within what the provider allows for that. Null for one that cannot be had. */
export function tileReader(maps: Maps, mayFetch: () => { map: boolean; terrain: boolean }): TileReader {
  const used = { partTiles: 0, partBytes: 0 };
  /** By kind, since terrain has a provider of its own. */
  const failed = new Set<'map' | 'terrain'>();
  const reading =
    (kind: 'map' | 'terrain', read: Maps['roadTile']): ReadTile =>
    async (tile) => {
      const stored = await read(tile, { mayFetch: false });
      if (stored || failed.has(kind) || !hasRoom(used) || !mayFetch()[kind]) return stored;
      takeRequest(used);
      const bytes = await read(tile, { mayFetch: true }).catch(() => null);
      if (!bytes) failed.add(kind);
      used.partBytes += bytes?.length ?? 0;
      return bytes;
    };
  return {
    map: reading('map', maps.roadTile),
    terrain: reading('terrain', maps.terrainTile),
    reconnect: () => failed.clear(),
  };
}
