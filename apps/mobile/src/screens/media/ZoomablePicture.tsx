import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Size } from '../../map/model';
import { Loading } from '../../ui/states';

/** Enough detail to zoom into. Android ends an app that draws a whole 50-megapixel photo. */
const LONGEST_SIDE_PX = 4096;

interface ZoomablePictureProps {
  uri: string | null | undefined;
  label: string;
  stage: Size;
  onError: () => void;
}

/** Phones decode a picture at the size of its view, so the view is laid out large and then scaled to fit. */
export function ZoomablePicture({ uri, label, stage, onError }: ZoomablePictureProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  // The gallery keeps a zoomed page within its own edges, so the page takes the picture's shape.
  const page = aspectRatio === null ? stage : fitContainer(aspectRatio, stage);
  const side = LONGEST_SIDE_PX / PixelRatio.get();
  const fitted = {
    left: (page.width - side) / 2,
    top: (page.height - side) / 2,
    transform: [{ scale: Math.max(page.width, page.height) / side }],
  };
  return (
    <View style={[styles.page, page]}>
      <View style={[styles.picture, fitted, aspectRatio === null && styles.unseen]}>
        <Image
          source={uri}
          accessibilityLabel={label}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
          onError={onError}
          style={{ width: side, height: side }}
        />
      </View>
      {aspectRatio === null && uri !== null && <Loading />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  picture: { position: 'absolute' },
  unseen: { opacity: 0 },
});
