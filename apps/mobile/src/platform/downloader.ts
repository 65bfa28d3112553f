import type { Downloader } from '@bike/logbook/import/ports';
import { fetch } from 'expo/fetch';

/** Expo's fetch streams the body, which React Native's own does not. */
export const downloader: Downloader = {
  fetch: (url, signal) => fetch(url, { signal, credentials: 'omit' }),
  isBlockedBySite: () => Promise.resolve(false),
};
