import type { Track } from '@bike/core/track/track';
import { positionOf } from '@bike/core/track/track';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { CASING_PT, DASH_PATTERN } from '../../../map/engines/contract';
import { outlineOf } from '../../../map/LineSketch';
import type { LineStyle, Viewport } from '../../../map/model';
import { exactPathsOf } from '../../../map/paths';
import { offsetOf } from '../../../map/projection';

interface RouteLineProps {
  outline: Track;
  viewport: Viewport;
  line: LineStyle;
  casing: string;
}

/** With a ring where it begins and a dot where it ends. */
export function RouteLine({ outline, viewport, line, casing }: RouteLineProps): ReactElement {
  const { color, width, dashed } = line;
  const d = outlineOf(exactPathsOf(outline), viewport);
  const discAt = (index: number): { cx: number; cy: number; r: number; strokeWidth: number } => {
    const { x, y } = offsetOf(positionOf(outline, index), viewport);
    return { cx: x + viewport.width / 2, cy: y + viewport.height / 2, r: width / 2 + 4.5, strokeWidth: 3 };
  };
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={d} stroke={casing} strokeWidth={width + 2 * CASING_PT} strokeLinecap="round" />
      <Path
        testID="picture-route"
        d={d}
        stroke={color}
        strokeWidth={width}
        strokeLinecap={dashed ? 'butt' : 'round'}
        strokeDasharray={dashed ? DASH_PATTERN.map((widths) => widths * width) : undefined}
      />
      <Circle {...discAt(0)} fill={casing} stroke={color} />
      <Circle {...discAt(outline.length - 1)} fill={color} stroke={casing} />
    </G>
  );
}
