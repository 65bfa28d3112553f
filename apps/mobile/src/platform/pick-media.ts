import type { LocalFile } from '@bike/logbook/files/ports';
import type { MediaSource } from '@bike/logbook/media/place-files';
import { WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { localFileOf } from './local-file';

/** Lets the rider choose photos and videos without any permission. The files last until `take` settles. */
export async function withPickedMedia(take: (sources: MediaSource[]) => Promise<void>): Promise<void> {
  // Scaling or converting would lose the time and place, and `includeExtra` needs the access that was refused.
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: 0,
    quality: 1,
    assetRepresentationMode: 'current',
  });
  if (errorCode) throw new WordedError(i18n.t('The chosen files could not be opened. Try fewer at a time.'));
  const picked = assets.flatMap(({ uri, fileName }) => (uri ? [{ copy: new File(uri), fileName }] : []));
  if (picked.length === 0) return;
  try {
    await take(picked.map(({ copy, fileName }) => mediaSourceOf(localFileOf(copy, fileName))));
  } finally {
    for (const { copy } of picked) if (isPickersCopy(copy) && copy.exists) copy.delete();
  }
}

/** iOS always copies, into the temporary folder. On Android a file manager may hand over the rider's own file. */
function isPickersCopy(file: File): boolean {
  return Platform.OS === 'ios' || file.uri.startsWith(Paths.cache.uri);
}

export function mediaSourceOf(file: LocalFile): MediaSource {
  return { file };
}
