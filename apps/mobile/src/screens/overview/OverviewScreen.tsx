import type { Span } from '@bike/core/calendar/periods';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { MapLayout } from '../../ui/MapLayout';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/states';
import { space } from '../../ui/theme';
import { useLayout } from '../../ui/use-layout';
import { DistanceBars } from './DistanceBars';
import { HeatmapView } from './HeatmapView';
import { PeriodPager } from './PeriodPager';
import { IndoorTotals, PeriodTotals } from './PeriodTotals';
import { Records } from './Records';
import { spanOf, useNeighbour, usePeriod, type PeriodParams } from './use-period';

const spanOptions = (): { value: Span; label: string }[] => [
  { value: 'week', label: i18n.t('Week') },
  { value: 'month', label: i18n.t('Month') },
  { value: 'year', label: i18n.t('Year') },
  { value: 'all', label: i18n.t('All') },
];

export function OverviewScreen({ route }: StaticScreenProps<PeriodParams>): ReactElement {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Overview'>>();
  const { wide } = useLayout();
  const query = usePeriod(route.params);
  const period = query.data;
  const neighbour = useNeighbour(route.params, query);

  const details = (
    <>
      <View style={styles.choice}>
        <SegmentedControl
          label={i18n.t('Period')}
          options={spanOptions()}
          value={spanOf(route.params)}
          onChange={(span) => navigation.setParams({ span })}
        />
        {period && (
          <PeriodPager period={period} onPage={(side) => navigation.setParams({ day: neighbour(side) })} />
        )}
        {period && (period.summary.trips > 0 || Boolean(period.previous?.trips)) && (
          <PeriodTotals period={period} />
        )}
      </View>
      {!period && <QueryFallback query={query} />}
      {period?.summary.indoor && <IndoorTotals totals={period.summary.indoor} />}
      {period?.summary.trips === 0 && !period.summary.indoor && <NoRides period={period} />}
      {period && period.summary.trips > 0 && (
        <>
          <DistanceBars
            period={period}
            onPress={({ from, to }) => navigation.navigate('Trips', { from, to })}
          />
          {!wide && <HeatmapPreview period={period} />}
          <Records period={period} />
        </>
      )}
    </>
  );
  return wide ? (
    <MapLayout map={period && <HeatmapView period={period} />}>{details}</MapLayout>
  ) : (
    <Screen>{details}</Screen>
  );
}

function NoRides({ period: { span, earlier } }: { period: PeriodReport }): ReactElement {
  return (
    <EmptyState
      icon={CalendarOff}
      title={i18n.t(
        '{span, select, week {No rides in this week} month {No rides in this month} year {No rides in this year} other {No rides yet}}',
        { span },
      )}
      message={
        earlier
          ? i18n.t(
              'Page back to {span, select, week {an earlier week} month {an earlier month} other {an earlier year}}, or choose a longer period.',
              { span },
            )
          : i18n.t('Rides that you record or import add up here.')
      }
    />
  );
}

/** A still picture, since a map that pans would trap the scrolling finger. */
function HeatmapPreview({ period }: { period: PeriodReport }): ReactElement {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('Heatmap', { span: period.span, day: period.from });
  return (
    <Section title={i18n.t('Heatmap')}>
      <View style={styles.preview}>
        <HeatmapView
          period={period}
          interactive={false}
          controls={
            <IconButton
              icon={Maximize}
              label={i18n.t('Open the heatmap')}
              variant="floating"
              onPress={open}
            />
          }
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.md }, preview: { height: 280 } });
