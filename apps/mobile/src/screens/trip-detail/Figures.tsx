import { isNoticeable } from '@bike/core/digest/stops';
import type { Stop } from '@bike/core/digest/stops';
import type { Trip } from '@bike/logbook/trips/trip';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';

/** The window width, at the usual text size, that three columns need. */
const ROOMY_PT = 370;

export function Figures({ trip, stops }: { trip: Trip; stops: readonly Stop[] }): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const isRoomy = useWindowDimensions().width / useLayout().textScale >= ROOMY_PT;
  const timed = (value: number): number | null => (trip.totalS > 0 ? value : null);
  const others = {
    'Average speed': format.speed(timed(trip.avgSpeedMps)),
    'Max speed': format.speed(timed(trip.maxSpeedMps)),
    'Total time': format.clock(timed(trip.totalS)),
    'Elevation gain': format.elevation(trip.elevGainM),
    'Elevation loss': format.elevation(trip.elevLossM),
    'Time paused': format.clock(timed(trip.totalS - trip.movingS)),
    'Max elevation': format.elevation(trip.maxElevM),
    'Min elevation': format.elevation(trip.minElevM),
    Pauses: format.number(timed(stops.filter(isNoticeable).length)),
  };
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
          value={format.clock(timed(trip.movingS))}
        />
      </View>
      <View style={[styles.rule, { backgroundColor: colors.separator }]} />
      <FigureGrid columns={isRoomy ? 3 : 2}>
        {Object.entries(others).map(([label, value]) => (
          <Figure key={label} size="small" label={label} value={value} />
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
