import type { ListedTrip, TripOrder } from '@bike/logbook/trips/list';
import { hasDistance } from '@bike/logbook/trips/too-short';
import { i18n } from '@bike/messages/i18n';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Separator } from '../../ui/Separator';
import { pressedBySpace } from '../../ui/space-key';
import { Text } from '../../ui/Text';
import { size, space, useTheme } from '../../ui/theme';
import { useFormat, type Format } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import { CloudBadge } from '../backup/CloudBadge';
import { Tick } from './SelectableTripRow';
import { remarkOn, TripThumbnail } from './TripRow';

/** The sidebar, the columns and the preview, at the usual text size. */
const TABLE_FROM_PT = 1180;
const THUMBNAIL_SIZE = 40;

interface Column {
  readonly order: TripOrder;
  readonly width: number;
  readonly title: () => string;
  readonly cell: (trip: ListedTrip, format: Format) => string;
}

const COLUMNS: readonly Column[] = [
  {
    order: 'newest',
    width: 100,
    title: () => i18n.t('Date'),
    cell: (trip, { date }) => date(trip.startedAtMs, trip.timeZone),
  },
  {
    order: 'distance',
    width: 80,
    title: () => i18n.t('Distance'),
    cell: (trip, { distance }) => distance(hasDistance(trip) ? trip.distanceM : null),
  },
  {
    order: 'movingTime',
    width: 68,
    title: () => i18n.t('Time'),
    cell: (trip, { clock }) => clock(trip.movingS || null),
  },
  {
    order: 'climb',
    width: 68,
    title: () => i18n.t('Climb'),
    cell: (trip, { elevation }) => elevation(trip.elevGainM),
  },
];

export function useIsTable(): boolean {
  return useWindowDimensions().width >= TABLE_FROM_PT * Math.max(useLayout().textScale, 1);
}

/** A press on a column's title sorts by it. */
export function TableHead({
  order,
  onOrder,
}: {
  order: TripOrder;
  onOrder: (order: TripOrder) => void;
}): ReactElement {
  const { textScale } = useLayout();
  return (
    <View style={styles.head}>
      {COLUMNS.map((column) => {
        const isSorted = column.order === (order === 'oldest' ? 'newest' : order);
        return (
          <Pressable
            key={column.order}
            role="button"
            aria-label={i18n.t('Sort by “{column}”', { column: column.title() })}
            onPress={() => onOrder(isSorted && order === 'newest' ? 'oldest' : column.order)}
            style={({ pressed }) => [
              styles.title,
              { width: column.width * textScale },
              pressed && styles.pressed,
            ]}
          >
            {isSorted && <Icon icon={order === 'oldest' ? ArrowUp : ArrowDown} color="accent" size={14} />}
            <Text variant="footnote" weight="600" color={isSorted ? 'accent' : 'secondary'}>
              {column.title()}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

interface TableRowProps {
  readonly trip: ListedTrip;
  readonly isPreviewed: boolean;
  /** Undefined unless the rider is selecting. */
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function TableRow({ trip, isPreviewed, isSelected, onPress }: TableRowProps): ReactElement {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const format = useFormat();
  const cells = COLUMNS.map(({ cell }) => cell(trip, format));
  const labels = [trip.kind === 'ride' && remarkOn(trip), trip.bike, ...trip.tags]
    .filter(Boolean)
    .join(' · ');
  const ground = isPreviewed ? colors.accentSoft : colors.surface;
  return (
    <Pressable
      testID="trip-row"
      aria-label={[trip.name, labels, ...cells].filter(Boolean).join(', ')}
      {...(isSelected === undefined
        ? { role: 'button', 'aria-current': isPreviewed }
        : { role: 'checkbox', 'aria-checked': isSelected, ...pressedBySpace(onPress) })}
      repeats
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, { backgroundColor: pressed ? colors.fill : ground }]}
    >
      <Separator inset={THUMBNAIL_SIZE + 2 * space.md} />
      {isSelected !== undefined && <Tick isSelected={isSelected} />}
      <TripThumbnail trip={trip} size={THUMBNAIL_SIZE} />
      <View style={styles.name}>
        <Text variant="callout" weight="600" numberOfLines={1}>
          {trip.name}
        </Text>
        <View style={styles.labels}>
          <Text variant="footnote" color="secondary" numberOfLines={1} style={styles.shrink}>
            {labels}
          </Text>
          <CloudBadge state={trip.cloudState} />
        </View>
      </View>
      {COLUMNS.map(({ order, width }, i) => (
        <Text key={order} variant="callout" align="right" style={{ width: width * textScale }}>
          {cells[i]}
        </Text>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.md,
    marginTop: -space.sm,
    marginBottom: -space.lg,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: size.touch,
  },
  pressed: { opacity: 0.65 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  name: { flex: 1 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
