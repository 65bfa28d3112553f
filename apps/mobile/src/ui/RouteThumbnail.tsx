import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from './Icon';
import { radius, useTheme } from './theme';

interface RouteThumbnailProps {
  /** A trip's `thumbnail`: an SVG path in a box of 100 by 100. Null for a ride without places. */
  path: string | null;
  size?: number;
  /** Shown where there is no path. */
  instead?: Glyph;
}

const MARGIN = 16;
const BOX = 100 + 2 * MARGIN;
const STROKE_PT = 2.25;

export function RouteThumbnail({
  path,
  size = 60,
  instead: Instead = House,
}: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: radius.md, backgroundColor: colors.accentSoft }}
    >
      {path === null ? (
        <Instead size={size / 2} color={colors.graphic} strokeWidth={1.75} style={{ margin: size / 4 }} />
      ) : (
        <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${BOX} ${BOX}`}>
          <Path
            // A last step of no length makes a trip of one point a dot.
            d={`${path}h0`}
            fill="none"
            stroke={colors.graphic}
            strokeWidth={(STROKE_PT * BOX) / size}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
