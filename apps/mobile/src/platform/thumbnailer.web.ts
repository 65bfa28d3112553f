import type { Thumbnailer } from '@bike/logbook/media/ports';

const VIDEO_TIMEOUT_MS = 10_000;

export const thumbnailer: Thumbnailer = async (file, kind, sizePx) => {
  const picture = await (kind === 'photo' ? decodePhoto(file.uri) : decodeOpeningFrame(file.uri));
  const scale = Math.min(1, sizePx / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('The browser gave no canvas');
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await jpeg.arrayBuffer());
};

async function decodePhoto(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

async function decodeOpeningFrame(uri: string): Promise<ImageBitmap> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, src: uri });
  try {
    await new Promise((resolve, reject) => {
      // A frame is sure to be drawable only after a seek.
      video.onloadedmetadata = () => (video.currentTime = 0.01);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error('The browser cannot play this video'));
      setTimeout(() => reject(new Error('The video did not load')), VIDEO_TIMEOUT_MS);
    });
    return await createImageBitmap(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
