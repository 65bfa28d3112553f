import type { Original } from '@bike/logbook/media/ports';
import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { localFileOf } from './local-file';

export async function openLibraryOriginal(assetId: string): Promise<Original> {
  const file = localFileOf(new File(await new Asset(assetId).getUri()));
  if (!(file.sizeBytes > 0)) throw new Error('The original could not be read from the library');
  return file;
}
