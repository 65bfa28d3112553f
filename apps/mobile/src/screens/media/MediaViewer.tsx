import type { MediaItem } from '@bike/logbook/trips/media-item';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Size } from '../../map/model';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useOriginalUri } from './queries';
import { VideoPlayer } from './VideoPlayer';
import { ViewerPage } from './ViewerPage';
import { labelOf } from './wording';

const placings = () =>
  ({ exif: i18n.t('Placed by its location'), interpolated: i18n.t('Placed by its time') }) as const;

interface MediaViewerProps {
  trip: Trip;
  items: MediaItem[];
  firstIndex: number;
  onDetach: (index: number) => void;
}

export function MediaViewer({ trip, items, firstIndex, onDetach }: MediaViewerProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const gallery = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<Size | null>(null);
  // A video that was tapped plays at once. One that is swiped to waits, since its controls would end the swiping.
  const [{ index, isPlaying }, setPlace] = useState({ index: firstIndex, isPlaying: true });
  const item = items[index];
  const { data: uri } = useOriginalUri(item);
  const videoUri = item.kind === 'video' ? uri : null;

  const footer = (
    <>
      <View style={styles.bar}>
        <IconButton
          label={i18n.t('Previous')}
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => gallery.current?.setIndex(index - 1)}
        />
        <View style={styles.caption} aria-live="polite">
          <Text variant="headline" align="center">
            {i18n.t('{position} of {total}', { position: index + 1, total: items.length })}
          </Text>
          <Text variant="footnote" color="secondary" align="center">
            {format.time(item.takenAtMs, trip.timeZone)} · {placings()[item.placedBy]}
          </Text>
        </View>
        <IconButton
          label={i18n.t('Next')}
          icon={ChevronRight}
          disabled={index === items.length - 1}
          onPress={() => gallery.current?.setIndex(index + 1)}
        />
      </View>
      <Button
        label={i18n.t('Detach from trip')}
        variant="plainDanger"
        size="small"
        onPress={() => onDetach(index)}
      />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <View
        testID="media-stage"
        style={styles.stage}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => height > 0 && setStage({ width, height })}
      >
        {stage && (
          <Gallery
            ref={gallery}
            data={items}
            initialIndex={firstIndex}
            windowSize={3}
            gap={space.lg}
            keyExtractor={({ id }) => id}
            renderItem={(each) => (
              <ViewerPage item={each} label={labelOf(each, trip.timeZone, format)} stage={stage} />
            )}
            onIndexChange={(next) =>
              setPlace((place) => (place.index === next ? place : { index: next, isPlaying: false }))
            }
          />
        )}
        {videoUri && (
          <View style={[styles.over, isPlaying && { backgroundColor: colors.background }]}>
            {isPlaying ? (
              <VideoPlayer uri={videoUri} />
            ) : (
              <IconButton
                label={i18n.t('Play video')}
                icon={Play}
                filled
                variant="floating"
                size="glove"
                onPress={() => setPlace({ index, isPlaying: true })}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  over: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  caption: { flex: 1 },
});
