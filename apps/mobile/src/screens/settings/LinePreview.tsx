import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { casingFor, useMapColors } from '../../map/colors';
import { CASING_PT, DASH_PATTERN } from '../../map/engines/contract';
import { useLineStyle } from '../../map/use-line-style';
import { radius } from '../../ui/theme';

const HEIGHT = 96;
const STREETS =
  'M0 26L640 8M0 62L640 88M90 0L70 96M200 0L228 96M292 0L280 96M380 0L404 96M470 0L452 96M560 0L580 96';
const ROUTE = 'M212 70C240 70 240 26 272 26S300 70 332 70S352 34 380 34S410 48 428 26';

/** The rider's line over a sketch of a map. */
export function LinePreview(): ReactElement {
  const colors = useMapColors();
  const { color, width, dashed } = useLineStyle();
  return (
    <View
      accessible
      role="img"
      aria-label={
        dashed
          ? i18n.t('Preview: a dashed line, {width} wide', { width })
          : i18n.t('Preview: a solid line, {width} wide', { width })
      }
      style={[styles.preview, { backgroundColor: colors.ground }]}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 640 ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        fill="none"
      >
        <Path d={STREETS} stroke={colors.grid} strokeWidth={5} />
        <Path
          d={ROUTE}
          stroke={casingFor(color, colors)}
          strokeWidth={width + 2 * CASING_PT}
          strokeLinecap="round"
        />
        <Path
          testID="line-preview"
          d={ROUTE}
          stroke={color}
          strokeWidth={width}
          strokeLinecap={dashed ? 'butt' : 'round'}
          strokeDasharray={dashed ? DASH_PATTERN.map((widths) => widths * width) : undefined}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radius.md, overflow: 'hidden' } });
