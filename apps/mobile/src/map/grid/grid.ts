import type { Bounds } from '@bike/core/geo/bounds';
import { METRES_PER_DEGREE, lonScaleAt } from '@bike/core/geo/distance';
import type { Path, Viewport } from '../model';
import { boundsInView, offsetOf, positionAt } from '../projection';

/** How much more than the view is prepared, so that a pan does not run off the grid. */
const VIEWS_COVERED = 3;
/** A line is drawn in pieces, since some engines take the short way round between two points. */
const PIECES = [0, 0.25, 0.5, 0.75, 1];
const ORIGIN = { lat: 0, lon: 0 };

/** The view rounded to steps, so that what is drawn for it changes seldom while the map follows a rider. */
export function coarseView({ centre, zoom, width, height }: Viewport): Viewport {
  const world = { centre: ORIGIN, zoom: Math.round(zoom * 4) / 4 };
  const stepPt = Math.min(width, height) / 4;
  const { x, y } = offsetOf(centre, world);
  const snapped = { x: Math.round(x / stepPt) * stepPt, y: Math.round(y / stepPt) * stepPt };
  return { centre: positionAt(snapped, world), zoom: world.zoom, width, height };
}

/** Lines `spacingM` apart, fixed to the ground. */
export function gridPaths(view: Viewport, spacingM: number): Path[] {
  const { south, west, north, east }: Bounds = boundsInView(view, VIEWS_COVERED);
  const latStep = spacingM / METRES_PER_DEGREE;
  // By the whole degree, or the meridians would slide as the rider goes north.
  const lonStep = latStep / lonScaleAt(Math.round(view.centre.lat));
  return [
    ...multiples(latStep, south, north).map((lat): Path =>
      PIECES.map((part) => [west + part * (east - west), lat]),
    ),
    ...multiples(lonStep, west, east).map((lon): Path => [
      [lon, south],
      [lon, north],
    ]),
  ];
}

function multiples(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, i) => (first + i) * step);
}
