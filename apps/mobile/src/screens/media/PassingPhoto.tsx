import type { LatLon } from '@bike/core/geo/distance';
import { passedItems, type Playhead } from '@bike/core/media/passing';
import type { MediaItem } from '@bike/logbook/trips/media-item';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useTripMedia } from './queries';
import { ItemTile } from './Tile';
import { labelOf } from './wording';

/** A photo shows for this long, shared among those that wait behind it. */
const SHOWN_MS = 2400;
/** With more waiting than this the oldest are dropped, so that the picture never lags far behind the dot. */
const MOST_WAITING = 12;

interface PassingPhotoProps {
  trip: Trip;
  /** Both are null unless the ride is playing. */
  timeMs: number | null;
  position: LatLon | null;
}

export function PassingPhoto({ trip, timeMs, position }: PassingPhotoProps): ReactElement | null {
  const { colors, shadow } = useTheme();
  const format = useFormat();
  const { data: items = [] } = useTripMedia(trip.id);
  const [playhead, setPlayhead] = useState<Playhead | null>(null);
  const [waiting, setWaiting] = useState<MediaItem[]>([]);

  if (
    position?.lat !== playhead?.position.lat ||
    position?.lon !== playhead?.position.lon ||
    (position && timeMs !== playhead?.timeMs)
  ) {
    const next = position && { timeMs, position };
    const passed = passedItems(items, trip, playhead, next).filter((item) => !waiting.includes(item));
    setPlayhead(next);
    if (passed.length > 0) setWaiting([...waiting, ...passed].slice(-MOST_WAITING));
  }

  const [shown] = waiting;
  const count = waiting.length;
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setWaiting((all) => all.slice(1)), SHOWN_MS / count);
    return () => clearTimeout(timer);
  }, [shown, count]);

  if (!shown) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('Passing: {item}', { item: labelOf(shown, trip.timeZone, format) })}
      style={[styles.frame, { backgroundColor: colors.raised, boxShadow: shadow }]}
    >
      <ItemTile item={shown} side={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', padding: 3, borderRadius: radius.sm + 3, pointerEvents: 'none' },
});
