import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Stop } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import type { Curve } from './plot';

/** The library keeps this much of a chart's height for cursor labels, which are not used here. */
const RESERVED_PT = 40;
/** Room for the stroke where the curve touches the top or bottom. */
const GUTTER_PT = 2;
const STILL = { isTransitionEnabled: false, strokeLinejoin: 'round' } as const;

interface CurvePathProps {
  readonly curve: Curve;
  readonly color: string;
  readonly width: number;
  readonly height: number;
}

/** A series as a line over a fading area. Each has a provider of its own, since a provider has one value axis. */
export const CurvePath = memo(function CurvePath({
  curve,
  color,
  width,
  height,
}: CurvePathProps): ReactElement {
  const data = useMemo(() => Array.from(curve.values, (value, timestamp) => ({ timestamp, value })), [curve]);
  const drawnHeight = height + 2 * GUTTER_PT;
  return (
    <View aria-hidden testID="curve" style={[styles.curve, { width, height: drawnHeight }]}>
      <LineChart.Provider data={data} yRange={curve}>
        <LineChart width={width} height={drawnHeight + RESERVED_PT} yGutter={GUTTER_PT}>
          {/* Inside the path, as the library intends, a browser would cut the area off at 300 pixels. */}
          <Svg width={width} height={drawnHeight} style={StyleSheet.absoluteFill}>
            <LineChart.Gradient>
              <Stop offset="0%" stopColor={color} stopOpacity={0.38} />
              <Stop offset="100%" stopColor={color} stopOpacity={0.04} />
            </LineChart.Gradient>
          </Svg>
          <LineChart.Path
            color={color}
            width={1.75}
            showInactivePath={false}
            animationDuration={0}
            pathProps={STILL}
          />
        </LineChart>
      </LineChart.Provider>
    </View>
  );
});

const styles = StyleSheet.create({
  curve: { position: 'absolute', top: -GUTTER_PT, overflow: 'hidden', pointerEvents: 'none' },
});
