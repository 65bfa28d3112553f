import type { Place } from '@bike/logbook/places/ports';
import { ANCHORS } from '../model';
import type { Anchor, MapLine, MapMarker, Viewport } from '../model';
import { offsetOf } from '../projection';
import type { ScreenPoint } from '../projection';

/** In points from the middle of the map. */
interface Box extends ScreenPoint {
  readonly halfWidth: number;
  readonly halfHeight: number;
}

export interface TownLabel {
  readonly town: Place;
  readonly anchor: Exclude<Anchor, 'center'>;
  /** Between the dot and the name. */
  readonly gapPt: number;
}

/** What town names keep clear of. */
export interface Obstacles {
  readonly lines: readonly MapLine[];
  readonly markers: readonly MapMarker[];
}

const placings = (...gapsPt: number[]): Omit<TownLabel, 'town'>[] =>
  gapsPt.flatMap((gapPt) =>
    (['bottom', 'top', 'left', 'right'] as const).map((anchor) => ({ anchor, gapPt })),
  );
const BESIDE = placings(1);
/** The largest town tells where the ride is, so its name may stand off, clear of the pins on it, or lie across the route. */
const BESIDE_OR_OFF = placings(1, 15, 30);
export const DOT_PT = 7;
const CHARACTER_PT = 7;
const BETWEEN_TOWNS_PT = 16;
const SQUARE_POINTS_PER_TOWN = 14_000;
const LINE_STEP_PT = 10;
/** More than this is a heatmap, which covers every town worth naming. */
const MOST_LINE_POINTS = 6000;

/** Places as many names as fit, the largest town first, each on a side of its dot where nothing else is. */
export function layOutTowns(towns: readonly Place[], view: Viewport, obstacles: Obstacles): TownLabel[] {
  const most = Math.ceil((view.width * view.height) / SQUARE_POINTS_PER_TOWN);
  const taken = [...cornerBoxes(view), ...obstacles.markers.map((marker) => markerBox(marker, view))];
  const route = lineBoxes(obstacles.lines, view);
  const labels: TownLabel[] = [];
  for (const town of towns) {
    if (labels.length === most) break;
    if (!isInside({ ...offsetOf(town, view), halfWidth: DOT_PT, halfHeight: DOT_PT }, view)) continue;
    const isLargest = labels.length === 0;
    const free = (isLargest ? BESIDE_OR_OFF : BESIDE)
      .map((placing) => ({ ...placing, box: nameBox({ town, ...placing }, view) }))
      .filter(({ box }) => isInside(box, view) && !taken.some((other) => overlap(box, other)));
    const spot =
      free.find(({ box }) => !route.some((other) => overlap(box, other))) ?? (isLargest && free[0]);
    if (!spot) continue;
    labels.push({ town, anchor: spot.anchor, gapPt: spot.gapPt });
    taken.push({
      ...spot.box,
      halfWidth: spot.box.halfWidth + BETWEEN_TOWNS_PT,
      halfHeight: spot.box.halfHeight + BETWEEN_TOWNS_PT,
    });
  }
  return labels;
}

function nameBox({ town, anchor, gapPt }: TownLabel, view: Viewport): Box {
  const { x, y } = offsetOf(town, view);
  const halfWidth = (town.name.length * CHARACTER_PT) / 2 + 2;
  const halfHeight = 7;
  const [awayX, awayY] = [1 - 2 * ANCHORS[anchor].x, 1 - 2 * ANCHORS[anchor].y];
  return {
    x: x + awayX * (halfWidth + DOT_PT + gapPt),
    y: y + awayY * (halfHeight + DOT_PT + gapPt),
    halfWidth,
    halfHeight,
  };
}

function markerBox({ position, anchor }: MapMarker, view: Viewport): Box {
  const { x, y } = offsetOf(position, view);
  return anchor === 'bottom'
    ? { x, y: y - 22, halfWidth: 36, halfHeight: 22 }
    : { x, y, halfWidth: 14, halfHeight: 14 };
}

/** The buttons at the top right, and the scale at the bottom left. */
function cornerBoxes({ width, height }: Viewport): Box[] {
  return [
    { x: width / 2, y: -height / 2, halfWidth: 62, halfHeight: 116 },
    { x: -width / 2, y: height / 2, halfWidth: 116, halfHeight: 38 },
  ];
}

function lineBoxes(lines: readonly MapLine[], view: Viewport): Box[] {
  const paths = lines.flatMap((line) => line.paths);
  if (paths.reduce((points, path) => points + path.length, 0) > MOST_LINE_POINTS) return [];
  const boxes: Box[] = [];
  for (const path of paths) {
    let last: ScreenPoint | undefined;
    for (const [lon, lat] of path) {
      const to = offsetOf({ lat, lon }, view);
      const from = last ?? to;
      const steps = last
        ? Math.min(Math.floor(Math.hypot(to.x - from.x, to.y - from.y) / LINE_STEP_PT), 100)
        : 1;
      for (let step = 1; step <= steps; step++) {
        const [x, y] = [from.x + ((to.x - from.x) * step) / steps, from.y + ((to.y - from.y) * step) / steps];
        boxes.push({ x, y, halfWidth: 4, halfHeight: 4 });
      }
      if (steps > 0) last = to;
    }
  }
  return boxes.filter((box) => isInside(box, view));
}

function isInside({ x, y, halfWidth, halfHeight }: Box, { width, height }: Viewport): boolean {
  return Math.abs(x) + halfWidth < width / 2 && Math.abs(y) + halfHeight < height / 2;
}

function overlap(a: Box, b: Box): boolean {
  return Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth && Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;
}
