import { CELL_ZOOM } from '@bike/core/tiles/cells';
import {
  GLYPH_TEMPLATE,
  SPRITE_BASE,
  TERRAIN_TEMPLATE,
  TERRAIN_ZOOMS,
  TILE_TEMPLATE,
} from '@bike/logbook/maps/layout';
import type { MapSources } from '@bike/logbook/maps/ports';
import type { RasterDEMSourceSpecification, VectorSourceSpecification } from 'maplibre-gl';

/** Engines name the source in what they report, which tells a damaged file from a provider that is away. */
export const SOURCE_IDS = {
  provider: 'openmaptiles',
  downloaded: 'downloaded',
  terrain: 'downloaded-terrain',
};

/** Where a style finds its streets, letters and icons. */
export interface StyleFiles {
  readonly sourceId: string;
  readonly source: VectorSourceSpecification;
  readonly glyphs: string;
  readonly sprite: string;
}

/* eslint-disable lingui/no-unlocalized-strings -- Markup, and names that licences prescribe. */
const link = (url: string, text: string): string => `<a href="${url}" target="_blank">${text}</a>`;
const MAP_CREDIT = [
  link('https://openfreemap.org', 'OpenFreeMap'),
  link('https://www.openmaptiles.org', '© OpenMapTiles'),
  link('https://www.openstreetmap.org/copyright', '© OpenStreetMap'),
].join(' ');
/** For a picture, which has no links. */
export const MAP_CREDIT_TEXT = 'OpenFreeMap © OpenMapTiles © OpenStreetMap contributors';
const TERRAIN_CREDIT = link('https://github.com/tilezen/joerd/blob/master/docs/attribution.md', 'Mapzen');
/* eslint-enable lingui/no-unlocalized-strings */

/** `tiles` is a template, or the address of a TileJSON that gives one. */
function streetsAt(tiles: string): VectorSourceSpecification {
  const address = tiles.includes('{z}') ? { tiles: [tiles], maxzoom: CELL_ZOOM } : { url: tiles };
  return { type: 'vector', ...address, attribution: MAP_CREDIT };
}

export function providerFiles({ tiles, glyphs, sprite }: MapSources): StyleFiles {
  return { sourceId: SOURCE_IDS.provider, source: streetsAt(tiles), glyphs, sprite };
}

export function downloadedFiles(folderUri: string): StyleFiles {
  return {
    sourceId: SOURCE_IDS.downloaded,
    source: streetsAt(`${folderUri}/${TILE_TEMPLATE}`),
    glyphs: `${folderUri}/${GLYPH_TEMPLATE}`,
    sprite: `${folderUri}/${SPRITE_BASE}`,
  };
}

/** Terrain has no other source, since asking for it would tell one more provider where the rider looks. */
export function downloadedTerrain(folderUri: string): RasterDEMSourceSpecification {
  return {
    type: 'raster-dem',
    tiles: [`${folderUri}/${TERRAIN_TEMPLATE}`],
    encoding: 'terrarium',
    tileSize: 256,
    minzoom: TERRAIN_ZOOMS.min,
    maxzoom: TERRAIN_ZOOMS.max,
    attribution: TERRAIN_CREDIT,
  };
}
