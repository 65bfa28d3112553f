import { withoutGaps } from '@bike/core/digest/profile';
import { extent } from '@bike/core/math/extent';
import { svgPathOf } from '@bike/core/track/thumbnail';
import type { SharedRide } from '@bike/logbook/sharing/shared-ride';
import { WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { casingFor, useMapColors } from '../../map/colors';
import { useLineStyle } from '../../map/use-line-style';
import { captureOf } from '../../platform/svg-picture';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

const SIZE = { width: 1080, height: 1350 };
const CAPTURE = captureOf(SIZE);
const MARGIN = 72;
const INNER_WIDTH = SIZE.width - 2 * MARGIN;
const PANEL_TOP = 860;
const ROUTE_BOX = { width: INNER_WIDTH, height: PANEL_TOP - 2 * MARGIN };
const PROFILE_HEIGHT = 130;
/** So that a flat ride does not look like the Alps. */
const LEAST_RELIEF_M = 100;
/** Android has none of these by name, and takes its own. */
const FONT = 'Helvetica, Arial, sans-serif';
/** SVG does not measure text. A bold letter is at most about this wide for its size. */
const LETTER_WIDTH = 0.6;

/** The picture that is shared, scaled to fit its parent. */
export function RidePicture({ ride, ref }: { ride: SharedRide; ref: Ref<Svg> }): ReactElement {
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const { color } = useLineStyle();
  const format = useFormat();
  const [scale, setScale] = useState(0.2);
  const { document, figures, outline, profile } = ride;
  const route = svgPathOf(outline, ROUTE_BOX);
  const amounts = [
    [i18n.t('Distance'), format.distance(figures.distanceM)],
    ...(figures.totalS > 0 ? [[i18n.t('Moving time'), format.clock(figures.movingS)]] : []),
    ...(figures.elevGainM === null ? [] : [[i18n.t('Elevation gain'), format.elevation(figures.elevGainM)]]),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('Picture of {name}: {figures}', {
        name: document.name,
        figures: amounts.map((amount) => amount.join(' ')).join(', '),
      })}
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CAPTURE.layout.width, layout.height / CAPTURE.layout.height))
      }
    >
      <View style={[styles.sheet, CAPTURE.layout, { transform: [{ scale }] }]}>
        <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
          <Rect {...SIZE} fill={mapColors.ground} />
          <Rect y={PANEL_TOP} width={SIZE.width} height={SIZE.height - PANEL_TOP} fill={colors.surface} />
          <G
            transform={`translate(${MARGIN} ${MARGIN})`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={route} stroke={casingFor(color, mapColors)} strokeWidth={22} />
            <Path d={route} stroke={color} strokeWidth={12} />
          </G>
          {profile.elevM && <Path d={profilePath(profile.elevM)} fill={colors.graphic} />}
          <G
            transform={`translate(${MARGIN} ${PANEL_TOP})`}
            fontFamily={FONT}
            fontWeight="700"
            fill={colors.text}
          >
            <Text y={104} fontSize={fittedSize(document.name, 60, INNER_WIDTH)}>
              {document.name}
            </Text>
            {amounts.map(([label, value], i) => (
              <G key={label} transform={`translate(${(i * INNER_WIDTH) / 3} 0)`}>
                <Text y={190} fontSize={32} fontWeight="400" fill={colors.secondary}>
                  {label}
                </Text>
                <Text y={266} fontSize={fittedSize(value, 64, INNER_WIDTH / 3 - MARGIN / 2)}>
                  {value}
                </Text>
              </G>
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}

/** The picture at full size, as a PNG in Base64. */
export function pngOf(picture: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    const settle = (png?: string): void =>
      png ? resolve(png) : reject(new WordedError(i18n.t('The picture could not be drawn. Try again.')));
    if (picture) picture.toDataURL(settle, CAPTURE.options);
    else settle();
  });
}

function fittedSize(text: string, largest: number, width: number): number {
  // East Asian letters and emoji are square.
  const widths = [...text].reduce((sum, letter) => sum + (letter > '\u2e7f' ? 1.1 : LETTER_WIDTH), 0);
  return Math.min(largest, width / widths);
}

/** Rises from the picture's bottom edge. */
function profilePath(elevM: Float64Array): string {
  const [lowest, highest] = extent(elevM);
  const scale = PROFILE_HEIGHT / Math.max(highest - lowest, LEAST_RELIEF_M);
  const corners = Array.from(withoutGaps(elevM), (value, i) => {
    const y = SIZE.height - 24 - (value - lowest) * scale;
    return `L${((i * SIZE.width) / (elevM.length - 1)).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 ${SIZE.height}${corners.join('')}L${SIZE.width} ${SIZE.height}Z`;
}

const styles = StyleSheet.create({
  frame: { flex: 1, margin: space.md, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  sheet: { position: 'absolute' },
});
