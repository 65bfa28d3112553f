import type { Maps } from '@bike/logbook/maps/maps';
import type { Map as GlMap, Tile, VectorTileSource } from 'maplibre-gl';
import { isDownloadedSource, reportUndrawn } from '../downloaded/damage';
import { STYLE_RETRY_MS } from './contract';
import type { EngineProps } from './contract';
import { isOverlay } from './maplibre-overlays';

/** Tells how the provider's tiles are doing, and which downloaded ones cannot be drawn. */
export function watchSources(
  map: GlMap,
  maps: Maps,
  props: () => Pick<EngineProps, 'onTilesLoaded' | 'onTilesFailed'>,
): void {
  /** maplibre-gl asks only once for a source's TileJSON. */
  function askAgainLater(sourceId: string): void {
    const timer = setTimeout(() => {
      const source = map.getSource<VectorTileSource>(sourceId);
      if (source?.url) source.setUrl(source.url);
    }, STYLE_RETRY_MS);
    map.on('remove', () => clearTimeout(timer));
  }

  map.on('sourcedata', ({ sourceId, tile }) => {
    if (tile && !isOverlay(sourceId) && !isDownloadedSource(sourceId)) props().onTilesLoaded();
  });
  map.on('error', (event) => {
    const { sourceId, tile } = event as { sourceId?: string; tile?: Tile };
    // A missing icon or font leaves the map usable.
    if (sourceId === undefined || isOverlay(sourceId)) return;
    if (!isDownloadedSource(sourceId)) {
      props().onTilesFailed();
      if (!tile) askAgainLater(sourceId);
    } else if (tile) reportUndrawn(maps, sourceId, tile.tileID.canonical);
  });
}
