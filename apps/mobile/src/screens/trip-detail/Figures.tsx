import { isNoticeable } from '@bike/core/digest/stops';
import type { Stop } from '@bike/core/digest/stops';
import { hasDistance } from '@bike/logbook/trips/too-short';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import { useRidingTime } from '../routes/use-riding-time';

/** The window width, at the usual text size, that three columns need. */
const ROOMY_PT = 370;

// Figures that belong together share a row.
const ELEVATIONS = [
  ['gain', 'loss'],
  ['highest', 'lowest'],
] as const;
const SPEEDS = ['averageSpeed', 'maxSpeed'] as const;
const TIMES = ['total', 'paused'] as const;
const TWO_COLUMNS = [SPEEDS, ...ELEVATIONS, TIMES, ['pauses']] as const;
const THREE_COLUMNS = [
  ['averageSpeed', 'maxSpeed', 'total'],
  [...ELEVATIONS[0], 'paused'],
  [...ELEVATIONS[1], 'pauses'],
] as const;

export function Figures({ trip, stops }: { trip: Trip; stops: readonly Stop[] }): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const isRoomy = useLayout().textWidth >= ROOMY_PT;
  const isTimed = trip.totalS > 0;
  const figures = {
    averageSpeed: { label: i18n.t('Average speed'), value: format.parts.speed(trip.avgSpeedMps) },
    maxSpeed: { label: i18n.t('Max speed'), value: format.parts.speed(trip.maxSpeedMps) },
    gain: { label: i18n.t('Elevation gain'), value: format.parts.elevation(trip.elevGainM) },
    loss: { label: i18n.t('Elevation loss'), value: format.parts.elevation(trip.elevLossM) },
    highest: { label: i18n.t('Max elevation'), value: format.parts.elevation(trip.maxElevM) },
    lowest: { label: i18n.t('Min elevation'), value: format.parts.elevation(trip.minElevM) },
    total: { label: i18n.t('Total time'), value: format.parts.clock(trip.totalS) },
    paused: { label: i18n.t('Time paused'), value: format.parts.clock(trip.totalS - trip.movingS) },
    pauses: { label: i18n.t('Pauses'), value: format.parts.number(stops.filter(isNoticeable).length) },
  };
  const timedRows = trip.hasPlaces
    ? isRoomy
      ? THREE_COLUMNS
      : TWO_COLUMNS
    : hasDistance(trip)
      ? [SPEEDS, TIMES]
      : [TIMES];
  const rows = isTimed ? timedRows : ELEVATIONS;
  const size = isRoomy ? 'large' : 'regular';
  return (
    <Section padded>
      <View style={styles.main}>
        <Figure
          size={size}
          style={styles.mainFigure}
          label={i18n.t('Distance')}
          value={format.parts.distance(hasDistance(trip) ? trip.distanceM : null)}
        />
        {trip.kind === 'route' ? (
          <EstimatedTime trip={trip} size={size} />
        ) : (
          <Figure
            size={size}
            style={styles.mainFigure}
            label={i18n.t('Moving time')}
            value={format.parts.clock(isTimed ? trip.movingS : null)}
          />
        )}
      </View>
      <View style={[styles.rule, { backgroundColor: colors.separator }]} />
      <FigureGrid columns={rows[0].length}>
        {rows.flat().map((key) => (
          <Figure key={key} size="small" {...figures[key]} />
        ))}
      </FigureGrid>
    </Section>
  );
}

function EstimatedTime({ trip, size }: { trip: Trip; size: 'large' | 'regular' }): ReactElement {
  const { seconds, label } = useRidingTime(trip.distanceM, trip.elevGainM);
  return (
    <Figure {...{ size, label }} style={styles.mainFigure} value={useFormat().parts.duration(seconds)} />
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, marginBottom: -space.xs },
  mainFigure: { minWidth: '50%', flexGrow: 1, paddingRight: space.xs },
  rule: { height: StyleSheet.hairlineWidth },
});
