import type { Thumbnailer } from '@bike/logbook/media/ports';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';

type Bounds = { maxWidth: number; maxHeight: number };

export const thumbnailer: Thumbnailer = async (file, kind, sizePx) => {
  const bounds = { maxWidth: sizePx, maxHeight: sizePx };
  if (kind === 'photo') return jpegOf(file.uri, bounds);
  const frame = await openingFrameOf(file.uri, bounds);
  return jpegOf(frame, bounds).finally(() => frame.release());
};

async function openingFrameOf(uri: string, bounds: Bounds): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    // Even a player that never plays would otherwise set up the audio session for itself.
    player.audioMixingMode = 'mixWithOthers';
    // On iOS `replaceAsync` resolves before the player has the video.
    const hasVideo = new Promise<void>((resolve) =>
      player.addListener('sourceChange', ({ source }) => source && resolve()),
    );
    await player.replaceAsync(uri);
    await hasVideo;
    const [frame] = await player.generateThumbnailsAsync([0], bounds);
    if (!frame) throw new Error('The video has no frame');
    return frame;
  } finally {
    player.release();
  }
}

/** With bounds, the image is scaled down while it is decoded. */
async function jpegOf(source: string | VideoThumbnail, bounds: Bounds): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(source, bounds);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
    .finally(() => image.release());
  const saved = new File(uri);
  return saved.bytes().finally(() => saved.delete());
}
