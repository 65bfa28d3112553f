import { SCRATCH_FOLDER } from '@bike/logbook/files/ports';
import type { Original } from '@bike/logbook/media/ports';
import { randomUUID } from 'expo-crypto';
import { copyAsync } from 'expo-file-system/legacy';
import { fileAt, files } from './files';
import { localFileOf } from './local-file';

/**
 * Since iOS 18 a video's path opens only with a sandbox key, which `Asset.getUri` drops. So Photos writes a copy,
 * from iCloud if need be. Only the legacy API asks it to.
 */
export async function openLibraryOriginal(assetId: string): Promise<Original> {
  const path = `${SCRATCH_FOLDER}/originals/${randomUUID()}`;
  const copy = fileAt(path);
  const discard = (): Promise<void> => files.delete(path);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await copyAsync({ from: assetId, to: copy.uri });
    return { ...localFileOf(copy), discard };
  } catch (error) {
    await discard();
    throw error;
  }
}
