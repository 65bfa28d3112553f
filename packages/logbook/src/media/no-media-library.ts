import type { MediaLibrary } from './ports.ts';

const refuse = (): Promise<never> => Promise.reject(new Error('This device has no photo library'));

/** For the browser. */
export const noMediaLibrary: MediaLibrary = {
  access: async () => 'absent',
  requestAccess: refuse,
  widenAccess: refuse,
  subscribe: () => () => undefined,
  takenBetween: refuse,
  positionOf: refuse,
  uriOf: async () => null,
  open: refuse,
};
