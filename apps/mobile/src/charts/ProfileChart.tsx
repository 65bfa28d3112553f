import type { Profile } from '@bike/core/digest/profile';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ui/theme';
import { useFormat } from '../ui/use-format';
import { Axes, DISTANCE_AXIS_PT, VALUE_AXIS_PT } from './Axes';
import { CurvePath } from './CurvePath';
import { curveOf, PlotContext } from './plot';
import { SERIES } from './series';
import type { ChartSeries } from './series';

interface ProfileChartProps {
  readonly profile: Profile;
  readonly series: ChartSeries;
  /** Of the plot, without its axis. */
  readonly height?: number;
  /** False for a small outline without grid or labels. */
  readonly axes?: boolean;
  /** For a profile from `digests.timeProfile`. */
  readonly isOverTime?: boolean;
  /** Laid over the plot: a marker, a scrubber or a range. Changing them draws no path again. */
  readonly children?: ReactNode;
}

/** One series of a ride against distance. */
export function ProfileChart({
  profile,
  series,
  height = 112,
  axes = true,
  isOverTime = false,
  children,
}: ProfileChartProps): ReactElement {
  const format = useFormat();
  const color = SERIES[series].color[useTheme().dark ? 'dark' : 'light'];
  const [width, setWidth] = useState(0);
  const curve = useMemo(() => curveOf(profile, series, format), [profile, series, format]);
  const plot = useMemo(
    () => ({ profile, curve, color, width, height }),
    [profile, curve, color, width, height],
  );

  return (
    <View
      testID="profile-chart"
      style={[{ height }, axes && styles.aboveAxis, axes && curve && styles.besideAxis]}
      // A screen that another one covers measures as nothing in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <PlotContext value={plot}>
          {axes && <Axes isOverTime={isOverTime} />}
          {curve && <CurvePath key={width} curve={curve} color={color} width={width} height={height} />}
          {children}
        </PlotContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aboveAxis: { marginBottom: DISTANCE_AXIS_PT },
  besideAxis: { marginRight: VALUE_AXIS_PT },
});
