import type { Http } from '@bike/logbook/http/ports';
import { blobOf } from './blob-file';
import { putWithProgress } from './upload-request';

const ANONYMOUS = { credentials: 'omit', referrerPolicy: 'no-referrer' } as const;

export const http: Http = {
  fetch: (url, { isOwnServer, ...request }) =>
    fetch(url, { ...request, ...(!isOwnServer && ANONYMOUS), cache: 'no-store' }),
  upload: (url, { body, ...options }) =>
    putWithProgress(url, body instanceof Uint8Array ? body : blobOf(body), options),
  // A browser reports a refusal by CORS like a dead host. Only the former answers a request that reads nothing.
  isBlockedBySite: (url, signal) =>
    fetch(url, { ...ANONYMOUS, signal, method: 'HEAD', mode: 'no-cors' }).then(
      () => true,
      () => false,
    ),
};
