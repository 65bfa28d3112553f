import type { RasterDEMSourceSpecification, StyleSpecification } from 'maplibre-gl';
import { SOURCE_IDS } from './files';
import type { StyleFiles } from './files';
import { labelLayers } from './labels';
import { hillshadeLayer, landLayers } from './land';
import { PALETTES } from './palette';
import { wayLayers } from './ways';

interface Look {
  readonly scheme: keyof typeof PALETTES;
  readonly groundColor: string;
}

/** The app's own map, for tiles in the OpenMapTiles schema. */
export function cyclingStyle(
  { scheme, groundColor }: Look,
  { sourceId, source, glyphs, sprite }: StyleFiles,
  terrain: RasterDEMSourceSpecification | null,
): StyleSpecification {
  const palette = PALETTES[scheme];
  return {
    version: 8,
    glyphs,
    sprite,
    sources: { [sourceId]: source, ...(terrain && { [SOURCE_IDS.terrain]: terrain }) },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': groundColor } },
      ...landLayers(sourceId, palette, terrain ? [hillshadeLayer(SOURCE_IDS.terrain, palette)] : []),
      ...wayLayers(sourceId, palette),
      ...labelLayers(sourceId, palette),
    ],
  };
}
