import { Linking } from 'react-native';
import { foreignFile } from './foreign-file';
import type { OfferedFile } from './offered-file';

/** "Open with": first the file that launched the app, then each that comes while it runs. Gives a function that stops it. */
export function onFilesOpened(listener: (files: OfferedFile[]) => void): () => void {
  let isListening = true;
  const take = (url: string | null | undefined): void => {
    if (isListening && url && /^(file|content):/i.test(url)) listener([foreignFile(url)]);
  };
  void Linking.getInitialURL().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => {
    isListening = false;
    subscription.remove();
  };
}
