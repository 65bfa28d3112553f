import { PLACES_IN_YEAR, type RunningYear } from '@bike/core/progress/running-totals';
import type { Unit } from '@bike/core/units/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinesChart, type ChartLine } from '../../charts/LinesChart';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

/** A phone gives a day less than a point, so not every one is drawn. */
const DAYS_PER_POINT = 3;
const MONTHS = Array.from({ length: 12 }, (_, month) => Date.UTC(2000, month));

interface RunningChartProps {
  label: string;
  /** The last is on top. */
  lines: readonly (RunningYear & { color: string; width: number })[];
  unit: Unit;
  /** Today's, for an upright line. */
  place?: number;
}

const shareOf = (place: number): number => place / (PLACES_IN_YEAR - 1);

function pointsOf(totals: Float64Array, unit: Unit): ChartLine['points'] {
  const last = totals.length - 1;
  return Array.from({ length: Math.ceil(last / DAYS_PER_POINT) + 1 }, (_, point) => {
    const place = Math.min(point * DAYS_PER_POINT, last);
    return [shareOf(place), totals[place] / unit.inSi];
  });
}

export function RunningChart({ label, lines, unit, place }: RunningChartProps): ReactElement {
  const format = useFormat();
  return (
    <View style={styles.chart}>
      <LinesChart
        label={label}
        lines={lines.map(({ year, totals, ...look }) => ({
          ...look,
          name: String(year),
          points: pointsOf(totals, unit),
        }))}
        ticks={MONTHS.map((ms, month) => ({
          share: (month + 0.5) / 12,
          label: format.monthInitial(ms, 'UTC'),
        }))}
        markedShare={place === undefined ? undefined : shareOf(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { padding: space.md } });
