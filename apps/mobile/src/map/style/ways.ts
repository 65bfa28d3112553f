import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import { byZoom, is, IS_LINE } from './expressions';
import type { Palette } from './palette';

interface Way {
  readonly id: string;
  readonly filter: ExpressionSpecification;
  readonly color: keyof Palette;
  readonly minzoom: number;
  /** In points at zoom 15, at which Record opens. */
  readonly width: number;
  readonly dashes?: number[];
  readonly hasCasing?: boolean;
}

const IS_CYCLEWAY: ExpressionSpecification = [
  'all',
  is('class', 'path', 'track'),
  ['any', is('subclass', 'cycleway'), is('bicycle', 'designated')],
];
/** A track or a trail whose surface nobody has noted is seldom paved. */
const IS_UNPAVED: ExpressionSpecification = [
  'any',
  is('surface', 'unpaved'),
  [
    'all',
    ['any', is('class', 'track'), is('subclass', 'path', 'bridleway')],
    ['!', IS_CYCLEWAY],
    ['!', is('surface', 'paved')],
  ],
];
const MAIN_ROADS = ['trunk', 'primary', 'secondary'];
const STREETS = ['tertiary', 'minor', 'busway'];
const LANES = ['service', 'track'];
const CASING_PT = 0.8;
const UNPAVED_DASHES = [2.2, 1.2];

const paved = (...classes: string[]): ExpressionSpecification => [
  'all',
  is('class', ...classes),
  ['!', IS_UNPAVED],
];
const unpaved = (...classes: string[]): ExpressionSpecification => [
  'all',
  is('class', ...classes),
  IS_UNPAVED,
];

/** Lowest first. Motorways are grey and low, as they are of no use to a rider. */
const WAYS: readonly Way[] = [
  { id: 'ferry', filter: is('class', 'ferry'), color: 'waterLabel', minzoom: 10, width: 1, dashes: [4, 4] },
  {
    ...{ id: 'footway', color: 'footway', minzoom: 14, width: 1, dashes: [1.5, 1.5] },
    filter: ['all', paved('path'), ['!', is('subclass', 'platform', 'corridor')]],
  },
  { id: 'trail', filter: unpaved('path'), color: 'unpaved', minzoom: 13, width: 1.2, dashes: UNPAVED_DASHES },
  { id: 'motorway', filter: is('class', 'motorway'), color: 'motorway', minzoom: 5, width: 6 },
  { id: 'lane', filter: paved(...LANES), color: 'street', minzoom: 13, width: 2.4, hasCasing: true },
  { id: 'street', filter: paved(...STREETS), color: 'street', minzoom: 10, width: 4.5, hasCasing: true },
  { id: 'main-road', filter: paved(...MAIN_ROADS), color: 'mainRoad', minzoom: 6, width: 7, hasCasing: true },
  {
    ...{ id: 'unpaved-road', color: 'unpaved', minzoom: 6, width: 2.2, dashes: UNPAVED_DASHES },
    filter: unpaved(...MAIN_ROADS, ...STREETS, ...LANES),
  },
  {
    ...{ id: 'rail', color: 'rail', minzoom: 9, width: 1.4 },
    filter: ['all', is('class', 'rail'), ['!', ['has', 'service']]],
  },
  {
    ...{ id: 'unpaved-cycleway', color: 'cycleway', minzoom: 11, width: 2.2, dashes: UNPAVED_DASHES },
    filter: IS_UNPAVED,
  },
  { id: 'cycleway', filter: ['!', IS_UNPAVED], color: 'cycleway', minzoom: 11, width: 2.2 },
];

export function wayLayers(source: string, palette: Palette): LineLayerSpecification[] {
  const line = ({ id, filter, color, minzoom, width, dashes }: Way, edgePt = 0): LineLayerSpecification => ({
    ...{ id, type: 'line', source, 'source-layer': 'transportation', minzoom },
    filter: ['all', IS_LINE, filter, color === 'cycleway' ? IS_CYCLEWAY : ['!', IS_CYCLEWAY]],
    layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
    paint: {
      'line-color': palette[color],
      'line-width': byZoom(
        [6, 0.1 * width + edgePt / 2],
        [12, 0.35 * width + edgePt],
        [15, width + 2 * edgePt],
        [19, 4 * width + 2 * edgePt],
      ),
      'line-opacity': ['case', is('brunnel', 'tunnel'), 0.4, 1],
      ...(dashes && { 'line-dasharray': dashes }),
    },
  });
  const casings = WAYS.filter(({ hasCasing }) => hasCasing).map((way) =>
    line({ ...way, id: `${way.id}-casing`, color: 'casing' }, CASING_PT),
  );
  return [...casings, ...WAYS.map((way) => line(way))];
}
