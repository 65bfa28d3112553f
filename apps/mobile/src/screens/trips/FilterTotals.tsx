import type { TripFilter } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

export function FilterTotals({
  filter,
  onClear,
}: {
  filter: TripFilter;
  onClear?: () => void;
}): ReactElement | null {
  const { colors } = useTheme();
  const format = useFormat();
  const { data } = useLogbookQuery({
    key: ['trip-totals', filter],
    topics: ['trips'],
    read: ({ trips }) => trips.totals(filter),
    keepPrevious: true,
  });
  if (!data?.trips) return null;
  const { trips: count, uncounted, distanceM, movingS, elevGainM } = data;
  const isRoutes = filter.kind === 'route';
  const details = [
    !isRoutes && format.duration(movingS),
    elevGainM > 0 && `↑\u00a0${format.elevation(elevGainM)}`,
    uncounted > 0 && i18n.t('{uncounted, plural, other {# not in totals}}', { uncounted }),
  ];
  return (
    <View testID="filter-totals" style={[styles.totals, { backgroundColor: colors.surface }]}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="headline">
          {isRoutes
            ? i18n.t('{count, plural, one {# route} other {# routes}}', { count })
            : i18n.t('{count, plural, one {# trip} other {# trips}}', { count })}
          {` · ${format.distance(distanceM)}`}
        </Text>
        <Text variant="footnote" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {onClear && (
        <Button
          label={i18n.t('Clear')}
          accessibilityLabel={i18n.t('Clear filters')}
          variant="plain"
          size="small"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
  },
  words: { flex: 1, paddingVertical: 2 },
});
