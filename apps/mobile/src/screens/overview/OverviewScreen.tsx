import { SPANS } from '@bike/core/calendar/periods';
import type { Measure } from '@bike/core/records/summary';
import { isFiltered } from '@bike/logbook/overview/filter';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useDeferredValue, useState, type ReactElement } from 'react';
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
import { AnalysisLinks } from '../training/AnalysisLinks';
import { ActiveFilter, FilterButton } from './Filter';
import { Goals } from './Goals';
import { HeatmapView } from './HeatmapView';
import { spanOptions } from './labels';
import { Milestones } from './Milestones';
import { PeriodBars } from './PeriodBars';
import { PeriodPager } from './PeriodPager';
import { IndoorTotals, PeriodTotals } from './PeriodTotals';
import { Records } from './Records';
import { RidingDays } from './RidingDays';
import { filterOf, spanOf, useNeighbour, usePeriod, type PeriodPage, type PeriodParams } from './use-period';
import { YearByYear } from './YearByYear';

const useOverviewNavigation = (): NavigationProp<ReactNavigation.RootParamList, 'Overview'> =>
  useNavigation();

export function OverviewScreen({ route }: StaticScreenProps<PeriodParams>): ReactElement {
  const navigation = useOverviewNavigation();
  const { wide } = useLayout();
  const query = usePeriod(route.params);
  const period = query.data;
  const neighbour = useNeighbour(route.params, query);
  const filtering = {
    filter: filterOf(route.params),
    onChange: (change: PeriodParams) => navigation.setParams({ ...change }),
  };

  const details = (
    <>
      <View style={styles.choice}>
        <View style={styles.spans}>
          <View style={styles.fill}>
            <SegmentedControl
              label={i18n.t('Period')}
              options={spanOptions(SPANS)}
              value={spanOf(route.params)}
              onChange={(span) => navigation.setParams({ span })}
            />
          </View>
          <FilterButton {...filtering} />
        </View>
        <ActiveFilter {...filtering} />
        {period && (
          <PeriodPager
            period={period}
            onPage={(side) => navigation.setParams({ day: neighbour(side) })}
            onToday={() => navigation.setParams({ day: undefined })}
          />
        )}
        {period && (period.summary.trips > 0 || Boolean(period.previous?.trips)) && (
          <PeriodTotals period={period} />
        )}
      </View>
      {period ? <PeriodSections period={period} /> : <QueryFallback query={query} />}
      {period && <AnalysisLinks />}
    </>
  );
  return wide ? (
    <MapLayout map={period && <HeatmapView period={period} />}>{details}</MapLayout>
  ) : (
    <Screen>{details}</Screen>
  );
}

/** From how it is going, over when and where the rider rode, to what stands out. */
function PeriodSections({ period }: { period: PeriodPage }): ReactElement {
  const navigation = useOverviewNavigation();
  const { wide } = useLayout();
  const [measure, setMeasure] = useState<Measure>('distanceM');
  // What lies below the first screenful is drawn after it.
  const isSettled = useDeferredValue(true, false);
  const { span, summary, filter } = period;
  const hasRides = summary.trips > 0;
  const showTrips = ({ from, to }: Pick<PeriodReport, 'from' | 'to'>): void =>
    navigation.navigate('Trips', { from, to, ...filter, indoor: filter.indoor ?? 'apart' });
  const goals = !isFiltered(filter) && <Goals period={period} />;
  const hasGoals = period.goals.length > 0;

  return (
    <>
      {hasGoals && goals}
      {hasRides && (
        <PeriodBars period={period} measure={measure} onMeasure={setMeasure} onPress={showTrips} />
      )}
      {summary.indoor && <IndoorTotals totals={summary.indoor} />}
      {!hasRides && !summary.indoor && <NoRides period={period} />}
      {!hasGoals && goals}
      {isSettled && (span === 'year' || span === 'all') && <YearByYear period={period} measure={measure} />}
      {isSettled && hasRides && (
        <>
          {(span === 'month' || span === 'year') && (
            <RidingDays
              period={period}
              measure={measure}
              onDay={(day) => showTrips({ from: day, to: day })}
              onMonth={(day) => navigation.setParams({ span: 'month', day })}
            />
          )}
          {!wide && period.busiest && <HeatmapPreview period={period} />}
          {!isFiltered(filter) && <Milestones period={period} />}
          <Records period={period} />
        </>
      )}
    </>
  );
}

function NoRides({ period: { span, earlier, filter } }: { period: PeriodReport }): ReactElement {
  return (
    <EmptyState
      icon={CalendarOff}
      title={
        isFiltered(filter)
          ? i18n.t('No rides match the filter')
          : i18n.t(
              '{span, select, week {No rides in this week} month {No rides in this month} year {No rides in this year} other {No rides yet}}',
              { span },
            )
      }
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
function HeatmapPreview({ period }: { period: PeriodPage }): ReactElement {
  const navigation = useNavigation();
  const open = (): void =>
    navigation.navigate('Heatmap', { span: period.span, day: period.from, ...period.filter });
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

const styles = StyleSheet.create({
  choice: { gap: space.md },
  spans: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  preview: { height: 280 },
});
