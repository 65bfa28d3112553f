import type { ExpressionSpecification } from 'maplibre-gl';

export const is = (key: string, ...values: string[]): ExpressionSpecification => [
  'match',
  ['get', key],
  values,
  true,
  false,
];

/** Takes pairs of a zoom and the size at it. */
export const byZoom = (...stops: [zoom: number, size: number][]): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.4],
  ['zoom'],
  ...stops.flat(),
];

export const IS_LINE: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['LineString', 'MultiLineString'],
  true,
  false,
];
