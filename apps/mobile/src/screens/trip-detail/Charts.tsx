import { averageOf, readingAt } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { SERIES } from '../../charts/series';
import type { ChartSeries } from '../../charts/series';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import type { Playhead } from './playhead';
import { Scrubber } from './Scrubber';
import { usePlayhead } from './use-playhead';

interface ChartsProps {
  readonly trip: Trip;
  readonly profile: Profile;
  readonly playhead: Playhead;
}

const MAIN_SERIES: readonly ChartSeries[] = ['elevM', 'speedMps'];
const SENSOR_HEIGHT = 80;

/** A chart for each series that the trip has, all moved by one scrubber. */
export function Charts(props: ChartsProps): ReactElement | null {
  const { profile, playhead } = props;
  const present = (Object.keys(SERIES) as ChartSeries[]).filter((series) => profile[series]);
  if (present.length === 0) return null;
  return (
    <Section padded>
      {present.map((series) => (
        <TitledChart key={series} series={series} value={<Value {...props} series={series} />}>
          <ProfileChart
            profile={profile}
            series={series}
            height={MAIN_SERIES.includes(series) ? undefined : SENSOR_HEIGHT}
          >
            <Scrubber
              playhead={playhead}
              series={series}
              label={i18n.t('{title} chart', { title: SERIES[series].title() })}
            />
          </ProfileChart>
        </TitledChart>
      ))}
    </Section>
  );
}

export function TitledChart({
  series,
  value,
  children,
}: {
  series: ChartSeries;
  value: ReactElement;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="headline">
          {SERIES[series].title()}
        </Text>
        {value}
      </View>
      {children}
    </View>
  );
}

/** The value under the scrubber, and until there is one, a figure for the whole trip. */
function Value({ trip, profile, playhead, series }: ChartsProps & { series: ChartSeries }): ReactElement {
  const format = useFormat();
  const { write } = SERIES[series];
  const overall = useMemo(() => {
    if (series === 'elevM') return i18n.t('{value} highest', { value: write(trip.maxElevM, format) });
    const average = series === 'speedMps' ? trip.avgSpeedMps : averageOf(profile, series);
    return i18n.t('{value} average', { value: write(average, format) });
  }, [series, write, trip, profile, format]);
  const scrubbed = usePlayhead(
    playhead,
    ({ moment }) => moment && write(readingAt(profile, moment.distanceM)[series], format),
  );
  return (
    <Text variant="callout" weight={scrubbed ? '600' : '400'} color={scrubbed ? 'text' : 'secondary'}>
      {scrubbed ?? overall}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
