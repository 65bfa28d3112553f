import type { MediaItem } from '@bike/logbook/trips/media-item';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Pressable } from '../../ui/Pressable';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { MediaOffer } from './MediaOffer';
import { useThumbnail, useTripMedia } from './queries';
import { ItemTile } from './Tile';
import { countOf, labelOf } from './wording';

const SIDE = 92;
const STEP = SIDE + space.sm;

export function MediaStrip({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { data: items = [] } = useTripMedia(trip.id);
  return (
    <>
      <MediaOffer tripId={trip.id} />
      <Section title={items.length > 0 ? countOf(items) : undefined}>
        {items.length > 0 && <Thumbnails shots={items.map((item) => ({ item, trip }))} />}
        <Row
          title={i18n.t('Attach media')}
          icon={ImagePlus}
          chevron
          onPress={() => navigation.navigate('AttachMedia', { tripId: trip.id })}
        />
      </Section>
    </>
  );
}

export interface Shot {
  readonly item: MediaItem;
  readonly trip: Pick<Trip, 'id' | 'timeZone'>;
}

export function Thumbnails({ shots }: { shots: readonly Shot[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={shots}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: shot }) => <StripItem {...shot} />}
      getItemLayout={(_, index) => ({ length: STEP, offset: space.md + STEP * index, index })}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={styles.strip}
    />
  );
}

function StripItem({ item, trip }: Shot): ReactElement {
  const navigation = useNavigation();
  const label = labelOf(item, trip.timeZone, useFormat());
  const isUnavailable = useThumbnail(item).data?.isAvailable === false;
  return (
    <Pressable
      role="button"
      aria-label={isUnavailable ? i18n.t('{item}, unavailable', { item: label }) : label}
      onPress={() => navigation.navigate('MediaViewer', { tripId: trip.id, mediaId: item.id })}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <ItemTile item={item} side={SIDE} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.md, paddingRight: space.xs },
  item: { marginRight: space.sm },
  pressed: { opacity: 0.65 },
});
