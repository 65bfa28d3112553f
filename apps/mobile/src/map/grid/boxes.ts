import { CASING_PT } from '../engines/contract';
import { ANCHORS } from '../model';
import type { MapLine, MapMarker, Path, Size, Viewport } from '../model';
import { boundsOfPath, countPoints } from '../paths';
import { offsetOf } from '../projection';
import type { ScreenPoint } from '../projection';

/** In points from the middle of the map. */
export interface Box extends ScreenPoint {
  readonly halfWidth: number;
  readonly halfHeight: number;
}

/** A straight piece of a line. */
export interface Stroke {
  readonly from: ScreenPoint;
  readonly to: ScreenPoint;
  readonly halfWidth: number;
}

const DISC_SIZE = { width: 28, height: 28 };
const STANDING_PIN_SIZE = { width: 64, height: 62 };
/** Points closer together than this are drawn as one stroke, which is widened to cover them. */
const SHORTEST_STROKE_PT = 3;
/** More than this is a heatmap, which covers every town worth naming. */
const MOST_LINE_POINTS = 45_000;

export function markerBox(
  { position, anchor = 'center', size }: Pick<MapMarker, 'position' | 'anchor' | 'size'>,
  view: Viewport,
): Box {
  const { x, y } = offsetOf(position, view);
  const { width, height } = size ?? (anchor === 'center' ? DISC_SIZE : STANDING_PIN_SIZE);
  return {
    x: x + (0.5 - ANCHORS[anchor].x) * width,
    y: y + (0.5 - ANCHORS[anchor].y) * height,
    halfWidth: width / 2,
    halfHeight: height / 2,
  };
}

/** The pieces of the lines that are in view. */
export function strokesOf(lines: readonly MapLine[], view: Viewport): Stroke[] {
  const all = { x: 0, y: 0, halfWidth: view.width / 2, halfHeight: view.height / 2 };
  const near = lines.map((line) => ({
    ...line,
    paths: line.paths.filter((path) => overlap(pathBox(path, view), all)),
  }));
  if (countPoints(near) > MOST_LINE_POINTS) return [];
  const strokes: Stroke[] = [];
  for (const { paths, width } of near) {
    const halfWidth = width / 2 + CASING_PT + SHORTEST_STROKE_PT;
    for (const path of paths) {
      let from: ScreenPoint | undefined;
      for (const [lon, lat] of path) {
        const to = offsetOf({ lat, lon }, view);
        if (from && Math.hypot(to.x - from.x, to.y - from.y) < SHORTEST_STROKE_PT) continue;
        const stroke = { from: from ?? to, to, halfWidth };
        if (crosses(stroke, all)) strokes.push(stroke);
        from = to;
      }
    }
  }
  return strokes;
}

function pathBox(path: Path, view: Viewport): Box {
  const { south, west, north, east } = boundsOfPath(path);
  const lon = (west + east) / 2;
  const [top, bottom] = [north, south].map((lat) => offsetOf({ lat, lon }, view));
  const halfWidth = offsetOf({ lat: south, lon: east }, { ...view, centre: { lat: south, lon } }).x;
  return { x: top.x, y: (top.y + bottom.y) / 2, halfWidth, halfHeight: (bottom.y - top.y) / 2 };
}

/** They are apart if a gap shows across, upright, or square to the stroke. */
export function crosses({ from, to, halfWidth }: Stroke, box: Box): boolean {
  const reachX = box.halfWidth + halfWidth;
  const reachY = box.halfHeight + halfWidth;
  const halfX = (to.x - from.x) / 2;
  const halfY = (to.y - from.y) / 2;
  const x = from.x + halfX - box.x;
  const y = from.y + halfY - box.y;
  return (
    Math.abs(x) <= reachX + Math.abs(halfX) &&
    Math.abs(y) <= reachY + Math.abs(halfY) &&
    Math.abs(x * halfY - y * halfX) <= reachX * Math.abs(halfY) + reachY * Math.abs(halfX)
  );
}

export function isInside({ x, y, halfWidth, halfHeight }: Box, { width, height }: Size): boolean {
  return Math.abs(x) + halfWidth < width / 2 && Math.abs(y) + halfHeight < height / 2;
}

export function overlap(a: Box, b: Box): boolean {
  return Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth && Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;
}
