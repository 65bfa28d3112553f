import { Linking } from 'react-native';
import { foreignFile } from './foreign-file';
import type { OfferedFile } from './offered-file';

let onUrl: ((url: string) => void) | undefined;
const waitingUrls: string[] = [];

// When a recording has started the app without a screen, the file that opens one is no initial URL. It comes as an
// event, before the screen listens.
Linking.addEventListener('url', ({ url }) => (onUrl ? onUrl(url) : waitingUrls.push(url)));

/** "Open with": first the file that launched the app, then each that comes while it runs. Gives a function that stops it. */
export function onFilesOpened(listener: (files: OfferedFile[]) => void): () => void {
  const take = (url: string): void => {
    if (onUrl === take && /^(file|content):/i.test(url)) listener([foreignFile(url)]);
  };
  onUrl = take;
  void Linking.getInitialURL().then((initialUrl) => {
    if (onUrl !== take) return;
    new Set([...(initialUrl ? [initialUrl] : []), ...waitingUrls.splice(0)]).forEach(take);
  });
  return () => {
    if (onUrl === take) onUrl = undefined;
  };
}
