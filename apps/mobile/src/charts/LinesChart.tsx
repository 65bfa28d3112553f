import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Text } from '../ui/Text';
import { radius, space, useTheme } from '../ui/theme';
import { AXIS_LABEL, GridLines, PLOT_HEIGHT, scaleTo, ValueAxis } from './ValueAxis';

const DOT_RADIUS = 4;
const LABEL_PT = 48;

export interface ChartLine {
  readonly name: string;
  readonly color: string;
  readonly width: number;
  /** Each is a share of the chart's width, and a value from 0 up. */
  readonly points: readonly (readonly [share: number, value: number])[];
}

interface LinesChartProps {
  readonly label: string;
  /** The last is on top, and ends in a dot. */
  readonly lines: readonly ChartLine[];
  readonly ticks: readonly { readonly share: number; readonly label: string }[];
  /** Where an upright line stands. */
  readonly markedShare?: number;
}

export function LinesChart({ label, lines, ticks, markedShare }: LinesChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = scaleTo(lines.flatMap(({ points }) => points.map(([, value]) => value)));
  const xOf = (share: number): number => DOT_RADIUS + share * (width - 2 * DOT_RADIUS);
  const yOf = (value: number): number => PLOT_HEIGHT - scale.heightOf(value);
  const top = lines[lines.length - 1];
  const end = top.points.at(-1);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <GridLines scale={scale} />
        {width > 0 && (
          <Svg width={width} height={PLOT_HEIGHT + DOT_RADIUS} style={styles.lines}>
            {markedShare !== undefined && (
              <Line
                x1={xOf(markedShare)}
                x2={xOf(markedShare)}
                y1={yOf(scale.top)}
                y2={PLOT_HEIGHT}
                stroke={colors.muted}
                strokeDasharray="2 3"
              />
            )}
            {lines.map((line) => (
              <Polyline
                key={line.name}
                points={line.points
                  .map(([share, value]) => `${xOf(share).toFixed(1)},${yOf(value).toFixed(1)}`)
                  .join(' ')}
                fill="none"
                stroke={line.color}
                strokeWidth={line.width}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
            ))}
            {end && <Circle cx={xOf(end[0])} cy={yOf(end[1])} r={DOT_RADIUS} fill={top.color} />}
          </Svg>
        )}
        {width > 0 &&
          ticks.map((tick) => (
            <Text
              key={tick.share}
              {...AXIS_LABEL}
              align="center"
              style={[styles.tick, { left: xOf(tick.share) - LABEL_PT / 2 }]}
            >
              {tick.label}
            </Text>
          ))}
      </View>
      <ValueAxis scale={scale} />
    </View>
  );
}

export function LinesKey({ lines }: { lines: readonly ChartLine[] }): ReactElement {
  return (
    <View aria-hidden style={styles.key}>
      {[...lines].reverse().map(({ name, color }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="footnote" color="secondary">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs, height: PLOT_HEIGHT + space.xl },
  fill: { flex: 1 },
  lines: { position: 'absolute' },
  tick: { position: 'absolute', top: PLOT_HEIGHT + 6, width: LABEL_PT },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 4, borderRadius: radius.full },
});
