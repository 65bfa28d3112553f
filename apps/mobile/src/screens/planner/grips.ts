import type { LatLon } from '@bike/core/geo/distance';
import type { Viewport } from '../../map/model';
import { offsetOf, positionAt } from '../../map/projection';
import type { ScreenPoint } from '../../map/projection';

/** Where a finger can take hold of a point, or of the line of a link. `x` and `y` are from the map's centre. */
export interface Grip extends ScreenPoint {
  readonly key: string;
  readonly kind: 'point' | 'line';
  readonly index: number;
  readonly position: LatLon;
}

export const GRIP_PT = { point: 44, line: 24 };
const MOST_LINE_GRIPS = 120;
/** The map's own buttons stand in its top right corner. */
const CONTROLS_PT = { width: 80, height: 180 };

/** Those in view, the points last so that they lie on top. */
export function gripsOf(
  points: readonly LatLon[],
  lines: readonly (readonly LatLon[] | null)[],
  viewport: Viewport,
): Grip[] {
  const [right, bottom] = [viewport.width / 2, viewport.height / 2];
  const isInView = ({ x, y }: ScreenPoint): boolean =>
    Math.abs(x) < right &&
    Math.abs(y) < bottom &&
    !(x > right - CONTROLS_PT.width && y < CONTROLS_PT.height - bottom);
  const onLines: Grip[] = [];
  for (const [index, line] of lines.entries()) {
    const spots = line?.map((position) => offsetOf(position, viewport)) ?? [];
    let toNextPt = GRIP_PT.line;
    for (let i = 1; i < spots.length; i++) {
      const [from, to] = [spots[i - 1], spots[i]];
      const lengthPt = Math.hypot(to.x - from.x, to.y - from.y);
      for (; toNextPt < lengthPt && onLines.length < MOST_LINE_GRIPS; toNextPt += GRIP_PT.line) {
        const spot = {
          x: from.x + ((to.x - from.x) * toNextPt) / lengthPt,
          y: from.y + ((to.y - from.y) * toNextPt) / lengthPt,
        };
        if (isInView(spot))
          onLines.push({
            ...spot,
            index,
            kind: 'line',
            key: `line-${onLines.length}`,
            position: positionAt(spot, viewport),
          });
      }
      toNextPt -= lengthPt;
    }
  }
  const onPoints = points.flatMap((position, index): Grip[] =>
    points.indexOf(position) < index
      ? []
      : [{ ...offsetOf(position, viewport), index, position, kind: 'point', key: `point-${index}` }],
  );
  return [...onLines, ...onPoints.filter(isInView)];
}
