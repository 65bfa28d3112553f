import type { LocalFile } from '@bike/logbook/files/ports';
import type { MediaSource } from '@bike/logbook/media/place-files';
import { getDocumentAsync } from 'expo-document-picker';
import { blobFileOf, blobOf } from './blob-file';

export async function withPickedMedia(take: (sources: MediaSource[]) => Promise<void>): Promise<void> {
  const { assets } = await getDocumentAsync({
    type: ['image/*', 'video/*', '.heic'],
    multiple: true,
    base64: false,
  });
  if (assets)
    await take(assets.flatMap(({ file }) => (file ? [mediaSourceOf(blobFileOf(file, file.name))] : [])));
}

/** Some video formats hold no time, and a camera's file is last changed when its recording ends. */
export function mediaSourceOf(file: LocalFile): MediaSource {
  const blob = blobOf(file);
  const isVideo = blob instanceof File && blob.type.startsWith('video/');
  return { file, fallback: isVideo ? { takenAtMs: blob.lastModified } : undefined };
}
