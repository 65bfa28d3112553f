import { averageOf, readingAt } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import type { Stretch } from '@bike/core/digest/stretch';
import type { DistanceRange } from '@bike/core/track/track';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { Fragment, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { SERIES } from '../../charts/series';
import type { ChartSeries } from '../../charts/series';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import type { Format } from '../../ui/use-format';
import { useRideTraining } from '../training/queries';
import type { Playhead } from './playhead';
import { Scrubber } from './Scrubber';
import { StretchCard } from './StretchCard';
import { usePlayhead } from './use-playhead';

interface ChartsProps {
  readonly trip: Trip;
  readonly profile: Profile;
  readonly playhead: Playhead;
  /** What the charts are zoomed in on. */
  readonly zoom: DistanceRange | null;
  readonly onZoom: (range: DistanceRange | null) => void;
}

const MAIN_SERIES: readonly ChartSeries[] = ['elevM', 'speedMps'];
const SENSOR_HEIGHT = 80;
const AVERAGES = {
  heartRateBpm: 'avgHeartRateBpm',
  cadenceRpm: 'avgCadenceRpm',
  powerW: 'avgPowerW',
} as const;

/** A chart for each series that the trip has, all moved by one scrubber. A drag one way across any zooms all. */
export function Charts({ trip, profile, playhead, zoom, onZoom }: ChartsProps): ReactElement | null {
  const present = (Object.keys(SERIES) as ChartSeries[]).filter((series) => profile[series]);
  // The stretch's figures open under the chart that was dragged, so that it stays under the finger.
  const [dragged, setDragged] = useState(present.at(-1));
  const { data } = useLogbookQuery({
    key: ['stretch', trip.id, zoom],
    topics: [],
    read: async ({ digests }) => zoom && digests.stretch(trip.id, zoom),
    keepPrevious: true,
  });
  const stretch = (zoom && data) ?? null;
  if (present.length === 0) return null;

  function zoomOn(series: ChartSeries | undefined, range: DistanceRange): void {
    setDragged(series);
    onZoom(range);
  }

  return (
    <Section padded>
      {present.map((series) => (
        <Fragment key={series}>
          <TitledChart series={series} value={<Value {...{ trip, profile, stretch, playhead, series }} />}>
            <ProfileChart
              profile={stretch?.profile ?? profile}
              series={series}
              height={MAIN_SERIES.includes(series) ? undefined : SENSOR_HEIGHT}
            >
              <Scrubber
                playhead={playhead}
                series={series}
                label={i18n.t('{title} chart', { title: SERIES[series].title() })}
                onSweep={zoom ? undefined : (range) => zoomOn(series, range)}
              />
            </ProfileChart>
          </TitledChart>
          {zoom && series === dragged && <StretchCard {...{ trip, profile, stretch, zoom, onZoom }} />}
        </Fragment>
      ))}
      {!zoom && (
        <View style={styles.invitation}>
          <Text variant="footnote" color="secondary" style={styles.hint}>
            {i18n.t('Drag across a chart to zoom in on a stretch.')}
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon={ZoomIn}
            label={i18n.t('Zoom in')}
            onPress={() =>
              zoomOn(present.at(-1), { fromM: profile.distanceM / 3, toM: (2 * profile.distanceM) / 3 })
            }
          />
        </View>
      )}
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

interface ValueProps extends Pick<ChartsProps, 'trip' | 'profile' | 'playhead'> {
  readonly stretch: Stretch | null;
  readonly series: ChartSeries;
}

/** The value under the scrubber, and until there is one, a figure for the whole trip. */
function Value({ trip, profile, stretch, playhead, series }: ValueProps): ReactElement {
  const format = useFormat();
  const { write } = SERIES[series];
  const overall = useOverall(trip, profile, series, format);
  const scrubbed = usePlayhead(playhead, ({ moment }) => {
    if (!moment) return null;
    const { startM = 0, distanceM: lengthM = -1 } = stretch?.profile ?? {};
    const isInside = stretch && moment.distanceM >= startM && moment.distanceM <= startM + lengthM;
    return write(readingAt(isInside ? stretch.profile : profile, moment.distanceM)[series], format);
  });
  return (
    <Text variant="callout" weight={scrubbed ? '600' : '400'} color={scrubbed ? 'text' : 'secondary'}>
      {scrubbed ?? (stretch ? '' : overall)}
    </Text>
  );
}

export function useOverall(trip: Trip, profile: Profile, series: ChartSeries, format: Format): string {
  const totals = useRideTraining(trip.id).data?.totals;
  return useMemo(() => {
    const { write } = SERIES[series];
    if (series === 'elevM') return i18n.t('{value} highest', { value: write(trip.maxElevM, format) });
    // A file without times has no totals.
    const average =
      series === 'speedMps' ? trip.avgSpeedMps : (totals?.[AVERAGES[series]] ?? averageOf(profile, series));
    return i18n.t('{value} average', { value: write(average, format) });
  }, [series, trip, profile, format, totals]);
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
  invitation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  hint: { flexGrow: 1, flexBasis: 140 },
});
