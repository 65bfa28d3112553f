import { getDocumentAsync } from 'expo-document-picker';
import { blobFileOf } from './blob-file';
import { offerOf } from './offered-file';
import type { OfferedFile } from './offered-file';

/** Empty when the rider cancels. */
export async function pickFiles(): Promise<OfferedFile[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file }) => (file ? [offerOf(blobFileOf(file, file.name))] : []));
}
