import type { Http } from '@bike/logbook/backup/client/ports';
import { blobOf } from './blob-file';
import { putWithProgress } from './upload-request';

export const http: Http = {
  fetch: (url, request) => fetch(url, { ...request, cache: 'no-store' }),
  upload: (url, { body, ...options }) =>
    putWithProgress(url, body instanceof Uint8Array ? body : blobOf(body), options),
};
