import { isNoticeable } from '@bike/core/digest/stops';
import type { Stop } from '@bike/core/digest/stops';
import type { Trip } from '@bike/logbook/trips/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';

/** The window width, at the usual text size, that three columns need. */
const ROOMY_PT = 370;

// Figures that belong together share a row.
const ELEVATIONS = [
  ['Elevation gain', 'Elevation loss'],
  ['Max elevation', 'Min elevation'],
] as const;
const TWO_COLUMNS = [
  ['Average speed', 'Max speed'],
  ...ELEVATIONS,
  ['Total time', 'Time paused'],
  ['Pauses'],
] as const;
const THREE_COLUMNS = [
  ['Average speed', 'Max speed', 'Total time'],
  [...ELEVATIONS[0], 'Time paused'],
  [...ELEVATIONS[1], 'Pauses'],
] as const;

export function Figures({ trip, stops }: { trip: Trip; stops: readonly Stop[] }): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const isRoomy = useLayout().textWidth >= ROOMY_PT;
  const isTimed = trip.totalS > 0;
  const values = {
    'Average speed': format.speed(trip.avgSpeedMps),
    'Max speed': format.speed(trip.maxSpeedMps),
    'Elevation gain': format.elevation(trip.elevGainM),
    'Elevation loss': format.elevation(trip.elevLossM),
    'Max elevation': format.elevation(trip.maxElevM),
    'Min elevation': format.elevation(trip.minElevM),
    'Total time': format.clock(trip.totalS),
    'Time paused': format.clock(trip.totalS - trip.movingS),
    Pauses: format.number(stops.filter(isNoticeable).length),
  };
  const rows = isTimed ? (isRoomy ? THREE_COLUMNS : TWO_COLUMNS) : ELEVATIONS;
  const size = isRoomy ? 'large' : 'regular';
  return (
    <Section padded>
      <View style={styles.main}>
        <Figure
          size={size}
          style={styles.mainFigure}
          label="Distance"
          value={format.distance(trip.distanceM)}
        />
        <Figure
          size={size}
          style={styles.mainFigure}
          label="Moving time"
          value={format.clock(isTimed ? trip.movingS : null)}
        />
      </View>
      <View style={[styles.rule, { backgroundColor: colors.separator }]} />
      <FigureGrid columns={rows[0].length}>
        {rows.flat().map((label) => (
          <Figure key={label} size="small" label={label} value={values[label]} />
        ))}
      </FigureGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, marginBottom: -space.xs },
  mainFigure: { minWidth: '50%', flexGrow: 1, paddingRight: space.xs },
  rule: { height: StyleSheet.hairlineWidth },
});
