import type { Downloader } from '@bike/logbook/import/ports';

const ANONYMOUS = { credentials: 'omit', referrerPolicy: 'no-referrer' } as const;

export const downloader: Downloader = {
  fetch: (url, signal) => fetch(url, { ...ANONYMOUS, signal }),
  // A browser reports a refusal by CORS like a dead host. Only the former answers a request that reads nothing.
  isBlockedBySite: (url, signal) =>
    fetch(url, { ...ANONYMOUS, signal, method: 'HEAD', mode: 'no-cors' }).then(
      () => true,
      () => false,
    ),
};
