import { offsetByM, wrapLon } from '@bike/core/geo/distance';
import type { Feature, Geometry } from 'geojson';
import type { FillLayerSpecification, LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapCircle, Path } from '../model';
import { CASING_PT, CIRCLE_FILL_OPACITY, CIRCLE_OUTLINE_PT, DASH_PATTERN } from './contract';
import type { DrawnLine } from './contract';

export type OverlayLayer = LineLayerSpecification | FillLayerSpecification;

/** One source and its layers, for maplibre-gl and MapLibre Native alike. */
export interface Overlay {
  readonly id: string;
  /** The same object for as long as the geometry is, so that engines can skip it. */
  readonly data: Feature;
  readonly layers: readonly OverlayLayer[];
}

const PREFIX = 'overlay:';
const CIRCLE_CORNERS = 72;
const features = new WeakMap<object, Feature>();

/** Lowest first. */
export function overlaysOf(lines: readonly DrawnLine[], circles: readonly MapCircle[]): Overlay[] {
  return [...circles.map(circleOverlay), ...lines.map(lineOverlay)];
}

export function isOverlay(sourceId: string): boolean {
  return sourceId.startsWith(PREFIX);
}

export function haveSameLayers(a: Overlay, b: Overlay): boolean {
  return JSON.stringify(a.layers) === JSON.stringify(b.layers);
}

/** A style that needs no network, for before the provider's arrives and for when it never does. */
export function blankStyle(groundColor: string): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'blank-ground', type: 'background', paint: { 'background-color': groundColor } }],
  };
}

function lineOverlay(line: DrawnLine): Overlay {
  const source = `${PREFIX}line:${line.id}`;
  const opacity = line.opacity ?? 1;
  const stroke: OverlayLayer = {
    id: source,
    type: 'line',
    source,
    layout: { 'line-join': 'round', 'line-cap': line.dashed ? 'butt' : 'round' },
    paint: {
      'line-color': line.color,
      'line-width': line.width,
      'line-opacity': opacity,
      ...(line.dashed && { 'line-dasharray': [...DASH_PATTERN] }),
    },
  };
  const casing = (color: string): OverlayLayer => ({
    id: `${source}:casing`,
    type: 'line',
    source,
    // A round cap would cut into the line beneath where one carries on from another.
    layout: { 'line-join': 'round', 'line-cap': 'butt' },
    paint: { 'line-color': color, 'line-width': line.width + 2 * CASING_PT, 'line-opacity': opacity },
  });
  return {
    id: source,
    data: featureOf(line.paths, () => ({ type: 'MultiLineString', coordinates: [...line.paths] })),
    layers: line.casingColor ? [casing(line.casingColor), stroke] : [stroke],
  };
}

function circleOverlay(circle: MapCircle): Overlay {
  const source = `${PREFIX}circle:${circle.id}`;
  return {
    id: source,
    data: featureOf(circle, () => ({ type: 'Polygon', coordinates: [ringOf(circle)] })),
    layers: [
      {
        id: source,
        type: 'fill',
        source,
        paint: { 'fill-color': circle.color, 'fill-opacity': CIRCLE_FILL_OPACITY },
      },
      {
        id: `${source}:outline`,
        type: 'line',
        source,
        paint: { 'line-color': circle.color, 'line-width': CIRCLE_OUTLINE_PT },
      },
    ],
  };
}

function ringOf({ centre, radiusM }: MapCircle): Path {
  return Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
    const { lat, lon } = offsetByM(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    return [centre.lon + wrapLon(lon - centre.lon), lat];
  });
}

function featureOf(owner: object, makeGeometry: () => Geometry): Feature {
  const feature = features.get(owner) ?? { type: 'Feature', properties: {}, geometry: makeGeometry() };
  features.set(owner, feature);
  return feature;
}
