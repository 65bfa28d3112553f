import type { Tile } from '@bike/core/tiles/cells';
import { glyphRangesOf } from '@bike/core/tiles/letters';
import { terrainPath, tilePath } from '@bike/logbook/maps/layout';
import type { Maps } from '@bike/logbook/maps/maps';
import { SOURCE_IDS } from '../style/files';

export function isDownloadedSource(sourceId: string): boolean {
  return sourceId === SOURCE_IDS.downloaded || sourceId === SOURCE_IDS.terrain;
}

/** For a downloaded tile that an engine could not draw. Its area then offers to fetch it again. */
export function reportUndrawn(maps: Maps, sourceId: string, tile: Tile): void {
  // The map goes on without the tile either way, and the next failure reports it again.
  report(maps, sourceId, tile).catch(() => undefined);
}

async function report(maps: Maps, sourceId: string, tile: Tile): Promise<void> {
  if (sourceId === SOURCE_IDS.terrain) return maps.reportDamaged(terrainPath(tile));
  // Reporting deletes it, and a whole tile also fails over its letters or icons.
  const bytes = await maps.read(tilePath(tile));
  if (bytes && !glyphRangesOf(bytes)) await maps.reportDamaged(tilePath(tile));
}
