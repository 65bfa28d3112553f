import { getDocumentAsync } from 'expo-document-picker';
import { foreignFile } from './foreign-file';
import type { OfferedFile } from './offered-file';

/** Empty when the rider cancels. Any type is offered, since phones know few of the formats by name. */
export async function pickFiles(): Promise<OfferedFile[]> {
  // The picker's own copy runs on the main thread, which a large archive would freeze.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name }) => foreignFile(uri, name));
}
