import { utcMsOf, yearOf } from '@bike/core/calendar/days';
import { placeInYear, runningYears, type RunningYear } from '@bike/core/progress/running-totals';
import type { Measure } from '@bike/core/records/summary';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Pressable } from '../../ui/Pressable';
import { QueryFallback } from '../../ui/QueryFallback';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, size, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { lookOfMeasure } from './measures';
import { RunningChart } from './RunningChart';

/** The years' running totals laid over each other. The one on view is green, and the rider picks its rival. */
export function YearByYear({
  period,
  measure,
}: {
  period: PeriodReport;
  measure: Measure;
}): ReactElement | null {
  const { filter, today } = period;
  const { colors } = useTheme();
  const format = useFormat();
  const query = useLogbookQuery({
    key: ['ridingDays', filter],
    topics: ['trips'],
    read: ({ overview }) => overview.days(filter),
  });
  const years = useMemo(() => runningYears(query.data ?? [], measure, today), [query.data, measure, today]);
  const [rivalYear, setRivalYear] = useState<number>();
  if (query.error) return <QueryFallback query={query} />;
  if (years.length < 2) return null;

  const year = yearOf(period.span === 'all' ? today : period.from);
  const own = years.find((each) => each.year === year);
  const others = years.filter((each) => each !== own).reverse();
  const rival =
    others.find((each) => each.year === rivalYear) ?? others.find((each) => each.year < year) ?? others[0];
  const isRunning = year === yearOf(today);
  const place = isRunning ? placeInYear(today) : undefined;
  const { label, unit, show } = lookOfMeasure(measure, format);
  const totalOf = ({ totals }: RunningYear): string => show(totals.at(place ?? -1) ?? 0);
  const colorOf = (each: RunningYear): string =>
    each === own ? colors.graphic : each === rival ? colors.text : colors.separator;

  return (
    <Section
      title={i18n.t('Year by year ({symbol})', { symbol: unit.symbol })}
      footer={
        isRunning
          ? i18n.t('Totals are up to {date} of each year.', { date: format.dayMonth(utcMsOf(today), 'UTC') })
          : undefined
      }
    >
      <RunningChart
        label={i18n.t('Running totals of each year: {measure}', { measure: label })}
        lines={[...others.filter((each) => each !== rival), rival, ...(own ? [own] : [])].map((each) => ({
          ...each,
          color: colorOf(each),
          width: each === own ? 3 : 1.5,
        }))}
        unit={unit}
        place={place}
      />
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.years}>
        {[...(own ? [own] : []), ...others].map((each) => (
          <Pressable
            key={each.year}
            role="button"
            aria-label={`${each.year}: ${totalOf(each)}`}
            disabled={each === own}
            onPress={() => setRivalYear(each.year)}
            style={({ pressed }) => [
              styles.year,
              (pressed || each === rival) && { backgroundColor: colors.fill },
            ]}
          >
            <View style={styles.key}>
              <View style={[styles.swatch, { backgroundColor: colorOf(each) }]} />
              <Text variant="footnote" color="secondary">
                {each.year}
              </Text>
            </View>
            <Text variant="callout" weight="600">
              {totalOf(each)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  years: { gap: space.xs, padding: space.sm, paddingTop: 0 },
  year: {
    minHeight: size.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 3, borderRadius: radius.full },
});
