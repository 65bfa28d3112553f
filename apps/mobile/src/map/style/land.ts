import type { ExpressionSpecification, FillLayerSpecification, LayerSpecification } from 'maplibre-gl';
import { byZoom, is } from './expressions';
import type { Palette } from './palette';

/** `relief` lies over the land and under the water, whose bed the terrain also has. */
export function landLayers(
  source: string,
  palette: Palette,
  relief: LayerSpecification[],
): LayerSpecification[] {
  const fill = (
    color: keyof Palette,
    layer: string,
    filter?: ExpressionSpecification,
  ): FillLayerSpecification => ({
    ...{ id: `${layer}-${color}`, type: 'fill', source, 'source-layer': layer },
    ...(filter && { filter }),
    paint: { 'fill-color': palette[color] },
  });
  const isAboveGround: ExpressionSpecification = ['!', is('brunnel', 'tunnel')];
  return [
    fill('built', 'landuse', is('class', 'residential', 'commercial', 'industrial', 'retail', 'railway')),
    fill('grass', 'landuse', is('class', 'cemetery', 'pitch', 'playground', 'recreation_ground')),
    fill('grass', 'landcover', is('class', 'grass', 'wetland')),
    fill('bare', 'landcover', is('class', 'sand', 'rock', 'ice')),
    fill('wood', 'landcover', is('class', 'wood')),
    ...relief,
    {
      ...{ id: 'waterway', type: 'line', source, 'source-layer': 'waterway', filter: isAboveGround },
      paint: { 'line-color': palette.water, 'line-width': byZoom([8, 0.6], [14, 1.6], [19, 8]) },
    },
    fill('water', 'water', isAboveGround),
    { ...fill('building', 'building'), minzoom: 14 },
    {
      ...{ id: 'border', type: 'line', source, 'source-layer': 'boundary' },
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      paint: { 'line-color': palette.border, 'line-width': byZoom([2, 0.6], [12, 2]) },
    },
  ];
}

export function hillshadeLayer(source: string, palette: Palette): LayerSpecification {
  return {
    ...{ id: 'hillshade', type: 'hillshade', source, minzoom: 7 },
    paint: {
      // Fainter close up, where one height stands for many points of the screen.
      'hillshade-exaggeration': byZoom([12, 0.5], [17, 0.2]),
      'hillshade-shadow-color': palette.shadow,
      'hillshade-accent-color': palette.shadow,
      'hillshade-highlight-color': palette.highlight,
    },
  };
}
