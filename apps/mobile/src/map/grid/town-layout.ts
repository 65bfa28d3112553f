import { wrapLon } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { Place } from '@bike/logbook/places/ports';
import { ANCHORS, NO_INSETS } from '../model';
import type { Anchor, Insets, MapLine, MapMarker, Viewport } from '../model';
import { offsetOf, positionAt } from '../projection';
import { SCALE_BOX } from '../scale';
import { crosses, isInside, markerBox, overlap, strokesOf } from './boxes';
import type { Box } from './boxes';

/** A name beside its town's dot, or with the anchor `center`, a name alone. */
export interface TownLabel {
  readonly town: Place;
  readonly position: LatLon;
  readonly anchor: Anchor;
}

/** What town names keep clear of. */
export interface Obstacles {
  readonly lines: readonly MapLine[];
  readonly markers: readonly MapMarker[];
  readonly insets?: Insets;
  readonly hasLegend?: boolean;
}

export const DOT_PT = 7;
const SIDES = ['bottom', 'top', 'left', 'right'] as const;
/** Offsets on widening rings, nearest first. */
const NEARBY = [16, 32, 48, 64, 80].flatMap((radiusPt) =>
  Array.from({ length: 12 }, (_, hour) => ({
    x: radiusPt * Math.sin((hour * Math.PI) / 6),
    y: radiusPt * Math.cos((hour * Math.PI) / 6),
  })),
);
/** From farther out, a name that is moved would land in another country. */
const LEAST_NEARBY_ZOOM = 7;
const CHARACTER_PT = 7.5;
const NAME_HEIGHT_PT = 17;
const BETWEEN_TOWNS_PT = 16;
const SQUARE_POINTS_PER_TOWN = 14_000;

/**
 * Places as many names as fit, the largest town first, each where no line, pin or other name is. The largest tells
 * where the ride is, so if its dot has no room, its name stands alone at the nearest free spot.
 */
export function layOutTowns(towns: readonly Place[], view: Viewport, obstacles: Obstacles): TownLabel[] {
  const most = Math.ceil((view.width * view.height) / SQUARE_POINTS_PER_TOWN);
  const taken = [
    ...cornerBoxes(view, obstacles),
    ...obstacles.markers.map((marker) => markerBox(marker, view)),
  ];
  const strokes = strokesOf(obstacles.lines, view);
  const isFree = (box: Box): boolean =>
    isInside(box, view) &&
    !taken.some((other) => overlap(box, other)) &&
    !strokes.some((stroke) => crosses(stroke, box));

  const labels: TownLabel[] = [];
  for (const town of towns) {
    if (labels.length === most) break;
    const { x, y } = offsetOf(town, view);
    if (!isInside({ x, y, halfWidth: DOT_PT, halfHeight: DOT_PT }, view)) continue;
    const label = [
      ...SIDES.map((anchor): TownLabel => ({ town, position: town, anchor })),
      ...(labels.length === 0 && view.zoom >= LEAST_NEARBY_ZOOM ? NEARBY : []).map((by): TownLabel => {
        const { lat, lon } = positionAt({ x: x + by.x, y: y + by.y }, view);
        return { town, position: { lat, lon: wrapLon(lon) }, anchor: 'center' };
      }),
    ].find((candidate) => isFree(labelBox(candidate, view)));
    if (!label) continue;
    labels.push(label);
    const box = labelBox(label, view);
    taken.push({
      ...box,
      halfWidth: box.halfWidth + BETWEEN_TOWNS_PT,
      halfHeight: box.halfHeight + BETWEEN_TOWNS_PT,
    });
  }
  return labels;
}

function labelBox({ town, position, anchor }: TownLabel, view: Viewport): Box {
  const { x, y } = ANCHORS[anchor];
  const size = {
    width: town.name.length * CHARACTER_PT + 6 + (x === 0.5 ? 0 : DOT_PT),
    height: NAME_HEIGHT_PT + (y === 0.5 ? 0 : DOT_PT),
  };
  return markerBox({ position, anchor, size }, view);
}

/** The buttons at the top right, the scale at the bottom left, and any legend at the top left. */
function cornerBoxes({ width, height }: Viewport, { hasLegend, insets = NO_INSETS }: Obstacles): Box[] {
  const { top, right, bottom, left } = insets;
  return [
    { x: width / 2, y: -height / 2, halfWidth: right + 62, halfHeight: top + 116 },
    {
      x: -width / 2,
      y: height / 2,
      halfWidth: left + SCALE_BOX.left + SCALE_BOX.width,
      halfHeight: bottom + SCALE_BOX.bottom + SCALE_BOX.height,
    },
    ...(hasLegend ? [{ x: -width / 2, y: -height / 2, halfWidth: left + 240, halfHeight: top + 46 }] : []),
  ];
}
