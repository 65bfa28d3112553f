import { FONT_STACKS } from '@bike/logbook/maps/layout';
import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { byZoom, is, IS_LINE } from './expressions';
import type { Palette } from './palette';

const [REGULAR, BOLD, ITALIC] = FONT_STACKS;
/** Only these keys have their letters downloaded. Another script stands beside the Latin, as on signposts. */
const NAME: ExpressionSpecification = [
  'case',
  ['has', 'name:nonlatin'],
  ['concat', ['get', 'name:latin'], ' ', ['get', 'name:nonlatin']],
  ['coalesce', ['get', 'name'], ['get', 'name:latin'], ['get', 'ref'], ''],
];

/** What a rider stops for. Icons are named as in OpenFreeMap's sprite. */
const STOPS = [
  { icon: 'bicycle', minzoom: 14, filter: is('class', 'bicycle') },
  { icon: 'drinking_water', minzoom: 14, filter: is('subclass', 'drinking_water') },
  { icon: 'campsite', minzoom: 13, filter: is('class', 'campsite') },
  {
    icon: 'railway',
    minzoom: 12,
    filter: ['all', is('class', 'railway'), is('subclass', 'station', 'halt')],
  },
] satisfies { icon: string; minzoom: number; filter: ExpressionSpecification }[];

/** The last has the first claim to room. */
export function labelLayers(source: string, palette: Palette): LayerSpecification[] {
  const label = (
    id: string,
    layer: string,
    color: keyof Palette,
    { layout, ...rest }: Partial<SymbolLayerSpecification>,
  ): SymbolLayerSpecification => ({
    ...{ id, type: 'symbol', source, 'source-layer': layer, ...rest },
    layout: { 'text-field': NAME, 'text-font': [REGULAR], 'text-size': 12, 'text-max-width': 8, ...layout },
    paint: { 'text-color': palette[color], 'text-halo-color': palette.halo, 'text-halo-width': 1.4 },
  });
  const place = (classes: string[], size: number, font: string, zooms: object): SymbolLayerSpecification =>
    label(`${classes[0]}-name`, 'place', font === BOLD ? 'place' : 'label', {
      ...{ ...zooms, filter: is('class', ...classes) },
      layout: { 'text-font': [font], 'text-size': byZoom([4, 0.75 * size], [12, size]), 'text-padding': 8 },
    });

  return [
    label('river-name', 'waterway', 'waterLabel', {
      minzoom: 13,
      layout: { 'symbol-placement': 'line', 'text-font': [ITALIC] },
    }),
    label('lake-name', 'water_name', 'waterLabel', {
      filter: ['!', IS_LINE],
      layout: { 'text-font': [ITALIC] },
    }),
    label('peak-name', 'mountain_peak', 'label', {
      ...{ minzoom: 11, filter: ['!', IS_LINE] },
      layout: { 'text-font': [ITALIC], 'text-size': 11, 'text-padding': 16 },
    }),
    label('street-name', 'transportation_name', 'label', {
      minzoom: 13,
      layout: { 'symbol-placement': 'line', 'text-size': byZoom([13, 10], [15, 12], [19, 15]) },
    }),
    place(['hamlet', 'suburb', 'quarter', 'neighbourhood'], 12, REGULAR, { minzoom: 12, maxzoom: 16 }),
    ...STOPS.map(({ icon, minzoom, filter }) =>
      label(icon, 'poi', 'label', {
        ...{ minzoom, filter },
        layout: {
          'icon-image': icon,
          'text-field': ['step', ['zoom'], '', minzoom + 2, NAME],
          ...{ 'text-size': 11, 'text-anchor': 'top', 'text-offset': [0, 1.1], 'text-optional': true },
        },
      }),
    ),
    place(['village'], 13, REGULAR, { minzoom: 9, maxzoom: 16 }),
    place(['town'], 14, BOLD, { minzoom: 6, maxzoom: 15 }),
    place(['city'], 17, BOLD, { minzoom: 3, maxzoom: 14 }),
    place(['country'], 16, BOLD, { maxzoom: 7 }),
  ];
}
