import { whyUncounted } from '@bike/logbook/overview/counting';
import type { ListedTrip } from '@bike/logbook/trips/list';
import { hasDistance } from '@bike/logbook/trips/too-short';
import { textOf } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { Amount } from '../../ui/Figure';
import { Pressable } from '../../ui/Pressable';
import { RouteThumbnail } from '../../ui/RouteThumbnail';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import { sportName } from './sports';

const THUMBNAIL_SIZE = 64;
/** With less room for text than this, names need the whole row. */
const THUMBNAIL_ROOM_PT = 220;

interface TripRowProps extends Omit<PressableProps, 'children' | 'style'> {
  trip: ListedTrip;
  /** Adds the elevation gain to the figures. */
  showsClimb?: boolean;
  /** A further line, such as why the trip was deleted. */
  note?: string;
  /** After the date. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TripRow({
  trip,
  showsClimb,
  note,
  badge,
  leading,
  trailing,
  ...pressable
}: TripRowProps): ReactElement {
  const { colors } = useTheme();
  const { cramped, textWidth } = useLayout();
  const hasThumbnail = leading ? !cramped : textWidth >= THUMBNAIL_ROOM_PT;
  const format = useFormat();
  const date = format.dateTime(trip.startedAtMs, trip.timeZone);
  const when =
    trip.kind === 'route'
      ? i18n.t('Route · {date}', { date: format.date(trip.startedAtMs, trip.timeZone) })
      : [date, remarkOn(trip), ...trip.tags].filter(Boolean).join(' · ');
  const main = hasDistance(trip)
    ? format.parts.distance(trip.distanceM)
    : format.parts.duration(trip.movingS);
  const others = [
    hasDistance(trip) && trip.movingS > 0 && format.duration(trip.movingS),
    showsClimb && trip.elevGainM !== null && `↑ ${format.elevation(trip.elevGainM)}`,
  ].filter((figure) => typeof figure === 'string');
  return (
    <Pressable
      role="button"
      aria-label={[trip.name, textOf(main), ...others, when, note].filter(Boolean).join(', ')}
      testID="trip-row"
      {...pressable}
      style={({ pressed }) => [styles.row, { backgroundColor: pressed ? colors.fill : colors.surface }]}
    >
      <Separator inset={leading || !hasThumbnail ? space.md : THUMBNAIL_SIZE + 2 * space.md} />
      {leading}
      {hasThumbnail && <TripThumbnail trip={trip} size={THUMBNAIL_SIZE} />}
      <View style={styles.words}>
        <Text variant="callout" weight="600" numberOfLines={cramped ? 3 : 1}>
          {trip.name}
        </Text>
        <View style={styles.figures}>
          <Amount value={main} size="small" />
          {others.map((figure) => (
            <Text key={figure} variant="callout" weight="500" color="secondary">
              {figure}
            </Text>
          ))}
        </View>
        <View style={styles.when}>
          <Text variant="footnote" color="secondary">
            {when}
          </Text>
          {badge}
        </View>
        {note ? (
          <Text variant="footnote" weight="600" color="warning">
            {note}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}

export function TripThumbnail({ trip, size }: { trip: ListedTrip; size: number }): ReactElement {
  const path = trip.hasPlaces ? trip.thumbnail : null;
  return <RouteThumbnail path={path} size={size} instead={trip.isIndoor ? undefined : PencilLine} />;
}

export function remarkOn(trip: ListedTrip): string | null {
  switch (whyUncounted(trip)) {
    case 'sport':
      return sportName(trip.sport);
    case 'drive':
      return i18n.t('A drive, not in totals');
    case 'choice':
      return i18n.t('Not in totals');
    default:
      return trip.isIndoor ? i18n.t('Indoor') : null;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
});
