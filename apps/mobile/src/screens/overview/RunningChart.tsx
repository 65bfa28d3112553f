import { PLACES_IN_YEAR, type RunningYear } from '@bike/core/progress/running-totals';
import type { Unit } from '@bike/core/units/units';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { AXIS_LABEL, GridLines, PLOT_HEIGHT, scaleTo, ValueAxis } from './ValueAxis';

const DOT_RADIUS = 4;
/** A phone gives a day less than a point, so not every one is drawn. */
const DAYS_PER_POINT = 3;
const MONTHS = Array.from({ length: 12 }, (_, month) => Date.UTC(2000, month));

interface RunningChartProps {
  label: string;
  /** The last is on top, and ends in a dot. */
  lines: readonly (RunningYear & { color: string; width: number })[];
  unit: Unit;
  /** Today's, for an upright line. */
  place?: number;
}

export function RunningChart({ label, lines, unit, place }: RunningChartProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const scale = scaleTo(lines.map(({ totals }) => totals[totals.length - 1] / unit.inSi));
  const xOf = (at: number): number => DOT_RADIUS + (at / (PLACES_IN_YEAR - 1)) * (width - 2 * DOT_RADIUS);
  const yOf = (total: number): number => PLOT_HEIGHT - scale.heightOf(total / unit.inSi);

  function pointsOf(totals: Float64Array): string {
    const points: string[] = [];
    for (let at = totals.length - 1; at > -DAYS_PER_POINT; at -= DAYS_PER_POINT) {
      const drawn = Math.max(at, 0);
      points.push(`${xOf(drawn).toFixed(1)},${yOf(totals[drawn]).toFixed(1)}`);
    }
    return points.join(' ');
  }

  const top = lines[lines.length - 1];
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <GridLines scale={scale} />
        <View style={styles.plot}>
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT + DOT_RADIUS} style={styles.lines}>
              {place !== undefined && (
                <Line
                  x1={xOf(place)}
                  x2={xOf(place)}
                  y1={yOf(scale.top * unit.inSi)}
                  y2={PLOT_HEIGHT}
                  stroke={colors.muted}
                  strokeDasharray="2 3"
                />
              )}
              {lines.map((line) => (
                <Polyline
                  key={line.year}
                  points={pointsOf(line.totals)}
                  fill="none"
                  stroke={line.color}
                  strokeWidth={line.width}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
              ))}
              <Circle
                cx={xOf(top.totals.length - 1)}
                cy={yOf(top.totals[top.totals.length - 1])}
                r={DOT_RADIUS}
                fill={top.color}
              />
            </Svg>
          )}
        </View>
        <View style={styles.months}>
          {MONTHS.map((ms) => (
            <Text key={ms} {...AXIS_LABEL} align="center" style={styles.fill}>
              {format.monthInitial(ms, 'UTC')}
            </Text>
          ))}
        </View>
      </View>
      <ValueAxis scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs, padding: space.md },
  fill: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  lines: { position: 'absolute' },
  months: { flexDirection: 'row', marginTop: 6 },
});
