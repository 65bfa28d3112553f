import type { MediaItem } from '@bike/logbook/trips/media-item';
import { i18n } from '@bike/messages/i18n';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useThumbnail } from './queries';

const SMALLEST_WITH_WORDS = 80;

interface TileProps {
  kind: MediaItem['kind'];
  uri: string | null;
  side: number;
  isUnavailable?: boolean;
}

/** A square thumbnail. Whatever holds it says what it shows. */
export function Tile({ kind, uri, side, isUnavailable }: TileProps): ReactElement {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const frame = { width: side, height: side };
  const hasPicture = uri !== null && uri !== failedUri;
  return (
    <View aria-hidden style={[styles.tile, frame, { backgroundColor: colors.fill }]}>
      {hasPicture ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="cover"
          onError={() => setFailedUri(uri)}
          style={frame}
        />
      ) : (
        <Icon icon={isUnavailable ? ImageOff : ImageIcon} color="secondary" />
      )}
      {isUnavailable && side >= SMALLEST_WITH_WORDS && (
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
          {i18n.t('Unavailable')}
        </Text>
      )}
      {kind === 'video' && !isUnavailable && (
        <View style={[styles.play, { backgroundColor: colors.raised }]}>
          <Icon icon={Play} size={10} filled />
        </View>
      )}
    </View>
  );
}

export function ItemTile({ item, side }: { item: MediaItem; side: number }): ReactElement {
  const { data } = useThumbnail(item);
  return (
    <Tile kind={item.kind} uri={data?.uri ?? null} side={side} isUnavailable={data?.isAvailable === false} />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  play: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.full,
  },
});
