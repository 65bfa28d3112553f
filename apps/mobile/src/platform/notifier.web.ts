import type { Notifier } from '@bike/logbook/recording/ports';

const nothing = (): Promise<void> => Promise.resolve();

/** A browser records only while its page is in view, and there Record itself shows every alert. */
export const notifier: Notifier = {
  requestAccess: nothing,
  isRefused: () => Promise.resolve(false),
  show: nothing,
  schedule: nothing,
  cancel: nothing,
};
