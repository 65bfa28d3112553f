import type { MediaItem } from '@bike/logbook/trips/media-item';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Size } from '../../map/model';
import { EmptyState } from '../../ui/states';
import { useOriginalUri, useThumbnail } from './queries';

/** A photo in full, or the still of a video. */
export function ViewerPage({
  item,
  label,
  stage,
}: {
  item: MediaItem;
  label: string;
  stage: Size;
}): ReactElement {
  const original = useOriginalUri(item);
  const thumbnailUri = useThumbnail(item).data?.uri;
  const [aspectRatio, setAspectRatio] = useState(stage.width / stage.height);
  const [hasFailed, setFailed] = useState(false);
  const isPhoto = item.kind === 'photo';

  const problem =
    original.data === null || original.isError
      ? {
          title: 'Unavailable',
          message: `This ${item.kind} was deleted, or the app no longer has access to it.`,
        }
      : hasFailed &&
        isPhoto && {
          title: 'This photo cannot be shown',
          message: 'This device does not know its format, or could not download it.',
        };
  if (problem) {
    return (
      <View style={stage}>
        <EmptyState icon={ImageOff} tone="warning" {...problem} />
      </View>
    );
  }
  // The gallery keeps a zoomed page within its own edges, so the page takes the picture's shape.
  return (
    <Image
      source={isPhoto ? original.data : thumbnailUri}
      accessibilityLabel={label}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => source.height > 0 && setAspectRatio(source.width / source.height)}
      onError={() => setFailed(true)}
      style={fitContainer(aspectRatio, stage)}
    />
  );
}
